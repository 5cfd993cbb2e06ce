import type { Api, ApiRequest } from '../cloudflare/api';
import type { Connection } from '../cloudflare/connection';
import { extrasIn, type Extra } from '../cloudflare/extras';
import { isKeyPath } from '../cloudflare/paths';
import type { Reply } from '../cloudflare/reply';
import { isKind, KvError, toKvError } from '../model/kv-error';
import { sleep } from '../time/clock';
import { byTitle, checkWriteAccess, loadMembership, type Identity, type Need } from './identity';
import { refusalOf, routesTo, type Route } from './routes';

/** A new namespace may answer "not found" for a moment. */
const SETTLING_MS = 15_000;
const SETTLING_RETRY_MS = 1000;
const DAY_MS = 86_400_000;

function needOf({ write, path }: ApiRequest): Need {
  if (!write) return 'read';
  return isKeyPath(path) ? 'write' : 'manage';
}

/** A read is always asked again. A write that is known to be refused is not sent. */
const isWorthTrying = ({ identity, membership: { may } }: Route, need: Need) =>
  identity.login.isAlive() && (need === 'read' || (may.write && may[need]));

/** Sends each request as its account's strongest credential, and learns from the answers. */
export function createRoutedApi(
  connection: Connection,
  identities: () => readonly Identity[],
  onChange: () => void,
): Api {
  const { clock, status, serverNow } = connection;
  const sendExtra = createExtraRoutes(identities);
  const createdAt = new Map<string, number>();
  const isSettling = (path: string) =>
    [...createdAt].some(([id, at]) => path.includes(id) && clock.now() - at < SETTLING_MS);

  function learnFromSuccess({ membership }: Route, { path, write }: ApiRequest): void {
    if (!isKeyPath(path)) return;
    // The same call goes through again, so the account has moved to a paid plan.
    const quotaLifted = membership.overQuota?.path === path;
    if (membership.may.read && !quotaLifted && (!write || membership.writeChecked)) return;
    membership.may.read = true;
    if (write) membership.writeChecked = true;
    if (quotaLifted) membership.overQuota = null;
    onChange();
  }

  async function learnFromRefusal({ identity: { login }, membership }: Route, need: Need) {
    // The role Editor may change keys but not namespaces, so that is asked separately.
    if (need === 'manage') await checkWriteAccess(login, membership);
    if (need === 'write') membership.writeChecked = true;
    membership.may[need] = false;
    onChange();
  }

  /** `null` where this credential cannot serve the request, and another may. */
  async function sendVia(route: Route, request: ApiRequest): Promise<Reply | null> {
    const { identity, membership } = route;
    try {
      const reply = await identity.login.send(request);
      learnFromSuccess(route, request);
      return reply;
    } catch (error) {
      if (isKind(error, 'refused') && !request.optional) {
        await learnFromRefusal(route, needOf(request));
        return null;
      }
      if (isKind(error, 'wrong-address')) return null;
      if (isKind(error, 'signed-out') && !identity.login.isAlive()) return null;
      if (isKind(error, 'quota')) {
        const resetsAt = (Math.floor(serverNow() / DAY_MS) + 1) * DAY_MS;
        membership.overQuota = { path: request.path, resetsAt };
        onChange();
      } else if (isKind(error, 'namespace-missing')) {
        if (isSettling(request.path)) {
          await sleep(clock, SETTLING_RETRY_MS, request.signal);
          return sendVia(route, request);
        }
        void loadMembership(identity.login, membership).then(onChange);
      }
      throw error;
    }
  }

  return {
    clock,
    status,
    serverNow,
    waitForRoom: connection.waitForRoom,

    async send(accountId, request) {
      if (request.extra) return sendExtra(accountId, request.extra, request);
      const need = needOf(request);
      const tried = new Set<Identity>();
      for (;;) {
        const routes = routesTo(identities(), accountId, need);
        const route = routes.find((it) => !tried.has(it.identity) && isWorthTrying(it, need));
        if (!route) {
          const refusal = routes.map((it) => refusalOf(it, need)).find((it) => it !== null);
          throw refusal ?? new KvError(routes.length > 0 ? 'refused' : 'signed-out');
        }
        tried.add(route.identity);
        const reply = await sendVia(route, request);
        if (reply) return reply;
      }
    },

    noteNamespace(change, namespace) {
      if (change === 'created') createdAt.set(namespace.id, clock.now());
      if (change === 'deleted') createdAt.delete(namespace.id);
      for (const { memberships } of identities()) {
        const membership = memberships.get(namespace.account.id);
        if (!membership?.namespaces || !membership.may.read) continue;
        const others = membership.namespaces.filter(({ id }) => id !== namespace.id);
        membership.namespaces =
          change === 'deleted' ? others : [...others, namespace].sort(byTitle);
      }
      onChange();
    },
  };
}

/** An OAuth grant lists its permissions, but a token has to be tried. */
function mayHave({ login }: Identity, extra: Extra): boolean {
  const { kind, scopes } = login.credential();
  return kind === 'token' || extrasIn(scopes).includes(extra);
}

/**
 * Sends a call that needs a permission beyond KV as whichever sign-in has it, which need not be
 * the account's strongest. A refusal leads only to a check that the sign-in is still alive.
 */
function createExtraRoutes(identities: () => readonly Identity[]) {
  /**
   * What each sign-in has last been seen to serve, so that 300 calls are not each refused first.
   */
  const served = new WeakMap<Identity, Set<string>>();

  return async function send(accountId: string, extra: Extra, request: ApiRequest): Promise<Reply> {
    const job = `${accountId} ${extra}`;
    const hasServed = (identity: Identity) => Number(served.get(identity)?.has(job) ?? false);
    const alive = routesTo(identities(), accountId, 'read')
      .map(({ identity }) => identity)
      .filter(({ login }) => login.isAlive())
      .sort((a, b) => hasServed(b) - hasServed(a));
    let refusal = new KvError(alive.length > 0 ? 'refused' : 'signed-out');

    for (const identity of alive.filter((it) => mayHave(it, extra))) {
      try {
        const reply = await identity.login.sendChecked(request);
        served.set(identity, (served.get(identity) ?? new Set<string>()).add(job));
        return reply;
      } catch (error) {
        if (!isKind(error, 'refused', 'wrong-address', 'signed-out')) throw error;
        served.get(identity)?.delete(job);
        if (!isKind(error, 'refused')) refusal = toKvError(error);
      }
    }
    throw refusal;
  };
}
