import { diffArrays } from 'diff';

/** A stretch of two lists: the same in both, or `before` replaced by `after`. */
export type Stretch<Item> = { same: boolean; before: Item[]; after: Item[] };

/** The search takes the square of this. Items that only one side holds cost it nothing. */
const MOST_EDITS = 200;

function countAbsent(keys: string[], others: string[]): number {
  const known = new Set(others);
  return keys.filter((key) => !known.has(key)).length;
}

/** Lines up two lists in bounded time. Lists that are too unlike come back as one replacement. */
export function matchItems<Item>(
  before: Item[],
  after: Item[],
  keyOf: (item: Item) => string,
): Stretch<Item>[] {
  const oldKeys = before.map(keyOf);
  const newKeys = after.map(keyOf);
  const changes = diffArrays(oldKeys, newKeys, {
    maxEditLength: MOST_EDITS + countAbsent(oldKeys, newKeys) + countAbsent(newKeys, oldKeys),
  });
  if (!changes) return [{ same: false, before, after }];

  const stretches: Stretch<Item>[] = [];
  let oldAt = 0;
  let newAt = 0;
  for (const { added, removed, count } of changes) {
    const same = !added && !removed;
    const old = added ? [] : before.slice(oldAt, (oldAt += count));
    const fresh = removed ? [] : after.slice(newAt, (newAt += count));
    const last = stretches.at(-1);
    if (last && !last.same && !same) {
      last.before = last.before.concat(old);
      last.after = last.after.concat(fresh);
    } else {
      stretches.push({ same, before: old, after: fresh });
    }
  }
  return stretches;
}
