import type { JsonField } from '../json/json-field';
import { jsonLines, lineText } from '../json/json-lines';
import { afterNextComma } from '../json/tokens';
import { textLines } from '../text-lines';
import { changedRanges } from './changed-ranges';

export type DiffLine = {
  /** What is compared and shown. */
  text: string;
  /** The stretch of the value that it stands for. */
  stored: string;
  depth: number;
  within: JsonField | null;
};

/** A way to cut a value into the lines that a diff compares. */
export type Layout = {
  lines(text: string): Iterator<DiffLine, void>;
  /** The first place after `offset` where a line starts, or the text's end. */
  nextLineStart(text: string, offset: number): number;
};

export const AS_STORED: Layout = {
  *lines(text) {
    for (const line of textLines(text)) yield { text: line, stored: line, depth: 0, within: null };
  },
  nextLineStart: (text, offset) => text.indexOf('\n', offset) + 1 || text.length,
};

/** One JSON field a line, however the value is laid out. */
export const INDENTED: Layout = {
  *lines(text) {
    let start = 0;
    for (const line of jsonLines(text)) {
      if (!line) continue;
      const { depth, within, end } = line;
      yield { text: lineText(line), stored: text.slice(start, end), depth, within };
      start = end;
    }
  },
  nextLineStart: afterNextComma,
};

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
