import { StyleSheet, View } from 'react-native';
import { useRowInset } from '../layout/row-inset';
import { Text } from '../text/text';
import { space } from '../theme/tokens';
import { SwitchMark } from './switch-mark';
import { Touchable } from './touchable';

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, description, value, onChange, disabled }: Props) {
  const inset = useRowInset();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, inset]}
    >
      <View style={styles.words}>
        <Text color={disabled ? 'muted' : 'text'}>{label}</Text>
        {description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      <View style={disabled && styles.disabled}>
        <SwitchMark on={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 48,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, gap: 2 },
  disabled: { opacity: 0.4 },
});
