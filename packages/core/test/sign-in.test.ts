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
      expect(await app.signIn(token)).toEqual({ kind: 'needs-account-id', rejected: false });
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
    expect(await app.signIn(app.tokens.revoked)).toMatchObject({ rejected: true });
    expect(await app.signIn('x'.repeat(40))).toMatchObject({ rejected: false });
  });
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

  test('no answer leaves the account read-only until the next refresh', async () => {
    const app = startApp();
    const mend = app.standIn.inject(
      { kind: 'html', status: 502 },
      { on: ({ isProbe }) => isProbe, times: Infinity },
    );
    await app.signIn();
    expect(app.access()).toEqual(['read']);
    mend();
    await app.settle(app.session.refresh());
    expect(app.access()).toEqual(['write']);
  });
});

test('every page of accounts and of namespaces is read', async () => {
  const app = startApp();
  const accounts = Array.from({ length: 51 }, (_, i) => app.standIn.addAccount(`Account ${i}`));
  for (let i = 0; i < 1000; i++) accounts[50].addNamespace(`NS_${i}`);
  await app.signIn(app.standIn.addToken(accounts.map((account) => [account, 'read'])));
  expect(app.session.state.accounts).toHaveLength(51);
  expect(app.session.state.accounts[50].namespaces).toHaveLength(1000);
});
