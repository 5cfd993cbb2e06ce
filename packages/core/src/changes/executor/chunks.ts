import { PAGE_SIZE } from '../../model/limits';
import type { Version } from '../../model/version';
import type { Bookmark } from '../../store/bookmarks';
import { BATCH_KEYS } from '../../store/read-in-batches';
import type { Reader } from '../../store/reader';
import type { Kv } from '../../store/store';
import { createBreather, ROWS_PER_BREATH } from '../../time/slicing';
import { lookFor, placeToRead } from '../operation';
import type { KeyPlan, Operation } from '../plan';
import type { Item } from './decide';
import { MAX_CHUNK_BYTES } from './send';

export const MAX_CHUNK_KEYS = PAGE_SIZE;

function knownBytes({ value, expects, source }: Operation): number {
  if (value?.from === 'file') return value.size;
  const version: Version | null =
    value?.from === 'hand' ? value.record : (source?.expects ?? expects);
  return (version && (version.size ?? version.value?.length)) ?? 0;
}

/** Rows that a chunk takes together if it can, and whether their records are read. */
type Stretch = { rows: number[]; reads: boolean };

export type Chunks = Awaited<ReturnType<typeof cutIntoChunks>>;

/**
 * Deals `rows` out in chunks. The fast reader lists each chunk's keys for their expirations, so
 * for it the rows go page by page, whatever order their file has.
 */
export async function cutIntoChunks(
  kv: Kv,
  plan: KeyPlan,
  rows: readonly number[],
  { reader, keepsUndo }: { reader: Reader; keepsUndo: boolean },
) {
  const breathe = createBreather(kv.clock, kv.signal);
  const byPage = new Map<Bookmark | undefined, Stretch>();
  const unread: Stretch = { rows: [], reads: false };
  let freeNames = 0;
  for (const [at, row] of rows.entries()) {
    if (at % ROWS_PER_BREATH === 0) await breathe();
    const operation = plan.operation(row);
    const place = placeToRead(operation, keepsUndo);
    if (lookFor(operation, keepsUndo) === 'free') freeNames++;
    const mark =
      place && reader === 'fast' ? kv.store.bookmarks(place.namespace).find(place.name) : undefined;
    if (!place) unread.rows.push(row);
    else if (!byPage.get(mark)?.rows.push(row)) byPage.set(mark, { rows: [row], reads: true });
  }

  const stretches = [...byPage.values(), unread].filter((stretch) => stretch.rows.length > 0);
  const ordered = stretches.flatMap((stretch) => stretch.rows);
  const sentBack: Item[][] = [];
  let taken = 0;

  const toItem = (row: number): Item => ({
    row,
    operation: plan.operation(row),
    faults: 0,
    refusals: 0,
  });

  return {
    ordered,
    freeNames,
    isEmpty: () => sentBack.length + stretches.length === 0,
    /** These are dealt out next, and never joined to others. */
    sendBack: (...groups: Item[][]) =>
      void sentBack.unshift(...groups.filter(({ length }) => length > 0)),

    /** No more than `most` rows, and fewer where they are read singly or are known to be large. */
    next(most: number): Item[] {
      const [again] = sentBack;
      if (!plan.bulk)
        return [
          ...sentBack.splice(0).flat(),
          ...stretches.splice(0).flatMap((it) => it.rows.map(toItem)),
        ];
      if (again) return again.length <= most ? sentBack.shift()! : again.splice(0, most);

      const chunk: Item[] = [];
      const { reads } = stretches[0]!;
      const size = Math.min(most, reads ? BATCH_KEYS[reader] : MAX_CHUNK_KEYS);
      let bytes = 0;
      for (let stretch = stretches[0]; stretch?.reads === reads; stretch = stretches[0]) {
        if (chunk.length > 0 && chunk.length + stretch.rows.length > size) break;
        while (taken < stretch.rows.length) {
          if (chunk.length === size) return chunk;
          const item = toItem(stretch.rows[taken]!);
          if ((bytes += knownBytes(item.operation)) > MAX_CHUNK_BYTES && chunk.length > 0)
            return chunk;
          chunk.push(item);
          taken++;
        }
        stretches.shift();
        taken = 0;
      }
      return chunk;
    },
  };
}
