export { useHandover, type Hold } from './held-files';
export { ImportScreen } from './import-screen';
export { compareFile, deleteFromFile, importFile } from './review-import';
