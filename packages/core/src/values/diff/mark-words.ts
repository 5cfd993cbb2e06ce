import { cutPoint, formatCount } from '../../model/text';
import type { Span } from '../rows';
import { changedRanges, type ChangedRange } from './changed-ranges';
import { matchItems } from './match-items';

const WORD = /[\w\u00c0-\u1fff]+| +|[^]/gu;
const WORD_CHAR = /[\w\u00c0-\u1fff\ud800-\udfff]/;
/** How far a change grows to take in the rest of its word. */
const LONGEST_WORD = 40;
/** A change longer than this is marked whole. */
const WORD_DIFF_CHARS = 2_000;
/** How much unchanged text stays on each side of a change within a long line. */
const CONTEXT_CHARS = 120;

/** Grows the range over unchanged text, no further than `floor` and `ceiling` in `before`. */
function toWholeWords(
  before: string,
  range: ChangedRange,
  floor: number,
  ceiling: number,
): ChangedRange {
  let { from, to } = range;
  while (
    from > Math.max(floor, range.from - LONGEST_WORD) &&
    WORD_CHAR.test(before.charAt(from - 1))
  )
    from--;
  while (to < Math.min(ceiling, range.to + LONGEST_WORD) && WORD_CHAR.test(before.charAt(to))) to++;
  return {
    from,
    to,
    newFrom: range.newFrom + from - range.from,
    newTo: range.newTo + to - range.to,
  };
}

function add(spans: Span[], text: string, marked: boolean) {
  const last = spans.at(-1);
  if (last?.marked === marked) last.text += text;
  else if (text !== '') spans.push({ text, kind: 'plain', marked });
}

function shorten(span: Span, i: number, spans: Span[]): Span[] {
  const { text } = span;
  if (span.marked || text.length < CONTEXT_CHARS * 4) return [span];
  const head = i === 0 ? 0 : cutPoint(text, CONTEXT_CHARS);
  const tail = i === spans.length - 1 ? text.length : cutPoint(text, text.length - CONTEXT_CHARS);
  if (head === 0 && tail === text.length) return [span];
  return [
    { ...span, text: text.slice(0, head) },
    { text: ` ⋯ ${formatCount(tail - head)} unchanged characters ⋯ `, kind: 'note' },
    { ...span, text: text.slice(tail) },
  ];
}

/** A line before and after, with the words that differ marked and long unchanged runs left out. */
export function markWords(before: string, after: string): { removed: Span[]; added: Span[] } {
  const removed: Span[] = [];
  const added: Span[] = [];
  const addPair = (old: string, fresh: string, marked: boolean) => {
    add(removed, old, marked);
    add(added, fresh, marked);
  };

  let at = 0;
  changedRanges(before, after).forEach((exact, i, ranges) => {
    const range = toWholeWords(before, exact, at, ranges[i + 1]?.from ?? before.length);
    const unchanged = before.slice(at, range.from);
    addPair(unchanged, unchanged, false);
    at = range.to;

    const old = before.slice(range.from, range.to);
    const fresh = after.slice(range.newFrom, range.newTo);
    if (old.length + fresh.length > WORD_DIFF_CHARS) return addPair(old, fresh, true);
    for (const words of matchItems<string>(
      old.match(WORD) ?? [],
      fresh.match(WORD) ?? [],
      String,
    )) {
      addPair(words.before.join(''), words.after.join(''), !words.same);
    }
  });
  addPair(before.slice(at), before.slice(at), false);

  return { removed: removed.flatMap(shorten), added: added.flatMap(shorten) };
}
