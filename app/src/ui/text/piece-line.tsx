import { StyleSheet } from 'react-native';
import { Span, Text, type TextProps } from './text';
import { inStoredOrder, type TextPiece } from './visible-text';

export type PieceLineProps = Omit<TextProps, 'children'> & { pieces: TextPiece[] };

const inks = { plain: undefined, dimmed: 'muted', symbol: 'warning' } as const;

export function PieceLine({ pieces, style, ...props }: PieceLineProps) {
  return (
    // Stored names read from the left whatever their script, so that prefixes line up.
    <Text {...props} style={[styles.fromLeft, style]}>
      {inStoredOrder(pieces).map(({ text, kind }, index) =>
        kind === 'plain' ? (
          text
        ) : (
          <Span key={index} color={inks[kind]}>
            {text}
          </Span>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ fromLeft: { writingDirection: 'ltr', textAlign: 'left' } });
