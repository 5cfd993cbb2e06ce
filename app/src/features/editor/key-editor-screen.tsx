import type { Namespace } from '@cloud-kv/core';
import { useState } from 'react';
import { closeScreen, type ScreenProps } from '../../navigation';
import { useOpenKey, type LoadedKey } from '../../state/open-key';
import { findNamespace } from '../../state/session';
import { Screen } from '../../ui';
import { NamespaceGone } from '../keys';
import { useAccessNotice } from '../sign-in';
import { UnloadedValue } from '../values';
import { KeyEditor } from './key-editor';

function ExistingKeyEditor({
  name,
  ...editor
}: {
  namespace: Namespace;
  name: string;
  onSaved: () => void;
}) {
  const openKey = useOpenKey(editor.namespace, name);
  const accessNotice = useAccessNotice(editor.namespace.account, 'read');
  // A draft stays on the key that it began with, whatever happens to that key meanwhile.
  const [opened, setOpened] = useState<LoadedKey>();
  if (!opened && openKey.shown?.kind === 'found') setOpened(openKey.shown);

  if (opened) return <KeyEditor {...editor} opened={opened} />;
  return (
    <Screen title="Edit key" footer={accessNotice}>
      <UnloadedValue openKey={openKey} />
    </Screen>
  );
}

export function KeyEditorScreen({ route }: ScreenProps<'KeyEditor'>) {
  const { namespaceId, name, prefix } = route.params;
  // Looked up once, so that a sign-in that lapses does not take the draft with it.
  const [namespace] = useState(() => findNamespace(namespaceId));
  const onSaved = () => closeScreen(route.key);

  if (!namespace) return <NamespaceGone />;
  if (name === undefined)
    return <KeyEditor namespace={namespace} opened={null} prefix={prefix} onSaved={onSaved} />;
  return <ExistingKeyEditor namespace={namespace} name={name} onSaved={onSaved} />;
}
