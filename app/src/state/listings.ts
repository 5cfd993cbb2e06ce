import {
  isAtWork,
  startLoadAll,
  type Job,
  type Listing,
  type LoadAllProgress,
  type NameScope,
  type Namespace,
} from '@cloud-kv/core';
import { useEffect, useMemo } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';
import { currentApi, onAccountsGone } from './session';

/** One listing a namespace, shared by the tree, search and insights. Asking sends nothing. */
export const listingOf = (namespace: Namespace): Listing => currentApi().store.listing(namespace);

/** What the listing says of a key, if it is loaded. */
export const loadedEntry = (namespace: Namespace, name: string) =>
  currentApi().store.loadedEntry(namespace, name);

function holdListings(namespaces: readonly Namespace[]): () => void {
  const releases = namespaces.map((namespace) => currentApi().store.holdListing(namespace));
  return () => releases.forEach((release) => release());
}

/** The store keeps these listings while the screen is open. `namespaces` must keep its identity. */
export function useListings(namespaces: readonly Namespace[]): Listing[] {
  useEffect(() => holdListings(namespaces), [namespaces]);
  return useMemo(() => namespaces.map(listingOf), [namespaces]);
}

type Loading = { namespaces: readonly Namespace[]; job: Job<LoadAllProgress> };

/** Kept outside the screens, so that Load All goes on while the user browses. */
const loadings = proxy({ atWork: ref<Loading[]>([]) });

onAccountsGone(({ namespaceIds }) => {
  for (const { namespaces, job } of loadings.atWork) {
    if (namespaces.some(({ id }) => namespaceIds.has(id))) job.stop();
  }
});

/** Resolves with how it ended. */
export async function loadAll(namespaces: readonly Namespace[], scope: NameScope) {
  const loading = { namespaces, job: startLoadAll(currentApi(), namespaces, scope) };
  const release = holdListings(namespaces);
  loadings.atWork = ref([...loadings.atWork, loading]);
  await loading.job.rested();
  loadings.atWork = ref(loadings.atWork.filter((other) => other !== loading));
  release();
  return loading.job.state;
}

/** The Load All that is at work on one of these namespaces, whichever screen started it. */
export function useLoadAllIn(namespaces: readonly Namespace[]): Job | undefined {
  const isOurs = ({ id }: Namespace) => namespaces.some((namespace) => namespace.id === id);
  return useSnapshot(loadings).atWork.find(
    (loading) => isAtWork(loading.job.state) && loading.namespaces.some(isOurs),
  )?.job;
}
