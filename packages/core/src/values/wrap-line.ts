import { cutPoint } from './cut-point';
import { revealSpan } from './reveal-span';
import type { Row, Span } from './row';

/** Laying out text costs more than its length, so no row holds more than this. */
const ROW_CHARS = 600;

/** The rows that show one line, however long it is. */
export function* wrapLine(spans: readonly Span[], depth = 0): Generator<Row, void, void> {
  let row: Row = { depth, spans: [], continued: false };
  let room = ROW_CHARS;
  for (const span of spans) {
    for (let at = 0; at < span.text.length;) {
      if (room < 2) {
        yield row;
        row = { depth, spans: [], continued: true };
        room = ROW_CHARS;
      }
      const text = span.text.slice(at, cutPoint(span.text, at + room));
      row.spans.push(...revealSpan({ ...span, text }));
      room -= text.length;
      at += text.length;
    }
  }
  yield row;
}
