import * as core from '../../src';
import { confirm, fileOf, under } from '../support/runs';
import { bytesOf, randomKeys, randomState, stateIn, statesIn, toBulkFile } from './data';

// A job is what the user asks for. Its `effects` say, by key of `target`, what should come of it,
// worked out from the stand-in's data and not from the plan:
//   { to }              the key ends in this state
//   { from, set }       it ends as the key `from` is, with the fields of `set`
//   { mayStay: true }   the plan is free to leave it alone
// `guarded` jobs promise not to overwrite a change that they could have seen.

const TTL = 1_000_000;

function randomScope({ random, store }) {
  const [scope, pattern] = random.pick([
    [under(''), /^/],
    [under('a'), /^a/],
    [under('a:'), /^a:/],
    [{ kind: 'branch', segments: ['a'] }, /^a[:/]/],
  ]);
  return { scope, names: store.names().filter((name) => pattern.test(name)) };
}

const effectsOn = (names, effectOf) => new Map(names.map((name) => [name, effectOf(name)]));
const lastingKey = ({ random, store, inSeconds }) =>
  random.pick(
    store.names().filter((name) => (store.get(name).expiration ?? Infinity) > inSeconds(1000)),
  );
const randomExpiry = ({ random, inSeconds }) =>
  random.pick([
    { expiration: null },
    { expiration: inSeconds(TTL) },
    { expiration: null, ttl: TTL },
  ]);

const SINGLE_KEY_JOBS = {
  edit(world) {
    const { api, namespace, store, random } = world;
    const name = random.chance(0.8) ? lastingKey(world) : 'new';
    const before = stateIn(store, name);
    const { value, metadata } = randomState(random, 0);
    const expiry = randomExpiry(world);
    const keepsValue = before && random.chance();
    const edit = keepsValue ? { expiry } : { expiry, metadata, value: bytesOf({ value }) };
    const { expiration = null, metadata: oldMetadata = null } = before ?? {};
    const basis = before && {
      name,
      ...core.toStoredValue(bytesOf(before)),
      expiration,
      metadata: oldMetadata,
    };
    return {
      plan: () => core.planWrite(api, { namespace, name, basis, ...edit }),
      effects: new Map([
        [name, { to: { ...(keepsValue ? before : { value, metadata }), ...expiry } }],
      ]),
    };
  },

  deleteKey(world) {
    const name = lastingKey(world);
    return {
      plan: () => core.planDelete(world.api, { namespace: world.namespace, name }),
      effects: new Map([[name, { to: null }]]),
    };
  },

  copyKey({ api, namespace, other, store, otherStore, ...world }) {
    const name = lastingKey({ ...world, store });
    return {
      plan: () =>
        core.planKeyCopy(api, {
          from: { namespace, name },
          to: { namespace: other, name: 'copy' },
        }),
      target: otherStore,
      effects: new Map([['copy', { to: stateIn(store, name) }]]),
    };
  },

  renameKey(world) {
    const { api, namespace, store } = world;
    const name = lastingKey(world);
    const newName = `${name} renamed`;
    const [from, to] = [name, newName].map((it) => ({ namespace, name: it }));
    return {
      plan: () => core.planKeyCopy(api, { from, to, move: true }),
      effects: new Map([
        [newName, { to: stateIn(store, name) }],
        [name, { to: null, movesTo: newName }],
      ]),
    };
  },

  async undo(world) {
    const first = SINGLE_KEY_JOBS[world.random.pick(['edit', 'deleteKey', 'renameKey'])](world);
    const effects = effectsOn([...first.effects.keys()], (name) => ({
      to: stateIn(world.store, name),
    }));
    const run = await confirm(world, first.plan());
    return { plan: () => core.planUndo(world.api, run.applied()), effects };
  },
};

