import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../controls/button';
import { Icon, type Glyph } from '../text/icon';
import { Text } from '../text/text';
import type { Tone } from '../theme/themes';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';
import { useAnnouncement } from './use-announcement';

type Props = {
  tone: Tone;
  icon: Glyph;
  action?: Action;
  /** Its text counts down, which a screen reader should not announce at every step. */
  ticking?: boolean;
  children: ReactNode;
};

/** A slim, full-width strip for a condition that lasts. Its children are text. */
export function Banner({ tone, icon, action, ticking, children }: Props) {
  const { tint } = useTheme().tones[tone];
  useAnnouncement(!ticking && children);
  return (
    <View
      role={ticking ? 'timer' : 'status'}
      aria-live={ticking ? 'off' : 'polite'}
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon icon={icon} color={tone} size={14} />
      <Text
        variant="caption"
        color={tone}
        tabular
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {children}
      </Text>
      {action && <Button {...action} variant="plain" compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  message: { flex: 1, paddingVertical: 6, fontWeight: '500' },
});
