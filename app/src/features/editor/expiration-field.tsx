import { useController, type Control } from 'react-hook-form';
import { DateTimeField } from '../../platform/date-time-field';
import { FieldFrame, formatDuration, formatRelative, Segmented, Stack, TextField } from '../../ui';
import { useServerNow } from '../keys';
import { toExpiry, type ExpirationInput, type KeyForm } from './key-form';

const MODES = [
  { value: 'none', label: 'None' },
  { value: 'at', label: 'Date and time' },
  { value: 'ttl', label: 'TTL' },
] as const;

export function ExpirationField({ control }: { control: Control<KeyForm> }) {
  const { field, fieldState } = useController({ control, name: 'expiration' });
  const { mode, at, ttl } = field.value;
  const change = (changed: Partial<ExpirationInput>) =>
    field.onChange({ ...field.value, ...changed });
  const now = useServerNow(10_000);
  const error = fieldState.error?.message;
  const seconds = toExpiry(field.value).ttl;

  return (
    <Stack>
      <FieldFrame label="Expiration">
        <Segmented
          label="Expiration"
          options={MODES}
          value={mode}
          onChange={(chosen) => change({ mode: chosen })}
        />
      </FieldFrame>
      {mode === 'at' && (
        <DateTimeField
          label="Expires at"
          value={at}
          onChange={(time) => change({ at: time })}
          error={error}
          hint={`Expires ${formatRelative(at, now)}`}
        />
      )}
      {mode === 'ttl' && (
        <TextField
          label="TTL seconds"
          inputMode="numeric"
          value={ttl}
          onChangeText={(typed) => change({ ttl: typed })}
          error={error}
          hint={
            seconds ? `Expires ${formatDuration(seconds * 1000)} after it is written` : undefined
          }
        />
      )}
    </Stack>
  );
}
