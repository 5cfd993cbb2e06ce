import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { inkColor, type Ink } from '../theme/themes';
import { typography, type TextVariant } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: Ink;
  /** Digits of equal width, for counts that change or line up. */
  tabular?: boolean;
  centered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  centered,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: inkColor(theme, color) },
        tabular && { fontVariant: ['tabular-nums'] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** A run inside a `Text`. It inherits the font, and the colour unless it is given one. */
export function Span({ color, style, ...props }: NativeTextProps & { color?: Ink }) {
  const theme = useTheme();
  return <NativeText {...props} style={[color && { color: inkColor(theme, color) }, style]} />;
}
