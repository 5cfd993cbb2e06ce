import { fitsInPath, planDelete, type Namespace } from '@cloud-kv/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { closeScreen, push, type ScreenProps } from '../../navigation';
import { loadedEntry } from '../../state/listings';
import { useOpenKey } from '../../state/open-key';
import { useCanWrite } from '../../state/namespace-marks';
import { useConnectionStatus, useNamespace } from '../../state/session';
import { Button, Inline, Notice, Screen } from '../../ui';
import { RefreshButton } from '../freshness';
import { NamespaceGone, namespaceLabel } from '../keys';
import { useReview } from '../plan';
import { useAccessNotice } from '../sign-in';
import { UnloadedValue } from '../values';
import { DraftBar } from './draft-bar';
import { KeyFacts } from './key-facts';
import { KeyMenu } from './key-menu';
import { CheckedFact, DoubtNotice, UnchangeableNotice } from './key-notices';
import { KeyPreview, ValueSheet } from './key-preview';
import { useValueEdits } from './use-value-edits';

function KeyDetail({
  namespace,
  name,
  onDeleted,
  onDraft,
}: {
  namespace: Namespace;
  name: string;
  onDeleted: () => void;
  onDraft: (namespace: Namespace | undefined) => void;
}) {
  const openKey = useOpenKey(namespace, name);
  const { shown, shownAt, received, failure, reload } = openKey;
  const review = useReview();
  const canWrite = useCanWrite(namespace);
  const readNotice = useAccessNotice(namespace.account, 'read');
  const writeNotice = useAccessNotice(namespace.account, 'write');
  const { online } = useConnectionStatus();
  const [menuFailure, setMenuFailure] = useState<string | null>(null);
  const edits = useValueEdits(namespace, shown?.kind === 'found' ? shown : null);
  const drafted = edits.isUnsaved ? namespace : undefined;
  useEffect(() => onDraft(drafted), [onDraft, drafted]);

  const reviewDelete = () =>
    review((api) => planDelete(api, { namespace, name }), { onDone: onDeleted });

  const writeControls =
    shown?.kind === 'missing' ? (
      <Button
        label="Create this key"
        disabled={!online}
        onPress={() => push('KeyEditor', { namespaceId: namespace.id, prefix: name })}
      />
    ) : !fitsInPath(namespace, name) ? (
      <UnchangeableNotice />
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

  const footer = readNotice ?? (canWrite && writeControls);

  // Until the key is read, its listing already knows the expiration and the metadata.
  const entry = shown ? shown.kind === 'large' && shown.entry : loadedEntry(namespace, name);
  const checked = shownAt !== null && <CheckedFact at={shownAt} />;

  return (
    <Screen
      title={name}
      storedTitle
      subtitle={namespaceLabel(namespace)}
      actions={
        <>
          <RefreshButton
            label="Refresh value"
            busy={shown !== null && received !== null}
            disabled={!online}
            onPress={reload}
          />
          <KeyMenu namespace={namespace} name={name} openKey={openKey} onFailure={setMenuFailure} />
          <ValueSheet edits={edits} />
        </>
      }
      body={shown?.kind === 'found' ? 'fill' : 'padded'}
      footer={edits.count > 0 ? <DraftBar edits={edits} notice={writeNotice} /> : footer}
    >
      {shown?.kind === 'found' ? (
        <KeyPreview
          loaded={shown}
          edits={edits}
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
              <DoubtNotice openKey={openKey} />
              <KeyFacts entry={shown.record} value={shown.value}>
                {checked}
              </KeyFacts>
            </>
          }
        />
      ) : (
        <>
          <DoubtNotice openKey={openKey} />
          {entry ? <KeyFacts entry={entry}>{checked}</KeyFacts> : checked}
          <UnloadedValue openKey={openKey} />
        </>
      )}
    </Screen>
  );
}

export function KeyDetailScreen({ route }: ScreenProps<'KeyDetail'>) {
  const { namespaceId, name } = route.params;
  // A namespace that goes out of reach must not take a draft with it.
  const [drafted, setDrafted] = useState<Namespace>();
  const namespace = useNamespace(namespaceId) ?? drafted;
  if (!namespace) return <NamespaceGone />;
  return (
    <KeyDetail
      namespace={namespace}
      name={name}
      onDeleted={() => closeScreen(route.key)}
      onDraft={setDrafted}
    />
  );
}
