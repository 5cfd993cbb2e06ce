import { expect, type Page } from '@playwright/test';
import { button, field, shownText } from './key-detail';
import { treeRow } from './key-tree';
import { completePurchase, openCheckout } from './unlock-pro';

/**
 * Walks through every screen on the demo's data, at any width, and calls `visit` on each.
 * The test must name the `licenceServer` fixture.
 */
export async function tour(page: Page, visit: (screen: string) => Promise<void>) {
  const press = (name: string | RegExp) => button(page, name).last().click();
  const open = (name: string) => treeRow(page, name).last().click();
  const back = () => page.keyboard.press('Escape');

  async function at(screen: string, landmark: string | RegExp) {
    await expect(shownText(page, landmark).or(button(page, landmark)).first()).toBeAttached();
    await visit(screen);
  }

  async function openNamespace(title: string) {
    while (!(await button(page, 'Settings').isVisible())) await back();
    await page.getByRole('textbox', { name: 'Go to' }).fill(title);
    await open(title);
  }

  async function choose(menu: string, item: string) {
    await press(menu);
    await button(page, item).last().click();
  }

  await page.goto('/');
  await at('welcome', 'Try the demo');
  await press('Paste API token');
  await at('token-entry', 'Connect');
  await back();
  await press('Try the demo');
  await at('sidebar', 'CATALOG');
  await press('Settings');
  await at('settings', 'About privacy');
  await press(/^Unlock Pro/);
  await at('pro-unlock', 'Buy');
  await completePurchase(await openCheckout(page));
  await expect(button(page, 'Pro enabled')).toBeVisible();
  await press(/^\+ Namespace/);
  await at('namespace-form', 'Review');
  await back();

  await openNamespace('CONFIG');
  await at('key-tree', /^flags/);
  await open('flags');
  await at('key-detail', 'JSON');
  await page.getByRole('tab', { name: 'Tree' }).click();
  await at('json-tree', /^(Fold|Unfold) all$/);
  await press('Edit');
  await press('Find');
  await field(page, 'Find in value').fill('false');
  await field(page, 'Replace with').fill('true');
  await press('Replace');
  await at('find', 'Replace all');
  await press('Close find');
  await at('editor-keys', 'Cursor left');
  await field(page, 'Metadata').clear();
  await at('key-editor', 'Review');
  await back();
  await at('discard-draft', 'Keep editing');
  await press('Keep editing');
  await press('Review');
  await at('plan-review', /^Confirm/);
  await press(/^Confirm/);
  await at('saved', 'Undo');

  await openNamespace('ASSETS');
  await open('images');
  await open('images/hero.jpg');
  await at('image', /pixels$/);
  await openNamespace('PLAYGROUND');
  await open('every-byte');
  await at('hex', /^256 bytes|, 256 bytes/);
  await back();
  await open('odd');
  await at('odd-names', /^odd:/);

  await openNamespace('SESSIONS');
  await at('partly-loaded', 'Load All');
  await choose('More', 'Insights');
  await at('insights', /^Largest branches/);
  await page.getByRole('tab', { name: 'Usage' }).click();
  await at('overview', /^Checked \d+ Workers/);
  await back();
  await press('Search');
  await field(page, 'Search for').fill('ab');
  await at('search', /matches in/);

  await openNamespace('CONFIG_STAGING');
  await choose('More', 'Compare');
  await press(/^Target/);
  await at('namespace-picker', 'PAGE_CACHE');
  await page.getByRole('dialog').getByRole('button', { name: 'CONFIG, Production' }).click();
  await at('compare', /^Sync/);

  await openNamespace('PAGE_CACHE');
  await field(page, 'Filter by prefix').fill('settings:');
  await expect(treeRow(page, 'cache')).toBeHidden();
  await press('Bulk actions');
  await at('bulk-menu', 'Export');
  await press('Delete prefix');
  await at('bulk-preview', /^Confirm/);
  await press(/^Confirm/);
  await at('bulk-summary', 'Done');
  await press('Close');

  while (!(await button(page, 'Activity').isVisible())) await back();
  await press('Activity');
  await at('activity', /^Undo/);
}
