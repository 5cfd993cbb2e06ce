import { isKeyName, linkPath, wranglerCommand, type Namespace, type Place } from '@cloud-kv/core';
import Link from 'lucide-react-native/icons/link';
import Terminal from 'lucide-react-native/icons/terminal';
import { copyWithToast } from '../../platform/clipboard';
import { linkStart } from '../../platform/links';
import type { MenuItem } from '../../ui';

/** A menu's ways to pass a place on. `prefix` is how a branch's keys spell it. */
export function copyItems(namespace: Namespace, place: Place, prefix = ''): MenuItem[] {
  const target = isKeyName(place) ? { name: place.name } : { prefix };
  return [
    {
      label: 'Copy link',
      icon: Link,
      onPress: () => void copyWithToast('Link', linkStart + linkPath(place)),
    },
    {
      label: 'Copy as wrangler command',
      icon: Terminal,
      onPress: () => void copyWithToast('Command', wranglerCommand(namespace, target)),
    },
  ];
}
