// The one JSON scanner. It matches quotes and brackets, validates nothing, and always moves
// forward, so it also reads a piece of a text. Phones have no JIT: `indexOf` and patterns do the
// walking.

import type { Lazy } from '../../time/slicing';

/** Legal metadata nests at most 512 deep, so nothing that we can store comes near this. */
export const MAX_JSON_DEPTH = 1000;

const SPACE = /[ \t\r\n\ufeff]*/y;
const BARE_WORD = /[^ \t\r\n",:[\]{}]+/y;
const UP_TO_QUOTE_OR_COMMA = /[^",]*/y;
// These repeat a bounded number of times, as each repeat takes room on the engine's stack.
const UP_TO_BRACKET = /(?:[^"[\]{}]+|"[^"\\]*"){0,256}/y;
const STRING_BODY = /(?:[^"\\]+|\\[^]){0,1024}/y;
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

/** The quote that closes the string that `from` is inside of, or -1. */
function closingQuote(text: string, from: number): number {
  // Most strings end at the next quote, which `indexOf` finds far sooner than a pattern does.
  const quote = text.indexOf('"', from);
  if (quote < 0 || text[quote - 1] !== '\\' || !isEscaped(text, quote)) return quote;
  for (let at = quote + 1; ;) {
    const next = matchEnd(STRING_BODY, text, at);
    if (text[next] === '"') return next;
    if (next === at) return -1;
    at = next;
  }
}

const stringEnd = (text: string, from: number) => closingQuote(text, from) + 1 || text.length;

/** Where the string ends that opens at `start`, with pauses for one that is all escapes. */
export function* longStringEnd(text: string, start: number): Lazy<never, number> {
  for (let at = start + 1; ;) {
    const next = matchEnd(STRING_BODY, text, at);
    if (text[next] === '"') return next + 1;
    if (next === at) return text.length;
    at = next;
    yield null;
  }
}

export const tokenEnd = (text: string, at: number) =>
  text[at] === '"' ? stringEnd(text, at + 1) : Math.max(at + 1, matchEnd(BARE_WORD, text, at));

export const isOpener = (token: string | undefined) => token === '{' || token === '[';
export const isCloser = (token: string | undefined) => token === '}' || token === ']';

/** A walk through an object or array. It is over when `depth` is back at 0. */
type Walk = { at: number; depth: number };

/** Goes on until the walk is over or has passed `until`. */
function walkOn(text: string, walk: Walk, until: number, maxDepth: number) {
  let { at, depth } = walk;
  while (depth > 0 && at < until) {
    at = matchEnd(UP_TO_BRACKET, text, at);
    const char = text[at++];
    if (char === '}' || char === ']') depth--;
    else if (char === '"') at = stringEnd(text, at);
    else if ((char === '{' || char === '[') && ++depth > maxDepth) {
      throw new RangeError('JSON is nested too deeply');
    }
  }
  walk.at = at;
  walk.depth = depth;
}

/** Where the object or array ends that opens at `start`, at any depth, or the text's end. */
export function* containerEnd(text: string, start: number): Lazy<never, number> {
  const walk = { at: start + 1, depth: 1 };
  for (;;) {
    walkOn(text, walk, Math.min(text.length, walk.at + CHARS_PER_STEP), Infinity);
    if (walk.depth === 0 || walk.at >= text.length) return Math.min(walk.at, text.length);
    yield null;
  }
}

/**
 * The index just past the value that starts at `start`, or -1 if the text ends first, as one that
 * is still arriving may. Throws a RangeError past `MAX_JSON_DEPTH`.
 */
export function valueEnd(text: string, start: number): number {
  const first = text[start];
  if (first === '"') return closingQuote(text, start + 1) + 1 || -1;
  if (first !== '{' && first !== '[') {
    const end = matchEnd(BARE_WORD, text, start);
    return end < text.length ? end : -1;
  }
  const walk = { at: start + 1, depth: 1 };
  walkOn(text, walk, text.length, MAX_JSON_DEPTH);
  return walk.depth === 0 ? walk.at : -1;
}

/**
 * `offset`, or the opening quote of the string that it is inside of. `floor` is a place outside any
 * string, but the scan seldom gets back to it: a quote followed by what cannot follow a string must
 * open one.
 */
export function outsideStrings(text: string, offset: number, floor = 0): number {
  let nearest: number | undefined;
  let inside = false;
  for (let quote = offset; quote > floor;) {
    quote = text.lastIndexOf('"', quote - 1);
    if (quote < floor || isEscaped(text, quote)) continue;
    nearest ??= quote;
    inside = !inside;
    if (!FOLLOWS_A_STRING.includes(text.charAt(quote + 1))) break;
  }
  return inside ? nearest! : offset;
}

/** The next quote or comma from `at` on, or the text's end. */
export const nextQuoteOrComma = (text: string, at: number) =>
  Math.min(matchEnd(UP_TO_QUOTE_OR_COMMA, text, at), text.length);

/** The place just after the first comma between tokens from `offset` on, or the text's end. */
export function afterNextComma(text: string, offset: number): number {
  let at = nextQuoteOrComma(text, outsideStrings(text, offset));
  while (text[at] === '"') at = nextQuoteOrComma(text, stringEnd(text, at + 1));
  return Math.min(at + 1, text.length);
}
