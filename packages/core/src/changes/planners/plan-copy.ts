// Copy, Duplicate and Rename: each pairs the selected keys with their places at a destination.

import { chooserOf, inScope, renamerOf, SEPARATORS, type KeyScope } from '../../model/key-scope';
import { refuse } from '../../model/kv-error';
import { keyNameProblem } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import type { Kv } from '../../store/store';
import { visitRows } from '../../time/slicing';
import type { KeyPlan, Operation } from '../plan';
import { definePlan } from './define-plan';
import { findExisting, listSelection, placeOf, type Selection } from './find-keys';

/** `prefix` takes the place of the scope's own; without it the names stay. */
type Destination = { target: Namespace; prefix?: string };

const FROM_SOURCE = { from: 'source' } as const;

/**
 * Within one namespace, no key is written over one that the same run reads, and running it
 * again moves nothing twice. Returns why a key is left alone for that.
 */
function overlapRule(scope: KeyScope, prefix: string) {
  const isRead = chooserOf(scope);
  const separators = scope.kind === 'branch' && scope.segments.length > 0 ? SEPARATORS : [''];
  const targets = separators.map((separator) => prefix + separator);
  return scope.kind !== 'keys' && targets.some((target) => inScope(scope, target))
    ? (name: string, newName: string) => {
        const stem = newName.slice(0, prefix.length);
        const isThere = separators.some((separator) => name.startsWith(stem + separator));
        return isThere ? 'Already under the new prefix' : null;
      }
    : (_name: string, newName: string) =>
        isRead(newName) ? 'Its new name is among the keys being read' : null;
}

async function planTransfer(
  kv: Kv,
  input: Selection & Destination,
  action: Operation['action'],
): Promise<KeyPlan> {
  const { namespace, scope, target, prefix, onProgress } = input;
  const inPlace = target.id === namespace.id;
  const renamer = prefix === undefined ? null : renamerOf(scope, prefix);
  refuse(
    inPlace && !renamer ? 'The target is the source. Choose another namespace or prefix.' : null,
  );
  const newName = renamer ?? ((name: string) => name);

  const entries = await listSelection(kv, input);
  const overlap = inPlace ? overlapRule(scope, prefix ?? '') : () => null;
  const rowsByName = new Map<string, number>();
  const clashes = new Map<number, string>();
  await visitRows(entries.length, kv, (row) => {
    const entry = entries[row]!;
    const name = newName(entry.name);
    const clash =
      overlap(entry.name, name) ??
      (rowsByName.has(name) ? 'Another key gets the same new name' : keyNameProblem(name));
    if (clash) clashes.set(row, clash);
    else rowsByName.set(name, row);
  });
  const { placeAt } = await findExisting(kv, target, rowsByName, onProgress);

  return definePlan(kv, {
    kind: action === 'move' ? 'rename' : 'copy',
    namespace: target,
    source: namespace,
    bulk: true,
    // By default a rename skips a key whose new name is taken, and leaves both as they are.
    skipsExisting: action === 'move',
    size: entries.length,
    operation: (row) => ({
      action,
      ...placeAt(row, newName(entries[row]!.name)),
      value: FROM_SOURCE,
      source: placeOf(namespace, entries[row]!),
      skip: clashes.get(row),
    }),
  });
}

/** Copies keys to another namespace, or duplicates them under another prefix. */
export const planCopy = (kv: Kv, input: Selection & Destination) => planTransfer(kv, input, 'put');

/** Moves keys under another prefix. Each is deleted only once its copy is confirmed. */
export const planRename = (kv: Kv, input: Selection & { prefix: string }) =>
  planTransfer(kv, { ...input, target: input.namespace }, 'move');
