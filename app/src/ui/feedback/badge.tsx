import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../text/icon';
import { Text } from '../text/text';
import type { Tone } from '../theme/themes';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

type Props = { label: string; tone?: Tone; icon?: Glyph };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { tint } = useTheme().tones[tone];
  return (
    // The outer row keeps the badge from stretching in a column.
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon icon={icon} color={tone} size={12} />}
        <Text variant="label" color={tone} tabular maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
