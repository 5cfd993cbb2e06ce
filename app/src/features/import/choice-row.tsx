import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Menu, Row, Text } from '../../ui';

export type Option<Value> = { value: Value; label: string; description?: string };

type Props<Value> = {
  label: string;
  /** In place of the label, which is then a name from the file. */
  title?: ReactNode;
  subtitle?: ReactNode;
  options: readonly Option<Value>[];
  value: Value;
  /** Draws the choice as one that does nothing. */
  isIdle?: boolean;
  undivided?: boolean;
  onChange: (value: Value) => void;
};

/** A row that shows one choice, and opens a menu of the others. */
export function ChoiceRow<Value>(props: Props<Value>) {
  const { label, title, subtitle, options, value, isIdle, undivided, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const current = options.find((option) => option.value === value)?.label ?? '';

  function open() {
    // A sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Row
        title={title ?? label}
        label={`${label}: ${current}`}
        subtitle={subtitle}
        trailing={
          <Text
            variant="label"
            color={isIdle ? 'muted' : 'accent'}
            style={{ maxWidth: '50%', textAlign: 'right' }}
          >
            {current}
          </Text>
        }
        chevron
        undivided={undivided}
        onPress={open}
      />
      <Menu
        title={label}
        visible={isOpen}
        onClose={() => setOpen(false)}
        items={options.map((option) => ({
          label: option.label,
          description: option.description,
          badge: option.value === value ? 'Current' : undefined,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
