// A run lives in memory, so an app that is killed takes it along. A marker, which holds nothing,
// lets the next start say so.

import { useEffect } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { markers } from '../platform/markers';

const MARKER = 'run';

const lastStart = proxy({ wasCutOff: false });
let openRuns = 0;

export function restoreCutOffRun(): void {
  // Android can mount the app anew in the same process, where the run goes on.
  lastStart.wasCutOff ||= openRuns === 0 && markers.has(MARKER);
}

export function dismissCutOffRun(): void {
  lastStart.wasCutOff = false;
  if (openRuns === 0) markers.delete(MARKER);
}

export const useWasRunCutOff = () => useSnapshot(lastStart).wasCutOff;

/** `isOpen` says that a run is writing, or has writes whose outcome is not known yet. */
export function useRunMarker(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    if (openRuns++ === 0) markers.set(MARKER);
    return () => {
      if (--openRuns === 0) markers.delete(MARKER);
    };
  }, [isOpen]);
}
