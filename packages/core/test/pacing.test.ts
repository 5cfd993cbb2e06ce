import { describe, expect, test } from 'vitest';
import { withOptions } from '../src';
import { secondsToSend } from '../src/cloudflare/pacer';
import { keyPages } from '../src/cloudflare/reads';
import { busiestWindow, signedInApp } from './support/app';

const list = ({ api, namespace }, options = {}) =>
  keyPages(withOptions(api, options), namespace)({ prefix: '' });
const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const gaps = ({ standIn }) =>
  standIn
    .requests('list-keys')
    .map(({ at }, i, all) => at - all[i - 1]?.at)
    .slice(1);

describe('the budget', () => {
  test('3,000 calls under two credentials stay within one user’s limits', async () => {
    const app = await signedInApp({ switches: { burstLimit: true } });
    await app.signInWithOAuth();
    await app.settle(
      times(3000, (_, i) => list({ ...app, namespace: i % 2 ? app.namespace : app.other })),
    );
    expect(app.standIn.requests(({ status }) => status === 429)).toEqual([]);
    expect(busiestWindow(app.standIn, 300_000)).toBeLessThanOrEqual(1000);
  });

  test('it yields when the dashboard has used most of the limit', async () => {
    const app = await signedInApp();
    app.standIn.rateLimit.spend(1000);
    const worker = async () => {
      for (let i = 0; i < 50; i++) await list(app, { background: true });
    };
    await app.settle(times(8, worker));
    expect(app.standIn.requests(({ status }) => status === 429)).toEqual([]);
    expect(busiestWindow(app.standIn, 200_000)).toBeGreaterThan(100);
  });

  test('a tap goes ahead of background work that is waiting for the budget', async () => {
    const app = await signedInApp();
    const background = times(1200, () => list(app, { background: true }));
    await app.clock.advance(20_000);
    expect(app.connection.status.waitingUntil).toBeGreaterThan(app.clock.now());
    await app.settle(list(app), 100);
    await app.settle(background);
    expect(app.connection.status.waitingUntil).toBeNull();
  });

  /** The longest wait for a key, of two calls, that is opened so often beside an endless export. */
  async function longestTap(app, everyMs) {
    const controller = new AbortController();
    const exporting = times(8, async () => {
      for (;;) await list(app, { background: true, signal: controller.signal });
    }).catch(() => {});
    let longest = 0;
    for (const end = app.clock.now() + 900_000; app.clock.now() < end;) {
      await app.clock.advance(everyMs);
      const start = app.clock.now();
      await app.settle(times(2, () => list(app)));
      longest = Math.max(longest, app.clock.now() - start);
    }
    controller.abort();
    await app.settle(exporting);
    expect(busiestWindow(app.standIn, 300_000)).toBeLessThanOrEqual(1000);
    return longest;
  }

  test('someone who opens a key every four seconds beside an export never waits', async () => {
    const app = await signedInApp();
    expect(await longestTap(app, 4000)).toBeLessThan(1000);
    expect(app.standIn.requests().length).toBeGreaterThan(2800);
  });

  test('someone faster waits for seconds, and not for the end of the window', async () => {
    expect(await longestTap(await signedInApp(), 500)).toBeLessThan(13_000);
  });

  test('an export leaves taps their share of what the dashboard has left', async () => {
    const app = await signedInApp();
    app.standIn.rateLimit.spend(700);
    expect(await longestTap(app, 5000)).toBeLessThan(1000);
  });

  test.each([500, 801, 950, 2000])('the forecast knows how long %i calls take', async (calls) => {
    const app = await signedInApp();
    await app.clock.advance(300_000);
    const start = app.clock.now();
    await app.settle(times(calls, () => list(app, { background: true })));
    expect(Math.abs((app.clock.now() - start) / 1000 - secondsToSend(calls, 0))).toBeLessThan(10);
  });
});

