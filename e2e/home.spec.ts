import type { Page } from '@playwright/test';
import {
  button,
  confirm,
  expect,
  expectAccessible,
  field,
  goTo,
  namespaceRow,
  pinKey,
  shownText,
  signIn,
  signInToStay,
  storedText,
  test,
} from './support';

const LIVE = 'flags-worker-production-FLAGS';

const flag = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });

async function choose(page: Page, title: string, ...items: string[]) {
  await button(page, `Actions for ${title}`).click();
  for (const item of items) await button(page, item).click();
}

test.beforeEach(({ standIn }) => {
  standIn.main.addNamespace(LIVE, {
    keys: [
      ['kill', 'false', { metadata: { team: 'web' } }],
      ['rollout', '{"a":false,"n":1.10,"b":false}'],
      ['stripe-secret', 'sk_marked'],
      ['motd', 'live'],
    ],
  });
  standIn.main.addNamespace(`${LIVE}_preview`, { keys: [['motd', 'preview']] });
  standIn.main.addNamespace('CONFIG', { keys: [['only-here', 'on']] });
});

test('after a restart a pin is read and flipped while the accounts are yet to load', async ({
  page,
  standIn,
}) => {
  const live = standIn.main.findNamespace(LIVE);
  await signInToStay(page, standIn.tokens.readWrite);
  for (const name of ['kill', 'stripe-secret']) await pinKey(page, name);
  await expect(button(page, /^Pinned: stripe-secret, masked/)).toBeVisible();

  await page.route(/\/accounts\?/, () => {});
  await page.reload();
  await expect(page.getByRole('group', { name: `Pins in ${LIVE}, Production` })).toBeVisible();
  await expect(shownText(page, /^Checked /)).toBeVisible();
  await expect(page.getByText('sk_marked')).toHaveCount(0);
  await button(page, 'Show the value of stripe-secret').click();
  await expect(shownText(page, 'sk_marked')).toBeVisible();
  await expectAccessible(page);

  await flag(page, 'kill').dblclick();
  await expect(button(page, /^Confirm/)).toHaveAccessibleName(`Confirm: overwrite key in ${LIVE}`);
  expect(storedText(live, 'kill')).toBe('false');
  await confirm(page);
  await expect(flag(page, 'kill')).toBeChecked();
  expect(storedText(live, 'kill')).toBe('true');
  expect(live.get('kill')!.metadata).toBe('{"team":"web"}');
  await expect(namespaceRow(page, 'CONFIG')).toBeHidden();
});

test("a pinned field's flip keeps a colleague's change, and a pin follows Cloudflare", async ({
  page,
  standIn,
}) => {
  const live = standIn.main.findNamespace(LIVE);
  await signInToStay(page, standIn.tokens.readWrite);
  for (const name of ['rollout', 'kill']) await pinKey(page, name);
  const readBehindReview = page.waitForResponse(/\/values\/rollout$/);
  await flag(page, 'rollout: a').click();
  await readBehindReview;
  await button(page, /^Confirm/).click({ trial: true });
  live.put('rollout', '{"a":false,"n":1.10,"b":true}');
  await button(page, /^Confirm/).click();
  await expect(shownText(page, 'This is a fresh plan')).toBeVisible();
  await confirm(page);
  expect(storedText(live, 'rollout')).toBe('{"a":true,"n":1.10,"b":true}');

  live.put('kill', 'true');
  await button(page, 'Reload accounts').click();
  await expect(flag(page, 'kill')).toBeChecked();

  standIn.credentials.get(standIn.tokens.readWrite)!.status = 'revoked';
  await button(page, 'Reload accounts').click();
  await expect(button(page, /^Pinned: kill, true, Sign in again/)).toBeVisible();
  await expect(flag(page, 'kill')).toBeHidden();
});

test('Go to takes words of a title, a key name and a dashboard address', async ({
  page,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readWrite);
  await field(page, 'Go to').fill('preview prod');
  await expect(namespaceRow(page, `${LIVE}_preview`)).toHaveAccessibleName(/, Development$/);
  await expect(namespaceRow(page, LIVE)).toBeHidden();

  standIn.clearLog();
  await goTo(page, 'motd');
  await expect(button(page, /^Found: motd/)).toHaveCount(2);
  await goTo(page, 'absent');
  await expect(shownText(page, 'No key of this name in 3 namespaces')).toBeVisible();
  await goTo(page, 'only-here ');
  await expect(flag(page, 'only-here')).toBeChecked();
  expect(standIn.requests(({ target }) => target.includes('/keys'))).toEqual([]);

  await button(page, 'Back').click();
  await expect(button(page, 'Recent: only-here in CONFIG')).toBeVisible();
  const { id } = standIn.main.findNamespace(LIVE);
  await goTo(page, `https://dash.cloudflare.com/${standIn.main.id}/workers/kv/namespaces/${id}`);
  await expect(page.getByRole('heading', { name: LIVE })).toBeVisible();
  await expect(shownText(page, 'Production')).toBeVisible();
});

