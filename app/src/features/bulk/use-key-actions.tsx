import { keyNameProblem, planKeyCopy, type Namespace } from '@cloud-kv/core';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState, type ReactNode } from 'react';
import { useCanWrite, useConnectionStatus, useSession } from '../../state/session';
import { visibleText, type MenuItem } from '../../ui';
import { useReview } from '../plan';
import { NameSheet } from './name-sheet';
import { TargetSheet } from './target-sheet';

/** Rename, duplicate and copy for one key, all free. Render `sheet` once. */
export function useKeyActions(
  namespace: Namespace,
  name: string,
  { onRenamed }: { onRenamed?: (newName: string) => void } = {},
): { items: MenuItem[]; sheet: ReactNode } {
  const review = useReview();
  const canWrite = useCanWrite(namespace);
  const canWriteSomewhere = useSession().accounts.some(({ access }) => access === 'write');
  const disabled = !useConnectionStatus().online;
  const [sheet, setSheet] = useState<ReactNode>(null);
  const [drafts] = useState(() => new Map<string, string>());
  const onClose = () => setSheet(null);

  function copy(to: { namespace: Namespace; name: string }, move = false) {
    review((api) => planKeyCopy(api, { from: { namespace, name }, to, move }), {
      onDone: () => move && onRenamed?.(to.name),
    });
  }

  const askName = (title: string, move: boolean) => () =>
    setSheet(
      <NameSheet
        title={title}
        label="New name"
        initial={name}
        drafts={drafts}
        problem={(typed) => (typed === name ? 'Choose another name' : keyNameProblem(typed))}
        onReview={(typed) => copy({ namespace, name: typed }, move)}
        onClose={onClose}
      />,
    );

  const askTarget = () =>
    setSheet(
      <TargetSheet
        source={namespace}
        subtitle={visibleText(name)}
        onChoose={(target) => copy({ namespace: target, name })}
        onClose={onClose}
      />,
    );

  const items = [
    canWrite && { label: 'Rename', icon: TextCursorInput, onPress: askName('Rename key', true) },
    canWrite && { label: 'Duplicate', icon: CopyPlus, onPress: askName('Duplicate key', false) },
    canWriteSomewhere && { label: 'Copy to namespace', icon: FolderInput, onPress: askTarget },
  ].flatMap((item) => (item ? { ...item, disabled } : []));

  return { items, sheet };
}
