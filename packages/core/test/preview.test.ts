import { describe, expect, test } from 'vitest';
import {
  openPreview,
  planCopy,
  planDeleteKeys,
  planExpiration,
  planImport,
  planRename,
  planUndoRun,
  priceOf,
  WHOLE_NAMESPACE,
} from '../src';
import { signedInApp } from './support/app';
import {
  basisOf,
  confirm,
  contentsOf,
  EVERYTHING,
  fileOf,
  groupsOf,
  numberedKeys,
  previewOf,
  reviewEdit,
  start,
  summaryOf,
  textOf,
  under,
} from './support/runs';

const importing = ({ api, namespace }, keys) =>
  planImport(api, { namespace, file: fileOf(keys.map(([key, value]) => ({ key, value }))) });
const withEdits = (keys, every) =>
  keys.map(([name, value], i) => [name, i % every ? value : 'edited']);
const writtenNames = ({ standIn }) => standIn.requests('write').flatMap(({ keys }) => keys);

describe('an import', () => {
  test('shows old and new in one line, and writes only what differs', async () => {
    const long = (end) => `https://shop.example.com/campaigns/2027/spring/${end}`;
    const app = await signedInApp({
      keys: [
        ['a', long('old')],
        ['b', 'same'],
      ],
    });
    const preview = await previewOf(
      app,
      importing(app, [
        ['a', long('new')],
        ['b', 'same'],
        ['c', '/404'],
      ]),
    );
    expect([0, 1, 2].map((row) => preview.row(row))).toMatchObject([
      { group: 'changed', line: { before: '…gns/2027/spring/old', after: '…gns/2027/spring/new' } },
      { group: 'same' },
      { group: 'new', line: { after: '/404' } },
    ]);
    await confirm(app, preview);
    expect(writtenNames(app)).toEqual(['a', 'c']);
  });

  test('leaves out rows that lose their tick, and a later tick changes no confirmed plan', async () => {
    const app = await signedInApp();
    const preview = await previewOf(app, importing(app, numberedKeys(3)));
    preview.include([1], false);
    await app.settle(preview.rested());
    expect(preview.state.tally).toMatchObject({ keys: 2, groups: { new: { all: 3, chosen: 2 } } });
    const run = start(app, preview);
    preview.include([1], true);
    await app.settle(run.rested());
    expect(app.store.names()).toEqual(['key:00000', 'key:00002']);
  });

  test('leaves out a branch, and is not ready until its rows are found', async () => {
    const app = await signedInApp({ keys: [['a:same', 'v']] });
    const keys = ['a:1', 'a:2', 'a:same', 'b:1'].map((name) => [name, 'v']);
    const preview = await previewOf(app, importing(app, keys));
    const inA = (row) => keys[row][0].startsWith('a:');
    const ticking = preview.includeWhere(inA, false);
    expect(preview.isReady()).toBe(false);
    await app.settle(ticking);
    preview.include([0], true);
    await app.settle(preview.rested());

    expect(preview.state.tally).toMatchObject({ keys: 2, leftOut: 1 });
    expect(await app.settle(preview.countTicks(inA, app.api))).toEqual({ ticked: 1, leftOut: 1 });
    expect(await app.settle(preview.branches(app.api))).toEqual([
      { prefix: 'a:', count: 2, leftOut: 1 },
      { prefix: 'b:', count: 1, leftOut: 0 },
    ]);
  });

  test('expects what an opened row showed', async () => {
    const app = await signedInApp({ keys: [['k', 'old']] });
    const preview = await previewOf(app, importing(app, [['k', 'mine']]));
    app.store.put('k', 'theirs');
    expect(await app.settle(preview.open(0))).toMatchObject({
      before: { value: 'theirs' },
      after: { value: 'mine' },
    });
    await app.settle(preview.rested());
    expect(summaryOf(await confirm(app, preview))).toEqual({ status: 'done', done: 1 });
  });

  test('read fast misses only a byte-order mark, which writing everything mends', async () => {
    const keys = numberedKeys(600);
    const app = await signedInApp({
      keys: keys.with(300, [keys[300][0], `\ufeff${keys[300][1]}`]),
    });
    const preview = await previewOf(app, importing(app, keys));
    expect([groupsOf(preview), preview.state.reader]).toEqual([{ same: 600 }, 'fast']);
    preview.choose({ writeSame: true });
    await app.settle(preview.rested());
    await confirm(app, preview, { reader: 'fast' });
    expect(contentsOf(app.store)).toEqual(keys);
  });

  test('leaves out a key whose last row is invalid', async () => {
    const app = await signedInApp();
    const file = fileOf([
      { key: 'a', value: '1' },
      { key: 'a', value: '2', expiration: 1.5 },
    ]);
    const run = await confirm(app, planImport(app.api, { namespace: app.namespace, file }));
    expect([run.reason(0), app.store.names()]).toEqual(['Its last row, 2, is invalid', []]);
  });

  test('in any order lists each page of the target once for its looks', async () => {
    const keys = numberedKeys(5000);
    const app = await signedInApp({ keys });
    const shuffled = keys.map((_, i) => [keys[(i * 7919) % 5000][0], 'new']);
    const preview = await previewOf(app, importing(app, shuffled));
    app.standIn.clearLog();
    expect(summaryOf(await confirm(app, preview, { reader: 'fast' }))).toEqual({
      status: 'done',
      done: 5000,
    });
    expect(app.standIn.requests('list-keys')).toHaveLength(5);
  });
});

