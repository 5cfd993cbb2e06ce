import type { FileSink } from '@cloud-kv/core';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import { safeFileName } from './safe-file-name';
import { createTemporaryFolder, removeFolder } from './temporary-files';

export type OutputFile = FileSink & {
  /** Hands the file to the user. Resolves to false if they cancel. It may be shared again. */
  share(name: string, mimeType?: string): Promise<boolean>;
  discard(): void;
};

// Android reports a share as soon as an app is chosen, before that app has read the file.
const readingTimeMs = Platform.OS === 'android' ? 10 * 60_000 : 0;
const space = 0x20;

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

  return {
    write,

    async truncate(size) {
      if (size === 0) file.open(FileMode.Truncate).close();
      // The library can cut a file only to nothing. To JSON, trailing spaces are as good as a cut.
      else if (size < file.size) await write(new Uint8Array(file.size - size).fill(space), size);
    },

    async share(name, mimeType = 'application/octet-stream') {
      const fileName = safeFileName(name);
      if (file.name !== fileName) file.rename(fileName);
      // Loaded here because it throws at import in Expo Go, where the rest of the app can run.
      const { default: Share } = await import('react-native-share');
      const { success } = await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
      if (success) keepUntil = Date.now() + readingTimeMs;
      return success;
    },

    discard() {
      const wait = keepUntil - Date.now();
      if (wait > 0) setTimeout(() => removeFolder(folder), wait);
      else removeFolder(folder);
    },
  };
}
