import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { gunzipSync, gzipSync } from 'node:zlib';
import {
  button,
  changedLines,
  confirm,
  expect,
  expectAccessible,
  field,
  openTree,
  reviewAndConfirm,
  seedAndOpenKey,
  shownText,
  storedText,
  test,
} from './support';

const EVERY_BYTE = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
const TOO_SOON = 'Expiration must be at least 60 seconds away';

const inSeconds = (seconds) => Math.floor(Date.now() / 1000) + seconds;
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function edit(page, standIn, seed) {
  const namespace = await seedAndOpenKey(page, standIn, seed);
  await button(page, 'Edit').click();
  await expect(field(page, 'Key name')).toHaveValue(seed[0]);
  return namespace;
}

async function startNewKey(page, standIn, keys = []) {
  const namespace = standIn.main.addNamespace('CONFIG', { keys });
  await openTree(page, standIn.tokens.readWrite, 'CONFIG');
  await button(page, '+ Key').first().click();
  return namespace;
}

test.describe('rules', () => {
  test('a TTL of 30 disables Review and names the floor', async ({ page, standIn }) => {
    await edit(page, standIn, ['a', 'value']);
    await choose(page, 'TTL');
    await field(page, 'TTL seconds').fill('30');
    await expect(shownText(page, TOO_SOON)).toBeVisible();
    await expect(button(page, 'Review')).toBeDisabled();
    await expectAccessible(page);

    await field(page, 'TTL seconds').fill('60');
    await expect(button(page, 'Review')).toBeEnabled();
  });

  test('a key that is about to expire says why it cannot be written back', async ({
    page,
    standIn,
  }) => {
    await edit(page, standIn, ['a', 'value', { expiration: inSeconds(55) }]);
    await expect(shownText(page, TOO_SOON)).toBeVisible();
    await expect(shownText(page, /^This key is about to expire/)).toBeInViewport();
    await choose(page, 'None');
    await expect(button(page, 'Review')).toBeEnabled();
  });

  test('1,025 bytes of metadata turn the counter red and disable Review', async ({
    page,
    standIn,
  }) => {
    await edit(page, standIn, ['a', 'value']);
    await field(page, 'Metadata').fill(`"${'x'.repeat(1022)}"`);
    await expect(shownText(page, '1,024 / 1,024 bytes')).toHaveCSS('color', 'rgb(85, 98, 112)');
    await expect(button(page, 'Review')).toBeEnabled();

    await field(page, 'Metadata').fill(`"${'x'.repeat(1023)}"`);
    await expect(shownText(page, '1,025 / 1,024 bytes')).toHaveCSS('color', 'rgb(179, 32, 44)');
    await expect(button(page, 'Review')).toBeDisabled();
  });

  test('a key named .. is refused', async ({ page, standIn }) => {
    await startNewKey(page, standIn);
    await field(page, 'Key name').fill('..');
    await expect(shownText(page, 'A key cannot be named "." or ".."')).toBeVisible();
    await expect(button(page, 'Review')).toBeDisabled();
  });
});

test.describe('only what was changed', () => {
  test('a new TTL keeps all 256 bytes and the metadata', async ({ page, standIn }) => {
    const metadata = '{"id":12345678901234567890}';
    const namespace = await edit(page, standIn, ['raw', EVERY_BYTE, { metadata }]);
    await expect(page.getByRole('radio', { name: 'Keep existing binary' })).toBeChecked();
    await choose(page, 'TTL');
    await field(page, 'TTL seconds').fill('600');
    await reviewAndConfirm(page);

    const stored = namespace.get('raw');
    expect(Buffer.from(stored.bytes)).toEqual(EVERY_BYTE);
    expect(stored.metadata).toBe(metadata);
    expect(Math.abs(stored.expiration - inSeconds(600))).toBeLessThan(60);
  });

  test('typing keeps the byte-order mark, each line end and the expiration', async ({
    page,
    standIn,
  }) => {
    const expiration = inSeconds(4321);
    const namespace = await edit(page, standIn, ['notes', '\ufeffa\r\nb\nc\rd', { expiration }]);
    await field(page, 'Value').press('ControlOrMeta+End');
    await field(page, 'Value').pressSequentially('!');
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'notes')).toBe('\ufeffa\r\nb\nc\rd!');
    expect(namespace.get('notes').expiration).toBe(expiration);
  });

  test('a new key is stored even with an empty value', async ({ page, standIn }) => {
    const namespace = await startNewKey(page, standIn);
    await field(page, 'Key name').fill('empty');
    await reviewAndConfirm(page);
    expect(namespace.get('empty').bytes).toHaveLength(0);
  });

  test('a new key stores its three bytes, and no metadata unless given', async ({
    page,
    standIn,
  }) => {
    const namespace = await startNewKey(page, standIn);
    await field(page, 'Key name').fill('lines');
    await field(page, 'Value').fill('a\nb');
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'lines')).toBe('a\nb');
    expect(namespace.get('lines').metadata).toBeNull();

    await button(page, /^lines/).click();
    await button(page, 'Edit').click();
    await field(page, 'Metadata').fill('{ "v": 1 }');
    await button(page, 'Review').click();
    await button(page, /^Confirm/).click();
    await expect(button(page, 'Edit')).toBeVisible();
    await expect(shownText(page, '{"v":1}')).toBeVisible();
    expect(namespace.get('lines').metadata).toBe('{"v":1}');
    expect(storedText(namespace, 'lines')).toBe('a\nb');
  });
});

