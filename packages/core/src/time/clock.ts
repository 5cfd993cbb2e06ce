/** Time comes in as an argument, so that tests and the simulation can move it. */
export type Clock = {
  /** Milliseconds since the Unix epoch, by this device. */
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
