import type { Expiry } from '@cloud-kv/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { currentApi } from '../../state/session';
import { Button, Sheet } from '../../ui';
import {
  ExpirationField,
  expirationInput,
  expirationSchema,
  toExpiry,
  type ExpirationInput,
} from '../expiration';

type Props = {
  subtitle: string;
  /** What `onLeave` was last given. */
  draft?: ExpirationInput;
  onLeave: (draft: ExpirationInput) => void;
  onReview: (expiry: Expiry) => void;
  onClose: () => void;
};

const serverNow = () => currentApi().serverNow();
const schema = z.object({ expiration: expirationSchema(serverNow) });

export function ExpirySheet({ draft, onLeave, onReview, ...sheet }: Props) {
  const { control, handleSubmit, getValues } = useForm<z.infer<typeof schema>>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { expiration: draft ?? { ...expirationInput(null, serverNow()), mode: 'ttl' } },
  });
  useEffect(() => () => onLeave(getValues('expiration')), [onLeave, getValues]);
  const submit = handleSubmit(({ expiration }) => {
    sheet.onClose();
    onReview(toExpiry(expiration));
  });

  return (
    <Sheet
      {...sheet}
      title="Change expiration"
      visible
      footer={<Button label="Review" variant="primary" onPress={() => void submit()} />}
    >
      <ExpirationField control={control} name="expiration" />
    </Sheet>
  );
}
