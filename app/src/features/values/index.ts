export { CodeText } from './code-text';
export { copyWithToast } from './copy-with-toast';
export { FieldSheet } from './field-sheet';
export { finish } from './finish';
export { TYPE_NAMES } from './type-names';
export { ValueDiff } from './value-diff';
export { ValueSummary } from './value-summary';
export { ValueViewer } from './value-viewer';
