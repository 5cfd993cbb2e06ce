import type { KeyEntry } from '../model/key-entry';
import type { NameScope } from '../model/key-scope';
import { firstGap, type Coverage } from './first-gap';
import { branchSpelling, countKeys, scopeEntries, treeRows, type TreeRow } from './key-tree';

export type LoadedKeys = ReturnType<typeof loadedKeys>;

/** The keys of a namespace as they stood at one moment. Later pages never change it. */
export function loadedKeys(coverage: Coverage) {
  const { index } = coverage;
  return {
    all: index.entries(),
    find: (name: string) => index.find(name),
    count: (scope: NameScope) => countKeys(index, scope),
    entries: (scope: NameScope): KeyEntry[] => scopeEntries(index, scope),
    /** Whether every key of a scope, or of one `child` branch of it, is loaded. */
    isComplete: (scope: NameScope, child?: string) => firstGap(coverage, scope, child) === null,
    spelling: (segments: string[]) => branchSpelling(index, segments),
    rows: (scope: NameScope) => treeRows(index, scope),
  };
}

/** Gives the first rows of a level, and computes only those not asked for before. */
export function rowReader(rows: Iterator<TreeRow>): (limit: number) => TreeRow[] {
  const taken: TreeRow[] = [];
  return (limit) => {
    while (taken.length < limit) {
      const row = rows.next();
      if (row.done) break;
      taken.push(row.value);
    }
    return taken.slice(0, limit);
  };
}
