import { parseWithRawMetadata } from '../values/json/parse-with-raw-metadata';
import { skipSpace, valueEnd } from '../values/json/tokens';
import { BulkFileError } from './bulk-file-error';
import * as problems from './file-problems';

/** Room for the largest value, 25 MiB, as base64 or as text that is half escapes. */
const MAX_ROW_LENGTH = 64 * 1024 * 1024;
/** Where a record probably starts: inside a string these quotes would be escaped. */
const RECORD_GAP = /\}[ \t\n\r]*,[ \t\n\r]*(?=\{[ \t\n\r]*"\w+"[ \t\n\r]*:)/y;
/** Closing braces tried, from the end of the text, before guessing gives way to scanning. */
const MAX_GUESSES = 2000;

/** Whole items of the array, with the text that they were parsed from. */
export type Batch = { items: unknown[]; text: string };
type Taken = { items: unknown[]; length: number; ended: boolean };

/**
 * Parses a JSON array that arrives in pieces, holding about `batchLength` characters at a time.
 *
 * Phones have no JIT, so the native parser must do the work. We guess where the last whole record
 * ends and parse all before it in one call. Text that starts between two items parses only if it
 * also ends between two, so a wrong guess cannot pass: it falls back on scanning item by item.
 */
export async function* parseArray(
  pieces: AsyncIterable<string>,
  batchLength: number,
): AsyncGenerator<Batch> {
  let text = '';
  let place = 'before' as 'before' | 'inside' | 'after';
  let count = 0;
  let wanted = batchLength;

  function take(isLast: boolean): Batch {
    text = text.slice(skipSpace(text, 0));
    if (text === '') return { items: [], text };
    if (place === 'after') throw new BulkFileError(problems.TEXT_AFTER_END);
    if (place === 'before') {
      if (text[0] !== '[') throw new BulkFileError(problems.notAnArrayProblem(text));
      text = text.slice(1);
      place = 'inside';
    }
    // Text that outgrew a batch starts with one long item, and only a scan can limit its depth.
    const mayGuess = wanted === batchLength && !isLast;
    const taken = (mayGuess && guessItems(text)) || scanItems(text, count);
    const batch = { items: taken.items, text: text.slice(0, taken.length) };
    count += taken.items.length;
    text = text.slice(taken.length);
    if (taken.ended) place = 'after';
    else if (text.length > MAX_ROW_LENGTH) throw new BulkFileError(problems.rowTooLong(count + 1));
    // Waiting for ever more text keeps the rescans of a long item linear.
    wanted = Math.max(batchLength, Math.min(text.length * 3, MAX_ROW_LENGTH + 1));
    return batch;
  }

  for await (const piece of pieces) {
    text += piece;
    if (text.length >= wanted) yield take(false);
  }
  yield take(true);
  if (place === 'before') throw new BulkFileError(problems.EMPTY);
  if (place === 'inside') throw new BulkFileError(problems.cutOff(count));
  if (skipSpace(text, 0) < text.length) throw new BulkFileError(problems.TEXT_AFTER_END);
}

function guessItems(text: string): Taken | null {
  let brace = text.length;
  for (let guess = 0; guess < MAX_GUESSES; guess++) {
    brace = text.lastIndexOf('}', brace - 1);
    if (brace <= 0) return null;
    RECORD_GAP.lastIndex = brace;
    if (!RECORD_GAP.test(text)) continue;
    const length = RECORD_GAP.lastIndex;
    try {
      const items = parseWithRawMetadata(`[${text.slice(0, brace + 1)}]`) as unknown[];
      return { items, length, ended: false };
    } catch {
      return null;
    }
  }
  return null;
}

/** Takes each item whose following "," or "]" has arrived. `before` items came earlier. */
function scanItems(text: string, before: number): Taken {
  const items: unknown[] = [];
  let length = 0;
  for (;;) {
    const row = before + items.length + 1;
    const start = skipSpace(text, length);
    if (text[start] === ']') {
      if (row === 1) return { items, length: start + 1, ended: true };
      throw new BulkFileError(problems.syntaxProblem(row - 1, ',]'));
    }
    let end: number;
    let next: number;
    try {
      end = valueEnd(text, start);
      next = end === -1 ? text.length : skipSpace(text, end);
      if (next === text.length) return { items, length, ended: false };
      items.push(parseWithRawMetadata(text.slice(start, end)));
    } catch (error) {
      if (error instanceof RangeError) throw new BulkFileError(problems.rowTooDeep(row));
      const item = text.slice(start, Math.max(valueEnd(text, start), start + 1));
      throw new BulkFileError(problems.syntaxProblem(row, item));
    }
    length = next + 1;
    if (text[next] === ']') return { items, length, ended: true };
    if (text[next] !== ',') {
      throw new BulkFileError(problems.syntaxProblem(row, `}${text.slice(next, next + 2)}`));
    }
  }
}
