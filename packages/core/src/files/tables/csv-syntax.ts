// CSV's rows and cells. Phones have no JIT, so `indexOf`, `split` and `join` do the walking.
//
// papaparse would do most of this, but it takes one kind of line end a file, and needs 400 MB to
// unquote one value of 25 MiB.

import { formatCount } from '../../model/text';
import { BulkFileError, type Separator } from '../bulk-file';
import { isFilled, MAX_COLUMNS, tooManyColumns } from '../source';
import type { Offered, Taken } from '../text-stream';

/** Tabs and semicolons too, as some spreadsheets part cells at all three. */
const NEEDS_QUOTES = /[",;\t\r\n]|^'| $/;
/** Split at once, a long cell full of quotes would take many times its own size. */
const PIECE_LENGTH = 64 * 1024;

export function toCsvCell(text: string): string {
  if (!NEEDS_QUOTES.test(text)) return text;
  let quoted = '"';
  for (let at = 0; at < text.length; at += PIECE_LENGTH) {
    quoted += text
      .slice(at, at + PIECE_LENGTH)
      .split('"')
      .join('""');
  }
  return `${quoted}"`;
}

const brokenQuote = (row: number) =>
  new BulkFileError(
    `Row ${formatCount(row)} has a quote that is not closed, or the file is cut off there. A quote inside a quoted cell must be doubled.`,
  );

/** The cell whose quote opens at `open` and where it ends, or `null` if the text ends first. */
function quotedCell(text: string, open: number): { cell: string; end: number } | null {
  let cell = '';
  let parts: string[] = [];
  for (let from = open + 1; ;) {
    const quote = text.indexOf('"', from);
    if (quote < 0) return null;
    parts.push(text.slice(from, quote));
    from = quote + 2;
    if (text[quote + 1] !== '"') return { cell: cell + parts.join('"'), end: quote + 1 };
    if (parts.length === PIECE_LENGTH) {
      cell += `${parts.join('"')}"`;
      parts = [];
    }
  }
}

export type CsvRow = { row: number; cells: string[] };

/**
 * Takes the whole rows after row `before`, up to row `until`, and leaves out those that are blank.
 * Lines end in LF, CRLF or CR, in any mixture. A quote opens a cell only at its start.
 */
export function takeCsvRows(
  { text, isLast }: Pick<Offered, 'text' | 'isLast'>,
  separator: Separator,
  { before, until }: { before: number; until: number },
): Taken<CsvRow[]> & { lastRow: number } {
  const [mark = '', space] = separator;
  const { length } = text;
  // Where each of these next is, or the text's end, so that no stretch is searched twice.
  let [nextMark, nextQuote, nextLf, nextCr] = [mark ? -1 : length, -1, -1, -1];
  const find = (wanted: string, from: number) => (text.indexOf(wanted, from) + 1 || length + 1) - 1;
  const batch: CsvRow[] = [];
  let row = before + 1;
  const upTo = (end: number) => ({
    batch,
    length: end,
    ended: isLast && end >= length,
    lastRow: row - 1,
  });

  let at = 0;
  for (; at < length && row <= until; row++) {
    const start = at;
    // An array that starts empty would be given room for many more than most rows have.
    const cells = ['', ''];
    let width = 0;
    for (;;) {
      if (nextQuote < at) nextQuote = find('"', at);
      const isQuoted = nextQuote === at && at < length;
      if (isQuoted) {
        const quoted = quotedCell(text, at);
        if (!quoted && isLast) throw brokenQuote(row);
        if (!quoted) return upTo(start);
        cells[width++] = quoted.cell;
        for (at = quoted.end; text[at] === ' ';) at++;
      }
      if (nextMark < at) nextMark = find(mark, at);
      if (nextLf < at) nextLf = find('\n', at);
      if (nextCr < at) nextCr = find('\r', at);
      const lineEnd = nextLf < nextCr ? nextLf : nextCr;
      const end = nextMark < lineEnd ? nextMark : lineEnd;
      if (!isQuoted) cells[width++] = text.slice(at, end);
      else if (end !== at) throw brokenQuote(row);
      at = end + 1;
      if (end === lineEnd) break;
      if (width === MAX_COLUMNS) throw tooManyColumns(row);
      if (space && text[at] === space) at++;
    }
    // What follows may be the rest of a cell, of a doubled quote or of a CRLF.
    if (at >= length && !isLast) return upTo(start);
    if (at === nextLf && at < length) at++;
    if (width === 1) cells.pop();
    if (cells[0]?.trim() || cells.some(isFilled)) batch.push({ row, cells });
  }
  return upTo(at);
}
