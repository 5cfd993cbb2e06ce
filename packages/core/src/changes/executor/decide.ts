// Compares what a look found with what the operation expects. This is the one place that decides
// whether a key is written.

import type { KeyRecord, KeyWrite } from '../../model/key-record';
import { matches, matchesMetadata, matchesValue } from '../../model/version';
import type { Answer } from '../../store/readings';
import type { Pending } from '../../store/weigh-answer';
import {
  describeChange,
  describeSourceChange,
  GONE,
  holdsAlready,
  needsItsKey,
  resultOf,
  SAME,
} from '../operation';
import type { KeyPlace, KeyPlan, Operation } from '../plan';
import { rewriteOf } from '../rewrite';
import type { RunLog, Sent, Step } from './run-log';

/** KV has no conditional write, so these are how long another writer's change can go unseen. */
export const FRESH_MS = { record: 10_000, free: 60_000 };

/** One row on its way through a run. */
export type Item = {
  row: number;
  operation: Operation;
  fromFile?: KeyWrite;
  /** Tries that met a fault of the server's, and those in which Cloudflare left the key out. */
  faults: number;
  refusals: number;
};

export type Decision =
  | { kind: 'write'; steps: Step[] }
  | { kind: 'export'; record: KeyRecord }
  | { kind: 'done' }
  | { kind: 'skip'; reason: string }
  /** `key` is the one that was not as expected. */
  | { kind: 'hold'; reason: string; key: KeyPlace }
  /** Cloudflare may not show a write of the app's before `until`. */
  | { kind: 'later'; until: number };

type Look = { target?: Answer; source?: Answer };

/** What the key and its source are taken to hold. A key that was not looked at is left out. */
type Held = { target?: KeyRecord | null; source?: KeyRecord | null };

/** What the key holds cannot be known until Cloudflare has had time to show a write. */
const NOT_YET = Symbol('not yet');

const hold = (key: KeyPlace, reason: string): Decision => ({ kind: 'hold', reason, key });

/** The time by which a write must leave, if it rests on this look. */
function lookEnds({ target, source }: Look, held: Held): number {
  const targetMs = held.target ? FRESH_MS.record : FRESH_MS.free;
  return Math.min((target?.at ?? Infinity) + targetMs, (source?.at ?? Infinity) + FRESH_MS.free);
}

/** A move's steps: its put, unless the copy is there already, and then the delete of its source. */
function stepsOfMove(
  put: Step | null,
  row: number,
  from: KeyPlace,
  look: Look,
  held: Held,
): Step[] {
  const { namespace, name } = from;
  const copySeenUntil = put ? Infinity : look.target!.at + FRESH_MS.free;
  const sendBy = Math.min(look.source!.at + FRESH_MS.record, copySeenUntil);
  const removal: Step = { row, namespace, name, write: null, replaced: held.source, sendBy };
  return put ? [{ ...put, movedFrom: name }, removal] : [removal];
}

