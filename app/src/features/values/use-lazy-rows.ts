import { inSlices, systemClock, type Lazy } from '@cloud-kv/core';
import { useLayoutEffect, useMemo, useState } from 'react';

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
  const stale = shown.reader !== reader;
  return {
    rows,
    stale,
    done: done && !stale,
    busy: stale || (!done && rows.length < wanted),
    readMore(more = pageSize) {
      if (!done && !stale) setWanted((count) => Math.max(count, rows.length + more));
    },
  };
}
