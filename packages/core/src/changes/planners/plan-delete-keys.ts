import type { Api } from '../../cloudflare/api';
import type { KeyEntry } from '../../model/key-entry';
import { inScope, type KeyScope } from '../../model/key-scope';
import { keyNameProblem } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { definePlan, listedSnapshot, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { Plan, PlanRow } from '../plan';
import { MAX_CHUNK_KEYS, writeInChunks } from '../runner/chunker';
import { toStep } from '../runner/key-sender';
import type { Work } from '../runner/work';
import { listChosen, listWhile, type Selection } from './selection';

export const deleteRow = (entry: KeyEntry): PlanRow => ({
  op: 'delete',
  name: entry.name,
  before: listedSnapshot(entry),
  after: null,
  skip: keyNameProblem(entry.name),
});

export function deleteRows(
  work: Work,
  namespace: Namespace,
  rows: readonly number[],
  nameOf: (row: number) => string,
): Promise<void> {
  function* batches() {
    for (let at = 0; at < rows.length; at += MAX_CHUNK_KEYS) {
      yield rows.slice(at, at + MAX_CHUNK_KEYS).map((row) => toStep(row, nameOf(row), null));
    }
  }
  return writeInChunks(work, namespace, batches());
}

function isChosenBy(scope: KeyScope): (name: string) => boolean {
  if (scope.kind !== 'keys') return (name) => inScope(scope, name);
  const names = new Set(scope.entries.map(({ name }) => name));
  return (name) => names.has(name);
}

/** A prefix, a branch or a selection can hold every key too, which only a listing of all shows. */
async function listDoomed(api: Api, selection: Selection) {
  const { namespace, scope, onProgress } = selection;
  const leading = await listWhile(api, namespace, isChosenBy(scope), onProgress);
  // A prefix's keys are listed side by side, so those that lead the namespace are all of them.
  const isComplete = leading.isEveryKey || (scope.kind === 'prefix' && leading.entries.length > 0);
  return isComplete ? leading : { entries: await listChosen(api, selection), isEveryKey: false };
}

/** Deletes exactly the keys listed now, and none that appear later. */
export async function planDeleteKeys(api: Api, selection: Selection): Promise<Plan> {
  const { namespace } = selection;
  const { entries, isEveryKey } = await listDoomed(api, selection);
  return definePlan(api, {
    kind: 'delete-keys',
    ...within(namespace),
    bulk: true,
    size: entries.length,
    row: (index) => deleteRow(itemAt(entries, index)),
    typedConfirmation: isEveryKey ? namespace.title : null,
    warnings: isEveryKey
      ? [{ level: 'danger', message: 'This is every key in the namespace.' }]
      : [],
    carryOut: (work) =>
      deleteRows(work, namespace, work.ledger.openRows(), (row) => itemAt(entries, row).name),
  });
}
