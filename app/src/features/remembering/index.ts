export { askToKeepHistory } from './keep-history';
export { RememberingSection } from './remembering-section';
export { RememberingStatus } from './remembering-status';
