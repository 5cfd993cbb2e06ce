import {
  bulkAction,
  button,
  expect,
  expectAccessible,
  expectHeading,
  field,
  namespaceRow,
  numberedKeys,
  openTree,
  openTreeAsPro,
  shownText,
  shownValue,
  signIn,
  test,
  treeRow,
} from './support';

const filter = (page) => field(page, 'Filter by prefix');
const crumb = (page, name) => page.getByRole('link', { name, exact: true });
const named = (...names) => names.map((name) => [name, 'v']);
const listedPrefixes = (standIn) =>
  standIn
    .requests('list-keys')
    .map(({ target }) => new URLSearchParams(target.split('?')[1]).get('prefix') ?? '');

async function open(page, standIn, keys, token = standIn.tokens.readWrite) {
  const namespace = standIn.main.addNamespace('KEYS', { keys });
  await openTree(page, token, 'KEYS');
  return namespace;
}

test('check 2: a branch counts the keys under both separators', async ({ page, standIn }) => {
  await open(page, standIn, named('user:42:profile', 'user:42:prefs', 'user/7'));
  await expect(treeRow(page, 'user')).toHaveText('user3');
  await treeRow(page, 'user').click();
  await expect(treeRow(page, 'user/7')).toBeVisible();
  await button(page, '42, 2 keys').click();
  await expect(page.getByRole('button', { name: /^user:42:/ })).toHaveText([
    /^user:42:prefs/,
    /^user:42:profile/,
  ]);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(treeRow(page, '42')).toBeVisible();
  await crumb(page, 'All keys').click();
  await expect(button(page, 'user, 3 keys')).toBeVisible();
  expect(listedPrefixes(standIn)).toEqual(['']);
});

test('check 3: keys load a thousand at a time, or all at once', async ({ page, standIn }) => {
  await open(page, standIn, numberedKeys('k:', 2500));
  await expect(shownText(page, '1,000 loaded, more available')).toBeVisible();
  await expect(treeRow(page, 'k')).toHaveText('k1,000+');
  await button(page, 'Load next 1,000').click();
  await expect(shownText(page, '2,000 loaded, more available')).toBeVisible();
  await button(page, 'Load All').click();
  await expect(shownText(page, '2,500 loaded')).toBeVisible();
  await expect(treeRow(page, 'k')).toHaveText('k2,500');
  await expect(button(page, 'Load All')).toBeHidden();
});

test('Load All warns of a large namespace, and can be cancelled', async ({ page, standIn }) => {
  const held = standIn.hold({ on: 'list-keys', skip: 52 });
  await open(page, standIn, numberedKeys('k:', 55_000));
  await button(page, 'Load All').click();
  await held.reached;
  await expect(shownText(page, '52,000 loaded, more available')).toBeVisible();
  await expect(shownText(page, 'More than 50,000 keys')).toBeVisible();
  await expect(page.getByText('The free plan allows 1,000 a day')).toBeVisible();

  await button(page, 'Cancel Load All').click();
  held.release();
  await expect(button(page, 'Load All')).toBeVisible();
  await treeRow(page, 'k').click();
  await expect(treeRow(page, 'k:100000')).toBeVisible();
  expect(standIn.requests('list-keys')).toHaveLength(53);
});

test('scrolling reaches the last of many rows, with few of them drawn', async ({
  page,
  standIn,
}) => {
  await open(page, standIn, numberedKeys('k', 900));
  await treeRow(page, 'k100005').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(treeRow(page, 'k100899')).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await page.getByRole('button', { name: /^k\d+$/ }).count()).toBeLessThan(100);
});

test('an empty page is not an empty namespace', async ({ page, standIn }) => {
  standIn.inject({ kind: 'short-page', size: 0 }, { on: 'list-keys' });
  const held = standIn.hold({ on: 'list-keys', skip: 1 });
  await open(page, standIn, named('a'));
  await held.reached;
  await expect(shownText(page, 'Loading keys')).toBeVisible();
  held.release();
  await expect(treeRow(page, 'a')).toBeVisible();
});

test('the empty states say which is empty', async ({ page, standIn }) => {
  await open(page, standIn, []);
  await expect(shownText(page, 'No keys in this namespace')).toBeVisible();
  await filter(page).fill('x');
  await expect(shownText(page, 'No keys match prefix')).toBeVisible();
});

