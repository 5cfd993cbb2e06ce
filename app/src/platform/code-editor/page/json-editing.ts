// Colours, brackets and folds come from core's scanner and not from a syntax tree. A tree must be
// built from the start of the text, which takes seconds at the far end of a large value; the scanner
// can start anywhere, so the cost is that of what is on screen.

import {
  atOnce,
  containerEnd,
  isCloser,
  isOpener,
  outsideStrings,
  RIGHT_TO_LEFT,
  skipSpace,
  tokenEnd,
  tokenSpan,
  type JsonProblem,
} from '@cloud-kv/core/for-editor-page';
import { codeFolding, foldGutter, foldKeymap, foldService } from '@codemirror/language';
import { StateEffect, StateField, type Extension, type Range, type Text } from '@codemirror/state';
import {
  Decoration,
  Direction,
  EditorView,
  keymap,
  ViewPlugin,
  type DecorationSet,
} from '@codemirror/view';
import { element } from './extensions';

/** A keystroke lays its whole line out again, at a cost that grows with the colours in it. */
const LONG_LINE_CHARS = 2_000;
const MARGIN_CHARS = 150;
const AT_REST_MS = 60;

const marks = new Map<string, Decoration>();
function mark(name: string): Decoration {
  if (!marks.has(name)) marks.set(name, Decoration.mark({ class: name }));
  return marks.get(name)!;
}

/** Two right-to-left strings would trade places, so that a name looks like its value. */
const isolate = Decoration.mark({ attributes: { dir: 'ltr' }, bidiIsolate: Direction.LTR });

const setOnScreen = StateEffect.define<{ from: number; to: number }>();

/** The part of a long line that has colours. */
const onScreen = StateField.define({
  create: ({ doc }) => ({ from: 0, to: Math.min(doc.length, LONG_LINE_CHARS) }),
  update: ({ from, to }, { changes, effects }) =>
    effects.find((effect) => effect.is(setOnScreen))?.value ?? {
      from: changes.mapPos(from),
      to: changes.mapPos(to, 1),
    },
});

const followScreen = ViewPlugin.define((view) => {
  let timer = 0;

  function measure() {
    if (view.viewportLineBlocks.every(({ length }) => length <= LONG_LINE_CHARS)) return;
    const { left, top, right, bottom } = view.scrollDOM.getBoundingClientRect();
    const from = Math.max(0, view.posAtCoords({ x: left, y: top }, false) - MARGIN_CHARS);
    const to = Math.min(
      view.posAtCoords({ x: right, y: bottom }, false) + MARGIN_CHARS,
      view.state.doc.length,
    );
    const last = view.state.field(onScreen);
    if (Math.max(Math.abs(from - last.from), Math.abs(to - last.to)) < MARGIN_CHARS) return;
    view.dispatch({ effects: setOnScreen.of({ from, to }) });
  }

  function measureAtRest() {
    window.clearTimeout(timer);
    timer = window.setTimeout(measure, AT_REST_MS);
  }

  view.scrollDOM.addEventListener('scroll', measureAtRest);
  return {
    update: ({ geometryChanged }) => geometryChanged && measureAtRest(),
    destroy: () => window.clearTimeout(timer),
  };
});

/** Each token that is in sight, with its place and whether a colon follows it. */
function* visibleTokens({ state, visibleRanges }: EditorView) {
  for (const range of visibleRanges) {
    for (let next = range.from; next < range.to;) {
      const { from: lineFrom, to: lineTo, text } = state.doc.lineAt(next);
      const part = text.length > LONG_LINE_CHARS ? state.field(onScreen) : range;
      const from = Math.max(next, part.from) - lineFrom;
      const to = Math.min(range.to, lineTo, part.to) - lineFrom;
      next = lineTo + 1;
      if (from >= to) continue;
      for (let at = skipSpace(text, outsideStrings(text, from)); at < to;) {
        const [start, end] = [at, tokenEnd(text, at)];
        at = skipSpace(text, end);
        const token = text.slice(start, Math.min(end, start + LONG_LINE_CHARS));
        yield { token, from: lineFrom + start, to: lineFrom + end, isName: text[at] === ':' };
      }
    }
  }
}

/** Colours each token, and marks the bracket at the cursor with its partner. */
function colour(view: EditorView): DecorationSet {
  const cursor = view.state.selection.main.head;
  const ranges: Range<Decoration>[] = [];
  const open: number[] = [];
  let pair: number[] = [];
  for (const { token, from, to, isName } of visibleTokens(view)) {
    if (isOpener(token)) open.push(from);
    else if (isCloser(token)) {
      const ends = [open.pop() ?? NaN, from];
      const isAtCursor = ends.some((end) => end === cursor || end === cursor - 1);
      if (isAtCursor && pair.length === 0 && !isNaN(ends[0]!)) pair = ends;
    }
    // Punctuation has the text's own colour, which spares half of the elements.
    const kind = isName ? 'key' : tokenSpan(token).kind;
    if (kind !== 'punctuation') ranges.push(mark(kind).range(from, to));
    if (RIGHT_TO_LEFT.test(token)) ranges.push(isolate.range(from, to));
  }
  // Not by focus: a redraw just then would undo a selection that CodeMirror has yet to read.
  ranges.push(...pair.map((at) => mark('partner').range(at, at + 1)));
  return Decoration.set(ranges, true);
}

const colours = ViewPlugin.define(
  (view) => ({
    marks: colour(view),
    update({ transactions, viewportChanged }) {
      if (transactions.length > 0 || viewportChanged) this.marks = colour(view);
    },
  }),
  {
    decorations: (plugin) => plugin.marks,
    provide: (plugin) =>
      EditorView.bidiIsolatedRanges.of((view) => view.plugin(plugin)?.marks ?? Decoration.none),
  },
);

/** The bracket that closes the one at `opener`, or the text's end. */
function closerOf(doc: Text, opener: number): number {
  for (let length = 65_536; ; length *= 16) {
    const end = atOnce(containerEnd(doc.sliceString(opener, opener + length), 0));
    if (end < length) return opener + end - 1;
  }
}

const folds = foldService.of(({ doc }, lineFrom, lineTo) => {
  const ending = /[[{][ \t]*$/.exec(doc.sliceString(Math.max(lineFrom, lineTo - 80), lineTo));
  if (!ending || lineTo === doc.length) return null;
  const opener = lineTo - ending[0].length;
  let closer: number | undefined;
  return {
    from: opener + 1,
    // The gutter asks about every line on every keystroke, but only a fold needs its end.
    get to() {
      return (closer ??= closerOf(doc, opener));
    },
  };
});

export const markProblem = StateEffect.define<JsonProblem | null>();

const problemMark = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update(shown, { changes, effects, state }) {
    const effect = effects.find((it) => it.is(markProblem));
    if (!effect) return shown.map(changes);
    const { from, to } = effect.value ?? { from: 0, to: 0 };
    if (from === to) return Decoration.none;
    return Decoration.set([
      Decoration.line({ class: 'faulty-line' }).range(state.doc.lineAt(from).from),
      mark('fault').range(from, to),
    ]);
  },
  provide: (field) => EditorView.decorations.from(field),
});

export const jsonEditing: Extension = [
  EditorView.contentAttributes.of({ class: 'json' }),
  onScreen,
  followScreen,
  colours,
  problemMark,
  folds,
  codeFolding(),
  foldGutter({ markerDOM: (isOpen) => element(isOpen ? 'fold' : 'fold shut', '') }),
  keymap.of(foldKeymap),
];
