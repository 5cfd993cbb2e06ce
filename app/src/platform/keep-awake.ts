import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

const ignore = () => {};

/** Keeps the screen on while `active`. The system may refuse, as a browser does for a hidden tab. */
export function useKeepAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    const granted = activateKeepAwakeAsync(tag);
    granted.catch(ignore);
    return () => void granted.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [active, tag]);
}
