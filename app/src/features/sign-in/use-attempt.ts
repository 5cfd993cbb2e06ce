import { toKvError } from '@cloud-kv/core';
import { useState } from 'react';

/** Runs a task for a button: busy while it lasts, with its failure kept for the screen. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  function attempt(task: () => Promise<unknown>): void {
    setBusy(true);
    setFailure(null);
    task()
      .catch((error: unknown) => setFailure(toKvError(error).message))
      .finally(() => setBusy(false));
  }

  return { busy, failure, attempt };
}
