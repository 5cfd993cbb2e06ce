import { describe, expect, test } from 'vitest';
import { isIdentical, planExport, planImport, startComparison } from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  EVERYTHING,
  fileOf,
  groupsOf,
  memoryFile,
  namesWith,
  numberedKeys,
  previewOf,
  resume,
  summaryOf,
  textOf,
} from './support/runs';

const MB = 1024 * 1024;
const rows = (count) => numberedKeys(count).map(([key, value]) => ({ key, value }));
const preview = ({ api, namespace, settle }, content) =>
  settle(planImport(api, { namespace, file: fileOf(content) }));
const load = (app, content) => confirm(app, preview(app, content));

describe('the file', () => {
  test.each([
    [{ key: 'b', value: '//4AgA==', base64: true }, [0xff, 0xfe, 0, 0x80]],
    [{ key: 'q', value: '"hi"' }, [34, 104, 105, 34]],
  ])('%j stores its bytes, and is exported as it came', async (record, bytes) => {
    const app = await signedInApp();
    await load(app, [record]);
    expect([...app.store.get(record.key).bytes]).toEqual(bytes);

    const file = memoryFile();
    await confirm(app, planExport(app.api, { namespace: app.namespace, scope: EVERYTHING }), {
      file: file.writer,
    });
    expect(file.records()).toEqual([record]);
  });

  test.each([
    ['[{"name":"a"}]', /key list/i],
    ['Short link;Target\n/a;/b', /not plainly key and value/],
    ['[{"key":"a","value":"1"},{"key":"b","va', /cut off|ends/i],
    [Buffer.from('\ufeff[{"key":"a","value":"1"}]', 'utf16le'), /UTF-16/],
  ])('one that is unusable as a whole names its cause, case %#', async (content, cause) => {
    await expect(preview(await signedInApp(), content)).rejects.toThrow(cause);
  });

  test('of two rows with one key the last wins, and the preview says so', async () => {
    const app = await signedInApp();
    const { plan } = await load(app, [
      { key: 'a', value: 'first' },
      ...rows(1500),
      { key: 'a', value: 'last' },
    ]);
    expect(plan.warnings[0].message).toContain('The last one wins');
    expect(textOf(app.store, 'a')).toBe('last');
  });

  test('invalid rows are listed by number, and the others imported', async () => {
    const app = await signedInApp();
    const { plan } = await load(app, [
      { key: 'no value' },
      { key: 'nulls', value: '1', expiration: null, metadata: null },
      { key: 'millis', value: '1', expiration: 1_800_000_000_000 },
      { key: '..', value: '1' },
    ]);
    expect(plan.invalid).toMatchObject([
      { row: 1 },
      { row: 3, problem: expect.stringContaining('seconds') },
      { row: 4 },
    ]);
    expect([...app.store.snapshot()]).toMatchObject([
      ['nulls', { expiration: null, metadata: null }],
    ]);
  });

  test('one that changes after the preview is not imported', async () => {
    const app = await signedInApp();
    const file = fileOf([{ key: 'a', value: '1' }]);
    const plan = await app.settle(planImport(app.api, { namespace: app.namespace, file }));
    file.read = fileOf([{ key: 'b', value: '1' }]).read;
    expect((await confirm(app, plan)).state.error.message).toContain('has changed');
    expect(app.store.names()).toEqual([]);
  });
});

test('the preview tells new from overwritten, counts drops, and can skip what exists', async () => {
  const app = await signedInApp({ keys: [['key:00001', 'old', { metadata: '1' }]] });
  const reviewed = await previewOf(app, preview(app, rows(1001)));
  const { drops, forecast } = reviewed.state.tally;
  expect(groupsOf(reviewed)).toEqual({ new: 1000, changed: 1 });
  expect(Object.fromEntries(drops)).toEqual({ 'metadata will be removed': 1 });
  expect(forecast('exact').quotaWarning).toContain('1,000 writes');

  reviewed.choose({ skipExisting: true });
  await app.settle(reviewed.rested());
  expect(summaryOf(await confirm(app, reviewed))).toEqual({
    status: 'done',
    done: 1000,
    skipped: 1,
  });
  expect(textOf(app.store, 'key:00001')).toBe('old');
});

test('a few names are looked up, where listing a large target would cost more', async () => {
  const app = await signedInApp({ keys: numberedKeys(20_000) });
  const plan = await preview(
    app,
    ['a', 'key:19999'].map((key) => ({ key, value: '' })),
  );
  expect(groupsOf(await previewOf(app, plan))).toEqual({ new: 1, changed: 1 });
  expect(app.standIn.requests()).toHaveLength(3);
});

