import {
  decodersFor,
  hasUnixTimes,
  hexRows,
  isImage,
  jsonRows,
  textRows,
  withDates,
  type Decoder,
  type FieldEdit,
  type FieldPlace,
  type InspectedValue,
  type JsonDraft,
  type Lazy,
  type Row,
} from '@cloud-kv/core';
import { z } from 'zod';
import { remembered } from '../../state/remembered';

type View =
  | { label: string; kind: 'json' | 'text' | 'dates' | 'tree' | 'image' | 'hex' }
  | { label: string; kind: 'decoded'; decoder: Decoder };

const JSON_VIEW: View = { label: 'JSON', kind: 'json' };
const TEXT: View = { label: 'Text', kind: 'text' };
const TREE: View = { label: 'Tree', kind: 'tree' };
const IMAGE: View = { label: 'Image', kind: 'image' };
const HEX: View = { label: 'Hex', kind: 'hex' };
export const DATES: View = { label: 'Dates', kind: 'dates' };

/** The tab that was last chosen. It stays for every key that offers it. */
export const viewChoice = remembered('value-view', z.object({ label: z.string().nullable() }), {
  label: null,
});

export function chooseView(label: string): void {
  viewChoice.label = label;
}

/** The view that the value's type calls for. */
export function plainView({ type }: InspectedValue): View {
  if (type === 'json') return JSON_VIEW;
  if (type === 'text') return TEXT;
  return isImage(type) ? IMAGE : HEX;
}

/** Every view that these bytes allow, the plain one first. */
export function viewsOf(value: InspectedValue): View[] {
  const { text, type } = value;
  const views = new Set([plainView(value)]);
  if (type === 'json') views.add(TREE);
  else if (text !== null) views.add(TEXT);
  if (text !== null && hasUnixTimes(text)) views.add(DATES);
  for (const decoder of decodersFor(value))
    views.add({ label: decoder.label, kind: 'decoded', decoder });
  return [...views.add(HEX)];
}

type HexLayout = { bytesPerRow: number; limit: number };

/** The rows of the views that are lines of text. The others have none. */
export function* viewRows(value: InspectedValue | null, { kind }: View, hex: HexLayout): Lazy<Row> {
  if (!value) return;
  const text = value.text ?? '';
  if (kind === 'hex') yield* hexRows(value.bytes.subarray(0, hex.limit), hex.bytesPerRow);
  if (kind === 'json') yield* jsonRows(text);
  if (kind === 'text') yield* textRows(text);
  if (kind === 'dates') {
    for (const row of viewRows(value, plainView(value), hex)) yield row && withDates(row);
  }
}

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