export function createDecider(plan: KeyPlan, log: RunLog) {
  // A single change or an undo starts from the app's pending write. Other bulk runs wait for it.
  const startsFromPending = !plan.bulk || plan.kind === 'undo';
  /**
   * A bulk run skips the key, and so does the undo of a write that never showed. Any other single
   * change is held back, so that the user is told.
   */
  const leaveAlone = (key: KeyPlace, reason: string): Decision =>
    plan.bulk || (plan.kind === 'undo' && key.answered !== undefined)
      ? { kind: 'skip', reason }
      : hold(key, reason);

  /** The row's own lost write goes again at once, if the key is still as that write found it. */
  function besideLostWrite(
    place: KeyPlace,
    lost: Sent[],
    record: KeyRecord | null,
    pending: Pending,
  ) {
    // A read may show the write's value before a listing shows its expiration.
    const mayBeIt = ({ after }: Sent) =>
      record && after && matchesValue(after, record) && matchesMetadata(after, record);
    if (!matches(place.expects, record)) return lost.some(mayBeIt) ? NOT_YET : pending.written;
    // A review that was warned of an unread delete rests on the answer, and so does each try.
    return pending.written ?? (place.inDoubt && !plan.bulk ? record : null);
  }

  /** The app replaced the key unread, so the answer may be older than that write, or newer. */
  function besideUnreadWrite(place: KeyPlace, record: KeyRecord | null, { written }: Pending) {
    if (place.answered !== undefined && matches(place.answered, record)) return written;
    if (plan.bulk) return NOT_YET;
    // A review that did not know of the write is compared with the answer, even if that may be
    // late.
    return matches(place.expects, record) && !place.inDoubt ? written : record;
  }

  function heldAt(row: number, place: KeyPlace, { record, pending }: Answer) {
    if (!pending) return record;
    const isLost = pending.why === 'unconfirmed';
    const ownLost = log.lostAt(row, place);
    if (isLost && ownLost.length > 0) return besideLostWrite(place, ownLost, record, pending);
    if (!startsFromPending || (plan.bulk && isLost)) return NOT_YET;
    return pending.why === 'unsure' ? besideUnreadWrite(place, record, pending) : pending.written;
  }

  /** Confirms the row's lost steps that the look shows to have landed, and returns the last. */
  function confirmLanded({ row, operation }: Item, { target, source }: Look): Sent | undefined {
    const movedFrom = operation.action === 'move' ? operation.source : undefined;
    const own = target && log.confirmLanded(row, operation.name, target);
    return (source && movedFrom && log.confirmLanded(row, movedFrom.name, source)) ?? own;
  }

  /** What becomes of the row instead, if its source is not as it was reviewed. */
  function objectToSource({ row, operation }: Item, { source: held }: Held): Decision | undefined {
    const { source, value } = operation;
    if (!source || held === undefined) return undefined;
    if (!held && value?.from === 'source') {
      return log.copies.has(row) ? { kind: 'done' } : leaveAlone(source, GONE);
    }
    if (source.anyVersion || matches(source.expects, held)) return undefined;
    return hold(source, describeSourceChange(source.expects, held, 'the review'));
  }

  function compare(item: Item, look: Look, held: Held): Decision {
    const { row, operation, fromFile } = item;
    const { action, namespace, name } = operation;
    const found = held.target;
    // While another write is pending, one that seems needless is still sent, to leave no doubt.
    const isPending = !!look.target?.pending;
    if (found === null && needsItsKey(operation) && !(action === 'delete' && isPending)) {
      return leaveAlone(operation, GONE);
    }
    if (action === 'export') return { kind: 'export', record: found! };

    const write = resultOf(operation, { found, source: held.source, fromFile });
    const expected = log.copies.get(row) ?? operation.expects;
    const isThere = found !== undefined && !rewriteOf(operation) && holdsAlready(found, write);
    if (found !== undefined && !operation.anyVersion && !matches(expected, found)) {
      if (!isThere) return hold(operation, describeChange(expected, found, 'the review'));
      if (!isPending && action !== 'move') return leaveAlone(operation, SAME);
    }

    const step: Step = {
      row,
      namespace,
      name,
      write,
      replaced: found,
      sendBy: lookEnds(look, held),
    };
    if (action !== 'move') return { kind: 'write', steps: [step] };
    const put = isThere && !isPending ? null : step;
    return { kind: 'write', steps: stepsOfMove(put, row, operation.source!, look, held) };
  }

  return function decide(item: Item, look: Look): Decision {
    const { row, operation } = item;
    const landed = confirmLanded(item, look);
    if (landed && landed.movedFrom === undefined) return { kind: 'done' };

    const target = look.target && heldAt(row, operation, look.target);
    const source = look.source && heldAt(row, operation.source!, look.source);
    if (target === NOT_YET || source === NOT_YET) {
      const until = Math.max(look.target?.pending?.until ?? 0, look.source?.pending?.until ?? 0);
      return { kind: 'later', until };
    }
    return objectToSource(item, { source }) ?? compare(item, look, { target, source });
  };
}
