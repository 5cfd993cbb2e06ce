import type { Lazy, Row, Span } from './row';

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
