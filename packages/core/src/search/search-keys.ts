import { RE2JS } from 're2js';
import type { KeyEntry } from '../model/key-entry';
import { hasExpired } from '../model/limits';
import { caselessLiteral, containsText, escapePattern } from '../model/text';
import type { Clock } from '../time/clock';
import { createYielder } from '../time/slicing';
import { compactJson } from '../values/json/json-text';
import { compileLinear, patternLengthProblem } from '../values/linear-pattern';
import { findShortcut } from './pattern-shortcut';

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
  /**
   * Tries entries from `start` on, adds those that match to `hits`, and returns where it stopped.
   * It does only as much as is safe between two looks at the clock.
   */
  collect(entries: readonly KeyEntry[], start: number, hits: KeyEntry[]): number;
};

/**
 * Every name gets the `quick` test. One that passes must then pass the `slow` one, if there is one.
 */
type NameTests = { quick: string | RegExp; slow?: RE2JS };

const NAMES_PER_STEP = 4096;
/** A `RegExp` may take the square of a name's length, so its steps are counted in characters. */
const CHARS_PER_STEP = 8192;

/** `now` is the server's time in milliseconds. A bad pattern gives a problem, in words. */
export function compileKeyQuery(query: KeyQuery, now: number): KeyMatcher | { problem: string } {
  const problem = patternLengthProblem(query.pattern);
  const tests = problem ? { problem } : nameTests(query);
  if ('problem' in tests) return tests;
  const { quick, slow } = tests;
  const passes = filters(query, now);
  const isFiltered = !!query.metadata || !!query.expiry;

  // Without a JIT, one more call for each name doubles the time. So each quick test has its own
  // loop, and a key that nothing can filter out is taken as it is.
  const collectByText =
    (text: string): KeyMatcher['collect'] =>
    (entries, start, hits) => {
      const end = Math.min(start + NAMES_PER_STEP, entries.length);
      for (let at = start; at < end; at++) {
        const entry = entries[at]!;
        if (!entry.name.includes(text)) continue;
        if (slow) return collectSlowly(slow, entry, hits, at);
        if ((!isFiltered && entry.expiration === null) || passes(entry)) hits.push(entry);
      }
      return end;
    };

  const collectByRegExp =
    (expression: RegExp): KeyMatcher['collect'] =>
    (entries, start, hits) => {
      let at = start;
      for (let left = CHARS_PER_STEP, end = entries.length; left > 0 && at < end; at++) {
        const entry = entries[at]!;
        const { name } = entry;
        left -= name.length;
        if (!expression.test(name)) continue;
        if (slow) return collectSlowly(slow, entry, hits, at);
        if ((!isFiltered && entry.expiration === null) || passes(entry)) hits.push(entry);
      }
      return at;
    };

  /** One slow test is a whole step. */
  function collectSlowly(expression: RE2JS, entry: KeyEntry, hits: KeyEntry[], at: number) {
    if (passes(entry) && expression.test(entry.name)) hits.push(entry);
    return at + 1;
  }

  return { collect: typeof quick === 'string' ? collectByText(quick) : collectByRegExp(quick) };
}

function nameTests({
  pattern,
  syntax,
  ignoreCase = false,
}: KeyQuery): NameTests | { problem: string } {
  if (pattern === '') return { quick: '' };
  if (syntax === 'substring') return { quick: ignoreCase ? caselessLiteral(pattern) : pattern };

  const source = syntax === 'glob' ? globToExpression(pattern) : pattern;
  const slow = compileLinear(source, RE2JS.DOTALL | (ignoreCase ? RE2JS.CASE_INSENSITIVE : 0));
  if ('problem' in slow) return slow;
  const { literal, native } = findShortcut(source, ignoreCase);
  if (native) return { quick: native };
  // With `u`, JavaScript folds case as RE2 does, so that `k` also finds the Kelvin sign.
  return {
    quick: ignoreCase && literal ? new RegExp(escapePattern(literal), 'iu') : literal,
    slow,
  };
}

/** A glob matches the whole name: `*` any run, `?` one character, `[a-c]`, `[!a-c]`, `\*`. */
export function globToExpression(glob: string): string {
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

/** A key that was found. A search inside values adds the text around the match. */
export type SearchHit = KeyEntry & { excerpt?: string; isSecret?: boolean };

/** One step of a search: its new hits, and how many more keys it tried. */
export type SearchStep = { hits: SearchHit[]; searched: number };

/** Searches listed keys in slices, so that the first hits show at once and typing stays smooth. */
export async function* searchKeys(
  entries: readonly KeyEntry[],
  matcher: KeyMatcher,
  clock: Clock,
): AsyncGenerator<SearchStep, void> {
  const yieldToScreen = createYielder(clock);
  let at = 0;
  do {
    const [from, hits]: [number, SearchHit[]] = [at, []];
    do at = matcher.collect(entries, at, hits);
    while (at < entries.length && !(await yieldToScreen()));
    yield { hits, searched: at - from };
  } while (at < entries.length);
}

const HOUR = 3600;
const DAY = 24 * HOUR;

/** Every key is in exactly one, so a bar of the chart and its search filter agree. */
export const EXPIRY_RANGES = ['hour', 'day', 'week', 'later', 'never'] as const;
export type ExpiryRange = (typeof EXPIRY_RANGES)[number];

/** `now` is the server's time in milliseconds. */
export function expiryRange(expiration: number | null, now: number): ExpiryRange {
  if (expiration === null) return 'never';
  const left = expiration - now / 1000;
  if (left <= HOUR) return 'hour';
  if (left <= DAY) return 'day';
  return left <= 7 * DAY ? 'week' : 'later';
}
