import type { BulkFile } from '@cloud-kv/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { JPEG_QUALITY, LONGEST_PHOTO_SIDE, photoFormat, photoName } from './photo-format';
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
    // With these two the picker copies the photo's file, and it is encoded only once, below.
    quality: 1,
    preferredAssetRepresentationMode: Representation.Current,
  });
  const [asset] = assets ?? [];
  if (!asset) return null;

  const original = await adopt(asset.uri, asset.fileName ?? 'photo');
  try {
    const format = photoFormat(await firstPiece(original));
    if (!format) return original;
    const copy = await redraw(original.uri, format);
    original.discard();
    return await adopt(copy, photoName(original.name, format));
  } catch (error) {
    original.discard();
    throw error;
  }
}

async function firstPiece(file: PickedFile): Promise<Uint8Array> {
  for await (const piece of file.read()) return piece;
  return new Uint8Array();
}

/** Resolves to a new file of the pixels alone, turned upright. */
async function redraw(uri: string, format: 'jpeg' | 'png'): Promise<string> {
  const bounds = { maxWidth: LONGEST_PHOTO_SIDE, maxHeight: LONGEST_PHOTO_SIDE };
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync().finally(() => context.release());
  const options = {
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  };
  return (await image.saveAsync(options).finally(() => image.release())).uri;
}

/** Moves a picker's copy to where the app cleans up. */
async function adopt(uri: string, name: string): Promise<PickedFile & { uri: string }> {
  const folder = createTemporaryFolder();
  const file = new File(folder, 'picked');
  await new File(uri).move(file);
  return {
    name,
    uri: file.uri,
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
