/** The file is unusable as a whole. The message names the cause, in words for the user. */
export class BulkFileError extends Error {
  override name = 'BulkFileError';
}
