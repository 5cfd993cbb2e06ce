import { act, render, screen } from '@testing-library/react-native';
import { Text } from '../text/text';
import { List } from './list';

jest.useFakeTimers();

const listOf = (rows) => <List data={rows} renderItem={({ item }) => <Text>{item}</Text>} />;

test("a row's size may be reported after the list has become shorter", async () => {
  await render(listOf(['first', 'second', 'third']));
  const reportSize = (await screen.findByText('third')).parent.props.onLayout;

  await screen.rerender(listOf(['first']));
  await act(() => reportSize({ nativeEvent: { layout: { x: 0, y: 0, width: 9, height: 9 } } }));

  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(screen.queryByText('third')).toBeNull();
});
