import { createListing, keyPages, type Listing, type Namespace } from '@cloud-kv/core';
import { currentApi, onAccountsGone } from './session';

const listings = new Map<string, { listing: Listing; unsubscribe: () => void }>();

onAccountsGone(({ namespaceIds }) => {
  for (const [id, { listing, unsubscribe }] of listings) {
    if (!namespaceIds.has(id)) continue;
    listing.stopLoadAll();
    unsubscribe();
    listings.delete(id);
  }
});

/** One listing a namespace, shared by the tree, search and insights. Asking sends nothing. */
export function listingOf(namespace: Namespace): Listing {
  const known = listings.get(namespace.id);
  if (known) return known.listing;

  const api = currentApi();
  const listing = createListing({
    listPage: keyPages(api, namespace),
    recentWrites: () => api.recent.over(namespace.id),
    clock: api.clock,
  });
  const unsubscribe = api.recent.subscribe((namespaceId, writes) => {
    if (namespaceId === namespace.id) listing.applyWrites(writes);
  });
  listings.set(namespace.id, { listing, unsubscribe });
  return listing;
}

/** What the listing says of a key, if it is loaded. */
export const loadedEntry = (namespaceId: string, name: string) =>
  listings.get(namespaceId)?.listing.state.keys.find(name) ?? null;
