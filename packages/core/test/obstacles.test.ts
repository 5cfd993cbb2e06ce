// These tests call the session directly, since what a refusal means is the same for every caller.
import { VPN_ADDRESS } from '@cloud-kv/stand-in';
import { describe, expect, test } from 'vitest';
import { namespacePath } from '../src/cloudflare/paths';
import { startApp } from './support/app';

async function signedInWith(...kinds) {
  const app = startApp();
  const { standIn, session } = app;
  const store = standIn.main.addNamespace('CONFIG');
  standIn.device.address = VPN_ADDRESS;
  for (const kind of kinds) await app.signIn(standIn.tokens[kind]);
  standIn.clearLog();
  const path = namespacePath(app.namespaceOf(store));
  const write = { onLeave() {}, onFailure() {} };
  /** Resolves to `ok`, or to the kind of the failure. */
  const ask = (request) =>
    app.settle(app.api.send(standIn.main.id, request)).then(
      () => 'ok',
      ({ kind }) => kind,
    );

  return {
    ...app,
    store,
    read: () => ask({ method: 'GET', path: `${path}/keys` }),
    write: () => ask({ method: 'POST', path: `${path}/bulk/delete`, body: '["k"]', write }),
    manage: () => ask({ method: 'PUT', path, body: '{"title":"NEW"}', write }),
    obstacles: () => Object.values(session.state.accounts[0].obstacles).map((it) => it?.kind),
    credential: (kind) => standIn.credentials.get(standIn.tokens[kind]),
    leaveVpn: () => void (standIn.device.address = '2001:db8::7'),
    joinVpn: () => void (standIn.device.address = VPN_ADDRESS),
  };
}

const NONE = [undefined, undefined, undefined];

describe('a token that is limited to IP addresses', () => {
  test('names the cause, keeps its access, and recovers by itself', async () => {
    const app = await signedInWith('vpnOnly');
    app.leaveVpn();
    expect([await app.read(), await app.write()]).toEqual(['wrong-address', 'wrong-address']);
    await app.settle(app.session.refresh());
    expect(app.session.state.accounts).toMatchObject([
      {
        access: 'write',
        namespaces: [{ title: 'CONFIG' }],
        obstacles: { read: { message: expect.stringContaining('at 2001:db8::7.') } },
      },
    ]);

    app.joinVpn();
    await app.clock.advance(5000);
    expect(app.obstacles()).toEqual(NONE);
    expect(app.session.state.identities).toMatchObject([{ problem: null }]);
  });

  test('loads its accounts after a start off the VPN, as soon as the user is back in the app', async () => {
    const first = await signedInWith('vpnOnly');
    first.leaveVpn();
    const app = await first.restart();
    expect(app.session.state.identities[0].problem).toMatch('certain IP addresses');

    app.connection.status.foreground = false;
    app.standIn.clearLog();
    await app.clock.advance(3_600_000);
    expect(app.standIn.requests()).toEqual([]);
    first.joinVpn();
    app.connection.status.foreground = true;
    await app.clock.advance(500);
    expect(app.access()).toEqual(['write']);
  });

  test('gives way to another sign-in for what that one may do', async () => {
    const app = await signedInWith('vpnOnly', 'readOnly');
    app.leaveVpn();
    expect([await app.read(), await app.write()]).toEqual(['ok', 'wrong-address']);
    expect(app.obstacles()).toEqual([undefined, 'wrong-address', 'wrong-address']);
  });
});

test('a refused namespace call takes away namespace controls only', async () => {
  const app = await signedInWith('editor');
  expect([await app.manage(), await app.write()]).toEqual(['no-namespace-access', 'ok']);
  expect(app.obstacles()).toEqual([undefined, undefined, 'no-namespace-access']);

  await app.signIn(app.standIn.tokens.readWrite);
  expect([app.obstacles(), await app.manage()]).toEqual([NONE, 'ok']);
});

test('a refused namespace call goes to the next sign-in that may write', async () => {
  const app = await signedInWith('editor', 'readWrite');
  expect([await app.manage(), app.store.title]).toEqual(['ok', 'NEW']);
});

test('a role that may not read data keeps its namespaces, and each try asks again', async () => {
  const app = await signedInWith('metadataOnly');
  expect([await app.read(), await app.read()]).toEqual(['no-access', 'no-access']);
  expect(app.standIn.requests('list-keys')).toHaveLength(2);
  expect(app.namespaceOf(app.store)).toBeDefined();
});

