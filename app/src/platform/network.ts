import { addNetworkStateListener } from 'expo-network';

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
