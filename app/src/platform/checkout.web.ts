/** The app's tab stays open and asks about the order itself. */
export const checkoutReturnUrl: string | undefined = undefined;

/** Opens another tab: leaving this page would forget the sign-in, which lives in its memory. */
export function openCheckout(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
  return Promise.resolve();
}
