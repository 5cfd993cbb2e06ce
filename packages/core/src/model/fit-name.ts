// A name that does not fit loses the parts that its neighbours share, and never what tells it
// apart.

/**
 * Where a name differs from its neighbours. They all share its first `stem` characters. At each of
 * the `forks`, in rising order, some that were the same so far go another way.
 */
export type NameForks = { stem: number; forks: readonly number[] };

/** `dimmed` is how much of `text` is left of the stem. */
export type FittedName = { text: string; dimmed: number };

/** A fork stays readable with this much on either side of it. */
const CONTEXT = 6;
/** Names tend to end in a number or an extension. */
const TAIL = 8;
const SHORTEST_CUT = 3;
const WORD_BREAK = /[^a-z\d]/i;

const isInsidePair = (name: string, at: number) => /[\udc00-\udfff]/.test(name[at] ?? '');

/** The start of the word that holds `fork`, if that is near. */
function leadOf(name: string, fork: number): number {
  let at = fork;
  while (at > 0 && fork - at < CONTEXT && !WORD_BREAK.test(name[at - 1]!)) at--;
  return at;
}

/** The name in `room` characters, or as near to that as keeps it apart from its neighbours. */
export function fitName(name: string, { stem, forks }: NameForks, room: number): FittedName {
  // A shared stretch is cut out whole, so that the rows that lose it stay aligned.
  const cuts = [{ from: 0, to: Math.max(stem, leadOf(name, forks[0] ?? 0)) }];
  for (let at = 1; at < forks.length; at++) {
    cuts.push({ from: forks[at - 1]! + CONTEXT, to: leadOf(name, forks[at]!) });
  }
  const ownStart = (forks.at(-1) ?? stem) + CONTEXT;

  let [text, taken, dimmed] = ['', 0, stem];
  const excess = () => text.length + name.length - taken - room;
  function cut(from: number, to: number): void {
    if (excess() <= 0 || to - from < SHORTEST_CUT) return;
    text += `${name.slice(taken, from - Number(isInsidePair(name, from)))}…`;
    taken = to - Number(isInsidePair(name, to));
    if (from === 0) dimmed = 1;
  }

  for (const { from, to } of cuts) cut(from, to);
  const tail = name.length - TAIL;
  cut(Math.max(ownStart, tail - Math.max(excess() + 1, SHORTEST_CUT)), tail);
  return { text: text + name.slice(taken), dimmed };
}