test.describe('the code editor', () => {
  async function find(page, words) {
    await button(page, 'Find').click();
    await field(page, 'Find in value').fill(words);
  }

  test('shows JSON indented, and stores it on one line with one token changed', async ({
    page,
    standIn,
  }) => {
    const stored = '{"a":1,"b":{"c":[1.10,12345678901234567890]},"a":"\\u00e9"}';
    const namespace = await edit(page, standIn, ['a', stored]);
    await shownText(page, '"c": [').last().click();
    await page.keyboard.press('End');
    await expect(page.locator('.partner')).toHaveText(['[', ']']);
    await page.keyboard.press('Enter');
    await page.keyboard.type('7');
    await expect(shownText(page, /Line 5: a comma is missing/)).toBeVisible();
    await expect(page.locator('.fault')).toHaveText('7');
    await button(page, ',').click();
    await expect(shownText(page, /valid JSON/)).toHaveCount(0);
    await button(page, 'Cursor left').click();
    await page.keyboard.type('0');

    await page.locator('.fold:visible').nth(1).click();
    await expect(field(page, 'Value')).toHaveText('{ "a": 1, "b": {…}, "a": "\\u00e9"}');
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'a')).toBe(stored.replace('[', '[70,'));
  });

  test('Format and Minify move only whitespace, and so does the plain field', async ({
    page,
    standIn,
  }) => {
    const stored = '{"b":1.0,"b":12345678901234567890}';
    await edit(page, standIn, ['a', stored]);
    await button(page, 'Format').click();
    await expect(page.getByRole('checkbox', { name: 'Save on one line' })).not.toBeChecked();
    await button(page, 'Review').click();
    await expect(shownText(page, 'Whitespace between tokens changes')).toBeVisible();
    await button(page, 'Cancel').click();

    await button(page, 'Use the plain field').click();
    await expect(field(page, 'Value')).toHaveValue(
      '{\n  "b": 1.0,\n  "b": 12345678901234567890\n}',
    );
    await button(page, 'Minify').click();
    await expect(field(page, 'Value')).toHaveValue(stored);
  });

  test('finds, replaces and undoes across the whole of a large value', async ({
    page,
    standIn,
  }) => {
    const stored = JSON.stringify(
      Array.from({ length: 60_000 }, (_, id) => ({ id, name: `user ${id}` })),
    );
    const namespace = await edit(page, standIn, ['users', stored]);
    await find(page, 'user 4567');
    await expect(shownText(page, '1 of 11')).toBeVisible();
    await button(page, 'Previous match').click();
    await expect(page.locator('.cm-line:has(.cm-searchMatch-selected)')).toHaveText(/45679/);
    await expect(page.locator('.cm-searchMatch-selected')).toBeInViewport();
    await field(page, 'Replace with').fill('$& (admin)');
    await button(page, 'Replace all').click();

    // Escape closes Find, and not the editor too.
    await page.keyboard.press('Escape');
    await page.keyboard.press('ControlOrMeta+Home');
    await page.keyboard.type('!');
    await button(page, 'Undo typing').click();
    await reviewAndConfirm(page);
    const expected = stored.replaceAll('user 4567', () => '$& (admin)');
    expect(storedText(namespace, 'users') === expected).toBe(true);
  });

  test('takes over from the plain field when a long text is pasted', async ({ page, standIn }) => {
    const namespace = await edit(page, standIn, ['a', 'one\r\ntwo']);
    await field(page, 'Value').fill(`${'x'.repeat(21_000)}\n`);
    await expect(button(page, 'Find')).toBeVisible();
    await expect(button(page, 'Use the plain field')).toHaveCount(0);
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'a')).toBe(`${'x'.repeat(21_000)}\r\n`);
  });

  test('that cannot be loaded says so, and loads at the next try', async ({ page, standIn }) => {
    await page.route('**/editor-page-*.js', (route) => route.abort(), { times: 1 });
    await edit(page, standIn, ['a', '{"a":1}']);
    await button(page, 'Try again').click();
    await expect(field(page, 'Value')).toContainText('"a": 1');
  });
});

