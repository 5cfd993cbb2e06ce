import {
  diffValues,
  inspectStored,
  isImage,
  valueBytes,
  type DecodedDifference,
  type InspectedValue,
  type Lazy,
  type StoredValue,
  type ValueDifference,
} from '@cloud-kv/core';
import { useCallback, useState } from 'react';
import { Chip, Inline, Notice, Spinner, Stack, Text } from '../../ui';
import { useFinished } from './lazy-work';
import { TextDiff } from './text-diff';
import { ValueSummary } from './value-summary';

/** `null` is a key that does not exist. A new object is compared afresh, so keep them stable. */
type Props = { before: StoredValue | null; after: StoredValue | null };

/** For a large value each step is a pass over megabytes, so the screen gets a turn between them. */
function* inspect(stored: StoredValue): Lazy<never, InspectedValue> {
  const bytes = valueBytes(stored);
  yield null;
  const value = inspectStored(stored, bytes);
  yield null;
  return value;
}

function* compare({ before, after }: Props) {
  const stored = diffValues(before && (yield* inspect(before)), after && (yield* inspect(after)));
  return { stored, decoded: stored.kind === 'same' ? null : yield* stored.decoded() };
}

/** How a value changes. It does not scroll: it goes inside a screen that does. */
export function ValueDiff({ before, after }: Props) {
  const compared = useFinished(useCallback(() => compare({ before, after }), [before, after]));
  if (!compared) return <Spinner />;
  const { stored, decoded } = compared;
  return decoded ? (
    <DecodedDiff stored={stored} decoded={decoded} />
  ) : (
    <Difference difference={stored} />
  );
}

function Difference({ difference }: { difference: ValueDifference }) {
  if (difference.kind === 'text') return <TextDiff difference={difference} />;
  if (difference.kind === 'binary') return <BinaryDiff difference={difference} />;
  return (
    <Text variant="caption" color="muted">
      The value is the same, byte for byte
    </Text>
  );
}

function BinaryDiff({ difference }: { difference: Extract<ValueDifference, { kind: 'binary' }> }) {
  const { before, after } = difference;
  // Pictures, and values of two types, are told apart better by what they are than by their bytes.
  const [showsBytes, setShowsBytes] = useState(
    before !== null && before.type === after?.type && !isImage(before.type),
  );
  return (
    <Stack gap="sm">
      {before && <ValueSummary label="Old value" value={before} />}
      {after && <ValueSummary label="New value" value={after} />}
      {showsBytes ? (
        <TextDiff difference={difference} />
      ) : (
        <Inline>
          <Chip label="Show the bytes" onPress={() => setShowsBytes(true)} />
        </Inline>
      )}
    </Stack>
  );
}

function describe(layers: string[]): string {
  if (layers.length === 0) return 'not encoded';
  const how = layers[0] === 'base64' ? 'encoded' : 'compressed';
  return `${how} as ${layers.join(' of ')}`;
}

function DecodedDiff({ stored, decoded }: { stored: ValueDifference; decoded: DecodedDifference }) {
  const { layers, difference } = decoded;
  const [was, will] = [layers.before, layers.after].map((side) => side && describe(side));
  const isSame = difference.kind === 'same';
  const [showsStored, setShowsStored] = useState(false);
  const isDecoded = !isSame && !showsStored;
  const isRecoded = was !== null && will !== null && was !== will;
  const how = isRecoded
    ? `The old value is ${was}, and the new one is ${will}.`
    : `Stored ${was ?? will}.`;
  const toggle = {
    label: isDecoded ? 'Show what is stored' : 'Show it decoded',
    onPress: () => setShowsStored(isDecoded),
  };

  return (
    <Stack gap="sm">
      <Notice tone={isRecoded ? 'warning' : 'neutral'} action={isSame ? undefined : toggle}>
        {how}
        {isSame && ' Decoded, the two are the same.'}
        {isDecoded && ' Shown decoded.'}
      </Notice>

      <Difference key={String(isDecoded)} difference={isDecoded ? difference : stored} />
    </Stack>
  );
}
