import { EXPIRY_RANGES } from '@cloud-kv/core';
import { useForm, useWatch } from 'react-hook-form';
import { Button, Chip, FormField, Inline, Sheet, Stack, SwitchRow, Text } from '../../ui';
import { EXPIRY_LABELS } from '../expiration';
import { NO_FILTERS, type Criteria, type Filters } from './criteria';

const EXPIRY_CHOICES = [
  { value: 'some', label: 'At any time' },
  ...EXPIRY_RANGES.map((value) => ({ value, label: EXPIRY_LABELS[value] })),
] as const;

type Choices = Filters & Pick<Criteria, 'everywhere'>;

type Props = {
  filters: Choices;
  hasHome: boolean;
  onApply: (choices: Partial<Choices>) => void;
  onClose: () => void;
};

export function FiltersSheet({ filters, hasHome, onApply, onClose }: Props) {
  const { prefix, metadata, expiry, everywhere } = filters;
  const { control, setValue, getValues } = useForm<Choices>({
    defaultValues: { prefix, metadata, expiry, everywhere },
  });
  const [chosen, isEverywhere] = useWatch({ control, name: ['expiry', 'everywhere'] });

  function apply(choices: Partial<Choices>) {
    onApply(choices);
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
      {hasHome && (
        <SwitchRow
          label="All namespaces"
          value={isEverywhere}
          onChange={(value) => setValue('everywhere', value)}
        />
      )}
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
