import { useId, useState } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { formatCount, Inline, makeStyles, radius, space, Stack, Text, useTheme } from '../../ui';
import {
  axisTop,
  barsPath,
  centreOf,
  levelOf,
  linePaths,
  slotAt,
  type Plot,
  type Values,
} from './chart-shapes';
import { formatDay, formatShort, formatShortBytes } from './words';

const HEIGHT = 104;
/** Room for a dot on the top or bottom line. */
const BLEED = 6;
const AXIS_WIDTH = 46;
const MAX_FONT_SCALE = 1.3;
const AXIS_LINE = 13;
const DATE_WIDTH = 64;
/** The days that are named between the first and today. */
const MID_DATES = [10, 20];
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

export type Series = {
  title: string;
  /** Counts add up over the days, and are bars. A level stands on each day, and is a line. */
  kind: 'counts' | 'level';
  inBytes?: boolean;
  color: string;
  values: Values;
};

type Props = Series & {
  /** The last one is today. */
  days: readonly number[];
  /** The day that the user has picked, in this chart or another. */
  picked: number | null;
  onPick: (at: number) => void;
};

/** A month of one figure. A finger, a mouse, the arrow keys and a screen reader each step through its days. */
export function DayChart({ days, picked, onPick, ...series }: Props) {
  const { title, kind, inBytes, values } = series;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const known = values.filter((value) => value !== null);
  const most = Math.max(0, ...known);
  const plot = { width, height: HEIGHT, top: axisTop(most, inBytes ? 1024 : 1000) };
  const short = inBytes ? formatShortBytes : formatShort;
  const exact = inBytes ? formatShortBytes : formatCount;
  const today = days.length - 1;
  const latest = Math.max(
    0,
    values.findLastIndex((value) => value !== null),
  );
  const at = picked ?? latest;
  const headline = kind === 'counts' ? known.reduce((sum, value) => sum + value, 0) : known.at(-1)!;
  const dayName = (day: number) => (day === today ? 'Today so far' : formatDay(days[day]!));
  const reading = values[at] === null ? 'No figure' : exact(values[at]!);
  const summary =
    `${title} by day: ${exact(headline)} ${kind === 'counts' ? `in ${days.length} days` : 'at the latest'}` +
    (most > 0 ? `, most on ${formatDay(days[values.indexOf(most)]!)} with ${exact(most)}` : '');

  const step = (by: number) => onPick(Math.min(today, Math.max(0, at + by)));
  const pickUnder = ({ nativeEvent }: GestureResponderEvent) =>
    onPick(slotAt(plot, values, nativeEvent.locationX));
  const axisText = {
    variant: 'caption',
    color: 'muted',
    tabular: true,
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  if (kind === 'counts' && most === 0) {
    return (
      <View accessible role="group" aria-label={`${title}: none in ${days.length} days`}>
        <Figure {...series} amount="None" />
      </View>
    );
  }

  return (
    <View
      accessible
      // iOS takes the trait from this prop, and not from `role`.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={today}
      aria-valuenow={at}
      aria-valuetext={`${dayName(at)}: ${reading}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      tabIndex={0}
      onKeyDown={(event) => {
        const by = KEY_STEPS[event.nativeEvent.key];
        if (by === undefined) return;
        event.preventDefault();
        step(by);
      }}
      style={styles.chart}
    >
      <Inline wrap style={styles.head}>
        <Figure {...series} amount={short(headline)} />
        <Stack gap="none" style={styles.reading}>
          <Text variant="caption" color="muted">
            {dayName(at)}
          </Text>
          <Text variant="label" tabular>
            {reading}
          </Text>
        </Stack>
      </Inline>

      <View style={styles.frame}>
        <View
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={pickUnder}
          onResponderMove={pickUnder}
          onPointerMove={({ nativeEvent }) => onPick(slotAt(plot, values, nativeEvent.offsetX))}
          style={styles.plot}
        >
          {width > 0 && <Drawing {...series} plot={plot} marked={kind === 'level' ? at : picked} />}
          <View style={[styles.dates, { height: AXIS_LINE * fontScale }]}>
            {MID_DATES.map((slot) => (
              <Text
                key={slot}
                {...axisText}
                centered
                style={[
                  styles.axis,
                  styles.midDate,
                  { left: centreOf(plot, values, slot) - DATE_WIDTH / 2 },
                ]}
              >
                {dayName(slot)}
              </Text>
            ))}
            {[dayName(0), 'Today'].map((name) => (
              <Text key={name} {...axisText} style={styles.axis}>
                {name}
              </Text>
            ))}
          </View>
        </View>
        <View style={[styles.levels, { width: AXIS_WIDTH * fontScale }]}>
          {[plot.top, plot.top / 2, 0].map((level) => (
            <Text key={level} {...axisText} style={styles.axis}>
              {level === 0 ? '0' : short(level)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

function Figure({ title, color, amount }: Series & { amount: string }) {
  const styles = useStyles();
  return (
    <Stack gap="none">
      <Inline gap="xs">
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <Text variant="caption" color="muted">
          {title}
        </Text>
      </Inline>
      <Text variant="title" tabular>
        {amount}
      </Text>
    </Stack>
  );
}

function Drawing({
  kind,
  color,
  values,
  plot,
  marked,
}: Series & { plot: Plot; marked: number | null }) {
  const theme = useTheme();
  const styles = useStyles();
  const fadeId = useId().replace(/\W/g, '');
  const { width, height } = plot;
  const today = values.length - 1;
  const slot = width / values.length;
  const { line, area } = linePaths(plot, values);
  const markedValue = marked === null ? null : (values[marked] ?? null);

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg
        width={width}
        height={height + 2 * BLEED}
        viewBox={`0 ${-BLEED} ${width} ${height + 2 * BLEED}`}
      >
        {marked !== null && kind === 'counts' && (
          <Rect
            x={marked * slot - 1}
            width={slot + 2}
            height={height}
            rx={2}
            fill={color}
            opacity={0.16}
          />
        )}
        {[0, height / 2].map((y) => (
          <Line key={y} x2={width} y1={y} y2={y} stroke={theme.border} strokeDasharray="3 3" />
        ))}
        <Line x2={width} y1={height + 0.5} y2={height + 0.5} stroke={theme.border} />
        {kind === 'counts' ? (
          <>
            <Path d={barsPath(plot, values, (at) => at < today)} fill={color} />
            <Path d={barsPath(plot, values, (at) => at === today)} fill={color} opacity={0.45} />
          </>
        ) : (
          <>
            <Defs>
              <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={color} stopOpacity={0.28} />
                <Stop offset={1} stopColor={color} stopOpacity={0.02} />
              </LinearGradient>
            </Defs>
            <Path d={area} fill={`url(#${fadeId})`} />
            <Path
              d={line}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {markedValue !== null && (
              <Circle
                cx={centreOf(plot, values, marked!)}
                cy={levelOf(plot, markedValue)}
                r={4}
                fill={color}
                stroke={theme.page}
                strokeWidth={2}
              />
            )}
          </>
        )}
      </Svg>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  chart: {
    gap: space.sm,
    borderRadius: radius.sm,
    outlineColor: theme.accent,
    outlineOffset: 4,
    userSelect: 'none',
  },
  head: { justifyContent: 'space-between', alignItems: 'flex-start' },
  swatch: { width: 8, height: 8, borderRadius: 2, marginRight: 2 },
  reading: { alignItems: 'flex-end' },
  frame: { flexDirection: 'row' },
  plot: { flex: 1 },
  // A touch is measured from whatever it lands on, so that must be the plot.
  drawing: { pointerEvents: 'none' },
  dates: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'none' },
  midDate: { position: 'absolute', width: DATE_WIDTH },
  levels: { height: HEIGHT + 2 * BLEED, justifyContent: 'space-between', alignItems: 'flex-end' },
  axis: { fontSize: 11, lineHeight: AXIS_LINE },
}));
