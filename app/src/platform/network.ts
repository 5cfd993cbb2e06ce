import { addNetworkStateListener } from 'expo-network';

/** The system's own view of the network. It contacts no host to form it. */
export function onNetworkChange(listener: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
  return () => subscription.remove();
}
