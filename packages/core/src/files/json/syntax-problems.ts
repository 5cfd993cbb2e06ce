import { formatCount } from '../../model/text';
import { MAX_JSON_DEPTH } from '../../values/json/tokens';

export const TEXT_AFTER_END =
  'This file goes on after the bracket that ends its JSON. It must hold one array or object, or one record a line.';

export const cutOff = (rows: number) =>
  `This file is cut off ${rows === 0 ? 'in its first row' : `after row ${formatCount(rows)}`}: its JSON never ends. Export or download it again.`;

export const rowTooDeep = (row: number) =>
  `Row ${formatCount(row)} is nested more than ${formatCount(MAX_JSON_DEPTH)} levels deep.`;

const DIAGNOSED_LENGTH = 64 * 1024;
/** A string, closed or not, and the letter that follows it if one does. */
const STRINGS = /"([^"\\]*(?:\\[^][^"\\]*)*)(?:"(\w)?)?/g;
/** Tried in order, on text whose strings have been emptied. */
const SYNTAX_FAULTS: [pattern: RegExp, cause: string][] = [
  [/\/[/*]|#/, 'JSON does not allow comments'],
  [/,\s*[\]}]/, 'JSON does not allow a trailing comma'],
  [/^,/, 'there is a comma too many'],
  [/['“”‘’]/, 'names and strings need straight double quotes'],
  [/NaN|Infinity|undefined|None|True|False/, 'its only bare words are true, false and null'],
  [/(?:^|[{,])\s*[A-Za-z_]\w*\s*:/, 'property names need double quotes'],
  [/[}"\d]\s*(?:\{|"")/, 'a comma is missing'],
];

const notValid = (row: number, cause: string | undefined) =>
  `This file is not valid JSON at row ${formatCount(row)}${cause ? `: ${cause}` : ''}.`;

/**
 * `text` starts at a row. One quote too few turns all that follows inside out, so that the file then
 * seems cut off, too long or too deep. This is asked first.
 */
export function quoteProblem(row: number, text: string): string | null {
  for (const [, inside = '', letterAfter] of text.slice(0, DIAGNOSED_LENGTH).matchAll(STRINGS)) {
    if (letterAfter || /[\r\n]/.test(inside.trimEnd())) {
      return notValid(row, 'a quote is not closed, or one inside a string lacks its backslash');
    }
  }
  return null;
}

/** `text` starts at the row, or the gap between rows, that is not valid JSON. */
export function syntaxProblem(row: number, text: string): string {
  const skeleton = text.slice(0, DIAGNOSED_LENGTH).replace(STRINGS, '""');
  return notValid(row, SYNTAX_FAULTS.find(([pattern]) => pattern.test(skeleton))?.[1]);
}
