import { extrasIn, type Extra } from '../cloudflare/extras';
import type { Reply } from '../cloudflare/reply';
import type { ApiRequest } from '../cloudflare/request';
import { isKind, KvError, toKvError } from '../model/kv-error';
import type { Identity } from './identity';
import { routesTo } from './routes';

/** A grant says what it may do. A token has to be tried. */
function mayHave({ login }: Identity, extra: Extra): boolean {
  const { kind, scopes } = login.credential();
  return kind === 'token' || extrasIn(scopes).includes(extra);
}

/**
 * Sends a call that needs a permission beyond KV as whichever sign-in has it, which need not be
 * the account's strongest. Nothing is concluded about a sign-in from the answer.
 */
export function createExtraRoutes(identities: () => readonly Identity[]) {
  /** What each sign-in has last been seen to serve, so that 300 calls are not each refused first. */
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
        const reply = await identity.login.sendUnchecked(request);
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
