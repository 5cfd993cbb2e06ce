import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './pick-file';

const PIECE_BYTES = 1024 * 1024;

export const pickFile = () => pick('*/*');
export const pickPhoto = () => pick('image/*');

async function pick(type: string): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type, base64: false });
  const [asset] = assets ?? [];
  if (!asset?.file) return null;

  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return { name: file.name, size: file.size, read: () => readPieces(file), discard() {} };
}

async function* readPieces(file: File): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.size; start += PIECE_BYTES) {
    yield new Uint8Array(await file.slice(start, start + PIECE_BYTES).arrayBuffer());
  }
}
