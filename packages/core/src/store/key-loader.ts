import type { NameForks } from '../model/fit-name';
import { compareKeys, type KeyEntry, type ListPage } from '../model/key-entry';
import type { NameScope } from '../model/key-scope';
import { isKind } from '../model/kv-error';
import { hasExpired, PAGE_SIZE, PROBE_SIZE } from '../model/limits';
import { createKeyIndex, type EntryChange, type KeyIndex } from './key-index';
import {
  branchPrefix,
  chainOf,
  countKeys,
  forksOf,
  scopeEntries,
  treeRows,
  type Chain,
  type TreeRow,
} from './key-tree';
import { createPager, firstGap, type Coverage, type Gap, type Pager } from './list-scope';
import { entryForScreen, ownEntryForScreen } from './own-writes';
import type { UnlistedWrites } from './pending-writes';

/** The keys of a namespace as they stood at one moment. Later pages never change it. */
export type LoadedKeys = {
  all: readonly KeyEntry[];
  find(name: string): KeyEntry | null;
  count(scope: NameScope): number;
  /** How many of them the app has just deleted, although Cloudflare still lists them. */
  countDeleted(scope: NameScope): number;
  entries(scope: NameScope): KeyEntry[];
  /** Whether every key of a scope, or of one `child` branch of it, is loaded. */
  isComplete(scope: NameScope, child?: string): boolean;
  /** The prefix that most of a branch's keys have. */
  prefixOf(segments: string[]): string;
  rows(scope: NameScope): Generator<TreeRow, undefined>;
  /** The single branches that a branch row leads through, as far as its keys are loaded. */
  chainOf(scope: NameScope, segment: string): Chain;
  forksOf(name: string, stem: number): NameForks;
  /** The same listing, with only these of its keys. */
  only(entries: KeyEntry[]): LoadedKeys;
};

/** `hasMarks` says whether any entry is pending, which spares looking through them all. */
function loadedKeys(coverage: Coverage, hasMarks: boolean): LoadedKeys {
  const { index } = coverage;
  let deleted: KeyIndex | undefined;
  return {
    all: index.entries(),
    find: (name) => index.find(name),
    count: (scope) => countKeys(index, scope),
    countDeleted(scope) {
      if (!hasMarks) return 0;
      deleted ??= createKeyIndex(index.entries().filter(({ pending }) => pending === 'deleted'));
      return countKeys(deleted, scope);
    },
    entries: (scope) => scopeEntries(index, scope),
    isComplete: (scope, child) => firstGap(coverage, scope, child) === null,
    prefixOf: (segments) => branchPrefix(index, segments),
    rows: (scope) => treeRows(index, scope),
    chainOf: (scope, segment) => chainOf(index, scope, segment),
    forksOf: (name, stem) => forksOf(index, name, stem),
    only: (entries) => loadedKeys({ ...coverage, index: createKeyIndex(entries) }, hasMarks),
  };
}

/** Gives the first rows of a level, and computes only those not asked for before. */
export function rowReader(rows: Iterator<TreeRow>): (limit: number) => TreeRow[] {
  const taken: TreeRow[] = [];
  return (limit) => {
    while (taken.length < limit) {
      const row = rows.next();
      if (row.done) break;
      taken.push(row.value);
    }
    return taken.slice(0, limit);
  };
}

/** A cursor cannot skip, so listing a branch fetches its loaded keys again, up to this many. */
const MAX_KEYS_TO_LIST_AGAIN = 5 * PAGE_SIZE;

/** After a larger run, the keys that Cloudflare does not list yet show at the next Refresh. */
const MAX_UNLISTED_SHOWN = PAGE_SIZE;

