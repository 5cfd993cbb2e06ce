import { askForName, withOptions, type Namespace } from '@cloud-kv/core';
import { useEffect } from 'react';
import { listingOf } from '../../state/listings';
import { currentApi } from '../../state/session';
import type { Loading } from './use-loading';

/** Long enough that a name being typed is not asked for letter by letter. */
const PAUSE_MS = 600;
/** Each costs a request. */
const MAX_NAMESPACES = 20;

/** Whatever is found joins the listings. A failure leaves them as they are, with their age. */
export async function askFor(namespaces: readonly Namespace[], name: string, signal?: AbortSignal) {
  const kv = withOptions(currentApi(), { signal });
  const listed = namespaces.filter((it) => listingOf(it).hasListed()).slice(0, MAX_NAMESPACES);
  await Promise.allSettled(listed.map((namespace) => askForName(kv, namespace, name)));
}

/** Reads a name that the listings lack, since its key may be newer than they are. */
export function useAskForName({ namespaces, online, busy }: Loading, name: string | null): void {
  useEffect(() => {
    if (!name || !online || busy) return;
    const stop = new AbortController();
    const timer = setTimeout(() => void askFor(namespaces, name, stop.signal), PAUSE_MS);
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [namespaces, name, online, busy]);
}
