import { describe, expect, test } from 'vitest';
import {
  planDelete,
  planExpiration,
  planImport,
  planKeyCopy,
  planRename,
  planUndo,
  planUndoRun,
  timeProblem,
} from '../src';
import { signedInApp } from './support/app';
import {
  basisOf,
  confirm,
  contentsOf,
  EVERYTHING,
  fileOf,
  namesWith,
  numberedKeys,
  previewOf,
  resume,
  review,
  reviewEdit,
  start,
  summaryOf,
  under,
} from './support/runs';

const LAGS = [0, 60_000].map((ms) => ({ listLagMs: ms, readLagMs: ms }));
const renameKey = ({ api, namespace }) =>
  planKeyCopy(api, { from: { namespace, name: 'k' }, to: { namespace, name: 'new' }, move: true });

/** The network goes away under the next such request. It returns the way to bring it back. */
function cutAt({ standIn }, on, applied) {
  let isCut = false;
  return standIn.intercept(({ call }) => {
    if (isCut) return { kind: 'drop' };
    isCut = call === on;
    return isCut ? { kind: 'drop', applied } : undefined;
  });
}

describe.each(LAGS)('with %j', (switches) => {
  describe.each([
    ['an edit', 'bulk-put', (app) => reviewEdit(app, 'k', { text: 'mine' })],
    ['a new key', 'bulk-put', (app) => reviewEdit(app, 'new', { text: 'mine' })],
    ['a delete', 'bulk-delete', ({ api, namespace }) => planDelete(api, { namespace, name: 'k' })],
  ])('%s whose reply is lost', (_, on, change) => {
    async function lose(applied) {
      const app = await signedInApp({ keys: [['k', 'v']], switches });
      const plan = await review(app, change(app));
      const reconnect = cutAt(app, on, applied);
      const run = await confirm(app, plan);
      expect(summaryOf(run)).toEqual({ status: 'stopped', unconfirmed: 1 });
      reconnect();
      return { app, run };
    }

    test('is found to be done with no further write, and can be undone', async () => {
      const { app, run } = await lose(true);
      await app.settle(run.certain());
      expect(summaryOf(run)).toEqual({ status: 'done', done: 1 });
      expect(app.standIn.requests('write')).toHaveLength(1);
      const undo = await confirm(app, planUndo(app.api, run.changes()));
      expect([undo.plan.warnings, contentsOf(app.store)]).toEqual([[], [['k', 'v']]]);
    });

    test('is called not applied only after a minute', async () => {
      const { app, run } = await lose(false);
      await app.clock.advance(55_000);
      expect(run.outcome(0)).toBe('unconfirmed');
      await app.settle(run.certain());
      expect([summaryOf(run), run.changes()]).toEqual([
        { status: 'stopped', 'not-attempted': 1 },
        [],
      ]);
    });
  });

  describe.each([true, false])('a rename whose last reply is lost (applied: %s)', (applied) => {
    test.each([
      ['one key', renameKey, planUndo],
      [
        'a branch',
        ({ api, namespace }) => planRename(api, { namespace, scope: under('k'), prefix: 'new' }),
        planUndoRun,
      ],
    ])('of %s is undone without losing the key', async (_, rename, undo) => {
      const app = await signedInApp({ keys: [['k', 'v']], switches });
      const run = start(app, await review(app, rename(app)));
      const reconnect = cutAt(app, 'bulk-delete', applied);
      await app.clock.advance(3000);
      run.close();
      await app.settle(run.rested());
      reconnect();
      await app.settle(app.connection.checkNetwork());
      await confirm(app, undo(app.api, run.changes()));
      expect(contentsOf(app.store)).toEqual([['k', 'v']]);
    });
  });
});

test('the same edit, reviewed again after a lost reply, blames nobody', async () => {
  const app = await signedInApp({ keys: [['k', 'v']] });
  const basis = await basisOf(app, 'k');
  const plan = await reviewEdit(app, 'k', { text: 'mine' });
  const reconnect = cutAt(app, 'bulk-put', true);
  await confirm(app, plan);
  reconnect();
  const again = await reviewEdit(app, 'k', { basis, text: 'mine' });
  expect(again.warnings).toEqual([
    { level: 'note', message: 'Nothing differs from what is stored.' },
  ]);
});

test.each([
  ['Resume', async (app, run) => (await resume(app, run), run)],
  ['a second review', (app, { journal }) => confirm(app, renameKey(app), { journal })],
])(
  'a rename over a key that fails between its steps keeps the original through %s',
  async (_, goOn) => {
    const keys = [
      ['k', 'v'],
      ['new', 'original'],
    ];
    const app = await signedInApp({ keys });
    app.standIn.inject({ kind: 'quota' }, { on: 'bulk-delete' });
    const first = await confirm(app, renameKey(app));
    expect(first.state.progress.halfMoved).toBe(1);
    const run = await goOn(app, first);
    expect(contentsOf(app.store)).toEqual([['new', 'v']]);
    await confirm(app, planUndo(app.api, run.changes()));
    expect(contentsOf(app.store)).toEqual(keys);
  },
);

