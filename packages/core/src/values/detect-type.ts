import { decodeUtf8 } from '../model/bytes';
import { valueBytes, withoutByteOrderMark, type StoredValue } from '../model/key-record';
import { isStrictJson } from './json/json-text';

export type ImageType = 'png' | 'jpeg' | 'gif' | 'webp';
export type ValueType = ImageType | 'json' | 'text' | 'binary';

/** A value, decoded once for all that looks at it. `text` is `null` unless it is valid UTF-8. */
export type InspectedValue = { bytes: Uint8Array; text: string | null; type: ValueType };

const SIGNATURES: [ImageType, RegExp][] = [
  ['png', /^\x89PNG/],
  ['jpeg', /^\xff\xd8\xff/],
  ['gif', /^GIF8/],
  ['webp', /^RIFF[^]{4}WEBP/],
];
const LONGEST_SIGNATURE = 12;

/** A leading byte-order mark is passed over, as RFC 8259 allows. */
export const isJson = (text: string) => isStrictJson(withoutByteOrderMark(text));

export function imageType(bytes: Uint8Array): ImageType | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, LONGEST_SIGNATURE));
  return SIGNATURES.find(([, signature]) => signature.test(head))?.[0];
}

export const inspectValue = (bytes: Uint8Array) => inspected(bytes, decodeUtf8(bytes));

/** Give the `bytes` where they are at hand, since encoding a large value takes a while. */
export const inspectStored = (stored: StoredValue, bytes: Uint8Array = valueBytes(stored)) =>
  stored.base64 ? inspectValue(bytes) : inspected(bytes, stored.value);

function inspected(bytes: Uint8Array, text: string | null): InspectedValue {
  const type = imageType(bytes) ?? (text === null ? 'binary' : isJson(text) ? 'json' : 'text');
  return { bytes, text, type };
}

/** The type comes from the bytes alone, never from the key's name. */
export const detectType = (bytes: Uint8Array): ValueType => inspectValue(bytes).type;

export const isImage = (type: ValueType): type is ImageType =>
  SIGNATURES.some(([image]) => image === type);
