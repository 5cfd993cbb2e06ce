import { sleep, waitFor, type Clock } from '../time/clock';
import type { HttpHeaders } from './http';

/** At most `calls` in any `ms`. Background work leaves `reserve` of them for the user's taps. */
export type RateWindow = { calls: number; ms: number; reserve: number };

/** Cloudflare allows a user 1,200, shared with the dashboard and deploys, then locks them out. */
const USER_WINDOW: RateWindow = { calls: 1000, ms: 300_000, reserve: 50 };
/** Cloudflare allows an address 200. */
const ADDRESS_WINDOW: RateWindow = { calls: 170, ms: 1000, reserve: 10 };
export const DEFAULT_BUDGET = [USER_WINDOW, ADDRESS_WINDOW];

/** Calls left, by Cloudflare's own count, at which taps and background work stop. */
const FLOOR = { tap: 50, background: 75 };
/**
 * Once only this many calls are left above its floor, background work spreads them until the reset.
 */
const SCARCE_CALLS = 150;
/** As many as a run has in flight. */
const CALLS_AT_ONCE = 8;
const LONGEST_HOLD_MS = 60 * 60_000;
/** A shorter wait is not worth a countdown. */
const NOTICEABLE_MS = 1000;

type Priority = keyof typeof FLOOR;
/** Call it when the request has ended, with the reply's headers if there was a reply. */
type Release = (headers?: HttpHeaders) => void;

/** At most `calls` in any `ms`. */
type Limit = { calls: number; ms: number };

/** The same limit, but the last `spread` of its calls come free in `steps`, and not at once. */
const staggered = ({ calls, ms }: Limit, spread: number, steps: number): Limit[] =>
  Array.from({ length: steps + 1 }, (_, step) => ({
    calls: calls - Math.round((spread * step) / steps),
    ms: Math.ceil(ms * (1 - step / (steps + 1))),
  }));

/**
 * The last calls of a window are released in steps. If they could all be spent at its start, a tap
 * would have to wait minutes for the window to end. This way it waits seconds.
 */
const limitsOf = (budget: readonly RateWindow[]): Record<Priority, Limit[]> => ({
  tap: budget.flatMap((window) => staggered(window, window.reserve, 50)),
  background: budget.flatMap(({ calls, ms, reserve }) =>
    staggered({ calls: calls - reserve, ms }, 3 * reserve, 5),
  ),
});

/** How long so many background calls take on an untouched budget, for a forecast. */
export function secondsToSend(calls: number, secondsEach: number): number {
  const perWindow = USER_WINDOW.calls - USER_WINDOW.reserve;
  const windows = Math.floor(Math.max(0, calls - 1) / perWindow);
  const rest = calls - windows * perWindow;
  const passed = limitsOf([USER_WINDOW]).background.find((limit) => limit.calls < rest);
  const waitMs = windows * USER_WINDOW.ms + (passed?.ms ?? 0);
  return waitMs / 1000 + (rest - (passed?.calls ?? 0)) * secondsEach;
}

/** The one queue that every call to Cloudflare passes, whichever credential makes it. */
export function createPacer(
  clock: Clock,
  budget: readonly RateWindow[],
  onWait: (until: number | null) => void,
) {
  const remembered = Math.max(0, ...budget.map((window) => window.calls));
  const limits = limitsOf(budget);
  const sentAt: number[] = [];
  const queues = { tap: new Set<() => void>(), background: new Set<() => void>() };
  const heldUntil = { tap: 0, background: 0 };
  let inFlight = 0;
  let cancelTimer = () => {};

  function nextSlot(priority: Priority, wanted = 1): number {
    const freedAt = limits[priority].map(({ calls, ms }) => {
      // A limit of a second or less causes only short pauses, so it needs room for just one call.
      const oldest = sentAt.at((wanted < calls && ms > NOTICEABLE_MS ? wanted - 1 : 0) - calls);
      return oldest === undefined ? 0 : oldest + ms;
    });
    return Math.max(heldUntil[priority], ...freedAt);
  }

  function admit(): void {
    cancelTimer();
    for (const priority of ['tap', 'background'] as const) {
      for (const start of queues[priority]) {
        const wait = nextSlot(priority) - clock.now();
        if (wait > 0) {
          cancelTimer = clock.setTimer(wait, admit);
          if (wait >= NOTICEABLE_MS) onWait(nextSlot(priority));
          return;
        }
        queues[priority].delete(start);
        if (sentAt.push(clock.now()) > remembered) sentAt.shift();
        inFlight++;
        if (priority === 'background') onWait(null);
        start();
      }
    }
    onWait(null);
  }

  function hold(priority: Priority, ms: number): void {
    const until = clock.now() + Math.min(Math.ceil(ms), LONGEST_HOLD_MS);
    heldUntil[priority] = Math.max(heldUntil[priority], until);
  }

  const release: Release = (headers) => {
    inFlight--;
    for (const policy of headers?.get('ratelimit')?.split(',') ?? []) {
      const left = Number(/\br=(\d+)/.exec(policy)?.[1]) - inFlight;
      const resetMs = Number(/\bt=(\d+)/.exec(policy)?.[1] ?? 0) * 1000;
      const spare = left - FLOOR.background;
      if (spare < SCARCE_CALLS) hold('background', resetMs / Math.max(1, spare / CALLS_AT_ONCE));
      if (left <= FLOOR.tap) hold('tap', resetMs);
    }
  };

  return {
    async acquire(priority: Priority, signal?: AbortSignal): Promise<Release> {
      const admitted = waitFor(signal, (start) => {
        queues[priority].add(start);
        return () => {
          queues[priority].delete(start);
          admit();
        };
      });
      admit();
      await admitted;
      return release;
    },

    async waitForRoom(calls: number, signal?: AbortSignal): Promise<void> {
      const until = nextSlot('background', calls);
      if (until - clock.now() < NOTICEABLE_MS) return;
      onWait(until);
      await sleep(clock, until - clock.now(), signal).finally(admit);
    },

    /** Nothing is sent for `ms`: a 429 concerns every call of the user's. */
    holdAll(ms: number): void {
      hold('tap', ms);
      hold('background', ms);
    },
  };
}
