import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { OK, setUp } from './set-up';

const VERIFIER = 'v'.repeat(43);
const REDIRECT = 'https://app.example/callback';
const SCOPE = 'workers-kv-storage.read workers-kv-storage.write offline_access';

function setUpOAuth() {
  const { standIn, send, ...rest } = setUp();
  const form = (fields) =>
    new URLSearchParams({ client_id: standIn.oauth.clientId, ...fields }).toString();
  const post = (path, fields) =>
    send(`${standIn.oauthBaseUrl}/oauth2/${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: Buffer.from(form(fields)),
    });
  function authorize(fields = {}) {
    const query = form({
      response_type: 'code',
      redirect_uri: REDIRECT,
      scope: SCOPE,
      state: 'a b',
      code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
      code_challenge_method: 'S256',
      ...fields,
    });
    return send(`${standIn.oauthBaseUrl}/oauth2/auth?${query}`, { method: 'GET', headers: {} });
  }
  async function consent(fields = {}) {
    const [, id] = /name="id" value="(\w+)"/.exec((await authorize()).text);
    return answerOf(
      await post('consent', { id, decision: 'allow', [standIn.main.id]: 'on', ...fields }),
    );
  }
  async function exchange(code, fields = {}) {
    const grant = {
      grant_type: 'authorization_code',
      code,
      redirect_uri: REDIRECT,
      code_verifier: VERIFIER,
    };
    return (await post('token', { ...grant, ...fields })).json;
  }
  const refresh = async ({ refresh_token }) =>
    (await post('token', { grant_type: 'refresh_token', refresh_token })).json;
  return { ...rest, standIn, post, authorize, consent, exchange, refresh };
}

const answerOf = ({ headers }) => Object.fromEntries(new URL(headers.get('location')).searchParams);

test('a grant covers only the accounts and scopes that the user left ticked', async () => {
  const { consent, exchange, call } = setUpOAuth();
  const { code, state } = await consent();
  const { access_token: token, scope } = await exchange(code);
  expect([state, scope]).toEqual(['a b', 'workers-kv-storage.read offline_access']);
  expect((await call('GET', '/accounts', '', { token })).json.result).toHaveLength(1);
  expect((await call('PUT', 'values/k', '', { token })).outcome).toEqual([403, 10000]);
});

test.each([{ code_verifier: 'w'.repeat(43) }, { redirect_uri: `${REDIRECT}/` }])(
  '%o spoils the code for good',
  async (wrong) => {
    const { consent, exchange } = setUpOAuth();
    const { code } = await consent();
    expect((await exchange(code, wrong)).error).toBe('invalid_grant');
    expect((await exchange(code)).error).toBe('invalid_grant');
  },
);

test('a denial, a colon scope, plain PKCE and a custom scheme are refused', async () => {
  const { consent, authorize } = setUpOAuth();
  expect((await consent({ decision: 'deny' })).error).toBe('access_denied');
  expect(answerOf(await authorize({ scope: 'workers_kv:write' })).error).toBe('invalid_scope');
  expect(answerOf(await authorize({ code_challenge_method: 'plain' })).error).toBe(
    'invalid_request',
  );
  expect((await authorize({ redirect_uri: 'cloudkv://callback' })).status).toBe(400);
});

test('access ends after an hour, a refresh token works once, and revoking ends both', async () => {
  const { consent, exchange, refresh, post, clock, call } = setUpOAuth();
  const list = async ({ access_token: token }) =>
    (await call('GET', 'keys', '', { token })).outcome;
  const first = await exchange((await consent()).code);
  await clock.advance(3_600_000);
  expect(await list(first)).toEqual([403, 9109]);

  const second = await refresh(first);
  expect(await list(second)).toEqual(OK);
  expect((await refresh(first)).error).toBe('invalid_grant');

  await post('revoke', { token: second.refresh_token });
  expect(await list(second)).toEqual([403, 9109]);
  expect((await refresh(second)).error).toBe('invalid_grant');
});
