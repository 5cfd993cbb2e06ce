import type { Page } from '@playwright/test';
import {
  button,
  completePurchase,
  expect,
  expectAccessible,
  expectHeading,
  namespaceRow,
  openCheckout,
  openTreeAsPro,
  previewRow,
  shownText,
  signIn,
  tapInHaste,
  test,
  treeRow,
  giveLicence,
} from './support';

const numbered = (count: number) =>
  Array.from({ length: count }, (_, i): [string, string] => [`item:${i}`, `value ${i}`]);

async function compare(page: Page, source: string, target: string) {
  await namespaceRow(page, source).click();
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Compare/ }).click();
  await button(page, /^Target:/).click();
  await treeRow(page.getByRole('dialog'), target).first().click();
}

/** From the summary of a sync, back to the comparison and through it once more. */
async function compareAgain(page: Page) {
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  await button(page, 'Close').first().click();
  await expect(page.getByText('Out of date')).toBeVisible();
  await button(page, 'Compare again').click();
}

test('the demo compares staging with production, and syncs the three keys that differ', async ({
  page,
  licenceServer: _,
}) => {
  await page.goto('/');
  await button(page, 'Try the demo').click();
  await compare(page, 'CONFIG_STAGING', 'CONFIG');

  await expect(page.getByText('3 keys differ')).toBeVisible();
  await expect(button(page, 'checkout:shipping, Differs in metadata')).toBeVisible();
  await expect(button(page, 'checkout:gift-wrap, Only in source')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'checkout:payments, Differs in value').click();
  await expect(page.getByRole('dialog')).toContainText('12000');
  await expect(page.getByRole('dialog')).toContainText('8000');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  // Looking was free. The result outlasts the purchase that syncing needs.
  await button(page, 'Sync 3 keys to target').click();
  await completePurchase(await openCheckout(page));
  await button(page, 'Sync 3 keys to target').click();
  await button(page, /^Confirm/).click();
  await compareAgain(page);

  await expect(page.getByText('Identical')).toBeVisible();
});

test('a sync writes only the differences, and deletes extras only if asked', async ({
  page,
  standIn,
}) => {
  const staging = standIn.main.addNamespace('STAGING', {
    keys: [
      ...numbered(30),
      ['limit', '20'],
      ['new', 'x'],
      ['owner', 'x', { metadata: { team: 'web' } }],
    ],
  });
  const production = standIn.second.addNamespace('PRODUCTION', {
    keys: [...numbered(30), ['limit', '10'], ['extra', 'x'], ['owner', 'x']],
  });
  const written = () =>
    standIn
      .requests('write')
      .flatMap(({ keys }) => keys)
      .sort();
  await giveLicence(page);
  await signIn(page, standIn.tokens.bothAccounts);
  await compare(page, 'STAGING', 'PRODUCTION');

  await button(page, 'Sync 3 keys to target').click();
  await expect(button(page, /^Confirm/)).toBeVisible();
  expect(written()).toEqual([]);
  await button(page, /^Confirm/).click();
  await compareAgain(page);
  await expect(page.getByText('The target has 1 extra key')).toBeVisible();
  expect(written()).toEqual(['limit', 'new', 'owner']);

  await expect(button(page, 'Sync 0 keys to target')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Delete 1 key that only the target has' }).click();
  await button(page, 'Sync 1 key to target').click();
  await button(page, /^Confirm/).click();
  await compareAgain(page);
  await expect(page.getByText('Identical')).toBeVisible();
  expect(production.snapshot()).toEqual(staging.snapshot());
});

test('Verify after the sync of a branch compares that branch', async ({ page, standIn }) => {
  standIn.main.addNamespace('STAGING', {
    keys: [
      ['a:1', 'v'],
      ['b:1', 'v'],
    ],
  });
  standIn.main.addNamespace('PRODUCTION');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'STAGING');
  await treeRow(page, 'a').click();
  await button(page, 'More').click();
  await button(page, 'Compare').click();
  await button(page, /^Target/).click();
  await namespaceRow(page, 'PRODUCTION').click();
  await button(page, 'Sync 1 key to target').click();
  await button(page, /^Confirm/).click();
  await button(page, 'Verify').click();
  await expect(page.getByText('1 key read exactly')).toBeVisible();
});

test('many keys wait for a choice of reader, can be stopped, and read fast are not called identical', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('OLD', { keys: numbered(3000) });
  standIn.main.addNamespace('NEW', { keys: numbered(3000) });
  await signIn(page, standIn.tokens.readOnly);
  await compare(page, 'OLD', 'NEW');
  await expect(button(page, 'Compare exact')).toBeVisible();
  expect(standIn.requests('get-value')).toEqual([]);

  const held = standIn.hold({ on: 'bulk-get', skip: 10 });
  await button(page, 'Compare fast').click();
  await held.reached;
  await expect(button(page, 'Stop')).toBeVisible();
  await button(page, 'Back').last().click();
  await button(page, 'Keep comparing').click();
  await button(page, 'Stop').click();
  await expect(page.getByText('Stopped')).toBeVisible();
  held.release();
  await button(page, 'Resume').click();

  await expect(page.getByText('No differences found')).toBeVisible();
  await expect(page.getByText('byte-order mark')).toBeVisible();
  await expect(button(page, 'Same, 3,000')).toBeVisible();
  await expect(page.getByText('Identical')).toHaveCount(0);
});

