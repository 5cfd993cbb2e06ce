export { RememberingSection } from './remembering-section';
export { RememberingStatus } from './remembering-status';
