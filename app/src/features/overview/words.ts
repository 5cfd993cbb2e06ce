import type { CostLine } from '@cloud-kv/core';
import { formatPrice } from '../plan';

export const NAMES: Record<CostLine['what'], string> = {
  reads: 'Reads',
  writes: 'Writes',
  deletes: 'Deletes',
  lists: 'Lists',
  bytes: 'Size',
};

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** `Jan 6`. Cloudflare's days are UTC's, wherever the device is. */
export function formatDay(day: number): string {
  const date = new Date(day);
  return `${MONTHS[date.getUTCMonth()]} ${date.getUTCDate()}`;
}

/** Three digits at most, which is all that an estimate is good for: `950`, `12.3K`, `4M`. */
export function formatShort(count: number, base = 1000, units = ['', 'K', 'M', 'B', 'T']): string {
  const power = Math.max(
    0,
    units.findLastIndex((_, at) => count >= base ** at * 0.9995),
  );
  return `${Number((count / base ** power).toPrecision(3))}${units[power]}`;
}

export const formatShortBytes = (bytes: number) =>
  formatShort(bytes, 1024, [' B', ' KB', ' MB', ' GB', ' TB']);

export const formatDollars = (dollars: number) => (dollars === 0 ? '$0.00' : formatPrice(dollars));

/** In the unit that Cloudflare's price list uses. */
export function formatRate({ what, dollarsEach }: CostLine): string {
  if (what === 'bytes') {
    const [bytes, unit] = dollarsEach * 1e6 < 1 ? [1e9, 'GB'] : [1e6, 'MB'];
    return `${formatPrice(dollarsEach * bytes)} per ${unit}`;
  }
  return dollarsEach < 0.01
    ? `${formatPrice(dollarsEach * 1e6)} a million`
    : `${formatPrice(dollarsEach)} each`;
}
