import { Platform, type TextInputProps, type TextStyle } from 'react-native';

const uncorrected = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: 'no',
  // No prop turns off smart quotes and dashes on iOS, but this keyboard has none.
  keyboardType: 'ascii-capable',
} satisfies TextInputProps;

/** Stops the keyboard from changing what is typed, and from learning it. */
export function verbatimInput({ multiline = false, secure = false } = {}): TextInputProps {
  // Android's keyboards may take the props above as hints, but they leave passwords alone. A masked
  // field is one already, and the visible kind would unmask it.
  if (Platform.OS !== 'android' || secure) return uncorrected;
  return {
    ...uncorrected,
    keyboardType: 'visible-password',
    // Android counts such a field as one line, and would put Done in the place of Enter.
    ...(multiline && { returnKeyType: 'none' }),
  };
}

/** iOS draws a one-line input's text too low when it is given a line height. */
export const singleLine: TextStyle = { lineHeight: undefined };
