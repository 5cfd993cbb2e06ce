import { sameBytes } from '../../model/bytes';
import { BYTE_ORDER_MARK } from '../../model/key-record';
import type { Lazy } from '../../time/slicing';
import { decodeValue, editableEncoding } from '../decoders/decode-value';
import type { InspectedValue } from '../detect-type';
import { lineEndsOf } from '../text-lines';
import { diffRows, hexDiffRows, type DiffRow } from './diff-rows';
import { AS_STORED, INDENTED } from './layouts';

/** `null` is a key that does not exist. */
type Side = InspectedValue | null;

type Views = {
  rows(options?: { asStored?: boolean; unfolded?: ReadonlySet<number> }): Lazy<DiffRow>;
  /** How the two differ under their compression or base64. `null` if neither has any. */
  decoded(): Lazy<never, DecodedDifference | null>;
};

export type ValueDifference =
  | { kind: 'same' }
  /** At least one side is not text. The rows are those of a hex dump that differ. */
  | (Views & { kind: 'binary'; before: Side; after: Side })
  | (Views & {
      kind: 'text';
      /** Changes that are easy to miss among the rows, in words. */
      notes: string[];
      /** Whether the rows are JSON fields, unless they are asked for `asStored`. */
      isJson: boolean;
    });

export type DecodedDifference = {
  /** The encodings that were taken off each side, outermost first. `null` for a missing side. */
  layers: { before: string[] | null; after: string[] | null };
  /** Whether valid JSON turns into something else. */
  breaksJson: boolean;
  difference: ValueDifference;
};

const NO_BYTES = new Uint8Array();

function notesOn(before: string, after: string): string[] {
  const notes: string[] = [];
  const hasMark = after.startsWith(BYTE_ORDER_MARK);
  if (before.startsWith(BYTE_ORDER_MARK) !== hasMark) {
    notes.push(`A leading byte-order mark is ${hasMark ? 'added' : 'removed'}`);
  }
  const [old, fresh] = [before, after].map(lineEndsOf);
  if (old && fresh && old !== fresh) notes.push(`Line ends change from ${old} to ${fresh}`);
  return notes;
}

/** A side that is not encoded, or cannot be decoded, stands as it is. */
function* decode(value: InspectedValue): Lazy<never, { value: InspectedValue; layers: string[] }> {
  const decoder = editableEncoding(value);
  const decoded = decoder && (yield* decodeValue(value, decoder));
  if (!decoded || 'problem' in decoded) return { value, layers: [] };
  // Any token or hash reads as the base64 of some bytes, which would tell no one anything.
  return value.text !== null && decoded.value.text === null ? { value, layers: [] } : decoded;
}

function* diffDecoded(before: Side, after: Side): Lazy<never, DecodedDifference | null> {
  const old = before && (yield* decode(before));
  const fresh = after && (yield* decode(after));
  if (!old?.layers.length && !fresh?.layers.length) return null;
  return {
    layers: { before: old && old.layers, after: fresh && fresh.layers },
    breaksJson: old?.value.type === 'json' && fresh !== null && fresh.value.type !== 'json',
    difference: diffValues(old && old.value, fresh && fresh.value),
  };
}

/** How one value differs from another. */
export function diffValues(before: Side, after: Side): ValueDifference {
  const oldText = before ? before.text : '';
  const newText = after ? after.text : '';
  const decoded = () => diffDecoded(before, after);

  if (oldText === null || newText === null) {
    if (before && after && sameBytes(before.bytes, after.bytes)) return { kind: 'same' };
    const rows = () => hexDiffRows(before?.bytes ?? NO_BYTES, after?.bytes ?? NO_BYTES);
    return { kind: 'binary', before, after, rows, decoded };
  }
  if (before && after && oldText === newText) return { kind: 'same' };

  const isJson = [before, after].every((side) => !side || side.type === 'json');
  return {
    kind: 'text',
    notes: before && after ? notesOn(oldText, newText) : [],
    isJson,
    decoded,
    rows: ({ asStored = false, unfolded = new Set<number>() } = {}) =>
      diffRows(oldText, newText, isJson && !asStored ? INDENTED : AS_STORED, unfolded),
  };
}
