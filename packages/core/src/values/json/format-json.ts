// Format and Minify. Both check the JSON as they go, a piece at a time, and move only whitespace.

import { MAX_VALUE_BYTES } from '../../model/limits';
import { formatCount } from '../../model/text';
import type { Lazy } from '../../time/slicing';
import { isStrictJson, rewriteBetweenStrings, withoutWhitespace } from './json-text';
import { longStringEnd, MAX_JSON_DEPTH, nextQuoteOrComma, outsideStrings } from './tokens';

/** `wasCompact` says that the text had no whitespace outside its strings. */
export type LaidOut = { text: string; wasCompact: boolean } | { problem: string };

const NOT_JSON = 'The value is not valid JSON';
const TOO_LONG = 'Formatted, the value would be over 25 MiB';
// Not a constant, since the first number to be formatted loads the locale's data.
const tooDeep = () => `The value is nested more than ${formatCount(MAX_JSON_DEPTH)} levels deep`;

const CHARS_PER_STEP = 16_384;
/** Keeps the place of a string that is set aside. No valid JSON holds it. */
const SET_ASIDE = '"\x03"';
const BRACKET = /([[\]{}])/;

const lineStarts: string[] = [];
const lineStart = (depth: number) => (lineStarts[depth] ??= `\n${'  '.repeat(depth)}`);

/** Indents a compact skeleton that starts `depth` deep, given as the runs between its brackets. */
function indent(runs: string[], depth: number): string {
  let newLine = lineStart(depth);
  for (let i = 0; i < runs.length; i += 2) {
    const run = runs[i]!;
    const before = runs[i - 1];
    const after = runs[i + 1];
    const opens = before === '{' || before === '[';
    const closes = after === '}' || after === ']';
    if (before) newLine = lineStart(opens ? ++depth : --depth);
    if (opens && closes && run === '') continue;
    const lines = run === ',' ? `,${newLine}` : run && run.replaceAll(',', `,${newLine}`);
    runs[i] = (opens ? newLine : '') + lines + (closes ? lineStart(depth - 1) : '');
  }
  return runs.join('').replaceAll(':', ': ');
}

/** Follows the brackets of `runs` on the stack `open`, and says what is wrong with them. */
function track(runs: string[], open: string[]): string | null {
  for (let i = 1; i < runs.length; i += 2) {
    const bracket = runs[i]!;
    if (bracket === '{' || bracket === '[') {
      if (open.push(bracket) > MAX_JSON_DEPTH) return tooDeep();
    } else if (!open.pop()) return NOT_JSON;
  }
  return null;
}

// A piece is cut after a comma. With a dummy field and the open brackets on each side, it is a
// whole JSON text just if it is a valid part of one, and the native parser can be the judge.

function leadIn(open: string[]): string {
  const openers = open.map((bracket) => (bracket === '{' ? '{"":' : '[')).join('');
  return openers && `${openers}0,`;
}

function leadOut(open: string[]): string {
  const closers = open.map((bracket) => (bracket === '{' ? '}' : ']')).reverse();
  return `${closers[0] === '}' ? '"":' : ''}0${closers.join('')}`;
}

/**
 * The piece that starts at `from`: a step's worth, and then up to a comma. The strings on that last
 * stretch may be of any length, so they are set aside, and `around` is the rest.
 */
function* takePiece(json: string, from: number) {
  const around: string[] = [];
  const strings: string[] = [];
  let copied = from;
  let at = nextQuoteOrComma(json, outsideStrings(json, from + CHARS_PER_STEP, from));
  while (json[at] === '"') {
    around.push(json.slice(copied, at));
    copied = yield* longStringEnd(json, at);
    strings.push(json.slice(at, copied));
    at = nextQuoteOrComma(json, copied);
  }
  const end = Math.min(at + 1, json.length);
  return { around: [...around, json.slice(copied, end)], strings, end };
}

function* layOut(json: string, indented: boolean, maxLength: number): Lazy<never, LaidOut> {
  const pieces: string[] = [];
  const open: string[] = [];
  let length = 0;
  let wasCompact = true;
  let problem = null as string | null;

  function rewrite(skeleton: string): string {
    const compact = withoutWhitespace(skeleton);
    const runs = compact.split(BRACKET);
    const depth = open.length;
    wasCompact &&= compact.length === skeleton.length;
    problem = track(runs, open);
    return indented && !problem ? indent(runs, depth) : compact;
  }

  for (let at = 0; ;) {
    const { around, strings, end } = yield* takePiece(json, at);
    const isLast = (at = end) === json.length;
    const before = leadIn(open);
    const piece = rewriteBetweenStrings(around.join(SET_ASIDE), rewrite);
    if (problem) return { problem };
    const whole = before + around.join('""') + (isLast ? '' : leadOut(open));
    if (!isStrictJson(whole) || !strings.every(isStrictJson)) return { problem: NOT_JSON };

    const laidOut = strings.reduce((text, string) => text.replace(SET_ASIDE, () => string), piece);
    if ((length += laidOut.length) > maxLength) return { problem: TOO_LONG };
    pieces.push(laidOut);
    if (isLast) return { text: pieces.join(''), wasCompact };
    yield null;
  }
}

/** Indents JSON as `JSON.stringify` would, but with every token as it is. */
export const formatJson = (json: string, maxLength = MAX_VALUE_BYTES) =>
  layOut(json, true, maxLength);

/** As `compactJson`, for a text that may be large, and may not be JSON. */
export const minifyJson = (json: string) => layOut(json, false, Infinity);
