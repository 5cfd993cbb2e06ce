import { REQUESTS_AT_ONCE } from '../../jobs/request-limit';
import { PAGE_SIZE } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import {
  groupByPage,
  isCovered,
  listAgain,
  type Bookmark,
  type Relisted,
} from '../../store/bookmarks';
import { READS_PER_LIST } from '../../store/forecast';
import type { Writer } from '../../store/pending-writes';
import type { Kv } from '../../store/store';
import { eachAtOnce } from '../../time/at-once';
import { oneAtATime } from '../../time/one-at-a-time';
import type { KeyPlace } from '../plan';

/** A page is used for this long, which leaves its write the rest of the minute. */
const REUSE_MS = 40_000;
const MAX_PAGES_PER_BOOKMARK = 50;

/**
 * Finds out by listing that names are still free, where that takes less of the daily quota than
 * reading them. One page serves every chunk that comes to it while it is fresh.
 */
export function createFreeNames(kv: Kv, namespace: Namespace, writer: Writer, total: number) {
  const pages = new Map<Bookmark, Relisted>();
  const inTurn = oneAtATime();
  const startedAt = kv.clock.now();
  let asked = 0;

  /** How many names a page listed now can be expected to serve. */
  function namesToCome(chunk: number): number {
    const elapsed = kv.clock.now() - startedAt;
    const atThisPace = elapsed < REUSE_MS ? Infinity : (asked * REUSE_MS) / elapsed;
    return Math.max(chunk, Math.min(total - asked, atThisPace));
  }

  async function look(places: KeyPlace[]): Promise<Map<KeyPlace, number>> {
    const { store, clock } = kv;
    for (const [mark, { at }] of pages) if (clock.now() - at > REUSE_MS) pages.delete(mark);
    const bookmarks = store.bookmarks(namespace);
    const groups = [...groupByPage(bookmarks, places, ({ name }) => name)];
    const due = groups.flatMap(([mark, { last }]) => {
      const page = mark && pages.get(mark);
      return mark && !(page && isCovered(page, last)) ? { mark, last } : [];
    });

    const affordable = Math.floor(namesToCome(places.length) / READS_PER_LIST);
    asked += places.length;
    if (due.length > 0 && due.length <= affordable) {
      const maxPages = Math.min(Math.floor(affordable / due.length), MAX_PAGES_PER_BOOKMARK);
      await eachAtOnce(due, REQUESTS_AT_ONCE, async ({ mark, last }) => {
        const bounds = { last, maxPages, now: clock.now };
        const page = await listAgain(store.listPage(kv, namespace), mark, bounds);
        pages.set(mark, page);
        // A walk over several pages leaves bookmarks in them, under which later names are found.
        if (page.entries.size <= PAGE_SIZE) return;
        for (const name of page.entries.keys()) pages.set(bookmarks.find(name) ?? mark, page);
      });
    }

    const free = new Map<KeyPlace, number>();
    for (const [mark, { items }] of groups) {
      const page = mark && pages.get(mark);
      if (!page) continue;
      const unlisted = store.pending.unlistedIn(namespace.id, page.at, writer);
      for (const place of items) {
        const { name } = place;
        const isFree = isCovered(page, name) && !page.entries.has(name);
        if (isFree && (unlisted.isEmpty || !unlisted.get(name))) free.set(place, page.at);
      }
    }
    return free;
  }

  return {
    /** The places that are free, each with the time of its listing. The others must be read. */
    look: (places: KeyPlace[]) => inTurn(() => look(places)),
    forget: () => pages.clear(),
  };
}
