import type { FileSink } from '@cloud-kv/core';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { safeFileName } from './safe-file-name';
import { createTemporaryFolder, removeFolder } from './temporary-files';

export type OutputFile = FileSink & {
  /** Offers the file to other apps, as often as needed. On Android the result is only a guess. */
  share(name: string, mimeType?: string): Promise<boolean>;
  /** For a file that must not be lost: resolves to true only once the user has a copy. */
  save(name: string, mimeType?: string): Promise<boolean>;
  discard(): void;
};

// Android's share sheet reports whatever the receiving app returns, and most return "cancelled".
// That app may also go on reading the file after it has returned.
const isAndroid = Platform.OS === 'android';
const READING_TIME_MS = isAndroid ? 10 * 60_000 : 0;
// iOS counts Copy as a completed share, though it saves the file nowhere.
const excludedActivityTypes = isAndroid ? undefined : ['com.apple.UIKit.activity.CopyToPasteboard'];
const SPACE_BYTE = 0x20;

export function createOutputFile(): OutputFile {
  const folder = createTemporaryFolder();
  const file = new File(folder, 'output');
  file.create();
  let keepUntil = 0;

  async function write(bytes: Uint8Array, position: number) {
    const handle = file.open(FileMode.ReadWrite);
    try {
      handle.offset = position;
      await handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  }

  function rename(name: string) {
    const fileName = safeFileName(name);
    if (file.name !== fileName) file.rename(fileName);
  }

  async function share(name: string, type = 'application/octet-stream') {
    rename(name);
    // Loaded here because it throws at import in Expo Go, where the rest of the app can run.
    const { default: Share } = await import('react-native-share');
    const options = { url: file.uri, type, excludedActivityTypes, failOnCancel: false };
    const { success } = await Share.open(options);
    keepUntil = Date.now() + READING_TIME_MS;
    return success;
  }

  async function copyToFolder(name: string) {
    const destination = await pickFolder();
    if (!destination) return false;
    rename(name);
    await file.copy(destination);
    return true;
  }

  return {
    write,
    share,
    save: isAndroid ? copyToFolder : share,

    async truncate(size) {
      if (size === 0) file.open(FileMode.Truncate).close();
      // The library can cut a file only to nothing. To JSON, trailing spaces are as good as a cut.
      else if (size < file.size)
        await write(new Uint8Array(file.size - size).fill(SPACE_BYTE), size);
    },

    discard() {
      const wait = keepUntil - Date.now();
      if (wait > 0) setTimeout(() => removeFolder(folder), wait);
      else removeFolder(folder);
    },
  };
}

/** Resolves to `null` if the user cancels. */
function pickFolder(): Promise<Directory | null> {
  return Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });
}
