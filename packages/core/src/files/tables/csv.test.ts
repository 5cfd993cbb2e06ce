import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  fileIn,
  pairsIn,
  read,
  record,
  refusalOf,
  rowsOf,
  trickyText,
} from '../../../test/support/files';
import { outlineFile, pastedRows } from '../..';

const MIB = 1024 * 1024;
const [SPRING, SALE] = ['https://example.com/a?x=1', 'https://example.com/ü'];
const REDIRECTS = [
  ['/spring', SPRING],
  ['/sale', SALE],
];

const lines = (separator, ...rows) => rows.map((cells) => `${cells.join(separator)}\n`).join('');
const plain = (separator) => lines(separator, ['key', 'value'], ...REDIRECTS);

/** As a user who accepts the guess. */
async function readAsGuessed(content) {
  const { choices } = await outlineFile(fileIn(content), async () => {});
  return read(content, { choices });
}

describe('a table of key and value', () => {
  it('keeps the metadata and expirations that it does not mention', async () => {
    expect(await read(`key,value\n/spring,${SPRING}\n`)).toEqual([
      {
        row: 2,
        record: record({ name: '/spring', value: SPRING }),
        keeps: { metadata: true, expiration: true },
      },
    ]);
  });

  it('clears what it has a column for, where the cell is empty', async () => {
    expect(await read('key,value,metadata\na,1,')).toEqual([
      { row: 2, record: record(), keeps: { expiration: true } },
    ]);
    expect(await read('key,value,expiration_ttl\na,1,\na,1,600')).toEqual([
      { row: 2, record: record(), keeps: { metadata: true } },
      { row: 3, record: record({ ttl: 600 }), keeps: { metadata: true } },
    ]);
  });

  it.each(
    Object.entries({
      semicolons: plain(';'),
      tabs: plain('\t'),
      bars: plain('|'),
      'a byte-order mark and CRLF': `\ufeff${plain(',').replaceAll('\n', '\r\n')}`,
      CR: plain(',').replaceAll('\n', '\r'),
      'CR twice, as Python writes on Windows': plain(',').replaceAll('\n', '\r\r\n'),
      'mixed line ends': `key,value\r/spring,${SPRING}\n/sale,"${SALE}"\r\n`,
      'no last line end': plain(',').trimEnd(),
      'blank rows': `\nkey,value\n \n/spring,${SPRING}\n,\n/sale,${SALE}\n\n,\n`,
      'a title': `Redirects, spring 2027;\n;\n${plain(';')}`,
      'a line for Excel': `sep=;\n${plain(';')}`,
      'other spellings': plain(',').replace('key,value', ' Key ,VALUE'),
      'quotes everywhere': plain(',').replace(/[^,\n]+/g, '"$&"'),
      'a space after each separator': `key, value\n/spring, "${SPRING}"\n/sale, ${SALE}\n`,
      'a space after most': `key, value\n/spring, ${SPRING}\n/sale,${SALE}\n`,
      'a separator at each end': plain(',').replace(/.+/g, ',$&,'),
      'the value first': lines(',', ['value', 'key'], [SPRING, '/spring'], [SALE, '/sale']),
      'another column': plain(',').replace(/.+/g, '$&,notes'),
    }),
  )('gives the same keys with %s', async (_, content) => {
    for (const size of [1, MIB]) {
      expect(pairsIn(await read(content, { sizes: [size] }))).toEqual(REDIRECTS);
    }
  });

  it.each([
    ['"a,b"', 'a,b'],
    ['"say ""hi"""', 'say "hi"'],
    ['"a\r\nb\nc\r"', 'a\r\nb\nc\r'],
    ['5" disk', '5" disk'],
    ['"1,50"', '1,50'],
    ...['007', '1e3', 'TRUE', '03/04/2027', ' a ', 'e\u0301', '=1+1'].map((text) => [text, text]),
  ])('reads the cell %j exactly', async (cell, value) => {
    expect(pairsIn(await read(`key,value\r\na,${cell}\r\nb,${cell}`))).toEqual([
      ['a', value],
      ['b', value],
    ]);
  });

  it('numbers rows as a spreadsheet does, and names the key of an invalid one', async () => {
    const rows = await read('key,value,metadata\n\n"a\nb",1,\nprice,1,50,\nshort\nc,1,web\n,1,');
    expect(rows.slice(1)).toEqual([
      { row: 4, name: 'price', problem: expect.stringContaining('more cells') },
      { row: 5, name: 'short', problem: 'The row has no value' },
      { row: 6, name: 'c', problem: expect.stringContaining('Metadata must be JSON') },
      { row: 7, name: '', problem: 'A key name cannot be empty' },
    ]);
  });

  it.each([
    ['key,value\na,\n', ['empty value']],
    ['key,value\na ,1\n', ['end with a space']],
    ['Title\nkey,value\na,1\n', ['above the header']],
    ['key,value,owner\na,,x\nb,,x\n', ['empty value', 'Columns other than']],
  ])('says what is easy to overlook in %j', async (content, notes) => {
    expect((await read(content)).map(({ note }) => note)).toEqual(
      notes.map((note) => expect.stringContaining(note)),
    );
  });

  it.each([
    ['key,value\na,"1\nb,2\n', 2],
    ['key,value\n\na,1\nb,"x"y\nc,"2"\n', 4],
  ])('is refused where a quote would swallow rows: %j', async (content, row) => {
    expect((await refusalOf(content)).message).toContain(`Row ${row} has a quote`);
  });

  it('reads what papaparse writes', () => {
    const cells = fc.array(fc.tuple(fc.constant('k'), trickyText));
    const config = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
    });
    return fc.assert(
      fc.asyncProperty(cells, config, async (rows, dialect) => {
        const text = Papa.unparse([['key', 'value'], ...rows], dialect);
        expect(pairsIn(await read(text))).toEqual(rows);
      }),
      { seed: 20270106, numRuns: 200 },
    );
  });

  it('reads any cells across batches, long ones included', () => {
    const cell = fc
      .array(fc.constantFrom('"', '""', ',', '\r', '\n', '\r\n', ' ', 'x', '🐀', '𐀀'), {
        minLength: 1,
      })
      .map((parts) => parts.join(''));
    const row = fc.tuple(
      cell,
      fc.constantFrom(...Array(19).fill(1), 60_000),
      fc.constantFrom('\n', '\r\n'),
    );
    return fc.assert(
      fc.asyncProperty(fc.array(row), fc.nat(40), async (rows, shift) => {
        // The first batch ends somewhere in the rows after this one.
        const all = [['x', 48 * 1024 - 16 - shift, '\n'], ...rows];
        const values = all.map(([text, times]) => text.repeat(times));
        const body = values.map((value, at) => `k,"${value.replaceAll('"', '""')}"${all[at][2]}`);
        const found = pairsIn(await read(`key,value\n${body.join('')}`));
        expect(found.map(([, value], at) => value === values[at])).toEqual(values.map(() => true));
      }),
      { seed: 20270106, numRuns: 40 },
    );
  }, 30_000);
});

