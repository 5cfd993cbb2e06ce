import { matches } from '../../model/version';
import { MAX_BULK_READ } from '../../store/bulk-texts';
import { pauseBefore } from '../../store/check-pending';
import { waitForLag } from '../../store/list-keys';
import { readInBatches } from '../../store/reader';
import type { Kv } from '../../store/store';
import { describeChange } from '../operation';
import { createPlaceReader } from '../read-places';
import type { Books } from './books';

/** So many keys in doubt are read once at first, and then only when their minute is over. */
const hasManyDoubts = ({ doubts }: Books) => doubts.size > MAX_BULK_READ;

/** Until when lost writes may yet show. */
export type Uncertainty = { until: number; isMany: boolean };

export function uncertaintyOf(books: Books): Uncertainty | null {
  let until = -Infinity;
  for (const doubt of books.doubts.values()) until = Math.max(until, doubt.until);
  return books.doubts.size > 0 ? { until, isMany: hasManyDoubts(books) } : null;
}

export const pauseBeforeReading = (round: number, now: number, { until, isMany }: Uncertainty) =>
  isMany ? Math.max(until - now, 1000) : pauseBefore(round, now, until);

/**
 * Reads each key whose write got no reply. Seeing the write settles it at once. Seeing anything
 * else settles it only once Cloudflare has had its minute.
 */
export async function readLostKeys(kv: Kv, books: Books): Promise<void> {
  const reader = hasManyDoubts(books) ? 'fast' : 'exact';
  const places = createPlaceReader(kv, { reader, purpose: reader === 'fast' ? 'write' : 'show' });
  const lost = [...books.doubts].flatMap(([row, { steps, until }]) => {
    // A move can be in doubt about both its keys.
    const lastOfEach = new Map(steps.map((step) => [step.name, step])).values();
    return [...lastOfEach].map(({ namespace, name, after, replaced }) => ({
      namespace,
      name,
      expects: after,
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
      if (answer?.kind !== 'read' || kv.signal?.aborted || !books.doubts.has(row)) continue;
      if (books.confirmLanded(row, name, answer) || askedAt < until) continue;
      if (replaced !== undefined && !matches(replaced, answer.record)) {
        books.settle(row, 'held-back', describeChange(replaced, answer.record, 'the review'));
      }
      books.dismiss(row, name);
    }
    return batch.filter((place) => !readings.has(place));
  });
}

/**
 * Reads the keys of lost writes until they have all shown, or their minute is over. Where the run
 * has given up on one, it does not wait, so that the user can try again at once.
 */
export async function outwaitLost(kv: Kv, books: Books): Promise<void> {
  if ([...books.doubts.values()].some(({ otherwise }) => otherwise[0] === 'failed')) return;
  for (let round = 0; books.doubts.size > 0; round++) {
    const askedAt = kv.clock.now();
    await readLostKeys(kv, books);
    const left = uncertaintyOf(books);
    if (!left || askedAt >= left.until) return;
    await waitForLag(kv, pauseBeforeReading(round, kv.clock.now(), left), left.until);
  }
}
