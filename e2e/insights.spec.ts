import { button, expect, expectAccessible, numberedKeys, openTree, test, treeRow } from './support';

test('charts the largest branches and expiry, and each bar opens its keys', async ({
  page,
  standIn,
}) => {
  const expiration = Math.floor(Date.now() / 1000) + 600;
  standIn.main.addNamespace('KEYS', {
    keys: [
      ...numberedKeys('cache:', 400),
      ...numberedKeys('session:', 100).map((key) => [...key, { expiration }]),
      ...numberedKeys('user:', 1500),
    ],
  });
  await openTree(page, standIn.tokens.readWrite, 'KEYS');
  await button(page, 'More').click();
  await button(page, 'Insights').click();
  await expect(button(page, 'user, 500+ keys, 50%')).toBeVisible();
  await expect(page.getByText('Not every key is counted')).toBeVisible();
  await expect(button(page, 'Never, 900+ keys')).toBeVisible();
  await button(page, 'Load All').click();
  await expect(button(page, 'user, 1,500 keys, 75%')).toBeVisible();
  await expect(page.getByText('Not every key is counted')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Within an hour, 100 keys, 5%').click();
  await expect(page.getByText('100 matches in 2,000 keys')).toBeVisible();
  await expect(treeRow(page, 'session:100000')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'cache, 400 keys, 20%').click();
  await expect(treeRow(page, 'cache:100000')).toBeVisible();
});
