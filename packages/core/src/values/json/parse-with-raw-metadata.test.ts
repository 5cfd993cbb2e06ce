import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compactJson } from './json-text';
import { parseWithRawMetadata } from './parse-with-raw-metadata';

const SEEDED = { seed: 20270106, numRuns: 500 };

it.each([
  [
    '{"metadata": {"2": 1.0, "1": 9007199254740993}}',
    { metadata: '{"2":1.0,"1":9007199254740993}' },
  ],
  ['{"metadata":{"metadata":[ 1 ]}}', { metadata: '{"metadata":[1]}' }],
  ['[{"metadata":null},{"metadata":"null"}]', [{ metadata: null }, { metadata: '"null"' }]],
  ['{"\\u006Det\\u0061data":false}', { metadata: 'false' }],
  ['{"a\\"metadata":1,"b":"metadata"}', { 'a"metadata': 1, b: 'metadata' }],
  ['{"a":"{\\"metadata\\":1}"}', { a: '{"metadata":1}' }],
])('parses %s', (text, expected) => {
  expect(parseWithRawMetadata(text)).toEqual(expected);
});

it.each(['{"metadata":}', '{"metadata":{]}', '{"metadata":tru}', '{"metadata":{"a":1'])(
  'refuses %s',
  (text) => {
    expect(() => parseWithRawMetadata(text)).toThrow(SyntaxError);
  },
);

it('gives any metadata back as its compact text, and all else as JSON.parse does', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.string(), fc.nat(4), (value, name, indent) => {
      const parsed = parseWithRawMetadata(
        JSON.stringify([{ name, metadata: [value] }], null, indent),
      );
      expect(parsed).toEqual([{ name, metadata: JSON.stringify([value]) }]);
    }),
    SEEDED,
  );
});

it('compacts without touching a token', () => {
  expect(compactJson('{ "a b\\" ": [ 1e400 ,\r\n\t"\\\\" , " " ] }')).toBe(
    '{"a b\\" ":[1e400,"\\\\"," "]}',
  );
});
