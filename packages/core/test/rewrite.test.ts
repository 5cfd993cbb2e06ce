import { describe, expect, test } from 'vitest';
import { planAgain, planRewrite, planUndoRun } from '../src';
import { signedInApp } from './support/app';
import {
  confirm,
  contentsOf,
  EVERYTHING,
  groupsOf,
  namesWith,
  numberedKeys,
  previewOf,
  summaryOf,
  textOf,
} from './support/runs';

const FAR = 2_000_000_000;
const rewriting = ({ api, namespace }, edit, part: any = 'value') =>
  planRewrite(api, { namespace, scope: EVERYTHING, part, edit });
const replacing = (app, find, replaceWith, options = {}) =>
  rewriting(app, { kind: 'replace', find, replaceWith, ...options });
const writtenNames = ({ standIn }) => standIn.requests('write').flatMap(({ keys }) => keys);

describe('Replace in values', () => {
  test('changes the match and no other byte, and can be undone', async () => {
    const metadata = '{"id":12345678901234567890}';
    const app = await signedInApp({
      keys: [
        ['a', '{"url": "old.example",\r\n "n": 1.10}', { metadata, expiration: FAR }],
        ['marked', '\ufeffold.example old.example'],
        ['other', 'new.example'],
      ],
    });
    const before = app.store.names().map((name) => app.store.get(name));
    const preview = await previewOf(app, replacing(app, 'old.example', 'cdn.example'));
    expect(groupsOf(preview)).toEqual({ changed: 2, same: 1 });
    const run = await confirm(app, preview, { reader: 'fast' });

    expect(writtenNames(app)).toEqual(['a', 'marked']);
    expect(textOf(app.store, 'a')).toBe('{"url": "cdn.example",\r\n "n": 1.10}');
    expect(textOf(app.store, 'marked')).toBe('\ufeffcdn.example cdn.example');
    expect(app.store.get('a')).toMatchObject({ metadata, expiration: FAR });

    await confirm(app, planUndoRun(app.api, run.changes()));
    expect(app.store.names().map((name) => app.store.get(name))).toMatchObject(
      before.map(({ bytes, metadata, expiration }) => ({ bytes, metadata, expiration })),
    );
  });

  test('takes a regular expression with groups, and refuses a bad one before any request', async () => {
    const app = await signedInApp({ keys: [['a', 'v1/users v22/teams']] });
    await expect(replacing(app, '(', '', { regex: true })).rejects.toThrow(/Not a valid pattern/);
    expect(app.standIn.requests()).toEqual([]);
    await confirm(app, replacing(app, 'v(\\d+)/(\\w+)', '$2@$1', { regex: true }));
    expect(textOf(app.store, 'a')).toBe('users@1 teams@22');
  });

  test('skips and counts binary values, also those that are valid UTF-8', async () => {
    const app = await signedInApp({
      keys: [
        ['image', Buffer.from('\xff\xd8old', 'latin1')],
        ['protobuf', '\x0a\x03old\x10\x01'],
        ['text', 'old'],
      ],
    });
    const preview = await previewOf(app, replacing(app, 'old', 'newer'));
    expect(preview.state.tally).toMatchObject({ keys: 1, binary: 2 });
    await confirm(app, preview);
    expect(writtenNames(app)).toEqual(['text']);
  });

  test('leaves out a value that would stop being JSON, until it is ticked', async () => {
    const app = await signedInApp({
      keys: [
        ['json', '{"name":"Bob"}'],
        ['text', 'Bob'],
      ],
    });
    const preview = await previewOf(app, replacing(app, 'Bob', '"Bobby"'));
    expect(preview.row(0)).toMatchObject({ group: 'breaks-json', isLeftOut: true });
    expect(preview.asks().warnings).toEqual([]);

    preview.include([0], true);
    await app.settle(preview.open(0));
    await app.settle(preview.rested());
    expect(preview.asks().warnings).toEqual([
      { level: 'danger', message: '1 value will no longer be JSON.' },
    ]);
    await confirm(app, preview);
    expect(textOf(app.store, 'json')).toBe('{"name":""Bobby""}');
  });

  test('asks before a large search, and writes only what it has shown', async () => {
    const app = await signedInApp({ keys: numberedKeys(10_500) });
    const preview = await previewOf(app, replacing(app, 'value', 'text'), { reads: false });
    expect(groupsOf(preview)).toEqual({ unread: 10_500 });
    preview.read();
    await app.settle(preview.rested());
    expect(preview.state.asking).toMatchObject({ keys: 10_500, forecast: { reads: 10_500 } });

    preview.goOnWithoutReading();
    await app.settle(preview.open(7));
    await app.settle(preview.rested());
    await confirm(app, preview);
    expect(writtenNames(app)).toEqual(['key:00007']);
  });

  test('holds back a key that a Worker has written since, and reviews it afresh', async () => {
    const app = await signedInApp({ keys: ['a', 'b', 'c'].map((name) => [name, 'old']) });
    const preview = await previewOf(app, replacing(app, 'old', 'new'));
    app.store.put('a', 'old, and more');
    app.store.put('b', 'else');
    const run = await confirm(app, preview);
    expect(namesWith(run, 'held-back')).toEqual(['a', 'b']);

    await confirm(app, planAgain(app.api, run));
    expect(contentsOf(app.store)).toEqual([
      ['a', 'new, and more'],
      ['b', 'else'],
      ['c', 'new'],
    ]);
  });

  test.each([true, false])('replaces once after a lost reply (applied: %s)', async (applied) => {
    const app = await signedInApp({
      keys: [['a', 'example.com']],
      switches: { readLagMs: 30_000, listLagMs: 30_000 },
    });
    const preview = await previewOf(app, replacing(app, 'example', 'www.example'));
    app.standIn.inject({ kind: 'drop', applied, on: 'bulk-put', times: 1 });
    const run = await confirm(app, preview);
    expect(summaryOf(run)).toEqual({ status: 'done', done: 1 });
    expect(textOf(app.store, 'a')).toBe('www.example.com');
  });

  test('does not replace twice when a write of unknown outcome is reviewed again', async () => {
    const app = await signedInApp({ keys: [['a', 'example.com']] });
    const preview = await previewOf(app, replacing(app, 'example', 'www.example'));
    let wasSent = false;
    const mend = app.standIn.intercept(({ call }) => {
      if (wasSent)
        return { kind: 'error', status: 401, code: 10000, message: 'Authentication error' };
      wasSent = call === 'bulk-put';
      return wasSent ? { kind: 'drop', applied: true } : undefined;
    });
    const run = await confirm(app, preview);
    expect(summaryOf(run)).toMatchObject({ unconfirmed: 1 });
    run.close();
    mend();
    await app.clock.advance(120_000);
    await app.settle(app.session.refresh());

    const again = await previewOf(app, planAgain(app.api, run));
    expect(groupsOf(again)).toEqual({ skipped: 1 });
  });
});

