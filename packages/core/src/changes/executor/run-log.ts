// Records what a run has done: each row's outcome, the writes whose replies were lost, the moves
// that are half done, and the journal.

import { asWritten, type KeyRecord, type KeyWrite } from '../../model/key-record';
import type { Namespace } from '../../model/namespace';
import { matches } from '../../model/version';
import { PENDING_MS } from '../../store/pending-writes';
import type { Answer } from '../../store/readings';
import type { Kv, WriteNews } from '../../store/store';
import { MAX_JOURNAL_WEIGHT, type Journal, type Replacement } from '../journal';
import { SAME } from '../operation';
import type { KeyPlace, KeyPlan } from '../plan';
import { byNamespace } from '../read-places';
import type { Outcome, Outcomes } from './outcomes';

/** One write or delete of one key. A move has two. */
export type Step = {
  row: number;
  namespace: Namespace;
  name: string;
  /** `null` deletes the key. */
  write: KeyWrite | null;
  /** What the look found there. It is left out where there was no look. */
  replaced?: KeyRecord | null;
  /** After this time the look that it rests on is too old. */
  sendBy: number;
  /** Set on a move's put, to the name that is yet to be deleted. */
  movedFrom?: string;
};

/** A step that has left, with the record that it leaves behind if it was applied. */
export type Sent = Step & { after: KeyRecord | null };

/** Steps whose replies were lost, and the row's outcome if none of them proves to have landed. */
type LostWrites = { steps: Sent[]; until: number; otherwise: [Outcome, string | null] };

const HALF_MOVED = 'Copied, but still under its old name too';

export type RunLog = ReturnType<typeof createRunLog>;

