export { AccountOverviewScreen } from './account-overview-screen';
export { OverviewScreen } from './overview-screen';
