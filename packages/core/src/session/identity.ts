import type { ApiRequest } from '../cloudflare/api';
import { listAccounts, listNamespaces, probeWriteAccess } from '../cloudflare/directory';
import { isKind, isPassingFault, recoverWith, toKvError, type KvError } from '../model/kv-error';
import type { Account, Namespace } from '../model/namespace';
import { eachAtOnce } from '../time/promises';
import { unnamedAccount } from './check-token';
import type { Login } from './login';

/** To read keys, to change them, or to create, rename and delete namespaces. */
export type Need = 'read' | 'write' | 'manage';

/** What one credential can do in one account. */
export type Membership = {
  account: Account;
  /** As far as is known. A refusal takes one away, and loading the account gives it another try. */
  may: Record<Need, boolean>;
  /** Whether Cloudflare has answered for `may.write`. */
  writeChecked: boolean;
  /** `null` until they have been listed once. */
  namespaces: readonly Namespace[] | null;
  /** The namespaces that an earlier start knew here. They serve until the listing comes. */
  remembered: readonly Namespace[];
  /**
   * `remembered` is known only from an earlier start. `checking` waits for its first write check.
   */
  stage: 'remembered' | 'named' | 'checking' | 'checked';
  /** Why the last load failed. What was loaded before it stays. */
  error: KvError | null;
  /** The call that last met a spent daily quota, and when that resets by Cloudflare's clock. */
  overQuota: { path: string; resetsAt: number } | null;
};

/** A signed-in credential and the accounts that it reaches, by account ID. */
export type Identity = {
  login: Login;
  memberships: Map<string, Membership>;
  error: KvError | null;
};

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

const unloadedMembership = (account: Account): Membership => ({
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

/** Uses what an earlier start of the app knew of an account, until Cloudflare has answered. */
export function addShortcut(
  { login, memberships }: Identity,
  { namespace, mayWrite }: Shortcut,
): void {
  const { account } = namespace;
  const membership: Membership = memberships.get(account.id) ?? {
    ...unloadedMembership(account),
    stage: 'remembered',
  };
  if (membership.stage !== 'remembered') return;
  membership.may.write = mayWrite && login.credential().canWrite;
  membership.remembered = [...membership.remembered, namespace];
  memberships.set(account.id, membership);
}

async function accountsOf({ send, credential }: Login, justListed?: Account[]): Promise<Account[]> {
  const { typedAccountId } = credential();
  if (!typedAccountId) return justListed ?? listAccounts(send);
  const listed =
    justListed ??
    (await listAccounts(send).catch(recoverWith<Account[]>([], 'refused', 'rejected')));
  return listed.some(({ id }) => id === typedAccountId)
    ? listed
    : [...listed, unnamedAccount(typedAccountId)];
}

/** A check that gets no answer takes nothing away: a real write will show what is allowed. */
export async function checkWriteAccess(
  login: Login,
  membership: Membership,
  namespaces = membership.namespaces ?? [],
): Promise<void> {
  const { kind, canWrite } = login.credential();
  const isProbed = canWrite && kind === 'token';
  const answer = isProbed
    ? await probeWriteAccess(login.send, membership.account, namespaces)
    : canWrite;
  if (answer !== null || !membership.writeChecked) membership.may.write = answer ?? true;
  membership.writeChecked ||= answer !== null;
}

export const isWriteAssumed = ({ may, writeChecked, stage }: Membership) =>
  may.write && !writeChecked && stage === 'checked';

/** The first listing is passed to `onListed` at once, so that browsing waits for no write check. */
export async function loadMembership(
  login: Login,
  membership: Membership,
  onListed = () => {},
): Promise<void> {
  try {
    const namespaces = (await listNamespaces(login.send, membership.account)).sort(byTitle);
    const isFirst = membership.namespaces === null;
    if (isFirst) {
      // As after a check that gets no answer, a real write would show what is allowed.
      if (membership.remembered.length === 0) membership.may.write = login.credential().canWrite;
      Object.assign(membership, { namespaces, stage: 'checking', error: null });
      onListed();
    }
    if (!membership.may.write || !membership.writeChecked)
      await checkWriteAccess(login, membership, namespaces);
    Object.assign(membership.may, { read: true, manage: true });
    Object.assign(membership, { stage: 'checked', error: null }, !isFirst && { namespaces });
  } catch (error) {
    if (isKind(error, 'refused')) {
      membership.may.read = false;
      Object.assign(membership, { namespaces: membership.namespaces ?? [], error: null });
    } else membership.error = toKvError(error);
  }
}

const forEachMembership = (identity: Identity, work: (membership: Membership) => Promise<void>) =>
  eachAtOnce([...identity.memberships.values()], ACCOUNTS_AT_ONCE, work);

/** Never throws: each failure is kept beside the identity or the account that it concerns. */
export async function loadIdentity(
  identity: Identity,
  onChange: () => void,
  { justListed, ...options }: LoadOptions & { justListed?: Account[] } = {},
): Promise<void> {
  const login = sendingWith(identity.login, options);
  try {
    const accounts = await accountsOf(login, justListed);
    identity.error = null;
    identity.memberships = new Map(
      accounts.map((account) => {
        const membership = identity.memberships.get(account.id) ?? unloadedMembership(account);
        if (membership.stage === 'remembered') membership.stage = 'named';
        return [account.id, Object.assign(membership, { account })];
      }),
    );
  } catch (error) {
    identity.error = toKvError(error);
    return;
  } finally {
    onChange();
  }
  await forEachMembership(identity, (membership) =>
    loadMembership(login, membership, onChange).then(onChange),
  );
}

const mayPass = (error: KvError | null) =>
  isPassingFault(error) || isKind(error, 'offline', 'throttled', 'wrong-address');

const needsLoading = ({ login, error }: Identity) => mayPass(error) || !!login.wrongAddress();

/** Whether something is wrong or unknown that asking again may put right. */
export const needsRecheck = (identity: Identity) =>
  identity.login.isAlive() &&
  (needsLoading(identity) ||
    [...identity.memberships.values()].some(
      (membership) => mayPass(membership.error) || isWriteAssumed(membership),
    ));

/** Asks again, once, for only what is in doubt. */
export async function recheckIdentity(identity: Identity, onChange: () => void): Promise<void> {
  const options = { once: true };
  if (needsLoading(identity)) return loadIdentity(identity, onChange, options);
  const login = sendingWith(identity.login, options);
  await forEachMembership(identity, async (membership) => {
    if (mayPass(membership.error)) await loadMembership(login, membership);
    else if (isWriteAssumed(membership)) await checkWriteAccess(login, membership);
  });
  onChange();
}
