// A preview is a run that stops short of writing: it reads what the executor would, and notes what
// it found. The plan then expects exactly that.

import type { KeyRecord, KeyWrite } from '../model/key-record';
import { metadataSizeProblem } from '../model/limits';
import { matches, toVersion, wasRead, type Version } from '../model/version';
import { addCosts, forecast, readingCost, type Forecast } from '../store/forecast';
import { readersFor, type Reader } from '../store/reader';
import type { Answer, Reading } from '../store/readings';
import type { Kv } from '../store/store';
import { visitRows } from '../time/slicing';
import { createFileRows } from './file-rows';
import {
  describeChange,
  describeSourceChange,
  GONE,
  holdsAlready,
  isCarriedOut,
  needsItsKey,
  readsSource,
  resultOf,
  rewriteSkip,
  SAME,
  type KeyChange,
} from './operation';
import { rewrites, type KeyPlace, type KeyPlan, type Operation, type PlanKind } from './plan';
import { createPlaceReader, mayReadFast } from './read-places';
import { rewriteAhead, rewriteOf, rewritten } from './rewrite';
import { valueLine, type ValueLine } from './value-line';

/** What reading one row has shown. It keeps digests and one line, and never the values. */
export type Finding = {
  /** `unknown` could not be read, or has a write pending. The run looks at it again. */
  verdict: 'changed' | 'same' | 'new' | 'skipped' | 'held-back' | 'unknown';
  expects?: Version | null;
  source?: Version | null;
  line?: ValueLine;
  reason?: string;
  /** The value is JSON, and the row would leave something that is not. */
  breaksJson?: boolean;
};

/** Later rows show no line until they are opened, which keeps a million of them in memory. */
export const MAX_ROWS_WITH_A_LINE = 20_000;

/** When the keys of a plan that `wasCompared` were seen. */
const LAST_SEEN: Partial<Record<PlanKind, string>> = { undo: 'the run', sync: 'the comparison' };

const SAME_AS_PENDING =
  'Nothing to change so far, but Cloudflare does not show this app’s last write yet';

type RowToRead = { row: number; operation: Operation; fromFile?: KeyWrite };
type Found = { finding: Finding; change?: KeyChange };

/** Whether the key itself has to be read to tell what the row will do. */
function targetNeedsReading(operation: Operation): boolean {
  const { action, value, expects, inDoubt } = operation;
  if (operation.isDoneIf !== undefined) return true;
  if (value?.from === 'itself') {
    const part = rewriteOf(operation)?.part;
    return part === 'value' || (part === 'metadata' && !!inDoubt);
  }
  return action !== 'export' && (expects !== null || !!inDoubt);
}

/**
 * What the plan takes a key to hold. That is the app's own write while it is pending, which the
 * run then waits for. But a delete that may have been overtaken must not hide the key that it is about.
 */
function heldAt({ record, pending }: Answer, isSubject: boolean): KeyRecord | null {
  if (!pending) return record;
  return pending.why === 'unsure' && isSubject ? (pending.written ?? record) : pending.written;
}

/** Keeps the version that the plan has if it agrees with what was found, to save a new digest. */
function expecting(known: Version | null, found: KeyRecord | null): Version | null {
  const isKnown = known && wasRead(known) && !known.fast && matches(known, found);
  return isKnown ? known : found && toVersion(found);
}

function judge(
  plan: KeyPlan,
  item: RowToRead,
  target: Answer | undefined,
  source: Answer | undefined,
): Found {
  const { operation, fromFile } = item;
  const { action, namespace, name, source: from } = operation;
  const found = target ? heldAt(target, action !== 'put' && action !== 'move') : null;
  const held = source && heldAt(source, true);
  const since = LAST_SEEN[plan.kind] ?? 'the review';
  const isPending = !!target?.pending;
  if (plan.wasCompared && target?.pending?.why === 'unconfirmed')
    return { finding: { verdict: 'unknown' } };

  const { isDoneIf } = operation;
  if (isDoneIf !== undefined && matches(isDoneIf, found) && !(action === 'move' && held))
    return { finding: { verdict: 'skipped', reason: SAME } };
  if (held === null && operation.value?.from === 'source')
    return { finding: { verdict: 'skipped', reason: GONE } };
  if (needsItsKey(operation) && !found) {
    return { finding: isPending ? { verdict: 'unknown' } : { verdict: 'skipped', reason: GONE } };
  }

  const after = action === 'export' ? null : resultOf(operation, { found, source: held, fromFile });
  const change = { namespace, name, before: found, after };
  // The fields that a file's row keeps count towards the limit too.
  const skip =
    rewriteSkip(operation, found) ??
    (fromFile && after?.metadata && metadataSizeProblem(after.metadata));
  const reason = skip === SAME && isPending ? SAME_AS_PENDING : skip;
  if (reason) return { finding: { verdict: 'skipped', reason }, change };

  const line = valueLine(found, after);
  const isSame = action !== 'export' && holdsAlready(found, after);
  const holdBack = (reason: string): Found => ({
    finding: { verdict: 'held-back', reason, line },
    change,
  });
  // A source that gives no value is a condition of the row, so the preview must not renew it.
  const isCondition = operation.value?.from !== 'source';
  if (
    (plan.wasCompared || isCondition) &&
    from &&
    held !== undefined &&
    !matches(from.expects, held)
  ) {
    return holdBack(describeSourceChange(from.expects, held, since));
  }
  if (plan.wasCompared && target && !isSame && !matches(operation.expects, found)) {
    return holdBack(describeChange(operation.expects, found, since));
  }

  // A single read that had to assume the expiration was of a version that no listing shows yet.
  const isSure = !isPending && !(target?.assumesExpiration && !found?.fast);
  const finding: Finding = {
    verdict: !found ? 'new' : isSame && isSure ? 'same' : 'changed',
    expects: expecting(operation.expects, found),
    source: from && !isCondition && held !== undefined ? expecting(from.expects, held) : undefined,
    line,
  };
  const rewrite = rewriteOf(operation);
  if (rewrite && rewritten(rewrite, found!).breaksJson) finding.breaksJson = true;
  return { finding, change };
}