describe('more than 10,000 reads', () => {
  const keys = numberedKeys(10_001);
  async function opened(options) {
    const app = await signedInApp({ keys });
    const preview = openPreview(
      app.api,
      await app.settle(importing(app, withEdits(keys, 5000))),
      options,
    );
    await app.settle(preview.rested());
    return { app, preview };
  }

  test('are asked about first, and can be done without', async () => {
    const { app, preview } = await opened();
    expect([preview.state.asking.keys, preview.isReady()]).toEqual([10_001, false]);
    preview.goOnWithoutReading();
    await app.settle(preview.rested());
    const run = await confirm(app, preview);
    expect([summaryOf(run).done, run.changes()]).toEqual([10_001, []]);
    expect([app.standIn.requests('bulk-get'), app.standIn.requests('get-value')]).toEqual([[], []]);
  });

  test('go ahead on a paid account', async () => {
    expect(groupsOf((await opened({ isPaid: true })).preview)).toEqual({ changed: 3, same: 9998 });
  });
});

describe('the forecast is within 20% of what the run spends', () => {
  const selection = ({ namespace }) => ({ namespace, scope: under('key:') });
  const JOBS = {
    import: (app, count) => importing(app, withEdits(numberedKeys(count * 1.5), 2)),
    delete: (app) => planDeleteKeys(app.api, selection(app)),
    copy: (app) => planCopy(app.api, { ...selection(app), target: app.other }),
    rename: (app) => planRename(app.api, { ...selection(app), prefix: 'new:' }),
    expiration: (app) =>
      planExpiration(app.api, { ...selection(app), expiry: { expiration: 2e9 } }),
  };

  describe.each([
    ['exact', 200],
    ['exact', 1200],
    ['fast', 6000],
  ])('%s, %i keys', (reader, count) => {
    test.each(Object.keys(JOBS))('%s', async (job) => {
      const app = await signedInApp({ keys: numberedKeys(count) });
      const preview = await previewOf(app, JOBS[job](app, count));
      const forecast = preview.state.tally.forecast(reader);
      const billed = (kind) => app.store.operations[kind] + app.otherStore.operations[kind];
      const readsBefore = billed('reads');
      app.standIn.clearLog();
      await confirm(app, preview, { reader });
      const spent = {
        requests: app.standIn.requests().length,
        reads: billed('reads') - readsBefore,
        writes: billed('writes'),
        deletes: billed('deletes'),
      };
      for (const [part, amount] of Object.entries(spent)) {
        expect(
          Math.abs(forecast[part] - amount),
          `${part}: ${forecast[part]} for ${amount}`,
        ).toBeLessThanOrEqual(amount * 0.2);
      }
    });
  });
});

describe('where bulk reads turn out to be refused', () => {
  const refusing = () =>
    signedInApp({ keys: numberedKeys(3000), switches: { bulkGet: 'refused' } });

  test('a preview asks before it reads exactly, and forecasts no fast reader', async () => {
    const app = await refusing();
    const preview = openPreview(app.api, await app.settle(importing(app, numberedKeys(3000))));
    await app.settle(preview.rested());
    expect(preview.state).toMatchObject({
      asking: { reader: 'exact' },
      tally: { readers: ['exact'] },
    });
    expect(app.standIn.requests('get-value')).toEqual([]);
  });

  test('a fast run starts over in small batches, and so writes early', async () => {
    const app = await refusing();
    const selection = { namespace: app.namespace, scope: under('key:00'), prefix: 'new:' };
    const run = await confirm(app, planRename(app.api, selection), { reader: 'fast' });
    expect(summaryOf(run)).toEqual({ status: 'done', done: 1000 });
    const [firstWrite] = app.standIn.requests('write');
    expect(app.standIn.requests().indexOf(firstWrite)).toBeLessThan(500);
  });
});

