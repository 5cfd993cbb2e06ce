import { useEffect } from 'react';
import { onForegroundChange } from '../../platform/foreground';
import { onNetworkChange } from '../../platform/network';
import { checkNetwork, setForeground } from '../../state/session';

/** Tells the connection what the device knows, so that it need not wait for a request to fail. */
export function useDeviceStatus(): void {
  useEffect(() => onForegroundChange(setForeground), []);
  useEffect(() => onNetworkChange(checkNetwork), []);
}
