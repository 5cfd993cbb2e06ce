import type { Clock } from './clock';
import type { Route } from './route';
import type { Switches } from './switches';

const QUOTA = 1200;
const WINDOW_MS = 300_000;
const CALLS_PER_SECOND = 200;

/** The user's limit, which all their credentials share. Passing it blocks every call for a window. */
export function createRateLimit(clock: Clock, switches: Switches) {
  let window = { endsAt: -Infinity, calls: 0 };
  let second = { endsAt: -Infinity, calls: 0 };
  const lastWrites = new Map<string, number>();
  const secondsLeft = () => Math.ceil((window.endsAt - clock.now()) / 1000);

  /** Uses up calls, as the user's dashboard and deploys do. */
  function spend(calls: number) {
    const now = clock.now();
    if (now >= window.endsAt) window = { endsAt: now + WINDOW_MS, calls: 0 };
    if (window.calls <= QUOTA && window.calls + calls > QUOTA) window.endsAt = now + WINDOW_MS;
    window.calls += calls;
  }

  function passesBurst() {
    if (clock.now() >= second.endsAt) second = { endsAt: clock.now() + 1000, calls: 0 };
    return ++second.calls <= CALLS_PER_SECOND;
  }

  function passesSameKey({ call, namespaceId, key }: Route) {
    if (call !== 'put-value' && call !== 'delete-value') return true;
    const target = `${namespaceId}/${key}`;
    if (clock.now() - (lastWrites.get(target) ?? -Infinity) < 1000) return false;
    lastWrites.set(target, clock.now());
    return true;
  }

  return {
    spend,
    reset() {
      window = { endsAt: -Infinity, calls: 0 };
    },

    /** Counts one call, and gives the headers for its reply. */
    admit: (route: Route) => {
      const headers: Record<string, string> = {};
      if (switches.rateLimit) {
        spend(1);
        headers.ratelimit = `"default";r=${Math.max(0, QUOTA - window.calls)};t=${secondsLeft()}`;
        headers['ratelimit-policy'] = `"default";q=${QUOTA};w=${WINDOW_MS / 1000}`;
        if (window.calls > QUOTA) {
          return { admitted: false, headers: { ...headers, 'retry-after': String(secondsLeft()) } };
        }
      }
      const admitted =
        (!switches.burstLimit || passesBurst()) && (!switches.sameKeyLimit || passesSameKey(route));
      return { admitted, headers };
    },
  };
}
