import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inScope } from '../model/key-scope';
import { createKeyIndex } from './key-index';
import { countKeys, scopeEntries, scopePath, treeRows } from './key-tree';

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
