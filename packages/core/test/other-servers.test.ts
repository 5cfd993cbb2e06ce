// What a server may do within Cloudflare's documented behaviour, and the stand-in does not.
import { createStandIn } from '@cloud-kv/stand-in';
import { createSimulatedClock } from '@cloud-kv/stand-in/node';
import { describe, expect, test } from 'vitest';
import {
  encodeUtf8,
  isIdentical,
  planCopy,
  planDeleteKeys,
  planImport,
  planKeyCopy,
  planUndo,
  planWrite,
  readKey,
  startComparison,
} from '../src';
import { signedInApp } from './support/app';
import { confirm, EVERYTHING, fileOf, namesWith, summaryOf, textOf } from './support/runs';

/** Signed in to a stand-in whose `fetch` goes through `wrap`. */
function appBehind(wrap, options = {}) {
  const clock = createSimulatedClock();
  const standIn = createStandIn({ clock, latency: { perRequestMs: 80 } });
  const fetch = (url, init) => wrap((sent = init) => standIn.fetch(url, sent), init, clock);
  return signedInApp({ clock, standIn: { ...standIn, fetch }, ...options });
}

/** An edit as the editor makes it: on top of the app's own last write. */
function edit({ api, namespace }, changes) {
  const basis = api.store.pending.lastWrite(namespace.id, 'k')?.after ?? null;
  return planWrite(api, { namespace, name: 'k', basis, ...changes });
}

const importing = ({ api, namespace }, content) =>
  planImport(api, { namespace, file: fileOf(content) });

describe('a server that parses metadata and writes it again', () => {
  const sorted = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;
  function reserialise(send, init) {
    if (init.method !== 'PUT') return send();
    const text = JSON.stringify(JSON.parse(Buffer.from(init.body).toString()), sorted);
    return send({ ...init, body: encodeUtf8(text.replaceAll('<', '\\u003c')) });
  }
  const METADATA = ['{"b":1,"a":2}', '[1.0,1e2]', '"<\\u00e9\\/"', '{"id":12345678901234567891}'];

  test.each(METADATA)('a second edit, and an undo, blame nobody else: %s', async (metadata) => {
    const app = await appBehind(reserialise);
    const run = await confirm(app, edit(app, { value: encodeUtf8('1'), metadata }));
    expect((await app.settle(edit(app, { value: encodeUtf8('2') }))).warnings).toEqual([]);
    expect((await app.settle(planUndo(app.api, run.changes()))).warnings).toEqual([]);
  });

  test.each(METADATA)('a key can be edited straight after its import: %s', async (metadata) => {
    const app = await appBehind(reserialise, { keys: [['k', 'old']] });
    await confirm(app, importing(app, `[{"key":"k","value":"1","metadata":${metadata}}]`));
    await confirm(app, edit(app, { value: encodeUtf8('2') }));
    expect(textOf(app.store, 'k')).toBe('2');
  });

  test.each(METADATA)('a rename knows its own copy: %s', async (metadata) => {
    const app = await appBehind(reserialise, { keys: [['k', 'v', { metadata }]] });
    const [from, to] = ['k', 'moved'].map((name) => ({ namespace: app.namespace, name }));
    await confirm(app, planKeyCopy(app.api, { from, to, move: true }));
    expect(app.store.names()).toEqual(['moved']);
  });

  test('Verify finds a copy identical, unless a long integer was rounded', async () => {
    const keys = METADATA.map((metadata, i) => [`k${i}`, 'v', { metadata }]);
    const app = await appBehind(reserialise, { keys });
    const { api, namespace: source, other: target } = app;
    await confirm(app, planCopy(api, { namespace: source, scope: EVERYTHING, target }));
    const comparison = startComparison(api, { source, target }, EVERYTHING);
    await app.settle(comparison.rested());
    expect(comparison.state.progress.counts).toMatchObject({ same: 3, unknown: 0 });
    expect(comparison.findings('different')).toMatchObject([{ name: 'k3' }]);
    expect(isIdentical(comparison.state)).toBe(false);
  });

  test('someone else’s change to the last digit of a long integer still stops a write', async () => {
    const keys = [['k', 'v', { metadata: '12345678901234567891' }]];
    const app = await appBehind(reserialise, { keys });
    const plan = await app.settle(edit(app, { value: encodeUtf8('mine') }));
    app.store.put('k', 'v', { metadata: '12345678901234567892' });
    expect((await confirm(app, plan)).outcome(0)).toBe('held-back');
  });
});

