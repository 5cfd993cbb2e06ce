// Compares what a look found with what the operation expects. This is the one place that decides
// whether a key is written.

import type { KeyRecord, KeyWrite } from '../../model/key-record';
import { matches, matchesMetadata, matchesValue } from '../../model/version';
import type { Answer } from '../../store/reader';
import {
  describeChange,
  describeSourceChange,
  GONE,
  holdsAlready,
  resultOf,
  SAME,
} from '../operation';
import type { KeyPlace, KeyPlan, Operation } from '../plan';
import { rewriteOf } from '../rewrite';
import type { Books, Step } from './books';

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
  /** `key` is the name that was not as expected. */
  | { kind: 'hold'; reason: string; key: string }
  /** Cloudflare may not show a write of the app's before `until`. */
  | { kind: 'later'; until: number };

type Look = { target?: Answer; source?: Answer };

export function createDecider(plan: KeyPlan, books: Books) {
  // Someone on call never waits for Cloudflare to show their own write. A run or a file does.
  const startsFromPending = !plan.bulk || plan.kind === 'undo';
  const gone = (key: string): Decision =>
    plan.bulk ? { kind: 'skip', reason: GONE } : { kind: 'hold', reason: GONE, key };

  /** The record that the key is taken to hold, or `undefined` if only time will tell. */
  function recordAt(row: number, place: KeyPlace, { record, pending }: Answer) {
    if (!pending) return record;
    const lost = books.doubts.get(row)?.steps.filter(({ name }) => name === place.name) ?? [];
    if (pending.why === 'unconfirmed' && lost.length > 0) {
      // A bulk read may show the write's value before a listing shows its expiration.
      const mayBeOwn = ({ after }: (typeof lost)[number]) =>
        record?.fast && after && matchesValue(after, record) && matchesMetadata(after, record);
      return lost.some(mayBeOwn) && !matches(place.expects, record) ? undefined : pending.written;
    }
    if (!startsFromPending || (plan.bulk && pending.why === 'unconfirmed')) return undefined;
    if (pending.why !== 'unsure') return pending.written;
    if (place.answered !== undefined && matches(place.answered, record)) return pending.written;
    return plan.bulk ? undefined : record;
  }

  return function decide({ row, operation, fromFile }: Item, look: Look): Decision {
    const { action, namespace, name, source: from } = operation;
    const { target, source } = look;

    const landed =
      (target && books.landed(row, name, target)) ??
      (source && from && action === 'move' ? books.landed(row, from.name, source) : undefined);
    if (landed) {
      books.confirm([landed], books.doubts.get(row)!.until);
      if (landed.movedFrom === undefined) return { kind: 'done' };
    }

    const found =
      target && (landed?.name === name ? target.record : recordAt(row, operation, target));
    const held = source && from && recordAt(row, from, source);
    if ((target && found === undefined) || (source && held === undefined)) {
      return {
        kind: 'later',
        until: Math.max(target?.pending?.until ?? 0, source?.pending?.until ?? 0),
      };
    }

    const copy = books.copies.get(row);
    if (from && held !== undefined) {
      if (!held && operation.value?.from === 'source')
        return copy ? { kind: 'done' } : gone(from.name);
      if (!from.anyVersion && !matches(from.expects, held)) {
        const reason = describeSourceChange(from.expects, held, 'the review');
        return { kind: 'hold', reason, key: from.name };
      }
    }

    const needsKey =
      action === 'delete' || action === 'export' || operation.value?.from === 'itself';
    // Sending it anyway settles what a pending write leaves open.
    const isOpen = !!target?.pending;
    if (needsKey && found === null && !(action === 'delete' && isOpen)) return gone(name);
    if (action === 'export') return { kind: 'export', record: found! };

    const write = resultOf(operation, { found, source: held, fromFile });
    const expected = copy ?? operation.expects;
    const isThere = found !== undefined && !rewriteOf(operation) && holdsAlready(found, write);
    if (found !== undefined && !operation.anyVersion && !matches(expected, found)) {
      if (!isThere) {
        return { kind: 'hold', reason: describeChange(expected, found, 'the review'), key: name };
      }
      if (!isOpen && action !== 'move') {
        return plan.bulk
          ? { kind: 'skip', reason: SAME }
          : { kind: 'hold', reason: SAME, key: name };
      }
    }

    const sendBy = Math.min(
      target ? target.at + (found ? FRESH_MS.record : FRESH_MS.free) : Infinity,
      source ? source.at + FRESH_MS.free : Infinity,
    );
    const step: Step = { row, namespace, name, write, replaced: found, sendBy };
    if (action !== 'move') return { kind: 'write', steps: [step] };

    const hasCopy = isThere && !isOpen;
    const removal: Step = {
      ...{ row, namespace: from!.namespace, name: from!.name, write: null, replaced: held },
      sendBy: Math.min(
        source!.at + FRESH_MS.record,
        hasCopy ? target!.at + FRESH_MS.free : Infinity,
      ),
    };
    return {
      kind: 'write',
      steps: hasCopy ? [removal] : [{ ...step, movedFrom: from!.name }, removal],
    };
  };
}
