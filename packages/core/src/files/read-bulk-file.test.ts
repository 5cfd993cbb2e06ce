import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BulkFileError, createBulkFileWriter, readBulkFile } from '.';
import { recordJson } from '../model/record-json';
import { toStoredValue } from '../model/stored-value';
import { parseArray } from './parse-array';

const SEEDED = { seed: 20270106, numRuns: 200 };
const MIB = 1024 * 1024;

async function* cut(whole, sizes) {
  for (let at = 0, i = 0; at < whole.length; i++) {
    const size = sizes[i % sizes.length];
    yield whole.slice(at, (at += size));
  }
}

async function rowsOf(read) {
  const rows = [];
  for await (const batch of readBulkFile({ name: 'f.json', size: 0, read })) rows.push(...batch);
  return rows;
}

const read = (content, sizes = [MIB]) => rowsOf(() => cut(Buffer.from(content), sizes));
const record = (fields) => ({
  name: 'a',
  value: '1',
  base64: false,
  expiration: null,
  metadata: null,
  ...fields,
});

function memoryFile() {
  const file = {
    bytes: Buffer.alloc(0),
    write(bytes, at) {
      const tail = file.bytes.subarray(at + bytes.length);
      file.bytes = Buffer.concat([file.bytes.subarray(0, at), bytes, tail]);
    },
    truncate(size) {
      file.bytes = file.bytes.subarray(0, size);
    },
  };
  return file;
}

describe('a row', () => {
  it.each([
    ['"value":"//4AgA==","base64":true', { value: '//4AgA==', base64: true }],
    ['"value":"//4A\\ngA","base64":true', { value: '//4AgA==', base64: true }],
    ['"value":"\\"hi\\""', { value: '"hi"' }],
    ['"value":"\\ud83d\\ude00"', { value: '😀' }],
    ['"value":"1","expiration":null,"metadata":null,"base64":null,"note":[1]', {}],
    ['"value":"1","expiration":5', { expiration: 5 }],
    ['"value":"1","expiration":1800000000,"expiration_ttl":60', { ttl: 60 }],
    ['"value":"1","metadata":0', { metadata: '0' }],
    ['"value":"1","metadata":""', { metadata: '""' }],
    [
      '"value":"1","metadata":{ "2": 9007199254740993, "1": "a b" }',
      { metadata: '{"2":9007199254740993,"1":"a b"}' },
    ],
  ])('reads %s', async (fields, expected) => {
    expect(await read(`[{"key":"a",${fields}}]`)).toEqual([{ row: 1, record: record(expected) }]);
  });

  it.each([
    ['7', 'is a number, not an object'],
    ['{"value":"1"}', 'no "key"'],
    ['{"key":"a"}', 'no "value"'],
    ['{"key":"a","value":{"b":1}}', '"value" is an object'],
    ['{"key":"a","value":1}', '"value" is a number'],
    ['{"key":"","value":""}', 'cannot be empty'],
    ['{"key":"..","value":""}', 'cannot be named'],
    [`{"key":"${'é'.repeat(257)}","value":""}`, '512 bytes'],
    ['{"key":"\\ud800","value":""}', 'surrogate'],
    ['{"key":"a","value":"\\uDC00"}', 'surrogate'],
    ['{"key":"a","value":"a-b_","base64":true}', 'not valid base64'],
    ['{"key":"a","value":"","base64":"true"}', 'true or false'],
    ['{"key":"a","value":"","expiration":1800000000000}', 'in seconds'],
    ['{"key":"a","value":"","expiration":"2027-01-01"}', 'Unix seconds'],
    ['{"key":"a","value":"","expiration":1800000000.5}', 'whole number'],
    ['{"key":"a","value":"","expiration":4000000000}', '2038'],
    ['{"key":"a","value":"","expiration_ttl":59}', 'at least 60 seconds'],
    ['{"key":"a","value":"","expirationTtl":600}', 'expiration_ttl'],
    [`{"key":"a","value":"","metadata":"${'x'.repeat(1023)}"}`, '1,024 bytes'],
  ])('lists %s as invalid and reads on', async (item, cause) => {
    const [bad, good] = await read(`[${item},{"key":"a","value":"1"}]`);
    expect(bad).toMatchObject({ row: 1, problem: expect.stringContaining(cause) });
    expect(good).toEqual({ row: 2, record: record() });
  });

  it('takes a value of 25 MiB and no more', async () => {
    const item = (size) => `{"key":"a","value":"${'x'.repeat(size)}"}`;
    const [fits, over] = await read(`[${item(25 * MIB)},${item(25 * MIB + 1)}]`);
    expect(fits.record.value).toHaveLength(25 * MIB);
    expect(over).toEqual({ row: 2, name: 'a', problem: 'A value can be at most 25 MiB' });
  }, 30_000);
});

