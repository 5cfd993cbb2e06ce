import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  anyRecords,
  anySizes,
  fileIn,
  pairsIn,
  read,
  record,
  refusalOf,
  rowsOf,
} from '../../test/support/files';
import { recordJson } from '../model/key-record';
import { BulkFileError, readBulkFile } from '..';
import { parseList } from './json/parse-list';

const MIB = 1024 * 1024;
const BOTH = { metadata: true, expiration: true };

describe('a row', () => {
  it.each([
    ['"value":"//4AgA==","base64":true', { value: '//4AgA==', base64: true }],
    ['"value":"//4A\\ngA","base64":true', { value: '//4AgA==', base64: true }],
    ['"value":"\\"hi\\""', { value: '"hi"' }],
    ['"value":"\\ud83d\\ude00"', { value: '😀' }],
    ['"value":"1","expiration":null,"metadata":null,"base64":null,"note":[1]', {}],
    ['"value":"1","expiration":5', { expiration: 5 }],
    ['"value":"1","expiration":1800000000,"expiration_ttl":60', { ttl: 60 }],
    ['"value":"1","expiration":"1900000000"', { expiration: 1_900_000_000 }],
    ['"value":"1","expiration":"2030-03-17T17:46:40Z"', { expiration: 1_900_000_000 }],
    ['"value":"1","expirationTtl":600', { ttl: 600 }],
    ['"value":"1","expirationTtl":"600"', { ttl: 600 }],
    ['"value":"1","expiration_ttl":"600"', { ttl: 600 }],
    ['"value":"1","expirationTtl":600,"expiration":1900000000', { expiration: 1_900_000_000 }],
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
    ['{"key":"a","value":null}', '"value" is null'],
    ['{"key":"a","value":1234,"base64":true}', '"value" is a number'],
    ['{"key":"","value":""}', 'cannot be empty'],
    ['{"key":"..","value":""}', 'cannot be named'],
    [`{"key":"${'é'.repeat(257)}","value":""}`, '512 bytes'],
    ['{"key":"\\ud800","value":""}', 'surrogate'],
    ['{"key":"a","value":"\\uDC00"}', 'surrogate'],
    ['{"key":"a","value":"a-b_","base64":true}', 'not valid base64'],
    ['{"key":"a","value":"","base64":"true"}', 'true or false'],
    ['{"key":"a","value":"","expiration":1800000000000}', 'in seconds'],
    ['{"key":"a","value":"","expiration":"1800000000000"}', 'in seconds'],
    ['{"key":"a","value":"","expiration":"soon"}', 'Unix seconds'],
    ['{"key":"a","value":"","expiration":true}', 'Unix seconds'],
    ['{"key":"a","value":"","expiration":1800000000.5}', 'whole number'],
    ['{"key":"a","value":"","expiration":4000000000}', '2038'],
    ['{"key":"a","value":"","expiration_ttl":59}', 'at least 60 seconds'],
    ['{"key":"a","value":"","expirationTtl":"ten minutes"}', 'whole number of seconds'],
    [`{"key":"a","value":"","metadata":"${'x'.repeat(1023)}"}`, '1,024 bytes'],
  ])('lists %s as invalid and reads on', async (item, cause) => {
    const [bad, good] = await read(`[${item},{"key":"a","value":"1"}]`);
    expect(bad).toMatchObject({ row: 1, problem: expect.stringContaining(cause) });
    expect(good).toEqual({ row: 2, record: record() });
  });

  it.each([
    ['{ "on": true, "n": 1.10 }', '{"on":true,"n":1.10}'],
    [
      '{"2":9007199254740993,"1":{"metadata":[ 1 ]}}',
      '{"2":9007199254740993,"1":{"metadata":[1]}}',
    ],
    ['1e3', '1e3'],
    ['false', 'false'],
  ])('stores the value %s with its tokens as written, and says so', async (written, value) => {
    const rows = await read(`[{"key":"b","value":"1"},{"value":${written},"key":"a"}]`);
    expect(rows).toEqual([
      { row: 1, record: record({ name: 'b' }) },
      { row: 2, record: record({ value }), note: expect.stringContaining('tokens as written') },
    ]);
  });

  it('names the key of an invalid row wherever it can', async () => {
    const rows = await read(
      '[{"key":"a","value":null},{"key":7,"value":""},{"name":"b","value":""},"c",{"value":""}]',
    );
    expect(rows.map(({ name }) => name)).toEqual(['a', '7', 'b', 'c', null]);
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
    expect(await read(saved, { sizes: [1] })).toEqual(await read(`[${one}]`));
    expect(await read(' [ ] ')).toEqual([]);
  });

  it.each([
    ['', 'is empty'],
    ['\ufeff \n', 'is empty'],
    [Buffer.from(`\ufeff[${one}]`, 'utf16le'), 'UTF-16'],
    [Buffer.from(`[${one}]`, 'utf16le').swap16(), 'UTF-16'],
    [Buffer.from('[{"key":"é","value":"1"}]', 'latin1'), 'not UTF-8'],
    [Buffer.from([0x1f, 0x8b, 8, 0, 0]), 'compressed'],
    [`[${one},{"key":"b","val`, 'cut off after row 1'],
    [Buffer.from('[{"key":"é').subarray(0, -1), 'cut off'],
    [Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1]), 'old Excel workbook'],
    ['<!DOCTYPE html>\n<title>404, not found</title>', 'web page'],
    [`\`\`\`json\n[${one}]\n\`\`\``, 'code fence'],
    [`[{"key":"a","value":"1},\n${one}]`, 'row 1: a quote is not closed'],
    [`[${one},{"key":"a","value":"1},${one},${one}]`, 'row 2: a quote is not closed'],
    [`[{"key":"a","value":"say "hi""}]`, 'row 1: a quote is not closed, or one inside'],
    [`${one}\n{"key":"b","value":"1}\n${one}\n`, 'row 2: a quote is not closed'],
    [`${one}\n{"key":"b","val\n`, 'cut off after row 1'],
    [`${one},\n${one}\n`, 'row 2: there is a comma too many'],
    ['{"a":"1","b":"2', 'cut off after row 1'],
    ['{a:"1"}', 'double quotes'],
    [`{"keys":[${one}],"count":1`, 'cut off'],
    [`{"keys":[${one}]}]`, 'goes on after'],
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
      const error = await refusalOf(content, { sizes: [size] });
      expect(error).toBeInstanceOf(BulkFileError);
      expect(error.message).toContain(cause);
    }
  });

  it.each([
    ['[{"key":"a","value":"', 'x', 'Row 1 is over 64 MiB', 66],
    ['[{"key":"a","value":', '[', 'nested more than 1,000', 1],
    ['key,value\na,"', 'x', 'Row 2 is over 64 MiB', 66],
    ['key,value\na', ',', 'Row 2 has more than 1,000 columns', 2],
    ['key,value\na,"', '"x', 'Row 2 has a quote that is not closed', 1],
  ])('gives up early on a gigabyte after %s', async (head, filler, cause, mostMib) => {
    let served = 0;
    async function* read() {
      yield Buffer.from(head);
      for (served = 0; served++ < 1024;) yield Buffer.alloc(MIB, filler);
    }
    await expect(rowsOf({ name: 'huge', size: 1024 * MIB, read })).rejects.toThrow(cause);
    expect(served).toBeLessThanOrEqual(mostMib);
  });

  it('is closed by a pass that is abandoned', async () => {
    const file = fileIn(`[${Array(20_000).fill(one)}]`);
    for await (const batch of readBulkFile(file)) if (batch.length > 0) break;
    expect(file.openReads()).toBe(0);
  });
});

