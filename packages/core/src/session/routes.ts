// Which credential serves an account, and what stands in the way where none can.

import { KvError } from '../model/kv-error';
import type { Identity, Need, Membership } from './identity';

/** One way to one account. */
export type Route = { identity: Identity; membership: Membership };

/** Weakest first. */
export const ACCESS_LEVELS = ['signed-out', 'none', 'read', 'write'] as const;
export type Access = (typeof ACCESS_LEVELS)[number];

function accessOf({ identity, membership: { may } }: Route): Access {
  if (!identity.login.isAlive()) return 'signed-out';
  if (!may.read) return 'none';
  return may.write ? 'write' : 'read';
}

export const strengthOf = (route: Route) => ACCESS_LEVELS.indexOf(accessOf(route));

/** The permission that a credential would lack even if Cloudflare took it. */
function lackOf({ membership: { may } }: Route, need: Need) {
  if (!may.read) return 'no-access';
  if (need !== 'read' && !may.write) return 'no-write-access';
  return may[need] ? null : 'no-namespace-access';
}

/** Why a route is not expected to serve a need, or `null`. */
export function refusalOf(route: Route, need: Need): KvError | null {
  const { login } = route.identity;
  if (!login.isAlive()) return new KvError('signed-out');
  const lack = lackOf(route, need);
  // Until an account has loaded, nothing is known of what is allowed there.
  const notLoaded = route.membership.namespaces ? null : route.membership.error;
  return login.wrongAddress() ?? (lack && (notLoaded ?? new KvError(lack)));
}

/**
 * The routes to an account, with the one nearest to serving the need first. A sign-in that has
 * the permission and only needs mending comes before one that works and lacks it.
 */
export function routesTo(identities: readonly Identity[], accountId: string, need: Need): Route[] {
  function distance(route: Route): number {
    const { login } = route.identity;
    const trouble = login.isAlive() ? Number(login.wrongAddress() !== null) : 2;
    return lackOf(route, need) ? 3 + trouble : trouble;
  }
  return identities
    .flatMap((identity) => {
      const membership = identity.memberships.get(accountId);
      return membership ? { identity, membership } : [];
    })
    .sort((a, b) => distance(a) - distance(b) || strengthOf(b) - strengthOf(a));
}
