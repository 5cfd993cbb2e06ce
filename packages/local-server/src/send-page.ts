import type { ServerResponse } from 'node:http';
import type { AppConfig } from '@cloud-kv/settings';
import { API_PATH, RELAY_PATH } from './find-upstream';

/** Sends the app's page with its settings inside, and Cloudflare's addresses turned to the relay. */
export function sendPage(
  response: ServerResponse,
  html: string,
  config: AppConfig,
  origin: string,
) {
  const pageConfig: AppConfig = {
    ...config,
    apiBaseUrl: origin + API_PATH,
    oauth: config.oauth && {
      ...config.oauth,
      baseUrl: origin + RELAY_PATH,
      redirectUri: new URL(config.oauth.redirectUri, origin).href,
    },
  };
  const json = JSON.stringify(pageConfig).replaceAll('<', '\\u003c');
  const script = `<script type="application/json" id="app-config">${json}</script>`;

  response.writeHead(200, {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': contentSecurityPolicy(config),
  });
  response.end(html.replace('</head>', () => `${script}</head>`));
}

function contentSecurityPolicy({ licence }: AppConfig) {
  const licenceOrigin = licence?.serverUrl ? new URL(licence.serverUrl).origin : '';
  return [
    "default-src 'none'",
    "script-src 'self'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    `connect-src 'self' blob: ${licenceOrigin}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}
