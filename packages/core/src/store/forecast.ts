import { secondsToSend } from '../cloudflare/pacer';
import type { Namespace } from '../model/namespace';
import { formatCount } from '../model/text';
import { CHECK_EVERY, MAX_BULK_READ } from './bulk-texts';
import { BATCH_KEYS, type Reader } from './reader';

/** What Cloudflare bills: each key counts, however few requests carry it. */
export type Operations = { reads: number; writes: number; deletes: number; lists: number };

export type Cost = Operations & { requests: number };

export type Forecast = Cost & {
  /** A rough figure for an untouched rate budget. */
  seconds: number;
  /** At list prices, before whatever a plan includes. */
  dollars: number;
  /** Set where the work would pass the free plan's daily quota. */
  quotaWarning: string | null;
};

export const FREE_PER_DAY: Operations = {
  reads: 100_000,
  writes: 1000,
  deletes: 1000,
  lists: 1000,
};
/** One list call takes as much of the free plan's day as this many reads. */
export const READS_PER_LIST = FREE_PER_DAY.reads / FREE_PER_DAY.lists;
export const DOLLARS_EACH = {
  classic: { reads: 0.5e-6, writes: 5e-6, deletes: 5e-6, lists: 5e-6 },
  instant: { reads: 0.2e-6, writes: 0.1, deletes: 0.1, lists: 0.1 },
};
export const OPERATIONS = ['reads', 'writes', 'deletes', 'lists'] as const;
const NO_COST: Cost = { reads: 0, writes: 0, deletes: 0, lists: 0, requests: 0 };
const SECONDS_PER_REQUEST = 0.04;
const SECONDS_PER_KEY = 0.0001;

export function addCosts(...costs: Partial<Cost>[]): Cost {
  const sum = { ...NO_COST };
  for (const cost of costs) {
    for (const part of [...OPERATIONS, 'requests'] as const) sum[part] += cost[part] ?? 0;
  }
  return sum;
}

/** For text values. Each binary one costs the fast reader one more request. */
export function readingCost(keys: number, reader: Reader): Cost {
  if (keys === 0) return NO_COST;
  // An exact reading takes the metadata from a bulk read, which is billed again.
  return reader === 'exact'
    ? addCosts({ reads: 2 * keys, requests: keys + Math.ceil(keys / BATCH_KEYS.exact) })
    : addCosts({
        reads: keys,
        requests: Math.ceil(keys / MAX_BULK_READ) + Math.ceil(keys / CHECK_EVERY),
      });
}

export function forecast(cost: Cost, namespace?: Pick<Namespace, 'instant'> | null): Forecast {
  const { requests, reads, writes, deletes } = cost;
  const sending = secondsToSend(requests, SECONDS_PER_REQUEST);
  const prices = DOLLARS_EACH[namespace?.instant ? 'instant' : 'classic'];
  const passed = OPERATIONS.filter(
    (name) => !namespace?.instant && cost[name] > FREE_PER_DAY[name],
  ).map((name) => `${formatCount(FREE_PER_DAY[name])} ${name}`);
  return {
    ...cost,
    seconds: Math.ceil(sending + (reads + writes + deletes) * SECONDS_PER_KEY),
    dollars: OPERATIONS.reduce((sum, name) => sum + cost[name] * prices[name], 0),
    quotaWarning:
      passed.length === 0
        ? null
        : `The free plan allows ${passed.join(' and ')} a day, and your live Workers share that. On it, this run would stop part-way and leave them none until 00:00 UTC.`,
  };
}

export const forecastReading = (keys: number, reader: Reader) =>
  forecast(readingCost(keys, reader));
