export { ImportScreen } from './import-screen';
export { deleteFromFile, importFile } from './review-import';