export function createRunLog(
  kv: Kv,
  plan: KeyPlan,
  outcomes: Outcomes,
  { journal, keepsUndo }: { journal: Journal; keepsUndo: () => boolean },
) {
  const lostWrites = new Map<number, LostWrites>();
  /** By row, the copy that a move has written while its source is still there. */
  const copies = new Map<number, KeyRecord>();
  const writer = {};

  function set(row: number, outcome: Outcome, reason: string | null): void {
    const half = outcome !== 'done' && copies.has(row) ? HALF_MOVED : null;
    outcomes.set(row, outcome, half && reason ? `${half}. ${reason}` : (half ?? reason));
  }

  /** Sets a row's outcome. If a lost write may have changed the key, that must be settled first. */
  function settle(row: number, outcome: Outcome, reason: string | null = null): void {
    const lostWrite = lostWrites.get(row);
    if (lostWrite) lostWrite.otherwise = [outcome, reason];
    set(row, lostWrite ? 'unconfirmed' : outcome, reason);
  }

  function tellStore(steps: Sent[], news: Omit<WriteNews, 'check'>): void {
    for (const group of byNamespace(steps)) {
      const writes = group.map(({ name, after, replaced }) => ({ name, after, replaced }));
      kv.store.noteWrites(group[0]!.namespace, writer, writes, { ...news, check: !plan.bulk });
    }
  }

  const toReplacement = ({ namespace, name, replaced, after, movedFrom }: Sent): Replacement[] =>
    replaced === undefined ? [] : [{ namespace, name, before: replaced, after, movedFrom }];

  /** A row's lost steps on one key. Its source may have the same name, in another namespace. */
  const lostAt = (row: number, { namespace, name }: KeyPlace | Step) =>
    lostWrites
      .get(row)
      ?.steps.filter((step) => step.name === name && step.namespace.id === namespace.id) ?? [];

  /** Forgets a row's lost steps on one key. Returns whether none is left on any. */
  function forgetLost(row: number, name: string): boolean {
    const lostWrite = lostWrites.get(row);
    if (lostWrite) lostWrite.steps = lostWrite.steps.filter((step) => step.name !== name);
    return !lostWrite || (lostWrite.steps.length === 0 && lostWrites.delete(row));
  }

  /** A repeated step may have found its own first try. Undo needs what that first try replaced. */
  function asFirstSent(step: Sent): Sent {
    const { row, name, replaced } = step;
    const isFound = (lost: Sent) =>
      lost.name === name && replaced !== undefined && matches(lost.after, replaced);
    const first = lostWrites.get(row)?.steps.find(isFound);
    return first ? { ...step, replaced: first.replaced } : step;
  }

  /** A lost try at a write with a TTL may yet arrive, and count from then. */
  function withSlackForLost(step: Sent): Sent {
    const { after, row } = step;
    if (!after?.sent?.slack) return step;
    const gaps = lostAt(row, step).map(({ after: lost }) =>
      lost?.expiration ? Math.abs(lost.expiration - after.expiration!) + lost.sent!.slack : 0,
    );
    return { ...step, after: { ...after, sent: { slack: Math.max(after.sent.slack, ...gaps) } } };
  }

  /** Cloudflare confirmed these steps, or a read has shown them, at `seenAt`. */
  function confirm(given: Sent[], until: number, seenAt?: number): void {
    const steps = lostWrites.size > 0 ? given.map(withSlackForLost) : given;
    for (const step of steps) {
      const { row, after, movedFrom } = step;
      const isRepeat = !plan.bulk || (movedFrom !== undefined && copies.has(row));
      for (const change of keepsUndo() ? toReplacement(asFirstSent(step)) : []) {
        journal.keep(change, { whole: !plan.bulk, isRepeat });
      }
      if (movedFrom !== undefined && after) {
        copies.set(row, after);
        // The delete of its source may have been sent before, and be in doubt still.
        set(row, forgetLost(row, step.name) ? 'not-attempted' : 'unconfirmed', null);
      } else {
        lostWrites.delete(row);
        copies.delete(row);
        set(row, 'done', null);
      }
    }
    tellStore(steps, { lost: false, until, seenAt });
  }

  return {
    writer,
    outcomes,
    lostWrites,
    copies,
    confirm,
    settle,
    lostAt,
    /** Whether Resume would take the row up. */
    isOpen: (row: number) =>
      outcomes.outcome(row) === 'not-attempted' ||
      (outcomes.outcome(row) === 'unconfirmed' && lostWrites.has(row)),
    /** Whether a row that waits for this one may go ahead. */
    succeeded: (row: number) => outcomes.outcome(row) === 'done' || outcomes.reason(row) === SAME,
    keepsUndo,
    isJournalFull: () => plan.bulk && keepsUndo() && journal.weight() > MAX_JOURNAL_WEIGHT,

    /** These steps are about to leave. A TTL among them will count from some time before then. */
    keepAhead(steps: Step[]): Promise<void> | undefined {
      if (!journal.keepAhead || !keepsUndo()) return undefined;
      const now = kv.serverNow();
      const changes = steps.flatMap((step) =>
        toReplacement({
          ...step,
          after: step.write && asWritten(step.write, now, now + PENDING_MS),
        }),
      );
      return journal.keepAhead(changes);
    },

    /** These steps left, and no usable reply came. */
    noteLost(steps: Sent[], until: number): void {
      for (const step of steps) {
        const earlier = lostWrites.get(step.row)?.steps ?? [];
        lostWrites.set(step.row, {
          steps: [...earlier, step],
          until,
          otherwise: ['not-attempted', null],
        });
        set(step.row, 'unconfirmed', null);
      }
      tellStore(steps, { lost: true, until });
    },

    /** `key` is the one that was not as expected. */
    holdBack(row: number, key: KeyPlace, reason: string): void {
      settle(row, 'held-back', reason);
      // Where a lost write's key holds someone else's record, that is what the user must hear.
      // Should the write show after all, it still counts.
      if (lostAt(row, key).length > 0) set(row, 'held-back', reason);
    },

    /** Confirms the lost step, if any, that the answer for `name` shows to have landed. */
    confirmLanded(row: number, name: string, answer: Answer): Sent | undefined {
      const { record, pending, at, assumesExpiration } = answer;
      const lostWrite = pending ? undefined : lostWrites.get(row);
      const landed = lostWrite?.steps.findLast(
        (step) => step.name === name && matches(step.after, record),
      );
      if (!landed) return undefined;
      // The read gives the exact expiration that a TTL led to.
      const expiration = assumesExpiration ? landed.after?.expiration : record?.expiration;
      const after = landed.after && { ...landed.after, expiration: expiration ?? null };
      confirm([{ ...landed, after }], lostWrite!.until, at);
      return landed;
    },

    /** Its minute is over, and Cloudflare never showed the write of that key. */
    dismiss(row: number, name: string): void {
      const otherwise = lostWrites.get(row)?.otherwise;
      if (otherwise && forgetLost(row, name)) set(row, ...otherwise);
    },

    /** What the lost steps would have replaced. */
    maybeReplaced: () =>
      [...lostWrites].flatMap(([row, { steps }]) =>
        outcomes.outcome(row) === 'unconfirmed'
          ? steps.map(asFirstSent).flatMap(toReplacement)
          : [],
      ),
  };
}
