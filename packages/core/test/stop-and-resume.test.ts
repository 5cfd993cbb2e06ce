import { isDeepStrictEqual } from 'node:util';
import { describe, expect, test } from 'vitest';
import {
  planCopy,
  planDeleteKeys,
  planExpiration,
  planExport,
  planImport,
  planRename,
  startRun,
} from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  EVERYTHING,
  fileOf,
  memoryFile,
  namesWith,
  numberedKeys,
  resume,
  review,
  start,
  summaryOf,
  under,
} from './support/runs';

const scope = under('key:');
const JOBS = {
  import: ({ api, namespace }, size) =>
    planImport(api, {
      namespace,
      file: fileOf(numberedKeys(size).map(([key]) => ({ key, value: 'new' }))),
    }),
  delete: ({ api, namespace }) => planDeleteKeys(api, { namespace, scope }),
  copy: ({ api, namespace }) =>
    planCopy(api, { namespace, scope, target: namespace, prefix: 'new:' }),
  rename: ({ api, namespace }) => planRename(api, { namespace, scope, prefix: 'new:' }),
  expiration: ({ api, namespace }) =>
    planExpiration(api, { namespace, scope, expiry: { expiration: 2e9 } }),
};

function changedKeys(before, store) {
  const after = store.snapshot();
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((name) => !isDeepStrictEqual(before.get(name), after.get(name)))
    .sort();
}

/** Runs the job afresh for each of its requests, with Stop pressed while that one is in flight. */
async function* stoppedAtEachRequest(size, plan) {
  for (let stopAt = 1, sent = 1; sent >= stopAt - 1; stopAt++) {
    const app = await signedInApp({ keys: numberedKeys(size) });
    const [before, file] = [app.store.snapshot(), memoryFile()];
    const run = start(app, await review(app, plan(app, size)), {
      file: file.writer,
      reader: size > 500 ? 'fast' : 'exact',
    });
    sent = 0;
    app.standIn.intercept(() => void (++sent === stopAt && app.clock.setTimer(1, run.stop)));
    await app.settle(run.rested());
    await app.clock.advance(60_000);
    yield { app, run, before, file };
  }
}

describe('Stop at every request', () => {
  test.each([
    ['import', 2500],
    ['delete', 2500],
    ['copy', 12],
    ['rename', 6],
    ['expiration', 6],
  ])(
    'of a run to %s: the summary is the store’s real change, and Resume ends it',
    async (job, size) => {
      const states = new Set();
      const keysPerRow = job === 'rename' ? 2 : 1;
      for await (const { app, run, before } of stoppedAtEachRequest(size, JOBS[job])) {
        states.add(run.state.status);
        expect(
          run
            .changes()
            .map(({ name }) => name)
            .sort(),
        ).toEqual(changedKeys(before, app.store));
        const { counts, halfMoved } = run.state.progress;
        expect(run.changes()).toHaveLength(counts.done * keysPerRow + halfMoved);
        expect(namesWith(run, 'failed', 'unconfirmed', 'skipped')).toEqual([]);
        await resume(app, run);
        expect(changedKeys(before, app.store)).toHaveLength(size * keysPerRow);
      }
      expect([...states]).toEqual(['stopped', 'done']);
    },
  );

  test('of an export: the file is valid and holds the done keys, and Resume doubles none', async () => {
    const plan = ({ api, namespace }) => planExport(api, { namespace, scope });
    for await (const { app, run, file } of stoppedAtEachRequest(12, plan)) {
      expect(file.records().map(({ key }) => key)).toEqual(namesWith(run, 'done'));
      await resume(app, run);
      expect(file.records().map(({ key, value }) => [key, value])).toEqual(numberedKeys(12));
    }
  });
});

describe('delete by prefix', () => {
  async function begin(size) {
    const app = await signedInApp({ keys: numberedKeys(size) });
    return {
      ...app,
      run: start(app, await review(app, JOBS.delete(app), { reads: false })),
    };
  }

  test.each([
    [5000, 1000],
    [40_000, 4000],
  ])(
    'Stop on %i keys finishes the %i in flight, and the rest still exist',
    async (size, inFlight) => {
      const { run, store, clock, settle } = await begin(size);
      await clock.advance(10);
      run.stop();
      await settle(run.rested());
      expect(summaryOf(run)).toEqual({
        status: 'stopped',
        done: inFlight,
        'not-attempted': size - inFlight,
      });
      expect(store.names()).toEqual(namesWith(run, 'not-attempted'));
    },
  );

  test.each([
    ['the network is lost', ({ standIn }) => standIn.inject({ kind: 'drop' }, { times: Infinity })],
    [
      'the app is in the background',
      ({ connection: { status } }) => {
        status.foreground = false;
        return () => (status.foreground = true);
      },
    ],
  ])('pauses while %s, and fails no key', async (_, interrupt) => {
    const app = await begin(5000);
    await app.clock.advance(100);
    const restore = interrupt(app);
    await app.clock.advance(3_600_000);
    expect([app.run.state.status, app.store.names().length]).toEqual(['running', 3000]);
    restore();
    await app.settle(app.run.rested());
    expect(summaryOf(app.run)).toEqual({ status: 'done', done: 5000 });
  });

  test('sends ten chunks at a time, and one at a time after a 429', async () => {
    const app = await signedInApp({ keys: numberedKeys(100_000) });
    app.standIn.inject({ kind: 'throttle' }, { on: 'bulk-delete', skip: 20, times: 10 });
    await confirm(app, JOBS.delete(app), { choices: { reads: false } });
    const times = app.standIn.requests('bulk-delete').map(({ at }) => at);
    const waves = [...new Set(times)].map((at) => times.filter((other) => other === at).length);
    expect(waves.slice(0, 5)).toEqual([10, 10, 10, 1, 1]);
    expect(app.store.names()).toEqual([]);
  });

  test('takes a branch in both spellings, and no key that was not previewed', async () => {
    const app = await signedInApp({
      keys: ['user', 'user/7', 'user:1', 'username'].map((name) => [name, '']),
    });
    const plan = await app.settle(
      planDeleteKeys(app.api, {
        namespace: app.namespace,
        scope: { kind: 'branch', segments: ['user'] },
      }),
    );
    app.store.put('user:2', '');
    await confirm(app, plan);
    expect(app.store.names()).toEqual(['user', 'user:2', 'username']);
  });

  test('of every key needs the title typed', async () => {
    const app = await signedInApp({ keys: numberedKeys(2) });
    const plan = await app.settle(
      planDeleteKeys(app.api, { namespace: app.namespace, scope: EVERYTHING }),
    );
    expect(() => startRun(app.api, plan)).toThrow('title');
  });
});
