import fc from 'fast-check';
import { expect, test } from 'vitest';
import { damagedJson, drain, jsonText } from '../../../test/support/value-helpers';
import { formatJson, minifyJson } from './format-json';
import { compactJson, isStrictJson } from './json-text';

const format = (text) => drain(formatJson(text)).result;
const minify = (text) => drain(minifyJson(text)).result;
const tokensOf = (text) => text.replace(/("(?:[^"\\]|\\.)*")|\s+/g, '$1');

/** Puts the JSON where the first piece ends, at any offset, in an array or in an object. */
const acrossACut = (json) =>
  fc.tuple(json, fc.nat(120), fc.boolean()).map(([text, offset, inArray]) => {
    const filler = `"${'x'.repeat(16_380 - offset)}"`;
    return inArray ? `[${filler},${text},1]` : `{"":${filler},"a":${text},"b":1}`;
  });

test('Format indents as JSON.stringify does', () => {
  fc.assert(
    fc.property(fc.oneof(fc.json(), acrossACut(fc.json())), (json) => {
      const value = JSON.parse(json);
      expect(format(JSON.stringify(value)).text).toBe(JSON.stringify(value, null, 2));
    }),
    { seed: 6, numRuns: 600 },
  );
});

test('Format and Minify keep every token', () => {
  fc.assert(
    fc.property(fc.oneof(jsonText, acrossACut(jsonText)), (text) => {
      const tokens = tokensOf(text);
      expect([minify(text).text, compactJson(text), tokensOf(format(text).text)]).toEqual([
        tokens,
        tokens,
        tokens,
      ]);
      expect(format(text).wasCompact).toBe(text === tokens);
    }),
    { seed: 7, numRuns: 600 },
  );
});

test('both refuse exactly what JSON.parse refuses', () => {
  fc.assert(
    fc.property(fc.oneof(damagedJson, acrossACut(damagedJson)), (text) => {
      const problem = isStrictJson(text) ? undefined : 'The value is not valid JSON';
      expect([format(text).problem, minify(text).problem]).toEqual([problem, problem]);
    }),
    { seed: 8, numRuns: 4000 },
  );
});

test.each([
  ['one long string of escapes', { body: JSON.stringify(Array(100_000).fill('a\\b, c')), n: 1 }],
  ['strings that look like the gaps between strings', Array(200_000).fill(' ,')],
])('%s is formatted in many steps', (_, value) => {
  const steps = formatJson(JSON.stringify(value));
  expect(Array.from({ length: 20 }, () => steps.next().done)).not.toContain(true);
  expect(drain(steps).result.text === JSON.stringify(value, null, 2)).toBe(true);
});

test('Format refuses what could not be stored, and both refuse endless nesting', () => {
  const nested = (depth, core) => '['.repeat(depth) + core + ']'.repeat(depth);
  expect(format(nested(1000, Array(20_000).fill(0))).problem).toMatch(/over 25 MiB/);
  expect(minify(nested(100_000, 0)).problem).toMatch(/nested more than 1,000/);
});
