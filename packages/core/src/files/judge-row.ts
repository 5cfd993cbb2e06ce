import { hasLoneSurrogate } from '../model/bytes';
import type { KeyWrite } from '../model/key-record';
import {
  expirationProblem,
  keyNameProblem,
  MAX_METADATA_BYTES,
  MAX_VALUE_BYTES,
  metadataSizeProblem,
  ttlProblem,
  valueSizeProblem,
} from '../model/limits';
import { valueSize } from '../model/stored-value';

/** As seconds this is the year 5138; as milliseconds, 1973. */
const SURELY_MILLISECONDS = 1e11;
/** No UTF-16 unit takes more in UTF-8, so shorter texts need no counting. */
const MAX_BYTES_PER_UNIT = 3;

type Fields = Record<string, unknown>;

export const isObject = (item: unknown): item is Fields =>
  typeof item === 'object' && item !== null && !Array.isArray(item);

/**
 * The record that an item of the file stands for, or what is wrong with it. A problem never quotes
 * the row, so that like problems can be grouped. Whether an expiration has passed is not judged.
 */
export function judgeRow(item: unknown, mayHoldSurrogates: boolean): KeyWrite | string {
  if (!isObject(item)) return `The row is ${kindOf(item)}, not an object with "key" and "value"`;
  const { key, value, expiration, expiration_ttl: ttl } = item;
  if (typeof key !== 'string') return wrongType('key', key, 'a string');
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
  if (ttl !== undefined && ttl !== null) {
    if (typeof ttl !== 'number') return wrongType('expiration_ttl', ttl, 'a number of seconds');
    problem = ttlProblem(ttl, 0);
    record.ttl = ttl;
  } else if (expiration !== undefined && expiration !== null) {
    if (typeof expiration !== 'number') return wrongType('expiration', expiration, 'Unix seconds');
    if (expiration >= SURELY_MILLISECONDS) return 'Expiration is in seconds, not milliseconds';
    problem = expirationProblem(expiration, -Infinity);
    record.expiration = expiration;
  } else if (typeof item.expirationTtl === 'number') {
    // Ignored like any unknown field, the Workers spelling would make the key permanent.
    return 'In a bulk file "expirationTtl" is spelled "expiration_ttl"';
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
