import {
  diffValues,
  inspectValue,
  valueBytes,
  type InspectedValue,
  type Lazy,
  type StoredValue,
  type ValueDifference,
} from '@cloud-kv/core';
import { useCallback } from 'react';
import { Spinner, Stack, Text } from '../../ui';
import { TextDiff } from './text-diff';
import { useFinished } from './use-finished';
import { ValueSummary } from './value-summary';

/** `null` is a key that does not exist. A new object is compared afresh, so keep them stable. */
type Props = { before: StoredValue | null; after: StoredValue | null };

/** For a large value each step is a pass over megabytes, so the screen gets a turn between them. */
function* inspect(stored: StoredValue): Lazy<never, InspectedValue> {
  const bytes = valueBytes(stored);
  yield null;
  const value = inspectValue(bytes);
  yield null;
  return value;
}

function* compare({ before, after }: Props): Lazy<never, ValueDifference> {
  return diffValues(before && (yield* inspect(before)), after && (yield* inspect(after)));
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
