import { newId } from './new-id';

export const THIS_START = newId();

// The browser holds this lock for as long as the page lives, and frees it however the page ends.
void navigator.locks.request(THIS_START, () => new Promise(() => {}));

export const whenGone = (start: string): Promise<void> => navigator.locks.request(start, () => {});
