import { View } from 'react-native';
import { Text } from '../text/text';
import { radius, space, touchTarget } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import type { Action } from './button';
import { Touchable } from './touchable';

/** A filter that is on or off, or without `selected` a small shortcut. */
export function Chip({ label, selected, onPress }: Action & { selected?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'accent' : 'muted'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  target: { minHeight: touchTarget, justifyContent: 'center', borderRadius: radius.lg },
  chip: {
    minWidth: touchTarget,
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: theme.border,
  },
  selected: { backgroundColor: theme.tones.accent.tint, borderColor: theme.accent },
}));
