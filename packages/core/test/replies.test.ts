import fc from 'fast-check';
import { expect, test } from 'vitest';
import { KvError, listScope } from '../src';
import { keyPages } from '../src/cloudflare/reads';
import { signedInApp } from './support/app';

async function listAll({ api, namespace }) {
  const names = [];
  for await (const page of listScope(keyPages(api, namespace), { kind: 'prefix', prefix: '' })) {
    names.push(...page.map(({ name }) => name));
  }
  return names;
}

test.each([
  [401, 10000, 'no-access'],
  [403, 10000, 'no-access'],
  [403, 9109, 'no-access'],
  [400, 9106, 'no-access'],
  [400, 7003, 'bad-account'],
  [404, 10013, 'namespace-missing'],
  [400, 10013, 'namespace-missing'],
  [400, 10012, 'rejected'],
  [405, 10405, 'no-route'],
  [405, 10000, 'no-route'],
  [413, 1, 'too-large'],
  [429, 10048, 'quota'],
  [403, 10048, 'quota'],
  [429, 971, 'throttled'],
  [429, 10000, 'throttled'],
  [500, 10000, 'server'],
])('status %i with code %i is "%s"', async (status, code, kind) => {
  const app = await signedInApp();
  app.standIn.inject(
    { kind: 'error', status, code, message: 'No' },
    { on: 'list-keys', times: Infinity },
  );
  await expect(app.settle(listAll(app))).rejects.toMatchObject({ kind });
});

test.each([
  '',
  '<html>Sign in to the hotel’s Wi-Fi</html>',
  'null',
  '[]',
  '{"success":true}',
  '{"success":true,"result":[null]}',
  '{"success":true,"result":[{"name":1}]}',
  '{"success":true,"result":[{"name":"a"}',
  '['.repeat(100_000),
])('a 200 that is not a listing is no empty namespace, case %#', async (body) => {
  const app = await signedInApp();
  app.standIn.inject({ kind: 'reply', status: 200, body }, { times: Infinity });
  await expect(app.settle(listAll(app))).rejects.toMatchObject({ kind: 'bad-reply' });
  expect(app.access()).toEqual(['write', 'write']);
});

test('any reply at all ends in a KvError or a result', async () => {
  const loose = fc.jsonValue({ maxDepth: 2 });
  const envelope = fc.record({
    success: fc.boolean(),
    errors: loose,
    result: loose,
    result_info: loose,
  });
  const body = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    envelope.map((it) => JSON.stringify(it)),
  );
  const status = fc.constantFrom(200, 204, 302, 400, 401, 404, 429, 500);
  const header = fc.oneof(fc.string(), fc.integer().map(String));
  const headers = fc.record({ 'retry-after': header, ratelimit: header });
  await fc.assert(
    fc.asyncProperty(fc.record({ status, body, headers }), async (reply) => {
      const app = await signedInApp();
      app.standIn.inject({ kind: 'reply', ...reply }, { times: Infinity });
      const ended = await app.settle(listAll(app).catch((error) => error));
      expect(
        Array.isArray(ended) || (ended instanceof KvError && ended.kind !== 'unexpected'),
      ).toBe(true);
      await app.settle(app.session.refresh(), 7 * 86_400_000);
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('a page of no keys with a cursor is not the end', async () => {
  const app = await signedInApp({ keys: [['a', '1']] });
  app.standIn.inject({ kind: 'short-page', size: 0 }, { times: 3 });
  expect(await app.settle(listAll(app))).toEqual(['a']);
});

test('a cursor that never ends is given up, within the budget', async () => {
  const app = await signedInApp({ keys: [['a', '1']] });
  app.standIn.inject({ kind: 'endless-cursor' }, { times: Infinity });
  await expect(app.settle(listAll(app))).rejects.toThrow('never ends');
  expect(app.standIn.requests().length).toBeLessThan(600);
});
