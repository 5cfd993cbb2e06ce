import type { Expiry } from '@cloud-kv/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { currentApi } from '../../state/session';
import { Button, Sheet } from '../../ui';
import { ExpirationField, expirationInput, expirationSchema, toExpiry } from '../expiration';

type Props = { subtitle: string; onReview: (expiry: Expiry) => void; onClose: () => void };

const serverNow = () => currentApi().serverNow();
const schema = z.object({ expiration: expirationSchema(serverNow) });

export function ExpirySheet({ onReview, ...sheet }: Props) {
  const { control, handleSubmit } = useForm<z.infer<typeof schema>>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { expiration: { ...expirationInput(null, serverNow()), mode: 'ttl' } },
  });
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
