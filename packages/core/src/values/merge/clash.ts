import { cutPoint } from '../../model/text';
import { changedRanges } from '../diff/changed-ranges';

/** What a change started from, what the user made of it, and what the key holds now. */
export type Versions<Version> = { base: Version; mine: Version; theirs: Version };

export type Side = 'mine' | 'theirs';

/** A part that both sides changed, each in its own way. `mine` and `theirs` are for showing. */
export type Clash = { id: string; label: string; mine: string; theirs: string };

/** Records a clash, and says which side to take. */
export type Settle = (clash: Clash) => Side;

export const REMOVED = '(removed)';

const SHOWN_CHARS = 300;
const CHARS_BEFORE_DIFFERENCE = 40;

export const mapVersions = <From, To>(
  { base, mine, theirs }: Versions<From>,
  map: (version: From) => To,
): Versions<To> => ({ base: map(base), mine: map(mine), theirs: map(theirs) });

/** The side to take of a part that is not merged any further, or `null` if the two clash. */
export function sideToTake<Part>(
  { base, mine, theirs }: Versions<Part>,
  same: (a: Part, b: Part) => boolean = Object.is,
): Side | null {
  if (same(base, mine)) return 'theirs';
  if (same(base, theirs)) return 'mine';
  return same(mine, theirs) ? 'theirs' : null;
}

/** Long sides are cut to where they first differ, so that the two never look alike. */
export function shortened(clash: Clash): Clash {
  const { mine, theirs } = clash;
  if (Math.max(mine.length, theirs.length) <= SHOWN_CHARS) return clash;
  const difference = changedRanges(mine, theirs)[0]?.from ?? 0;
  const from = cutPoint(mine, Math.max(0, difference - CHARS_BEFORE_DIFFERENCE));
  const excerpt = (text: string) => {
    const to = cutPoint(text, from + SHOWN_CHARS);
    return `${from > 0 ? '…' : ''}${text.slice(from, to)}${to < text.length ? '…' : ''}`;
  };
  return { ...clash, mine: excerpt(mine), theirs: excerpt(theirs) };
}
