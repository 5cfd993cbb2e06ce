import { describe, expect, test } from 'vitest';
import { keyPages } from '../src/cloudflare/reads';
import { signedInApp, startApp } from './support/app';

const list = ({ api, namespace }) => keyPages(api, namespace)({ prefix: '' });
const twentyCalls = (app) => app.settle(Promise.all(Array.from({ length: 20 }, () => list(app))));

test('access follows the scopes and accounts that the user granted', async () => {
  const app = startApp();
  await app.signInWithOAuth({ write: false, accounts: [app.standIn.second] });
  expect(app.session.state.accounts).toMatchObject([{ id: app.standIn.second.id, access: 'read' }]);
  expect(app.standIn.requests('verify-user')).toEqual([]);
});

test('a code with the wrong verifier signs nobody in', async () => {
  const { standIn, session, settle, secrets } = startApp();
  const given = { ...standIn.oauth.approve(), codeVerifier: 'x'.repeat(43) };
  await expect(settle(session.signInWithCode(given))).rejects.toThrow('did not accept');
  expect(secrets.items.size).toBe(0);
});

describe.each([401, 403])('where Cloudflare refuses with %i', (refusalStatus) => {
  const start = (switches = {}) =>
    signedInApp({ oauth: true, switches: { refusalStatus, ...switches } });

  test.each([
    ['on time', (app) => app.clock.advance(3_600_000)],
    ['early', (app) => app.standIn.oauth.expireAccessTokens()],
  ])('twenty calls share one refresh when the token ends %s', async (_, end) => {
    const app = await start();
    await end(app);
    expect(await twentyCalls(app)).toHaveLength(20);
    expect(app.standIn.requests('oauth-token')).toHaveLength(1);
  });

  test.each([true, false])(
    'the refresh token that counts survives a restart (rotation: %s)',
    async (rotateRefreshTokens) => {
      let app = await start({ rotateRefreshTokens });
      for (let i = 0; i < 3; i++) {
        await app.clock.advance(3_600_000);
        app = await app.restart();
      }
      expect(app.access()).toEqual(['write', 'write']);
    },
  );

  test('withdrawn access means "Sign in again", after one try', async () => {
    const app = await start();
    app.standIn.oauth.withdraw();
    await expect(twentyCalls(app)).rejects.toMatchObject({ kind: 'signed-out' });
    expect(app.access()).toEqual(['signed-out', 'signed-out']);
    expect(app.standIn.requests('oauth-token')).toHaveLength(1);
  });
});

test.each([
  { kind: 'html', status: 502 },
  { kind: 'drop' },
  { kind: 'challenge' },
  { kind: 'throttle' },
  { kind: 'reply', status: 403, body: '{"error":"blocked by policy"}' },
] as const)('a refresh that meets %j signs nobody out', async (fault) => {
  const app = await signedInApp({ oauth: true });
  await app.clock.advance(3_600_000);
  const mend = app.standIn.inject(fault, { on: 'oauth-token', times: Infinity });
  await expect(app.settle(list(app))).rejects.toThrow();
  mend();
  expect(await app.settle(list(app))).toEqual({ keys: [], cursor: null });
});

test('a refresh whose reply is lost asks to sign in again, and the new sign-in takes over', async () => {
  const app = await signedInApp({ oauth: true });
  await app.clock.advance(3_600_000);
  app.standIn.inject({ kind: 'drop', applied: true }, { on: 'oauth-token' });
  await expect(app.settle(list(app))).rejects.toMatchObject({ kind: 'signed-out' });

  const replaces = app.session.state.accounts[0].obstacles.read.credentialId;
  await app.settle(app.session.signInWithCode({ ...app.standIn.oauth.approve(), replaces }));
  expect(app.session.state.identities).toMatchObject([{ access: 'write' }]);
  expect(await app.settle(list(app))).toEqual({ keys: [], cursor: null });
});

test('a new token is not used until it is stored', async () => {
  const app = await signedInApp({ oauth: true });
  await app.clock.advance(3_600_000);
  const { set } = app.secrets;
  app.secrets.set = () => Promise.reject(new Error('The keychain is locked'));
  await expect(app.settle(list(app))).rejects.toMatchObject({ kind: 'storage' });
  expect(app.standIn.requests('list-keys')).toEqual([]);

  app.secrets.set = set;
  await app.settle(list(app));
  expect((await app.restart()).access()).toEqual(['write', 'write']);
});

test('signing out during a refresh revokes the new grant, and stores nothing', async () => {
  const app = await signedInApp({ oauth: true });
  await app.clock.advance(3_600_000);
  const listing = list(app).catch((error) => error.kind);
  await app.clock.advance(10);
  expect(await app.settle(app.session.signOut(app.session.state.identities[0].id))).toEqual({
    revoked: true,
  });
  expect(await listing).toBe('signed-out');
  expect(app.standIn.oauth.liveGrants()).toBe(0);
  expect([...app.secrets.items.values()].join()).not.toContain('cfo');
});

test('signing out with no network still deletes the credential', async () => {
  const app = await signedInApp({ oauth: true });
  app.standIn.inject({ kind: 'drop' }, { times: Infinity });
  expect(await app.settle(app.session.signOut(app.session.state.identities[0].id))).toEqual({
    revoked: false,
  });
  expect([...app.secrets.items.values()].join()).not.toContain('cfo');
});
