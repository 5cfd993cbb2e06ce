import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inScope } from '../model/key-scope';
import { namespaceInsights } from '../search/namespace-insights';
import { systemClock } from '../time/clock';
import { listScope } from './list-scope';
import { createListing } from './listing';
import { createPendingWrites } from './pending-writes';

const entry = (name) => ({ name, expiration: null, metadata: null });
const branch = (...segments) => ({ kind: 'branch', segments });
const prefix = (text) => ({ kind: 'prefix', prefix: text });
const ROOT = branch();
const numbered = (stem, count) => Array.from({ length: count }, (_, at) => stem + (100_000 + at));
const loadedNames = (listing) => listing.state.keys.all.map((key) => key.name);

/** `pageSizes` caps each page in turn, so that pages can be short or empty. */
function setUp(names, { pageSizes = [1000], cursorFor = undefined } = {}) {
  const server = { names: [...names].sort(), prefixes: [], beforeReply: () => {} };
  const listPage = async (query) => {
    const turn = server.prefixes.push(query.prefix) - 1;
    await server.beforeReply();
    const matching = server.names.filter((name) => name.startsWith(query.prefix));
    if (cursorFor) return { keys: matching.map(entry), cursor: cursorFor(turn) };
    const start = parseInt(query.cursor ?? '0');
    const end = start + Math.min(query.limit, pageSizes[turn % pageSizes.length]);
    const cursor = end < matching.length ? `${end}#${turn}` : null;
    return { keys: matching.slice(start, end).map(entry), cursor };
  };
  const pending = createPendingWrites(systemClock);
  const listing = createListing({
    listPage,
    unlistedWrites: () => pending.unlistedIn('namespace', Date.now()),
    check: () => {},
    exist: async () => new Map(),
    listsOnce: false,
    clock: systemClock,
  });
  return { server, listPage, listing, loadAll: (scope) => listing.loadAll(scope, listPage) };
}

