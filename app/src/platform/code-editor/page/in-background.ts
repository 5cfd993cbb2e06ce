/** Short enough that a keystroke never waits for a frame because of it. */
const SLICE_MS = 6;

/** Runs lazy work in slices, from `delay` on. Returns what stops it. */
export function inBackground<Result>(
  work: Generator<null, Result, void>,
  delay: number,
  onDone: (result: Result) => void,
): () => void {
  let timer = setTimeout(slice, delay);

  function slice() {
    const deadline = performance.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && performance.now() < deadline) step = work.next();
    if (step.done) onDone(step.value);
    else timer = setTimeout(slice);
  }

  return () => clearTimeout(timer);
}
