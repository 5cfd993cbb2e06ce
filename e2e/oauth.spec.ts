import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readBrowserConfig } from '@cloud-kv/local-server';
import type { Page } from '@playwright/test';
import { APP_DIR } from '../scripts/paths';
import { connectionMode, expect, namespaceRow, signOut, test } from './support';

/** Returns the window that holds the consent page. */
async function openConsent(page: Page) {
  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Sign in with provider' }).click();
  const consent = await opened;
  await consent.getByRole('heading', { name: 'Authorize access' }).waitFor();
  return consent;
}

const answer = (consent: Page, name: 'Allow' | 'Deny') =>
  consent.getByRole('button', { name }).click();

async function grantAccess(page: Page) {
  await answer(await openConsent(page), 'Allow');
  await expect(connectionMode(page)).toHaveText('Read/Write');
}

const reload = (page: Page) => page.getByRole('button', { name: 'Reload accounts' }).click();

test.beforeEach(async ({ page, standIn }) => {
  standIn.main.addNamespace('CONFIG');
  standIn.second.addNamespace('PRICES');
  await page.goto('/');
});

test('write granted: every account of the grant appears, with no probe', async ({
  page,
  standIn,
  baseURL,
}) => {
  const consent = await openConsent(page);
  await answer(consent, 'Allow');

  await expect(connectionMode(page)).toHaveText('Read/Write');
  await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
  await expect(namespaceRow(page, 'PRICES')).toBeVisible();
  await expect.poll(() => consent.isClosed()).toBe(true);
  expect(page.url()).toBe(`${baseURL}/`);
  expect(standIn.requests(({ isProbe }) => isProbe)).toEqual([]);
});

test('write declined at the consent page: read-only, in the accounts chosen', async ({ page }) => {
  const consent = await openConsent(page);
  await consent.getByLabel('Write access').uncheck();
  await consent.getByLabel('Fernway Wholesale').uncheck();
  await answer(consent, 'Allow');

  await expect(connectionMode(page)).toHaveText('Read-only');
  await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
  await expect(namespaceRow(page, 'PRICES')).toBeHidden();
});

test('with the toggle off, write access is never asked for', async ({ page }) => {
  await page.getByRole('switch', { name: 'Request write access' }).click();
  const consent = await openConsent(page);
  expect(new URL(consent.url()).searchParams.get('scope')).not.toContain('write');
  await answer(consent, 'Allow');
  await expect(connectionMode(page)).toHaveText('Read-only');
});

test('optional permissions are asked for only once they are turned on', async ({ page }) => {
  const extrasAskedFor = (consent) =>
    new URL(consent.url()).searchParams.get('scope').match(/\S*(scripts|page|analytics)\S*/g);
  const first = await openConsent(page);
  expect(extrasAskedFor(first)).toBeNull();
  await answer(first, 'Deny');
  await expect.poll(() => first.isClosed()).toBe(true);

  await page.getByRole('button', { name: /^Optional permissions/ }).click();
  await page.getByRole('switch', { name: 'See what binds a namespace' }).click();
  expect(extrasAskedFor(await openConsent(page))).toEqual(['workers-scripts.read', 'page.read']);
});

test('consent refused, or its window closed, leaves Welcome ready for another try', async ({
  page,
  standIn,
}) => {
  await answer(await openConsent(page), 'Deny');
  await expect(page.getByRole('alert')).toContainText('Access was not granted');
  await (await openConsent(page)).close();
  expect(standIn.requests('oauth-token')).toEqual([]);
  await grantAccess(page);
});

test('an answer with the wrong state is refused, and its code is not spent', async ({
  page,
  standIn,
  baseURL,
}) => {
  const consent = await openConsent(page);
  const url = `${baseURL}/oauth/callback?code=${standIn.oauth.approve().code}&state=another`;
  await consent.evaluate((to) => location.assign(to), url);
  await expect(page.getByRole('alert')).toContainText('did not belong to this sign-in');
  expect(standIn.requests('oauth-token')).toEqual([]);
});

test('a redirect that nobody asked for signs nobody in', async ({ page, standIn, baseURL }) => {
  await page.goto(`/oauth/callback?code=${standIn.oauth.approve().code}&state=unasked`);
  await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
  expect(page.url()).toBe(`${baseURL}/`);
  expect(standIn.requests()).toEqual([]);
});

test('a consent page that cuts its window off from the app still signs in', async ({
  page,
  context,
}) => {
  await context.route('**/oauth2/auth?*', async (route) => {
    const response = await route.fetch();
    const headers = { ...response.headers(), 'cross-origin-opener-policy': 'same-origin' };
    await route.fulfill({ response, headers });
  });
  const consent = await openConsent(page);
  expect(await consent.evaluate(() => window.opener === null)).toBe(true);
  await answer(consent, 'Allow');
  await expect(connectionMode(page)).toHaveText('Read/Write');
  await expect.poll(() => consent.isClosed()).toBe(true);
});

test('an expired access token is refreshed once, silently', async ({ page, standIn }) => {
  await grantAccess(page);
  standIn.oauth.expireAccessTokens();
  standIn.main.addNamespace('NEWER');
  standIn.clearLog();
  await reload(page);

  await expect(namespaceRow(page, 'NEWER')).toBeVisible();
  await expect(page.getByText('Sign in again')).toHaveCount(0);
  expect(standIn.requests('oauth-token')).toHaveLength(1);
});

test('a withdrawn grant asks to sign in again, and the new one replaces it', async ({
  page,
  standIn,
}) => {
  await grantAccess(page);
  standIn.oauth.withdraw();
  await reload(page);
  await page.getByRole('button', { name: 'Sign in again' }).first().click();
  await grantAccess(page);

  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toHaveCount(1);
  await expect(page.getByText('Sign in again')).toHaveCount(0);
});

test('signing out revokes the grant', async ({ page, standIn }) => {
  await grantAccess(page);
  expect(standIn.oauth.liveGrants()).toBe(1);
  await signOut(page);
  await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
  await expect.poll(standIn.oauth.liveGrants).toBe(0);
});

test('a revocation that fails still signs out, and says what is left to do', async ({
  page,
  standIn,
}) => {
  await grantAccess(page);
  standIn.inject({ kind: 'html', status: 502 }, { on: 'oauth-revoke' });
  await signOut(page);
  await expect(page.getByText('did not confirm that access was withdrawn')).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();
  await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
});

test('with no client ID the button says so, and offers the token', async ({ page, appConfig }) => {
  Object.assign(appConfig, readBrowserConfig({}), { apiBaseUrl: appConfig.apiBaseUrl });
  await page.reload();
  await page.getByRole('button', { name: 'Sign in with provider' }).click();
  await expect(page.getByText('has no Cloudflare OAuth client')).toBeVisible();
  await page.getByRole('button', { name: 'Use a token instead' }).click();
  await expect(page.getByLabel('API token', { exact: true })).toBeVisible();
});

test('the forwarding page hands the answer, and nothing else, to the phone app', async ({
  page,
}) => {
  const body = await readFile(join(APP_DIR, 'oauth-redirect/index.html'));
  await page.route('**/forward?*', (route) => route.fulfill({ body, contentType: 'text/html' }));
  const forwarded = page.waitForRequest(/^cloudkv:/);
  await page.goto('/forward?code=a%2Bb&state=s1&next=elsewhere', { waitUntil: 'commit' });
  expect((await forwarded).url()).toBe('cloudkv://oauth?code=a%2Bb&state=s1');
});
