// The CSV that Export writes. A spreadsheet runs a cell that looks like a formula, and rewrites one
// that looks like a number, a date or a boolean. An apostrophe in front keeps such a cell text.

import { encodeBase64, encodeUtf8 } from '../../model/bytes';
import { BYTE_ORDER_MARK, type KeyRecord } from '../../model/key-record';
import type { Column } from '../bulk-file';
import { simplified } from '../columns';
import { toCsvCell } from './csv-syntax';

/** No other program writes this column, so it tells which files have the apostrophes. */
const MARKER = 'value_encoding';

/** Without the mark, Excel reads the file in the system's old code page. */
export const CSV_HEADER = `${BYTE_ORDER_MARK}key,value,expiration,metadata,${MARKER}\r\n`;

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const NEEDS_GUARD = new RegExp(
  [
    /^['=+\-@#\s＝＋－＠]/.source,
    /^(?:true|false)\s*$/.source,
    // Whole numbers of up to 11 digits come back as they were.
    `^(?!/|0$|[1-9]\\d{0,10}$)(?=.{1,40}$)(?=\\D*\\d)(?:[\\d\\s.,:/%()+\\-$€£¥et]|${MONTH}|[ap]m)+$`,
  ].join('|'),
  'i',
);
/** Spreadsheets drop these. */
const CONTROL_CHARACTER = /[^\t\n\r -\uffff]/;

export const isGuardedExport = (columns: readonly Column[]) =>
  columns.some(({ name }) => simplified(name) === simplified(MARKER));

export const looksGuarded = (text: string) => text[0] === "'" && NEEDS_GUARD.test(text.slice(1));

export const unguard = (text: string) => (looksGuarded(text) ? text.slice(1) : text);

function cellsOf({ name, value, base64, expiration, metadata }: KeyRecord): string[] {
  const mustEncode = !base64 && CONTROL_CHARACTER.test(value);
  return [
    name,
    mustEncode ? encodeBase64(encodeUtf8(value)) : value,
    expiration === null ? '' : new Date(expiration * 1000).toISOString().replace('.000', ''),
    metadata ?? '',
    base64 || mustEncode ? 'base64' : '',
  ];
}

const guardedCell = (text: string) => toCsvCell(NEEDS_GUARD.test(text) ? `'${text}` : text);

export const csvLines = (records: KeyRecord[]) =>
  records.map((record) => `${cellsOf(record).map(guardedCell).join()}\r\n`).join('');
