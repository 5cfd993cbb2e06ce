// Written straight to JSON text. A decoder that builds objects reorders and merges map keys, and
// allocates whatever length a damaged header claims.

import { decodeUtf8, encodeBase64, encodeUtf8 } from '../../model/bytes';
import type { Lazy } from '../../time/slicing';
import { checkDecodedSize, succeeds, type Decoder } from './decoder';

/** A value as JSON, or the start of a map or array with the number of values inside it. */
type Item = string | { brackets: '{}' | '[]'; size: number };

const ITEMS_PER_STEP = 2_000;
const TIMESTAMP = -1;

function createReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let at = 0;

  function advance(size: number): number {
    if (at + size > bytes.length) throw new Error('Cut off');
    return (at += size) - size;
  }
  const take = (size: number) => bytes.subarray(advance(size), at);
  const unsigned = (size: number) => take(size).reduce((sum, byte) => sum * 256 + byte, 0);
  const wide = (size: number) => take(size).reduce((sum, byte) => (sum << 8n) + BigInt(byte), 0n);
  const signed = (size: number) => BigInt.asIntN(size * 8, wide(size));
  const float = (number: number) => (Number.isFinite(number) ? String(number) : `"${number}"`);
  const binary = (size: number) => `"base64:${encodeBase64(take(size))}"`;

  function string(size: number): string {
    const text = decodeUtf8(take(size));
    if (text === null) throw new Error('Not UTF-8');
    return JSON.stringify(text);
  }

  function timestamp(size: number): string {
    const packed = size === 12 ? 0n : wide(size);
    const nanoseconds = size === 12 ? wide(4) : packed >> 34n;
    const seconds = size === 12 ? signed(8) : BigInt.asUintN(34, packed);
    return JSON.stringify(new Date(Number(seconds) * 1000 + Number(nanoseconds) / 1e6));
  }

  function extension(size: number): string {
    const type = Number(signed(1));
    if (type === TIMESTAMP && [4, 8, 12].includes(size)) return timestamp(size);
    return `{"extension":${type},"data":${binary(size)}}`;
  }

  function next(): Item {
    const code = unsigned(1);
    /** Each family of codes doubles a width, from `least` bytes at `first`. */
    const width = (first: number, least = 1) => least << (code - first);
    if (code < 0x80) return String(code);
    if (code < 0x90) return { brackets: '{}', size: (code - 0x80) * 2 };
    if (code < 0xa0) return { brackets: '[]', size: code - 0x90 };
    if (code < 0xc0) return string(code - 0xa0);
    if (code === 0xc0) return 'null';
    if (code === 0xc1) throw new Error('Unused code');
    if (code <= 0xc3) return String(code === 0xc3);
    if (code <= 0xc6) return binary(unsigned(width(0xc4)));
    if (code <= 0xc9) return extension(unsigned(width(0xc7)));
    if (code === 0xca) return float(view.getFloat32(advance(4)));
    if (code === 0xcb) return float(view.getFloat64(advance(8)));
    if (code <= 0xcf) return String(wide(width(0xcc)));
    if (code <= 0xd3) return String(signed(width(0xd0)));
    if (code <= 0xd8) return extension(width(0xd4));
    if (code <= 0xdb) return string(unsigned(width(0xd9)));
    if (code <= 0xdd) return { brackets: '[]', size: unsigned(width(0xdc, 2)) };
    if (code <= 0xdf) return { brackets: '{}', size: unsigned(width(0xde, 2)) * 2 };
    return String(code - 0x100);
  }

  return { next, isAtEnd: () => at === bytes.length };
}

function* toJson(bytes: Uint8Array): Lazy<never, Uint8Array> {
  checkDecodedSize(bytes.length);
  const reader = createReader(bytes);
  const open: { brackets: string; size: number; read: number }[] = [];
  const pieces: string[] = [];
  let length = 0;
  do {
    const parent = open.at(-1);
    const place = parent ? parent.read++ : 0;
    const inMap = parent?.brackets === '{}';
    const isName = inMap && place % 2 === 0;
    const item = reader.next();

    let piece = place === 0 ? '' : inMap && !isName ? ':' : ',';
    if (typeof item === 'string') {
      piece += isName && !item.startsWith('"') ? JSON.stringify(item) : item;
    } else {
      if (isName) throw new Error('A map or array as a name');
      piece += item.brackets[0];
      open.push({ ...item, read: 0 });
    }
    for (let last; (last = open.at(-1)) && last.read === last.size; open.pop())
      piece += last.brackets[1];

    checkDecodedSize((length += piece.length));
    if (pieces.push(piece) % ITEMS_PER_STEP === 0) yield null;
  } while (open.length > 0);
  if (!reader.isAtEnd()) throw new Error('Bytes left over');
  return encodeUtf8(pieces.join(''));
}

const startsMapOrArray = (code = 0) =>
  (code >= 0x80 && code < 0xa0) || (code >= 0xdc && code <= 0xdf);

export const messagePack: Decoder = {
  label: 'MessagePack',
  // The first step reads a small value whole, and enough of a large one to tell.
  fits: ({ bytes, type }) =>
    type === 'binary' &&
    startsMapOrArray(bytes[0]) &&
    succeeds(() => Boolean(toJson(bytes).next())),
  decode: ({ bytes }) => toJson(bytes),
};
