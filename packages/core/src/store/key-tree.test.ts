import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fitName } from '../model/fit-name';
import { inScope } from '../model/key-scope';
import { createKeyIndex } from './key-index';
import { chainOf, countKeys, forksOf, scopeEntries, scopePath, treeRows } from './key-tree';

const entry = (name) => ({ name, expiration: null, metadata: null });
const byBytes = (a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b));
const indexOf = (names) => createKeyIndex([...names].sort(byBytes).map(entry));
const branch = (...segments) => ({ kind: 'branch', segments });
const rowsOf = (index, scope) =>
  [...treeRows(index, scope)].map((row) =>
    row.kind === 'leaf' ? row.entry.name : [row.segment, row.count],
  );

// The separators, their neighbours in byte order, and both sides of the surrogate range.
const unit = fc.constantFrom(':', '/', 'a', 'b', '.', '0', ';', ' ', '\uff5e', '😀', '__proto__');
const name = fc.string({ unit, minLength: 1, maxLength: 6 });
const names = fc.uniqueArray(name, { maxLength: 80, size: 'max' });

function naiveRows(all, depth) {
  const rows = [];
  for (const key of [...all].sort(byBytes)) {
    const segments = key.split(/[:/]/);
    const known = rows.find((row) => Array.isArray(row) && row[0] === segments[depth]);
    if (segments.length === depth + 1) rows.push(key);
    else if (known) known[1]++;
    else rows.push([segments[depth], 1]);
  }
  return rows;
}

describe('the tree', () => {
  it('agrees with a naive split, at every level of any key set', () => {
    const check = (index, all, path) => {
      const under = all.filter((key) => {
        const segments = key.split(/[:/]/);
        return segments.length > path.length && path.every((part, at) => segments[at] === part);
      });
      const scope = branch(...path);
      const rows = rowsOf(index, scope);
      expect(rows).toEqual(naiveRows(under, path.length));
      expect(countKeys(index, scope)).toBe(under.length);
      expect(all.filter((key) => inScope(scope, key))).toEqual(under);
      expect(scopeEntries(index, scope).map((key) => key.name)).toEqual(under.sort(byBytes));
      for (const row of rows) if (Array.isArray(row)) check(index, all, [...path, row[0]]);
    };
    fc.assert(
      fc.property(names, (all) => check(indexOf(all), all, [])),
      { seed: 1 },
    );
  });

  it('agrees with a naive split under any typed prefix', () => {
    fc.assert(
      fc.property(names, fc.string({ unit, maxLength: 2 }), (all, prefix) => {
        const scope = { kind: 'prefix', prefix };
        const matching = all.filter((key) => key.startsWith(prefix));
        expect(rowsOf(indexOf(all), scope)).toEqual(naiveRows(matching, scopePath(scope).length));
      }),
      { seed: 2, numRuns: 300 },
    );
  });

  it('joins both separators into one branch', () => {
    const index = indexOf(['user:42:profile', 'user:42:prefs', 'user/7', 'user0', 'user']);
    expect(rowsOf(index, branch())).toEqual(['user', ['user', 3], 'user0']);
    expect(rowsOf(index, branch('user', '42'))).toEqual(['user:42:prefs', 'user:42:profile']);
  });

  it('keeps empty segments', () => {
    const index = indexOf(['a::b', ':c', 'd:']);
    expect(rowsOf(index, branch('a', ''))).toEqual(['a::b']);
    expect(rowsOf(index, branch(''))).toEqual([':c']);
    expect(rowsOf(index, branch('d'))).toEqual(['d:']);
  });

  it('takes the names of object properties as any others', () => {
    expect(rowsOf(indexOf(['constructor:1', 'toString:2', '__proto__']), branch())).toEqual([
      '__proto__',
      ['constructor', 1],
      ['toString', 1],
    ]);
  });
});

