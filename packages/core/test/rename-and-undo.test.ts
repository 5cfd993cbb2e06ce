import { describe, expect, test } from 'vitest';
import {
  encodeUtf8,
  planDelete,
  planExpiration,
  planKeyCopy,
  planRename,
  planUndo,
  planWrite,
  startRun,
} from '../src';
import { signedInApp } from './support/app';
import { confirm, contentsOf, numberedKeys, resume, summaryOf, under } from './support/runs';

const renameKey = ({ api, namespace }, name = 'k') =>
  planKeyCopy(api, { from: { namespace, name }, to: { namespace, name: 'new' }, move: true });

describe('renaming "a:" to "a:old:"', () => {
  const rename = ({ api, namespace }) =>
    planRename(api, { namespace, scope: under('a:'), prefix: 'a:old:' });

  describe.each([0, 60_000])('with a lag of %i ms', (lag) => {
    describe.each([
      ['bulk-put', { kind: 'quota' }],
      ['bulk-put', { kind: 'html', status: 502, applied: true }],
      ['bulk-delete', { kind: 'quota' }],
      ['bulk-delete', { kind: 'html', status: 502, applied: true }],
    ] as const)('and %s failing half-way with %j', (on, fault) => {
      test.each([
        ['Resume', resume],
        [
          'a restart and a second rename',
          async (app) => {
            const next = await app.restart();
            await confirm(next, rename({ ...next, namespace: app.namespace }));
          },
        ],
      ])('no key is lost or doubled after %s', async (_, goOn) => {
        const app = await signedInApp({
          keys: numberedKeys(220, 'a:'),
          switches: { listLagMs: lag, readLagMs: lag },
        });
        app.standIn.inject(fault, { on, skip: 2 });
        const mend = app.standIn.inject({ kind: 'quota' }, { on, skip: 3, times: Infinity });
        const run = await confirm(app, rename(app));
        expect(run.state.status).toBe('stopped');
        mend();
        await goOn(app, run);
        expect(contentsOf(app.store)).toEqual(numberedKeys(220, 'a:old:'));
      });
    });
  });

  test('a key whose new name holds something else stays, and so does that', async () => {
    const keys = [
      ['a:1', 'new'],
      ['a:old:1', 'older'],
    ];
    const app = await signedInApp({ keys });
    await confirm(app, rename(app));
    expect(contentsOf(app.store)).toEqual(keys);
  });

  test('a value that takes a minute to upload still moves', async () => {
    const app = await signedInApp({
      keys: [['a:1', 'x'.repeat(3_000_000)]],
      latency: { bytesPerSecond: 50_000 },
    });
    await confirm(app, rename(app));
    expect(app.store.names()).toEqual(['a:old:1']);
  });

  test('a link too slow for a fresh read ends the run, and does not read for ever', async () => {
    const app = await signedInApp({ keys: numberedKeys(3, 'a:') });
    app.standIn.inject({ kind: 'delay', ms: 12_000 }, { on: 'bulk-get', times: Infinity });
    expect((await confirm(app, rename(app))).state).toMatchObject({
      status: 'stopped',
      error: { kind: 'look-too-old' },
    });
  });
});

test('a bulk change of expiration reads again after a pause, and keeps a newer value', async () => {
  const app = await signedInApp({ keys: [['k', 'v']] });
  app.standIn.inject({ kind: 'throttle', retryAfter: 300 }, { on: 'write' });
  app.clock.setTimer(100_000, () => app.store.put('k', 'theirs'));
  await confirm(
    app,
    planExpiration(app.api, {
      namespace: app.namespace,
      scope: under(''),
      expiry: { expiration: 2e9 },
    }),
  );
  expect(app.store.get('k')).toMatchObject({ bytes: encodeUtf8('theirs'), expiration: 2e9 });
});

describe('renaming one key', () => {
  test('keeps the source when the copy fails', async () => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    app.standIn.inject(
      { kind: 'unsuccessful', keys: () => true },
      { on: 'bulk-put', times: Infinity },
    );
    await confirm(app, renameKey(app));
    expect(contentsOf(app.store)).toEqual([['k', 'v']]);
  });

  test('keeps the source when the copy was deleted while the run was stopped', async () => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    const run = startRun(app.api, await app.settle(renameKey(app)));
    app.standIn.intercept(({ call }) => void (call === 'bulk-put' && run.stop()));
    await app.settle(run.rested());
    app.store.delete('new');
    await app.clock.advance(180_000);
    await resume(app, run);
    expect(contentsOf(app.store)).toEqual([['k', 'v']]);
  });
});

describe('undo', () => {
  const keys = [
    ['k', Uint8Array.of(0xff, 0), { metadata: '{"id":9007199254740993}', expiration: 2e9 }],
    ['new', 'in the way'],
  ];
  const write = ({ api, namespace }, name = 'k') =>
    planWrite(api, {
      namespace,
      name,
      basis: null,
      value: encodeUtf8('mine'),
      expiry: { expiration: null, ttl: 600 },
    });
  const undo = ({ api, settle }, run) => settle(planUndo(api, run.changes()));

  describe.each([0, 60_000])('with a lag of %i ms', (lag) => {
    test.each([
      ['an overwrite', write],
      ['a new key', (app) => write(app, 'fresh')],
      ['a delete', ({ api, namespace }) => planDelete(api, { namespace, name: 'k' })],
      ['a rename over another key', renameKey],
    ])(
      'of %s restores bytes, metadata and expiration, and can be undone too',
      async (_, change) => {
        const app = await signedInApp({ keys, switches: { listLagMs: lag, readLagMs: lag } });
        const before = app.store.snapshot();
        const run = await confirm(app, change(app));
        const after = contentsOf(app.store);

        const undone = await confirm(app, undo(app, run));
        expect(undone.plan.warnings).toEqual([]);
        expect(app.store.snapshot()).toEqual(before);
        await confirm(app, undo(app, undone));
        expect(contentsOf(app.store)).toEqual(after);
      },
    );
  });

  test('says so when the key has changed since', async () => {
    const app = await signedInApp({ keys });
    const run = await confirm(app, write(app));
    app.store.put('k', 'theirs');
    const plan = await undo(app, run);
    expect(plan.warnings[0].message).toContain('changed since');
    expect(summaryOf(await confirm(app, plan))).toEqual({ status: 'done', done: 1 });
  });

  test('does not bring back a value that has expired', async () => {
    const app = await signedInApp();
    app.store.put('k', 'v', { expiration: app.inSeconds(90) });
    const run = await confirm(app, write(app));
    await app.clock.advance(100_000);
    await expect(undo(app, run)).rejects.toThrow('has expired');
  });
});
