import { proxy } from 'valtio/vanilla';
import { withOptions, type Api } from '../cloudflare/api';
import { keyPages } from '../cloudflare/reads';
import type { KeyEntry, ListPage } from '../model/key-entry';
import { toEntry, type KeyRecord } from '../model/key-record';
import { WHOLE_NAMESPACE } from '../model/key-scope';
import { KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { createBookmarks, type Bookmarks } from './bookmarks';
import { checkExistence, checkPending, isWorthChecking } from './check-pending';
import { createListing, type Listing } from './listing';
import { createOpenKey, type OpenKey } from './open-key';
import { entryAfter, isSameEntry } from './own-writes';
import { createPendingWrites, type OwnWrite, type Writer } from './pending-writes';
import type { Answer } from './readings';
import { createRowValues, ROW_READS_UNASKED, type RowBudget, type RowValues } from './row-values';
import { createServerHabits } from './server-habits';
import { bestKnown } from './weigh-answer';

/** Cloudflare, with what this session knows of it. */
export type Kv = Api & {
  store: Store;
  /**
   * Tells a job until when it waits for Cloudflare to show a write, and with `null` that it is
   * over.
   */
  onLagWait?: (until: number | null) => void;
};

/** Listings that no screen holds keep this many keys between them, about 35 MB. */
const MAX_IDLE_KEYS = 200_000;

/** What is known of one namespace. */
type Known = {
  namespace: Namespace;
  listing: Listing;
  holders: number;
  bookmarks: Bookmarks;
  /** `screens` counts the holders that the user opened, and so not pins. */
  openKeys: Map<string, { key: OpenKey; holders: number; screens: number }>;
  /** Made when a screen first asks. */
  rowValues?: RowValues;
  /** Ends the checks that run by themselves. */
  lifetime: AbortController;
};

export type WriteNews = {
  /** The reply was lost, so the writes may or may not have happened. */
  lost: boolean;
  /** Until when Cloudflare may not show them. */
  until: number;
  /** Read them back at once, also where no screen shows them. */
  check: boolean;
  /** Set where it was a read that showed them, which may have been some time ago. */
  seenAt?: number;
};

export type WriteListener = (namespaceId: string, writes: readonly OwnWrite[]) => void;

/** `null` is a key that a read did not find. */
export type ReadListener = (namespaceId: string, name: string, record: KeyRecord | null) => void;

export type Store = {
  pending: ReturnType<typeof createPendingWrites>;
  habits: ReturnType<typeof createServerHabits>;
  /** By ID, the instant namespaces that the user has agreed to pay for listing. A valtio proxy. */
  mayList: Record<string, boolean>;
  bookmarks(namespace: Namespace): Bookmarks;
  /** The one listing that the tree, search and insights share. Asking sends nothing. */
  listing(namespace: Namespace): Listing;
  /** Keeps a listing from being dropped, until the returned function is called. */
  holdListing(namespace: Namespace): () => void;
  /** Cloudflare's own pages. For an instant namespace, the one listing that was paid for. */
  listPage(kv: Api, namespace: Namespace): ListPage;
  /** Always asks Cloudflare, also where that costs money. */
  freshPage(kv: Api, namespace: Namespace): ListPage;
  loadedEntry(namespace: Namespace, name: string): KeyEntry | null;
  wasListed(namespace: Namespace, name: string): boolean;
  /** Asking sends nothing: `holdKey` loads it. */
  openKey(namespace: Namespace, name: string): OpenKey;
  holdKey(namespace: Namespace, name: string, options?: { byItself: boolean }): () => void;
  /** The starts of the values that lists show. Asking sends nothing. */
  rowValues(namespace: Namespace): RowValues;
  rowBudget: RowBudget;
  /** Passes what reads have found on to the listing, the open keys and the rows. */
  learn(namespace: Namespace, answers: ReadonlyMap<string, Answer>): void;
  /** The executor's to call. */
  noteWrites(namespace: Namespace, writer: Writer, writes: OwnWrite[], news: WriteNews): void;
  /** Tells of each write that Cloudflare confirms, until the returned function is called. */
  onWrites(listener: WriteListener): () => void;
  /** Tells of each key that `learn` is given, until the returned function is called. */
  onReads(listener: ReadListener): () => void;
  /** Drops all that is known of the namespaces that `isGone` picks. */
  forget(isGone: (namespace: Namespace) => boolean): void;
};

/** The session's one store. It alone knows about lag, age and eviction. */
export function withStore(api: Api): Kv {
  const pending = createPendingWrites(api.clock, api.serverNow);
  const habits = createServerHabits();
  const mayList = proxy<Record<string, boolean>>({});
  const listeners = new Set<WriteListener>();
  const readListeners = new Set<ReadListener>();
  /** The most recently used comes last. */
  const namespaces = new Map<string, Known>();

  function freshPage(through: Api, namespace: Namespace): ListPage {
    const listPage = keyPages(through, namespace);
    return async (query) => {
      if (namespace.instant && !mayList[namespace.id]) {
        throw Object.assign(new KvError('costs-money'), { namespace });
      }
      const page = await listPage(query);
      habits.noteListed(namespace, page.keys, api.serverNow());
      return page;
    };
  }

  function check({ namespace, lifetime }: Known, names: string[]): void {
    void checkPending(withOptions(kv, { signal: lifetime.signal }), namespace, names);
  }

  function trimListings(): void {
    let kept = 0;
    for (const { namespace, listing, holders } of [...namespaces.values()].reverse()) {
      if (holders > 0 || namespace.instant || listing.size() === 0) continue;
      if (kept + listing.size() > MAX_IDLE_KEYS) listing.clear();
      else kept += listing.size();
    }
  }

  function knownOf(namespace: Namespace): Known {
    const known: Known = namespaces.get(namespace.id) ?? {
      namespace,
      listing: createListing({
        listPage: freshPage(api, namespace),
        unlistedWrites: () => pending.unlistedIn(namespace.id, api.clock.now()),
        check: (marked) => check(known, marked),
        exist: (names) =>
          checkExistence(
            withOptions(kv, { signal: known.lifetime.signal, background: true }),
            namespace,
            names,
          ),
        listsOnce: namespace.instant,
        clock: api.clock,
      }),
      holders: 0,
      bookmarks: createBookmarks(),
      openKeys: new Map(),
      lifetime: new AbortController(),
    };
    namespaces.set(namespace.id, known);
    return known;
  }

  function slotOf(namespace: Namespace, name: string) {
    const { openKeys } = knownOf(namespace);
    const slot = openKeys.get(name) ?? {
      key: createOpenKey(kv, namespace, name),
      holders: 0,
      screens: 0,
    };
    openKeys.set(name, slot);
    return slot;
  }

  const heldKey = ({ openKeys }: Known, name: string) => {
    const slot = openKeys.get(name);
    return slot && slot.holders > 0 ? slot.key : undefined;
  };

  const store: Store = {
    pending,
    habits,
    mayList,
    freshPage,
    bookmarks: (namespace) => knownOf(namespace).bookmarks,
    listing: (namespace) => knownOf(namespace).listing,
    openKey: (namespace, name) => slotOf(namespace, name).key,
    loadedEntry: (namespace, name) => knownOf(namespace).listing.state.keys.find(name),
    wasListed: (namespace, name) =>
      (store.loadedEntry(namespace, name) ?? store.bookmarks(namespace).find(name)) !== undefined,

    rowBudget: proxy({ readsLeft: ROW_READS_UNASKED }),
    rowValues(namespace) {
      const known = knownOf(namespace);
      return (known.rowValues ??= createRowValues(kv, namespace, known.listing));
    },

    holdListing(namespace) {
      const known = knownOf(namespace);
      known.holders++;
      return () => {
        known.holders--;
        if (namespaces.delete(namespace.id)) namespaces.set(namespace.id, known);
        // Later, since the screen that takes this one's place may hold the same listing.
        api.clock.setTimer(0, trimListings);
      };
    },

    listPage(through, namespace) {
      if (!namespace.instant) return freshPage(through, namespace);
      return async ({ prefix }) => {
        const { listing } = knownOf(namespace);
        await listing.open(WHOLE_NAMESPACE);
        const entries = listing.state.keys.entries({ kind: 'prefix', prefix });
        return { keys: entries.map(toEntry), cursor: null };
      };
    },

    holdKey(namespace, name, options) {
      const slot = slotOf(namespace, name);
      const screens = options?.byItself ? 0 : 1;
      // A pin may have held its key for hours, so opening it reads it as opening any other does.
      if (slot.holders++ === 0 || (screens > 0 && slot.screens === 0))
        void slot.key.reload(options);
      slot.screens += screens;
      return () => {
        slot.screens -= screens;
        if (--slot.holders === 0) slot.key.close();
      };
    },

    learn(namespace, answers) {
      const known = knownOf(namespace);
      const { keys, listedAt } = known.listing.state;
      const current = new Map<string, Answer>();
      const changes = [...answers].flatMap(([name, answer]) => {
        if (pending.wroteSince(namespace.id, name, answer.moment ?? Infinity)) return [];
        heldKey(known, name)?.learn(answer);
        for (const listener of readListeners) listener(namespace.id, name, bestKnown(answer));
        if (answer.at < (listedAt ?? -Infinity)) return [];
        current.set(name, answer);
        const listed = keys.find(name);
        const entry = entryAfter(answer, listed, pending.lastWrite(namespace.id, name));
        const belongs = listed !== null || keys.isComplete({ kind: 'prefix', prefix: name });
        return belongs && !isSameEntry(listed, entry) ? { name, entry } : [];
      });
      known.listing.apply(changes);
      known.rowValues?.learn(current);
      const stillPending = [...answers].filter(([, { pending }]) => pending !== null);
      const shown = stillPending.flatMap(([name]) => (heldKey(known, name) ? name : []));
      for (const name of shown) check(known, [name]);
    },

    noteWrites(namespace, writer, writes, news) {
      if (writes.length === 0) return;
      const known = knownOf(namespace);
      pending.note(namespace.id, writer, writes, news);
      for (const write of known.openKeys.size > 0 || news.check ? writes : []) {
        const open = heldKey(known, write.name);
        open?.noteWrite(write.after, news);
        const wantsCheck = (news.check || open) && !news.lost && isWorthChecking(write);
        if (wantsCheck) check(known, [write.name]);
      }
      const isOlder = (news.seenAt ?? Infinity) < (known.listing.state.listedAt ?? -Infinity);
      if (!isOlder) known.rowValues?.noteWrites(writes, news);
      if (news.lost) return;
      if (known.listing.hasListed() && !isOlder) {
        known.listing.apply(
          writes.map(({ name, after }) => ({ name, entry: after && toEntry(after) })),
        );
      }
      for (const listener of listeners) listener(namespace.id, writes);
    },

    onWrites(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    onReads(listener) {
      readListeners.add(listener);
      return () => void readListeners.delete(listener);
    },

    forget(isGone) {
      for (const { namespace, listing, openKeys, rowValues, lifetime } of namespaces.values()) {
        if (!isGone(namespace)) continue;
        lifetime.abort();
        rowValues?.close();
        listing.clear();
        for (const { key } of openKeys.values()) key.close();
        pending.forget(namespace.id);
        habits.forget(namespace.account.id);
        delete mayList[namespace.id];
        namespaces.delete(namespace.id);
      }
    },
  };

  const kv = { ...api, store };
  return kv;
}
