import { expect, type Page } from '@playwright/test';
import { button } from './key-detail';

/** As `signIn`, with "Remember on this device". It waits until the token has been stored. */
export async function signInToStay(page: Page, token: string) {
  await page.goto('/');
  await button(page, 'Paste API token').click();
  await page.getByLabel('API token', { exact: true }).fill(token);
  await page.getByRole('switch', { name: 'Remember on this device' }).click();
  await button(page, 'Connect').click();
  await expect.poll(async () => Object.keys(await storedPieces(page)).join()).toContain('token.');
}

/** Turns a switch in Settings, from the Sidebar and back to it. `answer` confirms its question. */
export async function flipSetting(page: Page, name: string, answer?: string) {
  await button(page, 'Settings').click();
  const control = page.getByRole('switch', { name });
  const wasOn = await control.isChecked();
  await control.click();
  if (answer) await button(page, answer).click();
  await expect(control).toBeChecked({ checked: !wasOn });
  await button(page, 'Back').click();
}

/** All that the browser holds in IndexedDB, by name, with its bytes as text. */
export const storedPieces = (page: Page) =>
  // It names no function, since the benchmarks' loader would wrap one in a helper that the page lacks.
  page.evaluate(async () => {
    if ((await indexedDB.databases()).length === 0) return {};
    const opening = indexedDB.open('remembered');
    await new Promise((opened) => opening.addEventListener('success', opened));
    const reading = opening.result.transaction('pieces');
    const store = reading.objectStore('pieces');
    const [names, values] = [store.getAllKeys(), store.getAll()];
    await new Promise((read) => reading.addEventListener('complete', read));
    const texts = values.result.map((value: CryptoKey | Uint8Array) =>
      value instanceof CryptoKey
        ? `${value.extractable ? '' : 'not '}extractable`
        : new TextDecoder('latin1').decode(value),
    );
    return Object.fromEntries(names.result.map((name, at) => [name as string, texts[at]!]));
  });
