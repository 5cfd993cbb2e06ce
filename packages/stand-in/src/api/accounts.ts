import { statusAt } from '../store/credential';
import type { Call, UserCall } from './call';
import { ApiError, success } from './envelope';
import { numberedPage } from './numbered-page';

/** A user token verifies under `/user`, and an account-owned one only under its account. */
export function verifyToken(call: Call, token: string, accountId: string | null) {
  const credential = call.credentials.get(token);
  const belongsHere =
    accountId === null
      ? credential?.kind === 'user'
      : credential?.kind === 'account' &&
        [...credential.rights.keys()].some(({ id }) => id === accountId);
  if (!credential || !belongsHere || credential.status === 'revoked') {
    throw new ApiError(call.switches.refusalStatus, 1000, 'Invalid API Token');
  }
  const { id, expiresAt } = credential;
  return success({
    id,
    status: statusAt(credential, call.clock.now()),
    expires_on: expiresAt === null ? undefined : new Date(expiresAt).toISOString(),
  });
}

export function listAccounts({ credential, query, switches }: UserCall) {
  if (credential.accountList === 'refused') {
    throw new ApiError(switches.refusalStatus, 9109, 'Unauthorized to access requested resource');
  }
  const visible = credential.accountList === 'listed' ? [...credential.rights.keys()] : [];
  const accounts = visible.map(({ id, name }) => ({ id, name, type: 'standard' }));
  return numberedPage(accounts, query, [5, 50]);
}
