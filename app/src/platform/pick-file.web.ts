import { imageSize, isTooLargeToDecode } from '@cloud-kv/core';
import { getDocumentAsync } from 'expo-document-picker';
import { JPEG_QUALITY, LONGEST_PHOTO_SIDE, photoFormat, photoName } from './photo-format';
import type { PickedFile } from './pick-file';

const PIECE_BYTES = 1024 * 1024;
const TOO_LARGE = 'This photo has over 50 megapixels. Choose it as a file to store it as it is.';
const UNREADABLE = 'This browser cannot read the photo. Choose it as a file to store it as it is.';

export async function pickFile(): Promise<PickedFile | null> {
  const file = await pick('*/*');
  return file && picked(file, file.name);
}

export async function pickPhoto(): Promise<PickedFile | null> {
  const file = await pick('image/*');
  if (!file) return null;
  const bytes = new Uint8Array(await file.arrayBuffer());
  const format = photoFormat(bytes);
  if (!format) return picked(file, file.name);

  // Unlike a phone, a browser decodes the whole picture before it scales it down.
  const size = imageSize(bytes);
  if (size && isTooLargeToDecode(size)) throw new Error(TOO_LARGE);
  return picked(await redraw(file, format), photoName(file.name, format));
}

async function pick(type: string): Promise<File | null> {
  const { assets } = await getDocumentAsync({ type, base64: false });
  const [asset] = assets ?? [];
  if (asset) URL.revokeObjectURL(asset.uri);
  return asset?.file ?? null;
}

async function redraw(photo: Blob, format: 'jpeg' | 'png'): Promise<Blob> {
  const image = await createImageBitmap(photo).catch(() => {
    throw new Error(UNREADABLE);
  });
  const scale = Math.min(1, LONGEST_PHOTO_SIDE / Math.max(image.width, image.height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
}

function picked(file: Blob, name: string): PickedFile {
  return { name, size: file.size, read: () => readPieces(file), discard() {} };
}

async function* readPieces(file: Blob): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    yield new Uint8Array(await file.slice(start, start + PIECE_BYTES).arrayBuffer());
  }
}
