import { expect, test } from 'vitest';
import { isIdentical, planExport, startComparison, VERDICTS } from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  contentsOf,
  EVERYTHING,
  exported,
  fileOf,
  groupsOf,
  numberedKeys,
  previewOf,
  under,
} from './support/runs';

const FAR = 2_000_000_000;

async function compare(
  { api, namespace, settle },
  content,
  scope: any = EVERYTHING,
  name = 'a.json',
) {
  const source = { ...fileOf(content), name };
  const comparison = startComparison(api, { source, target: namespace }, scope);
  await settle(comparison.rested());
  return comparison;
}

const namesByVerdict = (comparison) =>
  Object.fromEntries(
    VERDICTS.map((verdict) => [
      verdict,
      comparison.findings(verdict).map(({ name }) => name),
    ]).filter(([, names]) => names.length > 0),
  );

test('a namespace is identical to its export, until a byte-order mark is added', async () => {
  const app = await signedInApp({
    keys: [
      ['binary', new Uint8Array([0xff, 0]), { expiration: FAR }],
      ['text', 'hi', { metadata: '{"v":1}' }],
    ],
  });
  const records = await exported(
    app,
    planExport(app.api, { namespace: app.namespace, scope: EVERYTHING }),
  );
  expect(isIdentical((await compare(app, records)).state)).toBe(true);
  app.store.put('text', '\ufeffhi', { metadata: '{"v":1}' });
  expect(namesByVerdict(await compare(app, records))).toEqual({
    different: ['text'],
    same: ['binary'],
  });
});

test('a table is compared in what it mentions, within the scope, and syncs just that', async () => {
  const app = await signedInApp({
    keys: [
      ['a:changed', 'old', { metadata: '{"v":1}', expiration: FAR }],
      ['a:extra', 'x'],
      ['a:invalid', 'x'],
      ['a:same', 'v', { metadata: '{"v":1}' }],
      ['b', 'outside'],
    ],
  });
  const table = 'key,value\na:same,v\na:new,n\na:invalid,1,50\na:changed,new\nb,other\nc,other\n';
  const comparison = await compare(app, table, under('a:'));
  expect(namesByVerdict(comparison)).toEqual({
    different: ['a:changed'],
    onlyInSource: ['a:new'],
    onlyInTarget: ['a:extra'],
    unknown: ['a:invalid'],
    same: ['a:same'],
  });
  expect(await app.settle(comparison.open(comparison.findings('different')[0]))).toMatchObject({
    source: { value: 'new', metadata: '{"v":1}', expiration: FAR },
    target: { value: 'old' },
  });

  await confirm(app, comparison.planSync(app.api, { deleteExtras: true }));
  expect(contentsOf(app.store)).toEqual([
    ['a:changed', 'new'],
    ['a:invalid', 'x'],
    ['a:new', 'n'],
    ['a:same', 'v'],
    ['b', 'outside'],
  ]);
  expect(app.store.get('a:changed')).toMatchObject({ metadata: '{"v":1}', expiration: FAR });
});

test('a sync holds back a key that changed since, and takes no delete from an incomplete export', async () => {
  const app = await signedInApp({ keys: numberedKeys(2) });
  const rows = [{ key: 'key:00000', value: 'new' }];
  const comparison = await compare(app, rows, EVERYTHING, 'CONFIG-incomplete.json');
  await expect(comparison.planSync(app.api, { deleteExtras: true })).rejects.toThrow('incomplete');
  app.store.put('key:00000', 'hot fix');
  const preview = await previewOf(app, comparison.planSync(app.api, { deleteExtras: false }));
  expect(groupsOf(preview)).toEqual({ 'held-back': 1 });
});

test('a file that cannot be read stops the comparison, and names the cause', async () => {
  const app = await signedInApp();
  const { state } = await compare(app, '[{"key":"a","value":"1"},{"key":');
  expect(state.error.message).toMatch(/cut off/);
  expect(state.progress.counts).toBeNull();
});
