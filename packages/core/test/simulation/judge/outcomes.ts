// Every planned key gets one true outcome, a run does all that it can, and its undo puts all back.

import { fromBulkFile, isFromTtl } from '../data';
import { SOMEONE_ELSE } from '../history';
import { LOOK_MS, same } from './allowances';
import {
  areAlike,
  hasLostReply,
  isExpiring,
  isResult,
  isUncertain,
  keysOf,
  resultsOf,
  subjectOf,
  writesOf,
} from './effects';

const chosenRows = ({ rows }) => rows.filter(({ isChosen }) => isChosen);

export function judgeOutcomes(world, { visible, pending, isHidden, lagMs }, insist) {
  const { history, spareStore } = world;
  const sinceConfirm = (change, key) => visible(key, change.confirmedAt, change);
  const withPending = (change, key) => [
    ...sinceConfirm(change, key),
    ...pending(key, change.confirmedAt),
  ];

  function resultsFor(change, { key, source, effect, after }) {
    if (!change.plan.bulk) return [after];
    return resultsOf(effect, sinceConfirm(change, key), source && sinceConfirm(change, source));
  }

  function hasHeldResult(change, row) {
    const results = resultsFor(change, row);
    const isIt = (state) => results.some((it) => isResult(state, it) || same(state, it, change));
    return withPending(change, row.key).some(isIt);
  }

  function isDone(change, row) {
    const { key, source, effect } = row;
    const mayBeThere = hasLostReply(change) || effect.moves;
    const isWritten =
      writesOf(change, key).length > 0 || (mayBeThere && hasHeldResult(change, row));
    const isRemoved = () =>
      writesOf(change, source).length > 0 || sinceConfirm(change, source).includes(null);
    return isWritten && (!effect.moves || isRemoved());
  }

  /** A move that is half done says so. */
  function isUntouched(change, row, reason) {
    const keys = row.effect.moves && reason?.startsWith('Copied') ? [row.source] : keysOf(row);
    return keys.every((key) => writesOf(change, key).every((version) => isHidden(key, version)));
  }

  function judgeFile(change) {
    const names = fromBulkFile(change.file.text()).map(([name]) => name);
    const done = change.run.rowsWith('done').map((row) => change.rows[row].key.name);
    const holdsThem = JSON.stringify(names.sort()) === JSON.stringify(done.sort());
    insist(holdsThem, 'An export holds each done key once, and no other', { change });
  }

  function summary(change) {
    const { run, rows, wish, lostMark } = change;
    const { counts, mayHaveLostMarks } = run.state.progress;
    const isCounted = Object.entries(counts).every(
      ([it, count]) => run.rowsWith(it).length === count,
    );
    insist(isCounted, 'A summary counts its rows', { change, counts });
    // An undo says so in its preview.
    const isOwnedUp = !lostMark || mayHaveLostMarks || wish.isUndo;
    insist(isOwnedUp, 'A byte-order mark is not lost unannounced', { change, key: lostMark });
    if (change.file) return judgeFile(change);

    for (const row of rows) {
      const [outcome, reason] = [run.outcome(row.index), run.reason(row.index)];
      const isTrue =
        outcome === 'done'
          ? row.isChosen && isDone(change, row)
          : outcome === 'unconfirmed' || !row.isChosen || isUntouched(change, row, reason);
      insist(isTrue, `"${outcome}" is true`, { change, key: row.key, reason });
    }
  }

  /** Whether the key expires, or anything but these changes has written it in a way that can matter. */
  function isDisturbed(key, since, changes) {
    const matters = ({ at, by }) =>
      by === SOMEONE_ELSE || !by?.isAnswered
        ? at >= since - lagMs - LOOK_MS.free
        : by.endedAt >= since;
    const states = [...visible(key, since), ...key.versions.slice(-2).map(({ state }) => state)];
    return (
      key.versions.some((version) => !changes.includes(version.by?.change) && matters(version)) ||
      states.some((state) => isExpiring(world, state))
    );
  }

  function hasReasonToStay(change, row) {
    const { key, source, effect, before, keyCount } = row;
    const { twin, movedFrom, demands, comparedAt, moves } = effect;
    const since = change.wish.shownAt ?? change.askedAt;
    const hasVaried = (keys, from) => !keys.every((it) => areAlike(visible(it, from)));
    const subject = subjectOf(row);
    return (
      effect.mayStay ||
      [key, source, twin, movedFrom].some((it) => it && isDisturbed(it, since, [change])) ||
      (subject && sinceConfirm(change, subject).includes(null)) ||
      (demands && !sinceConfirm(change, key).every(demands)) ||
      (twin && hasVaried([key, twin], comparedAt)) ||
      (keyCount !== undefined && hasVaried(history.keysIn(spareStore), since)) ||
      (!change.plan.bulk ? !sinceConfirm(change, key).every(row.accepts) : isUncertain(before)) ||
      resultsFor(change, row).some((state) => isExpiring(world, state)) ||
      (!moves && hasHeldResult(change, row))
    );
  }

  /** With no other writer, a run and its undo leave each key as it was. */
  function restored(undo) {
    const tries = undo.wish.undoes;
    const involved = [...tries, undo];
    const leftOut = new Set(undo.rows?.flatMap(({ key, isLeftOut }) => (isLeftOut ? key : [])));
    const isAlone = (key) => !leftOut.has(key) && !isDisturbed(key, tries[0].askedAt, involved);
    const rows = tries.flatMap(chosenRows).map(keysOf);
    const together = tries[0].plan.bulk ? rows : [rows.flat()];

    for (const key of together.filter((keys) => keys.every(isAlone)).flat()) {
      const first = key.versions.findIndex(({ by }) => involved.includes(by?.change));
      const [before, last] = [key.versions[first - 1]?.state, key.versions.at(-1)];
      // A write that was given up on can arrive after the undo that was meant to follow it.
      const cameLate = last.by?.change !== undo && undo.requests.some((it) => it.sentAt < last.at);
      if (first < 0 || cameLate || isExpiring(world, before)) continue;
      const isRestored = isResult(last.state, before, { mayLoseMark: undo.isFast });
      insist(isRestored, 'After a run and its undo, the store is as it was', { change: undo, key });
    }
  }

  /** The effect of undoing what one row did to one of its keys, or may have. */
  function reversalOf(change, row, key, earlier) {
    const isTarget = key === row.key;
    const written = writesOf(change, key).map(({ state }) => state);
    const mayHaveWritten = (state) =>
      (isTarget ? resultsFor(change, row) : [null]).some((it) =>
        isResult(state && { ...state, isByTtl: isFromTtl(state) }, it, { mayLoseMark: true }),
      );
    // A record that has expired by now stands for no key, whether the run wrote or replaced it.
    const withLapsed = (states) =>
      states.some((it) => it?.expiration && it.expiration <= world.inSeconds(0))
        ? [...states, null]
        : states;
    const isAsLeft = (reader) => (state) =>
      withLapsed(written).some((it) => same(it, state, reader)) ||
      (hasLostReply(change) && mayHaveWritten(state));
    return {
      ...{ key, isOptional: true, demands: change.plan.bulk ? isAsLeft(change) : undefined },
      // The fast reader may miss a byte-order mark, but an undo that sees one go is right to stop.
      demandsExactly: isAsLeft({ isFast: false }),
      restores: withLapsed([
        ...(earlier?.restores ?? []),
        ...((isTarget ? row.replaced : row.sourceReplaced) ?? []),
        // A lost write may not have landed, and its undo then puts back what is there.
        ...(hasLostReply(change) ? withPending(change, key) : []),
      ]),
      ...(hasLostReply(change) && { mayHaveWritten }),
      ...(row.effect.moves && isTarget && { movedFrom: row.source, copies: written }),
    };
  }

  return {
    summary,
    restored,

    /** The user has resumed it until the faults were gone. */
    finished(change) {
      const { run, plan } = change;
      const left = chosenRows(change).filter(({ index }) => run.outcome(index) !== 'done');
      const unexcused = left.filter((row) => !hasReasonToStay(change, row));
      const waitsForOthers = ({ effect }) => !plan.bulk || effect.waitsForPuts || effect.movedFrom;
      for (const row of unexcused) {
        const facts = {
          change,
          key: row.key,
          outcome: run.outcome(row.index),
          reason: run.reason(row.index),
        };
        insist(
          waitsForOthers(row) && unexcused.length < left.length,
          'A run does all that it can',
          facts,
        );
      }
      const error = run.state.error?.kind;
      // A change that is shown whole stops whole, and says why, at a key that expires or is changing.
      const saysWhy = !plan.bulk && (error === 'changing' || run.rowsWith('failed').length > 0);
      insist(!run.canResume() || saysWhy, 'Without faults, Resume finishes', { change, error });
      if (change.wish.undoes) restored(change);
    },

    /** Long after the run, with the faults gone. */
    settled(change) {
      summary(change);
      const [row] = change.run.rowsWith('unconfirmed');
      insist(row === undefined, 'A lost reply is settled', { change, key: change.rows[row]?.key });
    },

    /** The effects of undoing these tries at one change. */
    effectsOfUndoing(tries) {
      const effects = new Map();
      for (const change of tries) {
        for (const [key, row] of change.rowOf) {
          effects.set(key, reversalOf(change, row, key, effects.get(key)));
        }
      }
      return [...effects.values()];
    },
  };
}
