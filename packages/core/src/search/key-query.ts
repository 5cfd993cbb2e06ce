import { RE2JS } from 're2js';
import { containsText, type TextMatcher } from '../model/contains-text';
import { hasExpired } from '../model/expiry';
import type { KeyEntry } from '../model/key-entry';
import { compactJson } from '../values/json/compact-json';
import { compileLinear, patternLengthProblem } from '../values/linear-pattern';
import { expiryRange, type ExpiryRange } from './expiry-ranges';

export type NameSyntax = 'substring' | 'glob' | 'regex';

/** What can be asked of a listing alone, at the cost of no request. */
export type KeyQuery = {
  pattern: string;
  syntax: NameSyntax;
  ignoreCase?: boolean;
  /** Text that the metadata must hold. */
  metadata?: string;
  /** `some` is any key that expires at all. */
  expiry?: ExpiryRange | 'some' | null;
};

export type KeyMatcher = {
  /** Adds to `hits` the matching entries from `start` up to `end`. */
  collect(entries: readonly KeyEntry[], start: number, end: number, hits: KeyEntry[]): void;
  /** How many keys are safe to try between two looks at the clock. */
  stride: number;
};

const NATIVE_STRIDE = 4096;

/** `now` is the server's time in milliseconds. A bad pattern gives a problem, in words. */
export function compileKeyQuery(query: KeyQuery, now: number): KeyMatcher | { problem: string } {
  const { pattern, syntax, ignoreCase = false } = query;
  const problem = patternLengthProblem(pattern);
  if (problem) return { problem };
  const passesFilters = filters(query, now);
  if (syntax === 'substring' && !ignoreCase) return substringMatcher(pattern, passesFilters);

  const native = syntax === 'substring' || pattern === '';
  const matchesName = native ? containsText(pattern, ignoreCase) : linearMatcher(query);
  if ('problem' in matchesName) return matchesName;
  return {
    stride: native ? NATIVE_STRIDE : 1,
    collect(entries, start, end, hits) {
      for (let at = start; at < end; at++) {
        const entry = entries[at]!;
        if (matchesName(entry.name) && passesFilters(entry)) hits.push(entry);
      }
    },
  };
}

/** The commonest search has its own loop: without a JIT, a call for each key doubles its time. */
function substringMatcher(needle: string, passes: (entry: KeyEntry) => boolean): KeyMatcher {
  return {
    stride: NATIVE_STRIDE,
    collect(entries, start, end, hits) {
      for (let at = start; at < end; at++) {
        const entry = entries[at]!;
        if (entry.name.includes(needle) && passes(entry)) hits.push(entry);
      }
    },
  };
}

function linearMatcher({
  pattern,
  syntax,
  ignoreCase,
}: KeyQuery): TextMatcher | { problem: string } {
  const expression = compileLinear(
    syntax === 'glob' ? globToExpression(pattern) : pattern,
    RE2JS.DOTALL | (ignoreCase ? RE2JS.CASE_INSENSITIVE : 0),
  );
  return 'problem' in expression ? expression : (name) => expression.test(name);
}

/** A glob matches the whole name: `*` any run, `?` one character, `[a-c]`, `[!a-c]`, `\*`. */
function globToExpression(glob: string): string {
  const body = glob.replace(/\\[^]|\[!?[^\]]+\]|[^]/gu, (token) => {
    if (token === '*') return '.*';
    if (token === '?') return '.';
    if (token.length > 2 && token.startsWith('[')) return token.replace(/^\[!(?!\]$)/, '[^');
    return RE2JS.quote(token.length > 1 ? token.replace(/^\\/, '') : token);
  });
  return `^${body}$`;
}

/** People type `"plan": "pro"`, and also `plan": "pro`, which begins inside a string. */
const compactPiece = (typed: string) =>
  /^[^"]*"\s*[:,}\]]/.test(typed) ? compactJson(`"${typed}`).slice(1) : compactJson(typed);

function filters({ metadata = '', expiry, ignoreCase = false }: KeyQuery, now: number) {
  // Metadata is kept compact.
  const asTyped = containsText(metadata, ignoreCase);
  const compact = containsText(compactPiece(metadata), ignoreCase);
  return (entry: KeyEntry): boolean => {
    if (hasExpired(entry.expiration, now)) return false;
    if (metadata !== '') {
      if (entry.metadata === null) return false;
      if (!asTyped(entry.metadata) && !compact(entry.metadata)) return false;
    }
    if (!expiry) return true;
    return expiry === 'some'
      ? entry.expiration !== null
      : expiryRange(entry.expiration, now) === expiry;
  };
}
