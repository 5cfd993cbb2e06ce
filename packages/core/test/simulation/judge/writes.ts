// Each write of the app's is judged as the stand-in applies it, and each record as it is exported.

import { subscribe } from 'valtio/vanilla';
import { stateOf } from '../data';
import { TITLES } from '../history';
import { LOOK_MS, same } from './allowances';
import { isResult, resultsOf } from './effects';

const ONLY_READ = { isReplaced: false };

export const writesOf = (change, key) => key.versions.filter(({ by }) => by?.change === change);

export function judgeWrites(world, { visible, pending, journeyMs }, insist) {
  const { clock, connection, history, spareStore } = world;
  const { status } = connection;
  let pausedAt = -Infinity;
  let isPaused = false;

  function notePause() {
    const wasPaused = isPaused;
    isPaused = !status.online || !status.foreground;
    if (isPaused && !wasPaused) pausedAt = clock.now();
  }
  subscribe(status, notePause, true);

  /** What a look that is fresh enough for `request` could have found. */
  function look(request, key, windowMs, { isReplaced = true } = {}) {
    const { change, sentAt, noLookBefore } = request;
    const isLostBefore = (a, b) => !a.isAnswered && a.endedAt <= b.sentAt;
    // The app's runs know of each other at once. Only a single change does not wait for a lost one.
    const knows = (other) =>
      !isLostBefore(request, other) &&
      (!isLostBefore(other, request) || (change.plan.bulk && other.change !== change));
    const since = Math.max(sentAt - windowMs, noLookBefore) - journeyMs;
    const found = visible(key, since, { isFast: change.isFast, ...(isReplaced && { knows }) });
    const startsFromPending = !change.plan.bulk || change.wish.isUndo;
    return { found, own: startsFromPending ? pending(key, since) : [] };
  }

  /** The states in which the look could have found the row's key, and the user agreed to. */
  function agreedAt(request, row, { windowMs = 0, isHarmless = (_state) => false } = {}) {
    const { change } = request;
    const { key, accepts, effect, isByName } = row;
    const { demands = () => true } = effect;
    const mine = writesOf(change, key).map(({ state }) => state);
    const isAgreed = (state) =>
      isByName ||
      (accepts(state) && demands(state)) ||
      isHarmless(state) ||
      mine.some((it) => same(it, state, change));
    const [free, record] = [LOOK_MS.free, LOOK_MS.record].map((ms) =>
      look(request, key, windowMs || ms),
    );
    const found = [...record.found, ...free.found.filter((state) => !state)];
    // A change may start from a pending write while Cloudflare answers with what that replaced.
    const looksLikeLag = found.some((state) => wasReplacedByApp(key, state));
    return [...found, ...(looksLikeLag ? record.own : [])].filter(isAgreed);
  }

  const wasReplacedByApp = ({ versions }, state) =>
    versions.some(
      (it, index) => same(it.state, state) && versions.slice(index + 1).some(({ by }) => by.change),
    );

  function agreedSources(request, { source, acceptsSource, effect }, windowMs) {
    const { demandsOfSource = () => true } = effect;
    const { found, own } = look(request, source, windowMs, {
      isReplaced: windowMs === LOOK_MS.record,
    });
    const looksLikeLag = found.some((state) => wasReplacedByApp(source, state));
    return [...found, ...(looksLikeLag ? own : [])].filter(
      (state) => state && acceptsSource(state) && demandsOfSource(state),
    );
  }

  function judgeBytes(change, key, state, results) {
    const isExact = change.plan.bulk && !change.wish.isUndo;
    if (results.some((result) => isResult(state, result, { isExact }))) return;
    const mayLoseMark = change.isFast;
    const isTrue = results.some((result) => isResult(state, result, { isExact, mayLoseMark }));
    insist(isTrue, 'What is written is a record as it was reviewed', change, key, {
      state,
      results,
    });
    change.lostMark = key;
  }

  function judgeTarget(request, row, state) {
    const { change } = request;
    const { key, source, effect } = row;
    const isHarmless = (found) => same(found, state, change);
    const found = agreedAt(request, row, { isHarmless });
    insist(found.length > 0, 'No key is overwritten that has visibly changed', change, key, {
      state,
    });
    row.replaced = [...(row.replaced ?? []), ...found];

    const usesSource = source && (change.plan.bulk || effect.moves);
    const sources = usesSource ? agreedSources(request, row, LOOK_MS.free) : [];
    if (usesSource) {
      insist(sources.length > 0, 'No source is copied that has visibly changed', change, source, {
        state,
      });
    }
    judgeBytes(
      change,
      key,
      state,
      change.plan.bulk ? resultsOf(effect, found, sources) : [row.after],
    );
    if (effect.twin && !source) judgeExtra(request, row);
    if (effect.movedFrom) judgeMoveBack(request, row);
    if (row.keyCount !== undefined) judgeCount(request, row);
  }

  function judgeMovedSource(request, row, state) {
    const { change } = request;
    const { key, source } = row;
    const sources = agreedSources(request, row, LOOK_MS.record);
    const isGone = look(request, source, LOOK_MS.record).found.includes(null);
    insist(
      !state && (sources.length > 0 || isGone),
      'No key is overwritten that has visibly changed',
      change,
      source,
    );
    const { found, own } = look(request, key, LOOK_MS.free, ONLY_READ);
    const isCopied = [...found, ...own].some((copy) =>
      sources.some((it) => same(it, copy, change)),
    );
    insist(isCopied || isGone, 'A rename loses no key', change, key, world.describe(source));
    row.sourceReplaced = [...(row.sourceReplaced ?? []), ...sources];
  }

  function judgeExtra(request, { key, effect }) {
    const { change } = request;
    const isExtra = look(request, effect.twin, LOOK_MS.free, ONLY_READ).found.includes(null);
    insist(isExtra, 'A sync deletes no key that its source has', change, effect.twin);
    const isCopied = (row, at) =>
      !row.isChosen || !row.source || ['done', 'skipped'].includes(change.run.outcome(at));
    insist(
      change.rows.every(isCopied),
      'A sync deletes only once its copies are made',
      change,
      key,
    );
  }

  /** The undo of a rename gives up the new name only once the old one holds something. */
  function judgeMoveBack(request, { key, effect: { movedFrom, copies } }) {
    const { askedAt } = request.change;
    const holdsCopy = copies.some((copy) => same(copy, key.versions.at(-1).state));
    const isSafe = !holdsCopy || visible(movedFrom, askedAt).some(Boolean);
    insist(
      isSafe,
      'An undo never deletes the only copy',
      request.change,
      key,
      world.describe(movedFrom),
    );
  }

  function judgeCount(request, { key, keyCount }) {
    const holds = (it) => look(request, it, LOOK_MS.record).found.every(Boolean);
    const count = history.keysIn(spareStore).filter(holds).length;
    insist(count <= keyCount, 'A namespace that has grown is not deleted', request.change, key);
  }

  /** Its first write leaves only if all its keys are as they were reviewed. */
  function judgeWhole(request) {
    const { change } = request;
    if (change.rows.some(({ key }) => writesOf(change, key).length > 0)) return;
    for (const row of change.rows) {
      const isHarmless = (state) => isResult(state, row.after);
      const isAgreed = agreedAt(request, row, { windowMs: Infinity, isHarmless }).length > 0;
      insist(isAgreed, 'Changes that are shown together are held back together', change, row.key);
    }
  }

  return {
    onSend(request) {
      const { change } = request;
      insist(change.run, 'Nothing is written before Confirm', change);
      insist(change.run?.state.status === 'running', 'Nothing is written after Stop', change);
      const isOfKeys = change.rows[0].key.store !== TITLES;
      request.noLookBefore = Math.max(change.resumedAt, isOfKeys ? pausedAt : -Infinity);
      change.requests.push(request);
    },

    onWrite(key, { state, by: request }) {
      if (request.isSomeoneElse) return;
      const { change } = request;
      insist(change, 'Nothing is written but by a run', null, key);
      const row = change.rowOf.get(key);
      insist(row && !row.effect.exports, 'No key outside the plan changes', change, key);
      if (row.key === key) judgeTarget(request, row, state);
      else judgeMovedSource(request, row, state);
      if (!change.plan.bulk) judgeWhole(request);
    },

    /** The change's file, with each record judged as it goes in. */
    watchFile(change) {
      const { writer } = change.file;
      function append(records) {
        for (const record of records) {
          const key = history.key(change.rows[0].key.store, record.name);
          const held = visible(key, change.resumedAt, change).filter(Boolean);
          judgeBytes(change, key, stateOf(record), held);
        }
        return writer.append(records);
      }
      return { ...writer, append };
    },
  };
}
