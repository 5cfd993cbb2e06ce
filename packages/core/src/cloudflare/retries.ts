import { isPassingFault, type KvError } from '../model/kv-error';
import type { ApiRequest } from './api';

const BACKOFF_MS = [1000, 2000, 4000, 8000];
/** Someone is watching a spinner, so a tap gives up sooner than a run does. */
const TAP_RETRIES = 2;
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
