import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { anyRecords, anySizes, pairsIn, read, record } from '../../test/support/files';
import { recordJson, valueBytes } from '../model/key-record';
import { createBulkFileWriter, EXPORT_FORMATS } from '..';

const MIB = 1024 * 1024;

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

async function written(format, records) {
  const file = memoryFile();
  const writer = createBulkFileWriter(file, format);
  await Promise.all([writer.append(records), writer.close()]);
  return file.bytes.toString();
}

const asStored = ({ value, base64, ...entry }) => ({
  ...entry,
  bytes: valueBytes({ value, base64 }),
});

it.each(Object.keys(EXPORT_FORMATS))(
  '%s reads back as written, across a close and wherever the chunks end',
  (format) =>
    fc.assert(
      fc.asyncProperty(anyRecords, anyRecords, anySizes, async (first, others, sizes) => {
        const second = [...others, record()];
        const file = memoryFile();
        const writer = createBulkFileWriter(file, format);
        await Promise.all([writer.append(first), writer.close()]);
        if (format === 'json') expect(JSON.parse(file.bytes.toString())).toHaveLength(first.length);
        await Promise.all([writer.append(second), writer.close()]);
        const rows = await read(file.bytes, { sizes });
        expect(rows.filter((row) => row.keeps || row.note || row.problem)).toEqual([]);
        expect(rows.map((row) => asStored(row.record))).toEqual(
          [...first, ...second].map(asStored),
        );
      }),
      { seed: 20270106, numRuns: 200 },
    ),
);

it('JSON Lines has one record a line, and no warning about wrangler', async () => {
  const file = memoryFile();
  const writer = createBulkFileWriter(file, 'jsonl');
  await Promise.all([writer.append([record(), record({ metadata: '0' })]), writer.close()]);
  expect([file.bytes.toString(), writer.hasScalarMetadata]).toEqual([
    '{"key":"a","value":"1"}\n{"key":"a","value":"1","metadata":0}\n',
    false,
  ]);
});

describe('CSV', () => {
  const HEADER = '\ufeffkey,value,expiration,metadata,value_encoding\r\n';
  const cellFor = async (value) => Papa.parse(await written('csv', [record({ value })])).data[1][1];

  it('has a byte-order mark and CRLF for Excel, and dates that people can read', async () => {
    expect(await written('csv', [])).toBe(HEADER);
    const records = [
      record({ name: 'é', value: 'x;y', expiration: 1_900_000_000, metadata: '{"v":1}' }),
      record({ value: '//4AgA==', base64: true }),
      record({ value: 'a\0' }),
    ];
    expect(await written('csv', records)).toBe(
      `${HEADER}é,"x;y",2030-03-17T17:46:40Z,"{""v"":1}",\r\na,//4AgA==,,,base64\r\na,YQA=,,,base64\r\n`,
    );
  });

  it.each([
    ...['=1+1', '-5', '+1', '@x', "'=x", '=a\nb', '\t=1', ' =1', "'", '#N/A'],
    ...['007', '1e3', '1.50', '1,50', '50%', '03/04/2027', '12:30', 'MAR1', 'true', '123456789012'],
  ])('keeps a spreadsheet from running or rewriting %j', async (value) => {
    expect(await cellFor(value)).toBe(`'${value}`);
    const text = await written('csv', [record({ name: value, value })]);
    expect(pairsIn(await read(text))).toEqual([[value, value]]);
  });

  it.each(['301', '0', 'user:42', '/2027/03', 'https://example.com/?a=1', '{"a":-1}', 'v1.2'])(
    'leaves %j as it is',
    async (value) => expect(await cellFor(value)).toBe(value),
  );

  it('takes no apostrophe from a file that it did not write', async () => {
    expect(await read("key,value\na,'=x")).toMatchObject([
      { record: { value: "'=x" }, note: expect.stringContaining('apostrophe') },
    ]);
  });
});

describe('wrangler’s format', () => {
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
