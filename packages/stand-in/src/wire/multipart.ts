import { decode, encode } from './bytes';

const BLANK_LINE = encode('\r\n\r\n');
const DASH = 0x2d;

/** The parts of a multipart body by name, undecoded, or `null` if the body is malformed. */
export function parseMultipart(contentType: string, body: Uint8Array) {
  const boundary = /boundary="?([^";]+)/i.exec(contentType)?.[1];
  if (!boundary) return null;
  const opening = encode(`--${boundary}`);
  const delimiter = encode(`\r\n--${boundary}`);
  if (find(body, opening, 0) !== 0) return null;

  const parts = new Map<string, Uint8Array>();
  for (let at = opening.length; body[at] !== DASH;) {
    const headersEnd = find(body, BLANK_LINE, at);
    const start = headersEnd + BLANK_LINE.length;
    const end = headersEnd < 0 ? -1 : find(body, delimiter, start);
    if (end < 0) return null;
    const name = /;\s*name="([^"]*)"/i.exec(decode(body.subarray(at, headersEnd)))?.[1];
    if (name === undefined) return null;
    parts.set(name, body.subarray(start, end));
    at = end + delimiter.length;
  }
  return parts;
}

function find(bytes: Uint8Array, needle: Uint8Array, from: number) {
  const first = needle[0] ?? 0;
  for (let at = bytes.indexOf(first, from); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (needle.every((byte, i) => bytes[at + i] === byte)) return at;
  }
  return -1;
}
