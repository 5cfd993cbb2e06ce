import { BYTE_ORDER_MARK } from '../../model/stored-value';
import type { InspectedValue } from '../detect-type';
import type { Lazy } from '../row';
import { sameBytes } from '../same-bytes';
import { lineEndsOf } from '../text-lines';
import { diffRows, type DiffRow } from './diff-rows';
import { AS_STORED, INDENTED } from './layouts';

export type ValueDifference =
  | { kind: 'same' }
  /** At least one side is not text, so each is only described. */
  | { kind: 'binary'; before: InspectedValue | null; after: InspectedValue | null }
  | {
      kind: 'text';
      /** Changes that are easy to miss among the rows, in words. */
      notes: string[];
      /** Whether the rows are JSON fields, unless they are asked for `asStored`. */
      isJson: boolean;
      rows(options?: { asStored?: boolean; unfolded?: ReadonlySet<number> }): Lazy<DiffRow>;
    };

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

/** How one value differs from another. `null` is a key that does not exist. */
export function diffValues(
  before: InspectedValue | null,
  after: InspectedValue | null,
): ValueDifference {
  const oldText = before ? before.text : '';
  const newText = after ? after.text : '';

  if (oldText === null || newText === null) {
    const isSame = before && after && sameBytes(before.bytes, after.bytes);
    return isSame ? { kind: 'same' } : { kind: 'binary', before, after };
  }
  if (before && after && oldText === newText) return { kind: 'same' };

  const isJson = [before, after].every((side) => !side || side.type === 'json');
  return {
    kind: 'text',
    notes: before && after ? notesOn(oldText, newText) : [],
    isJson,
    rows: ({ asStored = false, unfolded = new Set<number>() } = {}) =>
      diffRows(oldText, newText, isJson && !asStored ? INDENTED : AS_STORED, unfolded),
  };
}
