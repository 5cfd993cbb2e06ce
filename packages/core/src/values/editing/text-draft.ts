import { cutPoint } from '../../model/text';

/** `insert` takes the place of the text from `from` up to `to`. */
export type TextChange = [from: number, to: number, insert: string];

/** Small enough to copy on each keystroke, and to hand to a web view in one message. */
const PIECE_CHARS = 131_072;

function cutUp(text: string): string[] {
  const pieces: string[] = [];
  for (let at = 0; at < text.length;) {
    // A piece may grow to twice its size, so that typing does not chip bits off it.
    const isLast = text.length - at < PIECE_CHARS * 2;
    pieces.push(text.slice(at, (at = isLast ? text.length : cutPoint(text, at + PIECE_CHARS))));
  }
  return pieces;
}

/** A text under edit. It is held in pieces, so a keystroke costs the same in a text of any size. */
export function createTextDraft(text: string) {
  const original = cutUp(text);
  let pieces: readonly string[] = original;
  let length = text.length;

  return {
    /** They add up to the text. A change makes a new list, so a list is also a snapshot. */
    pieces: () => pieces,
    length: () => length,
    text: () => pieces.join(''),
    /** May say yes of a long text that was cut up afresh and is the same. Never wrongly says no. */
    isEdited: () => length !== text.length || pieces.some((piece, i) => piece !== original[i]),

    replace(fresh: string) {
      pieces = cutUp(fresh);
      length = fresh.length;
    },

    /** `changes` are in order, do not overlap, and count from the text before any of them. */
    apply(changes: readonly TextChange[]) {
      const [start, end] = [changes[0]?.[0] ?? 0, changes.at(-1)?.[1] ?? 0];
      let first = 0;
      let offset = 0;
      while (first < pieces.length - 1 && offset + pieces[first]!.length <= start) {
        offset += pieces[first++]!.length;
      }
      let past = first;
      let touched = pieces[past++] ?? '';
      while (past < pieces.length && offset + touched.length < end) touched += pieces[past++];

      const parts: string[] = [];
      let copied = 0;
      for (const [from, to, insert] of changes) {
        parts.push(touched.slice(copied, from - offset), insert);
        copied = to - offset;
      }
      const changed = parts.join('') + touched.slice(copied);
      pieces = [...pieces.slice(0, first), ...cutUp(changed), ...pieces.slice(past)];
      length += changed.length - touched.length;
    },
  };
}

export type TextDraft = ReturnType<typeof createTextDraft>;
