export type TextMatcher = (text: string) => boolean;

/** Both forms run natively. An expression that is one literal has nothing to backtrack over. */
export function containsText(needle: string, ignoreCase: boolean): TextMatcher {
  if (!ignoreCase) return (text) => text.includes(needle);
  const literal = new RegExp(needle.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'i');
  return (text) => literal.test(text);
}
