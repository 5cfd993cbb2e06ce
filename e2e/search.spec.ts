import { expect, expectAccessible, numberedKeys, openTree, signIn, test, treeRow } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const field = (page) => page.getByRole('textbox', { name: 'Search for' });
const users = (count) =>
  numberedKeys('user:', count).map(([name], at) => [name, `{"email":"person${at}@example.com"}`]);

async function openSearch(page, standIn, keys) {
  standIn.main.addNamespace('USERS', { keys });
  await openTree(page, standIn.tokens.readWrite, 'USERS');
  await button(page, 'Search').click();
}

async function searchValuesFor(page, text) {
  await page.getByRole('radio', { name: 'Values' }).click();
  await field(page).fill(text);
}

test('finds which of 10,000 keys holds an e-mail address', async ({ page, standIn }) => {
  await openSearch(page, standIn, users(10_000));
  await searchValuesFor(page, 'person7342@example.com');
  await button(page, 'Load All').click();
  await expect(shown(page, "10,000 of the free plan's 100,000 a day")).toBeVisible();
  await expectAccessible(page);
  expect(standIn.requests('bulk-get')).toEqual([]);

  await button(page, 'Search 10,000 values').click();
  await expect(shown(page, '1 match in 10,000 values')).toBeVisible({ timeout: 30_000 });
  expect(standIn.requests('bulk-get').length + standIn.requests('get-value').length).toBeLessThan(
    130,
  );
  await treeRow(page, 'user:107342').click();
  await expect(page.getByRole('heading', { name: 'user:107342' })).toBeVisible();
});

test('a search of values shows hits as they come, stops and resumes', async ({ page, standIn }) => {
  await openSearch(page, standIn, users(900));
  await searchValuesFor(page, 'person8');
  const held = standIn.hold({ on: 'bulk-get', skip: 1 });
  await button(page, 'Search 900 values').click();
  await expect(treeRow(page, 'user:100008')).toBeVisible();
  await button(page, 'Stop').click();
  held.release();
  await expect(shown(page, '1 match in 10 of 900 values')).toBeVisible();
  await button(page, 'Resume').click();
  await expect(shown(page, '111 matches in 900 values')).toBeVisible();
});

test('binary values are searched, and a failed read is not called a miss', async ({
  page,
  standIn,
}) => {
  const binary = new Uint8Array([0xff, ...new TextEncoder().encode('café')]);
  await openSearch(page, standIn, [
    ['binary', binary],
    ['broken', binary],
    ['text', 'CAFÉ'],
  ]);
  standIn.inject(
    { kind: 'error', status: 400, code: 10012, message: 'Bad day' },
    { on: ({ target }) => target.endsWith('/values/broken'), times: Infinity },
  );
  await searchValuesFor(page, 'café');
  await chip(page, 'Ignore case').click();
  await button(page, 'Search 3 values').click();
  await expect(shown(page, '2 matches in 2 of 3 values; 1 could not be read')).toBeVisible();
  await expect(button(page, 'binary, at byte 1')).toBeVisible();
});

test('names are found by substring, glob and expression', async ({ page, standIn }) => {
  await openSearch(page, standIn, users(1200));
  await field(page).fill('1199');
  await expect(shown(page, 'No matches so far')).toBeVisible();
  await expect(shown(page, '1,000 loaded, more available')).toBeVisible();
  await button(page, 'Load All').click();
  await expect(shown(page, '1 match in 1,200 keys')).toBeVisible();
  await expect(treeRow(page, 'user:101199')).toBeVisible();
  await expectAccessible(page);

  await chip(page, 'Glob').click();
  await field(page).fill('user:*00');
  await expect(shown(page, '12 matches in 1,200 keys')).toBeVisible();
  await chip(page, 'Regex').click();
  await field(page).fill('(');
  await expect(page.getByRole('alert')).toContainText('missing closing )');
  await field(page).fill('^user:10000[1-3]$');
  await expect(shown(page, '3 matches in 1,200 keys')).toBeVisible();
});

test('filters on metadata and expiration cost no request', async ({ page, standIn }) => {
  const expiration = Math.floor(Date.now() / 1000) + 600;
  await openSearch(page, standIn, [
    ['both', 'v', { expiration, metadata: { plan: 'pro' } }],
    ['expiring', 'v', { expiration }],
    ['pro', 'v', { metadata: { plan: 'pro' } }],
  ]);
  await expect(shown(page, 'All 3 loaded')).toBeVisible();
  standIn.clearLog();
  await button(page, 'Filters').click();
  await page.getByRole('textbox', { name: 'Metadata contains' }).fill('"plan": "pro"');
  await chip(page, 'Within an hour').click();
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expect(shown(page, '1 match in 3 keys')).toBeVisible();
  await expect(treeRow(page, 'both')).toBeVisible();
  expect(standIn.requests(() => true)).toEqual([]);
});

test('searches every namespace of every account', async ({ page, standIn }) => {
  standIn.main.addNamespace('CONFIG', {
    keys: [
      ['flags', 'ours'],
      ['other', 'v'],
    ],
  });
  standIn.second.addNamespace('CONFIG', { keys: [['old-flags', 'theirs']] });
  await signIn(page, standIn.tokens.bothAccounts);
  await button(page, 'Search all namespaces').click();
  await field(page).fill('flags');
  await expect(shown(page, '2 matches in 3 keys')).toBeVisible();
  await expect(shown(page, 'All 3 loaded in 2 namespaces')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'CONFIG · Fernway Wholesale' })).toBeVisible();
  await treeRow(page, 'old-flags').click();
  await expect(page.getByText('theirs')).toBeVisible();
});

test('keys loaded after a search of values count as not searched', async ({ page, standIn }) => {
  await openSearch(page, standIn, users(1100));
  await searchValuesFor(page, 'person1050@');
  await button(page, 'Search 1,000 values').click();
  await expect(shown(page, '0 matches in 1,000 values')).toBeVisible();
  await button(page, 'Load All').click();
  await expect(shown(page, '0 matches in 1,000 of 1,100 values')).toBeVisible();
  await expect(shown(page, 'No matches so far')).toBeVisible();
  await button(page, 'Search again').click();
  await button(page, 'Search 1,100 values').click();
  await expect(treeRow(page, 'user:101050')).toBeVisible();
});
