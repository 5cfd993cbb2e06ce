import type { Page } from '@playwright/test';
import {
  button,
  expect,
  goTo,
  namespaceRow,
  pasteToken,
  shownText,
  signIn,
  signInToStay,
  test,
  treeRow,
} from './support';

const ODD = 'user:a b/%41?#&=+é.';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(({ standIn }) => {
  standIn.main.addNamespace('CONFIG', {
    keys: [
      [ODD, 'odd value'],
      ['user:7', 'seven'],
    ],
  });
});

async function copy(page: Page, menu: string, item: string) {
  await button(page, menu).click();
  await button(page, item).click();
  await expect(page.getByText(/^(Link|Command) copied$/).last()).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a copied link opens its key through a sign-in, and leaves the address bare', async ({
  page,
  context,
  baseURL,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readWrite);
  await goTo(page, ODD);
  const link = await copy(page, 'Key actions', 'Copy link');
  expect(await copy(page, 'Key actions', 'Copy as wrangler command')).toContain(`get '${ODD}'`);

  const other = await context.newPage();
  await other.goto(link);
  await expect(shownText(other, 'Sign in, and the link will open')).toBeVisible();
  await pasteToken(other, standIn.tokens.secondAccount);
  await expect(shownText(other, 'This namespace is not available')).toBeVisible();
  await button(other, 'Use another sign-in').click();
  await pasteToken(other, standIn.tokens.readOnly);
  await expect(shownText(other, 'odd value')).toBeVisible();
  expect(other.url()).toBe(`${baseURL}/`);

  // Pasted into the address bar of a page that is open, a link ends no sign-in.
  await other.goto(link.replace(/key=.*/, 'branch=user'));
  await expect(treeRow(other, 'user:7')).toBeVisible();
  await other.goBack();
  await expect(shownText(other, 'odd value')).toBeVisible();
  await other.goto(link.replace(/key=.*/, 'key=%C3'));
  await expect(shownText(other, /^That link is incomplete/)).toBeVisible();
});

test('Back and Forward retrace the screens, and never reopen a review', async ({
  page,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readWrite);
  await namespaceRow(page, 'CONFIG').click();
  await treeRow(page, 'user').click();
  await treeRow(page, 'user:7').click();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Value', exact: true }).fill('eight');
  await button(page, 'Review').click();
  await expect(button(page, /^Confirm/)).toBeVisible();

  await page.goBack();
  await expect(button(page, 'Review')).toBeVisible();
  await page.goForward();
  await expect(button(page, 'Review')).toBeVisible();
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(shownText(page, 'seven')).toBeVisible();

  await page.goBack();
  await expect(treeRow(page, 'user:7')).toBeVisible();
  await page.goForward();
  await expect(shownText(page, 'seven')).toBeVisible();
  await expect(button(page, /^Confirm/)).toHaveCount(0);
});

test('while remembering, the address names the key, and a reload returns to it', async ({
  page,
  standIn,
}) => {
  await signInToStay(page, standIn.tokens.readWrite);
  await goTo(page, ODD);
  await expect(page).toHaveURL(await copy(page, 'Key actions', 'Copy link'));
  await page.reload();
  await expect(shownText(page, 'odd value')).toBeVisible();
  await page.goBack();
  await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
  await page.goForward();
  await expect(shownText(page, 'odd value')).toBeVisible();
});
