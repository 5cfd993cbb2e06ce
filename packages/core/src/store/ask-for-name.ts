import { fitsInPath } from '../cloudflare/paths';
import { getValue } from '../cloudflare/reads';
import { toEntry } from '../model/key-record';
import { keyNameProblem } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { MAX_CHECKED_BYTES } from './check-pending';
import { bestKnown, readKey } from './reader';
import type { Kv } from './store';

/**
 * Reads a name that the listing lacks, since the key may be newer than the listing, and adds the
 * key if there is one. It never lists, and a name that no key has costs one request.
 */
export async function askForName(kv: Kv, namespace: Namespace, name: string): Promise<void> {
  const { store } = kv;
  if (keyNameProblem(name) || store.loadedEntry(namespace, name)) return;
  // The listing follows the app's own writes, which a read may not show yet.
  if (store.pending.unlistedIn(namespace.id, kv.clock.now()).get(name)) return;
  if (fitsInPath(namespace, name) && !(await getValue(kv, namespace, name, { maxBytes: 0 })))
    return;

  const options = { purpose: 'check', maxBytes: MAX_CHECKED_BYTES } as const;
  const reading = await readKey(kv, namespace, { name }, options);
  const found = reading.kind === 'large' ? reading.entry : bestKnown(reading);
  if (found && !store.loadedEntry(namespace, name)) {
    store.listing(namespace).apply([{ name, entry: toEntry(found) }]);
  }
}
