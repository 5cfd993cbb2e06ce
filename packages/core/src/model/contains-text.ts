export type TextMatcher = (text: string) => boolean;

/** An expression that is one literal has nothing to backtrack over. */
export const caselessLiteral = (needle: string) =>
  new RegExp(needle.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'i');

export function containsText(needle: string, ignoreCase: boolean): TextMatcher {
  if (!ignoreCase) return (text) => text.includes(needle);
  const literal = caselessLiteral(needle);
  return (text) => literal.test(text);
}
