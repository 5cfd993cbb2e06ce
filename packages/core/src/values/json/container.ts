import { formatCount } from '../../model/text';
import { isOpener, skipSpace, valueEnd } from './tokens';

/** A field of an object, or an item of an array. */
export type Member = {
  /** The name as stored, quotes included; `null` in an array and at the root. */
  name: string | null;
  /** Where it starts in the text, name included. */
  start: number;
  valueStart: number;
  /** The whole value as stored. */
  value: string;
};

/** One level of an object or array. `open` and `close` are where its brackets are in `text`. */
export type Container = { text: string; open: number; close: number; members: Member[] };

/** More would not fit a phone's memory three times over, as a merge needs. */
const MOST_MEMBERS = 500_000;

export const memberEnd = ({ valueStart, value }: Member) => valueStart + value.length;

/** What a quoted name spells. */
export const plainName = (name: string) =>
  name.includes('\\') ? (JSON.parse(name) as string) : name.slice(1, -1);

/** The one value that a JSON text holds, without the space around it. */
export function rootOf(text: string): Member {
  const start = skipSpace(text, 0);
  return { name: null, start, valueStart: start, value: text.slice(start).trimEnd() };
}

/**
 * Lists the members of the object or array that opens at `open`, in text that is known to be JSON.
 * Members that are as in `like`, another version of it, cost a comparison and not a scan.
 * Throws a RangeError, in words for the user, where there are too many or they nest too deeply.
 */
export function readContainer(text: string, open: number, like?: Container): Container {
  const isObject = text[open] === '{';
  const members: Member[] = [];
  let at = skipSpace(text, open + 1);
  while (text[at] !== '}' && text[at] !== ']') {
    const start = at;
    let name: string | null = null;
    if (isObject) {
      name = text.slice(start, valueEnd(text, start));
      at = skipSpace(text, skipSpace(text, start + name.length) + 1);
    }
    const known = isOpener(text[at]) ? like?.members[members.length]?.value : undefined;
    const isKnown = known !== undefined && text.slice(at, at + known.length) === known;
    const value = isKnown ? known : text.slice(at, valueEnd(text, at));
    if (members.push({ name, start, valueStart: at, value }) > MOST_MEMBERS) {
      throw new RangeError(`JSON has over ${formatCount(MOST_MEMBERS)} fields side by side`);
    }
    at = skipSpace(text, at + value.length);
    if (text[at] === ',') at = skipSpace(text, at + 1);
  }
  return { text, open, close: at, members };
}
