import { cutPoint } from '../../model/text';

/** `before.slice(from, to)` became `after.slice(newFrom, newTo)`. */
export type ChangedRange = { from: number; to: number; newFrom: number; newTo: number };

const LARGEST_STRIDE = 65_536;
/** A range this short is left whole, for a finer comparison. */
const SHORT_RANGE_CHARS = 1_000;
const ANCHOR_CHARS = 128;
const ANCHOR_PLACES = [1 / 2, 1 / 4, 3 / 4];
/** How far from its expected place an anchor is looked for, and how far in all. */
const ANCHOR_REACH = { least: 8_192, most: 500_000, total: 8_000_000 };

/** The length that `matches`, found in shrinking strides so that the engine compares the text. */
export function sharedLength(most: number, matches: (from: number, to: number) => boolean): number {
  let length = 0;
  for (let stride = LARGEST_STRIDE; stride >= 1; stride /= 2) {
    while (length + stride <= most && matches(length, length + stride)) length += stride;
  }
  return length;
}

function trim(
  before: string,
  after: string,
  { from, to, newFrom, newTo }: ChangedRange,
): ChangedRange {
  const most = Math.min(to - from, newTo - newFrom);
  const head = sharedLength(
    most,
    (a, b) => before.slice(from + a, from + b) === after.slice(newFrom + a, newFrom + b),
  );
  const tail = sharedLength(
    most - head,
    (a, b) => before.slice(to - b, to - a) === after.slice(newTo - b, newTo - a),
  );
  return { from: from + head, to: to - tail, newFrom: newFrom + head, newTo: newTo - tail };
}

/**
 * Where two texts differ, coarsely and in order; all that lies between the ranges is the same in
 * both. A long range is split at a stretch that both sides hold, until the search's budget ends.
 */
export function changedRanges(before: string, after: string): ChangedRange[] {
  let budget = ANCHOR_REACH.total;

  function findAnchor({ from, to, newFrom, newTo }: ChangedRange): [number, number] | null {
    const growth = newTo - newFrom - (to - from);
    const reach = Math.min(Math.abs(growth) + ANCHOR_REACH.least, ANCHOR_REACH.most);
    for (const place of ANCHOR_PLACES) {
      const at = cutPoint(before, from + Math.floor((to - from) * place));
      const anchor = before.slice(at, at + ANCHOR_CHARS);
      const unmoved = newFrom + at - from;
      const start = Math.max(newFrom, unmoved - reach);
      const nearby = after.slice(start, Math.min(newTo, unmoved + reach));
      budget -= nearby.length;
      const found = nearby.indexOf(anchor);
      if (found < 0) continue;
      if (!nearby.includes(anchor, found + 1)) return [at, start + found];
      // Text that repeats itself is trusted only where the edits on one side would have left it.
      const expected = [unmoved, unmoved + growth].find(
        (newAt) => newAt >= start && nearby.startsWith(anchor, newAt - start),
      );
      if (expected !== undefined) return [at, expected];
    }
    return null;
  }

  function split(whole: ChangedRange): ChangedRange[] {
    const range = trim(before, after, whole);
    const { from, to, newFrom, newTo } = range;
    if (from === to && newFrom === newTo) return [];
    const isLong = Math.min(to - from, newTo - newFrom) > SHORT_RANGE_CHARS;
    const anchor = isLong && budget > 0 ? findAnchor(range) : null;
    if (!anchor) return [range];
    const [at, newAt] = anchor;
    return [
      ...split({ from, to: at, newFrom, newTo: newAt }),
      ...split({ from: at, to, newFrom: newAt, newTo }),
    ];
  }

  return split({ from: 0, to: before.length, newFrom: 0, newTo: after.length });
}