const BULK_JOBS = {
  export(world) {
    const { scope, names } = randomScope(world);
    return {
      plan: () => core.planExport(world.api, { namespace: world.namespace, scope }),
      exports: true,
      effects: effectsOn(names, (from) => ({ from })),
    };
  },

  import({ api, namespace, store, random, inSeconds }) {
    const keys = randomKeys(random, store.names().length, inSeconds(0));
    const skipExisting = random.chance(0.3);
    const file = fileOf(toBulkFile(keys));
    return {
      plan: () => core.planImport(api, { namespace, file, skipExisting }),
      effects: effectsOn([...keys.keys()], (name) => ({
        to: keys.get(name),
        mayStay: skipExisting && !!store.get(name),
      })),
    };
  },

  deleteKeys(world) {
    const { scope, names } = randomScope(world);
    return {
      plan: () => core.planDeleteKeys(world.api, { namespace: world.namespace, scope }),
      effects: effectsOn(names, () => ({ to: null })),
    };
  },

  copy(world) {
    const { api, namespace, other, otherStore, random } = world;
    const { scope, names } = randomScope(world);
    const skipExisting = random.chance(0.3);
    return {
      plan: () => core.planCopy(api, { namespace, scope, target: other, skipExisting }),
      target: otherStore,
      effects: effectsOn(names, (from) => ({
        from,
        mayStay: skipExisting && !!otherStore.get(from),
      })),
    };
  },

  sync({ api, namespace, other, store, otherStore }) {
    const [here, there] = [statesIn(store), statesIn(otherStore)];
    const entry = (states, name) => {
      const { value, ...listed } = states.get(name);
      return { name, ...listed };
    };
    const differences = [...here.keys()].map((name) => entry(here, name));
    const extras = [...there.keys()]
      .filter((name) => !here.has(name))
      .map((name) => entry(there, name));
    return {
      plan: () => core.planSync(api, { source: namespace, target: other, differences, extras }),
      target: otherStore,
      effects: effectsOn([...here.keys(), ...there.keys()], (from) =>
        here.has(from) ? { from } : { to: null },
      ),
    };
  },

  expiration(world) {
    const { scope, names } = randomScope(world);
    const expiry = randomExpiry(world);
    const hasItAlready = (name) =>
      !expiry.ttl &&
      Math.abs(world.store.get(name).expiration - expiry.expiration) <= world.slackSeconds;
    return {
      plan: () => core.planExpiration(world.api, { namespace: world.namespace, scope, expiry }),
      guarded: true,
      effects: effectsOn(names, (from) => ({ from, set: expiry, mayStay: hasItAlready(from) })),
    };
  },

  rename({ api, namespace, store, random }) {
    const prefix = random.pick(['a:old:', 'b:', 'c:']);
    const skipExisting = random.chance();
    const effects = new Map();
    for (const from of store.names('a:').filter((name) => !name.startsWith(prefix))) {
      const movesTo = prefix + from.slice('a:'.length);
      const mayStay = skipExisting && !!store.get(movesTo);
      effects.set(movesTo, { from, mayStay }).set(from, { to: null, movesTo, mayStay });
    }
    return {
      plan: () => core.planRename(api, { namespace, scope: under('a:'), prefix, skipExisting }),
      guarded: true,
      effects,
    };
  },
};

/** `titles` are the account's namespaces before the job and after it. */
const NAMESPACE_JOBS = {
  createNamespace: ({ api, namespace: { account } }) => ({
    plan: () => core.planCreateNamespace(api, { account, title: 'NEW' }),
    titles: ['CONFIG SPARE', 'CONFIG SPARE NEW'],
  }),
  renameNamespace: ({ api, spare }) => ({
    plan: () => core.planRenameNamespace(api, { namespace: spare, title: 'RENAMED' }),
    titles: ['CONFIG SPARE', 'CONFIG RENAMED'],
  }),
  deleteNamespace: ({ api, spare }) => ({
    plan: () => core.planDeleteNamespace(api, { namespace: spare }),
    titles: ['CONFIG SPARE', 'CONFIG'],
  }),
};

const ALL_JOBS = { ...SINGLE_KEY_JOBS, ...BULK_JOBS, ...NAMESPACE_JOBS };

export const JOB_NAMES = Object.keys(ALL_JOBS);
export const BULK_JOB_NAMES = Object.keys(BULK_JOBS);

export const prepareJob = async (name, world) => ({
  target: world.store,
  effects: new Map(),
  guarded: name in SINGLE_KEY_JOBS,
  ...(await ALL_JOBS[name](world)),
});