describe('a file', () => {
  const one = '{"key":"a","value":"1"}';

  it('reads the same with a byte-order mark, CRLF and indentation', async () => {
    const saved = '\ufeff[\r\n\t{\r\n\t\t"value": "1",\r\n\t\t"key": "a"\r\n\t}\r\n]\r\n';
    expect(await read(saved, [1])).toEqual(await read(`[${one}]`));
    expect(await read(' [ ] ')).toEqual([]);
  });

  it.each([
    ['', 'is empty'],
    ['\ufeff \n', 'is empty'],
    [Buffer.from(`\ufeff[${one}]`, 'utf16le'), 'UTF-16'],
    [Buffer.from(`[${one}]`, 'utf16le').swap16(), 'UTF-16'],
    [Buffer.from('[{"key":"é","value":"1"}]', 'latin1'), 'not valid UTF-8'],
    [Buffer.from([0x1f, 0x8b, 8, 0, 0]), 'compressed'],
    [`[${one},{"key":"b","val`, 'cut off after row 1'],
    [Buffer.from('[{"key":"é').subarray(0, -1), 'cut off'],
    ['[{"name":"a"},{"name":"b","expiration":1}]', 'key list without values'],
    ['["a","b"]', 'key list without values'],
    ['{"result":[{"name":"a"}],"success":true}', 'key list without values'],
    ['{"a":"1"}', 'wrangler kv bulk get'],
    [`${one}\n${one}\n`, 'JSON Lines'],
    [one, 'one record without an array'],
    [`{"records":[${one}]}`, 'inside an object'],
    ['key,value\na,1', 'does not start with "["'],
    [`[${one},]`, 'row 1: JSON does not allow a trailing comma'],
    [`[${one},{"key":"b","value":"1",}]`, 'row 2: JSON does not allow a trailing comma'],
    [`// keys\n[${one}]`, 'comment'],
    [`[${one},\n// next\n${one}]`, 'row 2: JSON does not allow comments'],
    [`[${one} ${one}]`, 'row 1: a comma is missing'],
    ["[{'key':'a'}]", 'double quotes'],
    ['[{key:"a"}]', 'double quotes'],
    ['[{"key":"a","expiration":NaN}]', 'only bare words'],
    ['[{"key":"a","value":"1","metadata":{"v":1 2}}]', 'not valid JSON at row 1'],
    [`[${one}][${one}]`, 'goes on after'],
  ])('refuses case %#, naming the cause', async (content, cause) => {
    for (const size of [1, MIB]) {
      const error = await read(content, [size]).catch((thrown) => thrown);
      expect(error).toBeInstanceOf(BulkFileError);
      expect(error.message).toContain(cause);
    }
  });

  it.each([
    ['[{"key":"a","value":"', 'x', 'Row 1 is over 64 MiB', 66],
    ['[{"key":"a","value":', '[', 'nested more than 1,000', 1],
  ])('gives up early on a gigabyte after %s', async (head, filler, cause, mostMib) => {
    let served = 0;
    const reading = rowsOf(async function* () {
      yield Buffer.from(head);
      while (served++ < 1024) yield Buffer.alloc(MIB, filler);
    });
    await expect(reading).rejects.toThrow(cause);
    expect(served).toBeLessThanOrEqual(mostMib);
  });
});

