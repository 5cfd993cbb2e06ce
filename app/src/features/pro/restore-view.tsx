import { licenceCode } from '@cloud-kv/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { redeemCode } from '../../state/licence';
import { Button, FormField, Screen, Text } from '../../ui';
import { problemMessage } from './use-purchase';

const resolver = zodResolver(z.object({ code: licenceCode }));

export function RestoreView({ onCancel }: { onCancel: () => void }) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { code: '' },
  });
  const restore = handleSubmit(({ code }) =>
    redeemCode(code).catch((error: unknown) =>
      setError('code', { message: problemMessage(error) }),
    ),
  );

  const footer = (
    <>
      <Button
        label="Restore"
        variant="primary"
        busy={formState.isSubmitting}
        onPress={() => void restore()}
      />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </>
  );

  return (
    <Screen title="Restore Pro" footer={footer}>
      <Text color="muted">Your code is in Settings on any device that has Pro.</Text>
      <FormField
        control={control}
        name="code"
        label="License code"
        hint="Letter case, spaces and dashes don’t matter."
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        verbatim
        autoFocus
        autoCapitalize="characters"
        returnKeyType="done"
        onSubmitEditing={() => void restore()}
      />
    </Screen>
  );
}
