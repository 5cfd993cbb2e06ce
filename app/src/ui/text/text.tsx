import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { inkColor, inksOf, type Ink } from '../theme/themes';
import { typography, type TextVariant } from '../theme/tokens';
import { makeStyles } from '../theme/use-theme';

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
  const styles = useStyles();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        styles[color],
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

/** A run inside a `Text`. It inherits the font, and the colour unless it is given one. */
export function Span({ color, style, ...props }: NativeTextProps & { color?: Ink }) {
  const styles = useStyles();
  return <NativeText {...props} style={[color && styles[color], style]} />;
}

// A browser works out a style sheet once, and an inline style for each text at each render.
const useStyles = makeStyles((theme) => {
  const inks = inksOf(theme).map((ink) => [ink, { color: inkColor(theme, ink) }]);
  return {
    ...(Object.fromEntries(inks) as Record<Ink, TextStyle>),
    tabular: { fontVariant: ['tabular-nums'] },
    centered: { textAlign: 'center' },
  };
});
