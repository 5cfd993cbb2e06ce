import { revealSpan } from '../reveal-span';
import type { Span } from '../row';
import { tokenSpan } from './token-span';
import { tokenEnd } from './tokens';

/** Short, compact JSON, such as metadata, coloured and left on its one line. */
export function jsonSpans(json: string): Span[] {
  const spans: Span[] = [];
  for (let at = 0; at < json.length;) {
    const token = json.slice(at, (at = tokenEnd(json, at)));
    spans.push(json[at] === ':' ? { text: token, kind: 'name' } : tokenSpan(token));
  }
  return spans.flatMap(revealSpan);
}
