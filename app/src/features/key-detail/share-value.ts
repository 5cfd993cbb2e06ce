import type { InspectedValue, ValueType } from '@cloud-kv/core';
import { createOutputFile } from '../../platform/output-file';

const FILE_TYPES: Record<ValueType, { extension: string; mimeType: string }> = {
  json: { extension: '.json', mimeType: 'application/json' },
  text: { extension: '.txt', mimeType: 'text/plain' },
  png: { extension: '.png', mimeType: 'image/png' },
  jpeg: { extension: '.jpg', mimeType: 'image/jpeg' },
  gif: { extension: '.gif', mimeType: 'image/gif' },
  webp: { extension: '.webp', mimeType: 'image/webp' },
  binary: { extension: '.bin', mimeType: 'application/octet-stream' },
};

/** Hands over the bytes as they are, in a file whose extension comes from them. */
export async function shareValue(name: string, { bytes, type }: InspectedValue): Promise<void> {
  const { extension, mimeType } = FILE_TYPES[type];
  const file = createOutputFile();
  try {
    await file.write(bytes, 0);
    await file.share(name.endsWith(extension) ? name : name + extension, mimeType);
  } finally {
    file.discard();
  }
}
