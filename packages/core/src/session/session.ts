import { proxy, ref } from 'valtio/vanilla';
import type { Connection } from '../cloudflare/connection';
import { exchangeCode, type AuthorisationCode } from '../cloudflare/oauth';
import { KvError } from '../model/kv-error';
import type { Account } from '../model/namespace';
import { withStore } from '../store/store';
import { throwIfCancelled } from '../time/clock';
import { sharedWhileRunning } from '../time/promises';
import { createUsage } from '../usage/usage';
import { checkToken, type NeedsAccountId, type PastedToken } from './check-token';
import { createCredentialStore, type Credential, type Secrets } from './credential-store';
import { createDepartures, reachesAccount } from './departures';
import { addShortcut, loadIdentity, type Identity, type Shortcut } from './identity';
import { createLogin, withGrant } from './login';
import {
  describeAccounts,
  describeIdentity,
  type AccountOverview,
  type IdentityOverview,
} from './overview';
import { createRechecks } from './rechecks';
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

type SignInOptions = {
  /** "Sign in again" names the dead identity that the new one takes the place of. */
  replaces?: string;
  /** Work in this account waits for the sign-in, so one that does not reach it is turned down. */
  mustReach?: Account;
  /** A sign-in that is cancelled leaves nothing behind. */
  signal?: AbortSignal;
};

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
  const departures = createDepartures(() => identities);
  const rechecks = createRechecks(connection, () => identities, publish);

  function publish(): void {
    state.identities = ref(identities.map(describeIdentity));
    state.accounts = ref(describeAccounts(identities));
    departures.noteLoaded();
    rechecks.schedule();
  }

  const findIdentity = (id: string) => identities.find(({ login }) => login.credential().id === id);

  const open = (credential: Credential): Identity => ({
    login: createLogin(connection, store, credential, publish),
    memberships: new Map(),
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
    departures.announce();
  }

  /** Loads a new identity, and throws if it is not to be kept. */
  async function vet(identity: Identity, options: SignInOptions, justListed?: Account[]) {
    const { replaces, mustReach, signal } = options;
    await loadIdentity(identity, () => {}, { signal, justListed });
    throwIfCancelled(signal);
    // Without its accounts there is no telling which of the old sign-in's would go.
    if (identity.error && (replaces || mustReach)) throw identity.error;
    if (mustReach && !reachesAccount(identity, mustReach.id)) {
      throw new KvError('no-access', `That sign-in has no KV access to ${mustReach.name}.`);
    }
  }

  async function add(credential: Credential, options: SignInOptions, justListed?: Account[]) {
    const added = open(credential);
    try {
      await vet(added, options, justListed);
      await store.save(added.login.credential());
    } catch (error) {
      void added.login.revoke();
      await added.login.forget().catch(() => {});
      throw error;
    }
    const superseded = identities.filter(({ login }) => {
      const { id, accessToken, typedAccountId } = login.credential();
      const twin =
        accessToken === credential.accessToken && typedAccountId === credential.typedAccountId;
      return twin || id === options.replaces;
    });
    identities = [...identities, added];
    await Promise.all(superseded.map(forget));
    publish();
    usage.retryRefused();
  }

  async function reload(identity: Identity): Promise<void> {
    await identity.login.revive();
    if (identity.login.isAlive()) await loadIdentity(identity, publish);
  }

  /** Loads every account and namespace again. Failures show in `state`; it never rejects. */
  const refresh = sharedWhileRunning(async () => {
    state.refreshing = true;
    await Promise.all(identities.map(reload));
    state.refreshing = false;
  });

  const api = withStore(createRoutedApi(connection, () => identities, publish));
  departures.subscribe(({ accountIds }) =>
    api.store.forget(({ account }) => accountIds.has(account.id)),
  );
  const usage = createUsage(api);
  departures.subscribe(({ accountIds }) => usage.forget(accountIds));

  return {
    state,
    api,
    usage,
    refresh,
    /** For when the device's network has changed: asks at once about whatever is in doubt. */
    recheck: rechecks.startOver,
    /**
     * Calls the listener when signing out, replacing a sign-in or closing the session takes
     * accounts away. Whatever was loaded from them must go, and nothing else.
     */
    onAccountsGone: departures.subscribe,

    /** Reads the stored credentials, with no network. Follow it with `refresh`. */
    async restore(): Promise<void> {
      const { credentials, damaged } = await store.load();
      identities = credentials.map(open);
      state.storageDamaged = damaged;
      publish();
    },

    /** Lets requests to these namespaces go out at once. Call it straight after `restore`. */
    takeShortcuts(shortcuts: readonly Shortcut[]): void {
      for (const shortcut of shortcuts) {
        const identity = findIdentity(shortcut.credentialId);
        if (identity) addShortcut(identity, shortcut);
      }
      publish();
    },

    async discardDamaged(): Promise<void> {
      await store.removeDamaged();
      state.storageDamaged = false;
    },

    async signInWithToken(
      given: PastedToken & SignInOptions & { readOnly?: boolean },
    ): Promise<{ kind: 'signed-in' } | NeedsAccountId> {
      const checked = await checkToken(connection, given, given.signal);
      if (checked.kind !== 'valid') return checked;
      const { accounts, kind: _, ...token } = checked;
      await add(
        { ...blankCredential('token'), ...token, canWrite: !given.readOnly },
        given,
        accounts,
      );
      return { kind: 'signed-in' };
    },

    async signInWithCode(given: AuthorisationCode & SignInOptions): Promise<void> {
      const grant = await exchangeCode(connection, given);
      if (!grant) throw new KvError('refused', 'Cloudflare did not accept the sign-in. Try again.');
      await add(withGrant(blankCredential('oauth'), grant), given);
    },

    /**
     * `revoked` is false where access is left to withdraw at Cloudflare, as a token's always is.
     */
    async signOut(id: string): Promise<{ revoked: boolean }> {
      const identity = findIdentity(id);
      if (!identity) return { revoked: false };
      await forget(identity);
      return { revoked: await identity.login.revoke() };
    },

    /** Ends the session and its connection. What is stored stays. */
    close(): void {
      identities = [];
      publish();
      departures.announce();
      connection.close();
    },
  };
}
