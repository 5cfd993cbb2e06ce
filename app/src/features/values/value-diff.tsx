import { diffValues, inspectValue, type Lazy, type ValueDifference } from '@cloud-kv/core';
import { useCallback } from 'react';
import { Spinner, Stack, Text } from '../../ui';
import { TextDiff } from './text-diff';
import { useFinished } from './use-finished';
import { ValueSummary } from './value-summary';

/** `null` is a key that does not exist. A new array is compared afresh, so keep them stable. */
type Props = { before: Uint8Array | null; after: Uint8Array | null };

/** Inspecting a large value is a pass over megabytes, so the screen gets a turn between the two. */
function* compare({ before, after }: Props): Lazy<never, ValueDifference> {
  const old = before && inspectValue(before);
  yield null;
  const fresh = after && inspectValue(after);
  yield null;
  return diffValues(old, fresh);
}

/** How a value changes. It does not scroll: it goes inside a screen that does. */
export function ValueDiff({ before, after }: Props) {
  const difference = useFinished(useCallback(() => compare({ before, after }), [before, after]));

  if (!difference) return <Spinner />;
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
