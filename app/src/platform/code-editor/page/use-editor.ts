import {
  createYielder,
  describeJsonProblem,
  findJsonProblem,
  finishUnlessStopped,
  systemClock,
  type JsonProblem,
  type Lazy,
  type TextChange,
} from '@cloud-kv/core/for-editor-page';
import { isolateHistory, redoDepth, undoDepth } from '@codemirror/commands';
import { searchPanelOpen } from '@codemirror/search';
import {
  Annotation,
  Compartment,
  EditorState,
  Text,
  type Extension,
  type Transaction,
} from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { textCommands, textLook } from './extensions';
import { jsonEditing, markProblem } from './json-editing';
import type { PageCalls, PageSettings } from './protocol';

/** What the bars around the text show. */
export type Status = {
  isTyping: boolean;
  isFinding: boolean;
  canUndo: boolean;
  canRedo: boolean;
  problem: { to: number; message: string } | null;
  /** The editor's state, but only while Find is open: typing alone draws no bar again. */
  searched: EditorState | null;
};

const AT_REST: Status = {
  isTyping: false,
  isFinding: false,
  canUndo: false,
  canRedo: false,
  problem: null,
  searched: null,
};

/** Half-typed JSON is always wrong, so the check waits for a pause. */
const CHECK_AFTER_MS = 350;

/** Marks a change that the app made, and so need not be told of. */
const fromApp = Annotation.define<true>();
const syntax = new Compartment();
const access = new Compartment();

async function readText(readPiece: PageCalls['readPiece']): Promise<Text> {
  const yieldToScreen = createYielder(systemClock);
  let text = Text.empty;
  for (let index = 0, piece; (piece = await readPiece(index++)) !== null;) {
    text = text.append(Text.of(piece.split('\n')));
    await yieldToScreen();
  }
  return text;
}

/** Each step loads modules of its own, and the screen gets a turn between them. */
function* firstState(doc: Text, label: string, more: () => Extension): Lazy<never, EditorState> {
  const look = textLook(label);
  yield null;
  const commands = textCommands();
  yield null;
  const state = EditorState.create({ doc, extensions: [look, commands, more()] });
  yield null;
  return state;
}

function changesOf({ changes }: Transaction): TextChange[] {
  const list: TextChange[] = [];
  changes.iterChanges((from, to, _from, _to, insert) => list.push([from, to, insert.toString()]));
  return list;
}

/** Runs CodeMirror in `mount`, and keeps it and the app's draft the same. */
export function useEditor(props: PageSettings & PageCalls) {
  const mount = useRef<HTMLDivElement>(null);
  const stopCheck = useRef<() => void>(undefined);

  const [view, setView] = useState<EditorView>();
  const [status, setStatus] = useState(AT_REST);
  const [misses, setMisses] = useState(0);
  const wanted = `${props.revision}/${misses}`;
  const [loaded, setLoaded] = useState<string>();
  const readOnly = props.readOnly || loaded !== wanted;

  const report = (news: Partial<Status>) =>
    setStatus((last) =>
      Object.entries(news).every(([name, value]) => last[name as keyof Status] === value)
        ? last
        : { ...last, ...news },
    );

  function check(editor: EditorView) {
    if (!props.expectsJson) return;
    const { doc } = editor.state;
    function mark(found: JsonProblem | null) {
      editor.dispatch({ effects: markProblem.of(found) });
      if (!found) return report({ problem: null });
      const line = doc.lineAt(found.from).number;
      const message = describeJsonProblem(found.cause, line, props.wasJson);
      report({ problem: { to: found.to, message } });
    }
    stopCheck.current?.();
    const steps = findJsonProblem(doc.iterLines());
    stopCheck.current = finishUnlessStopped(steps, systemClock, mark, CHECK_AFTER_MS);
  }

  const onUpdate = useEffectEvent(({ view, state, transactions, docChanged }: ViewUpdate) => {
    for (const change of transactions) {
      if (!change.docChanged || change.annotation(fromApp)) continue;
      // What is saved is the app's text, so if the two ever part, that is the one to show.
      void props
        .sendChanges(props.revision, change.startState.doc.length, changesOf(change))
        .then((fits) => fits || setMisses((count) => count + 1));
    }
    if (docChanged) check(view);
    const isFinding = searchPanelOpen(state);
    report({
      isTyping: view.hasFocus,
      isFinding,
      canUndo: undoDepth(state) > 0,
      canRedo: redoDepth(state) > 0,
      searched: isFinding ? state : null,
    });
  });

  const start = useEffectEvent((state: EditorState) => {
    setLoaded(wanted);
    setView(new EditorView({ parent: mount.current!, state }));
    props.onReady();
  });

  /** Returns what calls it off. */
  const show = useEffectEvent((doc: Text) => {
    if (!view) {
      const steps = firstState(doc, props.label, () => [
        syntax.of(props.expectsJson ? jsonEditing : []),
        access.of([]),
        EditorView.updateListener.of((update) => onUpdate(update)),
      ]);
      return finishUnlessStopped(steps, systemClock, (state) => start(state));
    }
    setLoaded(wanted);
    const changes = { from: 0, to: view.state.doc.length, insert: doc };
    const annotations = [fromApp.of(true), isolateHistory.of('full')];
    if (!doc.eq(view.state.doc)) view.dispatch({ changes, annotations });
  });

  const read = useEffectEvent(() => readText(props.readPiece));
  useEffect(() => {
    let isWanted = true;
    let callOff: (() => void) | undefined;
    void read().then((doc) => (callOff = isWanted ? show(doc) : undefined));
    return () => {
      isWanted = false;
      callOff?.();
    };
  }, [wanted]);

  useEffect(() => {
    view?.dispatch({ effects: access.reconfigure(EditorState.readOnly.of(readOnly)) });
  }, [view, readOnly]);

  const recheck = useEffectEvent(check);
  useEffect(() => {
    if (!view) return;
    view.dispatch({ effects: syntax.reconfigure(props.expectsJson ? jsonEditing : []) });
    recheck(view);
    return () => stopCheck.current?.();
  }, [view, props.expectsJson]);

  useEffect(() => () => view?.destroy(), [view]);

  return { mount, view, status: props.expectsJson ? status : { ...status, problem: null } };
}
