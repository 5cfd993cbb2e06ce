/**
 * `exact` reads each key by itself. `fast` reads 100 at a time as text and re-reads whatever
 * looks damaged, which catches everything but `FAST_READER_LOSS`.
 */
export type Reader = 'exact' | 'fast';

export const FAST_READER_LOSS = 'a text value may lose a leading byte-order mark';

export const MAX_BULK_READ = 100;
/** The fast reader checks one key in this many against a single read. */
export const CHECK_EVERY = 1000;
const EXACT_WITHOUT_ASKING = 500;

/** Where this gives two, the user chooses. If Cloudflare proves to keep the mark, change it here. */
export const readersFor = (keyCount: number): Reader[] =>
  keyCount <= EXACT_WITHOUT_ASKING ? ['exact'] : ['exact', 'fast'];

/** For text values. Each binary one costs the fast reader one more. */
export const requestsToRead = (keyCount: number, reader: Reader) =>
  reader === 'exact'
    ? keyCount
    : Math.ceil(keyCount / MAX_BULK_READ) + Math.ceil(keyCount / CHECK_EVERY) + 2;
