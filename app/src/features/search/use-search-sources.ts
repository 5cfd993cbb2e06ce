import type { Namespace, NameScope } from '@cloud-kv/core';
import { useMemo } from 'react';
import { useSession } from '../../state/session';
import { useLoading } from '../keys';
import type { Criteria } from './criteria';

export type SearchSources = ReturnType<typeof useSearchSources>;

/** The loaded keys that a search covers, what it cannot cover, and the way to load the rest. */
export function useSearchSources(home: Namespace | undefined, { everywhere, prefix }: Criteria) {
  const { accounts, identities } = useSession();
  const wanted = everywhere ? accounts.flatMap((it) => it.namespaces ?? []) : home ? [home] : [];
  const wantedScope: NameScope =
    prefix === '' ? { kind: 'branch', segments: [] } : { kind: 'prefix', prefix };
  const loading = useLoading(wanted, wantedScope);
  const { namespaces, scope, listings, unpaid } = loading;

  const sources = useMemo(
    () =>
      listings.map(({ keys }, at) => ({ namespace: namespaces[at]!, keys: keys.entries(scope) })),
    [listings, namespaces, scope],
  );
  const incomplete = listings.filter(({ keys }) => !keys.isComplete(scope)).length - unpaid.length;

  /** The accounts whose namespaces are not all known, and sign-ins that have named no account. */
  const unloaded = everywhere
    ? [
        ...accounts
          .filter(({ namespaces, problem }) => !namespaces || problem)
          .map(({ name, problem, obstacles }) => ({
            name,
            problem: obstacles.read?.message ?? problem,
          })),
        ...identities
          .filter(({ accountNames, problem }) => accountNames.length === 0 && problem)
          .map(({ problem }) => ({ name: "one sign-in's accounts", problem })),
      ]
    : [];

  return {
    ...loading,
    sources,
    /** How many of the namespaces have keys that Load All would bring. */
    incomplete: Math.max(0, incomplete),
    unloaded,
    /** Every key that the search is of is loaded. */
    isWhole: incomplete <= 0 && unpaid.length + unloaded.length === 0,
    opening: loading.starting || loading.busy,
  };
}
