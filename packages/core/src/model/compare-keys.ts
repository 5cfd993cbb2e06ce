const FIRST_SURROGATE = 0xd800;
const LAST_SURROGATE = 0xdfff;
const HIGH_UNIT = /[\ud800-\uffff]/;

/** Orders names by their UTF-8 bytes, as Cloudflare lists them. */
export function compareKeys(a: string, b: string): number {
  if (a === b) return 0;
  // JavaScript's order differs only where a surrogate meets U+E000 or above.
  if (!HIGH_UNIT.test(a) || !HIGH_UNIT.test(b)) return a < b ? -1 : 1;
  const shared = Math.min(a.length, b.length);
  for (let i = 0; i < shared; i++) {
    const difference = rank(a.charCodeAt(i)) - rank(b.charCodeAt(i));
    if (difference !== 0) return difference;
  }
  return a.length - b.length;
}

const rank = (unit: number) =>
  unit >= FIRST_SURROGATE && unit <= LAST_SURROGATE ? unit + 0x10000 : unit;
