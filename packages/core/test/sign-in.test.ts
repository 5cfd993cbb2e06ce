import { describe, expect, test } from 'vitest';
import { startApp } from './support/app';

describe.each([401, 403])('where Cloudflare refuses with %i', (refusalStatus) => {
  function start() {
    const app = startApp({ switches: { refusalStatus } });
    app.standIn.main.addNamespace('CONFIG');
    return { ...app, tokens: app.standIn.tokens };
  }

  test.each([
    ['readWrite', ['write']],
    ['readOnly', ['read']],
    ['accountOwned', ['write']],
    ['bothAccounts', ['write', 'write']],
    ['mixed', ['write', 'read']],
    ['noKvOnSecond', ['write', 'none']],
  ])('a %s token gives %j, also after a restart, and changes nothing', async (kind, access) => {
    const app = start();
    expect(await app.signIn(app.tokens[kind])).toEqual({ kind: 'signed-in' });
    expect(app.access()).toEqual(access);
    expect((await app.restart()).access()).toEqual(access);
    expect(app.standIn.requests('write')).toEqual([]);
  });

  test.each(['noAccounts', 'accountsRefused', 'accountOwnedUnlisted'])(
    'a %s token needs its account ID, once',
    async (kind) => {
      const app = start();
      const token = app.tokens[kind];
      expect(await app.signIn(token)).toEqual({ kind: 'needs-account-id', recognised: true });
      await expect(app.signIn(token, { accountId: app.standIn.second.id })).rejects.toThrow(
        /account ID|Token rejected/,
      );
      expect(app.secrets.items.size).toBe(0);

      await app.signIn(token, {
        accountId: `https://dash.cloudflare.com/${app.standIn.main.id}/workers`,
      });
      expect((await app.restart()).session.state.accounts).toMatchObject([
        { id: app.standIn.main.id, access: 'write', namespaces: [{ title: 'CONFIG' }] },
      ]);
    },
  );

  test.each(['disabled', 'expired', 'revoked'])(
    'a %s token is rejected and not stored',
    async (kind) => {
      const app = start();
      await expect(
        app.signIn(app.tokens[kind], { accountId: app.standIn.main.id }),
      ).rejects.toThrow('Token rejected by provider');
      expect(app.secrets.items.size).toBe(0);
    },
  );

  test('with no account ID, an unknown user token is rejected, and an old-style one may be an account’s', async () => {
    const app = start();
    await expect(app.signIn(app.tokens.revoked)).rejects.toThrow('Token rejected by provider');
    for (const mistyped of ['x'.repeat(40), app.tokens.accountOwned.slice(0, -1)]) {
      expect(await app.signIn(mistyped)).toMatchObject({ recognised: false });
    }
  });

  test.each([false, true])(
    'a token used from the wrong address says so (with an account ID: %s)',
    async (typed) => {
      const app = start();
      const accountId = typed ? app.standIn.main.id : '';
      await expect(app.signIn(app.tokens.vpnOnly, { accountId })).rejects.toThrow(
        /certain IP addresses.*You are at 198\.51\.100\.23\.$/,
      );
    },
  );
});

test.each([
  [`cfk_${'k'.repeat(48)}`, 'Global API Key'],
  ['  ', 'Paste an API token'],
  ['one\ntwo', 'stray character'],
])('%j never leaves the device', async (token, message) => {
  const app = startApp();
  await expect(app.signIn(token)).rejects.toThrow(message);
  expect(app.standIn.requests()).toEqual([]);
});

test.each([
  [{ kind: 'drop' }, 'offline'],
  [{ kind: 'html', status: 502 }, 'server'],
  [{ kind: 'challenge' }, 'server'],
  [{ kind: 'html', status: 403 }, 'bad-reply'],
] as const)('%j at sign-in is no rejection', async (fault, kind) => {
  const app = startApp();
  app.standIn.inject(fault, { times: Infinity });
  await expect(app.signIn()).rejects.toMatchObject({ kind });
});

