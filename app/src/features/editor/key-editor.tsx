import {
  compactJson,
  isJson,
  MAX_METADATA_BYTES,
  planWrite,
  sleep,
  systemClock,
  utf8Length,
  type Namespace,
} from '@cloud-kv/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Code from 'lucide-react-native/icons/code';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { memo, useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useDraftGuard } from '../../navigation';
import type { LoadedKey } from '../../state/open-key';
import { currentApi, useConnectionStatus } from '../../state/session';
import { Button, formatCount, FormField, IconButton, Notice, Screen, visibleText } from '../../ui';
import { ExpirationField } from '../expiration';
import { namespaceLabel } from '../labels';
import { useReview } from '../plan';
import { useAccessNotice } from '../sign-in';
import { Fields, ScrollingForm, useFormScroll } from './form-scroll';
import { formFor, keyFormSchema, toEdit, type KeyForm } from './key-form';
import { useTextForm } from './text-form';
import { useValueEdit } from './use-value-edit';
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
  const { control, formState, handleSubmit, trigger } = useForm({
    defaultValues,
    resolver,
    mode: 'onChange',
  });
  const value = useValueEdit(opened?.value);
  const textForm = useTextForm(value.edit);
  const scroll = useFormScroll();
  const [valueProblem, setValueProblem] = useState<string | null>(null);
  const releaseDraft = useDraftGuard(formState.isDirty || value.isDirty);
  const navigation = useNavigation();
  const review = useReview();
  const accessNotice = useAccessNotice(namespace.account, 'write');
  const { online } = useConnectionStatus();

  // A key that is about to expire cannot be written back as it is, and the field should say why.
  useEffect(() => void trigger('expiration'), [trigger]);
  // That field may be below the fold, with nothing in sight to say why Review is disabled.
  const expiresTooSoon = formState.errors.expiration && !formState.dirtyFields.expiration;

  async function reviewEdit(form: KeyForm) {
    // The button shows that it is busy, the value is encoded and the next screen is drawn in turn.
    await sleep(systemClock, 0);
    const saved = await value.save();
    await sleep(systemClock, 0);
    setValueProblem('problem' in saved ? saved.problem : null);
    // A large value takes a while to encode, and the user may have left meanwhile.
    if ('problem' in saved || !navigation.isFocused()) return;
    const edit = { namespace, ...toEdit(form, opened, saved.bytes) };
    function leave() {
      releaseDraft();
      onSaved();
    }
    review((api) => planWrite(api, edit), { onDone: leave, onStaged: leave });
  }

  const canReview = formState.isValid && value.isReady && online;
  function submit() {
    if (canReview && !accessNotice && !formState.isSubmitting) void handleSubmit(reviewEdit)();
  }

  const reviewButton = (
    <Button
      label="Review"
      shortcut="review"
      variant="primary"
      compact={scroll.isHeld}
      busy={formState.isSubmitting}
      disabled={!canReview}
      onPress={submit}
    />
  );
  // Above the keyboard there is room for the text and its keys, but not for a footer too.
  const hasNoFooter = scroll.isHeld && !accessNotice && !valueProblem && !expiresTooSoon;
  const isBare = opened !== null && textForm.isCode;

  return (
    <Screen
      title={opened ? 'Edit key' : 'New key'}
      subtitle={namespaceLabel(namespace)}
      body="fill"
      actions={
        hasNoFooter
          ? reviewButton
          : value.fitsField && (
              <IconButton
                label={textForm.isCode ? 'Use the plain field' : 'Use the code editor'}
                icon={textForm.isCode ? TextCursorInput : Code}
                onPress={textForm.toggle}
              />
            )
      }
      footer={
        hasNoFooter
          ? null
          : (accessNotice ?? (
              <>
                {expiresTooSoon && (
                  <Notice tone="warning">
                    This key is about to expire. To save it, change its expiration.
                  </Notice>
                )}
                {valueProblem && <Notice tone="danger">{valueProblem}</Notice>}
                {reviewButton}
              </>
            ))
      }
    >
      <ScrollingForm scroll={scroll}>
        <Fields wide={isBare}>
          <NameField control={control} fixed={opened !== null} bare={isBare} />
        </Fields>
        <ValueField value={value} form={textForm} scroll={scroll} onReview={submit} />
        <OtherFields control={control} />
      </ScrollingForm>
    </Screen>
  );
}

/** A name that is `fixed` can give its room to the value, as one `bare` line. */
type NameFieldProps = { control: Control<KeyForm>; fixed: boolean; bare: boolean };

function NameField({ control, fixed, bare }: NameFieldProps) {
  const name = useWatch({ control, name: 'name' });
  const visible = visibleText(name);
  return (
    <FormField
      control={control}
      name="name"
      label="Key name"
      readOnly={fixed}
      bare={bare}
      autoFocus={!fixed}
      hint={visible === name ? undefined : `It holds characters that are hard to see: ${visible}`}
      verbatim
    />
  );
}

const OtherFields = memo(function OtherFields({ control }: { control: Control<KeyForm> }) {
  return (
    <Fields>
      <ExpirationField control={control} name="expiration" />
      <MetadataField control={control} />
    </Fields>
  );
});

function MetadataField({ control }: { control: Control<KeyForm> }) {
  const typed = useWatch({ control, name: 'metadata' });
  // Cloudflare counts the compact form, which is what gets sent.
  const size = utf8Length(isJson(typed) ? compactJson(typed) : typed.trim());
  return (
    <FormField
      control={control}
      name="metadata"
      label="Metadata"
      hint="JSON, or empty for none"
      counter={{
        text: `${formatCount(size)} / ${formatCount(MAX_METADATA_BYTES)} bytes`,
        over: size > MAX_METADATA_BYTES,
      }}
      verbatim
      multiline
      lines={3}
    />
  );
}
