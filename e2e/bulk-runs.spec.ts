import {
  bulkAction,
  button,
  downloadAfter,
  expect,
  expectAccessible,
  expectHeading,
  field,
  keyLine,
  namespaceRow,
  numberedKeys,
  openTree,
  openTreeAsPro,
  pickImport,
  previewRow,
  shownText,
  tally,
  test,
  treeRow,
  turnOption,
} from './support';

const importFile = (count: number) =>
  JSON.stringify(numberedKeys('k:', count).map(([key, value]) => ({ key, value })));

test('a stopped delete of 5,000 keys leaves the rest, says which, and resumes', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CACHE', {
    keys: [...numberedKeys('page:', 5000), ['pages', 'v']],
  });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CACHE');
  await bulkAction(page, 'Delete prefix');
  await field(page, 'Prefix').fill('page:');
  await button(page, 'Review').click();
  await expect(page.getByText('For keys starting with "page:"')).toBeVisible();
  await field(page, 'Filter keys').fill('104999');
  await expect(previewRow(page, 'page:104999, Delete, v')).toBeVisible();

  const held = standIn.hold({ on: 'bulk-delete' });
  await button(page, 'Confirm: delete 5,000 keys').click();
  await held.reached;
  await expectAccessible(page);
  await button(page, 'Stop').click();
  held.release();
  await expectHeading(page, 'Stopped');
  const left = namespace.names('page:');
  expect(left.length).toBeGreaterThanOrEqual(4000);
  await expect(
    tally(page, `Succeeded: ${(5000 - left.length).toLocaleString('en-US')}`),
  ).toBeVisible();
  await tally(page, `Not processed: ${left.length.toLocaleString('en-US')}`).click();
  await expect(keyLine(page, `${left[0]}, Not processed`)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Activity').click();
  await button(page, /^Began to delete 5,000 keys/).click();
  await button(page, 'Resume').click();
  await expectHeading(page, 'Done');
  expect(namespace.names()).toEqual(['pages']);
});

test('deleting every key needs the title, and waits for a complete backup', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CACHE', { keys: numberedKeys('k:', 3) });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CACHE');
  await bulkAction(page, 'Delete prefix');
  await button(page, 'Review').click();
  await turnOption(page, 'Back up first');
  await expect(button(page, 'Confirm: delete 3 keys')).toBeDisabled();
  await field(page, 'Type the namespace title to confirm').fill('CACHE');

  standIn.inject(
    { kind: 'error', status: 400, code: 10012, message: 'Unreadable' },
    { on: 'get-value' },
  );
  await button(page, 'Confirm: delete 3 keys').click();
  await expect(page.getByText('only after a complete backup')).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);
  await button(page, 'Back').click();
  await button(page, 'Keep it').click();

  const backup = await downloadAfter(page, 'Retry 1 failed');
  expect(backup.name).toMatch(/^CACHE-backup-[\d-]+\.json$/);
  expect(JSON.parse(backup.text)).toHaveLength(3);
  await expect(page.getByText('backed up first')).toBeVisible();
  expect(namespace.names()).toEqual([]);
});

test('a copy crosses accounts, warns of the jurisdiction, and can be verified', async ({
  page,
  standIn,
}) => {
  const now = Math.floor(Date.now() / 1000);
  const source = standIn.main.addNamespace('USERS', { jurisdiction: 'eu' });
  const target = standIn.second.addNamespace('ARCHIVE');
  source.put('later', Uint8Array.of(0xff, 0), { expiration: now + 3600, metadata: { v: 1 } });
  source.put('soon', 'v', { expiration: now + 100 });
  await openTreeAsPro(page, standIn.tokens.bothAccounts, 'USERS');
  await bulkAction(page, 'Copy');
  await namespaceRow(page, 'ARCHIVE').click();

  await expect(shownText(page, 'Fernway Wholesale')).toBeVisible();
  await expect(page.getByText('will leave the EU jurisdiction')).toBeVisible();
  await expect(previewRow(page, 'soon, Skipped, Expires in under 2 minutes')).toBeVisible();
  await button(page, 'Confirm: copy 1 key').click();
  await expectHeading(page, 'Done');
  expect([...target.snapshot()]).toEqual([['later', source.get('later')]]);
  await button(page, 'Verify').click();
  await expectHeading(page, 'Compare');
});

