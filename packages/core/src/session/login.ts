import type { Send } from '../cloudflare/api';
import type { Connection } from '../cloudflare/connection';
import { listAccounts, tokenStatus } from '../cloudflare/directory';
import { refreshGrant, revokeGrant, WRITE_SCOPE, type Grant } from '../cloudflare/oauth';
import { isKind, KvError, recoverWith, toKvError } from '../model/kv-error';
import { sharedWhileRunning } from '../time/promises';
import type { Credential, CredentialStore } from './credential-store';

export type Login = ReturnType<typeof createLogin>;

const REFRESH_AHEAD_MS = 30_000;

export function withGrant(credential: Credential, grant: Grant): Credential {
  const scopes = grant.scopes ?? credential.scopes;
  return {
    ...credential,
    ...grant,
    refreshToken: grant.refreshToken ?? credential.refreshToken,
    scopes,
    canWrite: scopes.includes(WRITE_SCOPE),
  };
}

/**
 * One credential in use: keeps it fresh, and tells "signed out" from "not allowed" and "not from
 * here".
 */
export function createLogin(
  connection: Connection,
  store: CredentialStore,
  stored: Credential,
  onChange: () => void,
) {
  let credential = stored;
  let alive = true;
  let forgotten = false;
  let wrongAddress: KvError | null = null;

  function die(): never {
    alive = false;
    onChange();
    throw new KvError('signed-out');
  }

  const isExpiring = () =>
    credential.expiresAt !== null &&
    connection.clock.now() > credential.expiresAt - REFRESH_AHEAD_MS;

  const renew = sharedWhileRunning(async (refreshToken: string) => {
    const grant = await refreshGrant(connection, refreshToken);
    if (!grant) die();
    credential = withGrant(credential, grant);
  });

  // A refresh kills the old refresh token, so the new one is on disk before anything uses it.
  const persist = sharedWhileRunning(async () => {
    const latest = credential;
    if (alive) await store.save(latest);
    stored = latest;
  });

  async function accessToken(): Promise<string> {
    if (alive && credential.refreshToken && isExpiring()) await renew(credential.refreshToken);
    else await renew.running();
    while (stored !== credential) await persist();
    if (!alive) throw new KvError('signed-out');
    return credential.accessToken;
  }

  const sendUnchecked: Send = (request) => connection.send(request, accessToken);

  const checkAlive = sharedWhileRunning(async () => {
    const check =
      credential.kind === 'token'
        ? tokenStatus(sendUnchecked, credential.ownerId).then((status) => status === 'active')
        : listAccounts(sendUnchecked).then(() => true);
    if (!(await check.catch(recoverWith(false, 'refused')))) die();
  });

  /** Throws `refused` only for a credential that is known to be alive. */
  const sendChecked: Send = async (request) => {
    let used: string | undefined;
    try {
      return await connection.send(request, async () => (used = await accessToken()));
    } catch (error) {
      if (!isKind(error, 'refused')) throw error;
      if (!credential.refreshToken) {
        await checkAlive();
        throw error;
      }
      if (used === credential.accessToken) await renew(credential.refreshToken);
      return sendUnchecked(request);
    }
  };

  function noteAddress(refusal: KvError | null): void {
    if (refusal?.message === wrongAddress?.message) return;
    wrongAddress = refusal;
    onChange();
  }

  const send: Send = async (request) => {
    try {
      const reply = await sendChecked(request);
      noteAddress(null);
      return reply;
    } catch (error) {
      if (isKind(error, 'wrong-address')) noteAddress(toKvError(error));
      else if (isKind(error, 'refused')) noteAddress(null);
      throw error;
    }
  };

  return {
    send,
    /** It notices a dead credential, and leaves a refused address to the other calls. */
    sendChecked,
    credential: () => credential,
    isAlive: () => alive,
    /** Cloudflare's refusal of this device's IP address, until a call gets past it. */
    wrongAddress: () => wrongAddress,

    /**
     * Checks again a token that Cloudflare had refused, since a disabled one can be enabled again.
     */
    async revive(): Promise<void> {
      if (alive || forgotten || credential.kind !== 'token') return;
      const asDead: Send = (request) =>
        connection.send(request, () => Promise.resolve(credential.accessToken));
      const status = await tokenStatus(asDead, credential.ownerId).catch(() => null);
      alive = status === 'active' && !forgotten;
    },

    /** Deletes the credential from the device. */
    async forget(): Promise<void> {
      alive = false;
      forgotten = true;
      await store.remove(credential.id);
    },

    /** Whether Cloudflare withdrew the grant. Only its owner can end a token. */
    async revoke(): Promise<boolean> {
      if (credential.kind === 'token') return false;
      await renew.running()?.catch(() => {});
      return revokeGrant(connection, credential).then(
        () => true,
        () => false,
      );
    },
  };
}
