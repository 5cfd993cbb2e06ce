import { EXPIRY_RANGES } from '@cloud-kv/core';
import { useForm, useWatch } from 'react-hook-form';
import { Button, Chip, FormField, Inline, Sheet, Stack, Text } from '../../ui';
import { EXPIRY_LABELS } from '../keys';
import { NO_FILTERS, type Filters } from './criteria';

const EXPIRY_CHOICES = [
  { value: 'some', label: 'At any time' },
  ...EXPIRY_RANGES.map((value) => ({ value, label: EXPIRY_LABELS[value] })),
] as const;

type Props = { filters: Filters; onApply: (filters: Filters) => void; onClose: () => void };

export function FiltersSheet({ filters: { prefix, metadata, expiry }, onApply, onClose }: Props) {
  const { control, setValue, getValues } = useForm<Filters>({
    defaultValues: { prefix, metadata, expiry },
  });
  const chosen = useWatch({ control, name: 'expiry' });

  function apply(filters: Filters) {
    onApply(filters);
    onClose();
  }

  return (
    <Sheet
      title="Filters"
      visible
      onClose={onClose}
      footer={
        <Inline>
          <Button label="Clear filters" grow onPress={() => apply(NO_FILTERS)} />
          <Button label="Apply" variant="primary" grow onPress={() => apply(getValues())} />
        </Inline>
      }
    >
      <FormField control={control} name="prefix" label="Key prefix" verbatim placeholder="user:" />
      <FormField
        control={control}
        name="metadata"
        label="Metadata contains"
        verbatim
        placeholder={'"plan":"pro"'}
      />
      <Stack gap="none" role="group" aria-label="Expires">
        <Text variant="label">Expires</Text>
        <Inline wrap style={{ rowGap: 0 }}>
          {EXPIRY_CHOICES.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={chosen === value}
              onPress={() => setValue('expiry', chosen === value ? null : value)}
            />
          ))}
        </Inline>
      </Stack>
    </Sheet>
  );
}
