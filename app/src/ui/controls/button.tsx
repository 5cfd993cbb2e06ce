import { StyleSheet, View } from 'react-native';
import { Spinner } from '../feedback/progress';
import { Icon, type Glyph } from '../text/icon';
import { Text } from '../text/text';
import type { Ink, Theme } from '../theme/themes';
import { radius, space, touchTarget } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { shortcutProps } from './keyboard';
import { Touchable } from './touchable';

/** What a notice, a state or a toast offers to do next. */
export type Action = { label: string; onPress: () => void };

type Look = { ink: Ink; fill?: (theme: Theme) => string };

const looks = {
  primary: { ink: 'onAccent', fill: (theme) => theme.accent },
  secondary: { ink: 'text', fill: (theme) => theme.tones.neutral.tint },
  plain: { ink: 'accent' },
  /** Carries out a loss. */
  danger: { ink: 'onAccent', fill: (theme) => theme.tones.danger.ink },
  /** Leads towards a loss, with a review still to come. */
  destructive: { ink: 'danger', fill: (theme) => theme.tones.danger.tint },
} satisfies Record<string, Look>;

type Props = Action & {
  variant?: keyof typeof looks;
  /** A second, smaller line, such as where the action lands. */
  detail?: string;
  icon?: Glyph;
  compact?: boolean;
  /** Takes a share of the free space in a row. */
  grow?: boolean;
  busy?: boolean;
  /** Cmd or Ctrl-Enter presses it. It is for a button that opens a review, and never for Confirm. */
  shortcut?: 'review';
  disabled?: boolean;
  /** For a label that needs its context spelled out. It should start with the label. */
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'secondary',
  detail,
  icon,
  compact,
  grow,
  busy,
  shortcut,
  disabled,
  accessibilityLabel = detail ? `${label} ${detail}` : label,
}: Props) {
  const theme = useTheme();
  const look: Look = looks[variant];
  const ink = disabled ? 'muted' : look.ink;
  const fill = look.fill && (disabled ? theme.tones.neutral.tint : look.fill(theme));

  return (
    <Touchable
      {...shortcutProps(shortcut)}
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        !!detail && styles.twoLines,
        grow && styles.grow,
        disabled && styles.disabled,
        { backgroundColor: fill },
      ]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon icon={icon} color={ink} size={18} />}
      <View style={styles.label}>
        <Text variant={compact ? 'label' : 'heading'} color={ink} centered>
          {label}
        </Text>
        {detail && (
          <Text variant="monoSmall" color={ink} centered>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    minWidth: touchTarget,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    outlineOffset: 2,
  },
  compact: { minHeight: touchTarget, paddingHorizontal: space.md, gap: 6, outlineOffset: -2 },
  // No taller than its neighbours, so that it stays clear of the row that Resume takes.
  twoLines: { paddingVertical: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
