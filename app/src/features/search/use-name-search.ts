import { compileKeyQuery, searchKeys, systemClock } from '@cloud-kv/core';
import { useEffect, useMemo, useState } from 'react';
import { currentApi } from '../../state/session';
import type { Criteria } from './criteria';
import { countKeys, NO_RESULTS, runSearch, type KeyGroup } from './run-search';

/** Matches names and filters against the loaded keys. For a search of values, the filters alone. */
export function useNameSearch(sources: readonly KeyGroup[], criteria: Criteria) {
  const { syntax, ignoreCase, metadata, expiry } = criteria;
  const pattern = criteria.target === 'names' ? criteria.text : '';
  const matcher = useMemo(
    () =>
      compileKeyQuery({ pattern, syntax, ignoreCase, metadata, expiry }, currentApi().serverNow()),
    [pattern, syntax, ignoreCase, metadata, expiry],
  );
  const [latest, setLatest] = useState({ search: {}, results: NO_RESULTS });
  const search = useMemo(() => ({ sources, matcher }), [sources, matcher]);

  useEffect(() => {
    const { sources, matcher } = search;
    if ('problem' in matcher) return;
    const stop = new AbortController();
    void runSearch({
      sources,
      steps: ({ keys }) => searchKeys(keys, matcher, systemClock),
      signal: stop.signal,
      onResults: (results) => setLatest({ search, results }),
    });
    return () => stop.abort();
  }, [search]);

  const total = countKeys(sources);
  const problem = 'problem' in matcher ? matcher.problem : null;
  // The last results stay until the first new ones are in, so that the list does not flicker.
  const results = total === 0 || problem ? NO_RESULTS : latest.results;
  const done = total === 0 || (latest.search === search && results.searched === total);
  return { results, total, problem, running: !done && !problem };
}
