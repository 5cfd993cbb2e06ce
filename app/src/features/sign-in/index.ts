export { ObstacleNotice, SignedOutNotice, useAccessNotice } from './access-notice';
export { AddSignInScreen } from './add-sign-in-screen';
export { askToLeaveDemo } from './ask-to-leave-demo';
export { DamagedStorageNotice } from './damaged-storage-notice';
export { DashboardLink } from './dashboard-link';
export { ExtrasNotice } from './extras-notice';
export { signInAgain } from './sign-in-flow';
export { TokenEntryScreen } from './token-entry-screen';
export { WelcomeScreen } from './welcome-screen';
