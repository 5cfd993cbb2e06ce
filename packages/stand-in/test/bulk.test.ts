import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { OK, setUp } from './set-up';

const records = (...keys) => keys.map((key) => ({ key, value: '1' }));

describe('bulk writes', () => {
  test.each([
    { key: 'b', value: '', expiration: 1 },
    { key: 'b', value: '', expiration: null },
    { key: 'b', value: '', expiration_ttl: 59 },
    { key: 'b', value: '*', base64: true },
    { key: 'b', value: 1 },
    { key: 'b', value: '', metadata: 'm'.repeat(1023) },
    { key: '..', value: '' },
    { key: '', value: '' },
    { key: 'a', value: 'other' },
  ])('one bad record writes nothing, case %#', async (bad) => {
    const { namespace, call } = setUp();
    expect((await call('PUT', 'bulk', [...records('a'), bad])).json.success).toBe(false);
    expect(namespace.names()).toEqual([]);
  });

  test('identical duplicates count once, and 10,001 keys are too many', async () => {
    const { call } = setUp();
    expect((await call('PUT', 'bulk', records('a', 'a'))).json.result.successful_key_count).toBe(1);
    expect((await call('POST', 'bulk/delete', Array(10_001).fill('a'))).status).toBe(400);
  });

  test.each([
    [false, 26_214_404, OK],
    [true, 26_214_400, OK],
    [true, 26_214_404, [400, 10001]],
  ])(
    'with the value limit %s, %i characters of base64',
    async (bulkValueLimit, length, outcome) => {
      const { call } = setUp({ switches: { bulkValueLimit } });
      const record = { key: 'k', value: 'A'.repeat(length), base64: true };
      expect((await call('PUT', 'bulk', [record])).outcome).toEqual(outcome);
    },
  );

  test('any metadata lands on its own record, however the body is laid out', async () => {
    const tricky = fc.constantFrom('"metadata":1', 'metadata', '\\', '},{', { metadata: [{}, 2] });
    const row = fc.record(
      { metadata: fc.oneof(tricky, fc.jsonValue({ maxDepth: 2 })), value: tricky.map(String) },
      { requiredKeys: ['value'] },
    );
    await fc.assert(
      fc.asyncProperty(fc.array(row), fc.nat(2), async (rows, indent) => {
        const { namespace, call } = setUp();
        await call(
          'PUT',
          'bulk',
          JSON.stringify(
            rows.map((it, i) => ({ ...it, key: `k${i}` })),
            null,
            indent,
          ),
        );
        expect(rows.map((_, i) => namespace.get(`k${i}`).metadata ?? 'null')).toEqual(
          rows.map(({ metadata = null }) => JSON.stringify(metadata)),
        );
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['success', 200],
    ['error', 400],
  ])('unsuccessful keys can come in a reply of %s', async (unsuccessfulKeysIn, status) => {
    const { standIn, namespace, call } = setUp({ switches: { unsuccessfulKeysIn } });
    standIn.inject({ kind: 'unsuccessful', keys: (name) => name === 'b' });
    const reply = await call('PUT', 'bulk', records('a', 'b'));
    expect([reply.status, reply.json.result.unsuccessful_keys]).toEqual([status, ['b']]);
    expect(namespace.names()).toEqual(['a']);
  });

  test.each([
    ['refused', []],
    ['partial', ['a']],
  ])(
    'a write that crosses the daily quota is %s, until midnight',
    async (quotaCrossing, written) => {
      const { standIn, namespace, clock, call } = setUp({ switches: { quotaCrossing } });
      standIn.main.plan = 'free';
      standIn.main.quotaLeft().writes = 1;
      expect((await call('PUT', 'bulk', records('a', 'b'))).outcome).toEqual([429, 10048]);
      expect(namespace.names()).toEqual(written);
      await clock.advance(12 * 3_600_000);
      expect((await call('PUT', 'bulk', records('a', 'b'))).outcome).toEqual(OK);
    },
  );
});

describe('bulk reads', () => {
  test('they damage what is not plain text', async () => {
    const { standIn, namespace, call } = setUp();
    namespace.put('text', 'e\u0301\0\r\n');
    namespace.put('png', Uint8Array.of(0x89, 0x50));
    namespace.put('bom', '\ufeffhi');
    namespace.put('boms', '\ufeff\ufeffhi');
    namespace.put('__proto__', 'x');
    const read = async () =>
      (await call('POST', 'bulk/get', { keys: [...namespace.names(), 'gone'] })).json.result.values;

    expect(await read()).toEqual({
      text: 'e\u0301\0\r\n',
      png: '\ufffdP',
      bom: 'hi',
      boms: '\ufeffhi',
      gone: null,
    });
    standIn.switches.bulkGetText = 'keeps-bom';
    expect((await read()).bom).toBe('\ufeffhi');
  });

  test.each([false, true])(
    'they give metadata, and expiration when switched on (%s)',
    async (bulkGetExpiration) => {
      const { namespace, call, now } = setUp({ switches: { bulkGetExpiration } });
      namespace.put('k', 'v', { expiration: now + 99, metadata: '0' });
      const { json } = await call('POST', 'bulk/get', { keys: ['k'], withMetadata: true });
      expect(json.result.values.k).toEqual({
        value: 'v',
        metadata: 0,
        expiration: bulkGetExpiration ? now + 99 : undefined,
      });
    },
  );

  test('they take 1 to 100 keys and 25 MB', async () => {
    const { namespace, call } = setUp();
    for (const name of 'ab') namespace.put(name, new Uint8Array(14_000_000));
    expect((await call('POST', 'bulk/get', { keys: [] })).outcome).toEqual([400, 10029]);
    expect((await call('POST', 'bulk/get', { keys: Array(101).fill('x') })).status).toBe(400);
    expect((await call('POST', 'bulk/get', { keys: ['a', 'b'] })).status).toBe(413);
  });
});
