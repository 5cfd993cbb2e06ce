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

const BLOCK_LINES = 1_000;

function fill<Line>(block: Line[], lines: Iterator<Line, void>) {
  while (block.length < BLOCK_LINES) {
    const next = lines.next();
    if (next.done) return;
    block.push(next.value);
  }
}

/** Lines up two texts a block at a time, so that no step takes long however much has changed. */
export function* matchLines<Line extends { text: string }>(
  oldLines: Iterator<Line, void>,
  newLines: Iterator<Line, void>,
): Generator<Stretch<Line>, void, void> {
  let before: Line[] = [];
  let after: Line[] = [];
  for (;;) {
    fill(before, oldLines);
    fill(after, newLines);
    if (before.length + after.length === 0) return;
    const stretches = matchItems(before, after, (line) => line.text);

    // What is unmatched at the end of a block may find its match in the next one.
    const last = stretches.at(-1);
    const isFull = Math.max(before.length, after.length) === BLOCK_LINES;
    const canWait =
      last && !last.same && Math.min(last.before.length, last.after.length) < BLOCK_LINES / 2;
    const held = isFull && canWait && stretches.length > 1 ? stretches.pop() : undefined;
    before = held?.before ?? [];
    after = held?.after ?? [];
    yield* stretches;
  }
}
