import { encodeUtf8 } from '../model/bytes';
import type { KeyRecord } from '../model/key-record';
import { recordJson } from '../model/record-json';
import { oneAtATime } from '../time/one-at-a-time';

export type FileSink = {
  write(bytes: Uint8Array, position: number): Promise<void> | void;
  truncate(size: number): Promise<void> | void;
};

export type BulkFileWriter = {
  append(records: KeyRecord[]): Promise<void>;
  /** Makes the file valid JSON. More may be appended afterwards, which is how an export resumes. */
  close(): Promise<void>;
  /** Empties the file. */
  reset(): Promise<void>;
  /** wrangler refuses a file whose metadata is a string, number or boolean; KV does not. */
  readonly hasScalarMetadata: boolean;
};

const isScalar = ({ metadata }: KeyRecord) =>
  metadata !== null && metadata[0] !== '{' && metadata[0] !== '[';

/** Writes a JSON array, one record a line. Calls may overlap; they take effect in order. */
export function createBulkFileWriter(sink: FileSink): BulkFileWriter {
  /** The end of the last whole record. A failed write leaves it alone, and is overwritten. */
  let end = 0;
  let hasScalarMetadata = false;
  const inTurn = oneAtATime();

  return {
    append: (records) =>
      inTurn(async () => {
        if (records.length === 0) return;
        const bytes = encodeUtf8((end === 0 ? '[\n' : ',\n') + records.map(recordJson).join(',\n'));
        await sink.write(bytes, end);
        end += bytes.length;
        hasScalarMetadata ||= records.some(isScalar);
      }),
    close: () =>
      inTurn(async () => {
        const bytes = encodeUtf8(end === 0 ? '[]\n' : '\n]\n');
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
