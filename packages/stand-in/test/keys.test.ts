import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { OK, setUp } from './set-up';

const numbered = (count) =>
  Array.from({ length: count }, (_, i) => `k${String(i).padStart(4, '0')}`);

describe('listing', () => {
  test('any names come back once each, in the order of their UTF-8 bytes', async () => {
    const name = fc.string({
      unit: fc.constantFrom('a', 'b', '\0', 'é', '～', '\uffff', '😀'),
      minLength: 1,
      maxLength: 6,
    });
    const names = fc.array(name, { maxLength: 1500, size: 'max' });
    await fc.assert(
      fc.asyncProperty(
        names,
        names,
        fc.constantFrom('', 'a', '～', '😀'),
        async (added, removed, prefix) => {
          const { namespace, listAll } = setUp();
          added.forEach((it) => namespace.put(it, ''));
          removed.forEach((it) => namespace.delete(it));
          const expected = [...new Set(added)]
            .filter((it) => it.startsWith(prefix) && !removed.includes(it))
            .sort((a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b)));
          expect((await listAll(`limit=50&prefix=${encodeURIComponent(prefix)}`)).flat()).toEqual(
            expected,
          );
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });

  test('expired keys and injected faults make pages short, and lose nothing', async () => {
    const { standIn, namespace, clock, now, listAll } = setUp();
    numbered(25).forEach((name, i) =>
      namespace.put(name, '', { expiration: i < 10 ? now + 60 : null }),
    );
    await clock.advance(60_000);
    standIn.inject({ kind: 'short-page', size: 3 }, { skip: 1 });
    expect((await listAll('limit=10')).map((page) => page.length)).toEqual([0, 3, 10, 2]);
  });

  test('a limit out of range and a cursor of another prefix are refused', async () => {
    const { namespace, call } = setUp();
    numbered(11).forEach((name) => namespace.put(name, ''));
    const { cursor } = (await call('GET', 'keys?limit=10')).json.result_info;
    expect((await call('GET', `keys?prefix=k&cursor=${encodeURIComponent(cursor)}`)).status).toBe(
      400,
    );
    expect((await call('GET', 'keys?limit=9')).status).toBe(400);
    expect((await call('GET', 'keys?limit=1001')).status).toBe(400);
  });

  test('lists and reads lag behind writes and deletes', async () => {
    const { namespace, clock, call, listAll } = setUp({
      switches: { listLagMs: 60_000, readLagMs: 10_000 },
    });
    namespace.put('old', '1');
    await call('PUT', 'values/new', '2');
    await call('DELETE', 'values/old');
    expect((await call('GET', 'values/old')).text).toBe('1');
    await clock.advance(10_000);
    expect((await call('GET', 'values/new')).text).toBe('2');
    expect(await listAll()).toEqual([['old']]);
    await clock.advance(50_000);
    expect(await listAll()).toEqual([['new']]);
  });
});

describe('single keys', () => {
  test('a name is decoded once, and "+" is a space only in the query', async () => {
    const { namespace, call, listAll } = setUp();
    await call('PUT', 'values/a+b%2F%2541', 'x');
    await call('PUT', 'values/a%20b', 'x');
    expect(namespace.names()).toEqual(['a b', 'a+b/%41']);
    expect(await listAll('prefix=a+')).toEqual([['a b']]);
  });

  test('a namespace without URL encoding takes a path as it stands, and a body as usual', async () => {
    const { namespace, namespaces, call } = setUp();
    namespace.supportsUrlEncoding = false;
    namespace.put('a:b', 'plain');
    expect((await call('GET', namespaces)).json.result[0].supports_url_encoding).toBe(false);
    expect((await call('GET', 'values/a%3Ab')).outcome).toEqual([404, 10009]);
    expect((await call('GET', 'values/a:b')).text).toBe('plain');
    expect((await call('POST', 'bulk/get', { keys: ['a:b'] })).json.result.values).toEqual({
      'a:b': 'plain',
    });
    namespace.put('a%3Ab', 'escaped');
    expect((await call('GET', 'values/a%3Ab')).text).toBe('escaped');
  });

  test('the expiration header can be switched off', async () => {
    const { namespace, call, now } = setUp({ switches: { expirationHeader: false } });
    namespace.put('k', 'v', { expiration: now + 99 });
    const { text, headers } = await call('GET', 'values/k');
    expect([text, headers.get('expiration')]).toEqual(['v', null]);
  });

  test('a multipart write keeps every byte, and the tokens of its metadata', async () => {
    const { call, now } = setUp();
    const value = Buffer.from('\xff\r\n--\n\0', 'latin1');
    const form = new FormData();
    form.set('value', new Blob([value]));
    form.set('metadata', '{ "id": 9007199254740993, "s": "a b" }');
    const upload = new Response(form);
    const type = upload.headers.get('content-type');
    await call('PUT', 'values/k?expiration_ttl=60', new Uint8Array(await upload.arrayBuffer()), {
      type,
    });

    const read = await call('GET', 'values/k');
    expect(read.bytes).toEqual(value);
    expect(read.headers.get('expiration')).toBe(String(now + 60));
    expect((await call('GET', 'metadata/k')).text).toContain('{"id":9007199254740993,"s":"a b"}');
  });

  test.each([
    [`values/${'é'.repeat(256)}`, 1, OK],
    [`values/${'é'.repeat(256)}a`, 1, [414, 10001]],
    ['values/k', 26_214_400, OK],
    ['values/k', 26_214_401, [413, 10001]],
    ['values/k?expiration_ttl=59', 1, [400, 10034]],
    ['values/k?expiration=1', 1, [400, 10001]],
    ['values/k?expiration=1&expiration_ttl=60', 1, OK],
    ['values/%E0', 1, [400, 10012]],
    ['values/', 1, [405, 10405]],
  ])('limits, case %#', async (path, size, outcome) => {
    expect((await setUp().call('PUT', path, new Uint8Array(size))).outcome).toEqual(outcome);
  });

  test('a missing key is a 404 to read, in either form, and no error to delete', async () => {
    const { standIn, call } = setUp();
    expect((await call('GET', 'values/k')).outcome).toEqual([404, 10009]);
    standIn.switches.missingKey = 'bare';
    expect((await call('GET', 'values/k')).outcome).toEqual([404, undefined]);
    expect((await call('DELETE', 'values/k')).outcome).toEqual(OK);
  });

  test.each(['..', '%2E%2e'])(
    'an unguarded delete of the key %s takes the namespace',
    async (name) => {
      const { standIn, call } = setUp();
      await call('DELETE', `values/${name}`);
      expect(standIn.main.namespaces.size).toBe(0);
    },
  );
});
