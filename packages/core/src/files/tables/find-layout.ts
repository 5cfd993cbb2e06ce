import type { FileChoices } from '../bulk-file';
import {
  guessColumns,
  isKeyHeading,
  isKeyList,
  simplified,
  suggestedRole,
  suggestsMore,
} from '../columns';
import {
  isFilled,
  takeSample,
  textOf,
  type CellRow,
  type Opening,
  type Source,
  type TableLayout,
} from '../source';

/** How far down a header may stand, in rows that are not blank. */
export const HEADER_DEPTH = 20;

const PLAIN_HEADINGS = /^(?:key|value|expiration|expirationttl|metadata|base64|valueencoding)$/;
/** Words, perhaps with a number after them. */
const LIKE_A_HEADING = /^[^\d/:@={[]{1,60}(?: \d)?$/;

const ROWS_ABOVE = 'The rows above the header are not imported.';
const OTHER_COLUMNS = 'Columns other than key, value, expiration and metadata are not imported.';

const filledIn = ({ cells }: CellRow) => cells.filter(isFilled).map((cell) => textOf(cell).trim());

export function commonest(counts: number[]): number {
  const times = (count: number) => counts.filter((other) => other === count).length;
  return [...new Set(counts)].sort((a, b) => times(b) - times(a))[0] ?? 0;
}

export const namesKeyAndValue = (headings: string[]) =>
  ['key', 'value'].every((wanted) => headings.some((heading) => simplified(heading) === wanted));

/** The row that names the columns or, where none does, the last title above the data. */
function findHeaderRow(top: CellRow[]): number {
  const texts = top.map(filledIn);
  const near = texts.slice(0, HEADER_DEPTH);
  const numberOf = (at: number) => top[at]?.row ?? 0;
  const plain = near.findIndex(namesKeyAndValue);
  if (plain >= 0) return numberOf(plain);

  if (texts.every(({ length }) => length === 1)) {
    // In a list of names only these can be told from a name.
    return isKeyHeading(texts[0]?.[0] ?? '') ? numberOf(0) : 0;
  }
  const isWords = (row: string[]) => row.every((text) => LIKE_A_HEADING.test(text));
  const known = near.findIndex(
    (row) => row.length > 1 && isWords(row) && row.some((text) => suggestedRole(text) !== null),
  );
  const width = commonest(texts.map(({ length }) => length));
  const first = texts.findIndex(({ length }) => length >= Math.max(2, width));
  // Two rows may name the columns, and a few may say where the file came from.
  if (known >= 0 && (known <= first + 1 || texts[known]?.every(suggestedRole))) {
    return numberOf(known);
  }
  const isHeader = isWords(texts[first] ?? []) && !texts.slice(first + 1).every(isWords);
  return numberOf(isHeader ? first : texts.findIndex(({ length }) => length > 1) - 1);
}

/** Finds a table's header among its first rows, and guesses what its columns are for. */
export async function* findLayout(
  format: Source['format'],
  rows: AsyncIterable<CellRow[]>,
  choices: FileChoices | undefined,
): Opening<TableLayout> {
  const top = yield* takeSample(rows, ({ cells }) =>
    cells.reduce((length, cell) => length + textOf(cell).length, 0),
  );
  const headerRow = choices?.headerRow ?? findHeaderRow(top);
  const sample = top.filter(({ row }) => row > headerRow);
  const above = top.filter(({ row }) => row < headerRow);
  const header = top.find(({ row }) => row === headerRow);
  const headings = header ? filledIn(header) : [];
  const isTitle = headings.length === 1 && sample.some((row) => filledIn(row).length > 1);
  const labels = header && !isTitle ? header.cells : [];

  // A row of text that is wider than its header has a stray separator, and no further column.
  const widths = sample.map(({ cells }) => cells.length);
  const width =
    format === 'xlsx' ? Math.max(labels.length, ...widths) : labels.length || commonest(widths);
  const names = Array.from({ length: width }, (_, at) => textOf(labels[at]).trim());
  const isInUse = (at: number) =>
    names[at] !== '' || sample.some(({ cells }) => isFilled(cells[at]));
  const columns = guessColumns(
    names.map((name, at) => name || `Column ${at + 1}`),
    isInUse,
  );

  const inUse = columns.filter((_, at) => isInUse(at));
  const isPlain =
    namesKeyAndValue(headings) &&
    inUse.every(({ name, role }) =>
      PLAIN_HEADINGS.test(simplified(name)) ? role !== null : !suggestsMore(name),
    ) &&
    // Rows as full as the header may be keys, and the "header" one of them.
    above.every((row) => filledIn(row).length < headings.length);
  const hasUnused = !choices?.columns && inUse.some(({ role }) => role === null);
  const hasRowsAbove = choices?.headerRow === undefined && above.length > 0;

  return {
    headerRow,
    top,
    sample,
    columns,
    isPlain,
    hasOnlyNames: inUse.length === 1 || isKeyList(inUse.map(({ name }) => name)),
    note: hasUnused ? OTHER_COLUMNS : hasRowsAbove ? ROWS_ABOVE : undefined,
  };
}
