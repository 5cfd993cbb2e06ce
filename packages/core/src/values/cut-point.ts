const isLowSurrogate = (unit: number) => unit >= 0xdc00 && unit <= 0xdfff;

/** `offset`, or the place just before it where a cut there would halve a surrogate pair. */
export const cutPoint = (text: string, offset: number) =>
  isLowSurrogate(text.charCodeAt(offset)) ? offset - 1 : offset;
