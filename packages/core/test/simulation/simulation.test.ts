import { expect, test } from 'vitest';
import { failures, simulate } from './simulate';

const SEEDS_PER_TEST = 100;

test.each([1, 101])('100 seeds from %i keep every promise', async (first) => {
  const broken = [];
  for await (const failure of failures(first, SEEDS_PER_TEST)) broken.push(failure);
  expect(broken).toEqual([]);
});

test('a seed replays exactly', async () => {
  const [first, second] = [[], []];
  for (const lines of [first, second]) await simulate(7, { trace: (line) => lines.push(line) });
  expect(first.length).toBeGreaterThan(5);
  expect(second).toEqual(first);
});
