import { LicenceError } from '@cloud-kv/core';

/** Anything unforeseen, such as a device with no browser, also means that nothing can be bought. */
export const problemMessage = (error: unknown) =>
  (error instanceof LicenceError ? error : new LicenceError('unavailable')).message;
