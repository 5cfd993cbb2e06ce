import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { fileIn, pairsIn, read, refusalOf, rowsOf } from '../../../test/support/files';
import { declareSize, sheetRows, workbook } from '../../../test/support/workbook';
import { outlineFile } from '../..';

const MIB = 1024 * 1024;
const HEADER = ['key', 'value'];
const table = (...rows) => sheetRows([HEADER, ...rows]);

async function rowWith(xml, options?) {
  const [row] = await read(workbook({ Keys: table(['a', { xml }]) }, options));
  return row;
}

// One table, as three programs save it. The last has inline strings and Zip64 fields.
it.each(['libreoffice', 'openpyxl', 'xlsxwriter'])('reads a workbook from %s', async (program) => {
  const path = join(import.meta.dirname, '../../../test/workbooks', `${program}.xlsx`);
  const records = (await read(readFileSync(path))).map(({ record }) => record);
  expect(
    records.map(({ name, value, expiration, metadata }) => [name, value, expiration, metadata]),
  ).toEqual([
    ['/spring', 'https://example.com/a?x=1&y=<2>', 1_900_000_000, '{"owner":"web"}'],
    ['/café', ' Grüße 😀 ', 1_899_936_000, null],
    ['note', 'two\nlines', null, null],
    ['text', '007', null, null],
    ['zip', '00501', null, null],
    ['price', '1234.50', null, null],
    ['flag', 'TRUE', null, null],
  ]);
});

describe('a cell', () => {
  it.each([
    ['<c><v>1.1000000000000001</v></c>', '1.1'],
    ['<c><v>9007199254740993</v></c>', '9007199254740993'],
    ['<c><f>1+1</f><v>2</v></c>', '2'],
    ['<c t="str"><f>A1</f><v>a&amp;b</v></c>', 'a&b'],
    ['<c t="b"><v>0</v></c>', 'FALSE'],
    ['<c t="inlineStr"><is><t>&#128512;&#x1F600;&amp;lt;</t></is></c>', '😀😀&lt;'],
    ['<c t="inlineStr"><is><t>a_x000D_\r\nb_x005F_x000D_</t></is></c>', 'a\r\nb_x000D_'],
    ['<x:c t="inlineStr"><x:is><x:t><![CDATA[<&>]]></x:t></x:is></x:c>', '<&>'],
    ['<c s="0"/>', ''],
  ])('%j is %j', async (xml, value) => {
    expect((await rowWith(xml)).record.value).toBe(value);
  });

  it('joins runs of text, without their phonetic reading', async () => {
    const strings = '<si/><si><r><t>東</t></r><r><t>京</t></r><rPh><t>トウキョウ</t></rPh></si>';
    expect((await rowWith('<c t="s"><v>1</v></c>', { strings })).record.value).toBe('東京');
  });

  it.each([
    ['000', '7', '007', undefined],
    [2, '1.2345', '1.2345', undefined],
    [9, '0.5', '0.5', 'without their format'],
    ['0 &quot;days&quot;', '3', '3', 'without their format'],
    [14, '47559', '2030-03-17', 'ISO form'],
    ['[$-407]dd/mm/yyyy\\ hh:mm', '47559.5', '2030-03-17T12:00:00', 'ISO form'],
    [20, '0.75', '18:00:00', 'ISO form'],
  ])('in the format %s, %s is %s', async (format, stored, value, note) => {
    const row = await rowWith(`<c s="1"><v>${stored}</v></c>`, { formats: [format] });
    expect([row.record.value, row.note]).toEqual([value, note && expect.stringContaining(note)]);
  });

  it('counts days from 1904 where the workbook does', async () => {
    const row = await rowWith('<c s="1"><v>46097</v></c>', { formats: [14], is1904: true });
    expect(row.record.value).toBe('2030-03-17');
  });

  it.each([
    ['<c t="e"><f>X()</f><v>#N/A</v></c>', 'holds an error'],
    ['<c><f>1+1</f><v></v></c>', 'formula without its result'],
  ])('%s makes its row invalid', async (xml, problem) => {
    expect(await rowWith(xml)).toEqual({
      row: 2,
      name: 'a',
      problem: expect.stringContaining(problem),
    });
  });
});

