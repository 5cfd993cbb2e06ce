import type { Page } from '@playwright/test';
import {
  button,
  connectionMode,
  expect,
  namespaceRow,
  numberedKeys,
  signIn,
  test,
} from './support';

const confirm = (page: Page) => page.getByRole('button', { name: /^Confirm/ });
const titleField = (page: Page) => page.getByLabel('Title', { exact: true });

async function reviewCreation(page: Page, title: string, account = 'Fernway Outdoor') {
  await button(page, `+ Namespace in ${account}`).click();
  await titleField(page).fill(title);
  await button(page, 'Review').click();
}

async function chooseAction(page: Page, title: string, action: string) {
  await button(page, `Actions for ${title}`).click();
  await button(page, action).click();
}

const typeTitle = (page: Page, text: string) =>
  page.getByRole('textbox', { name: /to confirm/i }).fill(text);

for (const [count, shown] of [
  [12, '12'],
  [1001, '1,001'],
] as const) {
  test(`acceptance 9: deleting a namespace of ${shown} keys says so, and needs its exact title`, async ({
    page,
    standIn,
  }) => {
    standIn.main.addNamespace('Redirects', { keys: numberedKeys('key:', count) });
    await signIn(page, standIn.tokens.readWrite);
    await chooseAction(page, 'Redirects', 'Delete');
    await expect(page.getByText(`This namespace holds ${shown} keys`)).toBeVisible();

    for (const nearMiss of ['', 'Redirect', 'redirects', 'Redirects ']) {
      await typeTitle(page, nearMiss);
      await expect(confirm(page)).toBeDisabled();
    }
    expect(standIn.requests('write')).toEqual([]);

    await typeTitle(page, 'Redirects');
    await confirm(page).click();
    await expect(page.getByText('No namespaces in this account')).toBeVisible();
    expect(standIn.main.namespaces.size).toBe(0);
  });
}

test('the longest title leaves the count of keys in sight', async ({ page, standIn }) => {
  const title = 'T'.repeat(512);
  standIn.main.addNamespace(title, { keys: numberedKeys('key:', 12) });
  await signIn(page, standIn.tokens.readWrite);
  await chooseAction(page, title, 'Delete');
  await expect(page.getByText('This namespace holds 12 keys')).toBeInViewport({ ratio: 1 });
});

test('a namespace is created in its jurisdiction, only after Confirm', async ({
  page,
  standIn,
}) => {
  await signIn(page, standIn.tokens.bothAccounts);
  await button(page, '+ Namespace in Fernway Wholesale').click();
  await titleField(page).fill('ORDERS');
  await page.getByRole('radio', { name: 'EU' }).click();
  await button(page, 'Review').click();
  await expect(confirm(page)).toBeEnabled();
  expect(standIn.requests('write')).toEqual([]);

  await confirm(page).click();
  await expect(namespaceRow(page, 'ORDERS')).toHaveAccessibleName('ORDERS, EU');
  expect(standIn.second.findNamespace('ORDERS')?.jurisdiction).toBe('eu');
  expect(standIn.main.namespaces.size).toBe(0);
});

test('a title is 1 to 512 characters, and a typed one is not lost unasked', async ({
  page,
  standIn,
}) => {
  const review = page.getByRole('button', { name: 'Review' });
  await signIn(page, standIn.tokens.readWrite);
  await button(page, '+ Namespace in Fernway Outdoor').click();
  await expect(review).toBeDisabled();
  await titleField(page).fill('x'.repeat(513));
  await expect(page.getByRole('alert')).toHaveText('A title can be at most 512 characters');
  await expect(review).toBeDisabled();
  await titleField(page).fill('x'.repeat(512));
  await expect(review).toBeEnabled();

  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(titleField(page)).toHaveValue('x'.repeat(512));
});

test('a rename keeps the ID and the keys', async ({ page, standIn }) => {
  const namespace = standIn.main.addNamespace('CONFIG', { keys: numberedKeys('key:', 3) });
  await signIn(page, standIn.tokens.readWrite);
  await chooseAction(page, 'CONFIG', 'Rename');
  await expect(titleField(page)).toHaveValue('CONFIG');
  await expect(page.getByRole('button', { name: 'Review' })).toBeDisabled();
  await titleField(page).fill('CONFIG_OLD');
  await button(page, 'Review').click();
  await confirm(page).click();

  await expect(namespaceRow(page, 'CONFIG_OLD')).toBeVisible();
  expect(standIn.main.findNamespace('CONFIG_OLD')).toBe(namespace);
  expect(namespace.names()).toHaveLength(3);
});

