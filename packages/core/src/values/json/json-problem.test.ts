import fc from 'fast-check';
import { expect, test } from 'vitest';
import { damagedJson, drain } from '../../../test/support/value-helpers';
import { findJsonProblem } from './json-problem';
import { isStrictJson } from './json-text';

const problemIn = (text) => drain(findJsonProblem(text.split('\n'))).result;

test.each([
  ['{\n"a": «1»\n"b": 2}', /comma is missing/],
  ['[1«,»\n]', /nothing follows this comma/],
  ['{«"a"» 1}', /colon is missing/],
  ['{"a"«:»}', /value is missing/],
  ['{"a": «"b,»\n"c": 1}', /quote is never closed/],
  ['{"a": «“b”»}', /curly quotes/],
  ["[«'a'»]", /need double quotes/],
  ['{«a»: 1}', /name needs double quotes/],
  ['[«True»]', /unless it is true/],
  ['[«01»]', /not a number/],
  ['[«"C:\\dir"»]', /backslash/],
  ['[«"a\tb"»]', /raw tab/],
  ['[«//» note\n1]', /comments/],
  ['[1,«\xa02»]', /looks like a space/],
  ['{"a": [1«}»', /] belongs here/],
  ['{"a": «[»1, 2', /\[ is never closed/],
  ['{} «{»}', /already ended/],
  ['«»', /no value/],
])('marks %j', (marked, cause) => {
  const problem = problemIn(marked.replace(/[«»]/g, ''));
  expect(problem).toMatchObject({ from: marked.indexOf('«'), to: marked.indexOf('»') - 1 });
  expect(problem.cause).toMatch(cause);
});

test('finds a fault in exactly what JSON.parse refuses', () => {
  fc.assert(
    fc.property(damagedJson, (text) => (problemIn(text) === null) === isStrictJson(text)),
    { seed: 1, numRuns: 5000 },
  );
});
