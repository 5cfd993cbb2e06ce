import type { KeyGroup } from '@cloud-kv/core';
import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { searchSelection } from '../../state/key-selection';
import { useNamespace } from '../../state/session';
import { formatQuantity } from '../../ui';
import { SelectionBar } from '../keys';
import { countKeys } from './criteria';

type Hits = {
  found: readonly KeyGroup[];
  /** A search of names is under way, so `found` is yet to say which rows are left. */
  isSettling: boolean;
  /** Every key was searched. */
  isWhole: boolean;
};

/** The footer while hits are being selected, or `null`. Only hits on screen stay selected. */
export function useSelectionBar({ found, isSettling, isWhole }: Hits) {
  const { selected } = useSnapshot(searchSelection.state);
  const namespace = useNamespace(selected?.namespaceId);
  const hits = found.find((group) => group.namespace.id === namespace?.id)?.keys;

  useEffect(() => searchSelection.end, []);
  useEffect(() => void (isSettling || searchSelection.keepOnly(hits ?? [])), [hits, isSettling]);

  if (!selected || !namespace) return null;
  const elsewhere = countKeys(found) - (hits?.length ?? 0);
  const leftOut = [
    !isWhole && 'the keys that were not searched',
    elsewhere > 0 && `${formatQuantity(elsewhere, 'match', 'matches')} in other namespaces`,
  ];
  return (
    <SelectionBar
      namespace={namespace}
      selected={selected}
      leftOut={leftOut.filter(Boolean).join(', and ')}
      onSelectAll={() => searchSelection.add(namespace.id, hits)}
      onDone={searchSelection.end}
    />
  );
}
