// A link leads to a key, a branch or a namespace, and can do nothing but show it.

import { linkPath, readLink, type Place } from '@cloud-kv/core';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';
import { followHistory, isBrowsing, onNavigation, openPlace, openSidebar } from '../../navigation';
import { browserHistory } from '../../platform/history';
import { onLinks } from '../../platform/links';
import { isRemembering, useIsRemembering } from '../../state/remembered';
import { Banner } from '../../ui';

export const DAMAGED_LINK = 'That link is incomplete. Copy all of it, and try again.';

const incoming = proxy<{ link: Place | 'damaged' | null }>({ link: null });

/** Under the app lock it opens behind the cover. Without a sign-in it waits for one. */
function openIncoming(): void {
  const { link } = incoming;
  if (link === null || link === 'damaged' || !isBrowsing()) return;
  incoming.link = null;
  openPlace(link);
}

/** Returns false for an address that is not one of the app's links, such as a sign-in's answer. */
function receive(address: string): boolean {
  const link = readLink(address);
  if (link === null) return false;
  incoming.link = link === 'damaged' ? link : ref(link);
  openIncoming();
  return true;
}

let history: ReturnType<typeof followHistory> | null = null;

function listen(): () => void {
  const stops = [onNavigation(openIncoming), onLinks(receive)];
  history =
    browserHistory &&
    followHistory(browserHistory, {
      // A browser writes its history to disk.
      pathOf: (place) => (place && isRemembering() ? linkPath(place) : ''),
      onStranger: (address) => receive(address) || (isBrowsing() && openSidebar()),
    });
  return () => [...stops, history?.stop].forEach((stop) => stop?.());
}

/** Opens links, and in a browser serves the address bar, Back and Forward. */
export function useLinks(isStackReady: boolean): void {
  useEffect(() => (isStackReady ? listen() : undefined), [isStackReady]);
  const showsNames = useIsRemembering();
  useEffect(() => history?.catchUp(), [showsNames]);
}

/** Says why a link has not opened. */
export function LinkBanner() {
  const { link } = useSnapshot(incoming);
  if (link === null) return null;
  const action = { label: 'Dismiss', onPress: () => (incoming.link = null) };
  return link === 'damaged' ? (
    <Banner tone="warning" icon={Unlink} action={action}>
      {DAMAGED_LINK}
    </Banner>
  ) : (
    <Banner tone="accent" icon={Link} action={action}>
      Sign in, and the link will open
    </Banner>
  );
}
