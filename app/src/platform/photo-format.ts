import { imageType } from '@cloud-kv/core';

/** A 12-megapixel photo keeps its size. */
export const LONGEST_PHOTO_SIDE = 4096;
export const JPEG_QUALITY = 0.9;

/**
 * A value may be served to anyone, so a photo is drawn anew: that drops its location, and turns
 * HEIC into a format that browsers read. `null` leaves a GIF as it is, which has no such tags and
 * would stop moving.
 */
export function photoFormat(start: Uint8Array): 'jpeg' | 'png' | null {
  const type = imageType(start);
  if (type === 'gif') return null;
  // These two can be transparent.
  return type === 'png' || type === 'webp' ? 'png' : 'jpeg';
}

export const photoName = (name: string, format: 'jpeg' | 'png') =>
  name.replace(/(\.[^.]*)?$/, format === 'jpeg' ? '.jpg' : '.png');
