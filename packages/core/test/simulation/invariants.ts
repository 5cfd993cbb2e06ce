import { busiestWindow } from '../support/app';
import { BYTE_ORDER_MARK, fromBulkFile, stateIn } from './data';
import { LONGEST_DELAY_MS } from './mischief';

const REQUEST_BUDGET = 1000;
/** How long the app lets a read stand before the write that rests on it, and a reply's journey. */
const BLIND_MS = 10_000 + 1000;
/** A bulk run leaves out what expires this soon. */
const EXPIRY_MARGIN_SECONDS = 125;

export function insist(holds, promise, details = {}) {
  if (!holds) throw new Error(`${promise} ${JSON.stringify(details)}`);
}

/** Judges a run that has come to rest against the stand-in's store and log. */
export function createJudge(world, job, writer, run, { file, reader }) {
  const { standIn, store, otherStore, inSeconds } = world;
  const { target, effects } = job;
  const startedAt = inSeconds(0);
  const rows = Array.from({ length: job.titles ? 0 : run.plan.size }, (_, row) =>
    run.plan.row(row),
  );
  const rowsByName = new Map();
  // A rename can name a key twice: as a target, and as a source that it leaves alone.
  rows.forEach(
    ({ name, skip }, row) => (skip && rowsByName.has(name)) || rowsByName.set(name, row),
  );
  const outcomeOf = (name) =>
    rowsByName.has(name) ? run.outcome(rowsByName.get(name)) : 'not-attempted';

  function same(actual, expected, { expires = true } = {}) {
    const expired = expires && (expected?.expiration ?? Infinity) <= inSeconds(0);
    if (!actual || !expected || expired) return !actual && (!expected || expired);
    const { ttl, expiration, value, metadata } = expected;
    const onTime = ttl
      ? actual.expiration >= startedAt + ttl && actual.expiration <= inSeconds(ttl)
      : Math.abs(actual.expiration - expiration) <= world.slackSeconds;
    return onTime && actual.value === value && actual.metadata === metadata;
  }

  const isUntouched = (where, name) => same(stateIn(where, name), writer.held(where, name).at(-1));

  /** The states in which the job may leave a key that it has done. */
  function resultsFor(name) {
    const { to, from, set } = effects.get(name);
    if (from === undefined) return [to];
    const exact = writer.held(store, from).flatMap((state) => (state ? { ...state, ...set } : []));
    const unmarked = exact.map((state) => ({
      ...state,
      value: state.value.replace(new RegExp(`^${BYTE_ORDER_MARK}`), ''),
    }));
    return run.progress.mayHaveLostMarks ? [...exact, ...unmarked] : exact;
  }

  function everyRowHasOneOutcome() {
    const tally = Object.keys(run.progress.counts).map((outcome) => [
      outcome,
      run.rowsWith(outcome).length,
    ]);
    const counted = tally.every(([outcome, count]) => run.progress.counts[outcome] === count);
    const total = tally.reduce((sum, [, count]) => sum + count, 0);
    insist(counted && total === run.plan.size, 'Every planned key has one outcome', { tally });
  }

  function nothingElseChanged() {
    const isPlanned = (where, name) =>
      where === target &&
      !job.exports &&
      effects.has(name) &&
      rowsByName.has(name) &&
      !rows[rowsByName.get(name)].skip;
    for (const where of [store, otherStore]) {
      const sent = standIn
        .requests('write')
        .flatMap((it) => (it.namespaceId === where.id ? it.keys : []));
      for (const name of sent)
        insist(isPlanned(where, name), 'Only planned keys are sent', { name });
      for (const name of new Set([...writer.names(where), ...where.names()])) {
        insist(
          isPlanned(where, name) || isUntouched(where, name),
          'No key outside the plan changes',
          { name },
        );
      }
    }
  }

  /** The second writer came after the app, so the store shows nothing of what the app did. */
  function wasOvertaken(name) {
    const change = writer.lastChange(target, name);
    const firstWrite = standIn.requests('write').find(({ keys }) => keys.includes(name));
    return change !== undefined && change.at >= (firstWrite?.at ?? 0);
  }

  function outcomesAreTrue() {
    for (const name of effects.keys()) {
      const [outcome, actual] = [outcomeOf(name), stateIn(target, name)];
      const arrived = resultsFor(name).some((state) => same(actual, state));
      const untouched = isUntouched(target, name);
      const holds = {
        done: arrived || (untouched && wasOvertaken(name)),
        // A fast copy that failed its own check has written values that it now disowns.
        unconfirmed: arrived || untouched || (reader === 'fast' && run.progress.reader === 'exact'),
      };
      insist(outcome in holds ? holds[outcome] : untouched, `"${outcome}" is true in the store`, {
        name,
        actual,
        wanted: resultsFor(name),
      });
    }
  }

  function fileIsTrue() {
    const records = fromBulkFile(file.text());
    insist(records.length === run.progress.counts.done, 'An export holds each done key once');
    for (const [name, actual] of records) {
      const wasHeld = resultsFor(name).some((state) => same(actual, state, { expires: false }));
      insist(outcomeOf(name) === 'done' && wasHeld, 'An export holds only what the store held', {
        name,
        actual,
      });
    }
  }

  /** KV has no conditional write, so a change that lands this close to the app's own may be lost. */
  function wasRaced({ at }, names) {
    const { readLagMs, listLagMs } = standIn.switches;
    const until = at + BLIND_MS + Math.max(readLagMs, listLagMs);
    return standIn
      .requests('write')
      .some(
        (it) =>
          it.at >= at - LONGEST_DELAY_MS &&
          it.at <= until &&
          names.some((name) => it.keys.includes(name)),
      );
  }

  function nothingIsLost() {
    for (const [name, { movesTo = name, from }] of effects) {
      const survives = (state) =>
        [name, movesTo].some((it) => stateIn(target, it)?.value === state?.value) ||
        same(null, state);
      const change = writer.lastChange(target, name);
      const isMoveTarget = from !== undefined && from !== name;
      if (movesTo !== name && writer.lastChange(target, movesTo)) continue;
      if (movesTo !== name)
        insist(writer.held(target, name).some(survives), 'A rename loses no key', { name });
      const isNoChange = !change || (!change.state && !writer.held(target, name)[0]);
      if (isNoChange || isMoveTarget || wasRaced(change, [name, movesTo])) continue;
      const kept = change.state ? survives(change.state) : !stateIn(target, name);
      insist(kept, "Another writer's change is never overwritten unseen", { name });
    }
  }

  function namespacesAreTrue() {
    const [before, after] = job.titles;
    const actual = [...standIn.main.namespaces.values()].map(({ title }) => title).join(' ');
    const allowed = { done: [after], unconfirmed: [before, after] }[run.outcome(0)] ?? [before];
    insist(allowed.includes(actual), `"${run.outcome(0)}" is true of the namespaces`, { actual });
  }

  /** Whether something other than a fault gives the run a reason to leave this key. */
  function isExcused(name) {
    const { to, from = name, movesTo = name, mayStay } = effects.get(name);
    const states = [to, ...writer.held(store, from), ...writer.held(target, name)];
    const expiring = states.some(
      (state) => (state?.expiration ?? Infinity) < inSeconds(EXPIRY_MARGIN_SECONDS),
    );
    const related = run.plan.bulk ? [name, from, movesTo] : [...effects.keys()];
    return (
      mayStay ||
      expiring ||
      related.some((it) => writer.lastChange(store, it) ?? writer.lastChange(target, it))
    );
  }

  return {
    check() {
      everyRowHasOneOutcome();
      nothingElseChanged();
      if (job.titles) namespacesAreTrue();
      else if (job.exports) fileIsTrue();
      else outcomesAreTrue();
      if (job.guarded) nothingIsLost();
      const busiest = busiestWindow(standIn, 300_000);
      insist(busiest <= REQUEST_BUDGET, 'No five minutes go over the budget', { busiest });
    },

    checkFinished() {
      const { state, error } = run.progress;
      const isStale = error?.kind === 'stale' && [...effects.keys()].some(isExcused);
      // A key stays unconfirmed if it can no longer be written again; each is judged below.
      const ranToTheEnd =
        state === 'done' || (state === 'failed' && run.progress.counts.failed === 0);
      insist(ranToTheEnd || isStale, 'Without faults, Resume finishes', {
        state,
        error: error?.kind,
      });
      for (const name of effects.keys()) {
        const outcome = outcomeOf(name);
        insist(outcome === 'done' || isExcused(name), 'Resume reaches the planned state', {
          name,
          outcome,
        });
      }
    },
  };
}
