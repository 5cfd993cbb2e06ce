import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createComparison, isIdentical, planCopy, planWrite, startRun } from '../src';
import { signedInApp } from './support/app';

const EVERYTHING = { kind: 'prefix', prefix: '' } as const;
const MARKED = new Uint8Array([0xef, 0xbb, 0xbf, 0x68, 0x69]);
const FAR = 2_000_000_000;

const numbered = (count) =>
  Array.from({ length: count }, (_, i) => [`k:${String(i).padStart(5, '0')}`, `value ${i}`]);

/** The source is in one account and the target in another. */
async function twoNamespaces(keys, otherKeys, options = {}) {
  const app = await signedInApp({ keys, otherKeys, ...options });
  const prepare = (scope = EVERYTHING) =>
    createComparison(app.api, { source: app.namespace, target: app.other }, scope);

  async function compare({ scope, reader } = {}) {
    const comparison = prepare(scope);
    comparison.open();
    await app.settle(comparison.resume());
    if (reader) await app.settle(comparison.read(reader));
    return comparison;
  }
  async function carryOut(planning) {
    const plan = await app.settle(planning);
    await app.settle(startRun(app.api, plan, { typed: 'CONFIG' }).settled());
  }
  const sync = (comparison, deleteExtras = false) =>
    carryOut(comparison.planSync(app.api, { deleteExtras }));
  return { ...app, prepare, compare, carryOut, sync };
}

const namesIn = (comparison) =>
  Object.fromEntries(
    Object.entries(comparison.findings())
      .filter(([, keys]) => keys.length > 0)
      .map(([verdict, keys]) => [verdict, keys.map(({ name }) => name)]),
  );

describe('comparing', () => {
  it('sorts every key, reads only what the listings cannot settle, and writes nothing', async () => {
    const { compare, standIn } = await twoNamespaces(
      [
        ['__proto__', 'x'],
        ['expiry', 'x', { expiration: FAR }],
        ['long-integer', 'x', { metadata: '{"id":9007199254740993}' }],
        ['new', 'x'],
        ['value', new Uint8Array([0xff, 0])],
      ],
      [
        ['__proto__', 'x'],
        ['expiry', 'x', { expiration: FAR + 1 }],
        ['extra', 'x'],
        ['long-integer', 'x', { metadata: '{"id":9007199254740992}' }],
        ['value', new Uint8Array([0xfe, 0])],
      ],
    );

    const comparison = await compare();

    expect(namesIn(comparison)).toEqual({
      different: ['expiry', 'long-integer', 'value'],
      onlyInSource: ['new'],
      onlyInTarget: ['extra'],
      same: ['__proto__'],
    });
    expect(comparison.findings().different).toMatchObject([
      { aspects: ['expiration'], valueCompared: false },
      { aspects: ['metadata'], valueCompared: false },
      { aspects: ['value'], valueCompared: true },
    ]);
    expect(standIn.requests('get-value')).toHaveLength(4);
    expect(standIn.requests('write')).toEqual([]);
    expect(isIdentical(comparison.state)).toBe(false);
  });

  it('keeps to its scope', async () => {
    const { compare } = await twoNamespaces(
      [
        ['user:1', 'a'],
        ['user/2', 'b'],
        ['username', 'c'],
      ],
      [
        ['user:1', 'a'],
        ['user/2', 'b'],
        ['zone', 'd'],
      ],
    );

    const comparison = await compare({ scope: { kind: 'branch', segments: ['user'] } });

    expect(namesIn(comparison)).toEqual({ same: ['user/2', 'user:1'] });
    expect(isIdentical(comparison.state)).toBe(true);
  });

  it('asks before reading many keys, and never calls a fast reading identical', async () => {
    const { compare, settle, standIn } = await twoNamespaces(
      [...numbered(2500), ['z', MARKED]],
      [...numbered(2500), ['z', 'hi']],
    );
    const comparison = await compare();
    expect(comparison.state).toMatchObject({
      phase: 'choosing',
      readers: ['exact', 'fast'],
      toRead: 2501,
    });
    expect(comparison.forecast('exact')).toMatchObject({ requests: 5002, reads: 5002 });
    expect(standIn.requests('get-value')).toEqual([]);

    await settle(comparison.read('fast'));

    expect(comparison.state).toMatchObject({ phase: 'done', counts: { same: 2501 } });
    expect(isIdentical(comparison.state)).toBe(false);
    expect(standIn.requests().length).toBeLessThan(80);
  });

  it('does not invent a difference where only one side of a fast reading kept its mark', async () => {
    // The source's binary values make it read singly, while the target stays in bulk.
    const marked = numbered(300).map((key, i) => (i === 150 ? [key[0], MARKED] : key));
    const binary = marked.map((key, i) => (i < 10 ? [key[0], new Uint8Array([0xff])] : key));
    const { compare } = await twoNamespaces(binary, marked);

    expect((await compare({ reader: 'fast' })).state.counts).toMatchObject({
      different: 10,
      same: 290,
    });
  });

  it('drops what it read fast once bulk reads prove inexact', async () => {
    const keys = [...numbered(300), ['z', 'é']];
    const { compare, settle } = await twoNamespaces(keys, keys, {
      switches: { bulkGetText: 'latin-1' },
    });

    const comparison = await compare({ reader: 'fast' });
    expect(comparison.state).toMatchObject({
      phase: 'choosing',
      readers: ['exact'],
      read: 0,
      counts: { same: 0 },
      error: { kind: 'inexact' },
    });

    await settle(comparison.read('exact'));
    expect(isIdentical(comparison.state)).toBe(true);
  });

  it('has at most eight reads in flight', async () => {
    const { compare, standIn } = await twoNamespaces(numbered(100), numbered(100));

    await compare();

    const times = standIn.requests('get-value').map(({ at }) => at);
    expect(Math.max(...times.map((at) => times.filter((other) => other === at).length))).toBe(8);
  });
});

