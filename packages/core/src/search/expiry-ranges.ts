const HOUR = 3600;
const DAY = 24 * HOUR;

/** Every key is in exactly one, so a bar of the chart and its search filter agree. */
export const EXPIRY_RANGES = ['hour', 'day', 'week', 'later', 'never'] as const;
export type ExpiryRange = (typeof EXPIRY_RANGES)[number];

/** `now` is the server's time in milliseconds. */
export function expiryRange(expiration: number | null, now: number): ExpiryRange {
  if (expiration === null) return 'never';
  const left = expiration - now / 1000;
  if (left <= HOUR) return 'hour';
  if (left <= DAY) return 'day';
  return left <= 7 * DAY ? 'week' : 'later';
}
