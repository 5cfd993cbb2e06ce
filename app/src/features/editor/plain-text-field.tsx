import { atOnce, describeJsonProblem, findJsonProblem, isJson } from '@cloud-kv/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { Notice, Stack, TextField } from '../../ui';
import type { TextEdit } from './text-edit';
import { linesIn } from './text-form';

const FEWEST_LINES = 4;
const MOST_LINES = 10;

type Props = {
  edit: TextEdit;
  accessory: ReactNode;
  onGrowth: (added: number) => void;
};

/** The system's own field, which opens at once and which every screen reader knows. */
export function PlainTextField({ edit, accessory, onGrowth }: Props) {
  const { isBusy, refusal, expectsJson } = useSnapshot(edit.state);
  const [text, setText] = useState(edit.draft.text);

  function show() {
    const fresh = edit.draft.text();
    setText(fresh);
    onGrowth(fresh.length - text.length);
  }

  // Format and Minify replace the text from outside.
  const onRevised = useEffectEvent(show);
  useEffect(() => subscribeKey(edit.state, 'revision', () => onRevised()), [edit]);

  function type(typed: string) {
    // Line ends are put back as they were stored when the text is saved.
    edit.draft.replace(typed.replace(/\r\n?/g, '\n'));
    edit.noteEdit();
    show();
  }

  return (
    <Stack gap="sm">
      <TextField
        label="Value"
        value={text}
        onChangeText={type}
        readOnly={isBusy}
        error={refusal ?? undefined}
        verbatim
        multiline
        // The box grows with the text, so that a short value leaves the fields below it in sight.
        lines={Math.max(FEWEST_LINES, linesIn(text, MOST_LINES - 1) + 1)}
        accessory={accessory}
      />
      {expectsJson && <JsonWarning text={text} wasJson={edit.opened.isJson} />}
    </Stack>
  );
}

function JsonWarning({ text, wasJson }: { text: string; wasJson: boolean }) {
  const problem = isJson(text) ? null : atOnce(findJsonProblem(text.split('\n')));
  if (!problem) return null;
  const line = text.slice(0, problem.from).split('\n').length;
  return <Notice tone="warning">{describeJsonProblem(problem.cause, line, wasJson)}</Notice>;
}
