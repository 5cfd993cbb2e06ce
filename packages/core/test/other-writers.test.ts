// A namespace always has other writers: Workers, a colleague, and the app's own other runs.
import { describe, expect, test } from 'vitest';
import {
  planAgain,
  planCopy,
  planDeleteKeys,
  planExpiration,
  planExport,
  planImport,
  planRename,
  startComparison,
  WHOLE_NAMESPACE,
} from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  contentsOf,
  EVERYTHING,
  exported,
  fileOf,
  groupsOf,
  memoryFile,
  namesWith,
  numberedKeys,
  previewOf,
  resume,
  review,
  reviewEdit,
  start,
  summaryOf,
  textOf,
  under,
} from './support/runs';

const FAR = 2_000_000_000;
const LAG = { listLagMs: 60_000, readLagMs: 60_000 };
const everything = ({ namespace }) => ({ namespace, scope: EVERYTHING });
const importing = ({ api, namespace }, keys) =>
  planImport(api, { namespace, file: fileOf(keys.map(([key, value]) => ({ key, value }))) });

describe('after someone rolls back the app’s own write', () => {
  async function rolledBack({ shown }) {
    const app = await signedInApp({ keys: [['flag', 'off']] });
    if (!shown)
      app.standIn.intercept(
        ({ call }) => void (call === 'get-value' && app.store.put('flag', 'off')),
      );
    await confirm(app, reviewEdit(app, 'flag', { text: 'on' }));
    await app.clock.advance(1000);
    app.standIn.clearFaults();
    app.store.put('flag', 'off');
    return app;
  }

  test('the screen shows the rollback, and says that it may be lag', async () => {
    const { api, namespace, clock } = await rolledBack({ shown: true });
    api.store.holdKey(namespace, 'flag');
    await clock.advance(1000);
    expect(api.store.openKey(namespace, 'flag').state).toMatchObject({
      shown: { record: { value: 'off' } },
      doubt: 'like-replaced',
    });
  });

  test('a write that Cloudflare never showed is marked, and gives way after a minute', async () => {
    const { api, namespace, clock, standIn } = await rolledBack({ shown: false });
    const { state } = api.store.openKey(namespace, 'flag');
    api.store.holdKey(namespace, 'flag');
    standIn.clearLog();
    await clock.advance(1000);
    expect(state).toMatchObject({ shown: { record: { value: 'on' } }, doubt: 'lagging' });
    await clock.advance(61_000);
    expect(state.shown.record.value).toBe('off');
    expect(standIn.requests('list-keys')).toEqual([]);
  });

  describe.each([true, false])('shown first: %s', (shown) => {
    test('an export holds the rollback', async () => {
      const app = await rolledBack({ shown });
      expect(await exported(app, planExport(app.api, everything(app)))).toEqual([
        { key: 'flag', value: 'off' },
      ]);
    });

    test('a change of expiration keeps the rollback', async () => {
      const app = await rolledBack({ shown });
      await confirm(
        app,
        planExpiration(app.api, { ...everything(app), expiry: { expiration: FAR } }),
      );
      expect([textOf(app.store, 'flag'), app.store.get('flag').expiration]).toEqual(['off', FAR]);
    });
  });

  test('a second edit of a pending write shows Cloudflare’s answer beside it, and goes at once', async () => {
    const app = await signedInApp({ keys: [['flag', 'off']], switches: LAG });
    const startedAt = app.clock.now();
    await confirm(app, reviewEdit(app, 'flag', { text: 'on' }));
    const plan = await reviewEdit(app, 'flag', { metadata: '1' });
    expect(plan.operation(0)).toMatchObject({
      expects: { value: 'on' },
      answered: { value: 'off' },
    });
    expect(summaryOf(await confirm(app, plan))).toEqual({ status: 'done', done: 1 });
    expect(app.clock.now() - startedAt).toBeLessThan(2000);
  });
});

describe.each([true, false])(
  'keys that a Worker creates again after a delete (read first: %s)',
  (reads) => {
    const RECREATED = numberedKeys(3).map(([name]) => [name, 'again']);
    async function recreated() {
      const app = await signedInApp({ keys: numberedKeys(3) });
      await confirm(app, planDeleteKeys(app.api, everything(app)), { choices: { reads } });
      for (const key of RECREATED) app.store.put(...key);
      return app;
    }

    test('are in the tree', async () => {
      const { api, namespace, settle, clock } = await recreated();
      const listing = api.store.listing(namespace);
      await settle(listing.open(WHOLE_NAMESPACE));
      await clock.advance(1000);
      const marks = () => listing.state.keys.all.map(({ pending }) => pending);
      expect(marks()).toEqual(Array(3).fill(reads ? undefined : 'deleted'));
      await clock.advance(65_000);
      expect(marks()).toEqual(Array(3).fill(undefined));
    });

    test('are exported', async () => {
      const app = await recreated();
      const records = await exported(app, planExport(app.api, everything(app)));
      expect(records.map(({ key, value }) => [key, value])).toEqual(RECREATED);
    });

    test('are deleted', async () => {
      const app = await recreated();
      await confirm(app, planDeleteKeys(app.api, everything(app)));
      expect(app.store.names()).toEqual([]);
    });

    test('are spared by "Skip keys that exist"', async () => {
      const app = await recreated();
      await confirm(app, importing(app, numberedKeys(3)), { choices: { skipExisting: true } });
      expect(contentsOf(app.store)).toEqual(RECREATED);
    });
  },
);

