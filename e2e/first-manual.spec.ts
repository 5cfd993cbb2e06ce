// Whatever follows the manual of release 1.0.0 keeps working. These are its steps, in its words.

import {
  bulkAction,
  button,
  confirm,
  expect,
  field,
  namespaceRow,
  openTree,
  openTreeAsPro,
  reviewAndConfirm,
  shownText,
  storedText,
  test,
  treeRow,
} from './support';

async function choose(page, menu, item) {
  await button(page, menu).click();
  await page.getByRole('dialog').getByRole('button', { name: item }).click();
}

test('a key is created, edited, flipped, renamed and deleted', async ({ page, standIn }) => {
  const namespace = standIn.main.addNamespace('CONFIG', { keys: [['other', '1']] });
  await openTree(page, standIn.tokens.readWrite, 'CONFIG');
  await button(page, '+ Key').click();
  await field(page, 'Key name').fill('flags');
  await field(page, 'Value').fill('{"beta":false}');
  await reviewAndConfirm(page);

  await field(page, 'Filter by prefix').fill('flags');
  await field(page, 'Filter by prefix').press('Enter');
  await button(page, 'Edit').click();
  await field(page, 'Metadata').fill('{"by":"me"}');
  await reviewAndConfirm(page);

  await page.getByRole('tab', { name: 'Tree' }).click();
  await button(page, 'beta: false').click();
  await button(page, 'Set to true').click();
  await confirm(page);
  expect(storedText(namespace, 'flags')).toBe('{"beta":true}');
  expect(namespace.get('flags').metadata).toBe('{"by":"me"}');

  await choose(page, 'Key actions', 'Rename');
  await page.getByRole('dialog').getByRole('textbox').fill('switches');
  await reviewAndConfirm(page);
  await button(page, 'Delete').click();
  await confirm(page);
  expect(namespace.names()).toEqual(['other']);
  await button(page, 'Undo').click();
  await button(page, /^Confirm/).click();
  await expect.poll(() => namespace.names()).toEqual(['other', 'switches']);
});

test('More refreshes a tree and charts it, and a bar leads to its keys', async ({
  page,
  standIn,
}) => {
  const keys = ['user:1', 'user:2', 'cart:1', 'cart:2'].map((name) => [name, '1']);
  const namespace = standIn.main.addNamespace('CONFIG', { keys });
  await openTree(page, standIn.tokens.readWrite, 'CONFIG');
  await expect(treeRow(page, 'user')).toBeVisible();
  namespace.put('theirs', '1');
  await choose(page, 'More', /^Refresh/);
  await expect(treeRow(page, 'theirs')).toBeVisible();

  await choose(page, 'More', /^Insights/);
  await button(page, /^user/).click();
  await expect(treeRow(page, 'user:2')).toBeVisible();
});

test('a namespace is moved: copied, verified and then deleted', async ({ page, standIn }) => {
  standIn.main.addNamespace('OLD', { keys: [['k', 'v', { metadata: '{"n":1}' }]] });
  const target = standIn.main.addNamespace('NEW');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'OLD');
  await button(page, 'Bulk actions').click();
  for (const action of ['Export', 'Import', 'Copy', 'Change expiration']) {
    await expect(button(page, action)).toBeVisible();
  }
  await page.keyboard.press('Escape');

  await bulkAction(page, 'Copy');
  await treeRow(page.getByRole('dialog'), 'NEW').click();
  await button(page, /^Confirm/).click();
  await button(page, 'Verify').click();
  await expect(shownText(page, 'Identical')).toBeVisible();
  expect(target.get('k').metadata).toBe('{"n":1}');

  while (!(await namespaceRow(page, 'OLD').isVisible())) await page.keyboard.press('Escape');
  await choose(page, 'Actions for OLD', /^Delete/);
  await page.getByRole('textbox').last().fill('OLD');
  await button(page, /^Confirm/).click();
  await expect(namespaceRow(page, 'NEW')).toBeVisible();
  await expect(namespaceRow(page, 'OLD')).toBeHidden();
});
