import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drain, jsonText } from '../../../test/support/value-helpers';
import { replaceField } from '../json/edit-field';
import { treeNodes } from '../json/json-tree';
import { parsePath } from './parse-path';
import { compileTransform } from './text-transform';

/** The new text, or the problem. The transform has been stored as JSON, as a plan may be. */
function apply(text, transform) {
  const transformer = compileTransform(JSON.parse(JSON.stringify(transform)));
  const result = 'problem' in transformer ? transformer : drain(transformer(text)).result;
  return 'problem' in result ? result : result.text;
}

describe('replace', () => {
  const replace = (text, find, replaceWith, options = {}) =>
    apply(text, { kind: 'replace', find, replaceWith, ...options });
  const regex = true;

  test.each([
    ['\ufeffa.b axb\r\nA.B\0', 'a.b', '$1$&', {}, '\ufeff$1$& axb\r\nA.B\0'],
    ['Old.com OLD.COM', 'old.com', 'new.com', { ignoreCase: true }, 'new.com new.com'],
    ['aaa', 'aa', '', {}, 'a'],
    ['v1.22', '(\\d)\\.(?<minor>\\d+)', '$<minor>.${1}0 $& $$1 $', { regex }, 'v22.10 1.22 $1 $'],
    ['ab', '(a)|(b)', '[$2]', { regex }, '[][b]'],
    ['\ufeffa\nb', '^.', '>', { regex }, '\ufeff>\nb'],
    ['a\nb', '(?m)^', '>', { regex }, '>a\n>b'],
    ['😀é', 'x*', '-', { regex }, '-😀-é-'],
    ['É', 'é', '\\"\\n', { regex, ignoreCase: true }, '\\"\\n'],
  ])('in %j, %j with %j', (text, find, replaceWith, options, replaced) => {
    expect(replace(text, find, replaceWith, options)).toBe(replaced);
  });

  test.each([
    ['', 'x', /^Enter what to find/],
    ['(a', 'x', /^Not a valid pattern: missing closing \)/],
    ['a(?=b)', 'x', /^Not a valid pattern/],
    ['(a)', '$2', /no group \$2/],
    ['(a)', '$10', /no group \$10.*\$\{1\} before a digit/],
    ['(a)', '$<constructor>', /no group \$<constructor>/],
    ['(a)', '\\1', /^Write \$1 for a group/],
    ['a', '\ud83d', /surrogate/],
  ])('%j with %j is refused before any text', (find, replaceWith, problem) => {
    expect(compileTransform({ kind: 'replace', find, replaceWith, regex }).problem).toMatch(
      problem,
    );
  });

  test('agrees with the language, and a text without a match comes back as it is', () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab.$\\\n😀é') });
    const pattern = fc.constantFrom('(a+)b', '(.)\\.', '([^a]*)', '(a|ab)$', '\\b(b?)');
    fc.assert(
      fc.property(text, text, text, pattern, (stored, find, replaceWith, source) => {
        fc.pre(find !== '');
        expect(replace(stored, find, replaceWith)).toBe(stored.split(find).join(replaceWith));
        expect(replace(stored, source, '<$1>', { regex })).toBe(
          stored.replace(new RegExp(source, 'gu'), '<$1>'),
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('a pattern that would hang a backtracking engine ends', () => {
    const text = `${'a'.repeat(5000)}!`;
    expect(replace(text, '^(a+)+$', 'x', { regex })).toBe(text);
  });

  test('growth past 25 MiB is refused, in bytes and before it is built', () => {
    const problem = { problem: 'A value can be at most 25 MiB' };
    const million = 'a'.repeat(1_000_000);
    expect(replace(million, 'a', million)).toEqual(problem);
    expect(replace('a'.repeat(30_000), 'a+', '$0'.repeat(100_000), { regex })).toEqual(problem);
    expect(replace('a'.repeat(14), 'a', 'é'.repeat(1_000_000))).toEqual(problem);
  });
});

describe('a path', () => {
  test.each([
    ['flags.beta', ['flags', 'beta']],
    [' items[0].id ', ['items', 0, 'id']],
    ['$.flags["new-checkout"]', ['flags', 'new-checkout']],
    ['.flags. new-checkout', ['flags', 'new-checkout']],
    ["$['a.b'][ 12 ]", ['a.b', 12]],
    ['hosts[“a.com”]."/b"', ['hosts', 'a.com', '/b']],
    ['["\\u00e9\\""][""]', ['é"', '']],
    ['$schema.größe', ['$schema', 'größe']],
  ])('%s is read', (typed, steps) => expect(parsePath(typed)).toEqual(steps));

  test.each([
    ['$', /name a field/],
    ['a.', /at \.$/],
    ['a[b]', /at \[b\]/],
    ['a[-1]', /at \[-1\]/],
    ['a["b', /at \["b/],
    ['a["\\x"]', /escape/],
    ['a[*].b', /wildcard/],
    ['a.*', /wildcard/],
    ['$..a', /wildcard/],
    ['/a/b', /dots between names/],
  ])('%s is refused', (typed, problem) => expect(() => parsePath(typed)).toThrow(problem));
});

describe('set and remove a field', () => {
  const set = (text, path, json) => apply(text, { kind: 'set-field', path, json });
  const remove = (text, path) => apply(text, { kind: 'remove-field', path });

  test.each([
    ['\ufeff{ "a" :1, "n":1.10 }\r\n', 'a', ' 1e400 ', '\ufeff{ "a" :1e400, "n":1.10 }\r\n'],
    ['{}', 'flags.beta', 'true', '{"flags":{"beta":true}}'],
    ['{\n\t"a": 1\n}', 'b.c', '[1]', '{\n\t"a": 1,\n\t"b": {\n\t\t"c": [\n\t\t\t1\n\t\t]\n\t}\n}'],
    ['{\n  "a": [1, 2]\n}', 'a', '[1,2]', '{\n  "a": [1, 2]\n}'],
    ['{"items":[{"id":1},{"id":2}]}', 'items.1.id', '3', '{"items":[{"id":1},{"id":3}]}'],
    ['{"a":1,"\\u0061":2}', 'a', '3', '{"a":1,"\\u0061":3}'],
    ['{"a":1}', '__proto__.x', '1', '{"a":1,"__proto__":{"x":1}}'],
    ['{"body":"{\\"a\\":\\"\\/\\"}"}', 'body.b', '2', '{"body":"{\\"a\\":\\"\\/\\",\\"b\\":2}"}'],
  ])('in %j, %s becomes %s', (text, path, json, edited) => {
    expect(set(text, path, json)).toBe(edited);
  });

  test.each([
    ['{"a":null}', 'a.b', '1', '$.a is not an object'],
    ['{"a":[]}', 'a.b', '1', '$.a is not an object'],
    ['{"a":{}}', 'a[0]', '1', '$.a is not an array'],
    ['{"a":[1]}', 'a[1]', '1', '$.a has no item 1'],
    ['{}', 'a.b[0]', '1', '$.a.b does not exist'],
    ['hello', 'a', '1', 'Not JSON'],
    ['{}', 'a', '1,"admin":true', 'Enter one JSON value, such as 12, true or "text"'],
  ])('in %j, %s cannot become %s', (text, path, json, problem) => {
    expect(set(text, path, json)).toEqual({ problem });
  });

  test.each([
    ['{\n  "a": 1,\n  "b": 2\n}\n', 'b', '{\n  "a": 1\n}\n'],
    ['{"a":1,"b":2,"a":3}', 'a', '{"b":2}'],
    ['{"a":[1, 2, 3]}', 'a[0]', '{"a":[2, 3]}'],
    ['{"a":{ "b":1 }}', 'a.b', '{"a":{}}'],
    ['{"a": 1 }', 'a.b.c', '{"a": 1 }'],
    ['{"a": 1 }', 'b', '{"a": 1 }'],
  ])('from %j, %s is removed', (text, path, edited) => expect(remove(text, path)).toBe(edited));

  test('every path that the tree shows sets that token alone', () => {
    fc.assert(
      fc.property(jsonText, fc.nat(), (held, pick) => {
        const text = `[${held}]`;
        const nodes = drain(treeNodes(text, (_, inString) => inString)).items;
        const steps = nodes.map(({ path }) => JSON.stringify(parsePath(path)));
        fc.pre(new Set(steps).size === steps.length);
        const leaves = nodes.filter(({ fold }) => fold !== 'open');
        const { path, field } = leaves[pick % leaves.length];
        expect(set(text, path, '7')).toBe(replaceField(text, field, '7'));
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});
