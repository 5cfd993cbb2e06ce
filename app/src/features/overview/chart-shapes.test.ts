import { expect, test } from 'vitest';
import { axisTop, barsPath, linePaths, slotAt } from './chart-shapes';

const plot = { width: 40, height: 100, top: 1000 };

test.each([
  [0, 1000, 2],
  [7, 1000, 8],
  [11, 1000, 12],
  [1000, 1000, 1000],
  [1001, 1000, 1200],
  [2_700_000, 1000, 3_000_000],
  [255_000, 1024, 300 * 1024],
  [1010 * 1024, 1024, 1024 * 1024],
])('the axis for %i, in steps of %i, ends at %i', (most, base, top) => {
  expect(axisTop(most, base)).toBe(top);
});

test('the least use has a bar, and none has none', () => {
  expect(barsPath(plot, [0, 1, null, 1000], () => true).match(/M/g)).toHaveLength(2);
});

test('a line breaks at a day without a figure, and does not fall to zero', () => {
  expect(linePaths(plot, [500, 1000, null, 0]).line).toBe('M5 50L5 50L15 0M35 100L35 100');
});

test('a finger that slides off the chart stays on its first or last day', () => {
  expect([-9, 15, 40].map((x) => slotAt(plot, [1, 2, 3, 4], x))).toEqual([0, 1, 3]);
});
