// What an instant namespace refuses. Cloudflare has published the limits, but not the errors.

import type { StoredKey } from '../store/key-store';
import { byteLength } from '../wire/bytes';
import type { NamespaceCall } from './call';
import { ApiError, invalid, throttled } from './envelope';

const MAX_NAME_BYTES = 300;
const MAX_KEYS = 10_000;
const MAX_TOTAL_BYTES = 1_000_000;
const WRITE_INTERVAL_MS = 1000;

/** Lets one request's changes through, or refuses them all. A `null` key is a deletion. */
export function admitChanges(
  { namespace, clock }: NamespaceCall,
  changes: Map<string, StoredKey | null>,
) {
  if (namespace.mode !== 'instant') return;
  if (clock.now() - namespace.lastWriteAt < WRITE_INTERVAL_MS) throw throttled();

  const after = new Map(namespace.store.page('', null, Infinity).keys);
  for (const [name, key] of changes) {
    if (key) after.set(name, checkKey(name, key));
    else after.delete(name);
  }
  if ([...changes.values()].some((key) => key !== null)) checkRoom(after);
  namespace.lastWriteAt = clock.now();
}

function checkKey(name: string, key: StoredKey) {
  if (key.metadata !== null) throw invalid('Instant namespaces do not support metadata');
  if (byteLength(name) <= MAX_NAME_BYTES) return key;
  throw new ApiError(414, 10001, `Key name exceeds the limit of ${MAX_NAME_BYTES} bytes`);
}

function checkRoom(keys: Map<string, StoredKey>) {
  if (keys.size > MAX_KEYS) throw invalid(`An instant namespace holds at most ${MAX_KEYS} keys`);
  let total = 0;
  for (const [name, { value }] of keys) total += byteLength(name) + byteLength(value);
  if (total > MAX_TOTAL_BYTES) {
    throw new ApiError(413, 10001, `An instant namespace holds at most ${MAX_TOTAL_BYTES} bytes`);
  }
}
