import {
  hasEveryWord,
  placeId,
  readLink,
  type KeySearch,
  type Namespace,
  type Place,
} from '@cloud-kv/core';
import { proxy } from 'valtio';
import { useSavedPlaces } from '../../state/places';
import { findNamespace } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { placeName } from '../pins';
import { useGoTo } from './go-to-state';

export type FoundPlace = {
  kind: 'Link' | 'Found' | 'Pinned' | 'Recent';
  namespace: Namespace;
  place: Place;
};

const NOTHING_FOUND = proxy<Pick<KeySearch['state']['progress'], 'found'>>({ found: [] });

/** Where the text in Go to may lead, other than to a namespace: the likeliest first, each once. */
export function useFoundPlaces(): FoundPlace[] {
  const { text, lookup } = useGoTo();
  const { pins, recents } = useSavedPlaces();
  const { found } = useSnapshotInSlices(lookup?.job.state.progress ?? NOTHING_FOUND);
  if (text.trim() === '') return [];

  const link = readLink(text);
  if (link) {
    const namespace = link !== 'damaged' && findNamespace(link.namespaceId);
    return namespace ? [{ kind: 'Link', namespace, place: link }] : [];
  }

  const isMeant = ({ namespace, place }: Omit<FoundPlace, 'kind'>) =>
    hasEveryWord(text, [placeName(namespace, place), namespace.title]) &&
    // Words of a title alone ask for that namespace, and not for all that was opened in it.
    !hasEveryWord(text, [namespace.title]);
  const all: FoundPlace[] = [
    ...found.map(({ namespace, name }) => ({
      kind: 'Found' as const,
      namespace,
      place: { namespaceId: namespace.id, name },
    })),
    ...pins.filter(isMeant).map((it) => ({ ...it, kind: 'Pinned' as const })),
    ...recents.filter(isMeant).map((it) => ({ ...it, kind: 'Recent' as const })),
  ];
  const seen = new Set<string>();
  return all.filter(({ place }) => !seen.has(placeId(place)) && seen.add(placeId(place)));
}
