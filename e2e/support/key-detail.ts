import { expect, type Locator, type Page } from '@playwright/test';
import type { StandIn } from '@cloud-kv/stand-in';
import { openTree } from './key-tree';

type Namespace = ReturnType<StandIn['main']['addNamespace']>;
type Seed = Parameters<Namespace['put']>;

/** Stores one key in a new namespace, CONFIG, signs in and opens its Key Detail. */
export async function seedAndOpenKey(
  page: Page,
  standIn: StandIn,
  seed: Seed,
  token = standIn.tokens.readWrite,
) {
  const namespace = standIn.main.addNamespace('CONFIG');
  namespace.put(...seed);
  await openTree(page, token, 'CONFIG');
  const filter = page.getByRole('textbox', { name: 'Filter by prefix' });
  await filter.fill(seed[0]);
  await filter.press('Enter');
  await expect(page.getByRole('button', { name: 'Key actions' })).toBeVisible();
  return namespace;
}

/** Confirm goes on to name its namespace, which a test may leave out. */
export function button(page: Page, name: string | RegExp) {
  const isConfirm = typeof name === 'string' && /^Confirm: [\w ,]+$/.test(name);
  const wanted = isConfirm ? new RegExp(`^${name}( in .+)?$`) : name;
  return page.getByRole('button', { name: wanted, exact: true });
}

/** Taps twice where a button is, whatever takes its place after the first tap. */
export async function doubleTap(page: Page, name: string) {
  await button(page, name).click({ trial: true });
  const box = (await button(page, name).boundingBox())!;
  await page.mouse.dblclick(box.x + box.width / 2, box.y + box.height / 2, { delay: 30 });
  return box;
}

/** Taps each in turn, with no time in between for a render in slices. */
export async function tapInHaste(page: Page, ...controls: Locator[]) {
  const elements = await Promise.all(controls.map((control) => control.elementHandle()));
  await page.evaluate(async (all) => {
    for (const element of all) {
      (element as HTMLElement).click();
      // What is drawn at once is drawn within a few microtasks.
      for (let turn = 0; turn < 20; turn++) await Promise.resolve();
    }
  }, elements);
}

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Screens further down the stack stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** The open key's value, and not the start of it that its row shows in the tree. */
export const shownValue = (page: Page, text: string) =>
  page.getByRole('main').getByText(text, { exact: true }).filter({ visible: true });

export const storedText = (namespace: Namespace, name: string) =>
  Buffer.from(namespace.get(name)!.bytes).toString();

/** The lines of Plan Review's diff that are added or removed. */
export const changedLines = (page: Page) => page.getByRole('group', { name: /^(Added|Removed): / });

export async function confirm(page: Page) {
  await button(page, /^Confirm/).click();
  await expect(button(page, 'Undo')).toBeVisible();
}

export async function reviewAndConfirm(page: Page) {
  await button(page, 'Review').click();
  await confirm(page);
}
