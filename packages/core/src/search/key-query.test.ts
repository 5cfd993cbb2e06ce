import { describe, expect, it } from 'vitest';
import { systemClock } from '../time/clock';
import { compileKeyQuery } from './key-query';
import { searchKeys } from './search-keys';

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
  ])('%j', async (query, expected) => {
    expect(await search(entries, query)).toEqual(expected);
  });
});
