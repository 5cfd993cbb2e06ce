import { fitsInPath, planDelete, type Namespace } from '@cloud-kv/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { closeScreen, push, type ScreenProps } from '../../navigation';
import { loadedEntry } from '../../state/listings';
import { useCanWrite } from '../../state/namespace-marks';
import { useOpenKey } from '../../state/open-key';
import { useConnectionStatus, useNamespace } from '../../state/session';
import { Button, IconButton, Notice, Screen, useLayout } from '../../ui';
import { RefreshButton } from '../freshness';
import { NamespaceGone } from '../keys';
import { namespaceLabel } from '../labels';
import { useReview } from '../plan';
import { useAccessNotice } from '../sign-in';
import { UnloadedValue } from '../values';
import { DraftBar } from './draft-bar';
import { KeyFacts } from './key-facts';
import { KeyMenu } from './key-menu';
import { DoubtNotice, StagedNote, UnchangeableNotice } from './key-notices';
import { KeyPreview, ValueSheet } from './key-preview';
import { useValueEdits } from './use-value-edits';
import { useWatch } from './watch';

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
  const isPhone = useLayout() === 'stack';
  const watch = useWatch(namespace, name);
  const [menuFailure, setMenuFailure] = useState<string | null>(null);
  const edits = useValueEdits(namespace, shown?.kind === 'found' ? shown : null);
  const drafted = edits.isUnsaved ? namespace : undefined;
  useEffect(() => onDraft(drafted), [onDraft, drafted]);

  const reviewDelete = () =>
    review((api) => planDelete(api, { namespace, name }), { onDone: onDeleted });

  const isMissing = shown?.kind === 'missing';
  const isExact = fitsInPath(namespace, name);
  const mayWrite = canWrite && !readNotice && edits.count === 0;
  const mainAction = mayWrite && (isMissing || isExact) && (
    <Button
      {...(isMissing
        ? { label: 'Create this key' }
        : { label: 'Edit', icon: Pencil, variant: 'primary' })}
      compact={!isPhone}
      disabled={!online}
      onPress={() =>
        push('KeyEditor', {
          namespaceId: namespace.id,
          ...(isMissing ? { prefix: name } : { name }),
        })
      }
    />
  );

  function mainFooter() {
    if (edits.count > 0) return <DraftBar edits={edits} notice={writeNotice} />;
    if (mayWrite && !mainAction) return <UnchangeableNotice />;
    return readNotice ?? (isPhone && mainAction);
  }

  const footer = mainFooter();
  const found = shown?.kind === 'found' ? shown : null;
  // Until the key is read, its listing already knows the expiration and the metadata.
  const listed = shown
    ? shown.kind === 'large'
      ? shown.entry
      : null
    : loadedEntry(namespace, name);
  const aboveValue = (
    <>
      {found && failure && (
        <Notice tone="danger" title="Not reloaded" action={{ label: 'Try again', onPress: reload }}>
          {failure}
        </Notice>
      )}
      {menuFailure && <Notice tone="danger">{menuFailure}</Notice>}
      <KeyFacts
        name={name}
        entry={found?.record ?? listed}
        value={found?.value}
        checkedAt={shownAt}
        refresh={
          <RefreshButton
            label="Refresh value"
            busy={shown !== null && received !== null}
            disabled={!online}
            onPress={reload}
          />
        }
      />
      <StagedNote namespaceId={namespace.id} name={name} />
      <DoubtNotice openKey={openKey} />
    </>
  );

  return (
    <Screen
      title={name}
      storedTitle
      subtitle={namespaceLabel(namespace)}
      actions={
        <>
          {!isPhone && mainAction}
          {/* Up here, a thumb that goes for Edit cannot meet it. */}
          {mainAction && !isMissing && (
            <IconButton
              label="Delete"
              icon={Trash}
              color="danger"
              disabled={!online}
              onPress={reviewDelete}
            />
          )}
          <KeyMenu
            {...{ namespace, name, openKey }}
            watchItem={watch.item}
            onFailure={setMenuFailure}
          />
          <ValueSheet edits={edits} />
        </>
      }
      body={found ? 'fill' : 'padded'}
      footer={
        (watch.panel ?? footer) && (
          <>
            {watch.panel}
            {footer}
          </>
        )
      }
    >
      {found ? (
        <KeyPreview loaded={found} edits={edits} header={aboveValue} />
      ) : (
        <>
          {aboveValue}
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
