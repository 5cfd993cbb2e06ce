export { AddSignInScreen } from './add-sign-in-screen';
export { DamagedStorageNotice } from './damaged-storage-notice';
export { DashboardLink } from './dashboard-link';
export { signInAgain } from './sign-in-again';
export { SignedOutNotice, useSignedOutNotice } from './signed-out-notice';
export { TokenEntryScreen } from './token-entry-screen';
export { WelcomeScreen } from './welcome-screen';
