import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Screen } from '../layout/screen';
import { MenuButton } from './menu';

jest.useFakeTimers();

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

async function openMenu(onPress) {
  await render(<MenuButton label="Actions" items={[{ label: 'Import', onPress }]} />);
  await press('Actions');
  return screen.container.queryAll(({ type }) => type === 'Modal')[0].props.onDismiss;
}

test('an item runs once, and on iOS only when the menu has gone', async () => {
  const onPress = jest.fn();
  const dismissed = await openMenu(onPress);

  await press('Import');
  expect(onPress).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  dismissed();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('closing the menu runs nothing', async () => {
  const onPress = jest.fn();
  const dismissed = await openMenu(onPress);

  await press('Close');
  dismissed();
  expect(onPress).not.toHaveBeenCalled();
});

test("a header's sheet lies in a view that folding cannot flatten or unflatten", async () => {
  await render(<Screen title="Key" actions={<MenuButton label="Actions" items={[]} />} />);
  await press('Actions');

  const [kept] = screen.container.queryAll(({ props }) => props.collapsable === false);
  expect(kept.queryAll(({ type }) => type === 'Modal')).toHaveLength(1);
});
