import type { TextInputProps } from 'react-native';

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
