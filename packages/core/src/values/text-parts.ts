// Text inputs lay out all that they hold on every keystroke, so a long text is edited in parts.

import { caselessLiteral } from '../model/contains-text';
import { cutPoint } from './cut-point';

const PART_CHARS = 10_000;
/** How much text is shown before a match. */
const LEAD_IN_CHARS = 40;

/** Parts that add up to the text, cut after a line end or a comma where one is near. */
export function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  let at = 0;
  while (text.length - at > PART_CHARS * 2) {
    const most = text.slice(at, cutPoint(text, at + PART_CHARS));
    const cut = ['\n', ',', ' ']
      .map((separator) => most.lastIndexOf(separator) + 1)
      .find((length) => length > PART_CHARS / 2);
    parts.push(most.slice(0, cut));
    at += cut ?? most.length;
  }
  return [...parts, text.slice(at)];
}

/** What an input shows: one part, from `offset` on. `match` is where a search found its words. */
export type PartPlace = { index: number; offset: number; match?: number };

/** The next place after `from` that holds `query` in any letter case, going round at the end. */
export function findInParts(
  parts: readonly string[],
  query: string,
  from: PartPlace,
): PartPlace | null {
  const pattern = caselessLiteral(query);
  for (let step = 0; step <= parts.length; step++) {
    const index = (from.index + step) % parts.length;
    const part = parts[index] ?? '';
    const start = step === 0 ? (from.match ?? -1) + 1 : 0;
    // The start of the next part is added, for words that lie across a cut.
    const found = (part + (parts[index + 1] ?? '').slice(0, query.length - 1))
      .slice(start)
      .search(pattern);
    if (found >= 0) {
      const match = start + found;
      return { index, offset: cutPoint(part, Math.max(0, match - LEAD_IN_CHARS)), match };
    }
  }
  return null;
}
