import { formatCount } from '../model/format-count';
import { MAX_JSON_DEPTH, skipSpace, valueEnd } from '../values/json/tokens';

const NEEDED = 'Import needs a JSON array of records, such as [{"key":"a","value":"1"}].';

export const EMPTY = `This file is empty. ${NEEDED}`;
export const UTF_16 = 'This file is in UTF-16. Save it as UTF-8 and choose it again.';
export const NOT_UTF_8 = 'This file is not valid UTF-8 text. Save it as UTF-8 and choose it again.';
export const COMPRESSED = 'This file is compressed. Unpack it and choose the JSON file inside.';
export const KEY_LIST = `This is a key list without values, as "wrangler kv key list" prints. ${NEEDED}`;
export const TEXT_AFTER_END =
  'This file goes on after the "]" that ends its array. It must hold one JSON array and nothing else.';

export const cutOff = (rows: number) =>
  `This file is cut off ${rows === 0 ? 'in its first row' : `after row ${formatCount(rows)}`}: its array never ends. Export or download it again.`;

export const rowTooLong = (row: number) =>
  `Row ${formatCount(row)} is over 64 MiB long, or has a quote that never closes. A value can be at most 25 MiB.`;

export const rowTooDeep = (row: number) =>
  `Row ${formatCount(row)} is nested more than ${formatCount(MAX_JSON_DEPTH)} levels deep.`;

const STRINGS = /"(?:[^"\\\n]|\\.)*"/g;
const DIAGNOSED_LENGTH = 64 * 1024;
/** Tried in order, on text whose strings have been emptied. */
const SYNTAX_FAULTS: [pattern: RegExp, cause: string][] = [
  [/\/[/*]|#/, 'JSON does not allow comments'],
  [/,\s*[\]}]/, 'JSON does not allow a trailing comma'],
  [/['“”‘’]/, 'names and strings need straight double quotes'],
  [/NaN|Infinity|undefined|None|True|False/, 'its only bare words are true, false and null'],
  [/[{,]\s*[A-Za-z_]\w*\s*:/, 'property names need double quotes'],
  [/[}"\d]\s*(?:\{|"")/, 'a comma is missing'],
];

/** `text` starts at the row, or the gap between rows, that is not valid JSON. */
export function syntaxProblem(row: number, text: string): string {
  const skeleton = text.slice(0, DIAGNOSED_LENGTH).replace(STRINGS, '""');
  const cause = SYNTAX_FAULTS.find(([pattern]) => pattern.test(skeleton))?.[1];
  return `This file is not valid JSON at row ${formatCount(row)}${cause ? `: ${cause}` : ''}.`;
}

/** Says what a file is, given a `head` that does not start with "[". */
export function notAnArrayProblem(head: string): string {
  if (/^\/[/*]/.test(head)) return `This file starts with a comment, which JSON does not allow.`;
  if (head[0] !== '{') return `This file does not start with "[". ${NEEDED}`;
  if (/"result"\s*:\s*\[\s*\{\s*"name"/.test(head)) return KEY_LIST;
  const first = head.slice(0, MAX_JSON_DEPTH);
  const end = valueEnd(first, 0);
  if (/[{,]\s*"key"\s*:\s*"/.test(end === -1 ? first : first.slice(0, end))) {
    if (/^\{\s*"[^"]*"\s*:\s*\[/.test(head)) return `The records are inside an object. ${NEEDED}`;
    const alone = end !== -1 && skipSpace(head, end) === head.length;
    return alone
      ? 'This file holds one record without an array. Put "[" before it and "]" after it.'
      : `This file has records one after another (JSON Lines), not in an array. ${NEEDED}`;
  }
  return `This file maps keys to values, as "wrangler kv bulk get" prints, and has no expirations or metadata. ${NEEDED}`;
}
