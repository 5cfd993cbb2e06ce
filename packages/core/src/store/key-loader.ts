import { compareKeys } from '../model/compare-keys';
import { hasExpired } from '../model/expiry';
import type { KeyEntry, ListPage } from '../model/key-entry';
import { toEntry } from '../model/key-record';
import type { NameScope } from '../model/key-scope';
import { isKind } from '../model/kv-error';
import { PAGE_SIZE, PROBE_SIZE } from '../model/limits';
import { matches } from '../model/version';
import { firstGap, type Gap } from './first-gap';
import { createKeyIndex, type EntryChange } from './key-index';
import { countKeys } from './key-tree';
import { loadedKeys } from './loaded-keys';
import { createPager, type Pager } from './pager';
import type { OwnWrite, UnlistedWrites } from './pending-writes';

/** A cursor cannot skip, so a branch's own walk reads again what is loaded. This much may be. */
const MAX_KEYS_TO_LIST_AGAIN = 5 * PAGE_SIZE;

/** After a larger run, the keys that Cloudflare does not list yet show at the next Refresh. */
const MAX_UNLISTED_SHOWN = PAGE_SIZE;

/** A listing has no values, so it cannot tell its own lag from someone else's write. */
function besideOwnWrite(listed: KeyEntry, own: OwnWrite | undefined): KeyEntry {
  if (!own || matches(own.after, listed)) return listed;
  if (!own.after) return { ...listed, pending: 'deleted' };
  const isReplaced = own.replaced !== undefined && matches(own.replaced, listed);
  return { ...(isReplaced ? toEntry(own.after) : listed), pending: 'written' };
}

/** Fills an index a page at a time, and marks the keys on which the app knows better, or might. */
export function createKeyLoader(unlistedWrites: () => UnlistedWrites) {
  const index = createKeyIndex();
  /** Every name whose entry is pending, and those of them that nobody has been told of. */
  const marked = new Set<string>();
  const newlyMarked = new Set<string>();
  /** No loaded key expires before this. */
  let firstExpiration = Infinity;
  const walks: Pager[] = [];
  const inFlight = new Map<Pager, Promise<void>>();

  /** Takes changes sorted by name. */
  function change(changes: readonly EntryChange[]): void {
    for (const { name, entry } of changes) {
      if (entry?.pending) marked.add(name);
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
        key.entry = besideOwnWrite(
          key.entry,
          ownSince.confirmed(key.name) ?? own.confirmed(key.name),
        );
        if (key.entry.pending) newlyMarked.add(key.name);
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

  /** Goes on past empty pages and keys loaded before, and into a branch's other spelling. */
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
      return { name, entry: { ...toEntry(write.after), pending: 'written' as const } };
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
      return [...marked].flatMap((name) => (own.get(name) ? [] : (index.find(name) ?? [])));
    },
    /** Returns whether any had. `now` is the server's time in milliseconds. */
    dropExpired(now: number): boolean {
      if (!hasExpired(firstExpiration, now)) return false;
      const gone: EntryChange[] = [];
      firstExpiration = Infinity;
      for (const { name, expiration } of index.entries()) {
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
