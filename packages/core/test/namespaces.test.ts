import { describe, expect, test } from 'vitest';
import {
  HAS_GROWN,
  listKeys,
  planCreateNamespace,
  planDeleteNamespace,
  planRenameNamespace,
  startRun,
} from '../src';
import { signedInApp } from './support/app';
import { confirm, EVERYTHING, numberedKeys, summaryOf } from './support/runs';

const create = (app, input = {}) =>
  confirm(
    app,
    planCreateNamespace(app.api, { account: app.namespace.account, title: 'NEW', ...input }),
  );
const sidebar = ({ session }) => session.state.accounts[0].namespaces.map(({ title }) => title);

test('a new namespace shows at once, and opens although Cloudflare does not know it yet', async () => {
  const app = await signedInApp({ switches: { newNamespaceLagMs: 3000 } });
  await create(app, { jurisdiction: 'eu' });
  const created = app.namespaceOf(app.standIn.main.findNamespace('NEW'));
  expect(created.jurisdiction).toBe('eu');
  expect(await app.settle(listKeys(app.api, created, EVERYTHING))).toEqual([]);
});

test.each([
  [true, 1],
  [false, 2],
])(
  'a create whose reply is lost (applied: %s) is looked for before it is repeated',
  async (applied, posts) => {
    const app = await signedInApp();
    app.standIn.inject({ kind: 'drop', applied }, { on: 'create-namespace' });
    expect(summaryOf(await create(app))).toEqual({ status: 'done', done: 1 });
    expect(app.standIn.requests('create-namespace')).toHaveLength(posts);
    expect(sidebar(app)).toEqual(['CONFIG', 'NEW']);
  },
);

test('a title that is taken is refused, before the review or after it', async () => {
  const app = await signedInApp();
  await expect(create(app, { title: 'CONFIG' })).rejects.toMatchObject({ kind: 'duplicate-title' });

  const plan = await app.settle(
    planRenameNamespace(app.api, { namespace: app.namespace, title: 'NEW' }),
  );
  app.standIn.main.addNamespace('NEW');
  expect((await confirm(app, plan)).state.error.kind).toBe('duplicate-title');
  expect(app.store.title).toBe('CONFIG');
});

test('deleting a namespace of 1,001 keys says 1,001, and needs the exact title', async () => {
  const app = await signedInApp({ keys: numberedKeys(1001) });
  const plan = await app.settle(planDeleteNamespace(app.api, { namespace: app.namespace }));
  expect(plan.warnings[0]).toEqual({ level: 'danger', message: 'This namespace holds 1,001 keys' });
  expect(() => startRun(app.api, plan, { typed: 'config' })).toThrow('title');

  app.standIn.inject({ kind: 'html', status: 502, applied: true }, { on: 'delete-namespace' });
  expect(summaryOf(await confirm(app, plan))).toEqual({ status: 'done', done: 1 });
  expect([sidebar(app), app.standIn.main.namespaces.size]).toEqual([[], 0]);
});

test('a namespace that a Worker is bound to stays, and the Worker is named', async () => {
  const app = await signedInApp();
  app.standIn.main.workers.set('storefront', { KV: app.store });
  const run = await confirm(app, planDeleteNamespace(app.api, { namespace: app.namespace }));
  expect(run.state.error.message).toContain('storefront');
  expect(app.standIn.requests('write')).toHaveLength(1);
});

test('a namespace deleted elsewhere leaves the sidebar when it is found missing', async () => {
  const app = await signedInApp();
  app.standIn.main.namespaces.clear();
  await expect(app.settle(listKeys(app.api, app.namespace, EVERYTHING))).rejects.toThrow(
    'no longer exists',
  );
  await app.clock.advance(1000);
  expect(sidebar(app)).toEqual([]);
});

test('a namespace says whether Cloudflare decodes the paths of its keys', async () => {
  const app = await signedInApp();
  app.otherStore.supportsUrlEncoding = false;
  await app.settle(app.session.refresh());
  expect([app.store, app.otherStore].map((it) => app.namespaceOf(it).decodesPaths)).toEqual([
    true,
    false,
  ]);
});

describe('between the review and Confirm', () => {
  const reviewDelete = (app, isBusy = false) =>
    app.settle(planDeleteNamespace(app.api, { namespace: app.namespace, isBusy }));

  test('a namespace that is renamed is not deleted by its old title', async () => {
    const app = await signedInApp();
    const plan = await reviewDelete(app);
    app.store.title = 'PRODUCTION';
    expect((await confirm(app, plan)).reason(0)).toContain('renamed to “PRODUCTION”');
    expect(sidebar(app)).toEqual(['PRODUCTION']);
    expect((await reviewDelete(app)).typedConfirmation).toBe('PRODUCTION');
  });

  test('one that gains keys is asked about again, and a busy one stays deletable', async () => {
    const app = await signedInApp();
    let written = 0;
    const plan = await reviewDelete(app);
    app.standIn.intercept(() => app.store.put(`key:${written++}`, ''));
    const held = await confirm(app, plan);
    expect([held.outcome(0), held.reason(0)]).toEqual(['held-back', HAS_GROWN]);
    expect(app.standIn.requests('write')).toEqual([]);

    expect(summaryOf(await confirm(app, reviewDelete(app, true)))).toEqual({
      status: 'done',
      done: 1,
    });
  });
});

test('the review of a delete warns that Cloudflare may not protect a bound namespace', async () => {
  const app = await signedInApp();
  const { warnings } = await app.settle(planDeleteNamespace(app.api, { namespace: app.namespace }));
  expect(warnings.at(-1).message).toContain('a Worker is still bound');
});
