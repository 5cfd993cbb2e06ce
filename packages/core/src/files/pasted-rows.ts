import { encodeUtf8 } from '../model/bytes';
import type { BulkFile } from './bulk-file';

/** A cell that starts with a quote: a quoted one, or else all of it. */
const STARTS_WITH_QUOTE = /(^|[\t\r\n])(?:"([^"]*(?:""[^"]*)*)"(?=[\t\r\n]|$)|"[^\t\r\n]*)/g;
const NEEDS_QUOTES = /["\t\r\n]/;

/**
 * A spreadsheet puts its cells on the clipboard between tabs, and quotes only those that could not
 * be told apart otherwise. Any other quote belongs to its cell, so that cell is quoted here.
 */
const withQuotesEscaped = (text: string) =>
  text.replace(STARTS_WITH_QUOTE, (found, before: string, inside: string | undefined) =>
    NEEDS_QUOTES.test(inside ?? '')
      ? found
      : `${before}"${found.slice(before.length).replaceAll('"', '""')}"`,
  );

/** Rows copied from a spreadsheet, or the text of a file in any format. */
export function pastedRows(text: string): BulkFile {
  // JSON may be indented with tabs, and CSV has quotes of its own.
  const isFromSpreadsheet = /[^\s][ ]*\t/.test(text);
  const bytes = encodeUtf8(isFromSpreadsheet ? withQuotesEscaped(text) : text);
  return {
    name: 'Pasted rows',
    size: bytes.length,
    async *read() {
      yield await Promise.resolve(bytes);
    },
  };
}
