import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  comparisonPhase,
  countTicked,
  FIRST_TICKS,
  isIdentical,
  isTicked,
  planCopy,
  planWrite,
  startComparison,
  tickGroup,
  tickKey,
  VERDICTS,
} from '../src';
import { signedInApp } from './support/app';
import { confirm, EVERYTHING, namesWith, resume, textOf } from './support/runs';

const MARKED = new Uint8Array([0xef, 0xbb, 0xbf, 0x68, 0x69]);
const FAR = 2_000_000_000;

const numbered = (count) =>
  Array.from({ length: count }, (_, i) => [`k:${String(i).padStart(5, '0')}`, `value ${i}`]);

/** The source is in one account and the target in another. */
async function twoNamespaces(keys, otherKeys, options = {}) {
  const app = await signedInApp({ keys, otherKeys, ...options });
  const prepare = (scope = EVERYTHING) =>
    startComparison(app.api, { source: app.namespace, target: app.other }, scope);

  async function compare({ scope, reader } = {}) {
    const comparison = prepare(scope);
    await app.settle(comparison.rested());
    if (reader) await read(comparison, reader);
    return comparison;
  }
  function read(comparison, reader) {
    comparison.read(reader);
    return app.settle(comparison.rested());
  }
  const carryOut = (planning) => confirm(app, planning);
  const sync = (comparison, deleteExtras = false) =>
    carryOut(comparison.planSync(app.api, { deleteExtras }));
  return { ...app, prepare, compare, read, carryOut, sync };
}

const namesIn = (comparison) =>
  Object.fromEntries(
    VERDICTS.map((verdict) => [verdict, comparison.findings(verdict)])
      .filter(([, keys]) => keys.length > 0)
      .map(([verdict, keys]) => [verdict, keys.map(({ name }) => name)]),
  );

const stateOf = ({ state }) => ({
  ...state.progress,
  error: state.error,
  phase: comparisonPhase(state),
});

describe('comparing', () => {
  it('sorts every key, reads only those that both sides hold, and writes nothing', async () => {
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
    expect(comparison.findings('different')).toMatchObject([
      { aspects: ['expiration'] },
      { aspects: ['metadata'] },
      { aspects: ['value'] },
    ]);
    expect(standIn.requests('get-value')).toHaveLength(8);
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
    const { compare, read, standIn } = await twoNamespaces(
      [...numbered(2500), ['z', MARKED]],
      [...numbered(2500), ['z', 'hi']],
    );
    const comparison = await compare();
    expect(stateOf(comparison)).toMatchObject({
      phase: 'choosing',
      readers: ['exact', 'fast'],
      toRead: 2501,
    });
    expect(comparison.forecast('exact')).toMatchObject({ requests: 5103, reads: 10_004 });
    expect(standIn.requests('get-value')).toEqual([]);

    await read(comparison, 'fast');

    expect(stateOf(comparison)).toMatchObject({ phase: 'done', counts: { same: 2501 } });
    expect(isIdentical(comparison.state)).toBe(false);
    expect(standIn.requests().length).toBeLessThan(80);
  });

  it('does not invent a difference where only one side of a fast reading kept its mark', async () => {
    // The source's binary values make it read singly, while the target stays in bulk.
    const marked = numbered(300).map((key, i) => (i === 150 ? [key[0], MARKED] : key));
    const binary = marked.map((key, i) => (i < 10 ? [key[0], new Uint8Array([0xff])] : key));
    const { compare } = await twoNamespaces(binary, marked);

    expect((await compare({ reader: 'fast' })).state.progress.counts).toMatchObject({
      different: 10,
      same: 290,
    });
  });

  it('drops what it read fast once bulk reads prove inexact', async () => {
    const keys = [...numbered(300), ['z', 'é']];
    const { compare, read } = await twoNamespaces(keys, keys, {
      switches: { bulkGetText: 'latin-1' },
    });

    const comparison = await compare({ reader: 'fast' });
    expect(stateOf(comparison)).toMatchObject({
      phase: 'choosing',
      readers: ['exact'],
      read: 0,
      counts: { same: 0 },
      error: { kind: 'inexact' },
    });

    await read(comparison, 'exact');
    expect(isIdentical(comparison.state)).toBe(true);
  });

  it('has at most ten reads in flight', async () => {
    const { compare, standIn } = await twoNamespaces(numbered(100), numbered(100));

    await compare();

    const times = standIn.requests('get-value').map(({ at }) => at);
    expect(Math.max(...times.map((at) => times.filter((other) => other === at).length))).toBe(10);
  });
});