describe.each([
  ['exact', 3],
  ['fast', 1200],
])('a key that is rewritten while an %s run waits', (reader, count) => {
  const keys = numberedKeys(count).map((key) => [...key, { metadata: '"old"', expiration: FAR }]);
  const last = keys.at(-1)[0];
  const rewrite = ({ store }) => store.put(last, 'new', { metadata: '"new"' });

  test.each([true, false])('is exported whole (header sent: %s)', async (expirationHeader) => {
    const app = await signedInApp({ keys, switches: { expirationHeader } });
    const preview = await review(app, planExport(app.api, everything(app)));
    rewrite(app);
    const records = await exported(app, preview, { reader });
    expect(records.at(-1)).toEqual({ key: last, value: 'new', metadata: 'new' });
    expect(records[0].expiration).toBe(FAR);
  });

  test('is exported whole after Resume', async () => {
    const app = await signedInApp({ keys });
    const file = memoryFile();
    const run = start(app, await review(app, planExport(app.api, everything(app))), {
      reader,
      file: file.writer,
    });
    await app.clock.advance(10);
    run.stop();
    await app.settle(run.rested());
    app.store.put(last, 'new', { metadata: '"old"' });
    await resume(app, run);
    expect(file.records().at(-1)).toEqual({ key: last, value: 'new', metadata: 'old' });
  });

  test('is held back from a copy, and copied whole after "Review again"', async () => {
    const app = await signedInApp({ keys });
    const preview = await review(app, planCopy(app.api, { ...everything(app), target: app.other }));
    rewrite(app);
    const run = await confirm(app, preview, { reader });
    expect(namesWith(run, 'held-back')).toEqual([last]);
    await confirm(app, planAgain(app.api, run));
    expect(app.otherStore.snapshot()).toEqual(app.store.snapshot());
  });
});

describe('where a value comes without its expiration', () => {
  const headerless = () =>
    signedInApp({ keys: [['k', 'v', { expiration: FAR }]], switches: { expirationHeader: false } });

  test.each([true, false])('an edit keeps it (listed first: %s)', async (listed) => {
    const app = await headerless();
    if (listed) await app.settle(app.api.store.listing(app.namespace).open(WHOLE_NAMESPACE));
    await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
    expect([textOf(app.store, 'k'), app.store.get('k').expiration]).toEqual(['mine', FAR]);
  });

  test('a key that someone has made permanent stays so', async () => {
    const app = await headerless();
    await app.settle(app.api.store.listing(app.namespace).open(WHOLE_NAMESPACE));
    app.store.put('k', 'v');
    await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
    expect(app.store.get('k').expiration).toBeNull();
  });
});

describe.each([3, 1200])('of %i names that were free at the preview', (count) => {
  const taken = `new:${String(count - 1).padStart(5, '0')}`;
  const moving = { scope: under('key:'), prefix: 'new:' };
  test.each([
    ['import', (app) => importing(app, numberedKeys(count, 'new:'))],
    ['copy', ({ api, namespace }) => planCopy(api, { namespace, target: namespace, ...moving })],
    ['rename', ({ api, namespace }) => planRename(api, { namespace, ...moving })],
  ])('%s holds back one that has been created since', async (_, plan) => {
    const app = await signedInApp({ keys: numberedKeys(count) });
    const preview = await review(app, plan(app), { skipExisting: true });
    app.store.put(taken, 'theirs');
    const run = await confirm(app, preview, { reader: count > 500 ? 'fast' : 'exact' });
    expect(summaryOf(run)).toEqual({ status: 'done', done: count - 1, 'held-back': 1 });
    expect(run.reason(count - 1)).toBe('Created since the review, with “theirs”');
    expect(textOf(app.store, taken)).toBe('theirs');
  });
});

