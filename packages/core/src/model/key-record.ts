import type { KeyEntry } from './key-entry';
import type { StoredValue } from './stored-value';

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

/** The record that a write leaves behind. It was applied between two times by the server's clock. */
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
