// The user: asks for a change, reviews and confirms it, stops and resumes it, and undoes it.

import { startRun } from '../../src';
import { memoryFile } from '../support/runs';
import { review } from './review';
import { againOf, backupOf, undoOf, wishFor } from './wishes';

const ROUNDS_UNDER_FAULTS = 3;

/** Returns the change as it stands before Confirm, or nothing if its planner refused. */
async function prepare(world, wish) {
  const { clock, changes, judge, mischief, note } = world;
  const change: any = { wish, label: `${wish.kind} #${changes.length + 1}`, requests: [] };
  changes.push(change);
  change.kv = world.history.signed(world.api, change);
  change.effects = wish.effects();

  function plan() {
    note(`${change.label} is planned`);
    change.askedAt = clock.now();
    return wish.plan(change.kv);
  }
  const refused = (isCalm) => (error) => {
    note(`${change.label} is refused`, error.message);
    judge.refusal(change, error, isCalm);
  };
  const planned =
    (await plan().catch(refused(false))) ?? (await mischief.calmly(plan).catch(refused(true)));
  if (!planned || planned.problem) return void (wish.undoes && judge.restored(change));

  Object.assign(change, await review(world, change.kv, planned));
  change.effects = wish.effects();
  change.isFast = change.wasFast || wish.wasFast;
  note(`${change.label} is reviewed`, () => ({
    ...change.choices,
    fast: change.isFast,
    rows: change.rows.slice(0, 50).map((row) => ({ ...row, key: row.key.name, source: undefined })),
  }));
  judge.review(change);
  return change;
}

/** The change's file, with each record judged as it goes in. */
function judged({ judge }, change) {
  const { writer } = change.file;
  function append(records) {
    for (const record of records) judge.exported(change, record);
    return writer.append(records);
  }
  return { ...writer, append };
}

/** `earlier` is a try at the same wish, whose journal this one carries on. */
function confirm(world, change, earlier) {
  const { random, clock, plant } = world;
  const { plan, options, kv, rows } = change;
  const reader = plan.bulk && random.chance(rows.length > 500 ? 0.85 : 0.5) ? 'fast' : 'exact';
  change.file = plan.kind === 'export' ? memoryFile() : undefined;
  change.isFast ||= reader === 'fast';
  change.confirmedAt = change.resumedAt = clock.now();
  world.note(`${change.label} is confirmed`, { reader });
  change.run = startRun(kv, plant.plan?.(plan) ?? plan, {
    ...{ ...options, reader, typed: plan.typedConfirmation, journal: earlier?.run.journal },
    file: change.file && judged(world, change),
  });
}

/** Waits for the run, and now and then taps Stop. */
async function watch(world, change, stopRate) {
  const { random, clock, standIn, judge, note } = world;
  const { run, label } = change;
  const stop = () => (note(`${label} is stopped`), run.stop());
  const timers = [];
  const unwatch = standIn.intercept(() => {
    if (random.chance(stopRate)) timers.push(clock.setTimer(random.between(0, 100), stop));
  });
  await run.rested();
  [unwatch, ...timers].forEach((cancel) => cancel());
  const { status, error, progress } = run.state;
  note(`${label} is ${status}`, { ...progress.counts, error: error?.kind });
  judge.summary(change);
}

function resume(world, change, how) {
  world.judge.summary(change);
  world.note(`${change.label} is resumed`);
  change.resumedAt = world.clock.now();
  how();
}

/** Takes a wish from its review to its end or, unless the user `persists`, to where they tire. */
async function carryOut(world, wish, { persists = false, earlier = undefined, meet = null } = {}) {
  const { random, judge, mischief } = world;
  const change = await prepare(world, wish);
  if (change?.plan.bulk && change.plan.kind !== 'export' && random.chance(0.1)) {
    await carryOut(world, backupOf(change));
  }
  await world.pause();
  await meet?.();
  if (!change) return;
  confirm(world, change, earlier);

  const { run } = change;
  const isOver = () => !run.canResume() && run.state.progress.counts.failed === 0;
  const stopRate = random.pick([0, 0, 0.02, 0.2]);
  await watch(world, change, stopRate);
  for (let round = 1; round < ROUNDS_UNDER_FAULTS && !isOver(); round++) {
    if (!persists && random.chance(0.4)) return change;
    await world.pause();
    resume(world, change, random.pick([run.resume, run.retryFailed]));
    await watch(world, change, stopRate);
  }
  if (!isOver()) {
    await mischief.calmly(async () => {
      resume(world, change, run.retryFailed);
      await watch(world, change, 0);
      await run.certain();
    });
  }
  judge.finished(change);
  return change;
}

/** One change and what follows from it: another try, "Review again", Undo, and an undo of that. */
async function followThrough(world, wish, options) {
  const { random, judge } = world;
  const tries = [await carryOut(world, wish, options)];
  const [change] = tries;
  if (!change) return;
  const { plan, run } = change;
  const isUnfinished = run.rowsWith('done', 'skipped').length < plan.size;

  if (isUnfinished && random.chance(0.4)) {
    await world.pause();
    if (plan.bulk) return followThrough(world, againOf(change), {});
    if (!wish.isUndo) tries.push((await carryOut(world, wish, { earlier: change })) ?? tries.pop());
  }
  const hasUndo = 'operation' in plan && plan.kind !== 'export' && (change.choices?.undo ?? true);
  if (!hasUndo || !random.chance(wish.isUndo ? 0.15 : 0.5)) return;
  await world.pause();
  tries.forEach(judge.summary);
  await followThrough(world, undoOf(world, tries), { persists: true });
}

export const act = async (world, kind) => followThrough(world, await wishFor(kind, world), {});

/** Two changes of the same keys, confirmed within moments of each other. */
export async function actTwiceAtOnce(world, kinds) {
  const waiting = [];
  async function meet() {
    await new Promise((go) => waiting.push(go) === kinds.length && waiting.forEach((it) => it()));
    await world.sleep(world.random.pick([0, 0, 1, 80, world.random.between(0, 3000)]));
  }
  await Promise.all(
    kinds.map(async (kind) => followThrough(world, await wishFor(kind, world), { meet })),
  );
}
