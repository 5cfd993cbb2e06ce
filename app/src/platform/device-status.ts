// What the system tells the app of itself: whether it is on screen, and which network it has.

import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Reports the app leaving the screen and coming back. A system dialog over it does not count. */
export function onForegroundChange(listener: (foreground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
}

/** Reports the app losing and regaining the user's attention, as it does in the app switcher. */
export function onActiveChange(listener: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** Reports a network lost, found or swapped for another kind. It contacts no host to learn that. */
export function onNetworkChange(listener: () => void): () => void {
  let last: string | undefined;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats itself at each change of signal strength or estimated speed.
    const network = [type, isConnected, isInternetReachable].join();
    if (network !== last) listener();
    last = network;
  });
  return () => subscription.remove();
}
