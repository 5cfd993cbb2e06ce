import { isFile, isIdentical, type Comparison, type Verdict } from '@cloud-kv/core';
import {
  formatCount,
  formatQuantity,
  Inline,
  Notice,
  ProgressBar,
  Spinner,
  Stack,
  Text,
} from '../../ui';
import { useComparisonState } from './use-comparison';

const FAST_CAVEAT = 'A fast reading can miss a difference that is only a leading byte-order mark.';

function describeCounts({ different, onlyInSource, onlyInTarget }: Record<Verdict, number>) {
  const differing = different + onlyInSource + onlyInTarget;
  if (differing === 0) return 'No differences found';
  // After a copy into a namespace in use, "differs" would read as a fault of the copy.
  if (differing === onlyInTarget) return `The target has ${formatQuantity(differing, 'extra key')}`;
  return formatQuantity(differing, 'key differs', 'keys differ');
}

/** How far the comparison is, and exactly what it has shown. */
export function ComparisonStatus({ comparison }: { comparison: Comparison }) {
  const state = useComparisonState(comparison);
  const { phase, error, counts, listed, read, toRead, reader } = state;
  const { fault } = state.state;
  const progress = `Read ${formatCount(read)} of ${formatQuantity(toRead, 'key')} on both sides`;

  if (phase === 'listing') {
    return (
      <Inline role="status">
        <Spinner />
        <Text
          color="muted"
          tabular
        >{`Listing both ${isFile(comparison.source) ? 'sides' : 'namespaces'}: ${formatQuantity(listed, 'key')}`}</Text>
      </Inline>
    );
  }
  if (phase === 'reading') {
    return (
      <Stack gap="sm">
        <ProgressBar label="Comparing values" value={read / Math.max(toRead, 1)} />
        <Text variant="caption" color="muted" tabular>
          {progress}
        </Text>
        {fault && <Notice tone="warning">{fault.message}</Notice>}
      </Stack>
    );
  }
  if (state.hasLaterWrites && phase === 'done') {
    return (
      <Notice tone="warning" title="Out of date">
        This app has changed some of these keys since they were compared. The findings on the others
        still stand.
      </Notice>
    );
  }
  if (phase === 'choosing') {
    return (
      <Notice
        tone={error ? 'warning' : 'accent'}
        title={`${formatQuantity(toRead, 'key')} left to compare by value`}
      >
        {error?.message ??
          `That is ${formatQuantity(comparison.forecast('exact').reads, 'read')}. Exact is byte for byte. ${FAST_CAVEAT}`}
      </Notice>
    );
  }
  if (phase === 'stopped' || !counts) {
    const reached = counts
      ? `${progress}. A sync leaves the rest alone.`
      : 'Nothing is compared until both listings are whole.';
    return (
      <Notice tone={error ? 'danger' : 'warning'} title="Stopped">
        {error ? `${error.message} ${reached}` : reached}
      </Notice>
    );
  }
  if (isIdentical(state.state)) {
    return (
      <Notice tone="success" title="Identical">
        {listed === 0
          ? 'Neither side holds any such key.'
          : `${formatQuantity(listed, 'key')} read exactly: the same bytes, metadata and expiration.`}
      </Notice>
    );
  }

  const notes = [
    counts.unknown > 0 &&
      `${formatQuantity(counts.unknown, 'key')} could not be compared. Compare again in a minute.`,
    reader === 'fast' && FAST_CAVEAT,
  ].filter(Boolean);
  return (
    <Notice tone={counts.unknown > 0 ? 'warning' : 'accent'} title={describeCounts(counts)}>
      {notes.join(' ') || 'Tap a key to see how.'}
    </Notice>
  );
}
