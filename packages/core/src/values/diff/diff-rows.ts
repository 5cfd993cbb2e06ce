import { cutPoint } from '../../model/text';
import type { Lazy } from '../../time/slicing';
import { jsonPath } from '../json/json-field';
import { hexRow, wrapLine, type Row, type Span } from '../rows';
import { withoutLineEnd } from '../text-lines';
import { excerpts, type DiffLine, type Layout } from './layouts';
import { markWords } from './mark-words';
import { matchLines, type Stretch } from './match-items';

type Change = 'same' | 'removed' | 'added';

export type DiffRow =
  | (Row & { kind: Change })
  /** Unchanged lines, which its `id` can unfold. `path` is where the next change lies. */
  | { kind: 'fold'; id: number; lines: number; path: string | null }
  /** An unchanged stretch too long to count its lines. */
  | { kind: 'skip'; count: number; unit: 'character' | 'byte' }
  /** Comes once, where whitespace first differs that the layout does not show. */
  | { kind: 'respaced' };

const CONTEXT_LINES = 3;
/** An unchanged line is only there to give bearings. */
const CONTEXT_LINE_CHARS = 300;

/** A line end is shown only when it is part of the change. */
function* lineRows(kind: Change, spans: Span[], depth: number): Lazy<DiffRow> {
  const shown = spans.map((span, i) =>
    i === spans.length - 1 && !span.marked ? { ...span, text: withoutLineEnd(span.text) } : span,
  );
  for (const row of wrapLine(shown, depth)) yield { ...row, kind };
}

function* sameRows(lines: DiffLine[]): Lazy<DiffRow> {
  for (const { text, depth } of lines) {
    const spans: Span[] = [
      { text: text.slice(0, cutPoint(text, CONTEXT_LINE_CHARS)), kind: 'plain' },
    ];
    if (text.length > CONTEXT_LINE_CHARS) spans.push({ text: ' ⋯', kind: 'note' });
    yield* lineRows('same', spans, depth);
  }
}

/** A line with no counterpart. One that holds only whitespace would otherwise look like nothing. */
const wholeLine = ({ text }: DiffLine): Span[] => [
  { text, kind: 'plain', marked: text.trim() === '' },
];

function* changedRows({ before, after }: Stretch<DiffLine>): Lazy<DiffRow> {
  const marked: Span[][] = [];
  for (const [i, line] of before.entries()) {
    const counterpart = after[i];
    const words = counterpart && markWords(line.text, counterpart.text);
    if (words) marked.push(words.added);
    yield* lineRows('removed', words?.removed ?? wholeLine(line), line.depth);
  }
  for (const [i, line] of after.entries()) {
    yield* lineRows('added', marked[i] ?? wholeLine(line), line.depth);
  }
}

/** The rows of a diff, with unchanged lines folded unless their fold's `id` is in `unfolded`. */
export function* diffRows(
  before: string,
  after: string,
  layout: Layout,
  unfolded: ReadonlySet<number>,
): Lazy<DiffRow> {
  let folds = 0;
  let respaced = false;

  function* unchangedRows(
    lines: DiffLine[],
    afterChange: boolean,
    next: DiffLine | null,
    hasPaths: boolean,
  ): Lazy<DiffRow> {
    const id = folds++;
    const from = afterChange ? CONTEXT_LINES : 0;
    const to = next ? lines.length - CONTEXT_LINES : lines.length;
    if (to - from < 2 || unfolded.has(id)) return yield* sameRows(lines);
    yield* sameRows(lines.slice(0, from));
    const path = hasPaths && next?.within?.parent ? jsonPath(next.within) : null;
    yield { kind: 'fold', id, lines: to - from, path };
    yield* sameRows(lines.slice(to));
  }

  for (const excerpt of excerpts(before, after, layout)) {
    if (excerpt.skipped > 0) yield { kind: 'skip', count: excerpt.skipped, unit: 'character' };
    // Paths are known only to a walk that began at the start of the value.
    const hasPaths = excerpt.skipped === 0;
    let unchanged: DiffLine[] = [];
    let afterChange = false;

    for (const stretch of matchLines(layout.lines(excerpt.before), layout.lines(excerpt.after))) {
      if (stretch.same) {
        unchanged.push(...stretch.after);
        if (
          !respaced &&
          stretch.before.some((line, i) => line.stored !== stretch.after[i]?.stored)
        ) {
          respaced = true;
          yield { kind: 'respaced' };
        }
        yield null;
      } else {
        yield* unchangedRows(
          unchanged,
          afterChange,
          stretch.after[0] ?? stretch.before[0] ?? null,
          hasPaths,
        );
        yield* changedRows(stretch);
        unchanged = [];
        afterChange = true;
      }
    }
    yield* unchangedRows(unchanged, afterChange, null, hasPaths);
  }
}

/** As many as fit on a phone, beside their offset and their ASCII. */
const BYTES_PER_ROW = 8;
const BYTES_PER_STEP = 65_536;

/** The rows of two hex dumps that differ, offset by offset. */
export function* hexDiffRows(before: Uint8Array, after: Uint8Array): Lazy<DiffRow> {
  const shared = Math.min(before.length, after.length);
  const longest = Math.max(before.length, after.length);
  for (let shown = 0; shown < longest;) {
    let differs = shown;
    while (differs < shared && before[differs] === after[differs]) {
      if (++differs % BYTES_PER_STEP === 0) yield null;
    }
    const at = differs === longest ? longest : differs - (differs % BYTES_PER_ROW);
    if (at > shown) yield { kind: 'skip', count: at - shown, unit: 'byte' };
    if (at < before.length) yield { ...hexRow(before, at, BYTES_PER_ROW, after), kind: 'removed' };
    if (at < after.length) yield { ...hexRow(after, at, BYTES_PER_ROW, before), kind: 'added' };
    shown = at + BYTES_PER_ROW;
  }
}