test.each(['list-keys', 'list-namespaces'] as const)(
  'one refusal of %s lasts only until the next answer',
  async (on) => {
    const app = await signedInWith('readWrite');
    app.standIn.inject({ kind: 'error', status: 403, code: 10000, message: 'No' }, { on });
    await (on === 'list-keys' ? app.read() : app.settle(app.session.refresh()));
    expect(app.access()).toEqual(['none']);
    expect([await app.read(), app.access(), app.obstacles()]).toEqual(['ok', ['write'], NONE]);
    expect(app.namespaceOf(app.store)).toBeDefined();
  },
);

test.each([401, 403])('a proxy’s page with status %i says nothing of the token', async (status) => {
  const app = await signedInWith('readWrite');
  const mend = app.standIn.inject({ kind: 'html', status }, { times: Infinity });
  expect([await app.read(), await app.write()]).toEqual(['bad-reply', 'bad-reply']);
  await app.settle(app.session.refresh());
  expect([app.access(), app.obstacles()]).toEqual([['write'], NONE]);

  mend();
  await app.clock.advance(10_000);
  expect(app.session.state.identities).toMatchObject([{ problem: null }]);
});

test('an account that could not be loaded is not called read-only, and loads by itself', async () => {
  const first = await signedInWith('readWrite');
  const mend = first.standIn.inject(
    { kind: 'html', status: 502 },
    { on: 'list-namespaces', times: Infinity },
  );
  const app = await first.restart();
  expect(app.session.state.accounts[0].obstacles.write.kind).toBe('server');
  mend();
  await app.clock.advance(5000);
  expect(app.access()).toEqual(['write']);
});

test('a token that is enabled again works after a reload', async () => {
  const app = await signedInWith('readWrite');
  app.credential('readWrite').status = 'disabled';
  expect(await app.read()).toBe('signed-out');
  await app.settle(app.session.refresh());
  expect(app.access()).toEqual(['signed-out']);

  app.credential('readWrite').status = 'active';
  await app.settle(app.session.refresh());
  expect(await app.write()).toBe('ok');
});

test('beside a read-only sign-in, a dead one that could write is the one to renew', async () => {
  const app = await signedInWith('readOnly', 'readWrite');
  app.credential('readWrite').status = 'revoked';
  expect([await app.write(), await app.read()]).toEqual(['signed-out', 'ok']);
  expect(app.session.state.accounts[0].obstacles).toMatchObject({
    read: null,
    write: { kind: 'signed-out', credentialId: app.session.state.identities[1].id },
  });
});

describe('accounts that go', () => {
  async function watching(...kinds) {
    const app = await signedInWith(...kinds);
    const gone = [];
    app.session.onAccountsGone(({ accountIds, namespaceIds }) =>
      gone.push([...accountIds, ...namespaceIds]),
    );
    const ids = app.session.state.identities.map(({ id }) => id);
    return { ...app, gone, ids, main: [app.standIn.main.id, app.store.id] };
  }

  test('are those that no other sign-in reaches, with namespaces that were deleted since', async () => {
    const app = await watching('bothAccounts', 'readOnly');
    await app.settle(app.session.signOut(app.ids[0]));
    expect(app.gone).toEqual([[app.standIn.second.id]]);

    app.standIn.main.namespaces.clear();
    await app.settle(app.session.refresh());
    await app.settle(app.session.signOut(app.ids[1]));
    expect(app.gone.slice(1)).toEqual([app.main]);
  });

  test('are none when a token dies, loses its rights, or is replaced by its like', async () => {
    const app = await watching('readWrite');
    app.credential('readWrite').rights.clear();
    await app.settle(app.session.refresh());
    app.credential('readWrite').status = 'revoked';
    await app.settle(app.session.refresh());
    await app.signIn(app.standIn.tokens.bothAccounts, { replaces: app.ids[0] });
    expect(app.gone).toEqual([]);
  });

  test('include the account of a token that another account’s replaces', async () => {
    const app = await watching('readWrite');
    await app.signIn(app.standIn.tokens.secondAccount, { replaces: app.ids[0] });
    expect(app.gone).toEqual([app.main]);
  });

  test('are none while work waits there: the wrong token is turned down', async () => {
    const app = await watching('readWrite');
    const { tokens, main } = app.standIn;
    await expect(
      app.signIn(tokens.secondAccount, { replaces: app.ids[0], mustReach: main }),
    ).rejects.toThrow('no KV access to Fernway Outdoor');
    expect(app.gone).toEqual([]);
    expect((await app.restart()).session.state.identities).toMatchObject([{ id: app.ids[0] }]);
  });

  test('are all of them when the session closes', async () => {
    const app = await watching('readWrite');
    app.session.close();
    expect(app.gone).toEqual([app.main]);
  });
});
