import { openAuthSessionAsync } from 'expo-web-browser';
import { config } from './config';

/** Brings the buyer back to the app. The link carries nothing, so it cannot unlock anything. */
export const checkoutReturnUrl: string | undefined = `${config.scheme}://purchase`;

/** Resolves when the buyer is back, whether or not they paid. */
export async function openCheckout(url: string): Promise<void> {
  // A private session needs no "wants to sign in" prompt on iOS, and keeps no history.
  await openAuthSessionAsync(url, checkoutReturnUrl, { preferEphemeralSession: true });
}
