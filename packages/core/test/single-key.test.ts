import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  changesOf,
  dropsOf,
  encodeUtf8,
  planDelete,
  planWrite,
  readKey,
  startRun,
  WHOLE_NAMESPACE,
} from '../src';
import { signedInApp } from './support/app';
import { anyBytes, anyMetadata } from './support/arbitraries';
import { basisOf, confirm, reviewEdit, summaryOf, textOf } from './support/runs';

describe('an edit changes only what was edited', () => {
  test('any bytes and metadata survive a change of TTL', async () => {
    const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte);
    await fc.assert(
      fc.asyncProperty(anyBytes, anyMetadata, async (bytes, metadata) => {
        const app = await signedInApp({ keys: [['k', bytes, { metadata }]] });
        await confirm(app, reviewEdit(app, 'k', { expiry: { expiration: null, ttl: 600 } }));
        expect(app.store.get('k')).toEqual({ bytes, metadata, expiration: app.inSeconds(600) });
      }),
      { seed: 1, examples: [[everyByte, '{"v":1}']] },
    );
  });

  test('one line feed stays one byte, apart from the metadata', async () => {
    const app = await signedInApp();
    await confirm(app, reviewEdit(app, 'k', { text: 'a\nb', metadata: '{ "v": 1 }' }));
    expect(app.store.get('k')).toEqual({
      bytes: Uint8Array.of(97, 10, 98),
      metadata: '{"v":1}',
      expiration: null,
    });
  });

  test('no metadata is stored as none', async () => {
    const app = await signedInApp();
    await confirm(app, reviewEdit(app, 'k', { text: 'v' }));
    expect(app.store.get('k').metadata).toBeNull();
  });

  test('deleting "/go" leaves "go"', async () => {
    const app = await signedInApp({
      keys: [
        ['/go', '1'],
        ['go', '2'],
      ],
    });
    await confirm(app, planDelete(app.api, { namespace: app.namespace, name: '/go' }));
    expect(app.store.names()).toEqual(['go']);
  });

  test('of two namespaces called CONFIG, the plan names and changes one', async () => {
    const app = await signedInApp();
    const { plan } = await confirm(
      app,
      reviewEdit({ ...app, namespace: app.other }, 'k', { text: 'v' }),
    );
    expect(plan).toMatchObject({
      account: { name: app.standIn.second.name },
      namespace: { title: 'CONFIG' },
    });
    expect([app.store.names(), app.otherStore.names()]).toEqual([[], ['k']]);
  });
});

describe('before Confirm', () => {
  test('a plan lists what it drops, and has sent nothing', async () => {
    const app = await signedInApp({ keys: [['k', 'v', { metadata: '0', expiration: 2e9 }]] });
    const plan = await reviewEdit(app, 'k', { metadata: null, expiry: { expiration: null } });
    const [{ before, after }] = changesOf(plan.operation(0));
    expect(dropsOf(before, after)).toEqual([
      'metadata will be removed',
      'expiration will be cleared',
    ]);
    expect(app.standIn.requests('write')).toEqual([]);
  });

  test.each(['.', '..', '', '\ud800', 'x'.repeat(513)])(
    'an illegal name reaches no URL, case %#',
    async (name) => {
      const { api, namespace, standIn, settle } = await signedInApp();
      for (const call of [
        () => readKey(api, namespace, { name }, { purpose: 'show' }),
        () => planDelete(api, { namespace, name }),
        () => planWrite(api, { namespace, name, basis: null, value: new Uint8Array() }),
      ]) {
        await expect(settle(call())).rejects.toMatchObject({ kind: 'invalid' });
      }
      expect(standIn.requests()).toEqual([]);
    },
  );

  test.each([
    [{ metadata: JSON.stringify('é'.repeat(512)) }, '1,024 bytes'],
    [{ metadata: '{v:1}' }, 'valid JSON'],
    [{ expiry: { expiration: null, ttl: 59 } }, '60 seconds'],
    [{ value: new Uint8Array(26_214_401) }, '25 MiB'],
  ])('what Cloudflare would refuse is no plan, case %#', async (edit, message) => {
    await expect(reviewEdit(await signedInApp(), 'k', { text: 'v', ...edit })).rejects.toThrow(
      message,
    );
  });
});

