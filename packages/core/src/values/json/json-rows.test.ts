import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drain, jsonText, rowText } from '../../../test/support/value-helpers';
import { compactJson } from '../..';
import { fieldInput, inputToken, replaceField } from './edit-field';
import { jsonPath } from './json-field';
import { jsonLines } from './json-lines';
import { jsonRows } from './json-rows';
import { findNodes, treeNodes } from './json-tree';
import { afterNextComma, isOpener } from './tokens';

const shown = (rows) => drain(rows).items.map((row) => '  '.repeat(row.depth) + rowText(row));
const fieldsOf = (text, isFolded) =>
  drain(jsonLines(text, isFolded)).items.flatMap((line) => line.field ?? []);
const listed = (nodes) =>
  drain(nodes).items.map(
    ({ depth, label, preview }) => `${'  '.repeat(depth)}${label} = ${rowText({ spans: preview })}`,
  );
const DEEP = '['.repeat(100_000) + ']'.repeat(100_000);

describe('rows', () => {
  test('show every token as stored', () => {
    expect(shown(jsonRows('{"a":"12","b":12,"b":1e400,"2":[ ],"1":["\\u00e9"]}'))).toEqual([
      '{',
      '  "a": "12",',
      '  "b": 12,',
      '  "b": 1e400,',
      '  "2": [],',
      '  "1": [',
      '    "\\u00e9"',
      '  ]',
      '}',
    ]);
  });

  test('hold exactly the tokens of any JSON', () => {
    fc.assert(
      fc.property(
        jsonText,
        (text) => compactJson(shown(jsonRows(text)).join('')) === compactJson(text),
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('leave out the inside of a folded field, and nothing else', () => {
    fc.assert(
      fc.property(jsonText, fc.nat(), (text, pick) => {
        const fields = fieldsOf(text);
        const folded = fields[pick % fields.length];
        const isInside = ({ parent }) => parent !== null && (parent === folded || isInside(parent));
        const left = fieldsOf(text, ({ start }) => start === folded.start);
        expect(left).toEqual(fields.filter((field) => !isInside(field)));
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  test('are made for JSON nested 100,000 deep, open or folded', () => {
    expect(drain(jsonRows(DEEP)).items).toHaveLength(199_999);
    expect(listed(treeNodes(DEEP, () => true))).toEqual(['0 = [ … ]']);
  });

  test('come to an end on any text', () => {
    const junk = fc.array(fc.constantFrom(...'{}[]",:\\ a1\0'), { maxLength: 30 });
    fc.assert(
      fc.property(
        junk,
        (pieces) =>
          drain(
            jsonLines(pieces.join(''), ({ start }) => start < 2),
            99,
          ).items.length <= 30,
      ),
      { seed: 3, numRuns: 2000 },
    );
  });
});

test('a comma between tokens is found from any offset', () => {
  fc.assert(
    fc.property(jsonText, fc.nat(), (text, pick) => {
      const offset = pick % text.length;
      const blanked = text.replace(/"(?:[^"\\]|\\.)*"/g, (string) => '_'.repeat(string.length));
      expect(afterNextComma(text, offset)).toBe(blanked.indexOf(',', offset) + 1 || text.length);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test('the tree lists each field under its name or index, without the root', () => {
  const text = '{"on":true,"":[1,{"a":2}],"shut":{"b":3}}';
  expect(listed(treeNodes(text, (path) => path === '$.shut'))).toEqual([
    'on = true',
    '"" = ',
    '  0 = 1',
    '  1 = ',
    '    a = 2',
    'shut = { … }',
  ]);
  expect(listed(treeNodes(' false', () => true))).toEqual(['$ = false']);
});

test('find gives matching fields under their paths, and those inside a matching name', () => {
  const text = '{"new-checkout":{"on":true},"users":[{"plan":"x"},{"plan":"Checkout (a+)"}]}';
  expect(listed(findNodes(text, 'checkout'))).toEqual([
    '$["new-checkout"].on = true',
    '$.users[1].plan = "Checkout (a+)"',
  ]);
  expect(listed(findNodes(text, '(a+'))).toHaveLength(1);
  expect(listed(findNodes(text, 'absent'))).toEqual([]);
});

describe('replacing a field', () => {
  test('tells two fields of one name apart', () => {
    const text = '\ufeff{ "on":true, "on" : true,"id":12345678901234567890}\r\n';
    expect(replaceField(text, fieldsOf(text)[2], 'false')).toBe(
      '\ufeff{ "on":true, "on" : false,"id":12345678901234567890}\r\n',
    );
  });

  test('changes that token alone, and an untouched draft changes nothing', () => {
    fc.assert(
      fc.property(jsonText, fc.nat(), (text, pick) => {
        const leaves = (json) => fieldsOf(json).filter((field) => !isOpener(field.token));
        const field = leaves(text)[pick % leaves(text).length];
        const replaced = leaves(replaceField(text, field, '7'));
        expect(replaced.map((leaf) => [jsonPath(leaf), leaf.token])).toEqual(
          leaves(text).map((leaf) => [
            jsonPath(leaf),
            leaf.start === field.start ? '7' : leaf.token,
          ]),
        );
        expect(inputToken(fieldInput(field))).toBe(field.token);
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test('takes one JSON value and no more', () => {
    expect(inputToken({ as: 'json', input: '1,"admin":true' })).toBeNull();
    expect(inputToken({ as: 'text', input: 'a","admin":"b' })).toBe('"a\\",\\"admin\\":\\"b"');
  });
});
