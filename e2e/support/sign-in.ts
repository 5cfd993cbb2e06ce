import { expect, type Page } from '@playwright/test';

/** From Welcome or "Add sign-in", as far as pressing Connect. */
export async function pasteToken(page: Page, token: string) {
  await page.getByRole('button', { name: 'Paste API token' }).click();
  await page.getByLabel('API token', { exact: true }).fill(token);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}

/** Loads the app afresh, pastes a token and waits for the Sidebar. */
export async function signIn(page: Page, token: string) {
  await page.goto('/');
  await pasteToken(page, token);
  await expect(page.getByRole('button', { name: 'Settings', exact: true })).toBeVisible();
}

/** From the Sidebar or Settings, until the form has closed. */
export async function addToken(page: Page, token: string) {
  await page.getByRole('button', { name: 'Add sign-in', exact: true }).click();
  await pasteToken(page, token);
  await expect(page.getByLabel('API token', { exact: true })).toBeHidden();
}

/** From the Sidebar. `identity` is a part of the row's words, where there are several. */
export async function signOut(page: Page, identity = '') {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: new RegExp(`^Sign out: .*${identity}`) }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
}
