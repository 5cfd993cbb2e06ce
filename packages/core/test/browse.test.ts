// What the store tells the screens that list keys, with another writer at work.

import { describe, expect, it } from 'vitest';
import {
  askForName,
  encodeUtf8,
  planDeleteKeys,
  planExport,
  planRename,
  planWrite,
  startLoadAll,
  WHOLE_NAMESPACE as ALL,
} from '../src';
import { signedInApp } from './support/app';
import { confirm, numberedKeys, resume, review, start, under } from './support/runs';

async function browse(keys, options = {}) {
  const app = await signedInApp({ keys, ...options });
  const listing = app.api.store.listing(app.namespace);
  await app.settle(listing.open(ALL));
  return {
    ...app,
    listing,
    rows: () =>
      listing.state.keys.all.map(({ name, pending }) => (pending ? `${name} (${pending})` : name)),
    refresh: () => app.settle(listing.refresh(ALL)),
    /** Time passes with a screen open. */
    async wait(seconds) {
      for (; seconds > 0; seconds -= 5) {
        listing.catchUp(app.api.serverNow());
        await app.clock.advance(5000);
      }
    },
    deleteUnread: (prefix) =>
      confirm(app, planDeleteKeys(app.api, { namespace: app.namespace, scope: under(prefix) }), {
        choices: { reads: false },
      }),
  };
}

describe('a listing that lags', () => {
  it('shows a new key with a mark, which a read then clears', async () => {
    const app = await browse([]);
    Object.assign(app.standIn.switches, { listLagMs: 60_000, readLagMs: 20_000 });
    const { api, namespace } = app;
    await confirm(
      app,
      planWrite(api, { namespace, name: 'new', basis: null, value: encodeUtf8('v') }),
    );
    await app.refresh();
    expect(app.rows()).toEqual(['new (written)']);

    app.standIn.clearLog();
    await app.wait(35);
    expect(app.rows()).toEqual(['new']);
    expect(app.standIn.requests('list-keys')).toEqual([]);
  });

  it.each([2, 300])(
    'marks %i deleted names, and keeps the one that was made again',
    async (count) => {
      const app = await browse(numberedKeys(count));
      app.standIn.switches.listLagMs = 50_000;
      await app.deleteUnread('key:');
      app.store.put('key:00001', 'made again');
      await app.refresh();
      expect(app.rows()).toContain('key:00001 (deleted)');
      expect(
        app.listing.state.keys.countDeleted({ kind: 'branch', segments: ['key'] }),
      ).toBeGreaterThan(0);

      app.standIn.clearLog();
      await app.wait(90);
      expect(app.rows()).toEqual(['key:00001']);
      expect(app.standIn.requests('list-keys')).toEqual([]);
    },
  );

  it('reads no more than 1,000 deleted names by itself', async () => {
    const app = await browse(numberedKeys(1500));
    app.standIn.switches.listLagMs = 60_000;
    await app.deleteUnread('key:');
    await app.refresh();
    await app.settle(startLoadAll(app.api, [app.namespace], ALL).rested());
    app.standIn.clearLog();
    await app.wait(120);
    expect(app.listing.state.keys.countDeleted(ALL)).toBe(500);
    expect(app.standIn.requests().length).toBeLessThan(20);
  });
});

it('follows a rename through lost replies, Stop and Resume', async () => {
  const app = await browse(numberedKeys(60));
  const { api, namespace, standIn } = app;
  const run = start(
    app,
    await review(app, planRename(api, { namespace, scope: under('key:'), prefix: 'new:' })),
  );
  const leave = standIn.intercept(({ call }) => {
    if (call !== 'bulk-delete') return;
    run.stop();
    return { kind: 'drop', applied: true };
  });
  await app.settle(run.rested());
  expect(run.state.status).toBe('stopped');
  leave();
  await resume(app, run);
  await app.clock.advance(1000);

  expect(app.rows()).toEqual(numberedKeys(60, 'new:').map(([name]) => name));
});

describe('a name that the listing lacks', () => {
  it.each([
    ['small', 'v'],
    ['large', 'v'.repeat(2 * 1024 * 1024)],
  ])('is found by a read, with a %s value', async (_, value) => {
    const { api, namespace, store, standIn, settle, listing } = await browse([]);
    store.put('new', value, { metadata: '1', expiration: 2e9 });
    standIn.clearLog();
    await settle(askForName(api, namespace, 'new'));
    expect(listing.state.keys.all).toEqual([{ name: 'new', metadata: '1', expiration: 2e9 }]);
    expect(standIn.requests('list-keys')).toEqual([]);
  });

  it('costs one request where no key has it', async () => {
    const { api, namespace, standIn, settle, rows } = await browse([]);
    standIn.clearLog();
    await settle(askForName(api, namespace, 'nothing'));
    expect([rows(), standIn.requests().length]).toEqual([[], 1]);
  });

  it('does not come back from a late read after the app has deleted it', async () => {
    const app = await browse([['old', 'v']]);
    app.standIn.switches.readLagMs = 60_000;
    await app.deleteUnread('old');
    await app.settle(askForName(app.api, app.namespace, 'old'));
    expect(app.rows()).toEqual([]);
  });
});

