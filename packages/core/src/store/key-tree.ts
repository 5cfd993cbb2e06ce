import type { KeyEntry } from '../model/key-entry';
import { SEPARATORS, splitKey, type NameScope } from '../model/key-scope';
import type { KeyIndex, KeyRange } from './key-index';

export type TreeRow =
  { kind: 'branch'; segment: string; count: number } | { kind: 'leaf'; entry: KeyEntry };

/** The keys that begin with one spelling of a branch: `user:` and `user/` are two runs. */
type Run = KeyRange & { stem: string };

/** A typed prefix is shown inside the branch that its whole segments name. */
export const scopePath = (scope: NameScope) =>
  scope.kind === 'branch' ? scope.segments : splitKey(scope.prefix).slice(0, -1);

/** The part of a typed prefix that names a branch, with its last separator. */
export const prefixStem = (prefix: string) =>
  prefix.slice(0, Math.max(prefix.lastIndexOf(':'), prefix.lastIndexOf('/')) + 1);

export const countKeys = (index: KeyIndex, scope: NameScope) => total(scopeRuns(index, scope));

export const scopeEntries = (index: KeyIndex, scope: NameScope) =>
  ([] as KeyEntry[]).concat(
    ...scopeRuns(index, scope).map(({ start, end }) => index.entries().slice(start, end)),
  );

/** The prefix that most of a branch's keys have, or with colons where it has none. */
export function branchPrefix(index: KeyIndex, segments: string[]): string {
  const [longest] = scopeRuns(index, { kind: 'branch', segments }).sort(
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
  const runs = scopeRuns(index, scope);
  for (const run of runs) {
    for (let at = run.start; at < run.end;) {
      const entry = entries[at]!;
      const segmentEnd = nextSeparator(entry.name, run.stem.length);
      if (segmentEnd === -1) {
        yield { kind: 'leaf', entry };
        at++;
        continue;
      }
      const segment = entry.name.slice(run.stem.length, segmentEnd);
      const children = childRuns(index, runs, segment);
      // A branch with several runs is met once for each, and shown at the first.
      if (children[0]!.start === at) yield { kind: 'branch', segment, count: total(children) };
      at = children.find(({ start }) => start === at)!.end;
    }
  }
}

function scopeRuns(index: KeyIndex, scope: NameScope): Run[] {
  if (scope.kind === 'prefix') {
    return [{ stem: prefixStem(scope.prefix), ...index.range(scope.prefix) }];
  }
  const root = { stem: '', start: 0, end: index.entries().length };
  return scope.segments.reduce((runs, segment) => childRuns(index, runs, segment), [root]);
}

function childRuns(index: KeyIndex, parents: Run[], segment: string): Run[] {
  const children: Run[] = [];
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

const total = (runs: Run[]) => runs.reduce((count, { start, end }) => count + end - start, 0);
