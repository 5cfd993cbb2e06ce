import type { Settings } from '@cloud-kv/settings';

/** What the system knows the app by. */
export type Identity = { identifier: string; appLink: URL | undefined };

export function readIdentity(settings: Settings): Identity {
  const identifier = settings.APP_IDENTIFIER ?? 'com.example.cloudkv';
  if (!settings.APP_LINKS) return { identifier, appLink: undefined };

  // The one address that should open the app.
  const redirect = settings.CLOUDFLARE_OAUTH_REDIRECT_URI;
  if (!redirect?.startsWith('https://')) {
    throw new Error('APP_LINKS needs an https:// CLOUDFLARE_OAUTH_REDIRECT_URI.');
  }
  return { identifier, appLink: new URL(redirect) };
}
