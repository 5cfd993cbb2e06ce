import {
  createComparison,
  type Comparison,
  type NamespacePair,
  type NameScope,
} from '@cloud-kv/core';
import { useEffect, useState } from 'react';
import { currentApi } from '../../state/session';

/** Starts comparing as it mounts, and stops as it unmounts. Only `restart` takes up new arguments. */
export function useComparison(pair: NamespacePair, scope: NameScope) {
  const create = () => createComparison(currentApi(), pair, scope);
  const [comparison, setComparison] = useState<Comparison>(create);

  useEffect(() => comparison.open(), [comparison]);

  return { comparison, restart: () => setComparison(create()) };
}