describe('what it cannot tell', () => {
  it('calls a key that fails or vanishes neither same nor different', async () => {
    const { compare, standIn, otherStore } = await twoNamespaces(numbered(3), numbered(3));
    standIn.inject(
      { kind: 'html', status: 524 },
      { on: ({ target }) => target.endsWith('00001'), times: Infinity },
    );
    standIn.intercept(
      ({ target }) => void (target.endsWith('00000') && otherStore.delete('k:00002')),
    );

    const comparison = await compare();

    expect(namesIn(comparison)).toEqual({ same: ['k:00000'], unknown: ['k:00001', 'k:00002'] });
    expect(isIdentical(comparison.state)).toBe(false);
  });

  it.each([
    ['listings', { listLagMs: 60_000 }, ['metadata', 'new']],
    ['reads', { readLagMs: 60_000 }, ['new', 'value']],
    ['both', { listLagMs: 60_000, readLagMs: 60_000 }, ['metadata', 'new', 'value']],
  ])('does not verify a copy by its own memory while %s lag', async (_, switches, unknown) => {
    const app = await twoNamespaces(
      [
        ['metadata', 'x', { metadata: { v: 2 } }],
        ['new', 'x'],
        ['value', 'after'],
      ],
      [
        ['metadata', 'x', { metadata: { v: 1 } }],
        ['value', 'before'],
      ],
    );
    Object.assign(app.standIn.switches, switches);
    await app.carryOut(
      planCopy(app.api, { namespace: app.namespace, scope: EVERYTHING, target: app.other }),
    );

    const { same: _same, ...others } = namesIn(await app.compare());
    expect(others).toEqual({ unknown });

    await app.clock.advance(61_000);
    expect(isIdentical((await app.compare()).state)).toBe(true);
  });

  it('does not miss a key of its own that neither listing shows yet', async () => {
    const app = await twoNamespaces([], [], { switches: { listLagMs: 60_000 } });
    await app.carryOut(
      planWrite(app.api, { namespace: app.namespace, name: 'fresh', basis: null, value: MARKED }),
    );

    const comparison = await app.compare();

    expect(namesIn(comparison)).toEqual({ unknown: ['fresh'] });
    expect(isIdentical(comparison.state)).toBe(false);
  });

  it('reports nothing from a listing that failed part-way', async () => {
    const { compare, standIn, settle } = await twoNamespaces(numbered(1500), []);
    const heal = standIn.inject(
      { kind: 'html', status: 500 },
      { on: ({ target }) => target.includes('cursor='), times: Infinity },
    );

    const comparison = await compare();
    expect(comparison.state).toMatchObject({
      phase: 'stopped',
      counts: null,
      error: { kind: 'server' },
    });

    heal();
    await settle(comparison.resume());
    expect(comparison.state).toMatchObject({
      phase: 'done',
      counts: { onlyInSource: 1500 },
      error: null,
    });
  });

  it('refuses a listing that is out of order', async () => {
    const keys = [
      ['a', 'x'],
      ['b', 'x'],
    ];
    const { compare, standIn } = await twoNamespaces(keys, keys);
    const body = JSON.stringify({
      success: true,
      result: [{ name: 'b' }, { name: 'a' }],
      result_info: { cursor: '' },
    });
    standIn.inject({ kind: 'reply', status: 200, body }, { on: 'list-keys' });

    const { state } = await compare();

    expect(state.counts).toBeNull();
    expect(state.error.message).toContain('out of order');
  });

  it('stops when told, and resumes without judging a key twice', async () => {
    const { prepare, settle, standIn } = await twoNamespaces(numbered(200), numbered(200));
    const comparison = prepare();
    const leave = standIn.intercept(
      ({ target }) => void (target.endsWith('00050') && comparison.stop()),
    );

    await settle(comparison.resume());
    expect(comparison.state).toMatchObject({ phase: 'stopped', error: null });
    expect(comparison.state.read).toBeGreaterThan(0);
    expect(standIn.requests('get-value').length).toBeLessThan(120);
    expect(isIdentical(comparison.state)).toBe(false);

    leave();
    await settle(comparison.resume());
    expect(namesIn(comparison)).toEqual({ same: numbered(200).map(([name]) => name) });
  });
});

