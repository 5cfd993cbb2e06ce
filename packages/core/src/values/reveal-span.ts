import type { Span } from './row';

/** Controls, odd spaces, and characters that have no width or that reorder their neighbours. */
export const UNSEEN = String.raw`\x00-\x08\x0a-\x1f\x7f-\xa0\xad\u061c\u2000-\u200b\u200e\u200f\u2028-\u202f\u205f-\u2069\ufeff`;
const IN_ANY_TEXT = new RegExp(`([${UNSEEN}])`);
/** Also tabs, joiners, the wide space of Japanese text, and spaces at either edge. */
const IN_MARKED_TEXT = new RegExp(String.raw`([${UNSEEN}\t\u200c\u200d\u3000\ufe0f]|^ +| +$)`);

export const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const SYMBOLS = new Map([
  ['\t', '→'],
  ['\n', '‹LF›'],
  ['\r', '‹CR›'],
  ['\ufeff', '‹BOM›'],
]);

export function symbolFor(unseen: string): string {
  if (unseen.startsWith(' ')) return '·'.repeat(unseen.length);
  const code = unseen.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return SYMBOLS.get(unseen) ?? `‹U+${code}›`;
}

/** The span with a symbol in place of each character that would not be seen. */
export function revealSpan(span: Span): Span[] {
  const pieces = span.text.split(span.marked ? IN_MARKED_TEXT : IN_ANY_TEXT);
  if (pieces.length === 1) return [span];
  return pieces
    .map((text, i): Span =>
      i % 2 ? { ...span, text: symbolFor(text), kind: 'symbol' } : { ...span, text },
    )
    .filter(({ text }) => text !== '');
}
