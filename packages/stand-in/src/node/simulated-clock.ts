import { setImmediate } from 'node:timers/promises';

type Timer = { at: number; fire: () => void };

const START = Date.UTC(2027, 0, 15, 12);

/** Time that moves only when told to, and then at once. */
export function createSimulatedClock(start = START) {
  let now = start;
  /** The soonest comes last. */
  const timers: Timer[] = [];

  function fireNext(until: number) {
    const timer = timers.at(-1);
    if (!timer || timer.at > until) return false;
    timers.pop();
    now = timer.at;
    timer.fire();
    return true;
  }

  return {
    now: () => now,

    setTimer(ms: number, fire: () => void) {
      const timer = { at: now + Math.max(0, ms), fire };
      const sooner = timers.findIndex(({ at }) => at <= timer.at);
      timers.splice(sooner < 0 ? timers.length : sooner, 0, timer);
      return () => {
        if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
      };
    },

    /** Moves on by `ms`, letting the code that each timer wakes run before the next. */
    async advance(ms: number) {
      const until = now + ms;
      do await setImmediate();
      while (fireNext(until));
      now = until;
    },

    /** Moves on until the work settles. Throws if it hangs, or takes longer than `limitMs`. */
    run<T>(work: Promise<T>, limitMs = 86_400_000): Promise<T> {
      const until = now + limitMs;
      let settled = false;
      async function drive(): Promise<never> {
        do await setImmediate();
        while (!settled && fireNext(until));
        throw new Error('The work did not settle on the simulated clock');
      }
      return Promise.race([work.finally(() => (settled = true)), drive()]);
    },
  };
}

export type SimulatedClock = ReturnType<typeof createSimulatedClock>;
