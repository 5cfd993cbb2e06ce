import type { Secrets } from './secrets';

function inMemory(): Secrets {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}

/** A browser has no secure storage, so credentials last only as long as the page. */
export const credentialSecrets = inMemory();

/** A reload must not lose a purchase. */
export const licenceSecrets: Secrets = {
  get: async (key) => localStorage.getItem(`licence.${key}`),
  set: async (key, value) => localStorage.setItem(`licence.${key}`, value),
  delete: async (key) => localStorage.removeItem(`licence.${key}`),
};

export const preferenceSecrets = inMemory();
