import type { Clock } from '../clock';
import { createSortedNames } from './sorted-names';

export type StoredKey = {
  /** A string stands for its UTF-8 bytes; a million small arrays would cost far more. */
  value: string | Uint8Array;
  /** Unix seconds. */
  expiration: number | null;
  /** Compact JSON text. */
  metadata: string | null;
};

/** `earlier` is what lagging readers still see. A `null` key is a deletion. */
type Version = { key: StoredKey | null; at: number; earlier: Version | undefined };

/** One namespace's keys, with as much of their past as a lagging read can show. */
export function createKeyStore(clock: Clock) {
  const versions = new Map<string, Version>();
  const names = createSortedNames();

  function read(name: string, lagMs = 0): StoredKey | null {
    const now = clock.now();
    let version = versions.get(name);
    while (version && version.at > now - lagMs) version = version.earlier;
    const key = version?.key;
    return key && (key.expiration === null || key.expiration * 1000 > now) ? key : null;
  }

  return {
    read,

    /** Readers may go on seeing the old state for `lagMs`. */
    write(name: string, key: StoredKey | null, lagMs = 0) {
      const earlier = versions.get(name);
      if (!key && (!earlier || lagMs === 0)) {
        if (versions.delete(name)) names.remove(name);
        return;
      }
      if (!earlier) names.add(name);
      const at = lagMs > 0 ? clock.now() : -Infinity;
      versions.set(name, { key, at, earlier: lagMs > 0 ? earlier : undefined });
    },

    /** Steps over `limit` names. Expired and deleted ones use up the page, as at Cloudflare. */
    page(prefix: string, after: string | null, limit: number, lagMs = 0) {
      const ahead = names.range(prefix, after, limit + 1);
      const passed = ahead.slice(0, limit);
      const keys: [name: string, key: StoredKey][] = [];
      for (const name of passed) {
        const key = read(name, lagMs);
        if (key) keys.push([name, key]);
      }
      return { keys, last: passed.at(-1) ?? after, more: ahead.length > limit };
    },
  };
}
