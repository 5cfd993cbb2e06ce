// What a file's names decide: "Also delete keys that are not in the file", and deleting by a list.
import { describe, expect, test } from 'vitest';
import {
  findNamedKeys,
  mirrorProblem,
  openPreview,
  planAgain,
  planDeleteNamed,
  planImport,
  planMirror,
  planUndoRun,
} from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  contentsOf,
  EVERYTHING,
  fileOf,
  groupsOf,
  namesWith,
  numberedKeys,
  previewOf,
  summaryOf,
  under,
} from './support/runs';

const keysOf = (...names) => names.map((name) => [name, 'old']);
const importing = ({ api, namespace, settle }, content, name = 'import.json') =>
  settle(planImport(api, { namespace, file: { ...fileOf(content), name } }));
const mirroring = async (app, content, scope: any = EVERYTHING) =>
  app.settle(planMirror(app.api, await importing(app, content), scope));

describe('an import that also deletes', () => {
  test('makes a branch match the file, and can be undone', async () => {
    const keys = keysOf('a:1', 'a:2', 'a:3', 'b:1');
    const app = await signedInApp({ keys });
    const file = 'key,value\na:1,old\na:2,new\na:4,new\n';
    const preview = await previewOf(app, mirroring(app, file, under('a:')));
    expect(groupsOf(preview)).toEqual({ same: 1, changed: 1, new: 1, delete: 1 });
    const run = await confirm(app, preview);
    expect(app.store.names()).toEqual(['a:1', 'a:2', 'a:4', 'b:1']);

    await confirm(app, planUndoRun(app.api, run.changes()));
    expect(contentsOf(app.store)).toEqual(keys);
  });

  test('keeps a key whose row is invalid or unticked, and one that appears later', async () => {
    const app = await signedInApp({ keys: keysOf('1', 'extra', 'invalid', 'null', 'unticked') });
    const rows = [
      { key: 'unticked', value: 'new' },
      { key: 'invalid', value: 'x', expiration: 'soon' },
      { key: 'null', value: null },
      { key: 1, value: 'x' },
    ];
    const preview = await previewOf(app, mirroring(app, rows));
    preview.include([0], false);
    app.store.put('later', 'x');
    await app.settle(preview.rested());
    await confirm(app, preview);
    expect(app.store.names()).toEqual(['1', 'invalid', 'later', 'null', 'unticked']);
  });

  test('goes on from the import’s ticks and readings', async () => {
    const app = await signedInApp({ keys: keysOf('a', 'b', 'c') });
    const first = await previewOf(app, importing(app, 'key,value\na,new\nb,new\n'));
    first.include([0], false);
    const plan = await app.settle(planMirror(app.api, first.plan, EVERYTHING));
    app.standIn.clearLog();
    const preview = openPreview(app.api, plan, { earlier: first.soFar() });
    await app.settle(preview.rested());
    expect(new Set(app.standIn.requests().flatMap(({ keys }) => keys))).toEqual(new Set(['c']));
    await confirm(app, preview);
    expect(contentsOf(app.store)).toEqual([
      ['a', 'old'],
      ['b', 'new'],
    ]);
  });

  test('withholds its deletes after a write that was held back or failed', async () => {
    const app = await signedInApp({ keys: keysOf('a', 'extra') });
    const preview = await previewOf(app, mirroring(app, 'key,value\na,new\n'));
    app.store.put('a', 'theirs');
    expect(namesWith(await confirm(app, preview), 'held-back')).toEqual(['a', 'extra']);

    app.standIn.intercept(({ call }) =>
      call === 'bulk-put' ? { kind: 'unsuccessful', keys: (name) => name === 'b' } : undefined,
    );
    expect(
      summaryOf(await confirm(app, mirroring(app, 'key,value\nb,new\na,new\n'))),
    ).toMatchObject({
      failed: 1,
      'held-back': 1,
    });
    expect(app.store.names()).toEqual(['a', 'extra']);
  });

  test.each([
    ['CONFIG-2027-01-06-1200-incomplete.json', [], /incomplete export/],
    ['CONFIG-2027-01-06-1200-incomplete (1).json', [], /incomplete export/],
    ['keys.json', [{ Key: 'b', value: '2' }], /Row 2 has no key name/],
  ])('refuses %s with %j', async (name, rows, problem) => {
    const app = await signedInApp({ keys: keysOf('b') });
    const plan = await importing(app, [{ key: 'a', value: '1' }, ...rows], name);
    expect(mirrorProblem(plan)).toMatch(problem);
    await expect(planMirror(app.api, plan, EVERYTHING)).rejects.toThrow(problem);
  });

  test('refuses what is left of a run, which is not all that its file names', async () => {
    const app = await signedInApp({ keys: keysOf('a', 'b') });
    const preview = await previewOf(app, importing(app, 'key,value\na,new\nb,new\n'));
    app.store.put('a', 'theirs');
    const again = await app.settle(planAgain(app.api, await confirm(app, preview)));
    await expect(planMirror(app.api, again, EVERYTHING)).rejects.toThrow('only a part of the file');
  });

  test('has the title typed before it takes every key', async () => {
    const app = await signedInApp({ keys: keysOf('a:1', 'a:2') });
    const file = 'key,value\nb,new\n';
    expect((await mirroring(app, file, under('a:'))).typedConfirmation).toBe('CONFIG');
    app.store.put('z', 'x');
    expect((await mirroring(app, file, under('a:'))).typedConfirmation).toBeNull();
    expect((await mirroring(app, file)).typedConfirmation).toBe('CONFIG');
  });
});

describe('a file of names', () => {
  test.each([
    [['a', 'c', 'missing', 'a']],
    [[{ name: 'a' }, { name: 'c' }, { name: 'missing' }]],
    [['a', 'c', 'missing'].map((key) => ({ key, value: 'ignored' }))],
    ['key,value\na,1\nc,2\nmissing,3\n'],
  ])('deletes those of %j that exist', async (content) => {
    const app = await signedInApp({ keys: keysOf('a', 'b', 'c') });
    const { api, namespace } = app;
    const preview = await previewOf(
      app,
      planDeleteNamed(api, { namespace, file: fileOf(content) }),
    );
    expect(groupsOf(preview)).toEqual({ delete: 2, skipped: 1 });
    await confirm(app, preview);
    expect(app.store.names()).toEqual(['b']);
  });

  test.each([true, false])(
    'finds scattered names with few list calls (reads: %s)',
    async (reads) => {
      const app = await signedInApp({ keys: numberedKeys(9000) });
      const { api, namespace, settle, standIn } = app;
      app.store.put('key:08999', 'x', { metadata: '{"v":1}', expiration: 2_000_000_000 });
      const input = { namespace, file: fileOf(['key:00001', 'key:08999', 'key:08999x']) };
      expect(await settle(findNamedKeys(api, input))).toEqual({
        entries: [
          { name: 'key:00001', metadata: null, expiration: null },
          { name: 'key:08999', metadata: '{"v":1}', expiration: 2_000_000_000 },
        ],
        missing: 1,
      });
      await confirm(app, planDeleteNamed(api, input), { choices: { reads } });
      expect(app.store.names()).toHaveLength(8998);
      expect(standIn.requests('list-keys').length).toBeLessThan(6);
    },
  );
});
