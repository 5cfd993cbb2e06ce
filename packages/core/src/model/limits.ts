import { hasLoneSurrogate, utf8Length } from './bytes';

export const MAX_KEY_NAME_BYTES = 512;
export const MAX_VALUE_BYTES = 25 * 1024 * 1024;
export const MAX_METADATA_BYTES = 1024;
export const MIN_TTL_SECONDS = 60;
/** The largest page that Cloudflare serves. */
export const PAGE_SIZE = 1000;
/** The smallest page that Cloudflare serves: enough to learn whether a prefix is in use. */
export const PROBE_SIZE = 10;
/** Cloudflare keeps expirations and TTLs as signed 32-bit integers. */
const MAX_EXPIRATION = 2 ** 31 - 1;

export const EXPIRATION_TOO_SOON = 'Expiration must be at least 60 seconds away';
const EXPIRATION_TOO_LATE = 'Expiration must be before 19 January 2038';

// Each rule returns what is wrong, in words for the user, or `null`.

export function keyNameProblem(name: string): string | null {
  if (name === '') return 'A key name cannot be empty';
  if (name === '.' || name === '..') return 'A key cannot be named "." or ".."';
  if (hasLoneSurrogate(name)) return 'The key name holds half of a Unicode surrogate pair';
  if (name.length * 3 > MAX_KEY_NAME_BYTES && utf8Length(name) > MAX_KEY_NAME_BYTES) {
    return 'A key name can be at most 512 bytes';
  }
  return null;
}

export const valueSizeProblem = (size: number) =>
  size > MAX_VALUE_BYTES ? 'A value can be at most 25 MiB' : null;

/** `metadata` is compact JSON text, which is the form that Cloudflare counts. */
export const metadataSizeProblem = (metadata: string) =>
  utf8Length(metadata) > MAX_METADATA_BYTES ? 'Metadata can be at most 1,024 bytes' : null;

/** `now` is the server's time in milliseconds. */
export function ttlProblem(ttl: number, now: number): string | null {
  if (!Number.isInteger(ttl)) return 'A TTL is a whole number of seconds';
  if (ttl < MIN_TTL_SECONDS) return EXPIRATION_TOO_SOON;
  return now / 1000 + ttl > MAX_EXPIRATION ? EXPIRATION_TOO_LATE : null;
}

/** `now` is the server's time in milliseconds. */
export function expirationProblem(expiration: number, now: number): string | null {
  if (!Number.isInteger(expiration)) return 'An expiration is a whole number of seconds';
  if (expiration > MAX_EXPIRATION) return EXPIRATION_TOO_LATE;
  return expiration < now / 1000 + MIN_TTL_SECONDS ? EXPIRATION_TOO_SOON : null;
}

export const INSTANT_LIMITS = { nameBytes: 300, keys: 10_000, bytes: 1_000_000 };

/** What keeps a key out of an instant namespace. */
export function instantKeyProblem(name: string, metadata: string | null): string | null {
  if (metadata !== null) return 'An instant namespace keeps no metadata';
  return utf8Length(name) > INSTANT_LIMITS.nameBytes
    ? 'In an instant namespace a key name can be at most 300 bytes'
    : null;
}

/** When a key is to expire: never, at a Unix time, or so many seconds after it is written. */
export type Expiry = { expiration: number | null; ttl?: number };

/** `now` is the server's time in milliseconds. */
export function expiryProblem({ expiration, ttl }: Expiry, now: number): string | null {
  if (ttl !== undefined) return ttlProblem(ttl, now);
  return expiration === null ? null : expirationProblem(expiration, now);
}

/** A listing may be older than a key's end. `now` is the server's time in milliseconds. */
export const hasExpired = (expiration: number | null, now: number) =>
  expiration !== null && expiration * 1000 <= now;

/** Twice Cloudflare's minimum, since one key that is too close fails its whole chunk. */
export const BULK_MARGIN_SECONDS = 120;

/** Why a bulk run leaves out a key with this expiry. It is never extended instead. */
export function expirySkip({ expiration, ttl }: Expiry, now: number): string | null {
  if (ttl !== undefined || expiration === null) return null;
  const secondsLeft = expiration - now / 1000;
  if (secondsLeft <= 0) return 'Already expired';
  return secondsLeft < BULK_MARGIN_SECONDS ? 'Expires in under 2 minutes' : null;
}
