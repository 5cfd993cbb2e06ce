import { expect, test } from 'vitest';
import { safeFileName } from './safe-file-name';

test.each([
  ['CONFIG-2027-01-06.json', 'CONFIG-2027-01-06.json'],
  ['assets/a/b.png', 'assets-a-b.png'],
  ['../../up', 'up'],
  ['..', 'file'],
  ['', 'file'],
  ['a%2Fb?c#d\n', 'a-2Fb-c-d'],
  ['photo\u202Egnp.exe', 'photo-gnp.exe'],
  ['設定.json', '設定.json'],
])('%j is saved as %j', (name, saved) => expect(safeFileName(name)).toBe(saved));

test('a long name fits a file system and keeps its ending', () => {
  const name = safeFileName(`${'𠀀'.repeat(500)}-2027-01-06-incomplete.json`);
  expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
  expect(name).toMatch(/-2027-01-06-incomplete\.json$/);
});
