import { expect, it } from 'vitest';
import { narrowed } from './value-line';

it.each([
  ['off', 'on', 'off', 'on'],
  ['https://example.com/a', 'https://example.com/b', '…e.com/a', '…e.com/b'],
  [
    'a long value that is new',
    'another long value',
    'a long value that is new',
    'another long value',
  ],
  ['😀😀😀😀😀😀😀😀😀x1', '😀😀😀😀😀😀😀😀😀x2', '…😀😀😀x1', '…😀😀😀x2'],
])('keeps the difference between %s and %s in sight', (before, after, ...expected) => {
  expect(Object.values(narrowed({ before, after }, 18))).toEqual(expected);
});
