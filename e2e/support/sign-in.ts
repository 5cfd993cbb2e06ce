import { expect, type Page } from '@playwright/test';

/** Loads the app afresh, pastes a token and waits for the Sidebar. */
export async function signIn(page: Page, token: string) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Paste API token' }).click();
  await page.getByLabel('API token', { exact: true }).fill(token);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
}
