import {
  button,
  expect,
  expectAccessible,
  field,
  namespaceRow,
  seedAndOpenKey,
  test,
} from './support';

const options = () => ({
  expiration: Math.floor(Date.now() / 1000) + 3600,
  metadata: '{"id":18446744073709551557}',
});

async function keyAction(page, action: string, newName?: string) {
  await button(page, 'Key actions').click();
  await button(page, action).click();
  if (newName === undefined) return;
  await field(page, 'New name').fill(newName);
  await button(page, 'Review').click();
}

async function confirmUndo(page) {
  await button(page, 'Confirm: undo').click();
  await expect(page.getByText(/^Undid the change/).first()).toBeVisible();
}

test('a delete is undone from its toast, bytes, metadata and expiration alike', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, [
    'k',
    Uint8Array.of(0xff, 0, 1),
    options(),
  ]);
  const before = namespace.snapshot();
  await button(page, 'Delete').click();
  await button(page, 'Confirm: delete key').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Confirm: undo')).toBeVisible();
  expect(namespace.names()).toEqual([]);
  await confirmUndo(page);
  expect(namespace.snapshot()).toEqual(before);
});

test('a rename is undone', async ({ page, standIn }) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'v', options()]);
  const before = namespace.get('k');
  await keyAction(page, 'Rename', 'other');
  await button(page, 'Confirm: rename key').click();
  await button(page, 'Undo').click();
  expect([...namespace.snapshot()]).toEqual([['other', before]]);
  await confirmUndo(page);
  expect([...namespace.snapshot()]).toEqual([['k', before]]);
});

test('a write is undone from Activity, with a warning if the key has changed since', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'first', options()]);
  const before = namespace.snapshot();
  await button(page, 'Edit').click();
  await field(page, 'Value').fill('second');
  await button(page, 'Review').click();
  await button(page, 'Confirm: overwrite key').click();
  await expect(page.getByText('Saved k')).toBeVisible();
  namespace.put('k', 'third');

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Activity').click();
  await expect(
    page.getByRole('group', { name: /^Saved k, first → second, .*CONFIG/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Undo: Saved k').click();
  await expect(page.getByText('This key has changed since')).toBeVisible();
  await expectAccessible(page);
  await confirmUndo(page);
  expect(namespace.snapshot()).toEqual(before);
  await expect(page.getByRole('group', { name: /^Saved k.*Undone$/ })).toBeVisible();
});

test('one key is duplicated, and copied to another namespace, without Pro', async ({
  page,
  standIn,
}) => {
  const other = standIn.main.addNamespace('STAGING');
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'v', options()]);
  await keyAction(page, 'Duplicate', '..');
  await expect(page.getByText('A key cannot be named')).toBeVisible();
  await field(page, 'New name').fill('twin');
  await button(page, 'Review').click();
  await button(page, 'Confirm: duplicate key').click();
  await expect(page.getByText('Duplicated as twin')).toBeVisible();

  await keyAction(page, 'Copy to namespace');
  await namespaceRow(page, 'STAGING').click();
  await button(page, 'Confirm: copy key').click();
  await expect(page.getByText('Copied to k')).toBeVisible();
  expect(namespace.get('twin')).toEqual(namespace.get('k'));
  expect(other.get('k')).toEqual(namespace.get('k'));
});

test('a refused write stays on screen, and can be tried again', async ({ page, standIn }) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'v']);
  standIn.inject(
    { kind: 'error', status: 400, code: 10012, message: 'Not today' },
    { on: 'write' },
  );
  await button(page, 'Delete').click();
  await button(page, 'Confirm: delete key').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Not today' })).toContainText(
    'Nothing was changed',
  );
  await button(page, 'Try again').click();
  await expect(page.getByText('Deleted k')).toBeVisible();
  expect(namespace.names()).toEqual([]);
});
