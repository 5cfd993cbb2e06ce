import { View } from 'react-native';
import { Text } from '../text/text';
import { radius, space, touchTarget } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Touchable } from './touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `radio` picks a setting; `tab` switches what is shown below. */
  role?: 'radio' | 'tab';
};

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            label={option.label}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen }}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? 'text' : 'muted'} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: theme.tones.neutral.tint,
  },
  segment: { flexGrow: 1, minHeight: touchTarget, padding: 3, borderRadius: radius.md },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: theme.page, borderColor: theme.border },
}));
