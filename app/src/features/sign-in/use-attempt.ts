import { toKvError } from '@cloud-kv/core';
import { useEffect, useRef, useState } from 'react';

/** Gives each task a signal that aborts on `cancel`, on the next task, or when the screen closes. */
export function useCancellation() {
  const latest = useRef<AbortController>(null);
  const cancel = () => latest.current?.abort();
  useEffect(() => () => latest.current?.abort(), []);

  function nextSignal(): AbortSignal {
    cancel();
    latest.current = new AbortController();
    return latest.current.signal;
  }

  return { nextSignal, cancel };
}

/** Runs a task for a button: busy while it lasts, with its failure kept for the screen. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const { nextSignal, cancel } = useCancellation();

  function attempt(task: (signal: AbortSignal) => Promise<unknown>): void {
    const signal = nextSignal();
    setBusy(true);
    setFailure(null);
    task(signal)
      .catch((error: unknown) => !signal.aborted && setFailure(toKvError(error).message))
      .finally(() => setBusy(false));
  }

  return { busy, failure, attempt, cancel };
}
