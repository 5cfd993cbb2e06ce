import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../controls/button';
import { Icon, type Glyph } from '../text/icon';
import { Text } from '../text/text';
import type { Tone } from '../theme/themes';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { useAnnouncement } from './use-announcement';

type Props = {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  /** One, or a few with the likeliest first. */
  action?: Action | Action[];
  children?: ReactNode;
};

const icons: Record<Tone, Glyph> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** A message that stays in the page. Its children are text. */
export function Notice({
  tone = 'neutral',
  icon = icons[tone],
  title,
  action = [],
  children,
}: Props) {
  const actions = [action].flat();
  const { tint } = useTheme().tones[tone];
  useAnnouncement(...(tone === 'danger' || tone === 'warning' ? [title, children] : []));
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} color={tone} size={18} />
      </View>
      <View style={styles.words}>
        {title && (
          <Text variant="label" color={tone === 'neutral' ? 'text' : tone}>
            {title}
          </Text>
        )}
        {children && (
          <Text color={tone} style={styles.message}>
            {children}
          </Text>
        )}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((it) => (
              <Button key={it.label} {...it} variant="plain" compact />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
  icon: { paddingTop: 1 },
  words: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -space.md,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
