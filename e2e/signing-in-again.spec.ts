import { VPN_ADDRESS } from '@cloud-kv/stand-in';
import {
  addToken,
  button,
  expect,
  field,
  namespaceRow,
  pasteToken,
  signIn,
  signOut,
  test,
} from './support';

const confirm = (page) => page.getByRole('button', { name: /^Confirm/ }).click();
const revoke = (standIn, token) => (standIn.credentials.get(token).status = 'revoked');

async function connect(page, token) {
  await field(page, 'API token').fill(token);
  await button(page, 'Connect').click();
}

async function startKey(page, title, name) {
  await namespaceRow(page, title).click();
  await button(page, '+ Key').click();
  await field(page, 'Key name').fill(name);
}

test.beforeEach(async ({ page, standIn }) => {
  standIn.main.addNamespace('CONFIG', { keys: [['greeting', 'hello']] });
  standIn.second.addNamespace('PRICES');
  await page.setViewportSize({ width: 1280, height: 800 });
});

test('a draft outlasts a dead token beside a read-only one, and two wrong replacements', async ({
  page,
  standIn,
}) => {
  const { readOnly, readWrite, secondAccount, editor } = standIn.tokens;
  await signIn(page, readOnly);
  await addToken(page, readWrite);
  await startKey(page, 'CONFIG', 'mine');
  revoke(standIn, readWrite);
  await button(page, 'Reload accounts').click();

  const editorPane = page.getByRole('main');
  await editorPane.getByRole('button', { name: 'Sign in again' }).click();
  await connect(page, secondAccount);
  await expect(page.getByRole('alert')).toContainText('no KV access to Fernway Outdoor');
  await connect(page, standIn.addToken([[standIn.main, 'read']]));

  await editorPane.getByRole('button', { name: 'Use another sign-in' }).click();
  await pasteToken(page, editor);
  await button(page, 'Review').click();
  await confirm(page);
  await expect.poll(() => standIn.main.findNamespace('CONFIG').names()).toContain('mine');
});

test('the namespace form keeps its title when the Sidebar replaces its token with another account’s', async ({
  page,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readWrite);
  await button(page, '+ Namespace in Fernway Outdoor').click();
  await field(page, 'Title').fill('ORDERS');
  revoke(standIn, standIn.tokens.readWrite);
  await button(page, 'Reload accounts').click();
  await page.getByRole('navigation').getByRole('button', { name: 'Sign in again' }).click();
  await connect(page, standIn.tokens.secondAccount);

  await expect(page.getByText('None of your sign-ins reaches Fernway Outdoor')).toBeVisible();
  await button(page, 'Sign in again').click();
  await pasteToken(page, standIn.tokens.accountOwned);
  await button(page, 'Review').click();
  await confirm(page);
  await expect(namespaceRow(page, 'ORDERS')).toBeVisible();
});

test('a draft outlasts a refresh whose reply was lost', async ({ page, context, standIn }) => {
  async function allow() {
    const consent = context.waitForEvent('page');
    await button(page, 'Sign in with provider').click();
    await button(await consent, 'Allow').click();
  }
  await page.goto('/');
  await allow();
  await startKey(page, 'CONFIG', 'mine');
  standIn.oauth.expireAccessTokens();
  standIn.inject({ kind: 'drop', applied: true }, { on: 'oauth-token' });
  await button(page, 'Reload accounts').click();

  await page.getByRole('main').getByRole('button', { name: 'Sign in again' }).click();
  await allow();
  await expect(button(page, 'Review')).toBeEnabled();
  await expect(field(page, 'Key name')).toHaveValue('mine');
});

test('a read-only sign-in is renewed as one', async ({ page, standIn }) => {
  await signIn(page, standIn.tokens.readOnly);
  revoke(standIn, standIn.tokens.readOnly);
  await button(page, 'Reload accounts').click();
  await button(page, 'Sign in again').click();
  await expect(page.getByRole('switch', { name: 'Connect read-only' })).toBeChecked();
});

test('off the VPN the tree names the cause, and loads by itself once back on it', async ({
  page,
  standIn,
}) => {
  standIn.device.address = VPN_ADDRESS;
  await signIn(page, standIn.tokens.vpnOnly);
  standIn.device.address = '192.0.2.9';
  await namespaceRow(page, 'CONFIG').click();
  const tree = page.getByRole('navigation', { name: 'Keys' });
  await expect(tree.getByRole('alert')).toContainText(/certain IP addresses.*192\.0\.2\.9/);
  standIn.device.address = VPN_ADDRESS;
  await expect(button(page, 'greeting')).toBeVisible({ timeout: 20_000 });
});

test('a spent quota and Activity go with their own account, and no other', async ({
  page,
  standIn,
}) => {
  await signIn(page, standIn.tokens.readWrite);
  await addToken(page, standIn.tokens.secondAccount);
  for (const title of ['CONFIG', 'PRICES']) {
    await startKey(page, title, `in-${title}`);
    await button(page, 'Review').click();
    await confirm(page);
    await expect(button(page, `in-${title}`)).toBeVisible();
  }
  const quota = page.getByText('Daily quota spent in Fernway Wholesale');
  standIn.inject(
    { kind: 'quota' },
    { on: ({ target }) => target.includes(standIn.second.id), times: Infinity },
  );
  await button(page, 'in-PRICES').click();
  await expect(quota).toBeVisible();
  await namespaceRow(page, 'CONFIG').click();
  await expect(quota).toBeHidden();
  await namespaceRow(page, 'PRICES').click();
  await expect(quota).toBeVisible();

  await signOut(page, 'Wholesale');
  await expect(quota).toBeHidden();
  await button(page, 'Activity').click();
  await expect(page.getByRole('main').getByText('in-CONFIG')).toBeVisible();
  await expect(page.getByRole('main').getByText('in-PRICES')).toBeHidden();
});
