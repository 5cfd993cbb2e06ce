// Faults that the simulation has found, each cut down to the few steps that it needs.

import { describe, expect, test } from 'vitest';
import {
  openPreview,
  planAgain,
  planCopy,
  planDelete,
  planDeleteKeys,
  planExpiration,
  planImport,
  planKeyCopy,
  planRename,
  planRewrite,
  planUndo,
  planUndoRun,
  startComparison,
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
  resume,
  review,
  reviewEdit,
  start,
  summaryOf,
  under,
} from './support/runs';

const IN_2030 = 1_900_000_000;
const LAG = { listLagMs: 60_000, readLagMs: 60_000 };
/** From this key the app learns whether values come with their `expiration` header. */
const LASTING = ['#lasting', 'v', { expiration: IN_2030 }];

const loseReply = ({ standIn }, applied, when = {}) =>
  standIn.inject({ kind: 'html', status: 502, applied }, { on: 'bulk-put', ...when });

async function openTree({ api, namespace, settle }) {
  const listing = api.store.listing(namespace);
  await settle(listing.open(EVERYTHING));
  return (name) => listing.state.keys.find(name);
}

async function openKey({ api, namespace, clock }, name) {
  api.store.holdKey(namespace, name);
  await clock.advance(1000);
  return api.store.openKey(namespace, name);
}

/** Someone else's write, which readers are as slow to show as the app's. */
const writeLate = ({ store }, name, value, { expiration = null, metadata = null } = {}) =>
  store.store.write(name, { value, expiration, metadata }, 60_000);