describe('the write probe', () => {
  const probes = ({ standIn }) => standIn.requests(({ isProbe }) => isProbe);

  test('goes once to each account, to the zero ID where there is no namespace', async () => {
    const app = startApp();
    const { id } = app.standIn.main.addNamespace('CONFIG');
    await app.signIn(app.standIn.tokens.bothAccounts);
    await app.settle(app.session.refresh());
    expect(probes(app).map(({ namespaceId }) => namespaceId)).toEqual([id, '0'.repeat(32)]);
  });

  test('is not sent for a read-only connection, or for OAuth', async () => {
    const app = startApp();
    await app.signIn(app.standIn.tokens.readWrite, { readOnly: true });
    expect(app.access()).toEqual(['read']);
    await app.signInWithOAuth();
    expect(probes(app)).toEqual([]);
  });

  test('a spent quota still means writable', async () => {
    const app = startApp();
    app.standIn.inject({ kind: 'quota' }, { on: ({ isProbe }) => isProbe });
    await app.signIn();
    expect(app.access()).toEqual(['write']);
  });

  test('never goes to an instant namespace', async () => {
    const app = startApp();
    const { main, second, tokens } = app.standIn;
    for (const account of [main, second]) account.addNamespace('A', { mode: 'instant' });
    const { id } = main.addNamespace('B');
    await app.signIn(tokens.bothAccounts);
    expect(probes(app).map(({ namespaceId }) => namespaceId)).toEqual([id, '0'.repeat(32)]);
  });

  test.each([
    [{ kind: 'html', status: 502 }, 'readWrite', 'write'],
    [{ kind: 'html', status: 403 }, 'readWrite', 'write'],
    [{ kind: 'drop' }, 'readOnly', 'read'],
  ] as const)(
    'that meets %j allows writing, and is sent again by itself',
    async (fault, token, access) => {
      const app = startApp();
      const mend = app.standIn.inject(fault, { on: ({ isProbe }) => isProbe, times: Infinity });
      await app.signIn(app.standIn.tokens[token]);
      await app.clock.advance(600_000);
      expect(app.session.state.accounts).toMatchObject([{ access: 'write', writeAssumed: true }]);
      expect(probes(app).length).toBeLessThan(12);

      mend();
      await app.clock.advance(300_000);
      expect(app.session.state.accounts).toMatchObject([{ access, writeAssumed: false }]);
      app.standIn.clearLog();
      await app.clock.advance(3_600_000);
      expect(app.standIn.requests()).toEqual([]);
    },
  );

  test('that gets no answer leaves an earlier one standing', async () => {
    const app = startApp();
    await app.signIn(app.standIn.tokens.readOnly);
    app.standIn.inject({ kind: 'html', status: 502 }, { on: ({ isProbe }) => isProbe });
    await app.settle(app.session.refresh());
    expect(app.access()).toEqual(['read']);
  });
});

test.each(['verify-user', 'list-namespaces', 'oauth'] as const)(
  'a sign-in that is cancelled while throttled at %s leaves nothing behind',
  async (step) => {
    const app = startApp();
    const controller = new AbortController();
    const { signal } = controller;
    const on = step === 'oauth' ? 'list-accounts' : step;
    app.standIn.inject({ kind: 'throttle', retryAfter: 300 }, { on });
    app.clock.setTimer(5000, () => controller.abort());
    const signingIn =
      step === 'oauth'
        ? app.session.signInWithCode({ ...app.standIn.oauth.approve(), signal })
        : app.session.signInWithToken({ token: app.standIn.tokens.readWrite, signal });
    await expect(app.settle<unknown>(signingIn, 5000)).rejects.toMatchObject({ kind: 'cancelled' });

    expect(app.connection.status.waitingUntil).toBeNull();
    await app.clock.advance(600_000);
    expect(app.session.state.identities).toEqual([]);
    expect((await app.restart()).session.state.identities).toEqual([]);
    expect(app.standIn.oauth.liveGrants()).toBe(0);
  },
);

test('a sign-in is read-only if the user, the grant or the token made it so', async () => {
  const app = startApp();
  const { readWrite, readOnly, mixed } = app.standIn.tokens;
  await app.signIn(readWrite, { readOnly: true });
  await app.signInWithOAuth({ write: false });
  await app.signIn(readOnly);
  await app.signIn(mixed);
  expect(app.session.state.identities.map((it) => it.readOnly)).toEqual([true, true, true, false]);
});

test('every page of accounts and of namespaces is read', async () => {
  const app = startApp();
  const accounts = Array.from({ length: 51 }, (_, i) => app.standIn.addAccount(`Account ${i}`));
  for (let i = 0; i < 1000; i++) accounts[50].addNamespace(`NS_${i}`);
  await app.signIn(app.standIn.addToken(accounts.map((account) => [account, 'read'])));
  expect(app.session.state.accounts).toHaveLength(51);
  expect(app.session.state.accounts[50].namespaces).toHaveLength(1000);
});
