import type { Api } from '../cloudflare/api';
import { isKind, isPassingFault, toKvError, type KvError } from '../cloudflare/kv-error';
import type { Namespace } from '../cloudflare/namespace';
import { getValue } from '../cloudflare/reads';
import type { KeyEntry } from '../keys/key-entry';
import type { KeyRecord } from '../keys/key-record';
import { sameValue } from '../values/stored-value';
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
): Promise<ReadResult> {
  try {
    const download = await getValue(api, namespace, entry.name);
    const expiration = download?.expiration ?? entry.expiration;
    const answer = download && toRecord({ ...entry, expiration }, download);
    const sighting = seeThroughLag(
      api,
      namespace,
      entry.name,
      answer && asRead(api, namespace, answer),
    );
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
function asRead(api: Api, namespace: Namespace, answer: KeyRecord): KeyRecord {
  const history = api.recent.history(namespace.id, answer.name);
  const states = history.flatMap(({ replaced, after }) => [replaced, after]).reverse();
  const [latest] = states;
  if (latest && latest.metadata !== answer.metadata) return answer;
  const same = states.find((state) => state && sameValue(state, answer));
  return same && same !== latest ? same : answer;
}
