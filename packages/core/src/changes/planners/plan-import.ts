import type { Api } from '../../cloudflare/api';
import { readBulkFile, type BulkFile } from '../../files/read-bulk-file';
import { expirySkip } from '../../model/expiry';
import { formatQuantity } from '../../model/format-count';
import type { KeyEntry } from '../../model/key-entry';
import type { KeyWrite } from '../../model/key-record';
import { KvError } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { valueSize } from '../../model/stored-value';
import { definePlan, listedSnapshot, within } from '../define-plan';
import { itemAt } from '../item-at';
import type { InvalidRow, OnProgress, Plan, PlanWarning } from '../plan';
import { writeInChunks } from '../runner/chunker';
import { toStep, type Step } from '../runner/key-sender';
import type { Work } from '../runner/work';
import { EXISTS, findExisting, withExistingChoice } from './find-existing';
import { scanImport, type ImportIndex } from './scan-import';

type ImportInput = {
  namespace: Namespace;
  file: BulkFile;
  skipExisting?: boolean;
  onProgress?: OnProgress;
};

type Scanned = {
  index: ImportIndex;
  invalid: InvalidRow[];
  fileRows: number;
  existing: Map<number, KeyEntry>;
};

const fileChanged = () =>
  new KvError('invalid', 'The file has changed since the preview. Pick it again.');

function isAsPreviewed(index: ImportIndex, row: number, record: KeyWrite): boolean {
  const { size, expiration, ttl, metadata } = index.snapshot(row);
  return (
    record.name === index.names[row] &&
    record.metadata === metadata &&
    record.expiration === expiration &&
    record.ttl === ttl &&
    valueSize(record) === size
  );
}

/** The second pass: the open rows' records, straight from the file. */
async function* importSteps(work: Work, file: BulkFile, { index, fileRows, existing }: Scanned) {
  const open = work.ledger.openRows();
  const rowsByFileRow = new Int32Array(fileRows + 1).fill(-1);
  for (const row of open) rowsByFileRow[index.fileRow(row)] = row;
  let missing = open.length;
  if (missing === 0) return;

  for await (const batch of readBulkFile(file)) {
    const steps: Step[] = [];
    for (const item of batch) {
      const row = rowsByFileRow[item.row] ?? -1;
      if (row < 0) continue;
      if ('problem' in item || !isAsPreviewed(index, row, item.record)) throw fileChanged();
      steps.push(toStep(row, item.record.name, item.record, existing.has(row) ? undefined : null));
    }
    yield steps;
    if ((missing -= steps.length) === 0) return;
  }
  throw fileChanged();
}

function repeatWarnings({ fileRows, invalid, index }: Scanned): PlanWarning[] {
  const repeats = fileRows - invalid.length - index.names.length;
  const rows = formatQuantity(repeats, 'row repeats', 'rows repeat');
  const message = `${rows} a key that came earlier in the file. The last one wins.`;
  return repeats > 0 ? [{ level: 'note', message }] : [];
}

/** Apart from `planImport`, so that the map of names is freed before the run. */
async function scan(api: Api, { namespace, file, onProgress }: ImportInput): Promise<Scanned> {
  const { rowsByName, ...scanned } = await scanImport(api, file, onProgress);
  return { ...scanned, existing: await findExisting(api, namespace, rowsByName, onProgress) };
}

export async function planImport(api: Api, input: ImportInput): Promise<Plan> {
  const { namespace, file } = input;
  const scanned = await scan(api, input);
  const { index, invalid, existing } = scanned;
  const now = api.serverNow();

  return withExistingChoice(existing.size, input.skipExisting ?? false, (skipExisting) =>
    definePlan(api, {
      kind: 'import',
      ...within(namespace),
      bulk: true,
      invalid,
      warnings: repeatWarnings(scanned),
      size: index.names.length,
      row(row) {
        const before = existing.get(row);
        const after = index.snapshot(row);
        return {
          op: before ? 'overwrite' : 'put',
          name: itemAt(index.names, row),
          before: before ? listedSnapshot(before) : null,
          after,
          skip: before && skipExisting ? EXISTS : expirySkip(after, now),
        };
      },
      carryOut: (work) => writeInChunks(work, namespace, importSteps(work, file, scanned)),
    }),
  );
}
