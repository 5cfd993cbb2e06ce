// A wish is what the user asks for. `plan` hands it to core. `effects` says what should come of it,
// key by key, from the wish and the history and not from the plan:
//   { key, to }                  it ends in this state, but for the parts that it `keeps`
//   { key, source }              it ends as the key `source` is, which then goes if it `moves`
//   { key, set }                 it keeps all but these parts, or is made from `basis` if it is gone
//   { key, rewrite }             it ends as this function makes it
//   { key, exports }             it goes into the file
//   { key, restores }            it ends in one of these states
// The plan may lack an effect whose `subject` does not exist, and may skip one that `mayStay`.
// A delete that `waitsForPuts` goes only once they have all succeeded.
// `demands` and `demandsOfSource` say what was seen of a key and its `twin` before the review began,
// and a wish's `shownAt` that its review rests on a screen of that time.

import * as core from '../../src';
import { fileOf, under } from '../support/runs';
import {
  bytesOf,
  lasting,
  randomKeys,
  randomState,
  stateOf,
  statesIn,
  toBulkFile,
  TTL,
} from './data';
import { TITLES, titleState } from './history';

const chooseName = ({ random, store, favourites }) =>
  (random.chance(0.3) && random.pick(store.names())) || random.pick(favourites);

const chooseExpiry = ({ random, inSeconds }) =>
  random.pick([
    { expiration: null },
    { expiration: lasting(random, inSeconds(0)) },
    { expiration: null, ttl: TTL },
  ]);

const fixed = (...effects) => ({ effects: () => effects });

/** What an editor opens on: the key as a screen shows it. */
async function openEditor({ api, namespace, deviceAheadMs }, name) {
  const release = api.store.holdKey(namespace, name);
  const { state, reload } = api.store.openKey(namespace, name);
  if (!state.shown) await reload();
  const editor = {
    basis: state.shown?.record ?? null,
    doubt: state.doubt,
    shownAt: state.shownAt - deviceAheadMs,
  };
  release();
  return editor;
}

const SINGLE_KEY_WISHES = {
  async edit(world, name = world.random.chance(0.85) ? chooseName(world) : 'a:new') {
    const { random, history, namespace, store } = world;
    const { basis, doubt, shownAt } = await openEditor(world, name);
    const { value, metadata } = randomState(random, 0);
    const typed = {
      ...((!basis || random.chance(0.7)) && { value }),
      ...(random.chance(0.3) && { metadata }),
    };
    const expiry = random.chance(0.3) ? chooseExpiry(world) : undefined;
    const edit = { namespace, name, basis, expiry, metadata: typed.metadata };
    // A flip of a flag that is on screen goes to its review with no further read.
    const trustsBasis = !!basis && !doubt && random.chance(0.15);
    const set = { ...typed, ...(expiry && { ttl: undefined, ...expiry }) };
    return {
      plan: (kv) =>
        core.planWrite(kv, {
          ...edit,
          trustsBasis,
          value: 'value' in typed ? bytesOf(typed) : undefined,
        }),
      shownAt: trustsBasis ? shownAt - world.standIn.latency.perRequestMs : undefined,
      ...fixed({ key: history.key(store, name), set, basis: stateOf(basis) }),
    };
  },

  deleteKey: ({ history, namespace, store, ...world }, name = chooseName({ ...world, store })) => ({
    plan: (kv) => core.planDelete(kv, { namespace, name }),
    ...fixed({ key: history.key(store, name), to: null }),
  }),

  copyKey(world, name = chooseName(world)) {
    const { history, namespace, other, store, otherStore } = world;
    const [from, to] = [namespace, other].map((it) => ({ namespace: it, name }));
    return {
      plan: (kv) => core.planKeyCopy(kv, { from, to }),
      ...fixed({ key: history.key(otherStore, name), source: history.key(store, name) }),
    };
  },

  renameKey(world, name = chooseName(world)) {
    const { random, history, namespace, store } = world;
    const newName = random.chance() ? `${name} renamed` : chooseName(world);
    const [from, to] = [name, newName].map((it) => ({ namespace, name: it }));
    return {
      plan: (kv) => core.planKeyCopy(kv, { from, to, move: true }),
      ...fixed({ key: history.key(store, newName), source: history.key(store, name), moves: true }),
    };
  },

  async staged(world) {
    const parts = [];
    for (const name of new Set([chooseName(world), chooseName(world), chooseName(world)])) {
      const kind = world.random.pick(['edit', 'edit', 'deleteKey', 'copyKey', 'renameKey']);
      parts.push(await SINGLE_KEY_WISHES[kind](world, name));
    }
    return {
      plan: async (kv) => core.joinPlans(kv, await Promise.all(parts.map(({ plan }) => plan(kv)))),
      shownAt: parts.flatMap(({ shownAt }) => shownAt ?? []).sort()[0],
      effects: () => parts.flatMap((part) => part.effects()),
    };
  },
};

