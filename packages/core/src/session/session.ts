import { proxy, ref } from 'valtio/vanilla';
import { subscribeKey } from 'valtio/vanilla/utils';
import type { Connection } from '../cloudflare/connection';
import { exchangeCode, type AuthorisationCode } from '../cloudflare/oauth';
import { KvError } from '../model/kv-error';
import { withStore } from '../store/store';
import { checkToken, type NeedsAccountId, type TokenSignIn } from './check-token';
import { createCredentialStore, type Credential, type Secrets } from './credential-store';
import { loadIdentity, type Identity } from './identity';
import { createLogin, withGrant } from './login';
import {
  describeAccount,
  describeIdentity,
  strongestRoutes,
  type AccountOverview,
  type IdentityOverview,
} from './overview';
import { createRoutedApi } from './routed-api';

export type SessionState = {
  identities: readonly IdentityOverview[];
  accounts: readonly AccountOverview[];
  refreshing: boolean;
  /** A stored sign-in could not be read. */
  storageDamaged: boolean;
};

export type Session = ReturnType<typeof createSession>;

type SessionOptions = { connection: Connection; secrets: Secrets; newId: () => string };

/** "Sign in again" names the dead identity that the new one takes the place of. */
type Replacing = { replaces?: string };

/** Everyone who is signed in, and all the accounts that they reach together. */
export function createSession({ connection, secrets, newId }: SessionOptions) {
  const store = createCredentialStore(secrets);
  const state = proxy<SessionState>({
    identities: [],
    accounts: [],
    refreshing: false,
    storageDamaged: false,
  });
  let identities: Identity[] = [];
  let refreshing: Promise<void> | null = null;

  function publish(): void {
    state.identities = ref(identities.map(describeIdentity));
    state.accounts = ref([...strongestRoutes(identities).values()].map(describeAccount));
  }

  const open = (credential: Credential): Identity => ({
    login: createLogin(connection, store, credential, publish),
    reaches: new Map(),
    error: null,
  });

  const blankCredential = (kind: Credential['kind']): Credential => ({
    version: 1,
    id: newId(),
    kind,
    accessToken: '',
    refreshToken: null,
    expiresAt: null,
    scopes: [],
    canWrite: false,
    ownerId: null,
    typedAccountId: null,
  });

  async function forget(identity: Identity): Promise<void> {
    try {
      await identity.login.forget();
      identities = identities.filter((other) => other !== identity);
    } finally {
      publish();
    }
  }

  async function add(credential: Credential, replaces: string | undefined): Promise<void> {
    await store.save(credential);
    const added = open(credential);
    await loadIdentity(added, () => {});
    const superseded = identities.filter(({ login }) => {
      const { id, accessToken, typedAccountId } = login.credential();
      const twin =
        accessToken === credential.accessToken && typedAccountId === credential.typedAccountId;
      return twin || id === replaces;
    });
    identities = [...identities, added];
    await Promise.all(superseded.map(forget));
    publish();
  }

  /** Loads every account and namespace again. Failures show in `state`; it never rejects. */
  function refresh(): Promise<void> {
    state.refreshing = true;
    const alive = identities.filter(({ login }) => login.isAlive());
    refreshing ??= Promise.all(alive.map((identity) => loadIdentity(identity, publish))).then(
      () => {
        refreshing = null;
        state.refreshing = false;
      },
    );
    return refreshing;
  }

  subscribeKey(connection.status, 'online', (online) => {
    const incomplete = [...state.identities, ...state.accounts].some(({ problem }) => problem);
    if (online && incomplete) void refresh();
  });

  return {
    state,
    api: withStore(createRoutedApi(connection, () => identities, publish)),
    refresh,

    /** Reads the stored credentials, with no network. Follow it with `refresh`. */
    async restore(): Promise<void> {
      const { credentials, damaged } = await store.load();
      identities = credentials.map(open);
      state.storageDamaged = damaged;
      publish();
    },

    async discardDamaged(): Promise<void> {
      await store.removeDamaged();
      state.storageDamaged = false;
    },

    async signInWithToken(
      pasted: TokenSignIn & Replacing,
    ): Promise<{ kind: 'signed-in' } | NeedsAccountId> {
      const checked = await checkToken(connection, pasted);
      if (checked.kind !== 'valid') return checked;
      const canWrite = !pasted.readOnly;
      await add(
        { ...blankCredential('token'), ...checked, kind: 'token', canWrite },
        pasted.replaces,
      );
      return { kind: 'signed-in' };
    },

    async signInWithCode(given: AuthorisationCode & Replacing): Promise<void> {
      const grant = await exchangeCode(connection, given);
      if (!grant) throw new KvError('refused', 'Cloudflare did not accept the sign-in. Try again.');
      await add(withGrant(blankCredential('oauth'), grant), given.replaces);
    },

    /** `revoked` is false where access is left to withdraw at Cloudflare, as a token's always is. */
    async signOut(id: string): Promise<{ revoked: boolean }> {
      const identity = identities.find(({ login }) => login.credential().id === id);
      if (!identity) return { revoked: false };
      await forget(identity);
      const { login } = identity;
      return { revoked: login.credential().kind === 'oauth' && (await login.revoke()) };
    },
  };
}
