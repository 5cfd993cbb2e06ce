import { describe, expect, test } from 'vitest';
import {
  planCopy,
  planDeleteKeys,
  planExpiration,
  planImport,
  planRename,
  planUndoRun,
} from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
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
