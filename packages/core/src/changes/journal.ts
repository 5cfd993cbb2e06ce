import type { KeyRecord } from '../model/key-record';
import type { Namespace } from '../model/namespace';
import { matches, toVersion, type Version } from '../model/version';
import { valueLine, type ValueLine } from './value-line';

/** One key that a run changed. A bulk run keeps only the digest of what it wrote. */
export type JournalEntry = {
  namespace: Namespace;
  name: string;
  before: KeyRecord | null;
  after: Version | null;
  /** The name that the record was moved from, and which must hold it before this is undone. */
  movedFrom?: string;
  /** For the first few entries. */
  line?: ValueLine;
};

export type Replacement = Omit<JournalEntry, 'after' | 'line'> & { after: KeyRecord | null };

type How = {
  /** The written value is kept too. */
  whole: boolean;
  /** The key may be here already. */
  isRepeat: boolean;
  /** A version of the written value, which spares working out its digest again. */
  like?: Version | null;
};

/** What one run keeps for Undo: about 80 MB, which is 120,000 values of 500 bytes. */
export const MAX_JOURNAL_WEIGHT = 80 * 1024 * 1024;
export const JOURNAL_WEIGHT_PER_KEY = 180;
const ENTRIES_WITH_A_LINE = 20;

export type Journal = ReturnType<typeof createJournal> & {
  /** A journal that outlasts the app is told of writes first, and they wait for what it returns. */
  keepAhead?(changes: Replacement[]): Promise<void>;
};

/** What the executor replaced. Undo is a planner over it. */
export function createJournal() {
  const entries: JournalEntry[] = [];
  let weight = 0;

  function toEntry(change: Replacement, whole: boolean, like?: Version | null): JournalEntry {
    const { namespace, name, before, after, movedFrom } = change;
    const entry: JournalEntry = {
      namespace,
      name,
      before,
      after: after && !whole ? toVersion(after, like) : after,
    };
    if (movedFrom !== undefined) entry.movedFrom = movedFrom;
    if (entries.length < ENTRIES_WITH_A_LINE) entry.line = valueLine(before, after);
    return entry;
  }

  return {
    /** Roughly the bytes that it holds. */
    weight: () => weight,

    keep(change: Replacement, { whole, isRepeat, like }: How): void {
      const entry = toEntry(change, whole, like);
      const { namespace, name, before, after } = change;
      weight +=
        JOURNAL_WEIGHT_PER_KEY +
        (before?.value.length ?? 0) +
        (whole ? (after?.value.length ?? 0) : 0);
      const at = isRepeat
        ? entries.findLastIndex((old) => old.name === name && old.namespace.id === namespace.id)
        : -1;
      const earlier = entries[at];
      if (!earlier) entries.push(entry);
      // Writing over its own write, a run must not lose what was there first.
      else
        entries[at] = matches(earlier.after, before) ? { ...entry, before: earlier.before } : entry;
    },

    /** Oldest first, with the writes that `maybe` happened, where their keys are not here yet. */
    entries(maybe: readonly Replacement[] = [], whole = false): JournalEntry[] {
      if (maybe.length === 0) return [...entries];
      const id = ({ namespace, name }: Pick<JournalEntry, 'namespace' | 'name'>) =>
        namespace.id + name;
      const inDoubt = new Map(maybe.map((change) => [id(change), change]));
      for (const entry of entries) inDoubt.delete(id(entry));
      return [...entries, ...[...inDoubt.values()].map((change) => toEntry(change, whole))];
    },

    /** Drops one key's entry, if there is one. */
    forget(namespace: Namespace, name: string): void {
      const at = entries.findIndex((old) => old.name === name && old.namespace.id === namespace.id);
      if (at >= 0) entries.splice(at, 1);
    },

    clear(): void {
      entries.length = 0;
      weight = 0;
    },
  };
}