/** Fills an index a page at a time, and marks the keys on which the app knows better, or might. */
export function createKeyLoader(unlistedWrites: () => UnlistedWrites) {
  const index = createKeyIndex();
  /**
   * Every name whose entry is pending, and until when it stays at least: its listed expiration may
   * be from before the app's write. `newlyMarked` has those that are yet to be checked.
   */
  const marked = new Map<string, number>();
  const newlyMarked = new Set<string>();
  /** No loaded key expires before this. */
  let firstExpiration = Infinity;
  const walks: Pager[] = [];
  const inFlight = new Map<Pager, Promise<void>>();

  /** Takes changes sorted by name. */
  function change(changes: readonly EntryChange[]): void {
    for (const { name, entry } of changes) {
      if (entry?.pending) marked.set(name, marked.get(name) ?? 0);
      else if (marked.size > 0) marked.delete(name);
      if (entry?.expiration) firstExpiration = Math.min(firstExpiration, entry.expiration);
    }
    index.apply(changes);
  }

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
      const own = unlistedWrites();
      const listed = await pager.next(listPage, limit);
      const ownSince = unlistedWrites();
      const changes = listed.map((entry) => ({ name: entry.name, entry }));
      for (const key of own.isEmpty && ownSince.isEmpty ? [] : changes) {
        const write = ownSince.confirmed(key.name) ?? own.confirmed(key.name);
        key.entry = entryForScreen(key.entry, write);
        if (!key.entry.pending) continue;
        newlyMarked.add(key.name);
        if (write?.after) marked.set(key.name, write.after.expiration ?? Infinity);
      }
      change(changes);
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
    const theirs = inFlight.get(pager);
    if (theirs) {
      await theirs.catch((error: unknown) => {
        if (!isKind(error, 'cancelled')) throw error;
      });
    } else {
      const page = turnPage(pager, listPage, gap.probe ? PROBE_SIZE : PAGE_SIZE);
      inFlight.set(pager, page);
      await page;
    }
    return pager;
  }

  /** Goes on past empty pages and keys loaded before, and into a branch's other prefix. */
  async function loadNext(scope: NameScope, listPage: ListPage): Promise<void> {
    const before = countKeys(index, scope);
    for (let pager; (pager = await loadPage(scope, listPage));) {
      const gained = countKeys(index, scope) - before;
      if (gained >= PAGE_SIZE || (gained > 0 && !pager.done)) return;
    }
  }

  const apply = (changes: EntryChange[]) =>
    change(changes.sort((a, b) => compareKeys(a.name, b.name)));

  /** Adds the keys that the app has just written, and that no page has brought. */
  function addUnlisted(): void {
    const own = unlistedWrites();
    const names = [...own.names()];
    const missing = (names.length > MAX_UNLISTED_SHOWN ? [] : names).flatMap((name) => {
      const write = own.confirmed(name);
      if (!write?.after || index.find(name)) return [];
      newlyMarked.add(name);
      return { name, entry: ownEntryForScreen(write.after) };
    });
    apply(missing);
  }

  return {
    loadPage,
    loadNext,
    apply,
    addUnlisted,
    size: () => index.entries().length,
    hasListed: () => walks.some(({ done, last }) => done || last !== null),
    /** The names that were marked since the last call, and still are. */
    takeMarked(): string[] {
      const names = [...newlyMarked].filter((name) => marked.has(name));
      newlyMarked.clear();
      return names;
    },
    /** The entries that are still marked although their write's minute is over. */
    overdue(): KeyEntry[] {
      const own = unlistedWrites();
      return [...marked.keys()].flatMap((name) => (own.get(name) ? [] : (index.find(name) ?? [])));
    },
    /** Returns whether any had. `now` is the server's time in milliseconds. */
    dropExpired(now: number): boolean {
      if (!hasExpired(firstExpiration, now)) return false;
      const gone: EntryChange[] = [];
      firstExpiration = Infinity;
      for (const { name, expiration: listed } of index.entries()) {
        const expiration = listed && Math.max(listed, marked.get(name) ?? 0);
        if (hasExpired(expiration, now)) gone.push({ name, entry: null });
        else if (expiration) firstExpiration = Math.min(firstExpiration, expiration);
      }
      change(gone);
      return gone.length > 0;
    },
    snapshot: () =>
      loadedKeys(
        {
          index: createKeyIndex(index.entries().slice()),
          walks: walks.map(({ prefix, last, done }) => ({ prefix, last, done })),
        },
        marked.size > 0,
      ),
  };
}
