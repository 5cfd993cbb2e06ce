import type { Page } from '@playwright/test';
import {
  addToken,
  button,
  connectionMode,
  expect,
  expectAccessible,
  namespaceRow,
  pasteToken,
  signIn,
  signOut,
  test,
} from './support';

const accountRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

test.beforeEach(({ standIn }) => {
  standIn.main.addNamespace('CONFIG');
  standIn.second.addNamespace('PRICES', { jurisdiction: 'eu', mode: 'instant' });
});

test('accounts of many sign-ins appear once each, with the strongest access', async ({
  page,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readOnly);
  await addToken(page, standIn.tokens.secondAccount);
  await expect(accountRow(page, 'Fernway Outdoor')).toContainText('Read-only');
  await expect(namespaceRow(page, 'PRICES')).toHaveAccessibleName('PRICES, EU, Instant');

  await button(page, 'Settings').click();
  await addToken(page, standIn.tokens.readWrite);
  await expect(namespaceRow(page, 'CONFIG')).toHaveCount(1);
  await expect(page.getByRole('button', { name: '+ Namespace' })).toHaveCount(2);

  await signOut(page, 'Wholesale');
  await button(page, 'Back').click();
  await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
  await expect(accountRow(page, 'Fernway Wholesale')).toBeHidden();
});

test('a token that dies marks only its own account, until it is replaced', async ({
  page,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readWrite);
  await addToken(page, standIn.tokens.secondAccount);
  standIn.credentials.get(standIn.tokens.secondAccount)!.status = 'revoked';
  await button(page, 'Reload accounts').click();
  await expect(accountRow(page, 'Fernway Wholesale')).toContainText('Signed out');
  await expect(connectionMode(page)).toHaveText('Read/Write');

  await button(page, 'Sign in again').click();
  await page
    .getByLabel('API token', { exact: true })
    .fill(standIn.addToken([[standIn.second, 'write']]));
  await button(page, 'Connect').click();
  await expect(page.getByRole('button', { name: '+ Namespace' })).toHaveCount(2);
  await button(page, 'Settings').click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toHaveCount(2);
});

test('an account that fails to load says why, beside the others, and can be retried', async ({
  page,
  standIn,
}) => {
  const mend = standIn.inject(
    { kind: 'error', status: 400, code: 10001, message: 'service temporarily unavailable' },
    { on: ({ target }) => target.includes(standIn.second.id), times: Infinity },
  );
  await signIn(page, standIn.tokens.bothAccounts);
  await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Cloudflare');

  mend();
  await button(page, 'Try again').click();
  await expect(namespaceRow(page, 'PRICES')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('1,000 namespaces are all listed, drawn a screenful at a time, and filtered', async ({
  page,
  standIn,
}) => {
  for (let n = 1000; n < 1999; n++) standIn.main.addNamespace(`tenant-${n}`);
  await signIn(page, standIn.tokens.bothAccounts);
  await expect(accountRow(page, 'Fernway Outdoor')).toContainText('1,000 namespaces');
  expect(await page.getByRole('button', { name: /^tenant-/ }).count()).toBeLessThan(100);

  const filter = page.getByLabel('Go to');
  await namespaceRow(page, 'CONFIG').hover();
  await page.mouse.wheel(0, 20_000);
  await expect(namespaceRow(page, 'CONFIG')).not.toBeInViewport();
  // The first letter scrolls the list back to its top, which must leave the field its focus.
  await filter.pressSequentially('tenant-19', { delay: 100 });
  await expect(filter).toHaveValue('tenant-19');
  await expect(namespaceRow(page, 'tenant-1900')).toBeInViewport();

  await filter.clear();
  await accountRow(page, 'Fernway Outdoor').click();
  await expect(namespaceRow(page, 'PRICES')).toBeInViewport();

  await filter.fill('NT-1998');
  await expect(namespaceRow(page, 'tenant-1998')).toBeInViewport();
  await expect(namespaceRow(page, 'PRICES')).toBeHidden();

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByText('Choose a namespace')).toBeVisible();
  await expect(filter).toHaveValue('NT-1998');
  await filter.fill('nothing');
  await expect(page.getByText('No namespace matches')).toBeVisible();
});

test('the demo needs no network, and leaves nothing behind', async ({ page, standIn }) => {
  await page.goto('/');
  const requested: string[] = [];
  page.on('request', (request) => {
    if (!['script', 'image'].includes(request.resourceType())) requested.push(request.url());
  });

  await button(page, 'Try the demo').click();
  await namespaceRow(page, 'PLAYGROUND').click();
  await expect(page.getByRole('button', { name: /^user/ })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Leave the demo').click();
  expect(requested).toEqual([]);

  await pasteToken(page, standIn.tokens.readWrite);
  await expect(accountRow(page, 'Fernway Outdoor')).toContainText('1 namespace');
  await namespaceRow(page, 'CONFIG').click();
  await expect(page.getByText('No keys in this namespace')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the account screens are accessible in ${colorScheme} mode`, async ({ page, standIn }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
    await expectAccessible(page);

    await pasteToken(page, 'not-a-token');
    await expect(page.getByRole('alert')).toBeVisible();
    await expectAccessible(page);

    await signIn(page, standIn.tokens.mixed);
    await expectAccessible(page);
    await button(page, '+ Namespace in Fernway Outdoor').click();
    await expectAccessible(page);
    await button(page, 'Close').click();
    await button(page, 'Settings').click();
    await expectAccessible(page);
  });
}
