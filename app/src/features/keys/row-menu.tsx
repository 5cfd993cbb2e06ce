import { fitsInPath, planDelete, type KeyEntry, type Namespace } from '@cloud-kv/core';
import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useCallback, useState } from 'react';
import { push } from '../../navigation';
import { copyWithToast } from '../../platform/clipboard';
import type { KeySelection } from '../../state/key-selection';
import { listingOf } from '../../state/listings';
import { useCanWrite } from '../../state/namespace-marks';
import { useConnectionStatus } from '../../state/session';
import { ContextMenu, type MenuItem, type Point } from '../../ui';
import { useBulkActions, useKeyActions } from '../bulk';
import { copyItems } from '../links';
import { usePinItem } from '../pins';
import { useReview } from '../plan';

type KeyTarget = { namespace: Namespace; entry: KeyEntry };
type BranchTarget = { namespace: Namespace; segments: string[] };

export type OpenRowMenu = (target: KeyTarget | BranchTarget, at: Point) => void;

type Shared = { at: Point; selection: KeySelection; onClose: () => void };

/** The menu on a right click, for all the rows of one list. Render `menu` once. */
export function useRowMenu(selection: KeySelection) {
  const [open, setOpen] = useState<{ target: KeyTarget | BranchTarget; at: Point } | null>(null);
  const openMenu = useCallback<OpenRowMenu>((target, at) => setOpen({ target, at }), []);
  if (!open) return { openMenu, menu: null };

  const { target, at } = open;
  const shared = { at, selection, onClose: () => setOpen(null) };
  const menu =
    'entry' in target ? (
      <KeyRowMenu {...target} {...shared} />
    ) : (
      <BranchRowMenu {...target} {...shared} />
    );
  return { openMenu, menu };
}

function KeyRowMenu({ namespace, entry, selection, ...menu }: KeyTarget & Shared) {
  const { name } = entry;
  const place = { namespaceId: namespace.id, name };
  const review = useReview();
  const keyActions = useKeyActions(namespace, name);
  const isExact = fitsInPath(namespace, name);
  const canChange = useCanWrite(namespace) && isExact;
  const disabled = !useConnectionStatus().online;

  const items: (MenuItem | false)[] = [
    canChange && { label: 'Edit', icon: Pencil, disabled, onPress: () => push('KeyEditor', place) },
    usePinItem(namespace, place),
    { label: 'Copy name', icon: Copy, onPress: () => void copyWithToast('Name', name) },
    ...copyItems(namespace, place),
    ...(isExact ? keyActions.items : []),
    { label: 'Select', icon: ListChecks, onPress: () => selection.add(namespace.id, [entry]) },
    canChange && {
      label: 'Delete',
      icon: Trash,
      destructive: true,
      disabled,
      onPress: () => review((kv) => planDelete(kv, { namespace, name })),
    },
  ];
  return <ContextMenu {...menu} title={name} items={items.flatMap((item) => item || [])} />;
}

function BranchRowMenu({ namespace, segments, selection, ...menu }: BranchTarget & Shared) {
  const place = { namespaceId: namespace.id, segments };
  const bulk = useBulkActions(namespace);
  const disabled = !useConnectionStatus().online;
  const prefix = listingOf(namespace).state.keys.prefixOf(segments);

  const items: MenuItem[] = [
    usePinItem(namespace, place),
    { label: 'Copy prefix', icon: Copy, onPress: () => void copyWithToast('Prefix', prefix) },
    ...copyItems(namespace, place, prefix),
    {
      label: 'Select',
      icon: ListChecks,
      onPress: () => selection.add(namespace.id, [], [segments]),
    },
    ...bulk
      .itemsFor({ kind: 'branch', segments })
      // A file names its own keys, so an import is not of this branch.
      .filter(({ label }) => label !== 'Import')
      .map((item) => ({ ...item, description: undefined, disabled })),
  ];
  return <ContextMenu {...menu} title={prefix} items={items} />;
}