test('a title taken before or during the review is refused on its field', async ({
  page,
  standIn,
}) => {
  const taken = page
    .getByRole('alert')
    .filter({ hasText: 'already has a namespace with that title' });
  standIn.main.addNamespace('CONFIG');
  await signIn(page, standIn.tokens.readWrite);
  await reviewCreation(page, 'CONFIG');
  await expect(taken).toBeVisible();
  await expect(titleField(page)).toHaveAttribute('aria-invalid', 'true');

  await titleField(page).fill('FLAGS');
  await button(page, 'Review').click();
  await expect(confirm(page)).toBeEnabled();
  standIn.main.addNamespace('FLAGS');
  await confirm(page).click();
  await expect(titleField(page)).toBeVisible();
  await expect(taken).toBeVisible();
  expect(standIn.main.namespaces.size).toBe(2);
});

test('a create whose reply is lost is not sent twice', async ({ page, standIn }) => {
  standIn.inject({ kind: 'html', status: 502, applied: true }, { on: 'create-namespace' });
  await signIn(page, standIn.tokens.readWrite);
  await reviewCreation(page, 'ORDERS');
  await confirm(page).click();
  await expect(namespaceRow(page, 'ORDERS')).toBeVisible();
  expect(standIn.requests('create-namespace')).toHaveLength(1);
});

test('a namespace that a Worker is bound to stays, and the message names the Worker', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('CONFIG', { boundTo: 'storefront' });
  await signIn(page, standIn.tokens.readWrite);
  await chooseAction(page, 'CONFIG', 'Delete');
  await typeTitle(page, 'CONFIG');
  await confirm(page).click();
  await expect(page.getByText(/still bound.*storefront/).first()).toBeVisible();
  expect(standIn.main.findNamespace('CONFIG')).toBeDefined();
});

test('deleting the namespace that is open in the next pane closes it', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('CONFIG', { keys: numberedKeys('key:', 1) });
  await page.setViewportSize({ width: 1280, height: 800 });
  await signIn(page, standIn.tokens.readWrite);
  await namespaceRow(page, 'CONFIG').click();
  await chooseAction(page, 'CONFIG', 'Delete');
  await typeTitle(page, 'CONFIG');
  await confirm(page).click();
  await expect(page.getByText('Choose a namespace')).toBeVisible();
});

for (const refusalStatus of [401, 403] as const) {
  test(`a write refused with ${refusalStatus} turns only that account read-only`, async ({
    page,
    standIn,
  }) => {
    standIn.switches.refusalStatus = refusalStatus;
    standIn.second.addNamespace('PRICES');
    await page.setViewportSize({ width: 1280, height: 800 });
    await signIn(page, standIn.tokens.bothAccounts);
    standIn.credentials.get(standIn.tokens.bothAccounts)!.rights.set(standIn.second, 'read');
    await reviewCreation(page, 'ORDERS', 'Fernway Wholesale');
    await confirm(page).click();

    await expect(page.getByText('This sign-in has no write access').last()).toBeVisible();
    await expect(page.getByRole('button', { name: /^Fernway Wholesale/ })).toContainText(
      'Read-only',
    );
    await expect(page.getByRole('button', { name: '+ Namespace' })).toHaveAccessibleName(/Outdoor/);
    await expect(connectionMode(page)).toHaveText('Read/Write');
    await button(page, 'Actions for PRICES').click();
    await expect(page.getByRole('button', { name: 'Copy ID' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^(Rename|Delete)$/ })).toHaveCount(0);
  });
}

test('a namespace that was renamed or has grown since its review is asked about again', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('SCRATCH');
  await signIn(page, standIn.tokens.readWrite);
  await chooseAction(page, 'SCRATCH', 'Delete');
  await typeTitle(page, 'SCRATCH');
  namespace.title = 'ORDERS';
  await confirm(page).click();
  await expect(page.getByText('It has been renamed to “ORDERS” since the review')).toBeVisible();
  await typeTitle(page, 'SCRATCH');
  await expect(confirm(page)).toBeDisabled();

  await typeTitle(page, 'ORDERS');
  namespace.put('order:1', 'v');
  await confirm(page).click();
  await expect(page.getByText('This namespace holds 1 key')).toBeVisible();
  await expect(page.getByText('Something is writing to it')).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);

  await typeTitle(page, 'ORDERS');
  namespace.put('order:2', 'v');
  await confirm(page).click();
  await expect(page.getByText('Deleted namespace ORDERS')).toBeVisible();
});

test('an instant namespace is listed only once that is agreed, and Confirm has the price', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('FLAGS', { mode: 'instant', keys: [['a', 'v']] });
  await signIn(page, standIn.tokens.readWrite);
  await chooseAction(page, 'FLAGS', 'Delete');
  await expect(button(page, 'List keys for $0.10')).toBeVisible();
  expect(standIn.requests('list-keys')).toEqual([]);
  await button(page, 'List keys for $0.10').click();
  await expect(confirm(page)).toHaveText('Confirm: delete namespace for $0.10');
  expect(standIn.requests('list-keys')).toHaveLength(1);
});
