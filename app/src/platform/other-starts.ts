import { newId } from './new-id';

/** Names this start of the app, from its launch until its process ends. */
export const THIS_START = newId();

/** Resolves once another start has ended. A phone runs only one at a time, so it has already. */
export const whenGone: (start: string) => Promise<void> = () => Promise.resolve();
