import type { Identity } from './identity';

/** Accounts that no sign-in reaches any more, with every namespace that they were seen to have. */
export type GoneAccounts = { accountIds: ReadonlySet<string>; namespaceIds: ReadonlySet<string> };

export const reachesAccount = ({ memberships }: Identity, accountId: string) =>
  memberships.get(accountId)?.may.read ?? false;

/** Works out which accounts go with a sign-in, for all who hold something of theirs. */
export function createDepartures(identities: () => readonly Identity[]) {
  /** Namespace IDs by account. A deleted namespace stays, since its keys may still be held. */
  const seen = new Map<string, Set<string>>();
  const listeners = new Set<(gone: GoneAccounts) => void>();

  return {
    /** Returns a function that ends the subscription. */
    subscribe(listener: (gone: GoneAccounts) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Call it whenever accounts or namespaces have been loaded. */
    noteLoaded(): void {
      for (const [accountId, membership] of identities().flatMap((it) => [...it.memberships])) {
        const ids = seen.get(accountId) ?? new Set();
        for (const { id } of membership.namespaces ?? membership.remembered) ids.add(id);
        seen.set(accountId, ids);
      }
    },

    /**
     * Call it only when a sign-in has left: a refresh or a refusal must never end anyone's work.
     */
    announce(): void {
      const gone = [...seen].filter(([id]) => !identities().some((it) => reachesAccount(it, id)));
      if (gone.length === 0) return;
      const accountIds = new Set(gone.map(([id]) => id));
      const namespaceIds = new Set(gone.flatMap(([, ids]) => [...ids]));
      for (const id of accountIds) seen.delete(id);
      for (const listener of listeners) listener({ accountIds, namespaceIds });
    },
  };
}