test('an interrupted copy is finished from the listings alone', async ({ page, standIn }) => {
  const source = standIn.main.addNamespace('OLD', { keys: numbered(302) });
  const target = standIn.main.addNamespace('NEW', { keys: numbered(300) });
  await giveLicence(page);
  await signIn(page, standIn.tokens.readWrite);
  await compare(page, 'OLD', 'NEW');
  await expect(button(page, 'Compare exact')).toBeVisible();
  await button(page, 'Sync 2 keys to target').click();
  await button(page, /^Confirm/).click();
  await expect(button(page, 'Verify')).toBeVisible();
  expect(target.snapshot()).toEqual(source.snapshot());
  const read = new Set(standIn.requests('get-value').flatMap(({ keys }) => keys));
  expect(read).toEqual(new Set(['item:300', 'item:301']));
});

test('a long comparison that was stopped is not lost by a stray tap', async ({ page, standIn }) => {
  standIn.main.addNamespace('OLD', { keys: numbered(1000) });
  standIn.main.addNamespace('NEW', { keys: numbered(1000) });
  await signIn(page, standIn.tokens.readOnly);
  await compare(page, 'OLD', 'NEW');
  const held = standIn.hold({ on: 'get-value', skip: 20 });
  await button(page, 'Compare exact').click();
  await held.reached;
  await button(page, 'Stop').click();
  held.release();

  for (const way of ['Swap source and target', /^Source: OLD/, 'Compare again', 'Back']) {
    await button(page, way).last().click();
    await button(page, 'Keep comparing').click();
  }
  await expect(button(page, 'Resume')).toBeVisible();
});

test('a read-only target can be compared but not synced', async ({ page, standIn }) => {
  standIn.main.addNamespace('MINE', { keys: numbered(1) });
  standIn.second.addNamespace('THEIRS');
  await signIn(page, standIn.tokens.mixed);

  await compare(page, 'MINE', 'THEIRS');

  await expect(page.getByText('1 key differs')).toBeVisible();
  await expect(button(page, /^Sync/)).toHaveCount(0);
});

test('two of seven differences are synced, as their diff showed them', async ({
  page,
  standIn,
}) => {
  const holding = (value) => [...'abcdefg'].map((name) => [name, value]);
  const source = standIn.main.addNamespace('STAGING', { keys: holding('new') });
  const target = standIn.main.addNamespace('PRODUCTION', { keys: holding('old') });
  const tick = (name) => page.getByRole('checkbox', { name, exact: true });
  await giveLicence(page);
  await signIn(page, standIn.tokens.readWrite);
  await compare(page, 'STAGING', 'PRODUCTION');
  await expect(page.getByText('7 keys differ')).toBeVisible();

  source.put('b', 'newer');
  await button(page, 'b, Differs in value').click();
  await expect(page.getByRole('dialog')).toContainText('newer');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await tick('Different').click();
  await expect(tick('b')).not.toBeChecked();
  for (const name of ['b', 'f']) await tick(name).click();
  await expect(tick('Different')).toHaveAttribute('aria-checked', 'mixed');
  await button(page, 'Sync 2 keys to target').click();
  await button(page, /^Confirm/).click();
  await expectHeading(page, 'Done');
  const values = target.names().map((name) => Buffer.from(target.get(name).bytes).toString());
  expect(values).toEqual(['old', 'newer', 'old', 'old', 'old', 'new', 'old']);

  await button(page, 'Close').first().click();
  await tick('Different').click();
  await expect(button(page, 'Sync 5 keys to target')).toBeEnabled();
});

test('an instant namespace is compared only once its listing is agreed to', async ({
  page,
  standIn,
}) => {
  const staging = standIn.main.addNamespace('STAGING', { keys: numbered(1) });
  const instant = standIn.main.addNamespace('FLAGS', { mode: 'instant' });
  const lists = () =>
    standIn.requests('list-keys').filter(({ target }) => target.includes(instant.id));
  await signIn(page, standIn.tokens.readWrite);
  await compare(page, 'STAGING', 'FLAGS');
  await expect(button(page, 'List keys for $0.10')).toBeVisible();
  expect(lists()).toEqual([]);
  await button(page, 'List keys for $0.10').click();
  await expect(shownText(page, '1 key differs')).toBeVisible();
  staging.put(...numbered(2)[1]);
  await button(page, 'Compare again').click();
  await expect(shownText(page, '2 keys differ')).toBeVisible();
  expect(lists()).toHaveLength(1);

  for (const key of numbered(2)) instant.put(...key);
  await button(page, 'Refresh for $0.10').click();
  await expect(shownText(page, 'Identical')).toBeVisible();
});

test('a sync whose only key was fixed since the comparison offers a fresh review', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('STAGING', { keys: [['limit', '20']] });
  const production = standIn.main.addNamespace('PRODUCTION', { keys: [['limit', '10']] });
  await giveLicence(page);
  await signIn(page, standIn.tokens.readWrite);
  await compare(page, 'STAGING', 'PRODUCTION');
  await expect(button(page, 'Sync 1 key to target')).toBeEnabled();
  production.put('limit', 'hot fix');
  await button(page, 'Sync 1 key to target').click();
  await expect(shownText(page, 'Nothing to do')).toBeVisible();

  await button(page, 'Review again').click();
  await expect(previewRow(page, 'limit, Changed, hot fix → 20')).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);
});

test('keys that are unticked in haste are all left out of the sync', async ({ page, standIn }) => {
  standIn.main.addNamespace('STAGING', { keys: numbered(3) });
  standIn.main.addNamespace('PRODUCTION');
  await signIn(page, standIn.tokens.readWrite);
  await compare(page, 'STAGING', 'PRODUCTION');
  const tick = (name) => page.getByRole('checkbox', { name, exact: true });
  await expect(tick('item:2')).toBeChecked();
  await tapInHaste(page, tick('item:0'), tick('item:1'));
  await expect(button(page, 'Sync 1 key to target')).toBeEnabled();
});
