import { StyleSheet } from 'react-native';
import { PieceLine } from './piece-line';
import { ShortenedLine } from './shortened-line';
import type { TextProps } from './text';
import { textPieces } from './visible-text';

type Props = Omit<TextProps, 'children'> & {
  text: string;
  /** How many leading characters are shared with its neighbours. */
  dimmed?: number;
  /** Shows all of it over several lines, instead of one line shortened in the middle. */
  wrap?: boolean;
};

/** A name that the user stored, drawn so that two different names never look the same. */
export function StoredText({ text, dimmed, wrap, variant = 'mono', style, ...props }: Props) {
  const Line = wrap ? PieceLine : ShortenedLine;
  return (
    <Line
      {...props}
      variant={variant}
      style={[styles.shrinks, style]}
      pieces={textPieces(text, dimmed)}
    />
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1, minWidth: 0 } });
