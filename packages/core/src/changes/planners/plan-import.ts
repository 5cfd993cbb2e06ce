import type { BulkFile } from '../../files/read-bulk-file';
import { formatCount, formatQuantity } from '../../model/format-count';
import type { Namespace } from '../../model/namespace';
import type { Kv } from '../../store/store';
import type { KeyPlan, OnProgress } from '../plan';
import { definePlan, note } from './define-plan';
import { findExisting } from './find-keys';
import { scanImport } from './import-index';

type ImportInput = { namespace: Namespace; file: BulkFile; onProgress?: OnProgress };

/** Apart from `planImport`, so that the map of names is freed before the run. */
async function scan(kv: Kv, { namespace, file, onProgress }: ImportInput) {
  const { rowsByName, ...scanned } = await scanImport(kv, file, { onProgress });
  // The last row of a key says what is meant, so an earlier one must not stand in for it.
  const spoilt = new Map<number, string>();
  for (const { row: fileRow, name } of scanned.invalid) {
    const row = name === null ? undefined : rowsByName.get(name);
    if (row !== undefined && scanned.index.valueAt(row).row < fileRow) {
      spoilt.set(row, `Its last row, ${formatCount(fileRow)}, is invalid`);
    }
  }
  const { placeAt } = await findExisting(kv, namespace, rowsByName, onProgress);
  return { ...scanned, spoilt, placeAt };
}

export async function planImport(kv: Kv, input: ImportInput): Promise<KeyPlan> {
  const { namespace, file } = input;
  const { index, invalid, notes, fileRows, spoilt, placeAt } = await scan(kv, input);
  const repeats = fileRows - invalid.length - index.names.length;
  const rows = formatQuantity(repeats, 'row repeats', 'rows repeat');
  if (repeats > 0) notes.add(`${rows} a key that came earlier in the file. The last one wins.`);

  return definePlan(kv, {
    kind: 'import',
    namespace,
    bulk: true,
    file,
    isWholeFile: true,
    invalid,
    warnings: [...notes].map(note),
    skipsExisting: false,
    size: index.names.length,
    operation(row) {
      const { name, expects, inDoubt } = placeAt(row, index.names[row]!);
      const value = index.valueAt(row);
      return { action: 'put', namespace, name, expects, inDoubt, value, skip: spoilt.get(row) };
    },
  });
}
