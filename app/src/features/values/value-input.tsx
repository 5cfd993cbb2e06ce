import { inputToken, NOT_ONE_VALUE, type FieldInput } from '@cloud-kv/core';
import { useState } from 'react';
import { Segmented, TextField } from '../../ui';

const INPUT_KINDS = [
  { value: 'text', label: 'Text' },
  { value: 'json', label: 'JSON' },
] as const;

type Props = { value: FieldInput; hint?: string; onChange: (value: FieldInput) => void };

/** One JSON value, typed as JSON or as a string's own text. */
export function ValueInput({ value, hint, onChange }: Props) {
  const [lines] = useState(value.input.length > 60 ? 5 : 2);
  return (
    <>
      <TextField
        label={value.as === 'text' ? 'Text' : 'JSON value'}
        value={value.input}
        onChangeText={(input) => onChange({ ...value, input })}
        error={value.input !== '' && inputToken(value) === null ? NOT_ONE_VALUE : undefined}
        hint={hint}
        placeholder={value.as === 'json' ? '12, true, "text", {} or []' : undefined}
        verbatim
        multiline
        lines={lines}
      />
      <Segmented
        label="Store as"
        options={INPUT_KINDS}
        value={value.as}
        onChange={(as) => onChange({ ...value, as })}
      />
    </>
  );
}
