import { keyNameProblem } from '../model/limits';
import { BulkFileError, type BadRow, type BulkFile, type OnBytesRead } from './bulk-file';
import { isKeyHeading } from './columns';
import { nameOf } from './judge-row';
import { createCellCheck, createNameReader } from './map-cells';
import { openSource, readCells } from './open-source';

export type NameRow = { row: number; name: string } | BadRow;

const WHICH_COLUMN = 'This file does not say which column holds the key names. Choose it.';

function judgeName(row: number, name: string | null, found?: string): NameRow {
  if (name === null) return { row, name, problem: 'The row has no "name" or "key"' };
  const problem = found ?? keyNameProblem(name);
  return problem ? { row, name, problem } : { row, name };
}

/**
 * Streams the names in a file of names or of records, in any format, repeats included. Nothing else
 * in a row is judged. Batches and faults are as in `readBulkFile`.
 */
export async function* readKeyNames(
  file: BulkFile,
  onProgress?: OnBytesRead,
): AsyncGenerator<NameRow[]> {
  const source = yield* openSource(file);
  if (source.doubt) throw new BulkFileError(source.doubt, 'layout');
  const { columns: chosen, keyPrefix = '' } = file.choices ?? {};
  const columns = (chosen ?? source.columns).map((column) =>
    column.role === 'key' ? column : { ...column, role: null },
  );
  const key = columns.find(({ role }) => role === 'key');
  const isSure = source.isPlain || source.hasOnlyNames || isKeyHeading(key?.name ?? '');
  if (chosen ? !key : !isSure) throw new BulkFileError(WHICH_COLUMN, 'layout');

  if (source.format === 'json' && !chosen && /^(?:key|name)$/.test(key?.name ?? 'name')) {
    for await (const { items, before } of source.batches(onProgress)) {
      yield items
        .map(nameOf)
        .map((name, at) => judgeName(before + at + 1, name && keyPrefix + name));
    }
    return;
  }
  const mapping = { format: source.format, columns, keyPrefix };
  const [nameIn, problemIn] = [createNameReader(mapping), createCellCheck(mapping)];
  for await (const rows of readCells(source, columns, onProgress)) {
    yield rows.map(({ row, cells }) => judgeName(row, nameIn(cells), problemIn(cells)));
  }
}
