import type { KeyWrite } from '../model/key-record';

/** `read` starts from the beginning each time: an import reads its file several times. */
export type BulkFile = {
  name: string;
  size: number;
  read(): AsyncIterable<Uint8Array>;
  choices?: FileChoices;
};

/** `row` counts JSON's items from 1, and is a table's row as a spreadsheet would number it. */
export type BulkRow = GoodRow | BadRow;

export type GoodRow = {
  row: number;
  record: KeyWrite;
  /** What the file does not mention, so that a key that exists keeps its own. */
  keeps?: Keeps;
  /** A constant sentence about how the row was read, for the preview to say once. */
  note?: string;
};

/** A problem never quotes its row, so that like problems can be grouped. */
export type BadRow = { row: number; name: string | null; problem: string };

/** With `otherFields`, the row's metadata holds only the fields that the file has cells for. */
export type Keeps = { metadata?: true | 'otherFields'; expiration?: true };

export type OnBytesRead = (count: number) => void;

/** What the user has said about a file. Whatever is left out must be plain from the file itself. */
export type FileChoices = {
  encoding?: Encoding;
  /**
   * A workbook's sheet, or the field of a JSON object that holds the keys: `null` for all of it.
   */
  part?: string | null;
  separator?: Separator;
  /** This row and those above it hold no keys. With 0, all do. */
  headerRow?: number;
  /** A table's columns in their order, or the fields of JSON records by name. */
  columns?: Column[];
  keyPrefix?: string;
  dateOrder?: DateOrder;
};

export type Encoding = 'utf-8' | 'utf-16le' | 'utf-16be' | 'windows-1252';

/** With `''`, each line is one cell. */
export type Separator = '\t' | ';' | '; ' | ',' | ', ' | '|' | '';

export type DateOrder = 'day-first' | 'month-first';

export type Column = {
  name: string;
  role: ColumnRole | null;
  /** For a field of an object: its cells are JSON, such as numbers, instead of strings. */
  asJson?: boolean;
};

/** The columns that are fields make one JSON object together. */
export type ColumnRole =
  | 'key'
  | 'value'
  | 'base64-value'
  | 'value-field'
  | 'expiration'
  | 'ttl'
  | 'metadata'
  | 'metadata-field'
  | 'is-base64';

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