/** `effectOn` is asked about each key that the scope holds, or ever held. */
function inScope(world, effectOn, [scope, pattern] = world.random.pick(SCOPES)) {
  const { random, history, api, namespace, store } = world;
  const entries = api.store.listing(namespace).state.keys.all.filter(() => random.chance());
  const isPicked = scope.prefix === '' && entries.length > 0 && random.chance(0.4);
  const picked = new Set(entries.map(({ name }) => name));
  const isChosen = ({ name }) => (isPicked ? picked.has(name) : pattern.test(name));
  return {
    selection: { namespace, scope: isPicked ? { kind: 'keys', entries } : scope },

    effects: () =>
      history
        .keysIn(store)
        .filter(isChosen)
        .map((subject) => ({ key: subject, subject, ...effectOn(subject) })),
  };
}

const UNDER_A = [under('a:'), /^a:/];
const SCOPES = [
  [under(''), /^/],
  [under(''), /^/],
  [under('a'), /^a/],
  [{ kind: 'branch', segments: ['a'] }, /^a[:/]/],
  UNDER_A,
];

function toAnotherPrefix(world, moves) {
  const { random, history, namespace, store } = world;
  const prefix = random.pick(['a:old:', 'b:', 'b:', 'c:']);
  const effectOn = (source) => ({
    key: history.key(store, prefix + source.name.slice('a:'.length)),
    source,
    moves,
    mayStay: source.name.startsWith(prefix),
  });
  const { selection, ...wish } = inScope(world, effectOn, UNDER_A);
  const planner = moves ? core.planRename : core.planCopy;
  return { ...wish, plan: (kv) => planner(kv, { ...selection, target: namespace, prefix }) };
}

const BULK_WISHES = {
  export(world) {
    const { selection, ...wish } = inScope(world, () => ({ exports: true }));
    return { ...wish, plan: (kv) => core.planExport(kv, selection) };
  },

  import({ random, history, namespace, store, inSeconds }) {
    const like = statesIn(store);
    const keys = randomKeys(random, Math.max(like.size, 1), inSeconds(0), { like });
    // A map from names to records may leave parts out, which a key that exists then keeps.
    const isMap = random.chance(0.3);
    const effects = [...keys].map(([name, { value, metadata, expiration }]) => {
      const keeps = isMap ? { metadata: random.chance(), expiration: random.chance() } : {};
      const ttl = !keeps.expiration && random.chance(0.1) ? TTL : undefined;
      const to = {
        ...{ value, ttl, metadata: keeps.metadata ? null : metadata },
        expiration: keeps.expiration || ttl ? null : expiration,
      };
      const key = history.key(store, name);
      return keeps.metadata || keeps.expiration ? { key, to, keeps } : { key, to };
    });
    const file = fileOf(toBulkFile(effects, isMap));
    return { plan: (kv) => core.planImport(kv, { namespace, file }), ...fixed(...effects) };
  },

  mirror(world) {
    const imported = BULK_WISHES.import(world);
    const named = new Set(imported.effects().map(({ key }) => key));
    const [scope, pattern] = world.random.pick(SCOPES);
    const others = () =>
      world.history.keysIn(world.store).filter((key) => pattern.test(key.name) && !named.has(key));
    return {
      plan: async (kv) => core.planMirror(kv, await imported.plan(kv), scope),
      effects: () => [
        ...imported.effects(),
        ...others().map((key) => ({ key, subject: key, to: null, waitsForPuts: true })),
      ],
    };
  },

  deleteNamed({ random, history, namespace, store }) {
    const names = ['a:first', ...store.names('b').filter(() => random.chance()), 'a:none'];
    return {
      plan: (kv) => core.planDeleteNamed(kv, { namespace, file: fileOf(names) }),
      ...fixed(...names.map((name) => ({ key: history.key(store, name), to: null }))),
    };
  },

  /** Its result holds what it finds, so a key that is rewritten twice shows it. */
  replace(world) {
    const [part, find] = world.random.pick([
      ['value', 'xt'],
      ['value', 'xt'],
      ['metadata', 'v'],
    ]);
    const edit = { kind: 'replace', find, replaceWith: `${find}_` } as const;
    const rewrite = (state) => ({
      ...state,
      [part]: state[part] && state[part].replaceAll(find, edit.replaceWith),
    });
    const { selection, ...wish } = inScope(world, () => ({ rewrite }));
    return {
      ...wish,
      wasFast: part === 'value',
      plan: (kv) => core.planRewrite(kv, { ...selection, part, edit }),
    };
  },

  deleteKeys(world) {
    const { selection, ...wish } = inScope(world, () => ({ to: null }));
    return { ...wish, plan: (kv) => core.planDeleteKeys(kv, selection) };
  },

  copy(world) {
    const { history, other, otherStore } = world;
    const effectOn = (source) => ({ key: history.key(otherStore, source.name), source });
    const { selection, ...wish } = inScope(world, effectOn);
    return { ...wish, plan: (kv) => core.planCopy(kv, { ...selection, target: other }) };
  },

  duplicate: (world) => toAnotherPrefix(world, false),
  rename: (world) => toAnotherPrefix(world, true),

  expiration(world) {
    const expiry = chooseExpiry(world);
    const { selection, ...wish } = inScope(world, () => ({ set: expiry }));
    return { ...wish, plan: (kv) => core.planExpiration(kv, { ...selection, expiry }) };
  },

  async sync(world) {
    const { random, api, clock, namespace, other, judge, mischief } = world;
    const since = clock.now();
    const comparison = core.startComparison(api, { source: namespace, target: other }, under(''));
    const { progress } = comparison.state;

    async function compare() {
      await comparison.rested();
      if (progress.counts) comparison.read(random.pick(progress.readers));
      else comparison.resume();
      await comparison.rested();
    }
    await compare();
    while (core.comparisonPhase(comparison.state) !== 'done') await mischief.calmly(compare);
    const diffs = new Map();
    for (const finding of comparison.findings('different', random.between(0, 2))) {
      await comparison.open(finding).then(
        (diff) => diffs.set(finding.name, diff),
        () => {},
      );
    }
    const found = judge
      .comparison(comparison, since, diffs)
      .map((it) => ({ ...it, comparedAt: since }));

    await world.pause();
    const deleteExtras = random.chance(0.7);
    const unticked = new Set(found.flatMap(({ key }) => (random.chance(0.1) ? key.name : [])));
    const isChosen = (name) => !unticked.has(name);
    return {
      plan: (kv) => comparison.planSync(kv, { deleteExtras, isChosen }),
      wasFast: progress.reader === 'fast',
      effects: () =>
        found
          .filter(({ key, to }) => isChosen(key.name) && (deleteExtras || to !== null))
          // The comparison gives up on a key that the app has written since.
          .map((effect) => ({
            ...effect,
            isOptional: comparison.verdictOf(effect.key.name) === 'written',
          })),
    };
  },
};

