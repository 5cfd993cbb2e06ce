import type { Api } from '../../cloudflare/api';
import type { KeyEntry } from '../../model/key-entry';
import { KvError } from '../../model/kv-error';
import { keyNameProblem } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { createBreather, ROWS_PER_BREATH } from '../../time/slicing';
import { definePlan, listedSnapshot, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { Plan } from '../plan';
import { findExisting } from './find-existing';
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

/**
 * An exact export of the keys that `plan` would overwrite or delete. They are listed again, since
 * one may have changed its metadata or come into being while the preview was open.
 */
export async function planBackup(api: Api, plan: Plan): Promise<Plan> {
  if (!plan.namespace) throw new KvError('invalid', 'This plan touches no keys');
  const breathe = createBreather(api.clock, api.signal);
  const rowsByName = new Map<string, number>();
  const previewed = new Map<number, KeyEntry>();
  for (let row = 0; row < plan.size; row++) {
    if (row % ROWS_PER_BREATH === 0) await breathe();
    const { op, name, before, skip } = plan.row(row);
    if (skip || (op === 'delete' && plan.kind === 'rename')) continue;
    rowsByName.set(name, row);
    if (before)
      previewed.set(row, { name, expiration: before.expiration, metadata: before.metadata });
  }
  const listedNow = await findExisting(api, plan.namespace, rowsByName);
  const entries = [...rowsByName.values()].flatMap(
    (row) => listedNow.get(row) ?? previewed.get(row) ?? [],
  );
  return { ...(await planExportOf(api, plan.namespace, entries)), readers: ['exact'] };
}
