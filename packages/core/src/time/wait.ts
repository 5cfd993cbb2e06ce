import { KvError } from '../model/kv-error';
import type { Clock } from './clock';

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
