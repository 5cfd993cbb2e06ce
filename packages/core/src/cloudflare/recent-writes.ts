import type { KeyEntry } from '../model/key-entry';
import { toEntry, type KeyRecord } from '../model/key-record';
import type { Clock } from '../time/clock';

/** A write that Cloudflare confirmed. `null` is "no such key". */
export type OwnWrite = {
  name: string;
  after: KeyRecord | null;
  /** Absent where the key was not read first, as in an import. */
  replaced?: KeyRecord | null;
};

/** By name, what a listing should say of a key: its entry, or `null` once deleted. */
export type ListingOverlay = ReadonlyMap<string, KeyEntry | null>;

export type RecentWrites = ReturnType<typeof createRecentWrites>;

type Batch = { namespaceId: string; at: number; writes: readonly OwnWrite[]; weight: number };

const REMEMBER_MS = 120_000;
/** Roughly bytes. The newest batch is kept whatever it weighs. */
const MAX_WEIGHT = 48 * 1024 * 1024;
const WEIGHT_PER_KEY = 250;

const weigh = ({ after, replaced }: OwnWrite) =>
  WEIGHT_PER_KEY + (after?.value.length ?? 0) + (replaced?.value.length ?? 0);

const listedAs = ({ after }: OwnWrite) => after && toEntry(after);

/** One namespace's writes by name. Batches are added newest last, and removed oldest first. */
function createWriteIndex() {
  const histories = new Map<string, readonly OwnWrite[]>();
  const overlay = new Map<string, KeyEntry | null>();
  // Indexed only when asked for, so that a long import does not pay for it.
  const unindexed = new Set<Batch>();

  return {
    add: (batch: Batch) => void unindexed.add(batch),

    remove(batch: Batch): void {
      if (unindexed.delete(batch)) return;
      for (const { name } of batch.writes) {
        const later = histories.get(name)?.slice(1) ?? [];
        if (later.length > 0) histories.set(name, later);
        else if (histories.delete(name)) overlay.delete(name);
      }
    },

    read() {
      for (const batch of unindexed) {
        unindexed.delete(batch);
        for (const write of batch.writes) {
          histories.set(write.name, [...(histories.get(write.name) ?? []), write]);
          overlay.set(write.name, listedAs(write));
        }
      }
      return { histories, overlay };
    },
  };
}

/** Cloudflare's reads can lag a minute behind its writes, so the app remembers its own. */
export function createRecentWrites(clock: Clock) {
  const batches: Batch[] = [];
  const listeners = new Set<(namespaceId: string, changed: ListingOverlay) => void>();
  const indexes = new Map<string, ReturnType<typeof createWriteIndex>>();
  let weight = 0;

  function forgetOld(): void {
    for (let oldest = batches[0]; oldest; oldest = batches[0]) {
      const overweight = weight > MAX_WEIGHT && batches.length > 1;
      if (!overweight && clock.now() - oldest.at < REMEMBER_MS) return;
      weight -= oldest.weight;
      batches.shift();
      indexes.get(oldest.namespaceId)?.remove(oldest);
    }
  }

  function indexOf(namespaceId: string) {
    forgetOld();
    const index = indexes.get(namespaceId) ?? createWriteIndex();
    indexes.set(namespaceId, index);
    return index;
  }

  return {
    note(namespaceId: string, writes: readonly OwnWrite[]): void {
      if (writes.length === 0) return;
      const added = writes.reduce((sum, write) => sum + weigh(write), 0);
      const batch = { namespaceId, at: clock.now(), writes, weight: added };
      indexOf(namespaceId).add(batch);
      batches.push(batch);
      weight += added;
      forgetOld();
      if (listeners.size === 0) return;
      const changed = new Map(writes.map((write) => [write.name, listedAs(write)]));
      for (const listener of listeners) listener(namespaceId, changed);
    },

    /** The app's recent writes to one key, oldest first. */
    history: (namespaceId: string, name: string): readonly OwnWrite[] =>
      indexOf(namespaceId).read().histories.get(name) ?? [],

    /** It changes as writes come and go: copy it to keep it. */
    over: (namespaceId: string): ListingOverlay => indexOf(namespaceId).read().overlay,

    subscribe(listener: (namespaceId: string, changed: ListingOverlay) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
