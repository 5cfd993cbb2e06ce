/**
 * Visits the items of `queue`, so many at a time and in order. `visit` may empty the queue to end
 * the work early. After a failure no further item is begun.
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

/** Calls that arrive while `task` is running share its result, whatever their own arguments. */
export function sharedWhileRunning<Args extends unknown[], T>(task: (...args: Args) => Promise<T>) {
  let running: Promise<T> | null = null;
  const start = (...args: Args) => (running ??= task(...args).finally(() => (running = null)));
  return Object.assign(start, { running: () => running });
}
