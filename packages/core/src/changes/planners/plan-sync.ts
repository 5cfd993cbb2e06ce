import type { Api } from '../../cloudflare/api';
import { refuse } from '../../cloudflare/kv-error';
import type { Namespace } from '../../cloudflare/namespace';
import type { KeyEntry } from '../../keys/key-entry';
import { definePlan, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { Plan } from '../plan';
import { copyRow, copyRows, type KeyCopy } from './copy-rows';
import { deleteRow, deleteRows } from './plan-delete-keys';

type SyncInput = {
  source: Namespace;
  target: Namespace;
  /** Keys that the target lacks (`existing` is `null`) or holds differently. */
  differences: readonly Omit<KeyCopy, 'name'>[];
  /** The target's keys to delete. Empty unless the user asked. */
  extras: readonly KeyEntry[];
  /** The extras are all that the target holds. */
  emptiesTarget?: boolean;
};

/** Writes what a comparison found different, and nothing else. */
export function planSync(api: Api, input: SyncInput): Promise<Plan> {
  const { source, target, differences, extras } = input;
  refuse(source.id === target.id ? 'The target is the source. Choose another namespace.' : null);
  const now = api.serverNow();
  const isCopy = (row: number) => row < differences.length;
  const extraOf = (row: number) => itemAt(extras, row - differences.length);
  const copyOf = (row: number): KeyCopy => {
    const { entry, existing } = itemAt(differences, row);
    return { entry, existing, name: entry.name };
  };

  return definePlan(api, {
    kind: 'sync',
    ...within(target),
    source,
    bulk: true,
    values: 'streamed',
    size: differences.length + extras.length,
    typedConfirmation: input.emptiesTarget && extras.length > 0 ? target.title : null,
    row: (row) => (isCopy(row) ? copyRow(copyOf(row), now) : deleteRow(extraOf(row))),
    async carryOut(work) {
      const open = work.ledger.openRows();
      await copyRows(work, { source, target }, open.filter(isCopy), copyOf);
      const doomed = open.filter((row) => !isCopy(row));
      await deleteRows(work, target, doomed, (row) => extraOf(row).name);
    },
  });
}
