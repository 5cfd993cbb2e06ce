import { deflateSync, gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { drain, jsonText, rowText } from '../../../test/support/value-helpers';
import { encodeUtf8 } from '../../model/bytes';
import { compactJson } from '../..';
import { inspectValue } from '../detect-type';
import { changedRanges } from './changed-ranges';
import { diffValues } from './diff-values';
import fc from 'fast-check';

const EVERY_FOLD = { has: () => true };
const GLYPHS = { same: ' ', removed: '-', added: '+' };

const diffBytes = (...sides) => diffValues(...sides.map((bytes) => bytes && inspectValue(bytes)));
const diff = (before, after) =>
  diffBytes(...[before, after].map((text) => (text === null ? null : encodeUtf8(text))));
const rowsOf = (before, after, options) => drain(diff(before, after).rows(options)).items;

function describeRow(row) {
  if (row.kind === 'fold') return `fold ${row.lines} ${row.path}`;
  if (!row.spans) return row.kind;
  return (
    GLYPHS[row.kind] + row.spans.map(({ text, marked }) => (marked ? `«${text}»` : text)).join('')
  );
}
const shown = (...sides) => rowsOf(...sides).map(describeRow);
const changes = (...sides) => shown(...sides).filter((row) => /^[-+]/.test(row));

const users = (count) =>
  JSON.stringify(Array.from({ length: count }, (_, id) => ({ id, name: `user ${id}, "x"` })));

describe('JSON', () => {
  test('on one line reads a field a line, folded around the change', () => {
    const before =
      '{"a":1,"b":2,"c":3,"flags":{"id":12345678901234567890,"on":false},"x":1,"y":2,"z":3}';
    expect(shown(before, before.replace('false', 'true'))).toEqual([
      'fold 3 $.flags',
      ' "c": 3,',
      ' "flags": {',
      ' "id": 12345678901234567890,',
      '-"on": «false»',
      '+"on": «true»',
      ' },',
      ' "x": 1,',
      ' "y": 2,',
      'fold 2 null',
    ]);
  });

  test('that is reformatted and changed shows both', () => {
    const rows = shown('{"a":1,"b":2}', '{\n  "a": 1,\n  "b": 3\n}');
    expect(rows).toContain('respaced');
    expect(rows).toContain('+"b": «3»');
  });

  test('gives back both sides, and never calls two texts alike', () => {
    fc.assert(
      fc.property(jsonText, jsonText, (before, after) => {
        fc.pre(before !== after);
        const rows = rowsOf(before, after, { unfolded: EVERY_FOLD });
        const side = (other) =>
          compactJson(
            rows
              .filter((row) => row.spans && row.kind !== other)
              .map(rowText)
              .join('')
              .replaceAll('·', ' '),
          );
        expect([side('added'), side('removed')]).toEqual([before, after].map(compactJson));
        expect(rows.some((row) => row.kind !== 'same')).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('with only its whitespace changed says so, wherever that is', () => {
    fc.assert(
      fc.property(jsonText, (text) => {
        fc.pre(text !== compactJson(text));
        expect(shown(text, compactJson(text))).toContain('respaced');
      }),
      { seed: 2, numRuns: 300 },
    );
    const large = users(20_000);
    expect(shown(large, large.replace('"id":15000', '"id": 15000'))).toContain('respaced');
    expect(shown(large, `${large}\n`)).toContain('respaced');
    expect(shown(large, ` ${large}`)).toContain('respaced');
  });

  test('that is large shows each edit, and only a few rows besides', () => {
    const before = users(30_000);
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(29_999), { minLength: 1, maxLength: 6 }), (ids) => {
        const after = ids.reduce(
          (text, id) => text.replace(`user ${id},`, `administrator ${id},`),
          before,
        );
        const rows = shown(before, after);
        expect(rows.filter((row) => row.startsWith('+'))).toEqual(
          ids.sort((a, b) => a - b).map((id) => `+"name": "«administrator» ${id}, \\"x\\""`),
        );
        expect(rows.length).toBeLessThan(80);
      }),
      { seed: 3, numRuns: 15 },
    );
  });

  test('changed throughout stays lined up from block to block', () => {
    const before = users(3_000);
    expect(changes(before, before.replaceAll('user', 'guest'))).toHaveLength(6_000);
  });
});

describe('text', () => {
  test.each([
    ['a b', 'a  b', ['-a b', '+a «·»b']],
    ['a', 'a\n', ['-a', '+a«‹LF›»']],
    ['a\r\n', 'a\n', ['-a«‹CR›»', '+a']],
    ['a\n', 'a\n\n', ['+«‹LF›»']],
    ['a', '\ufeffa', ['-a', '+«‹BOM›»a']],
    ['a b', 'a\u00a0b', ['-a«·»b', '+a«‹U+00A0›»b']],
    ['x 😀', 'x 😁', ['-x «😀»', '+x «😁»']],
    ['{"a":1}', '{"a":1', ['-{"a":1«}»', '+{"a":1']],
    [null, 'new', ['+new']],
    ['old', null, ['-old']],
  ])('%j to %j', (before, after, rows) => {
    expect(changes(before, after)).toEqual(rows);
  });

  test('names a change of line ends or of the byte-order mark', () => {
    expect(diff('\ufeff[\r\n1]', '[\n1]').notes).toEqual([
      'A leading byte-order mark is removed',
      'Line ends change from CRLF to LF',
    ]);
  });

  test('always has something to see when it differs', () => {
    const text = fc
      .array(fc.constantFrom('a', ' ', '\n', '\r', '\t', '\ufeff'), { maxLength: 8 })
      .map((p) => p.join(''));
    fc.assert(
      fc.property(text, text, (before, after) => {
        fc.pre(before !== after);
        const rows = rowsOf(before, after);
        const side = (kind) => rows.filter((row) => row.kind === kind).map(rowText);
        expect(side('removed')).not.toEqual(side('added'));
        expect([...side('removed'), ...side('added')].join('').trim()).not.toBe('');
      }),
      { seed: 4, numRuns: 2000 },
    );
  });

  test('on one very long line shows the change and leaves out the rest', () => {
    const filler = 'lorem ipsum '.repeat(100_000);
    const [removed, added, ...others] = shown(`${filler}old ${filler}`, `${filler}new ${filler}`);
    expect(removed).toMatch(/^- ⋯ 1,199,880 unchanged characters ⋯ .*«old»/);
    expect(added).toContain('«new»');
    expect(others).toEqual([]);
  });
});

test('the changed ranges turn one text into the other, however it repeats', () => {
  const block = fc.tuple(
    fc.constantFrom('a', 'ab', 'line\n', users(40)),
    fc.integer({ min: 1, max: 900 }),
  );
  const text = fc
    .array(block, { maxLength: 6 })
    .map((blocks) =>
      blocks.map(([piece, times]) => piece.repeat(piece.length > 9 ? 1 : times)).join(''),
    );
  fc.assert(
    fc.property(text, text, (before, after) => {
      let rebuilt = '';
      let at = 0;
      for (const { from, to, newFrom, newTo } of changedRanges(before, after)) {
        rebuilt += before.slice(at, from) + after.slice(newFrom, newTo);
        at = to;
      }
      return rebuilt + before.slice(at) === after;
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('binary values are described, and equal values are the same', () => {
  const bytes = Uint8Array.of(0xff, 1, 2, 3, 4, 5);
  expect(diffBytes(bytes.subarray(0, 5), bytes.slice(0, 5)).kind).toBe('same');
  expect(diffBytes(bytes, bytes.with(5, 9)).kind).toBe('binary');
  expect(diffBytes(bytes, bytes.with(2, 9)).kind).toBe('binary');
  expect(diffBytes(bytes, encodeUtf8('{}'))).toMatchObject({
    before: { type: 'binary' },
    after: { type: 'json' },
  });
  expect(diff('a', 'a').kind).toBe('same');
});

test('other binary shows the rows of hex that differ, and only those', () => {
  const bytes = Uint8Array.from({ length: 200_003 }, (_, at) => 0xff - (at % 4));
  const rows = (after) => drain(diffBytes(bytes, after).rows()).items;
  expect(rows(bytes.with(100_001, 0x41)).map((row) => row.count ?? describeRow(row))).toEqual([
    100_000,
    '-186a0  ff «fe» fd fc ff fe fd fc  ........',
    '+186a0  ff «41» fd fc ff fe fd fc  .A......',
    99_995,
  ]);
  expect(rows(bytes.subarray(0, -4)).map(describeRow)).toEqual([
    'skip',
    '-30d38  ff fe fd fc ff fe fd «fc»  ........',
    '+30d38  ff fe fd fc ff fe fd     .......',
    '-30d40  «ff» «fe» «fd»                 ...',
  ]);
});

describe('encoded values', () => {
  const decoded = (...sides) => drain(diffBytes(...sides).decoded()).result;

  test('are compared decoded', () => {
    const { layers, difference } = decoded(gzipSync('{"price":10}'), gzipSync('{"price":12}'));
    expect(layers).toEqual({ before: ['gzip'], after: ['gzip'] });
    expect(drain(difference.rows()).items.map(describeRow)).toEqual([
      ' {',
      '-"price": «10»',
      '+"price": «12»',
      ' }',
    ]);
  });

  test('tell a change of encoding from a change of content', () => {
    expect(decoded(deflateSync('{"a":1}'), encodeUtf8('{"a":1}'))).toEqual({
      layers: { before: ['deflate'], after: [] },
      breaksJson: false,
      difference: { kind: 'same' },
    });
    expect(decoded(gzipSync('{"a":1}'), gzipSync('{"a":1')).breaksJson).toBe(true);
  });

  test('stand as they are if damaged, or if base64 only by their alphabet', () => {
    expect(decoded(gzipSync('one').subarray(0, 14), null)).toBeNull();
    expect(decoded(encodeUtf8('kR9v/2Zq+Xw8Lm3TgH7pYb1N'), null)).toBeNull();
  });
});
