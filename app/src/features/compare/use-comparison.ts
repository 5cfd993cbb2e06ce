import {
  comparisonPhase,
  startComparison,
  type Comparison,
  type NameScope,
  type Sides,
} from '@cloud-kv/core';
import { useRoute } from '@react-navigation/native';
import { startTransition, useEffect, useEffectEvent, useReducer, useState } from 'react';
import { returnTo } from '../../navigation';
import { useTrackedJob } from '../../state/jobs';
import { currentApi } from '../../state/session';
import { useSnapshotInSlices } from '../../state/use-snapshot-in-slices';
import { formatCount, formatQuantity } from '../../ui';

/**
 * Starts comparing as it mounts, and stops as it unmounts. Only `restart` takes up new arguments.
 * It starts in an effect, since React may throw a render away, so at first there is no comparison.
 */
export function useComparison(pair: Sides, scope: NameScope) {
  const [comparison, setComparison] = useState<Comparison | null>(null);
  const [round, restart] = useReducer((count: number) => count + 1, 0);
  const { key: routeKey } = useRoute();

  const start = useEffectEvent(() => startComparison(currentApi(), pair, scope));
  useEffect(() => {
    const started = start();
    startTransition(() => setComparison(started));
    return started.close;
  }, [round]);
  useTrackedJob(comparison, {
    title: 'Comparing',
    place: pair.target.title,
    describe: ({ counts, listed, read, toRead }) =>
      counts
        ? `${formatCount(read)} of ${formatQuantity(toRead, 'key')}`
        : `${formatQuantity(listed, 'key')} listed`,
    show: () => returnTo(routeKey),
  });

  return { comparison, restart };
}

export function useComparisonState(comparison: Comparison) {
  const state = useSnapshotInSlices(comparison.state);
  return { ...state.progress, state, error: state.error, phase: comparisonPhase(state) };
}
