import {
  bulkAction,
  button,
  doubleTap,
  downloadAfter,
  expect,
  expectAccessible,
  expectHeading,
  field,
  keyLine,
  numberedKeys,
  openTreeAsPro,
  pickImport,
  previewRow,
  shownText,
  shownValue,
  tally,
  test,
  treeRow,
  turnOption,
} from './support';

const fileOf = (keys) => JSON.stringify(keys.map(([key, value]) => ({ key, value })));
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true });
const written = (standIn) => standIn.requests('write').flatMap(({ keys }) => keys);
const texts = (namespace) =>
  Object.fromEntries(
    [...namespace.snapshot()].map(([name, { bytes }]) => [name, Buffer.from(bytes).toString()]),
  );

test('an import is a diff, from which a row, a group or a branch is left out', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: [
      ['a:1', 'off'],
      ['a:2', 'off'],
      ['a:same', 'v'],
      ['b:1', 'off'],
    ],
  });
  const before = namespace.snapshot();
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  const changes = ['a:1', 'a:2', 'a:new', 'b:1'].map((name) => [name, 'on']);
  await pickImport(page, fileOf([['a:same', 'v'], ...changes]));
  for (const name of ['Changed: 3', 'Same: 1', 'New: 1'])
    await expect(tally(page, name)).toBeVisible();
  await expect(tick(page, 'a:same')).toBeDisabled();
  await expectAccessible(page);

  await previewRow(page, 'a:1, Changed, off → on').click();
  await expect(page.getByRole('dialog').getByText('3 bytes → 2 bytes')).toBeVisible();
  await page.keyboard.press('Escape');

  await tick(page, 'a:2').click();
  await expect(tick(page, 'a: (3)')).toHaveAttribute('aria-checked', 'mixed');
  await tick(page, 'b: (1)').click();
  await expect(tick(page, 'b:1')).not.toBeChecked();
  await tally(page, 'New: 1').click();
  await expect(tick(page, 'All listed keys')).toBeChecked();
  await tick(page, 'All listed keys').click();
  await button(page, 'Confirm: import 1 key').click();
  await expectHeading(page, 'Done');
  expect(written(standIn)).toEqual(['a:1']);

  await button(page, 'Undo').click();
  await expect(previewRow(page, 'a:1, Changed, on → off')).toBeVisible();
  await button(page, 'Confirm: undo 1 key').click();
  await expectHeading(page, 'Done');
  expect(namespace.snapshot()).toEqual(before);
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Activity').click();
  await expect(keyLine(page, 'Imported 1 key, a:1: off → on')).toContainText('Undone');
});

test('a key that changes after the preview is held back, and one tap from a fresh review', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG', { keys: [['a', 'old']] });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await pickImport(
    page,
    fileOf([
      ['a', 'mine'],
      ['b', 'mine'],
    ]),
  );
  await expect(tally(page, 'Changed: 1')).toBeVisible();
  namespace.put('b', 'hot fix');
  await button(page, 'Confirm: import 2 keys').click();
  await expect(tally(page, 'Held back: 1')).toBeVisible();
  await expect(
    keyLine(page, 'b, Held back, Created since the review, with “hot fix”'),
  ).toBeVisible();
  expect(texts(namespace)).toEqual({ a: 'mine', b: 'hot fix' });

  await button(page, 'Review again').click();
  await expect(previewRow(page, 'b, Changed, hot fix → mine')).toBeVisible();
  await button(page, 'Confirm: import 1 key').click();
  await expectHeading(page, 'Done');
  expect(texts(namespace)).toEqual({ a: 'mine', b: 'mine' });
});

test('a large import asks before it reads, and then writes only what changed', async ({
  page,
  standIn,
}) => {
  const keys = numberedKeys('k:', 10_500);
  standIn.main.addNamespace('CONFIG', { keys });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await pickImport(page, fileOf(keys.with(9000, ['k:109000', 'edited'])));
  await expect(page.getByText('Read 10,500 values first?')).toBeVisible();
  expect(standIn.requests('bulk-get')).toEqual([]);

  await button(page, 'Go on without reading').click();
  await expect(button(page, 'Confirm: import 10,500 keys')).toBeEnabled();
  await expect(button(page, 'Options')).toContainText('Undo off');
  await button(page, 'Options').click();
  await button(page, 'Read values').click();
  await button(page, 'Options').click();
  await expect(previewRow(page, 'k:109000, Changed, v → edited')).toBeInViewport();

  await page.getByRole('radio', { name: 'Write everything' }).click();
  await expect(button(page, 'Confirm: import 10,500 keys')).toBeEnabled();
  await page.getByRole('radio', { name: 'Write what changed' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep it').click();
  await button(page, 'Confirm: import 1 key').click();
  await expectHeading(page, 'Done');
  expect(written(standIn)).toEqual(['k:109000']);
});

test('a large delete is backed up and kept by the fast reader, and undone from Activity', async ({
  page,
  standIn,
}) => {
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: [...numberedKeys('k:', 600), ['other', 'v']],
  });
  const before = namespace.snapshot();
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await treeRow(page, 'k').click();
  await bulkAction(page, 'Delete prefix');
  await expect(
    page.getByText('On Undo, a text value may lose a leading byte-order mark'),
  ).toBeVisible();
  await turnOption(page, 'Back up first');
  await expect(page.getByRole('switch', { name: 'Exact backup' })).toBeChecked();
  await turnOption(page, 'Exact backup');
  await expect(page.getByRole('switch', { name: 'Exact Undo' })).not.toBeChecked();
  await expect(page.getByText(/600 deletes, 1 list call/)).toBeVisible();
  const backup = await downloadAfter(page, 'Confirm: delete 600 keys');
  expect(JSON.parse(backup.text)).toHaveLength(600);
  await expect(page.getByText('backed up first')).toBeVisible();
  expect(namespace.names()).toEqual(['other']);
  expect(standIn.requests('get-value').length).toBeLessThan(20);

  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Activity').click();
  await button(page, 'Undo: Deleted 600 keys').click();
  await expect(page.getByText('These values were kept by the fast reader')).toBeVisible();
  await button(page, 'Confirm: undo 600 keys').click();
  await expectHeading(page, 'Done');
  expect(namespace.snapshot()).toEqual(before);
});

