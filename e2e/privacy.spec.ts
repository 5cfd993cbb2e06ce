// A marked token and a marked value go through the app in a browser with a real profile on disk.
// Afterwards they must be nowhere but where the user sent them.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createStandIn } from '@cloud-kv/stand-in';
import { serve } from '@cloud-kv/stand-in/node';
import {
  test as base,
  bulkAction,
  button,
  downloadAfter,
  expect,
  expectHeading,
  field,
  flipSetting,
  namespaceRow,
  pickImport,
  shownText,
  signIn,
  signInToStay,
  signOut,
  storedPieces,
  treeRow,
  unlockPro,
} from './support';

const TOKEN = 'MarkedToken0123456789abcdefghijklmnopqrs';
const VALUE = 'MarkedValue0123456789';
const KEY = 'MarkedKey0123456789';

const spellings = (text) => [text, btoa(text).slice(0, -4), Buffer.from(text, 'utf16le')];
const holds = (content, text) => spellings(text).some((it) => Buffer.from(content).includes(it));

const test = base.extend({
  profileDir: ({ scratchDir }, use, { testId }) => use(join(scratchDir, testId)),

  context: async ({ playwright, profileDir, launchOptions }, use) => {
    const context = await playwright.chromium.launchPersistentContext(profileDir, launchOptions);
    await use(context);
    await context.close();
  },

  /** Everything that any of the browser's windows sends or logs. */
  seen: async ({ context }, use) => {
    const seen = { requests: [], logs: [] };
    context.on('request', (request) => {
      const [url, headers] = [request.url(), JSON.stringify(request.headers())];
      if (url.startsWith('http'))
        seen.requests.push({ url, headers, body: request.postData() ?? '' });
    });
    context.on('console', (message) =>
      seen.logs.push(`${message.text()} ${message.location().url}`),
    );
    await use(seen);
  },

  store: ({ standIn }, use) => {
    standIn.addToken([[standIn.main, 'write']], { token: TOKEN });
    standIn.main.addNamespace('SPARE');
    return use(
      standIn.main.addNamespace('CONFIG', { keys: [[KEY, VALUE, { metadata: { VALUE } }]] }),
    );
  },
});

async function filesHolding(dir, text) {
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  const files = entries.filter((it) => it.isFile()).map((it) => join(it.parentPath, it.name));
  const held = await Promise.all(files.map(async (file) => holds(await readFile(file), text)));
  return files.filter((_, at) => held[at]);
}

const press = (page, name) => button(page, name).last().click();

async function backTo(page, landmark) {
  await expect(async () => {
    if (!(await button(page, landmark).isVisible())) await page.keyboard.press('Escape');
    await expect(button(page, landmark)).toBeVisible({ timeout: 500 });
  }).toPass();
}

async function editThroughAFailure(page, standIn) {
  await treeRow(page, KEY).click();
  await press(page, 'Edit');
  await field(page, 'Value').fill(`${VALUE} edited`);
  await press(page, 'Review');
  standIn.inject({ kind: 'error', status: 400, code: 10026, message: 'refused' }, { on: 'write' });
  await press(page, /^Confirm/);
  await expect(button(page, 'Try again')).toBeVisible();
  expect(await page.locator('body').innerText()).not.toContain(TOKEN);
  await press(page, 'Try again');
  await expect(button(page, 'Undo')).toBeVisible();
}

async function searchValues(page) {
  await backTo(page, 'Search');
  await press(page, 'Search');
  await page.getByRole('radio', { name: 'Values' }).click();
  await field(page, 'Search for').fill(VALUE);
  await press(page, /^Search 1 value/);
  await expect(shownText(page, /^1 match/)).toBeVisible();
}

/** Returns the exported file's text. */
async function runBulkJobs(page) {
  await backTo(page, 'Bulk actions');
  await bulkAction(page, 'Export');
  const { text } = await downloadAfter(page, /^Confirm/);

  await backTo(page, 'Bulk actions');
  await pickImport(page, text.replace('edited', 'imported'));
  await press(page, /^Confirm/);
  await expectHeading(page, 'Done');

  await backTo(page, 'Bulk actions');
  await bulkAction(page, 'Copy');
  await page.getByRole('dialog').getByRole('button', { name: 'SPARE', exact: true }).click();
  await press(page, /^Confirm/);
  await expectHeading(page, 'Done');
  return text;
}

test('a token and a value reach only Cloudflare, and leave no trace', async ({
  page,
  context,
  baseURL,
  profileDir,
  seen,
  standIn,
  store,
  licenceServer,
}) => {
  await signIn(page, TOKEN);
  const licenceCode = await unlockPro(page);
  await namespaceRow(page, 'CONFIG').click();
  await editThroughAFailure(page, standIn);
  await searchValues(page);
  const exported = await runBulkJobs(page);
  expect(standIn.main.findNamespace('SPARE').snapshot()).toEqual(store.snapshot());
  expect(exported).toContain(VALUE);

  const hosts = new Set(seen.requests.map(({ url }) => new URL(url).origin));
  expect(hosts).toEqual(new Set([baseURL, licenceServer.serverUrl]));
  const notToCloudflare = seen.requests.filter(
    ({ url }) => !url.startsWith(`${baseURL}/relay/api/`),
  );
  const stored = await context.storageState({ indexedDB: true });
  const inPage = await page.evaluate(() => [
    { ...sessionStorage },
    history.state,
    location.href,
    document.title,
  ]);
  for (const marker of [TOKEN, VALUE, KEY]) {
    expect(holds(JSON.stringify({ notToCloudflare, stored, inPage }), marker), marker).toBe(false);
  }
  for (const marker of [TOKEN, VALUE]) {
    expect(seen.logs.filter((line) => holds(line, marker))).toEqual([]);
    expect(seen.requests.filter(({ url }) => holds(url, marker))).toEqual([]);
  }
  expect(seen.requests.filter(({ body }) => holds(body, TOKEN))).toEqual([]);

  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);

  // Still signed in, as after a crash.
  await context.close();
  for (const marker of [TOKEN, VALUE, KEY])
    expect(await filesHolding(profileDir, marker)).toEqual([]);
  // The licence is the one thing that is kept, and shows that the search can find something.
  const [{ value: licence }] = stored.origins[0].localStorage;
  expect(atob(licence.split('.')[1])).toContain(licenceCode);
  expect(await filesHolding(profileDir, licence.split('.')[0])).not.toEqual([]);
});

