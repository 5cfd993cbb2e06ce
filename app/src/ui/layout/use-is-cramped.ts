import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

function onKeyboardChange(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True on a phone held sideways. */
export const useIsShort = () => useWindowDimensions().height < 480;

/** True while the keyboard is open on a phone held sideways, where it leaves about three rows. */
export function useIsCramped(): boolean {
  const isShort = useIsShort();
  return useSyncExternalStore(onKeyboardChange, () => isShort && Keyboard.isVisible());
}
