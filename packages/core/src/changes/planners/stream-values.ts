import type { KeyEntry } from '../../model/key-entry';
import type { KeyRecord } from '../../model/key-record';
import type { Namespace } from '../../model/namespace';
import { readRecords } from '../../store/read-records';
import { itemAt } from '../item-at';
import type { Work } from '../runner/work';

export const GONE = 'Gone since it was listed';

/** The records of `rows`, in batches. A row whose key is gone or unreadable is settled here. */
export async function* streamValues(
  work: Work,
  namespace: Namespace,
  rows: readonly number[],
  entryOf: (row: number) => KeyEntry,
): AsyncGenerator<{ row: number; record: KeyRecord }[]> {
  let at = 0;
  for await (const results of readRecords(work.api, namespace, rows.map(entryOf), work.reading)) {
    const batch: { row: number; record: KeyRecord }[] = [];
    for (const result of results) {
      const row = itemAt(rows, at++);
      if (result.kind === 'read') batch.push({ row, record: result.record });
      else if (result.kind === 'gone') work.ledger.settle([row], 'skipped', GONE);
      else work.ledger.settle([row], 'failed', result.error.message);
    }
    yield batch;
  }
}
