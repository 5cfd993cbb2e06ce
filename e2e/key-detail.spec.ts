import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import {
  button,
  expect,
  expectAccessible,
  field,
  openTree,
  seedAndOpenKey,
  shownText,
  test,
} from './support';

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);
const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function chooseAction(page, name) {
  await button(page, 'Key actions').click();
  await button(page, name).click();
}

test('PNG bytes under the name x.json are shown as an image', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['x.json', PNG]);
  await expect(page.getByRole('img', { name: 'PNG image' })).toBeVisible();
  await expect(shownText(page, '1 × 1 pixels')).toBeVisible();
  await expectAccessible(page);
});

test('JSON is indented, beside its expiration and metadata', async ({ page, standIn }) => {
  const expiration = Math.floor(Date.now() / 1000) + 3 * 3600;
  const metadata = '{"id":12345678901234567890}';
  await seedAndOpenKey(page, standIn, ['a', '{"a":1}', { expiration, metadata }]);

  const indentOf = (text) =>
    shownText(page, text)
      .first()
      .evaluate((line) => parseFloat(getComputedStyle(line).paddingLeft));
  expect(await indentOf('"a": 1')).toBeGreaterThan(16);
  await expect(shownText(page, 'in 3 h').last()).toBeVisible();
  await expect(shownText(page, '{"id":12345678901234567890}')).toBeVisible();
  await expectAccessible(page);
});

test('a long name and long metadata leave the value in sight', async ({ page, standIn }) => {
  const name = 'n'.repeat(512);
  const metadata = Object.fromEntries(Array.from({ length: 60 }, (_, at) => [`field${at}`, at]));
  await seedAndOpenKey(page, standIn, [name, 'the value', { metadata }]);
  await expect(shownText(page, 'the value')).toBeInViewport();

  await button(page, 'Show more: Metadata').click();
  await expect(shownText(page, JSON.stringify(metadata))).toBeVisible();
  await button(page, 'Delete').click();
  await button(page, /^Confirm/).click();
  await expect(button(page, 'Undo')).toBeInViewport({ ratio: 1 });
});

test('a right-to-left name stays to the left of its value', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['a', '{"שם":"ערך"}']);
  const leftOf = async (text) => (await shownText(page, text).boundingBox()).x;
  expect(await leftOf('"שם"')).toBeLessThan(await leftOf('"ערך"'));
});

test('right-to-left segments of a key name are drawn in stored order', async ({
  page,
  standIn,
}) => {
  await seedAndOpenKey(page, standIn, ['مفتاح:שלום:1', 'v']);
  const lefts = await page.getByRole('heading', { name: /שלום/ }).evaluate((heading) => {
    const node = document.createTreeWalker(heading, NodeFilter.SHOW_TEXT).nextNode();
    return ['م', 'ש', '1'].map((character) => {
      const range = new Range();
      const at = node.textContent.indexOf(character);
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      return range.getBoundingClientRect().left;
    });
  });
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
});

test('a name that no key has can be created on the spot', async ({ page, standIn }) => {
  standIn.main.addNamespace('CONFIG');
  await openTree(page, standIn.tokens.readWrite, 'CONFIG');
  await field(page, 'Filter by prefix').fill('motd');
  await button(page, 'Open as a key name').click();
  await button(page, 'Create this key').click();
  await expect(field(page, 'Key name')).toBeFocused();
  await field(page, 'Value').fill('hello');
  await button(page, 'Review').click();
  await button(page, /^Confirm/).click();
  await expect(button(page, 'Edit')).toBeVisible();
  await expect(shownText(page, 'hello')).toBeVisible();
});

test('three bytes are shown as a hex dump with their size', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['raw', Uint8Array.of(0x9c, 0xff, 0x41)]);
  await expect(shownText(page, /^0000\s+9c ff 41\s+\.\.A$/)).toBeVisible();
  await expect(shownText(page, '3 bytes')).toBeVisible();
  await expect(shownText(page, 'Never')).toBeVisible();
});

test('a longer dump covers the first 4 KB and names the total', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['raw', Buffer.alloc(10_240, 0xfe)]);
  await expect(shownText(page, 'First 4 KB of 10 KB')).toBeVisible();
});

test('every token is shown as stored', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['odd', '{"a":"12","b":12,"b":1e400}']);
  for (const line of ['"a": "12",', '"b": 12,', '"b": 1e400'])
    await expect(shownText(page, line)).toBeVisible();
});

