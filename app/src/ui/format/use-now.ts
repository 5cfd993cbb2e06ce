import { useEffect, useState } from 'react';

/** The time in milliseconds, read again at each interval, for countdowns and relative times. */
export function useNow(intervalMs = 1000, read = Date.now): number {
  const [now, setNow] = useState(read);
  useEffect(() => {
    const timer = setInterval(() => setNow(read()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, read]);
  return now;
}
