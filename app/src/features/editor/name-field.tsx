import { useWatch, type Control } from 'react-hook-form';
import { FormField, visibleText } from '../../ui';
import type { KeyForm } from './key-form';

export function NameField({ control, fixed }: { control: Control<KeyForm>; fixed: boolean }) {
  const name = useWatch({ control, name: 'name' });
  const visible = visibleText(name);
  return (
    <FormField
      control={control}
      name="name"
      label="Key name"
      readOnly={fixed}
      autoFocus={!fixed}
      hint={visible === name ? undefined : `It holds characters that are hard to see: ${visible}`}
      verbatim
    />
  );
}
