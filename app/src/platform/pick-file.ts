import type { BulkFile } from '@cloud-kv/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { createTemporaryFolder, removeFolder } from './temporary-files';

/** It can be read any number of times, until `discard` deletes the app's copy. */
export type PickedFile = BulkFile & { discard(): void };

// `File.readableStream()` would cross into native code for every kilobyte.
const PIECE_BYTES = 1024 * 1024;

/** Resolves to `null` if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
  // iOS always hands over a copy, so asking for one there would leave two.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' });
  const [asset] = assets ?? [];
  return asset ? adopt(asset.uri, asset.name) : null;
}

export async function pickPhoto(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // With these two the picker copies the photo's file instead of encoding it again.
    quality: 1,
    preferredAssetRepresentationMode: Representation.Current,
  });
  const [asset] = assets ?? [];
  return asset ? adopt(asset.uri, asset.fileName ?? 'photo') : null;
}

/** Moves a picker's copy to where the app cleans up. */
async function adopt(uri: string, name: string): Promise<PickedFile> {
  const folder = createTemporaryFolder();
  const file = new File(folder, 'picked');
  await new File(uri).move(file);
  return {
    name,
    size: file.size,
    read: () => readPieces(file),
    discard: () => removeFolder(folder),
  };
}

async function* readPieces(file: File): AsyncGenerator<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (;;) {
      const piece = await handle.readBytes(PIECE_BYTES);
      if (piece.length === 0) return;
      yield piece;
    }
  } finally {
    handle.close();
  }
}
