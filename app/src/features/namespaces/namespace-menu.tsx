import { HAS_GROWN, planDeleteNamespace, type Namespace } from '@cloud-kv/core';
import Copy from 'lucide-react-native/icons/copy';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { openBesideTree, openSidebar } from '../../navigation';
import { useAccount, useConnectionStatus } from '../../state/session';
import { Menu, type MenuItem } from '../../ui';
import { useReview } from '../plan';
import { copyWithToast } from '../values';

type Props = {
  namespace: Namespace;
  /** Its keys are showing in the next pane. */
  selected: boolean;
  visible: boolean;
  onClose: () => void;
};

export function NamespaceMenu({ namespace, selected, ...menu }: Props) {
  const { id, title, account } = namespace;
  const { online } = useConnectionStatus();
  const review = useReview();

  const overview: MenuItem = {
    label: 'Overview',
    description: 'What binds it, and its size, traffic and cost',
    icon: Gauge,
    onPress: () => openBesideTree('Overview', { namespaceId: id }),
  };
  const copyId: MenuItem = {
    label: 'Copy ID',
    description: id,
    icon: Copy,
    onPress: () => void copyWithToast('Namespace ID', id),
  };
  const changes: MenuItem[] = [
    {
      label: 'Rename',
      icon: Pencil,
      disabled: !online,
      onPress: () => openBesideTree('NamespaceForm', { account, namespaceId: id }),
    },
    {
      label: 'Delete',
      icon: Trash,
      destructive: true,
      disabled: !online,
      onPress: () =>
        review(
          (api, onProgress, heldBack) =>
            planDeleteNamespace(api, {
              namespace,
              onProgress,
              isBusy: heldBack.includes(HAS_GROWN),
            }),
          {
            onDone: selected ? openSidebar : undefined,
          },
        ),
    },
  ];
  const mayManage = useAccount(account.id)?.obstacles.manage === null;
  const items = [overview, copyId, ...(mayManage ? changes : [])];

  return <Menu {...menu} title={title} storedTitle subtitle={account.name} items={items} />;
}
