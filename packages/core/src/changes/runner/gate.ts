import { subscribe } from 'valtio/vanilla';
import type { ConnectionStatus } from '../../cloudflare/connection';
import type { Gate } from '../../cloudflare/request';
import { isKind, isPassingFault, type KvError } from '../../model/kv-error';
import { MAX_REQUESTS_IN_FLIGHT } from '../../store/in-flight';
import { waitFor } from '../../time/wait';

const SUCCESSES_PER_LANE = 10;
/** With this many in a row, going on would only fail key after key. */
const MAX_FAULTS_IN_A_ROW = 24;

/** Admits a bulk run's requests: none while paused, and one at a time after a sign of strain. */
export function createGate(
  status: ConnectionStatus,
  signal: AbortSignal,
  giveUp: (error: KvError) => void,
): Gate {
  const waiting = new Set<() => void>();
  let inFlight = 0;
  let successes = Infinity;
  let faultsInARow = 0;

  function admit(): void {
    const lanes = Math.min(1 + Math.floor(successes / SUCCESSES_PER_LANE), MAX_REQUESTS_IN_FLIGHT);
    for (const start of waiting) {
      if (inFlight >= lanes || !status.online || !status.foreground) return;
      waiting.delete(start);
      inFlight++;
      start();
    }
  }

  function leave(failure: KvError | null): void {
    inFlight--;
    if (failure && isPassingFault(failure)) {
      successes = 0;
      if (++faultsInARow >= MAX_FAULTS_IN_A_ROW) giveUp(failure);
    } else if (isKind(failure, 'throttled')) {
      successes = 0;
    } else {
      successes++;
      faultsInARow = 0;
    }
    admit();
  }

  signal.addEventListener('abort', subscribe(status, admit));

  return {
    waitsForNetwork: true,
    async enter() {
      const admitted = waitFor(signal, (start) => {
        waiting.add(start);
        return () => waiting.delete(start);
      });
      admit();
      await admitted;
      return leave;
    },
  };
}
