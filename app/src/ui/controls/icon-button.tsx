import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../text/icon';
import type { Ink } from '../theme/themes';
import { radius, touchTarget } from '../theme/tokens';
import type { Action } from './button';
import { Touchable } from './touchable';

type Props = Action & { icon: Glyph; color?: Ink; size?: number; disabled?: boolean };

export function IconButton({ icon, color = 'accent', size = 20, disabled, ...action }: Props) {
  return (
    <Touchable {...action} disabled={disabled} style={[styles.button, disabled && styles.disabled]}>
      <Icon icon={icon} color={disabled ? 'muted' : color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.5 },
});
