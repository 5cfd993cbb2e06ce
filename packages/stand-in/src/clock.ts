export type Clock = {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Calls `fire` once after `ms`, and returns a function that cancels it. */
  setTimer(ms: number, fire: () => void): () => void;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimer(ms, fire) {
    const timer = setTimeout(fire, ms);
    return () => clearTimeout(timer);
  },
};

export const wait = (clock: Clock, ms: number) =>
  new Promise<void>((resolve) => (ms > 0 ? clock.setTimer(ms, resolve) : resolve()));
