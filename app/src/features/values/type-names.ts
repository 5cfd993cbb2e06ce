import type { ValueType } from '@cloud-kv/core';

export const TYPE_NAMES: Record<ValueType, string> = {
  json: 'JSON',
  text: 'Text',
  png: 'PNG image',
  jpeg: 'JPEG image',
  gif: 'GIF image',
  webp: 'WebP image',
  binary: 'Binary',
};
