import type { Clock } from '../clock';
import { sleep, SLICE_MS } from '../cloudflare/wait';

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
