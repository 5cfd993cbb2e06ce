import { setStringAsync } from 'expo-clipboard';

/** Resolves to false if the system refused. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
