import type { Api } from '../../cloudflare/api';
import type { KeyEntry } from '../../model/key-entry';
import { inScope, scopePrefix, SEPARATORS, type KeyScope } from '../../model/key-scope';
import { refuse } from '../../model/kv-error';
import { keyNameProblem } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { createBreather, ROWS_PER_BREATH } from '../../time/slicing';
import { itemAt } from '../item-at';
import type { KeyCopy } from './copy-rows';
import { findExisting } from './find-existing';
import { listSelection, type Selection } from './selection';

/** `prefix` takes the place of the scope's own; without it the names stay. */
export type Destination = { target: Namespace; prefix?: string };

/**
 * Within one namespace, no key is written over one that the same run reads, and running it
 * again moves nothing twice. Returns why a key is left alone for that.
 */
function overlapRule(scope: KeyScope, prefix: string, entries: KeyEntry[]) {
  const collides = 'Its new name is among the keys being read';
  if (scope.kind === 'keys') {
    const selected = new Set(entries.map(({ name }) => name));
    return (_name: string, newName: string) => (selected.has(newName) ? collides : null);
  }
  const targets = scope.kind === 'branch' && scope.segments.length > 0 ? SEPARATORS : [''];
  const targetPrefixes = targets.map((separator) => prefix + separator);
  return targetPrefixes.some((target) => inScope(scope, target))
    ? (name: string) =>
        targetPrefixes.some((target) => name.startsWith(target))
          ? 'Already under the new prefix'
          : null
    : (_name: string, newName: string) => (inScope(scope, newName) ? collides : null);
}

/** Pairs each selected key with its place at the destination. */
export async function listCopies(api: Api, input: Selection & Destination) {
  const { namespace, scope, target, prefix, onProgress } = input;
  const inPlace = target.id === namespace.id;
  const replaced = scopePrefix(scope);
  const samePrefix = prefix === undefined || prefix === replaced;
  refuse(
    inPlace && samePrefix ? 'The target is the source. Choose another namespace or prefix.' : null,
  );

  const entries = await listSelection(api, input);
  const newName = (name: string) =>
    prefix === undefined ? name : prefix + name.slice(replaced.length);
  const overlap = inPlace ? overlapRule(scope, prefix ?? '', entries) : () => null;
  const breathe = createBreather(api.clock, api.signal);
  const rowsByName = new Map<string, number>();
  const clashes = new Map<number, string>();
  for (const [row, entry] of entries.entries()) {
    if (row % ROWS_PER_BREATH === 0) await breathe();
    const name = newName(entry.name);
    const clash =
      overlap(entry.name, name) ??
      (rowsByName.has(name) ? 'Another key gets the same new name' : keyNameProblem(name));
    if (clash) clashes.set(row, clash);
    else rowsByName.set(name, row);
  }
  const existing = await findExisting(api, target, rowsByName, onProgress);

  return {
    size: entries.length,
    existingCount: existing.size,
    clashOf: (row: number) => clashes.get(row) ?? null,
    copyOf(row: number): KeyCopy {
      const entry = itemAt(entries, row);
      return { entry, name: newName(entry.name), existing: existing.get(row) ?? null };
    },
  };
}
