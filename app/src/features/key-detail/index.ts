export { KeyDetailScreen } from './key-detail-screen';
