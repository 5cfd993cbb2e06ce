// Takes a plan through its review as a user would, and writes down what they were told:
//   { key, source, isChosen, isLeftOut, group, before, ofSource, answered, after }
// A plan that is shown whole tells whole states. A preview tells less: `before` and `ofSource` are
// `null` for no such key, or what is said of it, with a `line` where its value was read.

import { changesOf, isCarriedOut, isKeyPlan, openPreview } from '../../src';
import { stateOf } from './data';
import { TITLES, titleState } from './history';

function keyOf({ history, store, otherStore }, { namespace, name }) {
  return history.key(namespace.id === store.id ? store : otherStore, name);
}

const answeredAt = ({ answered }) => (answered === undefined ? undefined : stateOf(answered));

function rowsShownWhole(world, plan) {
  return Array.from({ length: plan.size }, (_, row) => {
    const operation = plan.operation(row);
    const [{ before, after }] = changesOf(operation);
    const source = operation.source?.expects?.value === undefined ? undefined : operation.source;
    return {
      ...{ key: keyOf(world, operation), isChosen: true, answered: answeredAt(operation) },
      ...{ before: stateOf(before), after: stateOf(after) },
      ...(source && {
        source: keyOf(world, source),
        ofSource: stateOf(source.expects),
        sourceAnswered: answeredAt(source),
      }),
    };
  });
}

/** The review says that the app has just deleted a key, and that the answer may be from before. */
const isForewarned = (plan) =>
  (plan.parts ?? [plan]).some(({ warnings }) =>
    warnings.some(({ message }) => message.includes('just deleted')),
  );

function rowOfNamespace({ history }, { change: { action, namespace, title }, warnings }) {
  const count = warnings.map(({ message }) => /holds (\d+) key/.exec(message)?.[1]).find(Boolean);
  return {
    key: history.key(TITLES, namespace?.id ?? 'created'),
    isChosen: true,
    before: namespace ? titleState(namespace.title) : null,
    after: action === 'delete' ? null : titleState(title),
    keyCount: count && Number(count),
  };
}

function claimOf({ expects, inDoubt }, line) {
  const { expiration, metadata } = expects ?? {};
  if (line === undefined && inDoubt) return { expiration, metadata, inDoubt };
  return expects && { expiration, metadata, line };
}

function rowOfPreview(world, { operation, group, isLeftOut, failure, line = {} }) {
  const { source, value } = operation;
  return {
    ...{
      key: keyOf(world, operation),
      isChosen: isCarriedOut(operation),
      isLeftOut,
      group,
      failure,
    },
    before: claimOf(operation, line.before),
    ...(value?.from === 'source' && {
      source: keyOf(world, source),
      ofSource: claimOf(source, line.after),
    }),
  };
}

async function choose(world, preview) {
  const { random, mischief } = world;
  const { plan, state } = preview;
  const rows = Array.from({ length: plan.size }, (_, row) => row);
  if (plan.skipsExisting !== undefined) preview.choose({ skipExisting: random.chance(0.4) });
  if (random.chance(0.35)) preview.read('fast');
  if (random.chance(0.15)) {
    await world.sleep(random.pick([0, 0, 200]));
    preview.goOnWithoutReading();
  }
  await preview.rested();
  while (!preview.isReady()) {
    if (state.asking) preview.read(random.pick(['fast', 'fast', 'exact']));
    else if (random.chance(0.2)) preview.goOnWithoutReading();
    else await mischief.calmly(() => (preview.read(state.reader ?? 'exact'), preview.rested()));
    await preview.rested();
  }

  if (rows.length > 0 && random.chance(0.2)) await preview.open(random.pick(rows)).catch(() => {});
  const unticked = random.chance(0.25) ? rows.filter(() => random.chance(0.3)) : [];
  preview.include(unticked, false);
  if (random.chance(0.15)) preview.choose({ writeSame: true });
  if (plan.kind !== 'export' && random.chance(0.15)) preview.choose({ undo: !state.choices.undo });
  await preview.rested();
  return { rows, unticked };
}

/** What the user saw and chose, with the plan and the options that Confirm starts. */
export async function review(world, kv, planned) {
  if (!isKeyPlan(planned)) return { plan: planned, rows: [rowOfNamespace(world, planned)] };
  if (!planned.bulk)
    return {
      plan: planned,
      rows: rowsShownWhole(world, planned),
      forewarnedAt: isForewarned(planned) ? world.clock.now() : undefined,
    };

  const preview = openPreview(kv, planned);
  const { rows, unticked } = await choose(world, preview);
  const { choices, tally, reader } = preview.state;
  const seen = {
    rows: rows.map((row) => rowOfPreview(world, preview.row(row))),
    ...{ unticked, choices: { ...choices }, tally, wasFast: reader === 'fast' },
    ...preview.confirm(),
  };
  preview.close();
  return seen;
}
