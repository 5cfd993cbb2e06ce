import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../ui';

/**
 * Resolves to false if the system refused. Android shows no preview of the text, and iOS passes it
 * to the user's other devices only when it is meant for them.
 */
export function copyText(text: string, { forOtherDevices = false } = {}): Promise<boolean> {
  const options = { android: { isSensitive: true }, ios: { localOnly: !forOtherDevices } };
  return setStringAsync(text, options).catch(() => false);
}

/** `what` starts the toast, as in "Path copied". */
export async function copyWithToast(what: string, text: string): Promise<void> {
  showToast((await copyText(text)) ? `${what} copied` : `${what} could not be copied`);
}
