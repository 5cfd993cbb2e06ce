import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { Platform } from 'react-native';
import { Button, FieldFrame, formatDateTime, Inline } from '../ui';

export type DateTimeFieldProps = {
  label: string;
  /** In milliseconds. */
  value: number;
  onChange: (value: number) => void;
  error?: string;
  hint?: string;
};

export function DateTimeField({ value, onChange, ...frame }: DateTimeFieldProps) {
  // Android has no inline picker and no combined one: it asks for the day, then the time.
  function askInTurn() {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: new Date(value),
      onValueChange: (_, day) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: day,
          onValueChange: (_, moment) => onChange(moment.getTime()),
        }),
    });
  }

  return (
    <FieldFrame {...frame}>
      <Inline>
        {Platform.OS === 'android' ? (
          <Button
            icon={Calendar}
            label={formatDateTime(value)}
            accessibilityLabel={`${frame.label}, ${formatDateTime(value)}`}
            onPress={askInTurn}
          />
        ) : (
          <DateTimePicker
            mode="datetime"
            display="compact"
            accessibilityLabel={frame.label}
            value={new Date(value)}
            onValueChange={(_, moment) => onChange(moment.getTime())}
          />
        )}
      </Inline>
    </FieldFrame>
  );
}
