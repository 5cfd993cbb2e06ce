import { describe, expect, test } from 'vitest';
import { planBackup, planCopy, planExport, planImport } from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  EVERYTHING,
  fileOf,
  memoryFile,
  namesWith,
  numberedKeys,
  previewOf,
  summaryOf,
} from './support/runs';

const preview = ({ api, namespace, settle }) =>
  settle(planExport(api, { namespace, scope: EVERYTHING }));

async function save(app, reader = 'exact', plan = preview(app)) {
  const file = memoryFile();
  const run = await confirm(app, plan, { reader, file: file.writer });
  return { run, records: file.records() };
}

describe('export', () => {
  test('a fast export of 10,000 text keys takes at most 130 requests, listing included', async () => {
    const keys = numberedKeys(10_000).map(([name, value], i) => [
      name,
      i % 7 ? value : `${value} é`,
    ]);
    const app = await signedInApp({ keys });
    const { records } = await save(app, 'fast');
    expect(records.map(({ key, value }) => [key, value])).toEqual(keys);
    expect(app.standIn.requests().length).toBeLessThanOrEqual(130);
  });

  test('above 500 keys the user must choose a reader', async () => {
    const app = await signedInApp({ keys: numberedKeys(500) });
    const readers = async () => (await previewOf(app, preview(app))).state.tally.readers;
    expect(await readers()).toEqual(['exact']);
    app.store.put('one more', '');
    expect(await readers()).toEqual(['exact', 'fast']);
  });

  test('a key that is gone is skipped, and one that cannot be read fails; neither is an empty value', async () => {
    const app = await signedInApp({
      keys: [
        ['..', '0'],
        ['gone', '1'],
        ['good', '2'],
        ['unreadable', '3'],
      ],
    });
    const plan = await preview(app);
    app.store.delete('gone');
    app.standIn.inject(
      { kind: 'html', status: 500 },
      { on: ({ target }) => target.endsWith('unreadable'), times: Infinity },
    );
    const { run, records } = await save(app, 'exact', plan);
    expect(records).toEqual([{ key: 'good', value: '2' }]);
    expect([namesWith(run, 'skipped'), namesWith(run, 'failed')]).toEqual([
      ['..', 'gone'],
      ['unreadable'],
    ]);
  });

  test('a listing that fails part-way is no plan', async () => {
    const app = await signedInApp({ keys: numberedKeys(1500) });
    app.standIn.inject(
      { kind: 'html', status: 502 },
      { on: 'list-keys', skip: 1, times: Infinity },
    );
    await expect(preview(app)).rejects.toMatchObject({ kind: 'server' });
  });

  test('the fast reader narrows its batches for values that pass 25 MB together', async () => {
    const large = numberedKeys(4, 'key:00300:').map(([name]) => [name, 'x'.repeat(8_000_000)]);
    const { run } = await save(
      await signedInApp({ keys: [...numberedKeys(600), ...large] }),
      'fast',
    );
    expect(summaryOf(run)).toEqual({ status: 'done', done: 604 });
  });

  test('a check of the fast reader that fails to read is made up for', async () => {
    const keys = numberedKeys(600).map(([name]) => [name, 'é']);
    const app = await signedInApp({ keys, switches: { bulkGetText: 'latin-1' } });
    app.standIn.inject({ kind: 'html', status: 502 }, { on: 'bulk-get', skip: 1 });
    const { run, records } = await save(app, 'fast');
    expect(new Set(records.map(({ value }) => value))).toEqual(new Set(['é']));
    expect(run.state.progress.reader).toBe('exact');
  });

  test('a backup is an exact export of just the keys at risk', async () => {
    const app = await signedInApp({
      keys: [
        ['at risk', '\ufeffold', { metadata: '{}' }],
        ['safe', '1'],
      ],
    });
    const file = fileOf(['at risk', 'new'].map((key) => ({ key, value: '' })));
    const plan = await app.settle(planImport(app.api, { namespace: app.namespace, file }));
    const { records } = await save(app, 'exact', planBackup(app.api, plan));
    expect(records).toEqual([{ key: 'at risk', value: '77u/b2xk', base64: true, metadata: {} }]);
  });
});

describe('copy', () => {
  const copy = ({ api, namespace, other }, target = other) =>
    planCopy(api, { namespace, scope: EVERYTHING, target });

  test('skips a key that expires in 30 seconds, and keeps the other’s absolute expiration', async () => {
    const app = await signedInApp({ deviceAheadMs: -600_000 });
    const inAnHour = app.inSeconds(3600);
    app.store.put('soon', '1', { expiration: app.inSeconds(30) });
    app.store.put('later', '2', { expiration: inAnHour });
    const run = await confirm(app, copy(app));
    expect([...app.otherStore.snapshot()]).toMatchObject([['later', { expiration: inAnHour }]]);
    expect([run.outcome(1), run.reason(1)]).toEqual(['skipped', 'Expires in under 2 minutes']);
  });

  test('refuses a target that is its own source', async () => {
    const app = await signedInApp();
    await expect(app.settle(copy(app, app.namespace))).rejects.toThrow('The target is the source');
  });

  test('warns when data leaves its jurisdiction, and keeps metadata out of an instant namespace', async () => {
    const app = await signedInApp({ keys: [['k', 'v', { metadata: '1' }]] });
    app.store.jurisdiction = 'eu';
    app.otherStore.mode = 'instant';
    await app.settle(app.session.refresh());
    app.api.store.mayList[app.other.id] = true;
    const plan = await app.settle(
      copy({
        ...app,
        namespace: app.namespaceOf(app.store),
        other: app.namespaceOf(app.otherStore),
      }),
    );
    expect(plan.warnings.map(({ message }) => message).join()).toMatch(/EU jurisdiction/);
    expect(plan.operation(0).skip).toBe('An instant namespace keeps no metadata');
  });
});
