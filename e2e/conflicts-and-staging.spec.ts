import {
  addToken,
  button,
  changedLines,
  confirm,
  expect,
  expectAccessible,
  field,
  goTo,
  openTree,
  seedAndOpenKey,
  signIn,
  storedText,
  tapInHaste,
  test,
  treeRow,
} from './support';

const flag = (page, name) => page.getByRole('switch', { name, exact: true }).last();

test('an edit is applied to the new value, with a pick where both changed a field', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'limit=1\n\nmode=a\n\nnote=x']);
  await button(page, 'Edit').click();
  await field(page, 'Value').fill('limit=2\n\nmode=b\n\nnote=x');
  namespace.put('k', 'limit=9\n\nmode=a\n\nnote=theirs');
  await button(page, 'Review').click();
  await expect(page.getByText('Someone changed this key after you opened it.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Apply to the new value').dblclick();
  await expect(button(page, 'Confirm: overwrite key')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Yours: limit=2' }).click();
  await expect(changedLines(page)).toHaveText([/limit=9/, /limit=2/, /mode=a/, /mode=b/]);
  expect(standIn.requests('write')).toEqual([]);
  await confirm(page);
  expect(storedText(namespace, 'k')).toBe('limit=2\n\nmode=b\n\nnote=theirs');
});

test('a flipped field leaves a colleague’s other field as they set it', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', '{"a":false,"b":false}']);
  await page.getByRole('tab', { name: 'Tree' }).click();
  namespace.put('k', '{"a":false,"b":true}');
  await flag(page, 'a').click();
  await expect(changedLines(page)).toHaveText([/"a": false/, /"a": true/]);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(changedLines(page).last()).toBeInViewport();
  await confirm(page);
  expect(storedText(namespace, 'k')).toBe('{"a":true,"b":true}');
});

test('staged flags wait, are held back together, go in one request and are undone as one', async ({
  page,
  standIn,
}) => {
  const names = ['checkout', 'payments', 'search', 'spare'];
  const namespace = standIn.main.addNamespace('CONFIG', {
    keys: names.map((name) => [name, 'false']),
  });
  await openTree(page, standIn.tokens.readWrite, 'CONFIG');
  for (const name of names) {
    await treeRow(page, name).click();
    await page.getByRole('switch').last().click();
    await button(page, 'Stage').click();
    await button(page, 'Back').click();
  }
  await expect(page.getByText('4 changes are staged')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Review all').click();
  await button(page, 'Take out spare').click();
  await expect(page.getByText(/KV has no transactions/)).toHaveCount(1);
  await expect(changedLines(page)).toHaveCount(6);
  await expectAccessible(page);

  namespace.put('search', 'false', { metadata: '{"by":"ci"}' });
  await button(page, 'Confirm: apply 3 changes').click();
  await expect(page.getByText(/all of these were held back/)).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);

  standIn.inject({ kind: 'drop', applied: true }, { on: 'write' });
  await button(page, 'Confirm: apply 3 changes').dblclick();
  await expect(page.getByText('Changed 3 keys')).toBeVisible();
  expect(standIn.requests('write').map(({ keys }) => keys)).toEqual([names.slice(0, 3)]);
  expect(namespace.get('search').metadata).toBe('{"by":"ci"}');
  await expect(button(page, 'Review all')).toBeHidden();

  await button(page, 'Undo').click();
  await button(page, 'Confirm: undo').click();
  await expect
    .poll(() => names.map((name) => storedText(namespace, name)))
    .toEqual(names.map(() => 'false'));
});

test('leaving the demo asks before it drops a staged change', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Try the demo').click();
  await expect(button(page, 'Leave the demo')).toBeVisible();
  await page.getByRole('switch').first().click();
  await button(page, 'Stage').click();
  await expect(page.getByText('1 change is staged')).toBeVisible();

  await button(page, 'Leave the demo').click();
  const question = page.getByRole('dialog', { name: 'Discard 1 staged change?' });
  await button(question, 'Cancel').click();
  await expect(page.getByText('1 change is staged')).toBeVisible();
  await button(page, 'Leave the demo').click();
  await button(question, 'Discard').click();
  await expect(button(page, 'Try the demo')).toBeVisible();
  await expect(page.getByText('1 change is staged')).toBeHidden();
});

test('a key shows its old value, and says why, while a write has no reply', async ({
  page,
  standIn,
}) => {
  await seedAndOpenKey(page, standIn, ['k', 'off']);
  standIn.inject({ kind: 'drop' }, { on: 'write', times: Infinity });
  await flag(page, 'k').click();
  await button(page, /^Confirm/).click();
  await expect.poll(() => standIn.requests('write')).not.toEqual([]);
  await button(page, 'Back').click();
  await expect(page.getByText('A change may still arrive')).toBeVisible();
  await expect(flag(page, 'k')).not.toBeChecked();
});

test('staged changes in two accounts wait for the sign-in that has lapsed', async ({
  page,
  standIn,
}) => {
  const ours = standIn.main.addNamespace('OURS', { keys: [['checkout', 'false']] });
  const theirs = standIn.second.addNamespace('THEIRS', { keys: [['payments', 'false']] });
  const theirToken = standIn.addToken([[standIn.second, 'write']]);
  await signIn(page, standIn.tokens.readWrite);
  await addToken(page, theirToken);
  for (const name of ['checkout', 'payments']) {
    await goTo(page, name);
    await flag(page, name).click();
    await button(page, 'Stage').click();
    await button(page, 'Back').click();
  }
  await button(page, 'Review all').click();
  await expect(button(page, 'Confirm: apply 2 changes')).toBeEnabled();

  standIn.credentials.get(theirToken).status = 'revoked';
  await button(page, 'Confirm: apply 2 changes').click();
  await button(page, 'Sign in again').click();
  expect(standIn.requests('write')).toEqual([]);
  await field(page, 'API token').fill(standIn.addToken([[standIn.second, 'write']]));
  await button(page, 'Connect').click();
  await button(page, 'Try again').click();
  await expect(page.getByText('Changed 2 keys')).toBeVisible();
  expect([storedText(ours, 'checkout'), storedText(theirs, 'payments')]).toEqual(['true', 'true']);
});

test('sides that are picked in haste are all kept', async ({ page, standIn }) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'a=0\n\nb=0']);
  await button(page, 'Edit').click();
  await field(page, 'Value').fill('a=mine\n\nb=mine');
  namespace.put('k', 'a=theirs\n\nb=theirs');
  await button(page, 'Review').click();
  await button(page, 'Apply to the new value').click();
  const side = (name) => page.getByRole('radio', { name });
  await tapInHaste(page, side('Yours: a=mine'), side('Theirs: b=theirs'));
  await confirm(page);
  expect(storedText(namespace, 'k')).toBe('a=mine\n\nb=theirs');
});
