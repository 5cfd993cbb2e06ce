import { createStandIn } from '@cloud-kv/stand-in';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Dimensions } from 'react-native';
import { App } from '../../app';
import { platformFetch } from '../../platform/fetch';
import { realSession, setForeground } from '../../state/session';

jest.mock('../../platform/fetch', () => ({ platformFetch: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.useFakeTimers();

const patience = { timeout: 20_000 };
const find = (name, role = 'button') => screen.findByRole(role, { name }, patience);
const press = async (name) => userEvent.press(await find(name));
const rowSays = (name, text) =>
  waitFor(
    () => expect(screen.getByRole('button', { name })).toHaveAccessibilityValue({ text }),
    patience,
  );

let store;

beforeEach(async () => {
  const standIn = createStandIn();
  const keys = [
    ['api_key', 'hunter2'],
    ['kill', 'off'],
  ];
  store = standIn.main.addNamespace('FLAGS', { keys });
  platformFetch.mockImplementation(standIn.fetch);
  await act(async () => Dimensions.set({ window: { width: 390, height: 844 } }));
  await realSession.signInWithToken({ token: standIn.tokens.readWrite });
  await render(<App />);
  await press('FLAGS');
});

afterEach(() => act(() => realSession.signOut(realSession.state.identities[0].id)));

test('a screen reader hears a value after its name, and a secret is masked again on leaving', async () => {
  await rowSays('kill', 'off');
  expect(await find('kill', 'switch')).not.toBeChecked();
  await press('Show the value of api_key');
  await rowSays('api_key', 'hunter2');
  await act(async () => setForeground(false));
  await act(async () => setForeground(true));
  await rowSays('api_key', 'masked');
});

test("Watch buzzes once for a colleague's change", async () => {
  await press('kill');
  await find('Hex', 'tab');
  await press('Key actions');
  // iOS runs a menu's item once the menu has gone.
  const { onDismiss } = screen.container.queryAll(({ type }) => type === 'Modal')[0].props;
  await press('Watch');
  await act(async () => onDismiss());
  await find('Stop watching');
  store.put('kill', 'on');
  expect(await screen.findByLabelText(/off → on$/, {}, patience)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});
