import { byteLength } from '../wire/bytes';
import { ApiError, invalid } from './envelope';

const MAX_NAME_BYTES = 512;
const MAX_VALUE_BYTES = 25 * 1024 * 1024;
const MAX_METADATA_BYTES = 1024;
const MIN_LIFE_SECONDS = 60;
const MAX_SECONDS = 2 ** 31 - 1;

export function checkName(name: unknown): string {
  if (typeof name !== 'string' || name === '') throw invalid('Key names must not be empty');
  if (name === '.' || name === '..') throw invalid(`Illegal key name "${name}"`);
  if (/\p{Surrogate}/u.test(name)) throw invalid('Key names must be valid UTF-8');
  if (byteLength(name) <= MAX_NAME_BYTES) return name;
  throw new ApiError(414, 10001, `Key name exceeds the limit of ${MAX_NAME_BYTES} bytes`);
}

export function checkValue(value: string | Uint8Array) {
  if (value.length * 3 <= MAX_VALUE_BYTES || byteLength(value) <= MAX_VALUE_BYTES) return value;
  throw new ApiError(413, 10001, `Value exceeds the limit of ${MAX_VALUE_BYTES} bytes`);
}

/** Takes compact JSON text. */
export function checkMetadata(metadata: string | undefined) {
  if (metadata === undefined || metadata === 'null') return null;
  if (byteLength(metadata) <= MAX_METADATA_BYTES) return metadata;
  throw new ApiError(413, 10001, `Metadata exceeds the limit of ${MAX_METADATA_BYTES} bytes`);
}

/** The absolute expiration of a write. A TTL wins over an expiration. */
export function checkExpiration(expiration: unknown, ttl: unknown, nowMs: number) {
  const now = Math.floor(nowMs / 1000);
  if (ttl !== undefined) {
    if (isSeconds(ttl) && ttl >= MIN_LIFE_SECONDS) return now + ttl;
    throw new ApiError(
      400,
      10034,
      `Invalid expiration_ttl of ${JSON.stringify(ttl)}. It must be at least 60.`,
    );
  }
  if (expiration === undefined) return null;
  if (isSeconds(expiration) && expiration >= now + MIN_LIFE_SECONDS) return expiration;
  throw invalid(
    `Invalid expiration of ${JSON.stringify(expiration)}. It must be at least 60 seconds ahead.`,
  );
}

const isSeconds = (value: unknown): value is number =>
  typeof value === 'number' && Number.isInteger(value) && value <= MAX_SECONDS;
