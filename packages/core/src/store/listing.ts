import { proxy, ref } from 'valtio/vanilla';
import type { ListPage } from '../model/key-entry';
import { WHOLE_NAMESPACE, type NameScope } from '../model/key-scope';
import { PAGE_SIZE } from '../model/limits';
import type { Clock } from '../time/clock';
import type { EntryChange } from './key-index';
import { createKeyLoader } from './key-loader';
import type { UnlistedWrites } from './pending-writes';

/** Load All warns once it holds more keys than this. */
export const MANY_KEYS = 50_000;
/** The free plan allows 1,000 list calls a day, which the user's live Workers share. */
export const MANY_LIST_CALLS = 50;
/** Pages can arrive faster than a screen is worth drawing again. */
const PUBLISH_EVERY_MS = 250;
/** A run that adds more keys than this has the listing start over, rather than fill the memory. */
const MAX_KEYS_FROM_WRITES = 100_000;

type ListingSources = {
  listPage: ListPage;
  unlistedWrites: () => UnlistedWrites;
  /** Called after each load, with the keys that it marked as pending. */
  onLoaded: (marked: string[]) => void;
  /** Each list call costs money, and one brings every key. */
  listsOnce: boolean;
  clock: Clock;
};

export type Listing = ReturnType<typeof createListing>;

/** The keys of one namespace that are loaded so far. A failed request loses none of them. */
export function createListing(sources: ListingSources) {
  const { unlistedWrites, listsOnce, clock } = sources;
  let loader = createKeyLoader(unlistedWrites);
  let cancelPublish: (() => void) | null = null;
  let listCalls = 0;
  let keysFromWrites = 0;

  const state = proxy({
    keys: ref(loader.snapshot()),
    listCalls: 0,
    /** Goes up when what was loaded has been dropped, so that each screen loads its own again. */
    restarts: 0,
    /** When the oldest of the loaded keys were asked for, or `null` before the first page. */
    listedAt: null as number | null,
  });

  const toList = (scope: NameScope) => (listsOnce ? WHOLE_NAMESPACE : scope);
  const counted =
    (listPage = sources.listPage): ListPage =>
    (query) => {
      listCalls++;
      return listPage(query);
    };

  function publish(): void {
    cancelPublish?.();
    cancelPublish = null;
    state.keys = ref(loader.snapshot());
    state.listCalls = listCalls;
  }

  const publishSoon = () => (cancelPublish ??= clock.setTimer(PUBLISH_EVERY_MS, publish));

  async function load(pages: () => Promise<void>): Promise<void> {
    const [loading, askedAt] = [loader, clock.now()];
    try {
      await pages();
    } finally {
      if (loading === loader && state.listedAt === null && loader.hasListed()) {
        state.listedAt = askedAt;
        loader.addUnlisted();
      }
      publish();
      sources.onLoaded(loader.takeMarked());
    }
  }

  function restart(next = createKeyLoader(unlistedWrites)): void {
    loader = next;
    keysFromWrites = 0;
    state.restarts++;
    state.listedAt = null;
  }

  const loadNext = (scope: NameScope) => load(() => loader.loadNext(toList(scope), counted()));

  return {
    state,
    loadNext,
    size: () => loader.size(),
    hasListed: () => loader.hasListed(),

    /** Makes sure that a scope has a first page to show. It costs nothing when one is loaded. */
    async open(scope: NameScope): Promise<void> {
      if (!state.keys.isComplete(scope) && state.keys.count(scope) < PAGE_SIZE) {
        await loadNext(scope);
      }
    },

    /** Loads a scope to its end through a job's own calls, which Stop cancels. */
    loadAll: (scope: NameScope, listPage: ListPage) =>
      load(async () => {
        while (await loader.loadPage(toList(scope), counted(listPage))) publishSoon();
      }),

    /** Starts again from the first page of a scope. The old keys stay until that has arrived. */
    async refresh(scope: NameScope): Promise<void> {
      const [fresh, askedAt] = [createKeyLoader(unlistedWrites), clock.now()];
      await fresh.loadNext(toList(scope), counted());
      restart(fresh);
      await load(() => Promise.resolve());
      state.listedAt = askedAt;
    },

    /** Drops every key, to free their memory. */
    clear(): void {
      restart();
      publish();
    },

    /** Shows what a confirmed write or a read has said of some keys since they were listed. */
    apply(changes: EntryChange[]): void {
      if (changes.length === 0) return;
      const before = loader.size();
      loader.apply(changes);
      keysFromWrites += loader.size() - before;
      if (keysFromWrites > MAX_KEYS_FROM_WRITES && !listsOnce) restart();
      // A bulk run confirms chunk after chunk; an edit must show before its screen has closed.
      if (changes.length > 1) publishSoon();
      else publish();
    },
  };
}
