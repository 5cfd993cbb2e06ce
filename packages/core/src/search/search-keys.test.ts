import fc from 'fast-check';
import { RE2JS } from 're2js';
import { describe, expect, it } from 'vitest';
import { systemClock } from '../time/clock';
import { findShortcut } from './pattern-shortcut';
import { compileKeyQuery, globToExpression, searchKeys } from './search-keys';

const NOW = 1_800_000_000;
const entry = (name, more) => ({ name, expiration: null, metadata: null, ...more });
const compile = (query) =>
  compileKeyQuery({ pattern: '', syntax: 'substring', ...query }, NOW * 1000);

async function search(entries, query) {
  const found = [];
  for await (const { hits } of searchKeys(entries, compile(query), systemClock)) {
    found.push(...hits.map((hit) => hit.name));
  }
  return found;
}

describe('searching names', () => {
  const names = ['a*b', 'a.b', 'a[b', 'axb', 'a😀b', 'line\nbreak', 'User:1', 'user:22:profile'];

  it.each([
    [{ pattern: 'a.b' }, ['a.b']],
    [{ pattern: 'user' }, ['user:22:profile']],
    [{ pattern: 'USER', ignoreCase: true }, ['User:1', 'user:22:profile']],
    [{ pattern: 'A[', ignoreCase: true }, ['a[b']],
    [{ syntax: 'glob', pattern: 'user:*:profile' }, ['user:22:profile']],
    [{ syntax: 'glob', pattern: 'user' }, []],
    [{ syntax: 'glob', pattern: 'a?b' }, ['a*b', 'a.b', 'a[b', 'axb', 'a😀b']],
    [{ syntax: 'glob', pattern: 'a.b' }, ['a.b']],
    [{ syntax: 'glob', pattern: 'a\\*b' }, ['a*b']],
    [{ syntax: 'glob', pattern: 'a[b' }, ['a[b']],
    [{ syntax: 'glob', pattern: '*😀*' }, ['a😀b']],
    [{ syntax: 'glob', pattern: '[!a-t]ser:[0-9]' }, ['User:1']],
    [{ syntax: 'glob', pattern: 'line*' }, ['line\nbreak']],
    [{ syntax: 'regex', pattern: ':\\d{2}:' }, ['user:22:profile']],
    [{ syntax: 'regex', pattern: '^user:\\d$', ignoreCase: true }, ['User:1']],
  ])('%j', async (query, expected) => {
    expect(
      await search(
        names.map((name) => entry(name)),
        query,
      ),
    ).toEqual(expected);
  });

  it.each([
    ['regex', '(a+)+$'],
    ['regex', '^(a|aa)*(a|aa)*b'],
    ['glob', '*a*a*a*a*a*a*a*a*a*a*a*a*b'],
  ])('ends on the %s %s, which a backtracking engine would not', async (syntax, pattern) => {
    expect(await search([entry(`${'a'.repeat(511)}!`)], { syntax, pattern })).toEqual([]);
  });

  it.each([
    ['(', /Not a valid pattern: missing closing \)/],
    ['(a)\\1', /Not a valid pattern/],
    ['a{1000}b{1000}', /repeats too much/],
    ['a'.repeat(1001), /at most 1,000 characters/],
  ])('refuses the expression %#, and says why', (pattern, problem) => {
    expect(compile({ syntax: 'regex', pattern }).problem).toMatch(problem);
  });

  it('works in slices, which together cover every key once', async () => {
    let now = 0;
    const clock = { ...systemClock, now: () => (now += 10) };
    const entries = Array.from({ length: 50_000 }, (_, at) => entry(`k${at}`));
    const steps = [];
    for await (const step of searchKeys(entries, compile({ pattern: '0000' }), clock)) {
      steps.push(step);
    }
    expect(steps.length).toBeGreaterThan(3);
    expect(steps.reduce((sum, step) => sum + step.searched, 0)).toBe(50_000);
    expect(steps.flatMap((step) => step.hits)).toHaveLength(4);
  });
});

