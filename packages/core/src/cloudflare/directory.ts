// The calls about tokens, accounts and namespaces.

import { isKind, KvError } from '../model/kv-error';
import { isCloudflareId, type Account, type Namespace } from '../model/namespace';
import { sendTo, type Api, type Send } from './api';
import {
  accountVerifyPath,
  formEncode,
  namespacePath,
  namespacesPath,
  USER_VERIFY_PATH,
} from './paths';
import { field } from './reply';

const ACCOUNTS_PER_PAGE = 50;
const NAMESPACES_PER_PAGE = 100;
const MAX_PAGES = 200;

/** `active`, `disabled` or `expired`. A token that an account owns verifies only against it. */
export async function tokenStatus(send: Send, ownerId: string | null): Promise<unknown> {
  const path = ownerId ? accountVerifyPath(ownerId) : USER_VERIFY_PATH;
  return field((await send({ method: 'GET', path })).result, 'status');
}

export const listAccounts = (send: Send): Promise<Account[]> =>
  readAllPages(send, '/accounts', ACCOUNTS_PER_PAGE, (item) => ({
    id: idOf(item),
    name: textOf(item, 'name'),
  }));

export const listNamespaces = (send: Send, account: Account): Promise<Namespace[]> =>
  readAllPages(send, namespacesPath(account.id), NAMESPACES_PER_PAGE, (item) =>
    toNamespace(item, account),
  );

export async function findByTitle(api: Api, account: Account, title: string) {
  const namespaces = await listNamespaces(sendTo(api, account.id), account);
  return namespaces.find((namespace) => namespace.title === title);
}

/** The namespace as it is now. The Sidebar learns of a new title. */
export async function readNamespace(api: Api, known: Namespace): Promise<Namespace> {
  const { result } = await api.send(known.account.id, {
    method: 'GET',
    path: namespacePath(known),
  });
  const found = toNamespace(result, known.account);
  if (found.title !== known.title) api.noteNamespace('renamed', found);
  return found;
}

export function toNamespace(item: unknown, account: Account): Namespace {
  const jurisdiction = field(item, 'jurisdiction');
  return {
    id: idOf(item),
    title: textOf(item, 'title'),
    account,
    jurisdiction: typeof jurisdiction === 'string' ? jurisdiction : null,
    instant: field(item, 'mode') === 'instant',
    decodesPaths: field(item, 'supports_url_encoding') !== false,
  };
}

function textOf(item: unknown, name: string): string {
  const text = field(item, name);
  if (typeof text !== 'string') throw new KvError('bad-reply');
  return text;
}

function idOf(item: unknown): string {
  const id = textOf(item, 'id');
  if (!isCloudflareId(id)) throw new KvError('bad-reply');
  return id;
}

export async function readAllPages<Item extends { id: string }>(
  send: Send,
  path: string,
  perPage: number,
  parse: (item: unknown) => Item,
): Promise<Item[]> {
  const items = new Map<string, Item>();
  for (let page = 1; page <= MAX_PAGES; page++) {
    const query = formEncode({ page, per_page: perPage });
    const { result, info } = await send({ method: 'GET', path: `${path}?${query}` });
    if (!Array.isArray(result)) break;
    for (const item of result.map(parse)) items.set(item.id, item);
    const total = field(info, 'total_count');
    if (result.length < perPage || (typeof total === 'number' && page * perPage >= total)) {
      return [...items.values()];
    }
  }
  throw new KvError('bad-reply');
}

const NO_NAMESPACE = '0'.repeat(32);

/**
 * Whether a token may write to an account, or `null` if Cloudflare's answer does not say.
 * No read reveals that, so this sends a bulk write of no keys.
 */
export async function probeWriteAccess(
  send: Send,
  account: Account,
  namespaces: readonly Namespace[],
): Promise<boolean | null> {
  // An instant namespace bills its writes dearly, and may count an empty one.
  const id = namespaces.find(({ instant }) => !instant)?.id ?? NO_NAMESPACE;
  try {
    const path = `${namespacePath({ account, id })}/bulk`;
    await send({ method: 'PUT', path, body: '[]', once: true });
    return true;
  } catch (error) {
    if (isKind(error, 'namespace-missing', 'quota')) return true;
    return isKind(error, 'refused') ? false : null;
  }
}
