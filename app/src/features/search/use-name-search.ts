import {
  compileKeyQuery,
  createYielder,
  searchKeys,
  systemClock,
  type KeyGroup,
  type KeyMatcher,
} from '@cloud-kv/core';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { currentApi } from '../../state/session';
import { countKeys, type Criteria, type Progress } from './criteria';

type Results = Pick<Progress, 'found' | 'searched'>;

const NO_RESULTS: Results = { found: [], searched: 0 };

/** Searches one namespace after another, and gives the results so far after each slice. */
async function* searchAll(sources: readonly KeyGroup[], matcher: KeyMatcher) {
  const yieldToScreen = createYielder(systemClock);
  let { found, searched } = NO_RESULTS;
  for (const { namespace, keys } of sources) {
    const earlier = found;
    let hits: KeyGroup['keys'] = [];
    for await (const step of searchKeys(keys, matcher, systemClock)) {
      if (step.hits.length > 0)
        found = [...earlier, { namespace, keys: (hits = hits.concat(step.hits)) }];
      yield { found, searched: (searched += step.searched) };
    }
    await yieldToScreen();
  }
}

/** Matches names and filters against the loaded keys. For a search of values, the filters alone. */
export function useNameSearch(sources: readonly KeyGroup[], criteria: Criteria) {
  const { syntax, ignoreCase, metadata, expiry } = criteria;
  const pattern = criteria.target === 'names' ? criteria.text : '';
  const search = useMemo(() => {
    const query = { pattern, syntax, ignoreCase, metadata, expiry };
    return { sources, matcher: compileKeyQuery(query, currentApi().serverNow()) };
  }, [sources, pattern, syntax, ignoreCase, metadata, expiry]);
  const [latest, setLatest] = useState({ search: {}, results: NO_RESULTS });

  useEffect(() => {
    let isWanted = true;
    async function run(matcher: KeyMatcher) {
      for await (const results of searchAll(search.sources, matcher)) {
        if (!isWanted) return;
        startTransition(() => setLatest({ search, results }));
      }
    }
    if (!('problem' in search.matcher)) void run(search.matcher);
    return () => void (isWanted = false);
  }, [search]);

  const total = countKeys(sources);
  const problem = 'problem' in search.matcher ? search.matcher.problem : null;
  // The last results stay until the first new ones are in, so that the list does not flicker.
  const results = total === 0 || problem ? NO_RESULTS : latest.results;
  const done = total === 0 || (latest.search === search && results.searched === total);
  return { ...results, unread: 0, total, problem, running: !done && !problem };
}