describe('Set a field', () => {
  const keys = [
    ['a', '{\n  "flags": {\n    "beta": false\n  },\n  "n": 1.10\n}\n', { metadata: '{"v":1}' }],
    ['b', '{"flags":{"beta":true}}', { expiration: FAR }],
    ['c', 'plain text', { metadata: '{"v":2,"id":12345678901234567890}' }],
  ];

  test('sets and removes it in values, and names what is not JSON', async () => {
    const app = await signedInApp({ keys });
    const edit = { kind: 'set-field', path: 'flags.beta', json: 'true' };
    const preview = await previewOf(app, rewriting(app, edit));
    expect(groupsOf(preview)).toEqual({ changed: 1, same: 1, skipped: 1 });
    expect(preview.row(2).operation.skip).toBe('Not JSON');
    await confirm(app, preview);
    expect(textOf(app.store, 'a')).toBe(keys[0][1].replace('false', 'true'));

    await confirm(app, rewriting(app, { kind: 'remove-field', path: 'flags' }));
    expect(textOf(app.store, 'a')).toBe('{\n  "n": 1.10\n}\n');
    expect(app.store.get('b')).toMatchObject({
      bytes: new Uint8Array([123, 125]),
      expiration: FAR,
    });
  });

  test('previews metadata from the listing alone, and keeps values and expirations', async () => {
    const app = await signedInApp({ keys });
    const edit = { kind: 'set-field', path: 'v', json: '1' };
    const preview = await previewOf(app, rewriting(app, edit, 'metadata'));
    expect(groupsOf(preview)).toEqual({ changed: 2, same: 1 });
    expect(app.standIn.requests().map(({ call }) => call)).toEqual(['list-keys']);

    await confirm(app, preview);
    expect(contentsOf(app.store)).toEqual(keys.map(([name, value]) => [name, value]));
    expect(app.store.get('b')).toMatchObject({ metadata: '{"v":1}', expiration: FAR });
    expect(app.store.get('c').metadata).toBe('{"v":1,"id":12345678901234567890}');
  });

  test('skips metadata that would grow too large, and holds back what has changed', async () => {
    const app = await signedInApp({
      keys: [
        ['a', '1', { metadata: `{"pad":"${'x'.repeat(1010)}"}` }],
        ['b', '2'],
      ],
    });
    const edit = { kind: 'set-field', path: 'owner', json: '"ops"' };
    const preview = await previewOf(app, rewriting(app, edit, 'metadata'));
    expect(preview.row(0).operation.skip).toBe('Metadata can be at most 1,024 bytes');
    app.store.put('b', '2', { metadata: '{"v":9}' });
    const run = await confirm(app, preview);
    expect(namesWith(run, 'held-back')).toEqual(['b']);

    await confirm(app, planAgain(app.api, run));
    expect(app.store.get('b').metadata).toBe('{"v":9,"owner":"ops"}');
  });
});
