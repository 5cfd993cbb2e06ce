import type { NameForks } from '../model/fit-name';
import type { KeyEntry } from '../model/key-entry';
import type { NameScope } from '../model/key-scope';
import { firstGap, type Coverage } from './first-gap';
import { createKeyIndex, type KeyIndex } from './key-index';
import {
  branchPrefix,
  chainOf,
  countKeys,
  forksOf,
  scopeEntries,
  treeRows,
  type Chain,
  type TreeRow,
} from './key-tree';

/** The keys of a namespace as they stood at one moment. Later pages never change it. */
export type LoadedKeys = {
  all: readonly KeyEntry[];
  find(name: string): KeyEntry | null;
  count(scope: NameScope): number;
  /** How many of them the app has just deleted, although Cloudflare still lists them. */
  countDeleted(scope: NameScope): number;
  entries(scope: NameScope): KeyEntry[];
  /** Whether every key of a scope, or of one `child` branch of it, is loaded. */
  isComplete(scope: NameScope, child?: string): boolean;
  /** The prefix that most of a branch's keys have. */
  prefixOf(segments: string[]): string;
  rows(scope: NameScope): Generator<TreeRow, undefined>;
  /** The single branches that a branch row leads through, as far as its keys are loaded. */
  chainOf(scope: NameScope, segment: string): Chain;
  forksOf(name: string, stem: number): NameForks;
  /** The same listing, with only these of its keys. */
  only(entries: KeyEntry[]): LoadedKeys;
};

/** `hasMarks` says whether any entry is pending, which spares looking through them all. */
export function loadedKeys(coverage: Coverage, hasMarks: boolean): LoadedKeys {
  const { index } = coverage;
  let deleted: KeyIndex | undefined;
  return {
    all: index.entries(),
    find: (name) => index.find(name),
    count: (scope) => countKeys(index, scope),
    countDeleted(scope) {
      if (!hasMarks) return 0;
      deleted ??= createKeyIndex(index.entries().filter(({ pending }) => pending === 'deleted'));
      return countKeys(deleted, scope);
    },
    entries: (scope) => scopeEntries(index, scope),
    isComplete: (scope, child) => firstGap(coverage, scope, child) === null,
    prefixOf: (segments) => branchPrefix(index, segments),
    rows: (scope) => treeRows(index, scope),
    chainOf: (scope, segment) => chainOf(index, scope, segment),
    forksOf: (name, stem) => forksOf(index, name, stem),
    only: (entries) => loadedKeys({ ...coverage, index: createKeyIndex(entries) }, hasMarks),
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
