import { createStandIn } from '@cloud-kv/stand-in';
import { z } from 'zod';

// The device outlasts each process, which `start` makes anew.
const fileSystem = jest.requireActual('expo-file-system');
const secureStore = jest.requireMock('expo-secure-store');
const folder = new fileSystem.Directory(fileSystem.Paths.document, 'remembered');
const pieces = () => (folder.exists ? folder.list().map(({ name }) => name) : []);
const pinPieces = () => pieces().filter((name) => name.startsWith('state.pins'));

jest.useFakeTimers();

let standIn;
let other;
let app;

async function start({ online = true, pin = z.string() } = {}) {
  jest.resetModules();
  jest.doMock('expo-file-system', () => fileSystem);
  jest.doMock('expo-secure-store', () => secureStore);
  jest.doMock('expo/fetch', () => ({
    fetch: online ? standIn.fetch : () => new Promise(() => {}),
  }));
  await jest.requireActual('./start-up').restoreFromDevice();

  const { remembered, rememberedByAccount } = jest.requireActual('./remembered');
  app = {
    ...jest.requireActual('./session'),
    ...jest.requireActual('./vault'),
    ...jest.requireActual('./history'),
    core: jest.requireActual('@cloud-kv/core'),
    pins: rememberedByAccount('pins', z.array(pin)),
    view: remembered('view', z.object({ tab: z.string() }), { tab: 'JSON' }),
  };
}

/** Waits for what the store has been asked to do, and for what that leads to. */
async function settle() {
  for (let round = 0; round < 2; round++) {
    await jest.advanceTimersByTimeAsync(0);
    await app.vault.names();
  }
}

/** Moves the clock on while the work waits for it. */
async function inTime(work) {
  let isOver = false;
  const result = work.finally(() => (isOver = true));
  for (let step = 0; step < 200 && !isOver; step++) await jest.advanceTimersByTimeAsync(50);
  return result;
}

async function signIn(account) {
  const token = standIn.addToken([[account, 'write']]);
  await app.realSession.signInWithToken({ token });
}

async function signOut(at) {
  await app.realSession.signOut(app.realSession.state.identities[at].id);
  await settle();
}

beforeEach(async () => {
  standIn = createStandIn();
  other = standIn.addAccount('Other');
  await start();
  await signIn(standIn.main);
  await signIn(other);
  Object.assign(app.pins, { [standIn.main.id]: ['kill-switch'], [other.id]: ['banner'] });
  app.view.tab = 'Tree';
  await settle();
});

afterEach(async () => {
  while (app.realSession.state.identities.length > 0) await signOut(0);
  await app.setRemembering(false);
});

async function turnOn() {
  await app.setRemembering(true);
  await settle();
}

test('state lasts until the app closes while the switch is off', async () => {
  expect(pieces()).toEqual([]);
  await start();
  expect([app.pins, app.view]).toEqual([{}, { tab: 'JSON' }]);
});

test('with it on, all is back before any request is answered', async () => {
  await turnOn();
  app.pins[other.id].push('limit');
  await settle();

  await start({ online: false });
  expect(app.pins).toEqual({ [standIn.main.id]: ['kill-switch'], [other.id]: ['banner', 'limit'] });
  expect(app.view).toEqual({ tab: 'Tree' });
});

test('turning it off wipes the device and leaves the screen as it is', async () => {
  await turnOn();
  await app.setRemembering(false);
  expect([pieces(), await secureStore.getItemAsync('preference.vault-key')]).toEqual([[], null]);
  expect(app.pins[other.id]).toEqual(['banner']);
});

test.each([true, false])("signing out wipes that account's part (online: %s)", async (online) => {
  await turnOn();
  await start({ online });
  await settle();
  await signOut(0);

  expect(app.pins).toEqual({ [other.id]: ['banner'] });
  expect(pinPieces()).toHaveLength(1);
  await start();
  await signIn(standIn.main);
  expect(app.pins).toEqual({ [other.id]: ['banner'] });
});

test('an account that another sign-in reaches keeps its part', async () => {
  await turnOn();
  await signIn(standIn.main);
  await settle();
  await start({ online: false });
  await signOut(0);
  expect(app.pins[standIn.main.id]).toEqual(['kill-switch']);
});

test('the next start finishes a sign-out that a kill cut short', async () => {
  await turnOn();
  await secureStore.deleteItemAsync(
    `credential.credential.${app.realSession.state.identities[0].id}`,
  );
  await start({ online: false });
  await settle();
  expect(pinPieces()).toHaveLength(1);
});

test('history outlasts a restart, and needs its own consent each time', async () => {
  const store = standIn.main.addNamespace('CONFIG', {
    keys: [
      ['a', '1'],
      ['b', '2'],
      ['c', '3'],
    ],
  });
  const historyPieces = () => pieces().filter((name) => name.startsWith('history'));
  async function carryOut(id, planner) {
    await inTime(app.realSession.refresh());
    const plan = await inTime(planner(app.currentApi(), app.findNamespace(store.id)));
    const run = app.startKeptRun(app.currentApi(), plan, {}, { id, keys: 1 });
    await inTime(run.rested());
    await settle();
  }
  const remove = (name) =>
    carryOut(name, (kv, namespace) => app.core.planDelete(kv, { namespace, name }));

  await turnOn();
  await remove('a');
  expect(historyPieces()).toEqual([]);
  await app.setKeepingHistory(true);
  await remove('b');

  await start();
  await settle();
  await carryOut('undo', (kv) => app.history.planUndo(kv, 'b', { bulk: false }));
  expect(store.names()).toEqual(['b', 'c']);

  await app.setRemembering(false);
  await turnOn();
  await remove('c');
  expect([store.names(), historyPieces()]).toEqual([['b'], []]);
});

test('the demo reaches no disk, and leaves no choice behind', async () => {
  await turnOn();
  const before = folder.list().map((file) => [file.name, file.base64Sync()]);
  await inTime(app.enterDemo());
  const [{ id }] = app.currentSession().state.accounts;
  app.pins[id] = ['made-up'];
  app.view.tab = 'Hex';
  await settle();
  app.leaveDemo();
  await settle();

  expect([JSON.stringify(app.pins).includes('made-up'), app.view.tab]).toEqual([false, 'Tree']);
  expect(folder.list().map((file) => [file.name, file.base64Sync()])).toEqual(before);
});

test('state of a shape that is not known is reported, and not written over', async () => {
  await turnOn();
  await start({ pin: z.number() });
  app.pins[other.id] = [1];
  await settle();
  expect(app.vault.state.problem).toBe('damaged');

  await start();
  expect(app.pins[other.id]).toEqual(['banner']);
});

test('a kill while a piece is replaced leaves the old one or the new', async () => {
  await turnOn();
  const fileOf = (name) => new fileSystem.File(folder, name);
  fileOf('state.view').rename('state.view.whole');
  fileOf(`${pinPieces()[0]}.partial`).writeSync('cut off');

  await start();
  expect([app.view.tab, app.pins[standIn.main.id]]).toEqual(['Tree', ['kill-switch']]);
  expect(pieces().filter((name) => /partial|whole/.test(name))).toEqual([]);
});
