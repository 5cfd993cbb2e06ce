import { Deflate, Gunzip, Gzip, Inflate, Unzlib, Zlib, type DeflateOptions } from 'fflate';
import { concatBytes, sameBytes } from '../../model/bytes';
import { atOnce, type Lazy } from '../../time/slicing';
import type { InspectedValue } from '../detect-type';
import { checkDecodedSize, readsAsText, succeeds, type Decoder } from './decoder';

type Stream = typeof Gunzip | typeof Inflate | typeof Unzlib;

/** Deflate expands at most 1,032 times, so one step never makes much over half a megabyte. */
const BYTES_PER_STEP = 512;

function* expand(Stream: Stream, bytes: Uint8Array): Lazy<never, Uint8Array> {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const stream = new Stream((piece: Uint8Array) => {
    checkDecodedSize((size += piece.length));
    pieces.push(piece);
  });
  for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
    stream.push(bytes.subarray(at, at + BYTES_PER_STEP), at + BYTES_PER_STEP >= bytes.length);
    yield null;
  }
  return concatBytes(pieces);
}

const BYTES_PACKED_PER_STEP = 16_384;

function* pack(
  Stream: typeof Deflate | typeof Gzip | typeof Zlib,
  bytes: Uint8Array,
  options: DeflateOptions = {},
): Lazy<never, Uint8Array> {
  const pieces: Uint8Array[] = [];
  const stream = new Stream(options, (piece: Uint8Array) => pieces.push(piece));
  let at = 0;
  do {
    stream.push(bytes.subarray(at, (at += BYTES_PACKED_PER_STEP)), at >= bytes.length);
    yield null;
  } while (at < bytes.length);
  return concatBytes(pieces);
}

/** fflate checks no checksum, and has none to call. Packing without compression gives one. */
function* endsInChecksum(
  Stream: typeof Gzip | typeof Zlib,
  encoded: Uint8Array,
  content: Uint8Array,
): Lazy<never, boolean> {
  const start = Stream === Gzip ? -8 : -4;
  const packed = yield* pack(Stream, content, { level: 0 });
  return sameBytes(packed.subarray(start), encoded.subarray(start));
}

/** Raw deflate has no checksum. If its last byte is not needed, something follows the stream. */
function* needsLastByte(encoded: Uint8Array): Lazy<never, boolean> {
  try {
    yield* expand(Inflate, encoded.subarray(0, -1));
    return false;
  } catch {
    return true;
  }
}

const GZIP_HEADER_BYTES = 10;
const GZIP_FLAGS = { checksum: 2, extra: 4, name: 8, comment: 16 };

/** The header with its time, file name and comment (RFC 1952, section 2.3). */
function gzipHeader(bytes: Uint8Array): Uint8Array {
  const has = (flag: number) => (bytes[3]! & flag) !== 0;
  let end = GZIP_HEADER_BYTES;
  if (has(GZIP_FLAGS.extra)) end += 2 + bytes[end]! + bytes[end + 1]! * 256;
  if (has(GZIP_FLAGS.name)) end = bytes.indexOf(0, end) + 1;
  if (has(GZIP_FLAGS.comment)) end = bytes.indexOf(0, end) + 1;
  return bytes.subarray(0, has(GZIP_FLAGS.checksum) ? end + 2 : end);
}

const hasZlibHeader = ([method = 0, flags = 0]: Uint8Array) =>
  (method & 0x8f) === 0x08 && (method * 256 + flags) % 31 === 0;

/** Raw deflate has no header, so it is known only by expanding to text. */
function startsAsRawDeflate(bytes: Uint8Array): boolean {
  let isText = false;
  const stream = new Inflate((piece) => (isText = readsAsText(piece.subarray(0, BYTES_PER_STEP))));
  stream.push(bytes.subarray(0, BYTES_PER_STEP), bytes.length <= BYTES_PER_STEP);
  return isText;
}

export const gzip: Required<Decoder> = {
  label: 'gzip',
  fits: ({ bytes }) => bytes[0] === 0x1f && bytes[1] === 0x8b,
  decode: ({ bytes }) => expand(Gunzip, bytes),
  *encode(content, like) {
    const packed = yield* pack(Gzip, content);
    return concatBytes([gzipHeader(like.bytes), packed.subarray(GZIP_HEADER_BYTES)]);
  },
  holdsOnly: (encoded, content) => endsInChecksum(Gzip, encoded, content),
};

export const deflate: Required<Decoder> = {
  label: 'deflate',
  fits: ({ bytes, type }) =>
    type === 'binary' && (hasZlibHeader(bytes) || succeeds(() => startsAsRawDeflate(bytes))),
  decode: ({ bytes }) => expand(hasZlibHeader(bytes) ? Unzlib : Inflate, bytes),
  encode: (content, like) => pack(hasZlibHeader(like.bytes) ? Zlib : Deflate, content),
  holdsOnly: (encoded, content) =>
    hasZlibHeader(encoded) ? endsInChecksum(Zlib, encoded, content) : needsLastByte(encoded),
};

/** What a gzip or deflate value holds, and the way back. `null` if it cannot be expanded whole. */
export function decompress(value: InspectedValue) {
  const decoder = [gzip, deflate].find((it) => it.fits(value));
  if (!decoder) return null;
  const compress = (bytes: Uint8Array) => atOnce(decoder.encode(bytes, value));
  try {
    const bytes = atOnce(decoder.decode(value));
    const isWhole = atOnce(decoder.holdsOnly(value.bytes, bytes));
    return isWhole ? { bytes, encoding: decoder.label, compress } : null;
  } catch {
    return null;
  }
}
