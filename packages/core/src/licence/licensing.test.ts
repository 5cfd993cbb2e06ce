import { describe, expect, it } from 'vitest';
import signedByGo from '../../../../server/token/testdata/licence.json';
import { systemClock } from '../time/clock';
import { createLicensing } from './licensing';

const { token, publicKey, code } = signedByGo;
const CHECKOUT = 'POST /licenses/checkout';
const ORDER = 'GET /orders/A1';
const CHECKOUT_URL = 'https://licence.test/checkout/A1';

/** One device, which can be restarted, before a server whose replies the test sets. */
function device() {
  const stored = new Map<string, string>();
  const requests: string[] = [];
  const faults = { storageFull: false };
  const replies = new Map<string, [number, unknown]>([
    [CHECKOUT, [201, { orderId: 'A1', checkoutUrl: CHECKOUT_URL }]],
    [ORDER, [200, { state: 'pending' }]],
  ]);
  async function start({ clock = systemClock, serverUrl = 'https://licence.test' } = {}) {
    const licensing = createLicensing({
      serverUrl,
      publicKey,
      clock,
      storage: {
        get: async (key) => stored.get(key) ?? null,
        delete: async (key) => void stored.delete(key),
        async set(key, value) {
          if (faults.storageFull) throw new Error('full');
          stored.set(key, value);
        },
      },
      async fetch(url, { method, signal }) {
        const path = new URL(url).pathname;
        signal.throwIfAborted();
        requests.push(`${method} ${path}`);
        const reply = replies.get(`${method} ${path}`);
        if (!reply) throw new TypeError('Network request failed');
        const [status, body] = reply;
        return {
          status,
          text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
        };
      },
    });
    await licensing.load();
    return licensing;
  }
  const pay = (issued = token) => replies.set(ORDER, [200, { state: 'paid', token: issued }]);
  return { start, pay, stored, requests, replies, faults };
}

describe('buying', () => {
  it('collects a licence that was paid while the app was closed, and keeps it offline', async () => {
    const { start, pay, replies, stored } = device();
    expect(await (await start()).buy()).toBe(CHECKOUT_URL);
    pay();

    await (await start()).checkOrder();
    replies.clear();

    expect((await start()).state).toMatchObject({ licence: { code }, pendingOrder: null });
    expect([...stored.values()]).toEqual([token]);
  });

  it('opens one order, however often and in however many tabs Buy is tapped', async () => {
    const { start, requests } = device();
    const [tab, otherTab] = [await start(), await start()];

    await Promise.all([tab.buy(), tab.buy()]);
    expect(await otherTab.buy()).toBe(CHECKOUT_URL);

    expect(requests.filter((request) => request === CHECKOUT)).toHaveLength(1);
  });

  it('does not sell again when the earlier order was paid', async () => {
    const { start, pay } = device();
    const licensing = await start();
    await licensing.buy();
    pay();

    expect(await licensing.buy()).toBeNull();
    expect(licensing.state.licence?.code).toBe(code);
  });

  it('asks nothing and unlocks nothing without a pending order', async () => {
    const { start, pay, requests } = device();
    pay();
    const licensing = await start();

    await licensing.checkOrder();

    expect(requests).toEqual([]);
    expect(licensing.state.licence).toBeNull();
  });

  it.each([
    ['declined', 200, { state: 'declined' }],
    ['expired', 404, { error: 'no such order' }],
  ])('drops an order that is %s', async (failedOrder, status, body) => {
    const { start, replies, stored } = device();
    const licensing = await start();
    await licensing.buy();
    replies.set(ORDER, [status, body]);

    await licensing.checkOrder();

    expect(licensing.state).toEqual({ licence: null, pendingOrder: null, failedOrder });
    expect(stored.size).toBe(0);
  });

  it.each([
    ['unavailable', 404, '<h1>Not found</h1>'],
    ['unavailable', 404, { message: 'no route' }],
    ['unavailable', 502, { error: 'the payment gateway failed' }],
    ['too-many-tries', 429, { error: 'too many requests' }],
    ['untrusted', 200, { state: 'paid', token: 'a.b.c' }],
  ])('keeps the order after a reply that is %s (%i %j)', async (kind, status, body) => {
    const { start, replies } = device();
    const licensing = await start();
    await licensing.buy();
    replies.set(ORDER, [status, body]);

    await expect(licensing.checkOrder()).rejects.toMatchObject({ kind });

    expect((await start()).state).toMatchObject({ licence: null, pendingOrder: { orderId: 'A1' } });
  });

  it('opens no checkout that it could not remember, and loses no licence that it could not save', async () => {
    const { start, pay, faults } = device();
    const licensing = await start();
    faults.storageFull = true;
    await expect(licensing.buy()).rejects.toMatchObject({ kind: 'not-saved' });

    faults.storageFull = false;
    await licensing.buy();
    pay();
    faults.storageFull = true;
    await expect(licensing.checkOrder()).rejects.toMatchObject({ kind: 'not-saved' });

    faults.storageFull = false;
    await licensing.checkOrder();
    expect(licensing.state.licence?.code).toBe(code);
  });

  it('collects a paid order from a server that has moved, and replaces an unpaid one', async () => {
    const { start, pay, requests } = device();
    await (await start()).buy();

    await (await start({ serverUrl: 'https://moved.test' })).buy();
    expect(requests).toEqual([CHECKOUT, ORDER, CHECKOUT]);

    pay();
    expect(await (await start()).buy()).toBeNull();
  });

  it('refuses a checkout address that is not a web page', async () => {
    const { start, replies } = device();
    replies.set(CHECKOUT, [201, { orderId: 'A1', checkoutUrl: 'javascript:void 0' }]);

    await expect((await start()).buy()).rejects.toThrow('Purchase unavailable, try later');
  });

  it('gives up when its time runs out', async () => {
    const timeRunsOut = {
      ...systemClock,
      setTimer: (_: number, fire: () => void) => (fire(), () => {}),
    };

    await expect((await device().start({ clock: timeRunsOut })).buy()).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });
});

describe('restoring', () => {
  const LOOK_UP = 'GET /licenses/7kq2m9xd4tb1hw0cr6ne';

  it('takes a code however it is spaced', async () => {
    const { start, replies } = device();
    replies.set(LOOK_UP, [200, { token }]);

    await (await start()).redeem(' 7kq2 m9xd-4tb1\u2013hw0c r6ne\n');

    expect((await start()).state.licence?.code).toBe(code);
  });

  it('says when no licence has the code', async () => {
    const { start, replies } = device();
    replies.set(LOOK_UP, [404, { error: 'no licence has this code' }]);

    await expect((await start()).redeem(code.toLowerCase())).rejects.toMatchObject({
      kind: 'unknown-code',
    });
  });

  it.each(['', '..', 'x'.repeat(40)])(
    'never sends %j, which may be a pasted API token',
    async (typed) => {
      const { start, requests } = device();

      await expect((await start()).redeem(typed)).rejects.toMatchObject({ kind: 'malformed-code' });
      expect(requests).toEqual([]);
    },
  );
});

it('starts without a licence when its storage is damaged', async () => {
  const { start, stored } = device();
  stored.set('licence', token.slice(1)).set('pending-order', '{"orderId":');

  expect((await start()).state).toEqual({ licence: null, pendingOrder: null, failedOrder: null });
});
