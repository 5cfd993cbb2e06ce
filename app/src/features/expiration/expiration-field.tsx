import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { DateTimeField } from '../../platform/date-time-field';
import { currentApi } from '../../state/session';
import {
  FieldFrame,
  formatDuration,
  formatRelative,
  Segmented,
  Stack,
  TextField,
  useNow,
} from '../../ui';
import { toExpiry, type ExpirationInput } from './expiration-input';

const MODES = [
  { value: 'none', label: 'None' },
  { value: 'at', label: 'Date and time' },
  { value: 'ttl', label: 'TTL' },
] as const;

export function ExpirationField<Values extends FieldValues>(
  props: UseControllerProps<Values, FieldPathByValue<Values, ExpirationInput>>,
) {
  const { field, fieldState } = useController(props);
  const input: ExpirationInput = field.value;
  const { mode, at, ttl } = input;
  const change = (changed: Partial<ExpirationInput>) => field.onChange({ ...input, ...changed });
  useNow(10_000);
  const now = currentApi().serverNow();
  const error = fieldState.error?.message;
  const seconds = toExpiry(input).ttl;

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
