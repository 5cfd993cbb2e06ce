export { CutOffBanner } from './cut-off-banner';
export { FinishButton } from './finish-button';
export { KeyHistoryScreen } from './key-history-screen';
