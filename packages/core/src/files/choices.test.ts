import { describe, expect, it } from 'vitest';
import { fileIn, pairsIn, read, record, refusalOf, rowsOf } from '../../test/support/files';
import { sheetRows, workbook } from '../../test/support/workbook';
import { assignRole, needsChoices, outlineFile, readKeyNames } from '..';

const outline = (content, options?) => outlineFile(fileIn(content, options), async () => {});
const rolesIn = ({ choices }) => choices.columns.map(({ name, role }) => `${name}: ${role}`);
const seconds = (iso) => Date.parse(iso) / 1000;

it.each([
  ['[{"key":"a","value":"1","note":"x"}]', false],
  ['{"a":"1"}', false],
  ['key,value,\na,1,', false],
  ['key,value,owner\na,1,web', true],
  ['from,to\n/a,/b', true],
  ['["a"]', true],
  [Buffer.from('key,value\né,1', 'latin1'), true],
])('whether %j leaves something to choose is %s', async (content, expected) => {
  expect(await needsChoices(fileIn(content), async () => {})).toBe(expected);
});

describe('columns that the user maps', () => {
  const table = 'Short link;Target;Status;Campaign\n/a;https://x.example;301;Spring\n/b;/c;302;\n';

  async function readWith(roles, others = {}) {
    const names = ['Short link', 'Target', 'Status', 'Campaign'];
    const columns = names.map((name, at) => ({ name, role: roles[at], asJson: name === 'Status' }));
    return read(table, { choices: { columns, ...others } });
  }

  it('come with a guess, examples and the first rows', async () => {
    const found = await outline(table);
    expect(rolesIn(found)).toEqual([
      'Short link: key',
      'Target: value',
      'Status: null',
      'Campaign: null',
    ]);
    expect(found.examples.slice(2)).toEqual([['301', '302'], ['Spring']]);
    expect(pairsIn(found.tryOut({ ...found.choices, keyPrefix: 'go:' }).rows)).toEqual([
      ['go:/a', 'https://x.example'],
      ['go:/b', '/c'],
    ]);
  });

  it('make one JSON value or metadata object of several', async () => {
    const rows = await readWith(['key', 'value-field', 'value-field', 'metadata-field'], {
      keyPrefix: 'go:',
    });
    expect(rows).toEqual([
      {
        row: 2,
        record: record({
          name: 'go:/a',
          value: '{"Target":"https://x.example","Status":301}',
          metadata: '{"Campaign":"Spring"}',
        }),
        keeps: { metadata: 'otherFields', expiration: true },
      },
      {
        row: 3,
        record: record({ name: 'go:/b', value: '{"Target":"/c","Status":302}' }),
        keeps: { metadata: 'otherFields', expiration: true },
      },
    ]);
  });

  it('hold a column that is read as JSON to being JSON', async () => {
    const columns = [
      { name: 'key', role: 'key' },
      { name: 'n', role: 'value-field', asJson: true },
    ];
    expect(pairsIn(await read('key,n\na,TRUE\nb,007', { choices: { columns } }))).toEqual([
      ['a', '{"n":true}'],
      ['b', expect.stringContaining('not valid JSON')],
    ]);
  });

  it.each([
    [[null, 'value', null, null], 'holds the key'],
    [['key', null, null, 'metadata-field'], 'holds the value'],
    [['key', 'value', 'value-field', null], 'the same thing'],
  ])('are refused as %j', async (roles, problem) => {
    await expect(readWith(roles)).rejects.toThrow(problem);
  });

  it('give up a role to the column that takes it', async () => {
    const { columns } = (await outline(table)).choices;
    const rolesAfter = (at, role) => assignRole(columns, at, role).map((column) => column.role);
    expect(rolesAfter(2, 'key')).toEqual([null, 'value', 'key', null]);
    expect(rolesAfter(2, 'value-field')).toEqual(['key', null, 'value-field', null]);
  });

  it('can be cancelled while they are guessed, which closes the file', async () => {
    const file = fileIn(`[${Array(30_000).fill('{"k":"a","v":"1"}')}]`);
    await expect(outlineFile(file, () => Promise.reject(new Error('Stop')))).rejects.toThrow(
      'Stop',
    );
    expect(file.openReads()).toBe(0);
  });
});

