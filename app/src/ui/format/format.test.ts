import { expect, test } from 'vitest';
import { formatBytes, formatCount, formatQuantity } from './numbers';
import { formatDuration, formatRelative } from './time';

const [second, minute, hour, day] = [1000, 60_000, 3_600_000, 86_400_000];

test('counts are grouped and their nouns agree', () => {
  expect([0, 999, 1000, 1_234_567].map(formatCount)).toEqual(['0', '999', '1,000', '1,234,567']);
  expect(formatQuantity(1, 'key')).toBe('1 key');
  expect(formatQuantity(2500, 'branch', 'branches')).toBe('2,500 branches');
});

test.each([
  [0, '0 bytes'],
  [1, '1 byte'],
  [1025, '1,025 bytes'],
  [4096, '4 KB'],
  [4300, '4.2 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [25 * 1024 ** 2, '25 MB'],
  [1.5 * 1024 ** 3, '1.5 GB'],
])('%d bytes read as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

test.each([
  [-5, '0 s'],
  [1, '1 s'],
  [59_001, '1 min'],
  [200 * second, '3 min 20 s'],
  [hour + 59 * second, '1 h'],
  [day + 2 * hour, '1 d 2 h'],
])('a duration of %d ms reads as %s', (ms, text) => expect(formatDuration(ms)).toBe(text));

test.each([
  [0, 'now'],
  [45 * second, 'in 45 s'],
  [hour - 2 * second, 'in 1 h'],
  [3 * hour, 'in 3 h'],
  [-5 * minute, '5 min ago'],
  [3650 * day, 'in 3,650 d'],
])('%d ms from now reads as %s', (ms, text) => expect(formatRelative(ms, 0)).toBe(text));
