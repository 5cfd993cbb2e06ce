// RE2 cannot hang, but it is written in JavaScript, and without a JIT it takes dozens of times as
// long over a name as the engine's own `includes` or `RegExp` does. This file reads the common part
// of RE2's syntax to find the work that those two can take over. Any other syntax gets no shortcut.

import { escapePattern } from '../model/text';

export type Shortcut = {
  /** Every name that matches holds this text. It is empty where no such text is known. */
  literal: string;
  /** It matches the same names as the pattern, in no more than quadratic time. */
  native: RegExp | null;
};

/** One character, class, group or anchor, with the `*`, `+`, `?` or `{n,m}` that follows it. */
type Piece = { atom: string; repeat: string };

const PLAIN = String.raw`[^\\^$.*+?()[\]{}|\p{Surrogate}]`;
const ESCAPED = String.raw`\\[ -/:-@[-\x60{-~]`;
const CLASS = String.raw`\[(?!\^?\])(?:[^\\[\]\p{Surrogate}]|\\[dw]|${ESCAPED})+\]`;
const SIMPLE_ATOM = String.raw`${PLAIN}|${ESCAPED}|${CLASS}|\\[dwsbDWSB]|[.^$]`;
const COUNT = String.raw`(?:0|[1-9]\d*)`;
const REPEAT = String.raw`(?:[*+?]|\{${COUNT}(?:,${COUNT}?)?\})\??`;
const GROUP = String.raw`\((?:\?:)?(?:(?:${SIMPLE_ATOM})(?:${REPEAT})?|\|)*\)`;
const PIECE_OR_BAR = new RegExp(`(${SIMPLE_ATOM}|${GROUP})(${REPEAT})?|\\|`, 'guy');

const CHARACTER = new RegExp(`^(?:${PLAIN}|${ESCAPED})$`, 'u');
const CHOICE_OF_WORDS = /^\((?:\?:)?[\w|:/-]*\)$/;
/** The two engines disagree on `\s`, and on `\b` and `\W` where case is ignored. */
const MEANS_THE_SAME = /^(?:\[|\\[dDw]$|[.^$]$)/;

/** The pieces of each top-level alternative, or `null` for syntax that is not known here. */
function parse(pattern: string): Piece[][] | null {
  const alternatives: Piece[][] = [[]];
  let length = 0;
  for (const [text, atom, repeat = ''] of pattern.matchAll(PIECE_OR_BAR)) {
    if (atom === undefined) alternatives.push([]);
    else alternatives.at(-1)!.push({ atom, repeat });
    length += text.length;
  }
  return length === pattern.length ? alternatives : null;
}

const characterOf = (atom: string) => (CHARACTER.test(atom) ? atom.replace(/^\\/, '') : null);

function longestLiteral(pieces: Piece[]): string {
  let [longest, current] = ['', ''];
  for (const { atom, repeat } of pieces) {
    const character = repeat === '' ? characterOf(atom) : null;
    current = character === null ? '' : current + character;
    if (current.length > longest.length) longest = current;
  }
  return longest;
}

/** A match may start and end anywhere, so `^.*` and `.*$`, which many globs have, say nothing. */
function withoutOpenEnds(pieces: Piece[]): Piece[] {
  const texts = pieces.map(({ atom, repeat }) => atom + repeat);
  let [start, end] = [0, pieces.length];
  if (texts[0] === '^' && texts[1] === '.*') start++;
  while (texts[start] === '.*') start++;
  if (texts[end - 1] === '$' && texts[end - 2] === '.*') end--;
  while (texts[end - 1] === '.*') end--;
  return pieces.slice(start, end);
}

const variesInLength = ({ atom, repeat }: Piece) =>
  atom.startsWith('(') || !/^(?:\{\d+\})?$/.test(repeat);

/**
 * Whether a backtracking engine ends quickly on every name. Each free choice multiplies its time by
 * the name's length: where to start, and where to end a repeat. We allow one beside the last.
 */
function backtracksLittle(pieces: Piece[], flags: string): boolean {
  const varying = [...pieces.entries()].filter(([, piece]) => variesInLength(piece));
  // A repeat has only one way to end if it cannot match the character that must follow it.
  const choices = varying.slice(0, -1).filter(([at, { atom }]) => {
    const next = pieces[at + 1]!;
    const following = next.repeat === '' ? characterOf(next.atom) : null;
    return following === null || atom.startsWith('(') || new RegExp(atom, flags).test(following);
  });
  return choices.length + Number(pieces[0]?.atom !== '^') <= 1;
}

function toNativePiece({ atom, repeat }: Piece): Piece | null {
  const character = characterOf(atom);
  if (character !== null) return { atom: escapePattern(character), repeat };
  const isUsable = MEANS_THE_SAME.test(atom) || (CHOICE_OF_WORDS.test(atom) && repeat === '');
  return isUsable ? { atom, repeat } : null;
}

/**
 * For parts of fixed length with `.*` between them, as every glob is. The first place where a part
 * fits is the best, so a lookahead finds that, and the engine can never go back into one.
 */
function withoutBacktracking(pieces: Piece[]): string | null {
  const parts = [''];
  for (const piece of pieces) {
    if (piece.atom + piece.repeat === '.*') parts.push('');
    else if (variesInLength(piece)) return null;
    else parts[parts.length - 1] += piece.atom + piece.repeat;
  }
  const [first, last] = [parts.shift()!, parts.pop()!];
  if (!first.startsWith('^')) parts.unshift(first);
  const middle = parts.map((part, at) => `(?=(.*?${part}))(?:\\${at + 1})`);
  return `${first.startsWith('^') ? first : '^'}${middle.join('')}.*${last}`;
}

function toNative(alternatives: Piece[][], flags: string): RegExp | null {
  try {
    const sources = alternatives.map((alternative) => {
      const pieces = withoutOpenEnds(alternative).map(toNativePiece);
      if (!pieces.every((piece) => piece !== null)) return null;
      if (backtracksLittle(pieces, flags)) return pieces.map((it) => it.atom + it.repeat).join('');
      return alternatives.length === 1 ? withoutBacktracking(pieces) : null;
    });
    return sources.includes(null) ? null : new RegExp(sources.join('|'), flags);
  } catch {
    // JavaScript refuses a few things that RE2 takes, such as `[\w-.]`.
    return null;
  }
}

/** `pattern` is one that RE2 has accepted, and its `.` matches line ends too. */
export function findShortcut(pattern: string, ignoreCase: boolean): Shortcut {
  const alternatives = parse(pattern);
  return {
    literal: alternatives?.length === 1 ? longestLiteral(alternatives[0]!) : '',
    native: alternatives && toNative(alternatives, ignoreCase ? 'isu' : 'su'),
  };
}