describe('at Confirm', () => {
  test.each([
    ['value', ['k', 'theirs']],
    ['metadata', ['k', 'v', { metadata: '1' }]],
    ['expiration', ['k', 'v', { expiration: 2e9 }]],
  ])('someone else’s change of the %s stops the write', async (_, theirs) => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    const plan = await reviewEdit(app, 'k', { text: 'mine' });
    app.store.put(...theirs);
    expect((await confirm(app, plan)).outcome(0)).toBe('held-back');
    expect(app.standIn.requests('write')).toEqual([]);
  });

  test('a change during a five-minute throttle stops it too', async () => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    app.standIn.inject({ kind: 'throttle', retryAfter: 300 }, { on: 'write' });
    app.clock.setTimer(100_000, () => app.store.put('k', 'theirs'));
    expect((await confirm(app, reviewEdit(app, 'k', { text: 'mine' }))).outcome(0)).toBe(
      'held-back',
    );
    expect(textOf(app.store, 'k')).toBe('theirs');
  });

  test.each([0, -3_600_000])(
    'the expiration is checked again by the server’s clock (device off by %i)',
    async (deviceAheadMs) => {
      const app = await signedInApp({ deviceAheadMs });
      const plan = await reviewEdit(app, 'k', {
        text: 'v',
        expiry: { expiration: app.inSeconds(70) },
      });
      await app.clock.advance(20_000);
      expect((await confirm(app, plan)).reason(0)).toBe(
        'Expiration must be at least 60 seconds away',
      );
      expect(app.standIn.requests('write')).toEqual([]);
    },
  );

  test('two taps make one write', async () => {
    const app = await signedInApp();
    const plan = await reviewEdit(app, 'k', { text: 'v' });
    startRun(app.api, plan);
    await confirm(app, plan);
    await confirm(app, plan);
    expect(app.standIn.requests('write')).toHaveLength(1);
  });

  test('a link too slow for a fresh read ends the run, and does not read for ever', async () => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    app.standIn.inject({ kind: 'delay', ms: 12_000 }, { on: 'bulk-get', times: Infinity });
    const run = await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
    expect(run.state).toMatchObject({ status: 'stopped', error: { kind: 'look-too-old' } });
  });

  test('a slow link needs only one round trip between the look and the write', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], latency: { perRequestMs: 9000 } });
    const run = await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
    expect(summaryOf(run)).toEqual({ status: 'done', done: 1 });
  });
});

describe('while Cloudflare lags', () => {
  const lagging = () =>
    signedInApp({
      keys: [
        ['gone', '1'],
        ['k', 'v'],
      ],
      switches: { listLagMs: 60_000, readLagMs: 60_000 },
    });

  test('listings and previews show the user’s changes', async () => {
    const app = await lagging();
    const { api, namespace, settle } = app;
    await confirm(app, reviewEdit(app, 'new', { text: 'mine' }));
    await confirm(app, planDelete(api, { namespace, name: 'gone' }));
    const listing = api.store.listing(namespace);
    await settle(listing.open(WHOLE_NAMESPACE));
    await app.clock.advance(1000);
    expect(listing.state.keys.all.map(({ name, pending }) => [name, pending])).toEqual([
      ['gone', 'deleted'],
      ['k', undefined],
      ['new', 'written'],
    ]);
    expect(await basisOf(app, 'new')).toMatchObject({ value: 'mine' });
    expect(await basisOf(app, 'gone')).toBeNull();
  });

  test('a second edit builds on the first', async () => {
    const app = await lagging();
    await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
    await confirm(app, reviewEdit(app, 'k', { metadata: '1' }));
    expect(app.store.get('k')).toMatchObject({ bytes: encodeUtf8('mine'), metadata: '1' });
  });

  test('an edit is kept when the lag ends between the read of the value and that of the metadata', async () => {
    const app = await lagging();
    await confirm(app, reviewEdit(app, 'k', { text: 'mine', metadata: '1' }));
    await app.clock.advance(60_000 - 120);
    app.standIn.inject({ kind: 'delay', ms: 200 }, { on: 'bulk-get' });
    expect(await basisOf(app, 'k')).toMatchObject({ value: 'mine', metadata: '1' });
  });
});
