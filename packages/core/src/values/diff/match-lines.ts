import { matchItems, type Stretch } from './match-items';

const BLOCK_LINES = 1_000;

function fill<Line>(block: Line[], lines: Iterator<Line, void>) {
  while (block.length < BLOCK_LINES) {
    const next = lines.next();
    if (next.done) return;
    block.push(next.value);
  }
}

/** Lines up two texts a block at a time, so that no step takes long however much has changed. */
export function* matchLines<Line extends { text: string }>(
  oldLines: Iterator<Line, void>,
  newLines: Iterator<Line, void>,
): Generator<Stretch<Line>, void, void> {
  let before: Line[] = [];
  let after: Line[] = [];
  for (;;) {
    fill(before, oldLines);
    fill(after, newLines);
    if (before.length + after.length === 0) return;
    const stretches = matchItems(before, after, (line) => line.text);

    // What is unmatched at the end of a block may find its match in the next one.
    const last = stretches.at(-1);
    const isFull = Math.max(before.length, after.length) === BLOCK_LINES;
    const canWait =
      last && !last.same && Math.min(last.before.length, last.after.length) < BLOCK_LINES / 2;
    const held = isFull && canWait && stretches.length > 1 ? stretches.pop() : undefined;
    before = held?.before ?? [];
    after = held?.after ?? [];
    yield* stretches;
  }
}
