import {
  createTextDraft,
  finish,
  formatJson,
  minifyJson,
  saveEdited,
  systemClock,
  startsAsContainer,
  type EditableValue,
  type TextDraft,
} from '@cloud-kv/core';
import { proxy } from 'valtio';

const pace = { clock: systemClock };

/** The system's field lays out all of its text on every keystroke. */
const MOST_FIELD_CHARS = 20_000;
const SAMPLE_CHARS = 4_000;
/** An object, or an array of strings or containers, valid or not. A log's "[12:00]" is neither. */
const JSON_START = /^\s*(?:\{\s*(?:["“'}]|\w+\s*:)|\[\s*[[{"\]])/;
const JSON_LINES = /^[[{].*[\]}]\n[[{]/;

/** What the form needs to know of the text, all told from its start and its length. */
function traitsOf(draft: TextDraft, wasJson: boolean) {
  const start = draft.pieces()[0]?.slice(0, SAMPLE_CHARS) ?? '';
  return {
    expectsJson: wasJson || (JSON_START.test(start) && !JSON_LINES.test(start)),
    isContainer: startsAsContainer(start),
    fitsField: draft.length() <= MOST_FIELD_CHARS,
  };
}

/**
 * One text under edit. Its draft is kept out of React, since it can be megabytes: hardly any
 * keystroke changes `state`.
 */
export function createTextEdit(opened: EditableValue) {
  const draft = createTextDraft(opened.text);
  const state = proxy({
    ...traitsOf(draft, opened.isJson),
    /** Whether JSON is stored without whitespace, however it is shown. */
    compact: opened.isCompact,
    /** Goes up when the text is replaced other than by typing. */
    revision: 0,
    isEdited: false,
    isBusy: false,
    /** Why Format or Minify did nothing. */
    refusal: null as string | null,
  });

  function noteEdit() {
    Object.assign(state, traitsOf(draft, opened.isJson));
    state.isEdited = draft.isEdited() || state.compact !== opened.isCompact;
    state.refusal = null;
  }

  function setCompact(compact: boolean) {
    state.compact = compact;
    noteEdit();
  }

  async function layOut(how: typeof minifyJson, compact: boolean) {
    if (state.isBusy) return;
    state.isBusy = true;
    let pieces, result;
    // A keystroke that was already on its way must not be lost.
    do {
      pieces = draft.pieces();
      result = await finish(how(draft.text()), pace);
    } while (pieces !== draft.pieces());
    state.isBusy = false;
    if ('problem' in result) return void (state.refusal = result.problem);
    draft.replace(result.text);
    state.revision++;
    setCompact(compact);
  }

  async function save() {
    // What is typed from here on would not be in the review.
    state.isBusy = true;
    const saved = await finish(saveEdited(opened, draft.text(), state.compact), pace);
    state.isBusy = false;
    return saved;
  }

  return {
    opened,
    draft,
    state,
    noteEdit,
    setCompact,
    /** Whoever asks for indents wants them stored. */
    format: () => layOut(formatJson, false),
    minify: () => layOut(minifyJson, opened.isCompact),
    save,
  };
}

export type TextEdit = ReturnType<typeof createTextEdit>;
