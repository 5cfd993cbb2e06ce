import { StyleSheet, View } from 'react-native';
import { Text } from '../text/text';
import { radius, space, touchTarget } from '../theme/tokens';
import { CheckMark } from './check-mark';
import { Touchable } from './touchable';

type Props = {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
};

export function Checkbox({ label, description, checked, onChange, disabled }: Props) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={description}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.checkbox, disabled && styles.disabled]}
    >
      <CheckMark checked={checked} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
  disabled: { opacity: 0.5 },
});
