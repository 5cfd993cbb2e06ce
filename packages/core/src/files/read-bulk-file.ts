import {
  BulkFileError,
  type BulkFile,
  type BulkRow,
  type DateOrder,
  type OnBytesRead,
} from './bulk-file';
import { columnsProblem } from './columns';
import { createDateReader, orderQuestion, type DateReader } from './expiration-text';
import { judgeRecords } from './json/json-rows';
import { createCellMapper } from './map-cells';
import { openSource, readCells } from './open-source';
import type { Source } from './source';

const ONLY_NAMES =
  'This is a list of names, with nothing to import: a key list without values cannot make keys.';
const NOT_PLAIN =
  'The columns of this file are not plainly key and value. Choose what each is for.';

function refuseUnclear(source: Source, { choices }: BulkFile): void {
  if (source.doubt) throw new BulkFileError(source.doubt, 'layout');
  if (choices?.columns) {
    const problem = columnsProblem(choices.columns);
    if (problem) throw new BulkFileError(problem, 'layout');
  } else if (source.hasOnlyNames) throw new BulkFileError(ONLY_NAMES, 'names');
  else if (!source.isPlain) throw new BulkFileError(NOT_PLAIN, 'layout');
}

async function* readRows(
  source: Source,
  { choices = {} }: BulkFile,
  dates: DateReader,
  onProgress: OnBytesRead | undefined,
): AsyncGenerator<BulkRow[]> {
  const { columns = source.columns, keyPrefix = '' } = choices;
  if (source.format === 'json' && !choices.columns) {
    const reading = { isMap: source.isMap, keyPrefix, dates };
    for await (const batch of source.batches(onProgress)) yield judgeRecords(batch, reading);
  } else {
    const toRow = createCellMapper({ format: source.format, columns, keyPrefix }, dates);
    for await (const batch of readCells(source, columns, onProgress)) yield batch.map(toRow);
  }
}

/** Puts a note on the whole file onto the first row that has nothing new of its own to say. */
function createNoter(note: string | undefined): (rows: BulkRow[]) => void {
  const said = new Set<string | undefined>([undefined]);
  return (rows) => {
    for (const row of rows) {
      if (said.has(note)) return;
      if ('problem' in row) continue;
      if (said.has(row.note)) row.note = note;
      said.add(row.note);
    }
  };
}

/**
 * Streams the keys of a file in any format, in batches that may be empty. Every pass gives the same
 * rows. A fault of the whole file throws a `BulkFileError` where it is met, so act on no row before
 * one pass has reached the end.
 */
export async function* readBulkFile(
  file: BulkFile,
  onProgress?: OnBytesRead,
): AsyncGenerator<BulkRow[]> {
  const source = yield* openSource(file);
  refuseUnclear(source, file);
  const addNote = createNoter(source.note);
  let lastRow = 0;

  /**
   * From a date that needs an order on, it gives no rows, and only looks for dates that show one.
   */
  async function* pass(order: DateOrder | undefined): AsyncGenerator<BulkRow[], DateReader> {
    const dates = createDateReader(order);
    const given = lastRow;
    for await (const batch of readRows(source, file, dates, onProgress)) {
      const isUnsure = !order && dates.ambiguousDate() !== null;
      const rows = isUnsure ? [] : given > 0 ? batch.filter(({ row }) => row > given) : batch;
      addNote(rows);
      lastRow = rows.at(-1)?.row ?? lastRow;
      yield rows;
    }
    return dates;
  }

  const chosen = file.choices?.dateOrder;
  const dates = yield* pass(chosen);
  const ambiguous = dates.ambiguousDate();
  if (chosen || ambiguous === null) return;
  const settled = dates.settledOrder();
  if (!settled) throw new BulkFileError(orderQuestion(ambiguous), 'date-order');
  yield* pass(settled);
}
