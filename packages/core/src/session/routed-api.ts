import type { Api } from '../cloudflare/api';
import type { Connection } from '../cloudflare/connection';
import { isKind, KvError } from '../model/kv-error';
import { sleep } from '../time/wait';
import { byTitle, loadReach, type Identity } from './identity';
import { strongestRoutes, type Route } from './overview';

/** A new namespace may answer "not found" for a moment. */
const SETTLING_MS = 15_000;
const SETTLING_RETRY_MS = 1000;

/** Sends each request as its account's strongest credential, and learns from refusals. */
export function createRoutedApi(
  connection: Connection,
  identities: () => readonly Identity[],
  onChange: () => void,
): Api {
  const { clock, status, serverNow } = connection;
  const createdAt = new Map<string, number>();
  const isSettling = (path: string) =>
    [...createdAt].some(([id, at]) => path.includes(id) && clock.now() - at < SETTLING_MS);

  function pickRoute(accountId: string, writes: boolean): Route {
    const route = strongestRoutes(identities()).get(accountId);
    if (!route || route.access === 'signed-out') throw new KvError('signed-out');
    if (route.access === 'none') throw new KvError('no-access');
    if (writes && route.access === 'read') throw new KvError('no-write-access');
    return route;
  }

  return {
    clock,
    status,
    serverNow,
    waitForRoom: connection.waitForRoom,

    async send(accountId, request) {
      // Each refusal weakens one credential, so this ends with an answer or with none left.
      for (;;) {
        const { identity, reach } = pickRoute(accountId, request.write !== undefined);
        try {
          return await identity.login.send(request);
        } catch (error) {
          if (isKind(error, 'refused') && !request.optional) {
            reach.access = request.write && reach.access !== 'none' ? 'read' : 'none';
            onChange();
          } else if (isKind(error, 'namespace-missing')) {
            if (!isSettling(request.path)) {
              void loadReach(identity.login, reach).then(onChange);
              throw error;
            }
            await sleep(clock, SETTLING_RETRY_MS, request.signal);
          } else if (!isKind(error, 'signed-out') || identity.login.isAlive()) throw error;
        }
      }
    },

    noteNamespace(change, namespace) {
      if (change === 'created') createdAt.set(namespace.id, clock.now());
      if (change === 'deleted') createdAt.delete(namespace.id);
      for (const { reaches } of identities()) {
        const reach = reaches.get(namespace.account.id);
        if (!reach?.namespaces || reach.access === 'none') continue;
        const others = reach.namespaces.filter(({ id }) => id !== namespace.id);
        reach.namespaces = change === 'deleted' ? others : [...others, namespace].sort(byTitle);
      }
      onChange();
    },
  };
}
