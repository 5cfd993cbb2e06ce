import {
  containerAt,
  fieldInput,
  inputToken,
  plainName,
  readFlag,
  toKvError,
  type FieldEdit,
  type FieldInput,
  type FieldPlace,
} from '@cloud-kv/core';
import { useState } from 'react';
import { Button, Inline, Notice, Text, TextField } from '../../ui';
import { EditSheet, type EditSheetControls } from './edit-sheet';
import { addLabel, FieldActions, holdsFields, type FieldAction } from './field-actions';
import { ValueInput } from './value-input';

/** A longer field is changed in the Key Editor. */
const LONGEST_FIELD = 20_000;

const NAME_LABELS: Partial<Record<FieldEdit['kind'], string>> = {
  rename: 'New name',
  duplicate: 'Name of the copy',
};

/** What the sheet asks for. `null` is something that it does not ask. */
type Form = {
  kind: FieldEdit['kind'];
  place: FieldPlace;
  name: string | null;
  value: FieldInput | null;
};

function openForm(kind: Form['kind'], place: FieldPlace): Form {
  const { name, token } = place.field;
  if (kind === 'add') {
    const container = containerAt(place)!;
    const isObject = container.field.token.startsWith('{');
    return { kind, place: container, name: isObject ? '' : null, value: { as: 'json', input: '' } };
  }
  if (kind === 'set') {
    const isTyped = !holdsFields(place) && token.length <= LONGEST_FIELD;
    return { kind, place, name: null, value: isTyped ? fieldInput(place.field) : null };
  }
  if (kind === 'remove' || name === null) return { kind, place, name: null, value: null };
  return {
    kind,
    place,
    name: plainName(name) + (kind === 'duplicate' ? '_copy' : ''),
    value: null,
  };
}

/** The edit that the form stands for, or `null` while it is not complete. */
function editOf({ kind, name, value }: Form): FieldEdit | null {
  if (name === '') return null;
  if (kind === 'remove') return { kind };
  if (kind === 'rename' || kind === 'duplicate') return { kind, name: name ?? '' };
  const token = value && inputToken(value);
  if (token === null) return null;
  return kind === 'set' ? { kind, token } : { kind, name: name ?? '', token };
}

/** Both throw if the edit cannot be made. */
type FieldWrites = Record<'onKeep' | 'onReview', (place: FieldPlace, edit: FieldEdit) => void>;

type Props = EditSheetControls &
  FieldWrites & { place: FieldPlace; opensOn?: 'add'; canWrite: boolean; offline: boolean };

/** One field of a JSON value: to copy, change, rename, duplicate, remove or add to. */
export function FieldSheet({
  place,
  opensOn,
  canWrite,
  offline,
  onKeep,
  onReview,
  ...controls
}: Props) {
  const [opened, setOpened] = useState(() => openForm(opensOn ?? 'set', place));
  const [form, setForm] = useState(opened);
  const [problem, setProblem] = useState<string>();
  const { kind, name, value } = form;
  const { token } = place.field;

  const hasTyped = name !== opened.name || value?.input !== opened.value?.input;
  const isUntouched = !hasTyped && value?.as === opened.value?.as;
  const flag = kind === 'set' && isUntouched ? readFlag(token) : null;
  const edit: FieldEdit | null = flag ? { kind: 'set', token: flag.opposite } : editOf(form);
  const changesNothing =
    edit?.kind === 'set' ? edit.token === token : kind === 'rename' && !hasTyped;

  function change(fields: Partial<Form>) {
    setForm({ ...form, ...fields });
    setProblem(undefined);
  }

  function submit(write: FieldWrites['onKeep'], at = form.place, made = edit) {
    try {
      if (made) write(at, made);
    } catch (error) {
      setProblem(toKvError(error).message);
    }
  }

  function act(action: FieldAction) {
    const next = openForm(action, place);
    if (next.name === null && next.value === null) return submit(onKeep, place, editOf(next));
    setOpened(next);
    change(next);
  }

  const footer = canWrite && (name !== null || value !== null) && (
    <Inline wrap>
      <Button
        grow
        label={flag ? `Add ${flag.oppositeWord} to draft` : 'Add to draft'}
        disabled={!edit || changesNothing}
        onPress={() => submit(onKeep)}
      />
      <Button
        grow
        label={flag ? `Set to ${flag.oppositeWord}` : 'Review'}
        shortcut="review"
        variant="primary"
        disabled={offline || !edit || changesNothing}
        onPress={() => submit(onReview)}
      />
    </Inline>
  );

  return (
    <EditSheet
      {...controls}
      title={place.path.slice(0, LONGEST_FIELD)}
      subtitle={kind === 'add' ? addLabel(form.place) : undefined}
      hasTyped={hasTyped}
      footer={footer}
    >
      {name !== null && (
        <TextField
          label={NAME_LABELS[kind] ?? 'Name'}
          value={name}
          onChangeText={(typed) => change({ name: typed })}
          error={problem}
          verbatim
          autoFocus
        />
      )}
      {value && canWrite ? (
        <ValueInput
          key={kind}
          value={value}
          hint={kind === 'set' ? 'Only this field changes' : undefined}
          onChange={(typed) => change({ value: typed })}
        />
      ) : (
        kind === 'set' &&
        !holdsFields(place) && (
          <Text variant="mono" selectable numberOfLines={12}>
            {token.slice(0, LONGEST_FIELD)}
          </Text>
        )
      )}
      {problem && name === null && <Notice tone="danger">{problem}</Notice>}
      {kind === 'set' && (
        <FieldActions place={place} onAction={canWrite ? act : undefined} disabled={hasTyped} />
      )}
    </EditSheet>
  );
}
