import type { Api } from '../cloudflare/api';
import type { Connection } from '../cloudflare/connection';
import { isKeyPath } from '../cloudflare/paths';
import type { Reply } from '../cloudflare/reply';
import type { ApiRequest } from '../cloudflare/request';
import { isKind, KvError } from '../model/kv-error';
import { sleep } from '../time/wait';
import { createExtraRoutes } from './extra-routes';
import { byTitle, checkWriteAccess, loadReach, type Identity, type Need } from './identity';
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
const isWorthTrying = ({ identity, reach: { may } }: Route, need: Need) =>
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

  function learnFromSuccess({ reach }: Route, { path, write }: ApiRequest): void {
    if (!isKeyPath(path)) return;
    // The same call goes through again, so the account has moved to a paid plan.
    const quotaLifted = reach.overQuota?.path === path;
    if (reach.may.read && !quotaLifted && (!write || reach.writeChecked)) return;
    reach.may.read = true;
    if (write) reach.writeChecked = true;
    if (quotaLifted) reach.overQuota = null;
    onChange();
  }

  async function learnFromRefusal({ identity: { login }, reach }: Route, need: Need) {
    // The role Editor may change keys but not namespaces, so that is asked separately.
    if (need === 'manage') await checkWriteAccess(login, reach);
    if (need === 'write') reach.writeChecked = true;
    reach.may[need] = false;
    onChange();
  }

  /** `null` where this credential cannot serve the request, and another may. */
  async function sendVia(route: Route, request: ApiRequest): Promise<Reply | null> {
    const { identity, reach } = route;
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
        reach.overQuota = { path: request.path, resetsAt };
        onChange();
      } else if (isKind(error, 'namespace-missing')) {
        if (isSettling(request.path)) {
          await sleep(clock, SETTLING_RETRY_MS, request.signal);
          return sendVia(route, request);
        }
        void loadReach(identity.login, reach).then(onChange);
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
      for (const { reaches } of identities()) {
        const reach = reaches.get(namespace.account.id);
        if (!reach?.namespaces || !reach.may.read) continue;
        const others = reach.namespaces.filter(({ id }) => id !== namespace.id);
        reach.namespaces = change === 'deleted' ? others : [...others, namespace].sort(byTitle);
      }
      onChange();
    },
  };
}
