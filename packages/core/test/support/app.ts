import { setMaxListeners } from 'node:events';
import { createStandIn } from '@cloud-kv/stand-in';
import { createSimulatedClock } from '@cloud-kv/stand-in/node';
import { createConnection, createSession } from '../../src';

// Node takes a run's many waits on one abort signal for a leak.
setMaxListeners(100);

/** Secure storage that a test can look into and damage. */
export function memorySecrets() {
  const items = new Map();
  return {
    items,
    get: async (key) => items.get(key) ?? null,
    set: async (key, value) => void items.set(key, value),
    delete: async (key) => void items.delete(key),
  };
}

/** Core, wired as the app wires it, to a stand-in on a simulated clock. Nobody is signed in. */
export function startApp({
  switches = {},
  latency = {},
  deviceAheadMs = 0,
  clock = createSimulatedClock(),
  standIn = createStandIn({ clock, switches, latency: { perRequestMs: 80, ...latency } }),
  secrets = memorySecrets(),
} = {}) {
  const device = { aheadMs: deviceAheadMs };
  const connection = createConnection({
    fetch: standIn.fetch,
    clock: { ...clock, now: () => clock.now() + device.aheadMs },
    apiBaseUrl: standIn.apiBaseUrl,
    oauth: { baseUrl: standIn.oauthBaseUrl, clientId: standIn.oauth.clientId },
  });
  const session = createSession({ connection, secrets, newId: () => crypto.randomUUID() });

  return {
    clock,
    standIn,
    /** Change `aheadMs` to set the device's clock. */
    device,
    secrets,
    connection,
    session,
    api: session.api,
    /** Moves the clock on until the work is done. */
    settle: clock.run,
    /** Unix seconds, so many from now. */
    inSeconds: (seconds) => Math.floor(clock.now() / 1000) + seconds,

    signIn: (token = standIn.tokens.readWrite, options = {}) =>
      clock.run(session.signInWithToken({ token, ...options })),
    signInWithOAuth: (consent = {}) =>
      clock.run(session.signInWithCode(standIn.oauth.approve(consent))),
    /** Each account's access, in the sidebar's order. */
    access: () => session.state.accounts.map(({ access }) => access),
    /** The app's view of one of the stand-in's namespaces. */
    namespaceOf: ({ id }) =>
      session.state.accounts
        .flatMap(({ namespaces }) => namespaces ?? [])
        .find((it) => it.id === id),

    /** The app is killed and opened again: only secure storage is left. */
    async restart() {
      session.close();
      const next = startApp({ clock, standIn, secrets, deviceAheadMs: device.aheadMs });
      await next.session.restore();
      await clock.run(next.session.refresh());
      return next;
    },
  };
}

/**
 * Signed in, with an empty log. `store` holds `keys`; `otherStore`, in the second account, holds
 * `otherKeys`. `namespace` and `other` are the same two as the app knows them.
 */
export async function signedInApp({
  keys = [],
  otherKeys = [],
  oauth = false,
  ...options
}: any = {}) {
  const app = startApp(options);
  const store = app.standIn.main.addNamespace('CONFIG', { keys });
  const otherStore = app.standIn.second.addNamespace('CONFIG', { keys: otherKeys });
  await (oauth ? app.signInWithOAuth() : app.signIn(app.standIn.tokens.bothAccounts));
  app.standIn.clearLog();
  return {
    ...app,
    store,
    otherStore,
    namespace: app.namespaceOf(store),
    other: app.namespaceOf(otherStore),
  };
}

/** The most requests with a credential that arrived within any stretch of `ms`. */
export function busiestWindow(standIn, ms) {
  const times = standIn.requests(({ headers }) => !!headers.authorization).map(({ at }) => at);
  let first = 0;
  return times.reduce((most, at, i) => {
    while (at - times[first] >= ms) first++;
    return Math.max(most, i - first + 1);
  }, 0);
}
