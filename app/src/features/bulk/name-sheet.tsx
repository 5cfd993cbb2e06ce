import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, Sheet } from '../../ui';

type Props = {
  title: string;
  subtitle?: string;
  label: string;
  initial: string;
  /** What was last typed for each question, so that neither a stray tap nor Cancel loses it. */
  drafts: Map<string, string>;
  hint?: string;
  problem?: (name: string) => string | null;
  onReview: (name: string) => void;
  onClose: () => void;
};

/** Asks for one key name or prefix, on the way to Plan Review. */
export function NameSheet({ label, initial, drafts, hint, problem, onReview, ...sheet }: Props) {
  const question = `${sheet.title} ${initial}`;
  const name = z.string().superRefine((typed, context) => {
    const message = problem?.(typed);
    if (message) context.addIssue({ code: 'custom', message });
  });
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { name: drafts.get(question) ?? initial },
    resolver: zodResolver(z.object({ name })),
  });
  useEffect(
    () => () => void drafts.set(question, getValues('name')),
    [drafts, question, getValues],
  );
  const submit = handleSubmit((form) => {
    sheet.onClose();
    onReview(form.name);
  });

  return (
    <Sheet
      {...sheet}
      visible
      footer={<Button label="Review" variant="primary" onPress={() => void submit()} />}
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
