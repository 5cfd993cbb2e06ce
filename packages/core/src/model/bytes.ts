const encoder = new TextEncoder();
const strictDecoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

const NON_ASCII = /[\u0080-\uffff]/;
const LONE_SURROGATE = /\p{Surrogate}/u;
/** Arguments in one `fromCharCode` call; engines cap them. */
const CHARS_PER_CALL = 8192;

export const encodeUtf8 = (text: string): Uint8Array<ArrayBuffer> => encoder.encode(text);

/** The text that has exactly these bytes, a leading byte-order mark included, or `null`. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return strictDecoder.decode(bytes);
  } catch {
    return null;
  }
}

export const isAscii = (text: string) => !NON_ASCII.test(text);

export const utf8Length = (text: string) => (isAscii(text) ? text.length : encodeUtf8(text).length);

/** Half a surrogate pair has no UTF-8 form: encoding it would silently give U+FFFD. */
export const hasLoneSurrogate = (text: string) => !isAscii(text) && LONE_SURROGATE.test(text);

export function encodeBase64(bytes: Uint8Array): string {
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += CHARS_PER_CALL) {
    const piece = bytes.subarray(at, at + CHARS_PER_CALL);
    pieces.push(Reflect.apply(String.fromCharCode, null, piece) as string);
  }
  return btoa(pieces.join(''));
}

/** Throws on text that is not base64. */
export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let i = 0; i < binary.length; i++) bytes[i] = binary.charCodeAt(i);
  return bytes;
}

/** Takes the URL-safe alphabet too, with or without padding. */
export function decodeAnyBase64(text: string): Uint8Array {
  const standard = text.replaceAll('-', '+').replaceAll('_', '/');
  return decodeBase64(standard.padEnd(Math.ceil(standard.length / 4) * 4, '='));
}

export function concatBytes(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(pieces.reduce((size, piece) => size + piece.length, 0));
  let at = 0;
  for (const piece of pieces) {
    joined.set(piece, at);
    at += piece.length;
  }
  return joined;
}

const WORD_BYTES = 4;

export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  const words = Math.floor(a.length / WORD_BYTES);
  // The copies are aligned, which a view into a larger buffer need not be.
  const left = new Uint32Array(new Uint8Array(a).buffer, 0, words);
  const right = new Uint32Array(new Uint8Array(b).buffer, 0, words);
  for (let i = 0; i < words; i++) if (left[i] !== right[i]) return false;
  for (let i = words * WORD_BYTES; i < a.length; i++) if (a[i] !== b[i]) return false;
  return true;
}
