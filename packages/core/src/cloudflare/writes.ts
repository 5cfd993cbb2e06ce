// Every call that changes something at Cloudflare. Only the runner may import this file.
import type { BulkReport } from '../model/kv-error';
import type { Account, Jurisdiction, Namespace } from '../model/namespace';
import type { Api } from './api';
import { toNamespace } from './directory';
import { namespacePath, namespacesPath } from './paths';
import { bulkReport } from './reply';
import type { WriteOptions } from './request';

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

/** Never repeated after a lost reply: the caller looks first. */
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
    once: true,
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
