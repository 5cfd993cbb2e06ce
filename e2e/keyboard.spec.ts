import {
  button,
  expect,
  expectAccessible,
  field,
  namespaceRow,
  numberedKeys,
  openTree,
  seedAndOpenKey,
  shownText,
  storedText,
  test,
  treeRow,
} from './support';

const LAPTOP = { width: 1280, height: 800 };

test('arrows, Enter and the slash reach any key, and Ctrl-K reaches Go to', async ({
  page,
  standIn,
}) => {
  const { keyboard } = page;
  await page.setViewportSize(LAPTOP);
  standIn.main.addNamespace('KEYS', { keys: numberedKeys('a:', 200) });
  await openTree(page, standIn.tokens.readWrite, 'KEYS');
  await expect(treeRow(page, 'a')).toBeVisible();
  await keyboard.press('ArrowRight');
  await keyboard.press('Enter');
  await expect(treeRow(page, 'a:100000')).toBeVisible();
  // Far enough for the list to have reused its rows.
  for (let at = 0; at < 40; at++) {
    await keyboard.press('ArrowDown');
    await expect(treeRow(page, `a:${100_000 + at}`)).toBeFocused();
  }
  await keyboard.press('ArrowUp');
  await keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'a:100038' })).toBeVisible();
  await keyboard.press('ArrowLeft');
  await expect(namespaceRow(page, 'KEYS')).toBeFocused();

  await keyboard.type('/a:10015');
  await expect(field(page, 'Filter by prefix')).toHaveValue('a:10015');
  await keyboard.press('ArrowDown');
  await expect(treeRow(page, 'a:100150')).toBeFocused();

  await page.setViewportSize({ width: 820, height: 800 });
  await expect(field(page, 'Go to')).toBeHidden();
  await keyboard.press('Control+k');
  await expect(field(page, 'Go to')).toBeFocused();
  await keyboard.type('a/b');
  await expect(field(page, 'Go to')).toHaveValue('a/b');
});

test('Ctrl-Enter opens the review, and never confirms it', async ({ page, standIn }) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', '{"a":1}']);
  await button(page, 'Edit').click();
  await field(page, 'Value').fill('{"a":2}');
  await page.keyboard.press('Control+Enter');
  const confirm = button(page, /^Confirm/);
  await confirm.click({ trial: true });
  await confirm.focus();
  for (const keys of ['Control+Enter', 'Meta+Enter']) await page.keyboard.press(keys);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Review')).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);
  expect(storedText(namespace, 'k')).toBe('{"a":1}');
});

test("a right click opens a row's menu, which leads to reviews", async ({ page, standIn }) => {
  await page.setViewportSize(LAPTOP);
  standIn.main.addNamespace('KEYS', {
    keys: [
      ['a:b:1', 'v'],
      ['old', 'v'],
    ],
  });
  await openTree(page, standIn.tokens.readWrite, 'KEYS');
  await treeRow(page, 'a').click({ button: 'right' });
  await expect(page.getByRole('dialog', { name: 'a:b:' })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await treeRow(page, 'old').click({ button: 'right' });
  await button(page, 'Rename').click();
  await field(page, 'New name').fill('new');
  await page.keyboard.press('Meta+Enter');
  await button(page, 'Stage').click();
  await treeRow(page, 'old').click();
  await expect(shownText(page, /^A change to this key is staged/)).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);
});