describe('a listing', () => {
  it('loads a page, the next, then all', async () => {
    const { listing, server, loadAll } = setUp(numbered('k:', 2500));
    const status = () => [listing.state.keys.count(ROOT), listing.state.keys.isComplete(ROOT)];
    await listing.open(ROOT);
    await listing.open(ROOT);
    expect(status()).toEqual([1000, false]);
    await listing.loadNext(ROOT);
    expect(status()).toEqual([2000, false]);
    await loadAll(ROOT);
    expect(status()).toEqual([2500, true]);
    expect(server.prefixes).toHaveLength(3);
    expect(listing.state.listCalls).toBe(3);
  });

  it('steps over empty pages', async () => {
    const { listing } = setUp(['a'], { pageSizes: [0, 0, 5] });
    await listing.open(ROOT);
    expect(loadedNames(listing)).toEqual(['a']);
  });

  it('knows the branches behind its cursor to be complete, and opens them for nothing', async () => {
    const { listing, server } = setUp(['a:1', ...numbered('b:', 2000)]);
    await listing.open(ROOT);
    await listing.open(branch('a'));
    await listing.open(prefix('a'));
    expect(listing.state.keys.isComplete(ROOT, 'a')).toBe(true);
    expect(listing.state.keys.isComplete(ROOT, 'b')).toBe(false);
    expect(server.prefixes).toEqual(['']);
  });

  it('finds a prefix beyond what is loaded in one request', async () => {
    const { listing, server } = setUp([...numbered('a:', 5000), 'z:1']);
    await listing.open(ROOT);
    await listing.open(prefix('z:'));
    expect(listing.state.keys.entries(prefix('z:'))).toEqual([entry('z:1')]);
    expect(server.prefixes).toEqual(['', 'z:']);
  });

  it('lists only the branch that more is wanted of', async () => {
    const { listing, server, loadAll } = setUp([...numbered('a:', 2500), ...numbered('b:', 2500)]);
    await listing.open(ROOT);
    await listing.loadNext(branch('a'));
    expect(listing.state.keys.count(branch('a'))).toBe(2000);
    await loadAll(branch('a'));
    expect(listing.state.keys.count(ROOT)).toBe(2500);
    expect(server.prefixes).toEqual(['', 'a:', 'a:', 'a:']);
  });

  it('does not read a large loaded part of a branch again', async () => {
    const { listing, server } = setUp(numbered('a:', 9000));
    for (let page = 0; page < 6; page++) await listing.loadNext(ROOT);
    await listing.loadNext(branch('a'));
    expect(listing.state.keys.count(branch('a'))).toBe(7000);
    expect(server.prefixes).toHaveLength(7);
  });

  it('completes a deep branch in a few requests a level', async () => {
    const path = [...'abcdefghijklmnop'];
    const { listing, server, listPage, loadAll } = setUp([`${path.join('/')}/key`]);
    await loadAll(branch(...path));
    expect(listing.state.keys.count(branch(...path))).toBe(1);
    for await (const keys of listScope(listPage, branch(...path))) expect(keys).toHaveLength(1);
    expect(server.prefixes.length).toBeLessThanOrEqual(4 * path.length);
  });

  it('shares one request between two screens', async () => {
    const { listing, server } = setUp(numbered('k', 2500));
    await Promise.all([listing.open(ROOT), listing.open(ROOT)]);
    expect(server.prefixes).toHaveLength(1);
  });

  it('keeps its keys through a failed refresh, and drops them after a good one', async () => {
    const { listing, server } = setUp(['old']);
    await listing.open(ROOT);
    server.names = ['new'];
    server.beforeReply = () => Promise.reject(new Error('offline'));
    await expect(listing.refresh(ROOT)).rejects.toThrow('offline');
    expect(loadedNames(listing)).toEqual(['old']);
    server.beforeReply = () => {};
    await listing.refresh(ROOT);
    expect(loadedNames(listing)).toEqual(['new']);
  });

  it('lists as much again as was loaded, and one page more at most', async () => {
    const { listing, server, loadAll } = setUp(numbered('k', 2000));
    await loadAll(ROOT);
    server.names = numbered('k', 9000);
    await listing.refresh(ROOT, { keepsDepth: true });
    expect(listing.state.keys.count(ROOT)).toBe(3000);
    await listing.refresh(ROOT);
    expect(listing.state.keys.count(ROOT)).toBe(1000);
  });

  it('lists once for a double tap on Refresh', async () => {
    const { listing, server } = setUp(['a']);
    await Promise.all([listing.refresh(ROOT), listing.refresh(ROOT)]);
    expect(server.prefixes).toHaveLength(1);
  });

  it('loads on after every loaded key is deleted', async () => {
    const names = numbered('k', 1500);
    const { listing } = setUp(names);
    await listing.open(ROOT);
    for (const name of names.slice(0, 1000)) listing.apply([{ name, entry: null }]);
    await listing.open(ROOT);
    expect(loadedNames(listing)).toEqual(names.slice(1000));
  });

  it('starts over, and can be opened at once, when a run adds too many keys to hold', async () => {
    const { listing } = setUp(['a']);
    await listing.open(ROOT);
    listing.apply(numbered('k', 100_001).map((name) => ({ name, entry: entry(name) })));
    expect(listing.state).toMatchObject({ restarts: 1, listedAt: null });
    await listing.open(ROOT);
    expect(loadedNames(listing)).toEqual(['a']);
  });

  it('drops keys as they expire', async () => {
    const { listing } = setUp(['kept']);
    await listing.open(ROOT);
    for (const [name, expiration] of Object.entries({ first: 100, second: 200 })) {
      listing.apply([{ name, entry: { ...entry(name), expiration } }]);
    }
    const namesAt = (seconds) => (listing.catchUp(seconds * 1000), loadedNames(listing));
    expect(namesAt(99)).toEqual(['first', 'kept', 'second']);
    expect(namesAt(100)).toEqual(['kept', 'second']);
    expect(namesAt(200)).toEqual(['kept']);
  });

  it.each([
    ['repeats', () => 'same'],
    ['is always new', (turn) => String(turn)],
  ])('gives up on a cursor that %s and brings nothing', async (_, cursorFor) => {
    const { listing, loadAll } = setUp(['a'], { cursorFor });
    await expect(loadAll(ROOT)).rejects.toThrow('never ends');
    expect(loadedNames(listing)).toEqual(['a']);
  });

  it('calls a scope complete only when it is, whatever was loaded and however pages fall', () => {
    const unit = fc.constantFrom(':', '/', 'a', 'b', '0');
    const scope = fc.oneof(
      fc.string({ unit, maxLength: 3 }).map(prefix),
      fc.array(fc.constantFrom('', 'a', 'b'), { maxLength: 3 }).map((path) => branch(...path)),
    );
    return fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(fc.string({ unit, minLength: 1, maxLength: 5 }), { size: 'large' }),
        fc.array(fc.nat(4), { maxLength: 3 }),
        fc.array(scope, { minLength: 1 }),
        async (names, shortPages, scopes) => {
          const { listing, listPage, loadAll } = setUp(names, { pageSizes: [...shortPages, 3] });
          const truth = (wanted) => names.filter((name) => inScope(wanted, name)).sort();
          for (const loaded of scopes) {
            await listing.loadNext(loaded);
            const { keys } = listing.state;
            for (const other of scopes.filter((each) => keys.isComplete(each))) {
              expect(keys.entries(other)).toEqual(truth(other).map(entry));
            }
          }
          await loadAll(scopes[0]);
          expect(listing.state.keys.isComplete(scopes[0])).toBe(true);

          const listed = [];
          for await (const keys of listScope(listPage, scopes[0])) listed.push(...keys);
          expect(listed).toEqual(truth(scopes[0]).map(entry));
        },
      ),
      { seed: 4 },
    );
  });
});

describe('insights', () => {
  it('ranks the branches below a shared root, and sorts the living keys by when they expire', async () => {
    const now = 1_800_000_000;
    const { listing } = setUp([...numbered('app:a:', 3), ...numbered('app/b/', 5)]);
    await listing.open(ROOT);
    for (const key of [
      { ...entry('app:ttl'), expiration: now + 90, metadata: '1' },
      { ...entry('app:expired'), expiration: now },
      { ...entry('app:deleted'), pending: 'deleted' },
    ]) {
      listing.apply([{ name: key.name, entry: key }]);
    }
    expect(await namespaceInsights(listing.state.keys, now * 1000, systemClock)).toEqual({
      keys: 9,
      withMetadata: 1,
      path: ['app'],
      largestBranches: [
        { segment: 'b', count: 5, complete: true },
        { segment: 'a', count: 3, complete: true },
      ],
      otherKeys: 1,
      expiry: [
        { range: 'hour', count: 1 },
        { range: 'day', count: 0 },
        { range: 'week', count: 0 },
        { range: 'later', count: 0 },
        { range: 'never', count: 8 },
      ],
    });
  });
});
