import type { DateOrder } from './bulk-file';

/** September 2001. A smaller number was meant as something else. */
const LEAST_UNIX_TIME = 1e9;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MAX_LENGTH = 64;

const NEVER = /^(?:|0|never)$/i;
export const DECIMAL = /^\s*\d+(?:\.\d+)?\s*$/;
const TIME =
  /[T, ]+(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?\s*(?:([AP])M)?\s*(Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)$/;
const NAMED_MONTH =
  /^(?:[a-z]+, )?(?:(\d\d?)[ -]([a-z]{3,9})\.?|([a-z]{3,9})\.? (\d\d?),?)[ -](\d{4}|\d\d)$/i;

const NOT_A_DATE = 'Expiration must be Unix seconds, or a date such as 2030-03-17 17:46';
const TOO_SMALL =
  'Expiration is too small for Unix seconds. Format a spreadsheet date as a date, and map seconds from now as a TTL';

export const READ_AS_UTC =
  'Expirations without a time zone are read as UTC, and those without a time as the start of their day.';

export function lacksTimeZone(text: string): boolean {
  if (DECIMAL.test(text)) return false;
  const time = TIME.exec(text.trim());
  return !time?.[5] && !time?.[6];
}

type Day = [year: number, month: number, day: number];

const fullYear = (digits = '') => Number(digits) + (digits.length === 2 ? 2000 : 0);

function secondsIntoDay(time: RegExpExecArray): number {
  const [, hours, minutes, seconds = 0, half, , sign, zoneHours = 0, zoneMinutes = 0] = time;
  const [hour, minute, second] = [Number(hours), Number(minutes), Number(seconds)];
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) return NaN;
  const ofDay = half ? (hour % 12) + (half.toUpperCase() === 'P' ? 12 : 0) : hour;
  const offset = (Number(zoneHours) * 60 + Number(zoneMinutes)) * (sign === '-' ? -1 : 1);
  return (ofDay * 60 + minute - offset) * 60 + second;
}

export type DateReader = ReturnType<typeof createDateReader>;

/**
 * Reads expirations as people and spreadsheets write them. `Date.parse` would not do: engines differ
 * on all but ISO dates, and it uses the device's time zone.
 */
export function createDateReader(order: DateOrder | undefined) {
  const shownOrders = new Set<DateOrder>();
  let ambiguous: string | null = null;

  function readDay(text: string): Day | null {
    const iso = YEAR_FIRST.exec(text);
    if (iso) return [Number(iso[1]), Number(iso[2]), Number(iso[3])];
    const named = NAMED_MONTH.exec(text);
    if (named) {
      const month = MONTHS.indexOf((named[2] ?? named[3] ?? '').slice(0, 3).toLowerCase()) + 1;
      return [fullYear(named[5]), month, Number(named[1] ?? named[4])];
    }
    const match = YEAR_LAST.exec(text);
    if (!match) return null;
    const [first, second, year] = [Number(match[1]), Number(match[3]), fullYear(match[4])];
    // Nobody writes the month first with dots.
    if (match[2] === '.') return [year, second, first];
    let shown: DateOrder | undefined;
    if (first > 12 !== second > 12)
      shownOrders.add((shown = first > 12 ? 'day-first' : 'month-first'));
    else if (first !== second && first <= 12) ambiguous ??= text;
    return (order ?? shown) === 'day-first' ? [year, second, first] : [year, first, second];
  }

  return {
    /** Unix seconds, `null` for never, or what is wrong. */
    read(written: string): number | null | string {
      const text = written.trim();
      if (NEVER.test(text)) return null;
      if (DECIMAL.test(text)) return Number(text) < LEAST_UNIX_TIME ? TOO_SMALL : Number(text);
      if (text.length > MAX_LENGTH) return NOT_A_DATE;
      const time = TIME.exec(text);
      const [year, month, day] = readDay(text.slice(0, time?.index)) ?? [NaN, NaN, NaN];
      const start = new Date(Date.UTC(year, month - 1, day));
      const seconds = start.getTime() / 1000 + (time ? secondsIntoDay(time) : 0);
      return start.getUTCMonth() === month - 1 && seconds >= 0 ? seconds : NOT_A_DATE;
    },
    /**
     * A date that was read and depends on the order. Without an order, its reading is worthless.
     */
    ambiguousDate: () => ambiguous,
    /** The one order that fits the dates read so far, if they show it. */
    settledOrder: () => (shownOrders.size === 1 ? [...shownOrders][0] : undefined),
  };
}

export const orderQuestion = (date: string) =>
  `The expiration ${date} can be read in two ways. Choose whether the day or the month comes first.`;