test('a run says when it falls back to the exact reader, and when Cloudflare keeps failing', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('CONFIG', { keys: numberedKeys('img/icons/', 501) });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await treeRow(page, 'img').click();
  await bulkAction(page, 'Rename');
  await expect(field(page, 'New prefix')).toHaveValue('img/icons/');
  await field(page, 'New prefix').fill('img/logos/');
  await button(page, 'Review').click();
  await expect(previewRow(page, 'img/logos/100000, New, from img/icons/100000')).toBeVisible();
  await expect(button(page, 'Rename exact')).toBeVisible();

  standIn.switches.bulkGet = 'refused';
  standIn.inject({ kind: 'html', status: 500 }, { on: 'bulk-put', times: Infinity });
  await button(page, 'Rename fast').click();
  await expect(page.getByText('Now reading exactly')).toBeVisible();
  await expectHeading(page, 'Retrying');
  await expect(page.getByText(/a second|Measuring the pace/)).toBeHidden();
});

test('a double tap neither stops what it confirms nor resumes what it stops', async ({
  page,
  standIn,
}) => {
  const overlap = (a, b) =>
    Math.abs(2 * (a.x - b.x) + a.width - b.width) < a.width + b.width &&
    Math.abs(2 * (a.y - b.y) + a.height - b.height) < a.height + b.height;

  standIn.main.addNamespace('CONFIG');
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await pickImport(page, fileOf(numberedKeys('k:', 3)));
  standIn.inject({ kind: 'stall' }, { on: 'bulk-put' });
  const confirm = await doubleTap(page, 'Confirm: import 3 keys');
  await expectHeading(page, 'Importing');
  await expect.poll(() => standIn.requests('write')).toHaveLength(1);
  const stop = await doubleTap(page, 'Stop');

  // The upload has stalled, and Stop does not wait it out.
  await expectHeading(page, 'Stopped');
  await expect(tally(page, 'Unconfirmed: 3')).toBeVisible();
  const resume = await button(page, 'Resume').boundingBox();
  expect([overlap(confirm, stop), overlap(stop, resume), overlap(resume, confirm)]).toEqual([
    false,
    false,
    false,
  ]);
  expect(standIn.requests('write')).toHaveLength(1);
});

test('a run that outgrows Undo pauses, and goes on only when told to', async ({
  page,
  standIn,
}) => {
  const value = Buffer.alloc(17_000_000, 0xff);
  const namespace = standIn.main.addNamespace('CONFIG', { keys: [['other', 'v']] });
  for (const [name] of numberedKeys('big:', 7)) namespace.put(name, value);
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  await treeRow(page, 'big').click();
  await bulkAction(page, 'Delete prefix');
  await button(page, 'Confirm: delete 7 keys').click();
  await expect(page.getByText('Go on without Undo?')).toBeVisible();
  expect(namespace.names()).toContain('big:100006');

  await button(page, 'Go on without Undo').click();
  await expectHeading(page, 'Done');
  expect(namespace.names()).toEqual(['other']);
});

test('a key that was overwritten unread says so while Cloudflare shows something else', async ({
  page,
  standIn,
}) => {
  standIn.main.addNamespace('CONFIG', { keys: [['motd', 'old']] });
  await openTreeAsPro(page, standIn.tokens.readWrite, 'CONFIG');
  standIn.inject({ kind: 'stall' }, { on: 'get-value' });
  await pickImport(page, fileOf([['motd', 'new']]));
  await button(page, 'Go on without reading').click();
  standIn.switches.readLagMs = 60_000;
  await button(page, 'Confirm: import 1 key').click();
  await expectHeading(page, 'Done');
  await button(page, 'Close').click();

  await treeRow(page, 'motd').click();
  await expect(shownText(page, 'Not what this app just left here')).toBeVisible();
  await expect(shownValue(page, 'old')).toBeVisible();
});