describe('Undo', () => {
  test('of a rename onto a key keeps the copy until the old name has it', async () => {
    const app = await signedInApp({ keys: Object.entries({ new: 'theirs', old: 'mine' }) });
    const [from, to] = ['old', 'new'].map((name) => ({ namespace: app.namespace, name }));
    const run = await confirm(app, planKeyCopy(app.api, { from, to, move: true }));
    app.standIn.inject({ kind: 'unsuccessful', keys: (name) => name === 'old' }, { times: 99 });
    await confirm(app, planUndo(app.api, run.changes()));
    expect(contentsOf(app.store)).toEqual([['new', 'mine']]);
  });

  test('of a rename is held back whole also after a refusal', async () => {
    const app = await signedInApp({ keys: [['old', 'v']] });
    const [from, to] = ['old', 'new'].map((name) => ({ namespace: app.namespace, name }));
    const run = await confirm(app, planKeyCopy(app.api, { from, to, move: true }));
    app.standIn.inject({ kind: 'error', status: 400, code: 1, message: 'No' }, { on: 'bulk-put' });
    const undo = await confirm(app, planUndo(app.api, run.changes()));
    app.store.put('new', 'theirs');
    await resume(app, undo);
    expect(summaryOf(undo)).toEqual({ status: 'done', 'held-back': 2 });
  });

  test('of a rename removes the copy where the lost delete never landed', async () => {
    const app = await signedInApp({ keys: [['old', 'v']] });
    const [from, to] = ['old', 'new'].map((name) => ({ namespace: app.namespace, name }));
    loseReply(app, false, { on: 'bulk-delete', times: 3 });
    const run = await confirm(app, planKeyCopy(app.api, { from, to, move: true }));
    const undo = await review(app, planUndo(app.api, run.changes()));
    await app.clock.advance(70_000);
    await confirm(app, undo);
    expect(contentsOf(app.store)).toEqual([['old', 'v']]);
  });

  test('of a rename frees the new name after it has waited for its lost write', async () => {
    const app = await signedInApp({
      keys: [LASTING, ['old', 'v']],
      switches: { ...LAG, expirationHeader: false },
    });
    await openTree(app);
    const [from, to] = ['old', 'new'].map((name) => ({ namespace: app.namespace, name }));
    const run = await confirm(app, planKeyCopy(app.api, { from, to, move: true }));
    loseReply(app, true);
    const undo = await confirm(app, planUndo(app.api, run.changes()));
    expect(summaryOf(undo)).toEqual({ status: 'done', done: 2 });
    expect(app.store.names()).toEqual(['#lasting', 'old']);
  });

  test('has the original after two lost replies, of which the second landed', async () => {
    const app = await signedInApp({ keys: [['k', 'original']] });
    loseReply(app, false);
    loseReply(app, true, { skip: 1 });
    const run = await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
    await confirm(app, planUndo(app.api, run.changes()));
    expect(contentsOf(app.store)).toEqual([['k', 'original']]);
  });

  test.each(['k', 'new'])(
    'takes back a lost write of "%s" that shows only after the review',
    async (name) => {
      const app = await signedInApp({ keys: [['k', 'v']], switches: LAG });
      const edit = await reviewEdit(app, name, { text: 'mine' });
      loseReply(app, true, { times: 3 });
      const run = await confirm(app, edit);
      const undo = await review(app, planUndo(app.api, run.changes()));
      await app.clock.advance(70_000);
      await confirm(app, undo);
      expect(contentsOf(app.store)).toEqual([['k', 'v']]);
    },
  );

  test('is not held back by a TTL whose first try arrives after its second', async () => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    const { api, namespace } = app;
    const expiry = { expiration: null, ttl: 5000 };
    app.standIn.inject({ kind: 'delay', ms: 28_000 }, { on: 'bulk-put' });
    const run = await confirm(app, planExpiration(api, { namespace, scope: EVERYTHING, expiry }));
    await app.clock.advance(90_000);
    await confirm(app, planUndoRun(api, run.changes()));
    expect(app.store.get('k').expiration).toBeNull();
  });

  test('is not held back by a TTL that was sent twice', async () => {
    const app = await signedInApp({
      keys: [['k', 'v']],
      switches: { readLagMs: 3000, listLagMs: 3000 },
    });
    loseReply(app, true);
    app.standIn.inject({ kind: 'delay', ms: 1000 }, { on: 'bulk-put', skip: 1 });
    const edit = reviewEdit(app, 'k', { expiry: { expiration: null, ttl: 5000 } });
    const run = await confirm(app, edit);
    await app.clock.advance(1000);
    const undo = await review(app, planUndo(app.api, run.changes()));
    await app.clock.advance(5000);
    expect(summaryOf(await confirm(app, undo))).toEqual({ status: 'done', done: 1 });
  });

  test('of a bulk rename removes the copies once the reply that they wait for is settled', async () => {
    const app = await signedInApp({ keys: [['a:1', 'v']] });
    const { api, namespace, standIn } = app;
    const run = await confirm(
      app,
      planRename(api, { namespace, scope: under('a:'), prefix: 'b:' }),
    );
    const mend = loseReply(app, false, { times: Infinity });
    const undo = await confirm(app, planUndoRun(api, run.changes()));
    mend();
    await resume(app, undo);
    expect([contentsOf(app.store), standIn.requests('bulk-delete').length]).toEqual([
      [['a:1', 'v']],
      2,
    ]);
  });

  test('says already in a fast preview that a key has a new expiration', async () => {
    const app = await signedInApp();
    const { api, namespace, store } = app;
    const file = fileOf(numberedKeys(600).map(([key, value]) => ({ key, value })));
    const run = await confirm(app, planImport(api, { namespace, file }));
    await app.clock.advance(61_000);
    store.put('key:00007', 'value 7', { expiration: IN_2030 });
    const preview = await review(app, planUndoRun(api, run.changes()));
    expect(groupsOf(preview)).toEqual({ delete: 599, 'held-back': 1 });
  });

  test('holds back a key whose new expiration only a listing shows', async () => {
    const app = await signedInApp({ keys: [LASTING], switches: { expirationHeader: false } });
    const { api, namespace, store } = app;
    await openTree(app);
    const file = fileOf([{ key: 'k', value: 'v' }]);
    const run = await confirm(app, planImport(api, { namespace, file }));
    const undo = await review(app, planUndoRun(api, run.changes()));
    store.put('k', 'v', { expiration: IN_2030 });
    const undoing = start(app, undo);
    await app.settle(undoing.rested());
    expect(summaryOf(undoing)).toEqual({ status: 'done', 'held-back': 1 });
  });
});

describe('Review again', () => {
  test('does not call a key the same that is gone', async () => {
    const app = await signedInApp({ keys: [['k', 'v', { metadata: '{"a":1}' }]] });
    const { api, namespace } = app;
    const edit = { kind: 'replace', find: 'a', replaceWith: 'b' } as const;
    const plan = planRewrite(api, { namespace, scope: EVERYTHING, part: 'metadata', edit });
    const reviewed = await review(app, plan);
    app.store.put('k', 'theirs', { metadata: '{"a":2}' });
    const run = await confirm(app, reviewed);
    app.store.store.write('k', null, 0);
    const preview = await previewOf(app, planAgain(api, run));
    expect(preview.row(0).operation.skip).toBe('Gone since it was listed');
  });

  test('does not delete an extra that the source has gained', async () => {
    const app = await signedInApp({ otherKeys: [['extra', 'v']] });
    const { api, namespace, other, settle } = app;
    const comparison = startComparison(api, { source: namespace, target: other }, EVERYTHING);
    await settle(comparison.rested());
    app.store.put('extra', 'v');
    const run = await confirm(app, comparison.planSync(api, { deleteExtras: true }));
    await confirm(app, planAgain(api, run));
    expect(app.otherStore.names()).toEqual(['extra']);
  });

  test('does not move a new key that has the name of a source that was gone', async () => {
    const app = await signedInApp({ keys: [['a:1', 'v']] });
    const { api, namespace, store } = app;
    const rename = planRename(api, { namespace, scope: under('a:'), prefix: 'b:' });
    const run = start(app, await review(app, rename));
    run.stop();
    store.delete('a:1');
    const again = await review(app, planAgain(api, run));
    store.put('a:1', 'new', { metadata: '1' });
    await app.settle(start(app, again).rested());
    expect(store.names()).toEqual(['a:1']);
  });
});