test.describe('an encoded value', () => {
  test('in gzip is edited as JSON, reviewed decoded and stored as gzip', async ({
    page,
    standIn,
  }) => {
    const namespace = await edit(page, standIn, ['a', gzipSync('{"on":true}')]);
    await expect(field(page, 'Value')).toContainText('"on": true');
    await field(page, 'Value').fill('{\n  "on": false\n}');
    await button(page, 'Review').click();
    await expect(shownText(page, /^Stored compressed as gzip/)).toBeVisible();
    await expect(changedLines(page)).toHaveText([/"on": true/, /"on": false/]);
    await expectAccessible(page);
    await button(page, 'Show what is stored').click();
    await expect(changedLines(page).first()).toHaveText(/00[0-9a-f]{2} {2}[0-9a-f]{2} /);
    await confirm(page);
    expect(gunzipSync(namespace.get('a').bytes).toString()).toBe('{"on":false}');
  });

  test('in base64 opens as stored, and is edited decoded by choice', async ({ page, standIn }) => {
    const namespace = await edit(page, standIn, ['a', btoa('closed today')]);
    await expect(field(page, 'Value')).toHaveValue(btoa('closed today'));
    await choose(page, 'Decoded base64');
    await expect(field(page, 'Value')).toHaveValue('closed today');
    await field(page, 'Value').fill('open today');
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'a')).toBe(btoa('open today'));
  });

  test('that is damaged says so, and is kept as it is', async ({ page, standIn }) => {
    await edit(page, standIn, ['a', gzipSync('{"on":true}').with(-6, 0)]);
    await expect(shownText(page, /^This gzip value is damaged/)).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Keep existing binary' })).toBeChecked();
  });
});

test('a change at the end of a long unbroken value is in sight', async ({ page, standIn }) => {
  const start = 'x'.repeat(300);
  await edit(page, standIn, ['token', `${start}.old`]);
  await field(page, 'Value').fill(`${start}.new`);
  await button(page, 'Review').click();
  await expect(shownText(page, 'new')).toBeInViewport();
});

test.describe('warnings', () => {
  test('long metadata that is kept leaves the diff in sight', async ({ page, standIn }) => {
    await edit(page, standIn, ['a', 'old', { metadata: { note: 'n'.repeat(1000) } }]);
    await field(page, 'Value').fill('new');
    await button(page, 'Review').click();
    await expect(changedLines(page).last()).toBeInViewport();
  });

  test('cleared metadata is a drop, and Cancel sends nothing', async ({ page, standIn }) => {
    const namespace = await edit(page, standIn, ['a', 'value', { metadata: { v: 2 } }]);
    await expect(field(page, 'Metadata')).toHaveValue('{"v":2}');
    await field(page, 'Metadata').clear();
    await button(page, 'Review').click();
    await expect(shownText(page, /metadata will be removed/).first()).toBeVisible();
    await button(page, 'Cancel').click();

    await expect(field(page, 'Metadata')).toHaveValue('');
    expect(standIn.requests('write')).toEqual([]);
    expect(namespace.get('a').metadata).toBe('{"v":2}');
  });

  test('"+ Key" on a name that exists is an overwrite', async ({ page, standIn }) => {
    await startNewKey(page, standIn, [['taken', 'old', { expiration: inSeconds(3600) }]]);
    await field(page, 'Key name').fill('taken');
    await field(page, 'Value').fill('new');
    await button(page, 'Review').click();
    await expect(shownText(page, /Overwrite/).first()).toBeVisible();
    await expect(shownText(page, /expiration will be cleared/).first()).toBeVisible();
    await expect(changedLines(page)).toHaveText([/old/, /new/]);
    await expectAccessible(page);
  });

  test('valid JSON that turns invalid is pointed out twice', async ({ page, standIn }) => {
    await edit(page, standIn, ['a', '{"a":"b"}']);
    await field(page, 'Value').fill('{"a":“c”}');
    await expect(shownText(page, /no longer valid JSON.*curly quotes/)).toBeVisible();
    await button(page, 'Review').click();
    await expect(shownText(page, /was valid JSON, and no longer is/)).toBeVisible();
  });
});

