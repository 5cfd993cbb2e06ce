import { act, render, screen, within } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Sheet, showToast, ToastHost } from '..';

jest.useFakeTimers();

const app = (...open) => (
  <GestureHandlerRootView>
    {['First', 'Second'].map((title) => (
      <Sheet key={title} title={title} visible={open.includes(title)} onClose={() => {}} />
    ))}
    <ToastHost />
  </GestureHandlerRootView>
);

function sheetsWithToast() {
  expect(screen.getAllByText('Copied')).toHaveLength(1);
  return screen.container
    .queryAll(({ type }) => type === 'Modal')
    .filter((sheet) => within(sheet).queryByText('Copied'))
    .map(({ props }) => props['aria-label']);
}

test('a toast is drawn in the sheet that opened last, and outlasts it', async () => {
  await render(app('Second'));
  await screen.rerender(app('First', 'Second'));
  await act(async () => showToast('Copied', { label: 'Undo', onPress() {} }));
  await screen.findByText('Copied');
  expect(sheetsWithToast()).toEqual(['First']);
  expect(screen.queryByText('Undo')).toBeNull();

  await screen.rerender(app('Second'));
  expect(sheetsWithToast()).toEqual(['Second']);
  await screen.rerender(app());
  expect(sheetsWithToast()).toEqual([]);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});
