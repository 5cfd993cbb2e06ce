import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../text/icon';
import { Text } from '../text/text';
import { radius, space, touchTarget } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';
import { Touchable } from './touchable';

export function CheckMark({ checked }: { checked: boolean | 'mixed' }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Icon icon={checked === 'mixed' ? Minus : Check} color="onAccent" size={16} />}
    </View>
  );
}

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

const useStyles = makeStyles((theme) => ({
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: theme.control,
  },
  checked: { backgroundColor: theme.accent, borderColor: theme.accent },
}));
