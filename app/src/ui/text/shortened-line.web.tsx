import { View, type TextStyle } from 'react-native';
import { typography } from '../theme/tokens';
import { PieceLine, type PieceLineProps } from './piece-line';

// Cutting inside other scripts could split a cluster or reorder the halves.
const asciiTail = /(?<=.{8})[!-~]{4,10}$/;
const ascii = /^[ -~]*$/;

const keepSpaces = { whiteSpace: 'pre' } as TextStyle;
// Without it, what is left of a character's width shows after the ellipsis and passes for a space.
const wholeCharacters = { maxWidth: 'calc(round(down, 100% + 0.1px, 1ch) + 0.1px)' } as TextStyle;

/** CSS can only shorten the end of a line, so the last characters go in a box that never shrinks. */
export function ShortenedLine({ pieces, style, role, ...props }: PieceLineProps) {
  const last = pieces.at(-1);
  const whole = pieces.map((piece) => piece.text).join('');
  const tail = asciiTail.exec(whole)?.[0].slice(-(last?.text.length ?? 0));
  if (!last || !tail) {
    return (
      <PieceLine
        {...props}
        role={role}
        style={[style, keepSpaces]}
        pieces={pieces}
        numberOfLines={1}
      />
    );
  }

  const head = [...pieces.slice(0, -1), { ...last, text: last.text.slice(0, -tail.length) }];
  const { variant = 'body' } = props;
  return (
    <View
      role={role}
      aria-label={role && whole}
      style={[
        typography[variant],
        style,
        { flexDirection: 'row', overflow: 'hidden' },
        variant.startsWith('mono') && ascii.test(whole) && wholeCharacters,
      ]}
    >
      <PieceLine {...props} style={[style, keepSpaces]} pieces={head} numberOfLines={1} />
      <PieceLine {...props} style={[style, { flexShrink: 0 }]} pieces={[{ ...last, text: tail }]} />
    </View>
  );
}
