// The phone's half of the privacy checks. The browser's is e2e/privacy.spec.ts.
import { inspect } from 'node:util';
import { createStandIn } from '@cloud-kv/stand-in';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import { Dimensions, Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import signedByGo from '../../server/token/testdata/licence.json';
import { App } from './app';
import { navigationRef, openKey, push } from './navigation/navigate';
import { config } from './platform/config';
import { currentSession } from './state/session';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.useFakeTimers();

const TOKEN = 'MarkedToken0123456789abcdefghijklmnopqrs';
const VALUE = 'MarkedValue0123456789';
const KEY = 'MarkedKey0123456789';

const patience = { timeout: 20_000 };
const find = (name) => screen.findByRole('button', { name }, patience);
const press = async (name) => userEvent.press(await find(name));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, patience), text);
const callsOf = (...mocks) =>
  inspect(
    mocks.map(({ mock }) => mock.calls),
    { depth: null, maxArrayLength: null, maxStringLength: null },
  );

function filesIn(folder) {
  if (!folder.exists) return [];
  return folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));
}

let standIn;
let store;

beforeEach(async () => {
  jest.clearAllMocks();
  standIn = createStandIn();
  standIn.addToken([[standIn.main, 'write']], { token: TOKEN });
  store = standIn.main.addNamespace('CONFIG', { keys: [[KEY, VALUE]] });
  fetch.mockImplementation(standIn.fetch);
  await act(async () => Dimensions.set({ window: { width: 390, height: 844 } }));
});

afterEach(() =>
  act(() =>
    Promise.all(currentSession().state.identities.map(({ id }) => currentSession().signOut(id))),
  ),
);

async function signIn() {
  await press('Paste API token');
  await type('API token', TOKEN);
  await press('Connect');
  await find('CONFIG');
}

async function shareValue() {
  Share.open.mockResolvedValueOnce({ success: true });
  await press('Key actions');
  const { onDismiss } = screen.container.queryAll((it) => it.type === 'Modal')[0].props;
  await press('Share as file');
  await act(async () => onDismiss());
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
}

test('a token and a value reach only Cloudflare, and only the token is stored', async () => {
  const logs = ['debug', 'log', 'info', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  await render(<App />);
  await signIn();
  await press('CONFIG');
  await press(KEY);
  await press('Edit');
  await type('Value', `${VALUE} edited`);
  await press('Review');
  standIn.inject({ kind: 'error', status: 400, code: 10026, message: 'refused' }, { on: 'write' });
  await press(/^Confirm/);
  await press('Try again');
  await find('Undo');
  await shareValue();
  await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

  expect(new TextDecoder().decode(store.get(KEY).bytes)).toBe(`${VALUE} edited`);
  for (const [url, request] of fetch.mock.calls) {
    expect(url.startsWith(config.apiBaseUrl)).toBe(true);
    expect(url).not.toMatch(/MarkedToken|MarkedValue/);
    expect(request).toMatchObject({
      redirect: 'error',
      credentials: 'omit',
      headers: { 'Cache-Control': 'no-store' },
    });
  }
  expect(callsOf(...logs)).not.toContain('Marked');
  const files = [Paths.cache, Paths.document].flatMap((it) => filesIn(new Directory(it)));
  expect(files.map(({ name, size }) => [name, size])).toEqual(
    Platform.OS === 'ios' ? [['installed.marker', 0]] : [],
  );
  expect(callsOf(setItemAsync).match(/Marked[A-Z][a-z]+/g)).toEqual(['MarkedToken']);
  for (const [, , options] of setItemAsync.mock.calls) {
    expect(options).toEqual({ keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
  }
});

test('what is remembered is never in plain text, and is gone once it is unwanted', async () => {
  const stored = () => filesIn(new Directory(Paths.document, 'remembered'));
  const kinds = () =>
    [...new Set(stored().map(({ name }) => name.replace(/^(?!state)(\w+)\..*/, '$1')))].sort();
  const inSettings = () => act(async () => push('Settings'));
  const flip = async (name) =>
    userEvent.press(await screen.findByRole('switch', { name }, patience));
  const signOut = () =>
    act(() => currentSession().signOut(currentSession().state.identities[0].id));

  async function changeAValue(value) {
    await act(async () => openKey(store.id, KEY));
    await press('Edit');
    await type('Value', value);
    await press('Review');
    await press(/^Confirm/);
    await waitFor(
      () => expect(new TextDecoder().decode(store.get(KEY).bytes)).toBe(value),
      patience,
    );
    expect(kinds()).toContain('history');
  }

  await render(<App />);
  await signIn();
  await inSettings();
  await flip('Remember on this device');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Keep history' })).toBeEnabled());
  await flip('Keep history');
  await changeAValue(`${VALUE} edited`);
  const onDisk = stored().map(
    (file) => file.name + Buffer.from(file.bytesSync()).toString('latin1'),
  );
  expect(onDisk.join()).not.toMatch(new RegExp(`Marked|${store.id}|${standIn.main.id}`));
  expect(callsOf(setItemAsync).match(/Marked[A-Z][a-z]+/g)).toEqual(['MarkedToken']);
  expect(setItemAsync).toHaveBeenCalledWith('preference.vault-key', expect.any(String), {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });

  await signOut();
  await waitFor(() => expect(kinds()).toEqual(['state.keep-history', 'vault']));

  await signIn();
  await changeAValue(`${VALUE} again`);
  await inSettings();
  await flip('Remember on this device');
  await press('Erase');
  await waitFor(() => expect(kinds()).toEqual([]));
  expect(await getItemAsync('preference.vault-key')).toBeNull();
});

test('a link to anything but a key, a branch or a namespace opens, sends and stores nothing', async () => {
  const links = [
    'cloudkv://oauth?code=abc&state=abc',
    `cloudkv://purchase?token=${signedByGo.token}`,
    `cloudkv://TokenEntry?token=${TOKEN}`,
    `cloudkv://KeyEditor?namespaceId=${store.id}&name=${KEY}`,
    `cloudkv://kv/${store.id}/delete?key=${KEY}`,
  ];
  const traces = () => ({
    screens: navigationRef.getRootState().routes.map(({ name }) => name),
    requests: fetch.mock.calls.length,
    stored: setItemAsync.mock.calls.length,
  });
  async function openLinks() {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    const before = traces();
    for (const [, listener] of Linking.addEventListener.mock.calls) {
      for (const url of links) await act(async () => listener({ url }));
    }
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(traces()).toEqual(before);
  }

  Linking.getInitialURL.mockResolvedValue(links[2]);
  await render(<App />);
  await find('Paste API token');
  expect(traces()).toEqual({ screens: ['Welcome'], requests: 0, stored: 0 });
  await openLinks();
  await signIn();
  await openLinks();
});
