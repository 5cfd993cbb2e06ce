import { PieceLine, type PieceLineProps } from './piece-line';

/** One line that gives way in the middle, since names differ most at their ends. */
export function ShortenedLine(props: PieceLineProps) {
  return <PieceLine {...props} numberOfLines={1} ellipsizeMode="middle" />;
}
