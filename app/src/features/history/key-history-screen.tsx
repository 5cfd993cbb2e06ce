import { HISTORY_LIMITS, type KeyVersion, type Namespace } from '@cloud-kv/core';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation';
import { useIsKeepingHistory } from '../../state/history';
import { eraseKeyHistory, useKeyHistory } from '../../state/key-history';
import { useOpenKey } from '../../state/open-key';
import { useIsDemo, useNamespace } from '../../state/session';
import {
  askToConfirm,
  EmptyState,
  IconButton,
  List,
  LoadingState,
  Notice,
  Screen,
  showToast,
  Stack,
  Text,
} from '../../ui';
import { NamespaceGone } from '../keys';
import { namespaceLabel } from '../labels';
import { askToKeepHistory } from '../remembering';
import { VersionRow } from './version-row';
import { VersionSheet } from './version-sheet';

export function KeyHistoryScreen({ route }: ScreenProps<'KeyHistory'>) {
  const { namespaceId, name } = route.params;
  const namespace = useNamespace(namespaceId);
  return namespace ? <KeyHistory namespace={namespace} name={name} /> : <NamespaceGone />;
}

function KeyHistory({ namespace, name }: { namespace: Namespace; name: string }) {
  const versions = useKeyHistory(namespace, name);
  const openKey = useOpenKey(namespace, name);
  const [opened, setOpened] = useState<{ version: KeyVersion; older?: KeyVersion } | null>(null);
  const olderThan = (at: number) => versions?.slice(at + 1).find(({ record }) => record);

  async function erase() {
    const agreed = await askToConfirm({
      title: "Erase this key's history?",
      message:
        'Its earlier values are erased from this device, and Undo no longer covers it. The key itself stays as it is.',
      confirmLabel: 'Erase',
      destructive: true,
    });
    if (!agreed) return;
    await eraseKeyHistory(namespace, name);
    showToast('History erased');
  }

  return (
    <Screen
      title={name}
      storedTitle
      subtitle={namespaceLabel(namespace, 'History')}
      body="fill"
      actions={
        !!versions?.length && (
          <IconButton label="Erase history" icon={Trash} onPress={() => void erase()} />
        )
      }
    >
      {versions ? (
        <List
          data={versions}
          keyExtractor={({ changeId, how }) => changeId + how}
          renderItem={({ item: version, index }) => (
            <VersionRow
              version={version}
              older={olderThan(index)}
              shown={openKey.shown}
              onPress={() => setOpened({ version, older: olderThan(index) })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={History}
              title="No history yet"
              message="Values that this app writes or replaces here can be compared and restored."
            />
          }
          ListFooterComponent={<Retention />}
        />
      ) : (
        <LoadingState label="Reading history" />
      )}
      {opened && (
        <VersionSheet {...{ ...opened, namespace, openKey }} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}

function Retention() {
  const isKept = useIsKeepingHistory();
  const offer = { label: 'Keep history', onPress: () => void askToKeepHistory() };
  const action = useIsDemo() ? undefined : offer;
  return (
    <Stack padded>
      {!isKept && <Notice action={action}>This lasts until the app closes.</Notice>}
      <Text variant="caption" color="muted">
        {isKept && `Kept on this device for ${HISTORY_LIMITS.days} days. `}
        Changes made elsewhere show only once this app has replaced them.
      </Text>
    </Stack>
  );
}
