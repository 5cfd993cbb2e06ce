// How history lies in the vault, and how much of it may. A change is a small head, which is always
// in memory, and pieces of its journal and its plan, which are read when they are needed. The types
// here, with the records and operations inside them, are part of the vault's format.

import { proxy, ref } from 'valtio/vanilla';
import type { JournalEntry } from '../changes/journal';
import type { Namespace } from '../model/namespace';
import type { Clock } from '../time/clock';
import { accountTag, type Vault } from '../vault/vault';
import type { PlanNote } from './kept-plan';

/** Past any of these limits, the oldest changes are removed. */
export const HISTORY_LIMITS = { days: 30, changes: 500, bytes: 200 * 1024 * 1024 };

/** About how much text goes into one piece, so that none holds the screen up. */
export const PIECE_LENGTH = 512 * 1024;

export type StoredEntry = Pick<JournalEntry, 'name' | 'before' | 'after' | 'movedFrom'>;

/** Writes in one namespace, stored before they were sent. `null` is one that the user erased. */
export type Piece = { namespace: Namespace; entries: (StoredEntry | null)[] };

/** What the head says of a piece. Its lists hold positions among the piece's entries. */
export type PieceNote = {
  namespaceId: string;
  at: number;
  /** Every name in it lies between these, so that most pieces need no reading to rule a key out. */
  first: string;
  last: string;
  size: number;
  bytes: number;
  /** These were not confirmed, and may have been applied. */
  unsure: number[];
  /** These were never applied. */
  unwritten: number[];
  erased: number[];
};

/** One confirmed plan. `Summary` is whatever the app shows of it. */
export type KeptChange<Summary = unknown> = {
  id: string;
  /** It goes when any of these signs out. */
  accountIds: string[];
  summary: Summary;
  at: number;
  /** The start of the app that ran it. A change that it left `open` was cut off. */
  writer: string;
  standing: 'open' | 'rested' | 'cut-off';
  undone: boolean;
  pieces: PieceNote[];
  /** Set while a bulk run has rows left, once its plan is stored whole. */
  plan: PlanNote | null;
};

const PREFIX = 'history.';
const HEAD = 'head';
const PLAN = 'plan-';
const DAY_MS = 86_400_000;

const nameOf = ({ id, accountIds }: KeptChange, part: string) =>
  `${PREFIX}${accountIds.map(accountTag).join('.')}.${id}.${part}`;

export const idOf = (name: string) =>
  name.startsWith(PREFIX) ? name.split('.').at(-2) : undefined;
export const isHead = (name: string) => name.startsWith(PREFIX) && name.endsWith(`.${HEAD}`);
export const planPart = (at: number) => PLAN + at;
export const journalPart = (at: number) => `journal-${at}`;

const bytesOf = ({ pieces, plan }: KeptChange) =>
  pieces.reduce((sum, { bytes }) => sum + bytes, plan?.bytes ?? 0);

/** How many writes a piece keeps, counting those that may have been applied. */
export const countIn = ({ size, unwritten, erased }: PieceNote) =>
  size - new Set([...unwritten, ...erased]).size;

export const countEntries = ({ pieces }: KeptChange) =>
  pieces.reduce((sum, note) => sum + countIn(note), 0);

export type HistoryStorage<Summary = unknown> = ReturnType<typeof createHistoryStorage<Summary>>;

export function createHistoryStorage<Summary>(vault: Vault, clock: Clock) {
  type Change = KeptChange<Summary>;
  const changes = new Map<string, Change>();
  /** Newest first. */
  const state = proxy({ changes: ref<readonly Change[]>([]) });

  /** Work that began before one of these must not bring back what it took away. */
  const tally = { removals: 0, clearings: 0 };

  function publish(): void {
    state.changes = ref([...changes.values()].sort((a, b) => b.at - a.at));
  }

  /** The head goes first. The next start removes the pieces that a kill leaves without one. */
  async function remove(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    const gone = new Set<string | undefined>(ids);
    for (const id of ids) changes.delete(id);
    publish();
    void vault.remove((name) => isHead(name) && gone.has(idOf(name)));
    await vault.remove((name) => gone.has(idOf(name)));
  }

  function trim(): Promise<void> {
    const oldest = clock.now() - HISTORY_LIMITS.days * DAY_MS;
    let bytes = 0;
    const surplus = state.changes.filter((change, at) => {
      bytes += bytesOf(change);
      const isOver = at >= HISTORY_LIMITS.changes || bytes > HISTORY_LIMITS.bytes;
      return change.standing !== 'open' && (isOver || change.at < oldest);
    });
    return remove(surplus.map(({ id }) => id));
  }

  /** Resolves to the bytes stored. A change that has been removed stores nothing more. */
  async function write(id: string, part: string, text: string): Promise<number> {
    const change = changes.get(id);
    return change ? vault.write(nameOf(change, part), text) : 0;
  }

  /** Resolves to whether the head was stored. */
  async function put(change: Change): Promise<boolean> {
    changes.set(change.id, change);
    publish();
    void trim();
    return (await write(change.id, HEAD, JSON.stringify(change))) > 0;
  }

  const removeParts = (id: string, isMeant: (part: string) => boolean) =>
    vault.remove((name) => idOf(name) === id && isMeant(name.split('.').at(-1)!));

  // What decrypts was written by this format, so it needs no checking field by field.
  const parse = <T>(text: string) => JSON.parse(text) as T;

  return {
    state,
    tally,
    put,
    write,
    remove,
    trim,
    find: (id: string) => changes.get(id),

    forgetAccounts(accountIds: ReadonlySet<string>): Promise<void> {
      tally.removals++;
      const theirs = state.changes.filter((it) => it.accountIds.some((id) => accountIds.has(id)));
      void remove(theirs.map(({ id }) => id));
      return vault.removeAccounts(accountIds);
    },

    async update(id: string, revise: (change: Change) => Partial<Change>): Promise<boolean> {
      const change = changes.get(id);
      return change ? put({ ...change, ...revise(change) }) : false;
    },

    read: <T>(change: KeptChange, part: string) => vault.read(nameOf(change, part), parse<T>),

    removeParts,

    async dropPlan(id: string): Promise<void> {
      const change = changes.get(id);
      if (change?.plan) void put({ ...change, plan: null });
      await removeParts(id, (part) => part.startsWith(PLAN));
    },

    /** Takes a head as it is on the device, where an earlier start or another tab has left it. */
    async readHead(name: string): Promise<Change | null> {
      let change: Change | null;
      let removals: number;
      do {
        removals = tally.removals;
        change = await vault.read(name, parse<Change>);
      } while (removals !== tally.removals);
      if (change) changes.set(change.id, change);
      else changes.delete(idOf(name)!);
      publish();
      return change;
    },

    async removeHeadless(): Promise<void> {
      const headed = new Set((await vault.names()).filter(isHead).map(idOf));
      await vault.remove((name) => {
        const id = idOf(name);
        return id !== undefined && !headed.has(id) && !changes.has(id);
      });
    },

    clear(): Promise<void> {
      tally.removals++;
      tally.clearings++;
      changes.clear();
      publish();
      return vault.remove((name) => name.startsWith(PREFIX));
    },
  };
}