describe('a picked key that the listing no longer holds', () => {
  async function pickThenDelete() {
    const app = await signedInApp({ keys: [['k', 'v', { metadata: '{"a":1}' }]] });
    const entries = [(await openTree(app))('k')];
    app.store.store.write('k', null, 0);
    return { app, selection: { namespace: app.namespace, scope: { kind: 'keys', entries } } };
  }

  test.each(['a', 'nothing'])(
    'is skipped as gone by a replace of “%s” in metadata',
    async (find) => {
      const { app, selection } = await pickThenDelete();
      const edit = { kind: 'replace', find, replaceWith: 'b' };
      const preview = await previewOf(
        app,
        planRewrite(app.api, { ...selection, part: 'metadata', edit }),
      );
      expect(preview.row(0)).toMatchObject({
        group: 'skipped',
        operation: { skip: 'Gone since it was listed' },
      });
    },
  );

  test('is not said to have its new expiration already', async () => {
    const { app, selection } = await pickThenDelete();
    const expiry = { expiration: null };
    const run = await confirm(app, planExpiration(app.api, { ...selection, expiry }));
    expect(run.reason(0)).toBe('Gone since it was listed');
  });
});

describe('a write', () => {
  test('that copies a key and is lost ends its move, once the source is gone', async () => {
    const app = await signedInApp({ keys: [['old', 'v']], switches: LAG });
    const [from, to] = ['old', 'new'].map((name) => ({ namespace: app.namespace, name }));
    app.standIn.intercept(
      ({ call }) => void (call === 'bulk-put' && app.store.store.write('old', null, 0)),
    );
    loseReply(app, true);
    const run = await confirm(app, planKeyCopy(app.api, { from, to, move: true }));
    await app.settle(run.certain());
    expect(summaryOf(run)).toEqual({ status: 'done', done: 1 });
  });

  test('that deletes an extra and is lost counts as done after Resume', async () => {
    const app = await signedInApp({ otherKeys: [['extra', 'v']] });
    const { api, namespace, other } = app;
    const comparison = startComparison(api, { source: namespace, target: other }, EVERYTHING);
    await app.settle(comparison.rested());
    loseReply(app, true, { on: 'bulk-delete' });
    const run = start(app, await review(app, comparison.planSync(api, { deleteExtras: true })));
    await app.clock.advance(500);
    run.stop();
    await app.settle(run.rested());
    await resume(app, run);
    expect(summaryOf(run)).toEqual({ status: 'done', done: 1 });
  });

  test('that is lost and then needless does not leave the deletes for another Resume', async () => {
    const app = await signedInApp({ keys: [['copied', 'v']], otherKeys: [['extra', 'v']] });
    const { api, namespace, other, store, standIn } = app;
    const comparison = startComparison(api, { source: namespace, target: other }, EVERYTHING);
    await app.settle(comparison.rested());
    standIn.intercept(
      ({ call }) => void (call === 'bulk-put' && store.store.write('copied', null, 0)),
    );
    loseReply(app, false);
    const run = await confirm(app, comparison.planSync(api, { deleteExtras: true }));
    expect([run.outcome(0), run.outcome(1), contentsOf(app.otherStore)]).toEqual([
      'skipped',
      'done',
      [],
    ]);
  });

  test('does not bring back a key that another run has deleted unread since the review', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: LAG });
    const { api, namespace } = app;
    const edit = await reviewEdit(app, 'k', { text: 'mine' });
    const deleting = planDeleteKeys(api, { namespace, scope: EVERYTHING });
    await confirm(app, deleting, { choices: { reads: false } });
    expect(summaryOf(await confirm(app, edit))).toEqual({ status: 'done', 'held-back': 1 });
  });

  test('over a key that the app has just deleted unread says so in its review', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: LAG });
    const deleting = planDeleteKeys(app.api, { namespace: app.namespace, scope: EVERYTHING });
    await confirm(app, deleting, { choices: { reads: false } });
    const { warnings } = await reviewEdit(app, 'k', { text: 'mine' });
    expect(warnings).toMatchObject([{ message: expect.stringContaining('just deleted') }]);
  });

  test('over a key that was just deleted unread is not held back by that delete after a lost reply', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: LAG });
    const deleting = planDeleteKeys(app.api, { namespace: app.namespace, scope: EVERYTHING });
    await confirm(app, deleting, { choices: { reads: false } });
    const edit = await reviewEdit(app, 'k', { text: 'mine' });
    loseReply(app, true);
    expect(summaryOf(await confirm(app, edit))).toEqual({ status: 'done', done: 1 });
  });

  test('over a key that was just deleted unread yields, on Resume, to a later write', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: LAG });
    async function loseAndStop(text) {
      const edit = await reviewEdit(app, 'k', { text });
      loseReply(app, false);
      app.standIn.clearLog();
      const run = start(app, edit);
      while (app.standIn.requests('bulk-put').length === 0) await app.clock.advance(50);
      run.stop();
      await app.settle(run.rested());
      return run;
    }
    const deleting = planDeleteKeys(app.api, { namespace: app.namespace, scope: EVERYTHING });
    await confirm(app, deleting, { choices: { reads: false } });
    const first = await loseAndStop('first');
    await confirm(app, reviewEdit(app, 'k', { text: 'second' }));
    await loseAndStop('third');
    await resume(app, first);
    expect(contentsOf(app.store)).toEqual([['k', 'second']]);
  });

  test('of a value is not called the same on the word of a pending write', async () => {
    const app = await signedInApp({ keys: [['k', 'old']], switches: { readLagMs: 60_000 } });
    const { api, namespace } = app;
    await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
    app.store.put('k', 'old');
    const edit = { kind: 'replace', find: 'old', replaceWith: 'new' };
    const preview = await review(
      app,
      planRewrite(api, { namespace, scope: EVERYTHING, part: 'value', edit }),
    );
    expect(preview.row(0)).toMatchObject({
      group: 'skipped',
      operation: { skip: expect.stringContaining('does not show') },
    });
  });

  test('of metadata is not skipped as the same on the word of a pending write', async () => {
    const app = await signedInApp({ switches: { listLagMs: 60_000 } });
    const { api, namespace } = app;
    await confirm(app, reviewEdit(app, 'k', { text: 'v' }));
    writeLate(app, 'k', 'v', { metadata: '"old"' });
    const edit = { kind: 'replace', find: 'old', replaceWith: 'new' };
    const preview = await review(
      app,
      planRewrite(api, { namespace, scope: EVERYTHING, part: 'metadata', edit }),
    );
    expect(preview.row(0).group).not.toBe('same');
  });

  test('of many keys is sent again only after a look at their expirations', async () => {
    const app = await signedInApp({ keys: numberedKeys(30) });
    const { api, namespace, store, standIn } = app;
    const expiry = { expiration: IN_2030 };
    const file = fileOf(store.names().map((key) => ({ key, value: 'mine' })));
    standIn.intercept(({ call }) => {
      if (call === 'bulk-put') store.put('key:00007', 'value 7', expiry);
    });
    loseReply(app, false);
    const run = await confirm(app, planImport(api, { namespace, file }), { reader: 'fast' });
    expect([run.outcome(7), store.get('key:00007').expiration]).toEqual(['held-back', IN_2030]);
  });

  test('that deleted a moved key is not forgotten when its copy is sent again', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: { readLagMs: 30_000 } });
    const [from, to] = ['k', 'new'].map((name) => ({ namespace: app.namespace, name }));
    loseReply(app, true, { on: 'bulk-delete' });
    loseReply(app, false, { skip: 1, times: 9 });
    const run = await confirm(app, planKeyCopy(app.api, { from, to, move: true }));
    await app.settle(run.certain());
    expect([summaryOf(run), app.store.names()]).toEqual([{ status: 'done', done: 1 }, ['new']]);
  });

  test('of a copy stays unconfirmed when it is the source that has changed', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: { readLagMs: 3000 } });
    const { api, namespace, other, store } = app;
    const preview = await review(
      app,
      planCopy(api, { namespace, scope: EVERYTHING, target: other }),
    );
    app.standIn.intercept(({ call }) => void (call === 'bulk-put' && store.put('k', 'changed')));
    loseReply(app, true);
    const run = start(app, preview);
    await app.settle(run.rested());
    expect(run.outcome(0)).toBe('unconfirmed');
  });

  test('with a TTL is known again when it arrives long after Stop', async () => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    const { api, namespace, clock } = app;
    const expiry = { expiration: null, ttl: 5000 };
    const preview = await review(
      app,
      planExpiration(api, { namespace, scope: EVERYTHING, expiry }),
    );
    app.standIn.inject({ kind: 'delay', ms: 19_000 }, { on: 'bulk-put' });
    const run = start(app, preview);
    await clock.advance(500);
    run.stop();
    await app.settle(run.certain());
    expect(summaryOf(run)).toEqual({ status: 'done', done: 1 });
  });
});

