import { isImage, type InspectedValue, type ValueType } from '@cloud-kv/core';
import { ImageView } from '../../platform/image-view';
import { Fact, formatQuantity, Stack } from '../../ui';

export const TYPE_NAMES: Record<ValueType, string> = {
  json: 'JSON',
  text: 'Text',
  png: 'PNG image',
  jpeg: 'JPEG image',
  gif: 'GIF image',
  webp: 'WebP image',
  binary: 'Binary',
};

/** Drawing a larger picture would hold up the screen that only mentions it. */
const LARGEST_PICTURE_BYTES = 2 * 1024 * 1024;

/** A value's type and size, and its picture if it has one. */
export function ValueSummary({
  label,
  value: { bytes, type },
}: {
  label: string;
  value: InspectedValue;
}) {
  return (
    <Stack gap="sm">
      <Fact label={label}>{`${TYPE_NAMES[type]}, ${formatQuantity(bytes.length, 'byte')}`}</Fact>
      {isImage(type) && bytes.length <= LARGEST_PICTURE_BYTES && (
        <ImageView
          bytes={bytes}
          mimeType={`image/${type}`}
          label={`${label}: ${TYPE_NAMES[type]}`}
        />
      )}
    </Stack>
  );
}