describe('the shortcuts past RE2', () => {
  // The Kelvin sign and the long s fold to k and s, and the two sigmas to each other.
  const characters = [...'aabbAksS1:-/. _\n\v\u00a0\u212a\u017féÉßσς😀'];
  const textOf = (parts, maxLength) =>
    fc.array(fc.constantFrom(...parts), { maxLength }).map((chosen) => chosen.join(''));
  const anyNames = fc.array(textOf([...characters, '{', '*'], 6), { minLength: 60, maxLength: 60 });

  const words = (text) => text.split(' ');
  const REGEX_PARTS = [
    ...characters,
    ...words(String.raw`a b a b . .* .* .+ ^ $ ^ $ | * + ? *? {2} {1,} {0,1} {0} {01} {,2} { }`),
    ...words(String.raw`\d \D \w \W \s \S \b \B \. \: \- \* \n \x61 \pL \Qa*\E \A \z`),
    ...words(String.raw`[ab] [^a] [a-k] [^A-Z] [\w-.] [^\w] [\d\-] [a-b-s] []a] [^]a] [[:alpha:]]`),
    ...words(String.raw`[😀é] (a|b) (?:ab|k|) (a+) ([)]|\() ((a)b) (?i) (?-i) (?m) (?-s) ( )`),
  ];
  const GLOB_PARTS = [
    ...characters,
    ...words(String.raw`* * * * *a *b *k a* :* ? ? [ab] [!a] [a-k] \* [ ] { ( |`),
  ];

  it.each([
    ['regex', REGEX_PARTS, ['native', 'literal']],
    ['glob', GLOB_PARTS, ['native', 'lookahead']],
  ])('never change the hits of a %s', async (syntax, parts, shortcuts) => {
    /** How many patterns that have hits took each shortcut. */
    const taken = { native: 0, lookahead: 0, literal: 0 };
    const property = fc.asyncProperty(
      textOf(parts, 7),
      fc.boolean(),
      anyNames,
      async (pattern, ignoreCase, others) => {
        const query = { syntax, pattern, ignoreCase };
        fc.pre(pattern !== '' && !('problem' in compile(query)));
        const source = syntax === 'glob' ? globToExpression(pattern) : pattern;
        const flags = RE2JS.DOTALL | (ignoreCase ? RE2JS.CASE_INSENSITIVE : 0);
        const expression = RE2JS.compile(source, flags);
        // Random names seldom match, so some are made of the pattern's own characters.
        const own = pattern.replace(/[\\^$*+?()[\]{}|]/g, '');
        const alike = [own, own.toUpperCase(), own.replace(/k/gi, '\u212a'), `a${own}`, own + own];
        const names = [...others, ...alike, ...alike.map((name) => name.slice(1))];

        const expected = names.filter((name) => expression.test(name));
        const entries = names.map((name) => entry(name));
        expect(await search(entries, query)).toEqual(expected);
        const { native, literal } = findShortcut(source, ignoreCase);
        if (expected.length === 0 || !(native || literal)) return;
        taken[native ? (native.source.includes('(?=') ? 'lookahead' : 'native') : 'literal']++;
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 2000 });
    for (const shortcut of shortcuts) expect(taken[shortcut], shortcut).toBeGreaterThan(10);
  });

  it.each([
    [String.raw`^user:\d+:\w+:.*7$`, 'user:', true],
    [String.raw`^.*a.*b.*$`, 'a', true],
    [String.raw`\.(png|jpg)$|^page:`, '', true],
    [String.raw`a.*bc.*d`, 'bc', true],
    [String.raw`a.*bc+.*d`, 'a', false],
    [String.raw`\d+\d+:x`, ':x', false],
    [String.raw`^(a|aa)(a|aa)(a|aa)!`, '!', false],
    [String.raw`(a+)+end`, 'end', false],
  ])('in %s are the text "%s", and a RegExp: %s', (pattern, literal, isNative) => {
    expect(findShortcut(pattern, false)).toEqual({
      literal,
      native: isNative ? expect.any(RegExp) : null,
    });
  });
});

describe('filtering', () => {
  const entries = [
    entry('soon', { expiration: NOW + 3600, metadata: '{"plan":"pro","seats":0}' }),
    entry('today', { expiration: NOW + 3601, metadata: '{"plan":"free"}' }),
    entry('kept'),
    entry('expired', { expiration: NOW, metadata: '{"plan":"pro","seats":0}' }),
  ];

  it.each([
    [{ expiry: 'hour' }, ['soon']],
    [{ expiry: 'day' }, ['today']],
    [{ expiry: 'some' }, ['soon', 'today']],
    [{ expiry: 'never' }, ['kept']],
    [{ metadata: '"plan": "pro"' }, ['soon']],
    [{ metadata: '"plan": "pro", "seats": 0' }, ['soon']],
    [{ metadata: 'plan": "pro", "seats": 0' }, ['soon']],
    [{ metadata: '"plan": "pro", "seats": 1' }, []],
    [{ metadata: 'plan', pattern: 'day' }, ['today']],
    [{ syntax: 'glob', pattern: '*e*' }, ['kept']],
    [{ syntax: 'glob', pattern: '*o*', expiry: 'day' }, ['today']],
    [{ syntax: 'regex', pattern: '(e+)+', expiry: 'some' }, []],
  ])('%j', async (query, expected) => {
    expect(await search(entries, query)).toEqual(expected);
  });
});
