import type { Api } from '../../cloudflare/api';
import type { BulkFile, GoodRow, Keeps } from '../../files/bulk-file';
import { readBulkFile } from '../../files/read-bulk-file';
import { valueSize, type KeyWrite } from '../../model/key-record';
import { refuse } from '../../model/kv-error';
import type { Namespace } from '../../model/namespace';
import { formatCount, formatQuantity } from '../../model/text';
import type { Kv } from '../../store/store';
import { createYielder } from '../../time/slicing';
import { MAX_ROWS_WITH_A_LINE } from '../findings';
import type { FileValue, InvalidRow, KeyPlan, OnProgress } from '../plan';
import { excerptOf } from '../value-line';
import { definePlan, note } from './define-plan';
import { findExisting } from './find-keys';

/** The names stay in memory for the preview, which is what sets this limit. */
const MAX_IMPORT_ROWS = 2_000_000;

export const tooManyRows = (rows: number) =>
  rows > MAX_IMPORT_ROWS
    ? `The file has over ${formatCount(MAX_IMPORT_ROWS)} rows. Split it, and take each part in turn.`
    : null;

/** The numbers kept for each key, side by side: an object a key would triple the memory. */
const [FILE_ROW, SIZE, EXPIRATION, TTL, KEEPS, FIELDS] = [0, 1, 2, 3, 4, 5];
const WAYS_TO_KEEP: (Keeps | undefined)[] = [
  undefined,
  { metadata: true },
  { metadata: 'otherFields' },
  { expiration: true },
  { metadata: true, expiration: true },
  { metadata: 'otherFields', expiration: true },
];
const wayToKeep = ({ metadata, expiration }: Keeps) =>
  (metadata === 'otherFields' ? 2 : metadata ? 1 : 0) + (expiration ? 3 : 0);

/** A file's keys without their values. Of two rows with one key, the later counts. */
function createImportIndex() {
  const names: string[] = [];
  const metadata: (string | null)[] = [];
  const starts: (string | null)[] = [];
  let numbers = new Uint32Array(1024 * FIELDS);
  const numberAt = (row: number, field: number) => numbers[row * FIELDS + field]!;

  return {
    names,
    valueAt: (row: number): FileValue => ({
      from: 'file',
      row: numberAt(row, FILE_ROW),
      size: numberAt(row, SIZE),
      expiration: numberAt(row, EXPIRATION) || null,
      ttl: numberAt(row, TTL) || undefined,
      metadata: metadata[row] ?? null,
      keeps: WAYS_TO_KEEP[numberAt(row, KEEPS)],
      start: starts[row],
    }),
    set(row: number, { row: fileRow, record, keeps }: GoodRow): void {
      const at = row * FIELDS;
      if (at === numbers.length) {
        const grown = new Uint32Array(at * 2);
        grown.set(numbers);
        numbers = grown;
      }
      names[row] = record.name;
      // Rows often repeat their neighbour's metadata, and then share its string.
      const previous = metadata[row - 1];
      metadata[row] = previous === record.metadata ? previous : record.metadata;
      numbers[at + FILE_ROW] = fileRow;
      numbers[at + SIZE] = valueSize(record);
      // 0 stands for none, so a key that expired in 1970 is kept as 1.
      numbers[at + EXPIRATION] = record.expiration === null ? 0 : Math.max(1, record.expiration);
      numbers[at + TTL] = record.ttl ?? 0;
      numbers[at + KEEPS] = keeps ? wayToKeep(keeps) : 0;
      if (row < MAX_ROWS_WITH_A_LINE) starts[row] = excerptOf(record);
    },
  };
}

type Watchers = { onProgress?: OnProgress; onRow?: (row: number, record: KeyWrite) => void };

/** The first pass over an import file. */
export async function scanImport(api: Api, file: BulkFile, { onProgress, onRow }: Watchers) {
  const index = createImportIndex();
  const rowsByName = new Map<string, number>();
  const invalid: InvalidRow[] = [];
  const notes = new Set<string>();
  const yieldToScreen = createYielder(api.clock, api.signal);
  const report = (count: number) => onProgress?.({ step: 'reading-file', count, total: file.size });
  let fileRows = 0;

  for await (const batch of readBulkFile(file, report)) {
    fileRows += batch.length;
    refuse(tooManyRows(fileRows));
    for (const item of batch) {
      if ('problem' in item) {
        invalid.push(item);
        continue;
      }
      const row = rowsByName.get(item.record.name) ?? rowsByName.size;
      rowsByName.set(item.record.name, row);
      index.set(row, item);
      onRow?.(row, item.record);
      if (item.note) notes.add(item.note);
    }
    await yieldToScreen();
  }
  return { index, rowsByName, invalid, notes, fileRows };
}

type ImportInput = { namespace: Namespace; file: BulkFile; onProgress?: OnProgress };

/** Apart from `planImport`, so that the map of names is freed before the run. */
async function scan(kv: Kv, { namespace, file, onProgress }: ImportInput) {
  const { rowsByName, ...scanned } = await scanImport(kv, file, { onProgress });
  // The last row of a key says what is meant, so an earlier one must not stand in for it.
  const unusable = new Map<number, string>();
  for (const { row: fileRow, name } of scanned.invalid) {
    const row = name === null ? undefined : rowsByName.get(name);
    if (row !== undefined && scanned.index.valueAt(row).row < fileRow) {
      unusable.set(row, `Its last row, ${formatCount(fileRow)}, is invalid`);
    }
  }
  const { placeAt } = await findExisting(kv, namespace, rowsByName, onProgress);
  return { ...scanned, unusable, placeAt };
}

export async function planImport(kv: Kv, input: ImportInput): Promise<KeyPlan> {
  const { namespace, file } = input;
  const { index, invalid, notes, fileRows, unusable, placeAt } = await scan(kv, input);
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
      return { action: 'put', namespace, name, expects, inDoubt, value, skip: unusable.get(row) };
    },
  });
}
