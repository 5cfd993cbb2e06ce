import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from '../../ui';
import { UsageCharts } from './usage-charts';

const days = Array.from({ length: 31 }, (_, at) => ({
  day: Date.UTC(2027, 0, 1 + at),
  reads: at === 29 ? 4200 : 10,
  writes: at,
  deletes: 0,
  lists: 0,
}));

const chart = (name) => screen.getByRole('adjustable', { name });

test('a screen reader and a finger each pick a day, in every chart at once', async () => {
  await render(
    <ThemeProvider>
      <UsageCharts days={days} />
    </ThemeProvider>,
  );
  const reads = chart('Reads by day: 4,500 in 31 days, most on Jan 30 with 4,200');
  expect(reads).toHaveAccessibilityValue({ text: 'Today so far: 10' });
  await fireEvent(reads, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart(/^Reads/)).toHaveAccessibilityValue({ text: 'Jan 30: 4,200' });

  const [plot] = reads.queryAll(({ props }) => props.onResponderMove);
  await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 310 } } });
  await fireEvent(plot, 'responderMove', { nativeEvent: { locationX: 45 } });
  expect(chart(/^Writes/)).toHaveAccessibilityValue({ text: 'Jan 5: 4' });
});
