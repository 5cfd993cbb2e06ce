import { deflateRawSync, deflateSync, gzipSync } from 'node:zlib';
import { encode } from '@msgpack/msgpack';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { drain } from '../../../test/support/value-helpers';
import { inspectValue } from '../detect-type';
import { decodersFor, decodeValue } from './decode-value';
import { messagePack } from './message-pack';

const JSON_TEXT = '{"id":12345678901234567890,"name":"Zoë"}';
const inspect = (value) => inspectValue(Buffer.from(value));
const offered = (value) => decodersFor(inspect(value)).map(({ label }) => label);
const decode = (value, decoder = decodersFor(inspect(value))[0]) =>
  drain(decodeValue(inspect(value), decoder)).result;
const base64Url = (text) => Buffer.from(text).toString('base64url');

test.each([
  [['gzip'], gzipSync(JSON_TEXT)],
  [['deflate'], deflateSync(JSON_TEXT)],
  [['deflate'], deflateRawSync(JSON_TEXT)],
  [['base64'], Buffer.from(JSON_TEXT).toString('base64')],
  [['base64'], base64Url(JSON_TEXT)],
  [['base64'], `data:application/json;base64,${Buffer.from(JSON_TEXT).toString('base64')}`],
  [['base64', 'gzip'], gzipSync(JSON_TEXT).toString('base64').replace(/.{20}/g, '$&\r\n')],
])('takes off %j (%#)', (layers, encoded) => {
  expect(decode(encoded)).toMatchObject({ layers, value: { type: 'json', text: JSON_TEXT } });
});

test.each([
  'maintenance',
  '/docs/getting-started',
  'd41d8cd98f00b204e9800998ecf8427e',
  '12345678',
  'a.b.c',
  '',
])('offers nothing for %j', (text) => expect(offered(text)).toEqual([]));

test('a JWT shows its claims as they are, and its expiry', () => {
  const claims = '{"sub":12345678901234567890,"exp":1767225600}';
  expect(decode(`${base64Url('{"alg":"none"}')}.${base64Url(claims)}.`)).toMatchObject({
    value: { text: `{"header":{"alg":"none"},"claims":${claims}}` },
    token: { expiry: 1767225600 },
  });
});

test('a small gzip that expands without end is refused at the cap', () => {
  const bomb = Buffer.concat(Array(400).fill(gzipSync(Buffer.alloc(10_000_000))));
  expect(decode(bomb).problem).toMatch(/more than 5 MB/);
});

test('a gzip that is cut off is called damaged', () => {
  expect(decode(gzipSync(JSON_TEXT).subarray(0, 30)).problem).toMatch(/damaged/);
});

test('gzip gives back any bytes, over any number of steps', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 5000, size: 'max' }), (tail) => {
      const bytes = Buffer.from([0xff, ...tail]);
      expect(Buffer.from(decode(gzipSync(bytes)).value.bytes)).toEqual(bytes);
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('MessagePack', () => {
  const fromHex = (hex) => decode(Buffer.from(hex.replaceAll(' ', ''), 'hex'), messagePack);

  test('agrees with the reference encoder', () => {
    fc.assert(
      fc.property(fc.jsonValue({ stringUnit: 'grapheme' }), (value) => {
        expect(decode(encode([value])).value.text).toBe(JSON.stringify([value]));
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  test('keeps long integers, the order of names and repeated names', () => {
    expect(
      fromHex('83 02 cf ffffffffffffffff 01 d3 8000000000000000 01 ca 3fc00000').value.text,
    ).toBe('{"2":18446744073709551615,"1":-9223372036854775808,"1":1.5}');
  });

  test('shows times, bytes and what JSON has no number for', () => {
    const dates = [0, 1767225600123, -1500].map((time) => new Date(time));
    expect(JSON.parse(decode(encode([...dates, Uint8Array.of(255), NaN])).value.text)).toEqual([
      ...dates.map((date) => date.toISOString()),
      'base64:/w==',
      'NaN',
    ]);
  });

  test('allocates nothing for a length that the bytes only claim', () => {
    expect(fromHex('dd ffffffff'.repeat(100_000)).problem).toMatch(/damaged/);
  });

  test('reads arrays nested 100,000 deep', () => {
    expect(fromHex(`${'91'.repeat(100_000)}01`).value.bytes).toHaveLength(200_001);
  });
});

test('any bytes give a value or a problem, never an error', () => {
  const start = fc.constantFrom(
    [],
    [0x1f, 0x8b, 8, 0],
    [0x78, 0x9c],
    [0x82],
    [0x93],
    [0x65, 0x79, 0x4a],
  );
  fc.assert(
    fc.property(start, fc.uint8Array({ maxLength: 40 }), (head, tail) => {
      const value = inspect([...head, ...tail]);
      for (const decoder of [...decodersFor(value), messagePack]) {
        const { result } = drain(decodeValue(value, decoder));
        expect(result.value ?? result.problem).toBeDefined();
        if (result.layers?.at(-1) === 'MessagePack') expect(result.value.type).toBe('json');
      }
    }),
    { seed: 3, numRuns: 3000 },
  );
});
