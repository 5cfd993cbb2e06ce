import { toKvError, type Listing, type Namespace } from '@cloud-kv/core';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';
import { listingOf, loadAll, useListings, useLoadAllIn } from '../../state/listings';
import { useConnectionStatus } from '../../state/session';

/** Each costs a list call, so further namespaces wait for Load All. */
const NAMESPACES_OPENED_UNASKED = 20;

export type SearchSources = ReturnType<typeof useSearchSources>;

/** The loaded keys of some namespaces, and the way to load the rest. */
export function useSearchSources(namespaces: readonly Namespace[], prefix: string) {
  const scope = useMemo(() => ({ kind: 'prefix', prefix }) as const, [prefix]);
  const listings = useListings(namespaces);
  const watched = useMemo(() => watchKeys(listings), [listings]);
  const loaded = useSyncExternalStore(watched.subscribe, watched.read);
  const { online } = useConnectionStatus();
  const [failure, setFailure] = useState<string | null>(null);
  const [opened, setOpened] = useState<{ namespaces: unknown; prefix: string }>();
  const loading = useLoadAllIn(namespaces);

  const fail = useCallback((namespace: Namespace, error: unknown) => {
    setFailure(`${namespace.title}: ${toKvError(error).message}`);
  }, []);

  useEffect(() => {
    const opening = namespaces.slice(0, NAMESPACES_OPENED_UNASKED).map((namespace) =>
      listingOf(namespace)
        .open(scope)
        .catch((error: unknown) => fail(namespace, error)),
    );
    let current = true;
    void Promise.all(opening).then(
      () => current && setOpened({ namespaces, prefix: scope.prefix }),
    );
    return () => {
      current = false;
    };
  }, [namespaces, scope, fail]);

  async function loadRest() {
    setFailure(null);
    const { error, progress } = await loadAll(namespaces, scope);
    for (const { namespace, error } of progress.failures) fail(namespace, error);
    if (error) setFailure(error.message);
  }

  const sources = useMemo(
    () => loaded.map((keys, at) => ({ namespace: namespaces[at]!, keys: keys.entries(scope) })),
    [loaded, namespaces, scope],
  );

  return {
    sources,
    /** How many of the namespaces have keys that are not loaded. */
    incomplete: loaded.filter((keys) => !keys.isComplete(scope)).length,
    opening: opened?.namespaces !== namespaces || opened.prefix !== prefix,
    listCalls: watched.listCalls(),
    online,
    failure,
    loadingAll: loading !== undefined,
    loadAll: () => void loadRest(),
    stopLoadAll: () => loading?.stop(),
  };
}

function watchKeys(listings: Listing[]) {
  let last = listings.map(({ state }) => state.keys);
  return {
    subscribe: (onChange: () => void) => {
      const stops = listings.map(({ state }) => subscribe(state, onChange));
      return () => stops.forEach((stop) => stop());
    },
    read: () => {
      const changed = listings.some(({ state }, at) => state.keys !== last[at]);
      if (changed) last = listings.map(({ state }) => state.keys);
      return last;
    },
    listCalls: () => listings.reduce((calls, { state }) => calls + state.listCalls, 0),
  };
}
