import { HISTORY_DAYS, OPERATIONS, type Size, type UsageDay } from '@cloud-kv/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Section, space, useTheme } from '../../ui';
import { DayChart, type Series } from './day-chart';
import { NAMES } from './words';

const NARROWEST_CHART = 250;

type Props = { days: readonly UsageDay[]; sizes?: readonly (Size | null)[] };

/** One chart a figure, since reads would flatten the others on a shared scale. They share the picked day. */
export function UsageCharts({ days, sizes = [] }: Props) {
  const { chart } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [picked, setPicked] = useState<number | null>(null);

  const counts = OPERATIONS.map((what): Series => ({
    title: NAMES[what],
    kind: 'counts',
    color: chart[what],
    values: days.map((day) => day[what]),
  }));
  const levelOf = (what: 'keys' | 'bytes') =>
    ({
      kind: 'level',
      color: chart.stored,
      values: sizes.map((size) => size && size[what]),
    }) as const;
  const levels: Series[] = [
    { title: 'Keys', ...levelOf('keys') },
    { title: NAMES.bytes, inBytes: true, ...levelOf('bytes') },
  ];

  return (
    <Section title={`Last ${HISTORY_DAYS} days, in UTC`}>
      <View style={styles.grid}>
        {[...counts, ...(sizes.some(Boolean) ? levels : [])].map((series) => (
          <View
            key={series.title}
            style={[styles.cell, { flexBasis: NARROWEST_CHART * fontScale }]}
          >
            <DayChart
              {...series}
              days={days.map(({ day }) => day)}
              picked={picked}
              onPick={setPicked}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xl, padding: space.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
