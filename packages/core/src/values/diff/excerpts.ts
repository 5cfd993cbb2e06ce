import { changedRanges } from './changed-ranges';
import type { Layout } from './layouts';

/** Whole lines of both texts around some changes. `skipped` unchanged characters come first. */
export type Excerpt = { skipped: number; before: string; after: string };

/** A shorter unchanged stretch is walked, which gives its lines a count and JSON paths. */
const WORTH_SKIPPING_CHARS = 32_768;
const MARGIN_CHARS = 1_000;

/** Cuts the long unchanged stretches out of two texts, so that their lines are never made. */
export function excerpts(before: string, after: string, layout: Layout): Excerpt[] {
  /** A line start on both sides, after `offset` in a stretch that they share up to `end`. */
  function cutAfter(offset: number, end: number, shift: number): number | null {
    const cut = layout.nextLineStart(before, offset);
    return cut < end && layout.nextLineStart(after, offset + shift) === cut + shift ? cut : null;
  }

  function cutBefore(start: number, end: number, shift: number): number | null {
    for (let margin = MARGIN_CHARS; end - margin > start; margin *= 4) {
      const cut = cutAfter(end - margin, end, shift);
      if (cut !== null) return cut;
    }
    return null;
  }

  const found: Excerpt[] = [];
  let open = { skipped: 0, at: 0, newAt: 0 };
  const close = (at: number, newAt: number) =>
    found.push({
      skipped: open.skipped,
      before: before.slice(open.at, at),
      after: after.slice(open.newAt, newAt),
    });

  const ranges = changedRanges(before, after);
  for (let i = 0; i <= ranges.length; i++) {
    const start = ranges[i - 1]?.to ?? 0;
    const end = ranges[i]?.from ?? before.length;
    if (end - start < WORTH_SKIPPING_CHARS) continue;
    const shift = (ranges[i]?.newFrom ?? after.length) - end;
    const from = i === 0 ? 0 : cutAfter(start + MARGIN_CHARS, end, shift);
    if (from === null) continue;
    const to = i === ranges.length ? end : cutBefore(from, end, shift);
    if (to === null) continue;
    close(from, from + shift);
    open = { skipped: to - from, at: to, newAt: to + shift };
  }
  close(before.length, after.length);
  return found;
}
