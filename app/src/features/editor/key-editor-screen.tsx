import type { Namespace } from '@cloud-kv/core';
import { useDeferredValue, useState } from 'react';
import { closeScreen, type ScreenProps } from '../../navigation';
import { useKeyAsOpened } from '../../state/open-key';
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
  const { openKey, opened: read } = useKeyAsOpened(editor.namespace, name);
  const opened = useDeferredValue(read);
  const accessNotice = useAccessNotice(editor.namespace.account, 'read');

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
