import { isKind, systemClock, type Clock } from '@cloud-kv/core';
import { useEffect, useState } from 'react';

type RowPass<Result> = (pace: { clock: Clock; signal: AbortSignal }) => Promise<Result>;

/** Runs a memoised pass over a plan's rows. Its last result stays until the next one is ready. */
export function useRowPass<Result>(pass: RowPass<Result>): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    pass({ clock: systemClock, signal }).then(
      (found) => signal.aborted || setResult(found),
      (error: unknown) => {
        if (!isKind(error, 'cancelled')) throw error;
      },
    );
    return () => controller.abort();
  }, [pass]);
  return result;
}
