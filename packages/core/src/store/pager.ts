import { compareKeys } from '../model/compare-keys';
import type { KeyEntry, ListPage } from '../model/key-entry';
import { PAGE_SIZE } from '../model/limits';

/** Deleted keys leave empty pages behind, so a long run of them can be honest. */
const MAX_FRUITLESS_PAGES = 500;

export type Pager = ReturnType<typeof createPager>;

/** One walk along the listing of one prefix. A failed request leaves it where it was. */
export function createPager(prefix: string, cursor: string | null = null) {
  const cursors = new Set<string>();
  let fruitlessPages = 0;

  const pager = {
    prefix,
    /** The furthest name seen. Every key of the prefix up to here has been listed. */
    last: null as string | null,
    done: false,

    async next(listPage: ListPage, limit = PAGE_SIZE): Promise<KeyEntry[]> {
      const page = await listPage({ prefix, cursor, limit });
      const last = page.keys.at(-1)?.name;
      const advanced = last !== undefined && compareKeys(last, pager.last ?? '') > 0;
      fruitlessPages = advanced ? 0 : fruitlessPages + 1;
      if (page.cursor !== null) {
        if (cursors.has(page.cursor) || fruitlessPages > MAX_FRUITLESS_PAGES) {
          fruitlessPages = 0;
          throw new Error('The key listing never ends: its pages bring no new keys');
        }
        cursors.add(page.cursor);
      }
      cursor = page.cursor;
      pager.done = cursor === null;
      if (advanced) pager.last = last;
      return page.keys;
    },
  };
  return pager;
}
