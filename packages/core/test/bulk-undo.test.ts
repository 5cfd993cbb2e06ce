import { describe, expect, test } from 'vitest';
import {
  planCopy,
  planDeleteKeys,
  planExpiration,
  planHeldBack,
  planImport,
  planRename,
  planUndoRun,
} from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  contentsOf,
  fileOf,
  groupsOf,
  namesWith,
  numberedKeys,
  previewOf,
  summaryOf,
  textOf,
  under,
} from './support/runs';

const FAR = 2_000_000_000;
const ODD = [
  ['key:binary', new Uint8Array([0xff, 0, 0xfe]), { metadata: '{"id":9007199254740993}' }],
  ['key:expiring', 'é', { expiration: FAR }],
];
const undo = (app, run, options) => confirm(app, planUndoRun(app.api, run.changes()), options);

const RUNS = {
  delete: ({ api, namespace }) => planDeleteKeys(api, { namespace, scope: under('key:') }),
  rename: ({ api, namespace }) =>
    planRename(api, { namespace, scope: under('key:'), prefix: 'new:' }),
  duplicate: ({ api, namespace }) =>
    planCopy(api, { namespace, scope: under('key:'), target: namespace, prefix: 'new:' }),
  expiration: ({ api, namespace }) =>
    planExpiration(api, {
      namespace,
      scope: under('key:'),
      expiry: { expiration: null, ttl: 9000 },
    }),
  import: ({ api, namespace, store }) =>
    planImport(api, {
      namespace,
      file: fileOf([...store.names('key:'), 'added'].map((key) => ({ key, value: '/404' }))),
    }),
};

describe.each([
  ['exact', 30, 0],
  ['exact', 30, 60_000],
  ['fast', 2500, 0],
  ['fast', 2500, 60_000],
])('%s, %i keys, %i ms of lag', (reader, count, lag) => {
  test.each(Object.keys(RUNS))('after %s and its undo, the store is as it was', async (name) => {
    const keys = [...numberedKeys(count), ...ODD, ['new:00003', 'in the way'], ['other', 'x']];
    const app = await signedInApp({ keys, switches: { listLagMs: lag, readLagMs: lag } });
    const before = app.store.snapshot();

    const run = await confirm(app, RUNS[name](app), { reader, choices: { skipExisting: false } });
    expect(summaryOf(run)).toEqual({ status: 'done', done: run.plan.size });
    expect(app.store.snapshot()).not.toEqual(before);

    const undone = await undo(app, run, { reader });
    expect(summaryOf(undone)).toEqual({ status: 'done', done: undone.plan.size });
    expect(app.store.snapshot()).toEqual(before);
  });
});

test('a key that has changed since the run is held back, already in the preview', async () => {
  const app = await signedInApp({ keys: numberedKeys(3) });
  const run = await confirm(app, RUNS.import(app));
  app.store.put('key:00001', 'hot fix');

  const preview = await previewOf(app, planUndoRun(app.api, run.changes()));
  expect(groupsOf(preview)).toEqual({ changed: 2, delete: 1, 'held-back': 1 });

  expect(namesWith(await confirm(app, preview), 'held-back')).toEqual(['key:00001']);
  expect(app.store.names().map((name) => textOf(app.store, name))).toEqual([
    'value 0',
    'hot fix',
    'value 2',
  ]);
});

test('what an undo holds back in its preview can be reviewed again, and put back', async () => {
  const app = await signedInApp({ keys: numberedKeys(2) });
  const run = await confirm(app, RUNS.delete(app));
  app.store.put('key:00001', 'made again');
  const preview = await previewOf(app, planUndoRun(app.api, run.changes()));
  await confirm(app, planHeldBack(app.api, preview));
  expect(contentsOf(app.store)).toEqual([['key:00001', 'value 1']]);
});

test('a copy is kept when its old name, which the preview found the same, has gone since', async () => {
  const app = await signedInApp({ keys: numberedKeys(2) });
  const run = await confirm(app, RUNS.rename(app));
  await app.clock.advance(61_000);
  for (const [name, value] of numberedKeys(2)) app.store.put(name, value);
  const preview = await previewOf(app, planUndoRun(app.api, run.changes()));
  expect(groupsOf(preview)).toEqual({ same: 2, delete: 2 });

  app.store.delete('key:00000');
  const undone = await confirm(app, preview);
  expect(namesWith(undone, 'held-back')).toEqual(['new:00000']);
  expect(app.store.names()).toEqual(['key:00001', 'new:00000']);
});

describe('once an expiration has passed', () => {
  async function undoLater(app, expiry) {
    const selection = { namespace: app.namespace, scope: under('key:') };
    const run = await confirm(app, planExpiration(app.api, { ...selection, expiry }));
    await app.clock.advance(900_000);
    return undo(app, run);
  }

  test('a key that the run made expire is put back', async () => {
    const app = await signedInApp({ keys: numberedKeys(2) });
    const before = app.store.snapshot();
    await undoLater(app, { expiration: null, ttl: 300 });
    expect(app.store.snapshot()).toEqual(before);
  });

  test('a key that the run kept from expiring is deleted', async () => {
    const app = await signedInApp();
    app.store.put('key:session', 'v', { expiration: app.inSeconds(600) });
    expect(summaryOf(await undoLater(app, { expiration: null }))).toEqual({
      status: 'done',
      done: 1,
    });
    expect(app.store.names()).toEqual([]);
  });
});
