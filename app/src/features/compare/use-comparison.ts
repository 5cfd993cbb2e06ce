import {
  comparisonPhase,
  startComparison,
  type Comparison,
  type NameScope,
  type Sides,
} from '@cloud-kv/core';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import { returnTo } from '../../navigation';
import { useTrackedJob } from '../../state/jobs';
import { currentApi } from '../../state/session';
import { formatCount, formatQuantity } from '../../ui';

/** Starts comparing as it mounts, and stops as it unmounts. Only `restart` takes up new arguments. */
export function useComparison(pair: Sides, scope: NameScope) {
  const start = () => startComparison(currentApi(), pair, scope);
  const [comparison, setComparison] = useState<Comparison>(start);
  const { key: routeKey } = useRoute();

  useEffect(() => comparison.close, [comparison]);
  useTrackedJob(comparison, {
    title: 'Comparing',
    place: pair.target.title,
    describe: ({ counts, listed, read, toRead }) =>
      counts
        ? `${formatCount(read)} of ${formatQuantity(toRead, 'key')}`
        : `${formatQuantity(listed, 'key')} listed`,
    show: () => returnTo(routeKey),
  });

  return { comparison, restart: () => setComparison(start()) };
}

export function useComparisonState(comparison: Comparison) {
  const state = useSnapshot(comparison.state);
  return { ...state.progress, state, error: state.error, phase: comparisonPhase(state) };
}
