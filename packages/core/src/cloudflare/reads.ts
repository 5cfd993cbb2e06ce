import { decodeUtf8, hasLoneSurrogate } from '../model/bytes';
import type { KeyEntry, ListPage } from '../model/key-entry';
import { KvError, recoverWith, refuse } from '../model/kv-error';
import { MAX_VALUE_BYTES, PAGE_SIZE } from '../model/limits';
import type { Namespace } from '../model/namespace';
import { plainName, readContainer } from '../values/json/container';
import { compactJson } from '../values/json/json-text';
import { skipSpace } from '../values/json/tokens';
import type { Api } from './api';
import { declaredLength, type DownloadOptions } from './http';
import { formEncode, keyPath, namespacePath } from './paths';
import { field } from './reply';

const toExpiration = (value: unknown) => (Number(value) > 0 ? Number(value) : null);
const toMetadata = (value: unknown) => (typeof value === 'string' ? value : null);

function parseEntry(item: { name?: unknown; expiration?: unknown; metadata?: unknown } | null) {
  if (typeof item?.name !== 'string') throw new KvError('bad-reply');
  const { name, expiration, metadata } = item;
  return { name, expiration: toExpiration(expiration), metadata: toMetadata(metadata) };
}

/** The namespace's listing as Cloudflare gives it, lag and all. */
export const keyPages =
  (api: Api, namespace: Namespace): ListPage =>
  async ({ prefix, cursor, limit = PAGE_SIZE }) => {
    refuse(hasLoneSurrogate(prefix) ? 'The prefix holds half of a Unicode surrogate pair' : null);
    const { result, info } = await api.send(namespace.account.id, {
      method: 'GET',
      path: `${namespacePath(namespace)}/keys?${formEncode({ prefix, limit, cursor })}`,
    });
    if (!Array.isArray(result)) throw new KvError('bad-reply');
    const next = field(info, 'cursor');
    return { keys: result.map(parseEntry), cursor: typeof next === 'string' && next ? next : null };
  };

/** `bytes` is `null` for a value past `maxBytes`, and `size` then is what the server declared. */
export type Download = { bytes: Uint8Array | null; size: number | null; expiration: number | null };

/** `null` where there is no such key. */
export async function getValue(
  api: Api,
  namespace: Namespace,
  name: string,
  { maxBytes = MAX_VALUE_BYTES, onProgress }: DownloadOptions = {},
): Promise<Download | null> {
  const path = keyPath(namespace, 'values', name);
  const reply = await api
    .send(namespace.account.id, { method: 'GET', path, raw: true, maxBytes, onProgress })
    .catch(recoverWith(null, 'key-missing'));
  if (!reply) return null;
  const { bytes, headers } = reply;
  const declared = declaredLength(headers);
  return {
    bytes,
    size: bytes?.length ?? (declared > maxBytes ? declared : null),
    expiration: toExpiration(headers.get('expiration')),
  };
}

/** `undefined` where there is no such key. */
export async function getMetadata(
  api: Api,
  namespace: Namespace,
  name: string,
): Promise<string | null | undefined> {
  const reply = await api
    .send(namespace.account.id, { method: 'GET', path: keyPath(namespace, 'metadata', name) })
    .catch(recoverWith(null, 'key-missing', 'no-route'));
  if (!reply?.bytes) return undefined;
  if (reply.result === null || reply.result === undefined) return null;
  // Cut from the reply's text, since the parsed result has lost its long integers.
  const text = decodeUtf8(reply.bytes) ?? '';
  const { members } = readContainer(text, skipSpace(text, 0));
  return compactJson(members.findLast(({ name }) => plainName(name!) === 'result')!.value);
}

export type BulkText = Omit<KeyEntry, 'name'> & { text: string };

/**
 * Up to 100 values decoded as text, which damages some. `null` is a key that does not exist, and
 * `undefined` one that the reply leaves out. A reply past `maxBytes` is `too-large`.
 */
export async function getTexts(
  api: Api,
  namespace: Namespace,
  names: readonly string[],
  maxBytes: number,
): Promise<(BulkText | null | undefined)[]> {
  const { result } = await api.send(namespace.account.id, {
    method: 'POST',
    path: `${namespacePath(namespace)}/bulk/get`,
    body: JSON.stringify({ keys: names, type: 'text', withMetadata: true }),
    maxBytes,
    once: true,
    optional: true,
  });
  const values = field(result, 'values');
  return names.map((name) => {
    const entry = field(values, name);
    const text = field(entry, 'value');
    if (typeof text !== 'string') return entry === null ? null : undefined;
    return {
      text,
      expiration: toExpiration(field(entry, 'expiration')),
      metadata: toMetadata(field(entry, 'metadata')),
    };
  });
}
