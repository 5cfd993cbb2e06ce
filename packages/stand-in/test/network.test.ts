import { expect, onTestFinished, test } from 'vitest';
import { serve } from '../src/node';
import { OK, setUp } from './set-up';

test('call 1,201 blocks all of the user’s tokens for five minutes', async () => {
  const { standIn, clock, call } = setUp();
  standIn.rateLimit.spend(1199);
  await clock.advance(200_000);
  expect((await call('GET', 'keys')).headers.get('Ratelimit')).toBe('"default";r=0;t=100');
  expect((await call('GET', 'keys')).headers.get('Retry-After')).toBe('300');
  await clock.advance(299_000);
  expect((await call('GET', 'keys', '', { token: standIn.tokens.readOnly })).status).toBe(429);
  await clock.advance(1000);
  expect((await call('GET', 'keys')).outcome).toEqual(OK);
});

test('the limits for one key and for one second hold when switched on', async () => {
  const { standIn, call } = setUp({ switches: { sameKeyLimit: true, burstLimit: true } });
  for (const name of 'aba') await call('PUT', `values/${name}`, 'v');
  for (let i = 0; i < 198; i++) await call('GET', 'keys');
  expect(standIn.requests().flatMap(({ status }, i) => (status === 429 ? [i] : []))).toEqual([
    2, 200,
  ]);
});

test('a bulk call pays for each key, and a listing does not', async () => {
  const { clock, call } = setUp({ latency: { perRequestMs: 80, perKeyMs: 2 } });
  const start = clock.now();
  await call(
    'PUT',
    'bulk',
    [...'abc'].map((key) => ({ key, value: '' })),
  );
  await call('GET', 'keys');
  expect(clock.now() - start).toBe(86 + 80);
});

test.each([false, true])('a lost connection can come after the write (%s)', async (applied) => {
  const { standIn, namespace, call } = setUp();
  standIn.inject({ kind: 'drop', applied });
  await expect(call('PUT', 'values/k', 'v')).rejects.toThrow('Network request failed');
  expect(namespace.names()).toEqual(applied ? ['k'] : []);
});

test('an abort frees the caller of a held reply, and the write stands', async () => {
  const { standIn, namespace, call } = setUp();
  const controller = new AbortController();
  void standIn.hold({ on: 'write' }).reached.then(() => controller.abort());
  await expect(call('PUT', 'values/k', 'v', { signal: controller.signal })).rejects.toThrow(
    'Aborted',
  );
  expect(namespace.names()).toEqual(['k']);
});

test('over HTTP the switches and faults reach a real client', async () => {
  const { standIn, namespace, namespaces } = setUp();
  namespace.put('k', 'value');
  const server = await serve(standIn);
  onTestFinished(() => server.close());
  const headers = { authorization: `Bearer ${standIn.tokens.readOnly}` };
  const get = (method = 'GET') =>
    fetch(`${server.apiBaseUrl}${namespaces}/${namespace.id}/values/k`, { method, headers });

  const plain = await get();
  expect(plain.headers.get('content-length')).toBe('5');
  expect(plain.headers.get('date')).toBe('Fri, 15 Jan 2027 12:00:00 GMT');
  expect(plain.headers.has('access-control-allow-origin')).toBe(false);
  expect((await get('OPTIONS')).status).toBe(405);

  standIn.switches.contentLength = false;
  expect((await get()).headers.has('content-length')).toBe(false);
  for (const kind of ['drop', 'cut'] as const) {
    standIn.inject({ kind });
    await expect(get().then((response) => response.text())).rejects.toThrow();
  }
});

test('a watcher hears of each change that a request makes, and of no other', async () => {
  const { standIn, namespace, call } = setUp();
  const heard = [];
  standIn.watch((request, { title }, name) => heard.push([request.call, title, name]));
  standIn.inject({ kind: 'unsuccessful', keys: (name) => name === 'b' });
  namespace.put('seeded', 'v');
  await call(
    'PUT',
    'bulk',
    [...'ab'].map((key) => ({ key, value: '' })),
  );
  await call('DELETE', 'values/a');
  await call('PUT', '', { title: 'RENAMED' });
  expect(heard).toEqual([
    ['bulk-put', 'TEST', 'a'],
    ['delete-value', 'TEST', 'a'],
    ['rename-namespace', 'RENAMED', undefined],
  ]);
});
