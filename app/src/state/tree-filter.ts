import { proxy, useSnapshot } from 'valtio';
import { onAccountsGone } from './session';

/** One level of one namespace's tree. */
type TreePlace = { namespaceId: string; segments: readonly string[] };

const NO_FILTER = { namespaceId: '', place: '', text: '' };

// Kept outside the screen, which is mounted anew when a resize moves it into a pane.
const filter = proxy({ ...NO_FILTER });

const placeId = ({ namespaceId, segments }: TreePlace) => JSON.stringify([namespaceId, segments]);

onAccountsGone(({ namespaceIds }) => {
  if (namespaceIds.has(filter.namespaceId)) Object.assign(filter, NO_FILTER);
});

export function setTreeFilter(place: TreePlace, text: string): void {
  Object.assign(filter, { namespaceId: place.namespaceId, place: placeId(place), text });
}

/** Leaves a filter that was typed elsewhere alone, for the way back. */
export function clearTreeFilter(place: TreePlace): void {
  if (filter.place === placeId(place)) filter.text = '';
}

export function useTreeFilter(place: TreePlace): string {
  const { place: typedAt, text } = useSnapshot(filter, { sync: true });
  return typedAt === placeId(place) ? text : '';
}
