import { render, screen } from '@testing-library/react-native';
import { ImageView } from './image-view';

function pngOf(side) {
  const bytes = Buffer.from('89504e470d0a1a0a0000000d494844520000000000000000', 'hex');
  bytes.writeUInt32BE(side, 16);
  bytes.writeUInt32BE(side, 20);
  return bytes;
}

test.each([
  ['2,000 × 2,000 pixels', pngOf(2000), true],
  ['20,000 × 20,000 pixels', pngOf(20_000), false],
  ['This image cannot be shown', pngOf(2000).subarray(0, 20), false],
])('"%s" is said before anything is decoded', async (words, bytes, isDrawn) => {
  await render(<ImageView bytes={bytes} mimeType="image/png" label="PNG image" />);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByLabelText('PNG image') !== null).toBe(isDrawn);
});
