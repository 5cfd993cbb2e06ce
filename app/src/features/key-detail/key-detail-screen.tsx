import { planDelete, type Namespace } from '@cloud-kv/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { closeScreen, push, type ScreenProps } from '../../navigation';
import { loadedEntry } from '../../state/listings';
import { useOpenKey } from '../../state/open-key';
import { useCanWrite, useConnectionStatus, useNamespace } from '../../state/session';
import { Button, Inline, Notice, Screen } from '../../ui';
import { NamespaceGone, namespaceLabel } from '../keys';
import { useReview } from '../plan';
import { useSignedOutNotice } from '../sign-in';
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
  const signedOut = useSignedOutNotice(namespace.account.id);
  const { online } = useConnectionStatus();
  const [menuFailure, setMenuFailure] = useState<string | null>(null);

  const reviewDelete = () =>
    review((api) => planDelete(api, { namespace, name }), { onDone: onDeleted });

  const writeControls =
    shown?.kind === 'missing' ? (
      <Button
        label="Create this key"
        disabled={!online}
        onPress={() => push('KeyEditor', { namespaceId: namespace.id, prefix: name })}
      />
    ) : (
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
  const entry = shown ? shown.kind === 'large' && shown.entry : loadedEntry(namespace, name);

  return (
    <Screen
      title={name}
      storedTitle
      subtitle={namespaceLabel(namespace)}
      actions={
        <KeyMenu namespace={namespace} name={name} openKey={openKey} onFailure={setMenuFailure} />
      }
      body={shown?.kind === 'found' ? 'fill' : 'padded'}
      footer={canWrite ? writeControls : signedOut}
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
