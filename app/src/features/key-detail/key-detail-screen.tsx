import { planDelete, type Namespace } from '@cloud-kv/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { closeScreen, push, type ScreenProps } from '../../navigation';
import { loadedEntry } from '../../state/listings';
import { useOpenKey } from '../../state/open-key';
import { useCanWrite, useConnectionStatus, useNamespace } from '../../state/session';
import { Button, Inline, Notice, Screen } from '../../ui';
import { NamespaceGone } from '../keys';
import { useReview } from '../plan';
import { UnloadedValue } from '../values';
import { KeyFacts } from './key-facts';
import { KeyMenu } from './key-menu';
import { KeyPreview } from './key-preview';

function KeyDetail({
  namespace,
  name,
  onDeleted,
}: {
  namespace: Namespace;
  name: string;
  onDeleted: () => void;
}) {
  const openKey = useOpenKey(namespace, name);
  const { shown, failure, reload } = openKey;
  const review = useReview();
  const canWrite = useCanWrite(namespace);
  const { online } = useConnectionStatus();
  const [menuFailure, setMenuFailure] = useState<string | null>(null);

  const reviewDelete = () =>
    review((api) => planDelete(api, { namespace, name }), { onDone: onDeleted });

  const footer = canWrite && shown?.kind !== 'missing' && (
    <Inline>
      <Button
        label="Delete"
        icon={Trash}
        variant="destructive"
        disabled={!online}
        onPress={reviewDelete}
      />
      <Button
        label="Edit"
        icon={Pencil}
        variant="primary"
        grow
        disabled={!online}
        onPress={() => push('KeyEditor', { namespaceId: namespace.id, name })}
      />
    </Inline>
  );

  // Until the key is read, its listing already knows the expiration and the metadata.
  const entry = shown ? shown.kind === 'large' && shown.entry : loadedEntry(namespace.id, name);

  return (
    <Screen
      title={name}
      storedTitle
      subtitle={`${namespace.account.name} › ${namespace.title}`}
      actions={
        <KeyMenu namespace={namespace} name={name} openKey={openKey} onFailure={setMenuFailure} />
      }
      body={shown?.kind === 'found' ? 'fill' : 'padded'}
      footer={footer}
    >
      {shown?.kind === 'found' ? (
        <KeyPreview
          namespace={namespace}
          loaded={shown}
          header={
            <>
              {failure && (
                <Notice
                  tone="danger"
                  title="Not reloaded"
                  action={{ label: 'Try again', onPress: reload }}
                >
                  {failure}
                </Notice>
              )}
              {menuFailure && <Notice tone="danger">{menuFailure}</Notice>}
              <KeyFacts entry={shown.record} value={shown.value} />
            </>
          }
        />
      ) : (
        <>
          {entry && <KeyFacts entry={entry} />}
          <UnloadedValue openKey={openKey} />
        </>
      )}
    </Screen>
  );
}

export function KeyDetailScreen({ route }: ScreenProps<'KeyDetail'>) {
  const { namespaceId, name } = route.params;
  const namespace = useNamespace(namespaceId);
  if (!namespace) return <NamespaceGone />;
  return <KeyDetail namespace={namespace} name={name} onDeleted={() => closeScreen(route.key)} />;
}
