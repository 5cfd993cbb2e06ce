import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { imageSize, isTooLargeToDecode } from './image-size';

const SIZE = { width: 301, height: 517 };
const picture = (channels = 3) =>
  sharp({ create: { ...SIZE, channels, background: { r: 9, g: 99, b: 199, alpha: 0.5 } } });
const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');

describe.each([
  ['PNG', () => picture().png()],
  ['JPEG', () => picture().jpeg()],
  ['progressive JPEG with tags', () => picture().withMetadata().jpeg({ progressive: true })],
  ['GIF', () => picture().gif()],
  ['lossy WebP', () => picture().webp()],
  ['lossless WebP', () => picture().webp({ lossless: true })],
  ['transparent WebP', () => picture(4).webp()],
])('a %s', (_, encode) => {
  test('gives its size, wherever in a buffer it lies', async () => {
    const bytes = Buffer.concat([hex('000000'), await encode().toBuffer()]).subarray(3);
    expect(imageSize(bytes)).toEqual(SIZE);
  });

  test('cut off anywhere gives its size or none', async () => {
    const bytes = await encode().toBuffer();
    expect(imageSize(bytes.subarray(0, 10))).toBeNull();
    for (let end = 0; end < bytes.length; end++) {
      expect(imageSize(bytes.subarray(0, end)) ?? SIZE).toEqual(SIZE);
    }
  });
});

test("a JPEG's size is not its thumbnail's, nor a table's", () => {
  const thumbnail = 'ffe1 000d ffd8 ffc0 0011 08 0010 0010';
  const table = 'ffc4 0007 08 0020 0020';
  const frame = 'ffc2 0011 08 4e20 7530';
  expect(imageSize(hex(`ffd8 ${thumbnail} 00 ffff ${table} ff01 ${frame}`))).toEqual({
    width: 30_000,
    height: 20_000,
  });
});

test('a GIF is as large as its frames reach, whatever it declares', () => {
  const declared = '474946383961 0100 0100 80 00 00 000000ffffff';
  const comment = '21fe 02 2c3b 00';
  const small = '2c 0000 0000 0100 0100 00 02 02 4401 00';
  const large = '2c 0a00 0000 204e 204e 80 000000ffffff 02 02 4401 00';
  expect(imageSize(hex(`${declared} ${comment} ${small} ${large} 3b`))).toEqual({
    width: 20_010,
    height: 20_000,
  });
});

test.each([
  ['text that starts like a GIF', Buffer.from('GIF8 is it')],
  [
    'a PNG that does not start with its header',
    hex(`89504e470d0a1a0a 00000004 43674249 ${'01'.repeat(8)}`),
  ],
  ['a JPEG that leaves its height for later', hex('ffd8 ffc0 0011 08 0000 0010')],
  ['a WebP of an unknown kind', Buffer.from('RIFF....WEBPVP9 ....................')],
  ['a JPEG behind endless junk', hex(`ffd8 ${'ff'.repeat(200_000)} ffc0 0011 08 0010 0010`)],
  ['a GIF of endless junk', hex(`474946383961 0100 0100 ${'00'.repeat(200_000)}`)],
  ['anything else', Buffer.from('{"width":1,"height":1}')],
])('%s has no size', (_, bytes) => {
  expect(imageSize(bytes)).toBeNull();
});

test("a phone's largest usual photo is decoded, and 20,000 pixels a side are not", () => {
  const huge = hex('89504e470d0a1a0a 0000000d 49484452 00004e20 00004e20');
  expect(isTooLargeToDecode(imageSize(huge))).toBe(true);
  expect(isTooLargeToDecode({ width: 8160, height: 6144 })).toBe(false);
});
