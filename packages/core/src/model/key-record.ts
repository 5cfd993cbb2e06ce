import type { KeyEntry } from './key-entry';
import { sameJsonOrRounded } from './same-json';
import { sameValue, type StoredValue } from './stored-value';

/** Everything that a key holds. A write replaces all of it together. */
export type KeyRecord = KeyEntry & StoredValue;

/** A record to write. `ttl` counts from the write, and stands in place of `expiration`. */
export type KeyWrite = KeyRecord & { ttl?: number };

/** How closely the server's clock is known. */
const CLOCK_SLACK_SECONDS = 5;

export const sameExpiration = (a: KeyEntry, b: KeyEntry): boolean =>
  Math.abs((a.expiration ?? 0) - (b.expiration ?? 0)) <=
  CLOCK_SLACK_SECONDS + Math.max(a.expirationSlack ?? 0, b.expirationSlack ?? 0);

/**
 * Whether two looks at one key's listing saw the same thing. `null` is a key that does not exist.
 * Either may be what the app sent, and a server need not give metadata back as it was spelled.
 */
export function sameEntry(a: KeyEntry | null, b: KeyEntry | null): boolean {
  return a && b ? sameExpiration(a, b) && sameJsonOrRounded(a.metadata, b.metadata) : a === b;
}

/** As `sameEntry`, with the value too. */
export function sameRecord(a: KeyRecord | null, b: KeyRecord | null): boolean {
  return a && b ? sameEntry(a, b) && sameValue(a, b) : a === b;
}

/** What a listing would say of a record. */
export const toEntry = ({ name, expiration, expirationSlack, metadata }: KeyEntry): KeyEntry => ({
  name,
  expiration,
  expirationSlack,
  metadata,
});
