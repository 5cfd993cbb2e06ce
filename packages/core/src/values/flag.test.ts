import { expect, test } from 'vitest';
import { readFlag } from './flag';

test.each([
  ['true', 'false'],
  ['on', 'off'],
  ['ON', 'OFF'],
  ['True', 'False'],
  ['"on"', '"off"'],
  ['"true"', '"false"'],
  ['\ufeff on\r\n', '\ufeff off\r\n'],
])('%j and %j are the two states of a flag', (on, off) => {
  expect(readFlag(on)).toMatchObject({ on: true, opposite: off });
  expect(readFlag(off)).toMatchObject({ on: false, opposite: on });
});

test.each(['', '1', 'yes', 'oN', '"on', '" on"', 'on off', 'online', '[true]', 'constructor'])(
  '%j is no flag',
  (text) => expect(readFlag(text)).toBeNull(),
);
