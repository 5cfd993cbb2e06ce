// React draws an ordinary update in one task, during which no tap or scroll is answered.

import { startTransition, useEffect, useState } from 'react';

/** Every ordinary update starts the slices again, so a run's progress could hold them off for ever. */
const AT_THE_LATEST_MS = 400;

/**
 * Follows `value` a moment later, once all that depends on it has been rendered in short slices.
 * Until then the screen shows the value before, so use it only where that one is harmless.
 */
export function useInSlices<Value>(value: Value, first = value): Value {
  const [drawn, setDrawn] = useState(first);
  useEffect(() => {
    if (drawn === value) return;
    startTransition(() => setDrawn(value));
    const timer = setTimeout(() => setDrawn(value), AT_THE_LATEST_MS);
    return () => clearTimeout(timer);
  }, [drawn, value]);
  return drawn;
}
