export { expect } from '@playwright/test';
export { expectAccessible } from './expect-accessible';
export { test } from './fixtures';
export { signIn } from './sign-in';
export { completePurchase, openCheckout, openProUnlock, unlockPro } from './unlock-pro';
