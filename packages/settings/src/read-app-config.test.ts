import { expect, test } from 'vitest';
import { readAppConfig, readSettings } from '.';

const read = (env) => readAppConfig(readSettings(env));

const CLIENT = {
  CLOUDFLARE_OAUTH_CLIENT_ID: 'client',
  CLOUDFLARE_OAUTH_REDIRECT_URI: 'https://kv.example/oauth',
};

test('with no settings the app has the real API, and says why it has nothing else', () => {
  expect(read({ CLOUDFLARE_API_BASE_URL: '' })).toEqual({
    apiBaseUrl: 'https://api.cloudflare.com/client/v4',
    oauth: null,
    whyNoOauth: expect.stringContaining('no Cloudflare OAuth client'),
    licence: null,
    whyNoLicence: expect.stringContaining('no license server'),
    scheme: 'cloudkv',
    appLinks: false,
  });
});

test("a client turns on Cloudflare's OAuth", () => {
  expect(read(CLIENT).oauth).toEqual({
    authorizeBaseUrl: 'https://dash.cloudflare.com',
    baseUrl: 'https://dash.cloudflare.com',
    clientId: 'client',
    redirectUri: 'https://kv.example/oauth',
  });
});

test('OAuth is off when only the API is overridden', () => {
  const api = { ...CLIENT, CLOUDFLARE_API_BASE_URL: 'http://127.0.0.1:1/client/v4/' };
  expect(read(api)).toMatchObject({ apiBaseUrl: 'http://127.0.0.1:1/client/v4', oauth: null });
  expect(read({ ...api, CLOUDFLARE_OAUTH_BASE_URL: 'http://127.0.0.1:1' }).oauth).toMatchObject({
    baseUrl: 'http://127.0.0.1:1',
  });
});

test.each([
  ['CLOUDFLARE_API_BASE_URL', 'api.cloudflare.com'],
  ['CLOUDFLARE_API_BASE_URL', 'ftp://127.0.0.1'],
  ['CLOUDFLARE_API_BASE_URL', 'http://user:hunter2@127.0.0.1'],
  ['CLOUDFLARE_OAUTH_REDIRECT_URI', 'otherapp://oauth'],
  ['LICENCE_PUBLIC_KEY', 'abc'],
  ['APP_IDENTIFIER', 'my app'],
  ['APP_SCHEME', 'cloudkv://'],
])('a bad %s is refused by name, without repeating %s', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(`${name} must`);
  expect(() => read({ [name]: value })).not.toThrow(value);
});

test('a licence server without its key is a mistake, not a reason to fall back', () => {
  expect(() => read({ LICENCE_SERVER_URL: 'https://pro.example' })).toThrow('LICENCE_PUBLIC_KEY');
});