describe('another script’s backup', () => {
  const readAsGuessed = async (content) => {
    expect((await refusalOf(content)).kind).toBe('layout');
    return read(content, { choices: (await outline(content)).choices });
  };

  it('is mapped by the same step, with every token as written', async () => {
    const content = `{"items":[
      {"name":9007199254740993,"data":{"n":1.10},"expires_at":1900000000,"meta":{ "id": 1.0 }},
      {"name":"b","data":"//4AgA==","encoding":"base64","expires_at":0},
      {"name":"c","data":null}]}`;
    expect(await readAsGuessed(content)).toMatchObject([
      {
        record: {
          name: '9007199254740993',
          value: '{"n":1.10}',
          expiration: 1_900_000_000,
          metadata: '{"id":1.0}',
        },
      },
      { record: { name: 'b', value: '//4AgA==', base64: true, expiration: null } },
      { name: 'c', problem: 'The row has no value' },
    ]);
  });

  it('does not lose a TTL under a name that wrangler would ignore', async () => {
    expect(await readAsGuessed('{"key":"a","value":"1","ttl":600}\n'.repeat(2))).toMatchObject([
      { record: { ttl: 600 }, keeps: { metadata: true } },
      { record: { ttl: 600 } },
    ]);
  });

  it('shows a field that only its last record has', async () => {
    const content = `[${'{"name":"a","value":"1"},'.repeat(20_000)}{"name":"z","value":"1","expiration":1900000000}]`;
    expect((await outline(content)).examples[2]).toEqual(['1900000000']);
    expect((await readAsGuessed(content)).at(-1).record.expiration).toBe(1_900_000_000);
  });

  it('is no mapping where it is wrangler’s, so that it still keeps nothing', async () => {
    const bytes = Buffer.from('\ufeff[{"key":"a","value":"1"}]', 'utf16le');
    const found = await outline(bytes, { choices: { encoding: 'utf-16le' } });
    expect(await read(bytes, { choices: found.choices })).toEqual([{ row: 1, record: record() }]);
    expect(found.tryOut(found.choices).rows).toEqual([{ row: 1, record: record() }]);
  });
});

