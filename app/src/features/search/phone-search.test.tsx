import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../app';
import { leaveDemo } from '../../state/session';

jest.mock('../../platform/fetch', () => ({ platformFetch: jest.fn() }));

jest.useFakeTimers();

const patience = { timeout: 20_000 };
const find = (name, role = 'button') => screen.findByRole(role, { name }, patience);
const press = async (name, role) => userEvent.press(await find(name, role));

beforeEach(async () => {
  await act(async () => Dimensions.set({ window: { width: 390, height: 844 } }));
  await render(<App />);
  await press('Try the demo');
  await press('PLAYGROUND');
});
afterEach(() => act(async () => leaveDemo()));

test('a glob finds keys, and a long press starts selecting them', async () => {
  await press('Search');
  await press('Glob', 'checkbox');
  await fireEvent.changeText(screen.getByLabelText('Search for'), 'user:*:pr*');
  await userEvent.longPress(await find('user:42:prefs'));
  await press('user:42:profile', 'checkbox');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('a bar of the insights opens the keys that it counts', async () => {
  await press('More');
  await find('Insights');
  const [sheet] = screen.container.queryAll(({ props }) => props.onDismiss);
  const { onDismiss } = sheet.props;
  await press('Insights');
  // iOS runs a menu's choice once its sheet has gone, which only the native side reports.
  await act(async () => onDismiss());
  await press(/^Within an hour, 1 key/);
  expect(await find(/^expires-soon, expires in/)).toBeOnTheScreen();
});

test('a long press selects a whole branch, which can still be opened', async () => {
  await userEvent.longPress(await find(/^user, \d+ keys/));
  expect(screen.getByText('1 whole branch selected')).toBeOnTheScreen();
  expect(await find(/^user, \d+ keys/, 'checkbox')).toBeChecked();
  await press(/^user, \d+ keys/);
  expect(await find(/^42, \d+ keys/, 'checkbox')).toBeDisabled();
});

test('the results say how old they are, and one tap renews them', async () => {
  await press('Search');
  await act(() => jest.advanceTimersByTimeAsync(125_000));
  expect(screen.getByText('Listed 2 min ago')).toBeOnTheScreen();
  await press('Refresh results');
  expect(await screen.findByText('Listed just now', {}, patience)).toBeOnTheScreen();
});
