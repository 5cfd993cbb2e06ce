import { readFile } from 'node:fs/promises';
import {
  bulkAction,
  button,
  expect,
  expectAccessible,
  expectHeading,
  openTreeAsPro,
  pickImport,
  test,
} from './support';

async function choose(page, row, option) {
  await button(page, row).click();
  await page.getByRole('dialog').getByRole('button', { name: option, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function confirmImport(page) {
  await button(page, /^Confirm: import/).click();
  await expectHeading(page, 'Done');
  await button(page, 'Close').last().click();
}

const keysOf = (namespace) =>
  [...namespace.snapshot()].map(([name, { bytes, metadata, expiration }]) => [
    name,
    Buffer.from(bytes).toString(),
    metadata,
    expiration,
  ]);

test("Excel's CSV is mapped, and the choices outlast Cancel and a rotation", async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('LINKS');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'LINKS');
  const csv =
    'Short link;Target;Campaign;Valid until\r\n/a;https://x.example;Frühling;03/04/2037\r\n';
  await pickImport(page, Buffer.from(csv, 'latin1'));

  await expect(page.getByRole('alert').filter({ hasText: 'not UTF-8' })).toBeVisible();
  await choose(page, 'Encoding: UTF-8', 'Windows-1252');
  await choose(page, 'Campaign: Leave out', 'Field of the metadata');
  await page.getByRole('textbox', { name: 'Key prefix' }).fill('go:');
  await expect(button(page, 'Review')).toBeDisabled();
  await page.getByRole('radio', { name: 'Day first' }).click();
  const sample = page.getByRole('group', { name: /^go:\/a, https:.*"Campaign":"Frühling"/ });
  await expect(sample).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Review').dblclick();
  await button(page, 'Cancel').click();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(sample).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);

  await button(page, 'Review').click();
  await confirmImport(page);
  await expect(button(page, 'Review')).toBeHidden();
  expect(keysOf(namespace)).toEqual([
    ['go:/a', 'https://x.example', '{"Campaign":"Frühling"}', Date.UTC(2037, 3, 3) / 1000],
  ]);
});

test('two pasted columns leave metadata and expirations as they are', async ({ page, standIn }) => {
  const expiration = Math.floor(Date.now() / 1000) + 3600;
  const namespace = standIn.main.addNamespace('LINKS');
  namespace.put('/a', 'old', { metadata: '{"v":1}', expiration });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'LINKS');

  await bulkAction(page, 'Paste rows');
  await page.getByRole('textbox', { name: 'Rows' }).fill('/a\t007\n/b\t"hi"\n');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Review').click();
  await confirmImport(page);
  expect(keysOf(namespace)).toEqual([
    ['/a', '007', '{"v":1}', expiration],
    ['/b', '"hi"', null, null],
  ]);
});

test('a plain workbook needs no step, and a question far down a file opens it', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('LINKS');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'LINKS');
  await pickImport(page, await readFile('packages/core/test/workbooks/libreoffice.xlsx'));
  await expect(button(page, 'Confirm: import 7 keys')).toBeVisible();
  await button(page, 'Cancel').click();

  await pickImport(page, `key,value,expiration\n${'a,1,\n'.repeat(300)}b,2,03/04/2037\n`);
  await page.getByRole('radio', { name: 'Month first' }).click();
  await button(page, 'Review').click();
  await expect(button(page, 'Confirm: import 2 keys')).toBeVisible();
});
