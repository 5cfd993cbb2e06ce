import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import {
  combineEdits,
  joinPlans,
  planAfresh,
  planDelete,
  planKeyCopy,
  planUndo,
  settleConflict,
} from '../src';
import { signedInApp } from './support/app';
import { basisOf, confirm, contentsOf, reviewEdit, start, summaryOf, textOf } from './support/runs';

test.each([
  ['{"a":1}', '{"a":1', 'The value was valid JSON, and no longer is.'],
  [gzipSync('{"a":1}'), gzipSync('{"a":1'), 'Decoded, the value was valid JSON, and no longer is.'],
  [gzipSync('{"a":1}'), gzipSync('{"a":2}'), undefined],
  [Buffer.from('\x89PNG', 'latin1'), '', 'The value will be emptied.'],
])('a risky edit is marked as one: %#', async (stored, edited, message) => {
  const app = await signedInApp({ keys: [['k', stored]] });
  const { warnings } = await reviewEdit(app, 'k', { value: Buffer.from(edited) });
  expect(warnings).toEqual(message ? [{ level: 'danger', message }] : []);
});

describe('an edit of a key that changed meanwhile', () => {
  async function conflicting(theirs, options = {}) {
    const app = await signedInApp({ keys: [['k', '{"a":false,"b":false}']] });
    const basis = await basisOf(app, 'k');
    app.store.put('k', theirs, options);
    return { app, plan: await reviewEdit(app, 'k', { basis, text: '{"a":true,"b":false}' }) };
  }

  test('says so, and can be applied to the new value with no further read', async () => {
    const { app, plan } = await conflicting('{"a":false,"b":true}', { metadata: '{"by":"ci"}' });
    expect(plan.warnings).toEqual([
      { level: 'danger', message: 'Someone changed this key after you opened it.' },
    ]);
    const merged = settleConflict(app.api, plan, {});
    expect(merged.warnings).toMatchObject([{ level: 'note' }]);
    await confirm(app, merged);
    expect(textOf(app.store, 'k')).toBe('{"a":true,"b":true}');
    expect(app.store.get('k').metadata).toBe('{"by":"ci"}');
  });

  test('can still overwrite it', async () => {
    const { app, plan } = await conflicting('{"a":false,"b":true}');
    await confirm(app, settleConflict(app.api, settleConflict(app.api, plan, {}), null));
    expect(textOf(app.store, 'k')).toBe('{"a":true,"b":false}');
  });

  test.each([
    ['mine', '{"a":true,"b":true}'],
    ['theirs', '{"a":1,"b":true}'],
  ])('waits for a pick where both changed one field: %s', async (side, result) => {
    const { app, plan } = await conflicting('{"a":1,"b":true}');
    const open = settleConflict(app.api, plan, {});
    expect(() => start(app, open)).toThrow('Choose yours or theirs');
    const [{ id }] = open.conflict.clashes;
    await confirm(app, settleConflict(app.api, open, { [id]: side }));
    expect(textOf(app.store, 'k')).toBe(result);
  });

  test('keeps the picks through a third change', async () => {
    const { app, plan } = await conflicting('{"a":1,"b":true}');
    const [{ id }] = settleConflict(app.api, plan, {}).conflict.clashes;
    const picked = settleConflict(app.api, plan, { [id]: 'mine' });
    app.store.put('k', '{"a":1,"b":true,"c":3}');
    expect((await confirm(app, picked)).outcome(0)).toBe('held-back');
    await confirm(app, planAfresh(app.api, picked));
    expect(textOf(app.store, 'k')).toBe('{"a":true,"b":true,"c":3}');
  });
});

describe('staged changes', () => {
  async function staged() {
    const app = await signedInApp({ keys: [...'abcd'].map((name) => [name, '{"on":false}']) });
    const { api, namespace, settle } = app;
    const at = (name) => ({ namespace, name });
    const parts = [
      await reviewEdit(app, 'a', { text: '{"on":true}' }),
      await reviewEdit(app, 'b', { text: '{"on":true}' }),
      await settle(planDelete(api, at('c'))),
      await settle(planKeyCopy(api, { from: at('d'), to: at('e'), move: true })),
    ];
    const afresh = () => settle(Promise.all(parts.map((part) => planAfresh(api, part))));
    return { app, parts, afresh, plan: joinPlans(api, parts) };
  }

  test('are written in one request, and undone together', async () => {
    const { app, plan } = await staged();
    const before = app.store.snapshot();
    const run = await confirm(app, plan);
    expect(app.standIn.requests('write').map(({ keys }) => keys)).toEqual([
      ['a', 'b', 'e'],
      ['c', 'd'],
    ]);
    await confirm(app, planUndo(app.api, run.changes()));
    expect(app.store.snapshot()).toEqual(before);
  });

  test('are all held back if one key has changed, and then build on what it holds', async () => {
    const { app, plan, afresh } = await staged();
    app.store.put('b', '{"on":false,"n":1}');
    app.store.put('c', 'theirs');
    expect(summaryOf(await confirm(app, plan))).toEqual({ status: 'done', 'held-back': 4 });
    expect(app.standIn.requests('write')).toEqual([]);

    const parts = await afresh();
    expect(parts.map(({ warnings }) => warnings[0]?.level)).toEqual([
      undefined,
      'note',
      'danger',
      undefined,
    ]);
    await confirm(app, joinPlans(app.api, parts));
    expect(contentsOf(app.store)).toEqual([
      ['a', '{"on":true}'],
      ['b', '{"on":true,"n":1}'],
      ['e', '{"on":false}'],
    ]);
  });

  test('cannot be confirmed while one can no longer be made', async () => {
    const { app, afresh } = await staged();
    app.store.delete('c');
    const plan = joinPlans(app.api, await afresh());
    expect(plan.parts.map(({ problem }) => !!problem)).toEqual([false, false, true, false]);
    expect(() => start(app, plan)).toThrow(plan.problem);

    const expiring = await reviewEdit(app, 'a', { expiry: { expiration: app.inSeconds(120) } });
    await app.clock.advance(90_000);
    expect(joinPlans(app.api, [expiring]).problem).toMatch(/60 seconds/);
  });

  test('two edits of one key become one, in which the later wins', async () => {
    const app = await signedInApp({ keys: [['k', '{"a":0,"b":0,"c":0}']] });
    const expiry = { expiration: null, ttl: 600 };
    const earlier = await reviewEdit(app, 'k', { text: '{"a":1,"b":1,"c":0}', expiry });
    const later = await reviewEdit(app, 'k', { text: '{"a":0,"b":2,"c":2}' });
    const deleting = await app.settle(planDelete(app.api, { namespace: app.namespace, name: 'k' }));
    expect(combineEdits(app.api, earlier, deleting)).toBeNull();

    await confirm(app, combineEdits(app.api, earlier, later));
    expect(textOf(app.store, 'k')).toBe('{"a":1,"b":2,"c":2}');
    expect(app.store.get('k').expiration).toBeCloseTo(app.inSeconds(600), -1);
  });
});