test('what is remembered is never in plain text, and is gone once it is unwanted', async ({
  page,
  context,
  profileDir,
  standIn,
  store,
  licenceServer: _,
}) => {
  const kinds = async () => {
    const names = Object.keys(await storedPieces(page));
    return [...new Set(names.map((name) => name.replace(/^(?!state)(\w+)\..*/, '$1')))];
  };
  async function changeAValue() {
    await namespaceRow(page, 'CONFIG').click();
    await editThroughAFailure(page, standIn);
    await expect.poll(kinds).toContain('history');
  }

  await signInToStay(page, TOKEN);
  await unlockPro(page);
  await flipSetting(page, 'Keep history');
  await changeAValue();
  await runBulkJobs(page);
  const { key, ...pieces } = await storedPieces(page);
  expect(key).toBe('not extractable');
  const markers = [TOKEN, VALUE, KEY, store.id, standIn.main.id];
  for (const marker of markers) expect(JSON.stringify(pieces)).not.toContain(marker);

  await backTo(page, 'Settings');
  await signOut(page);
  await expect.poll(kinds).toEqual(['key', 'state.keep-history', 'vault']);

  await signInToStay(page, TOKEN);
  store.put(KEY, VALUE);
  await changeAValue();
  await backTo(page, 'Settings');
  await flipSetting(page, 'Remember on this device', 'Erase');
  await expect.poll(kinds).toEqual([]);

  await context.close();
  for (const marker of markers) expect(await filesHolding(profileDir, marker)).toEqual([]);
});

test("OAuth's tokens are not stored, logged or put in an address", async ({
  page,
  context,
  profileDir,
  seen,
  standIn,
}) => {
  await page.goto('/');
  const opened = context.waitForEvent('page');
  await press(page, 'Sign in with provider');
  await press(await opened, 'Allow');
  await expect(button(page, 'Settings')).toBeVisible();
  await signOut(page);
  await expect.poll(() => standIn.oauth.liveGrants()).toBe(0);
  await context.close();

  const accessToken = /Bearer ([^"]+)/.exec(seen.requests.map(({ headers }) => headers).join())[1];
  const revocation = seen.requests.find(({ url }) => url.endsWith('/revoke'));
  for (const token of [accessToken, new URLSearchParams(revocation.body).get('token')]) {
    expect(holds([...seen.logs, ...seen.requests.map(({ url }) => url)].join(), token)).toBe(false);
    expect(await filesHolding(profileDir, token)).toEqual([]);
  }
});

test('a redirect takes the token nowhere', async ({ page, standIn, store: _ }) => {
  const other = createStandIn({ switches: { cors: true } });
  const otherServer = await serve(other);
  await signIn(page, TOKEN);
  const headers = { location: `${otherServer.apiBaseUrl}/accounts` };
  standIn.inject(
    { kind: 'reply', status: 307, body: '', headers },
    { on: 'list-keys', times: Infinity },
  );

  await namespaceRow(page, 'CONFIG').click();
  await expect.poll(() => standIn.requests('list-keys')).not.toEqual([]);
  await expect(page.getByText(/^Offline|^Try again/).first()).toBeVisible();

  expect(other.requests()).toEqual([]);
  await otherServer.close();
});

test('another site can neither use the relay nor frame the app', async ({
  page,
  baseURL,
  standIn,
  standInServer,
  store: _,
}) => {
  await page.goto(`${standInServer.oauthBaseUrl}/another-site`);
  standIn.clearLog();

  await page.evaluate(async (app) => {
    const frame = Object.assign(document.createElement('iframe'), { src: app });
    await Promise.allSettled([
      fetch(`${app}/relay/api/accounts`, { mode: 'no-cors' }),
      fetch(`${app}/relay/oauth2/revoke`, { method: 'POST', mode: 'no-cors', body: 'token=a' }),
      fetch(`${app}/relay/api/accounts`, { headers: { authorization: 'Bearer a' } }),
      new Promise((loaded) => document.body.appendChild(frame).addEventListener('load', loaded)),
    ]);
  }, baseURL);

  expect(standIn.requests(({ target }) => /accounts|revoke/.test(target))).toEqual([]);
  expect(page.frames().map((frame) => frame.url())).not.toContain(`${baseURL}/`);
});

test('the browser does not repeat a request whose reply was lost', async ({ page, standIn }) => {
  await page.goto('/');
  const send = () =>
    page.evaluate(() =>
      fetch('/relay/api/accounts', { method: 'POST' }).then(
        () => 'answered',
        () => 'lost',
      ),
    );
  expect(await send()).toBe('answered');

  standIn.inject({ kind: 'drop' });
  expect(await send()).toBe('lost');
  expect(standIn.requests()).toHaveLength(2);
});
