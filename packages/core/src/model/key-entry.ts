/** What a listing says of one key. */
export type KeyEntry = {
  name: string;
  /** Unix seconds. */
  expiration: number | null;
  /** Compact JSON text, never parsed and written again: that would round long integers. */
  metadata: string | null;
  /**
   * In a screen's listing: the app has just done this to the key, and Cloudflare shows otherwise.
   */
  pending?: 'written' | 'deleted';
};

export type KeyPage = {
  keys: KeyEntry[];
  /** Only `null` ends a listing. A page can be empty and still have more behind it. */
  cursor: string | null;
};

/** Fetches one page of one namespace's listing. */
export type ListPage = (query: {
  prefix: string;
  cursor?: string | null;
  limit?: number;
}) => Promise<KeyPage>;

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
