import { formatCount } from '../model/text';
import { BulkFileError, type BulkFile, type Encoding, type OnBytesRead } from './bulk-file';

/** Decoded and parsed in one go. Larger strings are slower to make and to free. */
const PIECE_LENGTH = 48 * 1024;
const BATCH_LENGTH = PIECE_LENGTH / 2;
/** What a file's format and shape are told by. */
export const HEAD_LENGTH = 128 * 1024;
/** Room for the largest value, 25 MiB, as base64 or as text that is half escapes. */
const MAX_ROW_LENGTH = 64 * 1024 * 1024;

export const rowTooLong = (row: number) =>
  `Row ${formatCount(row)} is over 64 MiB long, or has a quote that never closes. A value can be at most 25 MiB.`;

export const notInEncoding = (encoding: Encoding = 'utf-8', doubt = '') =>
  new BulkFileError(
    `This file is ${doubt}not ${encoding.toUpperCase()} text. Choose the encoding that it was saved in, such as UTF-16 or Windows-1252.`,
    'encoding',
  );

/** The text in pieces, without a leading byte-order mark. */
export async function* decodeText(
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  encoding: Encoding = 'utf-8',
  onProgress?: OnBytesRead,
): AsyncGenerator<string, void> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  function decode(bytes?: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw notInEncoding(encoding, bytes ? '' : 'cut off, or ');
    }
  }

  let count = 0;
  for await (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += PIECE_LENGTH) {
      const piece = chunk.subarray(at, at + PIECE_LENGTH);
      count += piece.length;
      onProgress?.(count);
      yield decode(piece);
    }
  }
  yield decode();
}

export type TextStream = ReturnType<typeof openText>;

/** A file's text, for a parser that takes whole rows and puts the rest back. Close it after use. */
export function openText(file: BulkFile, onProgress?: OnBytesRead) {
  const pieces = decodeText(file.read(), file.choices?.encoding, onProgress);
  const returned: string[] = [];

  return {
    /** At least `length` characters, unless they are the last. */
    async read(length: number): Promise<{ text: string; isLast: boolean }> {
      let text = '';
      while (text.length < length) {
        const piece = returned.pop() ?? (await pieces.next()).value;
        if (piece === undefined) return { text, isLast: true };
        text += piece;
      }
      return { text, isLast: false };
    },
    putBack(text: string): void {
      for (let end = text.length; end > 0; end -= PIECE_LENGTH) {
        returned.push(text.slice(Math.max(0, end - PIECE_LENGTH), end));
      }
    },
    close: () => pieces.return(),
  };
}

/** The start of the text, which is the same however the file's chunks fall. */
export async function readHead(file: BulkFile): Promise<string> {
  const stream = openText(file);
  try {
    return (await stream.read(HEAD_LENGTH)).text.slice(0, HEAD_LENGTH);
  } finally {
    await stream.close();
  }
}

/** With `isLong`, the text starts with a row that outgrew a batch, and only that row is wanted. */
export type Offered = { text: string; isLast: boolean; isLong: boolean };

/** `length` is how much of the text was used. */
export type Taken<Batch> = { batch: Batch; length: number; ended: boolean };

/** Offers `take` a batch of text at a time. Given the last of it, `take` must use some or end. */
export async function* takeBatches<Batch>(
  stream: TextStream,
  take: (offered: Offered) => Taken<Batch>,
  tooLong: (text: string) => string,
): AsyncGenerator<Batch> {
  for (let unused = ''; ;) {
    // Waiting for ever more text keeps the rescans of a long row linear.
    const more = await stream.read(
      unused ? Math.min(unused.length, MAX_ROW_LENGTH + 1 - unused.length) : BATCH_LENGTH,
    );
    const text = unused + more.text;
    const { batch, length, ended } = take({ text, isLast: more.isLast, isLong: unused !== '' });
    unused = length > 0 || ended ? '' : text;
    if (unused.length > MAX_ROW_LENGTH) throw new BulkFileError(tooLong(text));
    if (!unused) stream.putBack(text.slice(length));
    yield batch;
    if (ended) return;
  }
}
