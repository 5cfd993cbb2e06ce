import type { Account, Namespace } from '../model/namespace';
import type { Identity, Reach } from './identity';

/** Weakest first. */
const ACCESS_LEVELS = ['signed-out', 'none', 'read', 'write'] as const;
export type Access = (typeof ACCESS_LEVELS)[number];

/** An account as the sidebar shows it: once, through its strongest credential. */
export type AccountOverview = Account & {
  credentialId: string;
  access: Access;
  /** `null` until they have been listed once. */
  namespaces: readonly Namespace[] | null;
  problem: string | null;
};

/** A sign-in as Settings shows it. It holds no secret. */
export type IdentityOverview = {
  id: string;
  kind: 'oauth' | 'token';
  accountNames: string[];
  /** The most that it can do in any account. */
  access: Access;
  problem: string | null;
};

export type Route = { identity: Identity; reach: Reach; access: Access };

const strength = (access: Access) => ACCESS_LEVELS.indexOf(access);

const routesOf = (identity: Identity): Route[] =>
  [...identity.reaches.values()].map((reach) => ({
    identity,
    reach,
    access: identity.login.isAlive() ? reach.access : 'signed-out',
  }));

/** By account ID, the credential to use. */
export function strongestRoutes(identities: readonly Identity[]): Map<string, Route> {
  const strongest = new Map<string, Route>();
  for (const route of identities.flatMap(routesOf)) {
    const rival = strongest.get(route.reach.account.id);
    if (!rival || strength(route.access) > strength(rival.access)) {
      strongest.set(route.reach.account.id, route);
    }
  }
  return strongest;
}

export const describeAccount = ({ identity, reach, access }: Route): AccountOverview => ({
  ...reach.account,
  credentialId: identity.login.credential().id,
  access,
  namespaces: reach.namespaces,
  problem: reach.error?.message ?? null,
});

export function describeIdentity(identity: Identity): IdentityOverview {
  const { id, kind } = identity.login.credential();
  const routes = routesOf(identity);
  const best = ACCESS_LEVELS[Math.max(...routes.map(({ access }) => strength(access)))] ?? 'none';
  return {
    id,
    kind,
    accountNames: routes.map(({ reach }) => reach.account.name),
    access: identity.login.isAlive() ? best : 'signed-out',
    problem: identity.error?.message ?? null,
  };
}
