export { LicenceSection } from './licence-section';
export { ProUnlockScreen } from './pro-unlock-screen';
export { useProGate } from './use-pro-gate';
