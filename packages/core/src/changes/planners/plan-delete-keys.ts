import type { Api } from '../../cloudflare/api';
import type { Namespace } from '../../cloudflare/namespace';
import type { KeyEntry } from '../../keys/key-entry';
import { keyNameProblem } from '../../keys/limits';
import { definePlan, listedSnapshot, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { Plan, PlanRow } from '../plan';
import { MAX_CHUNK_KEYS, writeInChunks } from '../runner/chunker';
import { toStep } from '../runner/key-sender';
import type { Work } from '../runner/work';
import { isWholeNamespace, listSelection, type Selection } from './selection';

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

/** Deletes exactly the keys listed now, and none that appear later. */
export async function planDeleteKeys(api: Api, selection: Selection): Promise<Plan> {
  const { namespace, scope } = selection;
  const entries = await listSelection(api, selection);
  const emptiesIt = entries.length > 0 && isWholeNamespace(scope);
  return definePlan(api, {
    kind: 'delete-keys',
    ...within(namespace),
    bulk: true,
    size: entries.length,
    row: (index) => deleteRow(itemAt(entries, index)),
    typedConfirmation: emptiesIt ? namespace.title : null,
    warnings: emptiesIt
      ? [{ level: 'danger', message: 'This is every key in the namespace.' }]
      : [],
    carryOut: (work) =>
      deleteRows(work, namespace, work.ledger.openRows(), (row) => itemAt(entries, row).name),
  });
}
