import { describe, expect, test } from 'vitest';
import { planDelete, planSetFlag, readKey, skipOf, WHOLE_NAMESPACE } from '../src';
import { signedInApp } from './support/app';
import { confirm, numberedKeys, reviewEdit, textOf } from './support/runs';

const PNG = new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0]);
const LARGE = 'x'.repeat(200_000);

/** A listed namespace with one screen, which shows the rows that `look` is given. */
async function listed(keys, options = {}) {
  const app = await signedInApp({ keys, ...options });
  const listing = app.api.store.listing(app.namespace);
  await app.settle(listing.open(WHOLE_NAMESPACE));
  app.standIn.clearLog();
  const rows = app.api.store.rowValues(app.namespace);
  let hide = () => {};
  return {
    ...app,
    listing,
    rows,
    names: keys.map(([name]) => name),
    valueOf: (name) => rows.state.values.get(name),
    asked: () => app.standIn.requests('bulk-get').map((request) => request.keys),
    async look(names, ms = 2000) {
      hide();
      hide = rows.show(names);
      await app.clock.advance(ms);
    },
  };
}

test('only the rows at which scrolling stops are read, in one request and once', async () => {
  const app = await listed(numberedKeys(200));
  for (let top = 0; top <= 100; top += 5) await app.look(app.names.slice(top, top + 15), 50);
  await app.clock.advance(600_000);
  expect(app.asked()).toEqual([app.names.slice(100, 115)]);
  expect(app.valueOf('key:00100').start).toBe('value 100');
  expect(app.standIn.requests(() => true)).toHaveLength(1);
});

test('a row that comes back is read again only once its value is a minute old', async () => {
  const app = await listed(numberedKeys(3));
  const [a, b, c] = app.names;
  await app.look([a, b]);
  await app.look([b, c], 60_000);
  app.store.put(a, 'theirs');
  await app.look([a]);
  expect(app.asked()).toEqual([[a, b], [c], [a]]);
  expect(app.valueOf(a).start).toBe('theirs');
});

test('each kind of value is told apart', async () => {
  const app = await listed([
    ['flag', '"On"\n'],
    ['image', PNG],
    ['replaced', 'a \ufffd b'],
    ['api_key', 'hunter2', { metadata: '{"id":9007199254740993}' }],
    ['__proto__', 'v'],
    ['gone', 'v'],
  ]);
  app.store.delete('gone');
  await app.look([...app.names, '..']);
  expect(
    Object.fromEntries([...app.rows.state.values].map(([name, it]) => [` ${name}`, it])),
  ).toMatchObject({
    ' flag': { flag: { on: true, word: 'On' } },
    ' image': { kind: 'found', start: null },
    ' replaced': { start: 'a \ufffd b', isSecret: false },
    ' api_key': { isSecret: true, metadata: '{"id":9007199254740993}' },
    ' __proto__': { kind: 'unread' },
    ' gone': { kind: 'missing' },
  });
  expect(app.asked()).toEqual([app.names]);
});

describe('where reading does not pay', () => {
  test('one large value does not hide its neighbours, and is not asked for again', async () => {
    const app = await listed([...numberedKeys(15), ['key:large', LARGE]]);
    await app.look(app.names, 120_000);
    expect(app.valueOf('key:large').kind).toBe('large');
    expect(app.names.filter((name) => app.valueOf(name).start)).toHaveLength(15);
    expect(app.asked().flat().length).toBeLessThan(3 * 16);

    app.standIn.clearLog();
    await app.look(app.names);
    expect(app.asked()).toEqual([app.names.slice(0, 15)]);
  });

  test.each([
    ['large', 'x'.repeat(40_000), 3],
    ['binary', PNG, 1],
  ])('a branch of %s values is left alone, and the next is not', async (why, value, requests) => {
    const pages = numberedKeys(40, 'page:').map(([name]) => [name, value]);
    const app = await listed([...pages, ['flag:a', 'on']]);
    await app.look(app.names.slice(0, 16));
    await app.look(app.names.slice(16, 32));
    expect(app.asked()).toHaveLength(requests);
    expect(skipOf(app.rows.state, 'page:00039')).toBe(why);
    await app.look(['flag:a']);
    expect(app.valueOf('flag:a').start).toBe('on');
  });

  test('a namespace with a large value in every branch is given up', async () => {
    const app = await listed(Array.from({ length: 30 }, (_, at) => [`${at}:page`, LARGE]));
    for (const name of app.names) await app.look([name]);
    expect(app.asked()).toHaveLength(20);
  });

  test('it pauses after 2,000 reads in all namespaces, until it is asked to go on', async () => {
    const app = await listed(numberedKeys(2100), { otherKeys: [['k', 'v']] });
    for (let top = 0; top < 2100; top += 70) await app.look(app.names.slice(top, top + 70));
    app.api.store.rowValues(app.other).show(['k']);
    await app.clock.advance(2000);
    expect(app.asked().flat()).toHaveLength(2000);
    app.rows.goOn();
    await app.clock.advance(2000);
    expect(app.valueOf('key:02099').start).toBe('value 2099');
  });

  test.each(['refused', 'absent'])(
    'a bulk read that is %s is tried once, and changes no access',
    async (bulkGet) => {
      const app = await listed(numberedKeys(4), { switches: { bulkGet } });
      await app.look(app.names.slice(0, 2));
      await app.look(app.names.slice(2));
      expect(app.asked()).toHaveLength(1);
      expect(app.rows.state.failure).not.toBeNull();
      expect(app.access()).toEqual(['write', 'write']);
    },
  );

  test('nothing is read in the background, or after signing out', async () => {
    const app = await listed(numberedKeys(2));
    app.connection.status.foreground = false;
    await app.look(app.names);
    app.connection.status.foreground = true;
    await app.look(app.names, 0);
    app.api.store.forget(() => true);
    await app.clock.advance(2000);
    expect(app.asked()).toEqual([]);
  });
});