describe('on a server that sends no expiration header', () => {
  const without = (switches) => ({ expirationHeader: false, ...switches });

  test('a lost write can be undone while only the listing shows it', async () => {
    const app = await signedInApp({
      keys: [LASTING, ['k', 'old', { expiration: IN_2030 }]],
      switches: without({ readLagMs: 60_000 }),
    });
    await openTree(app);
    const edit = await reviewEdit(app, 'k', { text: 'new', metadata: '1' });
    loseReply(app, true, { times: 3 });
    const run = await confirm(app, edit);
    await confirm(app, planUndo(app.api, run.changes()));
    expect([contentsOf(app.store).at(-1), app.store.get('k').expiration]).toEqual([
      ['k', 'old'],
      IN_2030,
    ]);
  });

  test('a copy waits for an expiration that was imported unread, though it is listed', async () => {
    const app = await signedInApp({
      keys: [LASTING, ['k', 'v', { expiration: IN_2030 }], ['k2', 'v', { expiration: IN_2030 }]],
      switches: without({ bulkGetExpiration: true, readLagMs: 60_000 }),
    });
    const { api, namespace, other } = app;
    await openTree(app);
    const open = await openKey(app, 'k');
    const copy = await review(app, planCopy(api, { namespace, scope: under('k'), target: other }));
    const file = fileOf([{ key: 'k', value: 'v', expiration: IN_2030 + 500 }]);
    await confirm(app, planImport(api, { namespace, file }), { choices: { reads: false } });
    await app.settle(open.reload());
    const run = await confirm(app, copy, { reader: 'fast' });
    expect([run.outcome(0), app.otherStore.names()]).toEqual(['held-back', ['k2']]);
  });

  test('a lost write goes again while the listing still lags behind the one before', async () => {
    const keys = [LASTING, ['k', 'v', { expiration: IN_2030 }]];
    const app = await signedInApp({ keys, switches: without({ listLagMs: 60_000 }) });
    await openTree(app);
    await confirm(app, reviewEdit(app, 'k', { text: 'first', expiry: { expiration: null } }));
    const second = await reviewEdit(app, 'k', { text: 'second' });
    loseReply(app, false);
    await confirm(app, second);
    expect(contentsOf(app.store)[1]).toEqual(['k', 'second']);
  });

  test('a lost write is not held back by its own expiration, where the listing runs ahead', async () => {
    const app = await signedInApp({
      keys: [LASTING, ['k', 'v']],
      switches: without({ readLagMs: 3000 }),
    });
    await openTree(app);
    const edit = await reviewEdit(app, 'k', { text: 'mine', expiry: { expiration: IN_2030 } });
    loseReply(app, true);
    expect(summaryOf(await confirm(app, edit))).toEqual({ status: 'done', done: 1 });
  });

  test('a lost write is not held back by its own value, where the listing lags', async () => {
    const keys = [LASTING, ['k', 'v', { expiration: IN_2030 }]];
    const app = await signedInApp({ keys, switches: without({ listLagMs: 20_000 }) });
    await openTree(app);
    const edit = await reviewEdit(app, 'k', { text: 'mine', expiry: { expiration: null } });
    loseReply(app, true);
    expect(summaryOf(await confirm(app, edit))).toEqual({ status: 'done', done: 1 });
  });

  test('the key that shows it puts the others of its batch in doubt', async () => {
    const app = await signedInApp({ keys: [LASTING, ['k', 'v']], switches: without({}) });
    const { api, namespace, store } = app;
    const expiry = { expiration: null, ttl: 5000 };
    const preview = await review(
      app,
      planExpiration(api, { namespace, scope: EVERYTHING, expiry }),
    );
    store.put('k', 'v', { expiration: IN_2030 });
    await app.settle(start(app, preview).rested());
    expect(store.get('k').expiration).toBe(IN_2030);
  });

  test('no edit starts from an expiration that is not known', async () => {
    const app = await signedInApp({ keys: [LASTING, ['k', 'v']], switches: without(LAG) });
    await openTree(app);
    app.standIn.switches.readLagMs = 0;
    const edit = await reviewEdit(app, 'k', { text: 'mine' });
    loseReply(app, false, { times: 3 });
    await confirm(app, edit);
    writeLate(app, 'k', 'theirs', { expiration: IN_2030, metadata: '1' });
    await expect(reviewEdit(app, 'k', { text: 'mine' })).rejects.toMatchObject({
      kind: 'changing',
    });
  });

  test('a preview calls no key the same whose expiration it could not learn', async () => {
    const keys = [LASTING, ['k', 'old', { expiration: IN_2030, metadata: '1' }]];
    const app = await signedInApp({ keys, switches: without({ listLagMs: 60_000 }) });
    await openTree(app);
    writeLate(app, 'k', 'new');
    const file = fileOf([{ key: 'k', value: 'new', expiration: IN_2030 }]);
    const preview = await review(app, planImport(app.api, { namespace: app.namespace, file }));
    expect(groupsOf(preview)).toEqual({ changed: 1 });
  });

  test('a value is not shown with the metadata of the version after it', async () => {
    const switches = without({ listLagMs: 60_000, bulkGet: 'absent' });
    const app = await signedInApp({
      keys: [LASTING, ['k', 'old', { expiration: IN_2030 }]],
      switches,
    });
    await openTree(app);
    const once = app.standIn.intercept(({ call }) => {
      if (call !== 'get-metadata') return;
      writeLate(app, 'k', 'new', { metadata: '1' });
      once();
    });
    expect(await basisOf(app, 'k')).toMatchObject({ value: 'new', metadata: '1' });
  });

  test('a value that the app’s write has raced is not given that write’s expiration', async () => {
    const app = await signedInApp({ keys: [LASTING], switches: without({ readLagMs: 60_000 }) });
    await openTree(app);
    writeLate(app, 'k', 'theirs', { expiration: IN_2030 });
    await app.clock.advance(30_000);
    const run = await confirm(app, reviewEdit(app, 'k', { text: 'mine' }));
    await app.clock.advance(40_000);
    const undoing = () => app.settle(planUndo(app.api, run.changes()));
    await expect(undoing()).rejects.toMatchObject({ kind: 'changing' });
    await app.clock.advance(30_000);
    expect((await undoing()).operation(0).expects).toMatchObject({ value: 'mine' });
  });

  test('Reload of a key keeps the expiration that a newer listing gives', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: without({}) });
    const key = await openKey(app, 'k');
    app.store.put('k', 'v', { expiration: IN_2030 });
    const listed = await openTree(app);
    await app.settle(key.reload());
    expect([key.state.shown.record.expiration, listed('k').expiration]).toEqual([IN_2030, IN_2030]);
  });
});

