export type TextMatcher = (text: string) => boolean;

export const escapePattern = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** An expression that is one literal has nothing to backtrack over. */
export const caselessLiteral = (needle: string) => new RegExp(escapePattern(needle), 'i');

export function containsText(needle: string, ignoreCase: boolean): TextMatcher {
  if (!ignoreCase) return (text) => text.includes(needle);
  const literal = caselessLiteral(needle);
  return (text) => literal.test(text);
}
