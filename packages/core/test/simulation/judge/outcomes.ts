// Every planned key gets one true outcome, a run does all that it can, and its undo puts all back.

import { fromBulkFile } from '../data';
import { SOMEONE_ELSE } from '../history';
import { same } from './allowances';
import { isExpiring, isResult, resultsOf } from './effects';
import { isUncertain } from './reviews';
import { writesOf } from './writes';

const keysOf = ({ key, source, effect }) => (effect.moves ? [key, source] : [key]);
const hasLostReply = ({ requests }) => requests.some(({ isAnswered }) => !isAnswered);

export function judgeOutcomes(world, { visible, pending, hasVaried, wasRaced, lagMs }, insist) {
  const { clock, history, spareStore } = world;
  const sinceConfirm = (change, key) => visible(key, change.confirmedAt, change);

  function resultsFor(change, row) {
    if (!change.plan.bulk) return [row.after];
    const [own, theirs] = [row.key, row.source].map((key) => key && sinceConfirm(change, key));
    return resultsOf(row.effect, own, theirs);
  }

  function hasHeldResult(change, row) {
    const results = resultsFor(change, row);
    const isIt = (state) => results.some((it) => isResult(state, it) || same(state, it, change));
    return [...sinceConfirm(change, row.key), ...pending(row.key, change.confirmedAt)].some(isIt);
  }

  /** A lost write counts as done where its key was seen to hold it, whoever put it there. */
  function isDone(change, row) {
    const { key, source, effect } = row;
    const isWritten =
      writesOf(change, key).length > 0 ||
      ((hasLostReply(change) || effect.moves) && hasHeldResult(change, row));
    const isRemoved = () =>
      writesOf(change, source).length > 0 || sinceConfirm(change, source).includes(null);
    return isWritten && (!effect.moves || isRemoved());
  }

  /**
   * Nobody can tell that a lost write landed once it has been replaced or has expired, nor yet
   * while a write that raced it is showing.
   */
  function isHidden(change, { versions }, version) {
    const index = versions.indexOf(version);
    const hasExpired = (version.state?.expiration ?? Infinity) * 1000 <= clock.now();
    const isReplaced = versions.slice(index + 1).some(({ by }) => by.change !== change);
    const isOvershadowed = change.run.state.progress.settling && wasRaced(versions, index);
    return !version.by.isAnswered && (isReplaced || hasExpired || isOvershadowed);
  }

  function isUntouched(change, row, reason) {
    const isHalfMoved = row.effect.moves && reason?.startsWith('Copied');
    return (isHalfMoved ? [row.source] : keysOf(row)).every((key) =>
      writesOf(change, key).every((version) => isHidden(change, key, version)),
    );
  }

  function judgeFile(change) {
    const names = fromBulkFile(change.file.text()).map(([name]) => name);
    const done = change.run.rowsWith('done').map((row) => change.rows[row].key.name);
    const holdsThem = JSON.stringify(names.sort()) === JSON.stringify(done.sort());
    insist(holdsThem, 'An export holds each done key once, and no other', change);
  }

  function summary(change) {
    const { run, rows, wish, lostMark } = change;
    const { counts, mayHaveLostMarks } = run.state.progress;
    const isCounted = Object.entries(counts).every(
      ([it, count]) => run.rowsWith(it).length === count,
    );
    insist(isCounted, 'A summary counts its rows', change, null, counts);
    if (lostMark && !wish.isUndo) {
      insist(mayHaveLostMarks, 'A lost byte-order mark is owned up to', change, lostMark);
    }
    if (change.file) return judgeFile(change);
    for (const [at, row] of rows.entries()) {
      const [outcome, reason] = [run.outcome(at), run.reason(at)];
      const isTrue =
        outcome === 'done'
          ? row.isChosen && isDone(change, row)
          : outcome === 'unconfirmed' || !row.isChosen || isUntouched(change, row, reason);
      insist(isTrue, `"${outcome}" is true`, change, row.key, {
        reason,
        ...(row.source && world.describe(row.source)),
      });
    }
  }

  /** Whether anything but this change has touched the key, or it expires, since `since`. */
  function isDisturbed(key, since, ...changes) {
    const isRecent = ({ at, by }) =>
      by === SOMEONE_ELSE || !by?.isAnswered ? at >= since - lagMs - 60_000 : by.endedAt >= since;
    return (
      key.versions.some((version) => !changes.includes(version.by?.change) && isRecent(version)) ||
      [...visible(key, since), ...key.versions.slice(-2).map(({ state }) => state)].some((state) =>
        isExpiring(world, state),
      )
    );
  }

  function hasReasonToStay(change, row) {
    const { key, source, effect } = row;
    const since = change.wish.isReviewedFromScreen ? -Infinity : change.askedAt;
    const subject = source ?? (effect.to ? null : key);
    return (
      [key, source, effect.twin, effect.movedFrom].some(
        (it) => it && isDisturbed(it, since, change),
      ) ||
      (subject && sinceConfirm(change, subject).includes(null)) ||
      isUncertain(row.before) ||
      (effect.demands && !sinceConfirm(change, key).every(effect.demands)) ||
      (effect.twin && [key, effect.twin].some((it) => hasVaried(it, effect.comparedAt))) ||
      (row.keyCount !== undefined &&
        history.keysIn(spareStore).some((it) => hasVaried(it, since))) ||
      resultsFor(change, row).some((state) => isExpiring(world, state)) ||
      (!effect.moves && hasHeldResult(change, row))
    );
  }

  /** With no other writer, a run and its undo leave each key as it was. */
  function judgeRestored(undo) {
    const { undoes: tries } = undo.wish;
    const involved = [...tries, undo];
    const since = tries[0].askedAt;
    const rows = tries.flatMap((change) => change.rows.filter(({ isChosen }) => isChosen));
    const leftOut = new Set(undo.rows?.flatMap(({ key, isLeftOut }) => (isLeftOut ? key : [])));
    const isAlone = (key) => !leftOut.has(key) && !isDisturbed(key, since, ...involved);
    if (!tries[0].plan.bulk && !rows.flatMap(keysOf).every(isAlone)) return;

    for (const keys of rows.map(keysOf).filter((them) => them.every(isAlone))) {
      for (const key of keys) {
        const first = key.versions.findIndex(({ by }) => involved.includes(by?.change));
        const last = key.versions.at(-1);
        // A write that was given up on can arrive after the undo that was meant to follow it.
        const cameLate =
          last.by?.change !== undo && undo.requests.some(({ sentAt }) => sentAt < last.at);
        if (first < 0 || cameLate || isExpiring(world, key.versions[first - 1].state)) continue;
        const isRestored = isResult(last.state, key.versions[first - 1].state, {
          mayLoseMark: undo.isFast,
        });
        insist(
          isRestored,
          'After a run and its undo, the store is as it was',
          undo,
          key,
          undo.refusal?.message,
        );
      }
    }
  }

  return {
    summary,

    /** The user has resumed it until the faults were gone. */
    finished(change) {
      const { run, rows, plan } = change;
      const { status, error } = run.state;
      const isExcused = (row) => row.isChosen && hasReasonToStay(change, row);
      const mayStop = !plan.bulk && rows.some(isExcused);
      insist(!run.canResume() || mayStop, 'Without faults, Resume finishes', change, null, {
        status,
        error: error?.kind,
      });
      const isLeft = (row, at) => row.isChosen && run.outcome(at) !== 'done';
      const waitsForOthers = ({ effect }) =>
        !plan.bulk || (effect.twin && !effect.source) || effect.movedFrom;
      const someIsExcused = rows.some((row, at) => isLeft(row, at) && isExcused(row));
      for (const [at, row] of rows.entries()) {
        if (!isLeft(row, at) || isExcused(row) || (waitsForOthers(row) && someIsExcused)) continue;
        insist(false, 'A run does all that it can', change, row.key, [
          run.outcome(at),
          run.reason(at),
        ]);
      }
      if (change.wish.undoes) judgeRestored(change);
    },

    /** Long after the run, with the faults gone. */
    settled(change) {
      summary(change);
      const [row] = change.run.rowsWith('unconfirmed');
      insist(
        row === undefined,
        'A lost reply is settled',
        change,
        change.rows[row]?.key,
        change.run.reason(row),
      );
    },

    refusedUndo: judgeRestored,

    /** The effects of undoing these tries at one change. */
    reversalOf(tries) {
      const effects = new Map();
      for (const change of tries) {
        for (const row of change.rows.filter(({ isChosen }) => isChosen)) {
          for (const key of keysOf(row)) {
            const replaced = key === row.key ? row.replaced : row.sourceReplaced;
            // A lost write may not have landed, and its undo then puts back what is there.
            const lookedAt = hasLostReply(change)
              ? [...sinceConfirm(change, key), ...pending(key, change.confirmedAt)]
              : [];
            const left = writesOf(change, key).map(({ state }) => state);
            const restores = [
              ...(effects.get(key)?.restores ?? []),
              ...(replaced ?? []),
              ...lookedAt,
            ];
            const mayHaveLeft = (state) =>
              writesOf(change, key).some((it) => same(it.state, state, change)) ||
              (hasLostReply(change) &&
                (key === row.key ? resultsFor(change, row) : [null]).some((it) =>
                  isResult(state, it, { mayLoseMark: true }),
                ));
            effects.set(key, {
              ...{
                key,
                restores,
                isOptional: true,
                demands: change.plan.bulk ? mayHaveLeft : undefined,
              },
              ...(row.effect.moves && key === row.key && { movedFrom: row.source, copies: left }),
            });
          }
        }
      }
      return [...effects.values()];
    },
  };
}
