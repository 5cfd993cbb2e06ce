import { matches } from '../../model/version';
import { MAX_BULK_READ } from '../../store/bulk-texts';
import { pauseBefore } from '../../store/check-pending';
import { waitForLag } from '../../store/list-keys';
import { readInBatches } from '../../store/reader';
import type { Kv } from '../../store/store';
import { describeChange } from '../operation';
import { createPlaceReader } from '../read-places';
import type { RunLog } from './run-log';

/** So many keys in doubt are read once at first, and then only when their minute is over. */
const hasManyLost = ({ lostWrites }: RunLog) => lostWrites.size > MAX_BULK_READ;

/** Until when lost writes may yet show. */
export type Uncertainty = { until: number; isMany: boolean };

export function uncertaintyOf(log: RunLog): Uncertainty | null {
  let until = -Infinity;
  for (const lostWrite of log.lostWrites.values()) until = Math.max(until, lostWrite.until);
  return log.lostWrites.size > 0 ? { until, isMany: hasManyLost(log) } : null;
}

export const pauseBeforeReading = (round: number, now: number, { until, isMany }: Uncertainty) =>
  isMany ? Math.max(until - now, 1000) : pauseBefore(round, now, until);

/**
 * Reads each key whose write got no reply. Seeing the write settles it at once. Seeing anything
 * else settles it only once Cloudflare has had its minute.
 */
export async function readLostKeys(kv: Kv, log: RunLog): Promise<void> {
  const reader = hasManyLost(log) ? 'fast' : 'exact';
  const places = createPlaceReader(kv, { reader, purpose: reader === 'fast' ? 'write' : 'show' });
  const lost = [...log.lostWrites].flatMap(([row, { steps, until }]) => {
    // A move can be in doubt about both its keys.
    const lastOfEach = new Map(steps.map((step) => [step.name, step])).values();
    return [...lastOfEach].map(({ namespace, name, after, replaced }) => ({
      namespace,
      name,
      expects: after,
      // A name that was free and still is then needs no read of its own.
      listed: reader === 'fast' && replaced === null ? null : undefined,
      row,
      replaced,
      until,
    }));
  });

  await readInBatches(kv, lost, { reader, readers: places.readers }, async (batch) => {
    const askedAt = kv.clock.now();
    const readings = await places.read(batch);
    for (const place of batch) {
      const { row, name, replaced, until } = place;
      const answer = readings.get(place);
      if (answer?.kind !== 'read' || kv.signal?.aborted || !log.lostWrites.has(row)) continue;
      if (log.confirmLanded(row, name, answer) || askedAt < until) continue;
      if (replaced !== undefined && !matches(replaced, answer.record)) {
        log.settle(row, 'held-back', describeChange(replaced, answer.record, 'the review'));
      }
      log.dismiss(row, name);
    }
    return batch.filter((place) => !readings.has(place));
  });
}

/**
 * Reads the keys of lost writes until they have all shown, or their minute is over. Where the run
 * has given up on one, it does not wait, so that the user can try again at once.
 */
export async function waitOutLost(kv: Kv, log: RunLog): Promise<void> {
  if ([...log.lostWrites.values()].some(({ otherwise }) => otherwise[0] === 'failed')) return;
  for (let round = 0; log.lostWrites.size > 0; round++) {
    const askedAt = kv.clock.now();
    await readLostKeys(kv, log);
    const left = uncertaintyOf(log);
    if (!left || askedAt >= left.until) return;
    await waitForLag(kv, pauseBeforeReading(round, kv.clock.now(), left), left.until);
  }
}
