import { useEffect } from 'react';
import { onForegroundChange, onNetworkChange } from '../../platform/device-status';
import { checkNetwork, setForeground } from '../../state/session';

/** Tells the connection what the device knows, so that it need not wait for a request to fail. */
export function useDeviceStatus(): void {
  useEffect(() => onForegroundChange(setForeground), []);
  useEffect(() => checkChangedNetwork(), []);
}

/** A check calls Cloudflare, so the changes while the app is away share one, on its return. */
function checkChangedNetwork(): () => void {
  let inFront = true;
  let changed = false;

  function checkIfDue() {
    if (!inFront || !changed) return;
    changed = false;
    checkNetwork();
  }

  const stops = [
    onNetworkChange(() => {
      changed = true;
      checkIfDue();
    }),
    onForegroundChange((foreground) => {
      inFront = foreground;
      checkIfDue();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
