// A string that holds JSON, as in `{"body":"{\"a\":1}"}`.

import { cutPoint } from '../../model/text';
import { changedRanges } from '../diff/changed-ranges';
import { isStrictJson } from './json-text';

const OPENS_JSON = /^"(?: |\\[nrt]){0,100}[[{]/;

/** The object or array that a string token spells, or `null`. */
export function jsonInString(token: string): string | null {
  if (!OPENS_JSON.test(token)) return null;
  const text = JSON.parse(token) as string;
  return isStrictJson(text) ? text : null;
}

/** The one stretch that holds every difference, never cut inside a surrogate pair. */
export function changedStretch(before: string, after: string) {
  const ranges = changedRanges(before, after);
  const from = cutPoint(before, ranges[0]?.from ?? 0);
  const end = ranges.at(-1)?.to ?? 0;
  const to = 2 * end - cutPoint(before, end);
  return { from, to, newTo: to + after.length - before.length };
}

/** Where in a string token the character is that is at `offset` of the text that it spells. */
function offsetInToken(token: string, offset: number): number {
  let at = offset + 1;
  for (let escape = token.indexOf('\\'); escape >= 0 && escape < at;) {
    const length = token[escape + 1] === 'u' ? 6 : 2;
    at += length - 1;
    escape = token.indexOf('\\', escape + length);
  }
  return at;
}

/** The string token that spells `text`. Outside what changed, it keeps the escapes of `token`. */
export function withStringText(token: string, text: string): string {
  const { from, to, newTo } = changedStretch(JSON.parse(token) as string, text);
  return (
    token.slice(0, offsetInToken(token, from)) +
    JSON.stringify(text.slice(from, newTo)).slice(1, -1) +
    token.slice(offsetInToken(token, to))
  );
}
