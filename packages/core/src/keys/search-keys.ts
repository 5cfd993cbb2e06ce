import type { Clock } from '../clock';
import { inSlices } from './in-slices';
import type { KeyEntry } from './key-entry';
import type { KeyMatcher } from './key-query';

/** One step of a search: its new hits, and how many more keys it looked at. */
export type SearchStep = { hits: KeyEntry[]; searched: number };

/** Searches listed keys in slices, so that the first hits show at once and typing stays smooth. */
export async function* searchKeys(
  entries: readonly KeyEntry[],
  matcher: KeyMatcher,
  clock: Clock,
): AsyncGenerator<SearchStep> {
  let step: SearchStep = { hits: [], searched: 0 };
  let at = 0;
  const slices = inSlices(clock, () => {
    const end = Math.min(at + matcher.stride, entries.length);
    matcher.collect(entries, at, end, step.hits);
    step.searched += end - at;
    at = end;
    return at < entries.length;
  });
  while (!(await slices.next()).done) {
    yield step;
    step = { hits: [], searched: 0 };
  }
}
