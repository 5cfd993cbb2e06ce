/** A value that is on or off. `opposite` is the whole text with only its word changed. */
export type Flag = { on: boolean; word: string; opposite: string; oppositeWord: string };

/** One word, bare or as a JSON string, with any space or byte-order mark around it. */
const FLAG = /^(\s*("?))([A-Za-z]+)(\2\s*)$/;
const LONGEST_FLAG = 64;

const ON_AND_OFF: [on: string, off: string][] = [
  ['true', 'false'],
  ['True', 'False'],
  ['TRUE', 'FALSE'],
  ['on', 'off'],
  ['On', 'Off'],
  ['ON', 'OFF'],
];

/** Reads a whole value, or the token of one JSON field, as a flag. `null` if it is none. */
export function readFlag(text: string): Flag | null {
  const match = text.length <= LONGEST_FLAG ? FLAG.exec(text) : null;
  const [, before = '', , word = '', after = ''] = match ?? [];
  const words = ON_AND_OFF.find((pair) => pair.includes(word));
  if (!words) return null;
  const on = word === words[0];
  const oppositeWord = words[on ? 1 : 0];
  return { on, word, opposite: before + oppositeWord + after, oppositeWord };
}
