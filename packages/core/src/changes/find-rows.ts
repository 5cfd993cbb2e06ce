import { visitRows, type Pace } from '../time/slicing';

/** `prefix` ends in a separator. It is `null` for the keys that are in none of the branches. */
export type BranchTotal = { prefix: string | null; count: number };

const MAX_BRANCHES = 50;
/** More than this at one level are IDs, whose totals would say nothing. */
const MAX_DISTINCT = 1000;
const NEXT_SEGMENT = /[^:/]*[:/]/y;

/** The indexes of the first `limit` rows that match. */
export async function findRows(
  size: number,
  { matches, limit = Infinity }: { matches: (row: number) => boolean; limit?: number },
  pace: Pace,
): Promise<number[]> {
  const found: number[] = [];
  await visitRows(size, pace, (row) => !matches(row) || found.push(row) < limit);
  return found;
}

/** The largest branches, at the first level where they differ, of the rows that `nameOf` names. */
export async function branchTotals(
  size: number,
  nameOf: (row: number) => string | null,
  pace: Pace,
): Promise<BranchTotal[]> {
  let stem: string | undefined;
  await visitRows(size, pace, (row) => {
    const name = nameOf(row);
    if (name === null) return true;
    stem ??= parentOf(name);
    while (!name.startsWith(stem)) stem = parentOf(stem.slice(0, -1));
    return stem !== '';
  });

  const counts = new Map<string, number>();
  let total = 0;
  await visitRows(size, pace, (row) => {
    const name = nameOf(row);
    if (name === null) return true;
    total++;
    NEXT_SEGMENT.lastIndex = stem?.length ?? 0;
    const prefix = NEXT_SEGMENT.test(name) ? name.slice(0, NEXT_SEGMENT.lastIndex) : null;
    if (prefix !== null) counts.set(prefix, (counts.get(prefix) ?? 0) + 1);
    return counts.size <= MAX_DISTINCT;
  });
  if (counts.size > MAX_DISTINCT) return [];
  if (counts.size === 0 && stem) return [{ prefix: stem, count: total }];

  const largest = Array.from(counts, ([prefix, count]) => ({ prefix, count }))
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_BRANCHES);
  const rest = largest.reduce((left, { count }) => left - count, total);
  return rest > 0 ? [...largest, { prefix: null, count: rest }] : largest;
}

const parentOf = (name: string) =>
  name.slice(0, Math.max(name.lastIndexOf(':'), name.lastIndexOf('/')) + 1);