describe('a chain', () => {
  it('runs as far as one branch holds every key, in any key set', () => {
    fc.assert(
      fc.property(names, (all) => {
        const index = indexOf(all);
        for (const [segment, count] of rowsOf(index, branch()).filter(Array.isArray)) {
          const { segments } = chainOf(index, branch(), segment);
          expect(countKeys(index, branch(...segments))).toBe(count);
          const below = rowsOf(index, branch(...segments));
          expect(below.length > 1 || typeof below[0] === 'string').toBe(true);
        }
      }),
      { seed: 4 },
    );
  });

  it('is spelled as its keys are, unless they differ', () => {
    const index = indexOf([
      'https://shop.example.com/a',
      'https://shop.example.com/b',
      'x:y/z:1',
      'x/y/z/2',
    ]);
    expect(chainOf(index, branch(), 'https')).toMatchObject({
      segments: ['https', '', '', 'shop.example.com'],
      separators: [':', '/', '/'],
    });
    expect(chainOf(index, branch(), 'x').separators).toEqual([null, '/']);
  });
});

describe('a name that does not fit', () => {
  const fitAll = (all, room, stem = 0) => {
    const index = indexOf(all);
    return all.map((key) => fitName(key, forksOf(index, key, stem), room).text);
  };
  const BUILD = 'build-3f2a9c41d07be5566a1f0c8d2e7b49a0c1-';

  it('loses the prefix that 1,500 keys share', () => {
    const own = Array.from({ length: 1500 }, (_, at) => `page${at}.bundle.min.js`);
    expect(
      fitAll(
        own.map((it) => BUILD + it),
        30,
      ),
    ).toEqual(own.map((it) => `…${it}`));
  });

  it('keeps what tells one build from another, and from the other keys', () => {
    const keys = ['05', '06'].flatMap((day) =>
      ['app.js', 'vendor.js'].map((file) => `release-2027-01-${day}-${BUILD}${file}`),
    );
    expect(fitAll([...keys, 'config'], 30)).toEqual([
      'releas…05-buil…app.js',
      'releas…05-buil…vendor.js',
      'releas…06-buil…app.js',
      'releas…06-buil…vendor.js',
      'config',
    ]);
  });

  it('loses its branch first, and then the middle of its own part', () => {
    const key = 'session:0123456789abcdefghijklmnopqrstuvwxyz';
    expect(fitAll([key], 44, 8)).toEqual([key]);
    expect(fitAll([key], 40, 8)).toEqual([`…${key.slice(8)}`]);
    expect(fitAll([key], 20, 8)).toEqual(['…0123456789…stuvwxyz']);
  });

  it('never looks like another, and splits no character', () => {
    const part = fc.constantFrom('a', 'b', '-', 'aaaaaaaaaaaaaaaa', '😀😀😀😀😀', '😁', BUILD);
    const long = fc.string({ unit: part, minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(fc.uniqueArray(long, { maxLength: 30 }), fc.nat(60), (all, room) => {
        const fitted = fitAll(all, room);
        expect(new Set(fitted).size).toBe(all.length);
        expect(fitted.filter((it) => !it.isWellFormed())).toEqual([]);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});

describe('the index', () => {
  it('holds what a map would after any writes and deletes', () => {
    const batch = fc.uniqueArray(fc.tuple(name, fc.option(fc.nat())), { selector: ([key]) => key });
    fc.assert(
      fc.property(fc.array(batch, { maxLength: 20 }), (batches) => {
        const index = createKeyIndex();
        const model = new Map();
        for (const writes of batches) {
          const changes = writes
            .sort(([a], [b]) => byBytes(a, b))
            .map(([key, expiration]) => ({
              name: key,
              entry: expiration === null ? null : { ...entry(key), expiration },
            }));
          index.apply(changes);
          for (const change of changes) model.set(change.name, change.entry);
        }
        const expected = [...model.values()].filter(Boolean);
        expect(index.entries()).toEqual(expected.sort((a, b) => byBytes(a.name, b.name)));
      }),
      { seed: 3 },
    );
  });

  it('takes a write in front of many keys', () => {
    const index = indexOf(Array.from({ length: 12_000 }, (_, at) => `k${10_000 + at}`));
    index.apply([
      { name: 'k10001', entry: null },
      { name: 'k10002a', entry: entry('k10002a') },
    ]);
    const held = index.entries().map((key) => key.name);
    expect(held.slice(0, 4)).toEqual(['k10000', 'k10002', 'k10002a', 'k10003']);
    expect(held).toHaveLength(12_000);
  });
});
