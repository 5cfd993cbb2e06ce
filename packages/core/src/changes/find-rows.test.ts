import { expect, it } from 'vitest';
import { systemClock } from '../time/clock';
import { branchTotals, findRows } from './find-rows';

const pace = { clock: systemClock };
const totalsOf = (names) =>
  branchTotals(names.length, (row) => (names[row] === 'skipped' ? null : names[row]), pace);

it.each([
  [[], []],
  [
    ['a:1', 'b/1', 'b/2', 'c'],
    [
      ['b/', 2],
      ['a:', 1],
      [null, 1],
    ],
  ],
  [
    ['u:1:a', 'u:1:b', 'u:10:a', 'skipped'],
    [
      ['u:1:', 2],
      ['u:10:', 1],
    ],
  ],
  [['u:1', 'u:2'], [['u:', 2]]],
  [
    ['__proto__:1', ':x'],
    [
      ['__proto__:', 1],
      [':', 1],
    ],
  ],
])('totals %j at the first level where the names part', async (names, expected) => {
  const totals = await totalsOf(names);
  expect(totals.map(({ prefix, count }) => [prefix, count])).toEqual(expected);
});

it('gives no totals for a level of IDs', async () => {
  const names = Array.from({ length: 1001 }, (_, id) => `user:${id}:profile`);
  expect(await totalsOf(names)).toEqual([]);
});

it('finds no more rows than were asked for', async () => {
  const matches = (row) => row !== 1;
  expect(await findRows(4, { matches, limit: 2 }, pace)).toEqual([0, 2]);
});
