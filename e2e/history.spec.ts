import {
  button,
  changedLines,
  confirm,
  expect,
  expectAccessible,
  expectHeading,
  field,
  flipSetting,
  namespaceRow,
  numberedKeys,
  pickImport,
  reviewAndConfirm,
  seedAndOpenKey,
  shownText,
  signInToStay,
  storedText,
  tally,
  test,
  treeRow,
  giveLicence,
} from './support';

async function keepHistory(page, standIn) {
  await signInToStay(page, standIn.tokens.readWrite);
  await flipSetting(page, 'Keep history');
}

async function edit(page, value) {
  await button(page, 'Edit').click();
  await field(page, 'Value').fill(value);
  await reviewAndConfirm(page);
}

/** Starts the app afresh. The old tab stays, so that it can store the outcome of its last write. */
async function startAgain(page) {
  const next = await page.context().newPage();
  await next.goto('/');
  return next;
}

async function openHistory(page) {
  await button(page, 'Key actions').click();
  await button(page, 'History').click();
}

test('a change is undone in a later start, and its values are restored and erased', async ({
  page,
  standIn,
}) => {
  const store = standIn.main.addNamespace('CONFIG', { keys: [['banner', 'first']] });
  await keepHistory(page, standIn);
  await namespaceRow(page, 'CONFIG').click();
  await treeRow(page, 'banner').click();
  await edit(page, 'second');

  page = await startAgain(page);
  await button(page, 'Activity').click();
  await button(page, 'Undo: Saved banner').click();
  await button(page, 'Confirm: undo').click();
  await expect(shownText(page, 'Undone')).toBeVisible();
  expect(storedText(store, 'banner')).toBe('first');

  page = await startAgain(page);
  await namespaceRow(page, 'CONFIG').click();
  await treeRow(page, 'banner').click();
  await openHistory(page);
  await expect(button(page, /^first, Written .*Current$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^second, Written/).click();
  await expect(changedLines(page)).toHaveText([/first/, /second/]);
  await button(page, 'Restore').click();
  await confirm(page);
  expect(storedText(store, 'banner')).toBe('second');
  await expect(button(page, /^second, Written/)).toHaveCount(2);

  await button(page, 'Erase history').click();
  await button(page, 'Erase').click();
  await expect(shownText(page, 'No history yet')).toBeVisible();
  await expect(shownText(page, 'History erased')).toBeVisible();
  await page.goto('/');
  await button(page, 'Activity').click();
  await expect(shownText(page, 'Its values were erased')).toHaveCount(3);
  await expect(page.getByText(/first|second|^Undo$/)).toHaveCount(0);
});

test('without the switch, History lasts until the page closes', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['banner', 'first']);
  await edit(page, 'second');
  await openHistory(page);
  await expect(button(page, /^(second, Written|first, Replaced)/)).toHaveCount(2);
  await expect(shownText(page, 'This lasts until the app closes.')).toBeVisible();
});

test('an import that was killed is finished from its file', async ({ page, context, standIn }) => {
  const store = standIn.main.addNamespace('CONFIG');
  const rows = JSON.stringify(numberedKeys('key:', 1300).map(([key]) => ({ key, value: 'new' })));
  await giveLicence(page);
  await keepHistory(page, standIn);
  await namespaceRow(page, 'CONFIG').click();
  await pickImport(page, rows);
  const { reached } = standIn.hold({ on: 'write', times: 1 });
  await button(page, /^Confirm/).click();
  await reached;

  const next = await context.newPage();
  await next.clock.install();
  await next.goto('/');
  await button(next, 'Activity').click();
  await expect(shownText(next, 'No changes yet')).toBeVisible();
  await page.close();
  await expect(shownText(next, /^The app was closed during a run/)).toBeVisible();
  await expect(shownText(next, 'Cut off when the app closed')).toBeVisible();
  expect(store.names()).toHaveLength(1000);

  await next.clock.fastForward('01:20');
  await button(next, 'Finish: Began to import 1,300 keys').click();
  const chooser = next.waitForEvent('filechooser');
  await button(next, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'keys.json', mimeType: '', buffer: Buffer.from(rows) });
  await expect(tally(next, 'Same: 1,000')).toBeVisible();
  await button(next, /^Confirm.* 300 keys/).click();
  await expectHeading(next, 'Done');
  expect(store.names()).toHaveLength(1300);
  await button(next, 'Close').last().click();
  await expect(button(next, /^Undo: /)).toHaveCount(2);
  await expect(button(next, /^Finish/)).toHaveCount(0);
});
