import { createStandIn } from '@cloud-kv/stand-in';
import { createSimulatedClock } from '@cloud-kv/stand-in/node';
import { startApp } from '../support/app';
import { lasting, randomKeys, toSeeds } from './data';
import { createHistory, SOMEONE_ELSE } from './history';

const FAVOURITES = 3;

function randomSwitches(random) {
  const lags = [0, 3000, 60_000];
  const hasLag = random.chance(0.6);
  return {
    refusalStatus: random.pick([401, 403]),
    bulkGet: random.pick(['served', 'served', 'served', 'served', 'served', 'refused', 'absent']),
    bulkGetText: random.pick(['drops-bom', 'drops-bom', 'drops-bom', 'keeps-bom', 'latin-1']),
    bulkGetExpiration: random.chance(0.3),
    expirationHeader: random.chance(0.8),
    contentLength: random.chance(),
    missingKey: random.pick(['envelope', 'bare']),
    unsuccessfulKeysIn: random.pick(['success', 'error']),
    emptyResult: random.pick(['null', 'object']),
    bulkCounts: random.chance(),
    quotaCrossing: random.pick(['refused', 'partial']),
    burstLimit: true,
    listLagMs: hasLag ? random.pick(lags) : 0,
    readLagMs: hasLag ? random.pick(lags) : 0,
    newNamespaceLagMs: random.pick([0, 2000]),
    accessTokenSeconds: random.pick([90, 3600]),
    rotateRefreshTokens: random.chance(),
  };
}

/**
 * The app, signed in to a stand-in with three namespaces: `store`, `otherStore` in a second
 * account, and `spareStore`. `plant` wraps what core is given, and `trace` hears all that happens.
 */
export async function createWorld(random, { size, switches: fixed, plant, trace }) {
  const clock = createSimulatedClock();
  const start = clock.now();
  const now = start / 1000;
  const switches = { ...randomSwitches(random), ...fixed };
  const latency = { perRequestMs: random.pick([1, 80, 400]) };
  const standIn = createStandIn({ clock, switches, latency });
  const history = createHistory(standIn, clock);

  const keys = randomKeys(random, size, now, { oddness: random.pick([0.5, 0.01]) });
  // Only from a key that is listed as expiring can the app learn that a server sends no header.
  const witness = ['#lasting', 'value', { expiration: lasting(random, now) }];
  const hasWitness = !switches.expirationHeader || random.chance(0.3);
  const otherKeys = randomKeys(random, random.between(0, size), now, { like: keys });
  const store = standIn.main.addNamespace('CONFIG', {
    keys: [['a:first', 'value'], ...toSeeds(keys), ...(hasWitness ? [witness] : [])],
  });
  const otherStore = standIn.second.addNamespace('OTHER', { keys: toSeeds(otherKeys) });
  const spareStore = standIn.main.addNamespace('SPARE', { keys: [['spare', 'value']] });
  [store, otherStore, spareStore].forEach(history.begin);

  const deviceAheadMs = random.pick([0, 0, -7_200_000, -90_000, 90_000, 7_200_000]);
  const fetch = plant.fetch?.(history.fetch) ?? history.fetch;
  const app = startApp({ clock, deviceAheadMs, standIn: { ...standIn, fetch } });
  await (random.chance() ? app.signInWithOAuth() : app.signIn(standIn.tokens.bothAccounts));
  plant.store?.(app.api.store);

  /** `details` may be a function, which spares the work where nobody listens. */
  function note(event, details?) {
    if (!trace) return;
    const text = JSON.stringify(typeof details === 'function' ? details() : details) ?? '';
    trace(`${((clock.now() - start) / 1000).toFixed(3).padStart(9)}  ${event} ${text}`);
  }
  const tell = (request) => () => note(`  ${request.call}`, request.keys.slice(0, 100));
  if (trace) standIn.intercept((request) => void clock.setTimer(0, tell(request)));
  note('world', { ...switches, ...latency, deviceAheadMs });

  const names = store.names('a');
  return {
    ...app,
    ...{ standIn, history, random, plant, note, deviceAheadMs, store, otherStore, spareStore },
    api: plant.kv?.(app.api) ?? app.api,
    namespace: app.namespaceOf(store),
    other: app.namespaceOf(otherStore),
    spare: app.namespaceOf(spareStore),
    /** The keys that the user, their screens and the second writer all come back to. */
    favourites: Array.from({ length: FAVOURITES }, () => random.pick(names)),
    /** All that the user has asked for so far. */
    changes: [],
    sleep: (ms) => new Promise((wake) => clock.setTimer(ms, () => wake(undefined))),
    describe: ({ store: { title }, name, versions }) => ({
      key: `${title}/${name}`,
      versions: versions.map(({ state, at, by }) => {
        const who = by === SOMEONE_ELSE ? 'someone else' : by?.change?.label;
        return by ? [(at - start) / 1000, who, state] : state;
      }),
    }),
  };
}
