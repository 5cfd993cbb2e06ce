/**
 * Visits the items of `queue`, so many at a time. `visit` may add to the queue or empty it.
 * After a failure no further item is begun.
 */
export async function eachAtOnce<Item>(
  queue: Item[],
  atOnce: number,
  visit: (item: Item) => Promise<void>,
): Promise<void> {
  async function work(): Promise<void> {
    try {
      while (queue.length > 0) await visit(queue.shift()!);
    } catch (error) {
      queue.length = 0;
      throw error;
    }
  }
  await Promise.all(Array.from({ length: Math.min(atOnce, queue.length) }, work));
}

/** For a promise that is awaited later, unless its caller has failed by then. */
export function inBackground<T>(promise: Promise<T>): Promise<T> {
  promise.catch(() => {});
  return promise;
}

/** Returns a function that runs each step once those before it have ended, however they ended. */
export function oneAtATime() {
  let previous: Promise<unknown> = Promise.resolve();
  return <T>(step: () => Promise<T>): Promise<T> => {
    const result = previous.then(step);
    previous = result.catch(() => {});
    return result;
  };
}
