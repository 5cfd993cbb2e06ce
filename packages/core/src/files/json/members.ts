// The parts of JSON text as they were written. Parsing would round long numbers and reorder fields.

import { skipSpace, valueEnd } from '../../values/json/tokens';

/** `start` and `end` are those of its value. `end` is -1 where the text ends first. */
export type Member = { name: string; start: number; end: number };

/** The member whose name starts at `at`, or `null` if the text ends first. Throws on bad syntax. */
export function memberAt(text: string, at: number): Member | null {
  if (at < text.length && text[at] !== '"') throw new SyntaxError('A name must be a string');
  const nameEnd = valueEnd(text, at);
  const colon = nameEnd === -1 ? text.length : skipSpace(text, nameEnd);
  if (colon === text.length) return null;
  if (text[colon] !== ':') throw new SyntaxError('A colon must follow a name');
  const start = skipSpace(text, colon + 1);
  return { name: JSON.parse(text.slice(at, nameEnd)) as string, start, end: valueEnd(text, start) };
}

/** The members of the object that opens at `open`, as far as the text goes and is sound. */
export function membersOf(text: string, open = 0): Member[] {
  const members: Member[] = [];
  if (text[open] !== '{') return members;
  try {
    for (let at = open; ;) {
      const member = memberAt(text, skipSpace(text, at + 1));
      if (member) members.push(member);
      if (!member || member.end === -1) return members;
      at = skipSpace(text, member.end);
      if (text[at] !== ',') return members;
    }
  } catch {
    // Saying what is wrong, and where, is left to the parser.
    return members;
  }
}
