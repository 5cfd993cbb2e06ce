import { expect, test } from 'vitest';
import { accountTag, createVault } from '../src';
import { createDevice } from './support/vault-device';

const asText = (text) => text;

async function start(device) {
  const vault = createVault(device);
  await vault.open();
  return vault;
}

async function deviceWith(pieces) {
  const device = createDevice();
  const vault = await start(device);
  await vault.turnOn();
  for (const [name, text] of Object.entries(pieces)) await vault.write(name, text);
  return device;
}

test('nothing is stored while it is off, and nothing is left once it is erased', async () => {
  const device = createDevice();
  const vault = await start(device);
  expect(await vault.write('a', 'early')).toBe(0);
  expect([device.pieces.size, device.key]).toEqual([0, null]);

  await vault.turnOn();
  void vault.write('a', 'under way');
  void vault.erase();
  await vault.write('b', 'late');
  expect([device.pieces.size, device.key]).toEqual([0, null]);
  expect(vault.state).toEqual({ isOn: false, problem: null });
});

test('a piece comes back whole at the next start, and is not stored in plain text', async () => {
  const text = '\ufeffMarked \0 \u{1f511}';
  const device = await deviceWith({ a: text });
  expect(Buffer.concat([...device.pieces.values()]).includes('Marked')).toBe(false);
  expect(await (await start(device)).read('a', asText)).toBe(text);
});

test.each([
  ['a later format', 'newer', (device) => (device.pieces.get('vault')[0] = 2)],
  ['a lost key', 'unreadable', (device) => (device.key = null)],
  ['a damaged first piece', 'unreadable', (device) => (device.pieces.get('vault')[20] ^= 1)],
  ['a device that cannot be read', 'unreadable', (device) => (device.refuses = ['read'])],
])('a store with %s is refused, and erased only on request', async (_, problem, spoil) => {
  const device = await deviceWith({ [`pins.${accountTag('one')}`]: 'kept' });
  spoil(device);
  const before = device.copy();

  const vault = await start(device);
  await vault.turnOn();
  await vault.write('a', 'new');
  await vault.removeAccounts(['one']);
  expect(vault.state).toEqual({ isOn: false, problem });
  expect([device.pieces, device.key]).toEqual([before.pieces, before.key]);

  await vault.mend();
  expect([device.pieces.size, device.key, vault.state.problem]).toEqual([0, null, null]);
});

test.each([
  ['altered', (pieces) => (pieces.get('a')[15] ^= 1)],
  ['cut short', (pieces) => pieces.set('a', pieces.get('a').slice(0, 9))],
  ['swapped for another', (pieces) => pieces.set('a', pieces.get('b'))],
])('a piece that was %s is reported and left alone, and the rest works', async (_, spoil) => {
  const device = await deviceWith({ a: 'first', b: 'second' });
  spoil(device.pieces);
  const vault = await start(device);

  expect([await vault.read('a', asText), await vault.read('b', asText)]).toEqual([null, 'second']);
  expect(await vault.write('a', 'over it')).toBe(0);
  expect(vault.state).toEqual({ isOn: true, problem: 'damaged' });

  await vault.mend();
  expect([await vault.names(), vault.state.problem]).toEqual([['b'], null]);
});

test('a full device is reported, keeps what it had, and can still sign an account out', async () => {
  const [mine, both, other] = [['one'], ['two', 'one'], ['two']].map((ids) =>
    ['piece', ...ids.map(accountTag)].join('.'),
  );
  const device = await deviceWith({ [mine]: '1', [both]: '2', [other]: '3' });
  const vault = await start(device);
  device.refuses = ['write'];

  expect(await vault.write(other, '4')).toBe(0);
  expect([vault.state.problem, await vault.read(other, asText)]).toEqual(['not-saved', '3']);
  await vault.removeAccounts(['one']);
  expect([...device.pieces.keys()]).toEqual(['vault', other]);
});

test.each([
  ['a piece', (vault) => vault.remove(() => true)],
  ['the store', (vault) => vault.erase()],
])('%s that could not be erased is reported until it is', async (_, erase) => {
  const device = await deviceWith({ a: 'secret' });
  const vault = await start(device);
  device.refuses = ['remove'];
  await erase(vault);
  await vault.mend();
  expect(vault.state.problem).toBe('not-erased');

  device.refuses = [];
  await vault.mend();
  expect([vault.state.problem, device.pieces.has('a')]).toEqual([null, false]);
});
