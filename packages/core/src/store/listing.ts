import { proxy, ref } from 'valtio/vanilla';
import type { KeyEntry, ListPage } from '../model/key-entry';
import { toEntry } from '../model/key-record';
import { WHOLE_NAMESPACE, type NameScope } from '../model/key-scope';
import { isKind } from '../model/kv-error';
import { PAGE_SIZE } from '../model/limits';
import type { Clock } from '../time/clock';
import { sharedWhileRunning } from '../time/promises';
import { MAX_BULK_READ } from './bulk-texts';
import type { EntryChange } from './key-index';
import { createKeyLoader, type LoadedKeys } from './key-loader';
import type { UnlistedWrites } from './pending-writes';

/** Load All warns once it holds more keys than this. */
export const MANY_KEYS = 50_000;
/** The free plan allows 1,000 list calls a day, which the user's live Workers share. */
export const MANY_LIST_CALLS = 50;
/** Pages can arrive faster than a screen is worth drawing again. */
const PUBLISH_EVERY_MS = 250;
/** A run that adds more keys than this has the listing start over, rather than fill the memory. */
const MAX_KEYS_FROM_WRITES = 100_000;
/** Each check is a read that nobody asked for, so any further names stay marked until Refresh. */
const MAX_OVERDUE_CHECKED = 1000;

type ListingSources = {
  listPage: ListPage;
  unlistedWrites: () => UnlistedWrites;
  /** Reads marked keys until they are no longer pending, if one bulk read can take them all. */
  check: (marked: string[]) => void;
  /** Reads whether there are such keys. A name may be left out. */
  exist: (names: string[]) => Promise<Map<string, boolean>>;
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
  let checked = new Set<string>();

  const state = proxy({
    keys: ref(loader.snapshot()),
    listCalls: 0,
    /** Goes up when what was loaded has been dropped, so that each screen loads its own again. */
    restarts: 0,
    /** When the oldest of the loaded keys were asked for, or `null` before the first page. */
    listedAt: null as number | null,
  });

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

  /** Shows what the loader has gained from requests that began at `askedAt`. */
  function showLoaded(askedAt: number): void {
    if (state.listedAt === null && loader.hasListed()) {
      state.listedAt = askedAt;
      loader.addUnlisted();
    }
    publish();
    sources.check(loader.takeMarked());
  }

  async function load(pages: () => Promise<void>): Promise<void> {
    const askedAt = clock.now();
    await pages().finally(() => showLoaded(askedAt));
  }

  function restart(next = createKeyLoader(unlistedWrites)): void {
    loader = next;
    keysFromWrites = 0;
    checked = new Set();
    state.restarts++;
    state.listedAt = null;
    publish();
  }

  async function nextPage(into: typeof loader, scope: NameScope): Promise<void> {
    if (!listsOnce) return into.loadNext(scope, counted());
    while (await into.loadPage(WHOLE_NAMESPACE, counted()));
  }

  async function refresh(scope: NameScope, { keepsDepth = false } = {}): Promise<void> {
    const [fresh, askedAt] = [createKeyLoader(unlistedWrites), clock.now()];
    // A scope that was whole gets one more page, in case it has grown.
    const wanted = keepsDepth ? state.keys.count(scope) + Number(state.keys.isComplete(scope)) : 0;
    const isShort = (keys: LoadedKeys) => !keys.isComplete(scope) && keys.count(scope) < wanted;
    do await nextPage(fresh, scope);
    while (isShort(fresh.snapshot()));
    restart(fresh);
    showLoaded(askedAt);
  }

  /** Whether a deleted name was listed late or is a new key, only a read can tell. */
  async function settleDeleted(entries: KeyEntry[]): Promise<void> {
    const due = entries
      .filter(({ name }) => !checked.has(name))
      .slice(0, MAX_OVERDUE_CHECKED - checked.size);
    if (due.length === 0) return;
    for (const { name } of due) checked.add(name);
    try {
      const exists = await sources.exist(due.map(({ name }) => name));
      const known = due.filter(
        (entry) => exists.has(entry.name) && state.keys.find(entry.name) === entry,
      );
      loader.apply(
        known.map((it) => ({ name: it.name, entry: exists.get(it.name) ? toEntry(it) : null })),
      );
      publish();
    } catch (error) {
      if (isKind(error, 'offline')) for (const { name } of due) checked.delete(name);
    }
  }

  /** Only a read removes a pending mark, since the listing may have shown someone's rollback. */
  function checkWritten(entries: KeyEntry[]): void {
    const due = entries
      .filter(({ name }) => !checked.has(name))
      .slice(0, Math.min(MAX_BULK_READ, MAX_OVERDUE_CHECKED - checked.size));
    for (const { name } of due) checked.add(name);
    if (due.length > 0) sources.check(due.map(({ name }) => name));
  }

  const loadNext = (scope: NameScope) => load(() => nextPage(loader, scope));

  /** Whether a scope has a first page to show. */
  const isOpen = (scope: NameScope) =>
    (!listsOnce && state.keys.count(scope) >= PAGE_SIZE) || state.keys.isComplete(scope);

  return {
    state,
    loadNext,
    isOpen,
    size: () => loader.size(),
    hasListed: () => loader.hasListed(),

    /** Makes sure that a scope has a first page to show. It costs nothing when one is loaded. */
    async open(scope: NameScope): Promise<void> {
      if (!isOpen(scope)) await loadNext(scope);
    },

    /** Loads a scope to its end through a job's own calls, which Stop cancels. */
    async loadAll(scope: NameScope, listPage: ListPage): Promise<void> {
      const askedAt = clock.now();
      await load(async () => {
        while (await loader.loadPage(listsOnce ? WHOLE_NAMESPACE : scope, counted(listPage))) {
          if (state.listedAt === null) showLoaded(askedAt);
          else publishSoon();
        }
      });
    },

    /**
     * Lists a scope again: its first page, or with `keepsDepth` as much as was loaded. The old keys
     * stay until that has arrived, and a second call meanwhile lists nothing more.
     */
    refresh: sharedWhileRunning(refresh),

    /** Drops every key, to free their memory. */
    clear: () => restart(),

    /**
     * Drops expired keys, and reads those that are still marked after their minute. It never lists.
     */
    catchUp(serverNow: number): void {
      if (loader.dropExpired(serverNow)) publish();
      const overdue = loader.overdue();
      checkWritten(overdue.filter(({ pending }) => pending === 'written'));
      void settleDeleted(overdue.filter(({ pending }) => pending === 'deleted'));
    },

    /** Shows what a confirmed write or a read has said of some keys since they were listed. */
    apply(changes: EntryChange[]): void {
      if (changes.length === 0) return;
      const before = loader.size();
      loader.apply(changes);
      keysFromWrites += loader.size() - before;
      if (keysFromWrites > MAX_KEYS_FROM_WRITES && !listsOnce) return restart();
      // A bulk run confirms chunk after chunk; an edit must show before its screen has closed.
      if (changes.length > 1) publishSoon();
      else publish();
    },
  };
}
