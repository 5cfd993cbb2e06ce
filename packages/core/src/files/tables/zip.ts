// fflate's own unzip either unpacks an entry in one blocking call, or finds an entry's end by
// looking for four bytes that its data may hold too. So the archive's directory is read here.

import { Inflate } from 'fflate';
import { decodeUtf8 } from '../../model/bytes';
import { BulkFileError } from '../bulk-file';

const END_OF_DIRECTORY = 0x06054b50;
const DIRECTORY_ENTRY = 0x02014b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
/** In place of a number that is in a Zip64 field. */
const ELSEWHERE = 0xffffffff;
const ZIP64_FIELD = 1;
const STORED = 0;
/** Deflate expands at most 1,032 times, and a sheet about ten. */
const BYTES_PER_STEP = 8192;

export const damaged = () =>
  new BulkFileError('This workbook is damaged or cut off. Save or download it again.');

export const tooLarge = (limit: string) =>
  new BulkFileError(`This workbook ${limit}. Save the sheet as CSV, which can be of any size.`);

/** `size` is what the archive says that `packed` unpacks to. */
export type ZipEntry = { packed: Uint8Array; size: number; isStored: boolean };

function readEntries(bytes: Uint8Array): Map<string, ZipEntry> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u16 = (at: number) => view.getUint16(at, true);
  const u32 = (at: number) => view.getUint32(at, true);
  const u64 = (at: number) => u32(at) + u32(at + 4) * 2 ** 32;

  let end = bytes.length - END_BYTES;
  while (u32(end) !== END_OF_DIRECTORY) {
    if (bytes.length - --end > END_BYTES + MAX_COMMENT_BYTES) throw damaged();
  }
  const entries = new Map<string, ZipEntry>();
  let at = u32(end + 16) === ELSEWHERE ? u64(u64(end - 12) + 48) : u32(end + 16);
  while (u32(at) === DIRECTORY_ENTRY) {
    const nameEnd = at + 46 + u16(at + 28);
    const fieldsEnd = nameEnd + u16(at + 30);
    let field = nameEnd;
    while (field < fieldsEnd && u16(field) !== ZIP64_FIELD) field += 4 + u16(field + 2);
    const wide = (offset: number) =>
      u32(at + offset) === ELSEWHERE ? u64((field += 8) - 4) : u32(at + offset);
    const [size, packedSize, header] = [wide(24), wide(20), wide(42)];
    const start = header + 30 + u16(header + 26) + u16(header + 28);
    const name = decodeUtf8(bytes.subarray(at + 46, nameEnd)) ?? '';
    entries.set(name.replaceAll('\\', '/').toLowerCase(), {
      packed: bytes.subarray(start, start + packedSize),
      size,
      isStored: u16(at + 10) === STORED,
    });
    at = fieldsEnd + u16(at + 32);
  }
  return entries;
}

/** The entries by their paths in lower case. Nothing is unpacked. */
export function readZipDirectory(bytes: Uint8Array): Map<string, ZipEntry> {
  try {
    return readEntries(bytes);
  } catch {
    throw damaged();
  }
}

/** Unpacks a step at a time, and stops as soon as the entry outgrows the size that it declared. */
export function* unpack({ packed, size, isStored }: ZipEntry): Generator<Uint8Array, void, void> {
  if (isStored) return yield packed;
  const pieces: Uint8Array[] = [];
  let unpacked = 0;
  const inflate = new Inflate((piece) => {
    unpacked += piece.length;
    pieces.push(piece);
  });
  for (let at = 0; at < packed.length; at += BYTES_PER_STEP) {
    try {
      inflate.push(packed.subarray(at, at + BYTES_PER_STEP), at + BYTES_PER_STEP >= packed.length);
    } catch {
      throw damaged();
    }
    if (unpacked > size) throw damaged();
    yield* pieces.splice(0);
  }
  if (unpacked < size) throw damaged();
}
