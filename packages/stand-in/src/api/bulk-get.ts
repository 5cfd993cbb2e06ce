import type { StoredKey } from '../store/key-store';
import type { Switches } from '../switches';
import { byteLength, decode, toBytes, toLatin1 } from '../wire/bytes';
import { charge, fieldsOf, jsonBody, type NamespaceCall } from './call';
import { ApiError, invalid, noRoute, rawSuccess, refused } from './envelope';
import { checkName } from './limits';

const MAX_KEYS = 100;
const MAX_REPLY_BYTES = 25 * 1024 * 1024;

export function bulkGet(call: NamespaceCall) {
  const { namespace, switches } = call;
  if (switches.bulkGet === 'refused') throw refused(switches);
  if (switches.bulkGet === 'absent') throw noRoute();

  const { keys, type = 'text', withMetadata } = fieldsOf(jsonBody(call).json);
  if (!Array.isArray(keys) || keys.length === 0) {
    throw new ApiError(400, 10029, 'You must request a minimum of 1 key');
  }
  call.noteKeys(keys.map(String));
  if (keys.length > MAX_KEYS) throw invalid(`You can request a maximum of ${MAX_KEYS} keys`);
  if (type !== 'text' && type !== 'json') throw invalid('"type" must be "text" or "json"');
  const names = [...new Set(keys.map(checkName))];
  charge(call, 'reads', names.length);

  const found = names.map(
    (name) => [name, namespace.store.read(name, switches.readLagMs)] as const,
  );
  const size = found.reduce((sum, [, key]) => sum + byteLength(key?.value ?? ''), 0);
  if (size > MAX_REPLY_BYTES) throw new ApiError(413, 10001, 'Total size of values exceeds 25MB');

  function describe(key: StoredKey) {
    const text = asText(key.value, switches);
    const value = JSON.stringify(type === 'json' ? parseValue(text) : text);
    if (withMetadata !== true) return value;
    const expires = switches.bulkGetExpiration && key.expiration !== null;
    const expiration = expires ? `,"expiration":${key.expiration}` : '';
    return `{"value":${value},"metadata":${key.metadata}${expiration}}`;
  }

  const entries = found
    // Cloudflare gathers the values in a plain object, which swallows this name.
    .filter(([name]) => name !== '__proto__')
    .map(([name, key]) => `${JSON.stringify(name)}:${key && describe(key)}`);
  return rawSuccess(`{"values":{${entries.join(',')}}}`);
}

function asText(value: StoredKey['value'], { bulkGetText }: Switches) {
  if (bulkGetText === 'latin-1') return toLatin1(toBytes(value));
  const text = typeof value === 'string' ? value : decode(value);
  return bulkGetText === 'drops-bom' && text.startsWith('\ufeff') ? text.slice(1) : text;
}

function parseValue(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('At least one of the requested keys corresponds to a non-JSON value');
  }
}
