import type { Page } from '@playwright/test';
import {
  button,
  connectionMode,
  expect,
  namespaceRow,
  pasteToken,
  shownValue,
  signIn,
  signOut,
  test,
} from './support';

const connect = (page: Page) => button(page, 'Connect').click();
const tokenField = (page: Page) => page.getByLabel('API token', { exact: true });

test.beforeEach(({ standIn }) => {
  standIn.main.addNamespace('CONFIG', { keys: [['greeting', 'hello']] });
  standIn.second.addNamespace('PRICES');
});

test('acceptance 1: a read token lists its accounts, read-only, with no Edit', async ({
  page,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readOnly);
  await expect(page.getByText('Fernway Outdoor')).toBeVisible();
  await expect(connectionMode(page)).toHaveText('Read-only');
  await expect(page.getByRole('button', { name: '+ Namespace' })).toBeHidden();

  await namespaceRow(page, 'CONFIG').click();
  await page.getByRole('button', { name: /^greeting/ }).click();
  await expect(shownValue(page, 'hello')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|Delete)/ })).toHaveCount(0);
  expect(standIn.requests('write')).toEqual([]);
});

for (const refusalStatus of [401, 403] as const) {
  test.describe(`where Cloudflare refuses with ${refusalStatus}`, () => {
    test.beforeEach(({ standIn }) => {
      standIn.switches.refusalStatus = refusalStatus;
    });

    test('a working token signs in with the access that it has', async ({ page, standIn }) => {
      const { readWrite, readOnly, accountOwned } = standIn.tokens;
      for (const [token, mode] of [
        [readWrite, 'Read/Write'],
        [readOnly, 'Read-only'],
        [accountOwned, 'Read/Write'],
      ] as const) {
        await signIn(page, token);
        await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
        await expect(connectionMode(page)).toHaveText(mode);
      }
    });

    test('access is found for each account', async ({ page, standIn }) => {
      const second = page.getByRole('button', { name: /^Fernway Wholesale/ });
      await signIn(page, standIn.tokens.mixed);
      await expect(second).toContainText('Read-only');
      await expect(page.getByRole('button', { name: '+ Namespace' })).toHaveAccessibleName(
        /Outdoor/,
      );

      await signIn(page, standIn.tokens.noKvOnSecond);
      await expect(second).toContainText('No KV access');
      await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
      await expect(connectionMode(page)).toHaveText('Read/Write');
    });

    test('a token that lists no account asks for an account ID', async ({ page, standIn }) => {
      const { noAccounts, accountsRefused, accountOwnedUnlisted } = standIn.tokens;
      for (const token of [noAccounts, accountsRefused, accountOwnedUnlisted]) {
        await page.goto('/');
        await pasteToken(page, token);
        await expect(page.getByText('Cloudflare lists no account for this token')).toBeVisible();
        await page.getByLabel('Account ID').fill(standIn.main.id);
        await connect(page);
        await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
      }
    });

    test('a dead token is rejected, and stays in the field', async ({ page, standIn }) => {
      const { disabled, expired, revoked } = standIn.tokens;
      for (const [token, message] of [
        [disabled, 'Token rejected by provider: it is disabled'],
        [expired, 'Token rejected by provider: it has expired'],
        [revoked, 'Token rejected by provider'],
        ['not-a-token', 'Token rejected by provider'],
      ] as const) {
        await page.goto('/');
        await pasteToken(page, token);
        await expect(page.getByRole('alert')).toHaveText(message);
        await expect(tokenField(page)).toHaveValue(token);
        await expect(page.getByLabel('Account ID')).toBeHidden();
      }
    });
  });
}

test('a wrong account ID is shown on its own field, and a dashboard address will do', async ({
  page,
  standIn,
}) => {
  const accountId = page.getByLabel('Account ID');
  await page.goto('/');
  await pasteToken(page, standIn.tokens.noAccounts);
  for (const [typed, message] of [
    ['fernway', '32 hexadecimal characters'],
    [standIn.second.id, 'Check the account ID'],
  ] as const) {
    await accountId.fill(typed);
    await connect(page);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(accountId).toHaveAttribute('aria-invalid', 'true');
  }
  await accountId.fill(`https://dash.cloudflare.com/${standIn.main.id}/workers/kv/namespaces`);
  await accountId.press('Enter');
  await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
});

