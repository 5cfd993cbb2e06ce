import { describe, expect, test } from 'vitest';
import {
  countEntries,
  encodeUtf8,
  HISTORY_LIMITS,
  planCopy,
  planDelete,
  planDeleteKeys,
  planExpiration,
  planImport,
  joinPlans,
  planKeyCopy,
  planMirror,
  planRename,
  planRestore,
  planRewrite,
  planWrite,
  versionsOf,
} from '../src';
import { signedInApp } from './support/app';
import { withHistory } from './support/history';
import {
  contentsOf,
  fileOf,
  groupsOf,
  numberedKeys,
  previewOf,
  reviewEdit,
  summaryOf,
  textOf,
  under,
} from './support/runs';

const LAG = { readLagMs: 50_000, listLagMs: 50_000 };
const COUNT = 2600;
const DAY_MS = 86_400_000;

const appWith = async (options) => withHistory(await signedInApp(options));
const address = ({ namespace }, name) => ({ namespace, name });
const selection = ({ namespace }) => ({ namespace, scope: under('key:') });
const edit = (app, name, text) => app.carryOut(reviewEdit(app, name, { text }));
const undo = (app, id, bulk) => app.history.planUndo(app.api, id, { bulk });
const journalPieces = ({ device }) => [...device.pieces.keys()].filter((it) => /journal/.test(it));

async function historyOf(app, name) {
  const versions = versionsOf(await app.history.entriesOf(address(app, name)));
  return versions.map(({ how, version, record, isUnsure }) =>
    [isUnsure && 'maybe', how, version ? (record?.value ?? '(not kept)') : '(no key)']
      .filter(Boolean)
      .join(' '),
  );
}

const importFile = () =>
  fileOf(numberedKeys(COUNT + 500).map(([key]) => ({ key, value: 'new', expiration_ttl: 9000 })));

/** Each job, and whether the namespace is as the whole of it would leave it. */
const JOBS = {
  delete: {
    plan: (app) => planDeleteKeys(app.api, selection(app)),
    isDone: ({ store }) => store.names().join() === 'other',
  },
  rename: {
    plan: (app) => planRename(app.api, { ...selection(app), prefix: 'moved:' }),
    isDone: ({ store }) =>
      String(contentsOf(store)) === String([...numberedKeys(COUNT, 'moved:'), ['other', 'x']]),
  },
  duplicate: {
    plan: (app) => planCopy(app.api, { ...selection(app), target: app.namespace, prefix: 'copy:' }),
    isDone: ({ store }) => store.names().length === 2 * COUNT + 1,
  },
  expiration: {
    plan: (app) =>
      planExpiration(app.api, { ...selection(app), expiry: { expiration: null, ttl: 9000 } }),
    isDone: ({ store }) => store.names().filter((it) => store.get(it).expiration).length === COUNT,
  },
  // Made twice, this edit would give another value.
  replace: {
    plan: (app) =>
      planRewrite(app.api, {
        ...selection(app),
        scope: under('key:00'),
        part: 'value',
        edit: { kind: 'replace', find: 'value', replaceWith: 'value value' },
      }),
    isDone: ({ store }) =>
      contentsOf(store).filter(([, it]) => /^value value \d+$/.test(it)).length === 1000,
  },
  import: {
    plan: ({ api, namespace }) => planImport(api, { namespace, file: importFile() }),
    isDone: ({ store }) =>
      contentsOf(store).filter(([, it]) => it === 'new').length === COUNT + 500,
  },
};