describe('a screen', () => {
  test('does not go back to what a slow read found before the app’s write', async () => {
    const app = await signedInApp({ keys: [['k', 'v', { metadata: '1' }]] });
    const listed = await openTree(app);
    const edit = await reviewEdit(app, 'k', { metadata: '2' });
    const slow = app.standIn.hold({ on: 'bulk-get', times: 1 });
    const reading = app.api.store.openKey(app.namespace, 'k').reload();
    await confirm(app, edit);
    await app.clock.advance(1000);
    slow.release();
    await app.settle(reading);
    expect(listed('k').metadata).toBe('2');
  });

  test('does not lose a key whose expiration was put off just in time', async () => {
    const app = await signedInApp({ switches: LAG });
    app.store.put('k', 'v', { expiration: app.inSeconds(20) });
    const key = await openKey(app, 'k');
    await confirm(app, reviewEdit(app, 'k', { expiry: { expiration: IN_2030 } }));
    await app.clock.advance(40_000);
    expect(key.state).toMatchObject({ shown: { kind: 'found' }, doubt: 'lagging' });
  });

  test('does not take a lost change of expiration for made, on no reply’s word', async () => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    const key = await openKey(app, 'k');
    const edit = await reviewEdit(app, 'k', { expiry: { expiration: IN_2030 } });
    loseReply(app, false);
    const doubts = new Set();
    const run = start(app, edit);
    await app.clock.advance(500);
    run.stop();
    for (let waited = 0; waited < 30_000; waited += 100) {
      doubts.add(key.state.doubt);
      await app.clock.advance(100);
    }
    expect([run.outcome(0), [...doubts]]).toEqual(['unconfirmed', ['unconfirmed']]);
  });

  test('keeps a name that was deleted and put back, and marks it meanwhile', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: { readLagMs: 3000 } });
    const { api, namespace, store } = app;
    await confirm(app, planDelete(api, { namespace, name: 'k' }));
    store.put('k', 'v');
    const listed = await openTree(app);
    await app.clock.advance(5000);
    expect(listed('k').pending).toBe('deleted');
    await app.clock.advance(70_000);
    expect(listed('k')).toEqual({ name: 'k', expiration: null, metadata: null });
  });

  test('does not pass the app’s expiration off as listed once its minute is over', async () => {
    const app = await signedInApp({ keys: numberedKeys(2) });
    const { api, namespace, store, clock } = app;
    const expiry = { expiration: IN_2030 };
    await confirm(app, planExpiration(api, { namespace, scope: EVERYTHING, expiry }));
    store.put('key:00001', 'value 1');
    store.put('key:00000', 'value 0');
    const listed = await openTree(app);
    await clock.advance(70_000);
    api.store.listing(namespace).catchUp(api.serverNow());
    await clock.advance(1000);
    expect(listed('key:00001')).not.toEqual({ name: 'key:00001', ...expiry, metadata: null });
  });

  test('keeps a listed expiration while checks that give none wait for the app’s write', async () => {
    const app = await signedInApp();
    const { api, namespace, store, clock } = app;
    const rows = ['a', 'b'].map((key) => ({ key, value: 'v', expiration_ttl: 3600 }));
    loseReply(app, false);
    await confirm(app, planImport(api, { namespace, file: fileOf(rows) }));
    for (const { key } of rows) store.put(key, 'v');
    const listed = await openTree(app);
    await clock.advance(70_000);
    expect(listed('a').expiration).toBe(null);
  });

  test.each([0, 5000])(
    'keeps a key past a late listing’s expiration that the app removed, with reads %i ms late',
    async (readLagMs) => {
      const app = await signedInApp({ switches: { listLagMs: 5000, readLagMs } });
      const { api, namespace, store, clock } = app;
      const rows = ['a', 'b'].map((key) => ({ key, value: 'new' }));
      for (const { key } of rows) store.put(key, 'old', { expiration: app.inSeconds(300) });
      const importing = planImport(api, { namespace, file: fileOf(rows) });
      await confirm(app, importing, { choices: { reads: false } });
      const listed = await openTree(app);
      await clock.advance(400_000);
      api.store.listing(namespace).catchUp(api.serverNow());
      expect(listed('a')).toMatchObject({ pending: 'written' });
    },
  );

  test('marks an expiration that a lost write may have taken away', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: { readLagMs: 60_000 } });
    const listed = await openTree(app);
    const run = await confirm(app, reviewEdit(app, 'k', { expiry: { expiration: IN_2030 } }));
    const undo = await app.settle(planUndo(app.api, run.changes()));
    loseReply(app, true, { times: 99 });
    start(app, undo);
    await app.clock.advance(10_000);
    expect(listed('k')).toMatchObject({ expiration: IN_2030, pending: 'written' });
  });

  test('lists a new key of the app’s although the reply to its next edit is lost', async () => {
    const app = await signedInApp({ switches: LAG });
    await confirm(app, reviewEdit(app, 'k', { text: 'first' }));
    const second = await reviewEdit(app, 'k', { text: 'second' });
    loseReply(app, false, { times: 3 });
    await confirm(app, second);
    expect((await openTree(app))('k')).toMatchObject({ pending: 'written' });
  });

  test('does not show a key as missing that the app has deleted unread and made again', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: { readLagMs: 3000 } });
    const { api, namespace, standIn, clock } = app;
    const key = await openKey(app, 'k');
    const deleting = planDeleteKeys(api, { namespace, scope: EVERYTHING });
    await confirm(app, deleting, { choices: { reads: false } });
    const edit = await reviewEdit(app, 'k', { text: 'mine' });
    standIn.inject({ kind: 'delay', ms: 8000 }, { on: 'bulk-put' });
    await confirm(app, edit);
    await clock.advance(1000);
    expect(key.state).toMatchObject({ shown: { record: { value: 'mine' } }, doubt: 'lagging' });
  });

  test('marks a run’s last write although an older one was settled after it', async () => {
    const app = await signedInApp({ keys: numberedKeys(2) });
    const { api, namespace, clock } = app;
    const run = {};
    const deleted = (name, ms) =>
      api.store.noteWrites(namespace, run, [{ name, after: null }], {
        lost: false,
        check: false,
        until: clock.now() + ms,
      });
    deleted('key:00000', 60_000);
    deleted('key:00001', -1000);
    expect((await openTree(app))('key:00000').pending).toBe('deleted');
  });

  test('does not give a value that is deleted mid-read the metadata of a late listing', async () => {
    const app = await signedInApp({
      keys: [['k', 'old']],
      switches: { listLagMs: 60_000, bulkGet: 'absent' },
    });
    await openTree(app);
    await basisOf(app, 'k');
    writeLate(app, 'k', 'new', { metadata: '1' });
    app.standIn.intercept(
      ({ call }) => void (call === 'get-metadata' && app.store.store.write('k', null, 60_000)),
    );
    expect(await basisOf(app, 'k')).toBeNull();
  });

  test('does not give someone else’s value the expiration of a lost write', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: { listLagMs: 60_000 } });
    const key = await openKey(app, 'k');
    const edit = await reviewEdit(app, 'k', { expiry: { expiration: IN_2030 } });
    loseReply(app, false, { times: 3 });
    const run = await confirm(app, edit);
    await app.clock.advance(30_000);
    writeLate(app, 'k', 'theirs', { metadata: '1' });
    await app.settle(run.certain());
    expect(key.state.shown.record).toMatchObject({ value: 'theirs', expiration: null });
  });

  test('does not preview someone else’s value with the app’s expiration', async () => {
    const app = await signedInApp({ keys: Object.entries({ k: 'v', l: 'v' }) });
    const { api, namespace, settle } = app;
    const expiry = { expiration: IN_2030 };
    await confirm(app, planExpiration(api, { namespace, scope: under('k'), expiry }));
    app.store.put('k', 'theirs');
    const plan = await settle(planDeleteKeys(api, { namespace, scope: EVERYTHING }));
    const preview = openPreview(api, plan);
    preview.read('fast');
    await settle(preview.rested());
    expect(preview.row(0).operation.expects).toMatchObject({ size: 6, expiration: null });
  });

  test('does not take late metadata for the app’s own, rounded', async () => {
    const app = await signedInApp({
      keys: [['k', 'v', { metadata: '9007199254740992' }]],
      switches: LAG,
    });
    const key = await openKey(app, 'k');
    await confirm(app, reviewEdit(app, 'k', { metadata: '9007199254740993' }));
    await app.clock.advance(5000);
    expect(key.state.shown.record.metadata).toBe('9007199254740993');
  });

  test('does not take a late listing’s metadata for the app’s own, rounded', async () => {
    const app = await signedInApp({
      keys: [['k', 'v', { metadata: '9007199254740992' }]],
      switches: LAG,
    });
    await confirm(app, reviewEdit(app, 'k', { metadata: '9007199254740993' }));
    expect((await openTree(app))('k')).toMatchObject({
      metadata: '9007199254740993',
      pending: 'written',
    });
  });

  test('keeps a name that a lost undo has put back', async () => {
    const app = await signedInApp({ keys: [['k', 'v']], switches: { readLagMs: 3000 } });
    const { api, namespace, clock } = app;
    const run = await confirm(app, planDelete(api, { namespace, name: 'k' }));
    const undo = await review(app, planUndo(api, run.changes()));
    loseReply(app, true);
    const undoing = start(app, undo);
    await clock.advance(500);
    undoing.stop();
    const listed = await openTree(app);
    await clock.advance(20_000);
    expect(listed('k')).not.toBeNull();
  });

  test('dates a lost write by the read that showed it', async () => {
    const app = await signedInApp({ keys: numberedKeys(2) });
    const { api, namespace, clock, standIn } = app;
    const key = await openKey(app, 'key:00000');
    const preview = await review(app, planDeleteKeys(api, { namespace, scope: EVERYTHING }));
    loseReply(app, true, { on: 'bulk-delete' });
    const run = start(app, preview);
    await clock.advance(500);
    const slow = standIn.hold({ on: ({ target }) => target.endsWith('00001') });
    await clock.advance(10_000);
    slow.release();
    await app.settle(run.rested());
    await clock.advance(0);
    expect(key.state.shown.kind).toBe('missing');
    expect(clock.now() - key.state.shownAt).toBeGreaterThan(5000);
  });

  test('takes no expiration from a fast reading that assumed it', async () => {
    const app = await signedInApp({ keys: numberedKeys(2), otherKeys: numberedKeys(2) });
    const { api, namespace, other, store, settle } = app;
    const plan = await settle(planCopy(api, { namespace, scope: EVERYTHING, target: other }));
    store.put('key:00001', 'value 1', { expiration: IN_2030 });
    const listed = await openTree(app);
    const preview = await previewOf(app, plan, { reads: false });
    preview.read('fast');
    await settle(preview.rested());
    expect(listed('key:00001').expiration).toBe(IN_2030);
  });

  test('does not spend the budget on checks where there are no bulk reads', async () => {
    const app = await signedInApp({
      keys: numberedKeys(90),
      switches: { ...LAG, bulkGet: 'absent' },
    });
    await confirm(app, planDeleteKeys(app.api, { namespace: app.namespace, scope: EVERYTHING }));
    app.standIn.clearLog();
    await openTree(app);
    await app.clock.advance(60_000);
    expect(app.standIn.requests().length).toBeLessThan(10);
  });
});
