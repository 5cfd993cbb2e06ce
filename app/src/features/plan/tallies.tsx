import { View } from 'react-native';
import {
  formatCount,
  Icon,
  Inline,
  makeStyles,
  radius,
  space,
  Text,
  Touchable,
  touchTarget,
  useTheme,
} from '../../ui';
import type { Mark } from './marks';

export type Tally<Id> = Mark & { id: Id; count: number };

type Props<Id> = {
  tallies: Tally<Id>[];
  /** With `onChoose`, a tally narrows the list below to its keys. */
  chosen?: Id | null;
  onChoose?: (id: Id | null) => void;
};

/** Totals, as one line of chips. */
export function Tallies<Id>({ tallies, chosen, onChoose }: Props<Id>) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Inline wrap gap="none" style={styles.line}>
      {tallies.map(({ id, count, label, icon, tone: fullTone }) => {
        const tone = count === 0 ? 'neutral' : fullTone;
        const name = `${label}: ${formatCount(count)}`;
        const { ink, tint } = tones[tone];
        const chip = (
          <View
            style={[
              styles.chip,
              { backgroundColor: tint, borderColor: id === chosen ? ink : tint },
            ]}
          >
            <Icon icon={icon} color={tone} size={13} />
            <Text variant="label" color={tone} tabular>
              {formatCount(count)}
            </Text>
            <Text variant="caption" color={tone}>
              {label}
            </Text>
          </View>
        );
        return onChoose ? (
          <Touchable
            key={label}
            role="checkbox"
            label={name}
            accessibilityHint="Lists only these keys"
            aria-checked={id === chosen}
            onPress={() => onChoose(id === chosen ? null : id)}
            style={styles.target}
          >
            {chip}
          </Touchable>
        ) : (
          <View key={label} accessible role="group" aria-label={name} style={styles.target}>
            {chip}
          </View>
        );
      })}
    </Inline>
  );
}

const useStyles = makeStyles(() => ({
  line: { columnGap: space.xs },
  target: { minHeight: touchTarget, justifyContent: 'center', borderRadius: radius.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: radius.full,
    borderWidth: 2,
  },
}));
