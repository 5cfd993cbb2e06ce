import { KvError } from '../model/kv-error';

/** Time comes in as an argument, so that tests and the simulation can move it. */
export type Clock = {
  /** Milliseconds since the Unix epoch, by this device. */
  now(): number;
  /** Milliseconds that nobody can set. They may stand still while the device sleeps. */
  uptime?(): number;
  /** Calls `fire` once after `ms`, and returns a function that cancels it. */
  setTimer(ms: number, fire: () => void): () => void;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  setTimer(ms, fire) {
    const timer = setTimeout(fire, ms);
    return () => clearTimeout(timer);
  },
};

/** Timers, the uptime and the time of day never agree to the millisecond. */
const JITTER_MS = 1000;

/**
 * The device's clock, except that it never goes back. It follows the time of day, which alone counts
 * the time asleep. Where that is turned back, it goes on by the time that is known to have passed.
 */
export function steadyClock(device: Clock): Clock {
  let correctionMs = 0;
  let last = { now: device.now(), uptime: device.uptime?.() ?? 0 };

  function read(due = -Infinity): number {
    const uptime = device.uptime?.() ?? 0;
    const atLeast = Math.max(last.now + Math.floor(uptime - last.uptime), due);
    const told = device.now() + correctionMs;
    const now = told < last.now || told < atLeast - JITTER_MS ? atLeast : told;
    correctionMs += now - told;
    last = { now, uptime };
    return now;
  }

  return {
    now: () => read(),
    setTimer(ms, fire) {
      if (device.uptime) return device.setTimer(ms, fire);
      // Without an uptime, a timer that fires is the only sign of how much time has passed.
      const due = read() + ms;
      return device.setTimer(ms, () => {
        read(due);
        fire();
      });
    },
  };
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new KvError('cancelled');
}

/**
 * Waits until `start` calls back, or rejects when `signal` aborts.
 * `start` returns what undoes it, and must not call back before it has returned.
 */
export function waitFor<T = void>(
  signal: AbortSignal | undefined,
  start: (finish: (value: T) => void) => () => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const cancel = () => {
      undo();
      reject(new KvError('cancelled'));
    };
    const undo = start((value) => {
      signal?.removeEventListener('abort', cancel);
      resolve(value);
    });
    signal?.addEventListener('abort', cancel, { once: true });
  });
}

export const sleep = (clock: Clock, ms: number, signal?: AbortSignal) =>
  waitFor(signal, (finish) => clock.setTimer(ms, finish));