describe('a sync', () => {
  async function compared() {
    const app = await signedInApp({
      keys: [
        ['a', 'source'],
        ['b', 'source', { metadata: '1' }],
      ],
      otherKeys: [
        ['a', 'target'],
        ['b', 'target'],
        ['extra', 'x'],
        ['keep', 'x'],
      ],
    });
    const comparison = startComparison(
      app.api,
      { source: app.namespace, target: app.other },
      EVERYTHING,
    );
    await app.settle(comparison.rested());
    const isChosen = (name) => name !== 'keep';
    return { ...app, sync: () => comparison.planSync(app.api, { deleteExtras: true, isChosen }) };
  }

  describe.each(['before', 'after'])('with a change %s its preview', (when) => {
    test.each([
      ['a hot fix', 'a', ({ otherStore }) => otherStore.put('a', 'hot fix')],
      [
        'a hot fix where the listings differed',
        'b',
        ({ otherStore }) => otherStore.put('b', 'hot fix'),
      ],
      ['a source other than the one compared', 'a', ({ store }) => store.put('a', 'unseen')],
      ['an extra that the source has gained', 'extra', ({ store }) => store.put('extra', 'x')],
    ])('holds back %s', async (_, name, change) => {
      const app = await compared();
      if (when === 'before') change(app);
      const preview = await previewOf(app, app.sync());
      if (when === 'after') change(app);
      const held = app.otherStore.get(name);
      expect(namesWith(await confirm(app, preview), 'held-back')).toContain(name);
      expect(app.otherStore.get(name)).toEqual(held);
    });
  });

  test('deletes nothing until its copies have succeeded', async () => {
    const app = await compared();
    const mend = app.standIn.inject(
      { kind: 'unsuccessful', keys: (name) => name === 'a' },
      { times: Infinity },
    );
    const run = await confirm(app, app.sync());
    expect([namesWith(run, 'failed'), namesWith(run, 'held-back')]).toEqual([['a'], ['extra']]);
    mend();
    run.retryFailed();
    await app.settle(run.rested());
    expect(app.otherStore.names()).toEqual(['a', 'b', 'keep']);
  });
});

describe.each([{}, LAG])('two of the app’s own runs on the same keys, with %j', (switches) => {
  async function sideBySide(first, second, aheadMs, choices) {
    const app = await signedInApp({ keys: numberedKeys(150), switches });
    const previews = [await review(app, first(app)), await review(app, second(app), choices)];
    const one = start(app, previews[0]);
    await app.clock.advance(aheadMs);
    const two = start(app, previews[1]);
    await app.settle(Promise.all([one.rested(), two.rested()]));
    return { app, two };
  }
  const OFFSETS = [0, 300, 600, 700, 900, 1300].flatMap((ms) => [
    [ms, true],
    [ms, false],
  ]);

  test.each(OFFSETS)(
    'a change of expiration brings back no deleted key (%i ms, %s)',
    async (ms, reads) => {
      const { app, two } = await sideBySide(
        (it) => planExpiration(it.api, { ...everything(it), expiry: { expiration: FAR } }),
        (it) => planDeleteKeys(it.api, everything(it)),
        ms,
        { reads },
      );
      expect(app.store.names()).toEqual(namesWith(two, 'held-back'));
    },
  );

  test.each(OFFSETS)('a rename loses no imported value (%i ms, %s)', async (ms, reads) => {
    const { app, two } = await sideBySide(
      ({ api, namespace }) => planRename(api, { namespace, scope: under('key:'), prefix: 'new:' }),
      (it) =>
        importing(
          it,
          numberedKeys(150).map(([name]) => [name, 'imported']),
        ),
      ms,
      { reads },
    );
    const survives = (name) =>
      [name, name.replace('key:', 'new:')].some((it) => textOf(app.store, it) === 'imported');
    expect(namesWith(two, 'done').filter((name) => !survives(name))).toEqual([]);
  });
});

test('a rename keeps a source whose metadata differs from the target’s only past 2^53', async () => {
  const app = await signedInApp({
    keys: [
      ['a:1', 'v', { metadata: '9007199254740993' }],
      ['b:1', 'v', { metadata: '9007199254740992' }],
    ],
  });
  const preview = await previewOf(
    app,
    planRename(app.api, { namespace: app.namespace, scope: under('a:'), prefix: 'b:' }),
  );
  expect(groupsOf(preview)).toEqual({ skipped: 1 });
  await confirm(app, preview);
  expect(app.store.names()).toEqual(['a:1', 'b:1']);
});

test('a resend after a 502 reads the key again', async () => {
  const app = await signedInApp({ keys: [['k', 'v']] });
  const plan = await reviewEdit(app, 'k', { text: 'mine' });
  app.standIn.inject({ kind: 'html', status: 502 }, { on: 'write' });
  app.clock.setTimer(500, () => app.store.put('k', 'theirs'));
  expect((await confirm(app, plan)).outcome(0)).toBe('held-back');
  expect(textOf(app.store, 'k')).toBe('theirs');
});
