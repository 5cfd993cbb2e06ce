import { BYTE_ORDER_MARK, withoutByteOrderMark } from '../../model/key-record';
import { matchLines } from '../diff/match-items';
import { lineEndsOf } from '../text-lines';

const LINE_END = /\r\n?|\n/g;
const UNIFORM_ENDS = { LF: '\n', CRLF: '\r\n', CR: '\r' };

/** The text as an input can hold it: no byte-order mark to delete unseen, and only LF. */
export const toEditable = (stored: string) => withoutByteOrderMark(stored).replace(/\r\n?/g, '\n');

const linesOf = (whole: string) =>
  whole
    .split('\n')
    .map((text) => ({ text }))
    .values();

/** Each line keeps its own end. A new line takes the end of the one that it replaces or follows. */
function restoreMixedEnds(stored: string, edited: string): string {
  const ends = stored.match(LINE_END) ?? [];
  const stretches = matchLines(linesOf(toEditable(stored)), linesOf(edited));
  const pieces: string[] = [];
  let oldAt = 0;
  let end = ends[0] ?? '\n';
  for (const { before, after } of stretches) {
    after.forEach(({ text: line }, i) => {
      const follows = pieces.at(-1);
      end = (i < before.length && ends[oldAt + i]) || end;
      // A CR and then an LF would be read back as one line end.
      pieces.push(line, follows === '\r' && line === '' && end === '\n' ? '\r\n' : end);
    });
    oldAt += before.length;
  }
  return pieces.slice(0, -1).join('');
}

/** The text to store once `toEditable(stored)` has been edited: only what was typed differs. */
export function fromEditable(stored: string, edited: string): string {
  const mark = stored.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
  const ends = lineEndsOf(stored) ?? 'LF';
  if (ends === 'LF') return mark + edited;
  const lines = edited.replace(/\r\n?/g, '\n');
  return (
    mark +
    (ends === 'mixed'
      ? restoreMixedEnds(stored, lines)
      : lines.replaceAll('\n', UNIFORM_ENDS[ends]))
  );
}