test('Go to asks before it reads in more than 50 namespaces', async ({ page, standIn }) => {
  for (let n = 0; n < 48; n++) standIn.main.addNamespace(`tenant-${n}`);
  await signIn(page, standIn.tokens.readWrite);
  standIn.clearLog();
  await goTo(page, 'only-here');
  await expect(page.getByRole('dialog', { name: 'Look in 51 namespaces?' })).toBeVisible();
  expect(standIn.requests(() => true)).toEqual([]);
  await button(page, 'Look in all').click();
  await expect(flag(page, 'only-here')).toBeVisible();
});

test('a namespace is labelled, locked and hidden, and stays so', async ({ page, standIn }) => {
  await signInToStay(page, standIn.tokens.readWrite);
  await goTo(page, 'only-here');
  await flag(page, 'only-here').click();
  await confirm(page);
  await button(page, 'Back').click();

  await choose(page, 'CONFIG', 'Label', 'Staging');
  await choose(page, 'CONFIG', 'Lock against writes');
  await button(page, 'Activity').click();
  await button(page, /^Undo: /).click();
  await expect(shownText(page, 'You have locked CONFIG against writes.')).toBeVisible();
  await expect(button(page, /^Confirm/)).toBeDisabled();

  await page.goto('/');
  await choose(page, LIVE, 'Label', 'No label');
  await choose(page, `${LIVE}_preview`, 'Hide');
  await expect(button(page, /^1 hidden namespace/)).toBeVisible();
  await expect(namespaceRow(page, `${LIVE}_preview`)).toBeHidden();
  await expect(namespaceRow(page, LIVE)).toHaveAccessibleName(LIVE);
  await expect(namespaceRow(page, 'CONFIG')).toHaveAccessibleName('CONFIG, Staging, Locked');
  await button(page, /^Recent: only-here/).click();
  await expect(shownText(page, 'off')).toBeVisible();
  await expect(flag(page, 'only-here').or(button(page, 'Edit'))).toHaveCount(0);
});

test('a start during an outage recovers its pins, and one with a dead token offers a sign-in', async ({
  page,
  standIn,
}) => {
  await signInToStay(page, standIn.tokens.readWrite);
  await pinKey(page, 'kill');
  await expect(flag(page, 'kill')).toBeVisible();

  const endOutage = standIn.inject({ kind: 'html', status: 502 }, { times: Infinity });
  await page.reload();
  await expect(button(page, /^Pinned: kill, .*passing fault/)).toBeVisible();
  endOutage();
  await expect(flag(page, 'kill')).toBeVisible({ timeout: 60_000 });

  standIn.credentials.get(standIn.tokens.readWrite).status = 'revoked';
  await page.reload();
  await expect(button(page, /^Sign in again/)).toBeVisible();
});

test('Go to waits for the namespaces, and names an account that it could not look in', async ({
  page,
  standIn,
}) => {
  standIn.second.addNamespace('THEIRS', { keys: [['only-here', 'off']] });
  const isTheirs = ({ call, target }) =>
    call === 'list-namespaces' && target.includes(standIn.second.id);
  standIn.inject(
    { kind: 'error', status: 400, code: 1, message: 'No' },
    { on: isTheirs, times: Infinity },
  );
  await signInToStay(page, standIn.tokens.bothAccounts);
  const held = standIn.hold({ on: 'list-namespaces' });
  await page.reload();
  await goTo(page, standIn.main.findNamespace('CONFIG').id);
  held.release();
  await expect(page.getByRole('heading', { name: 'CONFIG' })).toBeVisible();

  await button(page, 'Back').click();
  await goTo(page, 'only-here');
  await expect(shownText(page, `Not looked in: ${standIn.second.name}`)).toBeVisible();
  await expectAccessible(page);
});

test('a pinned flag that its namespace cannot address has no switch', async ({ page, standIn }) => {
  standIn.main.addNamespace('OLD', { keys: [['a b', 'true']], supportsUrlEncoding: false });
  await signInToStay(page, standIn.tokens.readWrite);
  await pinKey(page, 'a b');
  await expect(button(page, 'Pinned: a b, true')).toBeVisible();
  await expect(flag(page, 'a b')).toHaveCount(0);
});
