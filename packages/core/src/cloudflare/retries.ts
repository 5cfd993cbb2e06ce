// How the layers of retry add up. Each deals with failures of its own, so they seldom multiply.
//
// 1. The connection (this file) repeats a read after a server error or a lost reply: 3 tries for a
//    tap, and 5 for a job. It repeats any call after a 429: 4 times, and 10 times where Cloudflare
//    says how long to wait. It never repeats a write that may have been applied.
// 2. The session (`login.ts`, `routed-api.ts`) repeats a refused call once with a renewed token,
//    and then tries each other sign-in once. For 15 seconds it repeats a call to a new namespace.
// 3. The reader (`reader.ts`) reads a key up to 5 times if it changes meanwhile. It does not
//    repeat a read that failed, except to split a bulk read that may have been too large.
// 4. The executor (`write-chunk.ts`) looks at a key again before it repeats a write. After a server
//    error or a lost reply that makes 3 tries for a single change, and 5 for a key of a bulk run,
//    once its chunk has been halved down to it. A key that Cloudflare leaves out gets 4.
// 5. A job (`request-limit.ts`) stops once 24 requests in a row have failed over two minutes,
//    however many keys are left.
//
// Only after a 429 do two layers multiply. The connection repeats a write while its look is fresh,
// and the executor then looks again: 9 tries in all for a single change, and 39 for a bulk run.
//
// Three things go on until they succeed, at a low rate: the check for a lost network, the check of
// a sign-in that could not be loaded, and the reading of a key whose write got no reply. Every try
// that carries a token waits in the pacer, so no retry can exceed the rate budget.

import { isPassingFault, type KvError } from '../model/kv-error';
import type { ApiRequest } from './api';

export const BACKOFF_MS = [1000, 2000, 4000, 8000];
/** Someone is watching a spinner, so a tap gives up sooner than a run does. */
export const TAP_RETRIES = 2;
const MAX_ANNOUNCED_WAITS = 10;

/** For one request: after each failure, how long to wait before trying again, or `null`. */
export function createRetryPolicy(request: ApiRequest): (error: KvError) => number | null {
  const faultRetries = request.once ? 0 : request.background ? BACKOFF_MS.length : TAP_RETRIES;
  let faults = 0;
  let backoffs = 0;
  let announcedWaits = 0;

  return (error) => {
    if (error.report || (request.write && error.kind !== 'throttled')) return null;
    if (error.kind === 'offline') return request.limit ? 0 : null;
    if (error.kind === 'throttled') {
      if (request.extra) return null;
      if (error.retryAfterMs === undefined) return BACKOFF_MS[backoffs++] ?? null;
      return announcedWaits++ < MAX_ANNOUNCED_WAITS ? error.retryAfterMs : null;
    }
    return isPassingFault(error) && faults < faultRetries ? (BACKOFF_MS[faults++] ?? null) : null;
  };
}
