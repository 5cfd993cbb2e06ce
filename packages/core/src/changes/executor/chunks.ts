import type { Version } from '../../model/version';
import type { Bookmark } from '../../store/bookmarks';
import { BATCH_KEYS, type Reader } from '../../store/reader';
import type { Kv } from '../../store/store';
import { visitRows } from '../../time/slicing';
import { lookFor, placeToRead } from '../operation';
import { MAX_CHUNK_KEYS, type KeyPlace, type KeyPlan, type Operation } from '../plan';
import type { Item } from './decide';
import { MAX_CHUNK_BYTES } from './send';

function knownBytes({ value, expects, source }: Operation): number {
  if (value?.from === 'file') return value.size;
  const version: Version | null =
    value?.from === 'hand' ? value.record : (source?.expects ?? expects);
  return (version && (version.size ?? version.value?.length)) ?? 0;
}

/** Rows that a chunk takes together if it can. The first `taken` of them have been dealt out. */
type Stretch = { rows: number[]; taken: number; areRead: boolean };

type Options = { reader: Reader; keepsUndo: boolean };

/**
 * The fast reader lists each chunk's keys for their expirations, so for it each page of the listing
 * is a stretch, whatever order the rows' file has. Rows that need no read come last.
 */
async function toStretches(kv: Kv, plan: KeyPlan, rows: readonly number[], options: Options) {
  const { reader, keepsUndo } = options;
  const byPage = new Map<Bookmark | undefined, Stretch>();
  const unread: Stretch = { rows: [], taken: 0, areRead: false };
  let freeNames = 0;

  function stretchOf({ namespace, name }: KeyPlace): Stretch {
    const page = reader === 'fast' ? kv.store.bookmarks(namespace).find(name) : undefined;
    if (!byPage.has(page)) byPage.set(page, { rows: [], taken: 0, areRead: true });
    return byPage.get(page)!;
  }

  await visitRows(rows.length, kv, (at) => {
    const row = rows[at]!;
    const operation = plan.operation(row);
    const place = placeToRead(operation, keepsUndo);
    (place ? stretchOf(place) : unread).rows.push(row);
    if (lookFor(operation, keepsUndo) === 'free') freeNames++;
  });
  const stretches = [...byPage.values(), unread].filter((stretch) => stretch.rows.length > 0);
  return { stretches, freeNames };
}

/** Deals `rows` out in chunks, and again those that are sent back. */
export async function cutIntoChunks(
  kv: Kv,
  plan: KeyPlan,
  rows: readonly number[],
  options: Options,
) {
  const { stretches, freeNames } = await toStretches(kv, plan, rows, options);
  const sentBack: Item[][] = [];

  const toItem = (row: number): Item => ({
    row,
    operation: plan.operation(row),
    faults: 0,
    refusals: 0,
  });

  const takeAll = () => [
    ...sentBack.splice(0).flat(),
    ...stretches.splice(0).flatMap((stretch) => stretch.rows.map(toItem)),
  ];

  /** A further stretch joins the chunk only if it is of the same kind, and fits in whole. */
  function takeFromStretches(most: number): Item[] {
    const { areRead } = stretches[0]!;
    const size = Math.min(most, areRead ? BATCH_KEYS[options.reader] : MAX_CHUNK_KEYS);
    const chunk: Item[] = [];
    let bytes = 0;
    while (chunk.length < size) {
      const stretch = stretches[0]!;
      const item = toItem(stretch.rows[stretch.taken]!);
      bytes += knownBytes(item.operation);
      if (bytes > MAX_CHUNK_BYTES && chunk.length > 0) break;
      chunk.push(item);
      if (++stretch.taken < stretch.rows.length) continue;
      stretches.shift();
      const [next] = stretches;
      if (next?.areRead !== areRead || chunk.length + next.rows.length > size) break;
    }
    return chunk;
  }

  return {
    /** The rows in the order in which they will be dealt out. */
    ordered: stretches.length === 1 ? stretches[0]!.rows : stretches.flatMap(({ rows }) => rows),
    /** How many of them are names that should be free. */
    freeNames,
    isEmpty: () => sentBack.length + stretches.length === 0,
    /** These are dealt out next, and never joined to others. */
    sendBack: (...groups: Item[][]) =>
      void sentBack.unshift(...groups.filter(({ length }) => length > 0)),

    /**
     * No more than `most` rows, and fewer where they are read singly or are known to be large.
     * A plan that is shown whole is one chunk.
     */
    next(most: number): Item[] {
      if (!plan.bulk) return takeAll();
      const [again] = sentBack;
      if (!again) return takeFromStretches(most);
      return again.length <= most ? sentBack.shift()! : again.splice(0, most);
    },
  };
}
