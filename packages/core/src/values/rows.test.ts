import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drain, rowText } from '../../test/support/value-helpers';
import { hasUnixTimes, hexRows, textRows, withDates } from '..';

const shown = (rows) => drain(rows).items.map(rowText);

test('text is shown a line a row, with what is invisible spelled out', () => {
  expect(shown(textRows('\ufeffa\r\n\nb\rc\u202e\0\n'))).toEqual([
    '‹BOM›a',
    '',
    'b‹CR›c‹U+202E›‹U+0000›',
  ]);
});

test('a one-line value shows the whitespace at its edges', () => {
  expect(shown(textRows(' a token \r\n'))).toEqual(['·a token·‹CR›‹LF›']);
  expect(shown(textRows('\t'))).toEqual(['→']);
  expect(shown(textRows('a\u3000b\u205fc\u3000'))).toEqual(['a\u3000b‹U+205F›c‹U+3000›']);
});

test('a long line takes several rows, and no character is cut in two', () => {
  const line = fc.array(fc.constantFrom('a', '😀', 'é'), { minLength: 700, maxLength: 3000 });
  fc.assert(
    fc.property(line, (characters) => {
      const rows = drain(textRows(characters.join(''))).items;
      expect(rows.map(rowText).join('')).toBe(characters.join(''));
      expect(rows.every((row) => rowText(row).isWellFormed())).toBe(true);
      expect(rows.map((row) => row.continued)).toEqual(rows.map((_, i) => i > 0));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a hex dump keeps its columns on a short last row', () => {
  expect(shown(hexRows(Uint8Array.of(0, 0x41, 0xff, 0x7e, 0x20), 4))).toEqual([
    '0000  00 41 ff 7e  .A.~',
    '0004  20            ',
  ]);
});

test('Unix times in seconds and milliseconds get their dates, and IDs do not', () => {
  const [row] = drain(textRows('1767225600 at 1767225660000, id-1767225600 17672256001')).items;
  expect(
    withDates(row)
      .spans.slice(1)
      .map((span) => span.text.trim()),
  ).toEqual(['2026-01-01 00:00:00 UTC', '2026-01-01 00:01:00 UTC']);
  expect(hasUnixTimes('{"id":12345678901234567890}')).toBe(false);
  expect(hasUnixTimes('{"at":1767225600}')).toBe(true);
});