describe.each(Object.entries(JOBS))('%s, killed', (name, { plan, isDone }) => {
  async function killedAt(write) {
    const app = await appWith({ keys: [...numberedKeys(COUNT), ['other', 'x']], switches: LAG });
    await app.clock.advance(60_000);
    const before = app.store.snapshot();
    const next = await app.killAtWrite(write, plan(app));
    expect(next.history.state.changes).toMatchObject([{ id: 'run-1', standing: 'cut-off' }]);
    expect(next.store.snapshot()).not.toEqual(before);
    expect(isDone(next)).toBe(false);
    next.standIn.clearLog();
    return { next, before };
  }

  test.each([1, 2])('at write %i, is undone at once, while Cloudflare lags', async (write) => {
    const { next, before } = await killedAt(write);
    await next.carryOut(undo(next, 'run-1', true));
    expect(next.store.snapshot()).toEqual(before);
    expect(next.standIn.requests().length).toBeLessThan(name === 'replace' ? 1100 : 200);
  });

  test('is finished through a review in which what is done is the same', async () => {
    const { next } = await killedAt(2);
    const file = name === 'import' ? importFile() : undefined;
    const preview = await previewOf(next, next.history.planFinish(next.api, 'run-1', { file }));
    const groups = groupsOf(preview);

    expect(groups.same).toBeGreaterThan(0);
    expect(Object.keys(groups)).not.toContain('held-back');
    expect(Object.keys(groups)).not.toContain('skipped');

    const run = await next.carryOut(preview);
    expect(summaryOf(run)).toEqual({
      status: 'done',
      skipped: groups.same,
      done: expect.any(Number),
    });
    expect(isDone(next)).toBe(true);
    expect(next.standIn.requests().length).toBeLessThan(name === 'replace' ? 1100 : 200);
  });
});

test('finishing keeps to the rows that were confirmed, and holds back what others changed', async () => {
  const app = await appWith({ keys: numberedKeys(COUNT) });
  const preview = await previewOf(app, planDeleteKeys(app.api, selection(app)));
  preview.include([COUNT - 1], false);
  await app.settle(preview.rested());
  const next = await app.killAtWrite(1, preview);
  next.store.put('key:00000', 'made again');
  next.store.put('key:02400', 'changed');
  next.store.put('key:new', 'added');

  await next.carryOut(next.history.planFinish(next.api, 'run-1'));
  expect(next.store.names()).toEqual(['key:00000', 'key:02400', 'key:02599', 'key:new']);
});

test('an import is not finished from another file', async () => {
  const app = await appWith({ keys: numberedKeys(COUNT) });
  const next = await app.killAtWrite(1, JOBS.import.plan(app));
  const file = fileOf([{ key: 'key:00000', value: 'new' }]);
  await expect(next.settle(next.history.planFinish(next.api, 'run-1', { file }))).rejects.toThrow(
    'it lacks “key:00001”',
  );
});

test.each([
  ['names “other”', (rows) => [...rows, { key: 'other', value: 'x' }]],
  [
    'has another value for “key:00000”',
    ([first, ...rest]) => [{ ...first, value: 'NEW' }, ...rest],
  ],
])('nor from one that %s', async (cause, edit) => {
  const app = await appWith({ keys: [['other', 'x']] });
  const rows = numberedKeys(COUNT).map(([key]) => ({ key, value: 'new' }));
  const imported = planImport(app.api, { namespace: app.namespace, file: fileOf(rows) });
  const next = await app.killAtWrite(1, planMirror(app.api, await app.settle(imported), under('')));
  const finishing = next.history.planFinish(next.api, 'run-1', { file: fileOf(edit(rows)) });
  await expect(next.settle(finishing)).rejects.toThrow(cause);
});

test('a replacement that kept no journal is not made twice', async () => {
  const app = await appWith({ keys: numberedKeys(COUNT) });
  const next = await app.killAtWrite(2, JOBS.replace.plan(app), { undo: false });
  const run = await next.carryOut(next.history.planFinish(next.api, 'run-1'));
  expect(summaryOf(run)).not.toHaveProperty('held-back');
  expect(JOBS.replace.isDone(next)).toBe(true);
});

test('staged changes in two accounts are erased when either signs out', async () => {
  const app = await appWith({ keys: [['k', 'v']], otherKeys: [['k', 'theirs']] });
  const namespaces = [app.namespace, app.other];
  const deletes = namespaces.map((namespace) => planDelete(app.api, { namespace, name: 'k' }));
  await app.carryOut(joinPlans(app.api, await app.settle(Promise.all(deletes))));
  expect(journalPieces(app)).toHaveLength(2);

  await app.settle(app.history.forgetAccounts(new Set([namespaces[1].account.id])));
  expect(journalPieces(app)).toEqual([]);
});