/** The namespace as the sidebar shows it, if it still does. */
const spareOf = ({ namespaceOf, spareStore, spare }) => namespaceOf(spareStore) ?? spare;

const NAMESPACE_WISHES = {
  createNamespace: ({ history, namespace: { account } }) => ({
    plan: (kv) => core.planCreateNamespace(kv, { account, title: 'NEW' }),
    ...fixed({ key: history.key(TITLES, 'created'), to: titleState('NEW') }),
  }),
  renameNamespace: (world) => ({
    plan: (kv) => core.planRenameNamespace(kv, { namespace: spareOf(world), title: 'RENAMED' }),
    ...fixed({ key: world.history.titleKey(world.spareStore), to: titleState('RENAMED') }),
  }),
  deleteNamespace: (world) => ({
    plan: (kv) => core.planDeleteNamespace(kv, { namespace: spareOf(world) }),
    ...fixed({ key: world.history.titleKey(world.spareStore), to: null }),
  }),
};

const WISHES = { ...SINGLE_KEY_WISHES, ...BULK_WISHES, ...NAMESPACE_WISHES };

export const BULK_KINDS = Object.keys(BULK_WISHES);
export const KEY_KINDS = ['edit', 'edit', ...Object.keys(SINGLE_KEY_WISHES), ...BULK_KINDS];
export const NAMESPACE_KINDS = Object.keys(NAMESPACE_WISHES);

export const wishFor = async (kind, world) => ({ kind, ...(await WISHES[kind](world)) });

// The wishes that follow from a change.

export const backupOf = ({ plan, rows }) => ({
  kind: 'backup',
  plan: (kv) => core.planBackup(kv, plan),
  effects: () =>
    rows
      .filter(({ isChosen, before }) => isChosen && before !== null)
      .map(({ key, before }) => ({ key, subject: key, exports: true, isOptional: before.inDoubt })),
});

/** "Review again" for what a bulk run left undone. */
export function againOf(change) {
  const { run, rows, wish, isFast } = change;
  const afresh = ({ effect, index }) => ({
    ...effect,
    isOptional: false,
    demands: undefined,
    demandsOfSource: effect.source ? undefined : effect.demandsOfSource,
    // A rewrite whose reply was lost must not be made a second time.
    ...(effect.rewrite &&
      run.outcome(index) === 'unconfirmed' && { mayStay: true, isRewrittenBy: change }),
  });
  const undone = () =>
    rows.filter((_, row) => !['done', 'skipped'].includes(run.outcome(row))).map(afresh);
  let left = undone();
  return {
    kind: `${wish.kind} again`,
    plan(kv) {
      // A lost reply can be settled between one try at planning and the next.
      left = undone();
      return core.planAgain(kv, run);
    },
    wasFast: wish.isUndo ? isFast : wish.wasFast,
    isUndo: wish.isUndo,
    effects: () => left,
  };
}

/** `tries` share one journal, and the last of them offers the Undo. */
export function undoOf({ judge }, tries) {
  const { run, plan } = tries.at(-1);
  return {
    kind: 'undo',
    isUndo: true,
    undoes: tries,
    plan: (kv) => (plan.bulk ? core.planUndoRun : core.planUndo)(kv, run.changes()),
    wasFast: tries.some(({ isFast }) => isFast),
    effects: () => judge.effectsOfUndoing(tries),
  };
}
