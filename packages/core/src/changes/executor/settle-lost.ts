import { matches } from '../../model/version';
import { MAX_BULK_READ } from '../../store/bulk-texts';
import { readInBatches } from '../../store/read-in-batches';
import type { Kv } from '../../store/store';
import { describeChange } from '../operation';
import { createPlaceReader } from '../read-places';
import type { Books } from './books';

/** So many keys in doubt are read once at first, and then only when their minute is over. */
export const hasManyDoubts = ({ doubts }: Books) => doubts.size > MAX_BULK_READ;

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