describe('the run', () => {
  test.each([
    { kind: 'html', status: 524 },
    { kind: 'drop', applied: true },
    { kind: 'stall' },
    { kind: 'throttle' },
    { kind: 'throttle', retryAfter: 300 },
  ] as const)('writes all 3,000 rows when the second chunk meets %j', async (fault) => {
    const app = await signedInApp();
    app.standIn.inject(fault, { on: 'bulk-put', skip: 1 });
    expect(summaryOf(await load(app, rows(3000)))).toEqual({ status: 'done', done: 3000 });
    expect(app.store.names()).toHaveLength(3000);
  });

  test('sends each of six values of 20 MiB alone', async () => {
    const app = await signedInApp();
    const value = 'x'.repeat(20 * MB);
    await load(
      app,
      [...'abcdef'].map((key) => ({ key, value })),
    );
    expect(app.standIn.requests('write').map(({ keys }) => keys)).toEqual(
      [...'abcdef'].map((key) => [key]),
    );
    expect(app.store.names().map((name) => app.store.get(name).bytes.length)).toEqual(
      Array(6).fill(20 * MB),
    );
  });

  test('lets an upload take 40 seconds without going offline', async () => {
    const app = await signedInApp({ latency: { bytesPerSecond: 100_000 } });
    const online = [];
    for (let second = 0; second < 40; second++)
      app.clock.setTimer(second * 1000, () => online.push(app.connection.status.online));
    expect(summaryOf(await load(app, [{ key: 'a', value: 'x'.repeat(4_000_000) }]))).toEqual({
      status: 'done',
      done: 1,
    });
    expect(online).toEqual(Array(40).fill(true));
  });

  test.each([
    ['refused', 1000],
    ['partial', 1000],
    ['partial', 1200],
  ])(
    'stops at the daily quota (%s, %i left), and resumes after midnight',
    async (quotaCrossing, left) => {
      const app = await signedInApp({ switches: { quotaCrossing } });
      app.standIn.main.plan = 'free';
      app.standIn.main.quotaLeft().writes = left;
      const run = await load(app, rows(1500));
      expect(summaryOf(run)).toEqual({
        status: 'stopped',
        done: left,
        'not-attempted': 1500 - left,
      });
      expect(run.state.error.message).toContain('00:00 UTC');
      expect(app.access()).toEqual(['write', 'write']);

      await app.clock.advance(app.session.state.accounts[0].quotaResetsAt - app.clock.now() + 2000);
      await resume(app, run);
      expect(app.store.names()).toHaveLength(1500);
    },
  );

  test.each(['success', 'error'])(
    'tries unsuccessful keys again (in a %s), then lists them as failed',
    async (unsuccessfulKeysIn) => {
      const app = await signedInApp({ switches: { unsuccessfulKeysIn } });
      app.standIn.inject(
        { kind: 'unsuccessful', keys: (name) => name !== 'key:00000' },
        { on: 'write' },
      );
      const mend = app.standIn.inject(
        { kind: 'unsuccessful', keys: (name) => name === 'key:00002' },
        { times: Infinity },
      );
      const run = await load(app, rows(3));
      expect([namesWith(run, 'done'), namesWith(run, 'failed')]).toEqual([
        app.store.names(),
        ['key:00002'],
      ]);

      mend();
      run.retryFailed();
      await app.settle(run.rested());
      expect(summaryOf(run)).toEqual({ status: 'done', done: 3 });
    },
  );

  test('halves a refused chunk until the bad record is alone', async () => {
    const app = await signedInApp();
    const content = rows(1000).map((row, i) => ({
      ...row,
      value: i === 700 ? 'x'.repeat(MB) : row.value,
    }));
    app.standIn.inject(
      { kind: 'error', status: 413, code: 1, message: 'Too big' },
      { on: ({ bodySize }) => bodySize > MB, times: Infinity },
    );
    const run = await load(app, content);
    expect([namesWith(run, 'failed'), app.store.names().length]).toEqual([['key:00700'], 999]);
    expect(app.standIn.requests('write').length).toBeLessThanOrEqual(21);
  });
});

test('a column that is a field of the metadata leaves the other fields as they are', async () => {
  const metadata = '{"owner":"web","Campaign":"old","id":9007199254740993}';
  const app = await signedInApp({
    keys: [
      ['a', 'v', { metadata }],
      ['b', 'v', { metadata }],
      ['full', 'v', { metadata: JSON.stringify({ notes: 'x'.repeat(1000) }) }],
    ],
  });
  const { api, namespace, store } = app;
  const roles = { key: 'key', value: 'value', Campaign: 'metadata-field' };
  const columns = Object.entries(roles).map(([name, role]) => ({ name, role }));
  const tableOf = (rows) => ({
    ...fileOf(`key,value,Campaign\n${rows}`),
    name: 'links.csv',
    choices: { columns, headerRow: 1 },
  });

  const file = tableOf('a,v,spring\nb,v,\nfull,v,spring\nnew,v,spring\n');
  const run = await confirm(app, planImport(api, { namespace, file }));
  expect(store.get('a').metadata).toBe(metadata.replace('old', 'spring'));
  expect(store.get('b').metadata).toBe(metadata);
  expect(store.get('new').metadata).toBe('{"Campaign":"spring"}');
  expect(run.reason(2)).toMatch(/1,024/);

  for (const [campaign, isSame] of [
    ['spring', true],
    ['summer', false],
  ]) {
    const sides = { source: tableOf(`a,v,${campaign}\n`), target: namespace };
    const comparison = startComparison(api, sides, { kind: 'prefix', prefix: 'a' });
    await app.settle(comparison.rested());
    expect(isIdentical(comparison.state)).toBe(isSame);
  }
});

test('the branches of a large file are listed side by side, and the rest not at all', async () => {
  const [inFile, between] = [[...numberedKeys(5000, 'a:'), ...numberedKeys(5000, 'z😀')], 3000];
  const app = await signedInApp({ keys: [...inFile, ...numberedKeys(between, 'm:')] });
  const file = [...inFile, ['z😀new', '']].map(([key, value], at) => ({
    key,
    value: at % 5000 ? value : 'new',
  }));
  const planned = await preview(app, file);

  const listedAt = app.standIn.requests('list-keys').map(({ at }) => at);
  expect([listedAt.length, new Set(listedAt).size]).toEqual([10, 5]);
  expect(groupsOf(await previewOf(app, planned))).toEqual({ changed: 2, new: 1, same: 9998 });
});