describe('any input', () => {
  const tricky = fc.constantFrom('},{"key":', '"metadata":', '\\', '"', ']', '\ufeff', '😀', ' ');
  const text = fc
    .array(fc.oneof(tricky, fc.string({ unit: 'binary', maxLength: 4 })), { maxLength: 5 })
    .map((parts) => parts.join(''));
  const metadata = fc.oneof(
    fc.constantFrom(null, '9007199254740993', '[{"key":1},{"key":2,"metadata":1.0}]'),
    text.map((value) => JSON.stringify({ [value]: value })),
  );
  const records = fc.array(
    fc
      .record({
        name: text.map((name) => `k${name}`),
        bytes: fc.oneof(fc.uint8Array(), text.map(Buffer.from)),
        expiration: fc.option(fc.integer({ min: 1, max: 2 ** 31 - 1 })),
        metadata,
      })
      .map(({ bytes, ...entry }) => ({ ...entry, ...toStoredValue(bytes) })),
  );
  const sizes = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 });

  it('reads back what was written, across a close and wherever the chunks end', () =>
    fc.assert(
      fc.asyncProperty(records, records, sizes, async (first, second, chunkSizes) => {
        const file = memoryFile();
        const writer = createBulkFileWriter(file);
        await Promise.all([writer.append(first), writer.close()]);
        expect(JSON.parse(file.bytes.toString())).toHaveLength(first.length);
        await Promise.all([writer.append(second), writer.close()]);
        const rows = await read(file.bytes, chunkSizes);
        expect(rows.map((row) => row.record)).toEqual([...first, ...second]);
      }),
      SEEDED,
    ));

  it('accepts exactly the damaged arrays that JSON.parse accepts, at any batch size', () => {
    const damage = fc.tuple(fc.nat(), fc.nat(2), fc.constantFrom('', ...'"\\{}[],: 1'));
    const settle = (items) =>
      items.map((item) =>
        JSON.stringify(item, (name, value) => (name === 'metadata' ? undefined : value)),
      );
    return fc.assert(
      fc.asyncProperty(records, damage, sizes, async (list, [place, drop, put], pieceSizes) => {
        const whole = `[${list.map(recordJson).join(' ,\n')}]`;
        const at = place % whole.length;
        const damaged = whole.slice(0, at) + put + whole.slice(at + drop);
        const expected = await (async () => settle(JSON.parse(damaged)))().catch(() => 'refused');
        const items = [];
        try {
          for await (const batch of parseArray(cut(damaged, pieceSizes), pieceSizes[0])) {
            items.push(...batch.items);
          }
          expect(settle(items)).toEqual(expected);
        } catch (error) {
          if (!(error instanceof BulkFileError)) throw error;
          expect(expected).toBe('refused');
        }
      }),
      { ...SEEDED, numRuns: 2000 },
    );
  }, 30_000);
});

describe('the writer', () => {
  it('writes one record a line, leaving out what is absent', async () => {
    const file = memoryFile();
    const writer = createBulkFileWriter(file);
    await writer.append([record(), record({ name: 'b', expiration: 9, metadata: '0' })]);
    await writer.close();
    expect(file.bytes.toString()).toBe(
      '[\n{"key":"a","value":"1"},\n{"key":"b","value":"1","expiration":9,"metadata":0}\n]\n',
    );
    expect(writer.hasScalarMetadata).toBe(true);
    await Promise.all([writer.reset(), writer.close()]);
    expect([file.bytes.toString(), writer.hasScalarMetadata]).toEqual(['[]\n', false]);
  });

  it('leaves valid JSON after a write that failed half-way', async () => {
    const file = memoryFile();
    const writer = createBulkFileWriter({
      truncate: file.truncate,
      write(bytes, at) {
        file.write(bytes.subarray(0, 40), at);
        if (bytes.length > 40) throw new Error('Disk full');
      },
    });
    await writer.append([record()]);
    await expect(writer.append([record(), record()])).rejects.toThrow('Disk full');
    await writer.close();
    expect(JSON.parse(file.bytes.toString())).toEqual([{ key: 'a', value: '1' }]);
  });

  it('turns a value into base64 where escapes would make it too long to send', () => {
    const { value, base64 } = JSON.parse(recordJson(record({ value: '\0'.repeat(9 * MIB) })));
    expect(base64).toBe(true);
    expect(Buffer.from(value, 'base64').equals(Buffer.alloc(9 * MIB))).toBe(true);
  }, 30_000);
});
