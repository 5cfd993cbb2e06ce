import type { KeyEntry } from '../model/key-entry';
import type { Clock } from '../time/clock';
import { inSlices } from '../time/slicing';
import type { KeyMatcher } from './key-query';

/** A key that was found. A search inside values adds the text around the match. */
export type SearchHit = KeyEntry & { excerpt?: string };

/** One step of a search: its new hits, and how many more keys it tried. */
export type SearchStep = { hits: SearchHit[]; searched: number };

/** Searches listed keys in slices, so that the first hits show at once and typing stays smooth. */
export async function* searchKeys(
  entries: readonly KeyEntry[],
  matcher: KeyMatcher,
  clock: Clock,
): AsyncGenerator<SearchStep, void> {
  let step: SearchStep = { hits: [], searched: 0 };
  let at = 0;
  function searchOn() {
    const end = matcher.collect(entries, at, step.hits);
    step.searched += end - at;
    at = end;
    return at < entries.length;
  }

  const slices = inSlices(clock, searchOn);
  while (!(await slices.next()).done) {
    yield step;
    step = { hits: [], searched: 0 };
  }
}
