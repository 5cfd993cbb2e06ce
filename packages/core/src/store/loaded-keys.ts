import type { KeyEntry } from '../model/key-entry';
import type { NameScope } from '../model/key-scope';
import { firstGap, type Coverage } from './first-gap';
import { createKeyIndex } from './key-index';
import { branchPrefix, countKeys, scopeEntries, treeRows, type TreeRow } from './key-tree';

/** The keys of a namespace as they stood at one moment. Later pages never change it. */
export type LoadedKeys = {
  all: readonly KeyEntry[];
  find(name: string): KeyEntry | null;
  count(scope: NameScope): number;
  entries(scope: NameScope): KeyEntry[];
  /** Whether every key of a scope, or of one `child` branch of it, is loaded. */
  isComplete(scope: NameScope, child?: string): boolean;
  /** The prefix that most of a branch's keys have. */
  prefixOf(segments: string[]): string;
  rows(scope: NameScope): Generator<TreeRow, undefined>;
  /** The same listing, with only these of its keys. */
  only(entries: KeyEntry[]): LoadedKeys;
};

export function loadedKeys(coverage: Coverage): LoadedKeys {
  const { index } = coverage;
  return {
    all: index.entries(),
    find: (name) => index.find(name),
    count: (scope) => countKeys(index, scope),
    entries: (scope) => scopeEntries(index, scope),
    isComplete: (scope, child) => firstGap(coverage, scope, child) === null,
    prefixOf: (segments) => branchPrefix(index, segments),
    rows: (scope) => treeRows(index, scope),
    only: (entries) => loadedKeys({ ...coverage, index: createKeyIndex(entries) }),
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
