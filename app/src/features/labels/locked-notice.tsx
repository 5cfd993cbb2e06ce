import type { Namespace } from '@cloud-kv/core';
import Lock from 'lucide-react-native/icons/lock';
import { setMarks } from '../../state/namespace-marks';
import { askToConfirm, Notice, shortened, visibleText } from '../../ui';

/** Stands in a review's way, with the way past it. */
export function LockedNotice({ namespace }: { namespace: Namespace }) {
  const title = shortened(visibleText(namespace.title), 48);

  async function unlock() {
    const agreed = await askToConfirm({
      title: `Unlock ${title}?`,
      message: 'It stays open to writes from this app until you lock it again.',
      confirmLabel: 'Unlock',
    });
    if (agreed) setMarks(namespace, { locked: false });
  }

  return (
    <Notice
      tone="warning"
      icon={Lock}
      action={{ label: 'Unlock namespace', onPress: () => void unlock() }}
    >
      {`You have locked ${title} against writes.`}
    </Notice>
  );
}
