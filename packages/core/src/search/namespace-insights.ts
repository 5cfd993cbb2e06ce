import type { KeyEntry } from '../model/key-entry';
import { hasExpired } from '../model/limits';
import type { LoadedKeys } from '../store/key-loader';
import type { Clock } from '../time/clock';
import { createYielder } from '../time/slicing';
import { EXPIRY_RANGES, expiryRange, type ExpiryRange } from './search-keys';

export type BranchSize = { segment: string; count: number; complete: boolean };

export type NamespaceInsights = {
  keys: number;
  withMetadata: number;
  /** The level that the branches are in: the root, or below a branch that holds every key. */
  path: string[];
  largestBranches: BranchSize[];
  /** Keys of that level that are under none of the largest branches. */
  otherKeys: number;
  expiry: { range: ExpiryRange; count: number }[];
};

const BRANCHES_SHOWN = 8;
const STRIDE = 256;

/** Figures from the loaded keys alone. `now` is the server's time in milliseconds. */
export async function namespaceInsights(
  listed: LoadedKeys,
  now: number,
  clock: Clock,
): Promise<NamespaceInsights> {
  const live: KeyEntry[] = [];
  await visitInSlices(listed.all, clock, (entry) => {
    if (!hasExpired(entry.expiration, now) && entry.pending !== 'deleted') live.push(entry);
  });
  const keys = live.length === listed.all.length ? listed : listed.only(live);
  const path = sharedPath(keys);
  const scope = { kind: 'branch', segments: path } as const;

  let largest: { segment: string; count: number }[] = [];
  await visitInSlices(keys.rows(scope), clock, (row) => {
    if (row.kind === 'leaf' || row.count <= (largest[BRANCHES_SHOWN - 1]?.count ?? 0)) return;
    largest = [...largest, row].sort((a, b) => b.count - a.count).slice(0, BRANCHES_SHOWN);
  });

  const expiring = { hour: 0, day: 0, week: 0, later: 0, never: 0 };
  let withMetadata = 0;
  await visitInSlices(keys.all, clock, ({ expiration, metadata }) => {
    expiring[expiryRange(expiration, now)]++;
    if (metadata !== null) withMetadata++;
  });

  return {
    keys: keys.all.length,
    withMetadata,
    path,
    largestBranches: largest.map(({ segment, count }) => ({
      segment,
      count,
      complete: keys.isComplete(scope, segment),
    })),
    otherKeys: largest.reduce((rest, { count }) => rest - count, keys.all.length),
    expiry: EXPIRY_RANGES.map((range) => ({ range, count: expiring[range] })),
  };
}

/** A chart of one bar says nothing, so a branch that holds every key is opened. */
function sharedPath(keys: LoadedKeys): string[] {
  const firstRow = (segments: string[]) => keys.rows({ kind: 'branch', segments }).next().value;
  const path: string[] = [];
  for (;;) {
    const row = firstRow(path);
    if (row?.kind !== 'branch' || row.count < keys.all.length) return path;
    if (firstRow([...path, row.segment])?.kind !== 'branch') return path;
    path.push(row.segment);
  }
}

async function visitInSlices<T>(items: Iterable<T>, clock: Clock, visit: (item: T) => void) {
  const yieldToScreen = createYielder(clock);
  let visited = 0;
  for (const item of items) {
    visit(item);
    if (++visited % STRIDE === 0) await yieldToScreen();
  }
}
