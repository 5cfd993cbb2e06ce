import { concatBytes } from '../model/bytes';
import { BulkFileError, type BulkFile, type Column, type OnBytesRead } from './bulk-file';
import { toCellRows } from './json/json-rows';
import { openJson } from './json/open-json';
import type { CellRow, Opening, Source } from './source';
import { openCsv } from './tables/open-csv';
import { openWorkbook } from './tables/open-workbook';
import { notInEncoding, readHead } from './text-stream';

const SIGNATURE_BYTES = 4;
const ZIP = 'PK\x03\x04';

const OTHER_SIGNATURES: [signature: string, problem: string][] = [
  ['\x1f\x8b', 'This file is compressed. Unpack it and choose the file inside.'],
  [
    '\xd0\xcf\x11\xe0',
    'This is an old Excel workbook (.xls), or one with a password. Save it as .xlsx or CSV, without a password.',
  ],
  ['%PDF', 'This is a PDF. Import needs the spreadsheet itself, as .xlsx or CSV.'],
];

const OTHER_TEXTS: [start: RegExp, problem: string][] = [
  [/^$/, 'This file is empty. Export or download it again.'],
  [/^```/, 'This file starts with a code fence. Remove the lines of backticks around it.'],
  [/^<(?:!doctype|html|\?xml)/i, 'This is a web page or XML. Import needs JSON, CSV or .xlsx.'],
  [
    /^\/(?:\/ |\*[\s*])[^]*?\n[ \t]*[[{]/,
    'This file starts with a comment, which JSON does not allow.',
  ],
];

const JSON_NAME = /\.(?:nd)?jsonl?$/i;
/** A table's first cell may start with a bracket too, but hardly with two of these. */
const JSON_START = /^[[{]\s*(?:[[\]{}"'/]|$)/;

async function readSignature(file: BulkFile): Promise<string> {
  let bytes = new Uint8Array();
  for await (const chunk of file.read()) {
    bytes = concatBytes([bytes, chunk.subarray(0, SIGNATURE_BYTES)]);
    if (bytes.length >= SIGNATURE_BYTES) break;
  }
  return String.fromCharCode(...bytes);
}

/** Gives a file to the reader of its format. Names are often wrong, so the content decides. */
export async function* openSource(file: BulkFile): Opening<Source> {
  const signature = await readSignature(file);
  if (signature.startsWith(ZIP)) return yield* openWorkbook(file);
  const binary = OTHER_SIGNATURES.find(([start]) => signature.startsWith(start));
  if (binary) throw new BulkFileError(binary[1]);

  const head = await readHead(file);
  // UTF-16 is often valid in the other encodings, but no format starts with a NUL.
  if (head.slice(0, SIGNATURE_BYTES).includes('\0')) throw notInEncoding(file.choices?.encoding);
  const start = head.trimStart();
  const other = OTHER_TEXTS.find(([pattern]) => pattern.test(start));
  if (other) throw new BulkFileError(other[1]);

  const isJson = JSON_START.test(start) || (JSON_NAME.test(file.name) && /^[[{]/.test(start));
  return yield* isJson ? openJson(file, head) : openCsv(file, head);
}

/** The rows that hold keys, with a cell for each of `columns`. */
export async function* readCells(
  source: Source,
  columns: readonly Column[],
  onProgress?: OnBytesRead,
): AsyncGenerator<CellRow[]> {
  if (source.format === 'json') {
    const names = columns.map(({ name }) => name);
    for await (const batch of source.batches(onProgress)) yield toCellRows(batch, names);
    return;
  }
  const isData = ({ row }: CellRow) => row > source.headerRow;
  for await (const rows of source.rows(onProgress)) {
    yield rows[0] && isData(rows[0]) ? rows : rows.filter(isData);
  }
}
