import type { Lazy, Row, Span } from './row';
import { textLines, withoutLineEnd } from './text-lines';
import { wrapLine } from './wrap-line';

/** A token or an address saved with a stray space or line end is a fault that should be seen. */
function withEdgesMarked(text: string, trimmed: string): Span[] {
  const start = text.length - text.trimStart().length;
  return [
    { text: text.slice(0, start), kind: 'plain', marked: true },
    { text: trimmed, kind: 'plain' },
    { text: text.slice(start + trimmed.length), kind: 'plain', marked: true },
  ];
}

export function* textRows(text: string): Lazy<Row> {
  const trimmed = text.trim();
  if (text !== trimmed && !trimmed.includes('\n'))
    return yield* wrapLine(withEdgesMarked(text, trimmed));
  for (const line of textLines(text)) {
    yield* wrapLine([{ text: withoutLineEnd(line), kind: 'plain' }]);
  }
}
