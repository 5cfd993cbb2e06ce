import { sameValue, valueBytes, valueSize, type KeyRecord, type StoredValue } from './key-record';
import { isJsonAsSent, sameJson } from './same-json';

/**
 * What is known of one state of a key: a listing's entry, a whole record, or a record whose value
 * is reduced to its digest. A part that was not read is left out.
 */
export type Version = Partial<KeyRecord> & { digest?: number; size?: number };

export const hasValue = (version: Version): version is KeyRecord => version.value !== undefined;

export const wasRead = (version: Version) => hasValue(version) || version.digest !== undefined;

export const sizeOf = (version: Version) =>
  hasValue(version) ? valueSize(version) : (version.size ?? null);

/**
 * 53 bits that tell values apart, leaving out a leading byte-order mark. It guards against
 * accident, not forgery: a cryptographic hash takes a second a megabyte without a JIT.
 */
export function digestOf(value: StoredValue): number {
  const all = valueBytes(value);
  const bytes = all[0] === 0xef && all[1] === 0xbb && all[2] === 0xbf ? all.subarray(3) : all;
  const words = new Int32Array(Math.ceil(bytes.length / 4));
  new Uint8Array(words.buffer).set(bytes);
  let high = bytes.length;
  let low = 0x41c6ce57;
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    high = Math.imul(high ^ word, 0x9e3779b1);
    high ^= high >>> 15;
    low = Math.imul(low + word, 0x85ebca77) ^ high;
  }
  return (high >>> 0) * 2 ** 21 + (Math.imul(low ^ (low >>> 16), 0xc2b2ae3d) >>> 11);
}

/** The record in a few bytes, for knowing it again. `like` is a version with the same value. */
export function toVersion(record: KeyRecord, like?: Version | null): Version {
  const { expiration, metadata, fast, sent } = record;
  const { digest = digestOf(record), size = valueSize(record) } = like ?? {};
  return { digest, size, expiration, metadata, fast, sent };
}

export const matchesMetadata = ({ metadata, sent }: Version, found: Version) =>
  metadata === undefined ||
  found.metadata === undefined ||
  (sent ? isJsonAsSent : sameJson)(metadata, found.metadata);

export const matchesExpiration = (known: Version, found: Version) =>
  known.expiration === undefined ||
  found.expiration === undefined ||
  Math.abs((known.expiration ?? 0) - (found.expiration ?? 0)) <=
    (known.sent?.slack ?? 0) + (found.sent?.slack ?? 0);

export function matchesValue(known: Version, found: Version): boolean {
  if (!wasRead(known) || !hasValue(found)) return true;
  const markMayDiffer = known.fast ?? found.fast ?? false;
  if (!hasValue(known)) {
    return (markMayDiffer || known.size === valueSize(found)) && known.digest === digestOf(found);
  }
  const oneIsMarked = markMayDiffer && Math.abs(valueSize(known) - valueSize(found)) === 3;
  return sameValue(known, found) || (oneIsMarked && digestOf(known) === digestOf(found));
}

/** Whether `found` agrees with `known` in every part that both have. `null` is no such key. */
export function matches(known: Version | null, found: Version | null): boolean {
  if (!known || !found) return known === found;
  return (
    matchesExpiration(known, found) && matchesMetadata(known, found) && matchesValue(known, found)
  );
}
