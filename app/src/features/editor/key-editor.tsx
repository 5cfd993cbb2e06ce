import { planWrite, type Namespace } from '@cloud-kv/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDraftGuard } from '../../navigation';
import type { LoadedKey } from '../../state/open-key';
import { currentApi, useConnectionStatus } from '../../state/session';
import { Button, Notice, Screen } from '../../ui';
import { ExpirationField } from '../expiration';
import { namespaceLabel } from '../keys';
import { useReview } from '../plan';
import { useAccessNotice } from '../sign-in';
import { formFor, keyFormSchema, textProblem, toEdit, type KeyForm } from './key-form';
import { MetadataField } from './metadata-field';
import { NameField } from './name-field';
import type { ValueFile } from './read-value-file';
import { ValueField } from './value-field';

const serverNow = () => currentApi().serverNow();
const resolver = zodResolver(keyFormSchema(serverNow));

type Props = {
  namespace: Namespace;
  /** The key as it was when the editor opened; `null` for a new one. */
  opened: LoadedKey | null;
  prefix?: string;
  onSaved: () => void;
};

export function KeyEditor({ namespace, opened, prefix = '', onSaved }: Props) {
  const [defaultValues] = useState(() => formFor(opened, prefix, serverNow()));
  const { control, formState, handleSubmit, setError, trigger } = useForm({
    defaultValues,
    resolver,
    mode: 'onChange',
  });
  const [file, setFile] = useState<ValueFile>();
  const releaseDraft = useDraftGuard(formState.isDirty);
  const review = useReview();
  const accessNotice = useAccessNotice(namespace.account, 'write');
  const { online } = useConnectionStatus();

  // A key that is about to expire cannot be written back as it is, and the field should say why.
  useEffect(() => void trigger('expiration'), [trigger]);
  // That field may be below the fold, with nothing in sight to say why Review is disabled.
  const expiresTooSoon = formState.errors.expiration && !formState.dirtyFields.expiration;

  function reviewEdit(form: KeyForm) {
    const problem = textProblem(form);
    if (problem) return setError('parts', { message: problem });
    const edit = { namespace, ...toEdit(form, opened, file?.value.bytes) };
    function leave() {
      releaseDraft();
      onSaved();
    }
    review((api) => planWrite(api, edit), { onDone: leave, onStaged: leave });
  }

  return (
    <Screen
      title={opened ? 'Edit key' : 'New key'}
      subtitle={namespaceLabel(namespace)}
      footer={
        accessNotice ?? (
          <>
            {expiresTooSoon && (
              <Notice tone="warning">
                This key is about to expire. To save it, change its expiration.
              </Notice>
            )}
            <Button
              label="Review"
              variant="primary"
              disabled={!formState.isValid || !online}
              onPress={() => void handleSubmit(reviewEdit)()}
            />
          </>
        )
      }
    >
      <NameField control={control} fixed={opened !== null} />
      <ValueField control={control} stored={opened?.value} file={file} onFile={setFile} />
      <ExpirationField control={control} name="expiration" />
      <MetadataField control={control} />
    </Screen>
  );
}