describe('syncing', () => {
  it('writes only the differences, and leaves the comparison outdated', async () => {
    const app = await twoNamespaces(
      [...numbered(20), ['changed', 'after'], ['new', 'x']],
      [...numbered(20), ['changed', 'before'], ['extra', 'x']],
    );
    const comparison = await app.compare();
    const written = [];
    app.api.recent.subscribe((_, changed) => written.push(...changed.keys()));

    await app.sync(comparison);

    expect(written).toEqual(['changed', 'new']);
    expect(app.otherStore.names()).toContain('extra');
    expect(comparison.state.outdated).toBe(true);
  });

  it('asks for the title before it deletes all that the target holds', async () => {
    const { compare, settle, api } = await twoNamespaces([], [['only', 'x']]);

    const plan = await settle((await compare()).planSync(api, { deleteExtras: true }));

    expect(plan.typedConfirmation).toBe('CONFIG');
  });

  it('makes any target identical to any source', async () => {
    const name = fc
      .array(fc.constantFrom('a', 'b', ':', '\uffee', '😀'), { minLength: 1, maxLength: 2 })
      .map((parts) => parts.join(''));
    const key = fc.tuple(
      name,
      fc.constantFrom('', 'hi', MARKED, new Uint8Array([0xff])),
      fc.constantFrom({}, {}, { metadata: { v: 1 } }, { expiration: FAR }),
    );
    const keys = fc.uniqueArray(key, { selector: ([it]) => it, maxLength: 25, size: 'max' });

    await fc.assert(
      fc.asyncProperty(keys, keys, fc.nat(4), async (sourceKeys, targetKeys, pageSize) => {
        const app = await twoNamespaces(sourceKeys, targetKeys);
        app.standIn.inject({ kind: 'short-page', size: pageSize }, { on: 'list-keys', times: 7 });

        await app.sync(await app.compare(), true);

        expect(app.otherStore.snapshot()).toEqual(app.store.snapshot());
        expect(isIdentical((await app.compare()).state)).toBe(true);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
