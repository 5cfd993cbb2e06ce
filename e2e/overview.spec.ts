import {
  bulkAction,
  button,
  expect,
  expectAccessible,
  field,
  namespaceRow,
  numberedKeys,
  openTreeAsPro,
  pasteToken,
  shownText,
  signIn,
  signInToStay,
  test,
} from './support';

const group = (page, name) => page.getByRole('group', { name });

async function chooseInMenu(page, title, item) {
  await button(page, `Actions for ${title}`).click();
  await button(page, item).click();
}

function seedShop({ main }) {
  const config = main.addNamespace('SETTINGS', { boundTo: 'storefront' });
  const cache = main.addNamespace('CACHE');
  main.pagesProjects.set('help', { production: { FLAGS: config } });
  main.pagesProjects.set('help-staging', { production: { FLAGS: main.addNamespace('TRIAL') } });
  main.usage.record(config, { reads: 4_000_000, size: { keys: 22, bytes: 1500 } }, 1);
  main.usage.record(config, { reads: 2_000_000 });
  main.usage.record(cache, { writes: 1_000_000, size: { keys: 9, bytes: 90 } }, 3);
}

test('says what to grant, and then who binds a namespace, how busy it is and what it costs', async ({
  page,
  standIn,
}) => {
  seedShop(standIn);
  await signIn(page, standIn.tokens.readWrite);
  await chooseInMenu(page, 'SETTINGS', 'Overview');
  await expect(shownText(page, /^Grant Account Analytics Read/)).toBeVisible();
  await expect(shownText(page, 'Could not check Workers or Pages projects')).toBeVisible();

  await button(page, 'Add sign-in').last().click();
  await expect(page.getByRole('switch', { name: 'See what binds a namespace' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'See size, traffic and cost' })).not.toBeChecked();
  await pasteToken(page, standIn.tokens.withExtras);

  await expect(group(page, 'storefront, Worker, as SETTINGS')).toBeVisible();
  await expect(group(page, 'help, Pages, production, as FLAGS')).toBeVisible();
  await expect(group(page, 'Keys: 22')).toBeVisible();
  await expect(group(page, 'Monthly cost: $3.00')).toBeVisible();
  const reads = page.getByRole('slider', { name: /^Reads by day: 6,000,000 in 31 days/ });
  await expect(reads).toHaveAttribute('aria-valuetext', 'Today so far: 2,000,000');
  await reads.press('ArrowLeft');
  await expect(reads).toHaveAttribute('aria-valuetext', /^\w{3} \d+: 4,000,000$/);
  await expectAccessible(page);
  expect(standIn.requests('list-keys')).toEqual([]);

  await button(page, /^Account overview/).click();
  const ranked = page.getByRole('button', { name: /%$/ });
  await expect(ranked.first()).toHaveAccessibleName('CACHE, $5.00, 62%');
  await page.getByRole('checkbox', { name: 'Bindings' }).click();
  await expect(button(page, 'SETTINGS, 2 bindings, 67%')).toBeVisible();
  await expect(button(page, 'CACHE, None found, 0%')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(namespaceRow(page, 'CACHE')).toHaveAccessibleName('CACHE, about 90 bytes');
  await expect(namespaceRow(page, 'TRIAL')).toHaveAccessibleName('TRIAL, help-staging');
  await field(page, 'Go to').fill('storefront');
  await expect(namespaceRow(page, 'CACHE')).toBeHidden();
  await expect(namespaceRow(page, 'SETTINGS')).toHaveAccessibleName(
    'SETTINGS, Production, about 1,500 bytes, storefront and 1 more',
  );
});

test('a delete names the bindings, and never waits for 300 Workers', async ({ page, standIn }) => {
  seedShop(standIn);
  for (let n = 1; n < 300; n++) standIn.main.workers.set(`worker-${n}`, {});
  const held = standIn.hold({ on: 'worker-settings', skip: 20 });
  await signIn(page, standIn.tokens.withExtras);
  await chooseInMenu(page, 'SETTINGS', 'Delete');
  await expect(group(page, 'storefront, Worker, as SETTINGS')).toBeVisible();
  await expect(shownText(page, 'Not fully checked yet')).toBeVisible();
  await button(page, 'Cancel').click();

  await chooseInMenu(page, 'CACHE', 'Delete');
  await expect(shownText(page, 'Not checked yet')).toBeVisible();
  await expect(shownText(page, /20 of 300 Workers read/)).toBeVisible();
  await field(page, 'Type the namespace title to confirm').fill('CACHE');
  await button(page, /^Confirm/).click();
  await expect.poll(() => standIn.main.findNamespace('CACHE')).toBeUndefined();
  await expect(namespaceRow(page, 'SETTINGS')).toBeVisible();
  expect(standIn.requests('worker-settings').length).toBeLessThan(40);
  held.release();
});

test("a preview gives its price, and what is left of today's quota", async ({ page, standIn }) => {
  const jobs = standIn.main.addNamespace('JOBS', { keys: numberedKeys('job:', 30) });
  standIn.main.usage.record(jobs, { deletes: 980 });
  await openTreeAsPro(page, standIn.tokens.withExtras, 'JOBS');
  await page.getByRole('button', { name: /^job, / }).click();
  await bulkAction(page, 'Delete prefix');
  await expect(
    shownText(page, /20 of 1,000 deletes are left today, and this run needs 30/),
  ).toBeVisible();
  await button(page, 'Options').click();
  await expect(shownText(page, /under \$0\.01 at list prices/)).toBeVisible();
  await expect(shownText(page, /^About .*20 of 1,000 deletes.* left today/)).toBeVisible();
});

test('a label from a live site outlasts a restart, and a dead token is not asked for more', async ({
  page,
  standIn,
}) => {
  seedShop(standIn);
  await signInToStay(page, standIn.tokens.withExtras);
  await chooseInMenu(page, 'SETTINGS', 'Overview');
  await expect(shownText(page, /^Checked 1 Worker/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(namespaceRow(page, 'SETTINGS')).toHaveAccessibleName(/Production/);

  await page.reload();
  await expect(namespaceRow(page, 'SETTINGS')).toHaveAccessibleName('SETTINGS, Production');
  standIn.credentials.get(standIn.tokens.withExtras).status = 'revoked';
  await chooseInMenu(page, 'SETTINGS', 'Overview');
  await expect(button(page, /^Sign in again/).first()).toBeVisible();
  await expect(shownText(page, /^Grant /)).toBeHidden();
});
