import { useWatch, type Control } from 'react-hook-form';
import { FormField, visibleText } from '../../ui';
import type { KeyForm } from './key-form';

/** A name that is `fixed` can give its room to the value, as one `bare` line. */
type Props = { control: Control<KeyForm>; fixed: boolean; bare: boolean };

export function NameField({ control, fixed, bare }: Props) {
  const name = useWatch({ control, name: 'name' });
  const visible = visibleText(name);
  return (
    <FormField
      control={control}
      name="name"
      label="Key name"
      readOnly={fixed}
      bare={bare}
      autoFocus={!fixed}
      hint={visible === name ? undefined : `It holds characters that are hard to see: ${visible}`}
      verbatim
    />
  );
}
