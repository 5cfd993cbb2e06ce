import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { App } from '../../app';
import { leaveDemo } from '../../state/session';

jest.mock('../../platform/fetch', () => ({ platformFetch: jest.fn() }));

jest.useFakeTimers();

const patience = { timeout: 20_000 };
const find = (name, role = 'button') => screen.findByRole(role, { name }, patience);
const press = async (name, role) => userEvent.press(await find(name, role));
const findText = (text) => screen.findByText(text, {}, patience);

async function openDemoKey(namespace, name) {
  await render(<App />);
  await press('Try the demo');
  await press(namespace);
  await fireEvent.changeText(await screen.findByLabelText('Filter by prefix'), name);
  await press(new RegExp(`^${name}(,|$)`));
}

beforeEach(() => act(async () => Dimensions.set({ window: { width: 390, height: 844 } })));
afterEach(() => act(async () => leaveDemo()));

test('a flag is a switch, and one tap on it opens the review', async () => {
  await openDemoKey('CONFIG, Production', 'flags');
  await press('Tree', 'tab');
  await press('newCheckout', 'switch');
  expect(
    await screen.findByLabelText(/^Added: "newCheckout": true/, {}, patience),
  ).toBeOnTheScreen();
  await press(/^Confirm/);
  expect(await find('newCheckout: true')).toBeOnTheScreen();
  expect(await find('newCheckout', 'switch')).toBeChecked();
});

test('a typed field survives turning the device, and joins a draft', async () => {
  await openDemoKey('CONFIG, Production', 'flags');
  await press('Tree', 'tab');
  await press('Add field');
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'limit');
  await act(async () => Dimensions.set({ window: { width: 844, height: 390 } }));
  await fireEvent.changeText(await screen.findByLabelText('JSON value'), '12');
  await press('Add to draft');
  await press('Review 1 edit');
  expect(await screen.findByLabelText(/^Added: "limit": 12/, {}, patience)).toBeOnTheScreen();
});

test.each([
  ['cache/best-sellers.json.gz', 'gzip'],
  ['cache/cart.msgpack', 'MessagePack'],
])('%s is decoded as %s', async (name, decoder) => {
  await openDemoKey('ASSETS', name);
  await press(decoder, 'tab');
  expect(await findText(new RegExp(`^Decoded: ${decoder} → JSON`))).toBeOnTheScreen();
});

test("a time from the platform's picker is held to the 60-second floor", async () => {
  await openDemoKey('PLAYGROUND', 'small-json');
  await press('Edit');
  await press('Date and time', 'radio');

  const soon = new Date(Date.now() + 30_000);
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, soon));
    await press(/^Expires at/);
  } else {
    await fireEvent(screen.getByLabelText('Expires at'), 'valueChange', {}, soon);
  }
  expect(await findText('Expiration must be at least 60 seconds away')).toBeOnTheScreen();
  expect(await find('Review')).toBeDisabled();
});
