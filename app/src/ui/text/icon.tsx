import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { inkColor, type Ink } from '../theme/themes';
import { useTheme } from '../theme/use-theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index holds all of them. */
export type Glyph = LucideIcon;

type Props = { icon: Glyph; color?: Ink; size?: number };

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ icon: Drawing, color = 'muted', size = 20 }: Props) {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={inkColor(theme, color)} size={size} strokeWidth={size > 24 ? 1.6 : 2} />
    </View>
  );
}