test('a stopped run keeps only what it changed, and a whole one no plan', async () => {
  const app = await appWith({ keys: numberedKeys(COUNT) });
  const run = await app.begin(JOBS.expiration.plan(app));
  app.standIn.inject({ kind: 'delay', ms: 4000 }, { on: 'write' });
  await app.clock.advance(3000);
  run.stop();
  await app.settle(run.certain());
  await app.flush();
  const [stopped] = app.history.state.changes;
  expect(run.changes().length).toBeLessThan(stopped.pieces.reduce((sum, it) => sum + it.size, 0));
  expect([countEntries(stopped), stopped.plan?.kind]).toEqual([run.changes().length, 'expiration']);

  run.resume();
  await app.settle(run.rested());
  await app.flush();
  const next = await app.restart();
  expect(next.history.state.changes.map((it) => [countEntries(it), it.plan])).toEqual([
    [COUNT, null],
  ]);
  expect([...next.device.pieces.keys()].join()).not.toContain('plan-');
});

test('a run that another tab is still carrying out is not cut off', async () => {
  const app = await appWith({ keys: numberedKeys(10) });
  await app.begin(JOBS.delete.plan(app));
  await app.flush();
  let close;
  const tab = await withHistory(app, app.device.copy(), () => new Promise((it) => (close = it)));
  expect(tab.history.state.changes[0].standing).toBe('open');
  close();
  await tab.flush();
  expect(tab.history.state.changes[0].standing).toBe('cut-off');
});

describe('a single change', () => {
  test('is not kept if it is tried again after history was turned off', async () => {
    const app = await appWith({ keys: [['flag', 'on']] });
    app.standIn.inject({ kind: 'error', status: 400, code: 10026, message: 'no' }, { on: 'write' });
    const run = await edit(app, 'flag', 'off');
    await app.history.clear();
    run.retryFailed();
    await app.settle(run.rested());
    expect([textOf(app.store, 'flag'), ...app.device.pieces.keys()]).toEqual(['off', 'vault']);
  });

  test('is undone after a restart, bytes, metadata and expiration, without waiting', async () => {
    const app = await appWith({});
    const options = { metadata: { id: 1 }, expiration: app.inSeconds(9000) };
    app.store.put('flag', Uint8Array.of(0xef, 0xbb, 0xbf, 0xff, 0), options);
    const before = app.store.snapshot();
    await app.carryOut(planDelete(app.api, address(app, 'flag')));

    const next = await app.restart();
    const startedAt = next.clock.now();
    await next.carryOut(undo(next, 'run-1', false));
    expect(next.store.snapshot()).toEqual(before);
    expect(next.clock.now() - startedAt).toBeLessThan(2000);
  });

  test('that was killed on its way is undone whole, while Cloudflare lags', async () => {
    const app = await appWith({ keys: [['old', 'value']], switches: LAG });
    await app.clock.advance(60_000);
    const keys = { from: address(app, 'old'), to: address(app, 'new'), move: true };
    const next = await app.killAtWrite(2, planKeyCopy(app.api, keys));
    expect(await historyOf(next, 'old')).toEqual(['maybe written (no key)', 'replaced value']);

    await next.carryOut(undo(next, 'run-1', false));
    expect(contentsOf(next.store)).toEqual([['old', 'value']]);
  });

  test('that Cloudflare refuses leaves nothing, until it is tried again', async () => {
    const app = await appWith({ keys: [['flag', 'on']] });
    app.standIn.inject({ kind: 'error', status: 400, code: 10026, message: 'no' }, { on: 'write' });
    const run = await edit(app, 'flag', 'off');
    expect([...app.device.pieces.keys()]).toEqual(['vault']);

    run.retryFailed();
    await app.settle(run.rested());
    expect(await historyOf(app, 'flag')).toEqual(['written off', 'replaced on']);
  });
});

