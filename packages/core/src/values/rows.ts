// A value as rows on screen: its text or its bytes, with a symbol for whatever would not be seen.

import { cutPoint } from '../model/text';
import type { Lazy } from '../time/slicing';
import { textLines, withoutLineEnd } from './text-lines';

export type SpanKind =
  | 'plain'
  | 'name'
  | 'string'
  | 'number'
  | 'literal'
  | 'punctuation'
  /** A stand-in for a character that would not be seen. */
  | 'symbol'
  /** Words of ours among the user's, such as a date beside a Unix time. */
  | 'note';

/** A `marked` span, such as a change in a diff, must be seen even if it is only whitespace. */
export type Span = { text: string; kind: SpanKind; marked?: boolean };

/** One row on screen. A long line takes several, and all but the first are `continued`. */
export type Row = { depth: number; spans: Span[]; continued: boolean };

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

const hex = (number: number, digits: number) => number.toString(16).padStart(digits, '0');
const printable = (byte: number) => (byte >= 0x20 && byte < 0x7f ? String.fromCharCode(byte) : '.');

/** The offset, the bytes, and the same bytes as ASCII. Those that differ in `other` are marked. */
export function hexRow(
  bytes: Uint8Array,
  at: number,
  bytesPerRow: number,
  other?: Uint8Array,
): Row {
  const offsetDigits = Math.max(4, Math.max(bytes.length, other?.length ?? 0).toString(16).length);
  const piece = [...bytes.subarray(at, at + bytesPerRow)];
  const pairs: Span[] = [{ text: '', kind: 'plain' }];
  piece.forEach((byte, i) => {
    if (!other || other[at + i] === byte) pairs.at(-1)!.text += `${hex(byte, 2)} `;
    else
      pairs.push({ text: hex(byte, 2), kind: 'plain', marked: true }, { text: ' ', kind: 'plain' });
  });
  pairs.at(-1)!.text += ' '.repeat((bytesPerRow - piece.length) * 3 + 1);
  return {
    depth: 0,
    continued: false,
    spans: [
      { text: `${hex(at, offsetDigits)}  `, kind: 'punctuation' },
      ...pairs,
      { text: piece.map(printable).join(''), kind: other ? 'plain' : 'string' },
    ],
  };
}

export function* hexRows(bytes: Uint8Array, bytesPerRow: number): Lazy<Row> {
  for (let at = 0; at < bytes.length; at += bytesPerRow) yield hexRow(bytes, at, bytesPerRow);
}

/** Seconds or milliseconds from 2001 to 2096, standing alone rather than inside an ID. */
const UNIX_TIME = /(?:^|[^\w.-])([1-3]\d{9})(?:\d{3}|\.\d+)?(?![\w.-])/g;
const SAMPLE_CHARS = 65_536;

export const hasUnixTimes = (text: string) => text.slice(0, SAMPLE_CHARS).search(UNIX_TIME) >= 0;

const dateNote = (seconds: number): Span => ({
  text: `  ${new Date(seconds * 1000).toISOString().replace('T', ' ').replace('.000Z', ' UTC')}`,
  kind: 'note',
});

/** The row, followed by the date of each number in it that looks like a Unix time. */
export function withDates<R extends Row>(row: R): R {
  const times = row.spans.flatMap(({ text }) => [...text.matchAll(UNIX_TIME)]);
  return { ...row, spans: [...row.spans, ...times.map((time) => dateNote(Number(time[1])))] };
}
