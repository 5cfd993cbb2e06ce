import type { Settings } from '@cloud-kv/settings';

const ADDRESSES = [
  'LICENCE_SERVER_URL',
  'CLOUDFLARE_API_BASE_URL',
  'CLOUDFLARE_OAUTH_BASE_URL',
  'CLOUDFLARE_OAUTH_REDIRECT_URI',
] as const;

/** Refuses settings that would ship an app which cannot sell Pro, or talks in cleartext. */
export function checkRelease(settings: Settings) {
  const required = ['LICENCE_PUBLIC_KEY', 'LICENCE_SERVER_URL', 'APP_IDENTIFIER'] as const;
  const problems = [
    ...required.filter((name) => !settings[name]).map((name) => `${name} is not set.`),
    ...ADDRESSES.filter((name) => settings[name] && !settings[name].startsWith('https://')).map(
      (name) => `${name} must be an https:// address.`,
    ),
  ];
  if (settings.CLOUDFLARE_OAUTH_CLIENT_ID && !settings.CLOUDFLARE_OAUTH_REDIRECT_URI) {
    problems.push('CLOUDFLARE_OAUTH_CLIENT_ID needs CLOUDFLARE_OAUTH_REDIRECT_URI.');
  }
  if (problems.length > 0) {
    throw new Error(['Not fit for a release (see docs/releasing.md):', ...problems].join('\n- '));
  }
}