describe("a key's History", () => {
  async function withVersions() {
    const app = await appWith({ keys: numberedKeys(3) });
    await edit(app, 'key:00001', 'first');
    await edit(app, 'key:00001', 'second');
    app.store.put('key:00001', 'theirs');
    await app.clock.advance(61_000);
    const file = fileOf(numberedKeys(3).map(([key]) => ({ key, value: 'imported' })));
    await app.carryOut(planImport(app.api, { namespace: app.namespace, file }));
    return app.restart();
  }

  test('lists what the app wrote and replaced, and learns a value when it replaces it', async () => {
    const app = await withVersions();
    const older = ['replaced theirs', 'written second', 'written first', 'replaced value 1'];
    expect(await historyOf(app, 'key:00001')).toEqual(['written (not kept)', ...older]);
    await app.carryOut(planDelete(app.api, address(app, 'key:00001')));
    expect(await historyOf(app, 'key:00001')).toEqual([
      'written (no key)',
      'written imported',
      ...older,
    ]);
  });

  test('is erased for that key alone', async () => {
    const app = await withVersions();
    await app.history.eraseKey(address(app, 'key:00001'), () => 'redacted');

    const next = await app.restart();
    const names = await next.vault.names();
    const stored = (await Promise.all(names.map((it) => next.vault.read(it, String)))).join();
    expect(stored).not.toMatch(/theirs|second|value 1|"summary":"(?!redacted)/);
    await next.carryOut(undo(next, 'run-3', true));
    expect(contentsOf(next.store).map(([, it]) => it)).toEqual(['value 0', 'imported', 'value 2']);
  });

  test('restores a record, but for an expiration that is past', async () => {
    const app = await appWith({});
    app.store.put('flag', 'on', { metadata: { by: 'deploy' }, expiration: app.inSeconds(600) });
    const change = { text: 'off', metadata: null, expiry: { expiration: null } };
    await app.carryOut(reviewEdit(app, 'flag', change));
    await app.clock.advance(600_000);

    const [, { record }] = versionsOf(await app.history.entriesOf(address(app, 'flag')));
    const { plan } = await app.carryOut(planRestore(app.api, address(app, 'flag'), record));
    expect(plan.warnings).toMatchObject([{ message: expect.stringContaining('is past') }]);
    expect([textOf(app.store, 'flag'), app.store.get('flag')]).toMatchObject([
      'on',
      { metadata: '{"by":"deploy"}', expiration: null },
    ]);
  });
});

describe('the device', () => {
  test('is full: the run goes on, and its Undo says that it covers a part', async () => {
    const app = await appWith({ keys: numberedKeys(COUNT) });
    app.device.before = async (name) =>
      void (app.device.refuses = /journal-1/.test(name) ? ['write'] : []);
    const run = await app.carryOut(JOBS.delete.plan(app));
    expect([summaryOf(run).done, app.vault.state.problem]).toEqual([COUNT, 'not-saved']);

    const next = await app.restart();
    const plan = await next.settle(undo(next, 'run-1', true));
    expect([plan.size, plan.warnings[0].message]).toEqual([
      COUNT - 1000,
      expect.stringContaining('only a part'),
    ]);
  });

  test('hangs: a run waits for it once, for two seconds', async () => {
    async function duration(before) {
      const app = await appWith({ keys: numberedKeys(5000) });
      app.device.before = before;
      const run = await app.carryOut(JOBS.delete.plan(app));
      expect(app.store.names()).toEqual([]);
      return app.clock.now() - run.state.since;
    }
    const delay = (await duration(() => new Promise(() => {}))) - (await duration(async () => {}));
    expect(delay).toBeLessThanOrEqual(2000);
  });

  test('keeps nothing of an account that signs out during a run', async () => {
    const app = await appWith({ keys: numberedKeys(COUNT) });
    const run = await app.begin(planCopy(app.api, { ...selection(app), target: app.other }));
    await app.clock.advance(700);
    expect(journalPieces(app)).not.toEqual([]);
    void app.history.forgetAccounts(new Set([app.namespace.account.id]));
    await app.settle(run.rested());
    await app.flush();
    expect([...app.device.pieces.keys()]).toEqual(['vault']);
  });

  test('keeps a change for 30 days', async () => {
    const app = await appWith({ keys: [['flag', 'on']] });
    await edit(app, 'flag', 'off');
    await app.clock.advance(29 * DAY_MS);
    await edit(app, 'flag', 'on');
    await app.clock.advance(DAY_MS + 1);
    const next = await app.restart();
    expect(next.history.state.changes.map(({ id }) => id)).toEqual(['run-2']);
    expect(journalPieces(next)).toHaveLength(1);
  });

  test.each([
    ['changes', 3],
    ['bytes', 35_000],
  ])('drops the oldest past its limit of %s', async (limit, most) => {
    const usual = HISTORY_LIMITS[limit];
    HISTORY_LIMITS[limit] = most;
    const app = await appWith({});
    for (const name of 'abcde') {
      const value = encodeUtf8(name.repeat(10_000));
      await app.carryOut(planWrite(app.api, { ...address(app, name), basis: null, value }));
    }
    HISTORY_LIMITS[limit] = usual;
    expect(app.history.state.changes.map(({ id }) => id)).toEqual(['run-5', 'run-4', 'run-3']);
    expect(journalPieces(app)).toHaveLength(3);
  });
});
