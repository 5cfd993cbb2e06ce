import type { AppConfig } from './app-config';
import type { Settings } from './read-settings';

const CLOUDFLARE_API = 'https://api.cloudflare.com/client/v4';
const CLOUDFLARE_OAUTH = 'https://dash.cloudflare.com';

/** A stand-in for Cloudflare needs no registered client. */
const TRIAL_CLIENT_ID = 'cloud-kv-editor';

/** Works out which services the settings give the app, and why it lacks the others. */
export function readAppConfig(settings: Settings): AppConfig {
  const apiBaseUrl = settings.CLOUDFLARE_API_BASE_URL ?? CLOUDFLARE_API;
  return {
    apiBaseUrl,
    ...oauthConfig(settings, apiBaseUrl),
    ...licenceConfig(settings),
    scheme: settings.APP_SCHEME,
    appLinks: settings.APP_LINKS,
  };
}

function oauthConfig(settings: Settings, apiBaseUrl: string) {
  const off = (whyNoOauth: string) => ({ oauth: null, whyNoOauth });
  const clientId =
    settings.CLOUDFLARE_OAUTH_CLIENT_ID ?? (settings.CLOUDFLARE_OAUTH_BASE_URL && TRIAL_CLIENT_ID);
  const redirectUri = settings.CLOUDFLARE_OAUTH_REDIRECT_URI;

  // A token that Cloudflare issued must never be sent to some other API.
  if (apiBaseUrl !== CLOUDFLARE_API && !settings.CLOUDFLARE_OAUTH_BASE_URL) {
    return off('The API address is overridden and CLOUDFLARE_OAUTH_BASE_URL is not set.');
  }
  if (!clientId) return off('This copy of the app has no Cloudflare OAuth client.');
  if (!redirectUri) return off('This copy of the app has no OAuth redirect address.');

  const baseUrl = settings.CLOUDFLARE_OAUTH_BASE_URL ?? CLOUDFLARE_OAUTH;
  return { oauth: { authorizeBaseUrl: baseUrl, baseUrl, clientId, redirectUri }, whyNoOauth: null };
}

function licenceConfig({ LICENCE_SERVER_URL: serverUrl, LICENCE_PUBLIC_KEY: publicKey }: Settings) {
  if (!serverUrl !== !publicKey)
    throw new Error('Set LICENCE_SERVER_URL and LICENCE_PUBLIC_KEY together.');
  return serverUrl && publicKey
    ? { licence: { serverUrl, publicKey }, whyNoLicence: null }
    : { licence: null, whyNoLicence: 'This copy of the app has no license server.' };
}
