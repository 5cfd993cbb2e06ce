import { createProxy, isChanged } from 'proxy-compare';
import { startTransition, useEffect, useReducer, useState } from 'react';
import { snapshot, subscribe, type Snapshot } from 'valtio';

/**
 * valtio's `useSnapshot`, for state that work changes: a job, a listing, a key that is being read.
 * valtio draws each change at once, in the task of the work that made it. This gathers the changes
 * and draws them in short slices, which a tap may interrupt. Any render sees the latest state.
 *
 * What the user types, and what hides the screen, must be drawn at once and keeps to `useSnapshot`.
 */
export function useSnapshotInSlices<State extends object>(state: State): Snapshot<State> {
  const drawn = snapshot(state);
  const [{ partsRead, proxies }] = useState({ partsRead: new WeakMap(), proxies: new WeakMap() });
  useRedrawInSlices([state], () => isChanged(drawn, snapshot(state), partsRead, new WeakMap()));
  return createProxy(drawn, partsRead, proxies);
}

/** Draws the component again, in slices, whenever one of these proxies leaves it out of date. */
export function useRedrawInSlices(states: readonly object[], isOutdated: () => boolean) {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const check = () => isOutdated() && startTransition(redraw);
    check();
    const stops = states.map((state) => subscribe(state, check));
    return () => stops.forEach((stop) => stop());
  });
}
