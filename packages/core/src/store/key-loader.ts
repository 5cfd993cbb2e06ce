import type { ListingOverlay } from '../cloudflare/recent-writes';
import { compareKeys } from '../model/compare-keys';
import type { ListPage } from '../model/key-entry';
import type { NameScope } from '../model/key-scope';
import { PAGE_SIZE, PROBE_SIZE } from '../model/limits';
import { firstGap, type Gap } from './first-gap';
import { createKeyIndex } from './key-index';
import { countKeys } from './key-tree';
import { loadedKeys } from './loaded-keys';
import { createPager, type Pager } from './pager';

/** A cursor cannot skip, so a branch's own walk reads again what is loaded. This much may be. */
const MAX_KEYS_TO_LIST_AGAIN = 5 * PAGE_SIZE;

/** Fills an index a page at a time. Our own recent writes win over a page that lags. */
export function createKeyLoader(recentWrites: () => ListingOverlay) {
  const index = createKeyIndex();
  const walks: Pager[] = [];
  const inFlight = new Map<Pager, Promise<void>>();

  function pagerFor({ prefix }: Gap): Pager {
    if (countKeys(index, { kind: 'prefix', prefix }) > MAX_KEYS_TO_LIST_AGAIN) {
      const [furthest] = walks
        .filter((walk) => prefix.startsWith(walk.prefix) && walk.last?.startsWith(prefix))
        .sort((a, b) => compareKeys(b.last!, a.last!));
      if (furthest) return furthest;
    }
    const own = walks.find((walk) => walk.prefix === prefix);
    if (own) return own;
    const pager = createPager(prefix);
    walks.push(pager);
    return pager;
  }

  async function turnPage(pager: Pager, listPage: ListPage, limit: number) {
    try {
      const listed = await pager.next(listPage, limit);
      const own = recentWrites();
      index.apply(
        listed.map((entry) => ({ name: entry.name, entry })).filter(({ name }) => !own.has(name)),
      );
    } finally {
      inFlight.delete(pager);
    }
  }

  /** Makes one request towards completing a scope, and returns its walk; `null` if none is due. */
  async function loadPage(scope: NameScope, listPage: ListPage): Promise<Pager | null> {
    const gap = firstGap({ index, walks }, scope);
    if (!gap) return null;
    const pager = pagerFor(gap);
    // Two screens may want the same page. A cursor is used once.
    const page =
      inFlight.get(pager) ?? turnPage(pager, listPage, gap.probe ? PROBE_SIZE : PAGE_SIZE);
    inFlight.set(pager, page);
    await page;
    return pager;
  }

  /** Goes on past empty pages and keys loaded before, and into a branch's other spelling. */
  async function loadNext(scope: NameScope, listPage: ListPage): Promise<void> {
    const before = countKeys(index, scope);
    for (let pager; (pager = await loadPage(scope, listPage));) {
      const gained = countKeys(index, scope) - before;
      if (gained >= PAGE_SIZE || (gained > 0 && !pager.done)) return;
    }
  }

  function applyWrites(writes: ListingOverlay): void {
    const changes = Array.from(writes, ([name, entry]) => ({ name, entry }));
    index.apply(changes.sort((a, b) => compareKeys(a.name, b.name)));
  }

  applyWrites(recentWrites());

  return {
    loadPage,
    loadNext,
    applyWrites,
    snapshot: () =>
      loadedKeys({
        index: createKeyIndex(index.entries().slice()),
        walks: walks.map(({ prefix, last, done }) => ({ prefix, last, done })),
      }),
  };
}
