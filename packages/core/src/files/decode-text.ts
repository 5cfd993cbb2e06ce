import { concatBytes, decodeUtf8 } from '../model/bytes';
import { BYTE_ORDER_MARK } from '../model/stored-value';
import { BulkFileError } from './bulk-file-error';
import { COMPRESSED, NOT_UTF_8, UTF_16 } from './file-problems';

/** Bytes decoded and parsed in one go: a few milliseconds' work on a phone. */
export const PIECE_BYTES = 256 * 1024;
/** The longest UTF-8 sequence, and enough to tell a file's kind by. */
const HEAD_BYTES = 4;

/** Strict UTF-8, in pieces that end on whole characters, without a leading byte-order mark. */
export async function* decodeText(
  chunks: AsyncIterable<Uint8Array>,
  onProgress?: (bytesRead: number) => void,
): AsyncGenerator<string> {
  let held: Uint8Array = new Uint8Array();
  let decoded = 0;

  function decode(bytes: Uint8Array): string {
    const isFirst = decoded === 0;
    if (isFirst) refuseOtherFormats(bytes);
    const text = decodeUtf8(bytes);
    if (text === null) throw new BulkFileError(NOT_UTF_8);
    decoded += bytes.length;
    onProgress?.(decoded);
    return isFirst && text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;
  }

  for await (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      const piece = chunk.subarray(at, at + PIECE_BYTES);
      const bytes = held.length > 0 ? concatBytes([held, piece]) : piece;
      let whole = wholeCharactersEnd(bytes);
      if (decoded === 0 && whole < HEAD_BYTES) whole = 0;
      held = Uint8Array.from(bytes.subarray(whole));
      if (whole > 0) yield decode(bytes.subarray(0, whole));
    }
  }
  const whole = wholeCharactersEnd(held);
  if (whole > 0) yield decode(held.subarray(0, whole));
  // Half a character at the very end means a file that was cut off, as its JSON will show.
  if (whole < held.length) yield '\ufffd';
}

function wholeCharactersEnd(bytes: Uint8Array): number {
  for (let back = 1; back < HEAD_BYTES && back <= bytes.length; back++) {
    const byte = bytes[bytes.length - back]!;
    if (byte < 0x80) break;
    if (byte < 0xc0) continue;
    const needed = byte >= 0xf0 ? 4 : byte >= 0xe0 ? 3 : 2;
    return back < needed ? bytes.length - back : bytes.length;
  }
  return bytes.length;
}

function refuseOtherFormats([a, b, c]: Uint8Array) {
  const hasUtf16Mark = (a === 0xff && b === 0xfe) || (a === 0xfe && b === 0xff);
  if (hasUtf16Mark || (a === 0) !== (b === 0)) throw new BulkFileError(UTF_16);
  const isGzip = a === 0x1f && b === 0x8b;
  const isZip = a === 0x50 && b === 0x4b && c === 0x03;
  if (isGzip || isZip) throw new BulkFileError(COMPRESSED);
}
