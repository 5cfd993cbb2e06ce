import type { Settings } from '@cloud-kv/settings';

/** What the system knows the app by. */
export type Identity = { identifier: string; appLink: URL | undefined };

/** The app's one app link is its OAuth redirect, since Cloudflare refuses a custom scheme there. */
export function readIdentity(settings: Settings): Identity {
  const redirect = settings.CLOUDFLARE_OAUTH_REDIRECT_URI;
  return {
    identifier: settings.APP_IDENTIFIER ?? 'com.example.cloudkv',
    appLink: redirect?.startsWith('https://') ? new URL(redirect) : undefined,
  };
}
