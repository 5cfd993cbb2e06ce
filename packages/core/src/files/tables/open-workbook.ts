import { concatBytes } from '../../model/bytes';
import { BulkFileError, type BulkFile, type OnBytesRead } from '../bulk-file';
import type { Opening, TableLayout, TableSource } from '../source';
import { findLayout } from './find-layout';
import { readNumberFormats, type DateSystem } from './number-formats';
import { openSharedStrings, readSheet } from './read-sheet';
import { readElements, unescapeXml } from './read-xml';
import { damaged, readZipDirectory, tooLarge, type ZipEntry } from './zip';

/** The archive and its shared strings are held in memory. The sheets stream. */
const MAX_FILE_BYTES = 25 * 1024 * 1024;
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const MAX_SHEETS = 250;

const NOT_A_WORKBOOK =
  'This file is a compressed archive, but no .xlsx workbook. Unpack it, or save the spreadsheet as .xlsx or CSV.';
const NO_ROWS = 'This workbook is empty, or all its sheets with rows are hidden.';
const SEVERAL_SHEETS = 'This workbook has several sheets. Choose which to read.';
const OTHER_SHEETS = 'Only the sheet with key and value columns is imported.';

type Archive = Map<string, ZipEntry>;

async function readArchive(file: BulkFile): Promise<Archive> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of file.read()) {
    size += chunk.length;
    if (Math.max(size, file.size) > MAX_FILE_BYTES) throw tooLarge('is over 25 MiB');
    chunks.push(chunk);
  }
  return readZipDirectory(concatBytes(chunks));
}

/** Gives out the archive's parts, until their sizes together would pass the limit. */
function createPartFinder(archive: Archive) {
  let unpacked = 0;
  return (path: string | undefined): ZipEntry | undefined => {
    const part = path === undefined ? undefined : archive.get(path);
    unpacked += Math.max(part?.size ?? 0, part?.packed.length ?? 0);
    if (unpacked > MAX_UNPACKED_BYTES) throw tooLarge('unpacks to over 64 MiB');
    return part;
  };
}

type FindPart = ReturnType<typeof createPartFinder>;
type Link = { id: string | undefined; type: string; path: string };

/** What the part at `path` links to. The empty path is the archive itself. */
async function* readLinks(findPart: FindPart, path: string): Opening<Link[]> {
  const folder = path.slice(0, path.lastIndexOf('/') + 1);
  const links: Link[] = [];
  const part = findPart(`${folder}_rels/${path.slice(folder.length)}.rels`);
  yield* readElements(part, (_, attributes) => {
    const { Id, Type, Target } = attributes();
    if (!Type || !Target) return;
    const target = unescapeXml(Target).toLowerCase();
    const linked = target.startsWith('/') ? target.slice(1) : folder + target;
    links.push({ id: Id, type: Type.slice(Type.lastIndexOf('/') + 1), path: linked });
  });
  return links;
}

const pathOf = (links: Link[], wanted: string) => links.find(({ type }) => type === wanted)?.path;

/** The visible sheets, and what their cells refer to. */
async function* readWorkbook(file: BulkFile) {
  const findPart = createPartFinder(await readArchive(file));
  const path = pathOf(yield* readLinks(findPart, ''), 'officeDocument');
  if (!path || !/workbook\d*\.xml$/.test(path)) throw new BulkFileError(NOT_A_WORKBOOK);
  const links = yield* readLinks(findPart, path);

  const sheets: { name: string; part: ZipEntry }[] = [];
  let dateSystem: DateSystem = 1900;
  let count = 0;
  yield* readElements(findPart(path), (element, attributes) => {
    if (element === 'workbookPr' && /^(?:1|true)$/.test(attributes().date1904 ?? '')) {
      dateSystem = 1904;
    }
    if (element !== 'sheet') return;
    if (++count > MAX_SHEETS) throw tooLarge(`has over ${MAX_SHEETS} sheets`);
    const { name = '', state = 'visible', ...others } = attributes();
    const id = Object.entries(others).find(([attribute]) => attribute.endsWith(':id'))?.[1];
    const link = links.find((other) => other.id === id);
    if (state !== 'visible' || link?.type !== 'worksheet') return;
    const part = findPart(link.path);
    if (!part) throw damaged();
    sheets.push({ name: unescapeXml(name), part });
  });

  const shared = openSharedStrings(findPart(pathOf(links, 'sharedStrings')));
  const numbersOf = yield* readNumberFormats(findPart(pathOf(links, 'styles')), dateSystem);
  return { sheets, context: { shared, numbersOf } };
}

/** One sheet of an .xlsx workbook: the chosen one, or the only one that could be meant. */
export async function* openWorkbook(file: BulkFile): Opening<TableSource> {
  const { sheets, context } = yield* readWorkbook(file);
  const chosen = sheets.find(({ name }) => name === file.choices?.part);

  let filled = 0;
  let plain = 0;
  let best: { name: string; part: ZipEntry; layout: TableLayout } | undefined;
  const rank = (layout: TableLayout) => (layout.isPlain ? 2 : layout.hasOnlyNames ? 0 : 1);
  for (const sheet of chosen ? [chosen] : sheets) {
    const layout = yield* findLayout('xlsx', readSheet(sheet.part, context), file.choices);
    if (layout.top.length === 0 && !chosen) continue;
    filled++;
    if (layout.isPlain) plain++;
    if (!best || rank(layout) > rank(best.layout)) best = { ...sheet, layout };
  }
  if (!best) throw new BulkFileError(NO_ROWS);

  const { name, part, layout } = best;
  return {
    ...layout,
    format: 'xlsx',
    parts: sheets.map((sheet) => sheet.name),
    part: name,
    doubt: filled > 1 && plain !== 1 ? SEVERAL_SHEETS : undefined,
    note: layout.note ?? (filled > 1 ? OTHER_SHEETS : undefined),
    rows: (onProgress?: OnBytesRead) =>
      readSheet(part, context, (count) =>
        onProgress?.(Math.min(file.size, Math.round((count / part.size) * file.size))),
      ),
  };
}
