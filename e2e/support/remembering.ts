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
  page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    if ((await indexedDB.databases()).length === 0) return {};
    const database = await result(indexedDB.open('remembered'));
    const store = database.transaction('pieces').objectStore('pieces');
    const [names, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
    const show = (value: CryptoKey | Uint8Array) =>
      value instanceof CryptoKey
        ? `${value.extractable ? '' : 'not '}extractable`
        : new TextDecoder('latin1').decode(value);
    return Object.fromEntries(
      names.map((name, at) => [name as string, show(values[at] as Uint8Array)]),
    );
  });
