import type { Clock } from '../clock';
import { sleep, SLICE_MS } from '../cloudflare/wait';
import type { KeyEntry } from './key-entry';
import type { KeyMatcher } from './key-query';

/** A key that was found. A search inside values adds the text around the match. */
export type SearchHit = KeyEntry & { excerpt?: string };

/** One step of a search: its new hits, and how many more keys it looked at. */
export type SearchStep = { hits: SearchHit[]; searched: number };

/** Searches listed keys in slices, so that the first hits show at once and typing stays smooth. */
export async function* searchKeys(
  entries: readonly KeyEntry[],
  matcher: KeyMatcher,
  clock: Clock,
): AsyncGenerator<SearchStep, void> {
  for (let at = 0; at < entries.length;) {
    if (at > 0) await sleep(clock, 0);
    const hits: KeyEntry[] = [];
    const start = at;
    const deadline = clock.now() + SLICE_MS;
    do {
      const end = Math.min(at + matcher.stride, entries.length);
      matcher.collect(entries, at, end, hits);
      at = end;
    } while (at < entries.length && clock.now() < deadline);
    yield { hits, searched: at - start };
  }
}
