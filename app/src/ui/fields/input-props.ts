import type { TextInputProps, TextStyle } from 'react-native';

/** Stops the keyboard from changing what is typed, and from learning it. */
export const verbatimInput = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: 'no',
  // No prop turns off smart quotes and dashes on iOS, but this keyboard has none.
  keyboardType: 'ascii-capable',
} satisfies TextInputProps;

/** iOS draws a one-line input's text too low when it is given a line height. */
export const singleLine: TextStyle = { lineHeight: undefined };