describe('a row stays true', () => {
  test('after Refresh, even if an earlier reply is still on its way', async () => {
    const app = await listed([
      ['a', 'old'],
      ['b', 'old'],
    ]);
    await app.look(['a']);
    const held = app.standIn.hold({ on: 'bulk-get', times: 1 });
    await app.look(['a', 'b']);
    for (const name of app.names) app.store.put(name, 'new');
    await app.settle(app.listing.refresh(WHOLE_NAMESPACE));
    expect(app.rows.state.values.size).toBe(0);
    held.release();
    await app.clock.advance(2000);
    expect(app.names.map((name) => app.valueOf(name).start)).toEqual(['new', 'new']);
  });

  test('when its key is opened, written or deleted', async () => {
    const app = await listed([['a', 'old']]);
    const { api, namespace } = app;
    await app.look(['a']);
    app.store.put('a', 'theirs');
    await app.settle(readKey(api, namespace, { name: 'a' }, { purpose: 'show' }));
    expect(app.valueOf('a').start).toBe('theirs');
    await confirm(app, reviewEdit(app, 'a', { text: 'mine' }));
    expect(app.valueOf('a').start).toBe('mine');
    await confirm(app, planDelete(api, { namespace, name: 'a' }));
    expect(app.valueOf('a').kind).toBe('missing');
  });

  test.each([
    ['text', 'old'],
    ['a picture', PNG],
  ])('while Cloudflare still answers with %s that the app replaced', async (_, old) => {
    const app = await listed([['a', old]], { switches: { readLagMs: 30_000 } });
    await confirm(app, reviewEdit(app, 'a', { text: 'mine' }));
    await app.look(['a'], 500);
    expect(app.valueOf('a')).toMatchObject({ start: 'mine', doubt: 'lagging' });
    await app.clock.advance(40_000);
    expect(app.valueOf('a')).toMatchObject({ start: 'mine', doubt: null });
  });

  test('when someone else writes during that minute', async () => {
    const app = await listed([['a', 'old']]);
    await confirm(app, reviewEdit(app, 'a', { text: 'mine' }));
    await app.clock.advance(2000);
    app.store.put('a', 'theirs');
    await app.look(['a']);
    expect(app.valueOf('a')).toMatchObject({ start: 'theirs', doubt: null });
  });

  test.each([
    [true, 'mine'],
    [false, 'old'],
  ])('after a lost reply (applied: %s)', async (applied, start) => {
    const app = await listed([['a', 'old']], { switches: { readLagMs: 20_000 } });
    await app.look(['a']);
    const plan = await reviewEdit(app, 'a', { text: 'mine' });
    app.standIn.inject({ kind: 'html', status: 502, applied }, { on: 'write', times: Infinity });
    void confirm({ ...app, settle: (work) => work }, plan).then((run) => run.stop());
    await app.clock.advance(3000);
    expect(app.valueOf('a')).toMatchObject({ start: 'old', doubt: 'unconfirmed' });
    await app.clock.advance(1_200_000);
    expect(app.valueOf('a')).toMatchObject({ start, doubt: null });
  });

  test('and a row does not settle a write whose expiration it cannot see', async () => {
    const app = await listed([['a', 'v']], { switches: { readLagMs: 50_000 } });
    const expiration = app.inSeconds(3600);
    await confirm(app, reviewEdit(app, 'a', { expiry: { expiration } }));
    await app.look(['a']);
    await confirm(app, reviewEdit(app, 'a', { text: 'next' }));
    expect(app.store.get('a').expiration).toBe(expiration);
  });
});

describe("a row's switch", () => {
  const turnOn = ({ api, namespace }) => planSetFlag(api, { namespace, name: 'f' }, true);

  test('changes the exact record, of which the row saw only a part', async () => {
    const more = { metadata: '{"by":"ci"}', expiration: 2e9 };
    const app = await listed([['f', '\ufeff"Off"\r\n', more]]);
    await app.look(['f']);
    await confirm(app, turnOn(app));
    expect(textOf(app.store, 'f')).toBe('\ufeff"On"\r\n');
    expect(app.store.get('f')).toMatchObject(more);
  });

  test('never flips back what a colleague has just flipped', async () => {
    const app = await listed([['f', 'false']]);
    await app.look(['f']);
    app.store.put('f', 'true');
    const plan = await app.settle(turnOn(app));
    expect(JSON.stringify(plan.warnings)).toContain('It is true already');
    await confirm(app, plan);
    expect(textOf(app.store, 'f')).toBe('true');
  });

  test('is refused where the key holds something else by now', async () => {
    const app = await listed([['f', 'false']]);
    await app.look(['f']);
    app.store.put('f', '{"rollout":5}');
    await expect(app.settle(turnOn(app))).rejects.toThrow('no longer holds a flag');
    expect(app.valueOf('f')).toMatchObject({ start: '{"rollout":5}', flag: null });
  });
});
