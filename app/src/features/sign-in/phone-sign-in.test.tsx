import { createStandIn } from '@cloud-kv/stand-in';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { config } from '../../platform/config';
import { platformFetch } from '../../platform/fetch';
import { credentialSecrets } from '../../platform/secrets';
import { restoreSignIns } from '../../state/remembered-sign-ins';
import { currentSession, enterDemo, leaveDemo } from '../../state/session';
import { Sidebar } from '../namespaces';
import { WelcomeScreen } from '.';

jest.mock('../../platform/fetch', () => ({ platformFetch: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID, webcrypto } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
  };
});
jest.mock('../../platform/config', () => {
  const { readAppConfig, readSettings } = jest.requireActual('@cloud-kv/settings');
  const settings = readSettings({
    CLOUDFLARE_API_BASE_URL: 'https://api.stand-in.invalid/client/v4',
    CLOUDFLARE_OAUTH_BASE_URL: 'https://dash.stand-in.invalid',
    CLOUDFLARE_OAUTH_REDIRECT_URI: 'https://app.stand-in.invalid/oauth/',
  });
  return { config: readAppConfig(settings) };
});

let standIn;

/** Does what the user, the system browser and the forwarding page do between them. */
async function allowInBrowser(url, returnUrl) {
  const page = await standIn.fetch(url, { method: 'GET', headers: {} });
  const html = new TextDecoder().decode((await page.body.getReader().read()).value);
  const id = /name="id" value="(\w+)"/.exec(html)[1];
  const { headers } = await standIn.fetch(`${standIn.oauthBaseUrl}/oauth2/consent`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new TextEncoder().encode(
      `id=${id}&${standIn.main.id}=on&workers-kv-storage.write=on&decision=allow`,
    ),
  });
  return {
    type: 'success',
    url: headers.get('location').replace(config.oauth.redirectUri, returnUrl),
  };
}

const identities = () => currentSession().state.identities;
const pressSignIn = () =>
  userEvent.press(screen.getByRole('button', { name: 'Sign in with provider' }));

/** Forgets what is in memory and starts from secure storage, as a new launch does. */
async function restart() {
  await act(async () => {
    await restoreSignIns();
    await currentSession().refresh();
  });
}

beforeEach(async () => {
  standIn = createStandIn();
  standIn.main.addNamespace('CONFIG');
  platformFetch.mockImplementation(standIn.fetch);
  await credentialSecrets.delete('credentials');
  await restart();
  jest.clearAllMocks();
});

test("OAuth returns through the app's scheme, and the sign-in survives a restart", async () => {
  openAuthSessionAsync.mockImplementation(allowInBrowser);
  await render(<WelcomeScreen />);
  await pressSignIn();
  await waitFor(() => expect(identities()).toMatchObject([{ kind: 'oauth', access: 'write' }]));
  expect(openAuthSessionAsync.mock.calls[0][1]).toBe('cloudkv://oauth');

  await restart();
  await render(<Sidebar />);
  expect(await screen.findByRole('button', { name: 'CONFIG' })).toBeOnTheScreen();
});

test('a link from another sign-in is refused, and its code is not spent', async () => {
  openAuthSessionAsync.mockImplementation((url, returnUrl) =>
    allowInBrowser(url.replace(/state=[^&]+/, 'state=another-sign-in'), returnUrl),
  );
  await render(<WelcomeScreen />);
  await pressSignIn();
  expect(await screen.findByText(/did not belong to this sign-in/)).toBeOnTheScreen();
  expect(platformFetch).not.toHaveBeenCalled();
  expect(identities()).toEqual([]);
});

test('closing the system browser is no error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await render(<WelcomeScreen />);
  await pressSignIn();
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  expect(screen.queryByText(/did not|not granted/)).toBeNull();
  expect(standIn.requests()).toEqual([]);
});

test('a token that died while the app was closed asks to sign in again', async () => {
  await currentSession().signInWithToken({ token: standIn.tokens.readWrite });
  standIn.credentials.get(standIn.tokens.readWrite).status = 'revoked';
  await restart();
  await render(<Sidebar />);
  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('a damaged sign-in is reported and can be removed, and the others still work', async () => {
  await currentSession().signInWithToken({ token: standIn.tokens.secondAccount });
  await currentSession().signInWithToken({ token: standIn.tokens.readWrite });
  await credentialSecrets.set(`credential.${identities()[0].id}`, '{"version":');
  await restart();
  await render(<Sidebar />);
  expect(await screen.findByText('A saved sign-in could not be read')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'CONFIG' })).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Remove it' }));
  await restart();
  expect(screen.queryByText('A saved sign-in could not be read')).toBeNull();
  expect(identities()).toHaveLength(1);
});

test('the demo touches neither secure storage nor the network', async () => {
  await enterDemo();
  expect(currentSession().state.accounts).toHaveLength(2);
  leaveDemo();
  expect(identities()).toEqual([]);
  expect(setItemAsync).not.toHaveBeenCalled();
  expect(platformFetch).not.toHaveBeenCalled();
});
