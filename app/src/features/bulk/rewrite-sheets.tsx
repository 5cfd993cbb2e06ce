// The two ways to make one edit in many keys. Each ends in a preview of every key's diff.

import { editProblem, inputToken, type FieldInput, type Rewrite } from '@cloud-kv/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, Notice, Segmented, Sheet, Stack, SwitchRow, TextField } from '../../ui';
import { ValueInput } from '../values';
import { closeSheet, drafts } from './sheet-host';

type Change = Omit<Rewrite, 'name'>;
type Props = { subtitle: string; onReview: (change: Change) => void };

const PARTS = [
  { value: 'value', label: 'In values' },
  { value: 'metadata', label: 'In metadata' },
] as const;

/** A form that is still there when its sheet is opened again. */
function useKeptForm<Form extends object>(title: string, initial: Form) {
  const [form, setForm] = useState((drafts.forms.get(title) as Form | undefined) ?? initial);
  useEffect(() => void drafts.forms.set(title, form), [title, form]);
  return [form, (changed: Partial<Form>) => setForm({ ...form, ...changed })] as const;
}

type FrameProps = Props & { title: string; change: Change; children: ReactNode };

function RewriteSheet({ change, onReview, children, ...sheet }: FrameProps) {
  const [wasTried, setWasTried] = useState(false);
  const problem = editProblem(change.edit);

  function submit() {
    setWasTried(true);
    if (problem) return;
    closeSheet();
    onReview(change);
  }

  const footer = (
    <>
      {wasTried && problem && <Notice tone="danger">{problem}</Notice>}
      <Button label="Review" shortcut="review" variant="primary" onPress={submit} />
    </>
  );
  return (
    <Sheet {...sheet} visible onClose={closeSheet} footer={footer}>
      {children}
    </Sheet>
  );
}

const edgeSpaceHint = (text: string) =>
  text === text.trim() ? undefined : 'It starts or ends with a which counts.';

export type Searched = { find: string; ignoreCase: boolean };

/** `searched` is what a search of values has found these keys by. */
export function ReplaceSheet({ searched, ...props }: Props & { searched?: Searched }) {
  const title = 'Replace in values';
  const initial = { find: '', replaceWith: '', regex: false, ignoreCase: false, ...searched };
  const [form, change] = useKeptForm(title + (searched?.find ?? ''), initial);
  const { find, replaceWith, regex, ignoreCase } = form;
  const groupsHint = regex ? '$1 is the first group, and $$ a dollar sign.' : undefined;

  return (
    <RewriteSheet
      {...props}
      title={title}
      change={{ part: 'value', edit: { kind: 'replace', ...form } }}
    >
      <TextField
        label="Find"
        value={find}
        onChangeText={(typed) => change({ find: typed })}
        hint={edgeSpaceHint(find)}
        verbatim
        autoFocus={find === ''}
      />
      <TextField
        label="Replace with"
        value={replaceWith}
        onChangeText={(typed) => change({ replaceWith: typed })}
        placeholder="Nothing"
        hint={edgeSpaceHint(replaceWith) ?? groupsHint}
        verbatim
        autoFocus={find !== ''}
      />
      <Stack gap="none">
        <SwitchRow
          label="Ignore case"
          value={ignoreCase}
          onChange={(on) => change({ ignoreCase: on })}
        />
        <SwitchRow
          label="Regular expression"
          value={regex}
          onChange={(on) => change({ regex: on })}
        />
      </Stack>
    </RewriteSheet>
  );
}

type FieldForm = { part: Change['part']; path: string; value: FieldInput; removes: boolean };

export function SetFieldSheet(props: Props) {
  const title = 'Set a field';
  const [{ part, path, value, removes }, change] = useKeptForm<FieldForm>(title, {
    part: 'value',
    path: '',
    value: { as: 'json', input: '' },
    removes: false,
  });
  const edit: Change['edit'] = removes
    ? { kind: 'remove-field', path }
    : { kind: 'set-field', path, json: inputToken(value) ?? '' };

  return (
    <RewriteSheet {...props} title={title} change={{ part, edit }}>
      <Segmented
        label="Where"
        options={PARTS}
        value={part}
        onChange={(it) => change({ part: it })}
      />
      <TextField
        label="Path"
        value={path}
        onChangeText={(typed) => change({ path: typed })}
        placeholder="flags.beta or items[0].id"
        verbatim
        autoFocus
      />
      {!removes && <ValueInput value={value} onChange={(typed) => change({ value: typed })} />}
      <SwitchRow
        label="Remove the field"
        value={removes}
        onChange={(on) => change({ removes: on })}
      />
    </RewriteSheet>
  );
}
