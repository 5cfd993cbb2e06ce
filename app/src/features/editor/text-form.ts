// Which of the two inputs a text is edited in.

import { useState } from 'react';
import type { TextEdit } from './text-edit';

const SHORT_CHARS = 500;
const SHORT_LINES = 10;
const CHARS_PER_LINE = 32;

/** How many lines the text takes on a phone, counted no further than `most`. */
export function linesIn(text: string, most: number): number {
  const wrapped = text
    .split('\n', most)
    .map((line) => 1 + Math.floor(line.length / CHARS_PER_LINE));
  return Math.min(
    most,
    wrapped.reduce((sum, count) => sum + count),
  );
}

/** Someone who has chosen the field, for a screen reader, gets it for the next key too. */
let prefersField = false;

function wantsCode({ opened, draft, state }: TextEdit): boolean {
  if (!state.fitsField) return true;
  const text = draft.text();
  const isLong = text.length > SHORT_CHARS || text.split('\n').length > SHORT_LINES;
  return !prefersField && (isLong || (opened.isJson && state.isContainer));
}

/** The input never changes under the user's cursor, unless a paste or the field's limit calls for it. */
export function useTextForm(edit: TextEdit | undefined) {
  const decide = () => ({ edit, isCode: edit !== undefined && wantsCode(edit) });
  const [form, setForm] = useState(decide);
  if (form.edit !== edit) setForm(decide());

  return {
    isCode: form.isCode,
    toggle() {
      prefersField = form.isCode;
      setForm({ edit, isCode: !form.isCode });
    },
    /** The text in the field has grown by `added` characters. */
    noteGrowth(added: number) {
      if (added > SHORT_CHARS || !edit?.state.fitsField) setForm(decide());
    },
  };
}

export type TextForm = ReturnType<typeof useTextForm>;
