import type { Send } from '../cloudflare/api';
import type { Connection } from '../cloudflare/connection';
import { listAccounts, tokenStatus } from '../cloudflare/directory';
import { refreshGrant, revokeGrant, WRITE_SCOPE, type Grant } from '../cloudflare/oauth';
import { isKind, KvError, recoverWith } from '../model/kv-error';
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

/** Calls that arrive while `task` runs share its result. */
function oneAtATime<T>(task: () => Promise<T>): () => Promise<T> {
  let running: Promise<T> | null = null;
  return () => (running ??= task().finally(() => (running = null)));
}

/** One credential in use: keeps it fresh, and tells "signed out" from "not allowed". */
export function createLogin(
  connection: Connection,
  store: CredentialStore,
  stored: Credential,
  onDeath: () => void,
) {
  let credential = stored;
  let alive = true;
  let renewal: Promise<void> | null = null;

  function die(): never {
    alive = false;
    onDeath();
    throw new KvError('signed-out');
  }

  const isExpiring = () =>
    credential.expiresAt !== null &&
    connection.clock.now() > credential.expiresAt - REFRESH_AHEAD_MS;

  async function rotate(refreshToken: string): Promise<void> {
    const grant = await refreshGrant(connection, refreshToken);
    if (!grant) die();
    credential = withGrant(credential, grant);
  }

  // A refresh kills the old refresh token, so the new one is on disk before anything uses it.
  const persist = oneAtATime(async () => {
    const latest = credential;
    if (alive) await store.save(latest);
    stored = latest;
  });

  function renew(refreshToken: string): Promise<void> {
    return (renewal ??= rotate(refreshToken).finally(() => (renewal = null)));
  }

  async function accessToken(): Promise<string> {
    if (alive && credential.refreshToken && isExpiring()) await renew(credential.refreshToken);
    else await renewal;
    while (stored !== credential) await persist();
    if (!alive) throw new KvError('signed-out');
    return credential.accessToken;
  }

  const sendUnchecked: Send = (request) => connection.send(request, accessToken);

  const checkAlive = oneAtATime(async () => {
    const check =
      credential.kind === 'token'
        ? tokenStatus(sendUnchecked, credential.ownerId).then((status) => status === 'active')
        : listAccounts(sendUnchecked).then(() => true);
    if (!(await check.catch(recoverWith(false, 'refused')))) die();
  });

  /** Throws `refused` only for a credential that is known to be alive. */
  const send: Send = async (request) => {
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

  return {
    send,
    credential: () => credential,
    isAlive: () => alive,

    /** Deletes the credential from the device. */
    async forget(): Promise<void> {
      alive = false;
      await store.remove(credential.id);
    },

    /** Whether Cloudflare withdrew the grant. */
    async revoke(): Promise<boolean> {
      await renewal?.catch(() => {});
      return revokeGrant(connection, credential).then(
        () => true,
        () => false,
      );
    },
  };
}
