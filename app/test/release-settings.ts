/** A complete set of settings for a release. None of its addresses exists. */
export const RELEASE_SETTINGS = {
  APP_RELEASE: '1',
  APP_IDENTIFIER: 'org.example.kv',
  APP_LINKS: '1',
  APP_SCHEME: 'examplekv',
  CLOUDFLARE_API_BASE_URL: '',
  CLOUDFLARE_OAUTH_BASE_URL: '',
  CLOUDFLARE_OAUTH_CLIENT_ID: 'client',
  CLOUDFLARE_OAUTH_REDIRECT_URI: 'https://kv.example/oauth',
  LICENCE_SERVER_URL: 'https://pro.example',
  LICENCE_PUBLIC_KEY: 'a'.repeat(64),
};
