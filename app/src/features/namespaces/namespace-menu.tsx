import { HAS_GROWN, planDeleteNamespace, type Namespace } from '@cloud-kv/core';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { openBesideTree, openSidebar } from '../../navigation';
import { copyWithToast } from '../../platform/clipboard';
import { setMarks, useMarks } from '../../state/namespace-marks';
import { offerToRemember } from '../../state/remembered';
import { useAccount, useConnectionStatus } from '../../state/session';
import { Menu, type MenuItem } from '../../ui';
import { LabelledLine, LabelMenu } from '../labels';
import { copyItems } from '../links';
import { usePinItem } from '../pins';
import { useReview } from '../plan';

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
  const { hidden, locked } = useMarks()(namespace);
  const place = { namespaceId: id, segments: [] };
  const pinItem = usePinItem(namespace, place);
  const [isLabelling, setIsLabelling] = useState(false);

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
  function mark(changed: Parameters<typeof setMarks>[1]) {
    setMarks(namespace, changed);
    offerToRemember();
  }

  const marks: MenuItem[] = [
    pinItem,
    { label: 'Label', icon: Tag, onPress: () => setIsLabelling(true) },
    {
      label: locked ? 'Unlock' : 'Lock against writes',
      icon: locked ? LockOpen : Lock,
      onPress: () => mark({ locked: !locked }),
    },
    {
      label: hidden ? 'Unhide' : 'Hide',
      icon: hidden ? Eye : EyeOff,
      onPress: () => mark({ hidden: !hidden }),
    },
  ];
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
  const items = [
    overview,
    ...marks,
    copyId,
    ...copyItems(namespace, place),
    ...(mayManage && !locked ? changes : []),
  ];
  const subtitle = <LabelledLine namespace={namespace} words={account.name} />;

  return (
    <>
      <Menu {...menu} title={title} storedTitle subtitle={subtitle} items={items} />
      <LabelMenu
        namespace={namespace}
        visible={isLabelling}
        onClose={() => setIsLabelling(false)}
      />
    </>
  );
}
