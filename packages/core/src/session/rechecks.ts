import { subscribeKey } from 'valtio/vanilla/utils';
import type { Connection } from '../cloudflare/connection';
import { recheckIdentity, needsRecheck, type Identity } from './identity';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 300_000;

/** Asks Cloudflare again, ever less often, for as long as a sign-in's access is in doubt. */
export function createRechecks(
  { clock, status }: Connection,
  identities: () => readonly Identity[],
  onChange: () => void,
) {
  let waitMs = FIRST_WAIT_MS;
  let cancelTimer: (() => void) | null = null;
  let running = false;

  function stopWaiting(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  function schedule(): void {
    if (!identities().some(needsRecheck)) {
      stopWaiting();
      waitMs = FIRST_WAIT_MS;
    } else if (!running && status.online && status.foreground) {
      cancelTimer ??= clock.setTimer(waitMs, () => void recheck());
    }
  }

  async function recheck(): Promise<void> {
    stopWaiting();
    if (running || !status.online || !status.foreground) return;
    running = true;
    waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
    const due = identities().filter(needsRecheck);
    await Promise.all(due.map((identity) => recheckIdentity(identity, onChange)));
    running = false;
    schedule();
  }

  /** Whoever returns to the app may just have turned on their VPN. */
  function startOver(): void {
    waitMs = FIRST_WAIT_MS / 2;
    void recheck();
  }

  subscribeKey(status, 'online', startOver);
  subscribeKey(status, 'foreground', startOver);
  return { schedule, startOver };
}
