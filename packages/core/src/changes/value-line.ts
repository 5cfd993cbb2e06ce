import type { StoredValue } from '../model/key-record';
import { cutPoint } from '../model/text';
import { sharedLength } from '../values/diff/changed-ranges';

/** A change in one line. A side is `null` where it is binary, and left out where there is none. */
export type ValueLine = { before?: string | null; after?: string | null };

const LINE_LENGTH = 60;
const CONTEXT_LENGTH = 16;

export function excerptOf({ value, base64 }: StoredValue, from = 0): string | null {
  if (base64) return null;
  const [start, end] = [cutPoint(value, from), cutPoint(value, from + LINE_LENGTH)];
  const parts = [start > 0 ? '…' : '', value.slice(start, end), end < value.length ? '…' : ''];
  // Through JSON, since a plain slice would keep the whole value in memory.
  return JSON.parse(JSON.stringify(parts.join(''))) as string;
}

const sharedStart = (a: string, b: string) =>
  sharedLength(Math.min(a.length, b.length), (from, to) => a.slice(from, to) === b.slice(from, to));

/** Both values from just before their first difference. */
export function valueLine(before: StoredValue | null, after: StoredValue | null): ValueLine {
  if (!before || !after) {
    return {
      before: before ? excerptOf(before) : undefined,
      after: after ? excerptOf(after) : undefined,
    };
  }
  const [a, b] = [before.value, after.value];
  const shared = a === b ? 0 : sharedStart(a, b);
  const from = shared > CONTEXT_LENGTH * 1.5 ? shared - CONTEXT_LENGTH : 0;
  return { before: excerptOf(before, from), after: excerptOf(after, from) };
}

/** The line with less of its shared start, so that the difference is within `room` characters. */
export function narrowed(line: ValueLine, room: number): ValueLine {
  const { before, after } = line;
  if (!before || !after || before === after) return line;
  const shared = sharedStart(before, after);
  const fits = Math.max(before.length, after.length) <= room || shared <= room / 2;
  if (fits) return line;
  const from = cutPoint(before, shared - Math.floor(room / 3));
  return { before: `…${before.slice(from)}`, after: `…${after.slice(from)}` };
}
