import {
  button,
  expect,
  expectAccessible,
  field,
  numberedKeys,
  openTree,
  shownText,
  shownValue,
  signIn,
  test,
  treeRow,
} from './support';

const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });
const users = (count) =>
  numberedKeys('user:', count).map(([name], at) => [name, `{"email":"person${at}@example.com"}`]);

async function openSearch(page, standIn, keys) {
  const namespace = standIn.main.addNamespace('USERS', { keys });
  await openTree(page, standIn.tokens.readWrite, 'USERS');
  await button(page, 'Search').click();
  return namespace;
}

async function searchValuesFor(page, text) {
  await page.getByRole('radio', { name: 'Values' }).click();
  await field(page, 'Search for').fill(text);
}

test('finds which of 10,000 keys holds an e-mail address', async ({ page, standIn }) => {
  await openSearch(page, standIn, users(10_000));
  await searchValuesFor(page, 'person7342@example.com');
  await button(page, 'Load All').click();
  await expect(shownText(page, "10,000 of the free plan's 100,000 a day")).toBeVisible();
  await expectAccessible(page);
  expect(standIn.requests('bulk-get')).toEqual([]);

  await button(page, 'Search 10,000 values').click();
  await expect(shownText(page, '1 match in 10,000 values')).toBeVisible({ timeout: 30_000 });
  expect(standIn.requests('bulk-get').length + standIn.requests('get-value').length).toBeLessThan(
    130,
  );
  await expect(shownText(page, 'person7342@example.com')).toHaveCSS('font-weight', '700');
  await treeRow(page, 'user:107342').click();
  await expect(page.getByRole('heading', { name: 'user:107342' })).toBeVisible();
});

test('a search of values shows hits as they come, stops and resumes', async ({ page, standIn }) => {
  await openSearch(page, standIn, users(3000));
  await button(page, 'Load All').click();
  await searchValuesFor(page, 'person8');
  const held = standIn.hold({ on: 'bulk-get', skip: 25 });
  await button(page, 'Search 3,000 values').click();
  await expect(treeRow(page, 'user:100008')).toBeVisible();
  await held.reached;
  await expect(shownText(page, '111 matches in 2,000 of 3,000 values')).toBeVisible();
  await button(page, 'Stop').click();
  held.release();
  await expect(shownText(page, '111 matches in 2,000 of 3,000 values')).toBeVisible();
  await button(page, 'Resume').click();
  await expect(shownText(page, '111 matches in 3,000 values')).toBeVisible();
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
  await expect(shownText(page, '2 matches in 2 of 3 values; 1 could not be read')).toBeVisible();
  await expect(button(page, 'binary, at byte 1')).toBeVisible();
});

test('names are found by substring, glob and expression', async ({ page, standIn }) => {
  await openSearch(page, standIn, users(1200));
  await field(page, 'Search for').fill('1199');
  await expect(shownText(page, 'No matches so far')).toBeVisible();
  await expect(shownText(page, '1,000 loaded, more available')).toBeVisible();
  await button(page, 'Load All').click();
  await expect(shownText(page, '1 match in 1,200 keys')).toBeVisible();
  await expect(treeRow(page, 'user:101199')).toBeVisible();
  await expectAccessible(page);

  await chip(page, 'Glob').click();
  await field(page, 'Search for').fill('user:*00');
  await expect(shownText(page, '12 matches in 1,200 keys')).toBeVisible();
  await chip(page, 'Regex').click();
  await field(page, 'Search for').fill('(');
  await expect(page.getByRole('alert')).toContainText('missing closing )');
  await field(page, 'Search for').fill('^user:10000[1-3]$');
  await expect(shownText(page, '3 matches in 1,200 keys')).toBeVisible();
});

test('filters on metadata and expiration cost no request', async ({ page, standIn }) => {
  const expiration = Math.floor(Date.now() / 1000) + 600;
  await openSearch(page, standIn, [
    ['both', 'v', { expiration, metadata: { plan: 'pro', seats: 0 } }],
    ['expiring', 'v', { expiration }],
    ['pro', 'v', { metadata: { plan: 'pro', seats: 0 } }],
  ]);
  await expect(shownText(page, 'All 3 loaded')).toBeVisible();
  standIn.clearLog();
  await button(page, 'Filters').click();
  await page.getByRole('textbox', { name: 'Metadata contains' }).fill('"plan": "pro", "seats": 0');
  await chip(page, 'Within an hour').click();
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expect(shownText(page, '1 match in 3 keys')).toBeVisible();
  await expect(treeRow(page, 'both')).toBeVisible();
  // The filters ask nothing. Only the rows on screen are read, and each of them once at most.
  expect(standIn.requests(({ call }) => call !== 'bulk-get')).toEqual([]);
  expect(standIn.requests('bulk-get').flatMap(({ keys }) => keys).length).toBeLessThanOrEqual(3);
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
  await field(page, 'Search for').fill('flags');
  await expect(shownText(page, '2 matches in 3 keys')).toBeVisible();
  await expect(shownText(page, 'All 3 loaded in 2 namespaces')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'CONFIG · Fernway Wholesale' })).toBeVisible();
  await treeRow(page, 'old-flags').click();
  await expect(shownValue(page, 'theirs')).toBeVisible();
});

