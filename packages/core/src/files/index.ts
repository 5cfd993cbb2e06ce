export { BulkFileError } from './bulk-file-error';
export { createBulkFileWriter, type BulkFileWriter, type FileSink } from './bulk-file-writer';
export { readBulkFile, type BulkFile } from './read-bulk-file';
