import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `active`. The system may refuse, as a browser does for a hidden tab. */
export function useKeepAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    const granted = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () => void granted.then((held) => held && deactivateKeepAwake(tag)).catch(() => {});
  }, [active, tag]);
}