describe('what it cannot tell', () => {
  it('calls a key that fails neither same nor different, and one that vanishes missing', async () => {
    const { compare, standIn, otherStore } = await twoNamespaces(numbered(3), numbered(3));
    standIn.inject(
      { kind: 'html', status: 524 },
      { on: ({ target }) => target.endsWith('00001'), times: Infinity },
    );
    standIn.intercept(
      ({ target }) => void (target.endsWith('00000') && otherStore.delete('k:00002')),
    );

    const comparison = await compare();

    expect(namesIn(comparison)).toEqual({
      same: ['k:00000'],
      unknown: ['k:00001'],
      onlyInSource: ['k:00002'],
    });
    expect(isIdentical(comparison.state)).toBe(false);
  });

  it.each([
    ['listings', { listLagMs: 60_000 }, 'same'],
    ['reads', { readLagMs: 60_000 }, 'unknown'],
    ['both', { listLagMs: 60_000, readLagMs: 60_000 }, 'unknown'],
  ])(
    'verifies a copy by reading, never by its own memory, while %s lag',
    async (_, switches, verdict) => {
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

      app.standIn.clearLog();
      expect(namesIn(await app.compare())[verdict].sort()).toEqual(['metadata', 'new', 'value']);
      expect(app.standIn.requests('get-value').length).toBeGreaterThanOrEqual(6);

      await app.clock.advance(61_000);
      expect(isIdentical((await app.compare()).state)).toBe(true);
    },
  );

  it('does not miss a key of its own that neither listing shows yet', async () => {
    const app = await twoNamespaces([], [], { switches: { listLagMs: 60_000 } });
    await app.carryOut(
      planWrite(app.api, { namespace: app.namespace, name: 'fresh', basis: null, value: MARKED }),
    );

    const comparison = await app.compare();

    expect(namesIn(comparison)).toEqual({ onlyInSource: ['fresh'] });
    expect(isIdentical(comparison.state)).toBe(false);
  });

  it('reports nothing from a listing that failed part-way', async () => {
    const { compare, standIn, settle } = await twoNamespaces(numbered(1500), []);
    const heal = standIn.inject(
      { kind: 'html', status: 500 },
      { on: ({ target }) => target.includes('cursor='), times: Infinity },
    );

    const comparison = await compare();
    expect(stateOf(comparison)).toMatchObject({
      phase: 'stopped',
      counts: null,
      error: { kind: 'server' },
    });

    heal();
    await resume({ settle }, comparison);
    expect(stateOf(comparison)).toMatchObject({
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

    expect(state.progress.counts).toBeNull();
    expect(state.error.message).toContain('out of order');
  });

  it('stops when told, and resumes without judging a key twice', async () => {
    const { prepare, settle, standIn } = await twoNamespaces(numbered(200), numbered(200));
    const comparison = prepare();
    const leave = standIn.intercept(
      ({ target }) => void (target.endsWith('00120') && comparison.stop()),
    );

    await settle(comparison.rested());
    expect(stateOf(comparison)).toMatchObject({ phase: 'stopped', error: null });
    expect(comparison.state.progress.read).toBeGreaterThan(0);
    expect(standIn.requests('get-value').length).toBeLessThan(260);
    expect(isIdentical(comparison.state)).toBe(false);

    leave();
    await resume({ settle }, comparison);
    expect(namesIn(comparison)).toEqual({ same: numbered(200).map(([name]) => name) });
  });
});

describe('syncing', () => {
  it('writes only the differences, and the comparison hears of them', async () => {
    const app = await twoNamespaces(
      [...numbered(20), ['changed', 'after'], ['new', 'x']],
      [...numbered(20), ['changed', 'before'], ['extra', 'x']],
    );
    const comparison = await app.compare();
    const written = [];
    app.api.store.onWrites((_, writes) => written.push(...writes.map(({ name }) => name)));

    await app.sync(comparison);

    expect(written).toEqual(['changed', 'new']);
    expect(app.otherStore.names()).toContain('extra');
    expect(comparison.state.progress.hasLaterWrites).toBe(true);
  });

  it('takes only what is ticked, and the rest can follow without comparing again', async () => {
    const names = [...'abcdefg'];
    const app = await twoNamespaces(
      names.map((name) => [name, 'new']),
      [...names, 'extra'].map((name) => [name, 'old']),
    );
    const comparison = await app.compare();
    const syncOf = (ticks) =>
      app.carryOut(
        comparison.planSync(app.api, {
          deleteExtras: true,
          isChosen: (name) => isTicked(ticks, comparison, name),
        }),
      );
    const counted = (ticks) => countTicked(ticks, comparison, comparison.state.progress.counts);
    const none = tickGroup(FIRST_TICKS, comparison, 'different', false);
    const two = tickKey(tickKey(none, 'different', 'b', true), 'different', 'f', true);
    expect(counted(two)).toEqual({ different: 2, onlyInSource: 0, onlyInTarget: 0 });

    expect(namesWith(await syncOf(two), 'done')).toEqual(['b', 'f']);
    expect(namesIn(comparison)).toMatchObject({ written: ['b', 'f'], different: [...'acdeg'] });

    const rest = tickKey(FIRST_TICKS, 'different', 'a', false);
    expect(counted(rest)).toEqual({ different: 4, onlyInSource: 0, onlyInTarget: 0 });
    expect(namesWith(await syncOf(rest), 'done')).toEqual([...'cdeg']);
  });

  it('never turns a tick to copy into a delete, nor loses an untick', async () => {
    const app = await twoNamespaces(
      [
        ['a', 'new'],
        ['b', 'new'],
      ],
      [
        ['a', 'old'],
        ['b', 'old'],
      ],
    );
    const comparison = await app.compare();
    const ticks = tickKey(tickKey(FIRST_TICKS, 'different', 'a', true), 'different', 'b', false);
    app.store.delete('a');
    app.otherStore.delete('b');
    for (const finding of comparison.findings('different'))
      await app.settle(comparison.open(finding));

    expect(namesIn(comparison)).toEqual({ onlyInSource: ['b'], onlyInTarget: ['a'] });
    expect(countTicked(ticks, comparison, comparison.state.progress.counts)).toEqual({
      different: 0,
      onlyInSource: 0,
      onlyInTarget: 0,
    });
  });

  it('holds back a key that has changed on either side since it was compared', async () => {
    const app = await twoNamespaces(
      [
        ['hot-fix', 'new'],
        ['plain', 'new'],
        ['redone', 'new'],
      ],
      [
        ['gained', 'x'],
        ['hot-fix', 'old'],
        ['plain', 'old'],
        ['redone', 'old'],
      ],
    );
    const comparison = await app.compare();
    app.otherStore.put('hot-fix', 'fixed');
    app.store.put('redone', 'newer');
    app.store.put('gained', 'x');

    await app.sync(comparison, true);

    expect(app.otherStore.names().map((name) => textOf(app.otherStore, name))).toEqual([
      'x',
      'fixed',
      'new',
      'old',
    ]);
  });

  it('expects what a diff showed, also where the key is read again afterwards', async () => {
    const app = await twoNamespaces(
      [...numbered(300), ['z', 'compared', { metadata: '1' }]],
      [...numbered(300), ['z', 'old']],
    );
    const comparison = await app.compare();
    app.store.put('z', 'shown', { metadata: '1' });
    const { source } = await app.settle(comparison.open(comparison.findings('different')[0]));
    expect(source.value).toBe('shown');

    app.store.put('z', 'unseen', { metadata: '1' });
    await app.read(comparison, 'fast');
    expect(stateOf(comparison)).toMatchObject({ phase: 'done', read: 301 });
    await app.sync(comparison);
    expect(textOf(app.otherStore, 'z')).toBe('old');

    app.store.put('z', 'shown', { metadata: '1' });
    await app.sync(comparison);
    expect(textOf(app.otherStore, 'z')).toBe('shown');
  });

  it('keeps a finding whose diff is too large to load unasked', async () => {
    const app = await twoNamespaces([['big', 'x'.repeat(2000)]], []);
    const comparison = await app.compare();
    const opening = comparison.open(comparison.findings('onlyInSource')[0], app.api, 1000);
    await expect(app.settle(opening)).rejects.toMatchObject({ kind: 'too-large' });
    expect(namesIn(comparison)).toEqual({ onlyInSource: ['big'] });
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