test('a spent quota stops the run, names the reset, and Resume writes the rest', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await pickImport(page, importFile(1500));
  const warning = page.getByText('The free plan allows 1,000 writes a day');
  await expect(warning).toBeVisible();
  await button(page, 'This account is paid').click();
  await expect(warning).toBeHidden();
  const lift = standIn.inject({ kind: 'quota' }, { on: 'bulk-put', skip: 1, times: Infinity });
  await button(page, 'Confirm: import 1,500 keys').click();

  await expectHeading(page, 'Stopped');
  await expect(page.getByText('It resets at 00:00 UTC')).toBeVisible();
  const left = (1500 - namespace.names().length).toLocaleString('en-US');
  await expect(tally(page, `Not processed: ${left}`)).toBeVisible();
  lift();
  await button(page, 'Resume').click();
  await expectHeading(page, 'Done');
  expect(namespace.names()).toHaveLength(1500);
});

test('a throttled run counts down and goes on while the user browses', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await pickImport(page, importFile(2000));
  standIn.inject({ kind: 'throttle', retryAfter: 3 }, { on: 'bulk-put', skip: 1 });
  const held = standIn.hold({ on: 'bulk-put', skip: 2 });
  await button(page, 'Confirm: import 2,000 keys').click();
  await expectHeading(page, 'Throttled');
  await expect(page.getByText(/continuing in \d s/)).toBeVisible();

  await button(page, 'Browse meanwhile').click();
  await expect(page.getByText(/^Importing: [\d,]+ of 2,000/)).toBeVisible();
  await expect(treeRow(page, 'k')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Activity').click();
  await expect(button(page, /^Importing, [\d,]+ of 2,000 keys · CONFIG$/)).toBeVisible();
  held.release();
  await expect(page.getByText('Import: Done')).toBeVisible();
  await expect(button(page, 'Undo: Imported 2,000 keys')).toBeVisible();
  await button(page, 'Show').click();
  await expect(tally(page, 'Failed: 0')).toBeVisible();
  expect(namespace.names()).toHaveLength(2000);
});

test('a lost network pauses the run and fails no key', async ({ page, standIn }) => {
  const namespace = standIn.main.addNamespace('CONFIG');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await pickImport(page, importFile(2000));
  await expect(tally(page, 'New: 2,000')).toBeVisible();
  const reconnect = standIn.inject({ kind: 'drop' }, { skip: 1, times: Infinity });
  await button(page, 'Confirm: import 2,000 keys').click();
  await expectHeading(page, 'Paused');
  await expect(page.getByText(/a second|Measuring the pace/)).toBeHidden();
  await button(page, 'Browse meanwhile').click();
  await expect(page.getByText(/^Import paused: [\d,]+ of 2,000 keys/)).toBeVisible();
  await button(page, 'Show').click();
  reconnect();
  await expectHeading(page, 'Done');
  await expect(tally(page, 'Succeeded: 2,000')).toBeVisible();
  expect(namespace.names()).toHaveLength(2000);
});

test('a branch gets one TTL, and keeps its bytes and metadata', async ({ page, standIn }) => {
  const namespace = standIn.main.addNamespace('CONFIG', { keys: [['ab', 'v']] });
  namespace.put('a:1', Uint8Array.of(0xff), { metadata: { v: 1 } });
  const before = namespace.get('a:1');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await treeRow(page, 'a').click();
  await bulkAction(page, 'Change expiration');
  await field(page, 'TTL seconds').fill('7200');
  await button(page, 'Review').click();
  await expect(page.getByText('New expiration: 2 h after the write')).toBeVisible();
  await button(page, 'Confirm: update 1 key').click();
  await expectHeading(page, 'Done');
  expect(namespace.get('a:1')).toEqual({
    ...before,
    expiration: expect.closeTo(Date.now() / 1000 + 7200, -2),
  });
  expect(namespace.get('ab')?.expiration).toBeNull();
});

test('the screen stays awake for as long as a run lasts', async ({ page, standIn }) => {
  await page.addInitScript(() => {
    const held = new Set();
    const request = async () => {
      const lock = { release: () => held.delete(lock) };
      held.add(lock);
      return lock;
    };
    Object.defineProperty(navigator, 'wakeLock', { value: { request, held } });
  });
  const locks = () => page.evaluate('navigator.wakeLock.held.size');
  standIn.main.addNamespace('CONFIG');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await pickImport(page, importFile(3));
  await expect(page.getByText('From keys.json')).toBeVisible();
  await expect(button(page, 'Confirm: import 3 keys')).toBeEnabled();
  await expect.poll(locks).toBe(0);

  const held = standIn.hold({ on: 'bulk-put' });
  await button(page, 'Confirm: import 3 keys').click();
  await button(page, 'Browse meanwhile').click();
  await expect.poll(locks).toBe(1);
  held.release();
  await expect(page.getByText('Import: Done')).toBeVisible();
  await expect.poll(locks).toBe(0);
});

