import { expirationProblem, ttlProblem } from './limits';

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
