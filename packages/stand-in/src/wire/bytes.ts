const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

export const encode = (text: string): Uint8Array => encoder.encode(text);

/** Keeps a leading byte-order mark, and gives U+FFFD for each invalid sequence. */
export const decode = (bytes: Uint8Array) => decoder.decode(bytes);

export const toBytes = (value: string | Uint8Array) =>
  typeof value === 'string' ? encode(value) : value;

export const byteLength = (value: string | Uint8Array) =>
  typeof value === 'string' && /[\u0080-\uffff]/.test(value) ? encode(value).length : value.length;

export const toLatin1 = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

/** Throws unless the text is standard, padded base64. */
export function fromBase64(text: string): Uint8Array {
  if (text.length % 4 !== 0 || /[^A-Za-z0-9+/=]/.test(text)) throw new Error('Invalid base64');
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let i = 0; i < bytes.length; i++) bytes[i] = binary.charCodeAt(i);
  return bytes;
}

export const toBase64Url = (bytes: Uint8Array) =>
  btoa(toLatin1(bytes)).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
