import type { Lazy } from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { finish } from './finish';

/** The result of lazy work, run in slices: `undefined` until it is known. Memoise `start`. */
export function useFinished<Result>(start: (() => Lazy<never, Result>) | undefined) {
  const [last, setLast] = useState<{ start: typeof start; result: Result }>();

  useEffect(() => {
    if (!start) return;
    const stop = new AbortController();
    void finish(start(), stop.signal).then((result) => {
      if (result !== undefined) setLast({ start, result });
    });
    return () => stop.abort();
  }, [start]);

  return last?.start === start ? last?.result : undefined;
}
