import type { Send } from '../cloudflare/api';
import type { Connection } from '../cloudflare/connection';
import { listAccounts, listNamespaces, tokenStatus } from '../cloudflare/directory';
import { isKind, KvError, recoverWith, refuse, toKvError } from '../model/kv-error';
import { isCloudflareId, type Account } from '../model/namespace';
import { inBackground } from '../time/promises';

export type PastedToken = { token: string; accountId?: string };

/**
 * The token lists no account, so the user must name one.
 * Unless Cloudflare `recognised` it, it is more likely mistyped than an account's.
 */
export type NeedsAccountId = { kind: 'needs-account-id'; recognised: boolean };

type ValidToken = {
  kind: 'valid';
  accessToken: string;
  ownerId: string | null;
  typedAccountId: string | null;
  accounts: Account[];
};

const MAY_BELONG_TO_ACCOUNT = /^(cfat_.+|(?!cfut_)[\w-]{40})$/;

/** Cloudflare tells such a token nothing of its account, not even the name. */
export const unnamedAccount = (id: string): Account => ({ id, name: `Account ${id.slice(0, 8)}` });

function cleanToken(pasted: string): string {
  const token = pasted.trim().replace(/^Bearer\s+/i, '');
  refuse(token === '' ? 'Paste an API token' : null);
  refuse(
    token.startsWith('cfk_')
      ? 'That is your Global API Key, which can do anything. Create a scoped API token instead.'
      : null,
  );
  if (!/^[!-~]+$/.test(token)) throw rejection('it holds a space or another stray character');
  return token;
}

/** Takes the dashboard's address too, which is where people find the ID. */
function cleanAccountId(typed: string): string | null {
  if (typed.trim() === '') return null;
  const id = typed
    .toLowerCase()
    .split(/[\s/?#]/)
    .find(isCloudflareId);
  if (!id) throw new KvError('bad-account', 'An account ID is 32 hexadecimal characters');
  return id;
}

const rejection = (cause: string) =>
  new KvError('token-rejected', `${new KvError('token-rejected').message}: ${cause}`);

/** `false` where Cloudflare refuses the call; throws for a token that it knows and has ended. */
async function verifies(send: Send, ownerId: string | null): Promise<boolean> {
  const status = await tokenStatus(send, ownerId).catch(recoverWith(null, 'refused', 'rejected'));
  if (status === 'expired') throw rejection('it has expired');
  if (status !== null && status !== 'active') throw rejection('it is disabled');
  return status === 'active';
}

/** `null` where Cloudflare gives no sign of knowing the token. */
const visibleAccounts = (send: Send): Promise<Account[] | null> =>
  listAccounts(send).catch((error: unknown) => {
    if (!isKind(error, 'refused', 'rejected')) throw error;
    return isKind(error, 'rejected') || toKvError(error).forbidden ? [] : null;
  });

/** Finds out whether a pasted token works, and whether a user or an account owns it. */
export async function checkToken(
  connection: Connection,
  pasted: PastedToken,
  signal?: AbortSignal,
): Promise<ValidToken | NeedsAccountId> {
  const accessToken = cleanToken(pasted.token);
  const typedAccountId = cleanAccountId(pasted.accountId ?? '');
  const send: Send = (request) =>
    connection.send({ ...request, signal }, () => Promise.resolve(accessToken));

  const listing = inBackground(visibleAccounts(send));
  const ownedByUser = await verifies(send, null);
  const listed = await listing;
  const accountId = listed?.[0]?.id ?? typedAccountId;
  if (!accountId) {
    const recognised = ownedByUser || listed !== null;
    if (!recognised && !MAY_BELONG_TO_ACCOUNT.test(accessToken))
      throw new KvError('token-rejected');
    return { kind: 'needs-account-id', recognised };
  }
  if (!ownedByUser && !(await verifies(send, accountId))) throw new KvError('token-rejected');

  const typed = accountId === typedAccountId;
  if (typed) {
    const reachable = await listNamespaces(send, unnamedAccount(accountId)).catch(
      recoverWith(null, 'refused'),
    );
    if (!reachable) throw new KvError('bad-account');
  }
  return {
    kind: 'valid',
    accessToken,
    ownerId: ownedByUser ? null : accountId,
    typedAccountId: typed ? accountId : null,
    accounts: listed ?? [],
  };
}
