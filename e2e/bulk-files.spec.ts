import {
  bulkAction,
  button,
  downloadAfter,
  expect,
  expectAccessible,
  expectHeading,
  keyLine,
  namespaceRow,
  numberedKeys,
  openTreeAsPro,
  pickImport,
  tally,
  test,
  turnOption,
} from './support';

test('an export re-imports into an empty namespace with identical keys', async ({
  page,
  standIn,
}) => {
  const source = standIn.main.addNamespace('CONFIG');
  const empty = standIn.main.addNamespace('EMPTY');
  source.put(
    'bytes',
    Uint8Array.from({ length: 256 }, (_, at) => at),
  );
  source.put('marked', '\ufeffhi\r\n', { metadata: '{"id":18446744073709551557}' });
  source.put('user/é:😀', '"hi"', { expiration: Math.floor(Date.now() / 1000) + 3600 });
  source.put('__proto__', '', { metadata: '0' });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');

  await bulkAction(page, 'Export');
  const file = await downloadAfter(page, 'Confirm: export 4 keys');
  expect(file.name).toMatch(/^CONFIG-[\d-]+\.json$/);
  await expect(page.getByText('wrangler will refuse it')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await namespaceRow(page, 'EMPTY').click();
  await pickImport(page, file.text);
  await expect(tally(page, 'New: 4')).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);
  await button(page, 'Confirm: import 4 keys').click();
  await expectHeading(page, 'Done');
  expect(empty.snapshot()).toEqual(source.snapshot());
});

test('a large export offers two readers, and a stopped one says so in its name', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('CONFIG', { keys: numberedKeys('k:', 3000) });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await bulkAction(page, 'Export');
  await expect(button(page, 'Export exact')).toBeVisible();
  await expect(page.getByText('may lose a leading byte-order mark')).toBeVisible();

  const held = standIn.hold({ on: 'bulk-get', skip: 6 });
  await button(page, 'Export fast').click();
  await held.reached;
  await button(page, 'Stop').click();
  held.release();
  await expectHeading(page, 'Stopped');
  const part = await downloadAfter(page, 'Download incomplete file');
  expect(part.name).toMatch(/-incomplete\.json$/);
  await expect(tally(page, `Succeeded: ${JSON.parse(part.text).length}`)).toBeVisible();

  const whole = await downloadAfter(page, 'Resume');
  expect(whole.name).not.toContain('incomplete');
  expect(new Set(JSON.parse(whole.text).map(({ key }) => key)).size).toBe(3000);
});

test('an import shows overwrites, drops, repeats and invalid rows, and can skip what exists', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: [['old', 'kept', { metadata: { v: 1 } }]],
  });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  const rows = [
    { key: 'old', value: 'replaced' },
    { key: 'new', value: 'first' },
    { key: 'missing', value: null },
    { key: 'late', value: '', expiration: 1_800_000_000_000 },
    { key: 'new', value: 'last' },
  ];
  await pickImport(page, `\ufeff${JSON.stringify(rows, null, 2).replaceAll('\n', '\r\n')}`);

  await expect(page.getByText('1 key: metadata will be removed')).toBeVisible();
  await expect(page.getByText('The last one wins')).toBeVisible();
  await expect(page.getByText('Row 3: "value" is null')).toBeVisible();
  await expect(page.getByText('Row 4: Expiration is in seconds')).toBeVisible();
  await expectAccessible(page);

  await turnOption(page, 'Skip keys that exist');
  await button(page, 'Confirm: import 1 key').click();
  await expectHeading(page, 'Done');
  await expect(keyLine(page, 'old, Skipped')).toBeVisible();
  expect(
    [...namespace.snapshot()].map(([name, { bytes }]) => [name, Buffer.from(bytes).toString()]),
  ).toEqual([
    ['new', 'last'],
    ['old', 'kept'],
  ]);
});

test('a file that cannot be imported is named for what it is', async ({ page, standIn }) => {
  standIn.main.addNamespace('CONFIG');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  for (const [content, cause] of [
    ['<!DOCTYPE html>', 'web page'],
    [Buffer.from('\ufeff[]', 'utf16le'), 'UTF-16'],
    ['[{"key":"a","value":"1"},{"key":"b', 'cut off after row 1'],
  ] as const) {
    await pickImport(page, content);
    await expect(page.getByRole('alert').filter({ hasText: cause })).toBeVisible();
    await button(page, 'Close').click();
  }
  expect(standIn.requests('write')).toEqual([]);
});
