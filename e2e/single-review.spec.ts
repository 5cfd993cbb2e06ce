import {
  button,
  expect,
  field,
  seedAndOpenKey,
  shownText,
  shownValue,
  storedText,
  test,
  treeRow,
} from './support';

async function reviewValue(page, text) {
  await button(page, 'Edit').click();
  await field(page, 'Value').fill(text);
  await button(page, 'Review').click();
}

test('a hanging write can be left, and its outcome is announced with Undo', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'old']);
  await reviewValue(page, 'new');
  const held = standIn.hold({ on: 'write' });
  await button(page, 'Confirm: overwrite key').click();
  await held.reached;
  await button(page, 'Cancel').click();
  await expect(page.getByText('Finding out whether your change was applied')).toBeVisible();

  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toContainText('does not take back what you confirmed');
  await button(page, 'Discard').click();
  held.release();
  await expect(page.getByText('Saved k')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Confirm: undo').click();
  await expect.poll(() => storedText(namespace, 'k')).toBe('old');
});

test('a write whose reply is lost with the network is settled once that is back', async ({
  page,
  standIn,
}) => {
  await seedAndOpenKey(page, standIn, ['k', 'old']);
  await button(page, 'Delete').click();
  let isCut = false;
  const reconnect = standIn.intercept(({ call }) => {
    isCut ||= call === 'bulk-delete';
    return isCut ? { kind: 'drop', applied: call === 'bulk-delete' } : undefined;
  });
  await button(page, 'Confirm: delete key').click();
  await expect(page.getByText('Sent, but not confirmed: it may have been applied')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();

  reconnect();
  await expect(page.getByText('Deleted k')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
});

test('leaving before the write has left sends nothing, and says so', async ({ page, standIn }) => {
  await seedAndOpenKey(page, standIn, ['k', 'old']);
  await button(page, 'Delete').click();
  await expect(button(page, 'Confirm: delete key')).toBeEnabled();
  const held = standIn.hold({ on: 'get-value' });
  await button(page, 'Confirm: delete key').click();
  await held.reached;
  await button(page, 'Cancel').click();
  held.release();
  await expect(page.getByText('Stopped before anything was sent')).toBeVisible();
  expect(standIn.requests('write')).toEqual([]);
});

test('a rename that fails between its steps says so, and one Undo restores both keys', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'mine']);
  namespace.put('taken', 'theirs');
  await button(page, 'Key actions').click();
  await button(page, 'Rename').click();
  await field(page, 'New name').fill('taken');
  await button(page, 'Review').click();
  standIn.inject(
    { kind: 'error', status: 400, code: 10012, message: 'Not today' },
    { on: 'bulk-delete' },
  );
  await button(page, 'Confirm: rename key').click();
  await expect(page.getByText('Only the first step was carried out')).toBeVisible();

  namespace.put('k', 'fixed');
  await button(page, 'Try again').click();
  await expect(page.getByText('This is a fresh plan')).toBeVisible();
  await expect(page.getByText('Your earlier try had been sent')).toBeVisible();
  await button(page, 'Confirm: rename key').click();
  await button(page, 'Undo').click();
  await button(page, 'Confirm: undo').click();
  await expect(page.getByText(/^Undid the change/)).toBeVisible();
  expect([storedText(namespace, 'k'), storedText(namespace, 'taken')]).toEqual(['fixed', 'theirs']);
});

test('a review that starts from a pending write gives Cloudflare’s answer, and does not wait', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'off']);
  await reviewValue(page, 'on');
  standIn.switches.readLagMs = 60_000;
  await button(page, 'Confirm: overwrite key').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('It still answers “off”')).toBeVisible();
  await button(page, 'Confirm: undo').click();
  await expect(page.getByText('Undid the change to k')).toBeVisible();
  expect(storedText(namespace, 'k')).toBe('off');
});

test('a review goes on by itself once the network is back, and offers a lapsed sign-in', async ({
  page,
  standIn,
}) => {
  const namespace = await seedAndOpenKey(page, standIn, ['k', 'old']);
  await expect(shownText(page, 'old')).toBeVisible();
  const reconnect = standIn.inject({ kind: 'drop' }, { times: Infinity });
  await button(page, 'Delete').click();
  await expect(shownText(page, /^Cloudflare cannot be reached/)).toBeVisible();
  reconnect();
  await expect(button(page, 'Confirm: delete key')).toBeEnabled();

  standIn.credentials.get(standIn.tokens.readWrite).status = 'revoked';
  await button(page, 'Confirm: delete key').click();
  await button(page, 'Sign in again').click();
  await field(page, 'API token').fill(standIn.addToken([[standIn.main, 'write']]));
  await button(page, 'Connect').click();
  await button(page, 'Try again').click();
  await expect(page.getByText('Deleted k')).toBeVisible();
  expect(namespace.names()).toEqual([]);
});

test('on its side, a phone shows the diff at once, and a tap on another key asks first', async ({
  page,
  standIn,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await seedAndOpenKey(page, standIn, ['k', 'the value']);
  standIn.main.findNamespace('CONFIG').put('k2', 'v');
  await button(page, 'More').click();
  await button(page, 'Refresh').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Confirm: delete key')).toBeInViewport({ ratio: 1 });
  await expect(shownValue(page, 'the value')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 844, height: 800 });
  await treeRow(page, 'k2').click();
  await button(page, 'Keep reviewing').click();
  await treeRow(page, 'k2').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'k2' })).toBeVisible();
});

test('leaving the demo asks about a draft, and takes the Undo toast with it', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  await button(page, 'Try the demo').click();
  await treeRow(page, 'PLAYGROUND').click();
  await button(page, '+ Key').click();
  await field(page, 'Key name').fill('draft');
  await button(page, 'Leave the demo').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Review').click();
  await button(page, /^Confirm/).click();
  await expect(button(page, 'Undo')).toBeVisible();

  await button(page, 'Leave the demo').click();
  await expect(button(page, 'Try the demo')).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 3000 });
});
