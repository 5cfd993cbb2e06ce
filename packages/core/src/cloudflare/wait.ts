import type { Clock } from '../clock';
import { KvError } from './kv-error';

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

export const SLICE_MS = 25;
/** An `await` for each row would cost more than the row. */
export const ROWS_PER_BREATH = 2000;

/** Await the result inside a long loop: it lets the screen draw, and notices a cancel. */
export function createBreather(clock: Clock, signal?: AbortSignal): () => Promise<void> {
  let sliceStart = clock.now();
  return async () => {
    throwIfCancelled(signal);
    if (clock.now() - sliceStart < SLICE_MS) return;
    await sleep(clock, 0, signal);
    sliceStart = clock.now();
  };
}
