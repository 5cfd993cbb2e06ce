import { expect, test } from 'vitest';
import { planFlip, startKeySearch, startRun } from '../src';
import { signedInApp, startApp } from './support/app';
import { numberedKeys } from './support/runs';

const TRIP_MS = 300;
const latency = { perRequestMs: TRIP_MS, perKeyMs: 0 };

/** The app, opened again with a shortcut to CONFIG. Nothing has been sent yet. */
async function coldStart(keys, shortcut = {}) {
  const before = await signedInApp({ keys, latency });
  const { clock, standIn, secrets, store, namespace } = before;
  const { credentialId } = before.session.state.accounts[0];
  before.session.close();

  const app = startApp({ clock, standIn, secrets });
  await app.session.restore();
  app.session.takeShortcuts([{ namespace, credentialId, mayWrite: true, ...shortcut }]);
  const startedAt = clock.now();
  const stateOf = (name) => app.api.store.openKey(namespace, name).state;
  const until = async (isSo) => {
    while (!isSo()) await app.settle(new Promise<void>((done) => clock.setTimer(10, done)));
  };

  return {
    ...app,
    store,
    namespace,
    stateOf,
    until,
    trips: () => Math.round((clock.now() - startedAt) / TRIP_MS),
    pin(...names) {
      for (const name of names) app.api.store.holdKey(namespace, name, { byItself: true });
      return until(() => names.every((name) => stateOf(name).shown ?? stateOf(name).failure));
    },
    async flip(basis, text, { isField = false, wasHeldBack = false } = {}) {
      const planning = planFlip(app.api, { namespace, basis, text, isField }, { wasHeldBack });
      const run = startRun(app.api, await app.settle(planning), {});
      await app.settle(run.rested());
      run.close();
      return run.state.progress.counts;
    },
  };
}

const textOf = (store, name) => Buffer.from(store.get(name).bytes).toString();

test('30 pins are read in one round trip, beside the accounts, and list nothing', async () => {
  const keys = numberedKeys(30);
  const app = await coldStart(keys);
  void app.session.refresh();
  await app.pin(...keys.map(([name]) => name));

  expect(app.trips()).toBe(1);
  expect(app.stateOf('key:00029').shown).toMatchObject({ record: { value: 'value 29' } });
  expect(app.standIn.requests(({ target }) => target.includes('/keys'))).toEqual([]);
});

test('a pinned flag is flipped in three round trips, though no listing has come', async () => {
  const app = await coldStart([['kill', 'false', { metadata: { team: 'web' } }]]);
  await app.pin('kill');
  await app.flip((app.stateOf('kill').shown as any).record, 'true');

  expect(app.trips()).toBe(3);
  expect(textOf(app.store, 'kill')).toBe('true');
  expect(app.store.get('kill')!.metadata).toBe('{"team":"web"}');
  expect(app.session.state.accounts).toMatchObject([{ onlyRemembered: true, namespaces: null }]);
});

test("a flip is held back by a colleague's change, and then keeps it", async () => {
  const app = await coldStart([['flags', '{"a":false,"b":false}']]);
  await app.pin('flags');
  const basis = (app.stateOf('flags').shown as any).record;
  app.store.put('flags', '{"a":false,"b":true}');

  const flip = (more) => app.flip(basis, '{"a":true,"b":false}', { isField: true, ...more });
  expect(await flip({})).toMatchObject({ 'held-back': 1 });
  expect(await flip({ wasHeldBack: true })).toMatchObject({ done: 1 });
  expect(textOf(app.store, 'flags')).toBe('{"a":true,"b":true}');
});

test('opening a key that a pin holds reads it again', async () => {
  const app = await coldStart([['kill', 'false']]);
  await app.pin('kill');
  app.store.put('kill', 'true');
  app.api.store.holdKey(app.namespace, 'kill');
  await app.until(() => app.stateOf('kill').received === null);
  expect(app.stateOf('kill').shown).toMatchObject({ record: { value: 'true' } });
});

test('a shortcut grants nothing: Cloudflare has the last word on it', async () => {
  const gone = await coldStart([], { credentialId: 'signed out since' });
  expect(gone.session.state.accounts).toEqual([]);

  const app = await coldStart([['kill', 'false']], { mayWrite: false });
  expect(app.access()).toEqual(['read']);
  await app.settle(app.session.refresh());
  expect(app.access()).toEqual(['write', 'write']);

  const revoked = await coldStart([['kill', 'false']]);
  revoked.standIn.credentials.get(revoked.standIn.tokens.bothAccounts)!.status = 'revoked';
  await revoked.pin('kill');
  expect(revoked.stateOf('kill').failure).toMatchObject({ kind: 'signed-out' });
  expect(revoked.access()).toEqual(['signed-out']);
});

test('namespaces show after two round trips, without waiting for the write check', async () => {
  const app = await coldStart([], { credentialId: 'none' });
  const loading = app.session.refresh();
  await app.until(() => app.namespaceOf(app.store));
  expect(app.trips()).toBe(2);
  expect(app.session.state.accounts[0]).toMatchObject({ checking: true, writeAssumed: false });
  await app.settle(loading);
  expect(app.session.state.accounts[0]).toMatchObject({ checking: false, access: 'write' });
});

test('a name is found with one read a namespace, also pasted with a space after it', async () => {
  const app = await signedInApp({ keys: [['big', 'x'.repeat(100_000)]], otherKeys: [['b', '']] });
  async function find(typed) {
    app.standIn.clearLog();
    const search = startKeySearch(app.api, [app.namespace, app.other], typed);
    await app.settle(search.rested());
    const { found, failed } = search.state.progress;
    return { found: found.map((it) => [it.namespace.id, it.name]), failed: failed.length };
  }

  expect(await find('big')).toEqual({ found: [[app.store.id, 'big']], failed: 0 });
  expect(app.standIn.requests(({ target }) => target.includes('/values/'))).toHaveLength(2);
  expect(app.standIn.requests(({ target }) => !target.includes('/values/'))).toEqual([]);

  app.standIn.inject(
    { kind: 'error', status: 400, code: 10001, message: 'unavailable' },
    { on: ({ namespaceId }) => namespaceId === app.store.id, times: Infinity },
  );
  expect(await find('b ')).toEqual({ found: [[app.otherStore.id, 'b']], failed: 1 });
});
