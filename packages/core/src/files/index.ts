export type { BulkFile, BulkRow, Column, ColumnRole, FileChoices } from './bulk-file';
export { BulkFileError } from './bulk-file-error';
export {
  createBulkFileWriter,
  EXPORT_FORMATS,
  type BulkFileWriter,
  type ExportFormat,
  type FileSink,
} from './bulk-file-writer';
export { assignRole, isField } from './columns';
export { needsChoices, outlineFile, type FileOutline } from './outline-file';
export { pastedRows } from './pasted-rows';
export { readBulkFile } from './read-bulk-file';
export { readKeyNames } from './read-key-names';
