import { imageType, type ImageType } from './detect-type';

export type ImageSize = { width: number; height: number };

/** A 50-megapixel photo fits. Decoded, each pixel takes four bytes, however small the file. */
const MOST_PIXELS = 8192 * 6144;

/** Far more than a picture has. Stepping through megabytes of junk would freeze the screen. */
const MOST_BLOCKS = 100_000;

export const isTooLargeToDecode = ({ width, height }: ImageSize) => width * height > MOST_PIXELS;

/**
 * The pixels that decoding an image would fill, by its headers alone. `null` if they do not say:
 * such bytes must not reach a decoder either, which might be more lenient.
 */
export function imageSize(bytes: Uint8Array): ImageSize | null {
  const type = imageType(bytes);
  if (!type) return null;
  try {
    const size = READERS[type](new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
    return size && size.width > 0 && size.height > 0 ? size : null;
  } catch (error) {
    // The header is cut off.
    if (error instanceof RangeError) return null;
    throw error;
  }
}

const READERS: Record<ImageType, (view: DataView) => ImageSize | null> = { png, jpeg, gif, webp };

const chunkName = (view: DataView, at: number) =>
  String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(at + index)));

function png(view: DataView): ImageSize | null {
  if (chunkName(view, 12) !== 'IHDR') return null;
  return { width: view.getUint32(16), height: view.getUint32(20) };
}

/** Three tables share the markers' range with the frames. */
const startsFrame = (marker: number) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
const hasNoLength = (marker: number) => marker <= 0x01 || (marker >= 0xd0 && marker <= 0xd9);

/** Steps from segment to segment, since one of them may hold a whole thumbnail. */
function jpeg(view: DataView): ImageSize | null {
  for (let at = 2, blocks = 0; blocks < MOST_BLOCKS; blocks++) {
    const marker = view.getUint8(at + 1);
    // Decoders pass over padding and stray bytes between segments.
    if (view.getUint8(at) !== 0xff || marker === 0xff) at += 1;
    else if (hasNoLength(marker)) at += 2;
    else if (!startsFrame(marker)) at += 2 + view.getUint16(at + 2);
    else return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
  }
  return null;
}

const GIF_FRAME = 0x2c;
const GIF_EXTENSION = 0x21;
const GIF_END = 0x3b;
const paletteBytes = (flags: number) => (flags & 0x80 ? 6 << (flags & 7) : 0);

/** A frame may reach past the size that the file declares, and decoders make room for it. */
function gif(view: DataView): ImageSize | null {
  const number = (at: number) => view.getUint16(at, true);
  const size = { width: number(6), height: number(8) };
  const end = view.byteLength;
  let at = 13 + paletteBytes(view.getUint8(10));

  // A file that is cut off is still drawn as far as it goes.
  for (let blocks = 0; at + 10 <= end && view.getUint8(at) !== GIF_END; blocks++) {
    if (blocks === MOST_BLOCKS) return null;
    const block = view.getUint8(at);
    if (block === GIF_FRAME) {
      size.width = Math.max(size.width, number(at + 1) + number(at + 5));
      size.height = Math.max(size.height, number(at + 3) + number(at + 7));
      at += 11 + paletteBytes(view.getUint8(at + 9));
    } else if (block === GIF_EXTENSION) {
      at += 2;
    } else {
      at += 1;
      continue;
    }
    // The block's data comes in counted pieces, the last of them empty.
    for (let piece = -1; piece !== 0 && at < end; at += 1 + piece) piece = view.getUint8(at);
  }
  return size;
}

function webp(view: DataView): ImageSize | null {
  const bits = (at: number, skip: number, count: number) =>
    (view.getUint32(at, true) >>> skip) & (2 ** count - 1);
  switch (chunkName(view, 12)) {
    case 'VP8 ':
      return { width: bits(26, 0, 14), height: bits(26, 16, 14) };
    case 'VP8L':
      return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1 };
    // The extended form has a canvas, and a frame that does not fit it is refused.
    case 'VP8X':
      return { width: bits(24, 0, 24) + 1, height: bits(26, 8, 24) + 1 };
    default:
      return null;
  }
}
