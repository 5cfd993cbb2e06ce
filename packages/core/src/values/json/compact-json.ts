const WHITESPACE = /[ \t\n\r]/;
const STRING_OR_WHITESPACE = /("[^"\\]*(?:\\.[^"\\]*)*")|[ \t\n\r]+/g;

/** Drops the whitespace between the tokens of valid JSON. Every token stays as it was written. */
export const compactJson = (text: string): string =>
  WHITESPACE.test(text) ? text.replace(STRING_OR_WHITESPACE, '$1') : text;