describe('a workbook', () => {
  const notes = sheetRows([['Read me'], ['Ask before editing']]);

  it('may have its table anywhere on a sheet', async () => {
    const cell = (place, text) => `<c r="${place}" t="str"><v>${text}</v></c>`;
    const Keys = `<row r="3">${cell('AA3', 'key')}${cell('AC3', 'value')}</row><row r="1048576">${cell('AA1048576', 'a')}${cell('AC1048576', '1')}<c r="XFD1048576"/></row>`;
    expect(await read(workbook({ Keys }))).toMatchObject([
      { row: 1_048_576, record: { name: 'a', value: '1' } },
    ]);
  });

  it('is read from its one sheet of keys, and says so', async () => {
    const sheets = { Notes: notes, Empty: '', Keys: table(['a', '1']), Old: table(['b', '2']) };
    expect(await read(workbook(sheets, { hidden: ['Old'] }))).toMatchObject([
      { record: { name: 'a' }, note: expect.stringContaining('Only the sheet') },
    ]);
  });

  it('asks which of two such sheets is meant', async () => {
    const bytes = workbook({ Notes: notes, Live: table(['a', '1']), 'Q&amp;A': table(['b', '2']) });
    expect((await refusalOf(bytes)).kind).toBe('layout');
    const { parts, choices } = await outlineFile(fileIn(bytes), async () => {});
    expect([parts, choices.part]).toEqual([['Notes', 'Live', 'Q&A'], 'Live']);
    expect(pairsIn(await read(bytes, { choices: { part: 'Q&A' } }))).toEqual([['b', '2']]);
  });

  it('streams a long sheet whose strings come last first', async () => {
    const names = Array.from({ length: 20_000 }, (_, at) => `key é ${at}`);
    const strings = names.map((name) => `<si><t>${name}</t></si>`).join('');
    const rows = names.map((_, at) => [
      { xml: `<c t="s"><v>${names.length - 1 - at}</v></c>` },
      'v',
    ]);
    const found = await read(workbook({ Keys: sheetRows([HEADER, ...rows]) }, { strings }));
    expect(found.map(({ record }) => record.name)).toEqual(names.reverse());
  });

  const good = () => workbook({ Keys: table(['a', '1']) });
  const SHEET = 'xl/worksheets/0.xml';

  it.each([
    ['cut off', good().subarray(0, -30), 'damaged or cut off'],
    ['whose XML is not', workbook({ Keys: `${table(['a', '1'])}<row>` }), 'damaged'],
    ['with a string missing', workbook({ Keys: '<row><c t="s"><v>9</v></c></row>' }), 'damaged'],
    ['that is another archive', zipSync({ 'keys.json': strToU8('[]') }), 'no .xlsx workbook'],
    ['without rows', workbook({ Keys: '' }), 'is empty'],
    ['that is too wide', workbook({ Keys: sheetRows([Array(1001).fill('a')]) }), '1,000 columns'],
    ['that would unpack too far', declareSize(good(), SHEET, 64 * MIB), 'unpacks to over 64 MiB'],
    [
      'that repeats one string too often',
      workbook(
        { Keys: '<row><c t="s"><v>0</v></c></row>'.repeat(300) },
        { strings: `<si><t>${'x'.repeat(MIB)}</t></si>` },
      ),
      '256 MiB of text',
    ],
    ['that unpacks further than it says', declareSize(good(), SHEET, 10), 'damaged'],
  ])('%s is refused', async (_, bytes, cause) => {
    expect(await refusalOf(bytes)).toMatchObject({
      kind: 'unreadable',
      message: expect.stringContaining(cause),
    });
  });

  it('of over 25 MiB is refused by its size alone', async () => {
    await expect(rowsOf({ ...fileIn(good()), size: 25 * MIB + 1 })).rejects.toThrow('over 25 MiB');
  });
});
