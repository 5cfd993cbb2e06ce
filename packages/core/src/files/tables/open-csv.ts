import type { BulkFile, OnBytesRead, Separator } from '../bulk-file';
import type { CellRow, Opening, TableSource } from '../source';
import { HEAD_LENGTH, openText, rowTooLong, takeBatches, type Offered } from '../text-stream';
import { takeCsvRows } from './csv-syntax';
import { commonest, findLayout, HEADER_DEPTH, namesKeyAndValue } from './find-layout';

/** Where several fit equally, the earlier is less likely to be part of the data. */
const MARKS = ['\t', ';', ',', '|'] as const;
const ROWS_JUDGED = 50;
/** Below this, the lines are names of which a few hold a comma. */
const LEAST_FIT = 0.3;

/** The first rows that are not blank, as far as they can be read with this separator. */
function firstRows(head: string, separator: Separator): string[][] {
  const rows: string[][] = [];
  const isLast = head.length < HEAD_LENGTH;
  try {
    for (let text = head, before = 0; before < ROWS_JUDGED; before++) {
      const { batch, length } = takeCsvRows({ text, isLast }, separator, {
        before,
        until: before + 1,
      });
      rows.push(...batch.map(({ cells }) => cells));
      text = text.slice(length);
    }
  } catch {
    // A row that cannot be read counts against the separator, as one that it does not cut would.
    rows.push([]);
  }
  return rows;
}

/** The share of the rows that have one number of cells, and more if one is a plain header. */
function fitOf(rows: string[][]): number {
  if (rows.slice(0, HEADER_DEPTH).some(namesKeyAndValue)) return Infinity;
  const widths = rows.map(({ length }) => length).filter((width) => width > 1);
  const width = commonest(widths);
  return widths.filter((other) => other === width).length / rows.length;
}

/**
 * A space belongs to the separator if it follows the first, which is the header's, and most others.
 */
function hasSpaces(rows: string[][]): boolean {
  const later = rows.flatMap((cells) => cells.slice(1)).filter((cell) => cell !== '');
  const spaced = later.filter((cell) => cell.startsWith(' '));
  return later[0] === spaced[0] && spaced.length > later.length / 2;
}

function findSeparator(head: string): Separator {
  let best = { separator: '' as Separator, fit: LEAST_FIT };
  for (const mark of MARKS) {
    const isSpaced = (mark === ',' || mark === ';') && hasSpaces(firstRows(head, mark));
    const separator = isSpaced ? (`${mark} ` as const) : mark;
    const fit = fitOf(firstRows(head, separator));
    if (fit > best.fit) best = { separator, fit };
  }
  return best.separator;
}

async function* readRows(
  file: BulkFile,
  separator: Separator,
  onProgress?: OnBytesRead,
): AsyncGenerator<CellRow[]> {
  const stream = openText(file, onProgress);
  let before = 0;
  function take(offered: Offered) {
    const until = offered.isLong ? before + 1 : Infinity;
    const taken = takeCsvRows(offered, separator, { before, until });
    before = taken.lastRow;
    return taken;
  }
  try {
    yield* takeBatches(stream, take, () => rowTooLong(before + 1));
  } finally {
    await stream.close();
  }
}

/** CSV, TSV and their like, or a list of names with one a line. */
export async function* openCsv(file: BulkFile, head: string): Opening<TableSource> {
  const separator = file.choices?.separator ?? findSeparator(head);
  const rows = (onProgress?: OnBytesRead) => readRows(file, separator, onProgress);
  const layout = yield* findLayout('csv', rows(), file.choices);
  return { format: 'csv', parts: [], part: null, separator, rows, ...layout };
}