describe('JSON of other shapes', () => {
  const [a, b] = ['{"key":"a","value":"1"}', '{"key":"b","value":"2"}'];

  it.each([
    `${a}\n${b}\n`,
    `\ufeff${a}\r\n \r\n${b}`,
    `${a}\r${b}\r`,
    `{\n  "key": "a",\n  "value": "1"\n}\n${b}`,
    `{"exported":"2027-01-06","keys":[${a},${b}],"count":2}`,
    `{"metadata":{"by":"cron"},"backup":[${a},${b}]}`,
  ])('%j holds two of wrangler’s records, which keep nothing', async (content) => {
    const rows = await read(content);
    expect(rows).toMatchObject([
      { row: 1, record: record() },
      { row: 2, record: record({ name: 'b', value: '2' }) },
    ]);
    expect(rows.filter(({ keeps }) => keeps)).toEqual([]);
  });

  it('takes one line for one record, and a wrapped empty list for none', async () => {
    expect(await read(`${a}\n`)).toEqual([{ row: 1, record: record() }]);
    expect(await read('{"exported":"2027-01-06","keys":[]}')).toEqual([]);
  });

  it.each([
    '{"a":"1","gone":null,"b":"2"}',
    '{\n  "a": "1",\n  "gone": null,\n  "b": "2"\n}\n\nSuccess!\n',
    '{"a":{"value":"1"},"gone":{"value":null},"b":{"value":"2"}}',
    '{"a":{"value":"1"},"gone":null,"b":{"value":"2"}}',
  ])('the map %j keeps metadata and expirations, and skips a null', async (content) => {
    expect(await read(content)).toEqual([
      { row: 1, record: record(), keeps: BOTH },
      { row: 2, name: 'gone', problem: expect.stringContaining('null') },
      { row: 3, record: record({ name: 'b', value: '2' }), keeps: BOTH },
    ]);
  });

  it('a map’s entry keeps only what it does not mention', async () => {
    expect(await read('{"a":{"value":"1","metadata":{"n":1.0}}}')).toEqual([
      { row: 1, record: record({ metadata: '{"n":1.0}' }), keeps: { expiration: true } },
    ]);
  });

  it('a map’s names and values are all data', async () => {
    const content = '{"2":{"on":true},"1":"x","__proto__":"y","metadata":[1.0],"data":"z"}';
    expect(pairsIn(await read(content))).toEqual([
      ['2', '{"on":true}'],
      ['1', 'x'],
      ['__proto__', 'y'],
      ['metadata', '[1.0]'],
      ['data', 'z'],
    ]);
  });

  it.each([
    [`{"live":[${a}],"staging":[${b}]}`, 'staging', [['b', '2']]],
    ['{"exported":"today","data":{"a":"1"}}', 'data', [['a', '1']]],
    ['{"admins":[{"id":1}]}', null, [['admins', '[{"id":1}]']]],
    [
      '{"name":"a","value":"1"}',
      null,
      [
        ['name', 'a'],
        ['value', '1'],
      ],
    ],
  ])('%s asks which part holds the keys', async (content, part, pairs) => {
    expect((await refusalOf(content)).kind).toBe('layout');
    expect(pairsIn(await read(content, { choices: { part } }))).toEqual(pairs);
  });

  it('a second list of records is not passed over, however far down', async () => {
    const content = `{"live":[${Array(20_000).fill(a)}],"staging":[${b}]}`;
    expect((await refusalOf(content)).message).toContain('several lists');
  });

  it.each([
    '["a","b"]',
    '[{"name":"a"},{"name":"b","expiration":1,"metadata":{}}]',
    '{"result":[{"name":"a"}],"success":true,"errors":[]}',
  ])('%s is a list of names', async (content) => {
    expect(await refusalOf(content)).toMatchObject({
      kind: 'names',
      message: expect.stringContaining('list of names'),
    });
  });

  it('gives the same rows for each shape of a file that takes many batches', async () => {
    const items = Array.from({ length: 12_000 }, (_, at) => ({
      key: `k${at}`,
      value: at % 1000 === 0 ? { at } : `},{"key":"${at}\n`,
    }));
    const expected = items.map(({ key, value }) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]);
    for (const content of [
      JSON.stringify(items),
      JSON.stringify({ keys: items }, null, 2),
      items.map((item) => JSON.stringify(item)).join('\r\n'),
      items.map((item) => JSON.stringify(item, null, 1)).join('\n'),
      JSON.stringify(Object.fromEntries(items.map(({ key, value }) => [key, value]))),
    ]) {
      const rows = await read(content, { sizes: [70_001] });
      expect(pairsIn(rows)).toEqual(expected);
      expect(rows.at(-1).row).toBe(items.length);
    }
  });
});

