import type { ApiRequest } from '../cloudflare/api';
import { listAccounts, listNamespaces, probeWriteAccess } from '../cloudflare/directory';
import { isKind, isPassingFault, recoverWith, toKvError, type KvError } from '../model/kv-error';
import type { Account, Namespace } from '../model/namespace';
import { unnamedAccount } from './check-token';
import type { Login } from './login';

/** To read keys, to change them, or to create, rename and delete namespaces. */
export type Need = 'read' | 'write' | 'manage';

/** What one credential can do in one account. */
export type Reach = {
  account: Account;
  /** As far as is known. A refusal takes one away, and loading the account gives it another try. */
  may: Record<Need, boolean>;
  /** Whether Cloudflare has answered for `may.write`. */
  writeChecked: boolean;
  /** `null` until they have been listed once. */
  namespaces: readonly Namespace[] | null;
  /** The namespaces that an earlier start knew here. They serve until the listing comes. */
  remembered: readonly Namespace[];
  /** `remembered` is known only from an earlier start. `checking` waits for its first write check. */
  stage: 'remembered' | 'named' | 'checking' | 'checked';
  /** Why the last load failed. What was loaded before it stays. */
  error: KvError | null;
  /** The call that last met a spent daily quota, and when that resets by Cloudflare's clock. */
  overQuota: { path: string; resetsAt: number } | null;
};

/** A signed-in credential and the accounts that it reaches, by account ID. */
export type Identity = { login: Login; reaches: Map<string, Reach>; error: KvError | null };

type LoadOptions = Pick<ApiRequest, 'signal' | 'once'>;

const ACCOUNTS_AT_ONCE = 6;

export const byTitle = (a: Namespace, b: Namespace) => {
  const [first, second] = [a.title.toLowerCase(), b.title.toLowerCase()];
  return first < second ? -1 : Number(first > second);
};

const sendingWith = (login: Login, options: LoadOptions): Login => ({
  ...login,
  send: (request) => login.send({ ...options, ...request }),
});

const unloadedReach = (account: Account): Reach => ({
  account,
  may: { read: true, write: false, manage: true },
  writeChecked: false,
  namespaces: null,
  remembered: [],
  stage: 'named',
  error: null,
  overQuota: null,
});

/** What it takes to reach a namespace before anything has been listed. It holds no secret. */
export type Shortcut = { namespace: Namespace; credentialId: string; mayWrite: boolean };

/** Takes an earlier start's word for an account, until Cloudflare has answered for it. */
export function addShortcut({ login, reaches }: Identity, { namespace, mayWrite }: Shortcut): void {
  const { account } = namespace;
  const reach: Reach = reaches.get(account.id) ?? {
    ...unloadedReach(account),
    stage: 'remembered',
  };
  if (reach.stage !== 'remembered') return;
  reach.may.write = mayWrite && login.credential().canWrite;
  reach.remembered = [...reach.remembered, namespace];
  reaches.set(account.id, reach);
}

async function accountsOf({ send, credential }: Login): Promise<Account[]> {
  const { typedAccountId } = credential();
  if (!typedAccountId) return listAccounts(send);
  const listed = await listAccounts(send).catch(recoverWith<Account[]>([], 'refused', 'rejected'));
  return listed.some(({ id }) => id === typedAccountId)
    ? listed
    : [...listed, unnamedAccount(typedAccountId)];
}

/** A check that gets no answer takes nothing away: a real write will show what is allowed. */
export async function checkWriteAccess(
  login: Login,
  reach: Reach,
  namespaces = reach.namespaces ?? [],
): Promise<void> {
  const { kind, canWrite } = login.credential();
  const isProbed = canWrite && kind === 'token';
  const answer = isProbed
    ? await probeWriteAccess(login.send, reach.account, namespaces)
    : canWrite;
  if (answer !== null || !reach.writeChecked) reach.may.write = answer ?? true;
  reach.writeChecked ||= answer !== null;
}

export const isWriteAssumed = ({ may, writeChecked, stage }: Reach) =>
  may.write && !writeChecked && stage === 'checked';

/** The first listing is passed to `onListed` at once, so that browsing waits for no write check. */
export async function loadReach(login: Login, reach: Reach, onListed = () => {}): Promise<void> {
  try {
    const namespaces = (await listNamespaces(login.send, reach.account)).sort(byTitle);
    const isFirst = reach.namespaces === null;
    if (isFirst) {
      // As after a check that gets no answer, a real write would show what is allowed.
      if (reach.remembered.length === 0) reach.may.write = login.credential().canWrite;
      Object.assign(reach, { namespaces, stage: 'checking', error: null });
      onListed();
    }
    if (!reach.may.write || !reach.writeChecked) await checkWriteAccess(login, reach, namespaces);
    Object.assign(reach.may, { read: true, manage: true });
    Object.assign(reach, { stage: 'checked', error: null }, !isFirst && { namespaces });
  } catch (error) {
    if (isKind(error, 'refused')) {
      reach.may.read = false;
      Object.assign(reach, { namespaces: reach.namespaces ?? [], error: null });
    } else reach.error = toKvError(error);
  }
}

async function forEachReach(identity: Identity, work: (reach: Reach) => Promise<void>) {
  const waiting = identity.reaches.values();
  const workInTurn = async () => {
    for (const reach of waiting) await work(reach);
  };
  await Promise.all(Array.from({ length: ACCOUNTS_AT_ONCE }, workInTurn));
}

/** Never throws: each failure is kept beside the identity or the account that it concerns. */
export async function loadIdentity(
  identity: Identity,
  onChange: () => void,
  options: LoadOptions = {},
): Promise<void> {
  const login = sendingWith(identity.login, options);
  try {
    const accounts = await accountsOf(login);
    identity.error = null;
    identity.reaches = new Map(
      accounts.map((account) => {
        const reach = identity.reaches.get(account.id) ?? unloadedReach(account);
        if (reach.stage === 'remembered') reach.stage = 'named';
        return [account.id, Object.assign(reach, { account })];
      }),
    );
  } catch (error) {
    identity.error = toKvError(error);
    return;
  } finally {
    onChange();
  }
  await forEachReach(identity, (reach) => loadReach(login, reach, onChange).then(onChange));
}

const mayPass = (error: KvError | null) =>
  isPassingFault(error) || isKind(error, 'offline', 'throttled', 'wrong-address');

const needsLoading = ({ login, error }: Identity) => mayPass(error) || !!login.wrongAddress();

/** Whether something is wrong or unknown that asking again may put right. */
export const isInDoubt = (identity: Identity) =>
  identity.login.isAlive() &&
  (needsLoading(identity) ||
    [...identity.reaches.values()].some((reach) => mayPass(reach.error) || isWriteAssumed(reach)));

/** Asks again, once, for only what is in doubt. */
export async function clearDoubts(identity: Identity, onChange: () => void): Promise<void> {
  const options = { once: true };
  if (needsLoading(identity)) return loadIdentity(identity, onChange, options);
  const login = sendingWith(identity.login, options);
  await forEachReach(identity, async (reach) => {
    if (mayPass(reach.error)) await loadReach(login, reach);
    else if (isWriteAssumed(reach)) await checkWriteAccess(login, reach);
  });
  onChange();
}
