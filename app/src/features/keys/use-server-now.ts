import { currentApi } from '../../state/session';
import { useNow } from '../../ui';

/** The time by Cloudflare's clock, which is the one that keys expire by. */
export function useServerNow(intervalMs: number): number {
  useNow(intervalMs);
  return currentApi().serverNow();
}
