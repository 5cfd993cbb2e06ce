import { compareKeys, type KeyEntry, type KeyPage, type ListPage } from '../model/key-entry';
import { isKind } from '../model/kv-error';
import { createPager } from './list-scope';

/** The cursor that lists one page again. It holds the names from `first` to the next page's. */
export type Bookmark = { walk: Walk; first: string; cursor: string | null };

/** `reached` is the last name listed, or `null` once the listing has ended. */
type Walk = { prefix: string; marks: Bookmark[]; reached: string | null };

/** Part of a listing, made again. `through` is its last name, or `null` at the listing's end. */
export type Relisted = { entries: Map<string, KeyEntry>; through: string | null; at: number };

const MAX_WALKS = 16;

/** The last bookmark that does not start after `name`. */
function placeOf(marks: readonly Bookmark[], name: string): number {
  let [low, high] = [0, marks.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >>> 1;
    if (compareKeys(marks[middle]!.first, name) <= 0) low = middle;
    else high = middle - 1;
  }
  return low;
}

function notePage(walk: Walk, cursor: string | null, page: KeyPage): void {
  const { marks, reached } = walk;
  const [first, last] = [page.keys[0]?.name, page.keys.at(-1)?.name];
  if (page.cursor === null) walk.reached = null;
  else if (reached !== null && last && compareKeys(last, reached) > 0) walk.reached = last;
  // A cursor may stand past deleted names, so only the first key that it gave is surely after it.
  if (cursor === null || first === undefined) return;
  const place = placeOf(marks, first);
  if (marks[place]!.first === first) marks[place]!.cursor = cursor;
  else marks.splice(place + 1, 0, { walk, first, cursor });
}

const noting =
  (walk: Walk, listPage: ListPage): ListPage =>
  async (query) => {
    const page = await listPage(query);
    notePage(walk, query.cursor ?? null, page);
    return page;
  };

export type Bookmarks = ReturnType<typeof createBookmarks>;

/**
 * A cursor cannot skip. So the cursors of a plan's listing are kept, and a run lists just the page
 * that it has come to, moments before it needs it.
 */
export function createBookmarks() {
  let walks: Walk[] = [];

  return {
    /** Wraps the calls of one walk along a prefix, from its start. */
    follow(prefix: string, listPage: ListPage): ListPage {
      const walk: Walk = { prefix, marks: [], reached: '' };
      walk.marks.push({ walk, first: '', cursor: null });
      walks = [walk, ...walks].slice(0, MAX_WALKS);
      return noting(walk, listPage);
    },

    find(name: string): Bookmark | undefined {
      const walk = walks.find(
        ({ prefix, reached }) =>
          name.startsWith(prefix) && (reached === null || compareKeys(name, reached) <= 0),
      );
      return walk?.marks[placeOf(walk.marks, name)];
    },
  };
}

/** Lists from a bookmark until `last` is passed, or `maxPages` are spent. */
export async function listAgain(
  listPage: ListPage,
  mark: Bookmark,
  { last, maxPages, now }: { last: string; maxPages: number; now: () => number },
): Promise<Relisted> {
  const pager = createPager(mark.walk.prefix, mark.cursor);
  const entries = new Map<string, KeyEntry>();
  let at: number | undefined;
  try {
    for (let pages = 0; pages < maxPages && !pager.done; pages++) {
      for (const entry of await pager.next(noting(mark.walk, listPage))) {
        entries.set(entry.name, entry);
      }
      at ??= now();
      if (compareKeys(pager.last ?? '', last) >= 0) break;
    }
  } catch (error) {
    if (!isKind(error, 'rejected') || mark.cursor === null) throw error;
    // Nothing says how long a cursor lives. A walk from the start renews those that it passes.
    const [start] = mark.walk.marks.splice(0);
    mark.walk.marks.push(start!);
    return listAgain(listPage, start!, { last, maxPages: Infinity, now });
  }
  return { entries, through: pager.done ? null : (pager.last ?? ''), at: at ?? now() };
}

export const isCovered = ({ through }: Relisted, name: string) =>
  through === null || compareKeys(name, through) <= 0;

/** Items by the page that holds their name, each with the last of its names. */
export function groupByPage<Item>(
  bookmarks: Bookmarks,
  items: Iterable<Item>,
  nameOf: (item: Item) => string,
) {
  const groups = new Map<Bookmark | undefined, { items: Item[]; last: string }>();
  for (const item of items) {
    const name = nameOf(item);
    const mark = bookmarks.find(name);
    const group = groups.get(mark) ?? { items: [], last: name };
    if (group.items.push(item) === 1) groups.set(mark, group);
    if (compareKeys(name, group.last) > 0) group.last = name;
  }
  return groups;
}
