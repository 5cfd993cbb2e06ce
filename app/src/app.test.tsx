import { createStandIn } from '@cloud-kv/stand-in';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { App } from './app';
import { platformFetch } from './platform/fetch';
import { leaveDemo } from './state/session';

jest.mock('./platform/fetch', () => ({ platformFetch: jest.fn() }));

jest.useFakeTimers();

const patience = { timeout: 20_000 };
const find = (name) => screen.findByRole('button', { name }, patience);
const press = async (name) => userEvent.press(await find(name));
const resize = (width, height) => act(async () => Dimensions.set({ window: { width, height } }));

async function openDemoKey(name) {
  await render(<App />);
  await press('Try the demo');
  await press('PLAYGROUND');
  await fireEvent.changeText(await screen.findByLabelText('Filter by prefix'), name);
  await press(name);
}

async function typeValue(text) {
  await press('Edit');
  // The code editor needs a page, which test/bridge gives it. The choice lasts until the app closes.
  const toggle = await find(/^Use the (plain field|code editor)$/);
  if (toggle.props.accessibilityLabel === 'Use the plain field') await userEvent.press(toggle);
  await fireEvent.changeText(await screen.findByLabelText('Value', {}, patience), text);
}

beforeEach(() => resize(390, 844));
afterEach(() => act(async () => leaveDemo()));

test('a value in the demo is edited, reviewed and confirmed', async () => {
  await openDemoKey('small-json');
  await typeValue('changed on call');
  await press('Review');
  await press(/^Confirm/);

  expect(await find('Undo')).toBeOnTheScreen();
  expect(await find('Edit')).toBeOnTheScreen();
  expect(await screen.findByText('changed on call', {}, patience)).toBeOnTheScreen();
  expect(screen.getByText(/^Demo/)).toBeOnTheScreen();
  expect(platformFetch).not.toHaveBeenCalled();
});

test('a draft survives rotation, and going back asks first', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openDemoKey('small-json');
  await typeValue('draft');

  await resize(844, 390);
  expect(await find('+ Key')).toBeOnTheScreen();
  await resize(390, 844);

  if (Platform.OS === 'android') await act(async () => listen.mock.lastCall[1]());
  else await press(/^(Back|Close)$/);
  await press('Keep editing');
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('draft');
});

test('the privacy policy opens from Settings, with no network', async () => {
  await render(<App />);
  await press('Try the demo');
  await press('Settings');
  await press('Privacy policy');

  expect(screen.getByRole('heading', { name: 'Deleting your data' })).toBeOnTheScreen();
  expect(platformFetch).not.toHaveBeenCalled();
});

test('a stored token opens the app on the Sidebar, until it is signed out', async () => {
  const standIn = createStandIn();
  standIn.main.addNamespace('CONFIG');
  platformFetch.mockImplementation(standIn.fetch);

  await render(<App />);
  await press('Paste API token');
  await fireEvent.changeText(screen.getByLabelText('API token'), standIn.tokens.readWrite);
  await press('Connect');
  await find('CONFIG');

  await screen.unmount();
  standIn.main.addNamespace('ADDED_MEANWHILE');
  await render(<App />);
  expect(await find('ADDED_MEANWHILE')).toBeOnTheScreen();

  await press('Settings');
  await press(/^Sign out: /);
  await press('Sign out');
  await find('Paste API token');
  await screen.unmount();
  await render(<App />);
  expect(await find('Paste API token')).toBeOnTheScreen();
});
