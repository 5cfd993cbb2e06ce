// Which rows a preview reads, through which reader, and whether it must ask first.

import { addCosts, forecast, readingCost, type Forecast } from '../store/forecast';
import { readersFor, type Reader } from '../store/reader';
import type { Kv } from '../store/store';
import { visitRows } from '../time/slicing';
import { targetNeedsReading } from './findings';
import { isCarriedOut, readsSource } from './operation';
import { rewrites, type KeyPlan } from './plan';
import { mayReadFast } from './read-places';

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

/** The rows that only a read can tell about. Where it is cheap, also new keys, to show their values. */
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
    const spendsQuota = !options.isPaid && reads > ASK_ABOVE.reads;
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
