import { createStandIn } from '@cloud-kv/stand-in';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState, Dimensions, Linking } from 'react-native';
import { App } from './app';
import { platformFetch } from './platform/fetch';
import { preferenceSecrets } from './platform/secrets';
import { setMarks } from './state/namespace-marks';
import { pin } from './state/places';
import { findNamespace, realSession } from './state/session';

jest.mock('./platform/fetch', () => ({ platformFetch: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.useFakeTimers();

const patience = { timeout: 20_000 };
const find = (name, role = 'button') => screen.findByRole(role, { name }, patience);
const press = async (name, role?) => userEvent.press(await find(name, role));
const ownerIsThere = (success) => authenticateAsync.mockResolvedValue({ success });
const stored = () => Buffer.from(store.get('kill').bytes).toString();

let standIn;
let store;
const appStateListeners = new Set();

beforeEach(async () => {
  standIn = createStandIn();
  store = standIn.main.addNamespace('flags-prod', { keys: [['kill', 'false']] });
  platformFetch.mockImplementation(standIn.fetch);
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  Linking.getInitialURL.mockResolvedValue(null);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await act(async () => Dimensions.set({ window: { width: 390, height: 844 } }));
  await realSession.signInWithToken({ token: standIn.tokens.readWrite });
});

afterEach(async () => {
  await preferenceSecrets.delete('app-lock');
  await act(() => realSession.signOut(realSession.state.identities[0].id));
});

const pinKill = () => pin(findNamespace(store.id), { namespaceId: store.id, name: 'kill' });

test('a link opens its key behind the lock, and production is changed only by the owner', async () => {
  await preferenceSecrets.set('app-lock', 'on');
  ownerIsThere(false);
  Linking.getInitialURL.mockResolvedValue(`cloudkv://kv/${store.id}?key=kill&value=true`);
  await render(<App />);
  await find('Unlock');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByRole('switch')).toBeNull();

  ownerIsThere(true);
  await press('Unlock');
  await press('kill', 'switch');
  ownerIsThere(false);
  await press('Confirm: overwrite key in flags-prod');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(standIn.requests('write')).toEqual([]);

  ownerIsThere(true);
  await press(/^Confirm/);
  await find('Undo');
  expect(stored()).toBe('true');
});

test('a pin is read again on returning to the app, and never lists', async () => {
  pinKill();
  await render(<App />);
  expect(await find('kill', 'switch')).not.toBeChecked();

  const appBecomes = (state) => act(async () => appStateListeners.forEach((hear) => hear(state)));
  await appBecomes('background');
  store.put('kill', 'true');
  await appBecomes('active');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'kill' })).toBeChecked());
  expect(standIn.requests(({ target }) => target.includes('/keys'))).toEqual([]);
});

test('a lock stops a write that has already been confirmed', async () => {
  pinKill();
  await render(<App />);
  await press('kill', 'switch');
  await find(/^Confirm/);
  // The look that follows Confirm is the last moment before the write.
  platformFetch.mockImplementation((...request) => {
    setMarks(findNamespace(store.id), { locked: true });
    return standIn.fetch(...request);
  });
  await press(/^Confirm/);

  expect(await screen.findByText('Nothing was changed', {}, patience)).toBeOnTheScreen();
  expect(await find('Try again')).toBeDisabled();
  expect(stored()).toBe('false');
});

test('a lock stops a write that is waiting out the rate limit', async () => {
  pinKill();
  await render(<App />);
  await press('kill', 'switch');
  standIn.inject({ kind: 'throttle', retryAfter: 1 }, { on: 'write' });
  await press(/^Confirm/);
  await waitFor(() => expect(standIn.requests('write')).toHaveLength(1), patience);
  await act(async () => setMarks(findNamespace(store.id), { locked: true }));

  expect(await screen.findByText('Nothing was changed', {}, patience)).toBeOnTheScreen();
  expect(stored()).toBe('false');
});
