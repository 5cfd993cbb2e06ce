import { keyNameProblem, planKeyCopy, type Namespace } from '@cloud-kv/core';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useCanWrite } from '../../state/namespace-marks';
import { useConnectionStatus, useSession } from '../../state/session';
import { visibleText, type MenuItem } from '../../ui';
import { useReview } from '../plan';
import { NameSheet } from './name-sheet';
import { forgetDrafts, showSheet } from './sheet-host';
import { TargetSheet } from './target-sheet';

/** Rename, duplicate and copy for one key, all free. */
export function useKeyActions(
  namespace: Namespace,
  name: string,
  { onRenamed }: { onRenamed?: (newName: string) => void } = {},
): { items: MenuItem[] } {
  const review = useReview();
  const canWrite = useCanWrite(namespace);
  const canWriteSomewhere = useSession().accounts.some(({ access }) => access === 'write');
  const disabled = !useConnectionStatus().online;

  function copy(to: { namespace: Namespace; name: string }, move = false) {
    review((api) => planKeyCopy(api, { from: { namespace, name }, to, move }), {
      onStart: forgetDrafts,
      onStaged: forgetDrafts,
      onDone: () => move && onRenamed?.(to.name),
    });
  }

  const askName = (title: string, move: boolean) => () =>
    showSheet(
      <NameSheet
        title={title}
        label="New name"
        initial={name}
        namespace={namespace}
        problem={(typed) => (typed === name ? 'Choose another name' : keyNameProblem(typed))}
        onReview={(typed) => copy({ namespace, name: typed }, move)}
      />,
    );

  const askTarget = () =>
    showSheet(
      <TargetSheet
        source={namespace}
        subtitle={visibleText(name)}
        onChoose={(target) => copy({ namespace: target, name })}
      />,
    );

  const items = [
    canWrite && { label: 'Rename', icon: TextCursorInput, onPress: askName('Rename key', true) },
    canWrite && { label: 'Duplicate', icon: CopyPlus, onPress: askName('Duplicate key', false) },
    canWriteSomewhere && { label: 'Copy to namespace', icon: FolderInput, onPress: askTarget },
  ].flatMap((item) => (item ? { ...item, disabled } : []));

  return { items };
}
