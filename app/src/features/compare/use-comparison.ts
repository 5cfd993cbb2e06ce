import {
  comparisonPhase,
  startComparison,
  type Comparison,
  type NamespacePair,
  type NameScope,
} from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { useSnapshot } from 'valtio';
import { currentApi } from '../../state/session';

/** Starts comparing as it mounts, and stops as it unmounts. Only `restart` takes up new arguments. */
export function useComparison(pair: NamespacePair, scope: NameScope) {
  const start = () => startComparison(currentApi(), pair, scope);
  const [comparison, setComparison] = useState<Comparison>(start);

  useEffect(() => comparison.close, [comparison]);

  return { comparison, restart: () => setComparison(start()) };
}

export function useComparisonState(comparison: Comparison) {
  const state = useSnapshot(comparison.state);
  return { ...state.progress, state, error: state.error, phase: comparisonPhase(state) };
}