test('a value that looks like an error from Cloudflare is a value', async ({ page, standIn }) => {
  const envelope =
    '{"success":false,"errors":[{"code":10009,"message":"key not found"}],"result":null}';
  await seedAndOpenKey(page, standIn, ['reply', envelope]);
  await expect(shownText(page, '"code": 10009,')).toBeVisible();
  await expect(button(page, 'Edit')).toBeEnabled();
});

test('a broken image says so, and its bytes can still be read', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['cut.png', PNG.subarray(0, 12)]);
  await expect(shownText(page, 'This image cannot be shown')).toBeVisible();
  await tab(page, 'Hex').click();
  await expect(shownText(page, /^0000\s+89 50 4e 47/)).toBeVisible();
});

test('gzipped JSON is read in one tap', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['cache', gzipSync('{"bestSeller":"tent"}')]);
  await tab(page, 'gzip').click();
  await expect(shownText(page, '"bestSeller": "tent"')).toBeVisible();
});

test('a gzip bomb is refused at the cap', async ({ page, standIn }) => {
  const bomb = Buffer.concat(Array(200).fill(gzipSync(Buffer.alloc(10_000_000))));
  await seedAndOpenKey(page, standIn, ['bomb', bomb]);
  await tab(page, 'gzip').click();
  await expect(page.getByRole('alert')).toContainText('expands to more than 5 MB');
});

test('a JWT shows its claims, marked as not verified', async ({ page, standIn }) => {
  const parts = ['{"alg":"HS256"}', '{"sub":"42","exp":1767225600}', 'signature'];
  await seedAndOpenKey(page, standIn, [
    'token',
    parts.map((part) => Buffer.from(part).toString('base64url')).join('.'),
  ]);
  await tab(page, 'JWT').click();
  await expect(shownText(page, 'Signature not verified')).toBeVisible();
  await expect(shownText(page, /^"exp": 1767225600\s+2026-01-01 00:00:00 UTC$/)).toBeVisible();
});

test('JSON nested 100,000 deep opens, also as a tree', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['deep', '['.repeat(100_000) + ']'.repeat(100_000)]);
  await expect(shownText(page, '[').first()).toBeVisible();
  await tab(page, 'Tree').click();
  await button(page, 'Fold all').click();
  await expect(shownText(page, '[ … ]').first()).toBeVisible();
});

test('a 24 MiB value gives its size first, and loads only when asked', async ({
  page,
  standIn,
}) => {
  const item = '{"name":"a tent for two people","inStock":true},';
  await seedAndOpenKey(page, standIn, ['big', `[${item.repeat((24 * 2 ** 20) / item.length)}0]`]);
  await expect(shownText(page, /^This value is (24 MB|over 5 MB)$/)).toBeVisible();

  const held = standIn.hold({ on: 'get-value' });
  await button(page, 'Load value').click();
  await held.reached;
  await button(page, 'Cancel').click();
  held.release();

  await button(page, 'Load value').click();
  const rows = shownText(page, '"inStock": true');
  await expect(rows.first()).toBeVisible({ timeout: 30_000 });
  expect(await rows.count()).toBeLessThan(100);
});

test('the tree folds, finds and copies a path', async ({ page, context, standIn }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await seedAndOpenKey(page, standIn, [
    'shop',
    '{"regions":[{"name":"eu"},{"name":"us"}],"open":true}',
  ]);
  await tab(page, 'Tree').click();
  await expectAccessible(page);

  await button(page, 'regions').click();
  await expect(button(page, 'name: "us"')).toBeHidden();
  await expect(button(page, 'open: true')).toBeVisible();

  await field(page, 'Find a name or value').fill('US');
  await button(page, '$.regions[1].name: "us"').click();
  await button(page, 'Copy path').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('$.regions[1].name');
});

test('the name and the value are copied as they are', async ({ page, context, standIn }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await seedAndOpenKey(page, standIn, ['a b', '{"a":  1.0}']);
  await expect(tab(page, 'Tree')).toBeVisible();
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await chooseAction(page, 'Copy name');
  await expect.poll(copied).toBe('a b');
  await chooseAction(page, 'Copy value');
  await expect.poll(copied).toBe('{"a":  1.0}');
});

test('a value is shared as a file, byte for byte', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['../all bytes', EVERY_BYTE]);
  await expect(shownText(page, '256 bytes')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseAction(page, 'Share as file'),
  ]);
  expect(download.suggestedFilename()).toBe('all-bytes.bin');
  expect(await readFile(await download.path())).toEqual(EVERY_BYTE);
});

