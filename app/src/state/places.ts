// The places that the Sidebar opens with: those that the user pinned, and the keys last opened.

import {
  isKeyName,
  isSamePlace,
  type AccountOverview,
  type KeyName,
  type Namespace,
  type Place,
} from '@cloud-kv/core';
import { useMemo } from 'react';
import { subscribeKey } from 'valtio/utils';
import { z } from 'zod';
import { rememberedByAccount } from './remembered';
import { currentApi, currentSession, findNamespace, realSession, useSession } from './session';
import { useSnapshotInSlices } from './use-snapshot-in-slices';

/** Each pinned key is read at every start and every return to the app. */
export const MAX_PINS = 50;
/** In each account. Go to finds them all. */
const MAX_RECENTS = 20;
export const RECENTS_SHOWN = 3;

const savedSchema = z.object({
  place: z.union([
    z.object({ namespaceId: z.string(), name: z.string() }),
    z.object({ namespaceId: z.string(), segments: z.array(z.string()).readonly() }),
  ]),
  /** As it was last listed, so that it can be shown and read before it is listed again. */
  namespace: z.object({
    id: z.string(),
    title: z.string(),
    account: z.object({ id: z.string(), name: z.string() }),
    jurisdiction: z.string().nullable(),
    instant: z.boolean(),
    decodesPaths: z.boolean(),
  }),
  /** The lowest comes first, whichever account it is in. */
  rank: z.number(),
});

type Saved = z.infer<typeof savedSchema>;
type List = 'pins' | 'recents';

/** `isGone` is a namespace that Cloudflare no longer lists. */
export type SavedPlace = Saved & { isGone: boolean };

const saved = rememberedByAccount(
  'places',
  z.object({
    pins: z.array(savedSchema),
    recents: z.array(savedSchema),
    /** The sign-in that last served the account, and whether it could write. */
    via: z.object({ credentialId: z.string(), mayWrite: z.boolean() }),
  }),
);

const listIn = (
  all: Readonly<Record<string, Record<List, readonly Saved[]> | undefined>>,
  list: List,
) =>
  Object.values(all)
    .flatMap((inAccount) => inAccount?.[list] ?? [])
    .sort((a, b) => a.rank - b.rank);

const rankAt = (end: 'start' | 'end', list: List) =>
  end === 'start'
    ? (listIn(saved, list).at(0)?.rank ?? 0) - 1
    : (listIn(saved, list).at(-1)?.rank ?? 0) + 1;

// valtio would turn the session's own object into a proxy.
const copyOf = (namespace: Namespace) => ({ ...namespace, account: { ...namespace.account } });

const viaOf = ({ credentialId, access }: AccountOverview) => ({
  credentialId,
  mayWrite: access === 'write',
});

const without = (list: readonly Saved[], place: Place) =>
  list.filter((other) => !isSamePlace(other.place, place));

function save(list: List, end: 'start' | 'end', namespace: Namespace, place: Place): void {
  const account = currentSession().state.accounts.find(({ id }) => id === namespace.account.id);
  if (!account) return;
  const own = saved[account.id] ?? { pins: [], recents: [], via: viaOf(account) };
  const { namespaceId } = place;
  const added = {
    place: isKeyName(place)
      ? { namespaceId, name: place.name }
      : { namespaceId, segments: [...place.segments] },
    namespace: copyOf(namespace),
    rank: rankAt(end, list),
  };
  const most = list === 'pins' ? MAX_PINS : MAX_RECENTS;
  saved[account.id] = { ...own, [list]: [added, ...without(own[list], place)].slice(0, most) };
}

export const pin = (namespace: Namespace, place: Place) => save('pins', 'end', namespace, place);

export function unpin(place: Place): void {
  for (const own of Object.values(saved)) if (own) own.pins = without(own.pins, place);
}

export function movePinToTop(place: Place): void {
  const moved = listIn(saved, 'pins').find((other) => isSamePlace(other.place, place));
  if (moved) moved.rank = rankAt('start', 'pins');
}

const notAmong = (pins: readonly Saved[]) => (recent: Saved) =>
  !pins.some(({ place }) => isSamePlace(place, recent.place));

export function noteOpened(namespace: Namespace, key: KeyName): void {
  const shown = listIn(saved, 'recents').filter(notAmong(listIn(saved, 'pins')));
  // A row that is on screen must not move away as it is pressed.
  if (shown.slice(0, RECENTS_SHOWN).some(({ place }) => isSamePlace(place, key))) return;
  save('recents', 'start', namespace, key);
}

export function clearRecents(): void {
  for (const own of Object.values(saved)) if (own) own.recents = [];
}

/** Recents leave out what is pinned, and what is gone. */
export function useSavedPlaces(): Record<List, SavedPlace[]> {
  const all = useSnapshotInSlices(saved);
  const { accounts } = useSession();
  return useMemo(() => {
    function current({ place, namespace, rank }: Saved): SavedPlace {
      const listed = accounts.find(({ id }) => id === namespace.account.id)?.namespaces;
      const live = listed?.find(({ id }) => id === namespace.id);
      return { place, rank, namespace: live ?? copyOf(namespace), isGone: !!listed && !live };
    }
    const pins = listIn(all, 'pins').map(current);
    const recents = listIn(all, 'recents').filter(notAmong(pins)).map(current);
    return { pins, recents: recents.filter(({ isGone }) => !isGone) };
  }, [all, accounts]);
}

/** Reads every pinned key again, all at once. It never rejects. */
export async function reloadPins(): Promise<void> {
  const reloads = listIn(saved, 'pins').map(async ({ place }) => {
    const namespace = findNamespace(place.namespaceId);
    if (!namespace || !isKeyName(place)) return;
    await currentApi().store.openKey(namespace, place.name).reload({ byItself: true });
  });
  await Promise.all(reloads);
}

/** At the start, lets the session reach these places before it has listed anything. */
export function restoreShortcuts(): void {
  realSession.takeShortcuts(
    Object.values(saved).flatMap((own) =>
      own
        ? [...own.pins, ...own.recents].map((it) => ({
            ...own.via,
            namespace: copyOf(it.namespace),
          }))
        : [],
    ),
  );
}

// A new sign-in, or a new title, is there for the next start.
subscribeKey(realSession.state, 'accounts', (accounts) => {
  for (const account of accounts) {
    const own = saved[account.id];
    if (!own || !account.namespaces || account.checking) continue;
    own.via = viaOf(account);
    for (const entry of [...own.pins, ...own.recents]) {
      const live = account.namespaces.find(({ id }) => id === entry.namespace.id);
      if (live) entry.namespace = copyOf(live);
    }
  }
});
