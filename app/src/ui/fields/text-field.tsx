import { useState, type ComponentRef, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, space, typography } from '../theme/tokens';
import { makeStyles, useTheme } from '../theme/use-theme';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { singleLine, verbatimInput } from './input-props';

export type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, 'style'> & {
    /** For text that will be stored: monospace, and nothing corrected. */
    verbatim?: boolean;
    secure?: boolean;
    /** Read-only text that explains itself: no label in sight, and no box. */
    bare?: boolean;
    /** How many lines a multiline field shows before it scrolls. */
    lines?: number;
    ref?: Ref<ComponentRef<typeof TextInput>>;
  };

export function TextField({
  label,
  error,
  hint,
  counter,
  accessory,
  verbatim,
  secure,
  bare,
  lines = 5,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const locked = input.readOnly || input.editable === false;
  const invalid = Boolean(error || counter?.over);

  return (
    <FieldFrame
      label={bare ? null : label}
      error={error}
      hint={hint}
      counter={counter}
      accessory={accessory}
    >
      <TextInput
        {...((verbatim || secure) && verbatimInput({ multiline: input.multiline, secure }))}
        {...input}
        aria-label={label}
        aria-invalid={invalid}
        accessibilityHint={error || hint}
        secureTextEntry={secure}
        placeholderTextColor={theme.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          verbatim || secure ? typography.mono : typography.body,
          styles.input,
          !input.multiline && singleLine,
          input.multiline && {
            height: lines * typography.mono.lineHeight + 2 * space.md,
            textAlignVertical: 'top',
          },
          locked && styles.locked,
          bare && styles.bare,
          focused && styles.focused,
          invalid && styles.invalid,
        ]}
      />
    </FieldFrame>
  );
}

const useStyles = makeStyles((theme) => ({
  input: {
    minHeight: 48,
    padding: space.md,
    color: theme.text,
    backgroundColor: theme.page,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.control,
  },
  locked: { backgroundColor: theme.raised, borderColor: theme.border },
  bare: {
    minHeight: 44,
    padding: 0,
    borderWidth: 0,
    backgroundColor: theme.page,
    fontWeight: '700',
  },
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -1,
    outlineColor: theme.accent,
  },
  invalid: { borderColor: theme.tones.danger.ink, outlineColor: theme.tones.danger.ink },
}));
