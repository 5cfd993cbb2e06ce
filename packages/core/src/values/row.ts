export type SpanKind =
  | 'plain'
  | 'name'
  | 'string'
  | 'number'
  | 'literal'
  | 'punctuation'
  /** A stand-in for a character that would not be seen. */
  | 'symbol'
  /** Words of ours among the user's, such as a date beside a Unix time. */
  | 'note';

/** A `marked` span, such as a change in a diff, must be seen even if it is only whitespace. */
export type Span = { text: string; kind: SpanKind; marked?: boolean };

/** One row on screen. A long line takes several, and all but the first are `continued`. */
export type Row = { depth: number; spans: Span[]; continued: boolean };

/**
 * Work that is done only as far as it is read. It yields `null` now and then when it has nothing
 * to show yet, so that the reader can hand the thread back to the screen.
 */
export type Lazy<Item, Result = void> = Generator<Item | null, Result, void>;

/** Runs lazy work to its end without a pause. */
export function atOnce<Result>(steps: Lazy<never, Result>): Result {
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}
