import { expect, test } from 'vitest';
import { planExpiration, planExport, planRename } from '../src';
import { signedInApp } from './support/app';
import { confirm, numberedKeys, summaryOf, under } from './support/runs';

const MIB = 1024 * 1024;

// Listings give no sizes, so small values first make a job take many keys at a time.
const smallThenLarge = (count, size) => [
  ...numberedKeys(40, 'k:a'),
  ...numberedKeys(count, 'k:b').map(([name]) => [name, 'x'.repeat(size)]),
];

test.each([
  ['a change of expiration', planExpiration, { expiry: { expiration: null, ttl: 600 } }],
  ['a rename', planRename, { prefix: 'moved:' }],
])('%s sends large values alone, though small ones came first', async (_, planner, input) => {
  const app = await signedInApp({ keys: smallThenLarge(6, 3 * MIB) });
  const selection = { namespace: app.namespace, scope: under('k:') };
  const run = await confirm(app, planner(app.api, { ...selection, ...input }));
  expect(summaryOf(run)).toEqual({ status: 'done', done: 46 });
  const sizes = app.standIn.requests('write').map(({ bodySize }) => bodySize);
  expect(Math.max(...sizes)).toBeLessThan(5 * MIB);
});

test('reading ahead holds no more than 32 MB of them', async () => {
  const app = await signedInApp({ keys: smallThenLarge(12, 7 * MIB) });
  const { api, namespace } = app;
  let [held, most] = [0, 0];
  async function send(accountId, request) {
    const reply = await api.send(accountId, request);
    most = Math.max(most, (held += request.raw ? (reply.bytes?.length ?? 0) : 0));
    return reply;
  }
  async function append(records) {
    await new Promise((resolve) => api.clock.setTimer(1000, resolve));
    for (const { value } of records) held -= value.length;
  }
  const planning = planExport(api, { namespace, scope: under('k:') });
  const file = { append, close() {} };
  const run = await confirm({ ...app, api: { ...api, send } }, planning, { file });
  expect(summaryOf(run)).toEqual({ status: 'done', done: 52 });
  expect(most).toBeLessThanOrEqual(32 * MIB);
});