describe('a device clock that is turned back', () => {
  test('does not lengthen a wait, or move the server’s time', async () => {
    const app = await signedInApp();
    app.standIn.inject({ kind: 'throttle', retryAfter: 300 });
    const waiting = list(app);
    await app.clock.advance(100_000);
    app.device.aheadMs -= 3_600_000;
    await app.clock.advance(200_100);
    expect(app.api.serverNow()).toBe(app.clock.now());
    await app.settle(waiting, 1000);
  });

  test('does not stall the next call', async () => {
    const app = await signedInApp();
    await app.settle(times(400, () => list(app)));
    app.device.aheadMs -= 3_600_000;
    await app.settle(list(app), 2000);
    expect(app.api.clock.now()).toBe(app.clock.now());
  });
});

describe('a 429', () => {
  test('holds every call for as long as Retry-After says, with a countdown', async () => {
    const app = await signedInApp();
    const start = app.clock.now();
    app.standIn.inject({ kind: 'throttle', retryAfter: 300 });
    const first = list(app);
    await app.clock.advance(1000);
    const second = list(app);
    await app.clock.advance(298_000);
    expect(app.connection.status).toMatchObject({ waitingUntil: start + 300_080, online: true });
    expect(app.standIn.requests()).toHaveLength(1);
    await app.settle(Promise.all([first, second]), 2000);
  });

  test('without Retry-After backs off 1, 2, 4 and 8 seconds, then gives up', async () => {
    const app = await signedInApp();
    app.standIn.inject({ kind: 'throttle' }, { times: Infinity });
    await expect(app.settle(list(app))).rejects.toMatchObject({ kind: 'throttled' });
    expect(gaps(app)).toEqual([1080, 2080, 4080, 8080]);
  });

  test('can be cancelled while it counts down', async () => {
    const app = await signedInApp();
    const controller = new AbortController();
    app.standIn.inject({ kind: 'throttle', retryAfter: 300 });
    app.clock.setTimer(5000, () => controller.abort());
    await expect(app.settle(list(app, { signal: controller.signal }), 5000)).rejects.toMatchObject({
      kind: 'cancelled',
    });
    expect(app.connection.status.waitingUntil).toBeNull();
  });

  test('for the daily quota is never retried, and names midnight UTC', async () => {
    const app = await signedInApp();
    app.standIn.inject({ kind: 'quota' });
    await expect(app.settle(list(app))).rejects.toThrow('00:00 UTC');
    expect(app.standIn.requests()).toHaveLength(1);
    const resets = () => app.session.state.accounts.map(({ quotaResetsAt }) => quotaResetsAt);
    expect(resets()).toEqual([Date.UTC(2027, 0, 16), null]);

    await app.settle(list(app));
    expect(resets()).toEqual([null, null]);
  });
});

describe('the network', () => {
  test('15 silent seconds mean offline, and the app notices when it is back', async () => {
    const app = await signedInApp();
    const mend = app.standIn.inject({ kind: 'stall' }, { times: Infinity });
    const failure = list(app).catch((error) => error.kind);
    await app.clock.advance(14_999);
    expect(app.connection.status.online).toBe(true);
    await app.clock.advance(1);
    expect(app.connection.status.online).toBe(false);
    expect(await app.settle(failure)).toBe('offline');

    mend();
    await app.clock.advance(30_000);
    expect(app.connection.status.online).toBe(true);
  });

  test.each([
    { kind: 'drop' },
    { kind: 'cut' },
    { kind: 'stall' },
    { kind: 'html', status: 502 },
  ] as const)('a read goes on after one %j', async (fault) => {
    const app = await signedInApp({ keys: [['a', '1']] });
    app.standIn.inject(fault);
    expect((await app.settle(list(app))).keys).toHaveLength(1);
    expect(app.connection.status.online).toBe(true);
  });

  test.each([-86_400_000, -90_000, 90_000, 86_400_000])(
    'a device clock that is off by %i ms is corrected',
    async (deviceAheadMs) => {
      const { api, clock } = await signedInApp({ deviceAheadMs });
      expect(Math.abs(api.serverNow() - clock.now())).toBeLessThanOrEqual(2100);
    },
  );
});
