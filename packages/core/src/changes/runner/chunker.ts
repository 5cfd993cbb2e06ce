import { utf8Length } from '../../model/bytes';
import type { Namespace } from '../../model/namespace';
import { MAX_BYTES_IN_FLIGHT, MAX_REQUESTS_IN_FLIGHT } from '../../store/in-flight';
import { createBreather } from '../../time/slicing';
import { throwIfCancelled } from '../../time/wait';
import type { Step } from './key-sender';
import type { Work } from './work';

export const MAX_CHUNK_KEYS = 1000;
export const MAX_CHUNK_BYTES = 5 * 1024 * 1024;
/** A slow source still shows progress, and a Stop wastes few of its reads. */
const LONGEST_FILL_MS = 3000;

type Chunk = { steps: Step[]; bytes: number; openedAt: number };

/** Writes a stream of steps in chunks, several at a time. It ends only when none is in flight. */
export async function writeInChunks(
  work: Work,
  namespace: Namespace,
  batches: AsyncIterable<Step[]> | Iterable<Step[]>,
): Promise<void> {
  const { clock, signal } = work.api;
  // At most a tenth of the job, so that Stop always leaves something.
  const maxKeysInFlight = Math.max(MAX_CHUNK_KEYS, work.size / 10);
  const inFlight = new Set<Promise<void>>();
  const breathe = createBreather(clock, signal);
  let keysInFlight = 0;
  let bytesInFlight = 0;
  let filling: Chunk | null = null;

  const hasRoomFor = ({ steps, bytes }: Chunk) =>
    inFlight.size < MAX_REQUESTS_IN_FLIGHT &&
    keysInFlight + steps.length <= maxKeysInFlight &&
    bytesInFlight + bytes <= MAX_BYTES_IN_FLIGHT;

  async function launch(chunk: Chunk): Promise<null> {
    await breathe();
    while (inFlight.size > 0 && !hasRoomFor(chunk)) await Promise.race(inFlight);
    throwIfCancelled(signal);
    keysInFlight += chunk.steps.length;
    bytesInFlight += chunk.bytes;
    const sending = work
      .sendKeys(namespace, chunk.steps)
      .catch(work.halt)
      .then(() => {
        inFlight.delete(sending);
        keysInFlight -= chunk.steps.length;
        bytesInFlight -= chunk.bytes;
      });
    inFlight.add(sending);
    return null;
  }

  try {
    for await (const steps of batches) {
      throwIfCancelled(signal);
      for (const step of steps) {
        const bytes = utf8Length(step.json);
        if (filling && filling.bytes + bytes > MAX_CHUNK_BYTES) filling = await launch(filling);
        filling ??= { steps: [], bytes: 0, openedAt: clock.now() };
        filling.bytes += bytes;
        if (filling.steps.push(step) === MAX_CHUNK_KEYS) filling = await launch(filling);
      }
      const isOverdue = filling && clock.now() - filling.openedAt > LONGEST_FILL_MS;
      if (filling && isOverdue && inFlight.size === 0) filling = await launch(filling);
    }
    if (filling) await launch(filling);
  } catch (error) {
    work.halt(error);
    throw error;
  } finally {
    await Promise.all(inFlight);
  }
}
