import { createLicensing, systemClock } from '@cloud-kv/core';
import { useSnapshot } from 'valtio';
import { checkoutReturnUrl, openCheckout } from '../platform/checkout';
import { config } from '../platform/config';
import { onForegroundChange } from '../platform/device-status';
import { platformFetch } from '../platform/fetch';
import { licenceSecrets } from '../platform/secrets';

// A licence belongs to no sign-in, so it outlasts signing out and holds in the demo too.
const licensing = createLicensing({
  serverUrl: config.licence?.serverUrl ?? null,
  publicKey: config.licence?.publicKey ?? '',
  storage: licenceSecrets,
  fetch: platformFetch,
  clock: systemClock,
});

export const { checkOrder, price: fetchPrice, redeem: redeemCode } = licensing;

export const useLicence = () => useSnapshot(licensing.state);
export const useIsPro = () => useLicence().licence !== null;

/** The order stays pending after a failure, and Pro Unlock says what is wrong. */
const checkOrderQuietly = () => void checkOrder().catch(() => {});

/** Resolves once the stored licence is read. An order paid meanwhile is collected after that. */
export async function restoreLicence(): Promise<void> {
  await licensing.load();
  checkOrderQuietly();
  onForegroundChange((foreground) => foreground && checkOrderQuietly());
}

export async function buyPro(): Promise<void> {
  await licensing.buy(checkoutReturnUrl);
  await resumeCheckout();
}

/** Opens the page before any request, while a browser still credits it to the user's tap. */
export async function resumeCheckout(): Promise<void> {
  const { pendingOrder } = licensing.state;
  if (!pendingOrder) return;
  await openCheckout(pendingOrder.checkoutUrl);
  checkOrderQuietly();
}
