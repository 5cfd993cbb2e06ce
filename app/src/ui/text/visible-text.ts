export type TextPiece = { text: string; kind: 'plain' | 'dimmed' | 'symbol' };

// Spaces at either end, control characters, and whatever draws nothing, passes for a space or
// reorders its neighbours. Joiners are left alone: emoji and several scripts are spelled with them.
const unseen =
  /^ +| +$|[\0-\x1f\x7f-\xa0\xad\u061c\u2000-\u200b\u200e\u200f\u2028-\u202f\u205f-\u2069\u3000\ufeff]/g;

// Unicode's own pictures of control characters are too small to read on a phone.
const names = new Map([
  [0x09, 'TAB'],
  [0x0a, 'LF'],
  [0x0d, 'CR'],
  [0xfeff, 'BOM'],
]);

function symbolFor(match: string): string {
  const code = match.charCodeAt(0);
  if (code === 0x20) return '␣'.repeat(match.length);
  return `‹${names.get(code) ?? `U+${code.toString(16).toUpperCase().padStart(4, '0')}`}›`;
}

/** Cuts stored text into runs to draw, with a symbol for each character that cannot be seen. */
export function textPieces(text: string, dimmedLength = 0): TextPiece[] {
  const pieces: TextPiece[] = [];
  let position = 0;

  function takeUpTo(end: number, kind: TextPiece['kind']) {
    if (end <= position) return;
    pieces.push({ text: text.slice(position, end), kind });
    position = end;
  }

  function takeVisibleUpTo(end: number) {
    takeUpTo(Math.min(dimmedLength, end), 'dimmed');
    takeUpTo(end, 'plain');
  }

  for (const match of text.matchAll(unseen)) {
    takeVisibleUpTo(match.index);
    pieces.push({ text: symbolFor(match[0]), kind: 'symbol' });
    position += match[0].length;
  }
  takeVisibleUpTo(text.length);
  return pieces;
}

/** Stored text as a plain string that hides nothing, for titles, toasts and accessible names. */
export function visibleText(text: string): string {
  return text.replace(unseen, symbolFor);
}

const rightToLeft = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Right-to-left segments would swap places across a `:` or `/`. This holds them in stored order. */
export function inStoredOrder(pieces: TextPiece[]): TextPiece[] {
  if (!pieces.some(({ text }) => rightToLeft.test(text))) return pieces;
  return pieces.map(({ text, kind }) => ({
    text: text.replace(/[:/]/g, `${LEFT_TO_RIGHT_MARK}$&`),
    kind,
  }));
}

/** For words that share their line: a long name gives way in the middle, as it does in a row. */
export function shortened(text: string, longest: number): string {
  const characters = [...text];
  if (characters.length <= longest) return text;
  const tail = Math.floor(longest / 3);
  return `${characters.slice(0, longest - tail - 1).join('')}…${characters.slice(-tail).join('')}`;
}
