import { describe, expect, test } from 'vitest';
import { planDelete, planWrite, PREVIEW_LIMIT_BYTES, encodeUtf8, readKey } from '../src';
import { signedInApp } from './support/app';
import { confirm } from './support/runs';

const MB = 1024 * 1024;

/** Opens a key as a screen does, and waits for it. */
async function view({ api, namespace, settle }, name) {
  const release = api.store.holdKey(namespace, name);
  const key = api.store.openKey(namespace, name);
  await settle(key.reload());
  return { ...key, release };
}
const shownIn = async (app, name) => (await view(app, name)).state.shown;

test.each([
  '{"success":false,"errors":[{"code":10009,"message":"not found"}],"result":null}',
  '{"a":"12","b":12,"b":1e400}',
  '',
])('%j is shown as stored', async (value) => {
  const app = await signedInApp({
    keys: [['k', value, { metadata: '[9007199254740993]', expiration: 2e9 }]],
  });
  expect((await shownIn(app, 'k')).record).toEqual({
    name: 'k',
    value,
    base64: false,
    metadata: '[9007199254740993]',
    expiration: 2e9,
  });
});

test.each(['envelope', 'bare'])('a 404 (%s) is a missing key, and no error', async (missingKey) => {
  expect(await shownIn(await signedInApp({ switches: { missingKey } }), 'k')).toEqual({
    kind: 'missing',
  });
});

test.each([
  [true, 24 * MB],
  [false, null],
])(
  'a 24 MiB value is left past 5 MB, and loads when asked (Content-Length: %s)',
  async (contentLength, size) => {
    const app = await signedInApp({
      keys: [['k', 'x'.repeat(24 * MB)]],
      switches: { contentLength },
    });
    const key = await view(app, 'k');
    expect(key.state.shown).toMatchObject({ kind: 'large', size });

    let received = 0;
    const onProgress = (bytes) => (received = bytes);
    const options = { purpose: 'show', maxBytes: PREVIEW_LIMIT_BYTES, onProgress };
    await app.settle(readKey(app.api, app.namespace, { name: 'k' }, options));
    expect(received).toBeLessThanOrEqual(5 * MB);

    key.loadWhole();
    await app.settle(key.reload());
    expect(key.state.shown.value.bytes.length).toBe(24 * MB);
  },
);

test('a slow download does not time out, and can be cancelled', async () => {
  const app = await signedInApp({
    keys: [['k', 'x'.repeat(MB)]],
    latency: { bytesPerSecond: 20_000 },
  });
  const key = await view(app, 'k');
  expect(key.state.shown.value.bytes.length).toBe(MB);

  app.store.put('k', 'y'.repeat(MB));
  app.clock.setTimer(20_000, key.cancel);
  await app.settle(key.reload());
  expect(key.state).toMatchObject({ received: null, failure: null });
  expect(key.state.shown.record.value[0]).toBe('x');
  expect(app.connection.status.online).toBe(true);
});

test('a body that is cut short is never a shorter value', async () => {
  const app = await signedInApp({ keys: [['k', 'whole']] });
  app.standIn.inject({ kind: 'cut' }, { on: 'get-value', times: Infinity });
  expect((await view(app, 'k')).state).toMatchObject({
    shown: null,
    failure: { kind: 'no-reply' },
  });
});

test('a failed read of the metadata is never "no metadata"', async () => {
  const app = await signedInApp({ keys: [['k', 'v', { metadata: '1' }]] });
  app.standIn.switches.bulkGet = 'absent';
  app.standIn.inject({ kind: 'html', status: 404 }, { on: 'get-metadata', times: Infinity });
  expect((await shownIn(app, 'k')).record.metadata).toBe('1');
});

test('a name that an older namespace cannot put in a path is shown, and not changed', async () => {
  const app = await signedInApp();
  const store = app.standIn.main.addNamespace('OLD', {
    keys: [['a b', 'v']],
    supportsUrlEncoding: false,
  });
  await app.settle(app.session.refresh());
  const namespace = app.namespaceOf(store);

  expect((await shownIn({ ...app, namespace }, 'a b')).record.value).toBe('v');
  await expect(app.settle(planDelete(app.api, { namespace, name: 'a b' }))).rejects.toThrow(
    'older namespace',
  );
});

describe("after the app's own write", () => {
  async function openFlag(switches = {}) {
    const app = await signedInApp({ keys: [['flag', 'off']] });
    const key = await view(app, 'flag');
    Object.assign(app.standIn.switches, switches);
    const edit = { namespace: app.namespace, name: 'flag', basis: key.state.shown.record };
    return {
      ...app,
      key,
      turnOn: () => confirm(app, planWrite(app.api, { ...edit, value: encodeUtf8('on') })),
      seen: () => [key.state.shown.record?.value, key.state.doubt],
    };
  }

  test('it is shown with a mark while reads lag, and the mark goes without a listing', async () => {
    const { turnOn, seen, clock, standIn } = await openFlag({ readLagMs: 30_000 });
    await turnOn();
    standIn.clearLog();
    await clock.advance(5000);
    expect(seen()).toEqual(['on', 'lagging']);
    await clock.advance(40_000);
    expect(seen()).toEqual(['on', null]);
    expect(standIn.requests('list-keys')).toEqual([]);
  });

  test('a rollback is shown as Cloudflare gives it', async () => {
    const { turnOn, seen, clock, store, key, settle } = await openFlag();
    await turnOn();
    await clock.advance(1000);
    expect(seen()).toEqual(['on', null]);
    store.put('flag', 'off');
    await settle(key.reload());
    expect(seen()).toEqual(['off', 'like-replaced']);
  });

  test("a review that meets someone else's value passes it on to the screen", async () => {
    const { api, namespace, seen, store, settle } = await openFlag();
    store.put('flag', 'theirs');
    await settle(planDelete(api, { namespace, name: 'flag' }));
    expect(seen()).toEqual(['theirs', null]);
  });

  test('a key that is closed at that moment keeps no value', async () => {
    const { api, turnOn, key, clock } = await openFlag();
    api.store.onWrites(key.release);
    await turnOn();
    await clock.advance(1000);
    expect(key.state.shown).toBeNull();
  });
});
