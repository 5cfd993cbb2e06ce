import { File, Paths } from 'expo-file-system';

/**
 * Notes from one start of the app to the next. They are not encrypted and may enter a backup, so
 * they hold no user data. They go when the app is deleted. A disk that refuses one loses only it.
 */
export type Markers = {
  has(name: string): boolean;
  /** Returns whether it was stored. */
  set(name: string): boolean;
  delete(name: string): void;
};

const fileOf = (name: string) => new File(Paths.document, `${name}.marker`);

export const markers: Markers = {
  has: (name) => fileOf(name).exists,

  set(name) {
    try {
      if (!markers.has(name)) fileOf(name).create();
      return true;
    } catch {
      return false;
    }
  },

  delete(name) {
    try {
      fileOf(name).delete();
    } catch {
      // It was not there, or the next start sees it once more.
    }
  },
};
