import {
  createBreather,
  systemClock,
  type Namespace,
  type SearchHit,
  type SearchStep,
} from '@cloud-kv/core';

export type KeyGroup = { namespace: Namespace; keys: readonly SearchHit[] };

export type SearchResults = { found: KeyGroup[]; searched: number; unread: number };

/** `total` counts every key that should be searched, also those loaded since the search began. */
export type Progress = { results: SearchResults; total: number; running: boolean };

export const NO_RESULTS: SearchResults = { found: [], searched: 0, unread: 0 };

export const countKeys = (groups: readonly KeyGroup[]) =>
  groups.reduce((count, { keys }) => count + keys.length, 0);

type Search = {
  sources: readonly KeyGroup[];
  steps: (source: KeyGroup) => AsyncIterable<SearchStep>;
  signal: AbortSignal;
  /** The results of a stopped search of the same sources, to go on from. */
  from?: SearchResults;
  onResults: (results: SearchResults) => void;
};

/** Searches one namespace after another, and reports after each step. */
export async function runSearch({ sources, steps, signal, from = NO_RESULTS, onResults }: Search) {
  const breathe = createBreather(systemClock);
  let results = from;
  let skip = from.searched;
  for (const { namespace, keys } of sources) {
    const rest = skip === 0 ? keys : keys.slice(skip);
    skip -= keys.length - rest.length;
    for await (const step of steps({ namespace, keys: rest })) {
      if (signal.aborted) return;
      results = withStep(results, namespace, step);
      onResults(results);
    }
    await breathe();
  }
}

function withStep(results: SearchResults, namespace: Namespace, step: SearchStep): SearchResults {
  const found = [...results.found];
  if (step.hits.length > 0) {
    const earlier = found.at(-1)?.namespace.id === namespace.id ? found.pop()!.keys : [];
    found.push({ namespace, keys: earlier.concat(step.hits) });
  }
  return {
    found,
    searched: results.searched + step.searched,
    unread: 0,
  };
}
