// Long work must let the screen draw every few milliseconds. A loop that only returns at its end
// awaits a yielder. Work that shows its results as it goes runs through `inSlices`.

import { sleep, throwIfCancelled, type Clock } from './clock';

const SLICE_MS = 25;
/** An `await` for each row would cost more than the row. */
const ROWS_PER_YIELD = 2000;

/** Await the result inside a long loop: it lets the screen draw, and notices a cancel. */
export function createYielder(clock: Clock, signal?: AbortSignal): () => Promise<void> {
  let sliceStart = clock.now();
  return async () => {
    throwIfCancelled(signal);
    if (clock.now() - sliceStart < SLICE_MS) return;
    await sleep(clock, 0, signal);
    sliceStart = clock.now();
  };
}

export type Pace = { clock: Clock; signal?: AbortSignal };

/** Visits rows from 0 up to `size`, or until `visit` returns `false`, and lets the screen draw. */
export async function visitRows(
  size: number,
  { clock, signal }: Pace,
  visit: (row: number) => boolean | void,
): Promise<void> {
  const yieldToScreen = createYielder(clock, signal);
  for (let row = 0; row < size; row++) {
    if (row % ROWS_PER_YIELD === 0) await yieldToScreen();
    if (visit(row) === false) return;
  }
}

/**
 * Calls `step` until it returns `false`, and gives the screen a turn whenever a slice of time is
 * used up. Yields after each slice, the last one included. Leaving the loop stops the work.
 */
export async function* inSlices(clock: Clock, step: () => boolean): AsyncGenerator<void> {
  for (;;) {
    const deadline = clock.now() + SLICE_MS;
    let more = step();
    while (more && clock.now() < deadline) more = step();
    yield;
    if (!more) return;
    await sleep(clock, 0);
  }
}

/**
 * Work that is done only as far as it is read. It yields `null` now and then when it has nothing
 * to show yet, so that the reader can hand the thread back to the screen.
 */
export type Lazy<Item, Result = void> = Generator<Item | null, Result, void>;

/** Runs lazy work to its end without a pause. */
export function atOnce<Result>(steps: Lazy<never, Result>): Result {
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}
