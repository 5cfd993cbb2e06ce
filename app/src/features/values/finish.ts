import { inSlices, systemClock, type Lazy } from '@cloud-kv/core';

/** Runs lazy work to its end in slices. Resolves to `undefined` if `signal` stopped it first. */
export async function finish<Result>(
  lazy: Lazy<never, Result>,
  signal?: AbortSignal,
): Promise<Result | undefined> {
  let step = lazy.next();
  for await (const _ of inSlices(systemClock, () => !step.done && !(step = lazy.next()).done)) {
    if (signal?.aborted) return undefined;
  }
  return step.done ? step.value : undefined;
}
