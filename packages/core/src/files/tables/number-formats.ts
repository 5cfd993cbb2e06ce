// A workbook holds a date, a percentage or 007 as a number with a format. This gives each its text.

import type { Cell, Opening } from '../source';
import { readElements, unescapeXml } from './read-xml';
import type { ZipEntry } from './zip';

const SECONDS_PER_DAY = 86_400;
/** Days from each date system's zero to 1970. */
const UNIX_EPOCH = { 1900: 25_569, 1904: 24_107 };
/** The year 9999, where a spreadsheet's dates end. */
const LAST_DAY = 2_958_465;
/** As many as a spreadsheet shows. Further digits are the noise of binary fractions. */
const SIGNIFICANT_DIGITS = 15;

/** Quoted and escaped text, colours, conditions and locales. */
const LITERALS = /"[^"]*"|[\\_*].|\[[^\]]*\]|general|e[+-]/gi;
const ZERO_PADDED = /^(0+)(?:\.(0+))?$/;

const DATE_AS_ISO = 'Dates and times in the workbook are stored in ISO form, such as 2030-03-17.';
const WITHOUT_FORMAT =
  'Numbers in the workbook are stored without their format, so 50% is stored as 0.5.';

export type DateSystem = keyof typeof UNIX_EPOCH;

/** The formats that a workbook names only by number. A date's own look depends on the reader's. */
function builtInFormat(id: number): string {
  if ((id >= 18 && id <= 21) || (id >= 45 && id <= 47)) return 'h:mm';
  if ((id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58)) return 'yyyy';
  return id === 49 ? '@' : (['General', '0', '0.00'][id] ?? '#,##0');
}

function plainNumber(stored: string): string {
  if (/^-?\d+$/.test(stored)) return stored;
  return String(Number(Number(stored).toPrecision(SIGNIFICANT_DIGITS)));
}

/** Zeros are added as the format shows them, but no digit is rounded away. */
function padded(number: string, wholeDigits: number, decimals: number): string {
  const [, sign, whole, fraction = ''] = /^(-?)(\d+)(?:\.(\d+))?$/.exec(number) ?? [];
  if (whole === undefined) return number;
  const tail = fraction.padEnd(decimals, '0');
  return `${sign}${whole.padStart(wholeDigits, '0')}${tail && `.${tail}`}`;
}

export type NumberReader = (stored: string) => Cell;

function readerFor(format: string, dateSystem: DateSystem): NumberReader {
  if (/^(?:general|@|)$/i.test(format)) return plainNumber;
  const zeros = ZERO_PADDED.exec(format);
  if (zeros) {
    return (stored) => padded(plainNumber(stored), zeros[1]?.length ?? 0, zeros[2]?.length ?? 0);
  }
  const symbols = format.replace(LITERALS, '');
  const isTime = /[hs]/i.test(symbols);
  const isDate = /[dy]/i.test(symbols) || (!isTime && /m/i.test(symbols));
  return (stored) => {
    const days = Number(stored);
    if (!(isDate ? days >= 0 && days <= LAST_DAY : isTime && days >= 0 && days < 1)) {
      return { text: plainNumber(stored), note: WITHOUT_FORMAT };
    }
    const seconds = Math.round((days - UNIX_EPOCH[dateSystem]) * SECONDS_PER_DAY);
    const iso = new Date(seconds * 1000).toISOString().slice(0, -'.000Z'.length);
    const text = isDate ? iso.replace('T00:00:00', '') : iso.slice(iso.indexOf('T') + 1);
    return { text, note: DATE_AS_ISO };
  };
}

/** Gives the reader of numbers for a cell's style. */
export async function* readNumberFormats(
  styles: ZipEntry | undefined,
  dateSystem: DateSystem,
): Opening<(style: number) => NumberReader> {
  const custom = new Map<number, string>();
  const formatIds: number[] = [];
  yield* readElements(styles, (name, attributes, parent) => {
    if (parent !== 'numFmts' && parent !== 'cellXfs') return;
    const { numFmtId = 0, formatCode = '' } = attributes();
    if (name === 'numFmt') custom.set(Number(numFmtId), unescapeXml(formatCode));
    if (name === 'xf') formatIds.push(Number(numFmtId));
  });

  const readers = new Map<number, NumberReader>();
  return (style) => {
    const id = formatIds[style] ?? 0;
    const reader = readers.get(id) ?? readerFor(custom.get(id) ?? builtInFormat(id), dateSystem);
    readers.set(id, reader);
    return reader;
  };
}
