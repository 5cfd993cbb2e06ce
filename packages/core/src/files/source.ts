// What every format's reader gives: the file's layout as its first rows show it, and its rows.

import { formatCount } from '../model/text';
import { BulkFileError, type Column, type OnBytesRead, type Separator } from './bulk-file';
import type { JsonBatch } from './json/parse-list';

export const MAX_COLUMNS = 1000;

export const tooManyColumns = (row: number) =>
  new BulkFileError(`Row ${formatCount(row)} has more than ${formatCount(MAX_COLUMNS)} columns.`);

const SAMPLE_ROWS = 200;
const SAMPLE_LENGTH = 1024 * 1024;

/** Text, or text that a workbook or JSON says more about. */
export type Cell = string | { text: string; json?: string; note?: string; problem?: string };

export type CellRow = { row: number; cells: (Cell | undefined)[] };

export const textOf = (cell: Cell | undefined) =>
  typeof cell === 'string' ? cell : (cell?.text ?? '');

export const isFilled = (cell: Cell | undefined) =>
  typeof cell === 'string' ? cell.trim() !== '' : cell !== undefined;

export type Layout = {
  /** With the roles that their names suggest. */
  columns: Column[];
  /** Whether those roles are beyond doubt. */
  isPlain: boolean;
  hasOnlyNames: boolean;
  /** The first rows that hold keys. */
  sample: CellRow[];
  /** What is left unread. */
  note?: string;
};

export type Parts = {
  /** The sheets or the fields that might hold the keys. */
  parts: string[];
  part: string | null;
  /** Why `part` is only a guess. */
  doubt?: string;
};

export type TableLayout = Layout & {
  headerRow: number;
  /** The first rows that are not blank, titles and header included. */
  top: CellRow[];
};

export type TableSource = TableLayout &
  Parts & {
    format: 'csv' | 'xlsx';
    separator?: Separator;
    /** Every row that is not blank, from the top. */
    rows(onProgress?: OnBytesRead): AsyncGenerator<CellRow[]>;
  };

export type JsonSource = Layout &
  Parts & {
    format: 'json';
    /** A map's members come as records, but keep what they do not mention. */
    isMap: boolean;
    /** The items of `sample` as they were written, with commas between. */
    sampleText: string;
    batches(onProgress?: OnBytesRead): AsyncGenerator<JsonBatch>;
  };

export type Source = TableSource | JsonSource;

/** Work that gives a result, and meanwhile empty batches, so that its reader can draw or stop. */
export type Opening<Result> = AsyncGenerator<never[], Result>;

/** The first rows, which are the same however the batches fall. */
export async function* takeSample<Row>(
  batches: AsyncIterable<Row[]>,
  lengthOf: (row: Row) => number,
): Opening<Row[]> {
  const sample: Row[] = [];
  let length = 0;
  for await (const batch of batches) {
    for (const row of batch) {
      length += lengthOf(row);
      if (sample.push(row) === SAMPLE_ROWS || length > SAMPLE_LENGTH) return sample;
    }
    yield [];
  }
  return sample;
}
