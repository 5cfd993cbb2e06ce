import type { Secrets } from './secrets';

/** Secrets that never reach the disk. */
export function memorySecrets(): Secrets {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}
