import { useEffect, useRef } from 'react';
import { FieldFrame, radius, space, typography, useTheme } from '../ui';
import type { DateTimeFieldProps } from './date-time-field';

/** `2027-01-06T14:05:00` on the device's clock, which is how the input spells a time. */
function localText(time: number): string {
  const offset = new Date(time).getTimezoneOffset() * 60_000;
  return new Date(time - offset).toISOString().slice(0, 19);
}

export function DateTimeField({ value, onChange, ...frame }: DateTimeFieldProps) {
  const theme = useTheme();
  const input = useRef<HTMLInputElement>(null);

  // Half-typed, the input has no value to report, so it is set only while the user is elsewhere.
  function showValue() {
    if (input.current && input.current !== document.activeElement) {
      input.current.value = localText(value);
    }
  }
  useEffect(showValue);

  return (
    <FieldFrame {...frame}>
      <input
        ref={input}
        type="datetime-local"
        step={1}
        max="9999-12-31T23:59:59"
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        onBlur={showValue}
        onChange={({ target }) => {
          const time = new Date(target.value).getTime();
          if (!Number.isNaN(time)) onChange(time);
        }}
        style={{
          boxSizing: 'border-box',
          minHeight: 48,
          padding: space.md,
          font: `${typography.body.fontSize}px ${typography.body.fontFamily}`,
          color: theme.text,
          background: theme.page,
          border: `1px solid ${frame.error ? theme.tones.danger.ink : theme.control}`,
          borderRadius: radius.md,
          outlineColor: theme.accent,
        }}
      />
    </FieldFrame>
  );
}
