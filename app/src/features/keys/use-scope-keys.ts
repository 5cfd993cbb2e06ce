import {
  PAGE_SIZE,
  toKvError,
  type KvError,
  type Listing,
  type Namespace,
  type NameScope,
} from '@cloud-kv/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSnapshot } from 'valtio';
import { loadAll, useListings, useLoadAllIn } from '../../state/listings';
import { useConnectionStatus } from '../../state/session';

/** A pause in typing. Each list call counts against the account's daily quota. */
const TYPING_PAUSE_MS = 250;
const STALE_AFTER_MS = 30_000;

export type ScopeKeys = ReturnType<typeof useScopeKeys>;

/** What is loaded of a scope, and the ways to load more. `scope` must keep its identity. */
export function useScopeKeys(namespace: Namespace, scope: NameScope) {
  const namespaces = useMemo(() => [namespace], [namespace]);
  const listing = useListings(namespaces)[0]!;
  const loading = useLoadAllIn(namespaces);
  const { keys, listCalls, restarts, listedAt } = useSnapshot(listing.state);
  const { online } = useConnectionStatus();
  const [last, setLast] = useState<{ scope: NameScope; busy: boolean; error?: KvError }>();

  const track = useCallback(
    async (work: Promise<unknown>) => {
      const started = { scope, busy: true };
      setLast(started);
      const error = await work.then(() => undefined, toKvError);
      setLast((latest) => (latest === started ? { scope, busy: false, error } : latest));
    },
    [scope],
  );

  useEffect(() => {
    const load = () =>
      void track(isStale(listing, scope) ? listing.refresh(scope) : listing.open(scope));
    const timer = setTimeout(load, scope.kind === 'prefix' ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [listing, scope, track, restarts, online]);

  const attempt = last?.scope === scope ? last : undefined;
  return {
    keys: keys as Listing['state']['keys'],
    count: keys.count(scope),
    complete: keys.isComplete(scope),
    busy: attempt?.busy ?? false,
    error: attempt?.error,
    online,
    loadingAll: loading !== undefined,
    listCalls,
    listedAt,
    loadNext: () => void track(listing.loadNext(scope)),
    loadAll() {
      setLast(undefined);
      void loadAll(namespaces, scope).then(
        ({ error }) => error && setLast({ scope, busy: false, error }),
      );
    },
    stopLoadAll: () => loading?.stop(),
    refresh: () => track(listing.refresh(scope)),
  };
}

/** Coming back to a namespace lists it again, unless that would throw away more than a page. */
function isStale({ state }: Listing, scope: NameScope): boolean {
  const isRoot = scope.kind === 'branch' && scope.segments.length === 0;
  const cheap = state.keys.all.length <= PAGE_SIZE;
  return isRoot && cheap && Date.now() - (state.listedAt ?? Infinity) > STALE_AFTER_MS;
}
