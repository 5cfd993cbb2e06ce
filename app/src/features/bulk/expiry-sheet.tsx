import type { Expiry, Namespace } from '@cloud-kv/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { currentApi } from '../../state/session';
import { Button, Sheet } from '../../ui';
import { ExpirationField, expirationInput, expirationSchema, toExpiry } from '../expiration';
import { closeSheet, drafts } from './sheet-host';

type Props = {
  subtitle: string;
  namespace: Namespace;
  onReview: (expiry: Expiry) => void;
};

const serverNow = () => currentApi().serverNow();
const schema = z.object({ expiration: expirationSchema(serverNow) });

export function ExpirySheet({ subtitle, namespace: { id }, onReview }: Props) {
  const draft = drafts.expirations.get(id);
  const { control, handleSubmit, getValues } = useForm<z.infer<typeof schema>>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { expiration: draft ?? { ...expirationInput(null, serverNow()), mode: 'ttl' } },
  });
  useEffect(() => () => void drafts.expirations.set(id, getValues('expiration')), [id, getValues]);
  const submit = handleSubmit(({ expiration }) => {
    closeSheet();
    onReview(toExpiry(expiration));
  });

  return (
    <Sheet
      title="Change expiration"
      subtitle={subtitle}
      visible
      onClose={closeSheet}
      footer={
        <Button label="Review" shortcut="review" variant="primary" onPress={() => void submit()} />
      }
    >
      <ExpirationField control={control} name="expiration" />
    </Sheet>
  );
}