describe('an expiration in a cell', () => {
  const tableOf = (...dates) =>
    `key;value;expiration\n${dates.map((date) => `a;1;${date}\n`).join('')}`;
  const expirationsIn = (rows) => rows.map((row) => row.problem ?? row.record.expiration);

  it.each([
    ...[
      '1900000000',
      ' 1900000000.0 ',
      '2030-03-17T17:46:40.123Z',
      '2030-03-17 19:46:40+02:00',
    ].map((text) => [text, '17:46:40', false]),
    ['Sun, 17 Mar 2030 17:46:40 GMT', '17:46:40', false],
    ['2030-03-17 12:16:40 -0530', '17:46:40', false],
    ['3/17/30 5:46 PM', '17:46:00', true],
    ['3/17/2030, 12:05:00 AM', '00:05:00', true],
    ...['2030-03-17', '2030/3/17', '17/03/2030', '17.03.2030', '17-Mar-30', 'March 17, 2030'].map(
      (text) => [text, '00:00:00', true],
    ),
  ])('%j is 17 March 2030 at %s', async (text, time, isAssumed) => {
    const [{ record, note }] = await read(tableOf(text));
    expect(record.expiration).toBe(seconds(`2030-03-17T${time}Z`));
    expect(note).toEqual(isAssumed ? expect.stringContaining('UTC') : undefined);
  });

  it.each([
    ['1900000000000', 'not milliseconds'],
    ['47559', 'spreadsheet date'],
    ['1.9E+09', 'or a date'],
    ['2030-02-30', 'or a date'],
    ['13/13/2030', 'or a date'],
    ['2030-03-17 25:00', 'or a date'],
    ['2030-03-17 10:00 CET', 'or a date'],
    ['2040-01-01', '2038'],
  ])('%j is invalid', async (text, cause) => {
    expect(expirationsIn(await read(tableOf(text)))).toEqual([expect.stringContaining(cause)]);
  });

  it('asks for the order of day and month', async () => {
    const content = tableOf('03/04/2027');
    expect(await refusalOf(content)).toMatchObject({
      kind: 'date-order',
      message: expect.stringContaining('03/04/2027'),
    });
    const found = await outline(content);
    expect(found.tryOut(found.choices).dateQuestion).toContain('03/04/2027');
    for (const [dateOrder, day] of [
      ['day-first', '2027-04-03'],
      ['month-first', '2027-03-04'],
    ]) {
      expect(expirationsIn(await read(content, { choices: { dateOrder } }))).toEqual([
        seconds(day),
      ]);
    }
  });

  it('asks too where rows disagree about it', async () => {
    const content = tableOf('03/04/2027', '31/01/2027', '01/31/2027');
    expect((await refusalOf(content)).kind).toBe('date-order');
  });

  it('takes the order from another row, however far down, and gives each row once', async () => {
    const blanks = Array(60_000).fill('');
    const rows = await read(tableOf(...blanks, '03/04/2027', ...blanks, '31/01/2027'));
    expect(expirationsIn(rows).filter(Boolean)).toEqual([
      seconds('2027-04-03'),
      seconds('2027-01-31'),
    ]);
    expect([rows.length, rows.every(({ row }, at) => row === at + 2)]).toEqual([120_002, true]);

    const found = await outline(tableOf('03/04/2027', '31/01/2027'));
    const { rows: sample, dateQuestion } = found.tryOut(found.choices);
    expect([sample[0].record.expiration, dateQuestion]).toEqual([seconds('2027-04-03'), null]);
  });
});

describe('the names in a file', () => {
  const namesIn = (content, options?) => rowsOf(fileIn(content, options), readKeyNames);

  it.each([
    '["a","b,c"]',
    '[{"name":"a","expiration":1},{"name":"b,c"}]',
    '[{"key":"a","value":"1"},{"key":"b,c","value":null}]',
    '{"result":[{"name":"a"},{"name":"b,c"}],"success":true}',
    '{"a":"1","b,c":null}',
    '"a"\n"b,c"\n',
    'Key\r\na\r\n\r\n"b,c"\r\n',
    'name,owner\na,x\n"b,c",y\n',
    'value,key\n1,a\n2,"b,c"\n',
    workbook({ Names: sheetRows([['a'], ['b,c']]) }),
  ])('are found in case %#', async (content) => {
    expect(await namesIn(content)).toEqual(
      ['a', 'b,c'].map((name) => ({ row: expect.any(Number), name })),
    );
  });

  it('are whole lines where few hold a comma, and no list to import', async () => {
    const names = ['user:1', 'user:2', 'size:1,50', 'user:3', '🐀'];
    expect((await namesIn(names.join('\n'))).map(({ name }) => name)).toEqual(names);
    expect((await refusalOf(names.join('\n'))).kind).toBe('names');
  });

  it('leave out what is no name', async () => {
    expect((await namesIn('["a",7,".."]')).map(({ problem }) => problem)).toEqual([
      undefined,
      expect.stringContaining('no "name"'),
      expect.stringContaining('cannot be named'),
    ]);
  });

  it('are not guessed among several columns', async () => {
    const content = 'Short link,Target\n/a,/b\n';
    await expect(namesIn(content)).rejects.toMatchObject({ kind: 'layout' });
    const choices = { ...(await outline(content)).choices, keyPrefix: 'go:' };
    expect(await namesIn(content, { choices })).toEqual([{ row: 2, name: 'go:/a' }]);
  });
});
