// These read text that is known to be JSON, or a piece of such text. They always move forward.

import type { Lazy } from '../row';

const SPACE = /[ \t\r\n\ufeff]*/y;
const BARE_WORD = /[^ \t\r\n",:[\]{}]+/y;
/** Bounded, so that no regex engine runs out of room to backtrack. */
const UP_TO_BRACKET = /(?:[^"[\]{}]{1,500}|"[^"\\]{0,500}"){0,100}/y;
const FOLLOWS_A_STRING = ' \t\r\n,:]}';
const CHARS_PER_STEP = 50_000;

function matchEnd(pattern: RegExp, text: string, at: number): number {
  pattern.lastIndex = at;
  return pattern.test(text) ? pattern.lastIndex : at;
}

export function skipSpace(text: string, at: number): number {
  const unit = text.charCodeAt(at);
  return unit <= 0x20 || unit === 0xfeff ? matchEnd(SPACE, text, at) : at;
}

function isEscaped(text: string, quote: number): boolean {
  let at = quote;
  while (text[at - 1] === '\\') at--;
  return (quote - at) % 2 === 1;
}

/** Where the string ends that `at` is inside of. */
function stringEnd(text: string, at: number): number {
  let quote = text.indexOf('"', at);
  while (quote >= 0 && isEscaped(text, quote)) quote = text.indexOf('"', quote + 1);
  return quote < 0 ? text.length : quote + 1;
}

export const tokenEnd = (text: string, at: number) =>
  text[at] === '"' ? stringEnd(text, at + 1) : Math.max(at + 1, matchEnd(BARE_WORD, text, at));

export const isOpener = (token: string | undefined) => token === '{' || token === '[';
export const isCloser = (token: string | undefined) => token === '}' || token === ']';

/** Where the object or array ends that opens at `start`. */
export function* containerEnd(text: string, start: number): Lazy<never, number> {
  let depth = 0;
  let pauseAt = start + CHARS_PER_STEP;
  for (let at = start; at < text.length; at = matchEnd(UP_TO_BRACKET, text, tokenEnd(text, at))) {
    if (isOpener(text[at])) depth++;
    else if (isCloser(text[at]) && --depth === 0) return at + 1;
    if (at > pauseAt) {
      pauseAt = at + CHARS_PER_STEP;
      yield null;
    }
  }
  return text.length;
}

/**
 * Needs no scan from the start: a quote followed by what cannot follow a string must open one,
 * and such a quote is seldom more than a few back.
 */
function isInsideString(text: string, offset: number): boolean {
  let inside = false;
  for (let quote = offset; quote > 0;) {
    quote = text.lastIndexOf('"', quote - 1);
    if (quote < 0 || isEscaped(text, quote)) continue;
    inside = !inside;
    if (!FOLLOWS_A_STRING.includes(text.charAt(quote + 1))) break;
  }
  return inside;
}

/** The place just after the first comma between tokens from `offset` on, or the text's end. */
export function afterNextComma(text: string, offset: number): number {
  const quoteOrComma = /[",]/g;
  quoteOrComma.lastIndex = isInsideString(text, offset) ? stringEnd(text, offset) : offset;
  for (let match; (match = quoteOrComma.exec(text));) {
    if (match[0] === ',') return match.index + 1;
    quoteOrComma.lastIndex = stringEnd(text, match.index + 1);
  }
  return text.length;
}
