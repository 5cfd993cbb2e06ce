import type { Page } from '@playwright/test';
import { button, field } from './key-detail';

/** From the Sidebar: types into Go to, and presses Enter. */
export async function goTo(page: Page, text: string) {
  await field(page, 'Go to').fill(text);
  await field(page, 'Go to').press('Enter');
}

/** From the Sidebar and back, on a phone. Only one namespace may hold the name. */
export async function pinKey(page: Page, name: string) {
  await goTo(page, name);
  await button(page, 'Key actions').click();
  await button(page, 'Pin').click();
  await button(page, 'Back').click();
}
