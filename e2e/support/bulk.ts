import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { button } from './key-detail';
import { namespaceRow } from './sidebar';
import { signIn } from './sign-in';
import { giveLicence } from './unlock-pro';

export async function openTreeAsPro(page: Page, token: string, title: string) {
  await giveLicence(page);
  await signIn(page, token);
  await namespaceRow(page, title).click();
}

export async function bulkAction(page: Page, name: string) {
  await button(page, 'Bulk actions').click();
  await button(page, name).click();
}

/** Picks a file with this content, as far as its preview. */
export async function pickImport(
  page: Page,
  content: string | Buffer,
  { action = 'Import', name = 'keys.json' } = {},
) {
  const chooser = page.waitForEvent('filechooser');
  await bulkAction(page, action);
  const file = { name, mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

/** Presses a button, and returns the download that follows. */
export async function downloadAfter(page: Page, name: string | RegExp) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  const download = await started;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export const expectHeading = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

/** A count above a plan's or a summary's list, such as "Changed: 2". */
export const tally = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });

/** A key's line in a summary: its name, then what became of it. */
export const keyLine = (page: Page, words: string) => page.getByRole('group', { name: words });

/** A key's row in a preview, by how its words begin: its name, its group, then old → new. */
export const previewRow = (page: Page, words: string) => page.getByRole('button', { name: words });

/** Unfolds a preview's options, and turns one switch. */
export async function turnOption(page: Page, name: string) {
  const options = button(page, 'Options');
  if ((await options.getAttribute('aria-expanded')) === 'false') await options.click();
  await page.getByRole('switch', { name }).click();
}
