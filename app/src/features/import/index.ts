export { ImportScreen } from './import-screen';
export { importFile } from './review-import';
