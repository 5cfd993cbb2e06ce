import { compactJson, formatJson, isJson, splitIntoParts, type PartPlace } from '@cloud-kv/core';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Button, Notice, Stack, TextField } from '../../ui';
import { finish } from '../values';
import type { KeyForm } from './key-form';
import { PartPicker } from './part-picker';

const CURLY_QUOTES = /[“”]/;
const START: PartPlace = { index: 0, offset: 0 };
/** More than anyone types at once. */
const PASTE_CHARS = 1_000;
const FEWEST_LINES = 4;
const MOST_LINES = 10;
const CHARS_PER_LINE = 32;
const OBJECT_OR_ARRAY = /^\s*[[{]/;

/** The box grows with the text, so that a short value leaves the fields below it in sight. */
function linesFor(text: string): number {
  const wanted = text.split('\n', MOST_LINES).length + Math.ceil(text.length / CHARS_PER_LINE);
  return Math.min(MOST_LINES, Math.max(FEWEST_LINES, wanted));
}

type Props = { control: Control<KeyForm>; wasJson: boolean; accessory: ReactNode };

/** The value as text. Nothing in it changes unless the user types, or asks for Format or Minify. */
export function TextValueField({ control, wasJson, accessory }: Props) {
  const { field, fieldState } = useController({ control, name: 'parts' });
  const parts = field.value;
  const [place, setPlace] = useState(START);
  const [formatting, setFormatting] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const { index, offset } = place;
  const part = parts[index] ?? '';
  const text = part.slice(offset);
  // A text in several parts is too long to parse on each keystroke; Plan Review still warns.
  const isWhole = parts.length === 1;
  const isBroken = isWhole && !isJson(text);

  function type(typed: string) {
    setRefusal(undefined);
    // Only a long paste is cut again: the text under the user's cursor must not move away.
    const [first = '', ...rest] =
      typed.length - text.length > PASTE_CHARS ? splitIntoParts(typed) : [typed];
    field.onChange([
      ...parts.slice(0, index),
      part.slice(0, offset) + first,
      ...rest,
      ...parts.slice(index + 1),
    ]);
  }

  async function rewrite(rewritten: (json: string) => Promise<string | null | undefined> | string) {
    const whole = parts.join('');
    if (!isJson(whole)) return setRefusal('The value is not valid JSON');
    setFormatting(true);
    const result = await rewritten(whole);
    setFormatting(false);
    setRefusal(result ? undefined : 'Formatted, the value would be over 25 MiB');
    if (!result) return;
    setPlace(START);
    field.onChange(splitIntoParts(result));
  }

  const disabled = isBroken || formatting;
  return (
    <Stack gap="sm">
      <TextField
        // A new input for each place, so that it is shown from the top.
        key={`${index}/${offset}`}
        label="Value"
        value={text}
        onChangeText={type}
        readOnly={formatting}
        error={fieldState.error?.message ?? refusal}
        verbatim
        multiline
        lines={linesFor(text)}
        accessory={
          <>
            {OBJECT_OR_ARRAY.test(parts[0] ?? '') && (
              <>
                <Button
                  label="Format"
                  variant="plain"
                  compact
                  disabled={disabled}
                  onPress={() => void rewrite((json) => finish(formatJson(json)))}
                />
                <Button
                  label="Minify"
                  variant="plain"
                  compact
                  disabled={disabled}
                  onPress={() => void rewrite(compactJson)}
                />
              </>
            )}
            {accessory}
          </>
        }
      />
      {!isWhole && <PartPicker parts={parts} place={place} onGoTo={setPlace} />}
      {wasJson && isBroken && (
        <Notice tone="warning">
          {CURLY_QUOTES.test(text)
            ? 'This is no longer valid JSON. It holds curly quotes, which keyboards put in place of straight ones.'
            : 'This is no longer valid JSON.'}
        </Notice>
      )}
    </Stack>
  );
}
