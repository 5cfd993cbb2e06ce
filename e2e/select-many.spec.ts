import { readFile } from 'node:fs/promises';
import {
  button,
  expect,
  expectAccessible,
  expectHeading,
  field,
  namespaceRow,
  numberedKeys,
  shownText,
  signIn,
  test,
  treeRow,
  giveLicence,
} from './support';

const tick = (page, name) => treeRow(page, name, 'checkbox');
const confirm = (page) => page.getByRole('button', { name: /^Confirm/ });

test.beforeEach(async ({ page, standIn }) => {
  const names = ['a:1', 'a:2', 'b:1', 'b:old', 'old'];
  standIn.main.addNamespace('OTHER');
  standIn.main.addNamespace('KEYS', { keys: names.map((name) => [name, `value of ${name}`]) });
  await giveLicence(page);
  await signIn(page, standIn.tokens.readWrite);
  await namespaceRow(page, 'KEYS').click();
});

test('deletes the rows picked from several branches, and no others', async ({ page, standIn }) => {
  await treeRow(page, 'old').click({ delay: 700 });
  await treeRow(page, 'a').click();
  await tick(page, 'a:2').click();
  await expect(page.getByText('2 selected').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Actions').click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await button(page, 'Cancel').click();
  await expect(tick(page, 'a:2')).toBeChecked();

  await button(page, 'Actions').click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await expect(confirm(page)).toHaveAccessibleName(/^Confirm: delete 2 keys in /);
  await confirm(page).click();
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  expect(standIn.main.findNamespace('KEYS').names()).toEqual(['a:1', 'b:1', 'b:old']);

  await button(page, 'Close').last().click();
  await expect(treeRow(page, 'a:1')).toBeVisible();
  await expect(treeRow(page, 'a:2')).toBeHidden();
});

async function selectTwo(page) {
  await treeRow(page, 'old').click({ delay: 700 });
  await treeRow(page, 'a').click();
  await tick(page, 'a:2').click();
  await button(page, 'Actions').click();
}

test('copies the picked rows, and offers no Verify of all the others', async ({
  page,
  standIn,
}) => {
  await selectTwo(page);
  await button(page, 'Copy').click();
  await namespaceRow(page, 'OTHER').click();
  await button(page, 'Confirm: copy 2 keys').click();
  await expectHeading(page, 'Done');
  await expect(button(page, 'Verify')).toBeHidden();
  const source = standIn.main.findNamespace('KEYS');
  expect([...standIn.main.findNamespace('OTHER').snapshot()]).toEqual([
    ['a:2', source.get('a:2')],
    ['old', source.get('old')],
  ]);
});

test('changes the expiration of the picked rows, and keeps a typed TTL', async ({
  page,
  standIn,
}) => {
  await selectTwo(page);
  await button(page, 'Change expiration').click();
  await field(page, 'TTL seconds').fill('7200');
  await page.keyboard.press('Escape');
  await button(page, 'Actions').click();
  await button(page, 'Change expiration').click();
  await expect(field(page, 'TTL seconds')).toHaveValue('7200');
  await button(page, 'Review').click();
  await button(page, 'Confirm: update 2 keys').click();
  await expectHeading(page, 'Done');
  const expiring = [...standIn.main.findNamespace('KEYS').snapshot()]
    .filter(([, { expiration }]) => expiration !== null)
    .map(([name, { expiration }]) => [name, expiration]);
  const inTwoHours = expect.closeTo(Date.now() / 1000 + 7200, -2);
  expect(expiring).toEqual([
    ['a:2', inTwoHours],
    ['old', inTwoHours],
  ]);
});

test('exports all the hits of a search', async ({ page }) => {
  await button(page, 'Search').click();
  await page.getByRole('textbox', { name: 'Search for' }).fill('old');
  await expect(page.getByText('2 matches in 5 keys')).toBeVisible();
  await button(page, 'Select results').click();
  await button(page, 'Select all').click();
  await button(page, 'Actions').click();
  await button(page, 'Export').click();

  const download = page.waitForEvent('download');
  await confirm(page).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toEqual([
    { key: 'b:old', value: 'value of b:old' },
    { key: 'old', value: 'value of old' },
  ]);
});

test('whole branches go in one run, loaded or not', async ({ page, standIn }) => {
  const namespace = standIn.main.findNamespace('KEYS');
  for (const key of [...numberedKeys('b:', 1100), ['b/late', 'v']]) namespace.put(...key);
  await button(page, 'Refresh keys').click();
  await expect(button(page, 'b, 998+ keys')).toBeVisible();
  await treeRow(page, 'a').click({ delay: 700 });
  await tick(page, 'b').click();
  await expect(shownText(page, '2 whole branches selected')).toBeVisible();
  await expect(shownText(page, 'Select all leaves out the rows that are not loaded')).toBeVisible();
  await expectAccessible(page);
  await treeRow(page, 'a').click();
  await expect(tick(page, 'a:1')).toBeChecked();

  await button(page, 'Actions').click();
  await button(page, 'Delete').click();
  await button(page, 'Confirm: delete 1,105 keys').click();
  await expectHeading(page, 'Done');
  expect(namespace.names()).toEqual(['old']);
});

test('narrowing a search drops the hidden hits from the selection', async ({ page }) => {
  await button(page, 'Search').click();
  await field(page, 'Search for').fill('old');
  await treeRow(page, 'old').last().click({ delay: 700 });
  await button(page, 'Select all').click();
  await expect(shownText(page, '2 selected')).toBeVisible();
  await field(page, 'Search for').fill(':old');
  await expect(shownText(page, '1 selected')).toBeVisible();
  await field(page, 'Search for').fill('old');
  await expect(tick(page, 'old')).not.toBeChecked();
});
