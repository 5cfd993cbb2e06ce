import { readAppConfig, readSettings, type AppConfig } from '@cloud-kv/settings';

/** The app's settings in a browser, where OAuth always returns to a page of the local server. */
export function readBrowserConfig(env: Record<string, string | undefined>): AppConfig {
  return readAppConfig({ ...readSettings(env), CLOUDFLARE_OAUTH_REDIRECT_URI: '/oauth/callback' });
}
