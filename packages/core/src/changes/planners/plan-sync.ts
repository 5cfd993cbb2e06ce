import type { Api } from '../../cloudflare/api';
import type { KeyEntry } from '../../model/key-entry';
import { refuse } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { definePlan, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { OnProgress, Plan, PlanRow } from '../plan';
import { copyRow, copyRows, type KeyCopy } from './copy-rows';
import { findExisting, rowsByNameOf } from './find-existing';
import { deleteRow, deleteRows } from './plan-delete-keys';
import { listWhile } from './selection';

type SyncInput = {
  source: Namespace;
  target: Namespace;
  /** The source's keys that the target lacks or holds differently. */
  differences: readonly KeyEntry[];
  /** The target's keys to delete. Empty unless the user asked. */
  extras: readonly KeyEntry[];
  onProgress?: OnProgress;
};

/** Writes what a comparison found different. That may be hours old, so both sides are listed again. */
export async function planSync(api: Api, input: SyncInput): Promise<Plan> {
  const { source, target, differences, extras, onProgress } = input;
  refuse(source.id === target.id ? 'The target is the source. Choose another namespace.' : null);
  const compared = [...differences, ...extras];
  const rowsByName = rowsByNameOf(compared);
  const [inSource, inTarget] = await Promise.all([
    findExisting(api, source, rowsByName),
    findExisting(api, target, rowsByName, onProgress),
  ]);

  const isCopy = (row: number) => row < differences.length;
  const isDoomed = (row = -1) => !isCopy(row) && !inSource.has(row);
  const emptiesTarget =
    extras.length > 0 &&
    inTarget.size > 0 &&
    (await listWhile(api, target, (name) => isDoomed(rowsByName.get(name)))).isEveryKey;

  function copyOf(row: number): KeyCopy {
    const entry = inSource.get(row) ?? itemAt(compared, row);
    return { entry, name: entry.name, existing: inTarget.get(row) ?? null };
  }

  function extraRow(row: number): PlanRow {
    const removal = deleteRow(inTarget.get(row) ?? itemAt(compared, row));
    return isDoomed(row) ? removal : { ...removal, skip: 'The source has it now' };
  }

  const now = api.serverNow();
  return definePlan(api, {
    kind: 'sync',
    ...within(target),
    source,
    bulk: true,
    values: 'streamed',
    size: compared.length,
    typedConfirmation: emptiesTarget ? target.title : null,
    row: (row) => (isCopy(row) ? copyRow(copyOf(row), now) : extraRow(row)),
    async carryOut(work) {
      const open = work.ledger.openRows();
      await copyRows(work, { source, target }, open.filter(isCopy), copyOf);
      await deleteRows(work, target, open.filter(isDoomed), (row) => itemAt(compared, row).name);
    },
  });
}
