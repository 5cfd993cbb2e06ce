import { isKind, toKvError, type Listing, type Namespace } from '@cloud-kv/core';
import { useCallback, useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';
import { listingOf } from '../../state/listings';
import { useConnectionStatus } from '../../state/session';

/** Each costs a list call, so further namespaces wait for Load All. */
const NAMESPACES_OPENED_UNASKED = 20;

export type SearchSources = ReturnType<typeof useSearchSources>;

/** The loaded keys of some namespaces, and the way to load the rest. */
export function useSearchSources(namespaces: readonly Namespace[], prefix: string) {
  const scope = useMemo(() => ({ kind: 'prefix', prefix }) as const, [prefix]);
  const watched = useMemo(() => watchKeys(namespaces.map(listingOf)), [namespaces]);
  const loaded = useSyncExternalStore(watched.subscribe, watched.read);
  const { online } = useConnectionStatus();
  const [failure, setFailure] = useState<string | null>(null);
  const [loadingAll, setLoadingAll] = useState(false);
  const [opened, setOpened] = useState<{ namespaces: unknown; prefix: string }>();
  const loading = useRef<Listing>(null);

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
      loading.current?.stopLoadAll();
    };
  }, [namespaces, scope, fail]);

  async function loadAll() {
    setFailure(null);
    setLoadingAll(true);
    for (const namespace of namespaces) {
      loading.current = listingOf(namespace);
      const goesOn = await loading.current.loadAll(scope).catch((error: unknown) => {
        fail(namespace, error);
        return !isKind(error, 'offline', 'quota', 'throttled');
      });
      if (!goesOn) break;
    }
    loading.current = null;
    setLoadingAll(false);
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
    loadingAll,
    loadAll: () => void loadAll(),
    stopLoadAll() {
      loading.current?.stopLoadAll();
      setLoadingAll(false);
    },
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
