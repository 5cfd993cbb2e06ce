import { diffValues } from '@cloud-kv/core';
import { useMemo } from 'react';
import { Stack, Text } from '../../ui';
import { TextDiff } from './text-diff';
import { ValueSummary } from './value-summary';

/** `null` is a key that does not exist. A new array is compared afresh, so keep them stable. */
type Props = { before: Uint8Array | null; after: Uint8Array | null };

/** How a value changes. It does not scroll: it goes inside a screen that does. */
export function ValueDiff({ before, after }: Props) {
  const difference = useMemo(() => diffValues(before, after), [before, after]);

  if (difference.kind === 'text') return <TextDiff difference={difference} />;
  if (difference.kind === 'same') {
    return (
      <Text variant="caption" color="muted">
        The value is the same, byte for byte
      </Text>
    );
  }
  return (
    <Stack gap="sm">
      {difference.before && <ValueSummary label="Old value" value={difference.before} />}
      {difference.after && <ValueSummary label="New value" value={difference.after} />}
    </Stack>
  );
}
