import type { Clock } from '../time/clock';

const FIRST_RECHECK_MS = 1000;
const LONGEST_RECHECK_MS = 8000;

/** Tells one lost reply from a lost network, and keeps looking until the network is back. */
export function createReachability(
  clock: Clock,
  status: { online: boolean },
  probe: () => Promise<unknown>,
) {
  let checking: Promise<boolean> | null = null;
  let recheckMs = FIRST_RECHECK_MS;
  let cancelRecheck = () => {};
  let closed = false;

  function report(online: boolean): void {
    status.online = online;
    cancelRecheck();
    if (!online && !closed) cancelRecheck = clock.setTimer(recheckMs, () => void check());
    recheckMs = online ? FIRST_RECHECK_MS : Math.min(recheckMs * 2, LONGEST_RECHECK_MS);
  }

  function check(): Promise<boolean> {
    checking ??= probe()
      .then(
        () => true,
        () => false,
      )
      .then((online) => {
        checking = null;
        report(online);
        return online;
      });
    return checking;
  }

  return {
    report,
    check,
    close(): void {
      closed = true;
      cancelRecheck();
    },
  };
}
