import {
  encodeBase64,
  fitsInPath,
  toKvError,
  type InspectedValue,
  type Namespace,
  type ValueType,
} from '@cloud-kv/core';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { push, replace } from '../../navigation';
import { copyWithToast } from '../../platform/clipboard';
import { createOutputFile } from '../../platform/output-file';
import type { OpenKey } from '../../state/open-key';
import { MenuButton, type MenuItem } from '../../ui';
import { useKeyActions } from '../bulk';
import { copyItems } from '../links';
import { usePinItem } from '../pins';

type Props = {
  namespace: Namespace;
  name: string;
  openKey: OpenKey;
  watchItem: MenuItem;
  onFailure: (message: string | null) => void;
};

export function KeyMenu({
  namespace,
  name,
  openKey: { shown, reload },
  watchItem,
  onFailure,
}: Props) {
  const keyActions = useKeyActions(namespace, name, {
    onRenamed: (newName) => replace('KeyDetail', { namespaceId: namespace.id, name: newName }),
  });

  const place = { namespaceId: namespace.id, name };
  const pinItem = usePinItem(namespace, place);

  function share(value: InspectedValue) {
    onFailure(null);
    shareValue(name, value).catch((error: unknown) =>
      onFailure(`The file could not be shared. ${toKvError(error).message}`),
    );
  }

  const valueItems = (value: InspectedValue): MenuItem[] => [
    {
      label: value.text === null ? 'Copy value as base64' : 'Copy value',
      icon: Copy,
      onPress: () => void copyWithToast('Value', value.text ?? encodeBase64(value.bytes)),
    },
    { label: 'Share as file', icon: Share, onPress: () => share(value) },
  ];

  const metadata = shown?.kind === 'found' && shown.record.metadata;
  const items: MenuItem[] = [
    pinItem,
    watchItem,
    { label: 'Copy name', icon: Copy, onPress: () => void copyWithToast('Name', name) },
    ...(shown?.kind === 'found' ? valueItems(shown.value) : []),
    ...(metadata
      ? [
          {
            label: 'Copy metadata',
            icon: Copy,
            onPress: () => void copyWithToast('Metadata', metadata),
          },
        ]
      : []),
    ...copyItems(namespace, place),
    ...(shown?.kind === 'missing' || !fitsInPath(namespace, name) ? [] : keyActions.items),
    {
      label: 'History',
      icon: History,
      onPress: () => push('KeyHistory', { namespaceId: namespace.id, name }),
    },
    { label: 'Reload', icon: RefreshCw, onPress: reload },
  ];

  return <MenuButton label="Key actions" title={name} storedTitle items={items} />;
}

const FILE_TYPES: Record<ValueType, { extension: string; mimeType: string }> = {
  json: { extension: '.json', mimeType: 'application/json' },
  text: { extension: '.txt', mimeType: 'text/plain' },
  png: { extension: '.png', mimeType: 'image/png' },
  jpeg: { extension: '.jpg', mimeType: 'image/jpeg' },
  gif: { extension: '.gif', mimeType: 'image/gif' },
  webp: { extension: '.webp', mimeType: 'image/webp' },
  binary: { extension: '.bin', mimeType: 'application/octet-stream' },
};

/** Hands over the bytes as they are, in a file whose extension comes from them. */
async function shareValue(name: string, { bytes, type }: InspectedValue): Promise<void> {
  const { extension, mimeType } = FILE_TYPES[type];
  const file = createOutputFile();
  try {
    await file.write(bytes, 0);
    await file.share(name.endsWith(extension) ? name : name + extension, mimeType);
  } finally {
    file.discard();
  }
}