/** Reads rows of a plan, which must be asked for in the order of `rows`. */
export function createRowReader(kv: Kv, plan: KeyPlan, rows: readonly number[], reader: Reader) {
  const places = createPlaceReader(kv, { reader, purpose: 'show', startsOver: true });
  const fileRows = createFileRows(kv, plan, rows);

  /** Where values are large, some rows are left out of the result. */
  async function read(
    batch: readonly number[],
    { always = false } = {},
  ): Promise<Map<number, Found>> {
    const items = batch.map((row): RowToRead => ({ row, operation: plan.operation(row) }));
    const readsTarget = (operation: Operation) =>
      always || !!plan.wasCompared || targetNeedsReading(operation);
    const wanted = items.flatMap(({ operation }): KeyPlace[] => [
      ...(readsTarget(operation) ? [operation] : []),
      ...(readsSource(operation) ? [operation.source!] : []),
    ]);
    const [readings] = await Promise.all([places.read(wanted), fileRows.fill(items)]);

    await rewriteAhead(kv, items, readings);

    const found = new Map<number, Found>();
    for (const item of items) {
      const { row, operation } = item;
      const parts: (Reading | undefined | null)[] = [
        readsTarget(operation) ? readings.get(operation) : null,
        readsSource(operation) ? readings.get(operation.source!) : null,
      ];
      const failure = parts.find((part) => part?.kind === 'failed');
      const [target, source] = parts.map((part) => (part?.kind === 'read' ? part : undefined));
      if (failure)
        found.set(row, { finding: { verdict: 'unknown', reason: failure.error.message } });
      else if (!parts.includes(undefined)) found.set(row, judge(plan, item, target, source));
    }
    return found;
  }

  return { read, readers: places.readers, close: fileRows.close };
}

/** Reading goes ahead unasked below both. The second holds for an account not known to be paid. */
const ASK_ABOVE = { seconds: 60, reads: 10_000 };

export type RowsToRead = { rows: number[]; reader: Reader; forecast: Forecast; isCostly: boolean };

type Options = {
  wasRead: (row: number) => boolean;
  skipExisting: boolean;
  isPaid: boolean;
  /** The reader that the user has asked for, if they have. */
  chosen: Reader | undefined;
};

function readerFor(kv: Kv, plan: KeyPlan, reads: number, chosen: Reader | undefined): Reader {
  if (!mayReadFast(kv, plan)) return 'exact';
  // A byte-order mark hides no match, and the run reads exactly whatever it rewrites.
  return rewrites(plan) ? 'fast' : (chosen ?? readersFor(reads).at(-1)!);
}

/**
 * The rows that only a read can tell about. Where it is cheap, also new keys, to show their values.
 */
export async function findRowsToRead(kv: Kv, plan: KeyPlan, options: Options): Promise<RowsToRead> {
  const needed = { rows: [] as number[], reads: 0 };
  const extra = { rows: [] as number[], reads: 0 };
  const isFew = (reads: number) => readersFor(reads).length === 1;

  await visitRows(plan.size, kv, (row) => {
    const operation = options.wasRead(row) ? null : plan.operation(row);
    if (!operation || !isCarriedOut(operation)) return true;
    const { action, expects, inDoubt } = operation;
    if (options.skipExisting && action === 'put' && expects && !inDoubt) return true;
    const isNeeded = targetNeedsReading(operation);
    const reads = Number(isNeeded || !!plan.wasCompared) + Number(readsSource(operation));
    if (isNeeded || (action === 'put' && reads > 0 && isFew(extra.reads))) {
      const list = isNeeded ? needed : extra;
      list.rows.push(row);
      list.reads += reads;
    }
    return true;
  });

  function weigh(rows: number[], reads: number): RowsToRead {
    const reader = readerFor(kv, plan, reads, options.chosen);
    const once = readingCost(reads, reader);
    // The run reads each key again. How many a rewrite will touch is not known yet.
    const cost = forecast(rewrites(plan) ? once : addCosts(once, once), plan.namespace);
    const spendsQuota = !options.isPaid && cost.reads > ASK_ABOVE.reads;
    return {
      rows,
      reader,
      forecast: cost,
      isCostly: cost.seconds > ASK_ABOVE.seconds || spendsQuota,
    };
  }

  const reads = needed.reads + extra.reads;
  const all =
    isFew(reads) &&
    weigh(
      [...needed.rows, ...extra.rows].sort((a, b) => a - b),
      reads,
    );
  return all && !all.isCostly ? all : weigh(needed.rows, needed.reads);
}
