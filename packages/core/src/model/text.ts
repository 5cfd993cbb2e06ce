// Plain text: finding it, cutting it, and writing counts into it.

export type TextMatcher = (text: string) => boolean;

export const escapePattern = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** An expression that is one literal has nothing to backtrack over. */
export const caselessLiteral = (needle: string) => new RegExp(escapePattern(needle), 'i');

export function containsText(needle: string, ignoreCase: boolean): TextMatcher {
  if (!ignoreCase) return (text) => text.includes(needle);
  const literal = caselessLiteral(needle);
  return (text) => literal.test(text);
}

const isLowSurrogate = (unit: number) => unit >= 0xdc00 && unit <= 0xdfff;

/** `offset`, or the place just before it where a cut there would halve a surrogate pair. */
export const cutPoint = (text: string, offset: number) =>
  isLowSurrogate(text.charCodeAt(offset)) ? offset - 1 : offset;

/** `1,000`, for messages. */
export const formatCount = (count: number) => count.toLocaleString('en-US');

/** `1 key`, `2,500 keys`. */
export const formatQuantity = (count: number, noun: string, plural = `${noun}s`) =>
  `${formatCount(count)} ${count === 1 ? noun : plural}`;
