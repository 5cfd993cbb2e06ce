import { isKind, systemClock, type Clock } from '@cloud-kv/core';
import { useEffect, useState } from 'react';

type Survey<Result> = (pace: { clock: Clock; signal: AbortSignal }) => Promise<Result>;

/** Runs a memoised pass over a plan's rows. Its last result stays until the next one is ready. */
export function useSurvey<Result>(survey: Survey<Result>): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    survey({ clock: systemClock, signal }).then(
      (found) => signal.aborted || setResult(found),
      (error: unknown) => {
        if (!isKind(error, 'cancelled')) throw error;
      },
    );
    return () => controller.abort();
  }, [survey]);
  return result;
}
