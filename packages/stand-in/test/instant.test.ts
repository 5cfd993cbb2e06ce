import { expect, test } from 'vitest';
import { OK, setUp } from './set-up';

function setUpInstant(count = 0) {
  const context = setUp();
  context.namespace.mode = 'instant';
  for (let i = 0; i < count; i++) context.namespace.put(`k${i}`, '');
  return context;
}

test('each key written or deleted and each listing costs ten cents', async () => {
  const { namespace, clock, call } = setUpInstant();
  await call(
    'PUT',
    'bulk',
    ['a', 'b', 'c'].map((key) => ({ key, value: '1' })),
  );
  await clock.advance(1000);
  await call('DELETE', 'values/a');
  await call('GET', 'keys');
  await call('POST', 'bulk/get', { keys: ['b', 'c'] });
  expect(namespace.operations).toEqual({ reads: 2, writes: 3, deletes: 1, lists: 1 });
  expect(namespace.dollarsSpent()).toBe(0.5);
});

test('a listing has no pages', async () => {
  const { listAll } = setUpInstant(1500);
  expect((await listAll('limit=10')).map((page) => page.length)).toEqual([1500]);
});

test('a second write request within a second is throttled, and costs nothing', async () => {
  const { namespace, clock, call } = setUpInstant();
  await call('PUT', 'values/a', '1');
  expect((await call('POST', 'bulk/delete', ['b'])).outcome).toEqual([429, 971]);
  await clock.advance(1000);
  expect((await call('PUT', 'values/b', '1')).outcome).toEqual(OK);
  expect(namespace.dollarsSpent()).toBe(0.2);
});

test.each([
  ['a name of 300 bytes', { key: 'é'.repeat(150), value: '' }, OK],
  ['a name of 301 bytes', { key: `${'é'.repeat(150)}a`, value: '' }, [414, 10001]],
  ['metadata', { key: 'k', value: '', metadata: 0 }, [400, 10001]],
  ['1 MB with its name', { key: 'k', value: 'v'.repeat(999_999) }, OK],
  ['a byte more', { key: 'k', value: 'v'.repeat(1_000_000) }, [413, 10001]],
])('a record with %s', async (_, record, outcome) => {
  const { namespace, call } = setUpInstant();
  expect((await call('PUT', 'bulk', [record])).outcome).toEqual(outcome);
  expect(namespace.names()).toEqual(outcome === OK ? [record.key] : []);
});

test('a full namespace takes an overwrite, but no new key', async () => {
  const { call } = setUpInstant(10_000);
  expect((await call('PUT', 'values/new', '1')).outcome).toEqual([400, 10001]);
  expect((await call('PUT', 'values/k0', '1')).outcome).toEqual(OK);
});