test.describe('the draft', () => {
  test('outlives a stale plan, which writes nothing', async ({ page, standIn }) => {
    const namespace = await edit(page, standIn, ['a', 'first']);
    await field(page, 'Value').fill('mine');
    await button(page, 'Review').click();
    await expect(changedLines(page)).toHaveText([/first/, /mine/]);

    namespace.put('a', 'theirs');
    await button(page, /^Confirm/).click();
    await expect(changedLines(page)).toHaveText([/theirs/, /mine/]);
    expect(standIn.requests('write')).toEqual([]);
    await button(page, 'Cancel').click();
    await expect(field(page, 'Value')).toHaveValue('mine');
  });

  test('outlives a sign-in that lapses, and is saved with the next', async ({ page, standIn }) => {
    const namespace = await edit(page, standIn, ['a', 'old']);
    await field(page, 'Value').fill('new');
    standIn.credentials.get(standIn.tokens.readWrite).status = 'revoked';
    await button(page, 'Review').click();
    await expect(shownText(page, 'Nothing was changed')).toBeVisible();
    await button(page, 'Close').click();

    await button(page, 'Sign in again').click();
    await field(page, 'API token').fill(standIn.addToken([[standIn.main, 'write']]));
    await button(page, 'Connect').click();
    await reviewAndConfirm(page);
    expect(storedText(namespace, 'a')).toBe('new');
  });

  test('outlives a refused write', async ({ page, standIn }) => {
    await edit(page, standIn, ['a', 'first']);
    await field(page, 'Value').fill('mine');
    await button(page, 'Review').click();
    standIn.credentials.get(standIn.tokens.readWrite).rights.set(standIn.main, 'read');
    await button(page, /^Confirm/).click();
    await expect(shownText(page, /This sign-in has no write access/).first()).toBeVisible();
    await button(page, /^(Cancel|Close|Back)$/)
      .first()
      .click();
    await expect(field(page, 'Value')).toHaveValue('mine');
  });

  test('is not left without a question', async ({ page, standIn }) => {
    await edit(page, standIn, ['a', 'first']);
    await field(page, 'Value').fill('mine');
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Value')).toHaveValue('mine');
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(button(page, 'Edit')).toBeVisible();
  });
});

test.describe('a file as the value', () => {
  async function pick(page, bytes, item = 'Choose a file') {
    const path = test.info().outputPath('data.bin');
    await writeFile(path, bytes);
    await button(page, 'Set from a file or photo').click();
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, item).click(),
    ]);
    await chooser.setFiles(path);
  }

  test('is stored byte for byte', async ({ page, standIn }) => {
    const namespace = await edit(page, standIn, ['a', 'text']);
    await pick(page, EVERY_BYTE);
    await expect(shownText(page, 'Binary, 256 bytes')).toBeVisible();
    await reviewAndConfirm(page);
    expect(Buffer.from(namespace.get('a').bytes)).toEqual(EVERY_BYTE);
  });

  test('as a photo is stored upright and without its location', async ({ page, standIn }) => {
    const photo = await sharp({ create: { width: 30, height: 20, channels: 3, background: 'red' } })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    const namespace = await edit(page, standIn, ['a', 'text']);
    await pick(page, photo, 'Choose a photo');
    await expect(shownText(page, '20 × 30 pixels')).toBeVisible();
    await reviewAndConfirm(page);

    const { format, exif } = await sharp(namespace.get('a').bytes).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  });

  test('is refused above 25 MiB, and the text stays', async ({ page, standIn }) => {
    await edit(page, standIn, ['a', 'text']);
    await pick(page, Buffer.alloc(25 * 2 ** 20 + 1));
    await expect(shownText(page, 'A value can be at most 25 MiB')).toBeVisible();
    await expect(field(page, 'Value')).toHaveValue('text');
  });
});
