import { formatCount } from '../../model/text';
import type { Lazy } from '../../time/slicing';
import { isStrictJson } from './json-text';
import { isCloser, isOpener, tokenEnd } from './tokens';

/** The stretch of the text to mark, and what is wrong there, in words that follow "Line 3: ". */
export type JsonProblem = { from: number; to: number; cause: string };

type Token = { from: number; text: string };
type Wanted = 'value' | 'name' | 'colon' | 'comma' | 'nothing';

const TOKENS_PER_STEP = 2_000;
/** Stricter than the scanner, which also passes over byte-order marks. */
const SPACE = /[ \t\r\n]*/y;
const BARE_VALUE = /^(?:true|false|null|-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?)$/;
const PLAIN_STRING = /^"[^"\\\0-\x1f]*"$/;

/** The first that fits says why a word is no JSON. */
const WORD_FAULTS: [pattern: RegExp, cause: string][] = [
  [/^(?=")(?!.+"$)/s, 'this quote is never closed'],
  [/^".*[\0-\x1f]/s, 'a string cannot hold a raw tab or control character'],
  [/^"/, 'this string has a backslash that starts no escape, or is never closed'],
  [/[“”‘’]/, 'curly quotes stand where straight ones belong'],
  [/^'/, 'strings need double quotes'],
  [/^(?:\/[/*]|#)/, 'JSON does not allow comments'],
  [/[\xa0\u2000-\u200f\ufeff]/, 'a character here only looks like a space'],
];

function wordFault(word: string, wanted: Wanted): string | null {
  const isValid = word.startsWith('"')
    ? PLAIN_STRING.test(word) || isStrictJson(word)
    : BARE_VALUE.test(word);
  if (isValid) return null;
  const cause = WORD_FAULTS.find(([pattern]) => pattern.test(word))?.[1];
  if (cause) return cause;
  if (wanted === 'name') return 'a name needs double quotes';
  return /^[-+.\d]/.test(word)
    ? 'this is not a number as JSON writes one'
    : 'text needs double quotes, unless it is true, false or null';
}

const at = ({ from, text }: Token, cause: string) => ({ from, to: from + text.length, cause });

/** Takes a text's tokens one by one, and answers with the first that breaks JSON's grammar. */
function createGrammar() {
  const open: Token[] = [];
  let wanted: Wanted = 'value';
  let last: Token = { from: 0, text: '' };

  const afterValue = () => (open.length > 0 ? 'comma' : 'nothing');

  function unexpected(token: Token): JsonProblem {
    if (wanted === 'nothing') return at(token, 'the JSON has already ended');
    if (wanted === 'colon') return at(last, 'a colon is missing after this name');
    if (wanted === 'comma') {
      return token.text === ':'
        ? at(token, 'a comma belongs here, not a colon')
        : at(last, 'a comma is missing');
    }
    if (last.text === ',' && isCloser(token.text)) return at(last, 'nothing follows this comma');
    if (last.text === ':') return at(last, 'a value is missing after this colon');
    return at(token, wanted === 'name' ? 'a name in quotes belongs here' : 'a value belongs here');
  }

  function take(token: Token): JsonProblem | null {
    const { text } = token;
    if (text === ',' || text === ':') {
      if (wanted !== (text === ',' ? 'comma' : 'colon')) return unexpected(token);
      wanted = text === ',' && open.at(-1)?.text === '{' ? 'name' : 'value';
    } else if (isOpener(text)) {
      if (wanted !== 'value') return unexpected(token);
      open.push(token);
      wanted = text === '{' ? 'name' : 'value';
    } else if (isCloser(text)) {
      if (wanted !== 'comma' && !isOpener(last.text)) return unexpected(token);
      const closer = open.pop()?.text === '{' ? '}' : ']';
      if (text !== closer) return at(token, `${closer} belongs here`);
      wanted = afterValue();
    } else {
      const fault = wordFault(text, wanted);
      if (fault) return at(token, fault);
      if (wanted === 'value') wanted = afterValue();
      else if (wanted === 'name' && text.startsWith('"')) wanted = 'colon';
      else return unexpected(token);
    }
    last = token;
    return null;
  }

  function end(): JsonProblem | null {
    const unclosed = open.at(-1);
    if (unclosed) return at(unclosed, `this ${unclosed.text} is never closed`);
    return wanted === 'nothing' ? null : at(last, 'there is no value');
  }

  return { take, end };
}

/**
 * The first fault in a text that should be JSON, or `null`. Engines word their own errors
 * differently, and some give no place. No token spans lines, so `lines` are the text's lines
 * without their LF, and a large text need not be put together.
 */
export function* findJsonProblem(lines: Iterable<string>): Lazy<never, JsonProblem | null> {
  const grammar = createGrammar();
  let lineStart = 0;
  let count = 0;
  for (const line of lines) {
    for (let end = 0; ;) {
      SPACE.lastIndex = end;
      SPACE.test(line);
      const start = SPACE.lastIndex;
      if (start === line.length) break;
      end = tokenEnd(line, start);
      const problem = grammar.take({ from: lineStart + start, text: line.slice(start, end) });
      if (problem) return problem;
      if (++count % TOKENS_PER_STEP === 0) yield null;
    }
    lineStart += line.length + 1;
  }
  return grammar.end();
}

export const describeJsonProblem = (cause: string, line: number, wasJson: boolean) =>
  `This is ${wasJson ? 'no longer' : 'not'} valid JSON. Line ${formatCount(line)}: ${cause}.`;
