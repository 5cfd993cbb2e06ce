import type { Span, SpanKind } from '../row';

function kindOf(token: string): SpanKind {
  const first = token.charAt(0);
  if (first === '"') return 'string';
  if ('{}[],:'.includes(first)) return 'punctuation';
  return 'tfn'.includes(first) ? 'literal' : 'number';
}

export const tokenSpan = (token: string): Span => ({ text: token, kind: kindOf(token) });
