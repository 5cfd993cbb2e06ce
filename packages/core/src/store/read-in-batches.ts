import { PAGE_SIZE } from '../model/limits';
import { inBackground } from '../time/at-once';
import { createBreather } from '../time/slicing';
import type { Reader, RecordReader } from './reader';
import type { Kv } from './store';

/** Small enough that progress shows, and that a Stop wastes little. */
export const BATCH_KEYS: Record<Reader, number> = { exact: 50, fast: PAGE_SIZE };

/**
 * Works through `items` in batches, with the next one always on its way. `read` returns those that
 * it left unread. It keeps its own results, so the items that are left say where to resume.
 */
export async function readInBatches<Item>(
  kv: Kv,
  items: readonly Item[],
  { reader, readers }: { reader: Reader; readers: () => RecordReader[] },
  read: (batch: Item[]) => Promise<Item[]>,
): Promise<void> {
  const breathe = createBreather(kv.clock, kv.signal);
  const unread: Item[] = [];
  let next = 0;

  function start(): Promise<Item[]> | null {
    const size = Math.min(BATCH_KEYS[reader], ...readers().map(({ capacity }) => capacity()));
    const batch = unread.length > 0 ? unread.splice(0, size) : items.slice(next, (next += size));
    return batch.length > 0 ? inBackground(read(batch)) : null;
  }

  for (let current = start(); current;) {
    const ahead = start();
    unread.push(...(await current));
    await breathe();
    current = ahead ?? start();
  }
}
