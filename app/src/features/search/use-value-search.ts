import { searchValues, toKvError, withOptions, type KvError, type Reader } from '@cloud-kv/core';
import { useEffect, useRef, useState } from 'react';
import { currentApi } from '../../state/session';
import type { Criteria } from './criteria';
import { countKeys, NO_RESULTS, runSearch, type KeyGroup, type SearchResults } from './run-search';

type Run = {
  criteria: Criteria;
  /** Fixed at the start: the cost that was shown is the cost of these. */
  sources: readonly KeyGroup[];
  results: SearchResults;
  running: boolean;
  error?: KvError;
};

export type ValueSearch = ReturnType<typeof useValueSearch>;

/** Reads values only when told to, and stops when the criteria change or the screen closes. */
export function useValueSearch(candidates: readonly KeyGroup[], criteria: Criteria) {
  const [latest, setLatest] = useState<Run>();
  const [reader, setReader] = useState<Reader>('fast');
  const stopper = useRef<AbortController>(null);
  const run = latest?.criteria === criteria ? latest : undefined;

  useEffect(() => () => stopper.current?.abort(), [criteria]);

  const update = (change: Partial<Run>) => setLatest((last) => last && { ...last, ...change });

  async function search(sources: readonly KeyGroup[], from: SearchResults) {
    stopper.current?.abort();
    const { signal } = (stopper.current = new AbortController());
    const api = withOptions(currentApi(), { signal, background: true });
    setLatest({ criteria, sources, results: from, running: true });

    const error = await runSearch({
      sources,
      steps: ({ namespace, keys }) => searchValues(api, namespace, keys, { ...criteria, reader }),
      signal,
      from,
      onResults: (results) => update({ results }),
    }).then(() => undefined, toKvError);
    if (signal.aborted) return;
    if (error?.kind !== 'inexact') return update({ running: false, error });
    // What the fast reader gave cannot be trusted. The cost of exact reads is shown next.
    setReader('exact');
    setLatest(undefined);
  }

  // A hit that the app deletes leaves the results.
  useEffect(
    () =>
      currentApi().recent.subscribe((namespaceId, writes) => {
        const remaining = ({ namespace, keys }: KeyGroup) => ({
          namespace,
          keys:
            namespace.id === namespaceId
              ? keys.filter(({ name }) => writes.get(name) !== null)
              : keys,
        });
        setLatest(
          (last) =>
            last && {
              ...last,
              results: { ...last.results, found: last.results.found.map(remaining) },
            },
        );
      }),
    [],
  );

  const planned = countKeys(run?.sources ?? []);
  return {
    reader,
    run: run && { ...run, planned, total: Math.max(planned, countKeys(candidates)) },
    start: () => void search(candidates, NO_RESULTS),
    resume: () => run && void search(run.sources, run.results),
    stop() {
      stopper.current?.abort();
      update({ running: false });
    },
    reset: () => setLatest(undefined),
  };
}
