import type { KeyWrite } from '../model/key-record';
import { BulkFileError } from './bulk-file-error';
import { decodeText, PIECE_BYTES } from './decode-text';
import { KEY_LIST } from './file-problems';
import { isObject, judgeRow } from './judge-row';
import { parseArray } from './parse-array';

/** `read` starts from the beginning each time: an import reads its file twice. */
export type BulkFile = { name: string; size: number; read(): AsyncIterable<Uint8Array> };

/** `row` counts the items of the array from 1. */
export type BulkRow =
  { row: number; record: KeyWrite } | { row: number; name: string | null; problem: string };

/**
 * Streams the input format of `wrangler kv bulk put`. A fault of the whole file throws a
 * `BulkFileError` where it is met, so act on no row before one pass has reached the end.
 */
export async function* readBulkFile(
  file: BulkFile,
  onProgress?: (bytesRead: number) => void,
): AsyncGenerator<BulkRow[]> {
  let row = 0;
  let namesOnly = true;
  const pieces = decodeText(file.read(), onProgress);
  for await (const { items, text } of parseArray(pieces, PIECE_BYTES / 2)) {
    if (items.length === 0) continue;
    namesOnly &&= items.every(isNameOnly);
    // The file is valid UTF-8, so only an escape can spell half a surrogate pair.
    const mayHoldSurrogates = text.includes('\\ud') || text.includes('\\uD');
    yield items.map((item) => {
      const verdict = judgeRow(item, mayHoldSurrogates);
      row++;
      return typeof verdict === 'string'
        ? { row, name: nameOf(item), problem: verdict }
        : { row, record: verdict };
    });
  }
  if (namesOnly && row > 0) throw new BulkFileError(KEY_LIST);
}

const isNameOnly = (item: unknown) =>
  typeof item === 'string' || (isObject(item) && 'name' in item && !('value' in item));

const nameOf = (item: unknown) =>
  isObject(item) && typeof item.key === 'string' ? item.key : null;
