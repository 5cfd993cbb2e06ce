import { encodeBase64, encodeUtf8 } from './bytes';
import type { KeyWrite } from './key-record';

/**
 * A control character takes six characters in JSON. Past this length a text value travels as
 * base64, which keeps every legal value within a bulk call's limit and an imported row's.
 */
const MAX_ESCAPED_LENGTH = 48 * 1024 * 1024;

/** One record of `wrangler kv bulk put`, for a line of an export or the body of a bulk write. */
export function recordJson(record: KeyWrite): string {
  const value = JSON.stringify(record.value);
  if (value.length > MAX_ESCAPED_LENGTH && !record.base64) {
    return recordJson({ ...record, value: encodeBase64(encodeUtf8(record.value)), base64: true });
  }
  let json = `{"key":${JSON.stringify(record.name)},"value":${value}`;
  if (record.base64) json += ',"base64":true';
  if (record.ttl !== undefined) json += `,"expiration_ttl":${record.ttl}`;
  else if (record.expiration !== null) json += `,"expiration":${record.expiration}`;
  if (record.metadata !== null) json += `,"metadata":${record.metadata}`;
  return `${json}}`;
}
