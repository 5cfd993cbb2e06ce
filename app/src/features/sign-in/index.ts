export {
  DamagedStorageNotice,
  ObstacleNotice,
  SignedOutNotice,
  useAccessNotice,
} from './access-notice';
export { AddSignInScreen } from './add-sign-in-screen';
export { DashboardLink } from './dashboard-link';
export { ExtrasNotice } from './extras-notice';
export { askToLeaveDemo, signInAgain } from './sign-in-flow';
export { TokenEntryScreen } from './token-entry-screen';
export { WelcomeScreen } from './welcome-screen';
