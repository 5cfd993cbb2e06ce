import { compareKeys, type KeyEntry } from '../model/key-entry';

/** Positions in the index, from `start` up to but not including `end`. */
export type KeyRange = { start: number; end: number };

/** What a name now holds: an entry, or `null` once the key is deleted. */
export type EntryChange = { name: string; entry: KeyEntry | null };

export type KeyIndex = ReturnType<typeof createKeyIndex>;

/** Behind a longer tail, one native copy of the whole index is quicker than moving it. */
const MAX_TAIL_TO_MOVE = 10_000;

/** Keys in Cloudflare's own order, so that any prefix is one range and its count a subtraction. */
export function createKeyIndex(entries: KeyEntry[] = []) {
  /** The first position in a range whose name fails `isBefore`. */
  function bisect(start: number, end: number, isBefore: (name: string) => boolean): number {
    while (start < end) {
      const middle = (start + end) >>> 1;
      if (isBefore(entries[middle]!.name)) start = middle + 1;
      else end = middle;
    }
    return start;
  }

  const positionOf = (name: string, start = 0, end = entries.length) =>
    bisect(start, end, (other) => compareKeys(other, name) < 0);

  return {
    entries: (): readonly KeyEntry[] => entries,

    find(name: string): KeyEntry | null {
      const entry = entries[positionOf(name)];
      return entry?.name === name ? entry : null;
    },

    range(prefix: string, within: KeyRange = { start: 0, end: entries.length }): KeyRange {
      const start = positionOf(prefix, within.start, within.end);
      const empty = start === within.end || !entries[start]!.name.startsWith(prefix);
      const end = empty ? start : bisect(start, within.end, (name) => name.startsWith(prefix));
      return { start, end };
    },

    /** Takes changes sorted by name. Only the stretch that they span is rebuilt. */
    apply(changes: readonly EntryChange[]): void {
      if (changes.length === 0) return;
      const start = positionOf(changes[0]!.name);
      const end = bisect(
        start,
        entries.length,
        (name) => compareKeys(name, changes.at(-1)!.name) <= 0,
      );

      const stretch: KeyEntry[] = [];
      let at = start;
      for (const { name, entry } of changes) {
        const next = at < end && entries[at]!.name !== name ? positionOf(name, at, end) : at;
        while (at < next) stretch.push(entries[at++]!);
        if (at < end && entries[at]!.name === name) at++;
        if (entry) stretch.push(entry);
      }

      if (entries.length - end > MAX_TAIL_TO_MOVE) {
        entries = entries.slice(0, start).concat(stretch, entries.slice(end));
        return;
      }
      const tail = entries.slice(end);
      entries.length = start;
      for (const entry of stretch.concat(tail)) entries.push(entry);
    },
  };
}
