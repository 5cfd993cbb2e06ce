import { button, expect, field, shownValue, signIn, test, treeRow } from './support';

const phone = { width: 390, height: 844 };
const tablet = { width: 820, height: 1180 };
const desktop = { width: 1280, height: 800 };

const valueField = (page) => field(page, 'Value');

/** A tap that came before the panes had moved would land on the old layout. */
async function resize(page, size) {
  await page.setViewportSize(size);
  const pane = page.getByRole('navigation', { name: /^(Keys|Accounts and namespaces)$/ }).first();
  await expect(pane).toBeVisible({ visible: size !== phone });
}

async function openProfile(page) {
  await treeRow(page, 'CONFIG').click();
  await treeRow(page, 'user').click();
  await treeRow(page, '42').click();
  await treeRow(page, 'user:42:profile').click();
  await expect(shownValue(page, 'Ada')).toBeVisible();
}

test.beforeEach(async ({ page, standIn }) => {
  standIn.main.addNamespace('SESSIONS');
  standIn.main.addNamespace('CONFIG', {
    keys: [
      ['user:42:profile', 'Ada'],
      ['user:42:prefs', 'dark'],
      ['user:7:profile', 'Grace'],
    ],
  });
  await signIn(page, standIn.tokens.readWrite);
});

test('the window’s width decides the panes, and the selection survives each change', async ({
  page,
}) => {
  await openProfile(page);
  const sidebar = page.getByRole('navigation', { name: 'Accounts and namespaces' });
  const tree = page.getByRole('navigation', { name: 'Keys' });

  for (const [width, panes] of [
    [699, 0],
    [700, 1],
    [1099, 1],
    [1100, 2],
  ]) {
    await page.setViewportSize({ width, height: 800 });
    await expect(sidebar.or(tree)).toHaveCount(panes);
    await expect(shownValue(page, 'Ada')).toBeVisible();
  }
  await expect(treeRow(sidebar, 'CONFIG')).toHaveAttribute('aria-current', 'true');
  await expect(treeRow(tree, 'user:42:profile')).toHaveAttribute('aria-current', 'true');
});

test('keys opened from the pane replace each other, so Back still goes up the tree', async ({
  page,
}) => {
  await resize(page, tablet);
  await openProfile(page);
  await treeRow(page, 'user:42:prefs').click();
  await expect(shownValue(page, 'dark')).toBeVisible();

  await resize(page, phone);
  for (const expected of ['user:42:profile', '42', 'user', 'CONFIG']) {
    await button(page, 'Back').click();
    await expect(treeRow(page, expected).last()).toBeVisible();
  }
  await expect(button(page, 'Back')).toHaveCount(0);
});

test('a draft survives rotation and resizing', async ({ page }) => {
  await openProfile(page);
  await button(page, 'Edit').click();
  await valueField(page).fill('Grace');

  for (const size of [{ width: 844, height: 390 }, desktop, tablet, phone]) {
    await page.setViewportSize(size);
    await expect(valueField(page)).toHaveValue('Grace');
    await expect(button(page, 'Review')).toBeInViewport({ ratio: 1 });
  }
});

test('every way out of a draft asks first', async ({ page }) => {
  await resize(page, desktop);
  await openProfile(page);
  await button(page, 'Edit').click();
  await valueField(page).fill('Grace');

  const waysOut = [
    () => treeRow(page, 'user:42:prefs').click(),
    () => treeRow(page, 'SESSIONS').click(),
    () => button(page.getByRole('navigation', { name: 'Keys' }), 'Back').click(),
    () => page.keyboard.press('Escape'),
    () => page.goBack(),
  ];
  for (const leave of waysOut) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(valueField(page)).toHaveValue('Grace');
  }

  await treeRow(page, 'user:42:prefs').click();
  await button(page, 'Discard').click();
  await expect(shownValue(page, 'dark')).toBeVisible();
  await expect(valueField(page)).toHaveCount(0);
});

test('screens have no address, so no key name reaches the browser’s history', async ({ page }) => {
  const address = page.url();
  await openProfile(page);
  expect(page.url()).toBe(address);
  expect(await page.title()).not.toContain('user');

  await page.goBack();
  await expect(treeRow(page, 'user:42:prefs')).toBeVisible();
});

test('a crash in one screen leaves the rest usable', async ({ page, standIn }) => {
  const expiration = Math.floor(Date.now() / 1000) + 3600;
  standIn.main.findNamespace('SESSIONS').put('expiring', 'soon', { expiration });
  await resize(page, desktop);
  await treeRow(page, 'SESSIONS').click();
  // Key Detail is the only screen here that formats a date.
  await page.evaluate(() => {
    Object.assign(Date.prototype, { toLocaleString: null });
  });

  await treeRow(page, 'expiring').click();
  await expect(page.getByText('This screen could not be shown')).toBeVisible();

  await openProfile(page);
});

test('a hit of the Sidebar’s search opens beside its own namespace’s tree', async ({ page }) => {
  await resize(page, desktop);
  const tree = page.getByRole('navigation', { name: 'Keys' });
  await treeRow(page, 'SESSIONS').click();
  await button(page, 'Search all namespaces').click();
  await field(page, 'Search for').fill('profile');
  await treeRow(page, 'user:42:profile').click();
  await expect(tree.getByRole('heading', { name: 'CONFIG' })).toBeVisible();
  await expect(treeRow(tree, 'user:42:profile')).toHaveAttribute('aria-current', 'true');

  await page.keyboard.press('Escape');
  await expect(field(page, 'Search for')).toHaveValue('profile');
  await treeRow(page.getByRole('main'), 'user:42:profile').click();
  await button(tree, '+ Key').click();
  await expect(field(page, 'Key name')).toHaveValue('user:42:');
  await expect(tree.getByRole('heading', { name: 'CONFIG' })).toBeVisible();
});
