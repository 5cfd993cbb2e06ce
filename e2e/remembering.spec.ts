import {
  button,
  expect,
  flipSetting,
  namespaceRow,
  signIn,
  signInToStay,
  signOut,
  test,
  treeRow,
} from './support';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

async function openSettingsKey(page) {
  await namespaceRow(page, 'CONFIG').click();
  await treeRow(page, 'settings').click();
}

test.beforeEach(({ standIn }) => {
  standIn.main.addNamespace('CONFIG', { keys: [['settings', '{"on":true,"limit":5}']] });
});

test('the switch in Settings keeps choices, and no sign-in', async ({ page, standIn }) => {
  await signIn(page, standIn.tokens.readWrite);
  await flipSetting(page, 'Remember on this device');
  await openSettingsKey(page);
  await tab(page, 'Hex').click();
  await expect(tab(page, 'Hex')).toHaveAttribute('aria-selected', 'true');

  await signIn(page, standIn.tokens.readWrite);
  await openSettingsKey(page);
  await expect(tab(page, 'Hex')).toHaveAttribute('aria-selected', 'true');
});

test('a kept token serves every tab, until one signs out', async ({ page, context, standIn }) => {
  await signInToStay(page, standIn.tokens.readWrite);
  const second = await context.newPage();
  await second.goto('/');
  await openSettingsKey(second);
  await openSettingsKey(page);
  await tab(page, 'Hex').click();
  await expect(tab(second, 'Hex')).toHaveAttribute('aria-selected', 'true');

  await page.goto('/');
  await signOut(page);
  await expect(button(second, 'Paste API token')).toBeVisible();
  await second.reload();
  await expect(button(second, 'Paste API token')).toBeVisible();
});