it('accepts exactly the damaged arrays that JSON.parse accepts, wherever a batch ends', () => {
  const damage = fc.tuple(fc.nat(), fc.nat(2), fc.constantFrom('', ...'"\\{}[],: 1'));
  const settle = (items) =>
    items.map((item) =>
      JSON.stringify(item, (name, value) => (name === 'metadata' ? undefined : value)),
    );
  return fc.assert(
    fc.asyncProperty(anyRecords, damage, anySizes, async (list, [place, drop, put], sizes) => {
      const inside = `${list.map(recordJson).join(' ,\n')}]`;
      const at = place % inside.length;
      const damaged = inside.slice(0, at) + put + inside.slice(at + drop);
      const expected = await (async () => settle(JSON.parse(`[${damaged}`)))().catch(() => null);

      let [rest, reads] = [damaged, 0];
      const inSmallBatches = {
        async read() {
          const text = rest.slice(0, sizes[reads++ % sizes.length]);
          rest = rest.slice(text.length);
          return { text, isLast: text === '' };
        },
        putBack: (text) => (rest = text + rest),
      };
      const items = [];
      try {
        for await (const batch of parseList(inSmallBatches, { kind: 'array' })) {
          items.push(...batch.items);
        }
        expect(rest.trim() === '' ? settle(items) : null).toEqual(expected);
      } catch (error) {
        if (!(error instanceof BulkFileError)) throw error;
        expect(expected).toBeNull();
      }
    }),
    { seed: 20270106, numRuns: 2000 },
  );
}, 30_000);
