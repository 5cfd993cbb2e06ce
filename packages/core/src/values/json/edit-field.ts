import { hasLoneSurrogate, utf8Length } from '../../model/bytes';
import { KvError, refuse } from '../../model/kv-error';
import { valueSizeProblem } from '../../model/limits';
import { plainName, readContainer, type Container } from './container';
import type { FieldPlace, JsonField } from './json-field';
import { withStringText } from './json-in-string';
import { isStrictJson } from './json-text';
import { entriesOf, layOutAt, layoutOf, withMembers } from './layout';
import { skipSpace } from './tokens';

/** A field as the user types it: a string's own text where that loses nothing, JSON otherwise. */
export type FieldInput = { as: 'text' | 'json'; input: string };

/** A name is as typed, and a token is JSON. An array takes no notice of a name. */
export type FieldEdit =
  | { kind: 'set'; token: string }
  | { kind: 'add'; name: string; token: string }
  | { kind: 'rename' | 'duplicate'; name: string }
  | { kind: 'remove' };

export const NOT_ONE_VALUE = 'Enter one JSON value, such as 12, true or "text"';

export function fieldInput({ token }: JsonField): FieldInput {
  const value: unknown = JSON.parse(token);
  // Writing the string again must not respell its escapes, nor an input its carriage returns.
  return typeof value === 'string' && JSON.stringify(value) === token && !value.includes('\r')
    ? { as: 'text', input: value }
    : { as: 'json', input: token };
}

/** The JSON that the input stands for, or `null` if it is not one value. */
export function inputToken({ as, input }: FieldInput): string | null {
  if (as === 'text') return JSON.stringify(input);
  return isStrictJson(input) && !hasLoneSurrogate(input) ? input.trim() : null;
}

/** The text with `token` in place of one field that holds no others. Nothing else changes. */
export function replaceField(text: string, field: JsonField, token: string): string {
  const isEmptyContainer = field.token === '{}' || field.token === '[]';
  const end = isEmptyContainer
    ? skipSpace(text, field.start + 1) + 1
    : field.start + field.token.length;
  return text.slice(0, field.start) + token + text.slice(end);
}

/** The name as it is to be stored, or `null` in an array. */
function freeName({ text, open, members }: Container, name: string): string | null {
  if (text[open] === '[') return null;
  if (members.some((member) => plainName(member.name!) === name)) {
    throw new KvError('invalid', 'There is already a field with this name');
  }
  return JSON.stringify(name);
}

/** The text that holds the field, edited, and the place in its parent of what the edit made. */
function editOwnText({ text, field }: FieldPlace, edit: FieldEdit) {
  const { index } = field;
  const layout = layoutOf(text);
  if (edit.kind === 'set') {
    const token = layOutAt(text, field.start, edit.token, layout);
    return { text: replaceField(text, field, token), name: field.name, index };
  }

  const container = readContainer(text, (edit.kind === 'add' ? field : field.parent!).start);
  const entries = entriesOf(container);
  const name = edit.kind === 'remove' ? null : freeName(container, edit.name);
  const at = edit.kind === 'add' ? entries.length : edit.kind === 'duplicate' ? index + 1 : index;
  if (edit.kind === 'add') entries.push({ name, value: edit.token });
  else if (edit.kind === 'remove') entries.splice(at, 1);
  else if (edit.kind === 'rename') entries[at] = { had: at, name: name ?? undefined };
  else entries.splice(at, 0, { name, value: container.members[index]!.value });
  const fit = edit.kind === 'duplicate';
  return { text: withMembers(container, entries, { layout, fit }), name, index: at };
}

/**
 * The whole value after one edit, in the document's own spacing, with the name and index that the
 * field then has. For `add`, `place` is the object or array. Throws what is wrong, in words.
 */
export function editField(place: FieldPlace, edit: FieldEdit) {
  const edited = editOwnText(place, edit);
  let { text } = edited;
  for (let host = place.host; host; host = host.host) {
    text = replaceField(host.text, host.field, withStringText(host.field.token, text));
  }
  refuse(valueSizeProblem(utf8Length(text)));
  return { ...edited, text };
}
