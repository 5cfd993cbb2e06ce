import type { AppConfig } from '@cloud-kv/settings';

export const RELAY_PATH = '/relay';
export const API_PATH = `${RELAY_PATH}/api`;

const OAUTH_CALLS = ['/oauth2/token', '/oauth2/revoke'];
const DOT_SEGMENT = /^[^?]*[/\\](\.|%2e){1,2}([/\\?#]|$)/i;

export type Upstream = { origin: string; path: string };

/** Where a relayed request may go: under the API's address, or to one of two OAuth endpoints. */
export function findUpstream(config: AppConfig, method: string, target: string): Upstream | null {
  if (target.startsWith(`${API_PATH}/`) && !DOT_SEGMENT.test(target)) {
    return under(config.apiBaseUrl, target.slice(API_PATH.length));
  }
  const call = OAUTH_CALLS.find((path) => target === RELAY_PATH + path);
  return call && config.oauth && method === 'POST' ? under(config.oauth.baseUrl, call) : null;
}

// Joined as text: the URL class would rewrite parts of a key's name.
function under(baseUrl: string, rest: string): Upstream {
  const { origin } = new URL(baseUrl);
  return { origin, path: baseUrl.slice(origin.length) + rest };
}
