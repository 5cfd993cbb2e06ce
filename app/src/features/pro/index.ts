export { LicenceSection } from './licence-section';
export { ProUnlockScreen, useWithPro } from './pro-unlock-screen';
