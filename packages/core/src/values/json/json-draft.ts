import { editField, type FieldEdit } from './edit-field';
import { isInside, pathStep, type FieldPlace } from './json-field';
import { changedStretch } from './json-in-string';

export type FieldMark = 'new' | 'changed';
type Marks = ReadonlyMap<string, FieldMark>;

/** A JSON text with edits that have not been saved. */
export type JsonDraft = {
  text: string;
  /** By path. An object or array that lost a field counts as changed. */
  marks: Marks;
  /** The way back from each edit, oldest first. It holds only the text that the edit replaced. */
  edits: readonly { from: number; to: number; replaced: string; marks: Marks }[];
};

export const startDraft = (text: string): JsonDraft => ({ text, marks: new Map(), edits: [] });

/** Where a path leads once the field at `place` has been edited, or `null` if it is gone. */
function followEdit(path: string, place: FieldPlace, edit: FieldEdit, made: string) {
  const { field } = place;
  if (path === place.path || isInside(path, place.path)) {
    if (edit.kind === 'remove') return null;
    return edit.kind === 'rename' ? made + path.slice(place.path.length) : path;
  }
  const shift = edit.kind === 'remove' ? -1 : edit.kind === 'duplicate' ? 1 : 0;
  const parent = parentPath(place);
  if (shift === 0 || field.name !== null || !isInside(path, parent)) return path;
  const moved = (step: string, index: string) =>
    Number(index) > field.index ? `[${Number(index) + shift}]` : step;
  return parent + path.slice(parent.length).replace(/^\[(\d+)\]/, moved);
}

const parentPath = ({ path, field }: FieldPlace) =>
  field.parent ? path.slice(0, -pathStep(field).length) : path;

/** The draft with one more edit, and the path of what it made. Throws as `editField` does. */
export function withEdit(draft: JsonDraft, place: FieldPlace, edit: FieldEdit) {
  const { text, ...step } = editField(place, edit);
  const path = {
    set: place.path,
    add: place.path + pathStep(step),
    rename: parentPath(place) + pathStep(step),
    duplicate: parentPath(place) + pathStep(step),
    remove: parentPath(place),
  }[edit.kind];

  const marks = new Map<string, FieldMark>();
  for (const [old, mark] of draft.marks) {
    const moved = followEdit(old, place, edit, path);
    if (moved !== null) marks.set(moved, mark);
  }
  const isNew = edit.kind === 'add' || edit.kind === 'duplicate';
  marks.set(path, isNew ? 'new' : (marks.get(path) ?? 'changed'));

  const { from, to, newTo } = changedStretch(draft.text, text);
  const back = { from, to: newTo, replaced: draft.text.slice(from, to), marks: draft.marks };
  return { draft: { text, marks, edits: [...draft.edits, back] }, path };
}

export function withoutLastEdit(draft: JsonDraft): JsonDraft {
  const last = draft.edits.at(-1);
  if (!last) return draft;
  const text = draft.text.slice(0, last.from) + last.replaced + draft.text.slice(last.to);
  return { text, marks: last.marks, edits: draft.edits.slice(0, -1) };
}

/** How a row of the tree differs from what is stored. A folded one speaks for those inside it. */
export function markOf({ marks }: JsonDraft, path: string, isFolded: boolean): FieldMark | null {
  const hasEditInside = () => [...marks.keys()].some((marked) => isInside(marked, path));
  return marks.get(path) ?? (isFolded && hasEditInside() ? 'changed' : null);
}