test('keys loaded after a search of values count as not searched', async ({ page, standIn }) => {
  await openSearch(page, standIn, users(1100));
  await searchValuesFor(page, 'person1050@');
  await button(page, 'Search 1,000 values').click();
  await expect(shownText(page, '0 matches in 1,000 values')).toBeVisible();
  await button(page, 'Load All').click();
  await expect(shownText(page, '0 matches in 1,000 of 1,100 values')).toBeVisible();
  await expect(shownText(page, 'No matches so far')).toBeVisible();
  await button(page, 'Search again').click();
  await button(page, 'Search 1,100 values').click();
  await expect(treeRow(page, 'user:101050')).toBeVisible();
});

test('bulk reads that prove inexact give way to exact ones, at a cost shown first', async ({
  page,
  standIn,
}) => {
  standIn.switches.bulkGetText = 'latin-1';
  await openSearch(page, standIn, [...users(20), ['z', 'café']]);
  await searchValuesFor(page, 'café');
  await button(page, 'Search 21 values').click();
  await expect(shownText(page, /^Bulk reads gave a wrong value/)).toBeVisible();

  standIn.clearLog();
  await button(page, 'Search 21 values').click();
  await expect(shownText(page, '1 match in 21 values')).toBeVisible();
  expect(new Set(standIn.requests('get-value').flatMap(({ keys }) => keys)).size).toBe(21);
});

test('a search that finds nothing widens to every namespace, and narrows again', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('CONFIG', { keys: [['flags', 'v']] });
  await openSearch(page, standIn, users(2));
  await field(page, 'Search for').fill('flags');
  await button(page, 'Look in all namespaces').click();
  await expect(treeRow(page, 'flags')).toBeVisible();

  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'All namespaces' }).click();
  await button(page, 'Apply').click();
  await expect(shownText(page, '0 matches in 2 keys')).toBeVisible();
});

test('a key that is newer than the listing is found by its name, or by Refresh', async ({
  page,
  standIn,
}) => {
  const namespace = await openSearch(page, standIn, users(1500));
  await button(page, 'Load All').click();
  await expect(shownText(page, 'All 1,500 loaded')).toBeVisible();
  namespace.put('zed@example.com', 'v');
  namespace.put('zoe@example.com', 'v');
  standIn.clearLog();

  await field(page, 'Search for').fill('zed@example.com ');
  await button(page, 'Remove the space').click();
  await expect(treeRow(page, 'zed@example.com')).toBeVisible();
  expect(standIn.requests('list-keys')).toEqual([]);

  await field(page, 'Search for').fill('@example');
  await button(page, 'Refresh results').click();
  await expect(shownText(page, '2 matches in 1,502 keys')).toBeVisible();
});

test('a finished search of values outlasts stray taps, and follows a delete', async ({
  page,
  standIn,
}) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openSearch(page, standIn, users(200));
  await searchValuesFor(page, 'person19');
  await button(page, 'Search 200 values').click();
  const result = shownText(page, '11 matches in 200 values');
  await expect(result).toBeVisible();

  await page.getByRole('radio', { name: 'Values' }).click();
  await button(page, 'Filters').click();
  await button(page, 'Apply').click();
  await treeRow(page, 'user').click();
  await button(page, 'Keep it').click();
  await expect(result).toBeVisible();
  await field(page, 'Search for').fill('person1');
  await button(page, 'Back to the results for person19').click();
  await expect(result).toBeVisible();

  await treeRow(page, 'user:100019').click();
  await button(page, 'Delete').click();
  await button(page, /^Confirm/).click();
  await expect(shownText(page, '10 matches in 200 values')).toBeVisible();
});

test('an account that could not be loaded is named, and a lost network is recovered from', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('CONFIG', { keys: [['flags', 'v']] });
  standIn.second.addNamespace('CONFIG', { keys: [['old-flags', 'v']] });
  const heal = standIn.inject(
    { kind: 'error', status: 400, code: 10012, message: 'Bad day' },
    { on: ({ target }) => target.includes(`${standIn.second.id}/storage`), times: Infinity },
  );
  await signIn(page, standIn.tokens.bothAccounts);
  await expect(treeRow(page, 'CONFIG')).toBeVisible();
  const reconnect = standIn.inject({ kind: 'drop' }, { times: Infinity });
  await button(page, 'Search all namespaces').click();
  await field(page, 'Search for').fill('old');
  await expect(page.getByText('Offline – showing last loaded data')).toBeVisible();

  reconnect();
  await expect(shownText(page, '0 matches in 1 key')).toBeVisible({ timeout: 20_000 });
  await expect(page.getByText('cannot be reached').filter({ visible: true })).toHaveCount(0);
  await expect(shownText(page, 'Not loaded: Fernway Wholesale')).toBeVisible();
  await expect(shownText(page, 'No matches so far')).toBeVisible();

  heal();
  await button(page, 'Try again').click();
  await expect(treeRow(page, 'old-flags')).toBeVisible();
});

test('a hit in a secret is masked until it is asked for', async ({ page, standIn }) => {
  await openSearch(page, standIn, [
    ['stripe_secret', 'sk_live_marked'],
    ['database', 'postgres://app:marked@live.example'],
  ]);
  await searchValuesFor(page, 'live');
  await button(page, /^Search 2 values/).click();
  await expect(button(page, 'stripe_secret, masked')).toBeVisible();
  await expect(page.getByText('marked')).toHaveCount(0);
  await button(page, 'Show the value of stripe_secret').click();
  await expect(page.getByText('sk_live_marked')).toBeVisible();
});
