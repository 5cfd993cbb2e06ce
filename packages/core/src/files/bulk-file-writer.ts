import pLimit from 'p-limit';
import { encodeUtf8 } from '../model/bytes';
import { recordJson, type KeyRecord } from '../model/key-record';
import { CSV_HEADER, csvLines } from './tables/csv-export';

export const EXPORT_FORMATS = {
  json: { extension: 'json', mimeType: 'application/json' },
  jsonl: { extension: 'jsonl', mimeType: 'application/x-ndjson' },
  csv: { extension: 'csv', mimeType: 'text/csv' },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export type FileSink = {
  write(bytes: Uint8Array, position: number): Promise<void> | void;
  truncate(size: number): Promise<void> | void;
};

export type BulkFileWriter = {
  append(records: KeyRecord[]): Promise<void>;
  /** Makes the file whole. More may be appended afterwards, which is how an export resumes. */
  close(): Promise<void>;
  /** Empties the file. */
  reset(): Promise<void>;
  /** wrangler refuses a JSON file whose metadata is a string, number or boolean; KV does not. */
  readonly hasScalarMetadata: boolean;
};

const isScalar = ({ metadata }: KeyRecord) =>
  metadata !== null && metadata[0] !== '{' && metadata[0] !== '[';

/** The text of some records, and that which ends the file. Both differ while it has no record. */
type Syntax = {
  records(records: KeyRecord[], isEmpty: boolean): string;
  ending(isEmpty: boolean): string;
};

const SYNTAXES: Record<ExportFormat, Syntax> = {
  json: {
    records: (records, isEmpty) => (isEmpty ? '[\n' : ',\n') + records.map(recordJson).join(',\n'),
    ending: (isEmpty) => (isEmpty ? '[]\n' : '\n]\n'),
  },
  jsonl: {
    records: (records) => `${records.map(recordJson).join('\n')}\n`,
    ending: () => '',
  },
  csv: {
    records: (records, isEmpty) => (isEmpty ? CSV_HEADER : '') + csvLines(records),
    ending: (isEmpty) => (isEmpty ? CSV_HEADER : ''),
  },
};

/** Writes one record a line. Calls may overlap; they take effect in order. */
export function createBulkFileWriter(
  sink: FileSink,
  format: ExportFormat = 'json',
): BulkFileWriter {
  const syntax = SYNTAXES[format];
  /** The end of the last whole record. A failed write leaves it alone, and is overwritten. */
  let end = 0;
  let hasScalarMetadata = false;
  const inTurn = pLimit(1);

  return {
    append: (records) =>
      inTurn(async () => {
        if (records.length === 0) return;
        const bytes = encodeUtf8(syntax.records(records, end === 0));
        await sink.write(bytes, end);
        end += bytes.length;
        hasScalarMetadata ||= format === 'json' && records.some(isScalar);
      }),
    close: () =>
      inTurn(async () => {
        const bytes = encodeUtf8(syntax.ending(end === 0));
        await sink.write(bytes, end);
        await sink.truncate(end + bytes.length);
      }),
    reset: () =>
      inTurn(async () => {
        await sink.truncate(0);
        end = 0;
        hasScalarMetadata = false;
      }),
    get hasScalarMetadata() {
      return hasScalarMetadata;
    },
  };
}
