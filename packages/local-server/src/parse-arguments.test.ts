import { expect, test } from 'vitest';
import { parseArguments } from './parse-arguments';

test('--port wins over PORT, which wins over the default', () => {
  expect(parseArguments(['--port', '0'], { PORT: '9000' }).port).toBe(0);
  expect(parseArguments([], { PORT: '9000' }).port).toBe(9000);
  expect(parseArguments([], { PORT: '' }).port).toBe(4780);
});

test.each(['http', '65536', '80.5', '0x50', ''])('refuses the port %j', (port) => {
  expect(() => parseArguments([`--port=${port}`], {})).toThrow('from 0 to 65535');
});

test('names an unknown option', () => {
  expect(() => parseArguments(['--host'], {})).toThrow('--host');
});
