import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useIsSideways } from '../theme/use-layout';

function onKeyboardChange(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const useIsKeyboardOpen = () =>
  useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());

/** True while the keyboard is open on a phone held sideways, where it leaves about three rows. */
export function useIsCramped(): boolean {
  const isShort = useIsSideways();
  return useSyncExternalStore(onKeyboardChange, () => isShort && Keyboard.isVisible());
}