test('a small phone shows the whole place and the quota warning before Confirm', async ({
  page,
  standIn,
}) => {
  const title = 'PRODUCTION_EDGE_CONFIGURATION_'.repeat(5);
  standIn.main.addNamespace(title, { keys: numberedKeys('k:', 1001) });
  await page.setViewportSize({ width: 360, height: 640 });
  await openTreeAsPro(page, standIn.tokens.readWrite, title);
  await bulkAction(page, 'Delete prefix');
  await button(page, 'Review').click();
  await expect(page.getByText('The free plan allows 1,000 deletes')).toBeInViewport();
  const shortenedTitles = page.getByText(/^PRODUCTION_EDGE_CONF.*….*_$/).filter({ visible: true });
  await expect(shortenedTitles).toHaveCount(2);
  for (const text of await shortenedTitles.all()) await expect(text).toBeInViewport({ ratio: 1 });
});

test('a branch is duplicated, under a prefix that outlasts a rotation, a stray tap and Cancel', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG', { keys: [['ab', 'v']] });
  namespace.put('a:1', Uint8Array.of(0xff), { metadata: { v: 1 } });
  namespace.put('a/2', 'two');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await treeRow(page, 'a').click();
  await bulkAction(page, 'Duplicate');
  await field(page, 'New prefix').fill('b:');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('navigation', { name: 'Keys' })).toBeAttached();
  await expect(field(page, 'New prefix')).toHaveValue('b:');
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 390, height: 844 });
  await bulkAction(page, 'Duplicate');
  await expect(field(page, 'New prefix')).toHaveValue('b:');
  await button(page, 'Review').click();
  await button(page, 'Cancel').click();
  await bulkAction(page, 'Duplicate');
  await button(page, 'Review').click();

  await button(page, 'Confirm: duplicate 2 keys').click();
  await expectHeading(page, 'Done');
  expect(namespace.names()).toEqual(['a/2', 'a:1', 'ab', 'b/2', 'b:1']);
  expect(namespace.get('b:1')).toEqual(namespace.get('a:1'));
});

test('a rename counts only the keys that moved', async ({ page, standIn }) => {
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: [
      ['a:1', 'mine'],
      ['a:2', 'v'],
      ['b:1', 'theirs'],
    ],
  });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await treeRow(page, 'a').click();
  await bulkAction(page, 'Rename');
  await field(page, 'New prefix').fill('b:');
  await button(page, 'Review').click();
  await button(page, 'Confirm: rename 1 key').click();
  await expect(page.getByText('1 of 2 keys renamed')).toBeVisible();
  expect(namespace.names()).toEqual(['a:1', 'b:1', 'b:2']);

  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Activity').click();
  await expect(page.getByText('Renamed 1 key')).toBeVisible();
});

for (const recovery of ['Resume', 'a reload and a second rename']) {
  test(`renaming a: to a:old: through a fault loses no key, after ${recovery}`, async ({
    page,
    standIn,
  }) => {
    const ids = Array.from({ length: 40 }, (_, at) => String(10 + at));
    const namespace = standIn.main.addNamespace('CONFIG', {
      keys: ids.map((id) => [`a:${id}`, id]),
    });
    async function rename() {
      await treeRow(page, 'a').click();
      await bulkAction(page, 'Rename');
      await field(page, 'New prefix').fill('a:old:');
      await button(page, 'Review').click();
      await button(page, /^Confirm: rename \d+ keys/).click();
    }
    await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
    // The fault falls between a chunk's copies and its deletes.
    standIn.inject({ kind: 'quota' }, { on: 'bulk-delete' });
    await rename();
    await expectHeading(page, 'Stopped');
    expect(namespace.names().length).toBeGreaterThan(40);

    if (recovery === 'Resume') await button(page, 'Resume').click();
    else {
      await openTree(page, standIn.tokens.readWrite, 'CONFIG');
      await rename();
    }
    await expectHeading(page, 'Done');
    const stored = [...namespace.snapshot()].map(([name, { bytes }]) => [
      name,
      Buffer.from(bytes).toString(),
    ]);
    expect(stored).toEqual(ids.map((id) => [`a:old:${id}`, id]));
  });
}