test('read-only shows everything and offers no change', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['flags', '{"on":true}'], standIn.tokens.readOnly);
  await tab(page, 'Tree').click();
  await expect(button(page, /^(Edit|Delete)$/)).toHaveCount(0);
  await button(page, 'on: true').click();
  await expect(button(page, 'Copy path')).toBeVisible();
  await expect(button(page, 'Set to false')).toHaveCount(0);
});

test('offline keeps the value and disables writing, until the network is back', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['note', 'still here']);
  await expect(shownText(page, 'still here').first()).toBeVisible();
  const reconnect = standIn.inject({ kind: 'drop' }, { times: Infinity });
  await chooseAction(page, 'Reload');
  await expect(button(page, 'Edit')).toBeDisabled({ timeout: 30_000 });
  await expect(button(page, 'Delete')).toBeDisabled();
  await expect(shownText(page, 'still here').first()).toBeVisible();

  namespace.put('note', 'changed meanwhile');
  reconnect();
  await expect(shownText(page, 'changed meanwhile').first()).toBeVisible({ timeout: 30_000 });
  await expect(button(page, 'Edit')).toBeEnabled();
});

test('deleting /go leaves go alone', async ({ page, standIn }) => {
  const namespace = await seedAndOpenKey(page, standIn, ['/go', 'one']);
  namespace.put('go', 'two');
  await button(page, 'Delete').click();
  await button(page, /^Confirm/).click();
  await expect(field(page, 'Filter by prefix')).toBeVisible();
  expect(namespace.names()).toEqual(['go']);
});

test('a long value under the editor draws no further rows, and keeps its place', async ({
  page,
  standIn,
}) => {
  const lines = Array.from({ length: 5_000 }, (_, line) => `line ${line}`).join('\n');
  await seedAndOpenKey(page, standIn, ['log', lines]);
  await shownText(page, 'line 3').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 250);
    await expect(shownText(page, 'line 110')).toBeInViewport({ timeout: 400 });
  }).toPass({ intervals: [0] });

  await button(page, 'Edit').click();
  await expect(field(page, 'Value')).toBeVisible();
  expect(await page.getByText(/^line \d+$/).count()).toBeLessThan(200);
  await button(page, 'Close').click();
  await expect(shownText(page, 'line 110')).toBeInViewport();
});

async function saveValue(page, text) {
  await button(page, 'Edit').click();
  await field(page, 'Value').fill(text);
  await button(page, 'Review').click();
  await button(page, /^Confirm/).click();
  await expect(button(page, 'Undo')).toBeVisible();
}

test('a write that Cloudflare does not show yet is marked, until it does', async ({
  page,
  standIn,
}) => {
  await seedAndOpenKey(page, standIn, ['flag', 'off']);
  standIn.switches.readLagMs = 2500;
  await saveValue(page, 'on');
  const mark = shownText(page, 'Cloudflare does not show this yet');
  await expect(mark).toBeVisible();
  await expect(shownText(page, 'on')).toBeVisible();
  await expect(mark).toBeHidden({ timeout: 15_000 });
  await expect(shownText(page, 'on')).toBeVisible();
});

test('a rollback is shown, and a newly opened editor starts from what the key holds', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['flag', 'off']);
  await saveValue(page, 'on');
  // Cloudflare has shown the write once.
  await button(page, 'Refresh value').click();
  await expect(button(page, 'Refresh value')).toHaveAttribute('aria-busy', 'false');

  namespace.put('flag', 'off');
  await button(page, 'Refresh value').click();
  await expect(shownText(page, 'off')).toBeVisible();
  await expect(page.getByText('someone has rolled your change back')).toBeVisible();

  namespace.put('flag', 'theirs');
  await button(page, 'Edit').click();
  await expect(field(page, 'Value')).toHaveValue('theirs');
});

test('a key that an older namespace cannot address says why it cannot be changed', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('OLD', { keys: [['a b', 'the value']], supportsUrlEncoding: false });
  await openTree(page, standIn.tokens.readWrite, 'OLD');
  await button(page, 'a b').click();
  await expect(shownText(page, 'the value')).toBeVisible();
  await expect(shownText(page, 'This key cannot be changed here')).toBeVisible();
  await expect(button(page, /^(Edit|Delete)$/)).toHaveCount(0);
});
