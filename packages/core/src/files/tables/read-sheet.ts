import type { OnBytesRead } from '../bulk-file';
import { isFilled, MAX_COLUMNS, tooManyColumns, type Cell, type CellRow } from '../source';
import type { NumberReader } from './number-formats';
import { readXml, type Attributes, type XmlHandlers } from './read-xml';
import { damaged, tooLarge, type ZipEntry } from './zip';

/** How a workbook spells what XML cannot hold, such as a carriage return. */
const ESCAPED_UNIT = /_x([\da-f]{4})_/gi;

/** One string can fill any number of cells, which would be a way round the limit on unpacking. */
const MAX_SHARED_LENGTH = 256 * 1024 * 1024;

const HAS_ERROR = 'A cell holds an error, such as #N/A or #REF!';
const NOT_CALCULATED =
  'A cell holds a formula without its result. Open the workbook in a spreadsheet and save it again';

/** Gathers the text of a cell or a shared string. Phonetic readings are no part of it. */
function createTextGatherer() {
  let text: string | null = null;
  let isInText = false;
  let isInPhonetic = false;
  return {
    open(name: string) {
      if (name === 'rPh') isInPhonetic = true;
      isInText = (name === 't' || name === 'v') && !isInPhonetic;
      if (isInText) text ??= '';
    },
    close(name: string) {
      if (name === 'rPh') isInPhonetic = false;
      isInText = false;
    },
    text(piece: string) {
      if (isInText) text += piece;
    },
    /** `null` if there was no element for it. */
    take(): string | null {
      const taken = text?.replace(ESCAPED_UNIT, (_, hex: string) =>
        String.fromCharCode(parseInt(hex, 16)),
      );
      text = null;
      return taken ?? null;
    },
  };
}

export type SharedStrings = ReturnType<typeof openSharedStrings>;

/** They are read only as far as they are needed, so that a sheet's first rows come quickly. */
export function openSharedStrings(part: ZipEntry | undefined) {
  const strings: string[] = [];
  const gatherer = createTextGatherer();
  const close = (name: string) => {
    gatherer.close(name);
    if (name === 'si') strings.push(gatherer.take() ?? '');
  };
  const reading = part && readXml(part, { ...gatherer, close });
  return {
    strings,
    async readMore(): Promise<boolean> {
      return reading !== undefined && !(await reading.next()).done;
    },
  };
}

/** `A1` is in column 0, and `AA7` in column 26. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) {
    column = column * 26 + (reference.charCodeAt(at) & 31);
  }
  return column - 1;
}

/** A number is the index of a shared string. */
type StoredRow = { row: number; cells: (Cell | number | undefined)[] };

export type SheetContext = { shared: SharedStrings; numbersOf: (style: number) => NumberReader };

function sheetHandlers({ numbersOf }: SheetContext, onRow: (row: StoredRow) => void): XmlHandlers {
  const gatherer = createTextGatherer();
  let current: StoredRow = { row: 0, cells: [] };
  let cell: Attributes = {};
  let column = -1;
  let hasFormula = false;

  function storedCell(text: string | null): Cell | number | undefined {
    const type = cell.t ?? 'n';
    const isText = type === 'str' || type === 'inlineStr';
    if (hasFormula && (isText ? text === null : !text))
      return { text: '', problem: NOT_CALCULATED };
    if (!text) return undefined;
    if (type === 's') return Number(text);
    if (type === 'b') return text === '0' || text === 'false' ? 'FALSE' : 'TRUE';
    if (type === 'e') return { text, problem: HAS_ERROR };
    if (type !== 'n') return text;
    if (Number.isNaN(Number(text))) throw damaged();
    return numbersOf(Number(cell.s ?? 0))(text);
  }

  return {
    open(name, attributes) {
      if (name === 'row') {
        const row = Number(attributes().r ?? current.row + 1);
        if (!Number.isInteger(row) || row <= current.row) throw damaged();
        current = { row, cells: [] };
        column = -1;
      } else if (name === 'c') {
        cell = attributes();
        column = cell.r ? columnOf(cell.r) : column + 1;
        hasFormula = false;
      } else if (name === 'f') hasFormula = true;
      else gatherer.open(name);
    },
    close(name) {
      gatherer.close(name);
      if (name === 'row' && current.cells.length > 0) onRow(current);
      if (name !== 'c') return;
      const stored = storedCell(gatherer.take());
      if (stored === undefined) return;
      if (column >= MAX_COLUMNS) throw tooManyColumns(current.row);
      current.cells[column] = stored;
    },
    text: gatherer.text,
  };
}

/** The rows of one sheet that are not blank. A formula gives the result that was saved with it. */
export async function* readSheet(
  part: ZipEntry,
  context: SheetContext,
  onProgress?: OnBytesRead,
): AsyncGenerator<CellRow[]> {
  const { strings, readMore } = context.shared;
  const stored: StoredRow[] = [];
  let sharedLength = 0;
  const pieces = readXml(
    part,
    sheetHandlers(context, (row) => stored.push(row)),
    onProgress,
  );

  for (let isLast = false; !isLast;) {
    isLast = (await pieces.next()).done === true;
    const rows = stored.splice(0);
    for (const { cells } of rows) {
      for (let at = 0; at < cells.length; at++) {
        const index = cells[at];
        if (typeof index !== 'number') continue;
        while (index >= strings.length && (await readMore())) yield [];
        const text = strings[index];
        if (text === undefined) throw damaged();
        sharedLength += text.length;
        if (sharedLength > MAX_SHARED_LENGTH) throw tooLarge('has over 256 MiB of text in a sheet');
        cells[at] = text;
      }
    }
    yield (rows as CellRow[]).filter(({ cells }) => cells.some(isFilled));
  }
}
