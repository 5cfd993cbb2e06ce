import type { Api } from '../cloudflare/api';
import { sameRecord, type KeyRecord } from '../model/key-record';
import type { Namespace } from '../model/namespace';

/**
 * - `current`: Cloudflare's answer stands.
 * - `lagging`: the answer is what the app's own write replaced, so `record` is that write.
 * - `unsure`: the answer is not the app's own write, and what that replaced was never read.
 */
export type Sighting = { record: KeyRecord | null; certainty: 'current' | 'lagging' | 'unsure' };

/** Weighs what Cloudflare answered for a key against what the app wrote to it moments ago. */
export function seeThroughLag(
  api: Api,
  namespace: Namespace,
  name: string,
  answer: KeyRecord | null,
): Sighting {
  const history = api.recent.history(namespace.id, name);
  const latest = history.at(-1);
  if (!latest) return { record: answer, certainty: 'current' };

  const expired = (latest.after?.expiration ?? Infinity) * 1000 <= api.serverNow();
  const written = expired ? null : latest.after;
  if (sameRecord(answer, written)) return { record: answer, certainty: 'current' };

  const earlier = history.flatMap(({ replaced, after }) => [replaced, after]);
  if (earlier.some((state) => state !== undefined && sameRecord(answer, state))) {
    return { record: written, certainty: 'lagging' };
  }
  return earlier.includes(undefined)
    ? { record: written, certainty: 'unsure' }
    : { record: answer, certainty: 'current' };
}
