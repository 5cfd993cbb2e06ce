import type { FieldEdit, FieldPlace, JsonDraft } from '@cloud-kv/core';

/** What the viewer can ask of whoever owns the value. */
export type ValueEditing = {
  canWrite: boolean;
  offline: boolean;
  /** Set while the value on screen holds edits that are not saved. */
  draft: JsonDraft | null;
  /** Opens a field's sheet, or the form for a new field inside it. */
  openField: (place: FieldPlace, form?: 'add') => void;
  /** Opens the whole of a short value to type in. */
  openText: () => void;
  /** Opens the review at once, unless there is a draft for the edit to join. */
  flip: (place: FieldPlace, edit: FieldEdit) => void;
  reviewText: (text: string) => void;
};
