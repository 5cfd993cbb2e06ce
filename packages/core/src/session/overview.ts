import { extrasIn, type Extra } from '../cloudflare/extras';
import type { KvErrorKind } from '../model/kv-error';
import type { Account, Namespace } from '../model/namespace';
import { isWriteAssumed, type Identity, type Need } from './identity';
import { ACCESS_LEVELS, refusalOf, routesTo, strengthOf, type Access, type Route } from './routes';

/** Why no sign-in can serve a need. `credentialId` is the one that comes nearest. */
export type Obstacle = { kind: KvErrorKind; message: string; credentialId: string };

/** An account as the sidebar shows it: once, with the most that any sign-in can do there. */
export type AccountOverview = Account & {
  access: Access;
  obstacles: Record<Need, Obstacle | null>;
  /** Its write controls are shown although Cloudflare has yet to say that they will work. */
  writeAssumed: boolean;
  /** `null` until they have been listed once. */
  namespaces: readonly Namespace[] | null;
  /** Those that an earlier start knew, for use until then. */
  remembered: readonly Namespace[];
  /** Cloudflare has yet to name it: it is known only from an earlier start. */
  onlyRemembered: boolean;
  /** Its first check of write access is under way, so `access` may yet turn to `read`. */
  checking: boolean;
  /** The sign-in that comes nearest to writing here. */
  credentialId: string;
  /** Why they could not be loaded, where no obstacle says so. */
  problem: string | null;
  /** When a daily quota that was found spent resets, in milliseconds by Cloudflare's clock. */
  quotaResetsAt: number | null;
};

/** A sign-in as Settings shows it. It holds no secret. */
export type IdentityOverview = {
  id: string;
  kind: 'oauth' | 'token';
  accountNames: string[];
  /** The accounts whose KV it may read, as far as they have loaded. */
  accountIds: readonly string[];
  /** The most that it can do in any account. */
  access: Access;
  /** It could write nowhere, and so its replacement should not unless the user says so. */
  readOnly: boolean;
  /** The permissions beyond KV that a grant has. A token does not say. */
  extras: readonly Extra[];
  problem: string | null;
};

const bestAccess = (routes: Route[]) =>
  ACCESS_LEVELS[Math.max(...routes.map(strengthOf))] ?? 'none';

function describeAccount(identities: readonly Identity[], account: Account): AccountOverview {
  function obstacleTo(need: Need): Obstacle | null {
    const [route] = routesTo(identities, account.id, need);
    const refusal = route && refusalOf(route, need);
    if (!refusal) return null;
    const credentialId = route.identity.login.credential().id;
    return { kind: refusal.kind, message: refusal.message, credentialId };
  }

  const routes = routesTo(identities, account.id, 'read');
  const memberships = routes.map(({ membership }) => membership);
  const shown = memberships.find(({ namespaces }) => namespaces) ?? memberships[0];
  const obstacles = {
    read: obstacleTo('read'),
    write: obstacleTo('write'),
    manage: obstacleTo('manage'),
  };
  const writers = routes.filter((route) => !refusalOf(route, 'write'));
  return {
    ...(shown?.account ?? account),
    access: bestAccess(routes),
    obstacles,
    writeAssumed:
      writers.length > 0 && writers.every(({ membership }) => isWriteAssumed(membership)),
    namespaces: shown?.namespaces ?? null,
    remembered: memberships.flatMap(({ remembered }) => remembered),
    onlyRemembered: memberships.every(({ stage }) => stage === 'remembered'),
    checking:
      writers.length > 0 && writers.every(({ membership }) => membership.stage === 'checking'),
    credentialId: routesTo(identities, account.id, 'write')[0]!.identity.login.credential().id,
    problem: obstacles.read ? null : (shown?.error?.message ?? null),
    quotaResetsAt:
      Math.max(...memberships.map(({ overQuota }) => overQuota?.resetsAt ?? 0)) || null,
  };
}

export function describeAccounts(identities: readonly Identity[]): AccountOverview[] {
  const memberships = new Map(identities.flatMap((identity) => [...identity.memberships]));
  return [...memberships.values()].map(({ account }) => describeAccount(identities, account));
}

export function describeIdentity(identity: Identity): IdentityOverview {
  const { login, error } = identity;
  const { id, kind, canWrite, scopes } = login.credential();
  const memberships = [...identity.memberships.values()];
  const checked = memberships.filter(({ writeChecked }) => writeChecked);
  return {
    id,
    kind,
    accountNames: memberships.map(({ account }) => account.name),
    accountIds: memberships.flatMap(({ account, may }) => (may.read ? account.id : [])),
    access: login.isAlive()
      ? bestAccess(memberships.map((membership) => ({ identity, membership })))
      : 'signed-out',
    readOnly: !canWrite || (checked.length > 0 && !memberships.some(({ may }) => may.write)),
    extras: extrasIn(scopes),
    problem: (login.wrongAddress() ?? error)?.message ?? null,
  };
}
