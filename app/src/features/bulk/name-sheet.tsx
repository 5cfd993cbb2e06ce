import type { Namespace } from '@cloud-kv/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, Sheet } from '../../ui';
import { closeSheet, drafts } from './sheet-host';

type Props = {
  title: string;
  subtitle?: string;
  label: string;
  initial: string;
  namespace: Namespace;
  hint?: string;
  problem?: (name: string) => string | null;
  onReview: (name: string) => void;
};

/** Asks for one key name or prefix, on the way to Plan Review. */
export function NameSheet({ label, initial, namespace, hint, problem, onReview, ...sheet }: Props) {
  const question = `${namespace.id} ${sheet.title} ${initial}`;
  const name = z.string().superRefine((typed, context) => {
    const message = problem?.(typed);
    if (message) context.addIssue({ code: 'custom', message });
  });
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { name: drafts.names.get(question) ?? initial },
    resolver: zodResolver(z.object({ name })),
  });
  useEffect(() => () => void drafts.names.set(question, getValues('name')), [question, getValues]);
  const submit = handleSubmit((form) => {
    closeSheet();
    onReview(form.name);
  });

  return (
    <Sheet
      {...sheet}
      visible
      onClose={closeSheet}
      footer={
        <Button label="Review" shortcut="review" variant="primary" onPress={() => void submit()} />
      }
    >
      <FormField
        control={control}
        name="name"
        label={label}
        hint={hint}
        verbatim
        autoFocus
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