describe('a table of other columns', () => {
  const header = ['Short link', 'Target', 'Campaign'];
  const body = REDIRECTS.map((cells, at) => [...cells, ['Spring', 'Sale 2027'][at]]);

  it.each(
    Object.entries({
      'a byte-order mark and CRLF': `\ufeff${lines(';', header, ...body).replaceAll('\n', '\r\n')}`,
      tabs: lines('\t', header, ...body),
      'a title and blank rows': lines(';', ['Redirects', '', ''], [], header, body[0], [], body[1]),
      'details above': lines(',', ['Exported', '2027-01-06'], ['By', 'Kim'], header, ...body),
      'a row of groups': lines(',', ['Link', 'Link', 'Other'], header, ...body),
      'the target first': lines(',', ...[header, ...body].map(([a, b, c]) => [b, c, a])),
      'names that say nothing': lines(';', ['Kurzlink', 'Ziel', 'Aktion'], ...body),
      'no header': lines(';', ...body),
      'a title and no header': lines(',', ['Redirects'], ...REDIRECTS),
    }),
  )('asks, and guesses right with %s', async (_, content) => {
    expect((await refusalOf(content)).kind).toBe('layout');
    expect(pairsIn(await readAsGuessed(content))).toEqual(REDIRECTS);
  });

  it('does not take a decimal comma for the separator', async () => {
    expect(pairsIn(await readAsGuessed('tea;1,50\ncake;3,20\n'))).toEqual([
      ['tea', '1,50'],
      ['cake', '3,20'],
    ]);
  });

  it.each([
    ['a column that may be an expiration', 'key,value,Valid until\na,1,2030-03-17\n'],
    ['two columns of one name', 'key,value,value\na,1,2\n'],
    ['a header that may be a key', 'a,1\nkey,value\nb,2\n'],
  ])('asks about %s', async (_, content) => {
    expect((await refusalOf(content)).kind).toBe('layout');
  });
});

describe('a file that is not UTF-8', () => {
  const text = 'key,value\r\ncafé,5 €\r\n';

  it.each([
    ['utf-16le', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['utf-16be', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['utf-16le', Buffer.from(text, 'utf16le')],
    ['windows-1252', Buffer.from(text.replace('€', '\x80'), 'latin1')],
  ])('says so, and is read as %s once that is chosen', async (encoding, bytes) => {
    expect(await refusalOf(bytes)).toMatchObject({
      kind: 'encoding',
      message: expect.stringContaining('not UTF-8'),
    });
    const rows = await read(bytes, { sizes: [3], choices: { encoding } });
    expect(pairsIn(rows)).toEqual([['café', '5 €']]);
  });

  it('is noticed by a byte far down', async () => {
    const bytes = Buffer.from(`key,value\n${'a,1\n'.repeat(100_000)}b,é\n`, 'latin1');
    expect((await refusalOf(bytes)).kind).toBe('encoding');
  });
});

describe('pasted rows', () => {
  it('keep the quotes that a spreadsheet leaves bare', async () => {
    const copied = 'key\tvalue\r\na\t"hi"\r\nb\t"two\nlines"\r\nc\t{"on":true}\r\nd\t"x" y\r\ne\t"';
    expect(pairsIn(await rowsOf(pastedRows(copied)))).toEqual([
      ['a', '"hi"'],
      ['b', 'two\nlines'],
      ['c', '{"on":true}'],
      ['d', '"x" y'],
      ['e', '"'],
    ]);
  });

  it.each(['key,value\n"a","1"', '{\n\t"a": "1"\n}'])('may be a file’s text: %j', async (text) => {
    expect(pairsIn(await rowsOf(pastedRows(text)))).toEqual([['a', '1']]);
  });
});
