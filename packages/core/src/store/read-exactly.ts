import type { Api } from '../cloudflare/api';
import { getValue, type Download } from '../cloudflare/reads';
import type { KeyEntry } from '../model/key-entry';
import { sameExpiration, type KeyRecord } from '../model/key-record';
import { isKind, isPassingFault, toKvError, type KvError } from '../model/kv-error';
import type { Namespace } from '../model/namespace';
import { sameValue } from '../model/stored-value';
import { certainRecord, toRecord } from './read-key';
import { seeThroughLag } from './see-through-lag';

/** One key's result. A failed read is never a record, and only a 404 is `gone`. */
export type ReadResult = { entry: KeyEntry } & (
  | { kind: 'read'; record: KeyRecord; lagging: boolean }
  | { kind: 'gone'; lagging: boolean }
  | { kind: 'failed'; error: KvError }
);

/** Whether the next key may still fare better. */
export const concernsOneKey = (error: unknown) =>
  isPassingFault(error) || isKind(error, 'invalid', 'rejected', 'too-large', 'lagging');

/** One request: the value and expiration from a single read, the metadata from the listing. */
export async function readExactly(
  api: Api,
  namespace: Namespace,
  entry: KeyEntry,
  maxBytes?: number,
): Promise<ReadResult> {
  try {
    const download = await getValue(api, namespace, entry.name, { maxBytes });
    const answer = download && withListing(api, namespace, entry, download);
    const sighting = seeThroughLag(api, namespace, entry.name, answer);
    const record = certainRecord(sighting);
    const lagging = sighting.certainty === 'lagging';
    return record ? { entry, kind: 'read', record, lagging } : { entry, kind: 'gone', lagging };
  } catch (error) {
    if (concernsOneKey(error)) return { entry, kind: 'failed', error: toKvError(error) };
    throw error;
  }
}

/**
 * The listing already shows the app's own write while a read may not, and the mix of the two
 * is a record that the key never held. An old value is given its own old metadata back.
 */
function withListing(
  api: Api,
  namespace: Namespace,
  entry: KeyEntry,
  download: Download,
): KeyRecord {
  const answer = toRecord(
    { ...entry, expiration: download.expiration ?? entry.expiration },
    download,
  );
  const history = api.recent.history(namespace.id, entry.name);
  const states = history.flatMap(({ replaced, after }) => [replaced, after]).reverse();
  const [latest] = states;
  if (latest && latest.metadata !== answer.metadata) return answer;
  const read = states.find(
    (state) =>
      state &&
      sameValue(state, answer) &&
      (download.expiration === null || sameExpiration(state, answer)),
  );
  return read && read !== latest ? read : answer;
}
