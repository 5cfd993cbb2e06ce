import { expect, test } from 'vitest';
import { findInParts, splitIntoParts } from './text-parts';

test.each(['', 'short', 'a line\n'.repeat(20_000), `x${'😀'.repeat(50_000)}`])(
  'parts are small and whole, and add up to the text (%#)',
  (text) => {
    const parts = splitIntoParts(text);
    expect(parts.join('')).toBe(text);
    expect(parts.every((part) => part.length <= 20_000 && part.isWellFormed())).toBe(true);
  },
);

test('find goes from match to match, across a cut, and round again', () => {
  const parts = [`${'.'.repeat(100)}Tent tent te`, 'nt', 'a (tent)'];
  const places = [{ index: 0, offset: 0 }];
  for (let i = 0; i < 5; i++) places.push(findInParts(parts, 'tent', places.at(-1)));
  expect(places.slice(1)).toEqual([
    { index: 0, offset: 60, match: 100 },
    { index: 0, offset: 65, match: 105 },
    { index: 0, offset: 70, match: 110 },
    { index: 2, offset: 0, match: 3 },
    { index: 0, offset: 60, match: 100 },
  ]);
  expect(findInParts(parts, '(hut', places[0])).toBeNull();
});
