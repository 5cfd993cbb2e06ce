import { parseWithRawMetadata } from '../../values/json/parse-with-raw-metadata';
import { skipSpace, valueEnd } from '../../values/json/tokens';
import { BulkFileError } from '../bulk-file';
import { rowTooLong, takeBatches, type Offered, type Taken, type TextStream } from '../text-stream';
import { memberAt } from './members';
import { cutOff, quoteProblem, rowTooDeep, syntaxProblem } from './syntax-problems';

/** Where a record probably starts: inside a string these quotes would be escaped. */
const RECORD_GAP = /\}[ \t\n\r]*,[ \t\n\r]*(?=\{[ \t\n\r]*"\w+"[ \t\n\r]*:)/y;
/** Closing braces tried, from the end of the text, before guessing gives way to scanning. */
const MAX_GUESSES = 2000;

/** A map's members become items through `toItem`, which takes and gives JSON text. */
export type List =
  { kind: 'array' | 'lines' } | { kind: 'map'; toItem(name: string, value: string): string };

/** Whole items, and their text with commas between. `before` items came earlier. */
export type JsonBatch = { items: unknown[]; text: string; before: number };

const CLOSERS = { array: ']', map: '}', lines: null };

/**
 * Parses a list from just after its opening bracket, and leaves the stream just after its end.
 *
 * Phones have no JIT, so the native parser must do the work. We guess where the last whole record
 * ends and parse all before it in one call. Text that starts between two items parses only if it
 * also ends between two, so a wrong guess cannot pass: it falls back on scanning item by item.
 */
export function parseList(stream: TextStream, list: List): AsyncGenerator<JsonBatch> {
  let count = 0;

  function take(offered: Offered): Taken<JsonBatch> {
    const { text, isLast, isLong } = offered;
    // Only a scan can limit the depth of a long item.
    const mayGuess = !isLong && !isLast && list.kind !== 'map';
    const taken =
      (mayGuess && guessItems(text, list.kind === 'array' ? wholeRecords : wholeLines, count)) ||
      scanItems(offered, list, count);
    if (isLast && taken.length === 0 && !taken.ended) {
      throw new BulkFileError(quoteProblem(count + 1, text) ?? cutOff(count));
    }
    count += taken.batch.items.length;
    return taken;
  }

  return takeBatches(
    stream,
    take,
    (text) => quoteProblem(count + 1, text) ?? rowTooLong(count + 1),
  );
}

/** Each item of a batch as it was written. */
export function itemTexts(batch: JsonBatch): string[] {
  // A number is whole only once something follows it.
  const text = `${batch.text},`;
  let at = skipSpace(text, 0);
  return batch.items.map((_, index) => {
    try {
      const item = text.slice(at, valueEnd(text, at));
      at = skipSpace(text, skipSpace(text, at + item.length) + 1);
      return item;
    } catch {
      throw new BulkFileError(rowTooDeep(batch.before + index + 1));
    }
  });
}

type Guess = { text: string; length: number; count?: number } | null;

function wholeRecords(text: string): Guess {
  let brace = text.length;
  for (let guess = 0; guess < MAX_GUESSES; guess++) {
    brace = text.lastIndexOf('}', brace - 1);
    if (brace <= 0) return null;
    RECORD_GAP.lastIndex = brace;
    if (RECORD_GAP.test(text)) {
      return { text: text.slice(0, brace + 1), length: RECORD_GAP.lastIndex };
    }
  }
  return null;
}

function wholeLines(text: string): Guess {
  const length = text.lastIndexOf('\n') + 1;
  const lines = text.slice(0, length).trimEnd().split('\n');
  // The line ends stay, so that a string that runs over one is still not valid.
  return { text: lines.join(',\n'), length, count: lines.length };
}

function guessItems(
  offered: string,
  cut: (text: string) => Guess,
  before: number,
): Taken<JsonBatch> | null {
  const guess = cut(offered);
  if (!guess) return null;
  const { text, length, count } = guess;
  try {
    const items = parseWithRawMetadata(`[${text}]`) as unknown[];
    const isRight = count === undefined || count === items.length;
    return isRight ? { batch: { items, text, before }, length, ended: false } : null;
  } catch {
    return null;
  }
}

/** The item that starts at `start`, or `null` if the text ends first. */
function itemAt(text: string, start: number, list: List): { json: string; end: number } | null {
  if (list.kind !== 'map') {
    const end = valueEnd(text, start);
    return end === -1 ? null : { json: text.slice(start, end), end };
  }
  const member = memberAt(text, start);
  if (!member || member.end === -1) return null;
  return { json: list.toItem(member.name, text.slice(member.start, member.end)), end: member.end };
}

/** Takes each item that is whole, with the comma or bracket that must follow it. */
function scanItems(
  { text, isLast, isLong }: Offered,
  list: List,
  before: number,
): Taken<JsonBatch> {
  const closer = CLOSERS[list.kind];
  const items: unknown[] = [];
  const texts: string[] = [];
  const upTo = (length: number, ended = false) => ({
    batch: { items, text: texts.join(), before },
    length,
    ended,
  });

  for (let start = skipSpace(text, 0); ;) {
    const row = before + items.length + 1;
    if (start === text.length) return upTo(start, isLast && !closer);
    if (isLong && items.length > 0) return upTo(start);
    if (text[start] === closer) {
      if (row === 1) return upTo(start + 1, true);
      throw new BulkFileError(syntaxProblem(row - 1, ',]'));
    }

    let item: ReturnType<typeof itemAt> = null;
    let next: number;
    try {
      item = itemAt(text, start, list);
      next = item ? skipSpace(text, item.end) : text.length;
      if (!item || (closer && next === text.length)) return upTo(start);
      items.push(parseWithRawMetadata(item.json));
      texts.push(item.json);
    } catch (error) {
      const faulty = text.slice(start, item ? Math.max(item.end, start + 1) : undefined);
      throw new BulkFileError(
        quoteProblem(row, text.slice(start, item ? item.end + 1 : undefined)) ??
          (error instanceof RangeError ? rowTooDeep(row) : syntaxProblem(row, faulty)),
      );
    }

    if (text[next] === closer) return upTo(next + 1, true);
    if (closer && text[next] !== ',') {
      throw new BulkFileError(
        quoteProblem(row, text.slice(start, next + 1)) ??
          syntaxProblem(row, `}${text.slice(next, next + 2)}`),
      );
    }
    start = closer ? skipSpace(text, next + 1) : next;
  }
}
