import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { askToConfirm, ConfirmationHost } from './confirmation';

jest.useFakeTimers();

const ask = (title) => askToConfirm({ title, message: '', confirmLabel: 'Yes' });

test('a question that follows an answer at once is shown, on iOS when the first has gone', async () => {
  await render(<ConfirmationHost />);
  let answers;
  await act(async () => {
    answers = ask('First?').then(async (first) => [first, await ask('Second?')]);
  });
  const { onDismiss } = screen.container.queryAll(({ type }) => type === 'Modal')[0].props;

  await userEvent.press(screen.getByRole('button', { name: 'Yes' }));
  expect(screen.queryByText('Second?') === null).toBe(Platform.OS === 'ios');

  await act(async () => onDismiss());
  expect(screen.getByText('Second?')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(await answers).toEqual([true, false]);
});