test('an old-style token that opens nothing is rejected once it names an account', async ({
  page,
  standIn,
}) => {
  await page.goto('/');
  await pasteToken(page, 'x'.repeat(40));
  await expect(page.getByRole('alert')).toContainText('Check that you copied all of it');
  await button(page, 'Enter account ID').click();
  await connect(page);
  await expect(page.getByRole('alert')).toHaveText('Enter the account ID');
  await page.getByLabel('Account ID').fill(standIn.main.id);
  await connect(page);
  await expect(page.getByRole('alert')).toHaveText('Token rejected by provider');
});

test('an empty field and a Global API Key never leave the device', async ({ page, standIn }) => {
  await page.goto('/');
  await pasteToken(page, '');
  await expect(page.getByRole('alert')).toHaveText('Paste an API token');
  await tokenField(page).fill(`cfk_${'a'.repeat(48)}`);
  await connect(page);
  await expect(page.getByRole('alert')).toContainText('Global API Key');
  expect(standIn.requests()).toEqual([]);
});

test('a lost network is not called a rejection, and Connect works once it is back', async ({
  page,
  standIn,
}) => {
  const reconnect = standIn.inject({ kind: 'drop' }, { times: Infinity });
  await page.goto('/');
  await pasteToken(page, standIn.tokens.readWrite);
  await expect(page.getByRole('alert')).toContainText('Cloudflare cannot be reached');
  reconnect();
  await connect(page);
  await expect(namespaceRow(page, 'CONFIG')).toBeVisible();
});

test('a throttled sign-in counts down, and backing out of it signs nobody in', async ({
  page,
  standIn,
}) => {
  await page.clock.install();
  standIn.inject({ kind: 'throttle', retryAfter: 300 });
  await page.goto('/');
  await pasteToken(page, standIn.tokens.readWrite);
  await expect(page.getByRole('timer')).toContainText('Throttled – continuing in');
  await expect.poll(() => standIn.requests()).toHaveLength(2);
  await button(page, 'Back').click();
  await expect(page.getByRole('timer')).toBeHidden();
  await page.clock.fastForward('06:00');
  await button(page, 'Paste API token').click();
  await expect(tokenField(page)).toBeEmpty();
  expect(standIn.requests()).toHaveLength(2);
});

test('the write probe is disclosed, and connecting read-only skips it', async ({
  page,
  standIn,
}) => {
  const disclosure = page.getByText('one bulk write of no keys');
  await page.goto('/');
  await page.getByRole('button', { name: 'Paste API token' }).click();
  await expect(disclosure).toBeVisible();
  await page.getByRole('switch', { name: 'Connect read-only' }).click();
  await expect(disclosure).toBeHidden();
  await tokenField(page).fill(` Bearer ${standIn.tokens.readWrite} `);
  await connect(page);
  await expect(connectionMode(page)).toHaveText('Read-only');
  expect(standIn.requests(({ method }) => method !== 'GET')).toEqual([]);
});

test('the token form asks for no more than the chosen access', async ({ page, context }) => {
  await context.route('https://dash.cloudflare.com/**', (route) => route.fulfill({ body: '' }));
  await page.goto('/');
  await page.getByRole('button', { name: 'Paste API token' }).click();
  for (const type of ['edit', 'read']) {
    const requested = context.waitForEvent('request', (request) =>
      request.url().includes('api-tokens'),
    );
    await page.getByRole('button', { name: 'Create a token at Cloudflare' }).click();
    const groups = new URL((await requested).url()).searchParams.get('permissionGroupKeys');
    expect(groups).toContain(`{"key":"workers_kv_storage","type":"${type}"}`);
    expect(groups?.includes('account_analytics')).toBe(type === 'read');
    await page.getByRole('switch', { name: 'Connect read-only' }).click();
    if (type === 'read') break;
    await page.getByRole('button', { name: /^Optional permissions/ }).click();
    await page.getByRole('switch', { name: 'See size, traffic and cost' }).click();
  }
});

test('the browser stores no token, and signing out leaves nothing of the account', async ({
  page,
  context,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readWrite);
  expect(await context.storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
  await page.getByLabel('Go to').fill('CONFIG');

  await signOut(page);
  await pasteToken(page, standIn.tokens.secondAccount);
  await expect(namespaceRow(page, 'PRICES')).toBeVisible();
  await expect(page.getByText('Fernway Outdoor')).toHaveCount(0);
});
