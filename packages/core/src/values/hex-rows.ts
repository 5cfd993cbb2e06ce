import type { Lazy, Row } from './row';

const hex = (number: number, digits: number) => number.toString(16).padStart(digits, '0');
const printable = (byte: number) => (byte >= 0x20 && byte < 0x7f ? String.fromCharCode(byte) : '.');

/** A hex dump: the offset, the bytes, and the same bytes as ASCII. */
export function* hexRows(bytes: Uint8Array, bytesPerRow: number): Lazy<Row> {
  const offsetDigits = Math.max(4, bytes.length.toString(16).length);
  for (let at = 0; at < bytes.length; at += bytesPerRow) {
    const piece = [...bytes.subarray(at, at + bytesPerRow)];
    const pairs = piece.map((byte) => hex(byte, 2)).join(' ');
    yield {
      depth: 0,
      continued: false,
      spans: [
        { text: `${hex(at, offsetDigits)}  `, kind: 'punctuation' },
        { text: pairs.padEnd(bytesPerRow * 3 + 1), kind: 'plain' },
        { text: piece.map(printable).join(''), kind: 'string' },
      ],
    };
  }
}
