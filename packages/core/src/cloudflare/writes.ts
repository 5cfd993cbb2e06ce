// Every call that changes something at Cloudflare. Only the executor may import this file.
import { concatBytes, encodeUtf8 } from '../model/bytes';
import { valueBytes, type KeyWrite } from '../model/key-record';
import type { BulkReport } from '../model/kv-error';
import type { Account, Jurisdiction, Namespace } from '../model/namespace';
import { digestOf } from '../model/version';
import type { Api, WriteOptions } from './api';
import { toNamespace } from './directory';
import { formEncode, keyPath, namespacePath, namespacesPath } from './paths';
import { bulkReport } from './reply';

const KEY_CALLS = {
  put: { method: 'PUT', route: 'bulk' },
  delete: { method: 'POST', route: 'bulk/delete' },
} as const;

/**
 * Puts records or deletes names, each given as JSON text.
 * One key goes this way too: no name enters a URL, and no multipart encoder touches a value.
 */
export async function writeKeys(
  api: Api,
  namespace: Namespace,
  action: keyof typeof KEY_CALLS,
  items: readonly string[],
  write: WriteOptions,
): Promise<BulkReport> {
  const { method, route } = KEY_CALLS[action];
  const { result } = await api.send(namespace.account.id, {
    method,
    path: `${namespacePath(namespace)}/${route}`,
    body: `[${items.join(',')}]`,
    write,
  });
  return bulkReport(result);
}

/** For a binary value that is legal in KV, and as base64 may be too long for a bulk call. */
export async function putValue(
  api: Api,
  namespace: Namespace,
  record: KeyWrite,
  write: WriteOptions,
): Promise<BulkReport> {
  const { name, ttl, expiration, metadata } = record;
  const bytes = valueBytes(record);
  // A value cannot hold its own digest, so this boundary is in no part.
  const boundary = `cloud-kv-${digestOf(record)}`;
  const part = (headers: string) => `--${boundary}\r\nContent-Disposition: form-data; ${headers}`;
  // Built as bytes, since `FormData` rewrites line ends.
  const head =
    (metadata === null ? '' : `${part('name="metadata"')}\r\n\r\n${metadata}\r\n`) +
    `${part('name="value"; filename="value"')}\r\nContent-Type: application/octet-stream\r\n\r\n`;
  const query = formEncode(ttl === undefined ? { expiration } : { expiration_ttl: ttl });
  await api.send(namespace.account.id, {
    method: 'PUT',
    path: `${keyPath(namespace, 'values', name)}?${query}`,
    body: {
      type: `multipart/form-data; boundary=${boundary}`,
      bytes: concatBytes([encodeUtf8(head), bytes, encodeUtf8(`\r\n--${boundary}--\r\n`)]),
    },
    write,
  });
  return bulkReport(null);
}

export async function createNamespace(
  api: Api,
  account: Account,
  settings: { title: string; jurisdiction?: Jurisdiction },
  write: WriteOptions,
): Promise<Namespace> {
  const { result } = await api.send(account.id, {
    method: 'POST',
    path: namespacesPath(account.id),
    body: JSON.stringify(settings),
    write,
  });
  return toNamespace(result, account);
}

export const renameNamespace = (api: Api, from: Namespace, title: string, write: WriteOptions) =>
  api.send(from.account.id, {
    method: 'PUT',
    path: namespacePath(from),
    body: JSON.stringify({ title }),
    write,
  });

export const deleteNamespace = (api: Api, namespace: Namespace, write: WriteOptions) =>
  api.send(namespace.account.id, { method: 'DELETE', path: namespacePath(namespace), write });
