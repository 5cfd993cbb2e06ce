// The permissions beyond KV, and the replies to the calls that need them. Each is optional, so
// whatever becomes of such a call concerns that call alone.

import { isKind, KvError, withDetail } from '../model/kv-error';
import type { HttpReply } from './http';
import { GRAPHQL_PATH } from './paths';
import { field, MAX_QUOTE_LENGTH, openReply, parseJsonBody, type Reply } from './reply';

/** Each one's name in the dashboard, its key in the token form, and its OAuth scope. */
export const EXTRAS = {
  workers: {
    name: 'Workers Scripts Read',
    formKey: 'workers_scripts',
    scope: 'workers-scripts.read',
  },
  pages: { name: 'Pages Read', formKey: 'page', scope: 'page.read' },
  analytics: {
    name: 'Account Analytics Read',
    formKey: 'account_analytics',
    scope: 'account-analytics.read',
  },
};

export type Extra = keyof typeof EXTRAS;

export const extrasIn = (scopes: readonly string[]) =>
  (Object.keys(EXTRAS) as Extra[]).filter((extra) => scopes.includes(EXTRAS[extra].scope));

// GraphQL's errors have no codes, and may come with any status.
const REFUSED = /not authorized|unauthorized|does not have access|authentication error/i;
const THROTTLED = /rate limit|quota exceeded/i;
const BUSY = /try again later/i;

function queryError(status: number, said: string): KvError {
  if (status === 429 || THROTTLED.test(said)) return new KvError('throttled');
  if (status >= 500 || BUSY.test(said)) return new KvError('server');
  if (status === 401 || status === 403 || REFUSED.test(said)) return new KvError('refused');
  return withDetail('rejected', said && `It said: ${said.slice(0, MAX_QUOTE_LENGTH)}`);
}

/** Data that comes beside an error is incomplete, and would read as zeros. */
function openQueryReply(reply: HttpReply, body: unknown): Reply {
  const listed = field(body, 'errors');
  const errors: unknown[] = Array.isArray(listed) ? listed : [];
  const result = field(body, 'data');
  if (reply.status === 200 && errors.length === 0 && result) return { ...reply, result };
  const said = errors.map((error) => field(error, 'message'));
  throw queryError(reply.status, said.filter((it) => typeof it === 'string').join(' '));
}

/**
 * A query's `result` is its data. What stops a query before it runs comes in the usual envelope.
 */
export function openExtraReply(reply: HttpReply, path: string): Reply {
  const body = path === GRAPHQL_PATH ? parseJsonBody(reply) : undefined;
  if (field(body, 'data') !== undefined) return openQueryReply(reply, body);
  try {
    return openReply(reply, false);
  } catch (error) {
    if (isKind(error, 'refused', 'wrong-address', 'throttled', 'bad-reply', 'rejected'))
      throw error;
    // Other products give KV's error codes other meanings.
    throw new KvError(reply.status >= 500 || isKind(error, 'server') ? 'server' : 'rejected');
  }
}
