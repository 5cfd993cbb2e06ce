import { useEffect, useState } from 'react';
import { currentApi } from '../../state/session';

const serverNow = () => currentApi().serverNow();

/** The time by Cloudflare's clock, which keys expire by. It holds still between ticks. */
export function useServerNow(tickMs = 15_000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return now;
}
