import {
  bulkAction,
  button,
  downloadAfter,
  expect,
  expectAccessible,
  expectHeading,
  field,
  openTreeAsPro,
  pickImport,
  previewRow,
  storedText,
  tally,
  test,
  treeRow,
  turnOption,
} from './support';

const MIRROR = 'Also delete keys that are not in the file';
const written = (standIn) => standIn.requests('write').flatMap(({ keys }) => keys);

test('a host is replaced in values, but not where that breaks JSON or in binary', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: [
      ['config', '{"origin":"https://old.example/app"}', { metadata: '{"v":1}' }],
      ['link:a', 'https://old.example/a'],
      ['link:b', 'https://other.example/b'],
      ['logo', Buffer.from('\xff\xd8old.example', 'latin1')],
    ],
  });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await bulkAction(page, 'Replace in values');
  await field(page, 'Find').fill('old.(example');
  await field(page, 'Replace with').fill('new."$1');
  await page.getByRole('switch', { name: 'Regular expression' }).click();
  await button(page, 'Review').click();
  await expect(page.getByText(/Not a valid pattern/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Find').fill('old.(example)');
  await button(page, 'Review').dblclick();

  await expect(tally(page, 'Breaks JSON: 1')).toBeVisible();
  await expect(tally(page, 'config')).not.toBeChecked();
  await expect(page.getByText('1 binary value is skipped.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel').click();

  await bulkAction(page, 'Replace in values');
  await expect(field(page, 'Find')).toHaveValue('old.(example)');
  await field(page, 'Replace with').fill('new.$1');
  await button(page, 'Review').click();
  await expect(
    previewRow(page, 'link:a, Changed, https://old.example/a → https://new'),
  ).toBeVisible();
  await button(page, 'Confirm: replace in 2 keys').dblclick();
  await expectHeading(page, 'Done');
  expect(written(standIn)).toEqual(['config', 'link:a']);
  expect(storedText(namespace, 'config')).toBe('{"origin":"https://new.example/app"}');
  await button(page, 'Close').click();

  await bulkAction(page, 'Set a field');
  await page.getByRole('radio', { name: 'In metadata' }).click();
  await field(page, 'Path').fill('v');
  await field(page, 'JSON value').fill('2');
  await expectAccessible(page);
  await button(page, 'Review').click();
  await expect(previewRow(page, 'config, Changed, {"v":1} → {"v":2}')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm: update 4 keys').click();
  await expectHeading(page, 'Done');
  expect(namespace.get('logo').metadata).toBe('{"v":2}');
});

test('what a search of values finds can be replaced from there', async ({ page, standIn }) => {
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: ['old.example', 'other'].map((value, at) => [`k${at}`, value]),
  });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await button(page, 'Search').click();
  await page.getByRole('radio', { name: 'Values' }).click();
  await field(page, 'Search for').fill('old');
  await button(page, 'Search 2 values').click();
  await button(page, 'Replace in values').click();
  await expect(field(page, 'Find')).toHaveValue('old');
  await field(page, 'Replace with').fill('new');
  await button(page, 'Review').click();
  await button(page, 'Confirm: replace in 1 key').click();
  await expectHeading(page, 'Done');
  expect(storedText(namespace, 'k0')).toBe('new.example');
});

test('a branch is restored from its CSV export, which an incomplete one cannot do', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: [
      ['a:1', '=1+1', { metadata: '{"v":1}', expiration: 2_000_000_000 }],
      ['a:2', 'two'],
      ['b', 'outside'],
    ],
  });
  const before = namespace.snapshot();
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await treeRow(page, 'a').click();
  await bulkAction(page, 'Export as CSV');
  const { name, text } = await downloadAfter(page, 'Confirm: export 2 keys');
  expect(name).toMatch(/^CONFIG-.*\.csv$/);
  await button(page, 'Close').click();
  namespace.put('a:1', 'changed');
  namespace.put('a:3', 'extra');

  await pickImport(page, text, { name: name.replace('.csv', '-incomplete.csv') });
  await button(page, 'Options').click();
  await expect(page.getByRole('switch', { name: MIRROR })).toBeDisabled();
  await button(page, 'Cancel').click();

  await pickImport(page, text, { name });
  await expect(button(page, 'Confirm: import 1 key')).toBeEnabled();
  await turnOption(page, MIRROR);
  await expect(previewRow(page, 'a:3, Delete, extra')).toBeVisible();
  await expectAccessible(page);
  await turnOption(page, MIRROR);
  await expect(button(page, 'Confirm: import 1 key')).toBeEnabled();
  await expect(previewRow(page, 'a:3')).toBeHidden();
  await turnOption(page, MIRROR);
  await button(page, 'Confirm: import 1 key, delete 1').click();
  await expectHeading(page, 'Done');
  expect(namespace.snapshot()).toEqual(before);
});

test('a namespace is compared with a spreadsheet, and synced from it', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('LINKS', {
    keys: [
      ['/a', 'https://example.com/old', { metadata: '{"v":1}' }],
      ['/b', 'https://example.com/b'],
    ],
  });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'LINKS');
  await button(page, 'More').click();
  await button(page, 'Compare').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Compare with a file').click();
  const rows = 'Short link;Target\n/a;https://example.com/new\n/b;https://example.com/b\n';
  await (
    await chooser
  ).setFiles({ name: 'links.csv', mimeType: 'text/csv', buffer: Buffer.from(rows) });
  await button(page, 'Compare').click();
  await expect(page.getByText('1 key differs')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sync 1 key to target').click();
  await button(page, 'Confirm: sync 1 key').click();
  await expectHeading(page, 'Done');
  expect(storedText(namespace, '/a')).toBe('https://example.com/new');
  expect(namespace.get('/a').metadata).toBe('{"v":1}');
});

test('a list of names selects or deletes its keys, and writes nothing by itself', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: ['a', 'b', 'c', 'd'].map((name) => [name, 'v']),
  });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await pickImport(page, '[{"name":"a"},{"name":"b"},{"name":"gone"}]');
  await expect(page.getByText('This is a list of names')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Select these keys').click();
  await expect(page.getByText('2 selected')).toBeVisible();
  expect(written(standIn)).toEqual([]);
  await button(page, 'Done').click();

  await pickImport(page, 'ann;c\nbob;d\n', { action: 'Delete from a file' });
  await button(page, /^Key names: /).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Column 2', exact: true }).click();
  await expectAccessible(page);
  await button(page, 'Delete these keys').click();
  await button(page, 'Confirm: delete 2 keys').click();
  await expectHeading(page, 'Done');
  expect(namespace.names()).toEqual(['a', 'b']);
});
