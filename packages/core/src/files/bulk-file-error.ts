export type BulkFileErrorKind =
  /** No choice would help. */
  | 'unreadable'
  /** It lists names and has no values. `readKeyNames` reads it. */
  | 'names'
  /** The others ask for `FileChoices`: an encoding, the order of day and month, or the rest. */
  | 'encoding'
  | 'date-order'
  | 'layout';

/** The file cannot be read as a whole. The message names the cause, in words for the user. */
export class BulkFileError extends Error {
  override name = 'BulkFileError';
  readonly kind: BulkFileErrorKind;

  constructor(message: string, kind: BulkFileErrorKind = 'unreadable') {
    super(message);
    this.kind = kind;
  }
}
