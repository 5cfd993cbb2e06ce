// Long work on a value, run in slices so that the screen keeps answering.

import { createYielder, finishUnlessStopped, systemClock, type Lazy } from '@cloud-kv/core';
import { startTransition, useEffect, useMemo, useState } from 'react';

/** The result of lazy work, run in slices: `undefined` until it is known. Memoise `start`. */
export function useFinished<Result>(start: (() => Lazy<never, Result>) | undefined) {
  const [last, setLast] = useState<{ start: typeof start; result: Result }>();
  useEffect(
    () =>
      start && finishUnlessStopped(start(), systemClock, (result) => setLast({ start, result })),
    [start],
  );
  return last?.start === start ? last?.result : undefined;
}

/** Old rows stay for this many slices, so that folding a row does not lose the scroll position. */
const SLICES_BEFORE_SHOWING = 9;

function createReader<Item>(lazy: Lazy<Item>) {
  const rows: Item[] = [];
  let done = false;
  return {
    /** Takes one step, and says whether there is more to do. */
    stepTowards(count: number): boolean {
      if (done || rows.length >= count) return false;
      const step = lazy.next();
      if (step.done) done = true;
      else if (step.value !== null) rows.push(step.value);
      return true;
    },
    read: () => ({ rows: [...rows], done }),
  };
}

/** Reads rows a page at a time, in slices. A new `makeRows` starts again, so memoise it. */
export function useLazyRows<Item>(makeRows: () => Lazy<Item>, pageSize: number) {
  const reader = useMemo(() => createReader(makeRows()), [makeRows]);
  const [wanted, setWanted] = useState(pageSize);
  const [shown, setShown] = useState({ reader, rows: [] as Item[], done: false });

  useEffect(() => {
    let isWanted = true;
    const show = () => isWanted && startTransition(() => setShown({ reader, ...reader.read() }));
    async function read() {
      const yieldToScreen = createYielder(systemClock);
      for (let slices = 0; isWanted && reader.stepTowards(wanted);) {
        if ((await yieldToScreen()) && ++slices % SLICES_BEFORE_SHOWING === 0) show();
      }
    }
    void read().then(show);
    return () => void (isWanted = false);
  }, [reader, wanted]);

  const { rows, done } = shown;
  /** The rows are still those of the previous `makeRows`. */
  const areEarlier = shown.reader !== reader;
  return {
    rows,
    areEarlier,
    done: done && !areEarlier,
    busy: areEarlier || (!done && rows.length < wanted),
    readMore(more = pageSize) {
      if (!done && !areEarlier) setWanted((count) => Math.max(count, rows.length + more));
    },
  };
}