describe('Load All', () => {
  it('stops, keeps what it has, and resumes from there', async () => {
    const { api, namespace, standIn, settle, listing } = await browse(numberedKeys(9000));
    const job = startLoadAll(api, [namespace], ALL);
    const leave = standIn.intercept(
      () => void (standIn.requests('list-keys').length >= 3 && job.stop()),
    );
    await settle(job.rested());
    expect(job.state).toMatchObject({ status: 'stopped', error: null });
    expect(standIn.requests('list-keys').length).toBeLessThanOrEqual(4);
    expect(listing.state.keys.count(ALL)).toBeGreaterThanOrEqual(2000);

    leave();
    job.resume();
    await settle(job.rested());
    expect(listing.state.keys.count(ALL)).toBe(9000);
    expect(standIn.requests('list-keys').length).toBeLessThanOrEqual(10);
  });

  it('waits out a lost network', async () => {
    const { api, namespace, standIn, settle, clock, listing } = await browse(numberedKeys(3000));
    clock.setTimer(60_000, standIn.inject({ kind: 'drop' }, { times: Infinity }));
    const job = startLoadAll(api, [namespace], ALL);
    await settle(job.rested());
    expect([job.state.status, listing.state.keys.count(ALL)]).toEqual(['done', 3000]);
  });

  it('names a namespace that fails, and loads the others', async () => {
    const { api, namespace, other, standIn, settle } = await signedInApp({
      otherKeys: [['k', 'v']],
    });
    standIn.inject(
      { kind: 'error', status: 400, code: 10012, message: 'Bad day' },
      { on: 'list-keys' },
    );
    const job = startLoadAll(api, [namespace, other], ALL);
    await settle(job.rested());
    expect(job.state.progress.failures).toMatchObject([{ namespace }]);
    expect(api.store.listing(other).size()).toBe(1);
  });
});

describe('an instant namespace', () => {
  it('is listed once the user agrees, and again only for Refresh', async () => {
    const app = await signedInApp();
    const { api, settle, standIn } = app;
    const store = standIn.main.addNamespace('FLAGS', { keys: numberedKeys(1500), mode: 'instant' });
    await settle(app.session.refresh());
    const namespace = app.namespaceOf(store);
    const listing = api.store.listing(namespace);
    await expect(settle(listing.open(ALL))).rejects.toMatchObject({ kind: 'costs-money' });

    api.store.mayList[namespace.id] = true;
    const branch = { kind: 'branch', segments: ['key'] };
    await settle(Promise.all([listing.open(branch), listing.open(under('other'))]));
    const scope = { kind: 'keys', entries: [], branches: [['key'], ['other']] };
    expect((await settle(planExport(api, { namespace, scope }))).size).toBe(1500);
    expect(standIn.requests('list-keys')).toHaveLength(1);

    await settle(listing.refresh(branch));
    expect(standIn.requests('list-keys')).toHaveLength(2);
  });
});

describe('memory', () => {
  it('keeps the held listings, and of the idle ones the latest 200,000 keys', async () => {
    const app = await signedInApp();
    const stores = ['HELD', 'A', 'B', 'C'].map((title) => app.standIn.main.addNamespace(title));
    await app.settle(app.session.refresh());
    const namespaces = stores.map(app.namespaceOf);
    const keys = numberedKeys(90_000).map(([name]) => ({
      name,
      entry: { name, expiration: null, metadata: null },
    }));

    for (const namespace of namespaces) {
      const release = app.api.store.holdListing(namespace);
      app.api.store.listing(namespace).apply(keys);
      if (namespace.title !== 'HELD') release();
      await app.clock.advance(1);
    }
    expect(namespaces.map((it) => app.api.store.listing(it).size())).toEqual([
      90_000, 0, 90_000, 90_000,
    ]);
  });
});

describe('picked branches', () => {
  async function plan(keys, branches, picked = []) {
    const { api, namespace, settle, standIn } = await signedInApp({ keys });
    const entries = picked.map((name) => ({ name, expiration: null, metadata: null }));
    const { size, operation, typedConfirmation } = await settle(
      planDeleteKeys(api, { namespace, scope: { kind: 'keys', entries, branches } }),
    );
    const names = Array.from({ length: size }, (_, row) => operation(row).name);
    return { names, typedConfirmation, lists: standIn.requests('list-keys').length };
  }
  const named = (...names) => names.map((name) => [name, 'v']);

  it('are each key below them once, under both separators, and no other', async () => {
    const keys = named('a', 'b:1', 'b:1:x', 'b/1/y', 'b:10:x', 'b:2:x', 'b:2:y:z', 'c');
    const { names, typedConfirmation } = await plan(
      keys,
      [
        ['b', '2'],
        ['b', '1'],
        ['b', '2', 'y'],
      ],
      ['c', 'b:1:x'],
    );
    expect(names).toEqual(['b/1/y', 'b:1:x', 'b:2:x', 'b:2:y:z', 'c']);
    expect(typedConfirmation).toBeNull();
  });

  it('need the title where they are every key', async () => {
    expect((await plan(named('a:1', 'b:1'), [['a'], ['b']])).typedConfirmation).toBe('CONFIG');
  });

  it('are listed together where they are many', async () => {
    const users = Array.from({ length: 2000 }, (_, at) => ['user', String(at)]);
    const keys = named('a', ...users.map((path) => `${path.join(':')}:name`));
    const { names, lists } = await plan(keys, users.slice(500));
    expect(names).toHaveLength(1500);
    expect(lists).toBeLessThan(6);
  });

  it('are listed singly where their neighbours are many', async () => {
    const keys = [...numberedKeys(30_000, 'a:'), ...named('b:1', 'c:1', 'd:1')];
    const { names, lists } = await plan(keys, [['b'], ['d']]);
    expect(names).toEqual(['b:1', 'd:1']);
    expect(lists).toBeLessThan(10);
  });
});
