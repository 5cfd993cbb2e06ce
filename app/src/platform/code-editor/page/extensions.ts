import { symbolFor, UNSEEN } from '@cloud-kv/core/for-editor-page';
import { defaultKeymap, history, historyKeymap } from '@codemirror/commands';
import { closeSearchPanel, openSearchPanel, search } from '@codemirror/search';
import { RangeSetBuilder, type Extension, type SelectionRange } from '@codemirror/state';
import {
  Decoration,
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  ViewPlugin,
  type Command,
} from '@codemirror/view';

/** Deeper than this, a phone would have no room left for the rest of a wrapped line. */
const DEEPEST_HANG = 16;
const HANGS = Array.from({ length: DEEPEST_HANG + 1 }, (_, width) =>
  Decoration.line({ attributes: { style: `--hang:${width}ch` } }),
);

/** Stored text only ever becomes text nodes. */
export function element(className: string, text: string): HTMLElement {
  return Object.assign(document.createElement('span'), { className, textContent: text });
}

/** Scrolls to a place, with a few lines around it. */
export const reveal = (place: number | SelectionRange) =>
  EditorView.scrollIntoView(place, { yMargin: 80 });

const indentOf = (line: string) => /^[ \t]*/.exec(line)![0];

/** The rest of a wrapped line stays under its start, so that nesting can still be read. */
const hangingIndent = EditorView.decorations.of((view) => {
  const lines = new RangeSetBuilder<Decoration>();
  for (const { from } of view.viewportLineBlocks) {
    const indent = indentOf(view.state.doc.lineAt(from).text);
    // A negative text indent would move the tab stops.
    if (indent === '' || indent.includes('\t')) continue;
    lines.add(from, from, HANGS[indent.length + 2] ?? HANGS[DEEPEST_HANG]!);
  }
  return lines.finish();
});

/** CodeMirror draws only a part of a line that is longer than this. */
const PARTLY_DRAWN_CHARS = 20_000;

/**
 * It sizes the rest from the line's last measured height. After a jump that height is out of date
 * until the next frame, and a second update before then leaves the screen blank. So measure at once.
 */
const measureLongLines = EditorView.updateListener.of(({ view, transactions }) => {
  const hasLongLine = view.viewportLineBlocks.some(({ length }) => length > PARTLY_DRAWN_CHARS);
  if (hasLongLine && transactions.length > 0) view.lineBlockAtHeight(0);
});

/** Long enough for the tap that brought the keyboard to have placed the cursor. */
const SETTLE_MS = 100;

/** The keyboard, the keys and a message each take room from the text as they come. */
const keepCursorInSight = ViewPlugin.define((view) => {
  let timer = 0;
  const observer = new ResizeObserver(() => {
    window.clearTimeout(timer);
    timer = window.setTimeout(() => {
      if (!view.hasFocus) return;
      view.dispatch({ effects: EditorView.scrollIntoView(view.state.selection.main.head) });
    }, SETTLE_MS);
  });
  observer.observe(view.scrollDOM);
  return {
    destroy() {
      observer.disconnect();
      window.clearTimeout(timer);
    },
  };
});

/** Copies the line's own indent, a step further after a bracket, and changes nothing else. */
const newLine: Command = ({ state, dispatch }) => {
  if (state.readOnly) return false;
  const { from, to } = state.selection.main;
  const line = state.doc.lineAt(from);
  const start = `\n${indentOf(line.text).slice(0, from - line.from)}`;
  const step = indentOf(state.doc.line(Math.min(2, state.doc.lines)).text) || '  ';
  const opens = /[[{]/.test(state.sliceDoc(Math.max(0, from - 1), from));
  const closes = opens && /[\]}]/.test(state.sliceDoc(to, to + 1));
  const insert = opens ? start + step : start;
  dispatch(
    state.update({
      changes: { from, to, insert: closes ? insert + start : insert },
      selection: { anchor: from + insert.length },
      scrollIntoView: true,
      userEvent: 'input',
    }),
  );
  return true;
};

/** How any text is drawn. */
export const textLook = (label: string): Extension => [
  EditorView.contentAttributes.of({ 'aria-label': label, tabindex: '0' }),
  EditorView.lineWrapping,
  hangingIndent,
  measureLongLines,
  keepCursorInSight,
  lineNumbers(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  highlightSpecialChars({
    specialChars: new RegExp(`[${UNSEEN}]`, 'g'),
    render: (code) => element('unseen', symbolFor(String.fromCharCode(code))),
  }),
];

/** What the keys do. Tab is left alone, so that the keyboard can still leave the editor. */
export const textCommands = (): Extension => [
  history(),
  search({
    // The find bar is React's. CodeMirror marks matches only while it has a panel of its own.
    createPanel: () => ({ dom: element('', '') }),
    scrollToMatch: reveal,
  }),
  keymap.of([
    { key: 'Enter', run: newLine },
    { key: 'Mod-f', run: openSearchPanel },
    { key: 'Escape', run: closeSearchPanel },
    ...defaultKeymap,
    ...historyKeymap,
  ]),
];
