import type { Markers } from './markers';

/** Storage that is full or blocked throws. */
function attempt(step: (storage: Storage) => boolean | void): boolean {
  try {
    // A tab's own storage outlasts a reload or a crash, and no tab reads another's live markers.
    return step(sessionStorage) ?? true;
  } catch {
    return false;
  }
}

const keyOf = (name: string) => `marker.${name}`;

export const markers: Markers = {
  has: (name) => attempt((storage) => storage.getItem(keyOf(name)) !== null),
  set: (name) => attempt((storage) => storage.setItem(keyOf(name), '')),
  delete: (name) => void attempt((storage) => storage.removeItem(keyOf(name))),
};
