import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatCount,
  Inline,
  makeStyles,
  radius,
  Row,
  Stack,
  Text,
  useTheme,
  type Tone,
} from '../../ui';

type Props = {
  name: string;
  /** How the name is drawn, where that is not as plain words. */
  title?: ReactNode;
  count: number;
  /** The count in words, where it is not of keys. */
  words?: string;
  /** More keys may be in it than are loaded. */
  atLeast?: boolean;
  /** The count that fills the width. */
  longest: number;
  /** Given where the bar says its share. */
  total?: number;
  tone?: Tone;
  onPress?: () => void;
};

/** Rounding never makes a share look like none or all. */
function describeShare(count: number, total: number): string {
  const percent = Math.round((100 * count) / total);
  if (percent === 0 && count > 0) return '<1%';
  return percent === 100 && count < total ? '>99%' : `${percent}%`;
}

export function ChartBar({
  name,
  title,
  count,
  words,
  atLeast,
  longest,
  total,
  tone = 'accent',
  onPress,
}: Props) {
  const styles = useStyles();
  const { ink } = useTheme().tones[tone];
  const amount = words ?? formatCount(count) + (atLeast ? '+' : '');
  const share = total === undefined ? null : describeShare(count, total);

  return (
    <Row
      label={[name, words ?? `${amount} ${amount === '1' ? 'key' : 'keys'}`, share]
        .filter(Boolean)
        .join(', ')}
      title={
        <Stack gap="xs">
          <Inline>
            <Stack grow>{title ?? <Text>{name}</Text>}</Stack>
            <Text variant="label" tabular>
              {amount}
            </Text>
            {share && (
              <Text variant="caption" color="muted" tabular style={styles.share}>
                {share}
              </Text>
            )}
          </Inline>
          <View style={styles.track}>
            {count > 0 && (
              <View
                style={[styles.bar, { width: `${(100 * count) / longest}%`, backgroundColor: ink }]}
              />
            )}
          </View>
        </Stack>
      }
      chevron={!!onPress}
      onPress={onPress}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  share: { minWidth: 36, textAlign: 'right' },
  track: { height: 8, marginBottom: 4, borderRadius: radius.full, backgroundColor: theme.raised },
  bar: { height: '100%', minWidth: 8, borderRadius: radius.full },
}));
