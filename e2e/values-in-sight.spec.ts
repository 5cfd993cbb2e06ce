import {
  button,
  changedLines,
  confirm,
  doubleTap,
  expect,
  expectAccessible,
  numberedKeys,
  openTree,
  seedAndOpenKey,
  shownText,
  storedText,
  test,
  treeRow,
} from './support';

const flag = (page, name) => page.getByRole('switch', { name, exact: true });
const bulkReads = (standIn) => standIn.requests('bulk-get').map(({ keys }) => keys);

async function open(page, standIn, keys) {
  const namespace = standIn.main.addNamespace('KEYS', { keys });
  await openTree(page, standIn.tokens.readWrite, 'KEYS');
  return namespace;
}

test('rows on screen show their values from one request, until that is turned off', async ({
  page,
  standIn,
}) => {
  const namespace = await open(page, standIn, [
    ['api_key', 'hunter2'],
    ['banner', 'Sale', { metadata: { v: 2 } }],
    ...numberedKeys('k', 300),
  ]);
  await expect(button(page, 'banner')).toHaveAccessibleDescription('Sale, metadata: {"v":2}');
  expect(bulkReads(standIn)).toHaveLength(1);
  expect(bulkReads(standIn)[0].length).toBeLessThan(18);
  expect(standIn.requests('list-keys')).toHaveLength(1);
  await expectAccessible(page);

  expect(await page.content()).not.toContain('hunter2');
  await button(page, 'Show the value of api_key').click();
  await expect(shownText(page, 'hunter2')).toBeVisible();

  namespace.put('banner', 'Over');
  await button(page, 'Refresh keys').click();
  await expect(button(page, 'banner')).toHaveAccessibleDescription('Over');

  await button(page, 'More').click();
  await button(page, 'Hide values in rows').click();
  await expect(button(page, 'banner')).toHaveText('banner');
  standIn.clearLog();
  await page.clock.install();
  await button(page, 'Refresh keys').click();
  await expect.poll(() => standIn.requests('list-keys')).toHaveLength(1);
  await page.clock.runFor(2000);
  await button(page, 'Search').click();
  expect(bulkReads(standIn)).toEqual([]);
});

test("a row's switch reviews what the key holds, and not what the row showed", async ({
  page,
  standIn,
}) => {
  const namespace = await open(page, standIn, [['kill', 'false']]);
  await expect(flag(page, 'kill')).not.toBeChecked();
  namespace.put('kill', '"Off"', { metadata: { by: 'ci' } });
  await flag(page, 'kill').dblclick();
  await expect(changedLines(page)).toHaveText([/"Off"/, /"On"/]);
  await confirm(page);
  await expect(flag(page, 'kill')).toBeChecked();
  expect(storedText(namespace, 'kill')).toBe('"On"');
  expect(namespace.get('kill').metadata).toBe('{"by":"ci"}');
});

test('a chain of branches is one tap there and back, and says when it may fork', async ({
  page,
  standIn,
}) => {
  await open(page, standIn, [
    ['https://shop.example.com/a', 'v'],
    ['https://shop.example.com/b', 'v'],
    ...numberedKeys('v1:eu:', 1200),
    ['v1:us:1', 'v'],
  ]);
  await expect(treeRow(page, 'https')).toHaveText('https://shop.example.com2');
  await treeRow(page, 'https').click();
  await expect(treeRow(page, 'https://shop.example.com/b')).toBeVisible();
  await expect(page.getByRole('link', { name: '(empty)' })).toHaveCount(2);
  await button(page, 'Back').click();

  await expect(treeRow(page, 'v1')).toHaveText('v1:euv1 may hold other branches too998+');
  // A tick takes what the row names, and so nothing that is yet to be listed beside it.
  await treeRow(page, 'v1').click({ delay: 700 });
  await treeRow(page, 'v1').click();
  await page.getByRole('link', { name: 'v1' }).click();
  await expect(treeRow(page, 'eu', 'checkbox')).toBeChecked();
  await expect(treeRow(page, 'eu', 'checkbox')).toBeEnabled();
  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await button(page, 'Load All').click();
  await expect(treeRow(page, 'v1')).toHaveText('v11,201');
});

test('names that share a long prefix show the part that differs', async ({ page, standIn }) => {
  const build = 'build-3f2a9c41d07be5566a1f0c8d2e7b49a0c-';
  const names = Array.from({ length: 1500 }, (_, at) => `${build}${1000 + at}-chunk.bundle.min.js`);
  await open(
    page,
    standIn,
    names.map((name) => [name, '']),
  );
  await expect(treeRow(page, names[3])).toContainText('…1003-chunk.bundle.min.js');
});

test('a wide window shows a table, which makes way for an open key', async ({ page, standIn }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const metadata = { plan: 'pro', token: 's3cret' };
  await open(
    page,
    standIn,
    numberedKeys('k', 80).map(([name]) => [name, 'Ada', { metadata }]),
  );
  await button(page, 'Show keys as a table').click();
  await expect(treeRow(page, 'k100000')).toHaveAccessibleDescription(
    'Ada, plan: "pro", token: masked',
  );
  await expect(shownText(page, 'plan')).toBeVisible();
  await expectAccessible(page);

  await treeRow(page, 'k100011').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(treeRow(page, 'k100011')).toHaveAccessibleDescription('Ada, metadata: masked');
  await expect(treeRow(page, 'k100011')).toBeInViewport();
  await button(page, 'Close').click();
  await expect(shownText(page, 'plan')).toBeVisible();
});

test("Watch lists a colleague's changes, and ends with its screen", async ({ page, standIn }) => {
  await page.clock.install();
  const namespace = await seedAndOpenKey(page, standIn, ['kill', 'off']);
  await expect(flag(page, 'kill')).toBeVisible();
  await button(page, 'Key actions').click();
  await button(page, 'Watch').click();
  namespace.put('kill', 'on');
  await expect(page.getByRole('group', { name: /^\d\d:\d\d:\d\d, off → on$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Watch' })).toContainText(/1 change · \d+ reads/);
  await expect(flag(page, 'kill')).toBeChecked();
  await expectAccessible(page);

  await button(page, 'Back').click();
  standIn.clearLog();
  await page.clock.runFor(20_000);
  await button(page, 'Refresh keys').click();
  await expect.poll(() => standIn.requests('list-keys')).toHaveLength(1);
  expect(standIn.requests('get-value')).toEqual([]);
});

test('a double tap stops a watch, and leaves its changes in sight', async ({ page, standIn }) => {
  const namespace = await seedAndOpenKey(page, standIn, ['kill', 'off']);
  await expect(flag(page, 'kill')).toBeVisible();
  await button(page, 'Key actions').click();
  await doubleTap(page, 'Watch');
  namespace.put('kill', 'on');
  const change = page.getByRole('group', { name: /, off → on$/ });
  await expect(change).toBeVisible();

  await doubleTap(page, 'Stop watching');
  await button(page, 'Watch again').click({ trial: true });
  await expect(change).toBeVisible();
});
