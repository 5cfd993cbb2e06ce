import { subscribe } from 'valtio/vanilla';
import type { Api, RequestLimit } from '../cloudflare/api';
import { isKind, isPassingFault, type KvError } from '../model/kv-error';
import { waitFor } from '../time/clock';

export const REQUESTS_AT_ONCE = 10;
/**
 * After a 429 or a server error, each run of this many successes allows one more request at once.
 */
const SUCCESSES_PER_REQUEST = 10;
/** A job stops after this many faults in a row over this long, rather than fail key after key. */
const MAX_FAULTS = { inARow: 24, ms: 120_000 };

type Options = {
  requestsAtOnce?: number;
  /** Told of each fault of the server's, and with `null` of the success that ends them. */
  onFault: (fault: KvError | null) => void;
  giveUp: (error: KvError) => void;
};

/** Admits a job's requests: none while it is paused, and one at a time after a 429 or a fault. */
export function createRequestLimit(
  { status, clock }: Api,
  signal: AbortSignal,
  { requestsAtOnce = REQUESTS_AT_ONCE, onFault, giveUp }: Options,
): RequestLimit {
  const waiting = new Set<() => void>();
  let inFlight = 0;
  let successes = Infinity;
  let faultsInARow = 0;
  let firstFaultAt = 0;
  let faultIsInWrites = false;

  function admit(): void {
    const most = Math.min(1 + Math.floor(successes / SUCCESSES_PER_REQUEST), requestsAtOnce);
    for (const start of waiting) {
      if (inFlight >= most || !status.online || !status.foreground) return;
      waiting.delete(start);
      inFlight++;
      start();
    }
  }

  function leave(failure: KvError | null, isWrite: boolean): void {
    inFlight--;
    if (failure && isPassingFault(failure)) {
      successes = 0;
      faultIsInWrites ||= isWrite;
      onFault(failure);
      if (faultsInARow++ === 0) firstFaultAt = clock.now();
      const isLasting = clock.now() - firstFaultAt >= MAX_FAULTS.ms;
      if (faultsInARow >= MAX_FAULTS.inARow && isLasting) giveUp(failure);
    } else if (isKind(failure, 'throttled')) {
      successes = 0;
    } else {
      successes++;
      // Reads may succeed while every write fails, so a read does not end a run of failed writes.
      if (isWrite || !faultIsInWrites) {
        faultsInARow = 0;
        faultIsInWrites = false;
        onFault(null);
      }
    }
    admit();
  }

  signal.addEventListener('abort', subscribe(status, admit));

  return {
    async enter(isWrite) {
      const admitted = waitFor(signal, (start) => {
        waiting.add(start);
        return () => waiting.delete(start);
      });
      admit();
      await admitted;
      return (failure) => leave(failure, isWrite);
    },
  };
}