test('a failed listing says why, and can be tried again', async ({ page, standIn }) => {
  standIn.inject(
    { kind: 'error', status: 400, code: 10012, message: 'Bad day' },
    { on: 'list-keys' },
  );
  await open(page, standIn, named('a'));
  await expect(page.getByRole('alert')).toContainText('Bad day');
  await button(page, 'Try again').click();
  await expect(treeRow(page, 'a')).toBeVisible();
});

test('empty segments and the names of object properties are all reachable', async ({
  page,
  standIn,
}) => {
  await open(
    page,
    standIn,
    named('a::b', 'a:e', ':c', 'd:', 'constructor:1', 'toString:2', '__proto__'),
  );
  await expect(treeRow(page, '__proto__')).toBeVisible();
  for (const [path, leaf] of [
    [['a', '(empty)'], 'a::b'],
    [['(empty)'], ':c'],
    [['d'], 'd:, (empty)'],
    [['constructor'], 'constructor:1'],
    [['toString'], 'toString:2'],
  ]) {
    for (const segment of path)
      await button(page, `${segment}, ${segment === 'a' ? '2 keys' : '1 key'}`).click();
    await expect(button(page, leaf)).toBeVisible();
    await crumb(page, 'All keys').click();
  }
});

test('a prefix beyond what is loaded is found in one request', async ({ page, standIn }) => {
  await open(page, standIn, [...numberedKeys('a:', 5000), ...named('z:1')]);
  await expect(shownText(page, 'More branches and keys may follow')).toBeVisible();
  await filter(page).fill('z:');
  await expect(treeRow(page, 'z:1')).toBeVisible();
  expect(listedPrefixes(standIn)).toEqual(['', 'z:']);
});

test('loading more inside a branch lists that branch only', async ({ page, standIn }) => {
  await open(page, standIn, [...numberedKeys('a:', 2500), ...numberedKeys('b:', 2500)]);
  await treeRow(page, 'a').click();
  await button(page, 'Load All').click();
  await expect(shownText(page, '2,500 loaded')).toBeVisible();
  expect(listedPrefixes(standIn)).toEqual(['', 'a:', 'a:', 'a:']);
});

test('an exact name in the filter opens that key, loaded or not', async ({ page, standIn }) => {
  await open(page, standIn, [...numberedKeys('a:', 1500), ['z', 'the value'], ['z:1', 'another']]);
  await filter(page).fill('z');
  await filter(page).press('Enter');
  await expect(shownValue(page, 'the value')).toBeVisible();
});

test('a row says when its key expires', async ({ page, standIn }) => {
  const expiration = Math.floor(Date.now() / 1000) + 3 * 3600;
  await open(page, standIn, [['token', 'v', { expiration }]]);
  await expect(button(page, 'token, expires in 3 h')).toBeVisible();
});

test('writes stay on screen while the listing lags', async ({ page, standIn }) => {
  const namespace = await open(page, standIn, named('kept', 'old'));
  await treeRow(page, 'old').click();
  standIn.switches.listLagMs = 60_000;
  await button(page, 'Delete').click();
  await page.getByRole('button', { name: /^Confirm/ }).click();

  await button(page, '+ Key').click();
  await page.getByRole('textbox', { name: 'Key name' }).fill('new');
  await page.getByRole('textbox', { name: 'Value' }).fill('v');
  await button(page, 'Review').click();
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await expect(treeRow(page, 'new')).toBeVisible();

  standIn.switches.listLagMs = 0;
  namespace.put('theirs', 'v');
  standIn.switches.listLagMs = 60_000;
  await button(page, 'More').click();
  await button(page, 'Refresh').click();
  await expect(treeRow(page, 'theirs')).toBeVisible();
  await expect(treeRow(page, 'new')).toBeVisible();
  await expect(treeRow(page, 'old')).toBeHidden();
});

test('read-only hides the write controls', async ({ page, standIn }) => {
  await open(page, standIn, named('a'), standIn.tokens.readOnly);
  await expect(treeRow(page, 'a')).toBeVisible();
  await expect(button(page, '+ Key')).toBeHidden();
  await button(page, 'Bulk actions').click();
  await expect(button(page, 'Export')).toBeVisible();
  await expect(button(page, 'Import')).toBeHidden();
  await expect(button(page, 'Delete prefix')).toBeHidden();
  await expect(shownText(page, 'Read-only')).toBeVisible();
});