describe('a server that answers a write long after applying it', () => {
  async function answerLate(send, { method }, clock) {
    const reply = await send();
    if (method === 'PUT') await new Promise((resolve) => clock.setTimer(9000, resolve));
    return reply;
  }

  test('an expiration set by TTL is not taken for someone else’s', async () => {
    const app = await appBehind(answerLate);
    const expiry = { expiration: null, ttl: 600 };
    const run = await confirm(app, edit(app, { value: encodeUtf8('1'), expiry }));
    expect((await app.settle(edit(app, { value: encodeUtf8('2') }))).warnings).toEqual([]);
    expect((await app.settle(planUndo(app.api, run.changes()))).warnings).toEqual([]);
  });

  test('a key imported with a TTL can be edited, and keeps its real expiration', async () => {
    const app = await appBehind(answerLate, { keys: [['k', 'old']] });
    await confirm(app, importing(app, [{ key: 'k', value: '1', expiration_ttl: 600 }]));
    const { expiration } = app.store.get('k');
    await confirm(app, edit(app, { value: encodeUtf8('2') }));
    expect(app.store.get('k')).toMatchObject({ bytes: encodeUtf8('2'), expiration });
  });
});

describe('a bulk reply that does not account for every key', () => {
  const ROWS = ['a', 'bad', 'c'].map((key) => ({ key, value: 'v' }));
  const reply = (status, successful_key_count, unsuccessful_keys) => ({
    kind: 'reply',
    status,
    body: JSON.stringify({
      success: status === 200,
      errors: status === 200 ? [] : [{ code: 10001, message: 'refused' }],
      result: { successful_key_count, unsuccessful_keys },
    }),
  });

  test.each([
    ['names only the record that failed them all', reply(400, 0, ['bad'])],
    ['counts fewer than were sent', reply(200, 1, [])],
    ['names a key that was not sent', reply(200, undefined, ['b%61d'])],
  ])('one that %s confirms none of them', async (_, fault) => {
    const app = await signedInApp();
    app.standIn.inject(fault, { on: 'write' });
    const run = await confirm(app, importing(app, ROWS));
    expect(app.store.names()).toEqual(['a', 'bad', 'c']);
    expect(namesWith(run, 'done')).toEqual(['a', 'bad', 'c']);
  });

  test('a delete that succeeds need not count the keys that were already gone', async () => {
    const app = await signedInApp({ keys: [['k', 'v']] });
    app.standIn.inject({ ...reply(200, 0, []), applied: true }, { on: 'write', times: Infinity });
    const selection = { namespace: app.namespace, scope: EVERYTHING };
    const run = await confirm(app, planDeleteKeys(app.api, selection));
    expect(summaryOf(run)).toEqual({ status: 'done', done: 1 });
  });
});

test('a body that ends quietly, short of its length, is no value', async () => {
  async function cutShort(send) {
    const reply = await send();
    if (reply.headers.get('content-type') !== 'application/octet-stream') return reply;
    return { status: 200, headers: reply.headers, body: new Response('who').body };
  }
  const { api, namespace, settle } = await appBehind(cutShort, { keys: [['k', 'whole']] });
  await expect(
    settle(readKey(api, namespace, { name: 'k' }, { purpose: 'show' })),
  ).rejects.toMatchObject({ kind: 'no-reply' });
});
