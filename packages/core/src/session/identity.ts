import { listAccounts, listNamespaces } from '../cloudflare/directory';
import { probeWriteAccess } from '../cloudflare/write-probe';
import { isKind, recoverWith, toKvError, type KvError } from '../model/kv-error';
import type { Account, Namespace } from '../model/namespace';
import { unnamedAccount } from './check-token';
import type { Login } from './login';

/** What one credential can do in one account. */
export type Reach = {
  account: Account;
  access: 'write' | 'read' | 'none';
  /** `null` until they have been listed once. */
  namespaces: readonly Namespace[] | null;
  /** Why the last load failed. What was loaded before it stays. */
  error: KvError | null;
};

/** A signed-in credential and the accounts that it reaches, by account ID. */
export type Identity = { login: Login; reaches: Map<string, Reach>; error: KvError | null };

const ACCOUNTS_AT_ONCE = 6;

export const byTitle = (a: Namespace, b: Namespace) => {
  const [first, second] = [a.title.toLowerCase(), b.title.toLowerCase()];
  return first < second ? -1 : Number(first > second);
};

async function accountsOf({ send, credential }: Login): Promise<Account[]> {
  const { typedAccountId } = credential();
  if (!typedAccountId) return listAccounts(send);
  const listed = await listAccounts(send).catch(recoverWith<Account[]>([], 'refused', 'rejected'));
  return listed.some(({ id }) => id === typedAccountId)
    ? listed
    : [...listed, unnamedAccount(typedAccountId)];
}

async function canWrite(login: Login, reach: Reach, namespaces: Namespace[]): Promise<boolean> {
  const { kind, canWrite: permitted } = login.credential();
  if (!permitted || kind === 'oauth') return permitted;
  if (reach.access === 'write') return true;
  return (await probeWriteAccess(login.send, reach.account, namespaces[0]?.id)) ?? false;
}

export async function loadReach(login: Login, reach: Reach): Promise<void> {
  try {
    const namespaces = (await listNamespaces(login.send, reach.account)).sort(byTitle);
    const access = (await canWrite(login, reach, namespaces)) ? 'write' : 'read';
    Object.assign(reach, { namespaces, access, error: null });
  } catch (error) {
    if (isKind(error, 'refused')) {
      Object.assign(reach, { namespaces: [], access: 'none', error: null });
    } else reach.error = toKvError(error);
  }
}

/** Never throws: each failure is kept beside the identity or the account that it concerns. */
export async function loadIdentity(identity: Identity, onChange: () => void): Promise<void> {
  const { login } = identity;
  try {
    const accounts = await accountsOf(login);
    identity.error = null;
    identity.reaches = new Map(
      accounts.map((account) => {
        const known = identity.reaches.get(account.id);
        const fresh: Reach = { account, access: 'read', namespaces: null, error: null };
        return [account.id, known ? Object.assign(known, { account }) : fresh];
      }),
    );
  } catch (error) {
    identity.error = toKvError(error);
    return;
  } finally {
    onChange();
  }

  const waiting = identity.reaches.values();
  const loadInTurn = async () => {
    for (const reach of waiting) {
      await loadReach(login, reach);
      onChange();
    }
  };
  await Promise.all(Array.from({ length: ACCOUNTS_AT_ONCE }, loadInTurn));
}
