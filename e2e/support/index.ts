export { expect } from '@playwright/test';
export { expectAccessible } from './expect-accessible';
export { test } from './fixtures';
export { goTo, pinKey } from './home';
export { connectionMode, namespaceRow } from './sidebar';
export { addToken, pasteToken, signIn, signOut } from './sign-in';
export { flipSetting, signInToStay, storedPieces } from './remembering';
export {
  completePurchase,
  giveLicence,
  openCheckout,
  openProUnlock,
  unlockPro,
} from './unlock-pro';
export { numberedKeys, openTree, treeRow } from './key-tree';
export {
  button,
  changedLines,
  confirm,
  doubleTap,
  field,
  reviewAndConfirm,
  seedAndOpenKey,
  shownText,
  shownValue,
  storedText,
  tapInHaste,
} from './key-detail';
export { tour } from './tour';
export {
  bulkAction,
  downloadAfter,
  expectHeading,
  keyLine,
  openTreeAsPro,
  pickImport,
  previewRow,
  tally,
  turnOption,
} from './bulk';
