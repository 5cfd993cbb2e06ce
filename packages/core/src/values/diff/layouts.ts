import type { JsonField } from '../json/json-field';
import { jsonLines, lineText } from '../json/json-lines';
import { afterNextComma } from '../json/tokens';
import { textLines } from '../text-lines';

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
