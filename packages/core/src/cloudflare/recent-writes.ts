import type { Clock } from '../clock';
import type { KeyEntry } from '../keys/key-entry';
import { toEntry, type KeyRecord } from '../keys/key-record';

/** A write that Cloudflare confirmed. `null` is "no such key". */
export type OwnWrite = {
  name: string;
  after: KeyRecord | null;
  /** Absent where the key was not read first, as in an import. */
  replaced?: KeyRecord | null;
};

/** By name, what a listing should say of a key: its entry, or `null` once deleted. */
export type ListingOverlay = Map<string, KeyEntry | null>;

export type RecentWrites = ReturnType<typeof createRecentWrites>;

type Batch = {
  namespaceId: string;
  at: number;
  writes: readonly OwnWrite[];
  weight: number;
  byName?: Map<string, OwnWrite>;
};

const REMEMBER_MS = 120_000;
/** Roughly bytes. The newest batch is kept whatever it weighs. */
const MAX_WEIGHT = 48 * 1024 * 1024;
const WEIGHT_PER_KEY = 250;

const weigh = ({ after, replaced }: OwnWrite) =>
  WEIGHT_PER_KEY + (after?.value.length ?? 0) + (replaced?.value.length ?? 0);

function layOver(overlay: ListingOverlay, writes: readonly OwnWrite[]): ListingOverlay {
  for (const { name, after } of writes) overlay.set(name, after && toEntry(after));
  return overlay;
}

/** Cloudflare's reads can lag a minute behind its writes, so the app remembers its own. */
export function createRecentWrites(clock: Clock) {
  const batches: Batch[] = [];
  const listeners = new Set<(namespaceId: string, changed: ListingOverlay) => void>();
  let weight = 0;

  function forgetOld(): void {
    for (let oldest = batches[0]; oldest; oldest = batches[0]) {
      const overweight = weight > MAX_WEIGHT && batches.length > 1;
      if (!overweight && clock.now() - oldest.at < REMEMBER_MS) return;
      weight -= oldest.weight;
      batches.shift();
    }
  }

  function batchesOf(namespaceId: string): Batch[] {
    forgetOld();
    return batches.filter((batch) => batch.namespaceId === namespaceId);
  }

  return {
    note(namespaceId: string, writes: readonly OwnWrite[]): void {
      if (writes.length === 0) return;
      const added = writes.reduce((sum, write) => sum + weigh(write), 0);
      batches.push({ namespaceId, at: clock.now(), writes, weight: added });
      weight += added;
      forgetOld();
      if (listeners.size === 0) return;
      const changed = layOver(new Map(), writes);
      for (const listener of listeners) listener(namespaceId, changed);
    },

    /** The app's recent writes to one key, oldest first. */
    history: (namespaceId: string, name: string): OwnWrite[] =>
      batchesOf(namespaceId).flatMap((batch) => {
        batch.byName ??= new Map(batch.writes.map((write) => [write.name, write]));
        return batch.byName.get(name) ?? [];
      }),

    over: (namespaceId: string): ListingOverlay =>
      batchesOf(namespaceId).reduce<ListingOverlay>(
        (overlay, batch) => layOver(overlay, batch.writes),
        new Map(),
      ),

    subscribe(listener: (namespaceId: string, changed: ListingOverlay) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
