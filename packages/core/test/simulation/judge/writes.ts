// Each write of the app's is judged as the stand-in applies it, and each record as it is exported.

import { subscribe } from 'valtio/vanilla';
import { stateOf } from '../data';
import { TITLES } from '../history';
import { LOOK_MS, same } from './allowances';
import { hasLostReply, isResult, resultsOf, writesOf } from './effects';

const OVERWRITTEN = 'No key is overwritten that has visibly changed';

const isGivenUpBefore = (a, b) => !a.isAnswered && a.endedAt <= b.sentAt;

export function judgeWrites(world, sight, insist) {
  const { visible, pending, looksLikeLag, isForewarned, journeyMs } = sight;
  const { clock, connection, history, spareStore, describe } = world;
  let pausedAt = -Infinity;
  let isPaused = false;

  function notePause() {
    const { online, foreground } = connection.status;
    if (!isPaused && !(online && foreground)) pausedAt = clock.now();
    isPaused = !(online && foreground);
  }
  subscribe(connection.status, notePause, true);

  /**
   * What a look that is fresh enough for `request` could have found. Of a key that it `replaces`,
   * the app's runs tell each other at once; only a single change does not wait for a lost write.
   */
  function look(request, key, { windowMs, replaces = false, answered = undefined }) {
    const { change, sentAt, noLookBefore } = request;
    const isReviewed = (other) => isForewarned(change, key) && other.endedAt <= change.forewarnedAt;
    const knows = (other) =>
      !isReviewed(other) &&
      !isGivenUpBefore(request, other) &&
      (!isGivenUpBefore(other, request) || (change.plan.bulk && other.change !== change));
    const since = Math.max(sentAt - windowMs, noLookBefore) - journeyMs;
    const isPast = (other) => !isReviewed(other) && other.isAnswered && other.endedAt <= since;
    const found = visible(key, since, { isFast: change.isFast, knows: replaces ? knows : isPast });

    // A single change or an undo may start from a pending write. Other runs never rest on one.
    const isExplained = (state) => looksLikeLag(key, state) || same(state, answered);
    const startsFromPending = (!change.plan.bulk || change.wish.isUndo) && found.some(isExplained);
    return startsFromPending ? [...found, ...pending(key, since)] : found;
  }

  /** The states in which the look could have found the row's key, and that may be replaced. */
  function agreedTargets(request, row, after, { windowMs = LOOK_MS, replaces = true } = {}) {
    const { change } = request;
    const { key, answered, accepts, effect, isByName } = row;
    const [record, free] = [windowMs.record, windowMs.free].map((ms) =>
      look(request, key, { windowMs: ms, replaces, answered }),
    );
    // A move whose reply was lost takes any copy of its source for its own.
    const copies =
      effect.moves && hasLostReply(change)
        ? visible(row.source, change.confirmedAt, change).filter(Boolean)
        : [];
    const harmless = [after, ...copies, ...writesOf(change, key).map(({ state }) => state)];
    return [...record, ...free.filter((state) => !state)].filter(
      (state) =>
        isByName ||
        (accepts(state) && (effect.demands?.(state) ?? true)) ||
        harmless.some((it) => same(it, state, change) || isResult(state, it)),
    );
  }

  function agreedSources(request, { source, sourceAnswered, acceptsSource, effect }, options) {
    return look(request, source, { ...options, answered: sourceAnswered }).filter(
      (state) => state && acceptsSource(state) && (effect.demandsOfSource?.(state) ?? true),
    );
  }

  function judgeBytes(change, key, state, results) {
    const isExact = change.plan.bulk && !change.wish.isUndo;
    if (results.some((result) => isResult(state, result, { isExact }))) return;
    const mayLoseMark = change.isFast;
    const isTrue = results.some((result) => isResult(state, result, { isExact, mayLoseMark }));
    insist(isTrue, 'What is written is a whole record, as reviewed', {
      change,
      key,
      state,
      results,
    });
    change.lostMark = key;
  }

  function judgeTarget(request, row, state) {
    const { change } = request;
    const { key, source, effect, after, keyCount } = row;
    const found = agreedTargets(request, row, state);
    insist(found.length > 0, OVERWRITTEN, { change, key, state });
    row.replaced = [...(row.replaced ?? []), ...found];

    // The copy of a single key has its value in hand.
    const readsSource = source && (change.plan.bulk || effect.moves);
    const sources = readsSource ? agreedSources(request, row, { windowMs: LOOK_MS.free }) : [];
    const isAgreed = !readsSource || sources.length > 0;
    insist(isAgreed, 'No source is copied that has visibly changed', {
      change,
      key: source,
      state,
    });
    const rewritten = [change, effect.isRewrittenBy].flatMap((it) =>
      it && effect.rewrite ? writesOf(it, key) : [],
    );
    const originals = found.filter((it) => !rewritten.some((version) => version.state === it));
    const results = change.plan.bulk
      ? [...resultsOf(effect, originals, sources), ...rewritten.map((it) => it.state)]
      : [after];
    judgeBytes(change, key, state, results);

    if (effect.waitsForPuts) judgeExtra(request, row);
    if (effect.movedFrom) judgeMoveBack(request, row);
    if (keyCount !== undefined) judgeCount(request, row);
  }

  function judgeMovedSource(request, row, state) {
    const { change } = request;
    const { key, source, answered } = row;
    const fresh = { windowMs: LOOK_MS.record, replaces: true };
    const sources = agreedSources(request, row, fresh);
    const isGone = look(request, source, fresh).includes(null);
    insist(!state && (sources.length > 0 || isGone), OVERWRITTEN, { change, key: source });
    row.sourceReplaced = [...(row.sourceReplaced ?? []), ...sources];

    const copies = look(request, key, { windowMs: LOOK_MS.free, answered });
    const isCopied = copies.some((copy) => sources.some((it) => same(it, copy, change)));
    insist(isCopied || isGone, 'A rename loses no key', { change, key, source: describe(source) });
  }

  function judgeExtra(request, { key, effect: { twin } }) {
    const { change } = request;
    const isExtra = !twin || look(request, twin, { windowMs: LOOK_MS.free }).includes(null);
    insist(isExtra, 'A sync deletes no key that its source has', { change, key: twin });
    const copies = change.rows.filter(({ isChosen, effect }) => isChosen && !effect.waitsForPuts);
    const areMade = copies.every(({ index }) =>
      ['done', 'skipped'].includes(change.run.outcome(index)),
    );
    insist(areMade, 'A sync deletes only once its copies are made', { change, key });
  }

  /** The undo of a rename gives up the new name only once the old one has held something. */
  function judgeMoveBack({ change }, { key, effect: { movedFrom, copies } }) {
    const holdsCopy = copies.some((copy) => same(copy, key.versions.at(-1).state));
    const isSafe = !holdsCopy || visible(movedFrom, change.askedAt).some(Boolean);
    insist(isSafe, 'An undo never deletes the only copy', {
      change,
      key,
      old: describe(movedFrom),
    });
  }

  function judgeCount(request, { keyCount }) {
    const exists = (key) => look(request, key, { windowMs: LOOK_MS.record }).every(Boolean);
    const count = history.keysIn(spareStore).filter(exists).length;
    insist(count <= keyCount, 'A namespace that has grown is not deleted', {
      change: request.change,
    });
  }

  /** Changes that were shown together begin only if each key is as it was reviewed. */
  function judgeWhole(request) {
    const { change } = request;
    if (change.rows.some(({ key }) => writesOf(change, key).length > 0)) return;
    const sinceResume = { windowMs: { record: Infinity, free: Infinity }, replaces: false };
    for (const row of change.rows) {
      const found = agreedTargets(request, row, row.after, sinceResume);
      insist(found.length > 0, 'Staged changes are held back together', { change, key: row.key });
    }
  }

  return {
    onSend(request) {
      const { change } = request;
      insist(change.run, 'Nothing is written before Confirm', { change });
      insist(change.run.state.status === 'running', 'Nothing is written after Stop', { change });
      const isOfKeys = change.rows[0].key.store !== TITLES;
      request.noLookBefore = Math.max(change.resumedAt, isOfKeys ? pausedAt : -Infinity);
      change.requests.push(request);
    },

    onWrite(key, { state, by: request }) {
      const { change } = request;
      const row = change?.rowOf.get(key);
      insist(row && !row.effect.exports, 'No key outside the plan changes', { change, key });
      (row.key === key ? judgeTarget : judgeMovedSource)(request, row, state);
      if (!change.plan.bulk) judgeWhole(request);
    },

    /** No part of a record is from before Confirm or Resume. */
    onExport(change, record) {
      const key = history.key(change.rows[0].key.store, record.name);
      const held = visible(key, change.resumedAt, change).filter(Boolean);
      judgeBytes(change, key, stateOf(record), held);
    },
  };
}
