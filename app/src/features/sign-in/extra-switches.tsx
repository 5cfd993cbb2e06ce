import { EXTRAS, type Extra } from '@cloud-kv/core';
import { useState } from 'react';
import { Row, Stack, SwitchRow } from '../../ui';

export const namesOfExtras = (extras: readonly Extra[]) =>
  extras.map((extra) => EXTRAS[extra].name);

const CHOICES: { label: string; extras: Extra[]; warning?: string }[] = [
  { label: 'See size, traffic and cost', extras: ['analytics'] },
  {
    label: 'See what binds a namespace',
    extras: ['workers', 'pages'],
    warning: 'The first also reveals your Workers’ source code, which the app never asks for',
  },
];

type Props = { value: readonly Extra[]; onChange: (extras: Extra[]) => void };

/** The permissions beyond KV. They are off, and folded away, until the user wants them. */
export function ExtraSwitches({ value, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(value.length > 0);
  const isOn = (extras: Extra[]) => extras.some((extra) => value.includes(extra));
  const chosen = CHOICES.filter(({ extras }) => isOn(extras)).length;

  return (
    <Stack gap="none">
      <Row
        title="Optional permissions"
        value={chosen > 0 ? `${chosen} on` : 'Off'}
        undivided
        expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        CHOICES.map(({ label, extras, warning }) => (
          <SwitchRow
            key={label}
            label={label}
            description={[`Adds ${namesOfExtras(extras).join(' and ')}`, warning]
              .filter(Boolean)
              .join('. ')}
            value={isOn(extras)}
            onChange={(on) =>
              onChange([...value.filter((extra) => !extras.includes(extra)), ...(on ? extras : [])])
            }
          />
        ))}
    </Stack>
  );
}
