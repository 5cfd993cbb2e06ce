// Long work must let the screen draw. There is one way to do so: await a yielder inside the loop.

import { sleep, throwIfCancelled, type Clock } from './clock';

/** About one frame. */
const SLICE_MS = 16;
/** An `await` for each row would cost more than the row. */
const ROWS_PER_YIELD = 250;

/** Gives the screen a turn if a slice of time is used up, and says whether it did. It notices a cancel. */
export type Yielder = () => Promise<boolean>;

export function createYielder(clock: Clock, signal?: AbortSignal): Yielder {
  let sliceStart = clock.now();
  return async () => {
    throwIfCancelled(signal);
    if (clock.now() - sliceStart < SLICE_MS) return false;
    await sleep(clock, 0, signal);
    sliceStart = clock.now();
    return true;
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
 * Work that is done only as far as it is read. It yields `null` now and then when it has nothing
 * to show yet, so that the reader can hand the thread back to the screen.
 */
export type Lazy<Item, Result = void> = Generator<Item | null, Result, void>;

/** Runs lazy work to its end, and lets the screen draw. */
export async function finish<Result>(steps: Lazy<never, Result>, { clock, signal }: Pace) {
  for (const yieldToScreen = createYielder(clock, signal); ; await yieldToScreen()) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs lazy work to its end without a pause. */
export function atOnce<Result>(steps: Lazy<never, Result>): Result {
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}

/** Finishes lazy work for a screen, from `delayMs` on. Returns what stops it. */
export function finishUnlessStopped<Result>(
  steps: Lazy<never, Result>,
  clock: Clock,
  onDone: (result: Result) => void,
  delayMs = 0,
): () => void {
  const stop = new AbortController();
  const { signal } = stop;
  sleep(clock, delayMs, signal)
    .then(() => finish(steps, { clock, signal }))
    .then((result) => signal.aborted || onDone(result))
    .catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  return () => stop.abort();
}
