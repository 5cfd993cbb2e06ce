import { expirySkip } from '../../model/expiry';
import type { KeyEntry } from '../../model/key-entry';
import { keyNameProblem } from '../../model/limits';
import type { Namespace } from '../../model/namespace';
import { listedSnapshot } from '../define-plan';
import type { PlanRow } from '../plan';
import { writeInChunks } from '../runner/chunker';
import { toStep } from '../runner/key-sender';
import type { Work } from '../runner/work';
import { streamValues } from './stream-values';

/** One key to copy: its entry at the source, its name at the target, and what is there now. */
export type KeyCopy = { entry: KeyEntry; name: string; existing: KeyEntry | null };

/** `now` is the server's time in milliseconds. */
export const copyRow = ({ entry, name, existing }: KeyCopy, now: number): PlanRow => ({
  op: existing ? 'overwrite' : 'put',
  name,
  from: name === entry.name ? undefined : entry.name,
  before: existing && listedSnapshot(existing),
  after: listedSnapshot(entry),
  skip: keyNameProblem(entry.name) ?? keyNameProblem(name) ?? expirySkip(entry, now),
});

export function copyRows(
  work: Work,
  { source, target }: { source: Namespace; target: Namespace },
  rows: readonly number[],
  copyOf: (row: number) => KeyCopy,
): Promise<void> {
  async function* batches() {
    for await (const batch of streamValues(work, source, rows, (row) => copyOf(row).entry)) {
      yield batch.map(({ row, record }) => {
        const { name, existing } = copyOf(row);
        const after = name === record.name ? record : { ...record, name };
        return toStep(row, name, after, existing ? undefined : null);
      });
    }
  }
  return writeInChunks(work, target, batches());
}
