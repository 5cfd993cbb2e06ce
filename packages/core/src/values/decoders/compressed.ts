import { deflateSync, Gunzip, gzipSync, Inflate, Unzlib, zlibSync } from 'fflate';
import { concatBytes } from '../../model/bytes';
import type { InspectedValue } from '../detect-type';
import type { Lazy } from '../row';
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

const hasZlibHeader = ([method = 0, flags = 0]: Uint8Array) =>
  (method & 0x8f) === 0x08 && (method * 256 + flags) % 31 === 0;

/** Raw deflate has no header, so it is known only by expanding to text. */
function startsAsRawDeflate(bytes: Uint8Array): boolean {
  let isText = false;
  const stream = new Inflate((piece) => (isText = readsAsText(piece.subarray(0, BYTES_PER_STEP))));
  stream.push(bytes.subarray(0, BYTES_PER_STEP), bytes.length <= BYTES_PER_STEP);
  return isText;
}

export const gzip: Decoder = {
  label: 'gzip',
  fits: ({ bytes }) => bytes[0] === 0x1f && bytes[1] === 0x8b,
  decode: ({ bytes }) => expand(Gunzip, bytes),
};

export const deflate: Decoder = {
  label: 'deflate',
  fits: ({ bytes, type }) =>
    type === 'binary' && (hasZlibHeader(bytes) || succeeds(() => startsAsRawDeflate(bytes))),
  decode: ({ bytes }) => expand(hasZlibHeader(bytes) ? Unzlib : Inflate, bytes),
};

/** What a gzip or deflate value holds, and the way back. `null` if it cannot be expanded. */
export function decompress(value: InspectedValue) {
  const decoder = [gzip, deflate].find((it) => it.fits(value));
  if (!decoder) return null;
  const asDeflate = hasZlibHeader(value.bytes) ? zlibSync : deflateSync;
  const compress = (bytes: Uint8Array) =>
    decoder === gzip ? gzipSync(bytes, { mtime: 0 }) : asDeflate(bytes);
  try {
    const steps = decoder.decode(value);
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return { bytes: step.value, encoding: decoder.label, compress };
    }
  } catch {
    return null;
  }
}
