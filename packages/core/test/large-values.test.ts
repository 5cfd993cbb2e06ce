import { expect, test } from 'vitest';
import { planExpiration, planRename, readRecords } from '../src';
import { signedInApp } from './support/app';
import { confirm, numberedKeys, summaryOf, under } from './support/runs';

const MIB = 1024 * 1024;

// Listings give no sizes, so small values first make a job take many keys at a time.
const smallThenLarge = (count, size) => [
  ...numberedKeys(40, 'k:a'),
  ...numberedKeys(count, 'k:b').map(([name]) => [name, 'x'.repeat(size)]),
];

test.each([
  ['a change of expiration', planExpiration, { expiry: { expiration: null, ttl: 600 } }, 46],
  ['a rename', planRename, { prefix: 'moved:' }, 92],
])('%s sends large values alone, though small ones came first', async (_, planner, input, done) => {
  const app = await signedInApp({ keys: smallThenLarge(6, 3 * MIB) });
  const selection = { namespace: app.namespace, scope: under('k:') };
  const run = await confirm(app, planner(app.api, { ...selection, ...input }));
  expect(summaryOf(run)).toEqual({ state: 'done', done });
  const sizes = app.standIn.requests('write').map(({ bodySize }) => bodySize);
  expect(Math.max(...sizes)).toBeLessThan(5 * MIB);
});

test('reading ahead holds no more than 32 MB of them', async () => {
  const keys = smallThenLarge(6, 7 * MIB);
  const { api, namespace, settle } = await signedInApp({ keys });
  const entries = keys.map(([name]) => ({ name, expiration: null, metadata: null }));
  let [held, most, count] = [0, 0, 0];
  async function send(...call) {
    const reply = await api.send(...call);
    most = Math.max(most, (held += reply.bytes?.length ?? 0));
    return reply;
  }
  async function readAll() {
    const reading = readRecords({ ...api, send }, namespace, entries, { reader: 'exact' });
    for await (const results of reading) {
      for (const { record } of results) held -= record.value.length;
      count += results.length;
      await new Promise((resolve) => api.clock.setTimer(1000, resolve));
    }
  }
  await settle(readAll());
  expect(count).toBe(46);
  expect(most).toBeLessThanOrEqual(32 * MIB);
});
