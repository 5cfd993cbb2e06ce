import type { Page } from '@playwright/test';
import {
  button,
  completePurchase,
  expect,
  expectAccessible,
  openCheckout,
  openProUnlock,
  signIn,
  test,
  unlockPro,
} from './support';

const UNAVAILABLE = 'Purchase unavailable, try later';

async function expectPro(page: Page, code: string) {
  await button(page, 'Settings').click();
  await expect(page.getByText(code)).toBeVisible();
}

async function tapExport(page: Page) {
  await page.getByRole('button', { name: /^CONFIG/ }).click();
  await button(page, 'Bulk actions').click();
  await page.getByRole('button', { name: /^Export(?! as)/ }).click();
}

async function restore(page: Page, typed: string) {
  await page.getByRole('textbox', { name: 'License code' }).fill(typed);
  await button(page, 'Restore').click();
}

test.describe('with a licence server', () => {
  test.beforeEach(async ({ page, standIn, licenceServer: _ }) => {
    standIn.main.addNamespace('CONFIG', { keys: [['greeting', 'hello']] });
    await signIn(page, standIn.tokens.readWrite);
  });

  test('Export leads to Pro Unlock, and works after a purchase', async ({
    page,
    standIn,
    licenceServer,
  }) => {
    const sent: string[] = [];
    page.context().on('request', (request) => {
      if (!request.url().startsWith(licenceServer.serverUrl)) return;
      sent.push(JSON.stringify([request.url(), request.headers(), request.postData()]));
    });

    await tapExport(page);
    await expect(page.getByText('$19')).toBeVisible();
    await expect(page.getByText('one-time')).toBeVisible();
    await expectAccessible(page);

    const checkout = await openCheckout(page);
    await expect(checkout.getByText('No money is charged')).toBeVisible();
    await expect(checkout.locator('input')).toHaveCount(0);
    await expectAccessible(checkout);
    await checkout.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(checkout);
    await completePurchase(checkout);

    await expect(page.getByText('Pro unlocked')).toBeVisible();
    await tapExport(page);
    await expect(page.getByRole('button', { name: /^Confirm: export/ })).toBeVisible();
    expect(sent.length).toBeGreaterThan(2);
    expect(sent.join()).not.toContain(standIn.tokens.readWrite);
  });

  test('the code from Settings unlocks a second device', async ({
    page,
    browser,
    baseURL,
    standIn,
  }) => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    const code = await unlockPro(page);
    await expectPro(page, code);
    await button(page, 'Copy license code').click();
    await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe(code);

    const device = await browser.newContext({ baseURL });
    const second = await device.newPage();
    await signIn(second, standIn.tokens.readWrite);
    await tapExport(second);
    await button(second, 'Restore with license code').click();
    await restore(second, 'too short');
    await expect(second.getByText('A license code has 20 letters and digits')).toBeVisible();
    await restore(second, '0000-0000-0000-0000-0000');
    await expect(second.getByText('No license has this code')).toBeVisible();
    await expectAccessible(second);
    await restore(second, ` ${code.toLowerCase().replaceAll('-', ' ')} `);

    await expect(second.getByText('Pro unlocked')).toBeVisible();
    await tapExport(second);
    await expect(second.getByRole('button', { name: /^Confirm: export/ })).toBeVisible();
    await device.close();
  });

  test('a buyer who closes the app before paying still gets the licence', async ({
    page,
    context,
    standIn,
  }) => {
    await openProUnlock(page);
    const checkout = await openCheckout(page);
    await page.close();
    const code = await completePurchase(checkout);

    const reopened = await context.newPage();
    await signIn(reopened, standIn.tokens.readWrite);
    await expectPro(reopened, code);
  });

  test('after a reload the same checkout can be opened again', async ({
    page,
    context,
    standIn,
  }) => {
    await openProUnlock(page);
    const first = await openCheckout(page);
    await expect(button(first, 'Complete purchase')).toBeVisible();
    await first.close();

    await signIn(page, standIn.tokens.readWrite);
    await openProUnlock(page);
    const opened = context.waitForEvent('page');
    await button(page, 'Open checkout').click();
    const second = await opened;
    await completePurchase(second);

    expect(second.url()).toBe(first.url());
    await expect(page.getByText('Pro unlocked')).toBeVisible();
  });

  test('a cancelled checkout unlocks nothing, and Buy works again', async ({ page }) => {
    await openProUnlock(page);
    await button(await openCheckout(page), 'Cancel').click();
    await expect(page.getByText('no license was issued')).toBeVisible();

    await completePurchase(await openCheckout(page));
    await expect(page.getByText('Pro unlocked')).toBeVisible();
  });

  test("a link to someone else's paid order unlocks nothing", async ({
    page,
    request,
    standIn,
    licenceServer,
  }) => {
    const { orderId, checkoutUrl } = await (
      await request.post(`${licenceServer.serverUrl}/licenses/checkout`)
    ).json();
    await request.post(checkoutUrl);
    const { code, token } = await (
      await request.get(`${licenceServer.serverUrl}/orders/${orderId}`)
    ).json();
    expect(token).toBeTruthy();

    await page.goto(`/purchase?${new URLSearchParams({ orderId, code, token })}`);
    await expect(button(page, 'Paste API token')).toBeVisible();

    await signIn(page, standIn.tokens.readWrite);
    await tapExport(page);
    await expect(button(page, 'Buy')).toBeVisible();
  });

  test('with the server down, purchase is unavailable', async ({
    page,
    context,
    licenceServer,
  }) => {
    await openProUnlock(page);
    await expect(page.getByText('$19')).toBeVisible();
    await licenceServer.close();

    await button(page, 'Buy').click();

    await expect(page.getByText(UNAVAILABLE)).toBeVisible();
    expect(context.pages()).toEqual([page]);
  });

  test('with the server down, a licence still works', async ({ page, standIn, licenceServer }) => {
    await unlockPro(page);
    await licenceServer.close();

    await signIn(page, standIn.tokens.readWrite);
    await tapExport(page);

    await expect(page.getByRole('button', { name: /^Confirm: export/ })).toBeVisible();
  });
});

test('without a licence server, Pro Unlock says why', async ({ page, standIn, appConfig }) => {
  appConfig.whyNoLicence = 'The license server needs Go.';
  await signIn(page, standIn.tokens.readWrite);

  await openProUnlock(page);

  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await expect(page.getByText('The license server needs Go.')).toBeVisible();
  await expect(button(page, 'Buy')).toBeDisabled();
});
