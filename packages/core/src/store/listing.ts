import { proxy, ref } from 'valtio/vanilla';
import type { ListingOverlay } from '../cloudflare/recent-writes';
import type { ListPage } from '../model/key-entry';
import type { NameScope } from '../model/key-scope';
import { PAGE_SIZE } from '../model/limits';
import type { Clock } from '../time/clock';
import { createKeyLoader } from './key-loader';

/** Load All warns once it holds more keys than this. */
export const MANY_KEYS = 50_000;
/** The free plan allows 1,000 list calls a day, which the user's live Workers share. */
export const MANY_LIST_CALLS = 50;
/** Pages can arrive faster than a screen is worth drawing again. */
const PUBLISH_EVERY_MS = 250;

type ListingSources = {
  listPage: ListPage;
  /** Our own confirmed writes, which Cloudflare's listings can lag behind. */
  recentWrites: () => ListingOverlay;
  clock: Clock;
};

export type Listing = ReturnType<typeof createListing>;

/** The keys of one namespace that are loaded so far. A failed request loses none of them. */
export function createListing({ listPage, recentWrites, clock }: ListingSources) {
  let loader = createKeyLoader(recentWrites);
  let cancelPublish: (() => void) | null = null;
  let currentLoadAll: object | null = null;

  const state = proxy({
    keys: ref(loader.snapshot()),
    listCalls: 0,
    loadingAll: false,
    /** Goes up when a refresh has dropped what was loaded, so that each screen loads its own. */
    refreshes: 0,
    /** When the oldest of the loaded keys were asked for, by the device's clock. */
    listedAt: clock.now(),
  });
  let listCalls = 0;

  const countedListPage: ListPage = (query) => {
    listCalls++;
    return listPage(query);
  };

  function publish() {
    cancelPublish?.();
    cancelPublish = null;
    state.keys = ref(loader.snapshot());
    state.listCalls = listCalls;
  }

  const publishSoon = () => (cancelPublish ??= clock.setTimer(PUBLISH_EVERY_MS, publish));

  const loadNext = (scope: NameScope) => loader.loadNext(scope, countedListPage).finally(publish);

  function stopLoadAll() {
    currentLoadAll = null;
    state.loadingAll = false;
    publish();
  }

  return {
    state,
    loadNext,
    stopLoadAll,

    /** Makes sure that a scope has a first page to show. It costs nothing when one is loaded. */
    async open(scope: NameScope): Promise<void> {
      if (!state.keys.isComplete(scope) && state.keys.count(scope) < PAGE_SIZE) {
        await loadNext(scope);
      }
    },

    /** Resolves to whether the scope was loaded to its end, and not stopped. */
    async loadAll(scope: NameScope): Promise<boolean> {
      const run = (currentLoadAll = {});
      state.loadingAll = true;
      try {
        while (currentLoadAll === run) {
          if (!(await loader.loadPage(scope, countedListPage))) return true;
          publishSoon();
        }
        return false;
      } finally {
        if (currentLoadAll === run) stopLoadAll();
      }
    },

    /** Starts again from the first page of a scope. The old keys stay until that has arrived. */
    async refresh(scope: NameScope): Promise<void> {
      const fresh = createKeyLoader(recentWrites);
      await fresh.loadNext(scope, countedListPage);
      fresh.applyWrites(recentWrites());
      loader = fresh;
      state.refreshes++;
      state.listedAt = clock.now();
      stopLoadAll();
    },

    /** Shows writes and deletes that Cloudflare has just confirmed. */
    applyWrites(writes: ListingOverlay): void {
      loader.applyWrites(writes);
      // A bulk run confirms chunk after chunk; an edit must show before its screen has closed.
      if (writes.size > 1) publishSoon();
      else publish();
    },
  };
}
