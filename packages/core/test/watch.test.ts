import { expect, test } from 'vitest';
import { startWatch } from '../src';
import { signedInApp } from './support/app';
import { confirm, reviewEdit } from './support/runs';

const MINUTE = 60_000;

/** Opens the key `k` as a screen does, and watches it. */
async function watching(keys, options = {}) {
  const app = await signedInApp({ keys, ...options });
  app.api.store.holdKey(app.namespace, 'k');
  await app.clock.advance(2000);
  app.standIn.clearLog();
  const watch = startWatch(app.api, app.namespace, 'k');
  return { ...app, watch, state: watch.state, sent: () => app.standIn.requests(() => true) };
}

test('every kind of change is listed with its time, the newest first', async () => {
  const app = await watching([]);
  const times = [];
  for (const change of [
    () => app.store.put('k', 'off'),
    () => app.store.put('k', 'on'),
    () => app.store.put('k', 'on', { metadata: '{"v":2}', expiration: 2e9 }),
    () => app.store.delete('k'),
  ]) {
    await app.clock.advance(7000);
    change();
    times.unshift(app.clock.now());
  }
  await app.clock.advance(7000);
  expect(app.state.changes).toMatchObject([
    { kind: 'deleted', value: { before: 'on' } },
    {
      kind: 'changed',
      value: undefined,
      metadata: { before: undefined, after: '{"v":2}' },
      expiration: { before: null, after: 2e9 },
    },
    { kind: 'changed', value: { before: 'off', after: 'on' }, isOwn: false },
    { kind: 'created', value: { after: 'off' } },
  ]);
  for (const [at, change] of app.state.changes.entries()) {
    expect(Math.abs(change.at - times[at])).toBeLessThan(6000);
  }
});

test.each([true, false])(
  'it counts its reads, never lists, and ends after ten minutes (expiration header: %s)',
  async (expirationHeader) => {
    const app = await watching([['k', 'v', { expiration: 2e9 }]], {
      switches: { expirationHeader },
    });
    await app.clock.advance(60 * MINUTE);
    expect(app.state).toMatchObject({ ended: 'time', count: 0, reads: app.sent().length });
    expect(app.state.reads).toBeGreaterThan(200);
    expect(app.state.reads).toBeLessThanOrEqual(240);
    expect(app.standIn.requests('list-keys')).toEqual([]);
  },
);

test('it reads nothing out of sight, in the background or once stopped', async () => {
  const app = await watching([['k', 'v']]);
  const { status } = app.connection;
  const readsInAMinute = async (change) => {
    change();
    await app.clock.advance(1000);
    app.standIn.clearLog();
    await app.clock.advance(MINUTE);
    return app.sent().length;
  };
  expect(await readsInAMinute(() => app.watch.setInSight(false))).toBe(0);
  expect(await readsInAMinute(() => app.watch.setInSight(true))).toBeGreaterThan(20);
  expect(await readsInAMinute(() => (status.foreground = false))).toBe(0);
  status.foreground = true;
  expect(await readsInAMinute(app.watch.stop)).toBe(0);
});

test("the app's own write is one change, however long Cloudflare lags", async () => {
  const app = await watching([['k', 'old']], { switches: { readLagMs: 40_000 } });
  await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
  await app.clock.advance(2 * MINUTE);
  expect(app.state.changes).toMatchObject([
    { value: { before: 'old', after: 'mine' }, isOwn: true },
  ]);
});

test('it outlasts a passing fault, and ends at a spent quota', async () => {
  const app = await watching([['k', 'v']]);
  const mend = app.standIn.inject({ kind: 'html', status: 502 }, { times: Infinity });
  await app.clock.advance(MINUTE);
  expect(app.state).toMatchObject({ ended: null, failure: { kind: 'server' } });
  mend();
  await app.clock.advance(MINUTE);
  expect(app.state.failure).toBeNull();
  app.standIn.inject({ kind: 'quota' }, { times: Infinity });
  await app.clock.advance(MINUTE);
  expect(app.state).toMatchObject({ ended: 'failed', failure: { kind: 'quota' } });
});

test.each([
  [2_000_000, 1],
  [900_000, 24],
])('a value of %i bytes is downloaded %i times', async (size, times) => {
  const app = await watching([['k', 'x'.repeat(size)]]);
  await app.clock.advance(10 * MINUTE);
  expect(app.state.ended).toBe('large');
  expect(app.standIn.requests('get-value')).toHaveLength(times);
});
