import { expect, test } from 'vitest';
import { detectType } from './detect-type';

const latin1 = (text) => Buffer.from(text, 'latin1');

test.each([
  ['\x89PNG\r\n', 'png'],
  ['\xff\xd8\xff\xe0', 'jpeg'],
  ['GIF89a', 'gif'],
  ['RIFF\n\0\xff\0WEBPVP8', 'webp'],
  ['RIFF\0\0\0\0WAVE', 'text'],
  ['{"a":1}', 'json'],
  [' 12 ', 'json'],
  ['\xef\xbb\xbf{"a":1}', 'json'],
  ['{"a":1,}', 'text'],
  ['', 'text'],
  ['caf\xc3\xa9', 'text'],
  ['caf\xe9', 'binary'],
  ['\xed\xa0\x80', 'binary'],
  ['\xff\xd8', 'binary'],
])('%j is %s', (bytes, type) => {
  expect(detectType(latin1(bytes))).toBe(type);
});
