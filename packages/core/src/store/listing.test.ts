import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inScope } from '../model/key-scope';
import { namespaceInsights } from '../search/namespace-insights';
import { systemClock } from '../time/clock';
import { listScope } from './list-scope';
import { createListing } from './listing';

const entry = (name) => ({ name, expiration: null, metadata: null });
const branch = (...segments) => ({ kind: 'branch', segments });
const prefix = (text) => ({ kind: 'prefix', prefix: text });
const ROOT = branch();
const numbered = (stem, count) => Array.from({ length: count }, (_, at) => stem + (100_000 + at));
const loadedNames = (listing) => listing.state.keys.all.map((key) => key.name);

/** `pageSizes` caps each page in turn, so that pages can be short or empty. */
function setUp(names, { pageSizes = [1000], recent = new Map() } = {}) {
  const server = { names: [...names].sort(), prefixes: [], beforeReply: () => {} };
  const listPage = async (query) => {
    const turn = server.prefixes.push(query.prefix) - 1;
    await server.beforeReply();
    const matching = server.names.filter((name) => name.startsWith(query.prefix));
    const start = parseInt(query.cursor ?? '0');
    const end = start + Math.min(query.limit, pageSizes[turn % pageSizes.length]);
    const cursor = end < matching.length ? `${end}#${turn}` : null;
    return { keys: matching.slice(start, end).map(entry), cursor };
  };
  const listing = createListing({ listPage, recentWrites: () => recent, clock: systemClock });
  return { server, listPage, listing };
}

describe('a listing', () => {
  it('loads a page, the next, then all', async () => {
    const { listing, server } = setUp(numbered('k:', 2500));
    const status = () => [listing.state.keys.count(ROOT), listing.state.keys.isComplete(ROOT)];
    await listing.open(ROOT);
    await listing.open(ROOT);
    expect(status()).toEqual([1000, false]);
    await listing.loadNext(ROOT);
    expect(status()).toEqual([2000, false]);
    expect(await listing.loadAll(ROOT)).toBe(true);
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
    const { listing, server } = setUp([...numbered('a:', 2500), ...numbered('b:', 2500)]);
    await listing.open(ROOT);
    await listing.loadNext(branch('a'));
    expect(listing.state.keys.count(branch('a'))).toBe(2000);
    await listing.loadAll(branch('a'));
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
    const { listing, server, listPage } = setUp([`${path.join('/')}/key`]);
    await listing.loadAll(branch(...path));
    expect(listing.state.keys.count(branch(...path))).toBe(1);
    for await (const keys of listScope(listPage, branch(...path))) expect(keys).toHaveLength(1);
    expect(server.prefixes.length).toBeLessThanOrEqual(4 * path.length);
  });

  it('shares one request between two screens', async () => {
    const { listing, server } = setUp(numbered('k', 2500));
    await Promise.all([listing.open(ROOT), listing.open(ROOT)]);
    expect(server.prefixes).toHaveLength(1);
  });

  it('stops Load All, and keeps what it has', async () => {
    const { listing, server } = setUp(numbered('k', 9000));
    server.beforeReply = () => server.prefixes.length === 3 && listing.stopLoadAll();
    expect(await listing.loadAll(ROOT)).toBe(false);
    expect(server.prefixes).toHaveLength(3);
    expect(listing.state.loadingAll).toBe(false);
    expect(listing.state.keys.count(ROOT)).toBeGreaterThanOrEqual(2000);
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

  it('lays our own writes over a listing that lags', async () => {
    const recent = new Map();
    const { listing } = setUp(['deleted', 'edited'], { recent });
    await listing.open(ROOT);
    const edited = { ...entry('edited'), metadata: '1' };
    recent.set('edited', edited).set('deleted', null).set('created', entry('created'));
    listing.applyWrites(recent);
    await listing.refresh(ROOT);
    expect(listing.state.keys.all).toEqual([entry('created'), edited]);
  });

  it.each([
    ['repeats', () => 'same'],
    ['is always new', (turn) => String(turn)],
  ])('gives up on a cursor that %s and brings nothing', async (_, cursorFor) => {
    let turn = 0;
    const listPage = async () => ({ keys: [entry('a')], cursor: cursorFor(turn++) });
    const listing = createListing({ listPage, recentWrites: () => new Map(), clock: systemClock });
    await expect(listing.loadAll(ROOT)).rejects.toThrow('never ends');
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
          const { listing, listPage } = setUp(names, { pageSizes: [...shortPages, 3] });
          const truth = (wanted) => names.filter((name) => inScope(wanted, name)).sort();
          for (const loaded of scopes) {
            await listing.loadNext(loaded);
            const { keys } = listing.state;
            for (const other of scopes.filter((each) => keys.isComplete(each))) {
              expect(keys.entries(other)).toEqual(truth(other).map(entry));
            }
          }
          await listing.loadAll(scopes[0]);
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
  it('ranks the branches below a shared root, and sorts keys by when they expire', async () => {
    const now = 1_800_000_000;
    const recent = new Map([['app:ttl', { name: 'app:ttl', expiration: now + 90, metadata: '1' }]]);
    const { listing } = setUp([...numbered('app:a:', 3), ...numbered('app/b/', 5)], { recent });
    await listing.open(ROOT);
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