test('a run pauses when its journal is full, and what it kept can be undone', async () => {
  const keys = numberedKeys(7).map(([name]) => [name, name.repeat(2_500_000)]);
  const app = await signedInApp({ keys });
  const run = await confirm(
    app,
    planDeleteKeys(app.api, { namespace: app.namespace, scope: EVERYTHING }),
  );
  expect(run.state.error.kind).toBe('journal-full');
  const kept = run.changes().map(({ name }) => name);
  run.goOnWithoutUndo();
  await app.settle(run.rested());
  expect(app.store.names()).toEqual([]);
  await confirm(app, planUndoRun(app.api, run.changes()));
  expect(app.store.names()).toEqual(kept.sort());
  expect(kept.length).toBeGreaterThanOrEqual(4);
});

test('the rename of a nested branch keeps each key’s separators', async () => {
  const app = await signedInApp({
    keys: ['img/icons/a.png', 'img:icons:b'].map((name) => [name, '']),
  });
  const scope = { kind: 'branch', segments: ['img', 'icons'] };
  await confirm(app, planRename(app.api, { namespace: app.namespace, scope, prefix: 'img:logos' }));
  expect(app.store.names()).toEqual(['img/logos/a.png', 'img:logos:b']);
});

describe('an instant namespace', () => {
  async function instant(keys = numberedKeys(3)) {
    const app = await signedInApp({ keys });
    app.store.mode = 'instant';
    await app.settle(app.session.refresh());
    return { ...app, namespace: app.namespaceOf(app.store) };
  }

  test('is listed only once the user agrees, and then once', async () => {
    const app = await instant();
    const rows = withEdits(numberedKeys(900), 2);
    await expect(app.settle(importing(app, rows))).rejects.toMatchObject({ kind: 'costs-money' });
    app.api.store.mayList[app.namespace.id] = true;
    await app.settle(app.api.store.listing(app.namespace).open(under('key:0')));
    const preview = await previewOf(app, importing(app, rows));
    expect(preview.state.tally.forecast('exact').dollars).toBeCloseTo(89.9);
    await confirm(app, preview);
    await confirm(
      app,
      planDeleteKeys(app.api, { namespace: app.namespace, scope: under('key:0089') }),
    );
    expect(app.store.operations).toMatchObject({ lists: 1, writes: 899, deletes: 10 });
    await app.clock.advance(1000);
    expect(app.api.store.listing(app.namespace).state.keys.count(WHOLE_NAMESPACE)).toBe(890);
  });

  test('does not lend its prices to the namespace that is copied into it', async () => {
    const app = await instant([]);
    for (const [name, value] of numberedKeys(900)) app.otherStore.put(name, value);
    app.api.store.mayList[app.namespace.id] = true;
    const copying = { namespace: app.other, scope: EVERYTHING, target: app.namespace };
    const preview = await previewOf(app, planCopy(app.api, copying));
    expect(preview.state.tally.forecast('fast').dollars).toBeCloseTo(90);
  });

  test('has a price on an edit, which lists nothing, and takes no metadata', async () => {
    const app = await instant();
    const plan = await reviewEdit(app, 'key:00000', { text: 'mine' });
    await confirm(app, plan);
    expect([priceOf(plan), app.store.dollarsSpent()]).toEqual([0.1, 0.1]);
    await expect(reviewEdit(app, 'k', { text: '', metadata: '1' })).rejects.toThrow('no metadata');
    await expect(reviewEdit(app, 'k'.repeat(301), { text: '' })).rejects.toThrow('300 bytes');
  });

  test('refuses a run that would pass its 10,000 keys', async () => {
    const app = await instant();
    app.api.store.mayList[app.namespace.id] = true;
    const preview = await previewOf(app, importing(app, numberedKeys(9998, 'n')));
    expect(() => preview.confirm()).toThrow('this would make 10,001');
  });
});

describe('a namespace that does not decode paths', () => {
  async function undecoding() {
    const app = await signedInApp({
      keys: [
        ['a:b', 'plain'],
        ['a/b c', 'escaped'],
      ],
    });
    app.store.supportsUrlEncoding = false;
    await app.settle(app.session.refresh());
    return { ...app, namespace: app.namespaceOf(app.store) };
  }

  test('shows every key, and edits those that it can read exactly', async () => {
    const app = await undecoding();
    expect(await basisOf(app, 'a/b c')).toMatchObject({ value: 'escaped' });
    await expect(reviewEdit(app, 'a/b c', { text: 'mine' })).rejects.toThrow('older namespace');
    await confirm(app, reviewEdit(app, 'a:b', { text: 'mine' }));
    expect(textOf(app.store, 'a:b')).toBe('mine');
  });

  test('never takes a key that exists for a new one', async () => {
    const app = await undecoding();
    const preview = await previewOf(app, importing(app, [['a/b c', 'mine']]));
    expect(groupsOf(preview)).toEqual({ changed: 1 });
    expect(summaryOf(await confirm(app, preview))).toEqual({ status: 'done', failed: 1 });
    expect(textOf(app.store, 'a/b c')).toBe('escaped');
  });
});
