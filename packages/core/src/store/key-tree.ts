import type { NameForks } from '../model/fit-name';
import type { KeyEntry } from '../model/key-entry';
import { SEPARATORS, splitKey, type NameScope } from '../model/key-scope';
import { cutPoint } from '../model/text';
import type { KeyIndex, KeyRange } from './key-index';

export type TreeRow =
  { kind: 'branch'; segment: string; count: number } | { kind: 'leaf'; entry: KeyEntry };

/** The keys that begin with one prefix of a branch. The branch `user` has `user:` and `user/`. */
type PrefixRange = KeyRange & { stem: string };

/** A typed prefix is shown inside the branch that its whole segments name. */
export const scopePath = (scope: NameScope) =>
  scope.kind === 'branch' ? scope.segments : splitKey(scope.prefix).slice(0, -1);

/** The part of a typed prefix that names a branch, with its last separator. */
export const prefixStem = (prefix: string) =>
  prefix.slice(0, Math.max(prefix.lastIndexOf(':'), prefix.lastIndexOf('/')) + 1);

export const countKeys = (index: KeyIndex, scope: NameScope) => total(scopeRanges(index, scope));

export const scopeEntries = (index: KeyIndex, scope: NameScope) =>
  ([] as KeyEntry[]).concat(
    ...scopeRanges(index, scope).map(({ start, end }) => index.entries().slice(start, end)),
  );

/** The prefix that most of a branch's keys have, or with colons where it has none. */
export function branchPrefix(index: KeyIndex, segments: string[]): string {
  const [longest] = scopeRanges(index, { kind: 'branch', segments }).sort(
    (a, b) => total([b]) - total([a]),
  );
  return longest?.stem ?? segments.map((segment) => `${segment}:`).join('');
}

/**
 * The rows of one level, in the order of their first keys. Each costs a few binary searches,
 * however many keys are under it, and none is computed until it is asked for.
 */
export function* treeRows(index: KeyIndex, scope: NameScope): Generator<TreeRow, undefined> {
  const entries = index.entries();
  const ranges = scopeRanges(index, scope);
  for (const range of ranges) {
    for (let at = range.start; at < range.end;) {
      const entry = entries[at]!;
      const segmentEnd = nextSeparator(entry.name, range.stem.length);
      if (segmentEnd === -1) {
        yield { kind: 'leaf', entry };
        at++;
        continue;
      }
      const segment = entry.name.slice(range.stem.length, segmentEnd);
      const children = childRanges(index, ranges, segment);
      // A branch with several prefixes is met once for each, and shown at the first.
      if (children[0]!.start === at) yield { kind: 'branch', segment, count: total(children) };
      at = children.find(({ start }) => start === at)!.end;
    }
  }
}

/** A branch, with each branch below it that holds all its loaded keys. */
export type Chain = {
  segments: string[];
  /** The separator before each further segment, or `null` where its keys have both. */
  separators: (string | null)[];
  /** The name of its first key. */
  firstName: string;
};

/** The chain that starts at one branch row of a level. */
export function chainOf(index: KeyIndex, scope: NameScope, segment: string): Chain {
  let ranges = childRanges(index, scopeRanges(index, scope), segment);
  const firstName = index.entries()[ranges[0]!.start]!.name;
  const [segments, places] = [[segment], [] as number[]];
  for (;;) {
    const from = ranges[0]!.stem.length;
    const end = nextSeparator(firstName, from);
    const below = end === -1 ? [] : childRanges(index, ranges, firstName.slice(from, end));
    if (total(below) < total(ranges)) break;
    segments.push(firstName.slice(from, end));
    places.push(from - 1);
    ranges = below;
  }
  const separatorAt = (at: number) =>
    ranges.every(({ stem }) => stem[at] === firstName[at]) ? firstName[at]! : null;
  return { segments, separators: places.map(separatorAt), firstName };
}

/** Where a loaded name differs from the others that share its first `stem` characters. */
export function forksOf(index: KeyIndex, name: string, stem: number): NameForks {
  const entries = index.entries();
  const forks: number[] = [];
  let range = index.range(name.slice(0, stem));
  for (let at = stem; range.end - range.start > 1 && at < name.length;) {
    // In sorted names, what the first and the last share, all do.
    const [first, last] = [entries[range.start]!.name, entries[range.end - 1]!.name];
    while (at < name.length && first[at] === last[at]) at++;
    at = cutPoint(name, at);
    forks.push(at);
    at += name.codePointAt(at)! > 0xffff ? 2 : 1;
    range = index.range(name.slice(0, at), range);
  }
  return { stem, forks };
}

function scopeRanges(index: KeyIndex, scope: NameScope): PrefixRange[] {
  if (scope.kind === 'prefix') {
    return [{ stem: prefixStem(scope.prefix), ...index.range(scope.prefix) }];
  }
  const root = { stem: '', start: 0, end: index.entries().length };
  return scope.segments.reduce((ranges, segment) => childRanges(index, ranges, segment), [root]);
}

function childRanges(index: KeyIndex, parents: PrefixRange[], segment: string): PrefixRange[] {
  const children: PrefixRange[] = [];
  for (const parent of parents) {
    for (const separator of SEPARATORS) {
      const stem = parent.stem + segment + separator;
      const { start, end } = index.range(stem, parent);
      if (start < end) children.push({ stem, start, end });
    }
  }
  return children;
}

function nextSeparator(name: string, from: number): number {
  const colon = name.indexOf(':', from);
  const slash = name.indexOf('/', from);
  return colon === -1 || slash === -1 ? Math.max(colon, slash) : Math.min(colon, slash);
}

const total = (ranges: PrefixRange[]) =>
  ranges.reduce((count, { start, end }) => count + end - start, 0);
