import { secondsToSend } from '../cloudflare/pacer';
import { formatCount } from '../model/format-count';
import { requestsToRead, type Reader } from './reader';

/** What Cloudflare bills: each key counts, however few requests carry it. */
export type Operations = { reads: number; writes: number; deletes: number };

export type Forecast = Operations & {
  requests: number;
  /** A rough figure for an untouched rate budget. */
  seconds: number;
  /** Set where the work would pass the free plan's daily quota. */
  quotaWarning: string | null;
};

const FREE_PER_DAY: Operations = { reads: 100_000, writes: 1000, deletes: 1000 };
const SECONDS_PER_REQUEST = 0.06;
const SECONDS_PER_KEY = 0.0001;

export function forecast(requests: number, counts: Partial<Operations>): Forecast {
  const operations = { reads: 0, writes: 0, deletes: 0, ...counts };
  const { reads, writes, deletes } = operations;
  const sending = secondsToSend(requests, SECONDS_PER_REQUEST);
  const passed = (['reads', 'writes', 'deletes'] as const)
    .filter((name) => operations[name] > FREE_PER_DAY[name])
    .map((name) => `${formatCount(FREE_PER_DAY[name])} ${name}`);
  return {
    ...operations,
    requests,
    seconds: Math.ceil(sending + (reads + writes + deletes) * SECONDS_PER_KEY),
    quotaWarning:
      passed.length === 0
        ? null
        : `The free plan allows ${passed.join(' and ')} a day, and your live Workers share that. On it, this run would stop part-way and leave them none until 00:00 UTC.`,
  };
}

export const forecastReading = (keyCount: number, reader: Reader) =>
  forecast(requestsToRead(keyCount, reader), { reads: keyCount });
