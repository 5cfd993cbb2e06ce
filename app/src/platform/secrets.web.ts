import type { Secrets } from '@cloud-kv/core';
import { memorySecrets } from './memory-secrets';

/** Storage that is full or blocked throws; callers expect a rejection. */
const later = <T>(step: () => T) => Promise.resolve().then(step);

/** A browser has no secure storage, so credentials last only as long as the page. */
export const credentialSecrets = memorySecrets();

/** A reload must not lose a purchase. */
export const licenceSecrets: Secrets = {
  get: (key) => later(() => localStorage.getItem(`licence.${key}`)),
  set: (key, value) => later(() => localStorage.setItem(`licence.${key}`, value)),
  delete: (key) => later(() => localStorage.removeItem(`licence.${key}`)),
};

export const preferenceSecrets = memorySecrets();
