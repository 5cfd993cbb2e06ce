import type { Lazy, Row, Span } from '../row';
import { wrapLine } from '../wrap-line';
import { jsonLines } from './json-lines';
import { tokenSpan } from './token-span';

/** JSON indented and coloured, with every token as stored. */
export function* jsonRows(text: string): Lazy<Row> {
  for (const line of jsonLines(text)) {
    if (!line) continue;
    const name = line.field?.name;
    const spans: Span[] = name ? [{ text: name, kind: 'name' }, tokenSpan(': ')] : [];
    spans.push(tokenSpan(line.token));
    if (line.comma) spans.push(tokenSpan(','));
    yield* wrapLine(spans, line.depth);
  }
}
