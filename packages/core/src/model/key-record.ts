import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8, utf8Length } from './bytes';
import type { KeyEntry } from './key-entry';

/** A value as bulk calls and bulk files carry it. As a string it compares and travels natively. */
export type StoredValue = { value: string; base64: boolean };

export const BYTE_ORDER_MARK = '\ufeff';

export const withoutByteOrderMark = (text: string) =>
  text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text;

/** Text only where every decoder gives the same bytes back; base64 otherwise. */
export function toStoredValue(bytes: Uint8Array): StoredValue {
  const text = decodeUtf8(bytes);
  return text === null || text.startsWith(BYTE_ORDER_MARK)
    ? { value: encodeBase64(bytes), base64: true }
    : { value: text, base64: false };
}

export const valueBytes = ({ value, base64 }: StoredValue) =>
  base64 ? decodeBase64(value) : encodeUtf8(value);

export function valueSize({ value, base64 }: StoredValue): number {
  if (!base64) return utf8Length(value);
  const padding = value.endsWith('==') ? 2 : value.endsWith('=') ? 1 : 0;
  return Math.floor(((value.length - padding) * 3) / 4);
}

export function sameValue(a: StoredValue, b: StoredValue): boolean {
  if (a.base64 === b.base64 && a.value === b.value) return true;
  if (!a.base64 && !b.base64) return false;
  return (
    valueSize(a) === valueSize(b) && encodeBase64(valueBytes(a)) === encodeBase64(valueBytes(b))
  );
}

/** Everything that a key holds. A write replaces all of it together. */
export type KeyRecord = KeyEntry &
  StoredValue & {
    /** It came from a bulk read, so the value may have lost a leading byte-order mark. */
    fast?: true;
    /**
     * Set on what the app sent, which a server may store with its numbers rounded. Where a TTL
     * was sent, `expiration` is an estimate that may be off by `slack` seconds.
     */
    sent?: { slack: number };
  };

/** A record to write. `ttl` counts from the write, and stands in place of `expiration`. */
export type KeyWrite = KeyRecord & { ttl?: number };

/** How closely the server's clock is known. */
const CLOCK_SLACK_SECONDS = 5;
const TO_THE_SECOND = { slack: 0 };

/**
 * The record that a write leaves behind. It was applied between two times by the server's clock.
 */
export function asWritten(write: KeyWrite, earliest: number, latest: number): KeyRecord {
  const { name, value, base64, metadata, expiration, ttl } = write;
  if (ttl === undefined) return { name, value, base64, metadata, expiration, sent: TO_THE_SECOND };
  const sent = { slack: Math.ceil((latest - earliest) / 1000) + CLOCK_SLACK_SECONDS };
  return { name, value, base64, metadata, expiration: Math.floor(latest / 1000) + ttl, sent };
}

/** What a listing would say of a record. */
export const toEntry = ({ name, expiration, metadata }: KeyEntry): KeyEntry => ({
  name,
  expiration,
  metadata,
});

/**
 * A control character takes six characters in JSON. Past this length a text value travels as
 * base64, which keeps every legal value within a bulk call's limit and an imported row's.
 */
const MAX_ESCAPED_LENGTH = 48 * 1024 * 1024;

/** One record of `wrangler kv bulk put`, for a line of an export or the body of a bulk write. */
export function recordJson(record: KeyWrite): string {
  const value = JSON.stringify(record.value);
  if (value.length > MAX_ESCAPED_LENGTH && !record.base64) {
    return recordJson({ ...record, value: encodeBase64(encodeUtf8(record.value)), base64: true });
  }
  let json = `{"key":${JSON.stringify(record.name)},"value":${value}`;
  if (record.base64) json += ',"base64":true';
  if (record.ttl !== undefined) json += `,"expiration_ttl":${record.ttl}`;
  else if (record.expiration !== null) json += `,"expiration":${record.expiration}`;
  if (record.metadata !== null) json += `,"metadata":${record.metadata}`;
  return `${json}}`;
}
