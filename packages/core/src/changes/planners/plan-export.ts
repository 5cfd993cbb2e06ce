import type { Api } from '../../cloudflare/api';
import { KvError } from '../../cloudflare/kv-error';
import type { Namespace } from '../../cloudflare/namespace';
import type { KeyEntry } from '../../keys/key-entry';
import { keyNameProblem } from '../../keys/limits';
import { definePlan, listedSnapshot, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { Plan } from '../plan';
import { listSelection, type Selection } from './selection';
import { streamValues } from './stream-values';

function planExportOf(api: Api, namespace: Namespace, entries: KeyEntry[]): Promise<Plan> {
  const entryOf = (row: number) => itemAt(entries, row);
  return definePlan(api, {
    kind: 'export',
    ...within(namespace),
    bulk: true,
    values: 'streamed',
    size: entries.length,
    row(index) {
      const entry = entryOf(index);
      const { name } = entry;
      const skip = keyNameProblem(name);
      return { op: 'export', name, before: listedSnapshot(entry), after: null, skip };
    },
    async carryOut(work) {
      const { file, ledger } = work;
      if (!file) throw new KvError('invalid', 'An export needs a file');
      for await (const batch of streamValues(work, namespace, ledger.openRows(), entryOf)) {
        await file.append(batch.map(({ record }) => record));
        ledger.settle(
          batch.map(({ row }) => row),
          'done',
        );
      }
    },
  });
}

export const planExport = async (api: Api, selection: Selection): Promise<Plan> =>
  planExportOf(api, selection.namespace, await listSelection(api, selection));

/** A rename's deletes lose nothing: each key lives on under its new name. */
export const countAtRisk = ({ kind, totals }: Plan): number =>
  (totals.get('overwrite') ?? 0) + (kind === 'rename' ? 0 : (totals.get('delete') ?? 0));

/** An exact export of the keys that `plan` would overwrite or delete. */
export async function planBackup(api: Api, plan: Plan): Promise<Plan> {
  if (!plan.namespace) throw new KvError('invalid', 'This plan touches no keys');
  const entries: KeyEntry[] = [];
  for (let index = 0; index < plan.size; index++) {
    const { op, name, before, skip } = plan.row(index);
    if (!before || skip || (op === 'delete' && plan.kind === 'rename')) continue;
    entries.push({ name, expiration: before.expiration, metadata: before.metadata });
  }
  return { ...(await planExportOf(api, plan.namespace, entries)), readers: ['exact'] };
}
