import { describe, expect, test } from 'vitest';
import {
  listKeys,
  planBackup,
  planCopy,
  planDeleteKeys,
  planExport,
  planImport,
  planWrite,
} from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  EVERYTHING,
  exported,
  fileOf,
  groupsOf,
  namesWith,
  numberedKeys,
  previewOf,
  under,
} from './support/runs';

const FAR = 2_000_000_000;

async function selectAll({ api, namespace, settle }) {
  return { kind: 'keys', entries: await settle(listKeys(api, namespace, EVERYTHING)) } as const;
}

describe('keys that changed after they were first listed', () => {
  test('a selection is copied with the metadata and expiration that it has now', async () => {
    const app = await signedInApp({ keys: [['k', 'old', { metadata: '1', expiration: FAR }]] });
    const scope = await selectAll(app);
    app.store.put('k', 'new', { metadata: '2' });
    await confirm(app, planCopy(app.api, { namespace: app.namespace, scope, target: app.other }));
    expect(app.otherStore.snapshot()).toEqual(app.store.snapshot());
  });

  test('a backup holds them as they are now, and one that has appeared is not overwritten', async () => {
    const app = await signedInApp({ keys: [['a', 'old', { metadata: '1', expiration: FAR }]] });
    const file = fileOf(['a', 'b', 'c'].map((key) => ({ key, value: 'imported' })));
    const plan = await app.settle(planImport(app.api, { namespace: app.namespace, file }));
    app.store.put('a', 'new', { metadata: '2' });
    app.store.put('b', 'appeared');
    expect(await exported(app, planBackup(app.api, plan))).toEqual([
      { key: 'a', value: 'new', metadata: 2 },
    ]);
    expect(namesWith(await confirm(app, plan), 'held-back')).toEqual(['b']);
  });
});

test('an export never mixes the app’s new metadata with the expiration that it replaced', async () => {
  const app = await signedInApp({
    keys: [['k', 'v', { metadata: '1', expiration: FAR }]],
    switches: { listLagMs: 60_000, readLagMs: 60_000 },
  });
  const { api, namespace } = app;
  const changes = { value: Uint8Array.of(118), metadata: '2', expiry: { expiration: null } };
  await confirm(app, planWrite(api, { namespace, name: 'k', basis: null, ...changes }));
  expect(await exported(app, planExport(api, { namespace, scope: EVERYTHING }))).toEqual([
    { key: 'k', value: 'v', metadata: 2 },
  ]);
});

test('a name is looked up past a long run of expired keys that begin with it', async () => {
  const expired = numberedKeys(300, 'z:').map((key) => [...key, { expiration: 1 }]);
  const app = await signedInApp({ keys: [...numberedKeys(2500), ...expired] });
  const file = fileOf(['a', 'z'].map((key) => ({ key, value: '' })));
  const plan = await app.settle(planImport(app.api, { namespace: app.namespace, file }));
  expect(groupsOf(await previewOf(app, plan))).toEqual({ new: 2 });
});

describe('deleting every key needs the title, however the keys were chosen', () => {
  const keys = numberedKeys(1500, 'm:');
  const SCOPES = [
    ['a prefix', () => under('m:')],
    ['a branch', () => ({ kind: 'branch', segments: ['m'] })],
    ['a selection', selectAll],
  ];

  test.each(SCOPES)('%s', async (_, scopeIn) => {
    const app = await signedInApp({ keys });
    const scope = await scopeIn(app);
    const plan = () => app.settle(planDeleteKeys(app.api, { namespace: app.namespace, scope }));
    expect(await plan()).toMatchObject({ size: 1500, typedConfirmation: 'CONFIG' });

    for (const survivor of ['z', 'a']) {
      app.store.put(survivor, '');
      expect(await plan()).toMatchObject({ size: 1500, typedConfirmation: null });
    }
  });
});
