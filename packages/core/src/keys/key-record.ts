import { sameValue, type StoredValue } from '../values/stored-value';
import type { KeyEntry } from './key-entry';

/** Everything that a key holds. A write replaces all of it together. */
export type KeyRecord = KeyEntry & StoredValue;

/** A record to write. `ttl` counts from the write, and stands in place of `expiration`. */
export type KeyWrite = KeyRecord & { ttl?: number };

/** An expiration set by TTL is known to us only as closely as we know the server's clock. */
const EXPIRATION_SLACK_SECONDS = 5;

/** Whether two looks at one key saw the same thing. `null` is a key that does not exist. */
export function sameRecord(a: KeyRecord | null, b: KeyRecord | null): boolean {
  if (!a || !b) return a === b;
  return (
    a.metadata === b.metadata &&
    Math.abs((a.expiration ?? 0) - (b.expiration ?? 0)) <= EXPIRATION_SLACK_SECONDS &&
    sameValue(a, b)
  );
}
