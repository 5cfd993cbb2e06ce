// Long work on a value, run in slices so that the screen keeps answering.

import { inSlices, systemClock, type Lazy } from '@cloud-kv/core';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';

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

/** The result of lazy work, run in slices: `undefined` until it is known. Memoise `start`. */
export function useFinished<Result>(start: (() => Lazy<never, Result>) | undefined) {
  const [last, setLast] = useState<{ start: typeof start; result: Result }>();

  useEffect(() => {
    if (!start) return;
    const stop = new AbortController();
    void finish(start(), stop.signal).then((result) => {
      if (result !== undefined) setLast({ start, result });
    });
    return () => stop.abort();
  }, [start]);

  return last?.start === start ? last?.result : undefined;
}

/** Old rows stay for this many slices, so that folding a row does not lose the scroll position. */
const SLICES_BEFORE_SHOWING = 6;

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

  useLayoutEffect(() => {
    let cancelled = false;
    void (async () => {
      let slices = 0;
      for await (const _ of inSlices(systemClock, () => !cancelled && reader.stepTowards(wanted))) {
        if (!cancelled && ++slices % SLICES_BEFORE_SHOWING === 0)
          setShown({ reader, ...reader.read() });
      }
      if (!cancelled) setShown({ reader, ...reader.read() });
    })();
    return () => {
      cancelled = true;
    };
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
