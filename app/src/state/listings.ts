import {
  startLoadAll,
  type Job,
  type Listing,
  type Namespace,
  type NameScope,
} from '@cloud-kv/core';
import { useEffect, useMemo } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';
import { trackJob, type JobLabel } from './jobs';
import { currentApi, onAccountsGone } from './session';
import { useRedrawInSlices, useSnapshotInSlices } from './use-snapshot-in-slices';

const CATCH_UP_EVERY_MS = 15_000;

/** One listing a namespace, shared by the tree, search and insights. Asking sends nothing. */
export const listingOf = (namespace: Namespace): Listing => currentApi().store.listing(namespace);

/** What the listing says of a key, if it is loaded. */
export const loadedEntry = (namespace: Namespace, name: string) =>
  currentApi().store.loadedEntry(namespace, name);

function holdListings(namespaces: readonly Namespace[]): () => void {
  const releases = namespaces.map((namespace) => currentApi().store.holdListing(namespace));
  return () => releases.forEach((release) => release());
}

/** Reads the listings' states, and gives the same copies for as long as none has changed. */
function watch(listings: Listing[]) {
  const readAll = () => listings.map(({ state }) => ({ ...state }));
  let last = readAll();
  // Whatever else of a listing's state changes, its `keys` change with it.
  return () =>
    listings.every(({ state }, at) => state.keys === last[at]!.keys) ? last : (last = readAll());
}

/**
 * The state of each namespace's listing. While the screen is open the store keeps them, and their
 * expired keys go. `namespaces` must keep its identity.
 */
export function useListings(namespaces: readonly Namespace[]): Listing['state'][] {
  const listings = useMemo(() => namespaces.map(listingOf), [namespaces]);
  useEffect(() => holdListings(namespaces), [namespaces]);
  useEffect(() => {
    const catchUp = () => listings.forEach((it) => it.catchUp(currentApi().serverNow()));
    const timer = setInterval(catchUp, CATCH_UP_EVERY_MS);
    catchUp();
    return () => clearInterval(timer);
  }, [listings]);
  const read = useMemo(() => watch(listings), [listings]);
  const drawn = read();
  useRedrawInSlices(
    listings.map(({ state }) => state),
    () => read() !== drawn,
  );
  return drawn;
}

/** For a screen that may not list an instant namespace until this is true. */
export const useMayList = () => {
  const agreed = useSnapshot(currentApi().store.mayList);
  return ({ id, instant }: Namespace) => !instant || agreed[id] === true;
};

type Loading = { namespaces: readonly Namespace[]; job: Job };

/** Kept outside the screens, so that Load All goes on while the user browses. */
const loadings = proxy({ atWork: ref<Loading[]>([]) });

onAccountsGone(({ namespaceIds }) => {
  for (const { namespaces, job } of loadings.atWork) {
    if (namespaces.some(({ id }) => namespaceIds.has(id))) job.stop();
  }
});

export function loadAll(
  namespaces: readonly Namespace[],
  scope: NameScope,
  label: JobLabel<unknown>,
) {
  const job = startLoadAll(currentApi(), namespaces, scope);
  const release = holdListings(namespaces);
  const untrack = trackJob(job, () => label);
  loadings.atWork = ref([...loadings.atWork, { namespaces, job }]);
  void job.rested().then(() => {
    loadings.atWork = ref(loadings.atWork.filter((loading) => loading.job !== job));
    untrack();
    release();
  });
  return job;
}

/** The Load All that is at work on one of these namespaces, whichever screen started it. */
export function useLoadAllIn(namespaces: readonly Namespace[]): Job | undefined {
  const isOurs = ({ id }: Namespace) => namespaces.some((namespace) => namespace.id === id);
  return useSnapshotInSlices(loadings).atWork.find((loading) => loading.namespaces.some(isOurs))
    ?.job;
}
