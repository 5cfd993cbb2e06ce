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

export function Tallies<Id>({ tallies, chosen, onChoose }: Props<Id>) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Inline wrap>
      {tallies.map(({ id, count, label, icon, tone: fullTone }) => {
        const tone = count === 0 ? 'neutral' : fullTone;
        const name = `${label}: ${formatCount(count)}`;
        const { ink, tint } = tones[tone];
        const style = [
          styles.tally,
          tallies.length === 4 && styles.half,
          { backgroundColor: tint, borderColor: id === chosen ? ink : tint },
        ];
        const content = (
          <>
            <Text variant="title" color={tone} tabular>
              {formatCount(count)}
            </Text>
            <Inline gap="xs">
              <Icon icon={icon} color={tone} size={13} />
              <Text variant="caption" color={tone}>
                {label}
              </Text>
            </Inline>
          </>
        );
        return onChoose ? (
          <Touchable
            key={label}
            role="checkbox"
            label={name}
            accessibilityHint="Lists only these keys"
            aria-checked={id === chosen}
            onPress={() => onChoose(id === chosen ? null : id)}
            style={style}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible role="group" aria-label={name} style={style}>
            {content}
          </View>
        );
      })}
    </Inline>
  );
}

const useStyles = makeStyles(() => ({
  tally: {
    flexGrow: 1,
    minWidth: 96,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
  },
  half: { flexBasis: '40%' },
}));
