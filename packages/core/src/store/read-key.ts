import type { Api } from '../cloudflare/api';
import type { DownloadOptions } from '../cloudflare/http';
import { getMetadata, getValue, keyPages, type Download } from '../cloudflare/reads';
import type { KeyEntry } from '../model/key-entry';
import { sameRecord, type KeyRecord } from '../model/key-record';
import { KvError } from '../model/kv-error';
import { PROBE_SIZE } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { toStoredValue, valueBytes } from '../model/stored-value';
import { createPager } from './pager';
import { seeThroughLag, type Sighting } from './see-through-lag';

export type KeyView =
  | { kind: 'found'; record: KeyRecord; bytes: Uint8Array }
  /** Past `maxBytes`. `size` is what the server declared, if it did. */
  | { kind: 'large'; entry: KeyEntry; size: number | null }
  | { kind: 'missing' };

/** What a listing says of exactly this name. A name sorts first among those that it begins. */
export async function lookUpEntry(api: Api, namespace: Namespace, name: string) {
  const pager = createPager(name);
  const listPage = keyPages(api, namespace);
  let [first] = await pager.next(listPage, PROBE_SIZE);
  while (!first && !pager.done) [first] = await pager.next(listPage);
  return first?.name === name ? first : null;
}

/** Value and metadata are two reads. Where only the first finds the key, the listing decides. */
async function joinReads(
  api: Api,
  namespace: Namespace,
  name: string,
  { expiration }: Download,
  metadata: string | null | undefined,
): Promise<KeyEntry | null> {
  if (metadata !== undefined) return { name, expiration, metadata };
  const listed = await lookUpEntry(api, namespace, name);
  return listed && { ...listed, expiration };
}

export function toRecord(entry: KeyEntry, { bytes }: Download): KeyRecord {
  if (!bytes) throw new KvError('too-large');
  return { ...entry, ...toStoredValue(bytes) };
}

export function certainRecord({ record, certainty }: Sighting): KeyRecord | null {
  if (certainty === 'unsure') throw new KvError('lagging');
  return record;
}

const toView = (record: KeyRecord | null, bytes?: Uint8Array | null): KeyView =>
  record ? { kind: 'found', record, bytes: bytes ?? valueBytes(record) } : { kind: 'missing' };

/** A key to show. The app's own recent write stays on screen while Cloudflare lags. */
export async function viewKey(
  api: Api,
  namespace: Namespace,
  name: string,
  options?: DownloadOptions,
): Promise<KeyView> {
  const [download, metadata] = await Promise.all([
    getValue(api, namespace, name, options),
    getMetadata(api, namespace, name),
  ]);
  const entry = download && (await joinReads(api, namespace, name, download, metadata));
  if (entry && !download.bytes) {
    const ownWrite = api.recent.history(namespace.id, name).at(-1);
    return ownWrite ? toView(ownWrite.after) : { kind: 'large', entry, size: download.size };
  }
  const answer = entry && toRecord(entry, download);
  const { record } = seeThroughLag(api, namespace, name, answer);
  return toView(record, record === answer ? download?.bytes : null);
}

/** `readAt` is device time, and no part of `record` is older. */
export type KeyReading = { record: KeyRecord | null; readAt: number };

async function readOnce(api: Api, namespace: Namespace, name: string, maxBytes?: number) {
  const download = await getValue(api, namespace, name, { maxBytes });
  const readAt = api.clock.now();
  const metadata = download && (await getMetadata(api, namespace, name));
  const entry = download && (await joinReads(api, namespace, name, download, metadata));
  const answer = entry && toRecord(entry, download);
  return { sighting: seeThroughLag(api, namespace, name, answer), readAt };
}

/** A key to base a write on: whole, exact, and never a guess. Past `maxBytes` it is `too-large`. */
export async function readKey(
  api: Api,
  namespace: Namespace,
  name: string,
  maxBytes?: number,
): Promise<KeyReading> {
  const first = await readOnce(api, namespace, name, maxBytes);
  // A lag that ends between the two reads pairs the old value with the app's new metadata.
  const ownWrite = api.recent.history(namespace.id, name).at(-1);
  const mayBeTorn = ownWrite && !sameRecord(first.sighting.record, ownWrite.after);
  const { sighting, readAt } = mayBeTorn ? await readOnce(api, namespace, name, maxBytes) : first;
  return { record: certainRecord(sighting), readAt };
}
