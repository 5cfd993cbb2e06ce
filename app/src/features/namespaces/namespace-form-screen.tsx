import {
  isKind,
  JURISDICTIONS,
  namespaceTitleProblem,
  planCreateNamespace,
  planRenameNamespace,
  toKvError,
} from '@cloud-kv/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { closeScreen, useDraftGuard, type ScreenProps } from '../../navigation';
import { useConnectionStatus, useNamespace } from '../../state/session';
import { Button, FieldFrame, FormField, Notice, Screen, Segmented } from '../../ui';
import { LabelledLine } from '../labels';
import { useReview } from '../plan';
import { useAccessNotice } from '../sign-in';
import { jurisdictionName } from './namespace-row';

const schema = z.object({
  title: z.string().superRefine((title, context) => {
    const problem = namespaceTitleProblem(title);
    if (problem) context.addIssue(problem);
  }),
  jurisdiction: z.enum(JURISDICTIONS).nullable(),
});

const JURISDICTION_OPTIONS = [
  { value: null, label: 'None' },
  ...JURISDICTIONS.map((value) => ({ value, label: jurisdictionName(value) })),
];

/** Creates a namespace, or renames the one that `namespaceId` names. */
export function NamespaceFormScreen({ route }: ScreenProps<'NamespaceForm'>) {
  const { account, namespaceId } = route.params;
  const namespace = useNamespace(namespaceId);
  const { online } = useConnectionStatus();
  const review = useReview();

  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { title: namespace?.title ?? '', jurisdiction: null },
    mode: 'onChange',
    resolver: zodResolver(schema),
  });
  const { field: jurisdiction } = useController({ control, name: 'jurisdiction' });
  const typed = useWatch({ control, name: 'title' });
  const release = useDraftGuard(formState.isDirty);

  const obstacle =
    useAccessNotice(account, 'manage') ??
    (namespaceId && !namespace ? (
      <Notice tone="danger">This namespace no longer exists.</Notice>
    ) : null);
  const isReady =
    online && !obstacle && typed !== namespace?.title && !namespaceTitleProblem(typed);

  const submit = handleSubmit((values) => {
    if (!isReady) return;
    const { title } = values;
    review(
      (api) =>
        namespace
          ? planRenameNamespace(api, { namespace, title })
          : planCreateNamespace(api, {
              account,
              title,
              jurisdiction: values.jurisdiction ?? undefined,
            }),
      {
        onDone() {
          release();
          closeScreen(route.key);
        },
        onError(error) {
          const isTaken = isKind(error, 'duplicate-title');
          if (isTaken) setError('title', { message: toKvError(error).message });
          return isTaken;
        },
      },
    );
  });

  return (
    <Screen
      title={namespaceId ? 'Rename namespace' : 'New namespace'}
      subtitle={
        namespace ? <LabelledLine namespace={namespace} words={account.name} /> : account.name
      }
      footer={
        <Button
          label="Review"
          shortcut="review"
          variant="primary"
          disabled={!isReady}
          onPress={() => void submit()}
        />
      }
    >
      {obstacle}
      <FormField
        control={control}
        name="title"
        label="Title"
        hint={
          namespaceId
            ? 'Its ID and keys stay as they are, so Worker bindings keep working.'
            : '1 to 512 characters, unique in this account.'
        }
        verbatim
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {!namespaceId && (
        <FieldFrame
          label="Jurisdiction"
          hint="Restricts where its data is stored. It cannot be changed later."
        >
          <Segmented
            label="Jurisdiction"
            options={JURISDICTION_OPTIONS}
            value={jurisdiction.value}
            onChange={jurisdiction.onChange}
          />
        </FieldFrame>
      )}
    </Screen>
  );
}