test('offline keeps the loaded keys, and disables writes until it ends', async ({
  page,
  standIn,
}) => {
  await open(page, standIn, numberedKeys('k:', 1500));
  await expect(treeRow(page, 'k')).toBeVisible();
  const reconnect = standIn.inject({ kind: 'drop' }, { times: Infinity });
  await button(page, 'More').click();
  await button(page, 'Refresh').click();
  await expect(page.getByText('Offline – showing last loaded data')).toBeVisible();
  await expect(button(page, '+ Key')).toBeDisabled();
  await expect(button(page, 'Bulk actions')).toBeDisabled();
  await treeRow(page, 'k').click();
  await expect(treeRow(page, 'k:100000')).toBeVisible();

  reconnect();
  await expect(button(page, '+ Key')).toBeEnabled({ timeout: 20_000 });
});

test('the filter and the open key survive a resize', async ({ page, standIn }) => {
  await open(page, standIn, [['flag:a', 'the value'], ...named('other')]);
  await filter(page).fill('flag:');
  await treeRow(page, 'flag:a').click();
  await page.setViewportSize({ width: 820, height: 1000 });
  await expect(filter(page)).toHaveValue('flag:');
  await expect(treeRow(page, 'flag:a')).toHaveAttribute('aria-current', 'true');
  await expect(shownValue(page, 'the value')).toBeVisible();
});

test("inside a branch, the filter and a new key take the branch's own spelling", async ({
  page,
  standIn,
}) => {
  await open(page, standIn, named('img/a.png', 'img/b.png', 'img:meta'));
  await treeRow(page, 'img').click();
  await filter(page).fill('b');
  await button(page, 'Try img/b').click();
  await expect(treeRow(page, 'img/b.png')).toBeVisible();
  await button(page, 'Clear').click();
  await button(page, '+ Key').click();
  await expect(page.getByRole('textbox', { name: 'Key name' })).toHaveValue('img/');
});

test('a listed key named ".." is refused, and reaches no request', async ({ page, standIn }) => {
  const body = JSON.stringify({
    success: true,
    result: [{ name: '..' }],
    result_info: { cursor: '' },
  });
  standIn.inject({ kind: 'reply', status: 200, body }, { on: 'list-keys' });
  await open(page, standIn, []);
  await expect(treeRow(page, '..')).toBeVisible();
  standIn.clearLog();
  await treeRow(page, '..').click();
  await expect(page.getByText('A key cannot be named "." or ".."')).toBeVisible();
  expect(standIn.requests(() => true)).toEqual([]);
});

test('coming back to a namespace later lists it again', async ({ page, standIn }) => {
  await page.clock.install();
  const namespace = await open(page, standIn, named('a'));
  await expect(treeRow(page, 'a')).toBeVisible();
  await button(page, 'Back').click();
  namespace.put('b', 'v');
  await page.clock.fastForward(31_000);
  await namespaceRow(page, 'KEYS').click();
  await expect(treeRow(page, 'b')).toBeVisible();
});

test('the tree says how old it is, drops expired keys, and is refreshed in one tap', async ({
  page,
  standIn,
}) => {
  await page.clock.install();
  const expiration = Math.floor(Date.now() / 1000) + 120;
  const namespace = await open(page, standIn, [
    ['a:kept', 'v'],
    ['a:short', 'v', { expiration }],
  ]);
  await expect(button(page, 'a, 2 keys')).toBeVisible();
  await expect(shownText(page, 'Listed just now')).toBeVisible();
  await page.clock.fastForward(300_000);
  await expect(shownText(page, 'Listed 5 min ago')).toBeVisible();
  await expect(button(page, 'a, 1 key')).toBeVisible();

  namespace.put('b', 'v');
  await button(page, 'Refresh keys').click();
  await expect(treeRow(page, 'b')).toBeVisible();
  await expect(shownText(page, 'Listed just now')).toBeVisible();
});

test('a name that the listing lacks is read, and a stray space is shown', async ({
  page,
  standIn,
}) => {
  const namespace = await open(page, standIn, named('a'));
  await expect(treeRow(page, 'a')).toBeVisible();
  namespace.put('newer', 'v');
  await filter(page).fill('newer ');
  await expect(page.getByText('this looks for newer␣')).toBeVisible();
  await button(page, 'Remove the space').click();
  await expect(treeRow(page, 'newer')).toBeVisible();
  expect(listedPrefixes(standIn)).toEqual(['']);
});

