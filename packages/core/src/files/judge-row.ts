import { hasLoneSurrogate } from '../model/bytes';
import { valueSize, type KeyWrite } from '../model/key-record';
import {
  expirationProblem,
  keyNameProblem,
  MAX_METADATA_BYTES,
  MAX_VALUE_BYTES,
  metadataSizeProblem,
  ttlProblem,
  valueSizeProblem,
} from '../model/limits';
import type { BulkRow } from './bulk-file';
import { DECIMAL, lacksTimeZone, READ_AS_UTC, type DateReader } from './expiration-text';

/** As seconds this is the year 5138; as milliseconds, 1973. */
const SURELY_MILLISECONDS = 1e11;
/** No UTF-16 unit takes more in UTF-8, so shorter texts need no counting. */
const MAX_BYTES_PER_UNIT = 3;

export const STORED_AS_JSON =
  'Values that are not strings in the file are stored as JSON, with their tokens as written.';

/** A record of `wrangler kv bulk put` that is not yet checked, with its metadata as JSON text. */
export type Fields = Record<string, unknown>;

export const isObject = (item: unknown): item is Fields =>
  typeof item === 'object' && item !== null && !Array.isArray(item);

/** Every format's rows end here. Whether an expiration has passed is not judged. */
export function judgeRow(
  row: number,
  item: unknown,
  dates: DateReader,
  mayHoldSurrogates: boolean,
): BulkRow {
  if (!isObject(item)) {
    const problem = `The row is ${kindOf(item)}, not an object with "key" and "value"`;
    return { row, name: nameOf(item), problem };
  }
  const record = toRecord(item, dates, mayHoldSurrogates);
  if (typeof record === 'string') return { row, name: nameOf(item), problem: record };
  const { expiration } = item;
  return typeof expiration === 'string' && record.expiration !== null && lacksTimeZone(expiration)
    ? { row, record, note: READ_AS_UTC }
    : { row, record };
}

/** The key that an item of a JSON file is about, whatever else is wrong with it. */
export function nameOf(item: unknown): string | null {
  const name = isObject(item) ? (item.key ?? item.name) : item;
  if (typeof name === 'string') return name;
  return isObject(item) && Number.isSafeInteger(name) ? String(name) : null;
}

function toRecord(item: Fields, dates: DateReader, mayHoldSurrogates: boolean): KeyWrite | string {
  const { key, value } = item;
  if (typeof key !== 'string') return wrongType('key', key, 'a string');
  if (value === null) return '"value" is null, which stands for a key that was missing';
  if (typeof value !== 'string') return wrongType('value', value, 'a string');
  const base64 = item.base64 ?? false;
  if (typeof base64 !== 'boolean') return wrongType('base64', base64, 'true or false');
  const nameProblem = keyNameProblem(key);
  if (nameProblem) return nameProblem;

  const metadata = typeof item.metadata === 'string' ? item.metadata : null;
  const record: KeyWrite = { name: key, value, base64, expiration: null, metadata };
  if (base64) {
    try {
      // Wrapped and unpadded base64 are read, and passed on in the standard form.
      record.value = btoa(atob(value));
    } catch {
      return '"value" is not valid base64';
    }
  } else if (mayHoldSurrogates && hasLoneSurrogate(value)) {
    return '"value" holds half of a Unicode surrogate pair';
  }

  let problem: string | null = null;
  const expiration = item.expiration ?? null;
  // The Workers spelling is not wrangler's, so it gives way to both of wrangler's fields.
  const ttl = item.expiration_ttl ?? (expiration === null ? item.expirationTtl : null) ?? null;
  if (ttl !== null) {
    const seconds = typeof ttl === 'string' && DECIMAL.test(ttl) ? Number(ttl) : ttl;
    record.ttl = typeof seconds === 'number' ? seconds : NaN;
    problem = ttlProblem(record.ttl, 0);
  } else if (expiration !== null) {
    if (typeof expiration !== 'number' && typeof expiration !== 'string') {
      return wrongType('expiration', expiration, 'Unix seconds or a date');
    }
    const seconds = typeof expiration === 'string' ? dates.read(expiration) : expiration;
    if (typeof seconds === 'string') return seconds;
    if (seconds !== null) {
      if (seconds >= SURELY_MILLISECONDS) return 'Expiration is in seconds, not milliseconds';
      problem = expirationProblem(seconds, -Infinity);
    }
    record.expiration = seconds;
  }
  if (value.length * MAX_BYTES_PER_UNIT > MAX_VALUE_BYTES) {
    problem ??= valueSizeProblem(valueSize(record));
  }
  if (metadata !== null && metadata.length * MAX_BYTES_PER_UNIT > MAX_METADATA_BYTES) {
    problem ??= metadataSizeProblem(metadata);
  }
  return problem ?? record;
}

const wrongType = (field: string, found: unknown, wanted: string) =>
  found === undefined
    ? `The row has no "${field}"`
    : `"${field}" is ${kindOf(found)}; it must be ${wanted}`;

function kindOf(value: unknown): string {
  if (value === null) return 'null';
  if (Array.isArray(value)) return 'an array';
  return typeof value === 'object' ? 'an object' : `a ${typeof value}`;
}
