import type { Lazy } from '../../time/slicing';
import { revealSpan, wrapLine, type Row, type Span, type SpanKind } from '../rows';
import { jsonLines } from './json-lines';
import { tokenEnd } from './tokens';

function kindOf(token: string): SpanKind {
  const first = token.charAt(0);
  if (first === '"') return 'string';
  if ('{}[],:'.includes(first)) return 'punctuation';
  return 'tfn'.includes(first) ? 'literal' : 'number';
}

export const tokenSpan = (token: string): Span => ({ text: token, kind: kindOf(token) });

/** Short, compact JSON, such as metadata, coloured and left on its one line. */
export function jsonSpans(json: string): Span[] {
  const spans: Span[] = [];
  for (let at = 0; at < json.length;) {
    const token = json.slice(at, (at = tokenEnd(json, at)));
    spans.push(json[at] === ':' ? { text: token, kind: 'name' } : tokenSpan(token));
  }
  return spans.flatMap(revealSpan);
}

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
