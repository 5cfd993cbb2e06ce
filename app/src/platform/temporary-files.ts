import { Directory, Paths } from 'expo-file-system';
import { newId } from './new-id';

const root = () => new Directory(Paths.cache, 'transfers');

/** An empty folder for one file on its way in or out. */
export function createTemporaryFolder(): Directory {
  const folder = new Directory(root(), newId());
  folder.create({ intermediates: true });
  return folder;
}

export function removeFolder(folder: Directory): void {
  try {
    if (folder.exists) folder.delete();
  } catch {
    // The next start tries again.
  }
}

/** Removes what an earlier run left behind when it was killed. */
export function clearTemporaryFiles(): void {
  removeFolder(root());
}
