import { hexRow } from '../hex-rows';
import type { Lazy } from '../row';
import type { DiffRow } from './diff-rows';

/** As many as fit on a phone, beside their offset and their ASCII. */
const BYTES_PER_ROW = 8;
const BYTES_PER_STEP = 65_536;

/** The rows of two hex dumps that differ, offset by offset. */
export function* hexDiffRows(before: Uint8Array, after: Uint8Array): Lazy<DiffRow> {
  const shared = Math.min(before.length, after.length);
  const longest = Math.max(before.length, after.length);
  for (let shown = 0; shown < longest;) {
    let differs = shown;
    while (differs < shared && before[differs] === after[differs]) {
      if (++differs % BYTES_PER_STEP === 0) yield null;
    }
    const at = differs === longest ? longest : differs - (differs % BYTES_PER_ROW);
    if (at > shown) yield { kind: 'skip', count: at - shown, unit: 'byte' };
    if (at < before.length) yield { ...hexRow(before, at, BYTES_PER_ROW, after), kind: 'removed' };
    if (at < after.length) yield { ...hexRow(after, at, BYTES_PER_ROW, before), kind: 'added' };
    shown = at + BYTES_PER_ROW;
  }
}