test('an instant namespace is listed only on a tap that names the price', async ({
  page,
  standIn,
}) => {
  await page.clock.install();
  standIn.main.addNamespace('OTHER');
  standIn.main.addNamespace('FLAGS', { keys: named('a:b:c'), mode: 'instant' });
  await signIn(page, standIn.tokens.readWrite);
  await button(page, 'Search all namespaces').click();
  await expect(shownText(page, /^Not searched: FLAGS/)).toBeVisible();
  await expect(shownText(page, 'Listed just now')).toBeVisible();
  await button(page, 'Back').click();
  standIn.clearLog();

  await namespaceRow(page, 'FLAGS').click();
  await expect(shownText(page, 'Listing these keys costs $0.10')).toBeVisible();
  await expectAccessible(page);
  expect(listedPrefixes(standIn)).toEqual([]);
  await button(page, 'List keys for $0.10').dblclick();
  await treeRow(page, 'a').click();
  await expect(treeRow(page, 'a:b:c')).toBeVisible();
  await page.clock.fastForward(600_000);
  await crumb(page, 'All keys').click();
  await button(page, 'Back').click();
  await namespaceRow(page, 'FLAGS').click();
  await expect(shownText(page, 'Listed 10 min ago')).toBeVisible();
  expect(listedPrefixes(standIn)).toEqual(['']);

  await button(page, 'Refresh for $0.10').click();
  await expect(shownText(page, 'Listed just now')).toBeVisible();
  expect(listedPrefixes(standIn)).toEqual(['', '']);
});

test('after a large branch is deleted the tree goes on, and marks what is still listed', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('KEYS', {
    keys: [...numberedKeys('a:', 1200), ...named('b')],
  });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'KEYS');
  await treeRow(page, 'a').click();
  await bulkAction(page, 'Delete prefix');
  await button(page, /^Confirm/).click();
  await expectHeading(page, 'Done');
  await button(page, 'Close').last().click();
  await expect(shownText(page, 'No keys in this branch')).toBeVisible();
  await crumb(page, 'All keys').click();
  await expect(treeRow(page, 'b')).toBeVisible();

  namespace.put('a:100007', 'made again');
  const held = standIn.hold({ on: 'get-value' });
  await button(page, 'Refresh keys').click();
  await button(page, 'a, 1 key, 1 just deleted, and still listed').click();
  await expect(button(page, 'a:100007, Just deleted, and still listed')).toBeVisible();
  held.release();
});

test('keys that keep expiring do not have the tree list for ever', async ({ page, standIn }) => {
  await page.clock.install();
  const soon = Math.floor(Date.now() / 1000) + 120;
  await open(
    page,
    standIn,
    numberedKeys('k', 1500).map((key) => [...key, { expiration: soon }]),
  );
  await expect(treeRow(page, 'k100000')).toBeVisible();
  // The stand-in goes on listing them, and each reply sets the app's idea of its clock back.
  await expect(async () => {
    await page.clock.fastForward(300_000);
    await expect(shownText(page, 'The loaded keys are gone')).toBeVisible({ timeout: 2500 });
  }).toPass();
  expect(listedPrefixes(standIn)).toHaveLength(4);
});

test('a name of 100 segments is walked down without the page growing, and back up', async ({
  page,
  standIn,
}) => {
  const levels = Array.from({ length: 100 }, (_, depth) => `l${100 + depth}`);
  // A key beside each branch keeps the levels from being joined into one row.
  const names = levels.map((_, depth) => [...levels.slice(0, depth + 1), 'x'].join(':'));
  await open(page, standIn, named(...names));
  const branch = (depth) => page.locator(`[data-row][aria-label^="${levels[depth]},"]:visible`);
  const countNodes = () => page.locator('*').count();

  let nodesAt20 = 0;
  for (let depth = 0; depth < 99; depth++) {
    await branch(depth).dispatchEvent('click');
    await branch(depth + 1).waitFor();
    if (depth === 19) nodesAt20 = await countNodes();
  }
  expect(await countNodes()).toBeLessThan(nodesAt20 * 1.1);

  for (let depth = 98; depth > 93; depth--) {
    await (depth % 2 ? button(page, 'Back').click() : page.goBack());
    await expect(branch(depth)).toBeVisible();
  }
  await crumb(page, '86 levels above').click();
  await expect(branch(86)).toBeVisible();
  await button(page, 'Back').click();
  await expect(branch(85)).toBeVisible();
});