test('a bulk rename goes on past a refused write, and Retry takes that up', async () => {
  const app = await signedInApp({ keys: numberedKeys(5) });
  const mend = app.standIn.inject(
    { kind: 'unsuccessful', keys: (name) => name === 'new:00002' },
    { times: Infinity },
  );
  const run = await confirm(
    app,
    planRename(app.api, { namespace: app.namespace, scope: under('key:'), prefix: 'new:' }),
  );
  expect([summaryOf(run), run.canResume()]).toEqual([
    { status: 'done', done: 4, failed: 1 },
    false,
  ]);
  mend();
  run.retryFailed();
  await app.settle(run.rested());
  expect(contentsOf(app.store)).toEqual(numberedKeys(5, 'new:'));
});

describe('a run of 2,500 keys', () => {
  async function importing(fault, when) {
    const app = await signedInApp();
    const file = fileOf(numberedKeys(2500).map(([key, value]) => ({ key, value })));
    const preview = await previewOf(app, planImport(app.api, { namespace: app.namespace, file }));
    app.standIn.inject(fault, { on: 'write', ...when });
    return { app, run: start(app, preview) };
  }

  test.each([true, false])(
    'stops within seconds of a stalled upload, and settles it after (applied: %s)',
    async (applied) => {
      const { app, run } = await importing({ kind: 'stall', applied });
      await app.clock.advance(1000);
      run.stop();
      await app.clock.advance(5100);
      expect(run.state.status).toBe('stopped');
      await app.settle(run.certain());
      expect(namesWith(run, 'unconfirmed')).toEqual([]);
      expect(namesWith(run, 'done')).toEqual(app.store.names());
      expect(app.store.names()).toHaveLength(applied ? 1000 : 0);
    },
  );

  test('says that its writes are failing for as long as they do', async () => {
    const { app, run } = await importing({ kind: 'html', status: 500 }, { times: Infinity });
    const faults = [];
    for (let second = 1; second <= 40; second++) {
      await app.clock.advance(1000);
      faults.push(run.state.fault?.kind);
    }
    expect(new Set(faults)).toEqual(new Set(['server']));
    app.standIn.clearFaults();
    await app.settle(run.rested());
    expect([summaryOf(run), run.state.fault]).toEqual([{ status: 'done', done: 2500 }, null]);
  });
});

describe('an expiration that the run cannot meet', () => {
  const plan = ({ api, namespace, inSeconds }, seconds) =>
    planExpiration(api, {
      namespace,
      scope: EVERYTHING,
      expiry: { expiration: inSeconds(seconds) },
    });

  test('is refused by the planner, or for the reader that is too slow', async () => {
    const app = await signedInApp({ keys: numberedKeys(3000) });
    await expect(app.settle(plan(app, 121))).rejects.toThrow('could not finish before');
    const { plan: planned, state } = await previewOf(app, plan(app, 300));
    const problem = (reader) => timeProblem(app.api, planned, state.tally.forecast(reader));
    expect([problem('fast'), problem('exact')]).toEqual([
      null,
      expect.stringContaining('minutes away'),
    ]);
  });

  test('stops a run that was held up, and skips no key for it', async () => {
    const app = await signedInApp({ keys: numberedKeys(3) });
    app.standIn.inject({ kind: 'throttle', retryAfter: 300 }, { on: 'write' });
    const run = await confirm(app, plan(app, 300));
    expect(summaryOf(run)).toEqual({ status: 'stopped', 'not-attempted': 3 });
    expect(run.state.error.message).toContain('Choose a later time');
  });
});

test('a binary value too long for a bulk call is deleted and put back whole', async () => {
  const bytes = new Uint8Array(20 * 1024 * 1024).fill(0xff);
  bytes.set([13, 10, 10, 45, 45], 1000);
  const app = await signedInApp({
    keys: [['k', bytes, { metadata: '{"id":9007199254740993}', expiration: 2e9 }]],
    switches: { bulkValueLimit: true },
  });
  const run = await confirm(app, planDelete(app.api, { namespace: app.namespace, name: 'k' }));
  await confirm(app, planUndo(app.api, run.changes()));
  const { bytes: stored, ...rest } = app.store.get('k');
  expect([Buffer.compare(stored, bytes), rest]).toEqual([
    0,
    { metadata: '{"id":9007199254740993}', expiration: 2e9 },
  ]);
});

test.each([true, false])('settles many new keys in bulk (applied: %s)', async (applied) => {
  const app = await signedInApp();
  const file = fileOf(numberedKeys(900).map(([key, value]) => ({ key, value })));
  const preview = await review(app, planImport(app.api, { namespace: app.namespace, file }));
  app.standIn.inject({ kind: 'stall', applied }, { on: 'write' });
  const run = start(app, preview);
  await app.clock.advance(1000);
  run.stop();
  await app.settle(run.rested().then(run.certain));

  expect(run.state.progress.counts[applied ? 'done' : 'not-attempted']).toBe(900);
  expect(app.standIn.requests().length).toBeLessThan(40);
});
