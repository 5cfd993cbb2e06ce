import { createStandIn } from '@cloud-kv/stand-in';
import { serve } from '@cloud-kv/stand-in/node';

/** Only `npm run test:live` leaves this machine. A token in the environment is not enough. */
export const isLive = process.env.CONTRACT_TARGET === 'live';

export async function openTarget() {
  if (isLive) {
    const { env } = process;
    return {
      apiBaseUrl: env.CLOUDFLARE_API_BASE_URL ?? 'https://api.cloudflare.com/client/v4',
      accountId: env.CLOUDFLARE_ACCOUNT_ID,
      token: env.CLOUDFLARE_API_TOKEN,
      readOnlyToken: env.CLOUDFLARE_READ_ONLY_TOKEN,
      close: async () => {},
    };
  }
  const standIn = createStandIn({ switches: { listLagMs: 300 } });
  const { withExtras: token, readOnly: readOnlyToken } = standIn.tokens;
  const live = standIn.main.addNamespace('LIVE', { boundTo: 'storefront' });
  standIn.main.pagesProjects.set('site', { production: { KV: live } });
  standIn.main.usage.record(live, { reads: 12, size: { keys: 1, bytes: 9 } }, 1);
  return { ...(await serve(standIn)), accountId: standIn.main.id, token, readOnlyToken };
}

/** A bare client, so that what the server does is seen without the app's reading of it. */
export const bareClient =
  (target) =>
  async (method, path, body?, { token = target.token, headers = {} } = {}) => {
    const response = await fetch(target.apiBaseUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      redirect: 'error',
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    const json = isJson ? JSON.parse(bytes.toString()) : null;
    const { status } = response;
    const code = json?.errors?.[0]?.code;
    const verdict = code ? `${status}, code ${code}` : String(status);
    return { status, headers: response.headers, bytes, json, code, verdict };
  };
